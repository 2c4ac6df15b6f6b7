pattern: 对于 + topic，……；A + 与 + B + verb
title: Topics and partners with 对于 and 与
unit: sharing-opinions
syllabusRows: [17]
words: [对于, 与]
explanation: 对于 introduces the matter that an opinion or attitude concerns, and often opens the sentence. For how one person treats another, use 对 instead. 与 is the written form of 跟, "with", as in 与我联系 or 与过去不同.
examples:
  - zh: 对于这个问题，大家有不同的看法。
    en: People have different views on this question.
  - zh: 如果有问题，请与我们联系。
    en: If you have any questions, please contact us.
mistake:
  wrong: 老师对于我很好。
  right: 老师对我很好。
  note: Treatment of a person takes 对, not 对于.
practice:
  - text: ____这件事，你有什么意见？
    translation: What is your opinion on this matter?
    answer: 对于
    distractors: [与, 由]
    explanation: 对于 introduces the topic. 与 means "with" and 由 names a doer.
  - text: 他的想法____我的完全不同。
    translation: His idea is completely different from mine.
    answer: 与
    distractors: [对于, 随着]
    explanation: 与 links the two things compared by 不同. 对于 and 随着 cannot compare.
