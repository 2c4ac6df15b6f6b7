title: Advanced words 4126–4150
emblem: 丢
words:
  - hanzi: 丢人
    pinyin: diūrén
    pos: [verb]
    glosses: [to disgrace oneself]
  - hanzi: 鉴赏
    pinyin: jiànshǎng
    pos: [verb]
    glosses: [to appreciate (art)]
  - hanzi: 荆棘
    pinyin: jīngjí
    pos: [noun]
    glosses: [thorns]
  - hanzi: 领军
    pinyin: lǐngjūn
    pos: [verb]
    glosses: [to lead a field]
  - hanzi: 嗜好
    pinyin: shìhào
    pos: [noun]
    glosses: [hobby, addiction]
  - hanzi: 怂恿
    pinyin: sǒngyǒng
    pos: [verb]
    glosses: [to egg on, to incite]
  - hanzi: 滔滔不绝
    pinyin: tāotāo-bùjué
    pos: [phrase]
    glosses: [to talk on and on]
  - hanzi: 无话可说
    pinyin: wúhuà-kěshuō
    pos: [phrase]
    glosses: [to have nothing to say]
  - hanzi: 反问
    pinyin: fǎnwèn
    pos: [verb]
    glosses: [to ask in return]
  - hanzi: 海啸
    pinyin: hǎixiào
    pos: [noun]
    glosses: [tsunami]
  - hanzi: 诀窍
    pinyin: juéqiào
    pos: [noun]
    glosses: [knack]
  - hanzi: 枯竭
    pinyin: kūjié
    pos: [adjective]
    glosses: [depleted]
  - hanzi: 腼腆
    pinyin: miǎntiǎn
    pos: [adjective]
    glosses: [shy]
  - hanzi: 没落
    pinyin: mòluò
    pos: [verb]
    glosses: [to decline]
  - hanzi: 攀登
    pinyin: pāndēng
    pos: [verb]
    glosses: [to scale]
  - hanzi: 上诉
    pinyin: shàngsù
    pos: [verb]
    glosses: [to appeal to a higher court, appeal]
  - hanzi: 巡回
    pinyin: xúnhuí
    pos: [verb]
    glosses: [to tour]
  - hanzi: 逊色
    pinyin: xùnsè
    pos: [noun, adjective]
    glosses: [inferior, inferiority]
  - hanzi: 自费
    pinyin: zìfèi
    pos: [verb]
    glosses: [to pay one's own way]
  - hanzi: 碍事
    pinyin: àishì
    pos: [verb, adjective]
    glosses: [to be in the way, serious]
  - hanzi: 对白
    pinyin: duìbái
    pos: [noun]
    glosses: [dialogue in a film or play]
  - hanzi: 浮躁
    pinyin: fúzào
    pos: [adjective]
    glosses: [restless and impatient]
  - hanzi: 何止
    pinyin: hézhǐ
    pos: [verb]
    glosses: [to be far more than]
  - hanzi: 奖杯
    pinyin: jiǎngbēi
    pos: [noun]
    glosses: [trophy]
  - hanzi: 精髓
    pinyin: jīngsuǐ
    pos: [noun]
    glosses: [quintessence]
