pattern: action，以便 + purpose
title: 'So as to: 以便'
unit: files-and-software
syllabusRows: [50]
words: [以便]
explanation: 以便 opens the second clause and names what the first action makes easier. It is formal and common in instructions. It cannot open a sentence as 为了 can, and for something to be avoided you use 以免.
examples:
  - zh: 请及时保存文件，以便以后查找。
    en: Save your files promptly so that you can find them later.
  - zh: 请留下联系方式，以便我们通知您。
    en: Please leave your contact details so that we can notify you.
mistake:
  wrong: 以便查找，我给文件改了名字。
  right: 我给文件改了名字，以便查找。
  note: The 以便 clause comes second.
practice:
  - text: 请把字体调{tiáo}大一些，____大家看清楚。
    translation: Please make the font larger so that everyone can see clearly.
    answer: 以便
    distractors: [以免, 以来]
    explanation: 以便 introduces a desired result. 以免 introduces one to avoid, and 以来 is about time.
  - text: 我们把资料分了类，____用户搜索。
    translation: We sorted the material into categories so that users can search it.
    answer: 以便
    distractors: [即便, 随便]
    explanation: 以便 states the purpose. 即便 means "even if" and 随便 "casually".
