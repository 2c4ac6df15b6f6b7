pattern: verb / adjective + 什么（啊）
title: Brushing something aside with 什么
unit: how-you-feel
syllabusRows: [51]
words: [什么]
explanation: "Put 什么 after a verb to say that there is no reason to do it: 哭什么 is \"what's there to cry about?\" After an adjective that someone has just used, it rejects their opinion. It expects no answer. The tone is blunt, so keep it for friends and family."
examples:
  - zh: 怕什么啊，有我在呢！
    en: What's there to be afraid of? I'm here!
  - zh: 难什么啊，孩子都会做。
    en: Hard? Even a child could do it.
mistake:
  wrong: 你什么哭啊？别难过了。
  right: 你哭什么啊？别难过了。
  note: 什么 follows the verb.
practice:
  - text: 急____啊{a}，时间还早呢！
    translation: What's the rush? It's still early!
    answer: 什么
    distractors: [怎么, 多少]
    explanation: 什么 after 急 says that there is no need to hurry.
  - text: |-
      男：这件衣服真便宜。
      女：____，要八百块呢！
    translation: |-
      Man: This is really cheap.
      Woman: Cheap? It costs eight hundred yuan!
    answer: 便宜什么啊
    distractors: [便宜怎么啊, 便宜哪个啊]
    explanation: Repeat the word and add 什么啊 to reject it.
