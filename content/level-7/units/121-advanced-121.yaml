title: Advanced words 3001–3025
emblem: 无
words:
  - hanzi: 无缘
    pinyin: wúyuán
    pos: [verb, adverb]
    glosses: [to miss the chance, with no way to]
  - hanzi: 欣喜
    pinyin: xīnxǐ
    pos: [adjective]
    glosses: [joyful]
  - hanzi: 波浪
    pinyin: bōlàng
    pos: [noun]
    glosses: [wave]
  - hanzi: 咀嚼
    pinyin: jǔjué
    pos: [verb]
    glosses: [to chew, to mull over]
  - hanzi: 钱财
    pinyin: qiáncái
    pos: [noun]
    glosses: [money and wealth]
  - hanzi: 替补
    pinyin: tìbǔ
    pos: [verb, noun]
    glosses: [substitute, to fill in for]
  - hanzi: 不愧
    pinyin: búkuì
    pos: [adverb]
    glosses: [worthy of the name]
  - hanzi: 赤字
    pinyin: chìzì
    pos: [noun]
    glosses: [deficit]
  - hanzi: 帆船
    pinyin: fānchuán
    pos: [noun]
    glosses: [sailboat]
  - hanzi: 告诫
    pinyin: gàojiè
    pos: [verb]
    glosses: [to admonish]
  - hanzi: 过量
    pinyin: guòliàng
    pos: [verb]
    glosses: [to be excessive]
  - hanzi: 刻意
    pinyin: kèyì
    pos: [adverb]
    glosses: [deliberately, painstakingly]
  - hanzi: 款项
    pinyin: kuǎnxiàng
    pos: [noun]
    glosses: [sum of money]
  - hanzi: 凝结
    pinyin: níngjié
    pos: [verb]
    glosses: [to condense]
  - hanzi: 情不自禁
    pinyin: qíngbúzìjīn
    pos: [phrase]
    glosses: [unable to help oneself]
  - hanzi: 取材
    pinyin: qǔcái
    pos: [verb]
    glosses: [to draw material from]
  - hanzi: 无赖
    pinyin: wúlài
    pos: [adjective, noun]
    glosses: [scoundrel, shameless]
  - hanzi: 姓氏
    pinyin: xìngshì
    pos: [noun]
    glosses: [surname]
  - hanzi: 遵照
    pinyin: zūnzhào
    pos: [verb]
    glosses: [to comply with]
  - hanzi: 鼓动
    pinyin: gǔdòng
    pos: [verb]
    glosses: [to incite]
  - hanzi: 如实
    pinyin: rúshí
    pos: [adverb]
    glosses: [truthfully]
  - hanzi: 微妙
    pinyin: wēimiào
    pos: [adjective]
    glosses: [subtle]
  - hanzi: 温馨
    pinyin: wēnxīn
    pos: [adjective]
    glosses: [warm and cozy]
  - hanzi: 阳性
    pinyin: yángxìng
    pos: [noun]
    glosses: [positive test result, masculine gender]
  - hanzi: 影像
    pinyin: yǐngxiàng
    pos: [noun]
    glosses: [image]
