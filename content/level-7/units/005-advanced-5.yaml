title: Advanced words 101–125
emblem: 绣
words:
  - hanzi: 绣
    pinyin: xiù
    pos: [verb]
    glosses: [to embroider]
  - hanzi: 阶级
    pinyin: jiējí
    pos: [noun]
    glosses: [social class]
  - hanzi: 发射
    pinyin: fāshè
    pos: [verb]
    glosses: [to launch, to fire]
  - hanzi: 武装
    pinyin: wǔzhuāng
    pos: [noun, verb]
    glosses: [armed forces, to arm]
  - hanzi: 庙
    pinyin: miào
    pos: [noun]
    glosses: [temple]
  - hanzi: 素
    pinyin: sù
    pos: [adjective, noun]
    glosses: [plain, vegetarian food, vegetarian]
  - hanzi: 坦克
    pinyin: tǎnkè
    pos: [noun]
    glosses: [tank]
  - hanzi: 负
    pinyin: fù
    pos: [verb, adjective]
    glosses: [to bear, to lose, negative]
  - hanzi: 矿产
    pinyin: kuàngchǎn
    pos: [noun]
    glosses: [minerals]
  - hanzi: 伸手
    pinyin: shēnshǒu
    pos: [verb]
    glosses: [to reach out, to ask for handouts]
  - hanzi: 方针
    pinyin: fāngzhēn
    pos: [noun]
    glosses: [guiding policy]
  - hanzi: 忌
    pinyin: jì
    pos: [verb]
    glosses: [to avoid, to envy]
  - hanzi: 核
    pinyin: hé
    pos: [noun]
    glosses: [pit of a fruit, nucleus]
  - hanzi: 性命
    pinyin: xìngmìng
    pos: [noun]
    glosses: [life]
  - hanzi: 随即
    pinyin: suíjí
    pos: [adverb]
    glosses: [immediately afterward]
  - hanzi: 祭
    pinyin: jì
    pos: [verb]
    glosses: [to offer sacrifices to]
  - hanzi: 虚
    pinyin: xū
    pos: [adjective, adverb]
    glosses: [weak, empty, in vain]
  - hanzi: 弦
    pinyin: xián
    pos: [noun]
    glosses: [string of a bow or instrument]
  - hanzi: 精
    pinyin: jīng
    pos: [adjective]
    glosses: [refined, shrewd, skilled]
  - hanzi: 奴隶
    pinyin: núlì
    pos: [noun]
    glosses: [slave]
  - hanzi: 召集
    pinyin: zhàojí
    pos: [verb]
    glosses: [to convene]
  - hanzi: 持
    pinyin: chí
    pos: [verb]
    glosses: [to hold]
  - hanzi: 游行
    pinyin: yóuxíng
    pos: [verb]
    glosses: [to parade, to march, parade]
  - hanzi: 年均
    pinyin: niánjūn
    pos: [verb]
    glosses: [to average per year, annual average]
  - hanzi: 娘
    pinyin: niáng
    pos: [noun]
    glosses: [mother]
