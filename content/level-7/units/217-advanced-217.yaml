title: Advanced words 5401–5425
emblem: 栋
words:
  - hanzi: 栋梁
    pinyin: dòngliáng
    pos: [noun]
    glosses: [pillar of society]
  - hanzi: 废寝忘食
    pinyin: fèiqǐn-wàngshí
    pos: [phrase]
    glosses: [too absorbed to eat or sleep]
  - hanzi: 够呛
    pinyin: gòuqiàng
    pos: [adjective]
    glosses: [unbearable, unlikely]
  - hanzi: 晃荡
    pinyin: huàngdang
    pos: [verb]
    glosses: [to rock, to loaf about]
  - hanzi: 吉祥物
    pinyin: jíxiángwù
    pos: [noun]
    glosses: [mascot]
  - hanzi: 空难
    pinyin: kōngnàn
    pos: [noun]
    glosses: [plane crash]
  - hanzi: 受害人
    pinyin: shòuhàirén
    pos: [noun]
    glosses: [victim]
  - hanzi: 单边
    pinyin: dānbiān
    pos: [adjective]
    glosses: [unilateral]
  - hanzi: 回馈
    pinyin: huíkuì
    pos: [verb]
    glosses: [to give back]
  - hanzi: 目中无人
    pinyin: mùzhōng-wúrén
    pos: [phrase]
    glosses: [to look down on everyone]
  - hanzi: 桑拿
    pinyin: sāngná
    pos: [noun]
    glosses: [sauna]
  - hanzi: 夜宵
    pinyin: yèxiāo
    pos: [noun]
    glosses: [late-night snack]
  - hanzi: 综艺
    pinyin: zōngyì
    pos: [noun]
    glosses: [variety show]
  - hanzi: 半边天
    pinyin: bànbiāntiān
    pos: [noun]
    glosses: [women as half of society]
  - hanzi: 部首
    pinyin: bùshǒu
    pos: [noun]
    glosses: [radical of a character]
  - hanzi: 称心如意
    pinyin: chènxīn-rúyì
    pos: [phrase]
    glosses: [just as one wishes]
  - hanzi: 麻辣
    pinyin: málà
    pos: [adjective]
    glosses: [numbing and spicy]
  - hanzi: 夜以继日
    pinyin: yèyǐjìrì
    pos: [phrase]
    glosses: [around the clock]
  - hanzi: 见利忘义
    pinyin: jiànlì-wàngyì
    pos: [phrase]
    glosses: [to put profit before principle]
  - hanzi: 排查
    pinyin: páichá
    pos: [verb]
    glosses: [to check one by one]
  - hanzi: 断章取义
    pinyin: duànzhāng-qǔyì
    pos: [phrase]
    glosses: [to quote out of context]
  - hanzi: 物美价廉
    pinyin: wùměi-jiàlián
    pos: [phrase]
    glosses: [good and inexpensive]
  - hanzi: 劳驾
    pinyin: láojià
    pos: [verb]
    glosses: [excuse me, may I trouble you]
  - hanzi: 没准儿
    pinyin: méizhǔnr
    pos: [verb]
    glosses: [maybe, to be uncertain]
  - hanzi: 面面俱到
    pinyin: miànmiàn-jùdào
    pos: [phrase]
    glosses: [to cover every aspect]
