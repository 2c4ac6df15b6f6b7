pattern: number + measure word + noun
title: Measure words
unit: learning-chinese
syllabusRows: [12, 13, 32]
words: [个, 本, 家, 口, 块, 件, 只]
explanation: "A number needs a measure word before its noun. 个 is the general one; use 本 for books, 件 for clothes and matters, 只{zhī} for many animals, 家 for shops and companies, and 口 for members of a household. 块 counts pieces and, like 元, money. A container can measure too: 一杯茶 is a cup of tea."
examples:
  - zh: 我家有四口人和一只{zhī}猫。
    en: There are four people and a cat in my family.
  - zh: 我在这家书店买了两本书。
    en: I bought two books at this bookstore.
  - zh: 请给我一杯水。
    en: Please give me a glass of water.
mistake:
  wrong: 我有三书。
  right: 我有三本书。
  note: A number cannot touch 书 directly. Books take 本.
practice:
  - text: 她想买一____衣服。
    translation: She wants to buy a piece of clothing.
    answer: 件
    distractors: [本, 口]
    explanation: Clothes take 件.
  - text: 我早上喝了一____牛奶。
    translation: I drank a glass of milk this morning.
    answer: 杯
    distractors: [件, 本]
    explanation: A drink is measured by its container, 杯.
