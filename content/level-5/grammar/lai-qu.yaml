pattern: verb + 来 + verb + 去（，都是 / 就是……）
title: 'Back and forth: A 来 A 去'
unit: going-shopping
syllabusRows: [21, 40]
words: []
explanation: Repeat a verb with 来 and 去 to show an action done over and over, or movement back and forth. The verb takes no object or 了. A second clause with 都是, 就是 or 还是 says that all the repetition led to the same result.
examples:
  - zh: 孩子们在商场里跑来跑去。
    en: The children are running all over the mall.
  - zh: 我挑来挑去，都是这几种颜色。
    en: However much I look through them, it's the same few colors.
mistake:
  wrong: 我想来想去这个问题，还是不明白。
  right: 这个问题我想来想去，还是不明白。
  note: The phrase takes no object, so put the object first.
practice:
  - text: 他说来说____，就是不想付钱。
    translation: For all his talk, he just doesn't want to pay.
    answer: 去
    distractors: [到, 走]
    explanation: 来 pairs with 去 in this frame.
  - text: 她____，也没找到合适的。
    translation: She searched and searched but found nothing suitable.
    answer: 找来找去
    distractors: [找去找来, 找来去找]
    explanation: The verb comes before 来 first, then before 去.
