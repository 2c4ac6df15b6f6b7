pattern: 要么……，要么……
title: 'Either, or: 要么'
unit: joining-your-ideas
syllabusRows: [44]
words: [要么]
explanation: 要么 before each option says that these are the only choices and that one excludes the other. It often presses someone to decide. It appears in statements, while a question that asks for a choice uses 还是.
examples:
  - zh: 要么不做，要么就做到最好。
    en: Either don't do it, or do it as well as you can.
  - zh: 要么你来接我，要么我自己打车去。
    en: Either you pick me up or I take a taxi.
mistake:
  wrong: 你到底喝茶要么喝咖啡？
  right: 你到底喝茶还是喝咖啡？
  note: A question that asks for a choice uses 还是.
practice:
  - text: 我们要么坐高铁，____坐飞机，没有别的选择。
    translation: We take either the high-speed train or a plane. There is no other choice.
    answer: 要么
    distractors: [那么, 多么]
    explanation: 要么 is repeated before each option.
  - text: ____现在出发，要么干脆别去了。
    translation: Either leave now or just don't go.
    answer: 要么
    distractors: [尽管, 既然]
    explanation: The first option takes 要么 to match the second.
