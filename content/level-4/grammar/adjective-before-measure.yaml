pattern: number + 大 / 小 + measure word + noun
title: A big bowl, a small piece
unit: tastes-and-flavors
syllabusRows: [24]
words: [大, 小]
explanation: A few short adjectives, mainly 大 and 小, can stand between a number and a measure word. They describe the size of the portion, not of the thing itself. This works with containers and pieces, such as 碗, 杯 and 块, but not with 个. Add neither 很 nor 的.
examples:
  - zh: 他一个人吃了两大碗面条。
    en: He ate two big bowls of noodles by himself.
  - zh: 我只{zhǐ}|要一小块蛋糕。
    en: I only want a small piece of cake.
mistake:
  wrong: 我喝了一很大杯水。
  right: 我喝了一大杯水。
  note: Only the bare adjective fits between the number and the measure word.
practice:
  - text: 她给我倒{dào}了____果汁。
    translation: She poured me a big glass of juice.
    answer: 一大杯
    distractors: [大一杯, 一杯大]
    explanation: The order is number, adjective, measure word.
  - text: 汤里放一____勺盐就够了。
    translation: One small spoonful of salt in the soup is enough.
    answer: 小
    distractors: [少, 短]
    explanation: 小 gives the size of the spoonful. 少 and 短 cannot describe it.
