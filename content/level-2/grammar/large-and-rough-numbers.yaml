pattern: number + 万; 几 / 好多 + noun phrase
title: Large and rough numbers
unit: colors-and-clothes
syllabusRows: [10, 76]
words: [万, 好多, 几]
explanation: "Chinese counts large numbers in units of 万, ten thousand, so 100,000 is 十万. In a statement, 几 means \"a few\": 十几 is between 11 and 19, and 几十 is \"dozens\". 好多 is a spoken way to say \"lots of\"."
examples:
  - zh: 这块手表两万块。
    en: This watch costs twenty thousand yuan.
  - zh: 她买了好多{hǎoduō}东西，花了几百块。
    en: She bought lots of things and spent a few hundred yuan.
mistake:
  wrong: 这个电脑十千块。
  right: 这个电脑一万块。
  note: Ten thousand has its own word, 万.
practice:
  - text: 八千，九千，一____。
    translation: Eight thousand, nine thousand, ten thousand.
    answer: 万
    distractors: [百, 十]
    explanation: Ten thousand is 一万.
  - text: 这个本子不贵，十____块钱。
    translation: This notebook isn't expensive, a little over ten yuan.
    answer: 几
    distractors: [多少, 好多]
    explanation: 十几 is a number between 11 and 19.
