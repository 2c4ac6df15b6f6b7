title: Advanced words 5276–5300
emblem: 欢
words:
  - hanzi: 欢聚
    pinyin: huānjù
    pos: [verb]
    glosses: [to gather happily]
  - hanzi: 减负
    pinyin: jiǎnfù
    pos: [verb]
    glosses: [to lighten the burden]
  - hanzi: 夹子
    pinyin: jiāzi
    pos: [noun]
    glosses: [clip]
  - hanzi: 通顺
    pinyin: tōngshùn
    pos: [adjective]
    glosses: [clear and coherent]
  - hanzi: 摆平
    pinyin: bǎipíng
    pos: [verb]
    glosses: [to sort out a problem]
  - hanzi: 不像话
    pinyin: búxiànghuà
    pos: [adjective]
    glosses: [outrageous]
  - hanzi: 粗心大意
    pinyin: cūxīn-dàyì
    pos: [phrase]
    glosses: [careless]
  - hanzi: 大大咧咧
    pinyin: dàdaliēliē
    pos: [adjective]
    glosses: [casual and carefree]
  - hanzi: 兜售
    pinyin: dōushòu
    pos: [verb]
    glosses: [to peddle]
  - hanzi: 精打细算
    pinyin: jīngdǎ-xìsuàn
    pos: [phrase]
    glosses: [to budget carefully]
  - hanzi: 鸟巢
    pinyin: niǎocháo
    pos: [noun]
    glosses: [bird's nest]
  - hanzi: 上火
    pinyin: shànghuǒ
    pos: [verb]
    glosses: [to have excess internal heat, to get angry]
  - hanzi: 特例
    pinyin: tèlì
    pos: [noun]
    glosses: [special case]
  - hanzi: 叫板
    pinyin: jiàobǎn
    pos: [verb]
    glosses: [to challenge]
  - hanzi: 首付
    pinyin: shǒufù
    pos: [noun]
    glosses: [down payment]
  - hanzi: 顺其自然
    pinyin: shùnqízìrán
    pos: [phrase]
    glosses: [to let nature take its course]
  - hanzi: 瑕疵
    pinyin: xiácī
    pos: [noun]
    glosses: [flaw]
  - hanzi: 熄火
    pinyin: xīhuǒ
    pos: [verb]
    glosses: [to stall, to shut off an engine]
  - hanzi: 一事无成
    pinyin: yíshì-wúchéng
    pos: [phrase]
    glosses: [to accomplish nothing]
  - hanzi: 签
    sense: 2
    pinyin: qiān
    pos: [noun]
    glosses: [label, lot to be drawn, small stick]
  - hanzi: 不辞而别
    pinyin: bùcí'érbié
    pos: [phrase]
    glosses: [to leave without saying goodbye]
  - hanzi: 不厌其烦
    pinyin: búyàn-qífán
    pos: [phrase]
    glosses: [with endless patience]
  - hanzi: 迭起
    pinyin: diéqǐ
    pos: [verb]
    glosses: [to arise again and again]
  - hanzi: 贺信
    pinyin: hèxìn
    pos: [noun]
    glosses: [letter of congratulation]
  - hanzi: 蔚蓝
    pinyin: wèilán
    pos: [adjective]
    glosses: [azure]
