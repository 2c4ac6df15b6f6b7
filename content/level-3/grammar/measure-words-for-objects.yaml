pattern: number + 双 / 把 / 张 / 辆 / 头 / 封 / 页 + noun
title: Measure words for things
unit: setting-off
syllabusRows: [12]
words: [双, 把, 张, 辆, 头, 封, 页]
explanation: Many measure words follow the shape of a thing. 双 is for pairs such as shoes and chopsticks, 把 for things with a handle such as umbrellas and chairs, and 张 for flat things such as paper, tickets and tables. 辆 counts road vehicles, 头 cattle and other large animals, 封 letters, and 页 pages.
examples:
  - zh: 我买了一双鞋和一把伞。
    en: I bought a pair of shoes and an umbrella.
  - zh: 这张照片上有一辆车和两头牛。
    en: There are a car and two cows in this photo.
  - zh: 这封信一共有三页。
    en: This letter is three pages long.
mistake:
  wrong: 我想买一双裤子。
  right: 我想买一条裤子。
  note: Pants are one long thing in Chinese, so they take 条.
practice:
  - text: 这____鞋有点儿小。
    translation: These shoes are a bit small.
    answer: 双
    distractors: [张, 辆]
    explanation: A pair of shoes takes 双.
  - text: 我可以用这____信用卡吗？
    translation: Can I use this credit card?
    answer: 张
    distractors: [把, 头]
    explanation: A card is flat, so it takes 张.
