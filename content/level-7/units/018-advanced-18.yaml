title: Advanced words 426–450
emblem: 管
words:
  - hanzi: 管辖
    pinyin: guǎnxiá
    pos: [verb]
    glosses: [to have jurisdiction over, jurisdiction]
  - hanzi: 市场经济
    pinyin: shìchǎng jīngjì
    pos: [phrase]
    glosses: [market economy]
  - hanzi: 扩建
    pinyin: kuòjiàn
    pos: [verb]
    glosses: [to extend a building]
  - hanzi: 光芒
    pinyin: guāngmáng
    pos: [noun]
    glosses: [rays of light]
  - hanzi: 封锁
    pinyin: fēngsuǒ
    pos: [verb]
    glosses: [to blockade]
  - hanzi: 舆论
    pinyin: yúlùn
    pos: [noun]
    glosses: [public opinion]
  - hanzi: 缓
    pinyin: huǎn
    pos: [verb]
    glosses: [to delay, to recover]
  - hanzi: 勒
    pinyin: lēi
    pos: [verb]
    glosses: [to tie tightly]
  - hanzi: 鹿
    pinyin: lù
    pos: [noun]
    glosses: [deer]
  - hanzi: 踏
    pinyin: tà
    pos: [verb]
    glosses: [to step on]
  - hanzi: 宣言
    pinyin: xuānyán
    pos: [noun, verb]
    glosses: [declaration, to declare]
  - hanzi: 边界
    pinyin: biānjiè
    pos: [noun]
    glosses: [boundary]
  - hanzi: 阵地
    pinyin: zhèndì
    pos: [noun]
    glosses: [battle position]
  - hanzi: 奠定
    pinyin: diàndìng
    pos: [verb]
    glosses: [to lay (a foundation), to establish]
  - hanzi: 递增
    pinyin: dìzēng
    pos: [verb]
    glosses: [to increase progressively]
  - hanzi: 演变
    pinyin: yǎnbiàn
    pos: [verb]
    glosses: [to evolve]
  - hanzi: 船舶
    pinyin: chuánbó
    pos: [noun]
    glosses: [ships]
  - hanzi: 生理
    pinyin: shēnglǐ
    pos: [noun]
    glosses: [physiology]
  - hanzi: 出土
    pinyin: chūtǔ
    pos: [verb]
    glosses: [to be unearthed]
  - hanzi: 上游
    pinyin: shàngyóu
    pos: [noun]
    glosses: [upper reaches]
  - hanzi: 基于
    pinyin: jīyú
    pos: [preposition]
    glosses: [based on]
  - hanzi: 尿
    pinyin: niào
    pos: [noun, verb]
    glosses: [urine, to urinate, pee]
  - hanzi: 筋
    pinyin: jīn
    pos: [noun]
    glosses: [tendon]
  - hanzi: 测定
    pinyin: cèdìng
    pos: [verb]
    glosses: [to determine by measuring]
  - hanzi: 译
    pinyin: yì
    pos: [verb]
    glosses: [to translate]
