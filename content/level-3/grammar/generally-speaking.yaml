pattern: 一般来说，……
title: "\"Generally speaking\""
unit: staying-active
syllabusRows: [42]
words: [一般]
explanation: 一般来说 opens a statement that is true in most cases. It stands at the start, followed by a comma, and an exception may follow with 但是. It does not describe a single event. Inside a clause, use 一般 before the verb.
examples:
  - zh: 一般来说，经常锻炼的人身体比较好。
    en: Generally speaking, people who exercise often are healthier.
  - zh: 一般来说，周末球场人很多，但是今天人很少。
    en: The courts are generally busy on weekends, but today they are nearly empty.
mistake:
  wrong: 一般来说，我昨天打了网球。
  right: 一般来说，我周末打网球。
  note: 一般来说 introduces a general truth, not one event.
practice:
  - text: ____，运动员都起得{de}很早。
    translation: Generally speaking, athletes get up early.
    answer: 一般来说
    distractors: [一样来说, 一直来说]
    explanation: The set phrase is 一般来说.
  - text: 一般____，吃完饭不应该马上运动。
    translation: Generally speaking, you shouldn't exercise right after a meal.
    answer: 来说
    distractors: [说话, 听说]
    explanation: 一般来说 introduces the general rule.
