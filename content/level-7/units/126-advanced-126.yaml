title: Advanced words 3126–3150
emblem: 顺
words:
  - hanzi: 顺势
    pinyin: shùnshì
    pos: [adverb]
    glosses: [taking advantage of the situation]
  - hanzi: 下场
    pinyin: xiàchǎng
    pos: [noun]
    glosses: [bad end]
  - hanzi: 显而易见
    pinyin: xiǎn'éryìjiàn
    pos: [phrase]
    glosses: [obvious]
  - hanzi: 含蓄
    pinyin: hánxù
    pos: [verb, adjective]
    glosses: [reserved, implicit, to contain]
  - hanzi: 清单
    pinyin: qīngdān
    pos: [noun]
    glosses: [detailed list]
  - hanzi: 如意
    pinyin: rúyì
    pos: [verb, noun]
    glosses: [to be as one wishes, good-luck scepter]
  - hanzi: 撒谎
    pinyin: sāhuǎng
    pos: [verb]
    glosses: [to tell a lie]
  - hanzi: 争辩
    pinyin: zhēngbiàn
    pos: [verb]
    glosses: [to argue]
  - hanzi: 出头
    pinyin: chūtóu
    pos: [verb]
    glosses: [to get ahead, to be a little over]
  - hanzi: 风浪
    pinyin: fēnglàng
    pos: [noun]
    glosses: [stormy waves, hardships]
  - hanzi: 遗忘
    pinyin: yíwàng
    pos: [verb]
    glosses: [to forget]
  - hanzi: 执意
    pinyin: zhíyì
    pos: [adverb]
    glosses: [insistently]
  - hanzi: 超前
    pinyin: chāoqián
    pos: [adjective, verb]
    glosses: [ahead of its time, to surpass predecessors]
  - hanzi: 风景线
    pinyin: fēngjǐngxiàn
    pos: [noun]
    glosses: [scenic sight]
  - hanzi: 化验
    pinyin: huàyàn
    pos: [verb]
    glosses: [to do a lab test]
  - hanzi: 间隙
    pinyin: jiànxì
    pos: [noun]
    glosses: [gap, interval]
  - hanzi: 警报
    pinyin: jǐngbào
    pos: [noun]
    glosses: [alarm]
  - hanzi: 牌照
    pinyin: páizhào
    pos: [noun]
    glosses: [license plate, license]
  - hanzi: 衍生
    pinyin: yǎnshēng
    pos: [verb]
    glosses: [to derive]
  - hanzi: 陨石
    pinyin: yǔnshí
    pos: [noun]
    glosses: [meteorite]
  - hanzi: 正气
    pinyin: zhèngqì
    pos: [noun]
    glosses: [moral integrity]
  - hanzi: 从头
    pinyin: cóngtóu
    pos: [adverb]
    glosses: [from the beginning]
  - hanzi: 核实
    pinyin: héshí
    pos: [verb]
    glosses: [to verify]
  - hanzi: 凭证
    pinyin: píngzhèng
    pos: [noun]
    glosses: [voucher, proof]
  - hanzi: 天性
    pinyin: tiānxìng
    pos: [noun]
    glosses: [natural disposition]
