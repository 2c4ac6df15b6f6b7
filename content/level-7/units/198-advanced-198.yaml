title: Advanced words 4926–4950
emblem: 道
words:
  - hanzi: 道别
    pinyin: dàobié
    pos: [verb]
    glosses: [to say goodbye]
  - hanzi: 怀旧
    pinyin: huáijiù
    pos: [verb]
    glosses: [to feel nostalgic, nostalgia]
  - hanzi: 灵通
    pinyin: língtōng
    pos: [adjective]
    glosses: [well-informed]
  - hanzi: 难能可贵
    pinyin: nánnéng-kěguì
    pos: [phrase]
    glosses: [rare and commendable]
  - hanzi: 乞讨
    pinyin: qǐtǎo
    pos: [verb]
    glosses: [to go begging]
  - hanzi: 剔除
    pinyin: tīchú
    pos: [verb]
    glosses: [to weed out]
  - hanzi: 疑点
    pinyin: yídiǎn
    pos: [noun]
    glosses: [doubtful point]
  - hanzi: 半信半疑
    pinyin: bànxìn-bànyí
    pos: [phrase]
    glosses: [only half convinced]
  - hanzi: 豆子
    pinyin: dòuzi
    pos: [noun]
    glosses: [bean]
  - hanzi: 黑名单
    pinyin: hēimíngdān
    pos: [noun]
    glosses: [blacklist]
  - hanzi: 考量
    pinyin: kǎoliáng
    pos: [verb]
    glosses: [to consider]
  - hanzi: 冒昧
    pinyin: màomèi
    pos: [adjective]
    glosses: [presumptuous]
  - hanzi: 务工
    pinyin: wùgōng
    pos: [verb]
    glosses: [to work as a laborer]
  - hanzi: 挟持
    pinyin: xiéchí
    pos: [verb]
    glosses: [to hold by force]
  - hanzi: 异口同声
    pinyin: yìkǒu-tóngshēng
    pos: [phrase]
    glosses: [with one voice]
  - hanzi: 有的放矢
    pinyin: yǒudì-fàngshǐ
    pos: [phrase]
    glosses: [to have a clear target]
  - hanzi: 吊销
    pinyin: diàoxiāo
    pos: [verb]
    glosses: [to revoke]
  - hanzi: 归根到底
    pinyin: guīgēn-dàodǐ
    pos: [phrase]
    glosses: [in the final analysis]
  - hanzi: 扫墓
    pinyin: sǎomù
    pos: [verb]
    glosses: [to pay respects at a grave]
  - hanzi: 畏缩
    pinyin: wèisuō
    pos: [verb]
    glosses: [to flinch]
  - hanzi: 一应俱全
    pinyin: yìyīng-jùquán
    pos: [phrase]
    glosses: [complete with everything]
  - hanzi: 指纹
    pinyin: zhǐwén
    pos: [noun]
    glosses: [fingerprint]
  - hanzi: 畅谈
    pinyin: chàngtán
    pos: [verb]
    glosses: [to talk freely]
  - hanzi: 独身
    pinyin: dúshēn
    pos: [verb]
    glosses: [to be unmarried]
  - hanzi: 放水
    pinyin: fàngshuǐ
    pos: [verb]
    glosses: [to lose on purpose, to let out water]
