title: Advanced words 2476–2500
emblem: 妥
words:
  - hanzi: 妥善
    pinyin: tuǒshàn
    pos: [adjective]
    glosses: [proper and careful]
  - hanzi: 外貌
    pinyin: wàimào
    pos: [noun]
    glosses: [appearance]
  - hanzi: 不可思议
    pinyin: bùkě-sīyì
    pos: [phrase]
    glosses: [unbelievable, incredible]
  - hanzi: 采矿
    pinyin: cǎikuàng
    pos: [verb]
    glosses: [to mine, mining]
  - hanzi: 疯子
    pinyin: fēngzi
    pos: [noun]
    glosses: [lunatic]
  - hanzi: 粉末
    pinyin: fěnmò
    pos: [noun]
    glosses: [powder]
  - hanzi: 即日
    pinyin: jírì
    pos: [noun]
    glosses: [this very day]
  - hanzi: 内脏
    pinyin: nèizàng
    pos: [noun]
    glosses: [internal organs]
  - hanzi: 遗漏
    pinyin: yílòu
    pos: [verb]
    glosses: [to leave out]
  - hanzi: 弊端
    pinyin: bìduān
    pos: [noun]
    glosses: [drawback, malpractice]
  - hanzi: 拨款
    pinyin: bōkuǎn
    pos: [verb, noun]
    glosses: [to allocate funds, appropriation]
  - hanzi: 进修
    pinyin: jìnxiū
    pos: [verb]
    glosses: [to take further training]
  - hanzi: 良性
    pinyin: liángxìng
    pos: [adjective]
    glosses: [benign, positive]
  - hanzi: 裸露
    pinyin: luǒlù
    pos: [verb]
    glosses: [to be exposed]
  - hanzi: 迷恋
    pinyin: míliàn
    pos: [verb]
    glosses: [to be infatuated with]
  - hanzi: 赎
    pinyin: shú
    pos: [verb]
    glosses: [to redeem]
  - hanzi: 无情
    pinyin: wúqíng
    pos: [adjective]
    glosses: [heartless]
  - hanzi: 悲哀
    pinyin: bēi'āi
    pos: [adjective]
    glosses: [sorrowful]
  - hanzi: 对峙
    pinyin: duìzhì
    pos: [verb]
    glosses: [to be in a standoff]
  - hanzi: 迷惑
    pinyin: míhuò
    pos: [adjective, verb]
    glosses: [puzzled, to mislead]
  - hanzi: 并列
    pinyin: bìngliè
    pos: [verb]
    glosses: [to rank equally]
  - hanzi: 概
    pinyin: gài
    pos: [adverb]
    glosses: [without exception, general]
  - hanzi: 逃亡
    pinyin: táowáng
    pos: [verb]
    glosses: [to be on the run]
  - hanzi: 液晶
    pinyin: yèjīng
    pos: [noun]
    glosses: [liquid crystal]
  - hanzi: 指甲
    pinyin: zhǐjia
    pos: [noun]
    glosses: [fingernail]
