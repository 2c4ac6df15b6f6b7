pattern: 不 X 不……，一 X……
title: You only find out when you do
unit: healthy-habits
syllabusRows: [31]
words: []
explanation: The first half says that without doing X you would not know, and the second tells what X reveals. The same verb, such as 看, 查 or 比, appears in both halves. The best-known form is 不看不知道，一看吓一跳.
examples:
  - zh: 不查不知道，一查才发现血压这么高。
    en: I had no idea until I had it checked and found my blood pressure so high.
  - zh: 不|算不知道，一算吓一跳，我每天要坐十个小时。
    en: 'I got a shock when I added it up: I sit for ten hours a day.'
mistake:
  wrong: 没看不知道，一看吓一跳。
  right: 不看不知道，一看吓一跳。
  note: The first half is a condition and uses 不.
practice:
  - text: 不比不知道，____比才发现差距这么大。
    translation: Only when we compared did we see how big the gap was.
    answer: 一
    distractors: [不, 没]
    explanation: 一 means "as soon as" and introduces the discovery.
  - text: 不试不知道，一____才明白有多难。
    translation: You don't know how hard it is until you try.
    answer: 试
    distractors: [知道, 不试]
    explanation: The verb of the first half is repeated after 一.
