pattern: verb + 了 / 过 / amount + built-in object
title: More verbs that split
unit: sports-and-hobbies
syllabusRows: [5]
words: [帮忙, 游泳, 跳舞, 跑步]
explanation: "游泳, 跳舞, 跑步 and 帮忙 each consist of a verb and its object. 过{guo}, a count or a length of time goes between the halves. They take no other object: \"help me\" is 帮我 or 帮我的忙."
examples:
  - zh: 我早上跑了半个小时步。
    en: I ran for half an hour this morning.
  - zh: 你能帮我一个忙吗？
    en: Can you do me a favor?
mistake:
  wrong: 请你帮忙我。
  right: 请你帮我一个忙。
  note: 帮忙 cannot take an object. The person goes inside it.
practice:
  - text: 我这个星期____。
    translation: I went swimming twice this week.
    answer: 游了两次泳
    distractors: [两次了游泳, 游两次了泳]
    explanation: 了 and the count go between 游 and 泳.
  - text: 谢谢你____了我一个大忙。
    translation: Thank you for doing me a big favor.
    answer: 帮
    distractors: [帮忙, 跳]
    explanation: 忙 comes later in the sentence, so only 帮 goes here.
