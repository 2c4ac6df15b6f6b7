title: Advanced words 576–600
emblem: 押
words:
  - hanzi: 押
    pinyin: yā
    pos: [verb]
    glosses: [to pledge as security, to escort in custody]
  - hanzi: 登陆
    pinyin: dēnglù
    pos: [verb]
    glosses: [to land, to make landfall]
  - hanzi: 气象
    pinyin: qìxiàng
    pos: [noun]
    glosses: [weather, scene]
  - hanzi: 得罪
    pinyin: dézuì
    pos: [verb]
    glosses: [to offend]
  - hanzi: 水利
    pinyin: shuǐlì
    pos: [noun]
    glosses: [water management]
  - hanzi: 不及
    pinyin: bùjí
    pos: [verb]
    glosses: [to be not as good as, to be too late to]
  - hanzi: 浑身
    pinyin: húnshēn
    pos: [noun]
    glosses: [the whole body]
  - hanzi: 枢纽
    pinyin: shūniǔ
    pos: [noun]
    glosses: [hub]
  - hanzi: 钩
    pinyin: gōu
    pos: [noun, verb]
    glosses: [hook, to hook]
  - hanzi: 劈
    pinyin: pī
    pos: [verb]
    glosses: [to chop, to split]
  - hanzi: 纳入
    pinyin: nàrù
    pos: [verb]
    glosses: [to incorporate]
  - hanzi: 额外
    pinyin: éwài
    pos: [adjective]
    glosses: [extra]
  - hanzi: 不妨
    pinyin: bùfáng
    pos: [adverb]
    glosses: [might as well]
  - hanzi: 纲领
    pinyin: gānglǐng
    pos: [noun]
    glosses: [guiding program]
  - hanzi: 扁
    pinyin: biǎn
    pos: [adjective]
    glosses: [flat]
  - hanzi: 手掌
    pinyin: shǒuzhǎng
    pos: [noun]
    glosses: [palm]
  - hanzi: 出手
    pinyin: chūshǒu
    pos: [verb, noun]
    glosses: [to take action, to sell off, opening move]
  - hanzi: 蒸
    pinyin: zhēng
    pos: [verb]
    glosses: [to steam]
  - hanzi: 恐怖
    pinyin: kǒngbù
    pos: [adjective]
    glosses: [terrifying]
  - hanzi: 增添
    pinyin: zēngtiān
    pos: [verb]
    glosses: [to add]
  - hanzi: 抖
    pinyin: dǒu
    pos: [verb]
    glosses: [to shake]
  - hanzi: 组建
    pinyin: zǔjiàn
    pos: [verb]
    glosses: [to form]
  - hanzi: 莲子
    pinyin: liánzǐ
    pos: [noun]
    glosses: [lotus seed]
  - hanzi: 涂
    pinyin: tú
    pos: [verb]
    glosses: [to smear, to apply]
  - hanzi: 借口
    pinyin: jièkǒu
    traditional: 藉口
    pos: [noun]
    glosses: [excuse]
