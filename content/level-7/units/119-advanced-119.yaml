title: Advanced words 2951–2975
emblem: 招
words:
  - hanzi: 招募
    pinyin: zhāomù
    pos: [verb]
    glosses: [to recruit]
  - hanzi: 斟酌
    pinyin: zhēnzhuó
    pos: [verb]
    glosses: [to consider carefully]
  - hanzi: 触动
    pinyin: chùdòng
    pos: [verb]
    glosses: [to stir feelings, to touch]
  - hanzi: 嗓音
    pinyin: sǎngyīn
    pos: [noun]
    glosses: [voice]
  - hanzi: 本着
    pinyin: běnzhe
    pos: [preposition]
    glosses: [in line with]
  - hanzi: 悼念
    pinyin: dàoniàn
    pos: [verb]
    glosses: [to mourn]
  - hanzi: 丙
    pinyin: bǐng
    pos: [noun]
    glosses: [third in a series, C]
  - hanzi: 重叠
    pinyin: chóngdié
    pos: [verb, noun]
    glosses: [to overlap, reduplication]
  - hanzi: 传言
    pinyin: chuányán
    pos: [noun, verb]
    glosses: [rumor, to pass on word]
  - hanzi: 风云
    pinyin: fēngyún
    pos: [noun]
    glosses: [turbulent situation]
  - hanzi: 动不动
    pinyin: dòngbudòng
    pos: [adverb]
    glosses: [at the slightest thing]
  - hanzi: 落差
    pinyin: luòchā
    pos: [noun]
    glosses: [drop in height, gap]
  - hanzi: 督促
    pinyin: dūcù
    pos: [verb]
    glosses: [to supervise and urge]
  - hanzi: 竞相
    pinyin: jìngxiāng
    pos: [adverb]
    glosses: [vying with each other]
  - hanzi: 一连串
    pinyin: yìliánchuàn
    pos: [adjective]
    glosses: [a series of]
  - hanzi: 告状
    pinyin: gàozhuàng
    pos: [verb]
    glosses: [to tell on someone, to sue]
  - hanzi: 绝缘
    pinyin: juéyuán
    pos: [verb]
    glosses: [to insulate, insulation]
  - hanzi: 转眼
    pinyin: zhuǎnyǎn
    pos: [verb]
    glosses: [in the blink of an eye]
  - hanzi: 重现
    pinyin: chóngxiàn
    pos: [verb]
    glosses: [to reappear]
  - hanzi: 恍然大悟
    pinyin: huǎngrán-dàwù
    pos: [phrase]
    glosses: [to suddenly understand]
  - hanzi: 混淆
    pinyin: hùnxiáo
    pos: [verb]
    glosses: [to mix up]
  - hanzi: 间断
    pinyin: jiànduàn
    pos: [verb]
    glosses: [to be interrupted]
  - hanzi: 客房
    pinyin: kèfáng
    pos: [noun]
    glosses: [guest room]
  - hanzi: 评定
    pinyin: píngdìng
    pos: [verb]
    glosses: [to evaluate]
  - hanzi: 直觉
    pinyin: zhíjué
    pos: [noun]
    glosses: [intuition]
