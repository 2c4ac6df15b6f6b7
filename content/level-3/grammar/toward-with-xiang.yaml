pattern: 向 + direction / person + verb
title: "\"Toward\" and \"from\" with 向"
unit: around-town
syllabusRows: [24, 25]
words: [向]
explanation: "向 gives the direction of a movement, like 往. Unlike 往, it can also introduce the person that an action is aimed at. English may then use \"to\" or \"from\": 向他介绍 is \"introduce to him\", and 向他学习 is \"learn from him\". The phrase goes before the verb."
examples:
  - zh: 过{guò}了红绿灯，一直向前走。
    en: After the traffic light, keep going straight.
  - zh: 我向一位司机问了路。
    en: I asked a driver for directions.
mistake:
  wrong: 我们应该往他学习。
  right: 我们应该向他学习。
  note: A person is introduced with 向, not 往.
practice:
  - text: 到了路口，____左走一百米。
    translation: At the intersection, go left for a hundred meters.
    answer: 向
    distractors: [离, 被]
    explanation: 向 gives the direction.
  - text: 请让我____大家介绍一下这个城市。
    translation: Let me introduce this city to you all.
    answer: 向
    distractors: [往, 从]
    explanation: 向 can introduce people; 往 cannot.
