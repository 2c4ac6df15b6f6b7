pattern: verb + 什么 +（就）是什么
title: Whatever you say goes
unit: what-people-are-like
syllabusRows: [41]
words: [什么]
explanation: The two 什么 refer to the same thing. With 说, the pattern means that someone's word is accepted without argument. With verbs such as 学 or 做, it can praise a person who does everything properly, and with 想到 it describes acting on any whim.
examples:
  - zh: 他脾气好，妻子说什么就是什么。
    en: He is easygoing. Whatever his wife says goes.
  - zh: 她做事没有计划，想到什么是什么。
    en: She never plans and just goes with whatever occurs to her.
mistake:
  wrong: 你说什么就是那个。
  right: 你说什么就是什么。
  note: The question word is repeated, not replaced.
practice:
  - text: 我都听你的，你说什么就是____。
    translation: I'll do as you say. Whatever you say goes.
    answer: 什么
    distractors: [怎么, 哪儿]
    explanation: The same question word appears twice.
  - text: 你要有自己的看法，不能别人说什么____是什么。
    translation: Have your own opinions. Don't just accept whatever others say.
    answer: 就
    distractors: [才, 再]
    explanation: 就 links the two halves.
