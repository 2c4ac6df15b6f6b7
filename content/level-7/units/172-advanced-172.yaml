title: Advanced words 4276–4300
emblem: 粗
words:
  - hanzi: 粗略
    pinyin: cūlüè
    pos: [adjective]
    glosses: [rough, approximate]
  - hanzi: 胶囊
    pinyin: jiāonáng
    pos: [noun]
    glosses: [capsule]
  - hanzi: 唠叨
    pinyin: láodao
    pos: [verb]
    glosses: [to nag]
  - hanzi: 年报
    pinyin: niánbào
    pos: [noun]
    glosses: [annual report]
  - hanzi: 破除
    pinyin: pòchú
    pos: [verb]
    glosses: [to do away with]
  - hanzi: 千军万马
    pinyin: qiānjūn-wànmǎ
    pos: [phrase]
    glosses: [a mighty force]
  - hanzi: 手动
    pinyin: shǒudòng
    pos: [adjective]
    glosses: [manual]
  - hanzi: 天花板
    pinyin: tiānhuābǎn
    pos: [noun]
    glosses: [ceiling]
  - hanzi: 唾液
    pinyin: tuòyè
    pos: [noun]
    glosses: [saliva]
  - hanzi: 锈
    pinyin: xiù
    pos: [noun, verb]
    glosses: [rust, to rust]
  - hanzi: 出众
    pinyin: chūzhòng
    pos: [adjective]
    glosses: [outstanding]
  - hanzi: 恭维
    pinyin: gōngwéi
    pos: [verb]
    glosses: [to flatter]
  - hanzi: 节俭
    pinyin: jiéjiǎn
    pos: [adjective]
    glosses: [thrifty]
  - hanzi: 开销
    pinyin: kāixiāo
    pos: [verb, noun]
    glosses: [expenses, to pay expenses]
  - hanzi: 靴子
    pinyin: xuēzi
    pos: [noun]
    glosses: [boots]
  - hanzi: 表白
    pinyin: biǎobái
    pos: [verb]
    glosses: [to confess one's feelings]
  - hanzi: 和睦
    pinyin: hémù
    pos: [adjective]
    glosses: [harmonious]
  - hanzi: 纪实
    pinyin: jìshí
    pos: [verb, noun]
    glosses: [to record real events, documentary account]
  - hanzi: 莅临
    pinyin: lìlín
    pos: [verb]
    glosses: [to honor with one's presence]
  - hanzi: 流转
    pinyin: liúzhuǎn
    pos: [verb]
    glosses: [to circulate]
  - hanzi: 魔术
    pinyin: móshù
    pos: [noun]
    glosses: [magic trick, magic]
  - hanzi: 拿手
    pinyin: náshǒu
    pos: [adjective]
    glosses: [expert at]
  - hanzi: 挺拔
    pinyin: tǐngbá
    pos: [adjective]
    glosses: [tall and straight]
  - hanzi: 友善
    pinyin: yǒushàn
    pos: [adjective]
    glosses: [friendly]
  - hanzi: 常理
    pinyin: chánglǐ
    pos: [noun]
    glosses: [common sense]
