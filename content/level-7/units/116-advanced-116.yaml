title: Advanced words 2876–2900
emblem: 荧
words:
  - hanzi: 荧光
    pinyin: yíngguāng
    traditional: 螢光
    pos: [noun]
    glosses: [fluorescence]
  - hanzi: 点子
    pinyin: diǎnzi
    pos: [noun]
    glosses: [idea]
  - hanzi: 根基
    pinyin: gēnjī
    pos: [noun]
    glosses: [foundation]
  - hanzi: 光盘
    pinyin: guāngpán
    pos: [noun]
    glosses: [CD, disc]
  - hanzi: 库存
    pinyin: kùcún
    pos: [noun]
    glosses: [stock]
  - hanzi: 奇妙
    pinyin: qímiào
    pos: [adjective]
    glosses: [marvelous]
  - hanzi: 席位
    pinyin: xíwèi
    pos: [noun]
    glosses: [seat in an assembly]
  - hanzi: 应邀
    pinyin: yìngyāo
    pos: [verb]
    glosses: [to act on an invitation]
  - hanzi: 纸币
    pinyin: zhǐbì
    pos: [noun]
    glosses: [paper money, bill]
  - hanzi: 得失
    pinyin: déshī
    pos: [noun]
    glosses: [gains and losses]
  - hanzi: 假冒
    pinyin: jiǎmào
    pos: [verb]
    glosses: [to counterfeit, to pose as]
  - hanzi: 简陋
    pinyin: jiǎnlòu
    pos: [adjective]
    glosses: [simple and crude]
  - hanzi: 劣势
    pinyin: lièshì
    pos: [noun]
    glosses: [disadvantage]
  - hanzi: 笔墨
    pinyin: bǐmò
    pos: [noun]
    glosses: [brush and ink, writing]
  - hanzi: 逼迫
    pinyin: bīpò
    pos: [verb]
    glosses: [to force]
  - hanzi: 苍蝇
    pinyin: cāngying
    pos: [noun]
    glosses: [housefly]
  - hanzi: 适量
    pinyin: shìliàng
    pos: [adjective]
    glosses: [moderate in amount]
  - hanzi: 师资
    pinyin: shīzī
    pos: [noun]
    glosses: [teaching staff]
  - hanzi: 诉说
    pinyin: sùshuō
    pos: [verb]
    glosses: [to recount]
  - hanzi: 幼稚
    pinyin: yòuzhì
    pos: [adjective]
    glosses: [childish, naive]
  - hanzi: 绊
    pinyin: bàn
    pos: [verb]
    glosses: [to trip]
  - hanzi: 骨折
    pinyin: gǔzhé
    pos: [verb]
    glosses: [to break a bone, fracture]
  - hanzi: 青铜器
    pinyin: qīngtóngqì
    pos: [noun]
    glosses: [bronze ware]
  - hanzi: 搜查
    pinyin: sōuchá
    pos: [verb]
    glosses: [to search a place or person]
  - hanzi: 诬陷
    pinyin: wūxiàn
    pos: [verb]
    glosses: [to frame someone]
