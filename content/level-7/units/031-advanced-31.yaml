title: Advanced words 751–775
emblem: 储
words:
  - hanzi: 储备
    pinyin: chǔbèi
    pos: [verb, noun]
    glosses: [to stockpile, reserves]
  - hanzi: 武力
    pinyin: wǔlì
    pos: [noun]
    glosses: [military force]
  - hanzi: 鸣
    pinyin: míng
    pos: [verb]
    glosses: [to chirp, to sound]
  - hanzi: 皱
    pinyin: zhòu
    pos: [noun, verb]
    glosses: [to wrinkle, crease]
  - hanzi: 再度
    pinyin: zàidù
    pos: [adverb]
    glosses: [once again]
  - hanzi: 分明
    pinyin: fēnmíng
    pos: [adjective, adverb]
    glosses: [distinct, clearly]
  - hanzi: 阶层
    pinyin: jiēcéng
    pos: [noun]
    glosses: [social stratum]
  - hanzi: 设法
    pinyin: shèfǎ
    pos: [verb]
    glosses: [to find a way]
  - hanzi: 专制
    pinyin: zhuānzhì
    pos: [verb, adjective]
    glosses: [autocratic, to rule autocratically]
  - hanzi: 可不是
    pinyin: kěbúshi
    pos: [adverb]
    glosses: [exactly, you said it]
  - hanzi: 运作
    pinyin: yùnzuò
    pos: [verb]
    glosses: [to operate]
  - hanzi: 罩
    pinyin: zhào
    pos: [verb, noun]
    glosses: [to cover, cover]
  - hanzi: 嘴唇
    pinyin: zuǐchún
    pos: [noun]
    glosses: [lip]
  - hanzi: 寻常
    pinyin: xúncháng
    pos: [adjective]
    glosses: [ordinary]
  - hanzi: 地下水
    pinyin: dìxiàshuǐ
    pos: [noun]
    glosses: [groundwater]
  - hanzi: 墨
    pinyin: mò
    pos: [noun]
    glosses: [ink]
  - hanzi: 严峻
    pinyin: yánjùn
    pos: [adjective]
    glosses: [grim]
  - hanzi: 着手
    pinyin: zhuóshǒu
    pos: [verb]
    glosses: [to set about]
  - hanzi: 炸弹
    pinyin: zhàdàn
    pos: [noun]
    glosses: [bomb]
  - hanzi: 出任
    pinyin: chūrèn
    pos: [verb]
    glosses: [to take up a post]
  - hanzi: 联络
    pinyin: liánluò
    pos: [verb]
    glosses: [to contact]
  - hanzi: 熬
    pinyin: áo
    pos: [verb]
    glosses: [to simmer, to hold out]
  - hanzi: 瀑布
    pinyin: pùbù
    pos: [noun]
    glosses: [waterfall]
  - hanzi: 辉煌
    pinyin: huīhuáng
    pos: [adjective]
    glosses: [glorious]
  - hanzi: 水晶
    pinyin: shuǐjīng
    pos: [noun]
    glosses: [crystal]
