title: Advanced words 3826–3850
emblem: 专
words:
  - hanzi: 专栏
    pinyin: zhuānlán
    pos: [noun]
    glosses: [special column]
  - hanzi: 风尚
    pinyin: fēngshàng
    pos: [noun]
    glosses: [prevailing custom]
  - hanzi: 骇人听闻
    pinyin: hàiréntīngwén
    pos: [phrase]
    glosses: [appalling]
  - hanzi: 行家
    pinyin: hángjia
    pos: [noun]
    glosses: [expert]
  - hanzi: 名言
    pinyin: míngyán
    pos: [noun]
    glosses: [famous saying]
  - hanzi: 疏远
    pinyin: shūyuǎn
    pos: [adjective, verb]
    glosses: [estranged, to drift apart from]
  - hanzi: 消遣
    pinyin: xiāoqiǎn
    pos: [verb]
    glosses: [to pass the time pleasantly]
  - hanzi: 蕴含
    pinyin: yùnhán
    pos: [verb]
    glosses: [to contain]
  - hanzi: 虐待
    pinyin: nüèdài
    pos: [verb]
    glosses: [to mistreat, to abuse]
  - hanzi: 去除
    pinyin: qùchú
    pos: [verb]
    glosses: [to get rid of]
  - hanzi: 输血
    pinyin: shūxuè
    pos: [verb]
    glosses: [to give a blood transfusion, blood transfusion]
  - hanzi: 缩减
    pinyin: suōjiǎn
    pos: [verb]
    glosses: [to cut down]
  - hanzi: 相伴
    pinyin: xiāngbàn
    pos: [verb]
    glosses: [to accompany each other]
  - hanzi: 吸纳
    pinyin: xīnà
    pos: [verb]
    glosses: [to take in]
  - hanzi: 源源不断
    pinyin: yuányuán-búduàn
    pos: [phrase]
    glosses: [in a steady flow]
  - hanzi: 糟蹋
    pinyin: zāotà
    pos: [verb]
    glosses: [to waste, to ruin]
  - hanzi: 争气
    pinyin: zhēngqì
    pos: [verb]
    glosses: [to do oneself credit]
  - hanzi: 百科全书
    pinyin: bǎikē quánshū
    pos: [phrase]
    glosses: [encyclopedia]
  - hanzi: 饱满
    pinyin: bǎomǎn
    pos: [adjective]
    glosses: [plump, full of energy]
  - hanzi: 惊天动地
    pinyin: jīngtiān-dòngdì
    pos: [phrase]
    glosses: [earthshaking]
  - hanzi: 轮换
    pinyin: lúnhuàn
    pos: [verb]
    glosses: [to take turns]
  - hanzi: 幕后
    pinyin: mùhòu
    pos: [noun]
    glosses: [behind the scenes]
  - hanzi: 燃气
    pinyin: ránqì
    pos: [noun]
    glosses: [fuel gas]
  - hanzi: 私事
    pinyin: sīshì
    pos: [noun]
    glosses: [private matter]
  - hanzi: 遗弃
    pinyin: yíqì
    pos: [verb]
    glosses: [to abandon]
