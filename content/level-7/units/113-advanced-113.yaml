title: Advanced words 2801–2825
emblem: 民
words:
  - hanzi: 民意
    pinyin: mínyì
    pos: [noun]
    glosses: [public opinion]
  - hanzi: 偏向
    pinyin: piānxiàng
    pos: [noun, verb]
    glosses: [to be partial to, bias]
  - hanzi: 伸缩
    pinyin: shēnsuō
    pos: [verb]
    glosses: [to stretch and contract]
  - hanzi: 推崇
    pinyin: tuīchóng
    pos: [verb]
    glosses: [to hold in esteem]
  - hanzi: 赞助
    pinyin: zànzhù
    pos: [verb]
    glosses: [to sponsor, sponsorship]
  - hanzi: 追踪
    pinyin: zhuīzōng
    pos: [verb]
    glosses: [to track]
  - hanzi: 冻结
    pinyin: dòngjié
    pos: [verb]
    glosses: [to freeze]
  - hanzi: 忙活
    pinyin: mánghuo
    pos: [verb]
    glosses: [to be busy with]
  - hanzi: 喜庆
    pinyin: xǐqìng
    pos: [adjective, noun]
    glosses: [festive, happy occasion]
  - hanzi: 逐一
    pinyin: zhúyī
    pos: [adverb]
    glosses: [one by one]
  - hanzi: 得天独厚
    pinyin: détiāndúhòu
    pos: [phrase]
    glosses: [blessed with unique advantages]
  - hanzi: 计策
    pinyin: jìcè
    pos: [noun]
    glosses: [stratagem]
  - hanzi: 邮编
    pinyin: yóubiān
    pos: [noun]
    glosses: [postal code, zip code]
  - hanzi: 芝麻
    pinyin: zhīma
    pos: [noun]
    glosses: [sesame]
  - hanzi: 火热
    pinyin: huǒrè
    pos: [adjective]
    glosses: [burning hot, fervent]
  - hanzi: 开发商
    pinyin: kāifāshāng
    pos: [noun]
    glosses: [property developer]
  - hanzi: 让步
    pinyin: ràngbù
    pos: [verb]
    glosses: [to make a concession]
  - hanzi: 风筝
    pinyin: fēngzheng
    pos: [noun]
    glosses: [kite]
  - hanzi: 耻辱
    pinyin: chǐrǔ
    pos: [noun]
    glosses: [disgrace]
  - hanzi: 后续
    pinyin: hòuxù
    pos: [adjective]
    glosses: [follow-up]
  - hanzi: 狡猾
    pinyin: jiǎohuá
    pos: [adjective]
    glosses: [cunning]
  - hanzi: 交织
    pinyin: jiāozhī
    pos: [verb]
    glosses: [to interweave]
  - hanzi: 吉利
    pinyin: jílì
    pos: [adjective]
    glosses: [auspicious]
  - hanzi: 撵
    pinyin: niǎn
    pos: [verb]
    glosses: [to drive away]
  - hanzi: 炭
    pinyin: tàn
    pos: [noun]
    glosses: [charcoal]
