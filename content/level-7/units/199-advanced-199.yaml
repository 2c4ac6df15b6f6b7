title: Advanced words 4951–4975
emblem: 个
words:
  - hanzi: 个案
    pinyin: gè'àn
    pos: [noun]
    glosses: [individual case]
  - hanzi: 锦上添花
    pinyin: jǐnshàng-tiānhuā
    pos: [phrase]
    glosses: [to make a good thing even better]
  - hanzi: 侃侃而谈
    pinyin: kǎnkǎn'értán
    pos: [phrase]
    glosses: [to speak with ease and confidence]
  - hanzi: 来年
    pinyin: láinián
    pos: [noun]
    glosses: [the coming year]
  - hanzi: 雷同
    pinyin: léitóng
    pos: [adjective]
    glosses: [all too similar]
  - hanzi: 匿名
    pinyin: nìmíng
    pos: [verb]
    glosses: [to be anonymous, anonymous]
  - hanzi: 施压
    pinyin: shīyā
    pos: [verb]
    glosses: [to put pressure on]
  - hanzi: 顺路
    pinyin: shùnlù
    pos: [adverb, adjective]
    glosses: [on the way, direct]
  - hanzi: 司空见惯
    pinyin: sīkōng-jiànguàn
    pos: [phrase]
    glosses: [commonplace]
  - hanzi: 死心
    pinyin: sǐxīn
    pos: [verb]
    glosses: [to give up hope]
  - hanzi: 下坠
    pinyin: xiàzhuì
    pos: [verb]
    glosses: [to fall, to sag]
  - hanzi: 遗失
    pinyin: yíshī
    pos: [verb]
    glosses: [to lose]
  - hanzi: 按钮
    pinyin: ànniǔ
    pos: [noun]
    glosses: [push button]
  - hanzi: 哺育
    pinyin: bǔyù
    pos: [verb]
    glosses: [to nurture]
  - hanzi: 串门
    pinyin: chuànmén
    pos: [verb]
    glosses: [to drop in on someone]
  - hanzi: 飞碟
    pinyin: fēidié
    pos: [noun]
    glosses: [flying saucer]
  - hanzi: 更正
    pinyin: gēngzhèng
    pos: [verb]
    glosses: [to correct]
  - hanzi: 急功近利
    pinyin: jígōng-jìnlì
    pos: [phrase]
    glosses: [eager for quick gains]
  - hanzi: 精疲力竭
    pinyin: jīngpí-lìjié
    pos: [phrase]
    glosses: [exhausted]
  - hanzi: 颓废
    pinyin: tuífèi
    pos: [adjective]
    glosses: [dispirited, decadent]
  - hanzi: 奚落
    pinyin: xīluò
    pos: [verb]
    glosses: [to taunt]
  - hanzi: 不相上下
    pinyin: bùxiāng-shàngxià
    pos: [phrase]
    glosses: [evenly matched]
  - hanzi: 刁难
    pinyin: diāonàn
    pos: [verb]
    glosses: [to make things difficult for]
  - hanzi: 发呆
    pinyin: fādāi
    pos: [verb]
    glosses: [to stare blankly]
  - hanzi: 国学
    pinyin: guóxué
    pos: [noun]
    glosses: [traditional Chinese learning]
