pattern: verb + number + 次
title: Counting times with 次
unit: taking-a-trip
syllabusRows: [13]
words: [次]
explanation: To say how many times something happens, put the number and 次 after the verb. An ordinary noun object follows 次, a pronoun comes before it, and a place name can go on either side. 第一次 (the first time) and 每次 (every time) go before the verb.
examples:
  - zh: 我坐过{guo}两次飞机。
    en: I have flown twice.
  - zh: 这是她第一次出国。
    en: This is her first trip abroad.
mistake:
  wrong: 我去过北京二次。
  right: 我去过{guo}北京两次。
  note: "\"Twice\" is a count, so it is 两次."
practice:
  - text: 上海我去过{guo}三____。
    translation: I have been to Shanghai three times.
    answer: 次
    distractors: [条, 位]
    explanation: 次 counts occasions.
  - text: 我见过{guo}____。
    translation: I have met him twice.
    answer: 他两次
    distractors: [两他次, 他二个]
    explanation: The pronoun comes first, then the count 两次.
