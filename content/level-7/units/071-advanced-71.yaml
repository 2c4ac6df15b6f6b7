title: Advanced words 1751–1775
emblem: 提
words:
  - hanzi: 提防
    pinyin: dīfang
    pos: [verb]
    glosses: [to guard against]
  - hanzi: 奋力
    pinyin: fènlì
    pos: [adverb]
    glosses: [with all one's might]
  - hanzi: 固有
    pinyin: gùyǒu
    pos: [adjective]
    glosses: [inherent]
  - hanzi: 径直
    pinyin: jìngzhí
    pos: [adverb]
    glosses: [straight]
  - hanzi: 呕吐
    pinyin: ǒutù
    pos: [verb]
    glosses: [to vomit, to throw up]
  - hanzi: 数据库
    pinyin: shùjùkù
    pos: [noun]
    glosses: [database]
  - hanzi: 瞻仰
    pinyin: zhānyǎng
    pos: [verb]
    glosses: [to view with reverence]
  - hanzi: 宝石
    pinyin: bǎoshí
    pos: [noun]
    glosses: [gem]
  - hanzi: 扶持
    pinyin: fúchí
    pos: [verb]
    glosses: [to support]
  - hanzi: 服饰
    pinyin: fúshì
    pos: [noun]
    glosses: [clothing and accessories]
  - hanzi: 极限
    pinyin: jíxiàn
    pos: [noun]
    glosses: [limit]
  - hanzi: 视野
    pinyin: shìyě
    pos: [noun]
    glosses: [field of vision]
  - hanzi: 争执
    pinyin: zhēngzhí
    pos: [verb]
    glosses: [to dispute]
  - hanzi: 抚摸
    pinyin: fǔmō
    pos: [verb]
    glosses: [to stroke]
  - hanzi: 宽广
    pinyin: kuānguǎng
    pos: [adjective]
    glosses: [broad and vast]
  - hanzi: 追问
    pinyin: zhuīwèn
    pos: [verb]
    glosses: [to press for an answer]
  - hanzi: 癌
    pinyin: ái
    pos: [noun]
    glosses: [cancer]
  - hanzi: 焕然一新
    pinyin: huànrán-yìxīn
    pos: [phrase]
    glosses: [to look brand new]
  - hanzi: 挎
    pinyin: kuà
    pos: [verb]
    glosses: [to carry on the arm or shoulder]
  - hanzi: 穿越
    pinyin: chuānyuè
    pos: [verb]
    glosses: [to pass through]
  - hanzi: 化解
    pinyin: huàjiě
    pos: [verb]
    glosses: [to defuse]
  - hanzi: 气流
    pinyin: qìliú
    pos: [noun]
    glosses: [air current]
  - hanzi: 在职
    pinyin: zàizhí
    pos: [verb]
    glosses: [to be in a job]
  - hanzi: 惊慌
    pinyin: jīnghuāng
    pos: [adjective]
    glosses: [alarmed]
  - hanzi: 慷慨
    pinyin: kāngkǎi
    pos: [adjective]
    glosses: [generous, impassioned]
