pattern: X + 是 + X，不过 / 就是……
title: 'Yes, but: X 是 X and 不过'
unit: renting-a-home
syllabusRows: [20, 50, 79, 80]
words: [不过]
explanation: '不过 is a mild, spoken "but" that adds a reservation. To admit a point first, repeat an adjective or verb around 是: 好是好 means "it is good, I grant you". The drawback then follows 不过, 可是 or 就是, which means "it''s just that".'
examples:
  - zh: 这个房间不大，不过很干净。
    en: The room isn't big, but it is clean.
  - zh: 这房子好是好，就是离公司太远了。
    en: The apartment is nice, all right. It's just too far from the office.
mistake:
  wrong: 这件衣服漂亮是漂亮，所以太贵了。
  right: 这件衣服漂亮是漂亮，就是太贵了。
  note: The admitted point is followed by a drawback with 就是 or 不过, not by 所以.
practice:
  - text: 这里方便____方便，不过房租太高。
    translation: It is convenient here, I admit, but the rent is too high.
    answer: 是
    distractors: ['得{de}', 很]
    explanation: 是 stands between the repeated words. 得 and 很 cannot form this pattern.
  - text: 我想去是想去，____没有时间。
    translation: I do want to go, but I have no time.
    answer: 不过
    distractors: [所以, 于是]
    explanation: 想去是想去 prepares for a "but". 所以 and 于是 give results.
