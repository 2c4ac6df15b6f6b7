title: Advanced words 1926–1950
emblem: 糖
words:
  - hanzi: 糖尿病
    pinyin: tángniàobìng
    pos: [noun]
    glosses: [diabetes]
  - hanzi: 安心
    pinyin: ānxīn
    pos: [adjective]
    glosses: [at ease]
  - hanzi: 烧毁
    pinyin: shāohuǐ
    traditional: 燒毀
    pos: [verb]
    glosses: [to burn down]
  - hanzi: 冤枉
    pinyin: yuānwang
    pos: [adjective, verb]
    glosses: [to accuse wrongly, not worthwhile]
  - hanzi: 交界
    pinyin: jiāojiè
    pos: [verb]
    glosses: [to share a border]
  - hanzi: 料理
    pinyin: liàolǐ
    pos: [verb, noun]
    glosses: [to take care of, cuisine]
  - hanzi: 陷阱
    pinyin: xiànjǐng
    pos: [noun]
    glosses: [trap]
  - hanzi: 一连
    pinyin: yìlián
    pos: [adverb]
    glosses: [in a row]
  - hanzi: 繁重
    pinyin: fánzhòng
    pos: [adjective]
    glosses: [onerous]
  - hanzi: 交锋
    pinyin: jiāofēng
    pos: [verb]
    glosses: [to clash]
  - hanzi: 清澈
    pinyin: qīngchè
    pos: [adjective]
    glosses: [limpid]
  - hanzi: 厌恶
    pinyin: yànwù
    pos: [verb]
    glosses: [to loathe]
  - hanzi: 要害
    pinyin: yàohài
    pos: [noun]
    glosses: [vital point]
  - hanzi: 职称
    pinyin: zhíchēng
    pos: [noun]
    glosses: [professional title]
  - hanzi: 朦胧
    pinyin: ménglóng
    pos: [adjective]
    glosses: [hazy]
  - hanzi: 自立
    pinyin: zìlì
    pos: [verb]
    glosses: [to stand on one's own feet]
  - hanzi: 悲惨
    pinyin: bēicǎn
    pos: [adjective]
    glosses: [tragic]
  - hanzi: 表述
    pinyin: biǎoshù
    pos: [verb]
    glosses: [to put into words]
  - hanzi: 动用
    pinyin: dòngyòng
    pos: [verb]
    glosses: [to draw on]
  - hanzi: 毒品
    pinyin: dúpǐn
    pos: [noun]
    glosses: [illegal drugs]
  - hanzi: 晋升
    pinyin: jìnshēng
    pos: [verb]
    glosses: [to be promoted]
  - hanzi: 抉择
    pinyin: juézé
    pos: [verb]
    glosses: [to make a choice]
  - hanzi: 树干
    pinyin: shùgàn
    pos: [noun]
    glosses: [tree trunk]
  - hanzi: 耸
    pinyin: sǒng
    pos: [verb]
    glosses: [to shrug, to tower]
  - hanzi: 意味
    pinyin: yìwèi
    pos: [noun]
    glosses: [implication, flavor]
