pattern: 大概 + amount; 两三 + measure word
title: Giving a rough number
unit: making-a-date
syllabusRows: [95, 96]
words: [大概]
explanation: "Put 大概 before an amount, or before its verb, to mean \"about\". You can also say two neighboring digits together, the smaller first: 两三个 is \"two or three\", and 十五六 is \"fifteen or sixteen\". Nothing goes between the digits, and they share one measure word."
examples:
  - zh: 这个西瓜大概有十斤。
    en: This watermelon weighs about five kilos.
  - zh: 从这儿到超市要走七八分钟。
    en: It is a seven- or eight-minute walk from here to the supermarket.
mistake:
  wrong: 我想买四三个苹果。
  right: 我想买三四个苹果。
  note: The smaller number comes first.
practice:
  - text: 那个男孩儿看起来有____岁。
    translation: That boy looks five or six.
    answer: 五六
    distractors: [六五, 五和六]
    explanation: Neighboring digits go side by side, the smaller first.
  - text: 这些东西____要一百块。
    translation: These things will cost about a hundred yuan.
    answer: 大概
    distractors: [大小, 多少钱]
    explanation: 大概 marks the amount as an estimate.
