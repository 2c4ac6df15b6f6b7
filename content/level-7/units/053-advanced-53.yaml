title: Advanced words 1301–1325
emblem: 实
words:
  - hanzi: 实物
    pinyin: shíwù
    pos: [noun]
    glosses: [actual object]
  - hanzi: 名副其实
    pinyin: míngfùqíshí
    pos: [phrase]
    glosses: [to live up to the name]
  - hanzi: 加之
    pinyin: jiāzhī
    pos: [conjunction]
    glosses: [moreover]
  - hanzi: 铸造
    pinyin: zhùzào
    pos: [verb]
    glosses: [to cast (metal)]
  - hanzi: 报酬
    pinyin: bàochou
    pos: [noun]
    glosses: [pay, reward]
  - hanzi: 动摇
    pinyin: dòngyáo
    pos: [adjective, verb]
    glosses: [to waver, irresolute]
  - hanzi: 会场
    pinyin: huìchǎng
    pos: [noun]
    glosses: [meeting venue]
  - hanzi: 天赋
    pinyin: tiānfù
    pos: [verb, noun]
    glosses: [talent, to be endowed by nature]
  - hanzi: 眼色
    pinyin: yǎnsè
    pos: [noun]
    glosses: [meaningful glance]
  - hanzi: 讽刺
    pinyin: fěngcì
    pos: [verb]
    glosses: [to satirize, irony, sarcasm]
  - hanzi: 修正
    pinyin: xiūzhèng
    pos: [verb]
    glosses: [to amend]
  - hanzi: 后裔
    pinyin: hòuyì
    pos: [noun]
    glosses: [descendant]
  - hanzi: 堆积
    pinyin: duījī
    pos: [verb]
    glosses: [to pile up]
  - hanzi: 介于
    pinyin: jièyú
    pos: [verb]
    glosses: [to lie between]
  - hanzi: 索性
    pinyin: suǒxìng
    pos: [adverb]
    glosses: [might as well]
  - hanzi: 本性
    pinyin: běnxìng
    pos: [noun]
    glosses: [innate nature]
  - hanzi: 拣
    pinyin: jiǎn
    pos: [verb]
    glosses: [to pick out]
  - hanzi: 获悉
    pinyin: huòxī
    pos: [verb]
    glosses: [to learn of]
  - hanzi: 雄伟
    pinyin: xióngwěi
    pos: [adjective]
    glosses: [majestic]
  - hanzi: 世间
    pinyin: shìjiān
    pos: [noun]
    glosses: [the world]
  - hanzi: 肌肤
    pinyin: jīfū
    pos: [noun]
    glosses: [skin]
  - hanzi: 衰落
    pinyin: shuāiluò
    pos: [verb]
    glosses: [to decline]
  - hanzi: 数码
    pinyin: shùmǎ
    pos: [adjective]
    glosses: [digital]
  - hanzi: 万分
    pinyin: wànfēn
    pos: [adverb]
    glosses: [extremely]
  - hanzi: 分割
    pinyin: fēngē
    pos: [verb]
    glosses: [to split up]
