pattern: A 一 + measure word，B 一 + measure word；东一 A，西一 A
title: A bit here, a bit there
unit: chores-and-cleaning
syllabusRows: [27, 28]
words: []
explanation: Put a pair of contrasting words before 一 and the same measure word to show alternation or unevenness. 你一句，我一句 is people speaking in turn, and 青一块，紫一块 is bruised all over. With 东 and 西, the pattern says that things are scattered or done without order.
examples:
  - zh: 他的衣服东一件，西一件，扔得{de}|到处{dàochù}都是。
    en: His clothes are thrown all over, one here and one there.
  - zh: 大家你一句，我一句，很快就把家务分好了。
    en: With everyone chiming in, the chores were soon divided up.
mistake:
  wrong: 他说话东一句，南一句，谁也听不懂。
  right: 他说话东一句，西一句，谁也听不懂。
  note: 东 pairs only with 西.
practice:
  - text: 地{dì}上的鞋东一只{zhī}，____一只{zhī}，乱极了。
    translation: Shoes are scattered all over the floor. It's a mess.
    answer: 西
    distractors: [北, 右]
    explanation: 东 pairs with 西.
  - text: 他摔得{de}腿上青一块，紫一____的。
    translation: The fall left his legs black and blue.
    answer: 块
    distractors: [条, 个]
    explanation: Both halves use the same measure word.
