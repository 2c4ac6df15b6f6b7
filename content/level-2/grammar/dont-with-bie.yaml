pattern: 别 + verb（+ 了）
title: "\"Don't\" with 别"
unit: how-are-you-feeling
syllabusRows: [18, 57]
words: [别]
explanation: 别 before a verb tells someone not to do something, like 不要. Add 了 at the end to stop something that is already happening. 别忘了 is the usual way to say "don't forget".
examples:
  - zh: 别动，让医生看看。
    en: Don't move. Let the doctor have a look.
  - zh: 眼睛疼就别看手机了。
    en: If your eyes hurt, stop looking at your phone.
mistake:
  wrong: 别不要说话。
  right: 别说话。
  note: 别 already means 不要. Use one of them.
practice:
  - text: 明天____忘了吃药！
    translation: Don't forget to take your medicine tomorrow!
    answer: 别
    distractors: [没, 不]
    explanation: A negative command uses 别.
  - text: 你太累了，别工作____。
    translation: You're too tired. Stop working.
    answer: 了
    distractors: ["过{guo}", 吗]
    explanation: 别……了 tells someone to stop.
