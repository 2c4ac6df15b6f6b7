pattern: subject + 终于 / 其实 / 当然 + verb
title: Finally, actually and of course
unit: exam-week
syllabusRows: [22]
words: [终于, 其实, 当然]
explanation: "终于 shows relief that something has happened after a long wait, and usually goes with 了. 其实 corrects an impression: \"actually\". 当然 means \"of course\" and can be a whole answer. 其实 and 当然 may go before or after the subject."
examples:
  - zh: 考试终于结束了，大家当然很高兴。
    en: The exams are finally over, so of course everyone is happy.
  - zh: 这个题看起来难，其实很简单。
    en: This question looks hard, but it's actually simple.
mistake:
  wrong: 我想了半天，明白了终于。
  right: 我想了半天，终于明白了。
  note: 终于 goes before the verb.
practice:
  - text: 我以为他是学生，____他是老师。
    translation: I thought that he was a student, but he's actually a teacher.
    answer: 其实
    distractors: [终于, 其他]
    explanation: 其实 corrects the wrong belief.
  - text: 等了两个星期，成绩____出来了。
    translation: After two weeks of waiting, the results have finally come out.
    answer: 终于
    distractors: [总是, 一直]
    explanation: 终于 marks the end of a long wait.
