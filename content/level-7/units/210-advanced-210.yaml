title: Advanced words 5226–5250
emblem: 对
words:
  - hanzi: 对弈
    pinyin: duìyì
    pos: [verb]
    glosses: [to play chess or go]
  - hanzi: 阀门
    pinyin: fámén
    pos: [noun]
    glosses: [valve]
  - hanzi: 拉链
    pinyin: lāliàn
    pos: [noun]
    glosses: [zipper]
  - hanzi: 苗头
    pinyin: miáotou
    pos: [noun]
    glosses: [early sign]
  - hanzi: 泥潭
    pinyin: nítán
    pos: [noun]
    glosses: [quagmire]
  - hanzi: 世故
    pinyin: shìgù
    pos: [noun]
    glosses: [ways of the world]
  - hanzi: 树荫
    pinyin: shùyīn
    pos: [noun]
    glosses: [shade of a tree]
  - hanzi: 心急如焚
    pinyin: xīnjí-rúfén
    pos: [phrase]
    glosses: [frantic with worry]
  - hanzi: 一举两得
    pinyin: yìjǔ-liǎngdé
    pos: [phrase]
    glosses: [to kill two birds with one stone]
  - hanzi: 指手画脚
    pinyin: zhǐshǒu-huàjiǎo
    pos: [phrase]
    glosses: [to boss people around, to gesticulate]
  - hanzi: 成心
    pinyin: chéngxīn
    pos: [adverb]
    glosses: [on purpose]
  - hanzi: 导火索
    pinyin: dǎohuǒsuǒ
    pos: [noun]
    glosses: [fuse, trigger of an event]
  - hanzi: 方向盘
    pinyin: fāngxiàngpán
    pos: [noun]
    glosses: [steering wheel]
  - hanzi: 斧子
    pinyin: fǔzi
    pos: [noun]
    glosses: [ax]
  - hanzi: 夯实
    pinyin: hāngshí
    pos: [verb]
    glosses: [to consolidate, to tamp down]
  - hanzi: 就座
    pinyin: jiùzuò
    pos: [verb]
    glosses: [to take a seat]
  - hanzi: 狼吞虎咽
    pinyin: lángtūn-hǔyàn
    pos: [phrase]
    glosses: [to wolf down]
  - hanzi: 乐此不疲
    pinyin: lècǐ-bùpí
    pos: [phrase]
    glosses: [never to tire of]
  - hanzi: 溺水
    pinyin: nìshuǐ
    pos: [verb]
    glosses: [to drown]
  - hanzi: 锲而不舍
    pinyin: qiè'érbùshě
    pos: [phrase]
    glosses: [to persevere]
  - hanzi: 卧铺
    pinyin: wòpù
    pos: [noun]
    glosses: [sleeper berth]
  - hanzi: 阅览
    pinyin: yuèlǎn
    pos: [verb]
    glosses: [to read]
  - hanzi: 自满
    pinyin: zìmǎn
    pos: [adjective]
    glosses: [complacent]
  - hanzi: 酣畅
    pinyin: hānchàng
    pos: [adjective]
    glosses: [hearty and unrestrained]
  - hanzi: 双胞胎
    pinyin: shuāngbāotāi
    pos: [noun]
    glosses: [twins]
