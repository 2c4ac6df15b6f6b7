title: Advanced words 3801–3825
emblem: 碧
words:
  - hanzi: 碧绿
    pinyin: bìlǜ
    pos: [adjective]
    glosses: [jade green]
  - hanzi: 测算
    pinyin: cèsuàn
    pos: [verb]
    glosses: [to measure and calculate]
  - hanzi: 告示
    pinyin: gàoshi
    pos: [noun]
    glosses: [official notice]
  - hanzi: 公证
    pinyin: gōngzhèng
    pos: [verb]
    glosses: [to notarize]
  - hanzi: 拉拢
    pinyin: lālǒng
    pos: [verb]
    glosses: [to win over]
  - hanzi: 韧性
    pinyin: rènxìng
    pos: [noun]
    glosses: [resilience]
  - hanzi: 揍
    pinyin: zòu
    pos: [verb]
    glosses: [to beat up]
  - hanzi: 丑恶
    pinyin: chǒu'è
    pos: [adjective]
    glosses: [vile]
  - hanzi: 光顾
    pinyin: guānggù
    pos: [verb]
    glosses: [to patronize a shop]
  - hanzi: 回首
    pinyin: huíshǒu
    pos: [verb]
    glosses: [to look back]
  - hanzi: 锦旗
    pinyin: jǐnqí
    pos: [noun]
    glosses: [silk banner of honor]
  - hanzi: 排行榜
    pinyin: páihángbǎng
    pos: [noun]
    glosses: [ranking list]
  - hanzi: 深思
    pinyin: shēnsī
    pos: [verb]
    glosses: [to think deeply]
  - hanzi: 索取
    pinyin: suǒqǔ
    pos: [verb]
    glosses: [to ask for]
  - hanzi: 眺望
    pinyin: tiàowàng
    pos: [verb]
    glosses: [to look into the distance]
  - hanzi: 稀罕
    pinyin: xīhan
    pos: [adjective, verb]
    glosses: [rare, to care about having]
  - hanzi: 心甘情愿
    pinyin: xīngān-qíngyuàn
    pos: [phrase]
    glosses: [perfectly willing]
  - hanzi: 摇篮
    pinyin: yáolán
    pos: [noun]
    glosses: [cradle]
  - hanzi: 迎合
    pinyin: yínghé
    pos: [verb]
    glosses: [to cater to]
  - hanzi: 承载
    pinyin: chéngzài
    pos: [verb]
    glosses: [to bear the weight of]
  - hanzi: 墓碑
    pinyin: mùbēi
    pos: [noun]
    glosses: [tombstone]
  - hanzi: 延缓
    pinyin: yánhuǎn
    pos: [verb]
    glosses: [to slow down]
  - hanzi: 毅力
    pinyin: yìlì
    pos: [noun]
    glosses: [willpower]
  - hanzi: 由衷
    pinyin: yóuzhōng
    pos: [verb]
    glosses: [to come from the heart]
  - hanzi: 愚昧
    pinyin: yúmèi
    pos: [adjective]
    glosses: [ignorant]
