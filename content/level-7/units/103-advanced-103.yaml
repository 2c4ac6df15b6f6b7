title: Advanced words 2551–2575
emblem: 报
words:
  - hanzi: 报答
    pinyin: bàodá
    pos: [verb]
    glosses: [to repay a kindness]
  - hanzi: 复苏
    pinyin: fùsū
    pos: [verb]
    glosses: [to recover]
  - hanzi: 美容
    pinyin: měiróng
    pos: [verb]
    glosses: [to have beauty treatment, beauty care]
  - hanzi: 燕子
    pinyin: yànzi
    pos: [noun]
    glosses: [swallow (bird)]
  - hanzi: 饭碗
    pinyin: fànwǎn
    pos: [noun]
    glosses: [rice bowl, livelihood]
  - hanzi: 副作用
    pinyin: fùzuòyòng
    pos: [noun]
    glosses: [side effect]
  - hanzi: 公款
    pinyin: gōngkuǎn
    pos: [noun]
    glosses: [public funds]
  - hanzi: 连年
    pinyin: liánnián
    pos: [verb]
    glosses: [to go on year after year]
  - hanzi: 萌芽
    pinyin: méngyá
    pos: [verb, noun]
    glosses: [to germinate, early beginnings]
  - hanzi: 人气
    pinyin: rénqì
    pos: [noun]
    glosses: [popularity]
  - hanzi: 视角
    pinyin: shìjiǎo
    pos: [noun]
    glosses: [perspective]
  - hanzi: 一言不发
    pinyin: yìyán-bùfā
    pos: [phrase]
    glosses: [not to say a word]
  - hanzi: 优雅
    pinyin: yōuyǎ
    pos: [adjective]
    glosses: [elegant]
  - hanzi: 摆动
    pinyin: bǎidòng
    pos: [verb]
    glosses: [to swing]
  - hanzi: 巴掌
    pinyin: bāzhang
    pos: [noun]
    glosses: [palm of the hand, slap]
  - hanzi: 狂热
    pinyin: kuángrè
    pos: [adjective]
    glosses: [fanatical]
  - hanzi: 流畅
    pinyin: liúchàng
    pos: [adjective]
    glosses: [smooth and fluent]
  - hanzi: 炉子
    pinyin: lúzi
    pos: [noun]
    glosses: [stove]
  - hanzi: 旋律
    pinyin: xuánlǜ
    pos: [noun]
    glosses: [melody]
  - hanzi: 永恒
    pinyin: yǒnghéng
    pos: [adjective]
    glosses: [eternal]
  - hanzi: 曝光
    pinyin: bàoguāng
    pos: [verb]
    glosses: [to expose, exposure]
  - hanzi: 侧重
    pinyin: cèzhòng
    pos: [verb]
    glosses: [to put more emphasis on]
  - hanzi: 地段
    pinyin: dìduàn
    pos: [noun]
    glosses: [area of a town]
  - hanzi: 滑稽
    pinyin: huájī
    pos: [adjective]
    glosses: [comical]
  - hanzi: 搅拌
    pinyin: jiǎobàn
    pos: [verb]
    glosses: [to stir and mix]
