title: Love and weddings
emblem: 恋
words:
  - hanzi: 恋爱
    pinyin: liàn'ài
    pos: [verb, noun]
    glosses: [romantic love, to be in love, to date]
    examples:
      - zh: 他们是上大学时开始谈恋爱的。
        en: They started dating in college.
  - hanzi: 婚礼
    pinyin: hūnlǐ
    pos: [noun]
    glosses: [wedding]
    measureWord: 场
    examples:
      - zh: 他们的婚礼在海边举行。
        en: Their wedding was held by the sea.
  - hanzi: 新郎
    pinyin: xīnláng
    pos: [noun]
    glosses: [bridegroom, groom]
    examples:
      - zh: 新郎紧张得{de}说不出话来。
        en: The groom was too nervous to speak.
  - hanzi: 新娘
    pinyin: xīnniáng
    pos: [noun]
    glosses: [bride]
    examples:
      - zh: 新娘穿|着红色的传统服装。
        en: The bride is wearing a traditional red outfit.
  - hanzi: 恭喜
    pinyin: gōngxǐ
    pos: [verb]
    glosses: [to congratulate, congratulations]
    examples:
      - zh: 恭喜你找到了新工作！
        en: Congratulations on your new job!
  - hanzi: 对象
    pinyin: duìxiàng
    pos: [noun]
    glosses: [target, object, boyfriend or girlfriend]
    examples:
      - zh: 这次调查的对象是大学生。
        en: The subjects of this survey are college students.
  - hanzi: 交往
    pinyin: jiāowǎng
    pos: [verb]
    glosses: [to associate with, to date]
    examples:
      - zh: 他不太善于和人交往。
        en: He isn't very good at socializing.
  - hanzi: 分手
    pinyin: fēnshǒu
    pos: [verb]
    glosses: [to break up, to part company]
    examples:
      - zh: 他们谈了三年恋爱，最后还是分手了。
        en: They dated for three years but broke up in the end.
  - hanzi: 失恋
    pinyin: shīliàn
    pos: [verb]
    glosses: [to be jilted, to lose a romantic partner, to be dumped, heartbroken]
    examples:
      - zh: 他失恋了，我们去安慰安慰他吧。
        en: He just got dumped. Let's go cheer him up.
  - hanzi: 离婚
    pinyin: líhūn
    pos: [verb]
    glosses: [to divorce]
    examples:
      - zh: 他十岁时父母就离婚了。
        en: His parents divorced when he was ten.
  - hanzi: 亲爱
    pinyin: qīn'ài
    pos: [adjective]
    glosses: [dear, beloved]
    examples:
      - zh: 亲爱的妈妈，生日快乐！
        en: Dear Mom, happy birthday!
  - hanzi: 玫瑰
    pinyin: méigui
    pos: [noun]
    glosses: [rose]
    measureWord: 朵
    examples:
      - zh: 他送给妻子一束玫瑰。
        en: He gave his wife a bouquet of roses.
  - hanzi: 束
    pinyin: shù
    pos: [measure word]
    glosses: [(measure word for bouquets and beams of light), bunch]
    examples:
      - zh: 学生们送给老师一束鲜花。
        en: The students gave their teacher a bunch of flowers.
  - hanzi: 拥抱
    pinyin: yōngbào
    pos: [verb]
    glosses: [to hug, to embrace]
    examples:
      - zh: 赢球后，队员们激动地{de}拥抱在一起。
        en: After winning, the players hugged each other excitedly.
  - hanzi: 纪念日
    pinyin: jìniànrì
    pos: [noun]
    glosses: [anniversary]
    examples:
      - zh: 今天是我们的结婚纪念日。
        en: Today is our wedding anniversary.
  - hanzi: 周年
    pinyin: zhōunián
    pos: [noun]
    glosses: [anniversary]
    examples:
      - zh: 明天是公司成立十周年。
        en: Tomorrow is the tenth anniversary of the company's founding.
  - hanzi: 亲朋好友
    pinyin: qīnpéng-hǎoyǒu
    pos: [phrase]
    glosses: [friends and relatives]
    examples:
      - zh: 亲朋好友都来参加了婚礼。
        en: All their friends and relatives came to the wedding.
  - hanzi: 新人
    pinyin: xīnrén
    pos: [noun]
    glosses: [newcomer, newlyweds]
    examples:
      - zh: 我是公司的新人，请多指导。
        en: I'm new at the company and would welcome your guidance.
  - hanzi: 惊喜
    pinyin: jīngxǐ
    pos: [adjective]
    glosses: [pleasantly surprised, pleasant surprise]
    examples:
      - zh: 看到老朋友，她十分惊喜。
        en: She was surprised and delighted to see her old friend.
  - hanzi: 彼此
    pinyin: bǐcǐ
    pos: [pronoun]
    glosses: [each other, one another]
    examples:
      - zh: 我们认识多年，彼此非常了解。
        en: We've known each other for years and understand each other well.
  - hanzi: 追求
    pinyin: zhuīqiú
    pos: [verb]
    glosses: [to pursue, to seek, to court]
    examples:
      - zh: 每个人都有追求幸福的权利。
        en: Everyone has the right to pursue happiness.
  - hanzi: 舍不得
    pinyin: shěbude
    pos: [verb]
    glosses: [to hate to part with, to be reluctant to use]
    examples:
      - zh: 要回国了，我真舍不得你们。
        en: I'm going back to my country, and I really hate to leave you all.
  - hanzi: 魅力
    pinyin: mèilì
    pos: [noun]
    glosses: [charm, appeal]
    examples:
      - zh: 这座古城很有魅力。
        en: This ancient city has great charm.
