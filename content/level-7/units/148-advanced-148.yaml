title: Advanced words 3676–3700
emblem: 须
words:
  - hanzi: 须知
    pinyin: xūzhī
    pos: [noun, verb]
    glosses: [notice of instructions, must know]
  - hanzi: 折叠
    pinyin: zhédié
    pos: [verb]
    glosses: [to fold]
  - hanzi: 裁定
    pinyin: cáidìng
    pos: [verb]
    glosses: [to rule (of a court), ruling]
  - hanzi: 从容不迫
    pinyin: cóngróng-búpò
    pos: [phrase]
    glosses: [calm and unhurried]
  - hanzi: 单方面
    pinyin: dānfāngmiàn
    pos: [noun]
    glosses: [one side only]
  - hanzi: 冷酷
    pinyin: lěngkù
    pos: [adjective]
    glosses: [callous]
  - hanzi: 目不转睛
    pinyin: mùbùzhuǎnjīng
    pos: [phrase]
    glosses: [to gaze intently]
  - hanzi: 窍门
    pinyin: qiàomén
    pos: [noun]
    glosses: [knack]
  - hanzi: 升华
    pinyin: shēnghuá
    traditional: 昇華
    pos: [verb]
    glosses: [to rise to a higher level, to sublimate]
  - hanzi: 性感
    pinyin: xìnggǎn
    pos: [adjective]
    glosses: [sexy]
  - hanzi: 造福
    pinyin: zàofú
    pos: [verb]
    glosses: [to bring benefit to]
  - hanzi: 重创
    pinyin: zhòngchuāng
    pos: [verb]
    glosses: [to inflict heavy damage]
  - hanzi: 充裕
    pinyin: chōngyù
    pos: [adjective]
    glosses: [ample]
  - hanzi: 出息
    pinyin: chūxi
    pos: [noun]
    glosses: [promise of success]
  - hanzi: 耕耘
    pinyin: gēngyún
    pos: [verb]
    glosses: [to cultivate, to work diligently]
  - hanzi: 挂钩
    pinyin: guàgōu
    pos: [verb, noun]
    glosses: [to link up with, hook]
  - hanzi: 幻觉
    pinyin: huànjué
    pos: [noun]
    glosses: [hallucination]
  - hanzi: 煎熬
    pinyin: jiān'áo
    pos: [verb]
    glosses: [to torment]
  - hanzi: 践踏
    pinyin: jiàntà
    pos: [verb]
    glosses: [to trample]
  - hanzi: 品味
    pinyin: pǐnwèi
    pos: [verb, noun]
    glosses: [to savor, flavor]
  - hanzi: 闲置
    pinyin: xiánzhì
    pos: [verb]
    glosses: [to lie idle]
  - hanzi: 友人
    pinyin: yǒurén
    pos: [noun]
    glosses: [friend]
  - hanzi: 寓言
    pinyin: yùyán
    pos: [noun]
    glosses: [fable]
  - hanzi: 当之无愧
    pinyin: dāngzhīwúkuì
    pos: [phrase]
    glosses: [to fully deserve]
  - hanzi: 公用
    pinyin: gōngyòng
    pos: [verb]
    glosses: [to be for public use]
