title: Advanced words 226–250
emblem: 赛
words:
  - hanzi: 赛
    pinyin: sài
    pos: [verb]
    glosses: [to compete, to surpass, match (contest)]
  - hanzi: 一齐
    pinyin: yìqí
    pos: [adverb]
    glosses: [in unison]
  - hanzi: 享有
    pinyin: xiǎngyǒu
    pos: [verb]
    glosses: [to enjoy (rights or prestige)]
  - hanzi: 创
    pinyin: chuàng
    pos: [verb]
    glosses: [to create, to set a record]
  - hanzi: 战术
    pinyin: zhànshù
    pos: [noun]
    glosses: [tactics]
  - hanzi: 对付
    pinyin: duìfu
    pos: [verb]
    glosses: [to deal with, to make do]
  - hanzi: 出身
    pinyin: chūshēn
    pos: [verb, noun]
    glosses: [to come from, family background]
  - hanzi: 少女
    pinyin: shàonǚ
    pos: [noun]
    glosses: [young girl]
  - hanzi: 亩
    pinyin: mǔ
    pos: [measure word]
    glosses: ["(unit of area, one fifteenth of a hectare)"]
  - hanzi: 舞
    pinyin: wǔ
    pos: [noun, verb]
    glosses: [dance, to wave]
  - hanzi: 审
    pinyin: shěn
    pos: [verb]
    glosses: [to examine, to interrogate]
  - hanzi: 之际
    pinyin: zhījì
    pos: [noun]
    glosses: [at the time of]
  - hanzi: 企图
    pinyin: qǐtú
    pos: [verb, noun]
    glosses: [to attempt, scheme]
  - hanzi: 声明
    pinyin: shēngmíng
    pos: [verb, noun]
    glosses: [to declare, statement]
  - hanzi: 协定
    pinyin: xiédìng
    pos: [noun, verb]
    glosses: [agreement, to agree on]
  - hanzi: 养殖
    pinyin: yǎngzhí
    pos: [verb]
    glosses: [to breed, to farm, aquaculture]
  - hanzi: 附
    pinyin: fù
    pos: [verb]
    glosses: [to attach]
  - hanzi: 盆地
    pinyin: péndì
    pos: [noun]
    glosses: [basin (landform)]
  - hanzi: 联盟
    pinyin: liánméng
    pos: [noun]
    glosses: [alliance]
  - hanzi: 一度
    pinyin: yídù
    pos: [quantity, adverb]
    glosses: [for a time, once]
  - hanzi: 主力
    pinyin: zhǔlì
    pos: [noun]
    glosses: [main force]
  - hanzi: 废
    pinyin: fèi
    pos: [verb, adjective]
    glosses: [to abolish, useless]
  - hanzi: 愈
    pinyin: yù
    pos: [adverb]
    glosses: [the more]
  - hanzi: 王国
    pinyin: wángguó
    pos: [noun]
    glosses: [kingdom]
  - hanzi: 储量
    pinyin: chǔliàng
    pos: [noun]
    glosses: [natural reserves]
