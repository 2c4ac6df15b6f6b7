title: Advanced words 3426–3450
emblem: 引
words:
  - hanzi: 引诱
    pinyin: yǐnyòu
    pos: [verb]
    glosses: [to lure]
  - hanzi: 递交
    pinyin: dìjiāo
    pos: [verb]
    glosses: [to submit]
  - hanzi: 僵局
    pinyin: jiāngjú
    pos: [noun]
    glosses: [deadlock]
  - hanzi: 圈套
    pinyin: quāntào
    pos: [noun]
    glosses: [trap]
  - hanzi: 分担
    pinyin: fēndān
    pos: [verb]
    glosses: [to share a burden]
  - hanzi: 风沙
    pinyin: fēngshā
    pos: [noun]
    glosses: [windblown sand]
  - hanzi: 奇观
    pinyin: qíguān
    pos: [noun]
    glosses: [wonder]
  - hanzi: 情怀
    pinyin: qínghuái
    pos: [noun]
    glosses: [sentiment]
  - hanzi: 有幸
    pinyin: yǒuxìng
    pos: [adjective]
    glosses: [fortunate enough to]
  - hanzi: 福气
    pinyin: fúqi
    pos: [noun]
    glosses: [good fortune]
  - hanzi: 骨架
    pinyin: gǔjià
    pos: [noun]
    glosses: [skeleton, framework]
  - hanzi: 接轨
    pinyin: jiēguǐ
    pos: [verb]
    glosses: [to come into line with]
  - hanzi: 冷落
    pinyin: lěngluò
    pos: [adjective, verb]
    glosses: [to neglect someone, deserted]
  - hanzi: 聋
    pinyin: lóng
    pos: [adjective]
    glosses: [deaf]
  - hanzi: 印证
    pinyin: yìnzhèng
    pos: [verb, noun]
    glosses: [to corroborate, confirmation]
  - hanzi: 辩解
    pinyin: biànjiě
    pos: [verb]
    glosses: [to justify oneself]
  - hanzi: 标签
    pinyin: biāoqiān
    pos: [noun]
    glosses: [label, tag]
  - hanzi: 惦记
    pinyin: diànjì
    pos: [verb]
    glosses: [to keep thinking about]
  - hanzi: 简短
    pinyin: jiǎnduǎn
    pos: [adjective]
    glosses: [brief]
  - hanzi: 退让
    pinyin: tuìràng
    pos: [verb]
    glosses: [to give way]
  - hanzi: 转载
    pinyin: zhuǎnzǎi
    pos: [verb]
    glosses: [to reprint, to repost]
  - hanzi: 掰
    pinyin: bāi
    pos: [verb]
    glosses: [to break with the hands]
  - hanzi: 别扭
    pinyin: bièniu
    pos: [adjective]
    glosses: [awkward]
  - hanzi: 复活
    pinyin: fùhuó
    pos: [verb]
    glosses: [to come back to life]
  - hanzi: 融洽
    pinyin: róngqià
    pos: [adjective]
    glosses: [on good terms]
