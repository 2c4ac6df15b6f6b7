pattern: subject + 想 / 要 + verb
title: Wanting with 想 and 要
unit: eating-and-drinking
syllabusRows: [5]
words: [想, 要]
explanation: "想 before a verb means \"would like to\". 要 is firmer: \"want to\" or \"be going to\". 要 can also take a noun, as when you order food, but 想 with a noun means to miss or think of it. For \"don't want to do\", use 不想, since 不要 before a verb often means \"don't!\""
examples:
  - zh: 我想喝一点儿水。
    en: I'd like a little water.
  - zh: 妹妹要吃饺子，不想吃米饭。
    en: My sister wants dumplings and doesn't feel like rice.
mistake:
  wrong: 我想一杯茶。
  right: 我想喝一杯茶。
  note: To mean "would like", 想 needs a verb after it.
practice:
  - text: 你好，我____两个包子。
    translation: Hello, I'll have two steamed buns.
    answer: 要
    distractors: [想, 很]
    explanation: Only 要 can take the thing that you order as its object.
  - text: 我____吃面包，我想吃面条儿。
    translation: I don't feel like bread; I'd like noodles.
    answer: 不想
    distractors: [不很, 没是]
    explanation: "\"Don't want to\" is 不想."
