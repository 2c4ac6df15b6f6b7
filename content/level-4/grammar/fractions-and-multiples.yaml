pattern: X 点 Y；Y 分之 X；百分之 X；X 倍
title: Decimals, fractions and multiples
unit: business-by-the-numbers
syllabusRows: [95]
words: [倍]
explanation: 'Read a decimal point as 点 and the digits after it one by one: 3.14 is 三点一四. A fraction names the whole first, so two thirds is 三分之二 and 20% is 百分之二十. For multiples, A 是 B 的两倍 means that A is twice B, and 增加了一倍 also means that it doubled.'
examples:
  - zh: 今年的收入是去年的一{yī}|点五倍。
    en: This year's income is 1.5 times last year's.
  - zh: 公司里三分之|一的人是女性，百分之八十是年轻人。
    en: A third of the company are women, and eighty percent are young people.
mistake:
  wrong: 价格提高了二十百分之。
  right: 价格提高了百分之二十。
  note: 百分之 comes before the number.
practice:
  - text: 四个人里有三个同意，也就是____的人同意。
    translation: Three of the four agree. That is three quarters of them.
    answer: 四分之三
    distractors: [三分之四, 百分之三]
    explanation: 'The whole comes first: 四分之三. 三分之四 is four thirds.'
  - text: 十是五的两____。
    translation: Ten is twice five.
    answer: 倍
    distractors: [遍, 份]
    explanation: 倍 makes a multiple. 遍 counts actions and 份 counts portions.
