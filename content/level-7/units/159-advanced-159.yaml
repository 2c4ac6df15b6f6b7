title: Advanced words 3951–3975
emblem: 跳
words:
  - hanzi: 跳伞
    pinyin: tiàosǎn
    pos: [verb]
    glosses: [to parachute, skydiving]
  - hanzi: 屋檐
    pinyin: wūyán
    pos: [noun]
    glosses: [eaves]
  - hanzi: 掺
    pinyin: chān
    pos: [verb]
    glosses: [to mix in]
  - hanzi: 附带
    pinyin: fùdài
    pos: [verb, adverb, adjective]
    glosses: [to attach, in passing, incidental]
  - hanzi: 举足轻重
    pinyin: jǔzú-qīngzhòng
    pos: [phrase]
    glosses: [pivotal]
  - hanzi: 全能
    pinyin: quánnéng
    pos: [adjective]
    glosses: [all-around]
  - hanzi: 收留
    pinyin: shōuliú
    pos: [verb]
    glosses: [to take someone in]
  - hanzi: 学识
    pinyin: xuéshí
    pos: [noun]
    glosses: [learning]
  - hanzi: 一如既往
    pinyin: yìrú-jìwǎng
    pos: [phrase]
    glosses: [just as always]
  - hanzi: 揣摩
    pinyin: chuǎimó
    pos: [verb]
    glosses: [to try to fathom]
  - hanzi: 家教
    pinyin: jiājiào
    pos: [noun]
    glosses: [private tutor, upbringing]
  - hanzi: 腊月
    pinyin: làyuè
    pos: [noun]
    glosses: [twelfth lunar month]
  - hanzi: 配方
    pinyin: pèifāng
    pos: [verb, noun]
    glosses: [formula, to fill a prescription]
  - hanzi: 牵头
    pinyin: qiāntóu
    pos: [verb]
    glosses: [to take the lead]
  - hanzi: 旬
    pinyin: xún
    pos: [measure word]
    glosses: [period of ten days, decade of age]
  - hanzi: 忧愁
    pinyin: yōuchóu
    pos: [adjective]
    glosses: [sad and worried]
  - hanzi: 愈演愈烈
    pinyin: yùyǎn-yùliè
    pos: [phrase]
    glosses: [to get worse and worse]
  - hanzi: 搭建
    pinyin: dājiàn
    pos: [verb]
    glosses: [to put up, to build]
  - hanzi: 独一无二
    pinyin: dúyī-wú'èr
    pos: [phrase]
    glosses: [unique]
  - hanzi: 奖项
    pinyin: jiǎngxiàng
    pos: [noun]
    glosses: [award]
  - hanzi: 气魄
    pinyin: qìpò
    pos: [noun]
    glosses: [boldness of vision]
  - hanzi: 善意
    pinyin: shànyì
    pos: [noun]
    glosses: [goodwill]
  - hanzi: 疤
    pinyin: bā
    pos: [noun]
    glosses: [scar]
  - hanzi: 采摘
    pinyin: cǎizhāi
    pos: [verb]
    glosses: [to pick (fruit or flowers)]
  - hanzi: 沉稳
    pinyin: chénwěn
    pos: [adjective]
    glosses: [calm and steady]
