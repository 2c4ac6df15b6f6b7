pattern: subject + 不是 + statement + 吗？
title: Reminding with 不是……吗？
unit: friends-and-relatives
syllabusRows: [66]
words: []
explanation: This looks like a negative question, but it insists that something is true. Use it to remind someone, or to show surprise when the facts seem different. 不是 usually follows the subject, and 吗 ends the sentence.
examples:
  - zh: 你不是认识他吗？给我们介绍一下吧。
    en: You know him, don't you? Introduce us.
  - zh: 咱们不是说好一块儿去吗？
    en: Didn't we agree to go together?
mistake:
  wrong: 你不是去上海了呢？
  right: 你不是去上海了吗？
  note: 不是 pairs with 吗, not 呢.
practice:
  - text: 你____不喝酒吗？今天怎么喝了？
    translation: I thought you didn't drink. Why are you drinking today?
    answer: 不是
    distractors: [不但, 不同]
    explanation: 不是……吗 recalls what the speaker believed.
  - text: 他不是已经结婚了____？
    translation: Isn't he already married?
    answer: 吗
    distractors: [呢, 什么]
    explanation: The pattern ends in 吗.
