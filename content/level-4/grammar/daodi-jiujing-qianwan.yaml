pattern: 到底 / 究竟 + question；千万 + 别 / 要
title: Pressing with 到底, 究竟 and 千万
unit: sitting-the-exam
syllabusRows: [13]
words: [到底, 究竟, 千万]
explanation: 到底 and the more formal 究竟 press for an answer, like "on earth" or "exactly". They need a question word or a choice such as 去不去, and do not go with 吗. 千万 presses a warning or a reminder and is followed by 要, 别 or 不能.
examples:
  - zh: 你到底参加不参加这次考试？
    en: Are you taking this exam or not?
  - zh: 考试的时候千万别忘了写名字。
    en: Whatever you do, don't forget to write your name on the exam.
mistake:
  wrong: 你到底去吗？
  right: 你到底去不去？
  note: 到底 needs a question word or a choice, not 吗.
practice:
  - text: 这个词____是什么意思？
    translation: What exactly does this word mean?
    answer: 究竟
    distractors: [千万, 难道]
    explanation: 究竟 goes with the question word 什么. 难道 makes yes-no questions, and 千万 gives warnings.
  - text: 路上车多，你____要小心！
    translation: There is a lot of traffic, so do be careful!
    answer: 千万
    distractors: [到底, 究竟]
    explanation: 千万要 gives an earnest warning. 到底 and 究竟 press for an answer.
