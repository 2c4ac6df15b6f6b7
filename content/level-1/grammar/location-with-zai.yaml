pattern: subject + 在 + place + verb
title: Saying where with 在
unit: around-the-house
syllabusRows: [21, 33]
words: [在]
explanation: On its own, 在 means "to be at" and needs no 是. To say where an action happens, put the phrase of 在 plus the place before the verb. It can introduce a time in the same position. For the negative, put 不 or 没 before 在.
examples:
  - zh: 妈妈在家做饭。
    en: Mom is cooking at home.
  - zh: 我今天不在学校吃午饭。
    en: I'm not having lunch at school today.
mistake:
  wrong: 我吃饭在家。
  right: 我在家吃饭。
  note: The place of an action comes before the verb.
practice:
  - text: 爸爸____医院工作。
    translation: Dad works at a hospital.
    answer: 在
    distractors: [有, 和]
    explanation: 在 introduces the place where he works.
  - text: 姐姐____。
    translation: My sister is reading in her room.
    answer: 在房间里看书
    distractors: [看书在房间里, 在看书房间里]
    explanation: The phrase 在房间里 goes before the verb.
