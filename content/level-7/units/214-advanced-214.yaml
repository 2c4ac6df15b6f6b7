title: Advanced words 5326–5350
emblem: 睡
words:
  - hanzi: 睡袋
    pinyin: shuìdài
    pos: [noun]
    glosses: [sleeping bag]
  - hanzi: 偷窥
    pinyin: tōukuī
    pos: [verb]
    glosses: [to peep]
  - hanzi: 足不出户
    pinyin: zúbùchūhù
    pos: [phrase]
    glosses: [without leaving home]
  - hanzi: 座右铭
    pinyin: zuòyòumíng
    pos: [noun]
    glosses: [motto]
  - hanzi: 川流不息
    pinyin: chuānliú-bùxī
    pos: [phrase]
    glosses: [in an endless stream]
  - hanzi: 耳熟能详
    pinyin: ěrshú-néngxiáng
    pos: [phrase]
    glosses: [familiar from frequent hearing]
  - hanzi: 绯闻
    pinyin: fēiwén
    pos: [noun]
    glosses: [rumor of a love affair]
  - hanzi: 孤陋寡闻
    pinyin: gūlòu-guǎwén
    pos: [phrase]
    glosses: [ill-informed]
  - hanzi: 举棋不定
    pinyin: jǔqí-búdìng
    pos: [phrase]
    glosses: [to be unable to decide]
  - hanzi: 夸夸其谈
    pinyin: kuākuā-qítán
    pos: [phrase]
    glosses: [to talk big]
  - hanzi: 没劲
    pinyin: méijìn
    pos: [verb, adjective]
    glosses: [boring, to have no energy]
  - hanzi: 盛气凌人
    pinyin: shèngqì-língrén
    pos: [phrase]
    glosses: [domineering]
  - hanzi: 栽赃
    pinyin: zāizāng
    pos: [verb]
    glosses: [to plant evidence]
  - hanzi: 掌舵
    pinyin: zhǎngduò
    pos: [verb, noun]
    glosses: [to be at the helm, helmsman]
  - hanzi: 左顾右盼
    pinyin: zuǒgù-yòupàn
    pos: [phrase]
    glosses: [to glance around]
  - hanzi: 干戈
    pinyin: gāngē
    pos: [noun]
    glosses: [war]
  - hanzi: 花蕾
    pinyin: huālěi
    pos: [noun]
    glosses: [flower bud]
  - hanzi: 收视率
    pinyin: shōushìlǜ
    pos: [noun]
    glosses: [TV ratings]
  - hanzi: 无微不至
    pinyin: wúwēi-búzhì
    pos: [phrase]
    glosses: [attentive in every way]
  - hanzi: 专柜
    pinyin: zhuānguì
    pos: [noun]
    glosses: [brand counter in a store]
  - hanzi: 出口成章
    pinyin: chūkǒu-chéngzhāng
    pos: [phrase]
    glosses: [to speak with polished eloquence]
  - hanzi: 掉队
    pinyin: diàoduì
    pos: [verb]
    glosses: [to fall behind]
  - hanzi: 凤毛麟角
    pinyin: fèngmáo-línjiǎo
    pos: [phrase]
    glosses: [extremely rare]
  - hanzi: 红扑扑
    pinyin: hóngpūpū
    pos: [adjective]
    glosses: [flushed and rosy]
  - hanzi: 继父
    pinyin: jìfù
    pos: [noun]
    glosses: [stepfather]
