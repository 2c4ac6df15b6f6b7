title: Advanced words 2826–2850
emblem: 一
words:
  - hanzi: 一成不变
    pinyin: yìchéng-búbiàn
    pos: [phrase]
    glosses: [unchanging]
  - hanzi: 辗转
    pinyin: zhǎnzhuǎn
    pos: [verb]
    glosses: [to pass through many places, to toss and turn]
  - hanzi: 补助
    pinyin: bǔzhù
    pos: [verb, noun]
    glosses: [to subsidize, allowance]
  - hanzi: 大宗
    pinyin: dàzōng
    pos: [adjective, noun]
    glosses: [bulk, staple goods]
  - hanzi: 抵押
    pinyin: dǐyā
    pos: [verb]
    glosses: [to mortgage, mortgage, collateral]
  - hanzi: 柜台
    pinyin: guìtái
    pos: [noun]
    glosses: [counter]
  - hanzi: 雄性
    pinyin: xióngxìng
    pos: [noun]
    glosses: [male (of animals or plants)]
  - hanzi: 疫苗
    pinyin: yìmiáo
    pos: [noun]
    glosses: [vaccine]
  - hanzi: 唱片
    pinyin: chàngpiàn
    pos: [noun]
    glosses: [music record, record]
  - hanzi: 雕像
    pinyin: diāoxiàng
    pos: [noun]
    glosses: [statue]
  - hanzi: 双向
    pinyin: shuāngxiàng
    pos: [adjective]
    glosses: [two-way]
  - hanzi: 意向
    pinyin: yìxiàng
    pos: [noun]
    glosses: [intent]
  - hanzi: 骤然
    pinyin: zhòurán
    pos: [adverb]
    glosses: [suddenly]
  - hanzi: 断断续续
    pinyin: duànduànxùxù
    pos: [adjective]
    glosses: [intermittent]
  - hanzi: 焦躁
    pinyin: jiāozào
    pos: [adjective]
    glosses: [anxious and impatient]
  - hanzi: 裂缝
    pinyin: lièfèng
    pos: [verb, noun]
    glosses: [crack, to split open]
  - hanzi: 松弛
    pinyin: sōngchí
    pos: [adjective]
    glosses: [slack, relaxed]
  - hanzi: 熄灭
    pinyin: xīmiè
    pos: [verb]
    glosses: [to go out, to extinguish]
  - hanzi: 榨
    pinyin: zhà
    pos: [verb]
    glosses: [to press out (juice or oil)]
  - hanzi: 蘸
    pinyin: zhàn
    pos: [verb]
    glosses: [to dip in]
  - hanzi: 搀
    pinyin: chān
    pos: [verb]
    glosses: [to support by the arm]
  - hanzi: 空隙
    pinyin: kòngxì
    pos: [noun]
    glosses: [gap]
  - hanzi: 伴奏
    pinyin: bànzòu
    pos: [verb]
    glosses: [to accompany musically, accompaniment]
  - hanzi: 奋勇
    pinyin: fènyǒng
    pos: [verb]
    glosses: [to summon one's courage]
  - hanzi: 火爆
    pinyin: huǒbào
    pos: [adjective]
    glosses: [hugely popular, fiery]
