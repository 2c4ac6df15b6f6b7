title: Advanced words 1451–1475
emblem: 贩
words:
  - hanzi: 贩卖
    pinyin: fànmài
    pos: [verb]
    glosses: [to sell, to traffic in]
  - hanzi: 态势
    pinyin: tàishì
    pos: [noun]
    glosses: [state and trend]
  - hanzi: 补给
    pinyin: bǔjǐ
    pos: [verb, noun]
    glosses: [to replenish, supplies]
  - hanzi: 强势
    pinyin: qiángshì
    pos: [noun]
    glosses: [dominant position, forceful, dominant]
  - hanzi: 小康
    pinyin: xiǎokāng
    pos: [adjective]
    glosses: [moderately prosperous]
  - hanzi: 不定
    pinyin: búdìng
    pos: [adjective, adverb]
    glosses: [unsettled, hard to say]
  - hanzi: 腐蚀
    pinyin: fǔshí
    pos: [verb]
    glosses: [to corrode]
  - hanzi: 管家
    pinyin: guǎnjiā
    pos: [noun]
    glosses: [butler, housekeeper]
  - hanzi: 起草
    pinyin: qǐcǎo
    pos: [verb]
    glosses: [to draft]
  - hanzi: 迁移
    pinyin: qiānyí
    pos: [verb]
    glosses: [to relocate]
  - hanzi: 神态
    pinyin: shéntài
    pos: [noun]
    glosses: [manner, expression]
  - hanzi: 癌症
    pinyin: áizhèng
    pos: [noun]
    glosses: [cancer (the disease)]
  - hanzi: 结晶
    pinyin: jiéjīng
    pos: [verb, noun]
    glosses: [to crystallize, crystal, fruit of effort]
  - hanzi: 驻扎
    pinyin: zhùzhā
    pos: [verb]
    glosses: [to be garrisoned]
  - hanzi: 背影
    pinyin: bèiyǐng
    pos: [noun]
    glosses: [figure seen from behind]
  - hanzi: 感叹
    pinyin: gǎntàn
    pos: [verb]
    glosses: [to exclaim, to sigh]
  - hanzi: 猜想
    pinyin: cāixiǎng
    pos: [verb]
    glosses: [to guess]
  - hanzi: 反之
    pinyin: fǎnzhī
    pos: [conjunction]
    glosses: [conversely]
  - hanzi: 归来
    pinyin: guīlái
    pos: [verb]
    glosses: [to come back]
  - hanzi: 良心
    pinyin: liángxīn
    pos: [noun]
    glosses: [conscience]
  - hanzi: 面孔
    pinyin: miànkǒng
    pos: [noun]
    glosses: [face]
  - hanzi: 难怪
    pinyin: nánguài
    pos: [verb, adverb]
    glosses: [no wonder, to be hardly to blame]
  - hanzi: 契约
    pinyin: qìyuē
    pos: [noun]
    glosses: [contract]
  - hanzi: 苍白
    pinyin: cāngbái
    pos: [adjective]
    glosses: [pale, feeble]
  - hanzi: 协作
    pinyin: xiézuò
    pos: [verb]
    glosses: [to collaborate, collaboration]
