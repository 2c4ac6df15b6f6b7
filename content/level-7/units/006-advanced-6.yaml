title: Advanced words 126–150
emblem: 和
words:
  - hanzi: 和尚
    pinyin: héshang
    pos: [noun]
    glosses: [Buddhist monk]
  - hanzi: 国民
    pinyin: guómín
    pos: [noun]
    glosses: [people of a nation]
  - hanzi: 献
    pinyin: xiàn
    pos: [verb]
    glosses: [to offer]
  - hanzi: 堂
    pinyin: táng
    pos: [noun, measure word]
    glosses: [hall, (measure word for lessons)]
  - hanzi: 偏
    pinyin: piān
    pos: [adjective, verb, adverb]
    glosses: [off-center, to lean, contrary to expectation, on the (high or low) side]
  - hanzi: 产值
    pinyin: chǎnzhí
    pos: [noun]
    glosses: [output value]
  - hanzi: 并非
    pinyin: bìngfēi
    pos: [verb]
    glosses: [to be not at all]
  - hanzi: 演习
    pinyin: yǎnxí
    pos: [verb]
    glosses: [to hold a drill or military exercise, drill]
  - hanzi: 审判
    pinyin: shěnpàn
    pos: [verb]
    glosses: [to put on trial, trial]
  - hanzi: 志愿
    pinyin: zhìyuàn
    pos: [noun, verb]
    glosses: [aspiration, to volunteer]
  - hanzi: 尚未
    pinyin: shàngwèi
    pos: [adverb]
    glosses: [not yet]
  - hanzi: 王朝
    pinyin: wángcháo
    pos: [noun]
    glosses: [dynasty]
  - hanzi: 宫廷
    pinyin: gōngtíng
    pos: [noun]
    glosses: [royal court]
  - hanzi: 告
    pinyin: gào
    pos: [verb]
    glosses: [to sue, to tell]
  - hanzi: 国防
    pinyin: guófáng
    pos: [noun]
    glosses: [national defense]
  - hanzi: 候选人
    pinyin: hòuxuǎnrén
    pos: [noun]
    glosses: [candidate]
  - hanzi: 转化
    pinyin: zhuǎnhuà
    pos: [verb]
    glosses: [to transform]
  - hanzi: 开发区
    pinyin: kāifāqū
    pos: [noun]
    glosses: [development zone]
  - hanzi: 帝国
    pinyin: dìguó
    pos: [noun]
    glosses: [empire]
  - hanzi: 致
    pinyin: zhì
    pos: [verb]
    glosses: [to send, to cause]
  - hanzi: 棉花
    pinyin: miánhuā
    pos: [noun]
    glosses: [cotton]
  - hanzi: 战士
    pinyin: zhànshì
    pos: [noun]
    glosses: [soldier]
  - hanzi: 丁
    pinyin: dīng
    pos: [noun]
    glosses: [small cube, fourth in a series]
  - hanzi: 炮
    pinyin: pào
    pos: [noun]
    glosses: [cannon]
  - hanzi: 证券
    pinyin: zhèngquàn
    pos: [noun]
    glosses: [securities]
