title: Advanced words 4551–4575
emblem: 无
words:
  - hanzi: 无关紧要
    pinyin: wúguān-jǐnyào
    pos: [phrase]
    glosses: [unimportant]
  - hanzi: 谢绝
    pinyin: xièjué
    pos: [verb]
    glosses: [to decline politely]
  - hanzi: 序言
    pinyin: xùyán
    pos: [noun]
    glosses: [preface]
  - hanzi: 煲
    pinyin: bāo
    pos: [noun, verb]
    glosses: [cooking pot, to stew]
  - hanzi: 耻笑
    pinyin: chǐxiào
    pos: [verb]
    glosses: [to sneer at]
  - hanzi: 供应链
    pinyin: gōngyìngliàn
    pos: [noun]
    glosses: [supply chain]
  - hanzi: 过半
    pinyin: guòbàn
    pos: [verb]
    glosses: [to be more than half]
  - hanzi: 久违
    pinyin: jiǔwéi
    pos: [verb]
    glosses: [not to have seen for a long time]
  - hanzi: 起劲
    pinyin: qǐjìn
    pos: [adjective]
    glosses: [enthusiastic]
  - hanzi: 食宿
    pinyin: shísù
    pos: [noun]
    glosses: [room and board]
  - hanzi: 疏导
    pinyin: shūdǎo
    pos: [verb]
    glosses: [to ease the flow of, to counsel]
  - hanzi: 味精
    pinyin: wèijīng
    pos: [noun]
    glosses: [MSG]
  - hanzi: 眼红
    pinyin: yǎnhóng
    pos: [adjective]
    glosses: [envious]
  - hanzi: 筹办
    pinyin: chóubàn
    pos: [verb]
    glosses: [to make arrangements for]
  - hanzi: 恩爱
    pinyin: ēn'ài
    pos: [adjective]
    glosses: [loving (of a couple)]
  - hanzi: 恩情
    pinyin: ēnqíng
    pos: [noun]
    glosses: [great kindness]
  - hanzi: 搁置
    pinyin: gēzhì
    pos: [verb]
    glosses: [to shelve]
  - hanzi: 剧变
    pinyin: jùbiàn
    pos: [verb]
    glosses: [to change drastically]
  - hanzi: 留念
    pinyin: liúniàn
    pos: [verb]
    glosses: [to keep as a memento]
  - hanzi: 内幕
    pinyin: nèimù
    pos: [noun]
    glosses: [inside story]
  - hanzi: 气色
    pinyin: qìsè
    pos: [noun]
    glosses: [complexion]
  - hanzi: 写照
    pinyin: xiězhào
    pos: [verb, noun]
    glosses: [portrayal, to portray]
  - hanzi: 秀美
    pinyin: xiùměi
    pos: [adjective]
    glosses: [graceful]
  - hanzi: 动感
    pinyin: dònggǎn
    pos: [noun]
    glosses: [sense of movement]
  - hanzi: 发火
    pinyin: fāhuǒ
    pos: [verb]
    glosses: [to lose one's temper]
