pattern: 把 + object + verb（一 / 了）verb；把 + object + verb + 了
title: 把 with a repeated verb or 了
unit: what-to-wear
syllabusRows: [55, 56]
words: [把]
explanation: The verb of a 把 sentence cannot stand bare, but a small addition is enough. Repeat it for a light request, as in 洗洗 or 洗一洗, and put 了 in the middle for a brief action in the past. 了 alone is enough when the verb uses up, removes or completes the object, as 吃, 卖 and 扔 do.
examples:
  - zh: 出门以前把皮鞋擦一擦。
    en: Give your shoes a wipe before you go out.
  - zh: 我把那件旧大衣卖了。
    en: I sold that old coat.
mistake:
  wrong: 请你把衣服洗。
  right: 请你把衣服洗一洗。
  note: A 把 sentence cannot end in a bare verb of one syllable.
practice:
  - text: 谁把我的蛋糕____？盘子都空{kōng}了。
    translation: Who ate my cake? The plate is empty.
    answer: 吃了
    distractors: [吃, 吃着]
    explanation: 吃了 shows that the cake is gone. A bare verb or 着 gives no result.
  - text: 他把眼镜擦____擦，又戴上了。
    translation: He gave his glasses a wipe and put them back on.
    answer: 了
    distractors: ['过{guo}', 着]
    explanation: 了 goes inside a repeated verb for a past action. 过 and 着 cannot.
