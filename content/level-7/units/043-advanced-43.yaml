title: Advanced words 1051–1075
emblem: 立
words:
  - hanzi: 立方
    pinyin: lìfāng
    pos: [noun, measure word]
    glosses: [cube, cubic meter]
  - hanzi: 子弟
    pinyin: zǐdì
    pos: [noun]
    glosses: [the younger generation]
  - hanzi: 生育
    pinyin: shēngyù
    pos: [verb]
    glosses: [to give birth to, childbearing]
  - hanzi: 完备
    pinyin: wánbèi
    pos: [adjective]
    glosses: [complete]
  - hanzi: 挽
    pinyin: wǎn
    pos: [verb]
    glosses: [to link arms, to roll up]
  - hanzi: 堪称
    pinyin: kānchēng
    pos: [verb]
    glosses: [to deserve to be called]
  - hanzi: 跳槽
    pinyin: tiàocáo
    pos: [verb]
    glosses: [to change jobs]
  - hanzi: 卸
    pinyin: xiè
    pos: [verb]
    glosses: [to unload, to remove]
  - hanzi: 力求
    pinyin: lìqiú
    pos: [verb]
    glosses: [to strive to]
  - hanzi: 涨幅
    pinyin: zhǎngfú
    pos: [noun]
    glosses: [size of an increase]
  - hanzi: 嫂子
    pinyin: sǎozi
    pos: [noun]
    glosses: [elder brother's wife, sister-in-law]
  - hanzi: 灶
    pinyin: zào
    pos: [noun]
    glosses: [kitchen stove]
  - hanzi: 倡导
    pinyin: chàngdǎo
    pos: [verb]
    glosses: [to advocate]
  - hanzi: 鉴于
    pinyin: jiànyú
    pos: [preposition, conjunction]
    glosses: [in view of, given that]
  - hanzi: 任意
    pinyin: rènyì
    pos: [adverb, adjective]
    glosses: [at will, arbitrary]
  - hanzi: 著称
    pinyin: zhùchēng
    pos: [verb]
    glosses: [to be famous for]
  - hanzi: 铲
    pinyin: chǎn
    traditional: 鏟
    pos: [noun, verb]
    glosses: [shovel, to shovel]
  - hanzi: 急性
    pinyin: jíxìng
    pos: [adjective]
    glosses: [acute]
  - hanzi: 橡胶
    pinyin: xiàngjiāo
    pos: [noun]
    glosses: [rubber]
  - hanzi: 伯伯
    pinyin: bóbo
    pos: [noun]
    glosses: [uncle (father's elder brother), (address for an older man)]
  - hanzi: 灿烂
    pinyin: cànlàn
    pos: [adjective]
    glosses: [brilliant]
  - hanzi: 公约
    pinyin: gōngyuē
    pos: [noun]
    glosses: [convention, pact]
  - hanzi: 包袱
    pinyin: bāofu
    pos: [noun]
    glosses: [burden, cloth bundle]
  - hanzi: 搁
    pinyin: gē
    pos: [verb]
    glosses: [to put, to put aside]
  - hanzi: 圈子
    pinyin: quānzi
    pos: [noun]
    glosses: [circle]
