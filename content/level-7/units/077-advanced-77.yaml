title: Advanced words 1901–1925
emblem: 肥
words:
  - hanzi: 肥料
    pinyin: féiliào
    pos: [noun]
    glosses: [fertilizer]
  - hanzi: 关税
    pinyin: guānshuì
    pos: [noun]
    glosses: [tariff]
  - hanzi: 好歹
    pinyin: hǎodǎi
    pos: [noun, adverb]
    glosses: [at any rate, good and bad]
  - hanzi: 脸颊
    pinyin: liǎnjiá
    pos: [noun]
    glosses: [cheek]
  - hanzi: 礼堂
    pinyin: lǐtáng
    pos: [noun]
    glosses: [auditorium]
  - hanzi: 欺负
    pinyin: qīfu
    pos: [verb]
    glosses: [to bully]
  - hanzi: 微弱
    pinyin: wēiruò
    pos: [adjective]
    glosses: [faint]
  - hanzi: 赞叹
    pinyin: zàntàn
    pos: [verb]
    glosses: [to gasp in admiration]
  - hanzi: 背面
    pinyin: bèimiàn
    pos: [noun]
    glosses: [reverse side]
  - hanzi: 蔓延
    pinyin: mànyán
    pos: [verb]
    glosses: [to spread]
  - hanzi: 基金会
    pinyin: jījīnhuì
    pos: [noun]
    glosses: [foundation (organization)]
  - hanzi: 人次
    pinyin: réncì
    pos: [measure word]
    glosses: [(count of visits or attendances)]
  - hanzi: 阻挠
    pinyin: zǔnáo
    pos: [verb]
    glosses: [to obstruct]
  - hanzi: 代理人
    pinyin: dàilǐrén
    pos: [noun]
    glosses: [agent]
  - hanzi: 公然
    pinyin: gōngrán
    pos: [adverb]
    glosses: [openly and brazenly]
  - hanzi: 零星
    pinyin: língxīng
    pos: [adjective]
    glosses: [scattered]
  - hanzi: 声誉
    pinyin: shēngyù
    pos: [noun]
    glosses: [reputation]
  - hanzi: 掩饰
    pinyin: yǎnshì
    pos: [verb]
    glosses: [to conceal]
  - hanzi: 谣言
    pinyin: yáoyán
    pos: [noun]
    glosses: [rumor]
  - hanzi: 跨越
    pinyin: kuàyuè
    pos: [verb]
    glosses: [to leap across]
  - hanzi: 务必
    pinyin: wùbì
    pos: [adverb]
    glosses: [without fail]
  - hanzi: 专著
    pinyin: zhuānzhù
    pos: [noun]
    glosses: [monograph]
  - hanzi: 着眼
    pinyin: zhuóyǎn
    pos: [verb]
    glosses: [to focus on]
  - hanzi: 救济
    pinyin: jiùjì
    pos: [verb]
    glosses: [to give relief to]
  - hanzi: 水准
    pinyin: shuǐzhǔn
    pos: [noun]
    glosses: [standard]
