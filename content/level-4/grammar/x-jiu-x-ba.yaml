pattern: X + 就 + X +（点儿）吧
title: 'So be it: X 就 X 吧'
unit: bargain-hunting
syllabusRows: [49]
words: [就]
explanation: Repeat an adjective or verb around 就 to accept something that is not ideal. 点儿 after an adjective makes the drawback sound smaller. The reason for accepting it often follows.
examples:
  - zh: 贵就贵点儿吧，质量好就行{xíng}。
    en: So it's a bit expensive. That's fine as long as the quality is good.
  - zh: 你不去就不去吧，我自己去。
    en: If you won't go, fine. I'll go by myself.
mistake:
  wrong: 远就很远吧，我们坐车去。
  right: 远就远点儿吧，我们坐车去。
  note: The repeated adjective does not take 很.
practice:
  - text: 小____小点儿吧，能用就可以。
    translation: So it's a little small. It's fine as long as it works.
    answer: 就
    distractors: [才, 都]
    explanation: 就 stands between the repeated words to show acceptance.
  - text: 慢就____点儿吧，安全最重要。
    translation: If it's a bit slow, so be it. Safety comes first.
    answer: 慢
    distractors: [快, 很慢]
    explanation: The same bare adjective is repeated after 就.
