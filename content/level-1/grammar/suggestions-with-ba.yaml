pattern: sentence + 吧
title: Suggestions with 吧
unit: getting-around
syllabusRows: [26, 50]
words: [吧]
explanation: 吧 at the end turns a command into a friendly suggestion. With 我们 it means "let's". 好吧 accepts someone else's suggestion, like "all right, then".
examples:
  - zh: 我们坐出租车去吧。
    en: Let's take a taxi.
  - zh: 太晚了，你回家吧。
    en: It's late. You'd better go home.
mistake:
  wrong: 我们吧去吃饭。
  right: 我们去吃饭吧。
  note: 吧 goes at the very end, not where "let's" goes in English.
practice:
  - text: 十二点了，我们去吃午饭____！
    translation: It's twelve. Let's go and have lunch!
    answer: 吧
    distractors: [吗, 的]
    explanation: 吧 makes a suggestion. 吗 would ask a question.
  - text: |-
      男：我们明天去，好吗？
      女：好____，明天见。
    translation: |-
      Man: Shall we go tomorrow?
      Woman: All right, see you tomorrow.
    answer: 吧
    distractors: [很, 太]
    explanation: 好吧 accepts the suggestion.
