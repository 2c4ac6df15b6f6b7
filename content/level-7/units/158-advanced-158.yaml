title: Advanced words 3926–3950
emblem: 理
words:
  - hanzi: 理直气壮
    pinyin: lǐzhí-qìzhuàng
    pos: [phrase]
    glosses: [bold because one is in the right]
  - hanzi: 蔑视
    pinyin: mièshì
    pos: [verb]
    glosses: [to scorn]
  - hanzi: 拳击
    pinyin: quánjī
    pos: [noun]
    glosses: [boxing]
  - hanzi: 霸道
    pinyin: bàdào
    pos: [adjective]
    glosses: [overbearing]
  - hanzi: 斑点
    pinyin: bāndiǎn
    pos: [noun]
    glosses: [spot, speckle]
  - hanzi: 不言而喻
    pinyin: bùyán'éryù
    pos: [phrase]
    glosses: [to go without saying]
  - hanzi: 歌谣
    pinyin: gēyáo
    pos: [noun]
    glosses: [folk song]
  - hanzi: 豁
    pinyin: huō
    pos: [verb]
    glosses: [to split open, to sacrifice]
  - hanzi: 就诊
    pinyin: jiùzhěn
    pos: [verb]
    glosses: [to see a doctor]
  - hanzi: 冷气
    pinyin: lěngqì
    pos: [noun]
    glosses: [air conditioning]
  - hanzi: 廉洁
    pinyin: liánjié
    pos: [adjective]
    glosses: [incorruptible]
  - hanzi: 留恋
    pinyin: liúliàn
    pos: [verb]
    glosses: [to be reluctant to leave]
  - hanzi: 鲁莽
    pinyin: lǔmǎng
    pos: [adjective]
    glosses: [reckless]
  - hanzi: 藐视
    pinyin: miǎoshì
    pos: [verb]
    glosses: [to look down on]
  - hanzi: 无济于事
    pinyin: wújìyúshì
    pos: [phrase]
    glosses: [of no help]
  - hanzi: 真挚
    pinyin: zhēnzhì
    pos: [adjective]
    glosses: [sincere]
  - hanzi: 憧憬
    pinyin: chōngjǐng
    pos: [verb]
    glosses: [to long for]
  - hanzi: 荡漾
    pinyin: dàngyàng
    pos: [verb]
    glosses: [to ripple]
  - hanzi: 谎言
    pinyin: huǎngyán
    pos: [noun]
    glosses: [falsehood]
  - hanzi: 筐
    pinyin: kuāng
    pos: [noun]
    glosses: [basket]
  - hanzi: 狂欢
    pinyin: kuánghuān
    pos: [verb]
    glosses: [to revel, carnival]
  - hanzi: 苦涩
    pinyin: kǔsè
    pos: [adjective]
    glosses: [bitter]
  - hanzi: 名利
    pinyin: mínglì
    pos: [noun]
    glosses: [fame and fortune]
  - hanzi: 前台
    pinyin: qiántái
    pos: [noun]
    glosses: [front desk, front of the stage]
  - hanzi: 随心所欲
    pinyin: suíxīnsuǒyù
    pos: [phrase]
    glosses: [to do as one pleases]
