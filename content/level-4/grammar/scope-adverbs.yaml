pattern: 共 / 全 / 光 / 仅 / 至少 + verb
title: All, only and at least
unit: business-by-the-numbers
syllabusRows: [7]
words: [共, 全, 光, 仅, 仅仅, 至少]
explanation: 共 gives a total and is a written 一共, while 全 means "all" and, like 都, follows the things that it sums up. For "only", use 光 in speech and 仅 or the stronger 仅仅 in writing. 至少 means "at least" and goes before the verb or the amount.
examples:
  - zh: 我们班共有二十人，今天全来了。
    en: There are twenty people in our class, and all of them came today.
  - zh: 别光看手机，每天至少要运动半个小时。
    en: Don't just stare at your phone. Exercise at least half an hour a day.
mistake:
  wrong: 全学生们来了。
  right: 学生们全来了。
  note: As an adverb, 全 follows the subject and comes before the verb.
practice:
  - text: 这么多工作，____也要三天才能做完。
    translation: This much work will take at least three days.
    answer: 至少
    distractors: [全, 光]
    explanation: 至少也要 gives a minimum. 全 and 光 cannot introduce one.
  - text: 你不能____说不做。
    translation: You can't be all talk and no action.
    answer: 光
    distractors: [共, 至少]
    explanation: 光说不做 is "only talk and not act". 共 and 至少 need an amount.
