pattern: subject + noun phrase
title: Describing with a noun phrase
unit: introducing-yourself
syllabusRows: [38, 46]
words: []
explanation: A noun phrase is a noun with its describing words, such as 大眼睛 or 北京人, and it works like a single noun. In speech it can follow the subject with no verb, to give someone's looks, age or home town. The describing word is essential, and the negative needs 不是.
examples:
  - zh: 那个女孩儿高个子，大眼睛。
    en: That girl is tall and has big eyes.
  - zh: 我北京人，我丈夫上海人。
    en: I'm from Beijing, and my husband is from Shanghai.
mistake:
  wrong: 他不北京人。
  right: 他不是北京人。
  note: 不 cannot negate a noun phrase on its own. Add 是.
practice:
  - text: 我弟弟____，很好找。
    translation: My brother is tall, so he is easy to spot.
    answer: 高个子
    distractors: [个子, 一个子]
    explanation: The noun needs its describing word 高 to say something about him.
  - text: 她____上海人，她是南京人。
    translation: She isn't from Shanghai; she is from Nanjing.
    answer: 不是
    distractors: [不, 没]
    explanation: A noun phrase is negated with 不是.
