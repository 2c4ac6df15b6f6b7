title: Advanced words 5001–5025
emblem: 会
words:
  - hanzi: 会诊
    pinyin: huìzhěn
    pos: [verb]
    glosses: [to hold a joint medical consultation]
  - hanzi: 索赔
    pinyin: suǒpéi
    pos: [verb]
    glosses: [to claim compensation, claim]
  - hanzi: 外向
    pinyin: wàixiàng
    pos: [adjective]
    glosses: [extroverted]
  - hanzi: 绽放
    pinyin: zhànfàng
    pos: [verb]
    glosses: [to blossom]
  - hanzi: 见义勇为
    pinyin: jiànyì-yǒngwéi
    pos: [phrase]
    glosses: [to act bravely for what is right]
  - hanzi: 属相
    pinyin: shǔxiàng
    pos: [noun]
    glosses: [Chinese zodiac sign]
  - hanzi: 喜闻乐见
    pinyin: xǐwén-lèjiàn
    pos: [phrase]
    glosses: [widely loved]
  - hanzi: 越过
    pinyin: yuèguò
    pos: [verb]
    glosses: [to cross]
  - hanzi: 自责
    pinyin: zìzé
    pos: [verb]
    glosses: [to blame oneself]
  - hanzi: 富足
    pinyin: fùzú
    pos: [adjective]
    glosses: [affluent]
  - hanzi: 干枯
    pinyin: gānkū
    pos: [adjective]
    glosses: [dried up]
  - hanzi: 烘干
    pinyin: hōnggān
    pos: [verb]
    glosses: [to dry with heat]
  - hanzi: 力所能及
    pinyin: lìsuǒnéngjí
    pos: [phrase]
    glosses: [within one's ability]
  - hanzi: 求医
    pinyin: qiúyī
    pos: [verb]
    glosses: [to seek a doctor]
  - hanzi: 思前想后
    pinyin: sīqián-xiǎnghòu
    pos: [phrase]
    glosses: [to think over and over]
  - hanzi: 头头是道
    pinyin: tóutóu-shìdào
    pos: [phrase]
    glosses: [clear and well reasoned]
  - hanzi: 因人而异
    pinyin: yīnrén'éryì
    pos: [phrase]
    glosses: [to vary from person to person]
  - hanzi: 兆头
    pinyin: zhàotou
    pos: [noun]
    glosses: [omen]
  - hanzi: 稚嫩
    pinyin: zhìnèn
    pos: [adjective]
    glosses: [young and tender]
  - hanzi: 爆满
    pinyin: bàomǎn
    pos: [verb]
    glosses: [to be packed]
  - hanzi: 缤纷
    pinyin: bīnfēn
    pos: [adjective]
    glosses: [in a riot of color]
  - hanzi: 冰天雪地
    pinyin: bīngtiān-xuědì
    pos: [phrase]
    glosses: [world of ice and snow]
  - hanzi: 难为情
    pinyin: nánwéiqíng
    pos: [adjective]
    glosses: [embarrassed]
  - hanzi: 俗话
    pinyin: súhuà
    pos: [noun]
    glosses: [common saying]
  - hanzi: 休眠
    pinyin: xiūmián
    pos: [verb]
    glosses: [to be dormant]
