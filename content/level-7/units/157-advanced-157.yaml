title: Advanced words 3901–3925
emblem: 热
words:
  - hanzi: 热衷
    pinyin: rèzhōng
    pos: [verb]
    glosses: [to be keen on]
  - hanzi: 扫帚
    pinyin: sàozhou
    pos: [noun]
    glosses: [broom]
  - hanzi: 疏散
    pinyin: shūsàn
    pos: [adjective, verb]
    glosses: [to evacuate, scattered]
  - hanzi: 脱颖而出
    pinyin: tuōyǐng'érchū
    pos: [phrase]
    glosses: [to stand out]
  - hanzi: 胸怀
    pinyin: xiōnghuái
    pos: [verb, noun]
    glosses: [breadth of mind, to cherish]
  - hanzi: 一声不吭
    pinyin: yìshēng-bùkēng
    pos: [phrase]
    glosses: [without a sound]
  - hanzi: 遇难
    pinyin: yùnàn
    pos: [verb]
    glosses: [to die in an accident]
  - hanzi: 备忘录
    pinyin: bèiwànglù
    pos: [noun]
    glosses: [memorandum]
  - hanzi: 价位
    pinyin: jiàwèi
    pos: [noun]
    glosses: [price level]
  - hanzi: 权衡
    pinyin: quánhéng
    pos: [verb]
    glosses: [to weigh up]
  - hanzi: 原创
    pinyin: yuánchuàng
    pos: [verb]
    glosses: [to create original work, original]
  - hanzi: 摆设
    pinyin: bǎishe
    pos: [noun]
    glosses: [ornament]
  - hanzi: 裁缝
    pinyin: cáifeng
    pos: [noun]
    glosses: [tailor]
  - hanzi: 长足
    pinyin: chángzú
    pos: [adjective]
    glosses: [rapid (of progress)]
  - hanzi: 打捞
    pinyin: dǎlāo
    pos: [verb]
    glosses: [to salvage from water]
  - hanzi: 孤单
    pinyin: gūdān
    pos: [adjective]
    glosses: [lonely]
  - hanzi: 归宿
    pinyin: guīsù
    pos: [noun]
    glosses: [final home]
  - hanzi: 苦心
    pinyin: kǔxīn
    pos: [noun, adverb]
    glosses: [pains taken, painstakingly]
  - hanzi: 念念不忘
    pinyin: niànniàn-búwàng
    pos: [phrase]
    glosses: [to keep constantly in mind]
  - hanzi: 上映
    pinyin: shàngyìng
    pos: [verb]
    glosses: [to be released in theaters]
  - hanzi: 专卖
    pinyin: zhuānmài
    pos: [verb]
    glosses: [to sell exclusively]
  - hanzi: 仿真
    pinyin: fǎngzhēn
    pos: [verb, adjective]
    glosses: [to simulate, imitation, simulation]
  - hanzi: 豪迈
    pinyin: háomài
    pos: [adjective]
    glosses: [bold and heroic]
  - hanzi: 揭晓
    pinyin: jiēxiǎo
    pos: [verb]
    glosses: [to announce (results)]
  - hanzi: 开场
    pinyin: kāichǎng
    pos: [verb]
    glosses: [to begin a show]
