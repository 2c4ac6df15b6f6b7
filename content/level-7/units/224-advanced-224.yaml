title: Advanced words 5576–5600
emblem: 口
words:
  - hanzi: 口哨儿
    pinyin: kǒushàor
    pos: [noun]
    glosses: [whistling]
  - hanzi: 啰唆
    pinyin: luōsuo
    pos: [adjective, verb]
    glosses: [long-winded, to ramble on]
  - hanzi: 鹏程万里
    pinyin: péngchéng-wànlǐ
    pos: [phrase]
    glosses: [to have a bright future]
  - hanzi: 绕远儿
    pinyin: ràoyuǎnr
    pos: [verb, adjective]
    glosses: [to go the long way, roundabout]
  - hanzi: 小菜一碟
    pinyin: xiǎocài-yìdié
    pos: [phrase]
    glosses: [a piece of cake]
  - hanzi: 致力于
    pinyin: zhìlì yú
    pos: [verb]
    glosses: [to be devoted to]
  - hanzi: 斑马线
    pinyin: bānmǎxiàn
    pos: [noun]
    glosses: [crosswalk, zebra crossing]
  - hanzi: 人缘儿
    pinyin: rényuánr
    pos: [noun]
    glosses: [popularity with others]
  - hanzi: 别看
    pinyin: biékàn
    pos: [conjunction]
    glosses: [although it may seem that]
  - hanzi: 大数据
    pinyin: dàshùjù
    pos: [noun]
    glosses: [big data]
  - hanzi: 都会
    pinyin: dūhuì
    pos: [noun]
    glosses: [metropolis]
  - hanzi: 多年来
    pinyin: duō nián lái
    pos: [phrase]
    glosses: [for many years]
  - hanzi: 好说
    pinyin: hǎoshuō
    pos: [verb]
    glosses: [to be no problem]
  - hanzi: 好在
    pinyin: hǎozài
    pos: [adverb]
    glosses: [fortunately]
  - hanzi: 和好
    pinyin: héhǎo
    pos: [adjective, verb]
    glosses: [to make up, on good terms]
  - hanzi: 和气
    pinyin: héqi
    pos: [adjective, noun]
    glosses: [friendly, good relations]
  - hanzi: 将就
    pinyin: jiāngjiu
    pos: [verb]
    glosses: [to make do with]
  - hanzi: 就地
    pinyin: jiùdì
    pos: [adverb]
    glosses: [on the spot]
  - hanzi: 软实力
    pinyin: ruǎnshílì
    pos: [noun]
    glosses: [soft power]
  - hanzi: 吐槽
    pinyin: tǔcáo
    pos: [verb]
    glosses: [to gripe about, to complain]
  - hanzi: 外在
    pinyin: wàizài
    pos: [adjective]
    glosses: [external]
  - hanzi: 为人
    pinyin: wéirén
    pos: [verb, noun]
    glosses: [to conduct oneself, character]
  - hanzi: 要好
    pinyin: yàohǎo
    pos: [adjective]
    glosses: [on close terms]
  - hanzi: 正能量
    pinyin: zhèngnéngliàng
    pos: [noun]
    glosses: [positive energy]
  - hanzi: 做证
    pinyin: zuòzhèng
    pos: [verb]
    glosses: [to testify]
