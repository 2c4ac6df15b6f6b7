pattern: noun + 有的是；够 + adjective + 的
title: 'Plenty and quite: 有的是 and 够……的'
unit: snacks-and-groceries
syllabusRows: [29, 35]
words: [够]
explanation: 有的是 says that there is plenty of something, and the noun can come before or after it. 够 with an adjective and 的 says that a quality is strong, often with a note of complaint or sympathy. Both belong to speech, and neither takes 很.
examples:
  - zh: 别客气，家里水果有的是。
    en: Help yourself. We have plenty of fruit.
  - zh: 一个西瓜八十块，真够贵的！
    en: Eighty yuan for a watermelon is really steep!
mistake:
  wrong: 今天够很热的。
  right: 今天够热的。
  note: 够 already gives the degree, so leave out 很.
practice:
  - text: 慢慢吃，我们____时间。
    translation: Take your time eating. We have plenty of time.
    answer: 有的是
    distractors: [来得及, 不怎么]
    explanation: 有的是 takes a noun. 来得及 and 不怎么 go before verbs or adjectives.
  - text: 你每天工作十二个小时，真____辛苦的。
    translation: You work twelve hours a day. That's really tough.
    answer: 够
    distractors: [太, 更]
    explanation: 真够 pairs with the final 的. 太 pairs with 了, and 更 compares.
