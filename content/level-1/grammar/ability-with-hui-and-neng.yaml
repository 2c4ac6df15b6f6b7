pattern: subject + 会 / 能 + verb
title: "\"Can\": 会 and 能"
unit: learning-chinese
syllabusRows: [4]
words: [会, 能]
explanation: 会 is for a skill that you have learned, such as speaking a language or driving. 能 says that circumstances let you do something, or how much you can manage. Both go before the verb, and their negatives are 不会 and 不能.
examples:
  - zh: 我会说汉语，不会写汉字。
    en: I can speak Chinese, but I can't write characters.
  - zh: 他生病了，今天不能来上课。
    en: He is sick and can't come to class today.
mistake:
  wrong: 我没会说汉语。
  right: 我不会说汉语。
  note: 会 is negated with 不, not 没.
practice:
  - text: 妹妹两岁，还不____写字。
    translation: My sister is two and can't write yet.
    answer: 会
    distractors: [是, 很]
    explanation: A learned skill takes 会.
  - text: 我今天有时间，____和你去看电影。
    translation: I'm free today, so I can go to a movie with you.
    answer: 能
    distractors: [认识, 非常]
    explanation: 能 says that circumstances allow it.
