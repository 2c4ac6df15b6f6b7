title: Advanced words 1651–1675
emblem: 乐
words:
  - hanzi: 乐队
    pinyin: yuèduì
    pos: [noun]
    glosses: [band]
  - hanzi: 照样
    pinyin: zhàoyàng
    pos: [adverb, verb]
    glosses: [all the same, to follow a model]
  - hanzi: 扳
    pinyin: bān
    pos: [verb]
    glosses: [to pull a lever, to win back]
  - hanzi: 亮相
    pinyin: liàngxiàng
    pos: [verb]
    glosses: [to make a public appearance]
  - hanzi: 不容
    pinyin: bùróng
    pos: [verb]
    glosses: [not to allow]
  - hanzi: 乌云
    pinyin: wūyún
    pos: [noun]
    glosses: [dark clouds]
  - hanzi: 收支
    pinyin: shōuzhī
    pos: [noun]
    glosses: [income and expenses]
  - hanzi: 意愿
    pinyin: yìyuàn
    pos: [noun]
    glosses: [wish]
  - hanzi: 敞开
    pinyin: chǎngkāi
    pos: [verb, adverb]
    glosses: [to open wide, freely]
  - hanzi: 畸形
    pinyin: jīxíng
    pos: [adjective]
    glosses: [deformed]
  - hanzi: 名声
    pinyin: míngshēng
    pos: [noun]
    glosses: [reputation]
  - hanzi: 平坦
    pinyin: píngtǎn
    pos: [adjective]
    glosses: [level]
  - hanzi: 四面八方
    pinyin: sìmiàn-bāfāng
    pos: [phrase]
    glosses: [far and wide]
  - hanzi: 簇拥
    pinyin: cùyōng
    pos: [verb]
    glosses: [to cluster around]
  - hanzi: 假装
    pinyin: jiǎzhuāng
    pos: [verb]
    glosses: [to pretend]
  - hanzi: 宁静
    pinyin: níngjìng
    pos: [adjective]
    glosses: [tranquil]
  - hanzi: 倡议
    pinyin: chàngyì
    pos: [verb, noun]
    glosses: [to propose, initiative]
  - hanzi: 锤
    pinyin: chuí
    pos: [noun, verb]
    glosses: [hammer, to hammer]
  - hanzi: 兼顾
    pinyin: jiāngù
    pos: [verb]
    glosses: [to attend to both]
  - hanzi: 极度
    pinyin: jídù
    pos: [adverb]
    glosses: [extremely]
  - hanzi: 美誉
    pinyin: měiyù
    pos: [noun]
    glosses: [fine reputation]
  - hanzi: 相遇
    pinyin: xiāngyù
    pos: [verb]
    glosses: [to meet]
  - hanzi: 风采
    pinyin: fēngcǎi
    pos: [noun]
    glosses: [elegant bearing]
  - hanzi: 动身
    pinyin: dòngshēn
    pos: [verb]
    glosses: [to set off]
  - hanzi: 甘心
    pinyin: gānxīn
    pos: [verb]
    glosses: [to be willing, to be resigned to]
