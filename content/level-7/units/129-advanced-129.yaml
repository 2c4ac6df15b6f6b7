title: Advanced words 3201–3225
emblem: 红
words:
  - hanzi: 红火
    pinyin: hónghuo
    pos: [adjective]
    glosses: [thriving]
  - hanzi: 晶莹
    pinyin: jīngyíng
    pos: [adjective]
    glosses: [sparkling and clear]
  - hanzi: 轻蔑
    pinyin: qīngmiè
    pos: [verb]
    glosses: [to be contemptuous of]
  - hanzi: 顺从
    pinyin: shùncóng
    pos: [verb]
    glosses: [to obey]
  - hanzi: 不以为然
    pinyin: bùyǐwéirán
    pos: [phrase]
    glosses: [to disapprove]
  - hanzi: 踹
    pinyin: chuài
    pos: [verb]
    glosses: [to kick with the sole]
  - hanzi: 过不去
    pinyin: guòbuqù
    pos: [verb]
    glosses: [to be unable to get through, to be hard on]
  - hanzi: 抠
    pinyin: kōu
    pos: [verb, adjective]
    glosses: [to dig with a finger, stingy]
  - hanzi: 漫游
    pinyin: mànyóu
    pos: [verb]
    glosses: [to roam]
  - hanzi: 庆贺
    pinyin: qìnghè
    pos: [verb]
    glosses: [to celebrate]
  - hanzi: 坦诚
    pinyin: tǎnchéng
    pos: [adjective]
    glosses: [candid]
  - hanzi: 稳固
    pinyin: wěngù
    pos: [adjective, verb]
    glosses: [firm, to stabilize]
  - hanzi: 当务之急
    pinyin: dāngwùzhījí
    pos: [phrase]
    glosses: [top priority]
  - hanzi: 喝彩
    pinyin: hècǎi
    pos: [verb]
    glosses: [to cheer]
  - hanzi: 漂浮
    pinyin: piāofú
    pos: [verb]
    glosses: [to float on water]
  - hanzi: 去向
    pinyin: qùxiàng
    pos: [noun]
    glosses: [whereabouts]
  - hanzi: 僵硬
    pinyin: jiāngyìng
    pos: [adjective]
    glosses: [stiff]
  - hanzi: 惊叹
    pinyin: jīngtàn
    pos: [verb]
    glosses: [to marvel at]
  - hanzi: 开明
    pinyin: kāimíng
    pos: [adjective]
    glosses: [enlightened]
  - hanzi: 头号
    pinyin: tóuhào
    pos: [adjective]
    glosses: [number one]
  - hanzi: 痛心
    pinyin: tòngxīn
    pos: [adjective]
    glosses: [deeply pained]
  - hanzi: 外籍
    pinyin: wàijí
    pos: [noun]
    glosses: [foreign nationality]
  - hanzi: 抑郁
    pinyin: yìyù
    pos: [adjective]
    glosses: [depressed, depression]
  - hanzi: 河畔
    pinyin: hépàn
    pos: [noun]
    glosses: [riverside]
  - hanzi: 老化
    pinyin: lǎohuà
    pos: [verb]
    glosses: [to age, aging]
