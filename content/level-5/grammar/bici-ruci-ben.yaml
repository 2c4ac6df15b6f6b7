pattern: 彼此 + verb；如此 + adjective；本 + noun
title: Formal pronouns 彼此, 如此 and 本
unit: love-and-weddings
syllabusRows: [2]
words: [彼此, 如此, 本]
explanation: 彼此 means "each other" and, unlike 互相, can be an object or take 的. 如此 is a written 这样 or 这么, "so" or "like this". 本 before a noun means "this" or "our" from the speaker's own side, as in 本店 and 本公司.
examples:
  - zh: 他们结婚多年，依然如此关心彼此。
    en: After many years of marriage they still care so much about each other.
  - zh: 本公司提供婚礼摄影服务。
    en: Our company offers wedding photography.
mistake:
  wrong: 我们很了解互相。
  right: 我们很了解彼此。
  note: 互相 is only an adverb. The object form is 彼此.
practice:
  - text: 夫妻应该尊重____的习惯。
    translation: A husband and wife should respect each other's habits.
    answer: 彼此
    distractors: [互相, 如此]
    explanation: 彼此的 means "each other's". 互相 is an adverb and 如此 means "so".
  - text: 没想到事情竟然____复杂。
    translation: I never expected the matter to be so complicated.
    answer: 如此
    distractors: [彼此, 本]
    explanation: 如此 modifies an adjective. 彼此 refers to people, and 本 goes before a noun.
