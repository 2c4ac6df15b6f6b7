pattern: verb phrase + 就是了
title: 'Just do it: 就是了'
unit: at-the-airport
syllabusRows: [22, 44]
words: [就是]
explanation: 就是了 at the end of a sentence says that one simple action is all it takes, so there is no need to worry or argue. It can reassure someone or give in a little unwillingly. The final 了 is sometimes dropped, as in 你放心就是.
examples:
  - zh: 你不认识路没关系，跟着我走就是了。
    en: It doesn't matter if you don't know the way. Just follow me.
  - zh: 别生气了，我以后早点儿来就是了。
    en: Don't be angry. I'll come earlier from now on, OK?
mistake:
  wrong: 有问题你就是了问我。
  right: 有问题你问我就是了。
  note: 就是了 closes the sentence.
practice:
  - text: 行李的事你放心，交给我____。
    translation: Don't worry about the luggage. Just leave it to me.
    answer: 就是了
    distractors: [不是了, 还是了]
    explanation: 就是了 closes a reassurance. The other two are not phrases.
  - text: 错过了这班也别急，坐下一班____是了。
    translation: Don't panic if you miss this one. Just take the next.
    answer: 就
    distractors: [才, 又]
    explanation: The fixed ending is 就是了.
