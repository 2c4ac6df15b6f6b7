pattern: subject + 总是 / 常常 / 又 + verb
title: Always, often and again
unit: when-things-go-wrong
syllabusRows: [19]
words: [总是, 总, 常常, 又]
explanation: 总是, or 总, means "always", and 常常 means "often"; the usual negative of 常常 is 不常. 又 means "again" for a repeat that has already happened, and usually goes with 了. For a repeat that you are planning or asking for, use 再.
examples:
  - zh: 他总是第一个到体育馆。
    en: He is always the first to arrive at the gym.
  - zh: 我们常常打羽毛球，昨天又打了两个小时。
    en: We often play badminton, and yesterday we played for another two hours.
mistake:
  wrong: 他昨天再迟到了。
  right: 他昨天又迟到了。
  note: A repeat that has happened takes 又.
practice:
  - text: 上周他没来锻炼，这周____没来。
    translation: He didn't come to train last week, and he missed it again this week.
    answer: 又
    distractors: [再, 先]
    explanation: The repeat has already happened, so it takes 又.
  - text: 她每天都坚持跑步，所以身体____很好。
    translation: She runs every day, so she is always in good health.
    answer: 总是
    distractors: [马上, 一共]
    explanation: 总是 describes what is always so.
