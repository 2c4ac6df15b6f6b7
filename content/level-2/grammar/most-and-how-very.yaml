pattern: 最 / 好 / 多 + adjective
title: Degree with 最, 好 and 多
unit: out-for-a-meal
syllabusRows: [14, 40]
words: [最, 多, 好]
explanation: 最 means "most" and goes before an adjective or a verb such as 喜欢. In exclamations, 好 means "so" and 多 means "how", often with 啊 at the end. The degree word and its adjective form one phrase, which can describe the subject or, with 的, a noun. Use only one degree word at a time.
examples:
  - zh: 这是我最喜欢的饭馆。
    en: This is my favorite restaurant.
  - zh: 这条鱼好大！
    en: This fish is so big!
  - zh: 这儿的奶茶多好喝啊！
    en: How good the milk tea is here!
mistake:
  wrong: 这个菜最很好吃。
  right: 这个菜最好吃。
  note: 最 replaces 很.
practice:
  - text: 这三个菜里，鱼____好吃。
    translation: Of these three dishes, the fish is the best.
    answer: 最
    distractors: [比, 从]
    explanation: 最 picks the top one of a group.
  - text: 你看，这些花____漂亮啊！
    translation: Look how pretty these flowers are!
    answer: 多
    distractors: [多少, 几]
    explanation: 多 with 啊 makes an exclamation.
