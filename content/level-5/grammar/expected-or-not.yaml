pattern: 果然 / 居然 / 的确 / 刚好 + verb
title: As expected, or not
unit: small-talk
syllabusRows: [11]
words: [果然, 居然, 刚好, 的确]
explanation: '果然 says that events matched a prediction, and 居然 says that they went against all expectation. 的确 confirms that a claim is true: "indeed". 刚好 marks a coincidence or an exact fit.'
examples:
  - zh: 天气预报说有雨，下午果然下起来了。
    en: The forecast said rain, and sure enough it started in the afternoon.
  - zh: 这的确很巧，我们居然是同一天出生的！
    en: 'It really is a coincidence: we were actually born on the same day!'
mistake:
  wrong: 真没想到，他果然是你哥哥！
  right: 真没想到，他居然是你哥哥！
  note: 果然 needs an earlier expectation. A surprise takes 居然.
practice:
  - text: 跟我猜的一样，他____又迟到了。
    translation: Just as I guessed, he was late again.
    answer: 果然
    distractors: [居然, 竟然]
    explanation: The guess came true, so use 果然. 居然 and 竟然 mark surprises.
  - text: 这双鞋不大不小，____合适。
    translation: These shoes are neither too big nor too small. They fit just right.
    answer: 刚好
    distractors: [刚才, 只好]
    explanation: 刚好 marks an exact fit. 刚才 is "just now" and 只好 is "have no choice".
