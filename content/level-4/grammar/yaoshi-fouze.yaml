pattern: 要是……，就……；……，否则……
title: If and otherwise
unit: protecting-the-planet
syllabusRows: [21, 81, 82, 83]
words: [要是, 否则]
explanation: '要是 is a spoken 如果, and the result usually has 就 after its subject. 否则 means "otherwise" and introduces what happens if the advice before it is not followed. The two can combine in one sentence: condition, advice, then consequence.'
examples:
  - zh: 要是不|用电脑，就把它关了，否则太浪费电。
    en: If you aren't using the computer, turn it off. Otherwise it wastes electricity.
  - zh: 我们必须保护森林，否则动物就没有家了。
    en: We must protect the forests, or the animals will have no home.
mistake:
  wrong: 要是下雨，就我们不去了。
  right: 要是下雨，我们就不去了。
  note: 就 follows the subject of the result.
practice:
  - text: 快点儿走，____就来不及了。
    translation: Hurry up, or we won't make it.
    answer: 否则
    distractors: [要是, 于是]
    explanation: 否则 gives the consequence of not hurrying. 要是 opens a condition, and 于是 narrates.
  - text: ____你不舒服，就在家休息吧。
    translation: If you aren't feeling well, rest at home.
    answer: 要是
    distractors: [否则, 尽管]
    explanation: 要是 pairs with 就. 否则 cannot open a sentence like this, and 尽管 needs a contrast.
