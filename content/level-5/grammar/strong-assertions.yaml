pattern: 根本 + 不 / 没；简直 / 绝对 / 可 + predicate
title: Saying it strongly
unit: making-your-case
syllabusRows: [11]
words: [根本, 简直, 绝对, 可]
explanation: '根本 strengthens a negative: "not at all". 绝对 expresses complete certainty, while 简直 signals exaggeration: "simply, practically". In speech, 可 adds force to a warning or a feeling, as in 你可别忘了.'
examples:
  - zh: 我根本不认识他，你可别误会。
    en: I don't know him at all, so don't get the wrong idea.
  - zh: 这幅画简直像照片一样，绝对能获奖。
    en: This painting is practically a photograph. It is sure to win a prize.
mistake:
  wrong: 我不根本同意你的看法。
  right: 我根本不同意你的看法。
  note: 根本 goes before the negative.
practice:
  - text: 她唱得{de}____太好听了！
    translation: She sings simply beautifully!
    answer: 简直
    distractors: [根本, 尽量]
    explanation: 简直 goes with an exclamation. 根本 usually needs a negative, and 尽量 is about effort.
  - text: 这是秘密，你____别告诉别人！
    translation: It's a secret, so don't you tell anyone!
    answer: 可
    distractors: [简直, 果然]
    explanation: 可别 strengthens a warning. 简直 and 果然 cannot appear in commands.
