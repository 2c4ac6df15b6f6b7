title: Advanced words 176–200
emblem: 陆
words:
  - hanzi: 陆军
    pinyin: lùjūn
    pos: [noun]
    glosses: [army]
  - hanzi: 水产
    pinyin: shuǐchǎn
    pos: [noun]
    glosses: [aquatic products]
  - hanzi: 瓦
    pinyin: wǎ
    pos: [noun]
    glosses: [roof tile]
  - hanzi: 拱
    pinyin: gǒng
    pos: [verb]
    glosses: [to arch, to nudge]
  - hanzi: 职能
    pinyin: zhínéng
    pos: [noun]
    glosses: [function, role]
  - hanzi: 吩咐
    pinyin: fēnfù
    pos: [verb]
    glosses: [to instruct]
  - hanzi: 爹
    pinyin: diē
    pos: [noun]
    glosses: [dad]
  - hanzi: 微微
    pinyin: wēiwēi
    pos: [adjective, adverb]
    glosses: [slight, faintly]
  - hanzi: 劲
    pinyin: jìn
    pos: [noun]
    glosses: [strength, vigor]
  - hanzi: 选民
    pinyin: xuǎnmín
    pos: [noun]
    glosses: [voter]
  - hanzi: 皇后
    pinyin: huánghòu
    pos: [noun]
    glosses: [empress]
  - hanzi: 孔
    pinyin: kǒng
    pos: [noun]
    glosses: [hole, opening]
  - hanzi: 恶
    pinyin: è
    pos: [adjective]
    glosses: [evil, fierce]
  - hanzi: 当即
    pinyin: dāngjí
    pos: [adverb]
    glosses: [at once]
  - hanzi: 哼
    pinyin: hēng
    pos: [verb]
    glosses: [to hum, to groan]
  - hanzi: 投降
    pinyin: tóuxiáng
    pos: [verb]
    glosses: [to surrender]
  - hanzi: 而已
    pinyin: éryǐ
    pos: [particle]
    glosses: [nothing more]
  - hanzi: 佛
    pinyin: fó
    pos: [noun]
    glosses: [Buddha]
  - hanzi: 卫星
    pinyin: wèixīng
    pos: [noun, adjective]
    glosses: [satellite, outlying]
  - hanzi: 地势
    pinyin: dìshì
    pos: [noun]
    glosses: [terrain]
  - hanzi: 毁
    pinyin: huǐ
    pos: [verb]
    glosses: [to ruin]
  - hanzi: 风味
    pinyin: fēngwèi
    pos: [noun]
    glosses: [distinctive flavor]
  - hanzi: 犯罪
    pinyin: fànzuì
    pos: [verb]
    glosses: [to commit a crime, crime]
  - hanzi: 雕
    pinyin: diāo
    pos: [verb]
    glosses: [to carve]
  - hanzi: 侵略
    pinyin: qīnlüè
    pos: [verb]
    glosses: [to invade, aggression, invasion]
