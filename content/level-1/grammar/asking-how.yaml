pattern: 怎么 + verb？ subject + 怎么样？
title: "Asking how: 怎么 and 怎么样"
unit: under-the-weather
syllabusRows: [8, 48]
words: [怎么, 怎么样]
explanation: 怎么 before a verb asks how to do something, and before 不 or 没 it asks "how come?" 怎么样 goes at the end and asks what something is like. After a suggestion, 怎么样 means "how about it?"
examples:
  - zh: 这个字怎么写？
    en: How do you write this character?
  - zh: 明天天气怎么样？
    en: What will the weather be like tomorrow?
mistake:
  wrong: 北京的天气怎么？
  right: 北京的天气怎么样？
  note: To ask what something is like, use 怎么样.
practice:
  - text: 请问，这个字____读？
    translation: Excuse me, how do you read this character?
    answer: 怎么
    distractors: [什么, 多少]
    explanation: 怎么 before the verb asks for the way to do it.
  - text: 你觉得这个电影____？
    translation: What do you think of this movie?
    answer: 怎么样
    distractors: [怎么, 哪个]
    explanation: 怎么样 asks for an opinion.
