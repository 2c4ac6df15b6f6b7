pattern: verb + 到 / 住 / 走 / 上
title: Results with 到, 住, 走 and 上
unit: around-town
syllabusRows: [33, 57]
words: [到, 住, 走, 上]
explanation: After a verb, 到 shows that you reach a goal, as in 找到, and 住 that something is held firm, as in 记住. 走 means "away", and 上 means "shut" or "on". The verb and its result form one phrase, followed by 了 and the object. The negative uses 没.
examples:
  - zh: 我找到那家银行了，也记住怎么走了。
    en: I have found the bank and memorized the way.
  - zh: 弟弟把我的自行车骑走了。
    en: My brother rode off on my bike.
  - zh: 请关上车门。
    en: Please shut the car door.
mistake:
  wrong: 我找了半天，可是没找。
  right: 我找了半天，可是没找到。
  note: 找 is only "look for". Finding needs the result 到.
practice:
  - text: 这个地方的名字太长{cháng}，我没记____。
    translation: The name of this place is too long, and I didn't memorize it.
    answer: 住
    distractors: [走, 开]
    explanation: 记住 means to fix something in your memory.
  - text: 那本书被别人借____了。
    translation: Someone else has borrowed that book.
    answer: 走
    distractors: [住, 懂]
    explanation: 走 shows that the book has been taken away.
