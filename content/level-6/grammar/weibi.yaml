pattern: 未必 + verb / adjective
title: 'Not necessarily: 未必'
unit: making-your-case
syllabusRows: [11]
words: [未必]
explanation: 未必 means "not necessarily" and politely doubts an assumption. It is a more formal 不一定. It differs from 不必, "need not", and 未必不 suggests that something may well be so.
examples:
  - zh: 贵的东西未必就好。
    en: Expensive things are not necessarily good.
  - zh: 他说的未必是事实，你最好再调查一下。
    en: What he says may not be true. You had better look into it.
mistake:
  wrong: 时间还早，你未必着急，慢慢来吧。
  right: 时间还早，你不必着急，慢慢来吧。
  note: '"Need not" is 不必. 未必 doubts whether something is true.'
practice:
  - text: 有钱的人____都幸福。
    translation: Rich people are not necessarily all happy.
    answer: 未必
    distractors: [何必, 必须]
    explanation: 未必 doubts a generalization. 何必 asks "why bother" and 必须 means "must".
  - text: 你现在去也____能见到他，他可能已经走了。
    translation: Even if you go now you may not see him. He may have left.
    answer: 未必
    distractors: [不必, 未来]
    explanation: 未必能 means "may not be able to". 不必 cannot come before 能, and 未来 is the future.
