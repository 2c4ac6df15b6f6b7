pattern: verb + number + 遍 / 回 / 口 / 声
title: "Counting actions: 遍, 回, 口 and 声"
unit: language-practice
syllabusRows: [14]
words: [遍, 口, 回, 声]
explanation: These words count actions and follow the verb, like 次. 遍 is one time through from start to finish, and 回 is a spoken word for an occasion. 口 counts bites and sips, and 声 counts calls and other sounds.
examples:
  - zh: 请把课文再读一遍。
    en: Please read the text through once more.
  - zh: 这个菜我吃过{guo}一回，你也尝一口吧。
    en: I've had this dish once. You should try a bite too.
  - zh: 到家了告诉我一声。
    en: Let me know when you get home.
mistake:
  wrong: 请你一遍再说。
  right: 请你再说一遍。
  note: The count follows the verb.
practice:
  - text: 这本书我已经看了三____了。
    translation: I have already read this book three times.
    answer: 遍
    distractors: [口, 声]
    explanation: 遍 counts complete run-throughs.
  - text: 我叫了他两____，他都没听见。
    translation: I called him twice, but he didn't hear.
    answer: 声
    distractors: [口, 张]
    explanation: 声 counts calls.
