title: Advanced words 876–900
emblem: 杀
words:
  - hanzi: 杀害
    pinyin: shāhài
    pos: [verb]
    glosses: [to murder]
  - hanzi: 倚
    pinyin: yǐ
    pos: [verb]
    glosses: [to lean on]
  - hanzi: 革新
    pinyin: géxīn
    pos: [verb]
    glosses: [to innovate, innovation]
  - hanzi: 大局
    pinyin: dàjú
    pos: [noun]
    glosses: [overall situation]
  - hanzi: 甩
    pinyin: shuǎi
    pos: [verb]
    glosses: [to swing, to throw off]
  - hanzi: 变迁
    pinyin: biànqiān
    pos: [verb]
    glosses: [to change over time]
  - hanzi: 骨干
    pinyin: gǔgàn
    pos: [noun]
    glosses: [backbone, key member]
  - hanzi: 学士
    pinyin: xuéshì
    pos: [noun]
    glosses: [bachelor (degree)]
  - hanzi: 序
    pinyin: xù
    pos: [noun]
    glosses: [preface, order]
  - hanzi: 申报
    pinyin: shēnbào
    pos: [verb]
    glosses: [to declare officially]
  - hanzi: 反射
    pinyin: fǎnshè
    pos: [verb]
    glosses: [to reflect]
  - hanzi: 炼
    pinyin: liàn
    pos: [verb]
    glosses: [to smelt, to refine]
  - hanzi: 是非
    pinyin: shìfēi
    pos: [noun]
    glosses: [right and wrong, quarrel]
  - hanzi: 饲养
    pinyin: sìyǎng
    pos: [verb]
    glosses: [to raise (animals)]
  - hanzi: 祖宗
    pinyin: zǔzong
    pos: [noun]
    glosses: [ancestors]
  - hanzi: 后世
    pinyin: hòushì
    pos: [noun]
    glosses: [later generations]
  - hanzi: 咽
    pinyin: yàn
    pos: [verb]
    glosses: [to swallow]
  - hanzi: 礼仪
    pinyin: lǐyí
    pos: [noun]
    glosses: [ceremony and etiquette]
  - hanzi: 续
    pinyin: xù
    pos: [verb]
    glosses: [to continue, to refill]
  - hanzi: 奇特
    pinyin: qítè
    pos: [adjective]
    glosses: [peculiar]
  - hanzi: 水域
    pinyin: shuǐyù
    pos: [noun]
    glosses: [waters]
  - hanzi: 四方
    pinyin: sìfāng
    pos: [noun]
    glosses: [all directions]
  - hanzi: 揭
    pinyin: jiē
    pos: [verb]
    glosses: [to peel off, to expose]
  - hanzi: 处置
    pinyin: chǔzhì
    pos: [verb]
    glosses: [to deal with, to punish]
  - hanzi: 份额
    pinyin: fèn'é
    pos: [noun]
    glosses: [share]
