pattern: ……，甚至（连）……（都 / 也）……
title: Going further with 甚至
unit: alike-and-different
syllabusRows: [20, 72]
words: [甚至]
explanation: 甚至 means "even" and introduces the most extreme item or fact, so it comes last in a series. It often combines with 连 and 都 or 也. Put the ordinary case first and the surprising one after 甚至.
examples:
  - zh: 他忙得{de}没时间休息，甚至连饭都忘了吃。
    en: He is too busy to rest and even forgets to eat.
  - zh: 学好一门语言需要几年，甚至十几年。
    en: Mastering a language takes several years, or even more than ten.
mistake:
  wrong: 这里夏天有四十度，甚至三十度。
  right: 这里夏天有三十度，甚至四十度。
  note: The more extreme figure goes after 甚至.
practice:
  - text: 他不认识我了，____连我的名字都忘了。
    translation: He no longer knows me and has even forgotten my name.
    answer: 甚至
    distractors: [否则, 不管]
    explanation: 甚至连 introduces the extreme case. 否则 and 不管 do not.
  - text: 这道题很难，甚至老师____不会做。
    translation: This problem is so hard that even the teacher can't do it.
    answer: 也
    distractors: [才, 再]
    explanation: 甚至 pairs with 也 or 都, not 才 or 再.
