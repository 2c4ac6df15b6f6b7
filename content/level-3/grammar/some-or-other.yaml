pattern: verb + 点儿什么; 谁 / 哪儿 in a statement
title: Question words as "some"
unit: then-and-now
syllabusRows: [9]
words: [什么, 谁, 哪儿]
explanation: "A question word, said without stress, can stand for something unknown or left vague: \"something\", \"someone\" or \"somewhere\". It often comes with 好像, 点儿 or 想. It asks nothing itself, so the sentence can be a statement or a 吗 question."
examples:
  - zh: 我好像在哪儿听过{guo}这个声音。
    en: I think I've heard this voice somewhere.
  - zh: 你想喝点儿什么吗？
    en: Would you like something to drink?
mistake:
  wrong: 我饿了，想吃什么点儿。
  right: 我饿了，想吃点儿什么。
  note: 点儿 comes before 什么.
practice:
  - text: 我记得____跟我说过{guo}这件事。
    translation: I remember someone telling me about this.
    answer: 谁
    distractors: [哪, 怎么]
    explanation: 谁 here means "someone".
  - text: ____天有时间，我们一起吃个饭吧。
    translation: Let's have a meal someday when we have time.
    answer: 哪
    distractors: [谁, 哪儿]
    explanation: 哪天 means "some day or other".
