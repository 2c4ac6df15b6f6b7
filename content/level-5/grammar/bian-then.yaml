pattern: ……，（subject）+ 便 + verb
title: 'The written 就: 便'
unit: telling-a-story
syllabusRows: [9, 56]
words: [便]
explanation: 便 is the written equivalent of 就. It shows that one event follows promptly or naturally from another, and can pair with 一, 只要 or 如果. As an adverb, it follows the subject.
examples:
  - zh: 他放下行李，便出门去了。
    en: He put down his luggage and went straight out.
  - zh: 她一听到这首歌，便想起了家乡。
    en: As soon as she heard the song, she thought of home.
mistake:
  wrong: 雨一停，便我们出发了。
  right: 雨一停，我们便出发了。
  note: 便 follows the subject.
practice:
  - text: 孩子太累了，一躺下____睡着{zháo}了。
    translation: The child was so tired that he fell asleep as soon as he lay down.
    answer: 便
    distractors: [再, 却]
    explanation: 一 pairs with 便 as it does with 就. 再 is for future actions, and 却 marks a contrast.
  - text: 见屋里没人，____转身离开了。
    translation: Seeing no one in the room, he turned and left.
    answer: 他便
    distractors: [便他, 他便是]
    explanation: 便 goes after the subject and directly before the verb.
