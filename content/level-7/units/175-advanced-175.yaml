title: Advanced words 4351–4375
emblem: 银
words:
  - hanzi: 银幕
    pinyin: yínmù
    pos: [noun]
    glosses: [movie screen]
  - hanzi: 诊所
    pinyin: zhěnsuǒ
    pos: [noun]
    glosses: [clinic]
  - hanzi: 暧昧
    pinyin: àimèi
    pos: [adjective]
    glosses: [ambiguous, suggestively intimate]
  - hanzi: 隔阂
    pinyin: géhé
    pos: [noun]
    glosses: [estrangement]
  - hanzi: 恐吓
    pinyin: kǒnghè
    pos: [verb]
    glosses: [to intimidate]
  - hanzi: 民居
    pinyin: mínjū
    pos: [noun]
    glosses: [local-style house]
  - hanzi: 时事
    pinyin: shíshì
    pos: [noun]
    glosses: [current affairs]
  - hanzi: 疼爱
    pinyin: téng'ài
    pos: [verb]
    glosses: [to love dearly]
  - hanzi: 当机立断
    pinyin: dāngjī-lìduàn
    pos: [phrase]
    glosses: [to decide on the spot]
  - hanzi: 得益
    pinyin: déyì
    pos: [verb]
    glosses: [to benefit]
  - hanzi: 反差
    pinyin: fǎnchā
    pos: [noun]
    glosses: [contrast]
  - hanzi: 格子
    pinyin: gézi
    pos: [noun]
    glosses: [grid, check pattern]
  - hanzi: 供需
    pinyin: gōngxū
    pos: [noun]
    glosses: [supply and demand]
  - hanzi: 海豚
    pinyin: hǎitún
    pos: [noun]
    glosses: [dolphin]
  - hanzi: 商贩
    pinyin: shāngfàn
    pos: [noun]
    glosses: [vendor]
  - hanzi: 失控
    pinyin: shīkòng
    pos: [verb]
    glosses: [to go out of control]
  - hanzi: 伺机
    pinyin: sìjī
    pos: [verb]
    glosses: [to watch for a chance]
  - hanzi: 辛酸
    pinyin: xīnsuān
    pos: [adjective]
    glosses: [bitter and miserable]
  - hanzi: 衬托
    pinyin: chèntuō
    pos: [verb]
    glosses: [to set off by contrast]
  - hanzi: 发型
    pinyin: fàxíng
    pos: [noun]
    glosses: [hairstyle]
  - hanzi: 伙食
    pinyin: huǒshí
    pos: [noun]
    glosses: [meals provided]
  - hanzi: 聆听
    pinyin: língtīng
    pos: [verb]
    glosses: [to listen attentively]
  - hanzi: 收割
    pinyin: shōugē
    pos: [verb]
    glosses: [to reap]
  - hanzi: 下行
    pinyin: xiàxíng
    pos: [verb]
    glosses: [to go downward]
  - hanzi: 玄机
    pinyin: xuánjī
    pos: [noun]
    glosses: [hidden secret]
