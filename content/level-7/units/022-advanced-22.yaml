title: Advanced words 526–550
emblem: 则
words:
  - hanzi: 则
    sense: 2
    pinyin: zé
    pos: [measure word]
    glosses: [(measure word for news items and short texts)]
  - hanzi: 包围
    pinyin: bāowéi
    pos: [verb]
    glosses: [to surround]
  - hanzi: 惹
    pinyin: rě
    pos: [verb]
    glosses: [to provoke]
  - hanzi: 激素
    pinyin: jīsù
    pos: [noun]
    glosses: [hormone]
  - hanzi: 赛季
    pinyin: sàijì
    pos: [noun]
    glosses: [sports season]
  - hanzi: 模范
    pinyin: mófàn
    pos: [noun, adjective]
    glosses: [role model, exemplary]
  - hanzi: 房地产
    pinyin: fángdìchǎn
    pos: [noun]
    glosses: [real estate]
  - hanzi: 制约
    pinyin: zhìyuē
    pos: [verb]
    glosses: [to restrict]
  - hanzi: 腹
    pinyin: fù
    pos: [noun]
    glosses: [belly]
  - hanzi: 客运
    pinyin: kèyùn
    pos: [noun]
    glosses: [passenger transport]
  - hanzi: 壮丽
    pinyin: zhuànglì
    pos: [adjective]
    glosses: [majestic and beautiful]
  - hanzi: 棺材
    pinyin: guāncai
    pos: [noun]
    glosses: [coffin]
  - hanzi: 配置
    pinyin: pèizhì
    pos: [verb]
    glosses: [to allocate, to configure]
  - hanzi: 现行
    pinyin: xiànxíng
    pos: [adjective]
    glosses: [currently in force]
  - hanzi: 以致
    pinyin: yǐzhì
    pos: [conjunction]
    glosses: [with the result that (usually bad)]
  - hanzi: 发掘
    pinyin: fājué
    pos: [verb]
    glosses: [to excavate, to uncover]
  - hanzi: 下游
    pinyin: xiàyóu
    pos: [noun]
    glosses: [lower reaches]
  - hanzi: 壮
    pinyin: zhuàng
    pos: [adjective, verb]
    glosses: [strong, to strengthen]
  - hanzi: 防守
    pinyin: fángshǒu
    pos: [verb]
    glosses: [to defend]
  - hanzi: 席
    pinyin: xí
    pos: [noun, measure word]
    glosses: [seat, mat, (measure word for banquets and talks)]
  - hanzi: 诉讼
    pinyin: sùsòng
    pos: [verb]
    glosses: [to litigate, lawsuit]
  - hanzi: 伴
    pinyin: bàn
    pos: [noun, verb]
    glosses: [companion, to accompany]
  - hanzi: 本事
    pinyin: běnshi
    pos: [noun]
    glosses: [ability]
  - hanzi: 援助
    pinyin: yuánzhù
    pos: [verb]
    glosses: [to aid]
  - hanzi: 暗中
    pinyin: ànzhōng
    pos: [noun]
    glosses: [in secret, in the dark]
