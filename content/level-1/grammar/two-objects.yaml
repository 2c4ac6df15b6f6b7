pattern: subject + verb + person + thing
title: Verbs with two objects
unit: going-shopping
syllabusRows: [58]
words: [给, 问]
explanation: A few verbs, such as 给 (give) and 问 (ask), take two objects. The person comes first and the thing second, with no word for "to" between them. 找 works the same way when it means to give change.
examples:
  - zh: 妈妈给了我一百块钱。
    en: Mom gave me a hundred yuan.
  - zh: 我想问您一个问题。
    en: I'd like to ask you a question.
mistake:
  wrong: 请给一杯茶我。
  right: 请给我一杯茶。
  note: The person who receives comes before the thing.
practice:
  - text: 姐姐给了____。
    translation: My sister gave me a book.
    answer: 我一本书
    distractors: [一本我书, 书一本我]
    explanation: The person 我 comes first, then the thing 一本书.
  - text: 学生____老师一个问题。
    translation: The student asks the teacher a question.
    answer: 问
    distractors: [说, 看]
    explanation: 问 can take a person and a thing. 说 and 看 cannot.
