pattern: 一时 / 不时 + verb；一时……，一时……
title: For a moment and from time to time
unit: from-dawn-to-midnight
syllabusRows: [8, 43]
words: [一时, 不时]
explanation: '一时 means "for the moment" and often explains a passing lapse, as in 一时想不起来. Repeated in two clauses, it describes alternating states: "now this, now that". 不时 means "every so often" and is not a negative.'
examples:
  - zh: 我一时想不起他的名字了。
    en: His name escapes me for the moment.
  - zh: 这几天一时冷，一时热，还不时下点儿雨。
    en: These days it is cold one moment and hot the next, with a little rain every so often.
mistake:
  wrong: 他看手表不时。
  right: 他不时看看手表。
  note: 不时 goes before the verb.
practice:
  - text: 他的情绪很不稳定，一时高兴，____难过。
    translation: 'His mood is unstable: happy one moment and sad the next.'
    answer: 一时
    distractors: [按时, 及时]
    explanation: 一时 is repeated in both halves.
  - text: 他好像在等人，____朝门口看一眼。
    translation: He seems to be waiting for someone and glances at the door every so often.
    answer: 不时
    distractors: [不料, 一向]
    explanation: 不时 marks repeated glances. 不料 marks a surprise, and 一向 is a lifelong habit.
