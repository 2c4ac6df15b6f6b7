pattern: 自从……（以后）；（自）……以来
title: Ever since
unit: marking-time
syllabusRows: [12, 29]
words: [自从, 以来]
explanation: 自从 marks a starting point in the past and often pairs with 以后. 以来 follows a starting point or a length of time and covers the whole period up to now; 自 or 自从 can open the phrase. Neither can refer to the future.
examples:
  - zh: 自从有了孩子，他就很少出差了。
    en: Since having a child, he has rarely traveled for work.
  - zh: 自今年三月以来，房价一直在下降。
    en: House prices have been falling since March this year.
mistake:
  wrong: 自从明天起，我要早起。
  right: 从明天起，我要早起。
  note: 自从 is only for the past.
practice:
  - text: 三年____，她一直坚持写日记，到今天也没停过{guo}。
    translation: For three years she has kept a diary, without a break to this day.
    answer: 以来
    distractors: [以前, 自从]
    explanation: 以来 covers the period up to now. 以前 names a past point, and 自从 goes first.
  - text: ____搬到这里以后，我就没见过{guo}他。
    translation: I haven't seen him since I moved here.
    answer: 自从
    distractors: [以来, 随着]
    explanation: 自从 pairs with 以后. 以来 ends a phrase, and 随着 introduces a gradual change.
