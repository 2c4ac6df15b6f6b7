pattern: 往 + direction + verb
title: Directions with 往
unit: finding-your-way
syllabusRows: [22]
words: [往]
explanation: "往 means \"toward\". Follow it with a direction such as 前, 左 or 右, or with a place, and then the verb of movement. In giving directions, the order is the reverse of English: \"toward the left, walk\"."
examples:
  - zh: 往前走，饭馆就在右边。
    en: Go straight on, and the restaurant is on the right.
  - zh: 这个车往机场开吗？
    en: Is this bus heading for the airport?
mistake:
  wrong: 请走往左。
  right: 请往左走。
  note: 往 and the direction come before 走.
practice:
  - text: 你____右看，那就是我们学校。
    translation: Look to the right. That's our school.
    answer: 往
    distractors: [离, 比]
    explanation: 往 introduces the direction.
  - text: 去地铁站要____。
    translation: To get to the subway station, go straight on.
    answer: 往前走
    distractors: [走|前|往, 前走往]
    explanation: The order is 往, direction, verb.
