title: Advanced words 2251–2275
emblem: 监
words:
  - hanzi: 监护
    pinyin: jiānhù
    pos: [verb]
    glosses: [to act as guardian, to monitor a patient]
  - hanzi: 抢劫
    pinyin: qiǎngjié
    pos: [verb]
    glosses: [to rob, robbery]
  - hanzi: 情愿
    pinyin: qíngyuàn
    pos: [verb, adverb]
    glosses: [to be willing, would rather]
  - hanzi: 一晃
    pinyin: yíhuàng
    pos: [verb]
    glosses: [to pass in a flash]
  - hanzi: 偏离
    pinyin: piānlí
    pos: [verb]
    glosses: [to deviate from]
  - hanzi: 入手
    pinyin: rùshǒu
    pos: [verb]
    glosses: [to start with]
  - hanzi: 推算
    pinyin: tuīsuàn
    pos: [verb]
    glosses: [to calculate]
  - hanzi: 害虫
    pinyin: hàichóng
    pos: [noun]
    glosses: [insect pest]
  - hanzi: 开除
    pinyin: kāichú
    pos: [verb]
    glosses: [to expel]
  - hanzi: 路径
    pinyin: lùjìng
    pos: [noun]
    glosses: [path]
  - hanzi: 胜任
    pinyin: shèngrèn
    pos: [verb]
    glosses: [to be competent for]
  - hanzi: 标记
    pinyin: biāojì
    pos: [verb, noun]
    glosses: [to mark, marking]
  - hanzi: 名次
    pinyin: míngcì
    pos: [noun]
    glosses: [ranking]
  - hanzi: 标本
    pinyin: biāoběn
    pos: [noun]
    glosses: [specimen]
  - hanzi: 缴
    pinyin: jiǎo
    pos: [verb]
    glosses: [to pay, to hand over]
  - hanzi: 酒楼
    pinyin: jiǔlóu
    pos: [noun]
    glosses: [restaurant]
  - hanzi: 伪装
    pinyin: wěizhuāng
    pos: [verb, noun]
    glosses: [to disguise, camouflage]
  - hanzi: 孝敬
    pinyin: xiàojìng
    pos: [verb]
    glosses: [to show respect to one's elders]
  - hanzi: 潇洒
    pinyin: xiāosǎ
    pos: [adjective]
    glosses: [free and easy]
  - hanzi: 壮观
    pinyin: zhuàngguān
    pos: [noun, adjective]
    glosses: [spectacular, grand sight]
  - hanzi: 撞击
    pinyin: zhuàngjī
    pos: [verb]
    glosses: [to strike]
  - hanzi: 罪犯
    pinyin: zuìfàn
    pos: [noun]
    glosses: [criminal]
  - hanzi: 手艺
    pinyin: shǒuyì
    pos: [noun]
    glosses: [craftsmanship]
  - hanzi: 寺庙
    pinyin: sìmiào
    pos: [noun]
    glosses: [temple, monastery]
  - hanzi: 慰问
    pinyin: wèiwèn
    pos: [verb]
    glosses: [to convey sympathy to]
