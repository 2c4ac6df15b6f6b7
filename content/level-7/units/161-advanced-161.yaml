title: Advanced words 4001–4025
emblem: 百
words:
  - hanzi: 百分比
    pinyin: bǎifēnbǐ
    pos: [noun]
    glosses: [percentage]
  - hanzi: 编造
    pinyin: biānzào
    pos: [verb]
    glosses: [to fabricate]
  - hanzi: 错综复杂
    pinyin: cuòzōng-fùzá
    pos: [phrase]
    glosses: [intricate]
  - hanzi: 感悟
    pinyin: gǎnwù
    pos: [verb]
    glosses: [to come to realize]
  - hanzi: 稳重
    pinyin: wěnzhòng
    pos: [adjective]
    glosses: [steady and mature]
  - hanzi: 没完没了
    pinyin: méiwán-méiliǎo
    pos: [phrase]
    glosses: [endless]
  - hanzi: 刷新
    pinyin: shuāxīn
    pos: [verb]
    glosses: [to refresh, to break a record]
  - hanzi: 素不相识
    pinyin: sùbùxiāngshí
    pos: [phrase]
    glosses: [to be complete strangers]
  - hanzi: 小看
    pinyin: xiǎokàn
    pos: [verb]
    glosses: [to underestimate]
  - hanzi: 心声
    pinyin: xīnshēng
    pos: [noun]
    glosses: [innermost thoughts]
  - hanzi: 烟囱
    pinyin: yāncōng
    pos: [noun]
    glosses: [chimney]
  - hanzi: 诈骗
    pinyin: zhàpiàn
    pos: [verb]
    glosses: [to swindle, fraud, to scam]
  - hanzi: 竹竿
    pinyin: zhúgān
    pos: [noun]
    glosses: [bamboo pole]
  - hanzi: 翻来覆去
    pinyin: fānlái-fùqù
    pos: [phrase]
    glosses: [to toss and turn, over and over]
  - hanzi: 古朴
    pinyin: gǔpǔ
    pos: [adjective]
    glosses: [simple and old-fashioned]
  - hanzi: 捷径
    pinyin: jiéjìng
    pos: [noun]
    glosses: [shortcut]
  - hanzi: 算计
    pinyin: suànjì
    pos: [verb]
    glosses: [to scheme against, to calculate]
  - hanzi: 推论
    pinyin: tuīlùn
    pos: [verb, noun]
    glosses: [to deduce, inference]
  - hanzi: 尾声
    pinyin: wěishēng
    pos: [noun]
    glosses: [final stage]
  - hanzi: 养生
    pinyin: yǎngshēng
    pos: [verb]
    glosses: [to preserve one's health, wellness]
  - hanzi: 纵容
    pinyin: zòngróng
    pos: [verb]
    glosses: [to condone]
  - hanzi: 队形
    pinyin: duìxíng
    pos: [noun]
    glosses: [formation]
  - hanzi: 艰险
    pinyin: jiānxiǎn
    pos: [adjective]
    glosses: [hard and dangerous]
  - hanzi: 脱口而出
    pinyin: tuōkǒu'érchū
    pos: [phrase]
    glosses: [to blurt out]
  - hanzi: 万无一失
    pinyin: wànwú-yìshī
    pos: [phrase]
    glosses: [foolproof]
