title: Advanced words 1001–1025
emblem: 嘱
words:
  - hanzi: 嘱咐
    pinyin: zhǔfù
    pos: [verb]
    glosses: [to urge, to remind]
  - hanzi: 变形
    pinyin: biànxíng
    pos: [verb]
    glosses: [to become deformed]
  - hanzi: 剥夺
    pinyin: bōduó
    pos: [verb]
    glosses: [to deprive]
  - hanzi: 唯
    pinyin: wéi
    pos: [adverb]
    glosses: [only]
  - hanzi: 战友
    pinyin: zhànyǒu
    pos: [noun]
    glosses: [comrade-in-arms]
  - hanzi: 姿态
    pinyin: zītài
    pos: [noun]
    glosses: [posture, attitude]
  - hanzi: 变换
    pinyin: biànhuàn
    pos: [verb]
    glosses: [to switch, to vary]
  - hanzi: 恒星
    pinyin: héngxīng
    pos: [noun]
    glosses: [star (astronomy)]
  - hanzi: 沙滩
    pinyin: shātān
    pos: [noun]
    glosses: [sandy beach, beach]
  - hanzi: 未免
    pinyin: wèimiǎn
    pos: [adverb]
    glosses: [rather too]
  - hanzi: 振动
    pinyin: zhèndòng
    pos: [verb]
    glosses: [to vibrate]
  - hanzi: 审核
    pinyin: shěnhé
    pos: [verb]
    glosses: [to examine and verify]
  - hanzi: 拥护
    pinyin: yōnghù
    pos: [verb]
    glosses: [to support]
  - hanzi: 纯粹
    pinyin: chúncuì
    pos: [adjective, adverb]
    glosses: [pure, purely]
  - hanzi: 折磨
    pinyin: zhémó
    pos: [verb]
    glosses: [to torment]
  - hanzi: 附属
    pinyin: fùshǔ
    pos: [adjective, verb]
    glosses: [affiliated, to be attached to]
  - hanzi: 驱逐
    pinyin: qūzhú
    pos: [verb]
    glosses: [to expel]
  - hanzi: 尖锐
    pinyin: jiānruì
    pos: [adjective]
    glosses: [sharp]
  - hanzi: 逢
    pinyin: féng
    pos: [verb]
    glosses: [to come upon]
  - hanzi: 平行
    pinyin: píngxíng
    pos: [adjective, verb]
    glosses: [parallel, to run side by side]
  - hanzi: 分歧
    pinyin: fēnqí
    pos: [adjective, noun]
    glosses: [disagreement, divergent]
  - hanzi: 回避
    pinyin: huíbì
    pos: [verb]
    glosses: [to evade]
  - hanzi: 不堪
    pinyin: bùkān
    pos: [verb, adjective]
    glosses: [to be unable to bear, terribly]
  - hanzi: 扩散
    pinyin: kuòsàn
    pos: [verb]
    glosses: [to spread]
  - hanzi: 充当
    pinyin: chōngdāng
    pos: [verb]
    glosses: [to act as]
