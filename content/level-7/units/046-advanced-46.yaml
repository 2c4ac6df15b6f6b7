title: Advanced words 1126–1150
emblem: 预
words:
  - hanzi: 预备
    pinyin: yùbèi
    pos: [verb]
    glosses: [to prepare]
  - hanzi: 撕
    pinyin: sī
    pos: [verb]
    glosses: [to tear]
  - hanzi: 交代
    pinyin: jiāodài
    pos: [verb]
    glosses: [to give instructions, to account for, to confess]
  - hanzi: 交付
    pinyin: jiāofù
    pos: [verb]
    glosses: [to deliver, to pay]
  - hanzi: 秀丽
    pinyin: xiùlì
    pos: [adjective]
    glosses: [beautiful]
  - hanzi: 发觉
    pinyin: fājué
    pos: [verb]
    glosses: [to become aware]
  - hanzi: 苦笑
    pinyin: kǔxiào
    pos: [verb]
    glosses: [to smile wryly]
  - hanzi: 心意
    pinyin: xīnyì
    pos: [noun]
    glosses: [kind regard, intention]
  - hanzi: 汇集
    pinyin: huìjí
    traditional: 匯集
    pos: [verb]
    glosses: [to collect together]
  - hanzi: 极力
    pinyin: jílì
    pos: [adverb]
    glosses: [as hard as one can]
  - hanzi: 龟
    pinyin: guī
    pos: [noun]
    glosses: [turtle]
  - hanzi: 图形
    pinyin: túxíng
    pos: [noun]
    glosses: [figure, graphic]
  - hanzi: 焦急
    pinyin: jiāojí
    pos: [adjective]
    glosses: [anxious]
  - hanzi: 憋
    pinyin: biē
    pos: [verb, adjective]
    glosses: [to hold back, stifled]
  - hanzi: 黄昏
    pinyin: huánghūn
    pos: [noun]
    glosses: [dusk]
  - hanzi: 峡谷
    pinyin: xiágǔ
    pos: [noun]
    glosses: [canyon]
  - hanzi: 示意
    pinyin: shìyì
    pos: [verb]
    glosses: [to signal]
  - hanzi: 走私
    pinyin: zǒusī
    pos: [verb]
    glosses: [to smuggle, smuggling]
  - hanzi: 琢磨
    pinyin: zuómo
    pos: [verb]
    glosses: [to think over]
  - hanzi: 痰
    pinyin: tán
    pos: [noun]
    glosses: [phlegm]
  - hanzi: 周转
    pinyin: zhōuzhuǎn
    pos: [verb]
    glosses: [to circulate funds]
  - hanzi: 崩溃
    pinyin: bēngkuì
    pos: [verb]
    glosses: [to collapse, to break down]
  - hanzi: 警惕
    pinyin: jǐngtì
    pos: [verb]
    glosses: [to be vigilant]
  - hanzi: 宣读
    pinyin: xuāndú
    pos: [verb]
    glosses: [to read out]
  - hanzi: 丛
    pinyin: cóng
    pos: [measure word]
    glosses: [clump]
