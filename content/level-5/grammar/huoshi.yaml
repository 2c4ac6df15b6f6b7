pattern: 或是……，或是……
title: 'Either this or that: 或是'
unit: eating-out
syllabusRows: [57]
words: [或是]
explanation: 或是 before each option lists alternatives in a statement. It can offer a choice, or describe how things vary from one time or person to another. It is a little more formal than 或者, and a question that asks for a choice uses 还是 instead.
examples:
  - zh: 周末我们或是出去吃，或是点外卖。
    en: On weekends we either eat out or order in.
  - zh: 客人们或是喝茶，或是聊天儿，都很放松。
    en: The guests were relaxed, some drinking tea and some chatting.
mistake:
  wrong: 我们或是吃米饭，而是吃面条。
  right: 我们或是吃米饭，或是吃面条。
  note: Each option takes 或是. 而是 follows a negative such as 不是.
practice:
  - text: 他的早饭很简单，或是面包，____包子。
    translation: 'His breakfast is simple: either bread or steamed buns.'
    answer: 或是
    distractors: [而是, 但是]
    explanation: 或是 is repeated before each option.
  - text: ____你来，或是我去，都可以。
    translation: Either you come or I go. Both are fine.
    answer: 或是
    distractors: [老是, 而是]
    explanation: The first option takes 或是 to match the second.
