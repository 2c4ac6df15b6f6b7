title: Advanced words 3576–3600
emblem: 公
words:
  - hanzi: 公立
    pinyin: gōnglì
    pos: [adjective]
    glosses: [public (of an institution)]
  - hanzi: 苛刻
    pinyin: kēkè
    pos: [adjective]
    glosses: [harsh]
  - hanzi: 期盼
    pinyin: qīpàn
    pos: [verb]
    glosses: [to look forward to]
  - hanzi: 顽皮
    pinyin: wánpí
    pos: [adjective]
    glosses: [naughty]
  - hanzi: 信誉
    pinyin: xìnyù
    pos: [noun]
    glosses: [reputation for reliability]
  - hanzi: 爱惜
    pinyin: àixī
    pos: [verb]
    glosses: [to treasure and use with care]
  - hanzi: 嘀咕
    pinyin: dígu
    pos: [verb]
    glosses: [to mutter, to have misgivings]
  - hanzi: 就职
    pinyin: jiùzhí
    pos: [verb]
    glosses: [to assume a post]
  - hanzi: 宽恕
    pinyin: kuānshù
    pos: [verb]
    glosses: [to forgive]
  - hanzi: 麻将
    pinyin: májiàng
    pos: [noun]
    glosses: [mahjong]
  - hanzi: 盟友
    pinyin: méngyǒu
    pos: [noun]
    glosses: [ally]
  - hanzi: 拖欠
    pinyin: tuōqiàn
    pos: [verb]
    glosses: [to be behind in payment]
  - hanzi: 正版
    pinyin: zhèngbǎn
    pos: [noun]
    glosses: [authorized edition]
  - hanzi: 滞后
    pinyin: zhìhòu
    pos: [verb]
    glosses: [to lag behind]
  - hanzi: 衷心
    pinyin: zhōngxīn
    pos: [adjective]
    glosses: [heartfelt]
  - hanzi: 不力
    pinyin: búlì
    pos: [adjective]
    glosses: [ineffective]
  - hanzi: 接班人
    pinyin: jiēbānrén
    pos: [noun]
    glosses: [successor]
  - hanzi: 囚犯
    pinyin: qiúfàn
    pos: [noun]
    glosses: [prisoner]
  - hanzi: 踊跃
    pinyin: yǒngyuè
    pos: [verb, adjective]
    glosses: [eager, to leap]
  - hanzi: 祖母
    pinyin: zǔmǔ
    pos: [noun]
    glosses: [paternal grandmother, grandmother]
  - hanzi: 藏身
    pinyin: cángshēn
    pos: [verb]
    glosses: [to go into hiding]
  - hanzi: 层出不穷
    pinyin: céngchū-bùqióng
    pos: [phrase]
    glosses: [to emerge one after another]
  - hanzi: 达标
    pinyin: dábiāo
    pos: [verb]
    glosses: [to meet the standard]
  - hanzi: 流浪
    pinyin: liúlàng
    pos: [verb]
    glosses: [to roam homeless]
  - hanzi: 平庸
    pinyin: píngyōng
    pos: [adjective]
    glosses: [mediocre]
