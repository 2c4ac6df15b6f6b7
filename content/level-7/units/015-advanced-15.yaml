title: Advanced words 351–375
emblem: 不
words:
  - hanzi: 不免
    pinyin: bùmiǎn
    pos: [adverb]
    glosses: [unavoidably]
  - hanzi: 权威
    pinyin: quánwēi
    pos: [noun, adjective]
    glosses: [authority, authoritative]
  - hanzi: 庄严
    pinyin: zhuāngyán
    pos: [adjective]
    glosses: [solemn]
  - hanzi: 论述
    pinyin: lùnshù
    pos: [verb]
    glosses: [to discuss and analyze]
  - hanzi: 平面
    pinyin: píngmiàn
    pos: [noun]
    glosses: [flat surface]
  - hanzi: 航海
    pinyin: hánghǎi
    pos: [verb]
    glosses: [to sail the seas, navigation]
  - hanzi: 嫩
    pinyin: nèn
    pos: [adjective]
    glosses: [tender, inexperienced]
  - hanzi: 意志
    pinyin: yìzhì
    pos: [noun]
    glosses: [will]
  - hanzi: 概况
    pinyin: gàikuàng
    pos: [noun]
    glosses: [overview]
  - hanzi: 当日
    pinyin: dāngrì
    pos: [noun]
    glosses: [at that time, that day]
  - hanzi: 不下
    pinyin: búxià
    pos: [verb]
    glosses: [to be no fewer than]
  - hanzi: 干涉
    pinyin: gānshè
    pos: [verb]
    glosses: [to interfere]
  - hanzi: 岩石
    pinyin: yánshí
    pos: [noun]
    glosses: [rock]
  - hanzi: 入侵
    pinyin: rùqīn
    pos: [verb]
    glosses: [to invade, to intrude]
  - hanzi: 缩
    pinyin: suō
    pos: [verb]
    glosses: [to shrink, to draw back]
  - hanzi: 祭祀
    pinyin: jìsì
    pos: [verb]
    glosses: [to worship gods or ancestors]
  - hanzi: 海藻
    pinyin: hǎizǎo
    pos: [noun]
    glosses: [seaweed]
  - hanzi: 宣告
    pinyin: xuāngào
    pos: [verb]
    glosses: [to proclaim]
  - hanzi: 驾
    pinyin: jià
    pos: [verb, measure word]
    glosses: [to drive, (measure word for carriages)]
  - hanzi: 庆典
    pinyin: qìngdiǎn
    pos: [noun]
    glosses: [celebration]
  - hanzi: 支援
    pinyin: zhīyuán
    pos: [verb]
    glosses: [to support, to assist]
  - hanzi: 基层
    pinyin: jīcéng
    pos: [noun]
    glosses: [grassroots level]
  - hanzi: 采
    pinyin: cǎi
    pos: [verb]
    glosses: [to pick, to extract]
  - hanzi: 业绩
    pinyin: yèjì
    pos: [noun]
    glosses: [business results, performance]
  - hanzi: 天地
    pinyin: tiāndì
    pos: [noun]
    glosses: [heaven and earth, field of activity]
