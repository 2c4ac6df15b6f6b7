title: Advanced words 1–25
emblem: 即
words:
  - hanzi: 即
    pinyin: jí
    pos: [adverb]
    glosses: [at once, namely, immediately]
  - hanzi: 和
    sense: 2
    pinyin: hé
    pos: [adjective]
    glosses: [tied (of a game), drawn]
  - hanzi: 应
    pinyin: yìng
    pos: [verb]
    glosses: [to respond, to comply with]
  - hanzi: 委员会
    pinyin: wěiyuánhuì
    pos: [noun]
    glosses: [committee]
  - hanzi: 机关
    pinyin: jīguān
    pos: [noun, adjective]
    glosses: [government office, mechanism, automatic]
  - hanzi: 党
    pinyin: dǎng
    pos: [noun]
    glosses: [political party]
  - hanzi: 行政
    pinyin: xíngzhèng
    pos: [verb, noun]
    glosses: [administration, to administer]
  - hanzi: 经
    pinyin: jīng
    pos: [verb]
    glosses: [to go through, to withstand]
  - hanzi: 均
    pinyin: jūn
    pos: [adjective, verb, adverb]
    glosses: [all, equal, to even out]
  - hanzi: 若
    pinyin: ruò
    pos: [conjunction]
    glosses: [if]
  - hanzi: 任
    pinyin: rèn
    pos: [verb, conjunction]
    glosses: [to serve as, to allow, no matter]
  - hanzi: 军事
    pinyin: jūnshì
    pos: [noun]
    glosses: [military affairs]
  - hanzi: 非
    pinyin: fēi
    pos: [verb, adverb, prefix]
    glosses: [to be not, must, non-]
  - hanzi: 设
    pinyin: shè
    pos: [verb]
    glosses: [to set up, to suppose]
  - hanzi: 国务院
    pinyin: guówùyuàn
    pos: [noun]
    glosses: [State Council]
  - hanzi: 选举
    pinyin: xuǎnjǔ
    pos: [verb]
    glosses: [to elect, election]
  - hanzi: 报
    pinyin: bào
    pos: [verb]
    glosses: [to report, to repay, newspaper, to sign up]
  - hanzi: 自治区
    pinyin: zìzhìqū
    pos: [noun]
    glosses: [autonomous region]
  - hanzi: 社会主义
    pinyin: shèhuì zhǔyì
    pos: [phrase]
    glosses: [socialism]
  - hanzi: 置
    pinyin: zhì
    pos: [verb]
    glosses: [to place, to buy]
  - hanzi: 统治
    pinyin: tǒngzhì
    pos: [verb]
    glosses: [to rule, to govern]
  - hanzi: 竟
    pinyin: jìng
    pos: [adverb]
    glosses: [unexpectedly]
  - hanzi: 作战
    pinyin: zuòzhàn
    pos: [verb]
    glosses: [to do battle]
  - hanzi: 皇上
    pinyin: huángshang
    pos: [noun]
    glosses: [the emperor, Your Majesty]
  - hanzi: 曰
    pinyin: yuē
    pos: [verb]
    glosses: [to say (classical)]
