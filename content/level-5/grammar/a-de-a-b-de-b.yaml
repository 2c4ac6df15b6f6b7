pattern: A 的 A，B 的 B
title: Some this, some that
unit: festivals-and-customs
syllabusRows: [28]
words: [的]
explanation: Repeat a verb or adjective around 的, then do the same with another, to describe a varied group. 唱的唱 is literally "those who sing, sing". Name the group first; the sentence suggests that everyone or everything is in one state or another.
examples:
  - zh: 晚会上，大家唱的唱，跳的跳，热闹极了。
    en: At the party some sang and some danced. It was very lively.
  - zh: 这些衣服大的大，小的小，没有一件合适。
    en: These clothes are either too big or too small. Not one fits.
mistake:
  wrong: 孩子们哭的笑，笑的哭。
  right: 孩子们哭的哭，笑的笑。
  note: Each half repeats its own word.
practice:
  - text: 放假了，同学们回家的回家，旅游____旅游。
    translation: Vacation has begun, and some classmates have gone home while others are traveling.
    answer: 的
    distractors: ['得{de}', 了]
    explanation: Both halves use 的, "those who".
  - text: 这一家人老的老，小的____，都需要照顾。
    translation: This family is all either old or very young, and they all need care.
    answer: 小
    distractors: [老, 大]
    explanation: The second half repeats 小.
