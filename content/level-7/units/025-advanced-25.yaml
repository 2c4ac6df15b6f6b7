title: Advanced words 601–625
emblem: 视
words:
  - hanzi: 视察
    pinyin: shìchá
    pos: [verb]
    glosses: [to inspect]
  - hanzi: 面貌
    pinyin: miànmào
    pos: [noun]
    glosses: [appearance]
  - hanzi: 出征
    pinyin: chūzhēng
    pos: [verb]
    glosses: [to set off for a battle or contest]
  - hanzi: 利率
    pinyin: lìlǜ
    pos: [noun]
    glosses: [interest rate]
  - hanzi: 杆
    pinyin: gǎn
    pos: [noun, measure word]
    glosses: [shaft, (measure word for rifles and steelyards)]
  - hanzi: 截
    pinyin: jié
    pos: [verb, measure word]
    glosses: [to cut off, to intercept, section]
  - hanzi: 稀
    pinyin: xī
    pos: [adjective]
    glosses: [watery, sparse]
  - hanzi: 皇宫
    pinyin: huánggōng
    pos: [noun]
    glosses: [imperial palace]
  - hanzi: 坑
    pinyin: kēng
    pos: [noun, verb]
    glosses: [pit, to cheat]
  - hanzi: 耕地
    pinyin: gēngdì
    pos: [verb, noun]
    glosses: [farmland, to plow land]
  - hanzi: 高潮
    pinyin: gāocháo
    pos: [noun]
    glosses: [climax]
  - hanzi: 英勇
    pinyin: yīngyǒng
    pos: [adjective]
    glosses: [heroic]
  - hanzi: 分泌
    pinyin: fēnmì
    pos: [verb]
    glosses: [to secrete]
  - hanzi: 就此
    pinyin: jiùcǐ
    pos: [adverb]
    glosses: [at this point]
  - hanzi: 龙头
    pinyin: lóngtóu
    pos: [noun]
    glosses: [industry leader, faucet]
  - hanzi: 俗
    pinyin: sú
    pos: [adjective]
    glosses: [vulgar, commonplace]
  - hanzi: 至此
    pinyin: zhìcǐ
    pos: [verb]
    glosses: [to reach this point]
  - hanzi: 作为
    sense: 2
    pinyin: zuòwéi
    pos: [noun, verb]
    glosses: [conduct, achievement, to accomplish something]
  - hanzi: 裁
    pinyin: cái
    pos: [verb]
    glosses: [to cut cloth or paper, to cut jobs]
  - hanzi: 论证
    pinyin: lùnzhèng
    pos: [verb, noun]
    glosses: [to prove by argument, argumentation]
  - hanzi: 深化
    pinyin: shēnhuà
    pos: [verb]
    glosses: [to deepen]
  - hanzi: 营销
    pinyin: yíngxiāo
    pos: [verb]
    glosses: [to market, marketing]
  - hanzi: 同胞
    pinyin: tóngbāo
    pos: [noun]
    glosses: [compatriot, sibling]
  - hanzi: 沿用
    pinyin: yányòng
    pos: [verb]
    glosses: [to continue to use]
  - hanzi: 别说
    pinyin: biéshuō
    pos: [conjunction]
    glosses: [let alone]
