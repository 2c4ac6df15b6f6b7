title: Advanced words 376–400
emblem: 人
words:
  - hanzi: 人选
    pinyin: rénxuǎn
    pos: [noun]
    glosses: [candidate]
  - hanzi: 邪
    pinyin: xié
    pos: [adjective]
    glosses: [evil, uncanny]
  - hanzi: 盯
    pinyin: dīng
    pos: [verb]
    glosses: [to stare at]
  - hanzi: 悬挂
    pinyin: xuánguà
    pos: [verb]
    glosses: [to hang]
  - hanzi: 局势
    pinyin: júshì
    pos: [noun]
    glosses: [situation]
  - hanzi: 标
    pinyin: biāo
    pos: [verb]
    glosses: [to mark]
  - hanzi: 任命
    pinyin: rènmìng
    pos: [verb]
    glosses: [to appoint]
  - hanzi: 膜
    pinyin: mó
    pos: [noun]
    glosses: [membrane, film]
  - hanzi: 神情
    pinyin: shénqíng
    pos: [noun]
    glosses: [facial expression]
  - hanzi: 航运
    pinyin: hángyùn
    pos: [noun]
    glosses: [shipping]
  - hanzi: 学说
    pinyin: xuéshuō
    pos: [noun]
    glosses: [theory]
  - hanzi: 精品
    pinyin: jīngpǐn
    pos: [noun]
    glosses: [work of top quality]
  - hanzi: 依次
    pinyin: yīcì
    pos: [adverb]
    glosses: [in turn]
  - hanzi: 城墙
    pinyin: chéngqiáng
    pos: [noun]
    glosses: [city wall]
  - hanzi: 鲜血
    pinyin: xiānxuè
    pos: [noun]
    glosses: [fresh blood]
  - hanzi: 平日
    pinyin: píngrì
    pos: [noun]
    glosses: [ordinary days]
  - hanzi: 直升机
    pinyin: zhíshēngjī
    pos: [noun]
    glosses: [helicopter]
  - hanzi: 知识分子
    pinyin: zhīshi fènzǐ
    pos: [phrase]
    glosses: [intellectual]
  - hanzi: 人间
    pinyin: rénjiān
    pos: [noun]
    glosses: [the human world]
  - hanzi: 号称
    pinyin: hàochēng
    pos: [verb]
    glosses: [to be known as, to claim to be]
  - hanzi: 边缘
    pinyin: biānyuán
    pos: [noun, adjective]
    glosses: [edge, marginal]
  - hanzi: 扩
    pinyin: kuò
    pos: [verb]
    glosses: [to expand]
  - hanzi: 大气
    pinyin: dàqì
    pos: [noun, adjective]
    glosses: [atmosphere, grand in style]
  - hanzi: 眼下
    pinyin: yǎnxià
    pos: [noun]
    glosses: [at present]
  - hanzi: 拟
    pinyin: nǐ
    pos: [verb]
    glosses: [to draft, to intend]
