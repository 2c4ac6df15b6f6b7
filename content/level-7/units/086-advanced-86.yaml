title: Advanced words 2126–2150
emblem: 挠
words:
  - hanzi: 挠
    pinyin: náo
    pos: [verb]
    glosses: [to scratch]
  - hanzi: 贮藏
    pinyin: zhùcáng
    pos: [verb]
    glosses: [to store]
  - hanzi: 保姆
    pinyin: bǎomǔ
    pos: [noun]
    glosses: [nanny, housekeeper]
  - hanzi: 价值观
    pinyin: jiàzhíguān
    pos: [noun]
    glosses: [values]
  - hanzi: 解剖
    pinyin: jiěpōu
    pos: [verb]
    glosses: [to dissect, anatomy]
  - hanzi: 时而
    pinyin: shí'ér
    pos: [adverb]
    glosses: [from time to time]
  - hanzi: 烹调
    pinyin: pēngtiáo
    pos: [verb]
    glosses: [to cook dishes]
  - hanzi: 庸俗
    pinyin: yōngsú
    pos: [adjective]
    glosses: [vulgar]
  - hanzi: 过往
    pinyin: guòwǎng
    pos: [verb, noun]
    glosses: [to come and go, the past]
  - hanzi: 缴纳
    pinyin: jiǎonà
    pos: [verb]
    glosses: [to pay (taxes or dues)]
  - hanzi: 退却
    pinyin: tuìquè
    pos: [verb]
    glosses: [to fall back]
  - hanzi: 正宗
    pinyin: zhèngzōng
    pos: [noun, adjective]
    glosses: [authentic, orthodox school]
  - hanzi: 担当
    pinyin: dāndāng
    pos: [verb]
    glosses: [to take responsibility for]
  - hanzi: 苦恼
    pinyin: kǔnǎo
    pos: [adjective]
    glosses: [distressed]
  - hanzi: 反感
    pinyin: fǎngǎn
    pos: [noun, adjective]
    glosses: [aversion, averse]
  - hanzi: 光滑
    pinyin: guānghuá
    pos: [adjective]
    glosses: [smooth]
  - hanzi: 举止
    pinyin: jǔzhǐ
    pos: [noun]
    glosses: [bearing, manners]
  - hanzi: 升值
    pinyin: shēngzhí
    pos: [verb]
    glosses: [to rise in value, to appreciate]
  - hanzi: 物种
    pinyin: wùzhǒng
    pos: [noun]
    glosses: [species]
  - hanzi: 裁员
    pinyin: cáiyuán
    pos: [verb]
    glosses: [to lay off staff, layoff]
  - hanzi: 无耻
    pinyin: wúchǐ
    pos: [adjective]
    glosses: [shameless]
  - hanzi: 油漆
    pinyin: yóuqī
    pos: [noun, verb]
    glosses: [paint, to paint]
  - hanzi: 纵深
    pinyin: zòngshēn
    pos: [noun]
    glosses: [depth]
  - hanzi: 反响
    pinyin: fǎnxiǎng
    pos: [noun]
    glosses: [public response]
  - hanzi: 温差
    pinyin: wēnchà
    pos: [noun]
    glosses: [temperature difference]
