pattern: verb + 了 / amount + built-in object
title: Verbs that split in two
unit: school-days
syllabusRows: [7]
words: [看病, 睡觉, 说话, 上课, 下课, 上班, 下班, 生病]
explanation: "Some verbs already contain an object: 睡觉, 说话, 看病, 生病, 上课, 下课, 上班 and 下班. An amount or length of time goes between the two halves, and 了 often does too. They take no second object, so bring in another person before the verb, with 和 or 给."
examples:
  - zh: 我们今天上了三个小时课。
    en: We had three hours of class today.
  - zh: 医生在给孩子看病。
    en: The doctor is seeing the child.
mistake:
  wrong: 我想说话他。
  right: 我想和他说话。
  note: 说话 already has the object 话. Introduce the person with 和.
practice:
  - text: 爸爸今天____。
    translation: Dad worked for half a day today.
    answer: 上了半天班
    distractors: [半天了上班, 上半天了班]
    explanation: 了 and the length of time go between 上 and 班, in that order.
  - text: 老师在____。
    translation: The teacher is giving us a class.
    answer: 给我们上课
    distractors: [上课我们, 我们给上课]
    explanation: 上课 takes no further object, so 给我们 goes before it.
