title: Advanced words 4501–4525
emblem: 哺
words:
  - hanzi: 哺乳
    pinyin: bǔrǔ
    pos: [verb]
    glosses: [to breastfeed]
  - hanzi: 丢弃
    pinyin: diūqì
    pos: [verb]
    glosses: [to discard]
  - hanzi: 风趣
    pinyin: fēngqù
    pos: [adjective]
    glosses: [witty]
  - hanzi: 丰硕
    pinyin: fēngshuò
    pos: [adjective]
    glosses: [rich (of results)]
  - hanzi: 亏待
    pinyin: kuīdài
    pos: [verb]
    glosses: [to treat unfairly]
  - hanzi: 陶冶
    pinyin: táoyě
    pos: [verb]
    glosses: [to cultivate (character)]
  - hanzi: 外币
    pinyin: wàibì
    pos: [noun]
    glosses: [foreign currency]
  - hanzi: 小费
    pinyin: xiǎofèi
    pos: [noun]
    glosses: [tip, gratuity]
  - hanzi: 消磨
    pinyin: xiāomó
    pos: [verb]
    glosses: [to while away, to wear down]
  - hanzi: 症结
    pinyin: zhēngjié
    pos: [noun]
    glosses: [crux]
  - hanzi: 籽
    pinyin: zǐ
    pos: [noun]
    glosses: [seed]
  - hanzi: 霸占
    pinyin: bàzhàn
    pos: [verb]
    glosses: [to seize by force]
  - hanzi: 催眠
    pinyin: cuīmián
    pos: [verb]
    glosses: [to hypnotize, to lull to sleep, hypnosis]
  - hanzi: 可悲
    pinyin: kěbēi
    pos: [adjective]
    glosses: [lamentable]
  - hanzi: 文雅
    pinyin: wényǎ
    pos: [adjective]
    glosses: [refined]
  - hanzi: 污秽
    pinyin: wūhuì
    pos: [adjective, noun]
    glosses: [filthy, filth]
  - hanzi: 有条不紊
    pinyin: yǒutiáo-bùwěn
    pos: [phrase]
    glosses: [methodical]
  - hanzi: 源远流长
    pinyin: yuányuǎn-liúcháng
    pos: [phrase]
    glosses: [to have a long history]
  - hanzi: 磁铁
    pinyin: cítiě
    pos: [noun]
    glosses: [magnet]
  - hanzi: 搭档
    pinyin: dādàng
    pos: [verb, noun]
    glosses: [partner, to team up]
  - hanzi: 津津有味
    pinyin: jīnjīn-yǒuwèi
    pos: [phrase]
    glosses: [with relish]
  - hanzi: 算账
    pinyin: suànzhàng
    pos: [verb]
    glosses: [to do accounts, to get even]
  - hanzi: 酗酒
    pinyin: xùjiǔ
    pos: [verb]
    glosses: [to drink heavily, alcohol abuse]
  - hanzi: 韵味
    pinyin: yùnwèi
    pos: [noun]
    glosses: [lingering charm]
  - hanzi: 猖狂
    pinyin: chāngkuáng
    pos: [adjective]
    glosses: [brazen]
