pattern: 首先……，其次 / 然后……
title: First, second and next
unit: college-years
syllabusRows: [69, 70]
words: [首先, 其次]
explanation: 首先 opens a series. Continue with 其次 when you list reasons or points in order of importance, and with 然后 when you list steps in time. 最后 can close either kind of series.
examples:
  - zh: 选专业，首先要看兴趣，其次要考虑将来的工作。
    en: In choosing a major, look first at your interests and second at future jobs.
  - zh: 首先在网上报名，然后去学校交材料。
    en: First register online, then hand in your documents at the school.
mistake:
  wrong: 明天我们首先去报名，后来去吃饭。
  right: 明天我们首先去报名，然后去吃饭。
  note: The next step takes 然后. 后来 only tells what happened later in the past.
practice:
  - text: 我选这所大学，首先是因为老师好，____是因为离家近。
    translation: I chose this university first for its teachers and second because it is close to home.
    answer: 其次
    distractors: [以后, 后来]
    explanation: 其次 adds a second reason. 以后 and 后来 refer to time.
  - text: ____把名字写好，然后开始答题。
    translation: First write your name, then start on the questions.
    answer: 首先
    distractors: [其次, 于是]
    explanation: 首先 marks the first step. 其次 and 于是 need something before them.
