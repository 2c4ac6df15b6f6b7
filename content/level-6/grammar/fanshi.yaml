pattern: 凡是 + group，都……
title: 'Without exception: 凡是'
unit: law-and-order
syllabusRows: [46]
words: [凡是]
explanation: 凡是 opens a sentence and defines a group, often with a 的 phrase. The main clause, with 都 or 一律, says what holds for every member. It is common in rules and cannot modify an object after the verb.
examples:
  - zh: 凡是违反法律的行为，都要受到处罚。
    en: Any act that breaks the law will be punished.
  - zh: 凡是认识他的人，都说他很可靠。
    en: Everyone who knows him says that he is reliable.
mistake:
  wrong: 我认识凡是这里的律师。
  right: 凡是这里的律师，我都认识。
  note: The 凡是 phrase opens the sentence, and 都 follows.
practice:
  - text: ____年满十八岁的公民，都可以申请。
    translation: All citizens aged eighteen or over may apply.
    answer: 凡是
    distractors: [于是, 要么]
    explanation: 凡是 defines the group for 都. 于是 narrates and 要么 offers options.
  - text: 凡是答应过{guo}的事，他____会做到。
    translation: He does everything that he has promised.
    answer: 都
    distractors: [才, 再]
    explanation: 凡是 pairs with 都.
