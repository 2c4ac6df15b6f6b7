pattern: 替 / 同 + person + verb；较 + standard + adjective
title: 'For, with and than: 替, 同 and 较'
unit: friends-and-neighbors
syllabusRows: [14]
words: [替, 同, 较]
explanation: 替 means doing something in another person's place, or feeling something on their behalf. 同 is a formal 跟, "with". 较 is a formal 比, common in reports that compare figures.
examples:
  - zh: 邻居出差了，我替他照顾小猫。
    en: My neighbor is away on business, so I'm looking after his cat.
  - zh: 搬家以后，我同邻居的交流较以前多了。
    en: Since moving, I talk with my neighbors more than I used to.
mistake:
  wrong: 请你问好替我向他。
  right: 请你替我向他问好。
  note: The 替 phrase goes before the verb.
practice:
  - text: 听说你考上了大学，我真____你高兴。
    translation: I hear you got into college. I'm so happy for you.
    answer: 替
    distractors: [同, 较]
    explanation: 替你高兴 is "happy for you". 同 means "with" and 较 means "than".
  - text: 今年的收入____去年增加了百分之十。
    translation: This year's income is up ten percent on last year's.
    answer: 较
    distractors: [替, 朝]
    explanation: 较 introduces the standard of comparison. 替 and 朝 cannot compare.
