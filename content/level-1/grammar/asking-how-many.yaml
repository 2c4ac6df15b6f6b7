pattern: 几 + measure word + noun; 多少 + noun
title: Asking how many
unit: counting-things
syllabusRows: [8, 48]
words: [几, 多少, 多]
explanation: "Use 几 when you expect a small number, up to about ten, and always give it a measure word. 多少 works for any amount, and its measure word is optional. To ask \"how\" with an adjective, put 多 before it: 多大 asks how old or how big."
examples:
  - zh: 你有几个中国朋友？
    en: How many Chinese friends do you have?
  - zh: 你们学校有多少学生？
    en: How many students does your school have?
  - zh: 你弟弟多大？
    en: How old is your younger brother?
mistake:
  wrong: 你有几书？
  right: 你有几本书？
  note: 几 needs a measure word before 书.
practice:
  - text: 你认识____汉字？
    translation: How many Chinese characters do you know?
    answer: 多少
    distractors: [几, 哪儿]
    explanation: There is no measure word, so 多少 fits and 几 does not.
  - text: 你女儿今年____大？
    translation: How old is your daughter this year?
    answer: 多
    distractors: [几, 多少]
    explanation: 多 goes before an adjective to ask "how".
