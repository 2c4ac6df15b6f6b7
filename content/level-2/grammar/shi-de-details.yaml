pattern: subject + 是 + detail + verb + 的
title: When, where and how with 是……的
unit: taking-a-trip
syllabusRows: [65]
words: [是, 的]
explanation: When both speakers know that something happened, use 是……的 to focus on when, where, how or by whom. 是 goes right before that detail, and 的 usually closes the sentence. Do not use 了. 是 can be dropped, except in the negative 不是.
examples:
  - zh: 我们是坐地铁来的。
    en: We came by subway.
  - zh: 票不是我买的，是姐姐在网上买的。
    en: I didn't buy the tickets; my sister bought them online.
mistake:
  wrong: 你是什么时候来了？
  right: 你是什么时候来的？
  note: A question about the details of a known event ends in 的.
practice:
  - text: 我是昨天到北京____。
    translation: It was yesterday that I arrived in Beijing.
    answer: 的
    distractors: ["过{guo}", 着]
    explanation: 是 pairs with 的 to focus on the time.
  - text: 他____打车来的，是走路来的。
    translation: He didn't come by taxi; he walked.
    answer: 不是
    distractors: [不有, 没是]
    explanation: The negative of 是……的 is 不是……的.
