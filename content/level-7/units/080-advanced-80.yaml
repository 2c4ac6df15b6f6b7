title: Advanced words 1976–2000
emblem: 摘
words:
  - hanzi: 摘要
    pinyin: zhāiyào
    pos: [verb, noun]
    glosses: [abstract, to summarize]
  - hanzi: 哽咽
    pinyin: gěngyè
    pos: [verb]
    glosses: [to choke with sobs]
  - hanzi: 随身
    pinyin: suíshēn
    pos: [adjective]
    glosses: [carried on one's person]
  - hanzi: 自发
    pinyin: zìfā
    pos: [adjective]
    glosses: [spontaneous]
  - hanzi: 真空
    pinyin: zhēnkōng
    pos: [noun]
    glosses: [vacuum]
  - hanzi: 被告
    pinyin: bèigào
    pos: [noun]
    glosses: [defendant]
  - hanzi: 昏迷
    pinyin: hūnmí
    pos: [verb]
    glosses: [to be in a coma, coma, unconscious]
  - hanzi: 参照
    pinyin: cānzhào
    pos: [verb]
    glosses: [to consult and follow]
  - hanzi: 拎
    pinyin: līn
    pos: [verb]
    glosses: [to carry in the hand]
  - hanzi: 失踪
    pinyin: shīzōng
    pos: [verb]
    glosses: [to go missing, to disappear]
  - hanzi: 沿线
    pinyin: yánxiàn
    pos: [noun]
    glosses: [area along a route]
  - hanzi: 用意
    pinyin: yòngyì
    pos: [noun]
    glosses: [purpose]
  - hanzi: 悲痛
    pinyin: bēitòng
    pos: [adjective]
    glosses: [grief-stricken]
  - hanzi: 耽搁
    pinyin: dānge
    pos: [verb]
    glosses: [to delay]
  - hanzi: 揽
    pinyin: lǎn
    pos: [verb]
    glosses: [to take on, to pull into one's arms]
  - hanzi: 天鹅
    pinyin: tiān'é
    pos: [noun]
    glosses: [swan]
  - hanzi: 不平
    pinyin: bùpíng
    pos: [adjective]
    glosses: [unjust, indignant]
  - hanzi: 注释
    pinyin: zhùshì
    pos: [verb, noun]
    glosses: [to annotate, explanatory note]
  - hanzi: 捶
    pinyin: chuí
    pos: [verb]
    glosses: [to pound with the fist]
  - hanzi: 构建
    pinyin: gòujiàn
    pos: [verb]
    glosses: [to construct]
  - hanzi: 紧迫
    pinyin: jǐnpò
    pos: [adjective]
    glosses: [pressing]
  - hanzi: 收敛
    pinyin: shōuliǎn
    pos: [verb]
    glosses: [to restrain oneself]
  - hanzi: 松树
    pinyin: sōngshù
    pos: [noun]
    glosses: [pine tree]
  - hanzi: 宁愿
    pinyin: nìngyuàn
    pos: [adverb]
    glosses: [would rather]
  - hanzi: 亲近
    pinyin: qīnjìn
    pos: [adjective, verb]
    glosses: [close, to get close to]
