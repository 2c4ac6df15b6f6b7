pattern: 有的……，有的……
title: "\"Some\" with 有的 and 有些"
unit: school-days
syllabusRows: [10]
words: [有的, 有些]
explanation: "有的 and 有些 pick out part of a group: \"some of them\". They normally go before the verb, with or without a noun. Repeat 有的 to say \"some…, others…\". For \"some\" as a quantity after the verb, use 一些."
examples:
  - zh: 有的学生喜欢读书，有的喜欢写字。
    en: Some students like reading, and others like writing.
  - zh: 有些汉字我不认识。
    en: There are some characters that I don't know.
mistake:
  wrong: 我想买有的书。
  right: 我想买一些书。
  note: For a quantity after the verb, use 一些.
practice:
  - text: 这些书有的{yǒude}很贵，____很便宜。
    translation: Some of these books are expensive, and others are cheap.
    answer: 有的
    distractors: [一下, 一点儿]
    explanation: A second 有的 means "others".
  - text: ____同学今天没来上课。
    translation: Some students didn't come to class today.
    answer: 有些
    distractors: [一点儿, 一下]
    explanation: 有些 picks out some of the group. 一点儿 does not count people.
