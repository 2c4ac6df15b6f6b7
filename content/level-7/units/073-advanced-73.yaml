title: Advanced words 1801–1825
emblem: 仪
words:
  - hanzi: 仪表
    pinyin: yíbiǎo
    pos: [noun]
    glosses: [appearance, gauge]
  - hanzi: 财经
    pinyin: cáijīng
    pos: [noun]
    glosses: [finance and economics]
  - hanzi: 列举
    pinyin: lièjǔ
    pos: [verb]
    glosses: [to list]
  - hanzi: 饲料
    pinyin: sìliào
    pos: [noun]
    glosses: [animal feed]
  - hanzi: 薪酬
    pinyin: xīnchóu
    pos: [noun]
    glosses: [pay]
  - hanzi: 溅
    pinyin: jiàn
    pos: [verb]
    glosses: [to splash]
  - hanzi: 惊动
    pinyin: jīngdòng
    pos: [verb]
    glosses: [to alarm, to disturb]
  - hanzi: 赌博
    pinyin: dǔbó
    pos: [verb]
    glosses: [to gamble, gambling]
  - hanzi: 稍稍
    pinyin: shāoshāo
    pos: [adverb]
    glosses: [a little]
  - hanzi: 物流
    pinyin: wùliú
    pos: [noun]
    glosses: [logistics]
  - hanzi: 歌舞
    pinyin: gēwǔ
    pos: [noun]
    glosses: [song and dance]
  - hanzi: 弥漫
    pinyin: mímàn
    traditional: 瀰漫
    pos: [verb]
    glosses: [to fill the air]
  - hanzi: 潜水
    pinyin: qiánshuǐ
    pos: [verb]
    glosses: [to dive, diving]
  - hanzi: 盛开
    pinyin: shèngkāi
    pos: [verb]
    glosses: [to be in full bloom]
  - hanzi: 愈合
    pinyin: yùhé
    pos: [verb]
    glosses: [to heal]
  - hanzi: 忠诚
    pinyin: zhōngchéng
    pos: [adjective]
    glosses: [loyal]
  - hanzi: 媒介
    pinyin: méijiè
    pos: [noun]
    glosses: [medium]
  - hanzi: 容纳
    pinyin: róngnà
    pos: [verb]
    glosses: [to accommodate]
  - hanzi: 过剩
    pinyin: guòshèng
    pos: [verb]
    glosses: [to be in surplus]
  - hanzi: 临近
    pinyin: línjìn
    pos: [verb]
    glosses: [to be close to]
  - hanzi: 起码
    pinyin: qǐmǎ
    pos: [adjective]
    glosses: [minimum, at least]
  - hanzi: 退役
    pinyin: tuìyì
    pos: [verb]
    glosses: [to retire from the military or a sport]
  - hanzi: 迎面
    pinyin: yíngmiàn
    pos: [adverb]
    glosses: [head-on]
  - hanzi: 火炬
    pinyin: huǒjù
    pos: [noun]
    glosses: [torch]
  - hanzi: 庄重
    pinyin: zhuāngzhòng
    pos: [adjective]
    glosses: [dignified]
