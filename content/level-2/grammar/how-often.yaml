pattern: 每 + measure word + 都; 经常 / 有时候 + verb
title: Saying how often
unit: sports-and-hobbies
syllabusRows: [8, 16, 17]
words: [每, 经常, 有时（候）]
explanation: 每 means "every", and the verb after it usually takes 都. 经常, or the shorter 常, means "often", and "not often" is 不常. 有时候, or 有时, means "sometimes". All of them come before the verb, and a habit takes no 了.
examples:
  - zh: 我每个星期都去游泳。
    en: I go swimming every week.
  - zh: 他经常打篮球，有时候也踢足球。
    en: He often plays basketball and sometimes plays soccer too.
mistake:
  wrong: 我跑步经常。
  right: 我经常跑步。
  note: 经常 goes before the verb.
practice:
  - text: 爷爷____天早上都运动。
    translation: Grandpa exercises every morning.
    answer: 每
    distractors: [经常, 有时]
    explanation: 每 goes before 天 and pairs with 都.
  - text: 我很忙，不____上网。
    translation: I'm busy and don't often go online.
    answer: 经常
    distractors: [有时, 每]
    explanation: 不 can negate 经常, but not 有时.
