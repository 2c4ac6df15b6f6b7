title: Advanced words 1351–1375
emblem: 复
words:
  - hanzi: 复兴
    pinyin: fùxīng
    pos: [verb]
    glosses: [to revive]
  - hanzi: 强劲
    pinyin: qiángjìng
    pos: [adjective]
    glosses: [powerful]
  - hanzi: 崛起
    pinyin: juéqǐ
    pos: [verb]
    glosses: [to rise to prominence]
  - hanzi: 确切
    pinyin: quèqiè
    pos: [adjective]
    glosses: [exact]
  - hanzi: 一早
    pinyin: yìzǎo
    pos: [noun]
    glosses: [early in the morning]
  - hanzi: 微生物
    pinyin: wēishēngwù
    pos: [noun]
    glosses: [microorganism]
  - hanzi: 根源
    pinyin: gēnyuán
    pos: [noun, verb]
    glosses: [root cause, to stem from]
  - hanzi: 风情
    pinyin: fēngqíng
    pos: [noun]
    glosses: [local flavor, charm]
  - hanzi: 灭绝
    pinyin: mièjué
    pos: [verb]
    glosses: [to become extinct]
  - hanzi: 前夕
    pinyin: qiánxī
    pos: [noun]
    glosses: [eve]
  - hanzi: 风水
    pinyin: fēngshuǐ
    pos: [noun]
    glosses: [feng shui]
  - hanzi: 精英
    pinyin: jīngyīng
    pos: [noun]
    glosses: [elite]
  - hanzi: 均衡
    pinyin: jūnhéng
    pos: [adjective]
    glosses: [balanced]
  - hanzi: 首批
    pinyin: shǒupī
    pos: [quantity]
    glosses: [first batch]
  - hanzi: 嚼
    pinyin: jiáo
    pos: [verb]
    glosses: [to chew]
  - hanzi: 接见
    pinyin: jiējiàn
    pos: [verb]
    glosses: [to receive a visitor formally]
  - hanzi: 迹象
    pinyin: jìxiàng
    pos: [noun]
    glosses: [sign, indication]
  - hanzi: 譬如
    pinyin: pìrú
    pos: [verb]
    glosses: [for example, such as]
  - hanzi: 秃
    pinyin: tū
    pos: [adjective]
    glosses: [bald]
  - hanzi: 照例
    pinyin: zhàolì
    pos: [adverb]
    glosses: [as a rule]
  - hanzi: 报复
    pinyin: bàofù
    pos: [verb]
    glosses: [to retaliate, revenge]
  - hanzi: 勾结
    pinyin: gōujié
    pos: [verb]
    glosses: [to collude]
  - hanzi: 竞选
    pinyin: jìngxuǎn
    pos: [verb]
    glosses: [to run for office, election campaign]
  - hanzi: 配件
    pinyin: pèijiàn
    pos: [noun]
    glosses: [accessory, spare part]
  - hanzi: 逐年
    pinyin: zhúnián
    pos: [adverb]
    glosses: [year by year]
