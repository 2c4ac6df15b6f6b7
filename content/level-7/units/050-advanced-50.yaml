title: Advanced words 1226–1250
emblem: 上
words:
  - hanzi: 上半场
    pinyin: shàngbànchǎng
    pos: [noun]
    glosses: [first half of a game]
  - hanzi: 摊
    pinyin: tān
    pos: [verb, noun, measure word]
    glosses: [to spread out, stall, puddle]
  - hanzi: 广义
    pinyin: guǎngyì
    pos: [noun]
    glosses: [broad sense]
  - hanzi: 生前
    pinyin: shēngqián
    pos: [noun]
    glosses: [during one's lifetime]
  - hanzi: 尤为
    pinyin: yóuwéi
    pos: [adverb]
    glosses: [particularly]
  - hanzi: 打发
    pinyin: dǎfa
    pos: [verb]
    glosses: [to send away, to while away]
  - hanzi: 禁区
    pinyin: jìnqū
    pos: [noun]
    glosses: [restricted area]
  - hanzi: 劳务
    pinyin: láowù
    pos: [noun]
    glosses: [labor services]
  - hanzi: 思索
    pinyin: sīsuǒ
    pos: [verb]
    glosses: [to ponder]
  - hanzi: 到位
    pinyin: dàowèi
    pos: [verb, adjective]
    glosses: [to be in place, well done]
  - hanzi: 盲目
    pinyin: mángmù
    pos: [adjective]
    glosses: [blind, unthinking]
  - hanzi: 密布
    pinyin: mìbù
    pos: [verb]
    glosses: [to cover densely]
  - hanzi: 霜
    pinyin: shuāng
    pos: [noun]
    glosses: [frost]
  - hanzi: 滋味
    pinyin: zīwèi
    pos: [noun]
    glosses: [taste, feeling]
  - hanzi: 遍布
    pinyin: biànbù
    pos: [verb]
    glosses: [to be found all over]
  - hanzi: 核桃
    pinyin: hétao
    pos: [noun]
    glosses: [walnut]
  - hanzi: 虚假
    pinyin: xūjiǎ
    pos: [adjective]
    glosses: ["false"]
  - hanzi: 预先
    pinyin: yùxiān
    pos: [adverb]
    glosses: [in advance]
  - hanzi: 侵占
    pinyin: qīnzhàn
    pos: [verb]
    glosses: [to seize illegally]
  - hanzi: 销
    pinyin: xiāo
    pos: [verb]
    glosses: [to sell, to cancel]
  - hanzi: 架子
    pinyin: jiàzi
    pos: [noun]
    glosses: [shelf, haughty manner]
  - hanzi: 一举
    pinyin: yìjǔ
    pos: [noun, adverb]
    glosses: [in one stroke, single move]
  - hanzi: 君子
    pinyin: jūnzǐ
    pos: [noun]
    glosses: [person of noble character]
  - hanzi: 宁可
    pinyin: nìngkě
    pos: [adverb]
    glosses: [would rather (as the lesser evil)]
  - hanzi: 埋伏
    pinyin: máifú
    pos: [verb]
    glosses: [to lie in ambush]
