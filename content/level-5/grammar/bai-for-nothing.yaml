pattern: 白 + verb；不 X 白不 X
title: 'For nothing: 白'
unit: small-talk
syllabusRows: [11, 39]
words: [白]
explanation: 'As an adverb, 白 means "for nothing" in both senses: without result, as in 白跑一趟, or without paying, as in 白吃. 不 X 白不 X repeats a short verb to say that it would be a waste to pass up something free.'
examples:
  - zh: 商店没开门，我白跑了一趟。
    en: The shop was closed, so I made the trip for nothing.
  - zh: 咖啡是免费的，不喝白不喝。
    en: The coffee is free, so we might as well have some.
mistake:
  wrong: 他没来，我等白了一个小时。
  right: 他没来，我白等了一个小时。
  note: 白 goes before the verb.
practice:
  - text: 考试取消了，我____准备了这么久。
    translation: The exam was canceled, so all that preparation was for nothing.
    answer: 白
    distractors: [将, 尽快]
    explanation: 白 says that the effort was wasted. 将 and 尽快 point to the future.
  - text: 这是送的礼物，不|要白____。
    translation: It's a free gift, so we might as well take it.
    answer: 不|要
    distractors: [要, 没要]
    explanation: The same negative phrase stands on both sides of 白.
