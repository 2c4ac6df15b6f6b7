pattern: 哪怕……，也……；再 + adjective + 也……
title: Even if, however much
unit: chasing-a-dream
syllabusRows: [64, 70]
words: [哪怕]
explanation: 哪怕 supposes an extreme case to show determination, and the second clause takes 也 or 都. 再 before an adjective means "however", so 再难也要做 is "however hard it is, it must be done". The two often combine.
examples:
  - zh: 哪怕只有{zhǐyǒu}一点儿希望，我也要试试。
    en: Even if there is only a little hope, I want to try.
  - zh: 工作再忙也要注意身体。
    en: However busy you are, look after your health.
mistake:
  wrong: 再很累我也要坚持。
  right: 再累我也要坚持。
  note: 再 already gives the degree, so leave out 很.
practice:
  - text: ____所有人都反对，她也不会放弃。
    translation: Even if everyone objects, she won't give up.
    answer: 哪怕
    distractors: [恐怕, 害怕]
    explanation: 哪怕 pairs with 也 to mean "even if". 恐怕 and 害怕 express worry.
  - text: 困难____大也不能放弃梦想。
    translation: However great the difficulties, don't give up your dream.
    answer: 再
    distractors: [又, 越]
    explanation: 再 with 也 means "however". 又 and 越 do not form this pattern.
