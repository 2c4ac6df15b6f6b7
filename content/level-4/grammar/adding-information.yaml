pattern: ……，并且 / 另外 / 此外 / 加上……
title: Adding a point
unit: sharing-opinions
syllabusRows: [20, 21, 74]
words: [此外, 另外, 并且, 加上]
explanation: 并且 adds a further action or quality of the same subject, like 而且. 另外 and the more formal 此外 add a separate point, "besides", often with 还. 加上 adds a second cause, and the result of both follows.
examples:
  - zh: 他同意了我的计划，并且答应帮忙。
    en: He agreed to my plan and promised to help.
  - zh: 工作太多，加上没睡好，我今天特别累。
    en: With so much work, plus a bad night's sleep, I'm exhausted today.
  - zh: 请带好护照，另外，还要准备两张照片。
    en: Please bring your passport. In addition, you will need two photos.
mistake:
  wrong: 我买了苹果并且香蕉。
  right: 我买了苹果和香蕉。
  note: 并且 joins verbs or clauses, not nouns.
practice:
  - text: 她会说汉语和英语，____还会一点儿法语。
    translation: She speaks Chinese and English, and a little French besides.
    answer: 此外
    distractors: [否则, 既然]
    explanation: 此外 with 还 adds an item. 否则 means "otherwise" and 既然 means "since".
  - text: 路不熟悉，____天又黑，我们走错了。
    translation: We didn't know the way, plus it was dark, so we went wrong.
    answer: 加上
    distractors: [否则, 不管]
    explanation: 加上 adds a second cause. 否则 and 不管 do not give causes.
