pattern: 毕竟 / 反正 + clause；不管怎样说，……
title: After all and anyway
unit: falling-out-making-up
syllabusRows: [11, 35]
words: [毕竟, 反正]
explanation: '毕竟 points to the basic fact that explains or excuses something: "after all". 反正 says that the outcome is the same either way, or gives a reason why it does not matter. 不管怎样说, also 不管怎么说, sets the arguments aside before a conclusion: "be that as it may".'
examples:
  - zh: 不管怎样说，他毕竟是你弟弟，原谅他吧。
    en: Be that as it may, he is your brother after all. Forgive him.
  - zh: 信不信由你，反正我没骗你。
    en: Believe it or not, I'm not lying to you anyway.
mistake:
  wrong: 不管这样说，你都不该骂人。
  right: 不管怎样说，你都不该骂人。
  note: 不管 needs the question word 怎样.
practice:
  - text: 你们去不去我不管，____我要去。
    translation: I don't care whether you go. I'm going anyway.
    answer: 反正
    distractors: [反而, 居然]
    explanation: 反正 says that the others' choice changes nothing. 反而 and 居然 mark unexpected results.
  - text: 别怪他了，他____还是个孩子。
    translation: Don't blame him. He's only a child, after all.
    answer: 毕竟
    distractors: [难道, 尽量]
    explanation: 毕竟 gives the fact that excuses him. 难道 makes a question, and 尽量 is about effort.
