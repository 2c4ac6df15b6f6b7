title: Advanced words 1676–1700
emblem: 气
words:
  - hanzi: 气愤
    pinyin: qìfèn
    pos: [adjective]
    glosses: [indignant]
  - hanzi: 时时
    pinyin: shíshí
    pos: [adverb]
    glosses: [constantly]
  - hanzi: 债券
    pinyin: zhàiquàn
    pos: [noun]
    glosses: [bond]
  - hanzi: 精神
    pinyin: jīngshén
    pos: [noun]
    glosses: [spirit, mind]
  - hanzi: 劝说
    pinyin: quànshuō
    pos: [verb]
    glosses: [to persuade]
  - hanzi: 容貌
    pinyin: róngmào
    pos: [noun]
    glosses: [looks]
  - hanzi: 假使
    pinyin: jiǎshǐ
    pos: [conjunction]
    glosses: [supposing]
  - hanzi: 扭转
    pinyin: niǔzhuǎn
    pos: [verb]
    glosses: [to reverse]
  - hanzi: 频频
    pinyin: pínpín
    pos: [adverb]
    glosses: [frequently]
  - hanzi: 侧面
    pinyin: cèmiàn
    pos: [noun]
    glosses: [side, aspect]
  - hanzi: 尺度
    pinyin: chǐdù
    pos: [noun]
    glosses: [yardstick, limits]
  - hanzi: 搓
    pinyin: cuō
    pos: [verb]
    glosses: [to rub with the hands]
  - hanzi: 杀手
    pinyin: shāshǒu
    pos: [noun]
    glosses: [killer]
  - hanzi: 摇晃
    pinyin: yáohuàng
    pos: [verb]
    glosses: [to rock, to shake]
  - hanzi: 阻力
    pinyin: zǔlì
    pos: [noun]
    glosses: [resistance]
  - hanzi: 磅
    pinyin: bàng
    pos: [measure word, noun]
    glosses: [pound (weight), scales]
  - hanzi: 服务器
    pinyin: fúwùqì
    pos: [noun]
    glosses: [computer server, server]
  - hanzi: 高空
    pinyin: gāokōng
    pos: [noun]
    glosses: [high altitude]
  - hanzi: 调和
    pinyin: tiáohé
    pos: [adjective, verb]
    glosses: [to reconcile, harmonious]
  - hanzi: 预言
    pinyin: yùyán
    pos: [verb, noun]
    glosses: [to predict, prophecy]
  - hanzi: 涵盖
    pinyin: hángài
    pos: [verb]
    glosses: [to cover]
  - hanzi: 解散
    pinyin: jiěsàn
    pos: [verb]
    glosses: [to disband, to dismiss]
  - hanzi: 露天
    pinyin: lùtiān
    pos: [noun, adjective]
    glosses: [open-air, the outdoors]
  - hanzi: 排斥
    pinyin: páichì
    pos: [verb]
    glosses: [to exclude, to repel]
  - hanzi: 上演
    pinyin: shàngyǎn
    pos: [verb]
    glosses: [to stage]
