pattern: subject + 自己 + verb
title: "\"Myself\" and \"my own\" with 自己"
unit: introducing-yourself
syllabusRows: [7]
words: [自己]
explanation: 自己 means "self" and is the same for every person. After the subject, it stresses that someone acts without help. As an object it points back to the subject, and 自己的 means "one's own".
examples:
  - zh: 请介绍一下自己。
    en: Please introduce yourself.
  - zh: 奶奶喜欢自己做饭。
    en: Grandma likes to cook for herself.
mistake:
  wrong: 我做饭自己。
  right: 我自己做饭。
  note: 自己 meaning "by myself" goes before the verb.
practice:
  - text: 别帮我，我____能做。
    translation: Don't help me. I can do it myself.
    answer: 自己
    distractors: [他们, 大家]
    explanation: 自己 after the subject means "without help".
  - text: 这个男孩儿有____房间。
    translation: This boy has his own room.
    answer: 自己的
    distractors: [的自己, 自己是]
    explanation: "\"One's own\" is 自己的, before the noun."
