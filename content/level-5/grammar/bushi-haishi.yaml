pattern: 不（只）是……，还 / 还是……
title: Not just that, but more
unit: learning-a-language
syllabusRows: [66]
words: [还是]
explanation: Here 不是 denies that the first description is the whole story, and 还 or 还是 adds a further one. In practice it usually appears as 不只是 or 不仅是. Compare 不是 with 而是, which rejects the first description entirely.
examples:
  - zh: 学语言不是记住单词就够了，还要了解文化。
    en: Learning a language isn't just memorizing words. You also have to understand the culture.
  - zh: 她不仅是我的老师，还|是我的朋友。
    en: She is not just my teacher but my friend as well.
mistake:
  wrong: 他不仅是作家，但是画家。
  right: 他不仅是作家，还|是画家。
  note: A further role is added with 还是, not 但是.
practice:
  - text: 写文章不是写完就行{xíng}了，____得{děi}认真修改。
    translation: An essay isn't done once it's written. You also have to revise it carefully.
    answer: 还
    distractors: [却, 才]
    explanation: 还 adds a further requirement. 却 contrasts, and 才 means "only then".
  - text: 汉字不仅是一种工具，____一种艺术。
    translation: Chinese characters are not just a tool but also an art.
    answer: 还是
    distractors: [或是, 于是]
    explanation: 还是 adds a second description. 或是 offers an alternative and 于是 a result.
