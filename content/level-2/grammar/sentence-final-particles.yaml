pattern: sentence + 啊 / 吧 / 呢 / 的
title: Adding tone with 啊, 吧, 呢 and 的
unit: out-for-a-meal
syllabusRows: [33]
words: [啊, 吧, 呢, 的]
explanation: A particle at the end shows your attitude. 啊 adds warmth or surprise, and 吧 turns a statement into a guess that you want confirmed. 呢 presses a fact on the listener, often with 还. 的 adds reassurance, often after 会.
examples:
  - zh: 这个菜真好吃啊！
    en: This dish is so good!
  - zh: 你是王先生吧？
    en: You're Mr. Wang, aren't you?
  - zh: 还早呢，他会来的。
    en: It's still early. He'll come.
mistake:
  wrong: 你是中国人吧吗？
  right: 你是中国人吧？
  note: "Choose one: 吧 checks a guess, and 吗 asks an open yes-no question."
practice:
  - text: 别等了，我还没吃完____。
    translation: Don't wait. I haven't finished eating yet.
    answer: 呢
    distractors: [了, 着]
    explanation: 还没 pairs with 呢 to stress "not yet".
  - text: 你做了这么多菜，累了____？
    translation: You made so many dishes. You must be tired.
    answer: 吧
    distractors: [的, "得{de}"]
    explanation: 吧 asks the listener to confirm a guess.
