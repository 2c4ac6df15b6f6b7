pattern: verb（+ object）+ length of time + 了
title: Saying how long ago it happened
unit: then-and-now
syllabusRows: [64]
words: []
explanation: With an action that is over in a moment, such as 来, 离开 or 结婚, a length of time tells how long it has been since. The time follows the object, and 了 ends the sentence. The verb is not repeated. 已经 often goes before the verb or the time.
examples:
  - zh: 叔叔和阿姨结婚二十年了。
    en: My uncle and aunt have been married for twenty years.
  - zh: 我来中国已经半年了。
    en: It has been six months since I came to China.
mistake:
  wrong: 他三年离开家了。
  right: 他离开家三年了。
  note: The time since the event comes after the verb and its object.
practice:
  - text: 他们____了。
    translation: They have been apart for two years.
    answer: 分开两年
    distractors: [两年分开, 两分开年]
    explanation: The time since the event follows the verb.
  - text: 她到北京三个月____，已经有很多朋友了。
    translation: She has been in Beijing for three months and already has many friends.
    answer: 了
    distractors: [着, "过{guo}"]
    explanation: The final 了 counts the time up to now.
