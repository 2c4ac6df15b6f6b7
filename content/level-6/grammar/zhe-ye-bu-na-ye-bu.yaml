pattern: 这也不 X，那也不 Y
title: Neither this nor that
unit: a-table-for-dinner
syllabusRows: [37]
words: []
explanation: '这 and 那 here point to nothing in particular: together they mean that everything is rejected. The two verbs can be the same or similar, and 那 may come first. The speaker is usually complaining that someone is hard to please.'
examples:
  - zh: 你这也不吃，那也不喝，到底想要什么？
    en: You won't eat this and you won't drink that. What do you want?
  - zh: 这也不行{xíng}，那也不对，那你自己点菜吧。
    en: Nothing is good enough for you, so order for yourself.
mistake:
  wrong: 他这不也吃，那不也吃。
  right: 他这也不吃，那也不吃。
  note: 也 comes before 不.
practice:
  - text: 这孩子这也不爱吃，____也不想尝，真难照顾。
    translation: This child won't eat this or try that. He is hard to look after.
    answer: 那
    distractors: [哪, 谁]
    explanation: 这 pairs with 那.
  - text: 她这也不满意，那____不喜欢，换了三家餐厅。
    translation: Nothing pleased her, and we changed restaurants three times.
    answer: 也
    distractors: [才, 就]
    explanation: Both halves use 也不.
