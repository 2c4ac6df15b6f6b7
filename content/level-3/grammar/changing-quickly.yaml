pattern: 一会儿……，一会儿……; 不一会儿
title: Quick changes with 一会儿
unit: four-seasons
syllabusRows: [36, 84]
words: [一会儿]
explanation: "Repeat 一会儿 before two states or actions to show that they keep alternating: \"one moment…, the next…\". 不一会儿 is a set phrase for \"before long\". It is not really negative, and it usually goes with 就 in an account of something past."
examples:
  - zh: 春天的天气一会儿冷，一会儿热。
    en: Spring weather is cold one moment and hot the next.
  - zh: 不一会儿，太阳就出来了。
    en: Before long, the sun came out.
mistake:
  wrong: 天气冷一会儿热。
  right: 天气一会儿冷，一会儿热。
  note: Each of the two states needs 一会儿 before it.
practice:
  - text: 今天一会儿刮风，____下雨。
    translation: Today it is windy one moment and rainy the next.
    answer: 一会儿
    distractors: [一块儿, 一点儿]
    explanation: The first 一会儿 needs a second one.
  - text: 雨下得{de}很大，____，路上就都是水了。
    translation: It rained hard, and before long the road was covered in water.
    answer: 不一会儿
    distractors: [不一点儿, 不一块儿]
    explanation: 不一会儿 with 就 means "before long".
