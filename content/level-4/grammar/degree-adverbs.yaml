pattern: 十分 / 更加 / 稍微 / 尤其 / 多么 + adjective
title: From slightly to extremely
unit: alike-and-different
syllabusRows: [6]
words: [十分, 更加, 稍, 稍微, 尤其, 多么]
explanation: 十分 is a formal "very", and 更加 means "even more" before a word of two syllables. 稍微 and the shorter 稍 mean "slightly"; 稍微 usually needs 一点儿, 一些 or 一下 after the adjective or verb. 尤其 picks out the strongest case of a group, often as 尤其是. 多么 makes an exclamation, usually ending in 啊.
examples:
  - zh: 这里十分漂亮，尤其是秋天。
    en: It is very beautiful here, especially in the fall.
  - zh: 要是房间能稍微大一点儿，那该多么好啊！
    en: How nice it would be if the room were slightly bigger!
mistake:
  wrong: 请你稍微一点儿说慢。
  right: 请你说得{de}稍微慢一点儿。
  note: 稍微 goes before the adjective and 一点儿 after it.
practice:
  - text: 我喜欢运动，____是游泳。
    translation: I like sports, especially swimming.
    answer: 尤其
    distractors: [稍微, 多么]
    explanation: 尤其是 picks one item from a group. 稍微 and 多么 cannot come before 是.
  - text: 请____等一下，我马上来。
    translation: Please wait a moment. I'll be right there.
    answer: 稍微
    distractors: [十分, 多么]
    explanation: 稍微 pairs with 一下. 十分 and 多么 cannot modify an action like 等.
