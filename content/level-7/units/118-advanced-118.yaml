title: Advanced words 2926–2950
emblem: 不
words:
  - hanzi: 不屑
    pinyin: búxiè
    pos: [verb]
    glosses: [to disdain]
  - hanzi: 发财
    pinyin: fācái
    pos: [verb]
    glosses: [to get rich]
  - hanzi: 激化
    pinyin: jīhuà
    pos: [verb]
    glosses: [to intensify]
  - hanzi: 忌讳
    pinyin: jìhuì
    pos: [verb, noun]
    glosses: [to avoid as taboo, taboo]
  - hanzi: 鲤鱼
    pinyin: lǐyú
    pos: [noun]
    glosses: [carp]
  - hanzi: 伤痕
    pinyin: shānghén
    pos: [noun]
    glosses: [scar]
  - hanzi: 孕育
    pinyin: yùnyù
    pos: [verb]
    glosses: [to give rise to, to be pregnant with]
  - hanzi: 素养
    pinyin: sùyǎng
    pos: [noun]
    glosses: [cultivated competence]
  - hanzi: 硬盘
    pinyin: yìngpán
    pos: [noun]
    glosses: [hard drive, hard disk]
  - hanzi: 愈加
    pinyin: yùjiā
    pos: [adverb]
    glosses: [even more]
  - hanzi: 毕生
    pinyin: bìshēng
    pos: [noun]
    glosses: [whole life]
  - hanzi: 高额
    pinyin: gāo'é
    pos: [adjective]
    glosses: [high in amount]
  - hanzi: 恐慌
    pinyin: kǒnghuāng
    pos: [adjective]
    glosses: [panicky, panic]
  - hanzi: 亮点
    pinyin: liàngdiǎn
    pos: [noun]
    glosses: [highlight]
  - hanzi: 体面
    pinyin: tǐmiàn
    pos: [noun, adjective]
    glosses: [respectable, dignity]
  - hanzi: 遗物
    pinyin: yíwù
    pos: [noun]
    glosses: [belongings left by the dead]
  - hanzi: 尊贵
    pinyin: zūnguì
    pos: [adjective]
    glosses: [honored]
  - hanzi: 创伤
    pinyin: chuāngshāng
    pos: [noun]
    glosses: [wound, trauma]
  - hanzi: 凳子
    pinyin: dèngzi
    pos: [noun]
    glosses: [stool]
  - hanzi: 精妙
    pinyin: jīngmiào
    pos: [adjective]
    glosses: [ingenious]
  - hanzi: 纳税
    pinyin: nàshuì
    pos: [verb]
    glosses: [to pay taxes]
  - hanzi: 启蒙
    pinyin: qǐméng
    pos: [verb]
    glosses: [to teach the basics, to enlighten, enlightenment]
  - hanzi: 赏识
    pinyin: shǎngshí
    pos: [verb]
    glosses: [to recognize the worth of]
  - hanzi: 妖怪
    pinyin: yāoguài
    pos: [noun]
    glosses: [monster]
  - hanzi: 一并
    pinyin: yíbìng
    pos: [adverb]
    glosses: [all together]
