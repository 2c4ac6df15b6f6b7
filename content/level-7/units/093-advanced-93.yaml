title: Advanced words 2301–2325
emblem: 充
words:
  - hanzi: 充沛
    pinyin: chōngpèi
    pos: [adjective]
    glosses: [abundant]
  - hanzi: 接替
    pinyin: jiētì
    pos: [verb]
    glosses: [to succeed someone]
  - hanzi: 快活
    pinyin: kuàihuo
    pos: [adjective]
    glosses: [merry]
  - hanzi: 路子
    pinyin: lùzi
    pos: [noun]
    glosses: [approach, connections]
  - hanzi: 辩论
    pinyin: biànlùn
    pos: [verb]
    glosses: [to debate, debate]
  - hanzi: 表彰
    pinyin: biǎozhāng
    pos: [verb]
    glosses: [to commend]
  - hanzi: 歌颂
    pinyin: gēsòng
    pos: [verb]
    glosses: [to sing the praises of]
  - hanzi: 精明
    pinyin: jīngmíng
    pos: [adjective]
    glosses: [shrewd]
  - hanzi: 载体
    pinyin: zàitǐ
    pos: [noun]
    glosses: [carrier, medium]
  - hanzi: 放过
    pinyin: fàngguò
    pos: [verb]
    glosses: [to let off, to let slip]
  - hanzi: 红薯
    pinyin: hóngshǔ
    pos: [noun]
    glosses: [sweet potato]
  - hanzi: 响亮
    pinyin: xiǎngliàng
    pos: [adjective]
    glosses: [resounding]
  - hanzi: 泄漏
    pinyin: xièlòu
    pos: [verb]
    glosses: [to leak (of liquid or gas)]
  - hanzi: 原型
    pinyin: yuánxíng
    pos: [noun]
    glosses: [prototype]
  - hanzi: 仇人
    pinyin: chóurén
    pos: [noun]
    glosses: [personal enemy]
  - hanzi: 夺冠
    pinyin: duóguàn
    pos: [verb]
    glosses: [to win the championship]
  - hanzi: 堵塞
    pinyin: dǔsè
    pos: [verb]
    glosses: [to block up]
  - hanzi: 两翼
    pinyin: liǎngyì
    pos: [noun]
    glosses: [both wings or flanks]
  - hanzi: 轻视
    pinyin: qīngshì
    pos: [verb]
    glosses: [to make light of]
  - hanzi: 捂
    pinyin: wǔ
    pos: [verb]
    glosses: [to cover]
  - hanzi: 轨迹
    pinyin: guǐjì
    pos: [noun]
    glosses: [trajectory]
  - hanzi: 可想而知
    pinyin: kěxiǎng'érzhī
    pos: [phrase]
    glosses: [one can well imagine]
  - hanzi: 莫大
    pinyin: mòdà
    pos: [adjective]
    glosses: [greatest]
  - hanzi: 盘算
    pinyin: pánsuan
    pos: [verb]
    glosses: [to weigh up]
  - hanzi: 下调
    pinyin: xiàtiáo
    pos: [verb]
    glosses: [to adjust downward]
