title: Advanced words 926–950
emblem: 老
words:
  - hanzi: 老大
    pinyin: lǎodà
    pos: [adjective, adverb]
    glosses: [advanced in years, greatly, eldest child, boss]
  - hanzi: 上空
    pinyin: shàngkōng
    pos: [noun]
    glosses: [the sky overhead]
  - hanzi: 刑事
    pinyin: xíngshì
    pos: [adjective]
    glosses: [criminal (in law)]
  - hanzi: 训
    pinyin: xùn
    pos: [verb]
    glosses: [to lecture, to train]
  - hanzi: 改装
    pinyin: gǎizhuāng
    pos: [verb]
    glosses: [to refit, to modify]
  - hanzi: 同步
    pinyin: tóngbù
    pos: [verb]
    glosses: [to synchronize, synchronous]
  - hanzi: 姜
    pinyin: jiāng
    pos: [noun]
    glosses: [ginger]
  - hanzi: 即可
    pinyin: jíkě
    pos: [verb]
    glosses: [to be all that is needed]
  - hanzi: 进军
    pinyin: jìnjūn
    pos: [verb]
    glosses: [to march into]
  - hanzi: 神圣
    pinyin: shénshèng
    pos: [adjective]
    glosses: [sacred]
  - hanzi: 注视
    pinyin: zhùshì
    pos: [verb]
    glosses: [to watch closely]
  - hanzi: 卧
    pinyin: wò
    pos: [verb]
    glosses: [to lie down]
  - hanzi: 狭窄
    pinyin: xiázhǎi
    pos: [adjective]
    glosses: [narrow]
  - hanzi: 鹰
    pinyin: yīng
    pos: [noun]
    glosses: [eagle, hawk]
  - hanzi: 制止
    pinyin: zhìzhǐ
    pos: [verb]
    glosses: [to put a stop to]
  - hanzi: 子孙
    pinyin: zǐsūn
    pos: [noun]
    glosses: [descendants]
  - hanzi: 壁画
    pinyin: bìhuà
    pos: [noun]
    glosses: [mural]
  - hanzi: 人文
    pinyin: rénwén
    pos: [noun]
    glosses: [humanities, human culture]
  - hanzi: 状元
    pinyin: zhuàngyuan
    pos: [noun]
    glosses: [top scorer in an exam]
  - hanzi: 竭力
    pinyin: jiélì
    pos: [adverb]
    glosses: [with every effort]
  - hanzi: 表态
    pinyin: biǎotài
    pos: [verb]
    glosses: [to state one's position]
  - hanzi: 豪华
    pinyin: háohuá
    pos: [adjective]
    glosses: [luxurious]
  - hanzi: 只管
    pinyin: zhǐguǎn
    pos: [adverb]
    glosses: [by all means, only concerned with]
  - hanzi: 传媒
    pinyin: chuánméi
    pos: [noun]
    glosses: [the media]
  - hanzi: 荒
    pinyin: huāng
    pos: [verb]
    glosses: [to lie waste, to neglect]
