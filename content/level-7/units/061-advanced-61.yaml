title: Advanced words 1501–1525
emblem: 订
words:
  - hanzi: 订立
    pinyin: dìnglì
    pos: [verb]
    glosses: [to conclude (an agreement)]
  - hanzi: 分辨
    pinyin: fēnbiàn
    pos: [verb]
    glosses: [to tell apart]
  - hanzi: 调解
    pinyin: tiáojiě
    pos: [verb]
    glosses: [to mediate, mediation]
  - hanzi: 沿途
    pinyin: yántú
    pos: [noun, adverb]
    glosses: [along the way]
  - hanzi: 郑重
    pinyin: zhèngzhòng
    pos: [adjective]
    glosses: [solemn]
  - hanzi: 葱
    pinyin: cōng
    pos: [noun]
    glosses: [scallion, green onion]
  - hanzi: 首饰
    pinyin: shǒushì
    pos: [noun]
    glosses: [jewelry]
  - hanzi: 操练
    pinyin: cāoliàn
    pos: [verb]
    glosses: [to drill]
  - hanzi: 捎
    pinyin: shāo
    pos: [verb]
    glosses: [to take along for someone]
  - hanzi: 水土
    pinyin: shuǐtǔ
    pos: [noun]
    glosses: [water and soil, local environment]
  - hanzi: 紊乱
    pinyin: wěnluàn
    pos: [adjective]
    glosses: [disordered]
  - hanzi: 功劳
    pinyin: gōngláo
    pos: [noun]
    glosses: [credit, contribution]
  - hanzi: 凝聚
    pinyin: níngjù
    pos: [verb]
    glosses: [to bring together, to condense]
  - hanzi: 裁决
    pinyin: cáijué
    pos: [verb]
    glosses: [to adjudicate]
  - hanzi: 八卦
    pinyin: bāguà
    pos: [noun, adjective]
    glosses: [gossip, gossipy, the Eight Trigrams]
  - hanzi: 行星
    pinyin: xíngxīng
    pos: [noun]
    glosses: [planet]
  - hanzi: 鹅
    pinyin: é
    pos: [noun]
    glosses: [goose]
  - hanzi: 联手
    pinyin: liánshǒu
    pos: [verb]
    glosses: [to join forces]
  - hanzi: 疗法
    pinyin: liáofǎ
    pos: [noun]
    glosses: [therapy]
  - hanzi: 流失
    pinyin: liúshī
    pos: [verb]
    glosses: [to drain away]
  - hanzi: 器材
    pinyin: qìcái
    pos: [noun]
    glosses: [equipment]
  - hanzi: 幸好
    pinyin: xìnghǎo
    pos: [adverb]
    glosses: [luckily, fortunately]
  - hanzi: 迫害
    pinyin: pòhài
    pos: [verb]
    glosses: [to persecute, persecution]
  - hanzi: 双边
    pinyin: shuāngbiān
    pos: [adjective]
    glosses: [bilateral]
  - hanzi: 陶瓷
    pinyin: táocí
    pos: [noun]
    glosses: [ceramics]
