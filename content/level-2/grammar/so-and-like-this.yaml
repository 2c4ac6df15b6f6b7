pattern: 这么 / 那么 + adjective; 这样 / 那样 + 的 + noun
title: "\"So\" and \"like this\""
unit: colors-and-clothes
syllabusRows: [8]
words: [这么, 那么, 这样, 那样]
explanation: 这么 and 那么 go before an adjective to mean "this" or "that" much. 这样 and 那样 mean "like this" and "like that", and take 的 before a noun. All four can go before a verb to show the way to do it.
examples:
  - zh: 这个包怎么这么贵？
    en: Why is this bag so expensive?
  - zh: 我也想买一条那样的裤子。
    en: I'd like to buy a pair of pants like that too.
mistake:
  wrong: 我喜欢这么的颜色。
  right: 我喜欢这样的颜色。
  note: Before 的 and a noun, use 这样.
practice:
  - text: 我没见过{guo}____的手表。
    translation: I've never seen a watch like this.
    answer: 这样
    distractors: [这么, 那么]
    explanation: Only 这样 can take 的 before a noun.
  - text: 商场____远，我们打车去吧。
    translation: The mall is so far away. Let's take a taxi.
    answer: 那么
    distractors: [那些, 什么]
    explanation: 那么 goes before an adjective to show degree.
