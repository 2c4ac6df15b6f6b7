pattern: 自 / 由 + start；当 / 等 + event；随着 + change
title: From, when and along with
unit: setting-a-date
syllabusRows: [14]
words: [自, 当, 由, 随着, 等]
explanation: 自 and 由 are written words for "from", and 自 can also follow a verb, as in 来自. 当 with 时 or 的时候 means "when", while 等 means "once" a later event has happened and often pairs with 再. 随着 opens a sentence with one change that brings another.
examples:
  - zh: 这趟火车由北京开往上海，自下周起每天一趟。
    en: This train runs from Beijing to Shanghai, once a day starting next week.
  - zh: 随着天气变冷，感冒的人越来越多了。
    en: As the weather turns colder, more and more people are catching colds.
  - zh: 等雨停了，我们再出发。
    en: We'll set off once the rain stops.
mistake:
  wrong: 我来自从美国。
  right: 我来自美国。
  note: 自 already means "from", so leave out 从.
practice:
  - text: ____经济的发展，人们的生活越来越好。
    translation: As the economy develops, people's lives keep improving.
    answer: 随着
    distractors: [当, 等]
    explanation: 随着 links two gradual changes. 当 and 等 need an event in time.
  - text: 别着急，____他来了再说。
    translation: Don't worry. Let's wait until he comes.
    answer: 等
    distractors: [自, 由]
    explanation: 等 pairs with 再 for a later event. 自 and 由 mark a starting point.
