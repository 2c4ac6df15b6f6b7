pattern: noun + 上 / 下 / 里 / 外 / 前 / 后
title: Position words
unit: around-the-house
syllabusRows: [2, 3, 34]
words: [上, 下, 里, 外, 前, 后, 边]
explanation: "A position word follows its noun: 上 (on), 下 (under), 里 (in), 外 (outside), 前 (in front) and 后 (behind). An object such as a table needs one to become a place, but a city or country takes no 里. Add the suffix 边 to make a word that can also stand alone, such as 外边."
examples:
  - zh: 你的手机在桌子上。
    en: Your phone is on the table.
  - zh: 猫在房间里，狗在外边。
    en: The cat is in the room, and the dog is outside.
mistake:
  wrong: 书在桌子。
  right: 书在桌子上。
  note: 桌子 is a thing. It needs 上 to name a place.
practice:
  - text: 小猫在____。
    translation: The kitten is under the chair.
    answer: 椅子下
    distractors: [下椅子, 椅子]
    explanation: The position word 下 is needed, and it follows the noun.
  - text: 孩子们在外____玩。
    translation: The children are playing outside.
    answer: 边
    distractors: [上, 个]
    explanation: 边 joins 外 to make 外边, "outside".
