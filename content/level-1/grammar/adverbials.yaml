pattern: subject + time + place + adverb + verb
title: When, where and how come before the verb
unit: days-and-dates
syllabusRows: [40]
words: []
explanation: Words that say when, where or how something is done come before the verb. A time word can go before or after the subject, and it comes ahead of the place. Adverbs such as 都, and adjectives used like them, such as 多 in 多喝水, stay close in front of the verb.
examples:
  - zh: 我明天在家学习。
    en: I'm studying at home tomorrow.
  - zh: 星期天我们都不上课。
    en: None of us has class on Sunday.
  - zh: 多吃一点儿！
    en: Have some more!
mistake:
  wrong: 我去北京明天。
  right: 我明天去北京。
  note: The time goes before the verb, not at the end as in English.
practice:
  - text: 她____。
    translation: She is coming tomorrow.
    answer: 明天来
    distractors: [来明天, 在明天]
    explanation: 明天 goes before the verb 来.
  - text: 我们____吃饭。
    translation: We are eating at home today.
    answer: 今天在家
    distractors: [在今天家, 家在今天]
    explanation: The time comes first, then 在 and the place.
