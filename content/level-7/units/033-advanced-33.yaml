title: Advanced words 801–825
emblem: 审
words:
  - hanzi: 审计
    pinyin: shěnjì
    pos: [verb]
    glosses: [to audit, audit]
  - hanzi: 下属
    pinyin: xiàshǔ
    pos: [noun]
    glosses: [subordinate]
  - hanzi: 操纵
    pinyin: cāozòng
    pos: [verb]
    glosses: [to manipulate, to operate]
  - hanzi: 世人
    pinyin: shìrén
    pos: [noun]
    glosses: [people at large]
  - hanzi: 首席
    pinyin: shǒuxí
    pos: [noun, adjective]
    glosses: [chief, seat of honor]
  - hanzi: 主编
    pinyin: zhǔbiān
    pos: [verb, noun]
    glosses: [editor in chief, to edit]
  - hanzi: 耍
    pinyin: shuǎ
    pos: [verb]
    glosses: [to play, to play tricks]
  - hanzi: 纵然
    pinyin: zòngrán
    pos: [conjunction]
    glosses: [even if]
  - hanzi: 风暴
    pinyin: fēngbào
    pos: [noun]
    glosses: [storm]
  - hanzi: 指点
    pinyin: zhǐdiǎn
    pos: [verb]
    glosses: [to give pointers]
  - hanzi: 拌
    pinyin: bàn
    pos: [verb]
    glosses: [to mix]
  - hanzi: 开拓
    pinyin: kāituò
    pos: [verb]
    glosses: [to pioneer]
  - hanzi: 湿地
    pinyin: shīdì
    pos: [noun]
    glosses: [wetland]
  - hanzi: 使命
    pinyin: shǐmìng
    pos: [noun]
    glosses: [mission]
  - hanzi: 董事
    pinyin: dǒngshì
    pos: [noun]
    glosses: [board director]
  - hanzi: 辩
    pinyin: biàn
    pos: [verb]
    glosses: [to argue]
  - hanzi: 电台
    pinyin: diàntái
    pos: [noun]
    glosses: [radio station]
  - hanzi: 供奉
    pinyin: gòngfèng
    pos: [verb, noun]
    glosses: [to enshrine, court performer]
  - hanzi: 腔
    pinyin: qiāng
    pos: [noun]
    glosses: [accent, tune, cavity]
  - hanzi: 掀起
    pinyin: xiānqǐ
    pos: [verb]
    glosses: [to set off, to lift]
  - hanzi: 执法
    pinyin: zhífǎ
    pos: [verb]
    glosses: [to enforce the law, law enforcement]
  - hanzi: 报仇
    pinyin: bàochóu
    pos: [verb]
    glosses: [to take revenge]
  - hanzi: 合乎
    pinyin: héhū
    pos: [verb]
    glosses: [to conform to]
  - hanzi: 低下
    pinyin: dīxià
    pos: [adjective]
    glosses: [low in level or status]
  - hanzi: 判决
    pinyin: pànjué
    pos: [verb]
    glosses: [to pass judgment, verdict]
