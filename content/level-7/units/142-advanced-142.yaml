title: Advanced words 3526–3550
emblem: 炖
words:
  - hanzi: 炖
    pinyin: dùn
    pos: [verb]
    glosses: [to stew]
  - hanzi: 和平共处
    pinyin: hépíng gòngchǔ
    pos: [phrase]
    glosses: [to coexist peacefully]
  - hanzi: 开垦
    pinyin: kāikěn
    pos: [verb]
    glosses: [to clear land for farming]
  - hanzi: 牢记
    pinyin: láojì
    pos: [verb]
    glosses: [to keep firmly in mind]
  - hanzi: 任性
    pinyin: rènxìng
    pos: [adjective]
    glosses: [willful, headstrong]
  - hanzi: 深造
    pinyin: shēnzào
    pos: [verb]
    glosses: [to pursue advanced studies]
  - hanzi: 自尊
    pinyin: zìzūn
    pos: [verb]
    glosses: [to have self-respect, self-esteem]
  - hanzi: 俘获
    pinyin: fúhuò
    pos: [verb]
    glosses: [to capture]
  - hanzi: 送行
    pinyin: sòngxíng
    pos: [verb]
    glosses: [to see off]
  - hanzi: 素材
    pinyin: sùcái
    pos: [noun]
    glosses: [source material]
  - hanzi: 八成
    pinyin: bāchéng
    pos: [quantity, adverb]
    glosses: [eighty percent, most likely]
  - hanzi: 传人
    pinyin: chuánrén
    pos: [verb, noun]
    glosses: [to pass on to others, heir to a tradition]
  - hanzi: 洁净
    pinyin: jiéjìng
    pos: [adjective]
    glosses: [clean]
  - hanzi: 流淌
    pinyin: liútǎng
    pos: [verb]
    glosses: [to flow]
  - hanzi: 脉搏
    pinyin: màibó
    pos: [noun]
    glosses: [pulse]
  - hanzi: 侵权
    pinyin: qīnquán
    pos: [verb]
    glosses: [to infringe rights, infringement]
  - hanzi: 停放
    pinyin: tíngfàng
    pos: [verb]
    glosses: [to park]
  - hanzi: 冲撞
    pinyin: chōngzhuàng
    pos: [verb]
    glosses: [to ram, to offend]
  - hanzi: 措手不及
    pinyin: cuòshǒu-bùjí
    pos: [phrase]
    glosses: [caught unprepared]
  - hanzi: 盗窃
    pinyin: dàoqiè
    pos: [verb]
    glosses: [to commit theft, to steal, theft]
  - hanzi: 兑现
    pinyin: duìxiàn
    pos: [verb]
    glosses: [to keep a promise, to cash]
  - hanzi: 浓重
    pinyin: nóngzhòng
    pos: [adjective]
    glosses: [heavy, thick]
  - hanzi: 扫除
    pinyin: sǎochú
    pos: [verb]
    glosses: [to clean up, to eliminate]
  - hanzi: 瘫
    pinyin: tān
    pos: [verb]
    glosses: [to be paralyzed]
  - hanzi: 崇敬
    pinyin: chóngjìng
    pos: [verb]
    glosses: [to revere]
