pattern: 两 + measure word + noun
title: "Two and a half: 二, 两 and 半"
unit: counting-things
syllabusRows: [11]
words: [二, 两, 半]
explanation: Use 两 for "two of" something, before a measure word. Use 二 when you count aloud, in 十二 and 二十, and for order, as in 第二 and 二月. 半 (half) goes before the measure word when it stands alone (半个), and after it when it follows a whole number (两个半).
examples:
  - zh: 我有两个中国朋友。
    en: I have two Chinese friends.
  - zh: 他吃了两个半包子。
    en: He ate two and a half steamed buns.
mistake:
  wrong: 我有二个哥哥。
  right: 我有两个哥哥。
  note: Two of something is 两 before 个.
practice:
  - text: 我想买____个杯子。
    translation: I want to buy two cups.
    answer: 两
    distractors: [二, 第]
    explanation: 两 is the form of "two" that goes before 个.
  - text: 这个电影有____小时。
    translation: This movie is an hour and a half long.
    answer: 一个半
    distractors: [一半个, 半一个]
    explanation: "After a whole number, 半 follows the measure word: 一个半."
