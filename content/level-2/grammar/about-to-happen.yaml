pattern: 要 / 快（要）/ 就要 + verb + 了
title: About to happen
unit: taking-a-trip
syllabusRows: [16, 43]
words: [快, 快要, 要]
explanation: Put 要, 快, 快要 or 就要 before the verb and 了 at the end to say that something is about to happen. Here 了 announces a coming change, not a past event. When you name the exact time, use 就要 or 要, not 快要.
examples:
  - zh: 火车快要开了。
    en: The train is about to leave.
  - zh: 我明天就要出国了。
    en: I'm going abroad tomorrow.
mistake:
  wrong: 飞机八点快要飞了。
  right: 飞机八点就要飞了。
  note: With an exact time, use 就要.
practice:
  - text: 我们下个星期一____开学了。
    translation: Our semester starts next Monday.
    answer: 就要
    distractors: [正在, 有时]
    explanation: 就要……了 announces an event at a named time.
  - text: 车快要到站____，准备下车吧。
    translation: The bus is nearly at the stop. Get ready to get off.
    answer: 了
    distractors: ["过{guo}", 着]
    explanation: 快要 pairs with a final 了.
