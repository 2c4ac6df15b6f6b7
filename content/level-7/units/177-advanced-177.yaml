title: Advanced words 4401–4425
emblem: 木
words:
  - hanzi: 木偶
    pinyin: mù'ǒu
    pos: [noun]
    glosses: [puppet]
  - hanzi: 破例
    pinyin: pòlì
    pos: [verb]
    glosses: [to make an exception]
  - hanzi: 衰减
    pinyin: shuāijiǎn
    pos: [verb]
    glosses: [to weaken]
  - hanzi: 团伙
    pinyin: tuánhuǒ
    traditional: 團夥
    pos: [noun]
    glosses: [gang]
  - hanzi: 摇摆
    pinyin: yáobǎi
    pos: [verb]
    glosses: [to sway]
  - hanzi: 歹徒
    pinyin: dǎitú
    pos: [noun]
    glosses: [thug]
  - hanzi: 巅峰
    pinyin: diānfēng
    pos: [noun]
    glosses: [pinnacle]
  - hanzi: 沸沸扬扬
    pinyin: fèifèiyángyáng
    pos: [phrase]
    glosses: [causing a great stir]
  - hanzi: 根深蒂固
    pinyin: gēnshēn-dìgù
    pos: [phrase]
    glosses: [deep-rooted]
  - hanzi: 奖赏
    pinyin: jiǎngshǎng
    pos: [verb]
    glosses: [to reward]
  - hanzi: 树梢
    pinyin: shùshāo
    pos: [noun]
    glosses: [treetop]
  - hanzi: 相约
    pinyin: xiāngyuē
    pos: [verb]
    glosses: [to agree to meet]
  - hanzi: 悦耳
    pinyin: yuè'ěr
    pos: [adjective]
    glosses: [pleasant to the ear]
  - hanzi: 赞许
    pinyin: zànxǔ
    pos: [verb]
    glosses: [to approve of]
  - hanzi: 拘束
    pinyin: jūshù
    pos: [verb, adjective]
    glosses: [ill at ease, to restrict]
  - hanzi: 举重
    pinyin: jǔzhòng
    pos: [noun]
    glosses: [weightlifting]
  - hanzi: 流逝
    pinyin: liúshì
    pos: [verb]
    glosses: [to pass (of time)]
  - hanzi: 脉络
    pinyin: màiluò
    pos: [noun]
    glosses: [thread of ideas, network of veins]
  - hanzi: 伤残
    pinyin: shāngcán
    pos: [verb]
    glosses: [to be disabled by injury]
  - hanzi: 羞耻
    pinyin: xiūchǐ
    pos: [adjective]
    glosses: [ashamed]
  - hanzi: 遮盖
    pinyin: zhēgài
    pos: [verb]
    glosses: [to cover over]
  - hanzi: 转悠
    pinyin: zhuànyou
    pos: [verb]
    glosses: [to wander around]
  - hanzi: 砍伐
    pinyin: kǎnfá
    pos: [verb]
    glosses: [to fell trees]
  - hanzi: 连贯
    pinyin: liánguàn
    pos: [verb]
    glosses: [to be coherent]
  - hanzi: 疗养
    pinyin: liáoyǎng
    pos: [verb]
    glosses: [to convalesce]
