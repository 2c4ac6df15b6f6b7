pattern: word + 化 / 式 / 型 / 性
title: Building words with suffixes
unit: on-the-factory-floor
syllabusRows: [2]
words: []
explanation: '化 makes a process, like "-ize" or "-ization": 现代化. 性 makes an abstract quality, like "-ness" or "-ity": 重要性. 式 names a style or manner, as in 中式, and 型 names a size or type, as in 大型. Words in 式 and 型 describe nouns and do not take 很.'
examples:
  - zh: 这家大型工厂已经实现了自动化。
    en: This large factory has become automated.
  - zh: 开放式管理提高了员工的积极性。
    en: An open style of management has raised the staff's motivation.
mistake:
  wrong: 这个问题很重要性。
  right: 这个问题很重要。
  note: 性 makes a noun, which cannot follow 很.
practice:
  - text: 大家都认识到了安全的重要____。
    translation: Everyone has realized the importance of safety.
    answer: 性
    distractors: [化, 式]
    explanation: 性 makes the quality "importance". 化 names a process and 式 a style.
  - text: 这是一家只有十名员工的小____企业。
    translation: This is a small business with only ten employees.
    answer: 型
    distractors: [性, 化]
    explanation: 型 names a size. 性 and 化 do not.
