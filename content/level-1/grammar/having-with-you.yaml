pattern: subject + 有 / 没有 + noun
title: Saying what you have
unit: my-family
syllabusRows: [53]
words: [有, 没（有）]
explanation: "有 says that someone has something, including family and friends. Its negative is always 没有. In the negative, leave out the number and measure word: \"I don't have a cat\" is just 我没有猫."
examples:
  - zh: 我有一个姐姐。
    en: I have an older sister.
  - zh: 他们没有孩子。
    en: They have no children.
mistake:
  wrong: 我不有哥哥。
  right: 我没有哥哥。
  note: 有 is never negated with 不.
practice:
  - text: 她____有弟弟，她有一个妹妹。
    translation: She has no younger brother; she has a younger sister.
    answer: 没
    distractors: [不, 很]
    explanation: The negative of 有 is 没有.
  - text: 王老师____两个女儿。
    translation: Mr. Wang has two daughters.
    answer: 有
    distractors: [是, 在]
    explanation: The daughters are his, so the verb is 有.
