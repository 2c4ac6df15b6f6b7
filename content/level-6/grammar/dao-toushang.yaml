pattern: verb + 到 + person + 头上来了
title: 'Even to me: 到……头上来了'
unit: when-life-gets-hard
syllabusRows: [30]
words: []
explanation: This spoken pattern protests that an unwelcome action has reached someone whom it should not touch. Typical verbs are 怪, 骗 and 欺负. 头上 is figurative, and the speaker sounds indignant.
examples:
  - zh: 明明是你的错，怎么怪到我头上|来了？
    en: It's clearly your fault. How come you're blaming me?
  - zh: 这个骗子居然骗到警察头上|来了。
    en: This con man actually tried it on a police officer.
mistake:
  wrong: 他竟然欺负我到头上|来了。
  right: 他竟然欺负到我头上|来了。
  note: The person goes between 到 and 头上.
practice:
  - text: 你自己丢了钥匙，倒{dào}怪到我____来了！
    translation: You lost the key yourself, and now you're blaming me!
    answer: 头上
    distractors: [手上, 脚下]
    explanation: The fixed expression uses 头上.
  - text: 他胆子真大，开玩笑开____老板头上|来了。
    translation: He has some nerve, making jokes at the boss's expense.
    answer: 到
    distractors: [给, 往]
    explanation: 到 shows how far the action has reached.
