pattern: 比较 / 挺 / 更 / 特别 + adjective
title: From "fairly" to "extremely"
unit: trying-it-on
syllabusRows: [16]
words: [比较, 更, 特别, 挺, 有些, 极, 还]
explanation: These words replace 很 before an adjective. 有些 means "somewhat", 还{hái} "passably", 比较 "fairly", and the spoken 挺 "quite", often with a final 的. 特别 is "especially", and 极 is a written "extremely". 更 means "even more" and implies a comparison.
examples:
  - zh: 这条裙子挺漂亮的，就是有些短。
    en: This skirt is quite pretty, just a little short.
  - zh: 那件还不错，但是这件更合适。
    en: That one is not bad, but this one fits better.
  - zh: 这双鞋比较贵，但是特别舒服。
    en: These shoes are fairly expensive, but especially comfortable.
mistake:
  wrong: 这件衬衫挺很好看。
  right: 这件衬衫挺好看的。
  note: 挺 replaces 很.
practice:
  - text: 这件大衣____合适的，就买它吧。
    translation: This coat fits quite well. Let's get it.
    answer: 挺
    distractors: [越, 多少]
    explanation: 挺 goes before the adjective and pairs with 的.
  - text: 这双太小了，有没有____大一点儿的？
    translation: This pair is too small. Do you have a bigger one?
    answer: 更
    distractors: [挺, 特别]
    explanation: Only 更 compares, so only it goes with 大一点儿.
