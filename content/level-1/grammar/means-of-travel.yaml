pattern: subject + 坐 + vehicle + 去 + place
title: Saying how you get there
unit: getting-around
syllabusRows: [57]
words: [坐, 开车]
explanation: "When one action is the way you do another, it comes first. So \"go by train\" is \"take the train, go\": 坐火车去. Use 坐 as a passenger and 开车 as the driver, and ask with 怎么去."
examples:
  - zh: 我们坐火车去上海。
    en: We are going to Shanghai by train.
  - zh: 爸爸开车去公司。
    en: Dad drives to the office.
mistake:
  wrong: 我去北京在飞机。
  right: 我坐飞机去北京。
  note: "\"By plane\" is 坐飞机, and it comes before 去."
practice:
  - text: 她____出租车回家。
    translation: She is taking a taxi home.
    answer: 坐
    distractors: [做, 去]
    explanation: 坐 introduces the vehicle. 做 sounds the same but means "do".
  - text: 我明天____去学校。
    translation: I'm driving to school tomorrow.
    answer: 开车
    distractors: [车开, 和车]
    explanation: The means, 开车, comes before 去.
