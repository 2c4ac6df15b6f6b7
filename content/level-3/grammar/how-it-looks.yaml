pattern: subject + 看起来 / 看上去 + description
title: Impressions with 看起来 and 看上去
unit: describing-people
syllabusRows: [40, 41]
words: []
explanation: Both phrases mean "looks" and introduce an impression. 看上去 is mostly about outward appearance, while 看起来 can also judge a situation. They follow the subject, and 不 or 很 goes with the description.
examples:
  - zh: 你妈妈看上去很年轻。
    en: Your mother looks young.
  - zh: 这个题看起来容易，做起来难。
    en: This question looks easy but is hard to do.
mistake:
  wrong: 他不看起来高兴。
  right: 他看起来不高兴。
  note: 不 goes with the description.
practice:
  - text: 她看____只{zhǐ}有二十岁。
    translation: She looks only twenty.
    answer: 上去
    distractors: [下去, 出去]
    explanation: 看上去 introduces how someone appears.
  - text: 你____有点儿累，休息一下吧。
    translation: You look a bit tired. Take a break.
    answer: 看起来
    distractors: [看见, 看完]
    explanation: 看起来 means "look" in the sense of "seem".
