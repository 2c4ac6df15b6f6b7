title: Advanced words 2401–2425
emblem: 钻
words:
  - hanzi: 钻石
    pinyin: zuànshí
    pos: [noun]
    glosses: [diamond]
  - hanzi: 撇
    pinyin: piě
    pos: [verb, noun]
    glosses: [to curl the lip, to fling, left-falling stroke]
  - hanzi: 民生
    pinyin: mínshēng
    pos: [noun]
    glosses: [people's livelihood]
  - hanzi: 派别
    pinyin: pàibié
    pos: [noun]
    glosses: [faction]
  - hanzi: 代号
    pinyin: dàihào
    pos: [noun]
    glosses: [code name]
  - hanzi: 理睬
    pinyin: lǐcǎi
    pos: [verb]
    glosses: [to pay attention to]
  - hanzi: 理事
    pinyin: lǐshì
    pos: [verb, noun]
    glosses: [council member, to manage affairs]
  - hanzi: 情人
    pinyin: qíngrén
    pos: [noun]
    glosses: [lover]
  - hanzi: 元老
    pinyin: yuánlǎo
    pos: [noun]
    glosses: [senior figure]
  - hanzi: 必不可少
    pinyin: bìbùkěshǎo
    pos: [phrase]
    glosses: [essential]
  - hanzi: 捍卫
    pinyin: hànwèi
    pos: [verb]
    glosses: [to defend]
  - hanzi: 栏目
    pinyin: lánmù
    pos: [noun]
    glosses: [column, regular program]
  - hanzi: 切除
    pinyin: qiēchú
    pos: [verb]
    glosses: [to remove surgically]
  - hanzi: 淘
    pinyin: táo
    pos: [verb]
    glosses: [to rinse, to hunt for bargains]
  - hanzi: 推断
    pinyin: tuīduàn
    pos: [verb]
    glosses: [to infer]
  - hanzi: 迅猛
    pinyin: xùnměng
    pos: [adjective]
    glosses: [swift and powerful]
  - hanzi: 淤泥
    pinyin: yūní
    pos: [noun]
    glosses: [silt]
  - hanzi: 绝技
    pinyin: juéjì
    pos: [noun]
    glosses: [unique skill]
  - hanzi: 觉悟
    pinyin: juéwù
    pos: [verb, noun]
    glosses: [awareness, to come to understand]
  - hanzi: 劝阻
    pinyin: quànzǔ
    pos: [verb]
    glosses: [to dissuade]
  - hanzi: 深情
    pinyin: shēnqíng
    pos: [noun, adjective]
    glosses: [deep feeling, affectionate]
  - hanzi: 天线
    pinyin: tiānxiàn
    pos: [noun]
    glosses: [antenna]
  - hanzi: 雄厚
    pinyin: xiónghòu
    pos: [adjective]
    glosses: [ample (of resources)]
  - hanzi: 着力
    pinyin: zhuólì
    pos: [verb]
    glosses: [to put effort into]
  - hanzi: 荒唐
    pinyin: huāngtáng
    pos: [adjective]
    glosses: [preposterous]
