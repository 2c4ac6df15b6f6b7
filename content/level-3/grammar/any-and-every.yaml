pattern: question word + 都; question word……，same question word……
title: Question words as "any" and "every"
unit: staying-in-touch
syllabusRows: [8]
words: [谁, 什么, 哪儿, 都]
explanation: "With 都 or 也, a question word means \"any\" or \"every\": 谁都 is \"everyone\", and 什么都不 is \"nothing\". It comes before the verb, even when it is the object. The same question word in two clauses means \"whoever\" or \"whatever\", and the second clause often has 就."
examples:
  - zh: 这个新闻谁都知道。
    en: Everyone knows this news.
  - zh: 我今天什么邮件都没收到。
    en: I haven't received any email at all today.
  - zh: 你什么时候方便，我就什么时候打电话。
    en: I'll call whenever it suits you.
mistake:
  wrong: 我不想吃什么都。
  right: 我什么都不想吃。
  note: 什么都 goes before the verb and its negative.
practice:
  - text: 我太累了，____都不想去。
    translation: I'm so tired that I don't want to go anywhere.
    answer: 哪儿
    distractors: [多少, 几]
    explanation: 哪儿 with 都不 means "nowhere".
  - text: 你想听什么，我们就听____。
    translation: We'll listen to whatever you like.
    answer: 什么
    distractors: [怎么, 哪儿]
    explanation: The same question word appears in both clauses.
