title: Advanced words 2376–2400
emblem: 字
words:
  - hanzi: 字迹
    pinyin: zìjì
    pos: [noun]
    glosses: [handwriting]
  - hanzi: 饱和
    pinyin: bǎohé
    pos: [verb]
    glosses: [to be saturated]
  - hanzi: 海滩
    pinyin: hǎitān
    pos: [noun]
    glosses: [beach]
  - hanzi: 往常
    pinyin: wǎngcháng
    pos: [noun]
    glosses: [usual times in the past]
  - hanzi: 嗅
    pinyin: xiù
    pos: [verb]
    glosses: [to sniff]
  - hanzi: 乐意
    pinyin: lèyì
    pos: [verb, adjective]
    glosses: [to be willing, pleased]
  - hanzi: 统统
    pinyin: tǒngtǒng
    pos: [adverb]
    glosses: [entirely]
  - hanzi: 膝盖
    pinyin: xīgài
    pos: [noun]
    glosses: [knee]
  - hanzi: 虚弱
    pinyin: xūruò
    pos: [adjective]
    glosses: [frail]
  - hanzi: 但愿
    pinyin: dànyuàn
    pos: [verb]
    glosses: [to hope, if only]
  - hanzi: 动脉
    pinyin: dòngmài
    pos: [noun]
    glosses: [artery]
  - hanzi: 踪迹
    pinyin: zōngjì
    pos: [noun]
    glosses: [trace]
  - hanzi: 顾虑
    pinyin: gùlǜ
    pos: [verb, noun]
    glosses: [misgivings, to worry about]
  - hanzi: 牡丹
    pinyin: mǔdan
    pos: [noun]
    glosses: [peony]
  - hanzi: 文凭
    pinyin: wénpíng
    pos: [noun]
    glosses: [diploma]
  - hanzi: 曙光
    pinyin: shǔguāng
    pos: [noun]
    glosses: [first light of dawn]
  - hanzi: 星级
    pinyin: xīngjí
    pos: [noun, adjective]
    glosses: [star rating, top-rated]
  - hanzi: 与否
    pinyin: yǔ fǒu
    pos: [phrase]
    glosses: [or not]
  - hanzi: 震荡
    pinyin: zhèndàng
    pos: [verb]
    glosses: [to shake, to fluctuate]
  - hanzi: 自如
    pinyin: zìrú
    pos: [adjective]
    glosses: [with ease]
  - hanzi: 接纳
    pinyin: jiēnà
    pos: [verb]
    glosses: [to admit, to accept]
  - hanzi: 虚拟
    pinyin: xūnǐ
    pos: [verb, adjective]
    glosses: [virtual, to invent]
  - hanzi: 不妙
    pinyin: búmiào
    pos: [adjective]
    glosses: [not looking good]
  - hanzi: 孵化
    pinyin: fūhuà
    pos: [verb]
    glosses: [to hatch, to incubate]
  - hanzi: 源泉
    pinyin: yuánquán
    pos: [noun]
    glosses: [source]
