pattern: （正 +）verb + 着（+ 呢）
title: Continuing states with 着
unit: a-day-at-home
syllabusRows: [16, 32, 72, 73]
words: [着, 正]
explanation: 着 after a verb shows that a state lasts, such as a door standing open or clothes being worn. It can also show an action carrying on, often with 正 (just now) before the verb and 呢 at the end. The negative uses 没.
examples:
  - zh: 房间的门开着。
    en: The door of the room is open.
  - zh: 她手里拿着一杯咖啡。
    en: She is holding a cup of coffee.
  - zh: 外面正下着雨呢。
    en: It's raining outside right now.
mistake:
  wrong: 他穿一条黑色的裤子着。
  right: 他穿着一条黑色的裤子。
  note: 着 comes straight after the verb.
practice:
  - text: 我们正吃____饭呢，你一会儿再打吧。
    translation: We are in the middle of a meal. Call again in a while.
    answer: 着
    distractors: [了, "过{guo}"]
    explanation: 正 and 呢 go with 着 for an action in progress.
  - text: 电视____开着，他在看书。
    translation: The TV isn't on; he is reading.
    answer: 没
    distractors: [不有, 很]
    explanation: A state with 着 is negated with 没.
