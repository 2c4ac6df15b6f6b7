pattern: subject + 越来越 + adjective
title: "\"More and more\" with 越来越"
unit: four-seasons
syllabusRows: [39]
words: [越]
explanation: 越来越 says that something increases as time passes. It goes before an adjective or a verb of feeling, often with 了 at the end. It already gives the degree, so 很 and 非常 cannot follow.
examples:
  - zh: 秋天到了，天气越来越凉快了。
    en: Fall has come, and it's getting cooler and cooler.
  - zh: 我越来越喜欢这里的春天了。
    en: I like the spring here more and more.
mistake:
  wrong: 风越来越很大。
  right: 风越来越大了。
  note: 越来越 replaces 很.
practice:
  - text: 冬天快到了，白天____短了。
    translation: Winter is coming, and the days are getting shorter.
    answer: 越来越
    distractors: [越, 一边]
    explanation: 越来越 shows a change over time. A single 越 needs a partner.
  - text: 雨越来越____，我们回去吧。
    translation: The rain is getting heavier. Let's go back.
    answer: 大
    distractors: [很大, 大极了]
    explanation: The adjective after 越来越 takes no other degree word.
