title: Advanced words 2351–2375
emblem: 连
words:
  - hanzi: 连锁
    pinyin: liánsuǒ
    pos: [adjective]
    glosses: [linked in a chain, chain (of stores)]
  - hanzi: 私有
    pinyin: sīyǒu
    pos: [verb]
    glosses: [to be privately owned]
  - hanzi: 依附
    pinyin: yīfù
    pos: [verb]
    glosses: [to attach oneself to]
  - hanzi: 毅然
    pinyin: yìrán
    pos: [adverb]
    glosses: [resolutely]
  - hanzi: 掐
    pinyin: qiā
    pos: [verb]
    glosses: [to pinch]
  - hanzi: 磋商
    pinyin: cuōshāng
    pos: [verb]
    glosses: [to consult, to negotiate]
  - hanzi: 非但
    pinyin: fēidàn
    pos: [conjunction]
    glosses: [not only]
  - hanzi: 巨头
    pinyin: jùtóu
    pos: [noun]
    glosses: [magnate, industry giant]
  - hanzi: 烹饪
    pinyin: pēngrèn
    pos: [verb]
    glosses: [to cook, cooking]
  - hanzi: 容许
    pinyin: róngxǔ
    pos: [verb]
    glosses: [to permit]
  - hanzi: 奢侈
    pinyin: shēchǐ
    pos: [adjective]
    glosses: [extravagant, luxurious]
  - hanzi: 脱落
    pinyin: tuōluò
    pos: [verb]
    glosses: [to fall off]
  - hanzi: 振奋
    pinyin: zhènfèn
    pos: [adjective, verb]
    glosses: [inspired, to inspire]
  - hanzi: 恶性
    pinyin: èxìng
    pos: [adjective]
    glosses: [malignant, vicious]
  - hanzi: 贯穿
    pinyin: guànchuān
    pos: [verb]
    glosses: [to run through]
  - hanzi: 槐树
    pinyin: huáishù
    pos: [noun]
    glosses: [pagoda tree, locust tree]
  - hanzi: 裸
    pinyin: luǒ
    pos: [verb]
    glosses: [to be bare]
  - hanzi: 抨击
    pinyin: pēngjī
    pos: [verb]
    glosses: [to attack in words]
  - hanzi: 全方位
    pinyin: quánfāngwèi
    pos: [noun]
    glosses: [all-around coverage]
  - hanzi: 深沉
    pinyin: shēnchén
    pos: [adjective]
    glosses: [deep, reserved]
  - hanzi: 瘫痪
    pinyin: tānhuàn
    pos: [verb]
    glosses: [to be paralyzed, to come to a standstill]
  - hanzi: 暨
    pinyin: jì
    pos: [conjunction]
    glosses: [and (in formal titles)]
  - hanzi: 异议
    pinyin: yìyì
    pos: [noun]
    glosses: [objection]
  - hanzi: 结识
    pinyin: jiéshí
    pos: [verb]
    glosses: [to get to know]
  - hanzi: 眯
    pinyin: mī
    pos: [verb]
    glosses: [to squint, to nap]
