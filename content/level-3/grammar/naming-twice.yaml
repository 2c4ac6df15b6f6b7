pattern: pronoun / role + name / number
title: Two names for the same person
unit: friends-and-relatives
syllabusRows: [32]
words: []
explanation: Two expressions for the same person or thing can stand side by side, with no 的 or 是 between them. Common pairs are a role and a name (我的朋友大卫), a pronoun and a number (我们三个), and a pronoun and a group (他们夫妻). The pair acts as one noun.
examples:
  - zh: 这是我的邻居王阿姨。
    en: This is my neighbor, Mrs. Wang.
  - zh: 她们姐妹关系很好。
    en: The sisters get along well.
  - zh: 咱们三个一块儿去吧。
    en: Let's go together, the three of us.
mistake:
  wrong: 三个我们都是老师。
  right: 我们三个都是老师。
  note: The pronoun comes before the number.
practice:
  - text: ____好久没见面了。
    translation: The two of us haven't met for ages.
    answer: 我们两个
    distractors: [两个我们, 两我们个]
    explanation: The pronoun comes first, then the number.
  - text: ____明天来我家做客。
    translation: My friend Li Ming is visiting us tomorrow.
    answer: 我的朋友李明
    distractors: [我的朋友的李明, 我的是朋友李明]
    explanation: The role and the name stand together with nothing between them.
