title: Advanced words 1026–1050
emblem: 工
words:
  - hanzi: 工会
    pinyin: gōnghuì
    pos: [noun]
    glosses: [labor union]
  - hanzi: 连同
    pinyin: liántóng
    pos: [conjunction]
    glosses: [together with]
  - hanzi: 师范
    pinyin: shīfàn
    pos: [noun]
    glosses: [teacher training]
  - hanzi: 扮
    pinyin: bàn
    pos: [verb]
    glosses: [to dress up as]
  - hanzi: 监狱
    pinyin: jiānyù
    pos: [noun]
    glosses: [prison, jail]
  - hanzi: 下跌
    pinyin: xiàdiē
    pos: [verb]
    glosses: [to fall in price or level]
  - hanzi: 撤退
    pinyin: chètuì
    pos: [verb]
    glosses: [to retreat]
  - hanzi: 要紧
    pinyin: yàojǐn
    pos: [adjective]
    glosses: [important, serious]
  - hanzi: 严密
    pinyin: yánmì
    pos: [adjective]
    glosses: [tight]
  - hanzi: 届时
    pinyin: jièshí
    pos: [adverb]
    glosses: [when the time comes]
  - hanzi: 万万
    pinyin: wànwàn
    pos: [adverb]
    glosses: [absolutely (with a negative)]
  - hanzi: 相貌
    pinyin: xiàngmào
    pos: [noun]
    glosses: [facial looks]
  - hanzi: 处分
    pinyin: chǔfèn
    pos: [verb, noun]
    glosses: [to discipline, disciplinary action]
  - hanzi: 干预
    pinyin: gānyù
    pos: [verb]
    glosses: [to intervene, intervention]
  - hanzi: 审批
    pinyin: shěnpī
    pos: [verb]
    glosses: [to review for approval, approval]
  - hanzi: 直达
    pinyin: zhídá
    pos: [verb]
    glosses: [to go nonstop]
  - hanzi: 捞
    pinyin: lāo
    pos: [verb]
    glosses: [to scoop out of water, to gain improperly]
  - hanzi: 曲线
    pinyin: qūxiàn
    pos: [noun]
    glosses: [curve]
  - hanzi: 慢性
    pinyin: mànxìng
    pos: [adjective]
    glosses: [chronic]
  - hanzi: 缘故
    pinyin: yuángù
    pos: [noun]
    glosses: [reason]
  - hanzi: 呼声
    pinyin: hūshēng
    pos: [noun]
    glosses: [public demand, cry]
  - hanzi: 势头
    pinyin: shìtou
    pos: [noun]
    glosses: [momentum]
  - hanzi: 指望
    pinyin: zhǐwàng
    pos: [verb, noun]
    glosses: [to count on, hope]
  - hanzi: 指南
    pinyin: zhǐnán
    pos: [noun]
    glosses: [guide]
  - hanzi: 经贸
    pinyin: jīngmào
    pos: [noun]
    glosses: [economy and trade]
