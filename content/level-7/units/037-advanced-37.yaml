title: Advanced words 901–925
emblem: 兜
words:
  - hanzi: 兜
    pinyin: dōu
    pos: [noun, verb]
    glosses: [pocket, to wrap up, to go around]
  - hanzi: 生怕
    pinyin: shēngpà
    pos: [verb]
    glosses: [to be afraid that]
  - hanzi: 赌
    pinyin: dǔ
    pos: [verb]
    glosses: [to bet]
  - hanzi: 宽阔
    pinyin: kuānkuò
    pos: [adjective]
    glosses: [wide]
  - hanzi: 生平
    pinyin: shēngpíng
    pos: [noun]
    glosses: [life story]
  - hanzi: 掌管
    pinyin: zhǎngguǎn
    pos: [verb]
    glosses: [to be in charge of]
  - hanzi: 着重
    pinyin: zhuózhòng
    pos: [verb]
    glosses: [to emphasize]
  - hanzi: 吼
    pinyin: hǒu
    pos: [verb]
    glosses: [to roar]
  - hanzi: 沼泽
    pinyin: zhǎozé
    pos: [noun]
    glosses: [swamp]
  - hanzi: 华侨
    pinyin: huáqiáo
    pos: [noun]
    glosses: [Chinese citizen living abroad]
  - hanzi: 集会
    pinyin: jíhuì
    pos: [verb, noun]
    glosses: [to assemble, rally]
  - hanzi: 温带
    pinyin: wēndài
    pos: [noun]
    glosses: [temperate zone]
  - hanzi: 山谷
    pinyin: shāngǔ
    pos: [noun]
    glosses: [valley]
  - hanzi: 震惊
    pinyin: zhènjīng
    pos: [adjective, verb]
    glosses: [shocked, to shock]
  - hanzi: 拼命
    pinyin: pīnmìng
    pos: [verb, adverb]
    glosses: [desperately, to risk one's life, with all one's might]
  - hanzi: 优越
    pinyin: yōuyuè
    pos: [adjective]
    glosses: [superior]
  - hanzi: 虽说
    pinyin: suīshuō
    pos: [conjunction]
    glosses: [although]
  - hanzi: 地步
    pinyin: dìbù
    pos: [noun]
    glosses: [extent, predicament]
  - hanzi: 董事长
    pinyin: dǒngshìzhǎng
    pos: [noun]
    glosses: [chair of the board]
  - hanzi: 取决
    pinyin: qǔjué
    pos: [verb]
    glosses: [to depend on]
  - hanzi: 猛烈
    pinyin: měngliè
    pos: [adjective]
    glosses: [violent]
  - hanzi: 拍卖
    pinyin: pāimài
    pos: [verb]
    glosses: [to auction, auction]
  - hanzi: 整合
    pinyin: zhěnghé
    pos: [verb]
    glosses: [to integrate]
  - hanzi: 上层
    pinyin: shàngcéng
    pos: [noun]
    glosses: [upper level]
  - hanzi: 自称
    pinyin: zìchēng
    pos: [verb, noun]
    glosses: [to call oneself, name used for oneself]
