pattern: whole + 由 + parts + 组成
title: 'Made up of: 由……组成'
unit: parts-and-wholes
syllabusRows: [30]
words: [由, 组成]
explanation: Name the whole, then put its parts or members between 由 and 组成. The sentence can be wrapped in 是 and 的 for emphasis. Although English uses a passive, 被 is not possible.
examples:
  - zh: 这支队伍由十名医生组成。
    en: This team is made up of ten doctors.
  - zh: 考试是由听力、阅读和写作三个部分组成的。
    en: 'The exam consists of three parts: listening, reading and writing.'
mistake:
  wrong: 这个小组被五个人组成。
  right: 这个小组由五个人组成。
  note: The parts are introduced by 由, not 被.
practice:
  - text: 这套书____上下两册组成。
    translation: This set consists of two volumes.
    answer: 由
    distractors: [被, 把]
    explanation: 由 introduces the parts. 被 and 把 do not go with 组成 in this way.
  - text: 中国由五十六个民族____。
    translation: China is made up of fifty-six ethnic groups.
    answer: 组成
    distractors: [完成, 变成]
    explanation: 组成 means "make up". 完成 is "finish" and 变成 is "turn into".
