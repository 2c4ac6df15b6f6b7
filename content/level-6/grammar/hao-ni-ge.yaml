pattern: 好你个 + name / label，……
title: 'Why, you: 好你个 X'
unit: shades-of-character
syllabusRows: [32]
words: [好]
explanation: This exclamation confronts someone when you discover what they have done. X is their name or a label such as 骗子, and the complaint follows. 好 is ironic, and the tone ranges from real anger to friendly teasing.
examples:
  - zh: 好你个小王，结婚了也不告诉我！
    en: Why, Xiao Wang, you got married and didn't even tell me!
  - zh: 好你个骗子，我看你往哪儿跑！
    en: You swindler! Let's see you get away now!
mistake:
  wrong: 好你位李明，又骗我！
  right: 好你个李明，又骗我！
  note: The phrase always uses 个.
practice:
  - text: 好你____张伟，原来是你在背后说我坏话！
    translation: Why, Zhang Wei, so you're the one who has been bad-mouthing me!
    answer: 个
    distractors: [位, 名]
    explanation: The fixed phrase uses 个, never the polite 位 or 名.
  - text: ____你个小李，居然把我忘了！
    translation: Why, Xiao Li, you actually forgot about me!
    answer: 好
    distractors: [很, 真]
    explanation: The exclamation opens with an ironic 好.
