pattern: place + verb + 着 +（amount +）noun
title: Describing a scene with 着
unit: a-day-at-home
syllabusRows: [60]
words: [着]
explanation: To describe what is in a place and how it is there, start with the place. Then use a verb such as 坐, 写 or 画 with 着, and name the person or thing last. That person or thing is new to the listener, so it often has a number and does not take 这 or 那.
examples:
  - zh: 床上坐着一个小孩儿。
    en: A child is sitting on the bed.
  - zh: 本子上写着我的名字。
    en: My name is written on the notebook.
mistake:
  wrong: 门口在坐一个人。
  right: 门口坐着一个人。
  note: A scene uses 着 after the verb, not 在 before it.
practice:
  - text: 杯子上画____两只{zhī}鸟。
    translation: Two birds are painted on the cup.
    answer: 着
    distractors: ["得{de}", "地{de}"]
    explanation: 着 shows that the picture stays there.
  - text: ____住着一位老师。
    translation: A teacher lives upstairs.
    answer: 楼上
    distractors: [往楼上, 从楼上]
    explanation: The sentence begins with the place alone.
