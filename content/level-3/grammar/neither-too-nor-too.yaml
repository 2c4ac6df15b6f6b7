pattern: 不 + adjective + 不 + opposite
title: "\"Just right\" with 不 A 不 B"
unit: trying-it-on
syllabusRows: [35]
words: []
explanation: Put 不 before each of two opposite one-syllable adjectives to say that something is neither one nor the other. It usually means "just right", as in 不大不小, 不冷不热 and 不早不晚. The phrase is fixed, so it takes no 很 or 和.
examples:
  - zh: 这双鞋不大不小，很合适。
    en: These shoes are just the right size.
  - zh: 今天不冷不热，穿衬衫就可以。
    en: It's neither cold nor hot today, so a shirt will do.
mistake:
  wrong: 这条裤子不长和不短。
  right: 这条裤子不长{cháng}不短。
  note: Nothing goes between the two halves.
practice:
  - text: 他不胖不____，穿什么都好看。
    translation: He is neither fat nor thin and looks good in anything.
    answer: 瘦
    distractors: [旧, 甜]
    explanation: The pattern needs the opposite of 胖, which is 瘦.
  - text: 你来得{de}不早____晚，我们刚要开始。
    translation: You've come at just the right time. We were about to start.
    answer: 不
    distractors: [没, 别]
    explanation: Both halves take 不.
