title: Advanced words 1826–1850
emblem: 无
words:
  - hanzi: 无须
    pinyin: wúxū
    pos: [adverb]
    glosses: [need not]
  - hanzi: 野兽
    pinyin: yěshòu
    pos: [noun]
    glosses: [wild beast]
  - hanzi: 应急
    pinyin: yìngjí
    pos: [verb]
    glosses: [to meet an emergency, emergency]
  - hanzi: 犯规
    pinyin: fànguī
    pos: [verb]
    glosses: [to commit a foul, foul]
  - hanzi: 巨额
    pinyin: jù'é
    pos: [adjective]
    glosses: [huge in amount]
  - hanzi: 旺盛
    pinyin: wàngshèng
    pos: [adjective]
    glosses: [vigorous]
  - hanzi: 仲裁
    pinyin: zhòngcái
    pos: [verb]
    glosses: [to arbitrate, arbitration]
  - hanzi: 伺候
    pinyin: cìhou
    pos: [verb]
    glosses: [to wait on]
  - hanzi: 冷战
    pinyin: lěngzhàn
    pos: [noun]
    glosses: [cold war]
  - hanzi: 规章
    pinyin: guīzhāng
    pos: [noun]
    glosses: [regulations]
  - hanzi: 耗
    pinyin: hào
    pos: [verb]
    glosses: [to consume, to waste time]
  - hanzi: 耗费
    pinyin: hàofèi
    pos: [verb]
    glosses: [to expend]
  - hanzi: 觉醒
    pinyin: juéxǐng
    pos: [verb]
    glosses: [to awaken]
  - hanzi: 诱惑
    pinyin: yòuhuò
    pos: [verb, noun]
    glosses: [to tempt, temptation]
  - hanzi: 恭敬
    pinyin: gōngjìng
    pos: [adjective]
    glosses: [respectful]
  - hanzi: 慎重
    pinyin: shènzhòng
    pos: [adjective]
    glosses: [cautious]
  - hanzi: 重申
    pinyin: chóngshēn
    pos: [verb]
    glosses: [to reiterate]
  - hanzi: 跨度
    pinyin: kuàdù
    pos: [noun]
    glosses: [span]
  - hanzi: 知觉
    pinyin: zhījué
    pos: [noun]
    glosses: [consciousness, perception]
  - hanzi: 禁不住
    pinyin: jīnbuzhù
    pos: [verb]
    glosses: [to be unable to help, to be unable to bear]
  - hanzi: 投机
    pinyin: tóujī
    pos: [adjective, verb]
    glosses: [to speculate, congenial, speculation]
  - hanzi: 雇佣
    pinyin: gùyōng
    pos: [verb]
    glosses: [to employ]
  - hanzi: 徘徊
    pinyin: páihuái
    pos: [verb]
    glosses: [to pace up and down, to waver]
  - hanzi: 评审
    pinyin: píngshěn
    pos: [verb, noun]
    glosses: [to review and assess, reviewer]
  - hanzi: 唯独
    pinyin: wéidú
    pos: [adverb]
    glosses: [only, alone]
