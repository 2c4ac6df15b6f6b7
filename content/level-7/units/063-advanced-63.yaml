title: Advanced words 1551–1575
emblem: 疗
words:
  - hanzi: 疗效
    pinyin: liáoxiào
    pos: [noun]
    glosses: [curative effect]
  - hanzi: 浓缩
    pinyin: nóngsuō
    pos: [verb]
    glosses: [to concentrate, to condense]
  - hanzi: 茫然
    pinyin: mángrán
    pos: [adjective]
    glosses: [at a loss]
  - hanzi: 品位
    pinyin: pǐnwèi
    pos: [noun]
    glosses: [taste, quality]
  - hanzi: 前所未有
    pinyin: qiánsuǒwèiyǒu
    pos: [phrase]
    glosses: [unprecedented]
  - hanzi: 注定
    pinyin: zhùdìng
    pos: [verb]
    glosses: [to be destined]
  - hanzi: 法人
    pinyin: fǎrén
    pos: [noun]
    glosses: [legal entity]
  - hanzi: 坚守
    pinyin: jiānshǒu
    pos: [verb]
    glosses: [to hold fast to]
  - hanzi: 言论
    pinyin: yánlùn
    pos: [noun]
    glosses: [expressed opinions]
  - hanzi: 迷信
    pinyin: míxìn
    pos: [verb]
    glosses: [to be superstitious, to trust blindly, superstition]
  - hanzi: 压制
    pinyin: yāzhì
    pos: [verb]
    glosses: [to suppress]
  - hanzi: 运转
    pinyin: yùnzhuǎn
    pos: [verb]
    glosses: [to run, to revolve]
  - hanzi: 照射
    pinyin: zhàoshè
    pos: [verb]
    glosses: [to shine on]
  - hanzi: 隔离
    pinyin: gélí
    pos: [verb]
    glosses: [to isolate, to quarantine, quarantine]
  - hanzi: 挪
    pinyin: nuó
    pos: [verb]
    glosses: [to shift]
  - hanzi: 竣工
    pinyin: jùngōng
    pos: [verb]
    glosses: [to complete construction]
  - hanzi: 走势
    pinyin: zǒushì
    pos: [noun]
    glosses: [trend]
  - hanzi: 告知
    pinyin: gàozhī
    pos: [verb]
    glosses: [to inform]
  - hanzi: 轰炸
    pinyin: hōngzhà
    pos: [verb]
    glosses: [to bomb]
  - hanzi: 介入
    pinyin: jièrù
    pos: [verb]
    glosses: [to get involved]
  - hanzi: 抛弃
    pinyin: pāoqì
    pos: [verb]
    glosses: [to abandon]
  - hanzi: 格式
    pinyin: géshi
    pos: [noun]
    glosses: [format]
  - hanzi: 惭愧
    pinyin: cánkuì
    pos: [adjective]
    glosses: [ashamed]
  - hanzi: 察看
    pinyin: chákàn
    pos: [verb]
    glosses: [to inspect]
  - hanzi: 过境
    pinyin: guòjìng
    pos: [verb]
    glosses: [to transit a country]
