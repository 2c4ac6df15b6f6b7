pattern: verb + 得{de} / 不 + 了{liǎo}
title: Able or unable to do it
unit: dinner-with-friends
syllabusRows: [52]
words: []
explanation: After 得 or 不, 了{liǎo} is read liǎo and says whether circumstances allow an action. With verbs such as 吃 and 用 it can also mean being able to finish an amount. The negative is the most common form, and the positive appears mostly in questions and answers.
examples:
  - zh: 我今晚要加班，参加不了{liǎo}聚会了。
    en: I have to work late tonight, so I can't make it to the party.
  - zh: 点{2}这么多菜，我们吃得{de}了{liǎo}吗？
    en: Can we finish all these dishes we're ordering?
mistake:
  wrong: 这么多菜，我不吃得了。
  right: 这么多菜，我吃不了{liǎo}。
  note: In the negative, 不 replaces 得 after the verb.
practice:
  - text: 我的腿受伤了，____路。
    translation: My leg is hurt and I can't walk.
    answer: 走不了{liǎo}
    distractors: ['不走得{de}了{liǎo}', '走了{liǎo}不']
    explanation: 不 stands between the verb and 了.
  - text: 箱子这么重，你一个人拿____了{liǎo}吗？
    translation: The suitcase is so heavy. Can you carry it by yourself?
    answer: 得{de}
    distractors: [的, '地{de}']
    explanation: The positive form is verb, 得, 了. 的 and 地 sound the same but cannot be used.
