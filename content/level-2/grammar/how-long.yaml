pattern: verb + 了 + length of time（+ 的）+ object
title: Saying how long
unit: in-the-classroom
syllabusRows: [53]
words: []
explanation: A length of time goes after the verb, with no word for "for". An ordinary object follows the time, with an optional 的, but a pronoun comes before it. A second 了 at the end shows that the action is still going on.
examples:
  - zh: 我学了两年汉语了。
    en: I have been learning Chinese for two years.
  - zh: 老师等了你十分钟。
    en: The teacher waited ten minutes for you.
mistake:
  wrong: 我学汉语了两年。
  right: 我学了两年汉语。
  note: 了 and the length of time follow the verb directly.
practice:
  - text: 他昨天____。
    translation: He read for an hour yesterday.
    answer: 看了一个小时书
    distractors: [看书了一个小时, 看一个小时了书]
    explanation: The order is verb, 了, length of time, object.
  - text: 我们考了两____。
    translation: Our exam lasted two hours.
    answer: 个小时
    distractors: [个分钟, 个时候]
    explanation: A length of time is counted in 小时.
