title: Advanced words 1326–1350
emblem: 缸
words:
  - hanzi: 缸
    pinyin: gāng
    pos: [noun]
    glosses: [vat]
  - hanzi: 结局
    pinyin: jiéjú
    pos: [noun]
    glosses: [ending]
  - hanzi: 序列
    pinyin: xùliè
    pos: [noun]
    glosses: [sequence]
  - hanzi: 造就
    pinyin: zàojiù
    pos: [verb, noun]
    glosses: [to train and produce, attainments]
  - hanzi: 摩擦
    pinyin: mócā
    pos: [verb, noun]
    glosses: [to rub, friction]
  - hanzi: 有望
    pinyin: yǒuwàng
    pos: [verb]
    glosses: [to have good prospects of]
  - hanzi: 导航
    pinyin: dǎoháng
    pos: [verb]
    glosses: [to navigate, navigation, GPS]
  - hanzi: 荤
    pinyin: hūn
    pos: [noun]
    glosses: [meat or fish food]
  - hanzi: 旨在
    pinyin: zhǐzài
    pos: [verb]
    glosses: [to aim to]
  - hanzi: 强行
    pinyin: qiángxíng
    pos: [adverb]
    glosses: [by force]
  - hanzi: 遗留
    pinyin: yíliú
    pos: [verb]
    glosses: [to leave behind]
  - hanzi: 宰
    pinyin: zǎi
    pos: [verb]
    glosses: [to slaughter, to overcharge]
  - hanzi: 担保
    pinyin: dānbǎo
    pos: [verb]
    glosses: [to guarantee]
  - hanzi: 毁灭
    pinyin: huǐmiè
    pos: [verb]
    glosses: [to destroy utterly]
  - hanzi: 演化
    pinyin: yǎnhuà
    pos: [verb]
    glosses: [to evolve (in nature)]
  - hanzi: 惊奇
    pinyin: jīngqí
    pos: [adjective]
    glosses: [amazed]
  - hanzi: 高明
    pinyin: gāomíng
    pos: [adjective, noun]
    glosses: [brilliant, wise person]
  - hanzi: 属性
    pinyin: shǔxìng
    pos: [noun]
    glosses: [attribute]
  - hanzi: 指向
    pinyin: zhǐxiàng
    pos: [verb, noun]
    glosses: [to point to, direction]
  - hanzi: 柱子
    pinyin: zhùzi
    pos: [noun]
    glosses: [pillar]
  - hanzi: 高涨
    pinyin: gāozhǎng
    pos: [verb, adjective]
    glosses: [to surge, running high]
  - hanzi: 改良
    pinyin: gǎiliáng
    pos: [verb]
    glosses: [to improve]
  - hanzi: 公职
    pinyin: gōngzhí
    pos: [noun]
    glosses: [public office]
  - hanzi: 流血
    pinyin: liúxuè
    pos: [verb]
    glosses: [to bleed]
  - hanzi: 纱
    pinyin: shā
    pos: [noun]
    glosses: [gauze, yarn]
