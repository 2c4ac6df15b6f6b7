title: Advanced words 2651–2675
emblem: 不
words:
  - hanzi: 不予
    pinyin: bù yǔ
    pos: [phrase]
    glosses: [to refuse to grant]
  - hanzi: 澄清
    pinyin: chéngqīng
    pos: [adjective, verb]
    glosses: [to clarify, clear]
  - hanzi: 急促
    pinyin: jícù
    pos: [adjective]
    glosses: [rapid, hurried]
  - hanzi: 追随
    pinyin: zhuīsuí
    pos: [verb]
    glosses: [to follow]
  - hanzi: 版权
    pinyin: bǎnquán
    pos: [noun]
    glosses: [copyright]
  - hanzi: 攻读
    pinyin: gōngdú
    pos: [verb]
    glosses: [to study for a degree]
  - hanzi: 考查
    pinyin: kǎochá
    pos: [verb]
    glosses: [to assess]
  - hanzi: 设定
    pinyin: shèdìng
    pos: [verb]
    glosses: [to set]
  - hanzi: 误差
    pinyin: wùchā
    pos: [noun]
    glosses: [margin of error]
  - hanzi: 中立
    pinyin: zhōnglì
    pos: [verb]
    glosses: [to be neutral, neutrality]
  - hanzi: 编织
    pinyin: biānzhī
    pos: [verb]
    glosses: [to knit, to weave]
  - hanzi: 清脆
    pinyin: qīngcuì
    pos: [adjective]
    glosses: [clear and crisp]
  - hanzi: 并购
    pinyin: bìnggòu
    pos: [verb]
    glosses: [to merge and acquire, mergers and acquisitions]
  - hanzi: 风貌
    pinyin: fēngmào
    pos: [noun]
    glosses: [style and features]
  - hanzi: 折射
    pinyin: zhéshè
    pos: [verb]
    glosses: [to refract, to reflect]
  - hanzi: 传记
    pinyin: zhuànjì
    pos: [noun]
    glosses: [biography]
  - hanzi: 专职
    pinyin: zhuānzhí
    pos: [noun]
    glosses: [full-time post]
  - hanzi: 腐朽
    pinyin: fǔxiǔ
    pos: [verb, adjective]
    glosses: [to decay, decadent]
  - hanzi: 诡计
    pinyin: guǐjì
    pos: [noun]
    glosses: [trick]
  - hanzi: 免除
    pinyin: miǎnchú
    pos: [verb]
    glosses: [to exempt]
  - hanzi: 热潮
    pinyin: rècháo
    pos: [noun]
    glosses: [craze]
  - hanzi: 甜蜜
    pinyin: tiánmì
    pos: [adjective]
    glosses: [sweet, blissful]
  - hanzi: 纬度
    pinyin: wěidù
    pos: [noun]
    glosses: [latitude]
  - hanzi: 物力
    pinyin: wùlì
    pos: [noun]
    glosses: [material resources]
  - hanzi: 心肠
    pinyin: xīncháng
    pos: [noun]
    glosses: [heart, disposition]
