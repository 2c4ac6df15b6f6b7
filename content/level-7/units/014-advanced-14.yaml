title: Advanced words 326–350
emblem: 效
words:
  - hanzi: 效益
    pinyin: xiàoyì
    pos: [noun]
    glosses: [beneficial result]
  - hanzi: 物资
    pinyin: wùzī
    pos: [noun]
    glosses: [supplies]
  - hanzi: 正当
    pinyin: zhèngdàng
    pos: [adjective]
    glosses: [legitimate]
  - hanzi: 内地
    pinyin: nèidì
    pos: [noun]
    glosses: [inland, the mainland]
  - hanzi: 撤
    pinyin: chè
    pos: [verb]
    glosses: [to remove, to withdraw]
  - hanzi: 尸体
    pinyin: shītǐ
    pos: [noun]
    glosses: [corpse, dead body]
  - hanzi: 拨
    pinyin: bō
    pos: [verb, measure word]
    glosses: [to dial, to allocate, batch]
  - hanzi: 兴建
    pinyin: xīngjiàn
    pos: [verb]
    glosses: [to construct]
  - hanzi: 拳
    pinyin: quán
    pos: [noun, verb]
    glosses: [fist, to curl up]
  - hanzi: 施工
    pinyin: shīgōng
    pos: [verb]
    glosses: [to carry out construction, construction]
  - hanzi: 同比
    pinyin: tóngbǐ
    pos: [verb]
    glosses: [to compare year on year, year-on-year]
  - hanzi: 开辟
    pinyin: kāipì
    pos: [verb]
    glosses: [to open up]
  - hanzi: 口径
    pinyin: kǒujìng
    pos: [noun]
    glosses: [caliber, official line]
  - hanzi: 主权
    pinyin: zhǔquán
    pos: [noun]
    glosses: [sovereignty]
  - hanzi: 宫殿
    pinyin: gōngdiàn
    pos: [noun]
    glosses: [palace]
  - hanzi: 联赛
    pinyin: liánsài
    pos: [noun]
    glosses: [league competition]
  - hanzi: 磨
    pinyin: mó
    pos: [verb]
    glosses: [to grind, to rub]
  - hanzi: 官吏
    pinyin: guānlì
    pos: [noun]
    glosses: [officials]
  - hanzi: 国土
    pinyin: guótǔ
    pos: [noun]
    glosses: [national territory]
  - hanzi: 整顿
    pinyin: zhěngdùn
    pos: [verb]
    glosses: [to put in order]
  - hanzi: 光荣
    pinyin: guāngróng
    pos: [adjective, noun]
    glosses: [honorable, glory]
  - hanzi: 窝
    pinyin: wō
    pos: [noun, verb, measure word]
    glosses: [nest, to hole up, litter]
  - hanzi: 下令
    pinyin: xiàlìng
    pos: [verb]
    glosses: [to give an order]
  - hanzi: 壳
    pinyin: ké
    pos: [noun]
    glosses: [shell]
  - hanzi: 历来
    pinyin: lìlái
    pos: [adverb]
    glosses: [always]
