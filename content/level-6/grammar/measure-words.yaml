pattern: number + 串 / 滴 / 枝 / 扇 / 卷 + noun
title: Strings, drops, sprigs and rolls
unit: fields-and-gardens
syllabusRows: [4]
words: [串, 滴, 枝, 扇, 卷]
explanation: '串 counts things strung or clustered together, such as keys and grapes, and 滴 counts drops of liquid. 枝 counts flowers on their stems, and 扇, read shàn, counts doors and windows. 卷 has two readings: juǎn is a roll, as of paper, and juàn is a volume of a large work.'
examples:
  - zh: 推开那扇窗户，就能看到一串串葡萄。
    en: Open that window and you can see bunches of grapes.
  - zh: 这枝花的叶子上还有几滴水。
    en: There are still a few drops of water on this flower's leaves.
  - zh: 这套书一共有六卷{juàn}。
    en: This set of books has six volumes.
mistake:
  wrong: 房间里有两张窗户。
  right: 房间里有两扇窗户。
  note: Doors and windows take 扇, although they are flat.
practice:
  - text: 他从口袋里掏出一____钥匙。
    translation: He took a bunch of keys out of his pocket.
    answer: 串
    distractors: [滴, '扇{shàn}']
    explanation: Keys on a ring take 串. 滴 is for drops and 扇 for doors.
  - text: 这里三个月没下过{guo}一____雨。
    translation: Not a drop of rain has fallen here for three months.
    answer: 滴
    distractors: [枝, '卷{juǎn}']
    explanation: Liquid comes in 滴. 枝 is for flowers and 卷 for rolls.
