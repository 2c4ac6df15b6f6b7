pattern: 没有 A 就没有 B；不 A 不 B
title: No this, no that
unit: starting-a-business
syllabusRows: [68, 69]
words: [没有]
explanation: Both patterns squeeze a condition and its result into one clause. 没有 A 就没有 B takes nouns and says that B depends on A. 不 A 不 B takes verbs and means "if not A, then not B", as in 不见不散, "we won't leave until we meet".
examples:
  - zh: 没有大家的支持就没有公司的今天。
    en: Without everyone's support the company would not be where it is today.
  - zh: 这个问题不解决不行{xíng}。
    en: This problem simply has to be solved.
mistake:
  wrong: 不顾客就不生意。
  right: 没有顾客就没有生意。
  note: Nouns are negated with 没有, not 不.
practice:
  - text: 没有付出____没有收获。
    translation: No pain, no gain.
    answer: 就
    distractors: [却, 再]
    explanation: 就 links the condition to its result.
  - text: 明天八点在门口见，不见____散{sàn}！
    translation: See you at the gate at eight tomorrow. Be there!
    answer: 不
    distractors: [没, 别]
    explanation: The frame repeats 不.
