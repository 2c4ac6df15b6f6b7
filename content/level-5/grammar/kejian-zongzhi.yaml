pattern: evidence，可见 + conclusion；……，总之……
title: Concluding with 可见 and 总之
unit: making-your-case
syllabusRows: [19, 63]
words: [可见, 总之]
explanation: '可见 draws a conclusion from evidence: "which shows that". The evidence comes first, and the conclusion is often its cause. 总之 sums up several points, or brushes the details aside: "in short".'
examples:
  - zh: 这么多人排队，可见这家店很受欢迎。
    en: So many people are lining up that this place must be popular.
  - zh: 有人爱甜的，有人爱辣的，总之，各有各的口味。
    en: Some like sweet and some like spicy. In short, tastes differ.
mistake:
  wrong: 明天有雨，可见你带把伞吧。
  right: 明天有雨，所以你带把伞吧。
  note: 可见 introduces a judgment, not advice.
practice:
  - text: 他连这么难的题都会，____他学得{de}不错。
    translation: He can do even such a hard problem, which shows that he has learned well.
    answer: 可见
    distractors: [假如, 不然]
    explanation: 可见 draws the conclusion. 假如 means "if" and 不然 "otherwise".
  - text: 不管你怎么解释，____我不同意。
    translation: Explain it however you like. The bottom line is that I disagree.
    answer: 总之
    distractors: [可见, 从而]
    explanation: 总之 sets details aside. 可见 needs evidence and 从而 a measure.
