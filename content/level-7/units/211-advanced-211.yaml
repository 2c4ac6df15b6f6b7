title: Advanced words 5251–5275
emblem: 肇
words:
  - hanzi: 肇事
    pinyin: zhàoshì
    pos: [verb]
    glosses: [to cause an accident]
  - hanzi: 备课
    pinyin: bèikè
    pos: [verb]
    glosses: [to prepare lessons]
  - hanzi: 登顶
    pinyin: dēngdǐng
    pos: [verb]
    glosses: [to reach the summit]
  - hanzi: 多心
    pinyin: duōxīn
    pos: [verb]
    glosses: [to be oversuspicious]
  - hanzi: 剪彩
    pinyin: jiǎncǎi
    traditional: 剪綵
    pos: [verb]
    glosses: [to cut the ribbon]
  - hanzi: 捧场
    pinyin: pěngchǎng
    pos: [verb]
    glosses: [to show up in support]
  - hanzi: 浅显
    pinyin: qiǎnxiǎn
    pos: [adjective]
    glosses: [easy to understand]
  - hanzi: 敲诈
    pinyin: qiāozhà
    pos: [verb]
    glosses: [to blackmail]
  - hanzi: 鞭策
    pinyin: biāncè
    pos: [verb]
    glosses: [to spur on]
  - hanzi: 哄堂大笑
    pinyin: hōngtáng-dàxiào
    pos: [phrase]
    glosses: [the whole room roars with laughter]
  - hanzi: 阔绰
    pinyin: kuòchuò
    pos: [adjective]
    glosses: [lavish]
  - hanzi: 扑克
    pinyin: pūkè
    pos: [noun]
    glosses: [playing cards]
  - hanzi: 引荐
    pinyin: yǐnjiàn
    pos: [verb]
    glosses: [to recommend someone]
  - hanzi: 吃喝玩乐
    pinyin: chī-hē-wán-lè
    pos: [phrase]
    glosses: ["to eat, drink and be merry"]
  - hanzi: 德才兼备
    pinyin: décái-jiānbèi
    pos: [phrase]
    glosses: [to have both integrity and ability]
  - hanzi: 改版
    pinyin: gǎibǎn
    pos: [verb]
    glosses: [to redesign a publication]
  - hanzi: 化险为夷
    pinyin: huàxiǎnwéiyí
    pos: [phrase]
    glosses: [to come safely through danger]
  - hanzi: 接班
    pinyin: jiēbān
    pos: [verb]
    glosses: [to take over a shift or role]
  - hanzi: 热销
    pinyin: rèxiāo
    pos: [verb]
    glosses: [to sell well]
  - hanzi: 素食
    pinyin: sùshí
    pos: [noun, verb]
    glosses: [vegetarian food, to eat no meat, vegetarian]
  - hanzi: 唾弃
    pinyin: tuòqì
    pos: [verb]
    glosses: [to spurn]
  - hanzi: 优胜劣汰
    pinyin: yōushèng-liètài
    pos: [phrase]
    glosses: [survival of the fittest]
  - hanzi: 闷
    pinyin: mèn
    pos: [adjective]
    glosses: [bored, depressed]
  - hanzi: 闷
    pinyin: mēn
    pos: [adjective, verb]
    glosses: [stuffy, to shut in]
  - hanzi: 发愣
    pinyin: fālèng
    pos: [verb]
    glosses: [to be in a daze]
