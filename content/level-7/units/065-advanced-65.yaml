title: Advanced words 1601–1625
emblem: 开
words:
  - hanzi: 开办
    pinyin: kāibàn
    pos: [verb]
    glosses: [to set up]
  - hanzi: 事务所
    pinyin: shìwùsuǒ
    pos: [noun]
    glosses: [professional firm]
  - hanzi: 搏斗
    pinyin: bódòu
    pos: [verb]
    glosses: [to wrestle, to fight]
  - hanzi: 慌忙
    pinyin: huāngmáng
    pos: [adjective]
    glosses: [in a great rush]
  - hanzi: 掠夺
    pinyin: lüèduó
    pos: [verb]
    glosses: [to plunder]
  - hanzi: 忍耐
    pinyin: rěnnài
    pos: [verb]
    glosses: [to endure]
  - hanzi: 无可奈何
    pinyin: wúkěnàihé
    pos: [phrase]
    glosses: [to have no alternative]
  - hanzi: 坠
    pinyin: zhuì
    pos: [verb, noun]
    glosses: [to fall, pendant]
  - hanzi: 女婿
    pinyin: nǚxu
    pos: [noun]
    glosses: [son-in-law]
  - hanzi: 迄今
    pinyin: qìjīn
    pos: [verb]
    glosses: [up to now]
  - hanzi: 刑法
    pinyin: xíngfǎ
    pos: [noun]
    glosses: [criminal law]
  - hanzi: 油画
    pinyin: yóuhuà
    pos: [noun]
    glosses: [oil painting]
  - hanzi: 重用
    pinyin: zhòngyòng
    pos: [verb]
    glosses: [to put in a key position]
  - hanzi: 黎明
    pinyin: límíng
    pos: [noun]
    glosses: [dawn]
  - hanzi: 四通八达
    pinyin: sìtōng-bādá
    pos: [phrase]
    glosses: [with connections in all directions]
  - hanzi: 咽喉
    pinyin: yānhóu
    pos: [noun]
    glosses: [throat]
  - hanzi: 诸位
    pinyin: zhūwèi
    pos: [pronoun]
    glosses: [ladies and gentlemen]
  - hanzi: 察觉
    pinyin: chájué
    pos: [verb]
    glosses: [to detect]
  - hanzi: 呼唤
    pinyin: hūhuàn
    pos: [verb]
    glosses: [to call to]
  - hanzi: 隐瞒
    pinyin: yǐnmán
    pos: [verb]
    glosses: [to conceal]
  - hanzi: 动荡
    pinyin: dòngdàng
    traditional: 動盪
    pos: [verb, adjective]
    glosses: [turbulent, to be in turmoil]
  - hanzi: 陈列
    pinyin: chénliè
    pos: [verb]
    glosses: [to display]
  - hanzi: 当晚
    pinyin: dàngwǎn
    pos: [noun]
    glosses: [that same evening]
  - hanzi: 粪
    pinyin: fèn
    pos: [noun]
    glosses: [dung]
  - hanzi: 啃
    pinyin: kěn
    pos: [verb]
    glosses: [to gnaw]
