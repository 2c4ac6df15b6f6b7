pattern: 别的 / 其他 + noun
title: "Others and us: 别的, 其他, 别人 and 咱们"
unit: at-the-market
syllabusRows: [10, 11]
words: [别的, 其他, 别人, 咱们]
explanation: 别的 means "other" and can stand with or without a noun. 其他 is a little more formal and often means all the rest of a group. 别人 is "other people", and takes no number. Its opposite in conversation is 咱们, a "we" that always includes the listener.
examples:
  - zh: 除了西瓜，您还要别的吗？
    en: Would you like anything besides the watermelon?
  - zh: 其他水果都不太新鲜，咱们买香蕉吧。
    en: The other fruit isn't very fresh. Let's buy bananas.
  - zh: 这是别人的东西。
    en: This belongs to someone else.
mistake:
  wrong: 你在家休息，咱们去买菜，不带你。
  right: 你在家休息，我们去买菜，不带你。
  note: 咱们 includes the listener. If the listener stays behind, use 我们.
practice:
  - text: 这个太甜了，有没有____蛋糕？
    translation: This one is too sweet. Do you have any other cakes?
    answer: 别的
    distractors: [别, 其实]
    explanation: 别的 before a noun means "other".
  - text: 只{zhǐ}有小王来了，____同学都没来。
    translation: Only Xiao Wang came. None of the other students did.
    answer: 其他
    distractors: [别人, 其实]
    explanation: 其他 goes before a noun for the rest of the group.
