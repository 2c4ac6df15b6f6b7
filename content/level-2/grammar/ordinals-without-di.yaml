pattern: number + 楼 / 路 / 号 / 班
title: Floors, routes and room numbers
unit: finding-your-way
syllabusRows: [75]
words: []
explanation: "Numbered floors, bus routes, rooms and classes need no 第. Put the number straight before the word: 三楼 is the third floor and 五路 is bus route 5. These numbers are labels, so \"two\" is 二, and you ask with 几."
examples:
  - zh: 我住在八号楼。
    en: I live in Building 8.
  - zh: 坐二路公交车可以到商场。
    en: You can get to the mall on the number 2 bus.
mistake:
  wrong: 我的教室在两楼。
  right: 我的教室在二楼。
  note: A floor number is a label, so it uses 二.
practice:
  - text: 洗手间在____楼。
    translation: The restroom is on the second floor.
    answer: 二
    distractors: [第两, 二个]
    explanation: A floor takes 二, straight before 楼.
  - text: 去机场要坐几____公交车？
    translation: Which bus goes to the airport?
    answer: 路
    distractors: [楼, 岁]
    explanation: Bus routes are numbered with 路.
