pattern: 曾经 / 早已 / 始终 / 时刻 / 渐渐 / 早晚 + verb
title: Once, all along and sooner or later
unit: telling-a-story
syllabusRows: [6]
words: [曾经, 早已, 始终, 时刻, 渐渐, 早晚]
explanation: 曾经, often with 过{guo}, describes something that was once true, while 早已 says that something happened long ago and still holds. 始终 means "from start to finish" and 时刻 means "at every moment". 渐渐 describes a gradual change. 早晚, with 会 or 要, predicts that something will happen sooner or later.
examples:
  - zh: 我们曾经是邻居，后来渐渐失去了联系。
    en: We were once neighbors, but we gradually lost touch.
  - zh: 他始终相信，自己早晚会成功。
    en: He always believed that he would succeed sooner or later.
mistake:
  wrong: 我曾经在这儿住了三年了，现在还住在这儿。
  right: 我已经在这儿住了三年了，现在还住在这儿。
  note: 曾经 is for what is over. Something that continues takes 已经.
practice:
  - text: 你这样开车，____会出事的。
    translation: If you drive like that, you'll have an accident sooner or later.
    answer: 早晚
    distractors: [曾经, 早已]
    explanation: 早晚 goes with the prediction 会. 曾经 and 早已 look back.
  - text: 太阳落山了，天____黑了下来。
    translation: The sun set, and it gradually grew dark.
    answer: 渐渐
    distractors: [时刻, 始终]
    explanation: 渐渐 describes change. 时刻 and 始终 describe what stays the same.
