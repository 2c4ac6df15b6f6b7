pattern: place + 有 / 是 + noun
title: Saying what is in a place
unit: around-the-house
syllabusRows: [54, 55]
words: [有, 是]
explanation: To say "there is", start with the place, then 有, then what is there, often with a number. Use 是 when you know that something is there and are saying what it is. To locate a particular person or thing, start with it and use 在 instead.
examples:
  - zh: 桌子上有两个杯子。
    en: There are two cups on the table.
  - zh: 学校前边{bian}是一家书店。
    en: In front of the school is a bookstore.
mistake:
  wrong: 房间里在一只猫。
  right: 房间里有一只{zhī}猫。
  note: When the place comes first, the verb is 有, not 在.
practice:
  - text: 椅子下____一只{zhī}小狗。
    translation: There is a puppy under the chair.
    answer: 有
    distractors: [在, 很]
    explanation: A place followed by what is there takes 有.
  - text: 我家后边{bian}不____医院，是学校。
    translation: Behind my home is not a hospital but a school.
    answer: 是
    distractors: [有, 和]
    explanation: 是 says what the building is, and 有 cannot follow 不.
