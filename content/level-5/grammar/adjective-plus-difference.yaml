pattern: A + adjective + B + amount
title: Comparing without 比
unit: by-the-numbers
syllabusRows: [54]
words: []
explanation: With a few adjectives of one syllable, such as 大, 小, 高, 早 and 多, you can compare without 比. Put the other person straight after the adjective, then the difference. The amount is required.
examples:
  - zh: 姐姐大我三岁。
    en: My sister is three years older than me.
  - zh: 他高我一头。
    en: He is a head taller than me.
mistake:
  wrong: 哥哥大两岁我。
  right: 哥哥大我两岁。
  note: The person comes before the amount.
practice:
  - text: 妻子____。
    translation: His wife is five years younger than he is.
    answer: 小他五岁
    distractors: [小五岁他, 他小五岁]
    explanation: The order is adjective, person, amount.
  - text: 这次考试，她只{zhǐ}____我两分。
    translation: She scored only two points higher than me on this test.
    answer: 高
    distractors: [比, 很高]
    explanation: The bare adjective makes the comparison. 比 would need an adjective too, and 很 is not allowed.
