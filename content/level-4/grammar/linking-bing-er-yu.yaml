pattern: verb + 并 + verb；adjective + 而 + adjective；noun + 与 + noun
title: Written links 并, 而 and 与
unit: mastering-chinese
syllabusRows: [19, 20]
words: [并, 而, 与]
explanation: Written Chinese chooses its "and" by what is joined. 与 joins nouns, 并 joins verbs that follow from each other, and 而 joins adjectives. Between two clauses, 而 shows a contrast, like "whereas".
examples:
  - zh: 我们讨论并解决了听力与阅读方面的问题。
    en: We discussed and solved the problems with listening and reading.
  - zh: 她的回答简单而清楚，而我的回答太长{cháng}了。
    en: Her answer was simple and clear, whereas mine was too long.
mistake:
  wrong: 我喜欢语言并文化。
  right: 我喜欢语言与文化。
  note: Nouns are joined by 与 or 和, not 并.
practice:
  - text: 南方已经很暖和了，____北方还在下雪。
    translation: The south is already warm, whereas it is still snowing in the north.
    answer: 而
    distractors: [与, 并]
    explanation: 而 contrasts two clauses. 与 joins nouns and 并 joins actions.
  - text: 这本书讲的是人____自然的关系。
    translation: This book is about the relationship between people and nature.
    answer: 与
    distractors: [并, 而]
    explanation: 与 joins two nouns. 并 joins verbs and 而 joins adjectives.
