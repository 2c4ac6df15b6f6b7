title: Advanced words 1276–1300
emblem: 蕴
words:
  - hanzi: 蕴藏
    pinyin: yùncáng
    pos: [verb]
    glosses: [to hold in store]
  - hanzi: 喘
    pinyin: chuǎn
    pos: [verb]
    glosses: [to pant]
  - hanzi: 抵制
    pinyin: dǐzhì
    pos: [verb]
    glosses: [to boycott, to resist]
  - hanzi: 对策
    pinyin: duìcè
    pos: [noun]
    glosses: [countermeasure]
  - hanzi: 怀抱
    pinyin: huáibào
    pos: [verb, noun]
    glosses: [embrace, to cherish]
  - hanzi: 合资
    pinyin: hézī
    pos: [verb]
    glosses: [to invest jointly, joint venture]
  - hanzi: 束缚
    pinyin: shùfù
    pos: [verb]
    glosses: [to constrain]
  - hanzi: 条款
    pinyin: tiáokuǎn
    pos: [noun]
    glosses: [clause]
  - hanzi: 质地
    pinyin: zhìdì
    pos: [noun]
    glosses: [texture]
  - hanzi: 定居
    pinyin: dìngjū
    pos: [verb]
    glosses: [to settle down]
  - hanzi: 攻势
    pinyin: gōngshì
    pos: [noun]
    glosses: [offensive]
  - hanzi: 繁华
    pinyin: fánhuá
    pos: [adjective]
    glosses: [bustling]
  - hanzi: 妥
    pinyin: tuǒ
    pos: [adjective]
    glosses: [proper, settled]
  - hanzi: 下半场
    pinyin: xiàbànchǎng
    pos: [noun]
    glosses: [second half of a game]
  - hanzi: 出卖
    pinyin: chūmài
    pos: [verb]
    glosses: [to sell out, to sell]
  - hanzi: 机密
    pinyin: jīmì
    pos: [adjective, noun]
    glosses: [confidential, classified information]
  - hanzi: 连夜
    pinyin: liányè
    pos: [adverb, verb]
    glosses: [that very night, to go on night after night]
  - hanzi: 拟定
    pinyin: nǐdìng
    pos: [verb]
    glosses: [to draw up]
  - hanzi: 顺手
    pinyin: shùnshǒu
    pos: [adjective, adverb]
    glosses: [handy, in passing, while one is at it]
  - hanzi: 不服
    pinyin: bùfú
    pos: [verb]
    glosses: [to refuse to accept]
  - hanzi: 化肥
    pinyin: huàféi
    pos: [noun]
    glosses: [chemical fertilizer]
  - hanzi: 增产
    pinyin: zēngchǎn
    pos: [verb]
    glosses: [to increase production]
  - hanzi: 宠
    pinyin: chǒng
    pos: [verb]
    glosses: [to pamper]
  - hanzi: 筹
    pinyin: chóu
    pos: [verb]
    glosses: [to raise (funds)]
  - hanzi: 框架
    pinyin: kuàngjià
    pos: [noun]
    glosses: [framework]
