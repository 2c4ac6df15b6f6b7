title: Advanced words 3551–3575
emblem: 抽
words:
  - hanzi: 抽签
    pinyin: chōuqiān
    pos: [verb]
    glosses: [to draw lots]
  - hanzi: 过错
    pinyin: guòcuò
    pos: [noun]
    glosses: [fault]
  - hanzi: 慌张
    pinyin: huāngzhāng
    pos: [adjective]
    glosses: [flustered and nervous]
  - hanzi: 惋惜
    pinyin: wǎnxī
    pos: [adjective]
    glosses: [regretful]
  - hanzi: 哲理
    pinyin: zhélǐ
    pos: [noun]
    glosses: [philosophical truth]
  - hanzi: 自力更生
    pinyin: zìlì-gēngshēng
    pos: [phrase]
    glosses: [to rely on one's own efforts]
  - hanzi: 背负
    pinyin: bēifù
    pos: [verb]
    glosses: [to shoulder]
  - hanzi: 承接
    pinyin: chéngjiē
    pos: [verb]
    glosses: [to undertake, to follow on from]
  - hanzi: 定论
    pinyin: dìnglùn
    pos: [noun]
    glosses: [final conclusion]
  - hanzi: 感性
    pinyin: gǎnxìng
    pos: [adjective]
    glosses: [emotional, perceptual]
  - hanzi: 欢快
    pinyin: huānkuài
    pos: [adjective]
    glosses: [cheerful]
  - hanzi: 敬佩
    pinyin: jìngpèi
    pos: [verb]
    glosses: [to admire]
  - hanzi: 捐献
    pinyin: juānxiàn
    pos: [verb]
    glosses: [to donate]
  - hanzi: 礼节
    pinyin: lǐjié
    pos: [noun]
    glosses: [etiquette]
  - hanzi: 时装
    pinyin: shízhuāng
    pos: [noun]
    glosses: [fashion]
  - hanzi: 羞愧
    pinyin: xiūkuì
    pos: [adjective]
    glosses: [ashamed and guilty]
  - hanzi: 质朴
    pinyin: zhìpǔ
    pos: [adjective]
    glosses: [unaffected]
  - hanzi: 产业链
    pinyin: chǎnyèliàn
    pos: [noun]
    glosses: [industrial chain]
  - hanzi: 充斥
    pinyin: chōngchì
    pos: [verb]
    glosses: [to flood with something unwanted]
  - hanzi: 改观
    pinyin: gǎiguān
    pos: [verb]
    glosses: [to take on a new look]
  - hanzi: 凉爽
    pinyin: liángshuǎng
    pos: [adjective]
    glosses: [pleasantly cool]
  - hanzi: 蹊跷
    pinyin: qīqiao
    pos: [adjective]
    glosses: [fishy]
  - hanzi: 收买
    pinyin: shōumǎi
    pos: [verb]
    glosses: [to buy off]
  - hanzi: 梳理
    pinyin: shūlǐ
    pos: [verb]
    glosses: [to sort out, to comb]
  - hanzi: 艳丽
    pinyin: yànlì
    pos: [adjective]
    glosses: [bright and gorgeous]
