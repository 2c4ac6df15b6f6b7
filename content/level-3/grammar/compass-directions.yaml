pattern: place + 东 / 南 / 西 / 北 + 边
title: Compass directions and the middle
unit: north-south-east-west
syllabusRows: [3]
words: [东, 南, 西, 北, 东方, 南方, 西方, 北方, 中间]
explanation: 东, 南, 西 and 北 stand alone after 往, 向 or 从; to name a side, add 边. 北方 and 南方 are regions, the north and south of a country, while 东方 and 西方 often mean the East and the West. In combinations, east or west comes first, as in 东北. 中间 is "the middle" or "between", and follows its noun.
examples:
  - zh: 我来自中国北方，她来自南方。
    en: I come from the north of China, and she comes from the south.
  - zh: 东方文化和西方文化有很多不同。
    en: There are many differences between Eastern and Western culture.
  - zh: 往东走，银行在两个超市中间。
    en: Go east. The bank is between the two supermarkets.
mistake:
  wrong: 他家在中国的北东。
  right: 他家在中国的东北。
  note: East or west comes first, the reverse of English.
practice:
  - text: 广州在中国的____，冬天不太冷。
    translation: Guangzhou is in the south of China, and its winters are mild.
    answer: 南方
    distractors: [方南, 向南]
    explanation: The southern region of a country is 南方.
  - text: 照片上，我站在爸爸和妈妈____。
    translation: In the photo, I'm standing between Dad and Mom.
    answer: 中间
    distractors: [中午, 时间]
    explanation: 中间 follows the two people and means "between".
