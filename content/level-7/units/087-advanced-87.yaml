title: Advanced words 2151–2175
emblem: 渊
words:
  - hanzi: 渊源
    pinyin: yuānyuán
    pos: [noun]
    glosses: [historical origins]
  - hanzi: 转折
    pinyin: zhuǎnzhé
    pos: [verb]
    glosses: [to take a turn]
  - hanzi: 历届
    pinyin: lìjiè
    pos: [adjective]
    glosses: [all previous (sessions or classes)]
  - hanzi: 听从
    pinyin: tīngcóng
    pos: [verb]
    glosses: [to obey]
  - hanzi: 微观
    pinyin: wēiguān
    pos: [adjective]
    glosses: [micro-level]
  - hanzi: 兹
    pinyin: zī
    pos: [pronoun]
    glosses: [this, hereby]
  - hanzi: 步入
    pinyin: bùrù
    pos: [verb]
    glosses: [to step into]
  - hanzi: 僵
    pinyin: jiāng
    pos: [adjective]
    glosses: [stiff, deadlocked]
  - hanzi: 真心
    pinyin: zhēnxīn
    pos: [noun]
    glosses: [sincerity]
  - hanzi: 传闻
    pinyin: chuánwén
    pos: [verb, noun]
    glosses: [it is said, hearsay]
  - hanzi: 供求
    pinyin: gōngqiú
    pos: [noun]
    glosses: [supply and demand]
  - hanzi: 尽
    pinyin: jǐn
    pos: [verb, adverb]
    glosses: [to give priority to, furthest]
  - hanzi: 怪不得
    pinyin: guàibude
    pos: [verb, adverb]
    glosses: [no wonder, cannot blame]
  - hanzi: 环球
    pinyin: huánqiú
    pos: [verb]
    glosses: [to go around the globe]
  - hanzi: 健壮
    pinyin: jiànzhuàng
    pos: [adjective]
    glosses: [robust]
  - hanzi: 剂量
    pinyin: jìliàng
    pos: [noun]
    glosses: [dosage]
  - hanzi: 警戒
    pinyin: jǐngjiè
    pos: [verb]
    glosses: [to stand guard, to warn]
  - hanzi: 胚胎
    pinyin: pēitāi
    pos: [noun]
    glosses: [embryo]
  - hanzi: 衰退
    pinyin: shuāituì
    pos: [verb]
    glosses: [to deteriorate, to be in recession, recession]
  - hanzi: 飞跃
    pinyin: fēiyuè
    pos: [verb]
    glosses: [to leap forward]
  - hanzi: 官司
    pinyin: guānsi
    pos: [noun]
    glosses: [lawsuit]
  - hanzi: 唤起
    pinyin: huànqǐ
    pos: [verb]
    glosses: [to evoke]
  - hanzi: 亲生
    pinyin: qīnshēng
    pos: [adjective]
    glosses: [biological (of a parent or child)]
  - hanzi: 首创
    pinyin: shǒuchuàng
    pos: [verb]
    glosses: [to originate]
  - hanzi: 小心翼翼
    pinyin: xiǎoxīn-yìyì
    pos: [phrase]
    glosses: [very cautiously]
