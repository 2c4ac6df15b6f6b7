pattern: number + 碗 / 盘 + food
title: Bowls and plates as measure words
unit: at-the-table
syllabusRows: [13]
words: [碗, 盘子]
explanation: A container can be borrowed as a measure word for what it holds. Use 碗 for a bowl of rice or noodles and 盘 for a plate of food, with no 个. To count the containers themselves, say 一个碗 and 一个盘子.
examples:
  - zh: 我太饿了，吃了两碗米饭。
    en: I was so hungry that I ate two bowls of rice.
  - zh: 我们再点一盘饺子吧。
    en: Let's order another plate of dumplings.
mistake:
  wrong: 我要一个碗面条儿。
  right: 我要一碗面条儿。
  note: 碗 is the measure word here, so drop 个.
practice:
  - text: 他中午只{zhǐ}吃了一____面条儿。
    translation: He had only a bowl of noodles for lunch.
    answer: 碗
    distractors: [辆, 页]
    explanation: Noodles are served by the bowl.
  - text: 这____菜是谁点的？
    translation: Who ordered this dish?
    answer: 盘
    distractors: [双, 封]
    explanation: 盘 counts plates of food.
