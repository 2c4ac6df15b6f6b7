pattern: 故意 / 互相 / 相互 + verb
title: On purpose and each other
unit: making-up
syllabusRows: [10]
words: [故意, 互相, 相互]
explanation: 故意 says that an action is deliberate, often a bad one; to apologize, say 我不是故意的. 互相 means "each other" but is an adverb, so it goes before the verb and is never the object. 相互 means the same and can also describe a noun, as in 相互关系.
examples:
  - zh: 他故意不接我的电话。
    en: He is deliberately not answering my calls.
  - zh: 朋友之间应该互相理解。
    en: Friends should understand each other.
mistake:
  wrong: 我们应该帮助互相。
  right: 我们应该互相帮助。
  note: 互相 goes before the verb. It cannot be an object.
practice:
  - text: 对不起，我真的不是____的。
    translation: Sorry, I really didn't do it on purpose.
    answer: 故意
    distractors: [互相, 相互]
    explanation: 不是故意的 denies intent. 互相 and 相互 mean "each other".
  - text: 他们俩经常____学习。
    translation: The two of them often learn from each other.
    answer: 互相
    distractors: [各位, 任何]
    explanation: 互相 is the only adverb here. 各位 and 任何 go before nouns.
