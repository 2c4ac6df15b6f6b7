title: Advanced words 3176–3200
emblem: 克
words:
  - hanzi: 克隆
    pinyin: kèlóng
    pos: [verb]
    glosses: [to clone]
  - hanzi: 领事
    pinyin: lǐngshì
    pos: [noun]
    glosses: [consul]
  - hanzi: 上调
    pinyin: shàngtiáo
    pos: [verb]
    glosses: [to adjust upward]
  - hanzi: 探究
    pinyin: tànjiū
    pos: [verb]
    glosses: [to inquire into]
  - hanzi: 叹气
    pinyin: tànqì
    pos: [verb]
    glosses: [to sigh]
  - hanzi: 拓宽
    pinyin: tuòkuān
    pos: [verb]
    glosses: [to widen]
  - hanzi: 逗留
    pinyin: dòuliú
    pos: [verb]
    glosses: [to stay for a while]
  - hanzi: 火花
    pinyin: huǒhuā
    pos: [noun]
    glosses: [spark]
  - hanzi: 偏僻
    pinyin: piānpì
    pos: [adjective]
    glosses: [remote, out-of-the-way]
  - hanzi: 骚乱
    pinyin: sāoluàn
    pos: [verb]
    glosses: [to riot, riot]
  - hanzi: 指控
    pinyin: zhǐkòng
    pos: [verb]
    glosses: [to accuse]
  - hanzi: 锄
    pinyin: chú
    pos: [noun, verb]
    glosses: [hoe, to hoe]
  - hanzi: 醇厚
    pinyin: chúnhòu
    pos: [adjective]
    glosses: [rich and mellow]
  - hanzi: 放肆
    pinyin: fàngsì
    pos: [adjective]
    glosses: [impudent]
  - hanzi: 交互
    pinyin: jiāohù
    pos: [adverb, verb]
    glosses: [mutually, to interact, interactive]
  - hanzi: 轮胎
    pinyin: lúntāi
    pos: [noun]
    glosses: [tire]
  - hanzi: 提炼
    pinyin: tíliàn
    pos: [verb]
    glosses: [to extract and refine]
  - hanzi: 吻合
    pinyin: wěnhé
    pos: [adjective]
    glosses: [matching]
  - hanzi: 不知所措
    pinyin: bùzhī-suǒcuò
    pos: [phrase]
    glosses: [at a loss what to do]
  - hanzi: 胆怯
    pinyin: dǎnqiè
    pos: [adjective]
    glosses: [timid]
  - hanzi: 徐徐
    pinyin: xúxú
    pos: [adjective]
    glosses: [slow and gentle]
  - hanzi: 忧郁
    pinyin: yōuyù
    pos: [adjective]
    glosses: [melancholy]
  - hanzi: 标识
    pinyin: biāoshí
    pos: [verb, noun]
    glosses: [to mark, identifying sign]
  - hanzi: 凑巧
    pinyin: còuqiǎo
    pos: [adjective]
    glosses: [by coincidence]
  - hanzi: 高雅
    pinyin: gāoyǎ
    pos: [adjective]
    glosses: [refined]
