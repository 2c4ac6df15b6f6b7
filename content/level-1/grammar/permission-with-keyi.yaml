pattern: subject + 可以 + verb
title: Permission with 可以
unit: at-work
syllabusRows: [6]
words: [可以]
explanation: 可以 before a verb says that something is allowed or is an option. Ask with 可以……吗, and say yes with just 可以. To forbid something, use 不可以 or 不能.
examples:
  - zh: 我可以看一下你的电脑吗？
    en: May I have a look at your computer?
  - zh: 上班的时候不可以睡觉。
    en: You may not sleep at work.
mistake:
  wrong: 我可以没去吗？
  right: 我可以不去吗？
  note: To ask permission not to do something, use 不 before the second verb.
practice:
  - text: 老师，我____问一个问题吗？
    translation: May I ask a question, teacher?
    answer: 可以
    distractors: [认识, 非常]
    explanation: 可以 asks for permission.
  - text: 对不起，这里____打电话。
    translation: Sorry, you can't make phone calls here.
    answer: 不可以
    distractors: [没可以, 可以没]
    explanation: 可以 is negated with 不.
