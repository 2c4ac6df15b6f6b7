title: Advanced words 1401–1425
emblem: 转
words:
  - hanzi: 转型
    pinyin: zhuǎnxíng
    pos: [verb]
    glosses: [to change to a new model, to transform]
  - hanzi: 保守
    pinyin: bǎoshǒu
    pos: [verb, adjective]
    glosses: [conservative, to keep a secret]
  - hanzi: 历程
    pinyin: lìchéng
    pos: [noun]
    glosses: [course of events]
  - hanzi: 荣获
    pinyin: rónghuò
    pos: [verb]
    glosses: [to have the honor of winning]
  - hanzi: 体质
    pinyin: tǐzhì
    pos: [noun]
    glosses: [physical constitution]
  - hanzi: 脱身
    pinyin: tuōshēn
    pos: [verb]
    glosses: [to get away]
  - hanzi: 一味
    pinyin: yíwèi
    pos: [adverb]
    glosses: [blindly]
  - hanzi: 豹
    pinyin: bào
    pos: [noun]
    glosses: [leopard]
  - hanzi: 长期以来
    pinyin: chángqī yǐlái
    pos: [phrase]
    glosses: [for a long time now]
  - hanzi: 提拔
    pinyin: tíbá
    pos: [verb]
    glosses: [to promote]
  - hanzi: 闪烁
    pinyin: shǎnshuò
    pos: [verb]
    glosses: [to twinkle]
  - hanzi: 山寨
    pinyin: shānzhài
    pos: [noun, adjective]
    glosses: [knockoff, mountain stronghold]
  - hanzi: 问世
    pinyin: wènshì
    pos: [verb]
    glosses: [to come out]
  - hanzi: 无穷
    pinyin: wúqióng
    pos: [verb]
    glosses: [to be infinite]
  - hanzi: 断裂
    pinyin: duànliè
    pos: [verb]
    glosses: [to fracture]
  - hanzi: 风气
    pinyin: fēngqì
    pos: [noun]
    glosses: [prevailing attitudes]
  - hanzi: 驱动
    pinyin: qūdòng
    pos: [verb]
    glosses: [to drive, driver (software)]
  - hanzi: 呻吟
    pinyin: shēnyín
    pos: [verb]
    glosses: [to groan]
  - hanzi: 显赫
    pinyin: xiǎnhè
    pos: [adjective]
    glosses: [illustrious]
  - hanzi: 喜悦
    pinyin: xǐyuè
    pos: [adjective]
    glosses: [joyous]
  - hanzi: 性情
    pinyin: xìngqíng
    pos: [noun]
    glosses: [temperament]
  - hanzi: 举措
    pinyin: jǔcuò
    pos: [noun]
    glosses: [measure, move]
  - hanzi: 事宜
    pinyin: shìyí
    pos: [noun]
    glosses: [matters to arrange]
  - hanzi: 桩
    pinyin: zhuāng
    pos: [noun, measure word]
    glosses: [stake, (measure word for matters)]
  - hanzi: 交叉
    pinyin: jiāochā
    pos: [verb]
    glosses: [to intersect]
