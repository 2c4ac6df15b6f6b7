pattern: 一 + verb 1 + 就 + verb 2
title: "\"As soon as\" with 一……就……"
unit: a-day-at-home
syllabusRows: [71]
words: [一, 就]
explanation: This pattern says that the second action follows the first at once, or every time. 一 and 就 each go before their verb and after any subject. With one subject, say it just once, at the start.
examples:
  - zh: 我一回家就洗手。
    en: I wash my hands as soon as I get home.
  - zh: 妈妈一叫，他就起来了。
    en: He got up as soon as Mom called.
mistake:
  wrong: 我一到家，就妈妈做饭。
  right: 我一到家，妈妈就做饭。
  note: 就 comes after the second subject.
practice:
  - text: 弟弟一起床____玩手机。
    translation: My brother plays on his phone as soon as he gets up.
    answer: 就
    distractors: [最, 很]
    explanation: 一 pairs with 就.
  - text: 她____看书就想睡觉。
    translation: She gets sleepy whenever she reads.
    answer: 一
    distractors: [两, 第一]
    explanation: 一 before the first verb means "as soon as".
