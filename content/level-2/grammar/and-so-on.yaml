pattern: A、B + 什么的
title: "\"And so on\" with 什么的"
unit: sports-and-hobbies
syllabusRows: [41]
words: []
explanation: In speech, put 什么的 after one or more examples to mean "and things like that". The examples can be nouns or activities. It does not ask a question, and no 和 goes before it.
examples:
  - zh: 我喜欢跑步、游泳什么的{shénmede}。
    en: I like running, swimming and so on.
  - zh: 桌子上有书、本子、笔什么的{shénmede}。
    en: There are books, notebooks, pens and such on the desk.
mistake:
  wrong: 我买了苹果、牛奶和什么的。
  right: 我买了苹果、牛奶什么的{shénmede}。
  note: 什么的 follows the last example directly.
practice:
  - text: 星期天我经常看看书、打打球____。
    translation: On Sundays I often read, play ball and so on.
    answer: 什么的
    distractors: [为什么, 怎么的]
    explanation: 什么的 closes a list of examples.
  - text: 篮球、足球____，他都喜欢。
    translation: He likes basketball, soccer, all that sort of thing.
    answer: 什么的
    distractors: [和什么, 哪个的]
    explanation: 什么的 follows the examples with no 和.
