pattern: 特 / 异常 / 较为 + adjective
title: Degree from casual to formal
unit: feeling-unwell
syllabusRows: [6]
words: [特, 异常, 较为]
explanation: 特 is a very casual 特别, "really". 异常 is written and means "unusually" or "exceptionally". 较为 is a formal "relatively". The last two go with adjectives of two syllables, and none of the three combines with 很.
examples:
  - zh: 我今天特困，什么都不想做。
    en: I'm really sleepy today and don't feel like doing anything.
  - zh: 手术异常复杂，好在{hǎozài}病人的情况较为稳定。
    en: The operation was exceptionally complex, but fortunately the patient is relatively stable.
mistake:
  wrong: 这种病较为很常见。
  right: 这种病较为常见。
  note: 较为 already gives the degree, so leave out 很.
practice:
  - text: 与其他方法相比，这种治疗____安全。
    translation: Compared with other methods, this treatment is relatively safe.
    answer: 较为
    distractors: [作为, 成为]
    explanation: 较为 modifies an adjective. 作为 and 成为 take nouns.
  - text: 半夜的医院____安静。
    translation: The hospital is unusually quiet in the middle of the night.
    answer: 异常
    distractors: [正常, 平常的]
    explanation: 异常 can be a degree adverb. 正常 and 平常 only mean "normal".
