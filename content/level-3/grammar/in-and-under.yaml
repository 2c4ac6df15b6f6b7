pattern: 在 + noun + 上 / 下 / 中
title: Abstract uses of 在……上, 下 and 中
unit: life-at-school
syllabusRows: [53]
words: [在, 上, 下, 中]
explanation: "These frames also work with abstract nouns. 在……上 names an area: \"in terms of\". 在……中 names a process or a setting: \"in the course of\". 在……下 names a condition, typically someone's help, care or influence."
examples:
  - zh: 在老师的帮助下，他的数学成绩提高了。
    en: With the teacher's help, his math grades have improved.
  - zh: 她在学习上很认真。
    en: She is serious about her studies.
  - zh: 我在比赛中认识了很多朋友。
    en: I made many friends during the competition.
mistake:
  wrong: 在同学的帮助上，我完成了作业。
  right: 在同学的帮助下，我完成了作业。
  note: Help is a condition, so it takes 下.
practice:
  - text: 在爸爸的影响____，我喜欢上了历史。
    translation: Under my dad's influence, I came to love history.
    answer: 下
    distractors: [上, 外]
    explanation: An influence takes 在……下.
  - text: 在这个问题____，我同意校长的话。
    translation: On this question, I agree with the principal.
    answer: 上
    distractors: [边, 外]
    explanation: An area or topic takes 在……上.
