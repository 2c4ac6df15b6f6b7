title: Advanced words 4251–4275
emblem: 收
words:
  - hanzi: 收养
    pinyin: shōuyǎng
    pos: [verb]
    glosses: [to adopt, adoption]
  - hanzi: 像样
    pinyin: xiàngyàng
    pos: [adjective]
    glosses: [presentable]
  - hanzi: 旭日
    pinyin: xùrì
    pos: [noun]
    glosses: [rising sun]
  - hanzi: 自始至终
    pinyin: zìshǐ-zhìzhōng
    pos: [phrase]
    glosses: [from start to finish]
  - hanzi: 大名鼎鼎
    pinyin: dàmíng-dǐngdǐng
    pos: [phrase]
    glosses: [celebrated]
  - hanzi: 核对
    pinyin: héduì
    pos: [verb]
    glosses: [to cross-check]
  - hanzi: 扣留
    pinyin: kòuliú
    pos: [verb]
    glosses: [to detain]
  - hanzi: 宽厚
    pinyin: kuānhòu
    pos: [adjective]
    glosses: [kind and generous]
  - hanzi: 绿地
    pinyin: lǜdì
    pos: [noun]
    glosses: [green space]
  - hanzi: 诉苦
    pinyin: sùkǔ
    pos: [verb]
    glosses: [to air one's grievances]
  - hanzi: 温度计
    pinyin: wēndùjì
    pos: [noun]
    glosses: [thermometer]
  - hanzi: 远见
    pinyin: yuǎnjiàn
    pos: [noun]
    glosses: [foresight]
  - hanzi: 冰雹
    pinyin: bīngbáo
    pos: [noun]
    glosses: [hail]
  - hanzi: 惨痛
    pinyin: cǎntòng
    pos: [adjective]
    glosses: [bitterly painful]
  - hanzi: 倒数
    pinyin: dàoshǔ
    pos: [verb]
    glosses: [to count backward]
  - hanzi: 赶赴
    pinyin: gǎnfù
    pos: [verb]
    glosses: [to hurry to]
  - hanzi: 海绵
    pinyin: hǎimián
    pos: [noun]
    glosses: [sponge]
  - hanzi: 酷似
    pinyin: kùsì
    pos: [verb]
    glosses: [to closely resemble]
  - hanzi: 哭笑不得
    pinyin: kūxiào-bùdé
    pos: [phrase]
    glosses: [not to know whether to laugh or cry]
  - hanzi: 蜜月
    pinyin: mìyuè
    pos: [noun]
    glosses: [honeymoon]
  - hanzi: 末日
    pinyin: mòrì
    pos: [noun]
    glosses: [doomsday]
  - hanzi: 谈及
    pinyin: tánjí
    pos: [verb]
    glosses: [to talk about]
  - hanzi: 振作
    pinyin: zhènzuò
    pos: [adjective, verb]
    glosses: [to pull oneself together, spirited]
  - hanzi: 走投无路
    pinyin: zǒutóu-wúlù
    pos: [phrase]
    glosses: [to have nowhere to turn]
  - hanzi: 吃力
    pinyin: chīlì
    pos: [adjective]
    glosses: [strenuous]
