pattern: A + 比 + B + 多 / 少 / 早 / 晚 + verb + amount
title: Comparing by an amount
unit: life-at-school
syllabusRows: [77]
words: [比]
explanation: To compare how much or when two people do something, put 多, 少, 早 or 晚 before the verb. The size of the difference goes after the verb. No 得{de} is needed.
examples:
  - zh: 我比他早到了十分钟。
    en: I arrived ten minutes earlier than he did.
  - zh: 她比我多借了两本书。
    en: She borrowed two more books than I did.
mistake:
  wrong: 他比我十分钟晚来。
  right: 他比我晚来十分钟。
  note: The amount follows the verb.
practice:
  - text: 今天我们比昨天____一节课。
    translation: We have one class fewer today than yesterday.
    answer: 少上
    distractors: [上少, 很少上]
    explanation: 少 goes before the verb, and the amount follows.
  - text: 弟弟比我晚放学____。
    translation: My brother gets out of school half an hour later than I do.
    answer: 半个小时
    distractors: [有点儿, 非常]
    explanation: The difference is an amount after the verb.
