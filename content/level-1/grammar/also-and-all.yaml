pattern: subject + 也 / 都 + verb
title: "\"Also\" and \"all\" with 也 and 都"
unit: people-you-meet
syllabusRows: [16, 19, 60]
words: [也, 都]
explanation: 也 (also) and 都 (all, both) come after the subject and before the verb or adjective. 也 often joins two parallel clauses, and 都 sums up people or things already named. When they appear together, the order is 也都. Both go before 不 for "not either" and "none".
examples:
  - zh: 他是中国人，我也是中国人。
    en: He is Chinese, and so am I.
  - zh: 我们都不认识她。
    en: None of us knows her.
mistake:
  wrong: 都我们是学生。
  right: 我们都是学生。
  note: 都 follows the people that it sums up.
practice:
  - text: 你很高兴，____很高兴。
    translation: You are happy, and so am I.
    answer: 我也
    distractors: [也我, 都我]
    explanation: 也 comes after the subject 我.
  - text: 我们是学生，他们____学生。
    translation: We are students, and they are all students too.
    answer: 也都是
    distractors: [是也都, 都是也]
    explanation: The order is 也, then 都, then the verb.
