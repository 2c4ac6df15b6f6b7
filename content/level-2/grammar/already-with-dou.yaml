pattern: 都 + time / amount / state + 了
title: "\"Already!\" with 都……了"
unit: a-day-at-home
syllabusRows: [20, 44]
words: [都]
explanation: 都……了 means "already", with the feeling that it is late or a lot. It often goes straight before a time, an age or an amount. A complaint, a question or some advice usually follows.
examples:
  - zh: 都十点了，快起床！
    en: It's ten already. Get up!
  - zh: 你都十八岁了，自己洗衣服吧。
    en: You're eighteen now. Do your own laundry.
mistake:
  wrong: 十二点都了，睡觉吧。
  right: 都十二点了，睡觉吧。
  note: 都 goes before the time and 了 after it.
practice:
  - text: ____八点了，你怎么还不起床？
    translation: It's eight already. Why aren't you up?
    answer: 都
    distractors: [很, 最]
    explanation: 都 with 了 says that it is already late.
  - text: 我都等了一个小时____，他还没来。
    translation: I've been waiting a whole hour, and he still hasn't come.
    answer: 了
    distractors: ["得{de}", 着]
    explanation: 都 pairs with a final 了.
