pattern: A + 比 + B + adjective
title: Comparing with 比
unit: introducing-yourself
syllabusRows: [25, 61]
words: [比]
explanation: Put 比 between the two things compared, and the adjective last. The first thing is the one that has more of the quality. The adjective keeps its plain form, and 很, 非常 and 太 cannot go before it.
examples:
  - zh: 我妻子比我忙。
    en: My wife is busier than I am.
  - zh: 坐地铁比打车便宜。
    en: The subway is cheaper than a taxi.
mistake:
  wrong: 哥哥比我很高。
  right: 哥哥比我高。
  note: 很 cannot go before the adjective in a 比 sentence.
practice:
  - text: 爷爷七十岁，奶奶六十八岁，爷爷____奶奶大。
    translation: Grandpa is seventy and Grandma is sixty-eight, so he is older.
    answer: 比
    distractors: [从, 离]
    explanation: 比 introduces the person that he is compared with.
  - text: 今天比昨天____。
    translation: Today is colder than yesterday.
    answer: 冷
    distractors: [很冷, 非常冷]
    explanation: The adjective after 比 takes no 很 or 非常.
