pattern: 因 + cause +（而）+ verb
title: 'Owing to: 因'
unit: putting-it-formally
syllabusRows: [15]
words: [因]
explanation: 因 is the short written form of 因为, common in notices and news. It takes a noun or a brief phrase and forms compact expressions such as 因病请假. 而 can link the cause to its result.
examples:
  - zh: 航班因大雾取消了。
    en: The flight was canceled owing to heavy fog.
  - zh: 不少道路因洪水而中断。
    en: Many roads were cut off by the flood.
mistake:
  wrong: 比赛取消因下雨。
  right: 比赛因下雨取消。
  note: The 因 phrase goes before the verb.
practice:
  - text: 本店____停电暂停营业。
    translation: This store is temporarily closed owing to a power outage.
    answer: 因
    distractors: [于, 凭]
    explanation: 因 introduces the cause. 于 gives a time or place, and 凭 a means.
  - text: 许多家庭因地震____失去了住房。
    translation: Many families lost their homes because of the earthquake.
    answer: 而
    distractors: [与, 及]
    explanation: 而 links the cause to the verb. 与 and 及 join nouns.
