pattern: 真有 + 你 / 他 / 她 + 的
title: You're really something
unit: game-day
syllabusRows: [36]
words: [真]
explanation: This exclamation admires someone's skill or cleverness. Said with irony, it scolds them for doing something absurd. It stands as a clause of its own, and no noun follows 的.
examples:
  - zh: 真有你的，最后一分钟还进了一个球！
    en: You're really something, scoring in the last minute!
  - zh: 来比赛却忘了带鞋，真有他的！
    en: He came to the game and forgot his shoes. Unbelievable!
mistake:
  wrong: 这么难的比赛都赢了，真有你！
  right: 这么难的比赛都赢了，真有你的！
  note: The final 的 is part of the phrase.
practice:
  - text: 这个办法都想得{de}出来，真____你的！
    translation: You even came up with this solution. You're really something!
    answer: 有
    distractors: [是, 在]
    explanation: The fixed phrase is 真有你的.
  - text: 她一个人就把车修好了，真有她____！
    translation: She fixed the car all by herself. She's really something!
    answer: 的
    distractors: [了, 吧]
    explanation: The phrase ends with 的.
