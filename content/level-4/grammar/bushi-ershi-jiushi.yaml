pattern: 不是 A，而是 B；不是 A，就是 B
title: 不是……而是 and 不是……就是
unit: stages-of-life
syllabusRows: [66, 76]
words: [而, 就是]
explanation: 'These two patterns differ by one character. With 而是, you reject A and state B: "not A but B". With 就是, nothing is rejected: it must be one of the two, or it is always one or the other.'
examples:
  - zh: 我不是不想回家，而是没有时间。
    en: It's not that I don't want to go home. I just have no time.
  - zh: 爷爷每天不是散步，就是看报纸。
    en: Every day Grandpa is either out walking or reading the paper.
mistake:
  wrong: 他不是老师，可是学生。
  right: 他不是老师，而是学生。
  note: '"Not A but B" uses 而是, not 可是 or 但是.'
practice:
  - text: 你弄错了，她不是我姐姐，____我妈妈。
    translation: You've got it wrong. She's not my sister but my mother.
    answer: 而是
    distractors: [或者, 于是]
    explanation: A correction uses 而是. 或者 and 于是 do not pair with 不是 here.
  - text: 我记不清了，他不是三十岁，____三十一岁。
    translation: I don't remember exactly. He is either thirty or thirty-one.
    answer: 就是
    distractors: [而是, 于是]
    explanation: The speaker is unsure between two answers, so use 就是. 而是 would state a certain fact.
