pattern: 作为 + role，……；按 / 按照 + standard + verb
title: As and according to
unit: rules-and-safety
syllabusRows: [18]
words: [作为, 按, 按照]
explanation: 作为 names the role in which someone speaks or acts, like English "as". 按 and 按照 name a rule, plan or standard that an action follows, and their phrase goes before the verb. Before a noun of one syllable, use only 按.
examples:
  - zh: 作为医生，她必须对病人负责。
    en: As a doctor, she must take responsibility for her patients.
  - zh: 按照规定，房费要按月交。
    en: According to the rules, the room must be paid for monthly.
mistake:
  wrong: 请填写表格按照要求。
  right: 请按照要求填写表格。
  note: The 按照 phrase goes before the verb.
practice:
  - text: ____一名学生，你应该认真学习。
    translation: As a student, you should study hard.
    answer: 作为
    distractors: [按照, 按]
    explanation: 一名学生 is a role, so use 作为. 按 and 按照 need a standard.
  - text: 我们还是____原来的计划进行吧。
    translation: Let's go ahead according to the original plan.
    answer: 按照
    distractors: [作为, 对于]
    explanation: A plan is something to follow, so use 按照. 作为 names a role and 对于 a topic.
