title: Advanced words 5151–5175
emblem: 防
words:
  - hanzi: 防疫
    pinyin: fángyì
    pos: [verb]
    glosses: [to prevent epidemics]
  - hanzi: 顾全大局
    pinyin: gùquán-dàjú
    pos: [phrase]
    glosses: [to put the general interest first]
  - hanzi: 魔法
    pinyin: mófǎ
    pos: [noun]
    glosses: [magic]
  - hanzi: 恰如其分
    pinyin: qiàrú-qífèn
    pos: [phrase]
    glosses: [apt]
  - hanzi: 数一数二
    pinyin: shǔyī-shǔ'èr
    pos: [phrase]
    glosses: [among the very best]
  - hanzi: 无精打采
    pinyin: wújīng-dǎcǎi
    pos: [phrase]
    glosses: [listless]
  - hanzi: 揣测
    pinyin: chuǎicè
    pos: [verb]
    glosses: [to conjecture]
  - hanzi: 订阅
    pinyin: dìngyuè
    pos: [verb]
    glosses: [to subscribe, subscription]
  - hanzi: 耗时
    pinyin: hàoshí
    pos: [verb]
    glosses: [to take time]
  - hanzi: 珍视
    pinyin: zhēnshì
    pos: [verb]
    glosses: [to value highly]
  - hanzi: 捉迷藏
    pinyin: zhuōmícáng
    pos: [phrase]
    glosses: [to play hide-and-seek]
  - hanzi: 暴风骤雨
    pinyin: bàofēng-zhòuyǔ
    pos: [phrase]
    glosses: [violent storm]
  - hanzi: 操控
    pinyin: cāokòng
    pos: [verb]
    glosses: [to control]
  - hanzi: 冲浪
    pinyin: chōnglàng
    pos: [verb]
    glosses: [to surf, surfing]
  - hanzi: 犯愁
    pinyin: fànchóu
    pos: [verb]
    glosses: [to worry]
  - hanzi: 防盗
    pinyin: fángdào
    pos: [verb]
    glosses: [to guard against theft]
  - hanzi: 宽泛
    pinyin: kuānfàn
    pos: [adjective]
    glosses: [broad in meaning]
  - hanzi: 恼羞成怒
    pinyin: nǎoxiū-chéngnù
    pos: [phrase]
    glosses: [to turn angry from embarrassment]
  - hanzi: 丸子
    pinyin: wánzi
    pos: [noun]
    glosses: [meatball]
  - hanzi: 杂乱无章
    pinyin: záluàn-wúzhāng
    pos: [phrase]
    glosses: [disorganized]
  - hanzi: 朝夕相处
    pinyin: zhāoxī-xiāngchǔ
    pos: [phrase]
    glosses: [to be together day and night]
  - hanzi: 缝
    pinyin: féng
    pos: [verb]
    glosses: [to sew]
  - hanzi: 缝
    pinyin: fèng
    pos: [noun]
    glosses: [crack, seam]
  - hanzi: 安眠药
    pinyin: ānmiányào
    pos: [noun]
    glosses: [sleeping pill]
  - hanzi: 逞强
    pinyin: chěngqiáng
    pos: [verb]
    glosses: [to try to look tough]
