title: School days
emblem: 课
words:
  - hanzi: 课
    pinyin: kè
    pos: [noun]
    glosses: [class, lesson]
    examples:
      - zh: 今天下午没有课。
        en: There are no classes this afternoon.
  - hanzi: 上课
    pinyin: shàngkè
    pos: [verb]
    glosses: [to attend class, to start class]
    examples:
      - zh: 上课的时候不要玩手机。
        en: Don't play with your phone during class.
  - hanzi: 下课
    pinyin: xiàkè
    pos: [verb]
    glosses: [to finish class]
    examples:
      - zh: 你们几点下课？
        en: What time does your class end?
  - hanzi: 上学
    pinyin: shàngxué
    pos: [verb]
    glosses: [to go to school]
    examples:
      - zh: 妹妹七点半去上学。
        en: My little sister leaves for school at seven thirty.
  - hanzi: 读书
    pinyin: dúshū
    pos: [verb]
    glosses: [to read books, to study at school]
    examples:
      - zh: 我哥哥在北京读书。
        en: My older brother is studying in Beijing.
  - hanzi: 大学
    pinyin: dàxué
    pos: [noun]
    glosses: [university, college]
    examples:
      - zh: 你想上哪个大学？
        en: Which university do you want to go to?
  - hanzi: 大学生
    pinyin: dàxuéshēng
    pos: [noun]
    glosses: [college student]
    measureWord: 个
    examples:
      - zh: 很多大学生喜欢来这家店。
        en: A lot of college students like coming to this shop.
  - hanzi: 中学
    pinyin: zhōngxué
    pos: [noun]
    glosses: [secondary school, middle school]
    examples:
      - zh: 我妈妈是中学老师。
        en: My mom is a secondary school teacher.
  - hanzi: 中学生
    pinyin: zhōngxuéshēng
    pos: [noun]
    glosses: [secondary school student]
    measureWord: 个
    examples:
      - zh: 现在的中学生都很忙。
        en: Secondary school students are all busy these days.
  - hanzi: 小学
    pinyin: xiǎoxué
    pos: [noun]
    glosses: [elementary school, primary school]
    examples:
      - zh: 我女儿明年上小学。
        en: My daughter starts elementary school next year.
  - hanzi: 小学生
    pinyin: xiǎoxuéshēng
    pos: [noun]
    glosses: [elementary school student]
    measureWord: 个
    examples:
      - zh: 这个字小学生也认识。
        en: Even elementary school students know this character.
  - hanzi: 书店
    pinyin: shūdiàn
    pos: [noun]
    glosses: [bookstore]
    measureWord: 家
    examples:
      - zh: 下课后我们去书店吧。
        en: Let's go to the bookstore after class.
  - hanzi: 多
    pinyin: duō
    pos: [adjective, pronoun, verb, number]
    glosses: [many, much, 'how (old, big)', more, over (after a number), mostly]
    examples:
      - zh: 今天的课真多！
        en: There are so many classes today!
      - zh: 你今年多大？
        en: How old are you?
  - hanzi: 少
    pinyin: shǎo
    pos: [adjective, verb]
    glosses: [few, little, to be short of, less, seldom]
    examples:
      - zh: 我们学校男老师很少。
        en: There are few male teachers at our school.
      - zh: 这儿少了一本书。
        en: There's a book missing here.
  - hanzi: 这些
    pinyin: zhèxiē
    pos: [pronoun]
    glosses: [these]
    examples:
      - zh: 这些字我都认识。
        en: I know all these characters.
  - hanzi: 那些
    pinyin: nàxiē
    pos: [pronoun]
    glosses: [those]
    examples:
      - zh: 那些书是老师的。
        en: Those books are the teacher's.
  - hanzi: 哪些
    pinyin: nǎxiē
    pos: [pronoun]
    glosses: [which ones]
    examples:
      - zh: 你今天有哪些课？
        en: Which classes do you have today?
  - hanzi: 一些
    pinyin: yìxiē
    pos: [quantity]
    glosses: [some, a few, a little (after an adjective)]
    examples:
      - zh: 我想问老师一些问题。
        en: I'd like to ask the teacher some questions.
  - hanzi: 些
    pinyin: xiē
    pos: [measure word]
    glosses: [(measure word for a small amount), some]
    examples:
      - zh: 我去买些水果。
        en: I'm going to buy some fruit.
  - hanzi: 有的
    pinyin: yǒude
    pos: [pronoun]
    glosses: [some (of a group)]
    examples:
      - zh: 有的同学在读书，有的在写字。
        en: Some students are reading, and some are writing.
  - hanzi: 有些
    pinyin: yǒuxiē
    pos: [pronoun, adverb]
    glosses: [some, certain ones, somewhat]
    examples:
      - zh: 有些汉字我不会写。
        en: There are some characters I can't write.
