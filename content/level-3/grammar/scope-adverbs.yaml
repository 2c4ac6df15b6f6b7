pattern: subject + 一共 / 只 / 到处 / 一块儿 + verb
title: In total, only and everywhere
unit: at-the-market
syllabusRows: [17]
words: [一共, 只, 只是, 就, 到处, 一块儿]
explanation: These adverbs say how much a statement covers, and they go before the verb. 一共 gives a total, 到处 means "everywhere", often with 都, and 一块儿 is a spoken word for "together". 只{zhǐ} means "only", and a stressed 就 can mean the same. 只是 means "merely".
examples:
  - zh: 这些水果一共五十块，我就带了三十块。
    en: This fruit comes to fifty yuan, and I brought only thirty.
  - zh: 我们一块儿去吧，我只是想看看。
    en: Let's go together. I just want to look.
  - zh: 夏天到处都有卖西瓜的。
    en: In summer there are watermelon sellers everywhere.
mistake:
  wrong: 我买了只一斤苹果。
  right: 我只{zhǐ}买了一斤苹果。
  note: 只 goes before the verb, not before the amount.
practice:
  - text: 苹果十块，香蕉八块，____十八块。
    translation: "The apples are ten yuan and the bananas eight: eighteen in all."
    answer: 一共
    distractors: [到处, 一直]
    explanation: 一共 gives the total.
  - text: 周末商场里____都是人。
    translation: On weekends the mall is full of people.
    answer: 到处
    distractors: [一共, 一块儿]
    explanation: 到处都是 means "everywhere you look".
