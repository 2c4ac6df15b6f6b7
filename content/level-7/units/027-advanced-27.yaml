title: Advanced words 651–675
emblem: 窑
words:
  - hanzi: 窑
    pinyin: yáo
    pos: [noun]
    glosses: [kiln]
  - hanzi: 残
    pinyin: cán
    pos: [verb]
    glosses: [to be damaged or incomplete]
  - hanzi: 虾
    pinyin: xiā
    pos: [noun]
    glosses: [shrimp, prawn]
  - hanzi: 电信
    pinyin: diànxìn
    pos: [noun]
    glosses: [telecommunications]
  - hanzi: 外汇
    pinyin: wàihuì
    pos: [noun]
    glosses: [foreign exchange]
  - hanzi: 民事
    pinyin: mínshì
    pos: [adjective]
    glosses: [civil (in law)]
  - hanzi: 逝世
    pinyin: shìshì
    pos: [verb]
    glosses: [to pass away]
  - hanzi: 残酷
    pinyin: cánkù
    pos: [adjective]
    glosses: [cruel, brutal]
  - hanzi: 名贵
    pinyin: míngguì
    pos: [adjective]
    glosses: [rare and precious]
  - hanzi: 支流
    pinyin: zhīliú
    pos: [noun]
    glosses: [tributary]
  - hanzi: 动静
    pinyin: dòngjing
    pos: [noun]
    glosses: [sound of movement, activity]
  - hanzi: 裹
    pinyin: guǒ
    pos: [verb]
    glosses: [to wrap]
  - hanzi: 新生
    pinyin: xīnshēng
    pos: [adjective, noun]
    glosses: [newborn, new life, new student]
  - hanzi: 营造
    pinyin: yíngzào
    pos: [verb]
    glosses: [to create (an atmosphere)]
  - hanzi: 假定
    pinyin: jiǎdìng
    pos: [verb]
    glosses: [to assume]
  - hanzi: 气息
    pinyin: qìxī
    pos: [noun]
    glosses: [breath, scent]
  - hanzi: 人身
    pinyin: rénshēn
    pos: [noun]
    glosses: [one's person]
  - hanzi: 昔日
    pinyin: xīrì
    pos: [noun]
    glosses: [former times]
  - hanzi: 绑
    pinyin: bǎng
    pos: [verb]
    glosses: [to tie]
  - hanzi: 民用
    pinyin: mínyòng
    pos: [adjective]
    glosses: [for civilian use]
  - hanzi: 晚期
    pinyin: wǎnqī
    pos: [noun]
    glosses: [late stage]
  - hanzi: 分解
    pinyin: fēnjiě
    pos: [verb]
    glosses: [to break down]
  - hanzi: 旗帜
    pinyin: qízhì
    pos: [noun]
    glosses: [banner]
  - hanzi: 向来
    pinyin: xiànglái
    pos: [adverb]
    glosses: [always]
  - hanzi: 征集
    pinyin: zhēngjí
    pos: [verb]
    glosses: [to solicit and collect]
