pattern: digit + 千 + digit + 百 + digit + 十 + digit
title: Building numbers
unit: counting-things
syllabusRows: [11]
words: [一, 二, 三, 四, 五, 六, 七, 八, 九, 十, 零, 百, 千]
explanation: "The digits are 一, 二, 三, 四, 五, 六, 七, 八 and 九. A digit before 十 (ten), 百 (hundred) or 千 (thousand) multiplies it, so 十三 is 13 and 三十 is 30. Say 一百 and 一千 with their 一. Zeros in the middle of a number are read as a single 零: 105 is 一百零五."
examples:
  - zh: 我认识三十五个汉字。
    en: I know thirty-five Chinese characters.
  - zh: 我们学校有一千零八十个学生。
    en: Our school has 1,080 students.
mistake:
  wrong: 我们学校有一百和五个老师。
  right: 我们学校有一百零五个老师。
  note: There is no "and" in a number. 零 marks the empty tens position.
practice:
  - text: 九十八，九十九，____。
    translation: Ninety-eight, ninety-nine, one hundred.
    answer: 一百
    distractors: [十十, 一千]
    explanation: After 99 comes 100, 一百. 一千 is 1,000.
  - text: 一百，一百____一，一百零二。
    translation: 100, 101, 102.
    answer: 零
    distractors: [千, 半]
    explanation: 零 marks the empty tens position in 101.
