pattern: A 或者 B; 或者……，或者……
title: "\"Or\" with 或者"
unit: at-the-table
syllabusRows: [29, 83]
words: [或者, 或]
explanation: 或者 gives alternatives in a statement, and 或 is its shorter, written form. Repeat 或者 before each of two clauses for "either… or…". A question that asks someone to choose uses 还是 instead.
examples:
  - zh: 用筷子或者勺子都可以。
    en: You can use either chopsticks or a spoon.
  - zh: 今天晚上或者出去吃，或者点外卖。
    en: Tonight we'll either eat out or order in.
mistake:
  wrong: 你是想喝茶或者想喝咖啡？
  right: 你是想喝茶还是想喝咖啡？
  note: Asking someone to choose takes 还是.
practice:
  - text: 我们或者坐地铁去，____打车去。
    translation: We'll go either by subway or by taxi.
    answer: 或者
    distractors: [而且, 所以]
    explanation: The first 或者 pairs with a second one.
  - text: 请在星期一____星期二来，哪天都行{xíng}。
    translation: Please come on Monday or Tuesday. Either day is fine.
    answer: 或
    distractors: [但, 又]
    explanation: 或 links the two possible days.
