title: Advanced words 1701–1725
emblem: 唯
words:
  - hanzi: 唯有
    pinyin: wéiyǒu
    pos: [conjunction, adverb]
    glosses: [only, only if]
  - hanzi: 并肩
    pinyin: bìngjiān
    pos: [verb, adverb]
    glosses: [side by side, to stand shoulder to shoulder]
  - hanzi: 驻足
    pinyin: zhùzú
    pos: [verb]
    glosses: [to stop walking]
  - hanzi: 除外
    pinyin: chúwài
    pos: [verb]
    glosses: [to be excluded]
  - hanzi: 无从
    pinyin: wúcóng
    pos: [adverb]
    glosses: [having no way to]
  - hanzi: 镶
    pinyin: xiāng
    pos: [verb]
    glosses: [to inlay]
  - hanzi: 相识
    pinyin: xiāngshí
    pos: [verb, noun]
    glosses: [to be acquainted, acquaintance]
  - hanzi: 轻型
    pinyin: qīngxíng
    pos: [adjective]
    glosses: [lightweight]
  - hanzi: 贪污
    pinyin: tānwū
    pos: [verb]
    glosses: [to embezzle, corruption]
  - hanzi: 哑
    pinyin: yǎ
    pos: [adjective]
    glosses: [mute, hoarse]
  - hanzi: 归属
    pinyin: guīshǔ
    pos: [verb]
    glosses: [to belong to]
  - hanzi: 镇定
    pinyin: zhèndìng
    pos: [adjective, verb]
    glosses: [composed, to calm]
  - hanzi: 繁多
    pinyin: fánduō
    pos: [adjective]
    glosses: [numerous]
  - hanzi: 纠缠
    pinyin: jiūchán
    pos: [verb]
    glosses: [to pester, to get entangled]
  - hanzi: 追溯
    pinyin: zhuīsù
    pos: [verb]
    glosses: [to trace back]
  - hanzi: 解体
    pinyin: jiětǐ
    pos: [verb]
    glosses: [to disintegrate]
  - hanzi: 胜负
    pinyin: shèngfù
    pos: [noun]
    glosses: [victory or defeat]
  - hanzi: 衣裳
    pinyin: yīshang
    pos: [noun]
    glosses: [clothes]
  - hanzi: 元首
    pinyin: yuánshǒu
    pos: [noun]
    glosses: [head of state]
  - hanzi: 整治
    pinyin: zhěngzhì
    pos: [verb]
    glosses: [to clean up and improve]
  - hanzi: 胡乱
    pinyin: húluàn
    pos: [adverb]
    glosses: [carelessly, at random]
  - hanzi: 炸药
    pinyin: zhàyào
    pos: [noun]
    glosses: [explosive]
  - hanzi: 半径
    pinyin: bànjìng
    pos: [noun]
    glosses: [radius]
  - hanzi: 信贷
    pinyin: xìndài
    pos: [noun]
    glosses: [bank credit]
  - hanzi: 伤势
    pinyin: shāngshì
    pos: [noun]
    glosses: [condition of an injury]
