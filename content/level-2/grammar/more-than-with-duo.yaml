pattern: number + 多 + measure word; number + measure word + 多
title: "\"More than\" with 多"
unit: colors-and-clothes
syllabusRows: [10, 77, 78]
words: [多]
explanation: "多 adds an unstated extra amount to a number. After a round number such as 20 or 100, it goes before the measure word: 二十多块 is twenty-something yuan. When the extra is part of one unit, it goes after the measure word: 三块多 is between three and four yuan."
examples:
  - zh: 这条裤子两百多块。
    en: These pants cost over two hundred yuan.
  - zh: 我们在商场走了一个多小时。
    en: We walked around the mall for over an hour.
mistake:
  wrong: 我等了两多个小时。
  right: 我等了两个多小时。
  note: The extra is part of an hour, so 多 follows 个.
practice:
  - text: 我们班有____学生。
    translation: Our class has more than thirty students.
    answer: 三十多个
    distractors: [三十个多, 三多十个]
    explanation: After a round number, 多 comes before the measure word.
  - text: 她女儿今年____了。
    translation: Her daughter is a little over three now.
    answer: 三岁多
    distractors: [三多岁, 岁三多]
    explanation: The extra is part of a year, so 多 follows 岁.
