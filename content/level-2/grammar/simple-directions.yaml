pattern: verb + 上 / 下 / 进 / 出 / 过 / 回 + place
title: Adding a direction to a verb
unit: coming-and-going
syllabusRows: [50]
words: [上, 下, 进, 出, 过, 回]
explanation: "The first verb says how something moves, and the second says where: 上 (up), 下 (down), 进 (in), 出 (out), 过{guò} (past or across) or 回 (back). The place, or the thing moved, comes after both."
examples:
  - zh: 老师走进了教室。
    en: The teacher walked into the classroom.
  - zh: 她从包里拿出一本书。
    en: She took a book out of her bag.
  - zh: 一只{zhī}鸟飞过{guò}了我们的学校。
    en: A bird flew over our school.
mistake:
  wrong: 他进跑了房间。
  right: 他跑进了房间。
  note: The way of moving comes first and the direction second.
practice:
  - text: 下课了，孩子们都跑____了教室。
    translation: Class was over, and the children all ran out of the classroom.
    answer: 出
    distractors: [从, 跟]
    explanation: 出 after 跑 gives the direction "out of".
  - text: 他忘了拿手机，就跑____了家。
    translation: He had forgotten his phone, so he ran back home.
    answer: 回
    distractors: [从, 跟]
    explanation: 回 after 跑 gives the direction "back".
