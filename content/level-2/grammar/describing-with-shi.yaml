pattern: subject + 是 + feature（+ 的）
title: Giving features with 是
unit: colors-and-clothes
syllabusRows: [58]
words: [是]
explanation: Besides saying who someone is, 是 can explain something or state a feature of it. A color, type or use usually comes as a phrase ending in 的. The negative is 不是.
examples:
  - zh: 我的新手表是绿色的。
    en: My new watch is green.
  - zh: 这些本子是给学生的，不是卖的。
    en: These notebooks are for the students, not for sale.
mistake:
  wrong: 我的包很红色。
  right: 我的包是红色的。
  note: 红色 is a noun, so it takes 是……的 and not 很.
practice:
  - text: 她的裤子____白色的。
    translation: Her pants are white.
    answer: 是
    distractors: [很, 在]
    explanation: A color is stated with 是……的.
  - text: 这个手机是新____，昨天买的。
    translation: This phone is new. I bought it yesterday.
    answer: 的
    distractors: [了, 吗]
    explanation: 是 pairs with 的 to state the feature.
