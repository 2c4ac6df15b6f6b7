pattern: noun / pronoun + 呢？
title: Follow-up questions with 呢
unit: counting-things
syllabusRows: [26]
words: [呢]
explanation: After a statement, a noun or pronoun plus 呢 asks "and what about…?" With nothing said before it, the same form asks where someone or something is. 呢 can also soften a question that has a question word, and at the end of a statement it shows that something is going on now.
examples:
  - zh: 我是中国人，你呢？
    en: I'm Chinese. What about you?
  - zh: 我的手机呢？
    en: Where is my phone?
  - zh: 他是谁呢？
    en: Who could he be?
mistake:
  wrong: 我很好，你吗？
  right: 我很好，你呢？
  note: "\"And you?\" is 你呢."
practice:
  - text: 我叫李明，你____？
    translation: My name is Li Ming. And yours?
    answer: 呢
    distractors: [吗, 很]
    explanation: 呢 hands the same question to the other person.
  - text: |-
      男：小王____？
      女：他在学校。
    translation: |-
      Man: Where is Xiao Wang?
      Woman: He is at school.
    answer: 呢
    distractors: [谁, 什么]
    explanation: A name plus 呢 asks where that person is.
