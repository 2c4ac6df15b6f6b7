pattern: 把 + object + verb + count / duration；把 + object + adverbial + verb
title: 把 with a count or a manner
unit: sitting-the-exam
syllabusRows: [57, 58]
words: [把]
explanation: A 把 sentence can end with how many times or how long the action was done, such as 两遍 or 十分钟. It can also describe direction or manner just before the verb, as in 往前推 or 到处扔. Negatives and words like 要 still go before 把.
examples:
  - zh: 我把答案检查了两遍。
    en: I checked my answers twice.
  - zh: 请把桌子往前推。
    en: Please push the desk forward.
mistake:
  wrong: 我把课文三遍读了。
  right: 我把课文读了三遍。
  note: The count follows the verb.
practice:
  - text: 老师把考试时间____。
    translation: The teacher put the exam back by half an hour.
    answer: 推迟了半个小时
    distractors: [半个小时推迟了, 推迟半个了小时]
    explanation: The length of time follows the verb and its 了.
  - text: 别把书____，用完放回去。
    translation: Don't leave books lying everywhere. Put them back when you're done.
    answer: 到处扔
    distractors: [扔到处, 扔]
    explanation: 到处 goes before the verb, which cannot stand bare.
