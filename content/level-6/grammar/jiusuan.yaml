pattern: 就算……，也……
title: 'Even if: 就算'
unit: never-give-up
syllabusRows: [49]
words: [就算]
explanation: 就算 is a spoken 即使. It grants a possibility, or the other person's point, and 也 says that the conclusion still stands. The second clause does not take 但是.
examples:
  - zh: 就算失败一百次，我也不会放弃。
    en: Even if I fail a hundred times, I won't give up.
  - zh: 就算你说得{de}对，也不该发这么大的脾气。
    en: Even if you're right, you shouldn't lose your temper like that.
mistake:
  wrong: 就算没人支持，但是我要坚持。
  right: 就算没人支持，我也要坚持。
  note: 就算 pairs with 也, not 但是.
practice:
  - text: ____再苦再累，她也从不抱怨。
    translation: However hard and tiring it gets, she never complains.
    answer: 就算
    distractors: [总算, 打算]
    explanation: 就算 pairs with 也. 总算 means "at last" and 打算 means "plan".
  - text: 就算拿不到冠军，我们____要坚持到最后。
    translation: Even if we can't win the title, we will keep going to the end.
    answer: 也
    distractors: [才, 就]
    explanation: 就算 needs 也 in the main clause.
