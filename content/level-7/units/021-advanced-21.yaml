title: Advanced words 501–525
emblem: 直
words:
  - hanzi: 直至
    pinyin: zhízhì
    pos: [verb]
    glosses: [up until]
  - hanzi: 大体
    pinyin: dàtǐ
    pos: [noun, adverb]
    glosses: [on the whole, general interest]
  - hanzi: 丫头
    pinyin: yātou
    pos: [noun]
    glosses: [girl]
  - hanzi: 不算
    pinyin: bú suàn
    pos: [phrase]
    glosses: [not to count as]
  - hanzi: 钉
    pinyin: dìng
    pos: [verb]
    glosses: [to nail]
  - hanzi: 非法
    pinyin: fēifǎ
    pos: [adjective]
    glosses: [illegal]
  - hanzi: 袭击
    pinyin: xíjī
    pos: [verb]
    glosses: [to attack by surprise]
  - hanzi: 潮
    pinyin: cháo
    pos: [noun, adjective]
    glosses: [tide, damp, trendy]
  - hanzi: 院士
    pinyin: yuànshì
    pos: [noun]
    glosses: [academician]
  - hanzi: 小人
    pinyin: xiǎorén
    pos: [noun]
    glosses: [petty person]
  - hanzi: 哨
    pinyin: shào
    pos: [noun]
    glosses: [whistle, sentry post]
  - hanzi: 固然
    pinyin: gùrán
    pos: [conjunction]
    glosses: [admittedly]
  - hanzi: 海峡
    pinyin: hǎixiá
    pos: [noun]
    glosses: [strait]
  - hanzi: 产物
    pinyin: chǎnwù
    pos: [noun]
    glosses: [product, outcome]
  - hanzi: 多半
    pinyin: duōbàn
    pos: [number, adverb]
    glosses: [most, probably]
  - hanzi: 一行
    pinyin: yìxíng
    pos: [noun]
    glosses: [traveling party]
  - hanzi: 历时
    pinyin: lìshí
    pos: [verb, adjective]
    glosses: [to last, diachronic]
  - hanzi: 岛屿
    pinyin: dǎoyǔ
    pos: [noun]
    glosses: [islands]
  - hanzi: 煤炭
    pinyin: méitàn
    pos: [noun]
    glosses: [coal]
  - hanzi: 精细
    pinyin: jīngxì
    pos: [adjective]
    glosses: [fine and meticulous]
  - hanzi: 剂
    pinyin: jì
    pos: [noun, measure word]
    glosses: [chemical agent, dose]
  - hanzi: 披露
    pinyin: pīlù
    pos: [verb]
    glosses: [to disclose]
  - hanzi: 心思
    pinyin: xīnsi
    pos: [noun]
    glosses: [thoughts, inclination]
  - hanzi: 同期
    pinyin: tóngqī
    pos: [noun]
    glosses: [same period]
  - hanzi: 生涯
    pinyin: shēngyá
    pos: [noun]
    glosses: [career]
