pattern: A + 请 / 叫 / 让 + B + verb
title: Getting someone to do something
unit: how-are-you-feeling
syllabusRows: [37, 66]
words: [让, 叫, 请]
explanation: Here B is both the object of the first verb and the doer of the second. 请 asks or invites politely, 叫 tells, and 让 tells or lets. No word for "to" is needed. 不让 means "not allow".
examples:
  - zh: 医生让我多休息。
    en: The doctor told me to get more rest.
  - zh: 妈妈叫弟弟去买药。
    en: Mom told my brother to go and buy medicine.
  - zh: 我想请你吃饭。
    en: I'd like to invite you to a meal.
mistake:
  wrong: 医生说我多喝水。
  right: 医生让我多喝水。
  note: To tell someone to do something, use 让, not 说.
practice:
  - text: 妈妈不____我晚上喝咖啡。
    translation: Mom doesn't let me drink coffee in the evening.
    answer: 让
    distractors: [从, 往]
    explanation: 不让 means "not allow".
  - text: 我们____唱一个歌吧。
    translation: Let's ask the teacher to sing a song.
    answer: 请老师
    distractors: [说老师, 对老师请]
    explanation: 请 is followed by the person, then the action.
