pattern: 太 + adjective + 了！ 真 + adjective！
title: Exclaiming with 太 and 真
unit: going-shopping
syllabusRows: [15, 51]
words: [太, 真]
explanation: 太 with a final 了 shows strong feeling, either praise ("so good!") or complaint ("too expensive!"). 真 means "really" and needs no 了. The negative 不太 is mild, "not very", and drops the 了.
examples:
  - zh: 这件衣服太贵了！
    en: This piece of clothing is too expensive!
  - zh: 你的新手机真漂亮！
    en: Your new phone is really nice!
mistake:
  wrong: 这个菜太很好吃了！
  right: 这个菜太好吃了！
  note: 太 replaces 很. Use one degree word at a time.
practice:
  - text: 这些苹果太大____！
    translation: These apples are huge!
    answer: 了
    distractors: [个, 很]
    explanation: 太 pairs with 了 in an exclamation.
  - text: 这个杯子不____大，我想要一个大杯子。
    translation: This cup isn't very big. I'd like a big one.
    answer: 太
    distractors: [真, 有点儿]
    explanation: 不太 means "not very".
