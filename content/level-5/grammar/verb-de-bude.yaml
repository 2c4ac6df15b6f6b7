pattern: verb + 得{de} / 不得{de}
title: 'Must not: verb + 不得'
unit: seeing-the-doctor
syllabusRows: [43]
words: []
explanation: 不得 after a verb or adjective says that something must not or cannot be done, usually because harm would follow. The positive form, with 得 alone, means that it is safe or possible, and appears mostly in questions and contrasts. The thing concerned usually opens the sentence.
examples:
  - zh: 这种药孩子吃不得{de}。
    en: Children must not take this medicine.
  - zh: 别人去得{de}，我为什么去不得{de}？
    en: If others can go, why can't I?
mistake:
  wrong: 看病的事不马虎得。
  right: 看病的事马虎不得{de}。
  note: 不得 follows the verb or adjective as a unit.
practice:
  - text: 这肉已经坏了，____。
    translation: This meat has gone bad and must not be eaten.
    answer: 吃不得{de}
    distractors: ['不吃得{de}', '吃得{de}不']
    explanation: The order is verb, 不, 得.
  - text: 你的病可耽误____，快去医院吧。
    translation: Your illness mustn't be left any longer. Get to the hospital.
    answer: 不得{de}
    distractors: ['不着{zháo}', 不起来]
    explanation: 不得 warns that delay would do harm. 不着 and 不起来 are about failing to achieve something.
