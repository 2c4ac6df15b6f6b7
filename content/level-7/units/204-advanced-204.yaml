title: Advanced words 5076–5100
emblem: 赛
words:
  - hanzi: 赛跑
    pinyin: sàipǎo
    pos: [verb]
    glosses: [to run a race]
  - hanzi: 梳子
    pinyin: shūzi
    pos: [noun]
    glosses: [comb]
  - hanzi: 在所难免
    pinyin: zàisuǒnánmiǎn
    pos: [phrase]
    glosses: [hard to avoid]
  - hanzi: 赐教
    pinyin: cìjiào
    pos: [verb]
    glosses: [to kindly give advice]
  - hanzi: 定金
    pinyin: dìngjīn
    pos: [noun]
    glosses: [deposit]
  - hanzi: 缝合
    pinyin: fénghé
    pos: [verb]
    glosses: [to suture]
  - hanzi: 老字号
    pinyin: lǎozìhao
    pos: [noun]
    glosses: [long-established brand]
  - hanzi: 勤快
    pinyin: qínkuai
    pos: [adjective]
    glosses: [diligent]
  - hanzi: 乳制品
    pinyin: rǔzhìpǐn
    pos: [noun]
    glosses: [dairy product]
  - hanzi: 尾气
    pinyin: wěiqì
    pos: [noun]
    glosses: [exhaust fumes]
  - hanzi: 拙劣
    pinyin: zhuōliè
    pos: [adjective]
    glosses: [clumsy and poor]
  - hanzi: 按理
    pinyin: ànlǐ
    pos: [adverb]
    glosses: [by rights]
  - hanzi: 彬彬有礼
    pinyin: bīnbīn-yǒulǐ
    pos: [phrase]
    glosses: [courteous]
  - hanzi: 濒危
    pinyin: bīnwēi
    pos: [verb]
    glosses: [to be endangered, endangered]
  - hanzi: 不假思索
    pinyin: bùjiǎ-sīsuǒ
    pos: [phrase]
    glosses: [without stopping to think]
  - hanzi: 副本
    pinyin: fùběn
    pos: [noun]
    glosses: [duplicate]
  - hanzi: 聚精会神
    pinyin: jùjīng-huìshén
    pos: [phrase]
    glosses: [to concentrate fully]
  - hanzi: 口头禅
    pinyin: kǒutóuchán
    pos: [noun]
    glosses: [pet phrase]
  - hanzi: 棱角
    pinyin: léngjiǎo
    pos: [noun]
    glosses: [edges and corners]
  - hanzi: 领事馆
    pinyin: lǐngshìguǎn
    pos: [noun]
    glosses: [consulate]
  - hanzi: 茉莉
    pinyin: mòlì
    pos: [noun]
    glosses: [jasmine]
  - hanzi: 要强
    pinyin: yàoqiáng
    pos: [adjective]
    glosses: [eager to excel]
  - hanzi: 挨
    pinyin: ái
    pos: [verb]
    glosses: [to suffer, to endure]
  - hanzi: 挨
    pinyin: āi
    pos: [verb, preposition]
    glosses: [to be next to, one by one]
  - hanzi: 婚纱
    pinyin: hūnshā
    pos: [noun]
    glosses: [wedding dress]
