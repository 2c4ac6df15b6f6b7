pattern: X 是它，Y 也是它
title: One thing, two roles
unit: on-your-phone
syllabusRows: [33]
words: [它]
explanation: This pattern says that one and the same thing lies behind two outcomes, usually opposite ones. X and Y are often phrases with 的. Use 他, 她 or 你 for a person, often to complain that they are inconsistent.
examples:
  - zh: 手机真让人又爱又恨，帮我学习的是它，浪费我时间的也是它。
    en: I love and hate my phone. It helps me study, and it also wastes my time.
  - zh: 说要去的是你，说不去的也是你。
    en: You're the one who wanted to go, and now you're the one who doesn't.
mistake:
  wrong: 让我开心的是它，让我难过的是也它。
  right: 让我开心的是它，让我难过的也是它。
  note: 也 goes before 是.
practice:
  - text: 这个游戏，让我快乐的是它，让我生气的____是它。
    translation: This game is what makes me happy and also what makes me angry.
    answer: 也
    distractors: [才, 再]
    explanation: 也 shows that the same thing has both effects.
  - text: 当初支持的是他，现在反对的也____他。
    translation: He was the one who supported it, and now he is the one against it.
    answer: 是
    distractors: [有, 在]
    explanation: Both halves identify him with 是.
