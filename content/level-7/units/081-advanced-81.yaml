title: Advanced words 2001–2025
emblem: 回
words:
  - hanzi: 回应
    pinyin: huíyìng
    pos: [verb]
    glosses: [to respond]
  - hanzi: 居于
    pinyin: jūyú
    pos: [verb]
    glosses: [to occupy a position]
  - hanzi: 口音
    pinyin: kǒuyīn
    pos: [noun]
    glosses: [accent]
  - hanzi: 照料
    pinyin: zhàoliào
    pos: [verb]
    glosses: [to take care of]
  - hanzi: 惨重
    pinyin: cǎnzhòng
    pos: [adjective]
    glosses: [heavy (of losses)]
  - hanzi: 封面
    pinyin: fēngmiàn
    pos: [noun]
    glosses: [front cover]
  - hanzi: 美学
    pinyin: měixué
    pos: [noun]
    glosses: [aesthetics]
  - hanzi: 削减
    pinyin: xuējiǎn
    pos: [verb]
    glosses: [to cut back]
  - hanzi: 间谍
    pinyin: jiàndié
    pos: [noun]
    glosses: [spy]
  - hanzi: 函
    pinyin: hán
    pos: [noun]
    glosses: [formal letter]
  - hanzi: 哭泣
    pinyin: kūqì
    pos: [verb]
    glosses: [to weep]
  - hanzi: 留意
    pinyin: liúyì
    pos: [verb]
    glosses: [to keep an eye out]
  - hanzi: 落成
    pinyin: luòchéng
    pos: [verb]
    glosses: [to be completed (of a building)]
  - hanzi: 税务
    pinyin: shuìwù
    pos: [noun]
    glosses: [tax affairs]
  - hanzi: 调剂
    pinyin: tiáojì
    pos: [verb]
    glosses: [to adjust, to add variety to]
  - hanzi: 愚蠢
    pinyin: yúchǔn
    pos: [adjective]
    glosses: [foolish]
  - hanzi: 积蓄
    pinyin: jīxù
    pos: [verb, noun]
    glosses: [savings, to save up]
  - hanzi: 逮
    pinyin: dǎi
    pos: [verb]
    glosses: [to catch]
  - hanzi: 解脱
    pinyin: jiětuō
    pos: [verb]
    glosses: [to free oneself]
  - hanzi: 滥用
    pinyin: lànyòng
    pos: [verb]
    glosses: [to abuse, to misuse]
  - hanzi: 聘
    pinyin: pìn
    pos: [verb]
    glosses: [to hire]
  - hanzi: 上任
    pinyin: shàngrèn
    pos: [verb, noun]
    glosses: [to take office, predecessor]
  - hanzi: 非凡
    pinyin: fēifán
    pos: [adjective]
    glosses: [extraordinary]
  - hanzi: 监控
    pinyin: jiānkòng
    pos: [verb]
    glosses: [to monitor, surveillance]
  - hanzi: 民营
    pinyin: mínyíng
    pos: [adjective]
    glosses: [privately owned]
