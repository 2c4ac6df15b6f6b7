pattern: 也就是说…… / 拿……来说 / 在……方面
title: Explaining what you mean
unit: sharing-opinions
syllabusRows: [32, 34, 36]
words: [方面]
explanation: '就是说, also 这就是说 or 也就是说, restates a point or draws out what it means: "in other words". 拿 and 来说 enclose an example that supports a general claim. 在 and 方面 enclose the area in which a statement holds, and the phrase goes before the verb or adjective.'
examples:
  - zh: 他在语言方面很厉害，拿汉语来说，他半年就学|会了。
    en: 'He is great at languages. Take Chinese: he learned it in half a year.'
  - zh: 老师请假了，这就是说，今天不用上课。
    en: The teacher is off, which means there is no class today.
mistake:
  wrong: 她很有经验在教育方面。
  right: 她在教育方面很有经验。
  note: The 在……方面 phrase goes before the predicate.
practice:
  - text: 大家都很努力，____小王来说，他每天六点就起床读书。
    translation: Everyone works hard. Take Xiao Wang, who gets up at six every day to study.
    answer: 拿
    distractors: [把, 被]
    explanation: 拿 with 来说 introduces an example. 把 and 被 do not pair with 来说.
  - text: 考试改到下周了，____我们还有七天时间。
    translation: The exam has moved to next week, which means we have seven more days.
    answer: 就是说
    distractors: [拿来说, 在方面]
    explanation: 就是说 draws out the meaning. The other two frames need a noun inside them.
