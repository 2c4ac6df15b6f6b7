pattern: verb + 得 / 不 + result
title: Verbs with a result built in
unit: setting-off
syllabusRows: [6]
words: [离开, 打开, 看见, 完成, 分开]
explanation: "打开, 看见, 离开, 完成 and 分开 each consist of an action and its result. Put 得 between the halves for \"can\" and 不 for \"cannot\": 看得见, 打不开. 了 and any object follow the whole word. For \"did not\", put 没 in front."
examples:
  - zh: 这个箱子我打不开。
    en: I can't get this suitcase open.
  - zh: 从宾馆的房间里看得{de}见大海。
    en: You can see the sea from the hotel room.
  - zh: 出去旅游离不开手机。
    en: You can't travel without a phone.
mistake:
  wrong: 他昨天离了开北京。
  right: 他昨天离开了北京。
  note: 了 follows the whole word. Only 得 or 不 can go inside.
practice:
  - text: 字太小了，我看____见。
    translation: The writing is too small. I can't see it.
    answer: 不
    distractors: [没, 别]
    explanation: 不 between the halves means "cannot".
  - text: 别担心，这个工作今天完____成。
    translation: Don't worry. This job can be finished today.
    answer: 得{de}
    distractors: [了, 着]
    explanation: 得 between the halves means "can".
