pattern: 第 + number; 小 + surname
title: The prefixes 第 and 小
unit: counting-things
syllabusRows: [1, 68]
words: [第, 小]
explanation: "Put 第 before a number to give a position: 第一 is \"first\" and 第二 is \"second\". A noun after it usually needs its measure word, as in 第三个人. Another prefix, 小, goes before a surname to make a friendly name for someone young, such as 小王."
examples:
  - zh: 小王是我的第一个中国朋友。
    en: Xiao Wang is my first Chinese friend.
  - zh: 请大家看第三课。
    en: Everyone, please look at Lesson 3.
mistake:
  wrong: 这是我的第两个问题。
  right: 这是我的第二个问题。
  note: After 第, "two" is always 二.
practice:
  - text: 今天是我上班的____天。
    translation: Today is my first day at work.
    answer: 第一
    distractors: [一第, 小一]
    explanation: 第 goes before the number.
  - text: 她是我的第____个汉语老师。
    translation: She is my second Chinese teacher.
    answer: 二
    distractors: [两, 半]
    explanation: "\"Second\" is 第二, even before a measure word."
