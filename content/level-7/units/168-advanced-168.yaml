title: Advanced words 4176–4200
emblem: 简
words:
  - hanzi: 简要
    pinyin: jiǎnyào
    pos: [adjective]
    glosses: [brief and to the point]
  - hanzi: 紧凑
    pinyin: jǐncòu
    pos: [adjective]
    glosses: [compact]
  - hanzi: 惊险
    pinyin: jīngxiǎn
    pos: [adjective]
    glosses: [thrillingly dangerous]
  - hanzi: 绝迹
    pinyin: juéjì
    pos: [verb]
    glosses: [to vanish completely]
  - hanzi: 冷冻
    pinyin: lěngdòng
    pos: [verb]
    glosses: [to freeze]
  - hanzi: 奢望
    pinyin: shēwàng
    pos: [verb, noun]
    glosses: [to hope for too much, unrealistic hope]
  - hanzi: 守候
    pinyin: shǒuhòu
    pos: [verb]
    glosses: [to wait, to keep watch]
  - hanzi: 下台
    pinyin: xiàtái
    pos: [verb]
    glosses: [to step down]
  - hanzi: 洗涤
    pinyin: xǐdí
    pos: [verb]
    glosses: [to wash]
  - hanzi: 怨气
    pinyin: yuànqì
    pos: [noun]
    glosses: [pent-up resentment]
  - hanzi: 照常
    pinyin: zhàocháng
    pos: [adverb, verb]
    glosses: [as usual, to stay the same]
  - hanzi: 百合
    pinyin: bǎihé
    pos: [noun]
    glosses: [lily]
  - hanzi: 绑架
    pinyin: bǎngjià
    pos: [verb]
    glosses: [to kidnap, kidnapping]
  - hanzi: 丑闻
    pinyin: chǒuwén
    pos: [noun]
    glosses: [scandal]
  - hanzi: 低迷
    pinyin: dīmí
    pos: [adjective]
    glosses: [sluggish]
  - hanzi: 鳄鱼
    pinyin: èyú
    pos: [noun]
    glosses: [crocodile]
  - hanzi: 感恩
    pinyin: gǎn'ēn
    pos: [verb]
    glosses: [to be grateful]
  - hanzi: 惊慌失措
    pinyin: jīnghuāng-shīcuò
    pos: [phrase]
    glosses: [panic-stricken]
  - hanzi: 泥泞
    pinyin: nínìng
    pos: [adjective]
    glosses: [muddy]
  - hanzi: 入场
    pinyin: rùchǎng
    pos: [verb]
    glosses: [to enter a venue]
  - hanzi: 造假
    pinyin: zàojiǎ
    pos: [verb]
    glosses: [to fake]
  - hanzi: 支票
    pinyin: zhīpiào
    pos: [noun]
    glosses: [bank check]
  - hanzi: 抽样
    pinyin: chōuyàng
    pos: [verb]
    glosses: [to take a sample, sampling]
  - hanzi: 大不了
    pinyin: dàbuliǎo
    pos: [adjective, adverb]
    glosses: [at worst, serious]
  - hanzi: 间歇
    pinyin: jiànxiē
    pos: [verb]
    glosses: [to pause at intervals]
