pattern: 怎样 + verb？
title: Asking how with 怎样
unit: when-things-go-wrong
syllabusRows: [7, 65]
words: [怎样]
explanation: 怎样 before a verb asks about the way to do something. It is a little more formal than 怎么, and unlike 怎么 it never means "how come". It often goes with 才能, to ask what it takes to reach a goal. The question needs no 吗.
examples:
  - zh: 请问，怎样去火车站最方便？
    en: Excuse me, what is the easiest way to get to the train station?
  - zh: 怎样才|能学|会骑自行车？
    en: How can I learn to ride a bike?
mistake:
  wrong: 这个地图用怎样？
  right: 这个地图怎样用？
  note: To ask for a method, put 怎样 before the verb.
practice:
  - text: ____才|能找到那家银行？
    translation: How can I find that bank?
    answer: 怎样
    distractors: [什么, 多少]
    explanation: 怎样 asks for the method.
  - text: 你知道____用这个地图吗？
    translation: Do you know how to use this map?
    answer: 怎样
    distractors: [哪个, 什么]
    explanation: 怎样 before the verb asks about the way to use it.
