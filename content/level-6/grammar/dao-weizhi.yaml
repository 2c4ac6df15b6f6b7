pattern: 到 + time / result + 为止
title: 'Up to: 到……为止'
unit: from-dawn-to-midnight
syllabusRows: [29]
words: [为止]
explanation: 到 and 为止 enclose the point at which something ends or is counted. The point can be a time or a result, as in 学到会为止. 到目前为止 means "so far", and 到此为止 closes a matter.
examples:
  - zh: 到目前为止，已经有三千人报名。
    en: So far, three thousand people have signed up.
  - zh: 这些数据要一直检查到没有错误为止。
    en: This data must be checked until no errors remain.
mistake:
  wrong: 到为止昨天，我们收到了五十份申请。
  right: 到昨天为止，我们收到了五十份申请。
  note: The end point goes between 到 and 为止.
practice:
  - text: 报名时间到本{2}月底____，请抓紧。
    translation: Registration runs until the end of this month, so hurry.
    answer: 为止
    distractors: [以来, 禁止]
    explanation: 到 pairs with 为止. 以来 counts from a starting point, and 禁止 means "forbid".
  - text: ____现在为止，还没有人发现这个问题。
    translation: Up to now, no one has noticed this problem.
    answer: 到
    distractors: [从, 自]
    explanation: 为止 marks an end point, so use 到. 从 and 自 mark a start.
