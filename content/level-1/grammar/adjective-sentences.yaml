pattern: subject + 很 + adjective
title: Describing with adjectives
unit: people-you-meet
syllabusRows: [37, 43]
words: [很]
explanation: An adjective can do the job of a verb, so it needs no 是. A plain description normally has 很 before the adjective, and an unstressed 很 hardly means "very". Without it, the sentence suggests a contrast with something else. For the negative, replace 很 with 不.
examples:
  - zh: 认识你们，我很高兴。
    en: I'm glad to meet you all.
  - zh: 他很忙，我不忙。
    en: He is busy, but I'm not.
mistake:
  wrong: 你好！我是高兴认识你。
  right: 你好！我很高兴认识你。
  note: Do not translate "am" with 是 before an adjective. Use 很.
practice:
  - text: 我们的老师____好。
    translation: Our teacher is nice.
    answer: 很
    distractors: [的, 吗]
    explanation: 很 goes between the subject and the adjective.
  - text: 我今天____，你呢？
    translation: I'm not busy today. How about you?
    answer: 不忙
    distractors: [忙不, 不是很]
    explanation: 不 goes directly before the adjective 忙.
