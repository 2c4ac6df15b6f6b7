pattern: verb + 完 / 好 / 懂 / 会 / 错
title: Saying how an action turns out
unit: out-for-a-meal
syllabusRows: [34, 48]
words: [完, 错, 懂, 好, 会]
explanation: "A second word joined to a verb gives its result: 完 (finished), 好 (ready), 懂 (understood), 会 (mastered) or 错 (wrong). The two form one phrase, so 了 and the object come after both. If the result was not reached, use 没 and drop 了."
examples:
  - zh: 菜都点{2}好了。
    en: The dishes have all been ordered.
  - zh: 吃完饭，我们去喝咖啡吧。
    en: Let's go for coffee when we finish eating.
  - zh: 对不起，我没听懂。
    en: Sorry, I didn't understand.
mistake:
  wrong: 我吃饭完了。
  right: 我吃完饭了。
  note: Nothing comes between the verb and its result.
practice:
  - text: 不好意思，我点{2}____菜了，我不吃肉。
    translation: Sorry, I ordered the wrong dish. I don't eat meat.
    answer: 错
    distractors: [懂, 会]
    explanation: 点错 means to order the wrong thing.
  - text: 我学了一个月，学____游泳了。
    translation: After a month of lessons, I have learned to swim.
    answer: 会
    distractors: [能, 可以]
    explanation: 学会 means to learn until you have the skill. 能 and 可以 cannot be results.
