pattern: subject + 去 / 来 + place + verb
title: Going somewhere to do something
unit: getting-around
syllabusRows: [56]
words: [去, 来]
explanation: Two verbs can share a subject, in the order in which they happen. Say where you go first, then what you go there to do. No word for "to" or "and" is needed. 不 and 想 go before the first verb.
examples:
  - zh: 我去超市买水果。
    en: I'm going to the supermarket to buy fruit.
  - zh: 你想来我家吃饭吗？
    en: Would you like to come to my home for a meal?
mistake:
  wrong: 他来中国对学汉语。
  right: 他来中国学汉语。
  note: The purpose follows directly, with no word for "to".
practice:
  - text: 妈妈下午____。
    translation: Mom is going to the store this afternoon to do some shopping.
    answer: 去商店买东西
    distractors: [去买东西商店, 商店去东西买]
    explanation: Going comes first, then the place, then the purpose.
  - text: 我们____电影院看电影吧。
    translation: Let's go to the theater and see a movie.
    answer: 去
    distractors: [是, 和]
    explanation: 去 and the place come before the purpose 看电影.
