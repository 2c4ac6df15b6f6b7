pattern: subject + 虽……，但 / 可 / 却 / 也……
title: 'Though: the written 虽'
unit: joining-your-ideas
syllabusRows: [45]
words: [虽]
explanation: 虽 is a compact, written 虽然. Unlike 虽然, it must follow the subject. The second clause turns with 但 or 可 at its start, or with 却 or 也 before the verb.
examples:
  - zh: 村子虽小，却有几百年的历史。
    en: Small though the village is, it has centuries of history.
  - zh: 他虽在城市生活多年，但一直想念家乡。
    en: Though he has lived in the city for years, he has always missed his hometown.
mistake:
  wrong: 虽这里很偏远，但风景很美。
  right: 这里虽很偏远，但风景很美。
  note: 虽 follows the subject.
practice:
  - text: 房子____旧，却很干净。
    translation: Though old, the house is clean.
    answer: 虽
    distractors: [因, 既]
    explanation: 虽 pairs with 却. 因 gives a cause and 既 pairs with 又.
  - text: 农村的生活虽简单，____并不无聊。
    translation: Country life is simple, but it is not boring.
    answer: 但
    distractors: [所以, 因而]
    explanation: 虽 needs a contrast. 所以 and 因而 give results.
