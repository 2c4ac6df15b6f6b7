pattern: verb + 这 + verb + 那；左 + A + 右 + B
title: This and that, over and over
unit: smart-shopping
syllabusRows: [21, 22]
words: []
explanation: Repeating a verb with 这 and 那 shows that it applies to all sorts of things, as in 问这问那. 左 and 右 before the same or similar verbs show that an action is done again and again, as in 左思右想. Neither phrase takes an object, and neither is about real directions.
examples:
  - zh: 她一进商场就买这买那。
    en: As soon as she enters the mall she starts buying this and that.
  - zh: 我左看右看，还是不知道选哪件。
    en: I looked them over again and again but still didn't know which to pick.
mistake:
  wrong: 顾客问那问这，最后什么也没买。
  right: 顾客问这问那，最后什么也没买。
  note: 这 always comes before 那.
practice:
  - text: 我左等____等，快递就是不来。
    translation: I waited and waited, but the package just wouldn't come.
    answer: 右
    distractors: [后, 西]
    explanation: 左 pairs with 右.
  - text: 买东西别总是嫌这嫌____的。
    translation: Don't always find fault with everything when you shop.
    answer: 那
    distractors: [哪, 此]
    explanation: 这 pairs with 那.
