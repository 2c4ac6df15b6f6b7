pattern: number + 条 / 位 / 间 / 名 / 包 + noun
title: More measure words
unit: taking-a-trip
syllabusRows: [11, 12]
words: [条, 位, 间, 名, 包]
explanation: 条 counts long things such as roads, fish and pants, and 间 counts rooms. 位 is the polite measure word for people, and 名 is a formal one for people in a role. The noun 包 is borrowed to count packs or bags of something.
examples:
  - zh: 这家酒店有五十间房。
    en: This hotel has fifty rooms.
  - zh: 一位老师和十名学生去了北京。
    en: One teacher and ten students went to Beijing.
  - zh: 我准备了两条裤子和一包药。
    en: I have packed two pairs of pants and a packet of medicine.
mistake:
  wrong: 这位人是谁？
  right: 这位先生是谁？
  note: 位 is not used with plain 人. Use a title, or 这位 alone.
practice:
  - text: 这____路很长{cháng}。
    translation: This road is long.
    answer: 条
    distractors: [位, 间]
    explanation: Long, narrow things take 条.
  - text: 我给爷爷买了一____绿茶。
    translation: I bought Grandpa a pack of green tea.
    answer: 包
    distractors: [名, 间]
    explanation: 包 counts packs.
