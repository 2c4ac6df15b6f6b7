pattern: statement + 吗？
title: Yes-no questions with 吗
unit: hello-and-thank-you
syllabusRows: [26, 47]
words: [吗]
explanation: Add 吗 to the end of a statement to turn it into a yes-no question. The word order stays the same. To answer, repeat the verb for "yes", or put 不 before it for "no". Leave 吗 out when you ask with a question word such as 什么.
examples:
  - zh: 您是李老师吗？
    en: Are you Mr. Li?
  - zh: 你认识大卫吗？
    en: Do you know David?
mistake:
  wrong: 你叫什么名字吗？
  right: 你叫什么名字？
  note: 什么 already asks the question, so asking for a name takes no 吗.
practice:
  - text: 你是安娜____？
    translation: Are you Anna?
    answer: 吗
    distractors: [什么, 很]
    explanation: 吗 turns the statement 你是安娜 into a question.
  - text: |-
      男：你认识她吗？
      女：____，她是我朋友。
    translation: |-
      Man: Do you know her?
      Woman: Yes, she is my friend.
    answer: 认识
    distractors: [名字, 什么]
    explanation: To say yes, repeat the verb of the question, 认识.
