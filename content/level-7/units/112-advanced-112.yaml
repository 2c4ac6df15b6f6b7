title: Advanced words 2776–2800
emblem: 侵
words:
  - hanzi: 侵害
    pinyin: qīnhài
    pos: [verb]
    glosses: [to violate and harm]
  - hanzi: 扰乱
    pinyin: rǎoluàn
    pos: [verb]
    glosses: [to disrupt]
  - hanzi: 养活
    pinyin: yǎnghuo
    pos: [verb]
    glosses: [to provide for]
  - hanzi: 飞船
    pinyin: fēichuán
    pos: [noun]
    glosses: [spaceship]
  - hanzi: 锋利
    pinyin: fēnglì
    pos: [adjective]
    glosses: [sharp]
  - hanzi: 嫉妒
    pinyin: jídù
    pos: [verb]
    glosses: [to be jealous of, to envy]
  - hanzi: 冷淡
    pinyin: lěngdàn
    pos: [adjective, verb]
    glosses: [indifferent, to treat coldly]
  - hanzi: 辽阔
    pinyin: liáokuò
    pos: [adjective]
    glosses: [vast]
  - hanzi: 劳累
    pinyin: láolèi
    pos: [adjective]
    glosses: [tired from work]
  - hanzi: 老乡
    pinyin: lǎoxiāng
    pos: [noun]
    glosses: [person from the same hometown]
  - hanzi: 配偶
    pinyin: pèi'ǒu
    pos: [noun]
    glosses: [spouse]
  - hanzi: 瓶颈
    pinyin: píngjǐng
    pos: [noun]
    glosses: [bottleneck]
  - hanzi: 破灭
    pinyin: pòmiè
    pos: [verb]
    glosses: [to be dashed]
  - hanzi: 退缩
    pinyin: tuìsuō
    pos: [verb]
    glosses: [to shrink back]
  - hanzi: 备战
    pinyin: bèizhàn
    pos: [verb]
    glosses: [to prepare for a war or contest]
  - hanzi: 存心
    pinyin: cúnxīn
    pos: [verb, adverb]
    glosses: [deliberately, to harbor intentions]
  - hanzi: 哆嗦
    pinyin: duōsuo
    pos: [verb]
    glosses: [to shiver]
  - hanzi: 好似
    pinyin: hǎosì
    pos: [verb]
    glosses: [to seem like]
  - hanzi: 敬业
    pinyin: jìngyè
    pos: [verb]
    glosses: [to be dedicated to one's work]
  - hanzi: 亮丽
    pinyin: liànglì
    pos: [adjective]
    glosses: [bright and beautiful]
  - hanzi: 难堪
    pinyin: nánkān
    pos: [verb, adjective]
    glosses: [embarrassed, to be hard to bear]
  - hanzi: 巡视
    pinyin: xúnshì
    pos: [verb]
    glosses: [to make an inspection tour]
  - hanzi: 伯父
    pinyin: bófù
    pos: [noun]
    glosses: ["uncle (father's elder brother, formal)"]
  - hanzi: 费力
    pinyin: fèilì
    pos: [verb]
    glosses: [to exert oneself]
  - hanzi: 冒犯
    pinyin: màofàn
    pos: [verb]
    glosses: [to offend]
