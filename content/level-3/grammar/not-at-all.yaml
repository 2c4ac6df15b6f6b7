pattern: 一点儿也不 + adjective / verb
title: "\"Not at all\" with 一点儿也不"
unit: how-you-feel
syllabusRows: [48]
words: [一点儿]
explanation: 一点儿也不 is a strong negative for an adjective or a verb of feeling or knowing. 都 can replace 也. The whole phrase goes before the word that it negates, and 很 cannot be added.
examples:
  - zh: 我一点儿也不害怕。
    en: I'm not scared at all.
  - zh: 他说的话我一点儿都不相信。
    en: I don't believe what he says in the least.
mistake:
  wrong: 我不一点儿也生气。
  right: 我一点儿也不生气。
  note: 不 comes last, right before the adjective.
practice:
  - text: 快迟到了，他还是一点儿____着急。
    translation: He is about to be late, and he still isn't in any hurry.
    answer: 也不
    distractors: [不也, 很不]
    explanation: The order is 一点儿, 也, 不.
  - text: 这件事____也不奇怪。
    translation: There is nothing at all strange about this.
    answer: 一点儿
    distractors: [有点儿, 一块儿]
    explanation: The pattern uses 一点儿, not 有点儿.
