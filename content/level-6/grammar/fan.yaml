pattern: verb + 一番；一番 + noun
title: 'A spell of effort: 番'
unit: twists-of-fate
syllabusRows: [5]
words: [番]
explanation: 番 counts actions that take time and effort, such as thinking, explaining or investigating, and nearly always follows 一. It can come after the verb or before a noun like 努力 or 话. 翻一番 is a special use that means "to double".
examples:
  - zh: 经过一番努力，他终于找到了工作。
    en: After a good deal of effort, he finally found a job.
  - zh: 出门前，她认真打扮了一番。
    en: She took care over dressing up before going out.
mistake:
  wrong: 我每天刷两番牙。
  right: 我每天刷两次牙。
  note: A routine count takes 次. 番 stresses effort.
practice:
  - text: 他把事情的经过仔细解释了一____。
    translation: He explained in detail what had happened.
    answer: 番
    distractors: [趟, 串]
    explanation: 番 suits a lengthy explanation. 趟 counts trips and 串 counts strings.
  - text: 老师的这____话让我很感动。
    translation: I was moved by what the teacher said.
    answer: 番
    distractors: [趟, '扇{shàn}']
    explanation: 这番话 is a considered speech. 趟 and 扇 cannot count words.
