pattern: 一 + measure word + 比 + 一 + measure word + adjective
title: More with each one
unit: the-weather-report
syllabusRows: [33]
words: [比]
explanation: 'Repeat 一 and a measure word around 比 to show a steady increase: 一天比一天 is "day by day". With 个 and similar words, it says that each member of a group outdoes the last. The phrase follows the subject, and the adjective takes no 很.'
examples:
  - zh: 天气一天比一天冷了。
    en: It is getting colder by the day.
  - zh: 她的三个孩子一个比一个聪明。
    en: Her three children are each smarter than the last.
mistake:
  wrong: 生活一年比一年很好。
  right: 生活一年比一年好。
  note: As in any 比 sentence, the adjective does not take 很.
practice:
  - text: 他的成绩一次____一次好。
    translation: His grades get better every time.
    answer: 比
    distractors: [跟, 从]
    explanation: 比 joins the repeated phrases. 跟 and 从 cannot show an increase.
  - text: 这里的夏天一年比____热。
    translation: Summers here get hotter every year.
    answer: 一年
    distractors: [两年, 每年]
    explanation: The same phrase, with 一, stands on both sides of 比.
