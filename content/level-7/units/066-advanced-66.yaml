title: Advanced words 1626–1650
emblem: 望
words:
  - hanzi: 望远镜
    pinyin: wàngyuǎnjìng
    pos: [noun]
    glosses: [telescope, binoculars]
  - hanzi: 显示器
    pinyin: xiǎnshìqì
    pos: [noun]
    glosses: [monitor, screen]
  - hanzi: 压抑
    pinyin: yāyì
    pos: [verb]
    glosses: [to repress, oppressive, stifled]
  - hanzi: 雇
    pinyin: gù
    pos: [verb]
    glosses: [to hire]
  - hanzi: 会晤
    pinyin: huìwù
    pos: [verb]
    glosses: [to meet formally]
  - hanzi: 胸膛
    pinyin: xiōngtáng
    pos: [noun]
    glosses: [chest]
  - hanzi: 不知不觉
    pinyin: bùzhī-bùjué
    pos: [phrase]
    glosses: [without noticing]
  - hanzi: 流水
    pinyin: liúshuǐ
    pos: [noun]
    glosses: [running water, turnover]
  - hanzi: 双重
    pinyin: shuāngchóng
    pos: [adjective]
    glosses: [dual]
  - hanzi: 无偿
    pinyin: wúcháng
    pos: [adjective]
    glosses: [free of charge]
  - hanzi: 债
    pinyin: zhài
    pos: [noun]
    glosses: [debt]
  - hanzi: 凹
    pinyin: āo
    pos: [adjective]
    glosses: [concave]
  - hanzi: 敷
    pinyin: fū
    pos: [verb]
    glosses: [to apply to the skin]
  - hanzi: 莫名其妙
    pinyin: mòmíngqímiào
    pos: [phrase]
    glosses: [baffling]
  - hanzi: 添加剂
    pinyin: tiānjiājì
    pos: [noun]
    glosses: [additive]
  - hanzi: 振兴
    pinyin: zhènxīng
    pos: [verb]
    glosses: [to revitalize]
  - hanzi: 发抖
    pinyin: fādǒu
    pos: [verb]
    glosses: [to shiver]
  - hanzi: 坚实
    pinyin: jiānshí
    pos: [adjective]
    glosses: [solid]
  - hanzi: 引人注目
    pinyin: yǐnrén-zhùmù
    pos: [phrase]
    glosses: [attention-grabbing]
  - hanzi: 不当
    pinyin: búdàng
    pos: [adjective]
    glosses: [improper]
  - hanzi: 倒退
    pinyin: dàotuì
    pos: [verb]
    glosses: [to go backward]
  - hanzi: 导向
    pinyin: dǎoxiàng
    pos: [verb, noun]
    glosses: [to lead to, orientation]
  - hanzi: 侥幸
    pinyin: jiǎoxìng
    pos: [adjective]
    glosses: [lucky by a fluke]
  - hanzi: 力争
    pinyin: lìzhēng
    pos: [verb]
    glosses: [to strive hard for]
  - hanzi: 巡逻
    pinyin: xúnluó
    pos: [verb]
    glosses: [to patrol, patrol]
