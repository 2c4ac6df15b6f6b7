pattern: 再也 + 不 / 没；怎么 + 都 / 也 + 不 / 没
title: Never again, and no matter how
unit: making-up
syllabusRows: [37, 38]
words: [再, 怎么]
explanation: 再也不 says that something will never happen again and usually ends with 了, while 再也没 says that it has not happened since. 怎么也 or 怎么都 before a negative says that no effort makes any difference. It is often followed by a phrase like 找不到 or 听不懂.
examples:
  - zh: 我再也不跟你生气了。
    en: I'll never get angry with you again.
  - zh: 我怎么也想不起来他的名字。
    en: I can't for the life of me remember his name.
mistake:
  wrong: 我不再也迟到了。
  right: 我再也不迟到了。
  note: 再也 comes before 不.
practice:
  - text: 毕业以后，我再也____见过{guo}他。
    translation: I have never seen him again since graduation.
    answer: 没
    distractors: [不, 别]
    explanation: An experience with 过 takes 没, not 不 or 别.
  - text: 这个门我____也打不开。
    translation: I can't get this door open no matter what I do.
    answer: 怎么
    distractors: [什么, 多么]
    explanation: 怎么也 means "however I try". 什么 and 多么 do not refer to a method.
