title: Advanced words 4101–4125
emblem: 沉
words:
  - hanzi: 沉闷
    pinyin: chénmèn
    pos: [adjective]
    glosses: [dreary, oppressive]
  - hanzi: 呵护
    pinyin: hēhù
    pos: [verb]
    glosses: [to take loving care of]
  - hanzi: 挥霍
    pinyin: huīhuò
    pos: [verb]
    glosses: [to squander]
  - hanzi: 见效
    pinyin: jiànxiào
    pos: [verb]
    glosses: [to take effect]
  - hanzi: 机舱
    pinyin: jīcāng
    pos: [noun]
    glosses: [aircraft cabin, cabin]
  - hanzi: 内向
    pinyin: nèixiàng
    pos: [adjective]
    glosses: [introverted]
  - hanzi: 喷泉
    pinyin: pēnquán
    pos: [noun]
    glosses: [fountain]
  - hanzi: 平价
    pinyin: píngjià
    pos: [verb, noun]
    glosses: [fair price, to stabilize prices]
  - hanzi: 缩水
    pinyin: suōshuǐ
    pos: [verb]
    glosses: [to shrink]
  - hanzi: 苏醒
    pinyin: sūxǐng
    pos: [verb]
    glosses: [to regain consciousness]
  - hanzi: 休想
    pinyin: xiūxiǎng
    pos: [verb]
    glosses: [do not even think of]
  - hanzi: 一举一动
    pinyin: yìjǔ-yídòng
    pos: [phrase]
    glosses: [every move]
  - hanzi: 自卑
    pinyin: zìbēi
    pos: [adjective]
    glosses: [feeling inferior]
  - hanzi: 不慎
    pinyin: búshèn
    pos: [adjective]
    glosses: [careless]
  - hanzi: 触目惊心
    pinyin: chùmù-jīngxīn
    pos: [phrase]
    glosses: [shocking to see]
  - hanzi: 敌视
    pinyin: díshì
    pos: [verb]
    glosses: [to be hostile to]
  - hanzi: 力不从心
    pinyin: lìbùcóngxīn
    pos: [phrase]
    glosses: [willing but not able]
  - hanzi: 美化
    pinyin: měihuà
    pos: [verb]
    glosses: [to beautify]
  - hanzi: 说不上
    pinyin: shuōbushàng
    pos: [verb]
    glosses: [cannot say, not to qualify as]
  - hanzi: 松懈
    pinyin: sōngxiè
    pos: [adjective, verb]
    glosses: [lax, to slacken]
  - hanzi: 俗语
    pinyin: súyǔ
    pos: [noun]
    glosses: [proverb]
  - hanzi: 特质
    pinyin: tèzhì
    pos: [noun]
    glosses: [special quality]
  - hanzi: 吞吞吐吐
    pinyin: tūntūntǔtǔ
    pos: [adjective]
    glosses: [hesitant in speech]
  - hanzi: 别致
    pinyin: biézhì
    pos: [adjective]
    glosses: [novel and charming]
  - hanzi: 常态
    pinyin: chángtài
    pos: [noun]
    glosses: [normal state]
