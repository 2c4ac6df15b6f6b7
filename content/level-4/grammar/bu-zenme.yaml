pattern: 不怎么 + adjective / verb
title: Not very with 不怎么
unit: tastes-and-flavors
syllabusRows: [31]
words: [怎么]
explanation: 不怎么 softens a negative. Before an adjective or a verb of feeling it means "not very", and before an action it means "not much" or "not often". It needs a word after it, unlike 不怎么样, "not great".
examples:
  - zh: 这个菜不怎么辣，你尝尝。
    en: This dish isn't very spicy. Try it.
  - zh: 我平时不怎么吃甜的。
    en: I don't usually eat sweets much.
mistake:
  wrong: 这个汤不怎么很咸。
  right: 这个汤不怎么咸。
  note: 不怎么 already gives the degree, so leave out 很.
practice:
  - text: 我____饿，你们先吃吧。
    translation: I'm not very hungry. You go ahead and eat.
    answer: 不怎么
    distractors: [不怎么样, 没什么]
    explanation: 不怎么 modifies an adjective. 不怎么样 stands alone, and 没什么 goes before nouns.
  - text: 他不____喜欢喝咖啡。
    translation: He doesn't much like coffee.
    answer: 怎么
    distractors: [什么, 多少]
    explanation: The phrase is 不怎么. 什么 and 多少 cannot follow 不.
