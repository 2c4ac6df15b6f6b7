pattern: 看看 / 看一看 / 看了看 / 休息休息
title: Doubling a verb
unit: a-day-at-home
syllabusRows: [3]
words: []
explanation: Doubling a verb makes the action brief or casual and softens a request. A one-syllable verb can take 一 in the middle, or 了 when the action is over. A two-syllable verb repeats as a whole, with no 一. A doubled verb cannot take 一下 or 正在.
examples:
  - zh: 你帮我找找手表吧。
    en: Help me look for my watch, would you?
  - zh: 他想了想，没说话。
    en: He thought for a moment and said nothing.
  - zh: 今天在家休息休息吧。
    en: Take it easy at home today.
mistake:
  wrong: 让我看看一下。
  right: 让我看看。
  note: Use doubling or 一下, not both.
practice:
  - text: 我给大家____我的朋友。
    translation: Let me introduce my friend to you all.
    answer: 介绍介绍
    distractors: [介介绍绍, 介绍一介绍]
    explanation: A two-syllable verb repeats as a whole, with no 一.
  - text: 请等____等，我就来。
    translation: Please wait a moment. I'm coming.
    answer: 一
    distractors: [个, 的]
    explanation: 一 can go between the halves of a doubled one-syllable verb.
