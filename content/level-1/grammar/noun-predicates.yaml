pattern: subject + number + 岁
title: Ages and other sentences without a verb
unit: my-family
syllabusRows: [14, 36, 44]
words: [岁]
explanation: "An age, date, time or price can follow the subject directly, with no verb. Age is a number plus 岁, with neither 个 nor 有 needed. The question works the same way: 你几岁 for a child, or 今天几号 for the date. The negative does need a verb, 不是."
examples:
  - zh: 我妹妹八岁。
    en: My younger sister is eight.
  - zh: 今天星期五，不是星期六。
    en: Today is Friday, not Saturday.
mistake:
  wrong: 我二十年。
  right: 我二十岁。
  note: Age is counted in 岁. 年 counts years of time.
practice:
  - text: 我儿子今年五____。
    translation: My son is five this year.
    answer: 岁
    distractors: [号, 点]
    explanation: Age takes 岁.
  - text: 他____十八岁，他十九岁。
    translation: He isn't eighteen; he is nineteen.
    answer: 不是
    distractors: [不很, 是不]
    explanation: To deny an age, use 不是.
