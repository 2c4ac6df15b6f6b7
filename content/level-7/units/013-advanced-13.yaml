title: Advanced words 301–325
emblem: 布
words:
  - hanzi: 布局
    pinyin: bùjú
    pos: [verb, noun]
    glosses: [to lay out, layout]
  - hanzi: 自行
    pinyin: zìxíng
    pos: [adverb]
    glosses: [by oneself]
  - hanzi: 军官
    pinyin: jūnguān
    pos: [noun]
    glosses: [military officer]
  - hanzi: 宇宙
    pinyin: yǔzhòu
    pos: [noun]
    glosses: [universe]
  - hanzi: 指数
    pinyin: zhǐshù
    pos: [noun]
    glosses: [index]
  - hanzi: 牺牲
    pinyin: xīshēng
    pos: [verb]
    glosses: [to sacrifice, sacrifice]
  - hanzi: 矿
    pinyin: kuàng
    pos: [noun]
    glosses: [mine, ore]
  - hanzi: 砸
    pinyin: zá
    pos: [verb]
    glosses: [to smash, to botch]
  - hanzi: 备
    pinyin: bèi
    pos: [verb, adverb]
    glosses: [to prepare, fully]
  - hanzi: 矣
    pinyin: yǐ
    pos: [particle]
    glosses: [(classical final particle of completion)]
  - hanzi: 签署
    pinyin: qiānshǔ
    pos: [verb]
    glosses: [to sign formally, to sign]
  - hanzi: 历代
    pinyin: lìdài
    pos: [noun]
    glosses: [past dynasties]
  - hanzi: 示威
    pinyin: shìwēi
    pos: [verb]
    glosses: [to demonstrate in protest, demonstration]
  - hanzi: 谱
    pinyin: pǔ
    pos: [noun, verb]
    glosses: [musical score, to set to music]
  - hanzi: 分成
    pinyin: fēnchéng
    pos: [verb]
    glosses: [to share profits, to divide into]
  - hanzi: 反抗
    pinyin: fǎnkàng
    pos: [verb]
    glosses: [to resist]
  - hanzi: 批判
    pinyin: pīpàn
    pos: [verb]
    glosses: [to criticize, critique]
  - hanzi: 讨
    pinyin: tǎo
    pos: [verb]
    glosses: [to ask for, to invite a reaction]
  - hanzi: 落实
    pinyin: luòshí
    pos: [verb]
    glosses: [to put into effect]
  - hanzi: 涌
    pinyin: yǒng
    pos: [verb]
    glosses: [to gush]
  - hanzi: 议
    pinyin: yì
    pos: [verb]
    glosses: [to discuss]
  - hanzi: 攻关
    pinyin: gōngguān
    pos: [verb]
    glosses: [to tackle a key problem]
  - hanzi: 抹
    pinyin: mǒ
    pos: [verb, measure word]
    glosses: [to smear, to wipe, touch of color]
  - hanzi: 盗
    pinyin: dào
    pos: [verb]
    glosses: [to steal]
  - hanzi: 筑
    pinyin: zhù
    pos: [verb]
    glosses: [to build]
