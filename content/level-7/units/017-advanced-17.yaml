title: Advanced words 401–425
emblem: 家
words:
  - hanzi: 家族
    pinyin: jiāzú
    pos: [noun]
    glosses: [clan]
  - hanzi: 法制
    pinyin: fǎzhì
    pos: [noun]
    glosses: [legal system]
  - hanzi: 一头
    pinyin: yìtóu
    pos: [noun, adverb]
    glosses: [headlong, one end]
  - hanzi: 法庭
    pinyin: fǎtíng
    pos: [noun]
    glosses: [court of law]
  - hanzi: 山脉
    pinyin: shānmài
    pos: [noun]
    glosses: [mountain range]
  - hanzi: 支配
    pinyin: zhīpèi
    pos: [verb]
    glosses: [to control, to allocate]
  - hanzi: 信仰
    pinyin: xìnyǎng
    pos: [verb, noun]
    glosses: [faith, to believe in, belief]
  - hanzi: 稳
    pinyin: wěn
    pos: [adjective, verb]
    glosses: [steady, to steady]
  - hanzi: 慌
    pinyin: huāng
    pos: [adjective]
    glosses: [flustered]
  - hanzi: 前辈
    pinyin: qiánbèi
    pos: [noun]
    glosses: [senior, predecessor]
  - hanzi: 经费
    pinyin: jīngfèi
    pos: [noun]
    glosses: [funding]
  - hanzi: 无比
    pinyin: wúbǐ
    pos: [verb]
    glosses: [to be beyond compare]
  - hanzi: 轰
    pinyin: hōng
    pos: [onomatopoeia, verb]
    glosses: [boom, to bombard, to shoo away]
  - hanzi: 沿岸
    pinyin: yán'àn
    pos: [noun]
    glosses: [area along the bank or coast]
  - hanzi: 情报
    pinyin: qíngbào
    pos: [noun]
    glosses: [intelligence, information]
  - hanzi: 外贸
    pinyin: wàimào
    pos: [noun]
    glosses: [foreign trade]
  - hanzi: 利害
    pinyin: lìhài
    pos: [noun]
    glosses: [gains and losses at stake]
  - hanzi: 哄
    pinyin: hǒng
    pos: [verb]
    glosses: [to coax, to fool]
  - hanzi: 纤维
    pinyin: xiānwéi
    pos: [noun]
    glosses: [fiber]
  - hanzi: 何必
    pinyin: hébì
    pos: [adverb]
    glosses: [why bother]
  - hanzi: 火箭
    pinyin: huǒjiàn
    pos: [noun]
    glosses: [rocket]
  - hanzi: 葬
    pinyin: zàng
    pos: [verb]
    glosses: [to bury]
  - hanzi: 器官
    pinyin: qìguān
    pos: [noun]
    glosses: [organ]
  - hanzi: 悬
    pinyin: xuán
    pos: [verb]
    glosses: [to hang, to be unresolved]
  - hanzi: 工匠
    pinyin: gōngjiàng
    pos: [noun]
    glosses: [artisan]
