pattern: adjective + 得很 / 极了 / 坏了
title: Strong degree after an adjective
unit: how-you-feel
syllabusRows: [62, 63]
words: [极, 坏]
explanation: A degree can also follow an adjective or a verb of feeling. 得很 means "very", and 极了 "extremely". 坏了 says that a feeling overwhelms someone, as in 累坏了 or 饿坏了. None of them allows 很 or 非常 before the adjective.
examples:
  - zh: 我的牙疼得{de}很。
    en: My tooth really hurts.
  - zh: 听说可以出院了，他高兴极了。
    en: He was delighted to hear that he could leave the hospital.
  - zh: 孩子发烧了，妈妈急坏了。
    en: The child had a fever, and the mother was worried sick.
mistake:
  wrong: 我今天很累极了。
  right: 我今天累极了。
  note: 极了 already gives the degree, so drop 很.
practice:
  - text: 一天没吃饭，我饿____了。
    translation: I haven't eaten all day. I'm starving.
    answer: 坏
    distractors: [非常, 太]
    explanation: 坏了 follows the adjective. 非常 and 太 cannot go here.
  - text: 爷爷的身体好得{de}____。
    translation: Grandpa is in excellent health.
    answer: 很
    distractors: [太, 最]
    explanation: The fixed form is 得很.
