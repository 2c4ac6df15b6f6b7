pattern: thing +（doer +）verb + result
title: Starting with the object
unit: in-the-classroom
syllabusRows: [45]
words: []
explanation: A thing that both speakers know about can open the sentence, even though it receives the action. No passive marker is needed, and the doer is often left out. The verb usually has something with it, such as a result, 了 or a negative.
examples:
  - zh: 这些题都做完了。
    en: These questions are all done.
  - zh: 那个词我忘了。
    en: I have forgotten that word.
mistake:
  wrong: 我的本子是找到。
  right: 我的本子找到了。
  note: Do not copy the English "is found". The verb follows the thing with no 是.
practice:
  - text: 这个字____了，再写一次吧。
    translation: This character is written wrong. Write it again.
    answer: 写错
    distractors: [错写它, 写它错]
    explanation: The character opens the sentence, and the verb with its result follows.
  - text: 你的书包____了吗？
    translation: Is your schoolbag ready?
    answer: 准备好
    distractors: [好准备, 准备它好]
    explanation: The verb and its result follow the thing, with no pronoun.
