pattern: 老 + surname; word + 家 / 子 / 员
title: Building nouns with 老, 家, 子 and 员
unit: describing-people
syllabusRows: [1, 2]
words: [老, 家, 子, 员]
explanation: 老 before a surname is a familiar way to address someone of your age or older, as in 老王. The suffix 家 names an accomplished person, as in 画家, and 员 names a member or worker, as in 运动员 and 服务员. A toneless 子 ends many nouns for everyday things, such as 瓶子 and 箱子.
examples:
  - zh: 老王的女儿想做画家。
    en: Lao Wang's daughter wants to be a painter.
  - zh: 那个拿着箱子的人是运动员。
    en: The person holding the suitcase is an athlete.
mistake:
  wrong: 老李是一位有名的画员。
  right: 老李是一位有名的画家。
  note: Each word has its own fixed suffix. A painter is a 画家.
practice:
  - text: 她画得{de}特别好，以后想做一名画____。
    translation: She paints very well and wants to be a painter.
    answer: 家
    distractors: [员, 子]
    explanation: A painter is a 画家.
  - text: 我们叫服务____拿菜单来吧。
    translation: Let's ask the server to bring the menu.
    answer: 员
    distractors: [家, 子]
    explanation: 员 names the person who does the job.
