pattern: verb phrase 1 +（再 +）verb phrase 2
title: One action after another
unit: coming-and-going
syllabusRows: [19, 36, 39]
words: [再]
explanation: A verb with its object, result or adverb makes a verb phrase. One subject can take several in a row, in the order in which they happen, with no 和. Put 再 before the last one to mean "and only then", when you are planning ahead.
examples:
  - zh: 他穿好衣服出门了。
    en: He got dressed and went out.
  - zh: 你吃完饭再回去吧。
    en: Have your meal before you go back.
mistake:
  wrong: 我吃完饭，再我去睡觉。
  right: 我吃完饭再去睡觉。
  note: 再 goes right before the verb, and the subject is said only once.
practice:
  - text: 现在雨太大了，等一会儿____出去吧。
    translation: It's raining too hard. Wait a while before going out.
    answer: 再
    distractors: [在, 最]
    explanation: 再 marks the action that waits for the first.
  - text: 她每天早上____。
    translation: She goes out to buy groceries every morning.
    answer: 出门买菜
    distractors: [出门和买菜, 买出门菜]
    explanation: The verb phrases follow each other with no 和.
