pattern: topic + subject + adjective / verb
title: A sentence about a topic
unit: introducing-yourself
syllabusRows: [55]
words: []
explanation: Name the person or thing first, then comment with a small sentence of its own. The second subject is usually a part or aspect of the first, such as height, health or work. Adverbs such as 很 and 不 go before the final adjective.
examples:
  - zh: 我哥哥个子很高。
    en: My older brother is tall.
  - zh: 爷爷身体很好。
    en: Grandpa is in good health.
mistake:
  wrong: 他很个子高。
  right: 他个子很高。
  note: 很 belongs with the adjective, after the second subject.
practice:
  - text: 我丈夫____。
    translation: My husband is busy at work.
    answer: 工作很忙
    distractors: [很工作忙, 忙很工作]
    explanation: The comment 工作很忙 is a small sentence of its own.
  - text: 北京今天____很好。
    translation: The weather in Beijing is good today.
    answer: 天气
    distractors: [是天气的, 有天气]
    explanation: The second subject 天气 follows the topic with no verb.
