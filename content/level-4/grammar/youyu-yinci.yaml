pattern: 由于 + cause，（因此）+ result
title: Cause and result with 由于 and 因此
unit: whys-and-what-ifs
syllabusRows: [16, 21, 87]
words: [由于, 因此]
explanation: 由于 is a formal "because of" or "since" and takes a noun phrase or a clause. 因此 means "therefore" and opens the result, with or without 由于 before it. A 由于 clause normally comes first, so use 因为 to add a reason afterward.
examples:
  - zh: 由于天气原因，飞机不能按时起飞。
    en: Because of the weather, the plane cannot take off on time.
  - zh: 由于这里很少下雨，因此空气比较干{gān}。
    en: Since it rarely rains here, the air is quite dry.
mistake:
  wrong: 因此下雨，比赛推迟了。
  right: 由于下雨，比赛推迟了。
  note: 由于 introduces the cause. 因此 introduces the result.
practice:
  - text: ____身体不好，他没参加比赛。
    translation: Because of poor health, he did not take part in the match.
    answer: 由于
    distractors: [因此, 于是]
    explanation: The first clause is the cause, so use 由于. 因此 and 于是 introduce results.
  - text: 他在中国生活了十年，____汉语说得{de}很好。
    translation: He lived in China for ten years, so he speaks Chinese well.
    answer: 因此
    distractors: [由于, 否则]
    explanation: 因此 introduces the result. 由于 gives a cause, and 否则 means "otherwise".
