title: Advanced words 1176–1200
emblem: 酥
words:
  - hanzi: 酥
    pinyin: sū
    pos: [adjective]
    glosses: [crisp and flaky]
  - hanzi: 不惜
    pinyin: bùxī
    pos: [verb]
    glosses: [to spare no cost, not to hesitate to]
  - hanzi: 收缩
    pinyin: shōusuō
    pos: [verb]
    glosses: [to contract]
  - hanzi: 数额
    pinyin: shù'é
    pos: [noun]
    glosses: [amount]
  - hanzi: 无意
    pinyin: wúyì
    pos: [verb, adverb]
    glosses: [to have no intention, unintentionally]
  - hanzi: 出路
    pinyin: chūlù
    pos: [noun]
    glosses: [way out, prospects]
  - hanzi: 亲眼
    pinyin: qīnyǎn
    pos: [adverb]
    glosses: [with one's own eyes]
  - hanzi: 旺
    pinyin: wàng
    pos: [adjective]
    glosses: [thriving]
  - hanzi: 抵挡
    pinyin: dǐdǎng
    pos: [verb]
    glosses: [to withstand]
  - hanzi: 高血压
    pinyin: gāoxuèyā
    pos: [noun]
    glosses: [high blood pressure]
  - hanzi: 节制
    pinyin: jiézhì
    pos: [verb]
    glosses: [to moderate]
  - hanzi: 贱
    pinyin: jiàn
    pos: [adjective]
    glosses: [cheap, lowly]
  - hanzi: 开工
    pinyin: kāigōng
    pos: [verb]
    glosses: [to start work]
  - hanzi: 颤抖
    pinyin: chàndǒu
    pos: [verb]
    glosses: [to tremble]
  - hanzi: 通红
    pinyin: tōnghóng
    pos: [adjective]
    glosses: [bright red]
  - hanzi: 意图
    pinyin: yìtú
    pos: [verb, noun]
    glosses: [intention, to intend]
  - hanzi: 邮政
    pinyin: yóuzhèng
    pos: [noun]
    glosses: [postal service]
  - hanzi: 供养
    pinyin: gōngyǎng
    pos: [verb]
    glosses: [to provide for]
  - hanzi: 贪
    pinyin: tān
    pos: [verb, adjective]
    glosses: [to covet, greedy]
  - hanzi: 直线
    pinyin: zhíxiàn
    pos: [noun, adjective]
    glosses: [straight line, steep]
  - hanzi: 首府
    pinyin: shǒufǔ
    pos: [noun]
    glosses: [regional capital]
  - hanzi: 通报
    pinyin: tōngbào
    pos: [verb, noun]
    glosses: [to circulate a notice, bulletin]
  - hanzi: 趋于
    pinyin: qūyú
    pos: [verb]
    glosses: [to tend toward]
  - hanzi: 演练
    pinyin: yǎnliàn
    pos: [verb]
    glosses: [to run a drill]
  - hanzi: 枕
    pinyin: zhěn
    pos: [verb]
    glosses: [to rest one's head on]
