title: Advanced words 3726–3750
emblem: 挑
words:
  - hanzi: 挑剔
    pinyin: tiāoti
    pos: [verb]
    glosses: [to be picky, picky]
  - hanzi: 厌烦
    pinyin: yànfán
    pos: [verb]
    glosses: [to be fed up with]
  - hanzi: 宜人
    pinyin: yírén
    pos: [adjective]
    glosses: [pleasant]
  - hanzi: 本钱
    pinyin: běnqián
    pos: [noun]
    glosses: [capital, asset]
  - hanzi: 对得起
    pinyin: duìdeqǐ
    pos: [verb]
    glosses: [not to let down]
  - hanzi: 可贵
    pinyin: kěguì
    pos: [adjective]
    glosses: [commendable]
  - hanzi: 缕
    pinyin: lǚ
    pos: [measure word]
    glosses: [wisp]
  - hanzi: 壮烈
    pinyin: zhuàngliè
    pos: [adjective]
    glosses: [heroic]
  - hanzi: 不经意
    pinyin: bù jīngyì
    pos: [phrase]
    glosses: [inadvertently]
  - hanzi: 冷门
    pinyin: lěngmén
    pos: [noun]
    glosses: [unpopular field, upset result]
  - hanzi: 路途
    pinyin: lùtú
    pos: [noun]
    glosses: [journey]
  - hanzi: 缅怀
    pinyin: miǎnhuái
    pos: [verb]
    glosses: [to cherish the memory of]
  - hanzi: 贫乏
    pinyin: pínfá
    pos: [adjective]
    glosses: [meager]
  - hanzi: 心得
    pinyin: xīndé
    pos: [noun]
    glosses: [insight gained]
  - hanzi: 杂技
    pinyin: zájì
    pos: [noun]
    glosses: [acrobatics]
  - hanzi: 不法
    pinyin: bùfǎ
    pos: [adjective]
    glosses: [lawless]
  - hanzi: 阐释
    pinyin: chǎnshì
    pos: [verb]
    glosses: [to interpret]
  - hanzi: 纽带
    pinyin: niǔdài
    pos: [noun]
    glosses: [bond]
  - hanzi: 气管
    pinyin: qìguǎn
    pos: [noun]
    glosses: [windpipe]
  - hanzi: 倾诉
    pinyin: qīngsù
    pos: [verb]
    glosses: [to pour out one's heart]
  - hanzi: 要领
    pinyin: yàolǐng
    pos: [noun]
    glosses: [essentials]
  - hanzi: 报销
    pinyin: bàoxiāo
    pos: [verb]
    glosses: [to claim expenses, to reimburse]
  - hanzi: 防汛
    pinyin: fángxùn
    pos: [verb]
    glosses: [to prevent floods]
  - hanzi: 浩劫
    pinyin: hàojié
    pos: [noun]
    glosses: [catastrophe]
  - hanzi: 汇聚
    pinyin: huìjù
    pos: [verb]
    glosses: [to come together]
