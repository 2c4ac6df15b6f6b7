pattern: 从 + time + 起，……
title: "\"Starting from\" with 从……起"
unit: at-the-office
syllabusRows: [45]
words: [从, 起]
explanation: 从……起 marks the time at which something begins and after which it carries on. It means the same as 从……开始 and is common in notices and resolutions. The phrase goes before the verb, and before or after the subject.
examples:
  - zh: 从下个月起，我们九点上班。
    en: Starting next month, we begin work at nine.
  - zh: 她从明天起休假一个星期。
    en: She is on leave for a week from tomorrow.
mistake:
  wrong: 从起明天，我不迟到了。
  right: 从明天起，我不迟到了。
  note: The time goes between 从 and 起.
practice:
  - text: 从今天____，你就是我们的同事了。
    translation: From today, you are our colleague.
    answer: 起
    distractors: [到, 出]
    explanation: 从 pairs with 起.
  - text: ____那天起，他再也没请过{guo}假。
    translation: From that day on, he never took time off again.
    answer: 从
    distractors: [离, 往]
    explanation: 从 introduces the starting time.
