title: Advanced words 2426–2450
emblem: 宽
words:
  - hanzi: 宽容
    pinyin: kuānróng
    pos: [verb]
    glosses: [to be tolerant, tolerance]
  - hanzi: 牧场
    pinyin: mùchǎng
    pos: [noun]
    glosses: [pasture]
  - hanzi: 屈服
    pinyin: qūfú
    pos: [verb]
    glosses: [to yield]
  - hanzi: 着想
    pinyin: zhuóxiǎng
    pos: [verb]
    glosses: [to consider the interests of]
  - hanzi: 潮水
    pinyin: cháoshuǐ
    pos: [noun]
    glosses: [tidewater]
  - hanzi: 贵宾
    pinyin: guìbīn
    pos: [noun]
    glosses: [honored guest]
  - hanzi: 人情
    pinyin: rénqíng
    pos: [noun]
    glosses: [favor, human feelings]
  - hanzi: 受益
    pinyin: shòuyì
    pos: [verb]
    glosses: [to benefit]
  - hanzi: 跳跃
    pinyin: tiàoyuè
    pos: [verb]
    glosses: [to jump]
  - hanzi: 周密
    pinyin: zhōumì
    pos: [adjective]
    glosses: [careful and thorough]
  - hanzi: 馋
    pinyin: chán
    pos: [adjective, verb]
    glosses: [greedy for food, to crave]
  - hanzi: 放置
    pinyin: fàngzhì
    pos: [verb]
    glosses: [to place]
  - hanzi: 尽情
    pinyin: jìnqíng
    pos: [adverb]
    glosses: [to one's heart's content]
  - hanzi: 马力
    pinyin: mǎlì
    pos: [measure word]
    glosses: [horsepower]
  - hanzi: 迁徙
    pinyin: qiānxǐ
    pos: [verb]
    glosses: [to migrate, migration]
  - hanzi: 投奔
    pinyin: tóubèn
    pos: [verb]
    glosses: [to go to for refuge]
  - hanzi: 喧哗
    pinyin: xuānhuá
    pos: [adjective, verb]
    glosses: [noisy, to make a racket]
  - hanzi: 枣
    pinyin: zǎo
    pos: [noun]
    glosses: [jujube, Chinese date]
  - hanzi: 底层
    pinyin: dǐcéng
    pos: [noun]
    glosses: [bottom level]
  - hanzi: 海盗
    pinyin: hǎidào
    pos: [noun]
    glosses: [pirate]
  - hanzi: 赫然
    pinyin: hèrán
    pos: [adjective]
    glosses: [startlingly conspicuous]
  - hanzi: 样品
    pinyin: yàngpǐn
    pos: [noun]
    glosses: [product sample]
  - hanzi: 造价
    pinyin: zàojià
    pos: [noun]
    glosses: [construction cost]
  - hanzi: 绷
    pinyin: bēng
    pos: [verb]
    glosses: [to stretch tight]
  - hanzi: 单身
    pinyin: dānshēn
    pos: [verb, noun, adverb]
    glosses: [to be single, single person, alone]
