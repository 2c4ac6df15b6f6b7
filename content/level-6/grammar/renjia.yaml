pattern: 人家{rénjia}（+ name）
title: 'Others, they or me: 人家'
unit: chatting-with-friends
syllabusRows: [3]
words: [人家]
explanation: 人家, with a neutral second syllable, is a spoken pronoun. It can mean other people in general, or a particular person just mentioned, often with admiration or sympathy; a name can follow it. In playful complaints it can even mean "I". It never means "you".
examples:
  - zh: 人家能做到，我们为什么不能？
    en: If others can do it, why can't we?
  - zh: 你看人家小王，从来不迟到。
    en: Look at Xiao Wang. He is never late.
mistake:
  wrong: 这是人家们的事，你别管。
  right: 这是人家的事，你别管。
  note: 人家 covers one person or several and takes no 们.
practice:
  - text: 小李帮了你这么大的忙，你得{děi}好好谢谢____。
    translation: Xiao Li did you a big favor, so you should thank him properly.
    answer: 人家
    distractors: [人类, 人口]
    explanation: 人家 refers back to Xiao Li. 人类 is humankind and 人口 is population.
  - text: 你看____小张，多会照顾人！
    translation: Look at Xiao Zhang, how caring he is!
    answer: 人家
    distractors: [人们, 其他]
    explanation: Only 人家 can stand directly before a name.
