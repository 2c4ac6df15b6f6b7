pattern: 这 / 那 + measure word + noun
title: Pointing with 这 and 那
unit: around-the-house
syllabusRows: [10]
words: [这, 那, 这个, 那个, 这些, 那些, 这儿, 那儿, 这里, 那里]
explanation: 这 points to something near and 那 to something farther away. They can stand alone before 是, but before a noun they normally take a measure word, as in 这个 and 那个. The plurals are 这些 and 那些. "Here" is 这儿 or 这里, and "there" is 那儿 or 那里.
examples:
  - zh: 这是我的房间，那是我哥哥的房间。
    en: This is my room, and that is my brother's.
  - zh: 那些椅子都很新。
    en: Those chairs are all new.
  - zh: 你的猫在这儿。
    en: Your cat is here.
mistake:
  wrong: 这些三本书是我的。
  right: 这三本书是我的。
  note: With a number, use 这 and not 这些.
practice:
  - text: ____只{zhī}狗叫什么名字？
    translation: What is that dog's name?
    answer: 那
    distractors: [那些, 那儿]
    explanation: Only 那 can go directly before a measure word.
  - text: 我和家人都住在____。
    translation: My family and I all live here.
    answer: 这里
    distractors: [这些, 这本]
    explanation: 住在 needs a place, and 这里 means "here".
