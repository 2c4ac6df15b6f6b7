pattern: 不仅 / 不光……，还 / 而且……
title: Not only, but also
unit: keeping-fit
syllabusRows: [21, 73]
words: [不仅, 不光]
explanation: 不仅 and the more spoken 不光 mean "not only", and the second clause adds more with 还, 也 or 而且. When both clauses share a subject, it comes before 不仅. When the subjects differ, 不仅 comes before the first one.
examples:
  - zh: 跑步不仅能减肥，还能让人心情变好。
    en: Running not only helps you lose weight but also lifts your mood.
  - zh: 不光年轻人喜欢这项运动，而且老人也喜欢。
    en: Not only young people like this sport. Older people do too.
mistake:
  wrong: 他不仅会游泳，但是会打网球。
  right: 他不仅会游泳，还会打网球。
  note: The "but also" half uses 还 or 而且, not 但是.
practice:
  - text: 她不仅会唱歌，____唱得{de}很好。
    translation: She not only sings but sings well.
    answer: 而且
    distractors: [但是, 所以]
    explanation: 不仅 pairs with 而且. 但是 contrasts and 所以 concludes.
  - text: ____我想去，我妹妹也想去。
    translation: I'm not the only one who wants to go. My sister does too.
    answer: 不光
    distractors: [不管, 尽管]
    explanation: 不光 with 也 adds a second person. 不管 needs a question, and 尽管 needs a contrast.
