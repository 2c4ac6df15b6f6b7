pattern: 只有 + condition，才 + result
title: "\"Only if\" with 只有……才……"
unit: exam-week
syllabusRows: [30, 91]
words: [只有, 才]
explanation: "只有 names the one condition without which the result cannot happen. The result takes 才, after its subject and often with 能 or 会. 只有 can also go before a noun: \"only this person or thing\"."
examples:
  - zh: 只有认真复习，才|能考好。
    en: You can do well only if you review carefully.
  - zh: 只有老师才知道我们的成绩。
    en: Only the teacher knows our grades.
mistake:
  wrong: 只有多练习，就能提高水平。
  right: 只有多练习，才|能提高水平。
  note: 只有 pairs with 才.
practice:
  - text: 只有写完作业，你____可以出去玩。
    translation: You may go out to play only when your homework is done.
    answer: 才
    distractors: [就, 又]
    explanation: 只有 pairs with 才.
  - text: ____自己努力，才会有好成绩。
    translation: Only by working hard yourself will you get good grades.
    answer: 只有
    distractors: [虽然, 不但]
    explanation: 只有 names the necessary condition for the 才 clause.
