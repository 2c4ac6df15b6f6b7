title: Advanced words 3226–3250
emblem: 留
words:
  - hanzi: 留神
    pinyin: liúshén
    pos: [verb]
    glosses: [to be careful]
  - hanzi: 器具
    pinyin: qìjù
    pos: [noun]
    glosses: [utensil]
  - hanzi: 编程
    pinyin: biānchéng
    pos: [verb]
    glosses: [to write computer programs, programming]
  - hanzi: 对岸
    pinyin: duì'àn
    pos: [noun]
    glosses: [opposite shore]
  - hanzi: 风度
    pinyin: fēngdù
    pos: [noun]
    glosses: [poise]
  - hanzi: 累积
    pinyin: lěijī
    pos: [verb]
    glosses: [to accumulate]
  - hanzi: 帘子
    pinyin: liánzi
    pos: [noun]
    glosses: [curtain]
  - hanzi: 领略
    pinyin: lǐnglüè
    pos: [verb]
    glosses: [to experience and appreciate]
  - hanzi: 礼品
    pinyin: lǐpǐn
    pos: [noun]
    glosses: [gift]
  - hanzi: 迫不及待
    pinyin: pòbùjídài
    pos: [phrase]
    glosses: [too eager to wait]
  - hanzi: 傻瓜
    pinyin: shǎguā
    pos: [noun]
    glosses: [fool]
  - hanzi: 拄
    pinyin: zhǔ
    pos: [verb]
    glosses: [to lean on (a stick)]
  - hanzi: 筹集
    pinyin: chóují
    pos: [verb]
    glosses: [to raise (money)]
  - hanzi: 富豪
    pinyin: fùháo
    pos: [noun]
    glosses: [tycoon]
  - hanzi: 领队
    pinyin: lǐngduì
    pos: [verb, noun]
    glosses: [team leader, to lead a group]
  - hanzi: 声望
    pinyin: shēngwàng
    pos: [noun]
    glosses: [prestige]
  - hanzi: 打猎
    pinyin: dǎliè
    pos: [verb]
    glosses: [to hunt]
  - hanzi: 颠覆
    pinyin: diānfù
    pos: [verb]
    glosses: [to overturn]
  - hanzi: 上岗
    pinyin: shànggǎng
    pos: [verb]
    glosses: [to start a job]
  - hanzi: 时髦
    pinyin: shímáo
    pos: [adjective]
    glosses: [fashionable]
  - hanzi: 激荡
    pinyin: jīdàng
    pos: [verb]
    glosses: [to surge]
  - hanzi: 庆幸
    pinyin: qìngxìng
    pos: [verb]
    glosses: [to feel fortunate]
  - hanzi: 算盘
    pinyin: suànpán
    pos: [noun]
    glosses: [abacus, selfish plan]
  - hanzi: 诱人
    pinyin: yòurén
    pos: [verb, adjective]
    glosses: [tempting, to entice]
  - hanzi: 并发症
    pinyin: bìngfāzhèng
    pos: [noun]
    glosses: [medical complication]
