title: Advanced words 251–275
emblem: 钢
words:
  - hanzi: 钢铁
    pinyin: gāngtiě
    pos: [noun, adjective]
    glosses: [steel, iron-willed]
  - hanzi: 拔
    pinyin: bá
    pos: [verb]
    glosses: [to pull out]
  - hanzi: 征
    pinyin: zhēng
    pos: [verb]
    glosses: [to levy, to solicit]
  - hanzi: 自主
    pinyin: zìzhǔ
    pos: [verb]
    glosses: [to act independently]
  - hanzi: 丝毫
    pinyin: sīháo
    pos: [adjective]
    glosses: [the slightest]
  - hanzi: 抵触
    pinyin: dǐchù
    pos: [verb]
    glosses: [to conflict with, to resist]
  - hanzi: 地带
    pinyin: dìdài
    pos: [noun]
    glosses: [zone]
  - hanzi: 进程
    pinyin: jìnchéng
    pos: [noun]
    glosses: [process]
  - hanzi: 热带
    pinyin: rèdài
    pos: [noun]
    glosses: [the tropics]
  - hanzi: 领袖
    pinyin: lǐngxiù
    pos: [noun]
    glosses: [leader]
  - hanzi: 表决
    pinyin: biǎojué
    pos: [verb]
    glosses: [to decide by vote]
  - hanzi: 无不
    pinyin: wúbù
    pos: [adverb]
    glosses: [all without exception]
  - hanzi: 检察
    pinyin: jiǎnchá
    pos: [verb]
    glosses: [to investigate for prosecution, prosecution]
  - hanzi: 颁布
    pinyin: bānbù
    pos: [verb]
    glosses: [to promulgate]
  - hanzi: 司法
    pinyin: sīfǎ
    pos: [verb]
    glosses: [to administer justice, judicial]
  - hanzi: 司令
    pinyin: sīlìng
    pos: [noun]
    glosses: [commander]
  - hanzi: 煎
    pinyin: jiān
    pos: [verb]
    glosses: [to pan-fry]
  - hanzi: 吻
    pinyin: wěn
    pos: [verb, noun]
    glosses: [to kiss, kiss]
  - hanzi: 丘陵
    pinyin: qiūlíng
    pos: [noun]
    glosses: [hills]
  - hanzi: 临床
    pinyin: línchuáng
    pos: [verb]
    glosses: [to do clinical work, clinical]
  - hanzi: 政党
    pinyin: zhèngdǎng
    pos: [noun]
    glosses: [political party]
  - hanzi: 任职
    pinyin: rènzhí
    pos: [verb]
    glosses: [to hold a post]
  - hanzi: 指标
    pinyin: zhǐbiāo
    pos: [noun]
    glosses: [indicator, target]
  - hanzi: 董事会
    pinyin: dǒngshìhuì
    pos: [noun]
    glosses: [board of directors]
  - hanzi: 抵
    pinyin: dǐ
    pos: [verb]
    glosses: [to offset, to prop against, to arrive]
