title: Advanced words 1726–1750
emblem: 防
words:
  - hanzi: 防卫
    pinyin: fángwèi
    pos: [verb]
    glosses: [to defend, defense]
  - hanzi: 选项
    pinyin: xuǎnxiàng
    pos: [noun]
    glosses: [option]
  - hanzi: 自卫
    pinyin: zìwèi
    pos: [verb]
    glosses: [to defend oneself, self-defense]
  - hanzi: 趁机
    pinyin: chènjī
    pos: [adverb]
    glosses: [seizing the opportunity]
  - hanzi: 分量
    pinyin: fènliàng
    pos: [noun]
    glosses: [weight]
  - hanzi: 惯例
    pinyin: guànlì
    pos: [noun]
    glosses: [usual practice]
  - hanzi: 归纳
    pinyin: guīnà
    pos: [verb]
    glosses: [to sum up]
  - hanzi: 爽
    pinyin: shuǎng
    pos: [adjective]
    glosses: [refreshed, feeling great]
  - hanzi: 安抚
    pinyin: ānfǔ
    pos: [verb]
    glosses: [to pacify]
  - hanzi: 合计
    pinyin: héjì
    pos: [verb]
    glosses: [to total]
  - hanzi: 捅
    pinyin: tǒng
    pos: [verb]
    glosses: [to poke, to stab]
  - hanzi: 悬殊
    pinyin: xuánshū
    pos: [adjective]
    glosses: [widely disparate]
  - hanzi: 依托
    pinyin: yītuō
    pos: [verb]
    glosses: [to rely on]
  - hanzi: 农场
    pinyin: nóngchǎng
    pos: [noun]
    glosses: [farm]
  - hanzi: 胎儿
    pinyin: tāi'ér
    pos: [noun]
    glosses: [fetus]
  - hanzi: 重任
    pinyin: zhòngrèn
    pos: [noun]
    glosses: [important task]
  - hanzi: 承包
    pinyin: chéngbāo
    pos: [verb]
    glosses: [to contract for]
  - hanzi: 神气
    pinyin: shénqì
    pos: [noun, adjective]
    glosses: [spirited, cocky, expression]
  - hanzi: 威风
    pinyin: wēifēng
    pos: [noun, adjective]
    glosses: [awe-inspiring, power and prestige]
  - hanzi: 修养
    pinyin: xiūyǎng
    pos: [noun]
    glosses: [cultivation, good manners]
  - hanzi: 捕食
    pinyin: bǔshí
    pos: [verb]
    glosses: [to prey on]
  - hanzi: 乖
    pinyin: guāi
    pos: [adjective]
    glosses: [well-behaved]
  - hanzi: 比比皆是
    pinyin: bǐbǐ-jiēshì
    pos: [phrase]
    glosses: [to be found everywhere]
  - hanzi: 操心
    pinyin: cāoxīn
    pos: [verb]
    glosses: [to worry about]
  - hanzi: 产权
    pinyin: chǎnquán
    pos: [noun]
    glosses: [property rights]
