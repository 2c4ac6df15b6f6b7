title: Advanced words 4576–4600
emblem: 公
words:
  - hanzi: 公仆
    pinyin: gōngpú
    pos: [noun]
    glosses: [public servant]
  - hanzi: 来电
    pinyin: láidiàn
    pos: [verb, noun]
    glosses: [incoming call, to phone in]
  - hanzi: 闷热
    pinyin: mēnrè
    pos: [adjective]
    glosses: [muggy]
  - hanzi: 迁就
    pinyin: qiānjiù
    pos: [verb]
    glosses: [to give in to]
  - hanzi: 失灵
    pinyin: shīlíng
    pos: [verb]
    glosses: [to malfunction]
  - hanzi: 博弈
    pinyin: bóyì
    pos: [verb]
    glosses: [to vie strategically, to play chess, game (in game theory)]
  - hanzi: 藏品
    pinyin: cángpǐn
    pos: [noun]
    glosses: [collected item]
  - hanzi: 成群结队
    pinyin: chéngqún-jiéduì
    pos: [phrase]
    glosses: [in crowds]
  - hanzi: 抚恤
    pinyin: fǔxù
    pos: [verb]
    glosses: [to compensate the bereaved or injured]
  - hanzi: 来之不易
    pinyin: láizhī-búyì
    pos: [phrase]
    glosses: [hard-won]
  - hanzi: 乞求
    pinyin: qǐqiú
    pos: [verb]
    glosses: [to beg for]
  - hanzi: 卫视
    pinyin: wèishì
    pos: [noun]
    glosses: [satellite TV]
  - hanzi: 相辅相成
    pinyin: xiāngfǔ-xiāngchéng
    pos: [phrase]
    glosses: [to complement each other]
  - hanzi: 心病
    pinyin: xīnbìng
    pos: [noun]
    glosses: [nagging worry]
  - hanzi: 犹豫不决
    pinyin: yóuyù-bùjué
    pos: [phrase]
    glosses: [indecisive]
  - hanzi: 眨眼
    pinyin: zhǎyǎn
    pos: [verb]
    glosses: [to blink]
  - hanzi: 芬芳
    pinyin: fēnfāng
    pos: [adjective, noun]
    glosses: [fragrant, fragrance]
  - hanzi: 刮目相看
    pinyin: guāmù-xiāngkàn
    pos: [phrase]
    glosses: [to see someone with new respect]
  - hanzi: 简练
    pinyin: jiǎnliàn
    pos: [adjective]
    glosses: [succinct]
  - hanzi: 窘迫
    pinyin: jiǒngpò
    pos: [adjective]
    glosses: [hard up, embarrassed]
  - hanzi: 口罩
    pinyin: kǒuzhào
    pos: [noun]
    glosses: [face mask]
  - hanzi: 勉励
    pinyin: miǎnlì
    pos: [verb]
    glosses: [to encourage]
  - hanzi: 漂泊
    pinyin: piāobó
    pos: [verb]
    glosses: [to lead a wandering life]
  - hanzi: 天敌
    pinyin: tiāndí
    pos: [noun]
    glosses: [natural enemy]
  - hanzi: 拜会
    pinyin: bàihuì
    pos: [verb]
    glosses: [to pay an official visit]
