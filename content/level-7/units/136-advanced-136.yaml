title: Advanced words 3376–3400
emblem: 竖
words:
  - hanzi: 竖立
    pinyin: shùlì
    pos: [verb]
    glosses: [to stand upright]
  - hanzi: 思绪
    pinyin: sīxù
    pos: [noun]
    glosses: [train of thought]
  - hanzi: 小品
    pinyin: xiǎopǐn
    pos: [noun]
    glosses: [comic sketch]
  - hanzi: 椰子
    pinyin: yēzi
    pos: [noun]
    glosses: [coconut]
  - hanzi: 安稳
    pinyin: ānwěn
    pos: [adjective]
    glosses: [safe and steady]
  - hanzi: 丰满
    pinyin: fēngmǎn
    pos: [adjective]
    glosses: [full-figured]
  - hanzi: 机智
    pinyin: jīzhì
    pos: [adjective]
    glosses: [quick-witted]
  - hanzi: 陶醉
    pinyin: táozuì
    pos: [verb]
    glosses: [to be enchanted]
  - hanzi: 休克
    pinyin: xiūkè
    pos: [noun, verb]
    glosses: [shock, to go into shock]
  - hanzi: 热泪盈眶
    pinyin: rèlèi-yíngkuàng
    pos: [phrase]
    glosses: [eyes brimming with tears]
  - hanzi: 专程
    pinyin: zhuānchéng
    pos: [adverb]
    glosses: [on a special trip]
  - hanzi: 编排
    pinyin: biānpái
    pos: [verb]
    glosses: [to arrange, to choreograph]
  - hanzi: 捣乱
    pinyin: dǎoluàn
    pos: [verb]
    glosses: [to make trouble]
  - hanzi: 粪便
    pinyin: fènbiàn
    pos: [noun]
    glosses: [feces]
  - hanzi: 前任
    pinyin: qiánrèn
    pos: [noun]
    glosses: [predecessor, ex]
  - hanzi: 启程
    pinyin: qǐchéng
    pos: [verb]
    glosses: [to set out on a journey]
  - hanzi: 抱负
    pinyin: bàofù
    pos: [noun]
    glosses: [ambition]
  - hanzi: 陡峭
    pinyin: dǒuqiào
    pos: [adjective]
    glosses: [precipitous]
  - hanzi: 巧合
    pinyin: qiǎohé
    pos: [adjective]
    glosses: [coincidental]
  - hanzi: 体能
    pinyin: tǐnéng
    pos: [noun]
    glosses: [physical stamina]
  - hanzi: 玩意儿
    pinyin: wányìr
    pos: [noun]
    glosses: [thing, plaything]
  - hanzi: 凶恶
    pinyin: xiōng'è
    pos: [adjective]
    glosses: [ferocious]
  - hanzi: 细微
    pinyin: xìwēi
    pos: [adjective]
    glosses: [minute]
  - hanzi: 得体
    pinyin: détǐ
    pos: [adjective]
    glosses: [befitting the occasion]
  - hanzi: 附和
    pinyin: fùhè
    pos: [verb]
    glosses: [to echo someone]
