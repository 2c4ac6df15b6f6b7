title: Advanced words 476–500
emblem: 脱
words:
  - hanzi: 脱离
    pinyin: tuōlí
    pos: [verb]
    glosses: [to break away from]
  - hanzi: 老人家
    pinyin: lǎorenjia
    pos: [noun]
    glosses: [(respectful term for an old person)]
  - hanzi: 勾
    pinyin: gōu
    pos: [verb]
    glosses: [to check off, to evoke]
  - hanzi: 会谈
    pinyin: huìtán
    pos: [verb]
    glosses: [to hold talks]
  - hanzi: 草案
    pinyin: cǎo'àn
    pos: [noun]
    glosses: [draft of a law or plan]
  - hanzi: 愣
    pinyin: lèng
    pos: [verb, adjective, adverb]
    glosses: [to be stunned, rash, stubbornly]
  - hanzi: 生效
    pinyin: shēngxiào
    pos: [verb]
    glosses: [to come into force]
  - hanzi: 打
    sense: 2
    pinyin: dǎ
    pos: [preposition]
    glosses: [from, since]
  - hanzi: 灌
    pinyin: guàn
    pos: [verb]
    glosses: [to pour in, to irrigate]
  - hanzi: 盼
    pinyin: pàn
    pos: [verb]
    glosses: [to long for]
  - hanzi: 润
    pinyin: rùn
    pos: [verb, adjective]
    glosses: [to moisten, sleek]
  - hanzi: 垄断
    pinyin: lǒngduàn
    pos: [verb]
    glosses: [to monopolize, monopoly]
  - hanzi: 捏
    pinyin: niē
    pos: [verb]
    glosses: [to pinch, to mold]
  - hanzi: 直径
    pinyin: zhíjìng
    pos: [noun]
    glosses: [diameter]
  - hanzi: 凶
    pinyin: xiōng
    pos: [adjective]
    glosses: [fierce, ominous]
  - hanzi: 宏观
    pinyin: hóngguān
    pos: [adjective]
    glosses: [macro-level]
  - hanzi: 消
    pinyin: xiāo
    pos: [verb]
    glosses: [to disappear, to dispel]
  - hanzi: 名义
    pinyin: míngyì
    pos: [noun]
    glosses: [name in which one acts]
  - hanzi: 格局
    pinyin: géjú
    pos: [noun]
    glosses: [pattern, breadth of vision]
  - hanzi: 一手
    pinyin: yìshǒu
    pos: [noun, adverb]
    glosses: [single-handedly, skill]
  - hanzi: 扬
    pinyin: yáng
    pos: [verb]
    glosses: [to raise, to spread]
  - hanzi: 饶
    pinyin: ráo
    pos: [verb]
    glosses: [to spare]
  - hanzi: 动员
    pinyin: dòngyuán
    pos: [verb]
    glosses: [to mobilize]
  - hanzi: 佳肴
    pinyin: jiāyáo
    pos: [noun]
    glosses: [delicacy]
  - hanzi: 派遣
    pinyin: pàiqiǎn
    pos: [verb]
    glosses: [to dispatch]
