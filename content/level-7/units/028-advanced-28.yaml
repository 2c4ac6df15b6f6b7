title: Advanced words 676–700
emblem: 揪
words:
  - hanzi: 揪
    pinyin: jiū
    pos: [verb]
    glosses: [to grab and tug]
  - hanzi: 风波
    pinyin: fēngbō
    pos: [noun]
    glosses: [disturbance]
  - hanzi: 分化
    pinyin: fēnhuà
    pos: [verb]
    glosses: [to split apart, to differentiate]
  - hanzi: 莫非
    pinyin: mòfēi
    pos: [adverb]
    glosses: [could it be that]
  - hanzi: 膨胀
    pinyin: péngzhàng
    pos: [verb]
    glosses: [to swell]
  - hanzi: 终究
    pinyin: zhōngjiū
    pos: [adverb]
    glosses: [after all]
  - hanzi: 宗旨
    pinyin: zōngzhǐ
    pos: [noun]
    glosses: [aim]
  - hanzi: 理会
    pinyin: lǐhuì
    pos: [verb]
    glosses: [to take notice of, to understand]
  - hanzi: 凤凰
    pinyin: fènghuáng
    pos: [noun]
    glosses: [phoenix]
  - hanzi: 围墙
    pinyin: wéiqiáng
    pos: [noun]
    glosses: [enclosing wall]
  - hanzi: 变更
    pinyin: biàngēng
    pos: [verb]
    glosses: [to alter]
  - hanzi: 下级
    pinyin: xiàjí
    pos: [noun]
    glosses: [lower level, subordinate]
  - hanzi: 航天
    pinyin: hángtiān
    pos: [verb]
    glosses: [to fly in space, spaceflight, aerospace]
  - hanzi: 辛勤
    pinyin: xīnqín
    pos: [adjective]
    glosses: [industrious]
  - hanzi: 监察
    pinyin: jiānchá
    pos: [verb]
    glosses: [to supervise officials]
  - hanzi: 茎
    pinyin: jīng
    pos: [noun]
    glosses: [stem]
  - hanzi: 激光
    pinyin: jīguāng
    pos: [noun]
    glosses: [laser]
  - hanzi: 税收
    pinyin: shuìshōu
    pos: [noun]
    glosses: [tax revenue]
  - hanzi: 完毕
    pinyin: wánbì
    pos: [verb]
    glosses: [to finish]
  - hanzi: 威力
    pinyin: wēilì
    pos: [noun]
    glosses: [power]
  - hanzi: 溪
    pinyin: xī
    pos: [noun]
    glosses: [brook]
  - hanzi: 阐述
    pinyin: chǎnshù
    pos: [verb]
    glosses: [to expound]
  - hanzi: 判
    pinyin: pàn
    pos: [verb]
    glosses: [to judge, to sentence]
  - hanzi: 人造
    pinyin: rénzào
    pos: [adjective]
    glosses: [man-made]
  - hanzi: 念头
    pinyin: niàntou
    pos: [noun]
    glosses: [thought]
