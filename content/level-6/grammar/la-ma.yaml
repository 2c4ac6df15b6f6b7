pattern: sentence + 啦 / 嘛
title: Tone with 啦 and 嘛
unit: festivals-and-customs
syllabusRows: [19]
words: [啦, 嘛]
explanation: 啦 blends 了 and 啊{a}, so it announces a change with feeling; it can also follow each item of a casual list. 嘛 says that something is obvious, or coaxes someone. After a topic, 嘛 marks a pause for thought. It never asks a yes-no question.
examples:
  - zh: 过年啦，快来吃饺子吧！
    en: It's New Year! Come and have some dumplings!
  - zh: 过节嘛，当然要热闹一点儿。
    en: It's a holiday, after all, so of course it should be lively.
mistake:
  wrong: 请问，你是王老师嘛？
  right: 请问，你是王老师吗？
  note: A real question takes 吗. 嘛 marks something obvious.
practice:
  - text: 别怪他了，他还是个孩子____！
    translation: Don't blame him. He's just a kid!
    answer: 嘛
    distractors: [吗, 着]
    explanation: 嘛 presents an obvious reason. 吗 would ask a question.
  - text: 好消息，我考上大学____！
    translation: 'Good news: I got into college!'
    answer: 啦
    distractors: [吗, 着]
    explanation: 啦 announces a change with excitement. 吗 asks, and 着 marks an ongoing state.
