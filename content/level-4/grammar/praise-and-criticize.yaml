pattern: 表扬 / 批评 + person + verb phrase
title: Praising someone for something
unit: in-class
syllabusRows: [60]
words: [表扬, 批评]
explanation: After 表扬 or 批评, name the person and then go straight on to what they did. The person is both the object of the first verb and the subject of the second. No word for "for" is needed.
examples:
  - zh: 老师表扬他学习认真。
    en: The teacher praised him for studying hard.
  - zh: 妈妈批评我不收拾房间。
    en: Mom scolded me for not tidying my room.
mistake:
  wrong: 经理批评他为迟到。
  right: 经理批评他经常迟到。
  note: The reason follows the person directly, without 为{wèi}.
practice:
  - text: 校长____她帮助同学，让大家向她学习。
    translation: The principal praised her for helping classmates and told everyone to follow her example.
    answer: 表扬
    distractors: [批评, 禁止]
    explanation: 向她学习 shows approval, so use 表扬.
  - text: 教练批评____。
    translation: The coach criticized him for not being serious.
    answer: 他不认真
    distractors: [不认真他, 对他不认真的]
    explanation: The person comes first, then what he did.
