pattern: 高高的 / 高高兴兴
title: Doubling an adjective
unit: special-days
syllabusRows: [9]
words: []
explanation: "Doubling an adjective makes a description vivid and often affectionate. One syllable simply repeats, and with two syllables each repeats in turn: 漂漂亮亮. The doubled form usually takes 的, and it cannot take 很 or 不."
examples:
  - zh: 那个小孩儿眼睛大大的。
    en: That child has lovely big eyes.
  - zh: 过年了，大家都穿得{de}漂漂亮亮的。
    en: It's New Year, and everyone is all dressed up.
mistake:
  wrong: 他的个子很高高的。
  right: 他的个子高高的。
  note: Doubling already adds degree, so drop 很.
practice:
  - text: 她弟弟个子____的。
    translation: Her brother is nice and tall.
    answer: 高高
    distractors: [很高高, 不高高]
    explanation: A doubled adjective takes neither 很 nor 不.
  - text: 孩子们每天都____的。
    translation: The children are cheerful every day.
    answer: 高高兴兴
    distractors: [不高高兴兴, 很高高兴兴]
    explanation: Each syllable repeats in turn, with no 很 or 不.
