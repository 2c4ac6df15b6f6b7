pattern: subject + 就 + verb
title: "\"Right\" and \"then\" with 就"
unit: finding-your-way
syllabusRows: [19, 20]
words: [就]
explanation: Before 是 or 在, 就 stresses that this is the very one or the very spot. In a second clause, it means "then" and shows that one thing follows naturally from another. It is an adverb, so it comes after the subject and before the verb.
examples:
  - zh: 医院就在前面。
    en: The hospital is just ahead.
  - zh: 你不想走路，我们就打车吧。
    en: If you don't want to walk, then let's take a taxi.
mistake:
  wrong: 你去，就我去。
  right: 你去，我就去。
  note: 就 follows the subject of its clause.
practice:
  - text: |-
      男：请问，谁是李老师？
      女：我____是。
    translation: |-
      Man: Excuse me, which of you is Ms. Li?
      Woman: That's me.
    answer: 就
    distractors: [最, 很]
    explanation: 就 before 是 points to the very person.
  - text: 你累了，____休息一下吧。
    translation: If you are tired, then let's have a rest.
    answer: 我们就
    distractors: [就我们是, 我们最]
    explanation: 就 follows the subject and means "then".
