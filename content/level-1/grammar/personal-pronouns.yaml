pattern: pronoun / person + 们
title: Pronouns and the plural 们
unit: people-you-meet
syllabusRows: [2, 9]
words: [我, 你, 您, 他, 她, 它, 我们, 你们, 他们, 她们, 它们, 大家, 们]
explanation: The pronouns are 我 (I), 你 (you), polite 您, and 他, 她, 它 (he, she, it), and they are the same before and after the verb. Add 们 for the plurals 我们, 你们, 他们, 她们 and 它们; 大家 means "everyone". 们 can also follow a noun for people, as in 同学们, but never when you give a number.
examples:
  - zh: 我们认识她，她不认识我们。
    en: We know her, but she doesn't know us.
  - zh: 同学们，大家好！
    en: Hello, everyone!
mistake:
  wrong: 我有三个朋友们。
  right: 我有三个朋友。
  note: The number already shows the plural, so drop 们.
practice:
  - text: 大卫和安娜是学生，____都学汉语。
    translation: David and Anna are students. They both study Chinese.
    answer: 他们
    distractors: [它们, 她]
    explanation: Two people are 他们. 它们 is for animals and things.
  - text: 老师有二十个____。
    translation: The teacher has twenty students.
    answer: 学生
    distractors: [学生们, 他们]
    explanation: After a number, a noun takes no 们.
