pattern: 越 + A + 越 + B
title: "\"The more…, the more…\""
unit: four-seasons
syllabusRows: [16, 49]
words: [越]
explanation: This pattern says that B grows as A does. Each 越 goes right before a verb or an adjective. The two halves can share a subject or have one each, and a subject always comes before its 越.
examples:
  - zh: 雨越下越大。
    en: The rain is getting heavier and heavier.
  - zh: 天气越热，买冰激凌的人越多。
    en: The hotter it is, the more people buy ice cream.
mistake:
  wrong: 越天气冷，越我不想出门。
  right: 天气越冷，我越不想出门。
  note: Each subject comes before its 越.
practice:
  - text: 风越刮____大。
    translation: The wind is blowing harder and harder.
    answer: 越
    distractors: [更, 很]
    explanation: The first 越 needs a second 越.
  - text: 山____高，上面越冷。
    translation: The higher the mountain, the colder it is at the top.
    answer: 越
    distractors: [又, 挺]
    explanation: 越 goes before the adjective in each half.
