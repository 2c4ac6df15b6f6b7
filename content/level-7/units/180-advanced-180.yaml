title: Advanced words 4476–4500
emblem: 卡
words:
  - hanzi: 卡
    pinyin: qiǎ
    pos: [verb, noun]
    glosses: [to get stuck, checkpoint]
  - hanzi: 爱慕
    pinyin: àimù
    pos: [verb]
    glosses: [to adore]
  - hanzi: 痴呆
    pinyin: chīdāi
    pos: [adjective]
    glosses: [dull-witted, having dementia]
  - hanzi: 触摸
    pinyin: chùmō
    pos: [verb]
    glosses: [to touch]
  - hanzi: 搭乘
    pinyin: dāchéng
    pos: [verb]
    glosses: [to travel by]
  - hanzi: 警犬
    pinyin: jǐngquǎn
    pos: [noun]
    glosses: [police dog]
  - hanzi: 透支
    pinyin: tòuzhī
    pos: [verb]
    glosses: [to overdraw]
  - hanzi: 秧歌
    pinyin: yāngge
    pos: [noun]
    glosses: [rice-planting folk dance]
  - hanzi: 低谷
    pinyin: dīgǔ
    pos: [noun]
    glosses: [low point]
  - hanzi: 经久不息
    pinyin: jīngjiǔ-bùxī
    pos: [phrase]
    glosses: [prolonged]
  - hanzi: 劣质
    pinyin: lièzhì
    pos: [adjective]
    glosses: [of poor quality]
  - hanzi: 耐用
    pinyin: nàiyòng
    pos: [adjective]
    glosses: [durable]
  - hanzi: 荣幸
    pinyin: róngxìng
    pos: [adjective]
    glosses: [honored]
  - hanzi: 失事
    pinyin: shīshì
    pos: [verb]
    glosses: [to crash or be wrecked]
  - hanzi: 泄气
    pinyin: xièqì
    pos: [verb, adjective]
    glosses: [to lose heart, pathetic]
  - hanzi: 奏效
    pinyin: zòuxiào
    pos: [verb]
    glosses: [to prove effective]
  - hanzi: 祖传
    pinyin: zǔchuán
    pos: [verb]
    glosses: [to be handed down in a family]
  - hanzi: 博学
    pinyin: bóxué
    pos: [adjective]
    glosses: [learned]
  - hanzi: 持平
    pinyin: chípíng
    pos: [verb]
    glosses: [to stay level]
  - hanzi: 垂头丧气
    pinyin: chuítóu-sàngqì
    pos: [phrase]
    glosses: [crestfallen]
  - hanzi: 功底
    pinyin: gōngdǐ
    pos: [noun]
    glosses: [grounding in a skill]
  - hanzi: 明媚
    pinyin: míngmèi
    pos: [adjective]
    glosses: [bright and lovely]
  - hanzi: 枪毙
    pinyin: qiāngbì
    pos: [verb]
    glosses: [to execute by shooting]
  - hanzi: 无故
    pinyin: wúgù
    pos: [adverb]
    glosses: [for no reason]
  - hanzi: 稀奇
    pinyin: xīqí
    pos: [adjective]
    glosses: [rare and strange]
