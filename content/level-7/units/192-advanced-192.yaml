title: Advanced words 4776–4800
emblem: 埋
words:
  - hanzi: 埋头苦干
    pinyin: máitóu-kǔgàn
    pos: [phrase]
    glosses: [to bury oneself in hard work]
  - hanzi: 澎湃
    pinyin: péngpài
    pos: [adjective]
    glosses: [surging]
  - hanzi: 倾家荡产
    pinyin: qīngjiā-dàngchǎn
    pos: [phrase]
    glosses: [to lose everything one owns]
  - hanzi: 省事
    pinyin: shěngshì
    pos: [verb]
    glosses: [to save trouble]
  - hanzi: 一筹莫展
    pinyin: yìchóu-mòzhǎn
    pos: [phrase]
    glosses: [unable to find any solution]
  - hanzi: 止步
    pinyin: zhǐbù
    pos: [verb]
    glosses: [to halt]
  - hanzi: 自以为是
    pinyin: zìyǐwéishì
    pos: [phrase]
    glosses: [self-righteous]
  - hanzi: 安逸
    pinyin: ānyì
    pos: [adjective]
    glosses: [easy and comfortable]
  - hanzi: 备份
    pinyin: bèifèn
    pos: [noun, verb]
    glosses: [backup, to back up]
  - hanzi: 不了了之
    pinyin: bùliǎo-liǎozhī
    pos: [phrase]
    glosses: [to be left unresolved]
  - hanzi: 烦闷
    pinyin: fánmèn
    pos: [adjective]
    glosses: [vexed and gloomy]
  - hanzi: 共性
    pinyin: gòngxìng
    pos: [noun]
    glosses: [common trait]
  - hanzi: 乖巧
    pinyin: guāiqiǎo
    pos: [adjective]
    glosses: [sweet and clever]
  - hanzi: 教条
    pinyin: jiàotiáo
    pos: [noun, adjective]
    glosses: [dogma, dogmatic]
  - hanzi: 缩影
    pinyin: suōyǐng
    pos: [noun]
    glosses: [microcosm]
  - hanzi: 偷懒
    pinyin: tōulǎn
    pos: [verb]
    glosses: [to slack off]
  - hanzi: 照办
    pinyin: zhàobàn
    pos: [verb]
    glosses: [to do as told]
  - hanzi: 暴利
    pinyin: bàolì
    pos: [noun]
    glosses: [exorbitant profit]
  - hanzi: 漠然
    pinyin: mòrán
    pos: [adjective]
    glosses: [indifferent]
  - hanzi: 内行
    pinyin: nèiháng
    pos: [adjective, noun]
    glosses: [knowledgeable, expert]
  - hanzi: 涮
    pinyin: shuàn
    pos: [verb]
    glosses: [to rinse, to cook briefly in a hot pot]
  - hanzi: 一干二净
    pinyin: yìgān-èrjìng
    pos: [phrase]
    glosses: [completely]
  - hanzi: 诱饵
    pinyin: yòu'ěr
    pos: [noun]
    glosses: [bait]
  - hanzi: 再接再厉
    pinyin: zàijiē-zàilì
    pos: [phrase]
    glosses: [to keep up the good work]
  - hanzi: 把柄
    pinyin: bǎbǐng
    pos: [noun]
    glosses: [evidence to use against someone]
