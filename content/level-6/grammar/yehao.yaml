pattern: A 也好，B 也好，都……
title: 'Whether this or that: 也好'
unit: campus-life
syllabusRows: [20]
words: [也好]
explanation: Put 也好 after each of two or more options to say that the result is the same for all of them. The main clause has 都 or 也, and 不管 or 无论 can open the sentence. A single 也好 means "that may be just as well".
examples:
  - zh: 考研也好，工作也好，父母都支持我。
    en: Whether I go to graduate school or get a job, my parents support me.
  - zh: 你不去也好，可以在宿舍好好休息。
    en: It's just as well that you aren't going. You can rest in the dorm.
mistake:
  wrong: 也好老师，也好学生，都要遵守规定。
  right: 老师也好，学生也好，都要遵守规定。
  note: 也好 follows each option.
practice:
  - text: 你同意也好，反对____，我都要去。
    translation: Whether you agree or object, I'm going.
    answer: 也好
    distractors: [只好, 正好]
    explanation: 也好 is repeated after each option.
  - text: 文科也好，理科也好，____需要认真学习。
    translation: Arts and sciences alike need serious study.
    answer: 都
    distractors: [才, 却]
    explanation: 都 covers all the options. 才 and 却 do not.
