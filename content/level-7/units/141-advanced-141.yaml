title: Advanced words 3501–3525
emblem: 准
words:
  - hanzi: 准许
    pinyin: zhǔnxǔ
    pos: [verb]
    glosses: [to permit]
  - hanzi: 冲刺
    pinyin: chōngcì
    pos: [verb]
    glosses: [to sprint]
  - hanzi: 反面
    pinyin: fǎnmiàn
    pos: [noun, adjective]
    glosses: [reverse side, negative]
  - hanzi: 公办
    pinyin: gōngbàn
    pos: [adjective]
    glosses: [state-run]
  - hanzi: 僵化
    pinyin: jiānghuà
    pos: [verb]
    glosses: [to become rigid]
  - hanzi: 集市
    pinyin: jíshì
    pos: [noun]
    glosses: [open-air market]
  - hanzi: 两口子
    pinyin: liǎngkǒuzi
    pos: [noun]
    glosses: [married couple]
  - hanzi: 麻醉
    pinyin: mázuì
    pos: [verb]
    glosses: [to anesthetize, anesthesia]
  - hanzi: 崎岖
    pinyin: qíqū
    pos: [adjective]
    glosses: [rugged]
  - hanzi: 曲艺
    pinyin: qǔyì
    pos: [noun]
    glosses: [folk storytelling and singing]
  - hanzi: 燃油
    pinyin: rányóu
    pos: [noun]
    glosses: [fuel oil]
  - hanzi: 商贾
    pinyin: shānggǔ
    pos: [noun]
    glosses: [merchants]
  - hanzi: 整洁
    pinyin: zhěngjié
    pos: [adjective]
    glosses: [clean and tidy]
  - hanzi: 分外
    pinyin: fènwài
    pos: [adverb, adjective]
    glosses: [especially, beyond one's duty]
  - hanzi: 改动
    pinyin: gǎidòng
    pos: [verb]
    glosses: [to modify]
  - hanzi: 化身
    pinyin: huàshēn
    pos: [noun]
    glosses: [embodiment]
  - hanzi: 基准
    pinyin: jīzhǔn
    pos: [noun]
    glosses: [benchmark]
  - hanzi: 耸立
    pinyin: sǒnglì
    pos: [verb]
    glosses: [to tower]
  - hanzi: 突如其来
    pinyin: tūrú-qílái
    pos: [phrase]
    glosses: [sudden]
  - hanzi: 委婉
    pinyin: wěiwǎn
    pos: [adjective]
    glosses: [tactful]
  - hanzi: 洋溢
    pinyin: yángyì
    pos: [verb]
    glosses: [to brim with]
  - hanzi: 奥秘
    pinyin: àomì
    traditional: 奧秘
    pos: [noun]
    glosses: [profound mystery]
  - hanzi: 迟缓
    pinyin: chíhuǎn
    pos: [adjective]
    glosses: [sluggish]
  - hanzi: 初衷
    pinyin: chūzhōng
    pos: [noun]
    glosses: [original intention]
  - hanzi: 顶多
    pinyin: dǐngduō
    pos: [adverb]
    glosses: [at most]
