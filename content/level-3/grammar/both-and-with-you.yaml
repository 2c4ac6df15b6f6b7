pattern: 又 + adjective + 又 + adjective
title: "\"Both… and…\" with 又……又……"
unit: at-the-table
syllabusRows: [85]
words: [又]
explanation: Use 又……又…… for two qualities or actions that hold at once. The two normally point the same way, both good or both bad. The adjectives take no 很, and the subject comes before the first 又.
examples:
  - zh: 这家饭馆的菜又便宜又好吃。
    en: The food at this restaurant is both cheap and good.
  - zh: 我现在又饿又渴。
    en: I'm hungry and thirsty.
mistake:
  wrong: 这个西瓜又很大又很甜。
  right: 这个西瓜又大又甜。
  note: Leave out 很 in this pattern.
practice:
  - text: 这些苹果又大____甜。
    translation: These apples are big and sweet.
    answer: 又
    distractors: [再, 和]
    explanation: The first 又 needs a second 又.
  - text: 孩子们高兴得{de}____唱又跳。
    translation: The children were so happy that they sang and danced.
    answer: 又
    distractors: [再, 更]
    explanation: 又 goes before each of the two verbs.
