pattern: 各 / 各位 / 各种 / 任何 / 此 + noun
title: Each, any and this
unit: rules-and-safety
syllabusRows: [2]
words: [各, 各位, 各种, 任何, 此]
explanation: 各 means "each" member of a group, as in 各国; 各位 politely addresses everyone present, and 各种 means "all kinds of". 任何 means "any at all" and needs 都 or 也 when its phrase comes before the verb. 此 is the written form of 这 and often takes no measure word, as in 此事 and 此时.
examples:
  - zh: 各位同学，图书馆里有各种杂志，欢迎大家来看。
    en: Students, the library has all kinds of magazines, and you are all welcome to read them.
  - zh: 此处很危险，任何人都不能进去。
    en: This area is dangerous. No one may go in.
mistake:
  wrong: 任何问题他能回答。
  right: 任何问题他都能回答。
  note: A 任何 phrase before the verb needs 都 or 也.
practice:
  - text: ____朋友，大家晚上好！
    translation: Good evening, friends!
    answer: 各位
    distractors: [各种, 任何]
    explanation: 各位 addresses an audience. 各种 and 任何 cannot be forms of address.
  - text: 他走了以后，我们没有收到____消息。
    translation: We have had no news at all since he left.
    answer: 任何
    distractors: [各位, 各]
    explanation: 没有 with 任何 means "not any". 各位 is for people, and 各 does not go with 消息.
