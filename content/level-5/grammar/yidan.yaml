pattern: 一旦……，就……
title: 'Once it happens: 一旦'
unit: making-your-case
syllabusRows: [9, 58]
words: [一旦]
explanation: 一旦 introduces an event that, if it ever happens, brings an immediate or lasting consequence. It can stand before or after the subject, and the result usually has 就. It is for possibilities and general truths, not for a single past event.
examples:
  - zh: 一旦发生火灾，就要马上离开。
    en: If a fire ever breaks out, leave at once.
  - zh: 习惯一旦形成，就很难改变。
    en: Once a habit forms, it is hard to change.
mistake:
  wrong: 昨天我一旦到家，就睡了。
  right: 昨天我一到家，就睡了。
  note: For a single past event, use 一 with 就.
practice:
  - text: 森林____被破坏，就很难恢复。
    translation: Once a forest is destroyed, it is hard to restore.
    answer: 一旦
    distractors: [哪怕, 尽管]
    explanation: 一旦 pairs with 就. 哪怕 pairs with 也, and 尽管 with 但是.
  - text: 一旦发现危险，我们____会立刻通知大家。
    translation: If we detect any danger, we will notify everyone at once.
    answer: 就
    distractors: [却, 才]
    explanation: 就 introduces the immediate result. 却 contrasts, and 才 suggests delay.
