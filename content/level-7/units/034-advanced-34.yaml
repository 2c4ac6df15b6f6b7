title: Advanced words 826–850
emblem: 俗
words:
  - hanzi: 俗称
    pinyin: súchēng
    pos: [verb, noun]
    glosses: [to be commonly called, common name]
  - hanzi: 军舰
    pinyin: jūnjiàn
    pos: [noun]
    glosses: [warship]
  - hanzi: 师长
    pinyin: shīzhǎng
    pos: [noun]
    glosses: [teacher, division commander]
  - hanzi: 惨
    pinyin: cǎn
    pos: [adjective]
    glosses: [miserable, disastrous]
  - hanzi: 响应
    pinyin: xiǎngyìng
    pos: [verb]
    glosses: [to respond to a call]
  - hanzi: 国徽
    pinyin: guóhuī
    pos: [noun]
    glosses: [national emblem]
  - hanzi: 认证
    pinyin: rènzhèng
    pos: [verb]
    glosses: [to certify, certification]
  - hanzi: 运河
    pinyin: yùnhé
    pos: [noun]
    glosses: [canal]
  - hanzi: 先锋
    pinyin: xiānfēng
    pos: [noun]
    glosses: [pioneer]
  - hanzi: 惯
    pinyin: guàn
    pos: [verb]
    glosses: [to be used to, to spoil]
  - hanzi: 闸
    pinyin: zhá
    pos: [noun, verb]
    glosses: [sluice gate, brake, to dam up]
  - hanzi: 步伐
    pinyin: bùfá
    pos: [noun]
    glosses: [pace, step]
  - hanzi: 漆
    pinyin: qī
    pos: [noun, verb]
    glosses: [paint, lacquer, to paint]
  - hanzi: 级别
    pinyin: jíbié
    pos: [noun]
    glosses: [rank, level]
  - hanzi: 危急
    pinyin: wēijí
    pos: [adjective]
    glosses: [critical]
  - hanzi: 办事处
    pinyin: bànshìchù
    pos: [noun]
    glosses: [branch office]
  - hanzi: 坟
    pinyin: fén
    pos: [noun]
    glosses: [grave]
  - hanzi: 公式
    pinyin: gōngshì
    pos: [noun]
    glosses: [formula]
  - hanzi: 灭亡
    pinyin: mièwáng
    pos: [verb]
    glosses: [to perish]
  - hanzi: 搞笑
    pinyin: gǎoxiào
    pos: [verb, adjective]
    glosses: [funny, to clown around]
  - hanzi: 屡
    pinyin: lǚ
    pos: [adverb]
    glosses: [repeatedly]
  - hanzi: 激起
    pinyin: jīqǐ
    pos: [verb]
    glosses: [to arouse]
  - hanzi: 监管
    pinyin: jiānguǎn
    pos: [verb]
    glosses: [to regulate, to supervise]
  - hanzi: 倾斜
    pinyin: qīngxié
    pos: [verb]
    glosses: [to tilt]
  - hanzi: 拽
    pinyin: zhuài
    pos: [verb]
    glosses: [to tug]
