pattern: 一边 + verb 1 + 一边 + verb 2
title: Two things at once with 一边
unit: keeping-house
syllabusRows: [20, 86]
words: [一边]
explanation: Put 一边 before each of two actions that someone does at the same time. The subject comes before the first 一边. It is only for activities; for two qualities, use 又……又…….
examples:
  - zh: 我喜欢一边听音乐，一边打扫房间。
    en: I like to listen to music while I clean my room.
  - zh: 别一边吃饭一边看手机。
    en: Don't look at your phone while you eat.
mistake:
  wrong: 他一边很高，一边很瘦。
  right: 他又高又瘦。
  note: 一边 joins actions. Two qualities take 又……又…….
practice:
  - text: 爸爸一边洗碗，____唱歌。
    translation: Dad sings while he washes the dishes.
    answer: 一边
    distractors: [一样, 一共]
    explanation: The first 一边 needs a second one.
  - text: 他们一边喝茶，一边____。
    translation: They chat over tea.
    answer: 聊天儿
    distractors: [很开心, 是朋友]
    explanation: 一边 needs an activity, not a state.
