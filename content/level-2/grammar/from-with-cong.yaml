pattern: 从 + place / time + verb
title: "\"From\" and \"by way of\" with 从"
unit: finding-your-way
syllabusRows: [21, 23]
words: [从]
explanation: 从 marks a starting point in place or time, and 从……到…… means "from… to…". It can also mark the route that you take, like "through" or "along". The whole phrase goes before the verb. To say how far apart two places are, use 离.
examples:
  - zh: 从我家到学校要走十分钟。
    en: It is a ten-minute walk from my home to school.
  - zh: 我们从这条路走吧。
    en: Let's go along this road.
mistake:
  wrong: 我家从学校很近。
  right: 我家离学校很近。
  note: Distance takes 离. 从 marks where a movement starts.
practice:
  - text: 我____八点到十二点都有课。
    translation: I have class from eight until twelve.
    answer: 从
    distractors: [离, 往]
    explanation: 从 pairs with 到.
  - text: 公交车____我家门口过{guò}。
    translation: The bus goes past my door.
    answer: 从
    distractors: [离, 比]
    explanation: 从 marks a point on the route.
