title: Advanced words 1851–1875
emblem: 矿
words:
  - hanzi: 矿藏
    pinyin: kuàngcáng
    pos: [noun]
    glosses: [mineral deposits]
  - hanzi: 伦理
    pinyin: lúnlǐ
    pos: [noun]
    glosses: [ethics]
  - hanzi: 失利
    pinyin: shīlì
    pos: [verb]
    glosses: [to suffer a defeat]
  - hanzi: 招商
    pinyin: zhāoshāng
    pos: [verb]
    glosses: [to attract investment]
  - hanzi: 杜绝
    pinyin: dùjué
    pos: [verb]
    glosses: [to put an end to]
  - hanzi: 关头
    pinyin: guāntóu
    pos: [noun]
    glosses: [critical moment]
  - hanzi: 惯性
    pinyin: guànxìng
    pos: [noun]
    glosses: [inertia]
  - hanzi: 喉咙
    pinyin: hóulóng
    pos: [noun]
    glosses: [throat]
  - hanzi: 外援
    pinyin: wàiyuán
    pos: [noun]
    glosses: [outside help, foreign player]
  - hanzi: 卓越
    pinyin: zhuóyuè
    pos: [adjective]
    glosses: [outstanding]
  - hanzi: 变异
    pinyin: biànyì
    pos: [verb]
    glosses: [to mutate, mutation, variation]
  - hanzi: 公道
    pinyin: gōngdao
    pos: [adjective]
    glosses: [fair]
  - hanzi: 开阔
    pinyin: kāikuò
    pos: [adjective, verb]
    glosses: [wide open, to broaden]
  - hanzi: 增值
    pinyin: zēngzhí
    pos: [verb]
    glosses: [to increase in value]
  - hanzi: 促成
    pinyin: cùchéng
    pos: [verb]
    glosses: [to help bring about]
  - hanzi: 荒凉
    pinyin: huāngliáng
    pos: [adjective]
    glosses: [desolate]
  - hanzi: 掩盖
    pinyin: yǎngài
    pos: [verb]
    glosses: [to cover up]
  - hanzi: 归于
    pinyin: guīyú
    pos: [verb]
    glosses: [to be attributed to, to end in]
  - hanzi: 果断
    pinyin: guǒduàn
    pos: [adjective]
    glosses: [decisive]
  - hanzi: 两栖
    pinyin: liǎngqī
    pos: [verb]
    glosses: [to be amphibious, amphibious]
  - hanzi: 泥土
    pinyin: nítǔ
    pos: [noun]
    glosses: [soil]
  - hanzi: 填补
    pinyin: tiánbǔ
    pos: [verb]
    glosses: [to fill (a gap)]
  - hanzi: 替换
    pinyin: tìhuàn
    pos: [verb]
    glosses: [to replace]
  - hanzi: 无辜
    pinyin: wúgū
    pos: [adjective, noun]
    glosses: [innocent, innocent person]
  - hanzi: 中途
    pinyin: zhōngtú
    pos: [noun]
    glosses: [midway]
