title: Advanced words 3276–3300
emblem: 意
words:
  - hanzi: 意料
    pinyin: yìliào
    pos: [verb]
    glosses: [to expect]
  - hanzi: 寓意
    pinyin: yùyì
    pos: [noun]
    glosses: [implied meaning]
  - hanzi: 捕获
    pinyin: bǔhuò
    pos: [verb]
    glosses: [to capture]
  - hanzi: 过关
    pinyin: guòguān
    pos: [verb]
    glosses: [to pass a test]
  - hanzi: 兼容
    pinyin: jiānróng
    pos: [verb]
    glosses: [to be compatible, compatibility]
  - hanzi: 屡屡
    pinyin: lǚlǚ
    pos: [adverb]
    glosses: [again and again]
  - hanzi: 扭头
    pinyin: niǔtóu
    pos: [verb]
    glosses: [to turn one's head]
  - hanzi: 清静
    pinyin: qīngjìng
    pos: [adjective]
    glosses: [quiet]
  - hanzi: 绅士
    pinyin: shēnshì
    pos: [noun, adjective]
    glosses: [gentleman, gentlemanly]
  - hanzi: 转达
    pinyin: zhuǎndá
    pos: [verb]
    glosses: [to pass on a message]
  - hanzi: 芭蕾
    pinyin: bālěi
    pos: [noun]
    glosses: [ballet]
  - hanzi: 插手
    pinyin: chāshǒu
    pos: [verb]
    glosses: [to meddle]
  - hanzi: 成天
    pinyin: chéngtiān
    pos: [adverb]
    glosses: [all day long]
  - hanzi: 此起彼伏
    pinyin: cǐqǐ-bǐfú
    pos: [phrase]
    glosses: [rising one after another]
  - hanzi: 敬畏
    pinyin: jìngwèi
    pos: [verb]
    glosses: [to hold in awe]
  - hanzi: 紧缩
    pinyin: jǐnsuō
    pos: [verb]
    glosses: [to tighten, to cut back]
  - hanzi: 麻痹
    pinyin: mábì
    pos: [verb, adjective]
    glosses: [to paralyze, off guard]
  - hanzi: 前程
    pinyin: qiánchéng
    pos: [noun]
    glosses: [future prospects]
  - hanzi: 先例
    pinyin: xiānlì
    pos: [noun]
    glosses: [precedent]
  - hanzi: 展望
    pinyin: zhǎnwàng
    pos: [verb]
    glosses: [to look ahead]
  - hanzi: 古董
    pinyin: gǔdǒng
    pos: [noun]
    glosses: [antique]
  - hanzi: 减免
    pinyin: jiǎnmiǎn
    pos: [verb]
    glosses: [to reduce or waive]
  - hanzi: 拼搏
    pinyin: pīnbó
    pos: [verb]
    glosses: [to strive with all one's might]
  - hanzi: 估算
    pinyin: gūsuàn
    pos: [verb]
    glosses: [to estimate]
  - hanzi: 评判
    pinyin: píngpàn
    pos: [verb]
    glosses: [to judge]
