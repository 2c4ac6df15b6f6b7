pattern: verb + 不 + verb？
title: Asking with verb-not-verb
unit: days-and-dates
syllabusRows: [49]
words: []
explanation: "Offer the positive and negative forms together to ask a yes-no question: 去不去, 是不是, 忙不忙. With 有, the form is 有没有. The pair already makes the question, so do not add 吗, and drop 很 before an adjective."
examples:
  - zh: 你明天来不来？
    en: Are you coming tomorrow?
  - zh: 你星期天有没有时间？
    en: Are you free on Sunday?
mistake:
  wrong: 你是不是学生吗？
  right: 你是不是学生？
  note: Use either 是不是 or 吗, never both.
practice:
  - text: 你有____有中国朋友？
    translation: Do you have any Chinese friends?
    answer: 没
    distractors: [不, 吗]
    explanation: 有 pairs with 没有.
  - text: 今天____星期一？
    translation: Is it Monday today?
    answer: 是不是
    distractors: [是没是, 不是是]
    explanation: 是 pairs with 不是, and the positive form comes first.
