title: Advanced words 851–875
emblem: 钙
words:
  - hanzi: 钙
    pinyin: gài
    pos: [noun]
    glosses: [calcium]
  - hanzi: 刊物
    pinyin: kānwù
    pos: [noun]
    glosses: [periodical]
  - hanzi: 神仙
    pinyin: shénxiān
    pos: [noun]
    glosses: [immortal]
  - hanzi: 追赶
    pinyin: zhuīgǎn
    pos: [verb]
    glosses: [to chase after]
  - hanzi: 俘虏
    pinyin: fúlǔ
    pos: [verb, noun]
    glosses: [captive, to take prisoner]
  - hanzi: 上司
    pinyin: shàngsi
    pos: [noun]
    glosses: [boss]
  - hanzi: 早年
    pinyin: zǎonián
    pos: [noun]
    glosses: [early years]
  - hanzi: 致富
    pinyin: zhìfù
    pos: [verb]
    glosses: [to become rich]
  - hanzi: 嚷
    pinyin: rǎng
    pos: [verb]
    glosses: [to yell]
  - hanzi: 种族
    pinyin: zhǒngzú
    pos: [noun]
    glosses: [race]
  - hanzi: 当事人
    pinyin: dāngshìrén
    pos: [noun]
    glosses: [party concerned]
  - hanzi: 织
    pinyin: zhī
    pos: [verb]
    glosses: [to weave, to knit]
  - hanzi: 扒
    pinyin: bā
    pos: [verb]
    glosses: [to cling to, to dig up]
  - hanzi: 艾滋病
    pinyin: àizībìng
    pos: [noun]
    glosses: [AIDS]
  - hanzi: 试点
    pinyin: shìdiǎn
    pos: [verb, noun]
    glosses: [to run a pilot, pilot site]
  - hanzi: 办学
    pinyin: bànxué
    pos: [verb]
    glosses: [to run a school]
  - hanzi: 解除
    pinyin: jiěchú
    pos: [verb]
    glosses: [to lift, to terminate]
  - hanzi: 子弹
    pinyin: zǐdàn
    pos: [noun]
    glosses: [bullet]
  - hanzi: 起伏
    pinyin: qǐfú
    pos: [verb]
    glosses: [to rise and fall]
  - hanzi: 下达
    pinyin: xiàdá
    pos: [verb]
    glosses: [to issue orders]
  - hanzi: 窜
    pinyin: cuàn
    pos: [verb]
    glosses: [to scurry]
  - hanzi: 首脑
    pinyin: shǒunǎo
    pos: [noun]
    glosses: [head of government]
  - hanzi: 来回
    pinyin: láihuí
    pos: [verb, noun, adverb]
    glosses: [back and forth, round trip, to go and return]
  - hanzi: 削弱
    pinyin: xuēruò
    pos: [verb]
    glosses: [to weaken]
  - hanzi: 太平
    pinyin: tàipíng
    pos: [adjective]
    glosses: [peaceful]
