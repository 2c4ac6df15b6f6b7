pattern: （在）event / time + 以前 / 以后
title: "\"Before\" and \"after\""
unit: then-and-now
syllabusRows: [50]
words: [以前, 以后, 前, 后]
explanation: 以前 (before) and 以后 (after) follow the event or time that they refer to, the reverse of English. They can be shortened to 前 and 后, and the phrase may begin with 在. After a length of time, they mean "ago" and "later". The whole phrase comes before the main verb.
examples:
  - zh: 出发以前，请检查一下护照。
    en: Please check your passport before you set off.
  - zh: 到宾馆后给我打个电话。
    en: Give me a call after you get to the hotel.
mistake:
  wrong: 以前起飞，请关手机。
  right: 起飞以前，请关手机。
  note: 以前 follows the event.
practice:
  - text: 我们要在飞机____到机场。
    translation: We must get to the airport before the plane takes off.
    answer: 起飞以前
    distractors: [以前起飞, 以后起飞]
    explanation: The event comes first, then 以前.
  - text: 高铁十分钟____就要开了。
    translation: The high-speed train leaves in ten minutes.
    answer: 以后
    distractors: [然后, 后来]
    explanation: Only 以后 can follow a length of time.
