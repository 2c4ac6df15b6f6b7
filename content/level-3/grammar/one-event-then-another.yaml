pattern: verb 1 + 了 + object +（就）+ verb 2
title: One thing straight after another
unit: setting-off
syllabusRows: [94]
words: [了, 就]
explanation: 了 after the first verb shows that it is finished before the second begins. 就 adds that the second follows promptly. The pattern works for plans and habits too, since this 了 does not mean past time. If both actions are over, end with another 了.
examples:
  - zh: 我们吃了早饭就出发。
    en: We'll set off right after breakfast.
  - zh: 他下了飞机就去宾馆了。
    en: He went to the hotel as soon as he got off the plane.
mistake:
  wrong: 明天我下课就去了接你。
  right: 明天我下了课就去接你。
  note: 了 marks the action that finishes first.
practice:
  - text: 你到____北京就给我打电话。
    translation: Call me as soon as you get to Beijing.
    answer: 了
    distractors: [着, "得{de}"]
    explanation: 了 marks the arrival as complete before the call.
  - text: 他拿了行李____走了，一分钟也没等。
    translation: He took his luggage and left without waiting a minute.
    answer: 就
    distractors: [再, 更]
    explanation: 就 shows that the second action followed at once.
