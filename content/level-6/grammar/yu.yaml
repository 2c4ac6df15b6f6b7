pattern: 于 + time / place + verb；verb + 于 + time / place
title: The written preposition 于
unit: putting-it-formally
syllabusRows: [13]
words: [于]
explanation: 于 is the written equivalent of 在 for times and places. It can come before the verb, as in announcements, or after verbs such as 出生, 成立 and 毕业. After some verbs it means "from", as in 来源于. No 了 comes between the verb and 于.
examples:
  - zh: 这所大学成立于一九二五年。
    en: This university was founded in 1925.
  - zh: 会议将于下周一在北京举行。
    en: The conference will be held in Beijing next Monday.
mistake:
  wrong: 他毕业了于北京大学。
  right: 他毕业于北京大学。
  note: 于 follows the verb directly.
practice:
  - text: 这位作家出生____一个普通家庭。
    translation: This writer was born into an ordinary family.
    answer: 于
    distractors: [从, 向]
    explanation: 于 can follow 出生. 从 goes before a verb, and 向 shows direction.
  - text: 新规定将____明年一月开始实行。
    translation: The new rules will take effect next January.
    answer: 于
    distractors: [以, 与]
    explanation: 于 introduces a time. 以 means "by means of" and 与 means "with".
