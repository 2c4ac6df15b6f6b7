title: Advanced words 951–975
emblem: 加
words:
  - hanzi: 加紧
    pinyin: jiājǐn
    pos: [verb]
    glosses: [to step up]
  - hanzi: 晚年
    pinyin: wǎnnián
    pos: [noun]
    glosses: [old age]
  - hanzi: 调控
    pinyin: tiáokòng
    pos: [verb]
    glosses: [to regulate]
  - hanzi: 债务
    pinyin: zhàiwù
    pos: [noun]
    glosses: [liabilities]
  - hanzi: 官僚
    pinyin: guānliáo
    pos: [noun]
    glosses: [bureaucrat]
  - hanzi: 重重
    pinyin: chóngchóng
    pos: [adjective]
    glosses: [layer upon layer]
  - hanzi: 免得
    pinyin: miǎnde
    pos: [conjunction]
    glosses: [so as to avoid]
  - hanzi: 芯片
    pinyin: xīnpiàn
    pos: [noun]
    glosses: [microchip, chip]
  - hanzi: 眼神
    pinyin: yǎnshén
    pos: [noun]
    glosses: [look in one's eyes]
  - hanzi: 审理
    pinyin: shěnlǐ
    pos: [verb]
    glosses: [to hear a case]
  - hanzi: 撰写
    pinyin: zhuànxiě
    pos: [verb]
    glosses: [to write]
  - hanzi: 监视
    pinyin: jiānshì
    pos: [verb]
    glosses: [to keep under surveillance]
  - hanzi: 沾
    pinyin: zhān
    pos: [verb]
    glosses: [to be stained with, to touch]
  - hanzi: 泄
    pinyin: xiè
    pos: [verb]
    glosses: [to let out]
  - hanzi: 剥
    pinyin: bāo
    pos: [verb]
    glosses: [to peel, to shell]
  - hanzi: 弓
    pinyin: gōng
    pos: [noun, verb]
    glosses: [bow (weapon), to bend]
  - hanzi: 着实
    pinyin: zhuóshí
    pos: [adverb]
    glosses: [truly]
  - hanzi: 困境
    pinyin: kùnjìng
    pos: [noun]
    glosses: [predicament]
  - hanzi: 揭示
    pinyin: jiēshì
    pos: [verb]
    glosses: [to reveal]
  - hanzi: 强盗
    pinyin: qiángdào
    pos: [noun]
    glosses: [robber]
  - hanzi: 交涉
    pinyin: jiāoshè
    pos: [verb]
    glosses: [to negotiate]
  - hanzi: 鲜美
    pinyin: xiānměi
    pos: [adjective]
    glosses: [delicious]
  - hanzi: 菜肴
    pinyin: càiyáo
    pos: [noun]
    glosses: [cooked dishes]
  - hanzi: 开支
    pinyin: kāizhī
    pos: [noun]
    glosses: [expenditure]
  - hanzi: 人格
    pinyin: réngé
    pos: [noun]
    glosses: [personality, human dignity]
