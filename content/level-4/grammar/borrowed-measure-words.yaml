pattern: 一 + 脸 / 手 / 盒 / 屋子 / 桌子 + noun
title: Nouns as measure words
unit: snacks-and-groceries
syllabusRows: [4]
words: [脸, 手, 桌子]
explanation: 'A container can measure what it holds: 两盒巧克力 is two boxes of chocolate. After 一, the nouns 脸, 手, 屋子 and 桌子 say that the face, hand, room or table is full of something or covered with it. In that use 一 means "whole", so no other number can replace it, and 的 may follow.'
examples:
  - zh: 妈妈做了一桌子菜。
    en: Mom cooked a whole tableful of dishes.
  - zh: 他吃了两盒巧克力，弄了一脸。
    en: He ate two boxes of chocolate and got it all over his face.
mistake:
  wrong: 我买了一个盒饼干。
  right: 我买了一盒饼干。
  note: 盒 is already the measure word, so leave out 个.
practice:
  - text: 我推开门，看见一____的人。
    translation: I pushed the door open and saw a roomful of people.
    answer: 屋子
    distractors: [脸, 手]
    explanation: People can fill a room, so use 屋子. 脸 and 手 measure what covers the skin.
  - text: 他刚跑完步，出了一____的汗。
    translation: He has just finished running and his face is covered in sweat.
    answer: 脸
    distractors: [盒, 桌子]
    explanation: 'Sweat covers the face: 一脸的汗. It does not fill a box or a table.'
