title: Advanced words 3876–3900
emblem: 凑
words:
  - hanzi: 凑合
    pinyin: còuhe
    pos: [verb]
    glosses: [to make do]
  - hanzi: 大惊小怪
    pinyin: dàjīng-xiǎoguài
    pos: [phrase]
    glosses: [to make a fuss about nothing]
  - hanzi: 靠拢
    pinyin: kàolǒng
    pos: [verb]
    glosses: [to draw close]
  - hanzi: 佩戴
    pinyin: pèidài
    pos: [verb]
    glosses: [to wear (a badge or accessory)]
  - hanzi: 潜能
    pinyin: qiánnéng
    pos: [noun]
    glosses: [potential]
  - hanzi: 散落
    pinyin: sànluò
    pos: [verb]
    glosses: [to lie scattered]
  - hanzi: 喜出望外
    pinyin: xǐchūwàngwài
    pos: [phrase]
    glosses: [overjoyed]
  - hanzi: 仰望
    pinyin: yǎngwàng
    pos: [verb]
    glosses: [to look up at]
  - hanzi: 横
    pinyin: hèng
    pos: [adjective]
    glosses: [rude and unreasonable]
  - hanzi: 保重
    pinyin: bǎozhòng
    pos: [verb]
    glosses: [to take care of oneself]
  - hanzi: 得当
    pinyin: dédàng
    pos: [adjective]
    glosses: [appropriate]
  - hanzi: 叼
    pinyin: diāo
    pos: [verb]
    glosses: [to hold in the mouth]
  - hanzi: 洪亮
    pinyin: hóngliàng
    pos: [adjective]
    glosses: [loud and clear]
  - hanzi: 门路
    pinyin: ménlu
    pos: [noun]
    glosses: [connections, know-how]
  - hanzi: 如期
    pinyin: rúqī
    pos: [adverb]
    glosses: [on schedule]
  - hanzi: 商讨
    pinyin: shāngtǎo
    pos: [verb]
    glosses: [to discuss]
  - hanzi: 五官
    pinyin: wǔguān
    pos: [noun]
    glosses: [facial features]
  - hanzi: 穴位
    pinyin: xuéwèi
    pos: [noun]
    glosses: [acupuncture point]
  - hanzi: 占卜
    pinyin: zhānbǔ
    pos: [verb]
    glosses: [to practice divination, to tell fortunes]
  - hanzi: 傲
    pinyin: ào
    pos: [adjective]
    glosses: [proud]
  - hanzi: 柏树
    pinyin: bǎishù
    pos: [noun]
    glosses: [cypress]
  - hanzi: 低落
    pinyin: dīluò
    pos: [adjective]
    glosses: [downcast]
  - hanzi: 建树
    pinyin: jiànshù
    pos: [verb, noun]
    glosses: [achievement, to make a contribution]
  - hanzi: 机灵
    pinyin: jīling
    pos: [adjective]
    glosses: [quick and clever]
  - hanzi: 女方
    pinyin: nǚfāng
    pos: [noun]
    glosses: [the woman's side]
