title: Advanced words 701–725
emblem: 挣
words:
  - hanzi: 挣扎
    pinyin: zhēngzhá
    pos: [verb]
    glosses: [to struggle]
  - hanzi: 中叶
    pinyin: zhōngyè
    pos: [noun]
    glosses: [middle of a period]
  - hanzi: 逆
    pinyin: nì
    pos: [verb]
    glosses: [to go against]
  - hanzi: 突击
    pinyin: tūjī
    pos: [verb]
    glosses: [to make a sudden attack, to cram]
  - hanzi: 湿润
    pinyin: shīrùn
    pos: [adjective]
    glosses: [moist]
  - hanzi: 前线
    pinyin: qiánxiàn
    pos: [noun]
    glosses: [front line]
  - hanzi: 舱
    pinyin: cāng
    pos: [noun]
    glosses: [cabin]
  - hanzi: 反击
    pinyin: fǎnjī
    pos: [verb]
    glosses: [to counterattack]
  - hanzi: 盛产
    pinyin: shèngchǎn
    pos: [verb]
    glosses: [to abound in]
  - hanzi: 航行
    pinyin: hángxíng
    pos: [verb]
    glosses: [to sail, to fly]
  - hanzi: 罢工
    pinyin: bàgōng
    pos: [verb]
    glosses: [to go on strike, strike]
  - hanzi: 剥削
    pinyin: bōxuē
    pos: [verb]
    glosses: [to exploit, exploitation]
  - hanzi: 陷
    pinyin: xiàn
    pos: [verb]
    glosses: [to sink into]
  - hanzi: 搂
    pinyin: lǒu
    pos: [verb]
    glosses: [to hug]
  - hanzi: 章程
    pinyin: zhāngchéng
    pos: [noun]
    glosses: [charter]
  - hanzi: 出台
    pinyin: chūtái
    pos: [verb]
    glosses: [to introduce (a policy)]
  - hanzi: 古怪
    pinyin: gǔguài
    pos: [adjective]
    glosses: [eccentric]
  - hanzi: 资助
    pinyin: zīzhù
    pos: [verb]
    glosses: [to support financially]
  - hanzi: 空前
    pinyin: kōngqián
    pos: [verb]
    glosses: [to be unprecedented]
  - hanzi: 乃至
    pinyin: nǎizhì
    pos: [conjunction]
    glosses: [and even]
  - hanzi: 疯
    pinyin: fēng
    pos: [verb, adjective]
    glosses: [to go mad, wild]
  - hanzi: 罢免
    pinyin: bàmiǎn
    pos: [verb]
    glosses: [to remove from office]
  - hanzi: 兑
    pinyin: duì
    pos: [verb]
    glosses: [to exchange, to dilute]
  - hanzi: 焦
    pinyin: jiāo
    pos: [adjective]
    glosses: [scorched]
  - hanzi: 通车
    pinyin: tōngchē
    pos: [verb]
    glosses: [to open to traffic]
