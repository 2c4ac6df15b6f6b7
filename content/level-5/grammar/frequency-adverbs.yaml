pattern: 通常 / 时常 / 老是 + verb
title: Usually, often and constantly
unit: marking-time
syllabusRows: [7]
words: [通常, 时常]
explanation: 通常 states the normal routine and leaves room for exceptions; it can also open a sentence. 时常 is a written "often", for things that happen from time to time. 老是 is spoken and complains that something keeps happening.
examples:
  - zh: 我通常七点起床，可最近老是起不来。
    en: I usually get up at seven, but lately I keep failing to.
  - zh: 离开家乡以后，她时常想起小时候的朋友。
    en: Since leaving her hometown, she has often thought of her childhood friends.
mistake:
  wrong: 他迟到老是。
  right: 他老是迟到。
  note: Adverbs of frequency go before the verb.
practice:
  - text: ____情况下，三天就能收到。
    translation: Under normal circumstances it arrives within three days.
    answer: 通常
    distractors: [时常, 老是]
    explanation: Only 通常 can describe 情况, meaning "normal".
  - text: 你别____打断别人说话！
    translation: Stop interrupting people all the time!
    answer: 老是
    distractors: [通常, 曾经]
    explanation: 别老是 complains about a habit. 通常 and 曾经 cannot appear in a command.
