title: Advanced words 2751–2775
emblem: 肆
words:
  - hanzi: 肆无忌惮
    pinyin: sìwú-jìdàn
    pos: [phrase]
    glosses: [without any scruples]
  - hanzi: 调
    sense: 2
    pinyin: diào
    pos: [noun]
    glosses: [tune, musical key, accent]
  - hanzi: 濒临
    pinyin: bīnlín
    pos: [verb]
    glosses: [to be on the verge of, to border on]
  - hanzi: 诚恳
    pinyin: chéngkěn
    pos: [adjective]
    glosses: [sincere]
  - hanzi: 露面
    pinyin: lòumiàn
    pos: [verb]
    glosses: [to show up]
  - hanzi: 魔鬼
    pinyin: móguǐ
    pos: [noun]
    glosses: [devil]
  - hanzi: 锁定
    pinyin: suǒdìng
    pos: [verb]
    glosses: [to lock, to lock onto]
  - hanzi: 足迹
    pinyin: zújì
    pos: [noun]
    glosses: [footprint]
  - hanzi: 不约而同
    pinyin: bùyuē'értóng
    pos: [phrase]
    glosses: [to act alike without prior agreement]
  - hanzi: 端正
    pinyin: duānzhèng
    pos: [adjective, verb]
    glosses: [upright, to correct]
  - hanzi: 纲要
    pinyin: gāngyào
    pos: [noun]
    glosses: [outline]
  - hanzi: 憔悴
    pinyin: qiáocuì
    pos: [adjective]
    glosses: [haggard]
  - hanzi: 疏忽
    pinyin: shūhu
    pos: [verb]
    glosses: [to overlook]
  - hanzi: 疑虑
    pinyin: yílǜ
    pos: [verb, noun]
    glosses: [doubt, to have misgivings]
  - hanzi: 真情
    pinyin: zhēnqíng
    pos: [noun]
    glosses: [true feelings, real facts]
  - hanzi: 钻研
    pinyin: zuānyán
    pos: [verb]
    glosses: [to study intensively]
  - hanzi: 把手
    pinyin: bǎshou
    pos: [noun]
    glosses: [handle]
  - hanzi: 全心全意
    pinyin: quánxīn-quányì
    pos: [phrase]
    glosses: [wholeheartedly]
  - hanzi: 忠于
    pinyin: zhōngyú
    pos: [verb]
    glosses: [to be loyal to]
  - hanzi: 背诵
    pinyin: bèisòng
    pos: [verb]
    glosses: [to recite from memory]
  - hanzi: 断然
    pinyin: duànrán
    pos: [adjective, adverb]
    glosses: [resolute, absolutely]
  - hanzi: 腐烂
    pinyin: fǔlàn
    pos: [verb, adjective]
    glosses: [to rot, rotten]
  - hanzi: 构想
    pinyin: gòuxiǎng
    pos: [verb, noun]
    glosses: [to conceive, concept]
  - hanzi: 窟窿
    pinyin: kūlong
    pos: [noun]
    glosses: [hole]
  - hanzi: 判定
    pinyin: pàndìng
    pos: [verb]
    glosses: [to determine]
