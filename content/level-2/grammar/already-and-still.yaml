pattern: 已经 + verb + 了; 还 + verb
title: "\"Already\" and \"still\""
unit: taking-a-trip
syllabusRows: [16]
words: [已经, 还]
explanation: "已经 says that something has already happened, and usually pairs with 了. 还 says that a situation has not changed: \"still\". So \"not yet\" is 还没, with no 了 and often with 呢."
examples:
  - zh: 我已经买好机票了。
    en: I have already bought the plane ticket.
  - zh: 他们还在机场等。
    en: They are still waiting at the airport.
mistake:
  wrong: 火车还没到了。
  right: 火车还没到。
  note: 还没 says that nothing has changed, so it takes no 了.
practice:
  - text: 飞机____到北京了。
    translation: The plane has already arrived in Beijing.
    answer: 已经
    distractors: [还没, 正在]
    explanation: 已经 goes with 了. 还没 and 正在 do not.
  - text: 票卖完了吗？我____没买呢。
    translation: Are the tickets sold out? I haven't bought one yet.
    answer: 还{hái}
    distractors: [已经, 最]
    explanation: "\"Not yet\" is 还没."
