pattern: ……，至于 + new topic，……
title: 'As for: 至于'
unit: joining-your-ideas
syllabusRows: [14]
words: [至于]
explanation: '至于 moves from one topic to a related one: "as for". It needs something said before it, and a comment on the new topic follows. Unlike 关于, it cannot describe a noun or serve as a title.'
examples:
  - zh: 我们已经决定要去，至于什么时候出发，还没商量好。
    en: We have decided to go. As for when to leave, that is not settled.
  - zh: 我只{zhǐ}负责设计，至于价格，你得{děi}问经理。
    en: I'm only in charge of design. As for the price, ask the manager.
mistake:
  wrong: 我买了一本至于历史的书。
  right: 我买了一本关于历史的书。
  note: '"About" is 关于. 至于 only changes the topic.'
practice:
  - text: 这只是{zhǐshì}我的建议，____听不听，你自己决定。
    translation: This is only my advice. Whether you take it is up to you.
    answer: 至于
    distractors: [由于, 终于]
    explanation: 至于 turns to a related matter. 由于 gives a cause and 终于 means "finally".
  - text: 房子我很满意，____租金，还可以再谈。
    translation: I like the apartment. As for the rent, we can discuss it further.
    answer: 至于
    distractors: [由于, 属于]
    explanation: 至于 introduces a new topic. 由于 gives a cause, and 属于 means "belong to".
