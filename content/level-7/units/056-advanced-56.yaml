title: Advanced words 1376–1400
emblem: 折
words:
  - hanzi: 折腾
    pinyin: zhēteng
    pos: [verb]
    glosses: [to mess about, to toss and turn, to wear out]
  - hanzi: 草丛
    pinyin: cǎocóng
    pos: [noun]
    glosses: [thick grass]
  - hanzi: 欢呼
    pinyin: huānhū
    pos: [verb]
    glosses: [to cheer]
  - hanzi: 汇合
    pinyin: huìhé
    pos: [verb]
    glosses: [to converge]
  - hanzi: 栏杆
    pinyin: lángān
    pos: [noun]
    glosses: [railing]
  - hanzi: 清新
    pinyin: qīngxīn
    pos: [adjective]
    glosses: [fresh]
  - hanzi: 宏伟
    pinyin: hóngwěi
    pos: [adjective]
    glosses: [magnificent]
  - hanzi: 冷却
    pinyin: lěngquè
    pos: [verb]
    glosses: [to cool down]
  - hanzi: 掩护
    pinyin: yǎnhù
    pos: [verb, noun]
    glosses: [to give cover to, cover]
  - hanzi: 赤道
    pinyin: chìdào
    pos: [noun]
    glosses: [equator]
  - hanzi: 星系
    pinyin: xīngxì
    pos: [noun]
    glosses: [galaxy]
  - hanzi: 创始人
    pinyin: chuàngshǐrén
    pos: [noun]
    glosses: [founder]
  - hanzi: 终端
    pinyin: zhōngduān
    pos: [noun]
    glosses: [terminal]
  - hanzi: 随机
    pinyin: suíjī
    pos: [adverb, adjective]
    glosses: [random, as the situation requires]
  - hanzi: 陡
    pinyin: dǒu
    pos: [adjective]
    glosses: [steep]
  - hanzi: 棚
    pinyin: péng
    pos: [noun]
    glosses: [shed]
  - hanzi: 选用
    pinyin: xuǎnyòng
    pos: [verb]
    glosses: [to select for use]
  - hanzi: 隐蔽
    pinyin: yǐnbì
    pos: [verb, adjective]
    glosses: [hidden, to take cover]
  - hanzi: 预警
    pinyin: yùjǐng
    pos: [verb]
    glosses: [to give early warning, early warning]
  - hanzi: 催促
    pinyin: cuīcù
    pos: [verb]
    glosses: [to urge to hurry]
  - hanzi: 流露
    pinyin: liúlù
    pos: [verb]
    glosses: [to reveal (feelings)]
  - hanzi: 况且
    pinyin: kuàngqiě
    pos: [conjunction]
    glosses: [besides, moreover]
  - hanzi: 妥协
    pinyin: tuǒxié
    pos: [verb]
    glosses: [to compromise, compromise]
  - hanzi: 宝库
    pinyin: bǎokù
    pos: [noun]
    glosses: [treasure house]
  - hanzi: 陈述
    pinyin: chénshù
    pos: [verb]
    glosses: [to state]
