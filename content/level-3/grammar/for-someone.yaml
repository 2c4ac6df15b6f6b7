pattern: 对 + person + 来说，……
title: "\"For someone\" with 对……来说"
unit: language-practice
syllabusRows: [46]
words: [对]
explanation: "对……来说 says whose case a judgment applies to: something is hard, easy or important for that person. It can open the sentence or follow the subject. It does not report an opinion; for that, use 在……看来."
examples:
  - zh: 对我来说，写汉字最难。
    en: For me, writing characters is the hardest part.
  - zh: 这段课文对孩子来说太长{cháng}了。
    en: This passage is too long for a child.
mistake:
  wrong: 给我来说，汉字很难。
  right: 对我来说，汉字很难。
  note: This "for" is 对, not 给.
practice:
  - text: ____留学生来说，这本词典很有用。
    translation: For international students, this dictionary is very useful.
    answer: 对
    distractors: [给, 向]
    explanation: 对 pairs with 来说.
  - text: 对他____，这个句子太简单了。
    translation: For him, this sentence is too easy.
    answer: 来说
    distractors: [说来, 说话]
    explanation: The frame is 对……来说.
