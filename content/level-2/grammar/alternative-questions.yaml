pattern: （是）A，还是 B？
title: Asking "A or B?" with 还是
unit: out-for-a-meal
syllabusRows: [29, 56, 68]
words: [还是]
explanation: 还是 offers a choice in a question. The choices can be nouns, verb phrases or whole clauses, and the first may begin with 是. Do not add 吗. Answer by naming your choice.
examples:
  - zh: 你喝红茶还是绿茶？
    en: Will you have black tea or green tea?
  - zh: 我们是在家吃，还是去饭馆吃？
    en: Shall we eat at home or go to a restaurant?
mistake:
  wrong: 你要咖啡还是奶茶吗？
  right: 你要咖啡还是奶茶？
  note: 还是 already makes the question, so drop 吗.
practice:
  - text: |-
      男：你想吃鱼____吃肉？
      女：吃鱼。
    translation: |-
      Man: Would you like fish or meat?
      Woman: Fish.
    answer: 还是
    distractors: [但是, 所以]
    explanation: 还是 offers the two choices.
  - text: 是你来我家，____我去你家？
    translation: Will you come to my place, or shall I go to yours?
    answer: 还是
    distractors: [因为, 虽然]
    explanation: 是 pairs with 还是 in a choice question.
