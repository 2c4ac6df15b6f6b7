title: Advanced words 5301–5325
emblem: 夜
words:
  - hanzi: 夜校
    pinyin: yèxiào
    pos: [noun]
    glosses: [night school]
  - hanzi: 抑扬顿挫
    pinyin: yìyáng-dùncuò
    pos: [phrase]
    glosses: [rising and falling in cadence]
  - hanzi: 夺魁
    pinyin: duókuí
    pos: [verb]
    glosses: [to take first prize]
  - hanzi: 举一反三
    pinyin: jǔyī-fǎnsān
    pos: [phrase]
    glosses: [to infer much from one example]
  - hanzi: 五湖四海
    pinyin: wǔhú-sìhǎi
    pos: [phrase]
    glosses: [all corners of the land]
  - hanzi: 无价之宝
    pinyin: wújiàzhībǎo
    pos: [phrase]
    glosses: [priceless treasure]
  - hanzi: 污蔑
    pinyin: wūmiè
    pos: [verb]
    glosses: [to slander]
  - hanzi: 原汁原味
    pinyin: yuánzhī-yuánwèi
    pos: [phrase]
    glosses: [authentic]
  - hanzi: 茁壮
    pinyin: zhuózhuàng
    pos: [adjective]
    glosses: [sturdy]
  - hanzi: 挨家挨户
    pinyin: āijiā-āihù
    pos: [phrase]
    glosses: [from door to door]
  - hanzi: 悲欢离合
    pinyin: bēihuān-líhé
    pos: [phrase]
    glosses: [life's joys and sorrows]
  - hanzi: 吹捧
    pinyin: chuīpěng
    pos: [verb]
    glosses: [to lavish praise on]
  - hanzi: 情商
    pinyin: qíngshāng
    pos: [noun]
    glosses: [emotional intelligence]
  - hanzi: 同舟共济
    pinyin: tóngzhōu-gòngjì
    pos: [phrase]
    glosses: [to pull together in hard times]
  - hanzi: 一技之长
    pinyin: yíjìzhīcháng
    pos: [phrase]
    glosses: [a skill of one's own]
  - hanzi: 宜居
    pinyin: yíjū
    pos: [adjective]
    glosses: [livable]
  - hanzi: 褒贬
    pinyin: bāobiǎn
    pos: [verb]
    glosses: [to praise or criticize]
  - hanzi: 错别字
    pinyin: cuòbiézì
    pos: [noun]
    glosses: [wrongly written character]
  - hanzi: 酣睡
    pinyin: hānshuì
    pos: [verb]
    glosses: [to sleep soundly]
  - hanzi: 藤蔓
    pinyin: téngwàn
    pos: [noun]
    glosses: [vine]
  - hanzi: 温习
    pinyin: wēnxí
    pos: [verb]
    glosses: [to review (lessons)]
  - hanzi: 演技
    pinyin: yǎnjì
    pos: [noun]
    glosses: [acting skill]
  - hanzi: 朝气蓬勃
    pinyin: zhāoqì-péngbó
    pos: [phrase]
    glosses: [full of youthful energy]
  - hanzi: 纸上谈兵
    pinyin: zhǐshàng-tánbīng
    pos: [phrase]
    glosses: [to be an armchair strategist]
  - hanzi: 弱项
    pinyin: ruòxiàng
    pos: [noun]
    glosses: [weak point]
