pattern: adjective / noun / verb + 的
title: "\"The red one\": 的 without a noun"
unit: colors-and-clothes
syllabusRows: [35, 38]
words: [的]
explanation: When the noun is obvious, drop it and keep 的. 红色的 is "the red one", 我的 is "mine" and 你买的 is "what you bought". The phrase works as a noun, so it can be a subject or an object.
examples:
  - zh: 我不|要黑色的，我要白色的。
    en: I don't want the black one; I want the white one.
  - zh: 你买的比我买的便宜。
    en: The one you bought is cheaper than the one I bought.
mistake:
  wrong: 这个包是我。
  right: 这个包是我的。
  note: "\"Mine\" is 我的. Without 的, the bag would be you."
practice:
  - text: 这条裤子太大了，有没有小一点儿____？
    translation: These pants are too big. Do you have a smaller pair?
    answer: 的
    distractors: ["得{de}", "地{de}"]
    explanation: 的 stands in for the dropped noun 裤子.
  - text: 这块手表是____，不是我的。
    translation: This watch is my brother's, not mine.
    answer: 哥哥的
    distractors: [的哥哥, "哥哥得{de}"]
    explanation: The owner plus 的 makes a phrase like "my brother's".
