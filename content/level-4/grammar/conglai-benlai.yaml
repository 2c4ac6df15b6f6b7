pattern: 从来 + 不 / 没；本来 / 忽然 + verb
title: Never, originally and suddenly
unit: day-and-night
syllabusRows: [8]
words: [从来, 本来, 忽然]
explanation: 从来不 says that someone never does something, and 从来没 with 过 says that it has never happened; in writing 从来 shortens to 从, as in 从不. 本来 gives the original plan or state before a change. 忽然 marks a sudden event and, unlike 突然, can only be an adverb.
examples:
  - zh: 我从来没见过{guo}这么大的雪。
    en: I have never seen such heavy snow.
  - zh: 我本来想出去跑步，可是忽然下雨了。
    en: I was going to go for a run, but it suddenly started raining.
mistake:
  wrong: 我从来不去过中国。
  right: 我从来没去过{guo}中国。
  note: An experience with 过 is negated by 没, not 不.
practice:
  - text: 爸爸____没喝过{guo}咖啡。
    translation: Dad has never had coffee.
    answer: 从来
    distractors: [忽然, 赶快]
    explanation: 从来没 with 过 means "has never". 忽然 and 赶快 describe single events.
  - text: 我____打算今天去，后来改成明天了。
    translation: I originally planned to go today, then changed it to tomorrow.
    answer: 本来
    distractors: [从来, 按时]
    explanation: 本来 sets up the change after 后来. 从来 needs a lasting habit, and 按时 means "on time".
