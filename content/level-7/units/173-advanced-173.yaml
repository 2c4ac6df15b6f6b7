title: Advanced words 4301–4325
emblem: 诚
words:
  - hanzi: 诚挚
    pinyin: chéngzhì
    pos: [adjective]
    glosses: [heartfelt]
  - hanzi: 佳节
    pinyin: jiājié
    pos: [noun]
    glosses: [joyous festival]
  - hanzi: 记性
    pinyin: jìxing
    pos: [noun]
    glosses: [memory]
  - hanzi: 难以置信
    pinyin: nányǐ-zhìxìn
    pos: [phrase]
    glosses: [hard to believe]
  - hanzi: 处事
    pinyin: chǔshì
    pos: [verb]
    glosses: [to handle matters]
  - hanzi: 工科
    pinyin: gōngkē
    pos: [noun]
    glosses: [engineering as a field of study]
  - hanzi: 过头
    pinyin: guòtóu
    pos: [adjective]
    glosses: [overdone]
  - hanzi: 络绎不绝
    pinyin: luòyì-bùjué
    pos: [phrase]
    glosses: [in a continuous stream]
  - hanzi: 瘸
    pinyin: qué
    pos: [verb]
    glosses: [to limp]
  - hanzi: 喜酒
    pinyin: xǐjiǔ
    pos: [noun]
    glosses: [wedding banquet]
  - hanzi: 鸦雀无声
    pinyin: yāquè-wúshēng
    pos: [phrase]
    glosses: [utterly silent]
  - hanzi: 答辩
    pinyin: dábiàn
    pos: [verb]
    glosses: [to defend a thesis or case]
  - hanzi: 内需
    pinyin: nèixū
    pos: [noun]
    glosses: [domestic demand]
  - hanzi: 洽谈
    pinyin: qiàtán
    pos: [verb]
    glosses: [to talk business]
  - hanzi: 稍后
    pinyin: shāohòu
    pos: [adverb]
    glosses: [a little later]
  - hanzi: 算数
    pinyin: suànshù
    pos: [verb]
    glosses: [to count, to hold good]
  - hanzi: 推卸
    pinyin: tuīxiè
    pos: [verb]
    glosses: [to shirk]
  - hanzi: 托付
    pinyin: tuōfù
    traditional: 託付
    pos: [verb]
    glosses: [to entrust]
  - hanzi: 因地制宜
    pinyin: yīndì-zhìyí
    pos: [phrase]
    glosses: [to suit local conditions]
  - hanzi: 追捧
    pinyin: zhuīpěng
    pos: [verb]
    glosses: [to follow with enthusiasm]
  - hanzi: 才干
    pinyin: cáigàn
    pos: [noun]
    glosses: [competence]
  - hanzi: 焕发
    pinyin: huànfā
    pos: [verb]
    glosses: [to glow with]
  - hanzi: 来宾
    pinyin: láibīn
    pos: [noun]
    glosses: [guest]
  - hanzi: 涝
    pinyin: lào
    pos: [adjective]
    glosses: [waterlogged]
  - hanzi: 贴切
    pinyin: tiēqiè
    pos: [adjective]
    glosses: [apt]
