title: Advanced words 26–50
emblem: 且
words:
  - hanzi: 且
    pinyin: qiě
    pos: [conjunction]
    glosses: [and, moreover]
  - hanzi: 文
    pinyin: wén
    pos: [noun]
    glosses: [writing, language, text]
  - hanzi: 发言人
    pinyin: fāyánrén
    pos: [noun]
    glosses: [spokesperson]
  - hanzi: 战略
    pinyin: zhànlüè
    pos: [noun]
    glosses: [strategy]
  - hanzi: 故
    pinyin: gù
    pos: [adverb, conjunction]
    glosses: [therefore, deliberately]
  - hanzi: 干部
    pinyin: gànbù
    pos: [noun]
    glosses: [official, cadre]
  - hanzi: 宪法
    pinyin: xiànfǎ
    pos: [noun]
    glosses: [constitution]
  - hanzi: 亦
    pinyin: yì
    pos: [adverb]
    glosses: [also]
  - hanzi: 委员
    pinyin: wěiyuán
    pos: [noun]
    glosses: [committee member]
  - hanzi: 须
    pinyin: xū
    pos: [verb]
    glosses: [must]
  - hanzi: 同志
    pinyin: tóngzhì
    pos: [noun]
    glosses: [comrade]
  - hanzi: 呈
    pinyin: chéng
    pos: [verb]
    glosses: [to take on a form or color, to submit]
  - hanzi: 直辖市
    pinyin: zhíxiáshì
    pos: [noun]
    glosses: [municipality under the central government]
  - hanzi: 铁
    pinyin: tiě
    pos: [noun, adjective]
    glosses: [iron, firm]
  - hanzi: 股
    pinyin: gǔ
    pos: [measure word]
    glosses: ["(measure word for strands, smells and currents)"]
  - hanzi: 股东
    pinyin: gǔdōng
    pos: [noun]
    glosses: [shareholder]
  - hanzi: 导弹
    pinyin: dǎodàn
    pos: [noun]
    glosses: [missile]
  - hanzi: 供
    pinyin: gōng
    pos: [verb]
    glosses: [to supply]
  - hanzi: 余
    pinyin: yú
    pos: [verb, number]
    glosses: [to remain, more than]
  - hanzi: 兼
    pinyin: jiān
    pos: [verb]
    glosses: [to serve concurrently as]
  - hanzi: 书记
    pinyin: shūjì
    pos: [noun]
    glosses: [party secretary]
  - hanzi: 所谓
    pinyin: suǒwèi
    pos: [adjective]
    glosses: [so-called]
  - hanzi: 皆
    pinyin: jiē
    pos: [adverb]
    glosses: [all]
  - hanzi: 平原
    pinyin: píngyuán
    pos: [noun]
    glosses: [plain]
  - hanzi: 海军
    pinyin: hǎijūn
    pos: [noun]
    glosses: [navy]
