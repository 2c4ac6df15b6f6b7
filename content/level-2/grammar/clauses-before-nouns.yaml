pattern: （subject +）verb + 的 + noun
title: Describing a noun with a clause
unit: in-the-classroom
syllabusRows: [47]
words: [的]
explanation: Where English adds "who…" or "that…" after a noun, Chinese puts the description first and joins it with 的. The description can be a verb, a verb phrase, or a subject with its verb. No word for "who" or "that" is needed.
examples:
  - zh: 这是老师昨天教的词。
    en: These are the words that the teacher taught yesterday.
  - zh: 来考试的学生都到了。
    en: The students taking the exam have all arrived.
mistake:
  wrong: 我喜欢书你买的。
  right: 我喜欢你买的书。
  note: The description 你买的 comes before the noun.
practice:
  - text: 我写____字都对吗？
    translation: Are all the characters that I wrote correct?
    answer: 的
    distractors: ["得{de}", "地{de}"]
    explanation: 的 joins the clause 我写 to the noun 字.
  - text: ____是王老师。
    translation: The person who teaches us Chinese is Mr. Wang.
    answer: 教我们汉语的人
    distractors: [人谁教我们汉语, 的人教我们汉语]
    explanation: The whole description comes first, then 的, then 人.
