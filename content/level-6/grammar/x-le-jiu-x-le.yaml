pattern: X 了就 X 了，（没）有……
title: What's done is done
unit: going-for-gold
syllabusRows: [36]
words: [就]
explanation: Repeat a verb and 了 around 就 to say that what happened does not matter. The next clause plays it down further, with 没有什么 or a rhetorical 有什么. It can comfort someone or sound careless.
examples:
  - zh: 输了就输了，没有什么大不了{dàbuliǎo}的。
    en: So we lost. It's no big deal.
  - zh: 丢了就丢了，有什么好哭的？
    en: If it's lost, it's lost. What is there to cry about?
mistake:
  wrong: 错了才错了，没有关系。
  right: 错了就错了，没有关系。
  note: Acceptance is expressed with 就, not 才.
practice:
  - text: 失败了____失败了，没有必要难过。
    translation: So you failed. There is no need to be sad.
    answer: 就
    distractors: [才, 还]
    explanation: 就 joins the repeated phrase to show acceptance.
  - text: 球拍坏了就____，有什么可生气的？
    translation: So the racket broke. What is there to be angry about?
    answer: 坏了
    distractors: [坏着, 不坏]
    explanation: The same word and 了 are repeated.
