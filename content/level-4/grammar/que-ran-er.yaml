pattern: ……，（然而）subject + 却 + verb
title: Contrast with 却 and 然而
unit: alike-and-different
syllabusRows: [11, 78]
words: [却, 然而]
explanation: Both words introduce something contrary to expectation. 然而 is a written "however" and opens the clause, before the subject. 却 is an adverb, so it follows the subject, and it can share a clause with 但是 or 然而.
examples:
  - zh: 大家都到了，他却还在睡觉。
    en: Everyone has arrived, yet he is still asleep.
  - zh: 他失败了很多次，然而从来没有放弃。
    en: He failed many times. However, he never gave up.
mistake:
  wrong: 我很着急，却他一点儿也不着急。
  right: 我很着急，他却一点儿也不着急。
  note: 却 follows the subject.
practice:
  - text: 外面很冷，房间里____很暖和。
    translation: It is cold outside, yet the room is warm.
    answer: 却
    distractors: [否则, 既然]
    explanation: 却 marks the contrast after the subject. 否则 means "otherwise" and 既然 means "since".
  - text: 这个办法看起来简单，____很多人都学不会。
    translation: The method looks simple. However, many people cannot learn it.
    answer: 然而
    distractors: [却, 既然]
    explanation: 然而 opens a contrasting clause. 却 cannot precede the subject, and 既然 means "since".
