pattern: 连 A 也 / 都……，B 更……
title: Even this, let alone that
unit: on-stage
syllabusRows: [75]
words: [连, 更]
explanation: Start with an extreme case, marked by 连 and 也 or 都. Then use 更 to say that the same must be all the more true of another case. The second clause often ends with 了, and 更不用说 means "let alone".
examples:
  - zh: 这首歌连歌手都唱不好，我就更不行{xíng}了。
    en: Even singers can't sing this song well, so I have no chance.
  - zh: 他连话都不敢说，更不用说上台{shàngtái}表演了。
    en: He doesn't even dare to speak, let alone perform on stage.
mistake:
  wrong: 连大人不懂，孩子更不懂了。
  right: 连大人都不懂，孩子更不懂了。
  note: 连 needs 都 or 也 before the verb.
practice:
  - text: 连中国人都听不懂，外国人就____听不懂了。
    translation: Even Chinese people can't understand it, let alone foreigners.
    answer: 更
    distractors: [最, 太]
    explanation: 更 draws the stronger conclusion. 最 and 太 do not compare two cases.
  - text: 他____走路都困难，更不能跳舞了。
    translation: He finds even walking hard, so dancing is out of the question.
    answer: 连
    distractors: [把, 从]
    explanation: 连 pairs with 都 to mark the extreme case.
