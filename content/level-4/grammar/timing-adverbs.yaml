pattern: 按时 / 赶紧 / 赶快 / 已 / 将 + verb
title: On time, at once, already and soon
unit: setting-a-date
syllabusRows: [8]
words: [按时, 赶紧, 赶快, 已, 将, 将要]
explanation: 按时 means doing something at the set time. 赶紧 and 赶快 both mean "at once, without delay" and are common in commands. In notices and news, 已 replaces 已经, and 将 or 将要 marks the future. All of them go before the verb.
examples:
  - zh: 火车已到站，赶快上车吧。
    en: The train is in. Hurry up and get on.
  - zh: 会议将在下午三点开始，请按时参加。
    en: The meeting will begin at 3 p.m. Please be on time.
mistake:
  wrong: 你要吃药按时。
  right: 你要按时吃药。
  note: 按时 goes before the verb, unlike English "on time".
practice:
  - text: 新图书馆____在明年九月开门。
    translation: The new library will open next September.
    answer: 将
    distractors: [已, 赶紧]
    explanation: 明年 is in the future, so use 将. 已 is for the past, and 赶紧 needs a person who hurries.
  - text: 快迟到了，你____起床吧！
    translation: You're going to be late. Get up now!
    answer: 赶紧
    distractors: [将要, 已]
    explanation: 赶紧 urges someone on. 将要 and 已 cannot appear in a command.
