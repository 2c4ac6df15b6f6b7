title: Advanced words 76–100
emblem: 行
words:
  - hanzi: 行使
    pinyin: xíngshǐ
    pos: [verb]
    glosses: [to exercise (a right or power)]
  - hanzi: 寺
    pinyin: sì
    pos: [noun]
    glosses: [temple, monastery]
  - hanzi: 股份
    pinyin: gǔfèn
    pos: [noun]
    glosses: [share in a company]
  - hanzi: 颇
    pinyin: pō
    pos: [adverb]
    glosses: [quite]
  - hanzi: 任期
    pinyin: rènqī
    pos: [noun]
    glosses: [term of office]
  - hanzi: 尚
    pinyin: shàng
    pos: [adverb, conjunction]
    glosses: [still, even]
  - hanzi: 贵族
    pinyin: guìzú
    pos: [noun]
    glosses: [aristocrat]
  - hanzi: 港
    pinyin: gǎng
    pos: [noun]
    glosses: [port]
  - hanzi: 鬼
    pinyin: guǐ
    pos: [noun, adjective]
    glosses: [ghost, sly]
  - hanzi: 条例
    pinyin: tiáolì
    pos: [noun]
    glosses: [ordinance]
  - hanzi: 资本主义
    pinyin: zīběn zhǔyì
    pos: [phrase]
    glosses: [capitalism]
  - hanzi: 坛
    pinyin: tán
    pos: [noun]
    glosses: [altar, earthen jar, professional circles]
  - hanzi: 玉
    pinyin: yù
    pos: [noun]
    glosses: [jade]
  - hanzi: 条约
    pinyin: tiáoyuē
    pos: [noun]
    glosses: [treaty]
  - hanzi: 贼
    pinyin: zéi
    pos: [noun, adjective]
    glosses: [thief, sly]
  - hanzi: 计
    pinyin: jì
    pos: [verb, noun]
    glosses: [to count, scheme]
  - hanzi: 赴
    pinyin: fù
    pos: [verb]
    glosses: [to go to]
  - hanzi: 倘若
    pinyin: tǎngruò
    pos: [conjunction]
    glosses: [if, in the event that]
  - hanzi: 纺织
    pinyin: fǎngzhī
    pos: [verb]
    glosses: [to spin and weave, textile]
  - hanzi: 乃
    pinyin: nǎi
    pos: [adverb]
    glosses: [to be (literary), therefore]
  - hanzi: 微
    pinyin: wēi
    pos: [adverb]
    glosses: [slightly]
  - hanzi: 依
    pinyin: yī
    pos: [verb, preposition]
    glosses: [to comply with, according to]
  - hanzi: 预算
    pinyin: yùsuàn
    pos: [noun, verb]
    glosses: [budget, to budget]
  - hanzi: 绝
    pinyin: jué
    pos: [verb, adjective, adverb]
    glosses: [to cut off, superb, absolutely]
  - hanzi: 略
    pinyin: lüè
    pos: [adjective, verb, adverb]
    glosses: [slightly, to omit, brief]
