title: Advanced words 4901–4925
emblem: 双
words:
  - hanzi: 双赢
    pinyin: shuāngyíng
    pos: [verb]
    glosses: [to be win-win]
  - hanzi: 同感
    pinyin: tónggǎn
    pos: [noun]
    glosses: [same feeling]
  - hanzi: 通通
    pinyin: tōngtōng
    pos: [adverb]
    glosses: [all]
  - hanzi: 涨
    pinyin: zhàng
    pos: [verb]
    glosses: [to swell, to flush]
  - hanzi: 发扬光大
    pinyin: fāyáng-guāngdà
    pos: [phrase]
    glosses: [to carry to new heights]
  - hanzi: 顾名思义
    pinyin: gùmíng-sīyì
    pos: [phrase]
    glosses: [as the name suggests]
  - hanzi: 记忆犹新
    pinyin: jìyì-yóuxīn
    pos: [phrase]
    glosses: [still fresh in one's memory]
  - hanzi: 括号
    pinyin: kuòhào
    pos: [noun]
    glosses: [parentheses]
  - hanzi: 埋没
    pinyin: máimò
    pos: [verb]
    glosses: [to leave unrecognized, to bury]
  - hanzi: 磨合
    pinyin: móhé
    pos: [verb]
    glosses: [to adjust to each other, to break in]
  - hanzi: 逆行
    pinyin: nìxíng
    pos: [verb]
    glosses: [to go against the traffic]
  - hanzi: 脱节
    pinyin: tuōjié
    pos: [verb]
    glosses: [to be out of step]
  - hanzi: 硬朗
    pinyin: yìnglang
    pos: [adjective]
    glosses: [hale and hearty]
  - hanzi: 助威
    pinyin: zhùwēi
    pos: [verb]
    glosses: [to cheer on]
  - hanzi: 成家
    pinyin: chéngjiā
    pos: [verb]
    glosses: [to marry and settle down]
  - hanzi: 亏本
    pinyin: kuīběn
    pos: [verb]
    glosses: [to lose money]
  - hanzi: 枯萎
    pinyin: kūwěi
    pos: [adjective]
    glosses: [withered]
  - hanzi: 恋恋不舍
    pinyin: liànliàn-bùshě
    pos: [phrase]
    glosses: [reluctant to part]
  - hanzi: 配角
    pinyin: pèijué
    pos: [noun]
    glosses: [supporting role]
  - hanzi: 强项
    pinyin: qiángxiàng
    pos: [noun]
    glosses: [strong point]
  - hanzi: 盛宴
    pinyin: shèngyàn
    pos: [noun]
    glosses: [feast]
  - hanzi: 随时随地
    pinyin: suíshí-suídì
    pos: [phrase]
    glosses: [anytime and anywhere]
  - hanzi: 外星人
    pinyin: wàixīngrén
    pos: [noun]
    glosses: [alien]
  - hanzi: 熙熙攘攘
    pinyin: xīxī-rǎngrǎng
    pos: [adjective]
    glosses: [bustling with people]
  - hanzi: 打赌
    pinyin: dǎdǔ
    pos: [verb]
    glosses: [to bet]
