title: Advanced words 4051–4075
emblem: 全
words:
  - hanzi: 全力以赴
    pinyin: quánlìyǐfù
    pos: [phrase]
    glosses: [to go all out]
  - hanzi: 市值
    pinyin: shìzhí
    pos: [noun]
    glosses: [market value]
  - hanzi: 违约
    pinyin: wéiyuē
    pos: [verb]
    glosses: [to breach a contract, to default]
  - hanzi: 心胸
    pinyin: xīnxiōng
    pos: [noun]
    glosses: [breadth of mind]
  - hanzi: 刺耳
    pinyin: cì'ěr
    pos: [adjective]
    glosses: [grating]
  - hanzi: 抵消
    pinyin: dǐxiāo
    pos: [verb]
    glosses: [to cancel out]
  - hanzi: 光环
    pinyin: guānghuán
    pos: [noun]
    glosses: [halo]
  - hanzi: 看台
    pinyin: kàntái
    pos: [noun]
    glosses: [grandstand]
  - hanzi: 恰巧
    pinyin: qiàqiǎo
    pos: [adverb]
    glosses: [as it happens, by chance]
  - hanzi: 情理
    pinyin: qínglǐ
    pos: [noun]
    glosses: [common sense]
  - hanzi: 提纲
    pinyin: tígāng
    pos: [noun]
    glosses: [outline]
  - hanzi: 画册
    pinyin: huàcè
    pos: [noun]
    glosses: [picture album]
  - hanzi: 华裔
    pinyin: huáyì
    pos: [noun]
    glosses: [foreign citizen of Chinese descent]
  - hanzi: 区间
    pinyin: qūjiān
    pos: [noun]
    glosses: [range, section of a route]
  - hanzi: 王牌
    pinyin: wángpái
    pos: [noun]
    glosses: [trump card]
  - hanzi: 针锋相对
    pinyin: zhēnfēng-xiāngduì
    pos: [phrase]
    glosses: [sharply opposed]
  - hanzi: 沉睡
    pinyin: chénshuì
    pos: [verb]
    glosses: [to sleep deeply]
  - hanzi: 粗鲁
    pinyin: cūlǔ
    pos: [adjective]
    glosses: [rude]
  - hanzi: 稻草
    pinyin: dàocǎo
    pos: [noun]
    glosses: [rice straw]
  - hanzi: 段落
    pinyin: duànluò
    pos: [noun]
    glosses: [paragraph, stage]
  - hanzi: 感触
    pinyin: gǎnchù
    pos: [noun]
    glosses: [thoughts and feelings]
  - hanzi: 好心
    pinyin: hǎoxīn
    pos: [noun]
    glosses: [kind heart]
  - hanzi: 合约
    pinyin: héyuē
    pos: [noun]
    glosses: [contract]
  - hanzi: 红润
    pinyin: hóngrùn
    pos: [adjective]
    glosses: [ruddy]
  - hanzi: 开张
    pinyin: kāizhāng
    pos: [verb]
    glosses: [to open for business]
