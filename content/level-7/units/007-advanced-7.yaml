title: Advanced words 151–175
emblem: 钟
words:
  - hanzi: 钟
    pinyin: zhōng
    pos: [noun]
    glosses: [bell, clock]
  - hanzi: 战场
    pinyin: zhànchǎng
    pos: [noun]
    glosses: [battlefield]
  - hanzi: 废除
    pinyin: fèichú
    pos: [verb]
    glosses: [to abolish]
  - hanzi: 走向
    pinyin: zǒuxiàng
    pos: [noun]
    glosses: [direction, trend]
  - hanzi: 简称
    pinyin: jiǎnchēng
    pos: [noun, verb]
    glosses: [abbreviation, to be called for short]
  - hanzi: 装置
    pinyin: zhuāngzhì
    pos: [verb, noun]
    glosses: [device, to install]
  - hanzi: 寻
    pinyin: xún
    pos: [verb]
    glosses: [to look for]
  - hanzi: 国有
    pinyin: guóyǒu
    pos: [verb]
    glosses: [to be state-owned]
  - hanzi: 湖泊
    pinyin: húpō
    pos: [noun]
    glosses: [lakes]
  - hanzi: 审查
    pinyin: shěnchá
    pos: [verb]
    glosses: [to vet]
  - hanzi: 猛
    pinyin: měng
    pos: [adjective]
    glosses: [fierce, sudden]
  - hanzi: 累计
    pinyin: lěijì
    pos: [verb]
    glosses: [to add up to]
  - hanzi: 占领
    pinyin: zhànlǐng
    pos: [verb]
    glosses: [to occupy]
  - hanzi: 依照
    pinyin: yīzhào
    pos: [verb, preposition]
    glosses: [in accordance with, to follow]
  - hanzi: 行情
    pinyin: hángqíng
    pos: [noun]
    glosses: [market conditions]
  - hanzi: 灵
    pinyin: líng
    pos: [adjective, noun]
    glosses: [effective, nimble, spirit]
  - hanzi: 部署
    pinyin: bùshǔ
    pos: [verb]
    glosses: [to deploy]
  - hanzi: 呼
    pinyin: hū
    pos: [verb]
    glosses: [to exhale, to call out]
  - hanzi: 案件
    pinyin: ànjiàn
    pos: [noun]
    glosses: [legal case]
  - hanzi: 托
    pinyin: tuō
    pos: [verb, noun]
    glosses: [to hold up, to entrust, support]
  - hanzi: 总额
    pinyin: zǒng'é
    pos: [noun]
    glosses: [total amount]
  - hanzi: 宗
    pinyin: zōng
    pos: [measure word]
    glosses: [(measure word for deals and cases)]
  - hanzi: 不由得
    pinyin: bùyóude
    pos: [verb, adverb]
    glosses: [cannot help, not to permit]
  - hanzi: 引用
    pinyin: yǐnyòng
    pos: [verb]
    glosses: [to quote]
  - hanzi: 授予
    pinyin: shòuyǔ
    pos: [verb]
    glosses: [to confer]
