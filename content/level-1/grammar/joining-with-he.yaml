pattern: A + 和 + B
title: Joining words with 和
unit: my-family
syllabusRows: [23, 28]
words: [和]
explanation: "和 joins nouns or pronouns of equal rank into one phrase. In a longer list, it goes only before the last item, and familiar pairs such as 爸爸妈妈 can do without it. Unlike \"and\", it does not join whole sentences: use a comma, often with 也."
examples:
  - zh: 哥哥和姐姐都是大学生。
    en: My brother and sister are both college students.
  - zh: 我家有爸爸、妈妈和我。
    en: My family is my dad, my mom and me.
mistake:
  wrong: 我是学生，和他也是学生。
  right: 我是学生，他也是学生。
  note: 和 cannot join two sentences.
practice:
  - text: 爸爸____妈妈都很忙。
    translation: Dad and Mom are both busy.
    answer: 和
    distractors: [也, 都]
    explanation: 和 joins the two nouns.
  - text: 我爱妈妈，妈妈____爱我。
    translation: I love Mom, and Mom loves me too.
    answer: 也
    distractors: [和, 的]
    explanation: Two clauses are linked by 也, not 和.
