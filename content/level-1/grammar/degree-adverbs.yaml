pattern: 很 / 非常 / 有点儿 + adjective
title: "How much: 很, 非常 and 有点儿"
unit: movies-and-music
syllabusRows: [15]
words: [很, 非常, 有（一）点儿]
explanation: A degree word goes before an adjective or a verb of feeling such as 喜欢. 很 is neutral and 非常 is strong. 有点儿, or 有一点儿, means "a bit" and usually signals that you are not pleased. Do not confuse it with 一点儿, which is a small amount and follows a verb.
examples:
  - zh: 我非常喜欢这个电影。
    en: I like this movie very much.
  - zh: 这个电视有点儿贵。
    en: This TV is a bit expensive.
mistake:
  wrong: 我今天一点儿忙。
  right: 我今天有点儿忙。
  note: Before an adjective, "a bit" is 有点儿.
practice:
  - text: 这件衣服____小，我不想买。
    translation: This is a bit small. I don't want to buy it.
    answer: 有点儿
    distractors: [一点儿, 一下]
    explanation: A mild complaint puts 有点儿 before the adjective.
  - text: 妹妹____唱歌。
    translation: My sister loves singing.
    answer: 非常喜欢
    distractors: [喜欢非常, 喜欢很]
    explanation: The degree word comes before 喜欢.
