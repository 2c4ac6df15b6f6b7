pattern: 放着 + X + 不 + verb，……
title: Passing up something good
unit: finding-a-job
syllabusRows: [35]
words: [放]
explanation: This pattern criticizes someone for ignoring a good option or a duty. X is the thing ignored, and the verb is what one would normally do with it. The next clause gives the puzzling choice, often with 却, 非要 or 偏.
examples:
  - zh: 他放着稳定的工作不做，非要自己开店。
    en: He passed up a steady job and insisted on opening his own shop.
  - zh: 你怎么放着电梯不坐，却去爬楼梯？
    en: Why take the stairs when there is a perfectly good elevator?
mistake:
  wrong: 他放着不住大房子，偏要租小的。
  right: 他放着大房子不住，偏要租小的。
  note: The thing ignored comes right after 放着.
practice:
  - text: 她放____这么好的机会不|要，真可惜。
    translation: What a pity that she is passing up such a good chance.
    answer: 着
    distractors: [了, '过{guo}']
    explanation: The frame opens with 放着.
  - text: 你放着近路____走，为什么要绕远？
    translation: Why go the long way when there is a shortcut?
    answer: 不
    distractors: [无, 别]
    explanation: 不 marks the refusal. 别 is for commands, and 无 goes before nouns.
