pattern: verb + 一 + measure word + 是 + 一 + measure word
title: Every bit counts
unit: paying-and-saving
syllabusRows: [40]
words: [是]
explanation: This spoken pattern says that you will take whatever amount you can get, however small. Repeat the same quantity on both sides of 是, and often put 能 before the verb. With 天 or 步 it can mean getting by without a plan.
examples:
  - zh: 钱不多，能省{2}一点儿是一点儿。
    en: Money is tight, so every bit we can save counts.
  - zh: 生词太多了，记住一个是一个吧。
    en: There are too many new words, so just learn as many as you can.
mistake:
  wrong: 能帮一个是两个。
  right: 能帮一个是一个。
  note: The same quantity appears on both sides of 是.
practice:
  - text: 时间不多了，能做一道题____一道题。
    translation: There isn't much time, so do as many problems as you can.
    answer: 是
    distractors: [比, 有]
    explanation: 是 joins the repeated quantity. 比 and 有 do not fit the pattern.
  - text: 他没有计划，过{guò}一天是____。
    translation: He has no plans and just lives from day to day.
    answer: 一天
    distractors: [一年, 每天]
    explanation: 一天 is repeated exactly after 是.
