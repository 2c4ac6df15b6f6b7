pattern: part of day + number + 点 + number + 分
title: Telling the time
unit: from-morning-to-night
syllabusRows: [14, 70]
words: [点, 分, 半, 分钟, 小时]
explanation: Give the hour with 点 and the minutes with 分, or use 半 for half past. Two o'clock is 两点. The part of the day, such as 上午 or 晚上, comes first, and you ask with 几点. For a length of time, use 小时 and 分钟.
examples:
  - zh: 现在是下午两点二十分。
    en: It is 2:20 in the afternoon.
  - zh: 我早上六点半起床。
    en: I get up at half past six in the morning.
mistake:
  wrong: 我十点晚上睡觉。
  right: 我晚上十点睡觉。
  note: The part of the day comes before the hour.
practice:
  - text: 请问，现在几____？
    translation: Excuse me, what time is it?
    answer: 点
    distractors: [小时, 岁]
    explanation: Clock time uses 点. 小时 is a length of time.
  - text: 我们____吃午饭。
    translation: We have lunch at half past twelve.
    answer: 十二点半
    distractors: [十二半点, 半十二点]
    explanation: 半 follows 点.
