pattern: A + 比 + B + adjective + amount
title: Saying how big a difference is
unit: in-the-classroom
syllabusRows: [54, 62]
words: [比]
explanation: The size of a difference follows the adjective. It can be exact, as in 大三岁, or small, with 一点儿 or 一些. For a big difference, use 多了 or 得{de}多. When the comparison is obvious, the 比 phrase can be dropped.
examples:
  - zh: 姐姐比我大三岁。
    en: My sister is three years older than I am.
  - zh: 今天比昨天热多了。
    en: It's much hotter today than yesterday.
mistake:
  wrong: 他比我两岁大。
  right: 他比我大两岁。
  note: The amount comes after the adjective.
practice:
  - text: 这些花比那些贵____。
    translation: These flowers are a little more expensive than those.
    answer: 一点儿
    distractors: [有点儿, 非常]
    explanation: Only 一点儿 can follow the adjective.
  - text: 坐飞机比坐火车____。
    translation: Flying is much faster than taking the train.
    answer: 快多了
    distractors: [很快, 多了快]
    explanation: "\"Much faster\" is 快多了."
