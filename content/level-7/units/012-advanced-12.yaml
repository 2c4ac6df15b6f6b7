title: Advanced words 276–300
emblem: 辐
words:
  - hanzi: 辐射
    pinyin: fúshè
    pos: [verb]
    glosses: [to radiate, radiation]
  - hanzi: 相继
    pinyin: xiāngjì
    pos: [adverb]
    glosses: [in succession]
  - hanzi: 变革
    pinyin: biàngé
    pos: [verb]
    glosses: [to transform]
  - hanzi: 局部
    pinyin: júbù
    pos: [noun]
    glosses: [part of a whole]
  - hanzi: 积
    pinyin: jī
    pos: [verb]
    glosses: [to accumulate]
  - hanzi: 所属
    pinyin: suǒshǔ
    pos: [adjective, noun]
    glosses: [affiliated, subordinate units]
  - hanzi: 予以
    pinyin: yǔyǐ
    pos: [verb]
    glosses: [to give]
  - hanzi: 当真
    pinyin: dàngzhēn
    pos: [verb, adverb]
    glosses: [to take seriously, really]
  - hanzi: 灵魂
    pinyin: línghún
    pos: [noun]
    glosses: [soul]
  - hanzi: 扩张
    pinyin: kuòzhāng
    pos: [verb]
    glosses: [to expand, to dilate]
  - hanzi: 分裂
    pinyin: fēnliè
    pos: [verb]
    glosses: [to split]
  - hanzi: 呵
    pinyin: hē
    pos: [verb]
    glosses: [to breathe out, to scold]
  - hanzi: 主义
    pinyin: zhǔyì
    pos: [noun]
    glosses: [doctrine, "-ism"]
  - hanzi: 品德
    pinyin: pǐndé
    pos: [noun]
    glosses: [moral character]
  - hanzi: 探
    pinyin: tàn
    pos: [verb]
    glosses: [to probe, to lean out]
  - hanzi: 共和国
    pinyin: gònghéguó
    pos: [noun]
    glosses: [republic]
  - hanzi: 腐败
    pinyin: fǔbài
    pos: [adjective, verb]
    glosses: [corrupt, to rot, corruption]
  - hanzi: 垂
    pinyin: chuí
    pos: [verb]
    glosses: [to hang down]
  - hanzi: 赐
    pinyin: cì
    pos: [verb]
    glosses: [to bestow]
  - hanzi: 斩
    pinyin: zhǎn
    pos: [verb]
    glosses: [to chop]
  - hanzi: 外资
    pinyin: wàizī
    pos: [noun]
    glosses: [foreign capital]
  - hanzi: 依法
    pinyin: yīfǎ
    pos: [adverb]
    glosses: [according to law]
  - hanzi: 何况
    pinyin: hékuàng
    pos: [conjunction]
    glosses: [let alone, besides]
  - hanzi: 领土
    pinyin: lǐngtǔ
    pos: [noun]
    glosses: [territory]
  - hanzi: 继
    pinyin: jì
    pos: [conjunction]
    glosses: [following]
