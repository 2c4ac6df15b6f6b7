pattern: verb + 一下
title: Doing something briefly with 一下
unit: at-work
syllabusRows: [41]
words: [一下]
explanation: 一下 after a verb counts the action as one quick go. It makes a request sound light and polite, like "have a look" instead of "look". A noun object normally follows 一下.
examples:
  - zh: 请你来一下。
    en: Please come here for a moment.
  - zh: 我想问一下你的名字。
    en: May I just ask your name?
mistake:
  wrong: 请你一下看。
  right: 请你看一下。
  note: 一下 follows the verb.
practice:
  - text: 我们休息____吧。
    translation: Let's take a short break.
    answer: 一下
    distractors: [一本, 一件]
    explanation: 一下 after the verb means "for a moment".
  - text: 请____这个字。
    translation: Please read out this character.
    answer: 读一下
    distractors: [一下读, 读一本]
    explanation: The order is verb, 一下, object.
