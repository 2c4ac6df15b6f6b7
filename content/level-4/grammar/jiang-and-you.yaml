pattern: 将 + object + verb；由 + person + verb
title: Formal roles with 将 and 由
unit: town-and-country
syllabusRows: [15]
words: [将, 由]
explanation: '将 is the written form of 把: it moves the object before the verb and is common in instructions. 由 names who is responsible for a task, with verbs such as 负责 and 决定. Unlike 被, 由 does not suggest that something happened to a victim.'
examples:
  - zh: 请将手机放在桌子上。
    en: Please place your phone on the table.
  - zh: 这次活动由王老师负责。
    en: Mr. Wang is in charge of this event.
mistake:
  wrong: 这件事被我负责。
  right: 这件事由我负责。
  note: Responsibility takes 由, not 被.
practice:
  - text: 去不去____你自己决定。
    translation: Whether to go is for you to decide.
    answer: 由
    distractors: [将, 把]
    explanation: 由 names who decides. 将 and 把 introduce the object of an action.
  - text: 离开时请____门关好。
    translation: Please close the door when you leave.
    answer: 将
    distractors: [由, 被]
    explanation: The door is the object, so use 将. 由 and 被 introduce the doer.
