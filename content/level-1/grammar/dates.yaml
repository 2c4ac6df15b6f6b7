pattern: year + 年 + month + 月 + day + 号 / 日
title: Dates and days of the week
unit: days-and-dates
syllabusRows: [14, 69]
words: [年, 月, 日, 号, 星期, 天]
explanation: "Dates run from large to small: year, month, day, weekday. Read a year digit by digit, and use 号 for the day in speech and 日 in writing. Monday to Saturday are 星期一 to 星期六, and Sunday is 星期天 or 星期日. When you count days or years, 天 and 年 take no 个."
examples:
  - zh: 今天是十月八号，星期三。
    en: Today is Wednesday, October 8.
  - zh: 一年有十二个月，一个星期有七天。
    en: A year has twelve months, and a week has seven days.
mistake:
  wrong: 明天是五号三月。
  right: 明天是三月五号。
  note: The month comes before the day.
practice:
  - text: 今天是六月十二____。
    translation: Today is June 12.
    answer: 号
    distractors: [天, 年]
    explanation: The day of the month takes 号. 天 counts days.
  - text: 今天星期六，明天星期____。
    translation: Today is Saturday and tomorrow is Sunday.
    answer: 天
    distractors: [七, 号]
    explanation: Sunday is 星期天; the numbers stop at six.
