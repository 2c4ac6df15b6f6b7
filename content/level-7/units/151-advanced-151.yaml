title: Advanced words 3751–3775
emblem: 牵
words:
  - hanzi: 牵挂
    pinyin: qiānguà
    pos: [verb]
    glosses: [to worry about]
  - hanzi: 劝告
    pinyin: quàngào
    pos: [verb, noun]
    glosses: [to advise, advice]
  - hanzi: 使唤
    pinyin: shǐhuan
    pos: [verb]
    glosses: [to order about]
  - hanzi: 亭子
    pinyin: tíngzi
    pos: [noun]
    glosses: [pavilion]
  - hanzi: 喜好
    pinyin: xǐhào
    pos: [verb]
    glosses: [to be fond of]
  - hanzi: 兴隆
    pinyin: xīnglóng
    pos: [adjective]
    glosses: [brisk (of business)]
  - hanzi: 质问
    pinyin: zhìwèn
    pos: [verb]
    glosses: [to question sharply]
  - hanzi: 姑且
    pinyin: gūqiě
    pos: [adverb]
    glosses: [for the moment]
  - hanzi: 会面
    pinyin: huìmiàn
    pos: [verb]
    glosses: [to meet]
  - hanzi: 漂流
    pinyin: piāoliú
    pos: [verb]
    glosses: [to drift, to go rafting]
  - hanzi: 填充
    pinyin: tiánchōng
    pos: [verb]
    glosses: [to fill in, to stuff]
  - hanzi: 一心一意
    pinyin: yìxīn-yíyì
    pos: [phrase]
    glosses: [single-mindedly]
  - hanzi: 珍藏
    pinyin: zhēncáng
    pos: [verb, noun]
    glosses: [to treasure, prized collection]
  - hanzi: 放映
    pinyin: fàngyìng
    pos: [verb]
    glosses: [to show a film]
  - hanzi: 迷失
    pinyin: míshī
    pos: [verb]
    glosses: [to lose one's way]
  - hanzi: 叛逆
    pinyin: pànnì
    pos: [verb, noun]
    glosses: [to rebel, rebel]
  - hanzi: 平淡
    pinyin: píngdàn
    pos: [adjective]
    glosses: [dull, uneventful]
  - hanzi: 衰弱
    pinyin: shuāiruò
    pos: [adjective]
    glosses: [feeble]
  - hanzi: 虚构
    pinyin: xūgòu
    pos: [verb]
    glosses: [to make up]
  - hanzi: 百般
    pinyin: bǎibān
    pos: [adverb, quantity]
    glosses: [in every possible way, all kinds of]
  - hanzi: 刺绣
    pinyin: cìxiù
    pos: [verb, noun]
    glosses: [to embroider, embroidery]
  - hanzi: 钉子
    pinyin: dīngzi
    pos: [noun]
    glosses: [nail]
  - hanzi: 海报
    pinyin: hǎibào
    pos: [noun]
    glosses: [poster]
  - hanzi: 祸害
    pinyin: huòhai
    pos: [noun, verb]
    glosses: [scourge, to wreck]
  - hanzi: 家禽
    pinyin: jiāqín
    pos: [noun]
    glosses: [poultry]
