title: Advanced words 1576–1600
emblem: 贿
words:
  - hanzi: 贿赂
    pinyin: huìlù
    pos: [verb, noun]
    glosses: [to bribe, bribe]
  - hanzi: 地板
    pinyin: dìbǎn
    pos: [noun]
    glosses: [floor]
  - hanzi: 洞穴
    pinyin: dòngxué
    pos: [noun]
    glosses: [cave]
  - hanzi: 刊登
    pinyin: kāndēng
    pos: [verb]
    glosses: [to publish in a periodical]
  - hanzi: 凝视
    pinyin: níngshì
    pos: [verb]
    glosses: [to gaze at]
  - hanzi: 议程
    pinyin: yìchéng
    pos: [noun]
    glosses: [agenda]
  - hanzi: 正月
    pinyin: zhēngyuè
    pos: [noun]
    glosses: [first lunar month]
  - hanzi: 贫穷
    pinyin: pínqióng
    pos: [adjective]
    glosses: [poor]
  - hanzi: 破裂
    pinyin: pòliè
    pos: [verb]
    glosses: [to rupture]
  - hanzi: 往事
    pinyin: wǎngshì
    pos: [noun]
    glosses: [past events]
  - hanzi: 温泉
    pinyin: wēnquán
    pos: [noun]
    glosses: [hot spring]
  - hanzi: 贬值
    pinyin: biǎnzhí
    pos: [verb]
    glosses: [to lose value, to depreciate]
  - hanzi: 水源
    pinyin: shuǐyuán
    pos: [noun]
    glosses: [water source]
  - hanzi: 逼近
    pinyin: bījìn
    pos: [verb]
    glosses: [to close in on]
  - hanzi: 耕
    pinyin: gēng
    pos: [verb]
    glosses: [to plow]
  - hanzi: 见证
    pinyin: jiànzhèng
    pos: [verb, noun]
    glosses: [to witness, testimony]
  - hanzi: 农历
    pinyin: nónglì
    pos: [noun]
    glosses: [Chinese lunar calendar]
  - hanzi: 上报
    pinyin: shàngbào
    pos: [verb]
    glosses: [to report to superiors]
  - hanzi: 拴
    pinyin: shuān
    pos: [verb]
    glosses: [to tether]
  - hanzi: 乡下
    pinyin: xiāngxia
    pos: [noun]
    glosses: [countryside]
  - hanzi: 保密
    pinyin: bǎomì
    pos: [verb]
    glosses: [to keep secret, confidential]
  - hanzi: 带头
    pinyin: dàitóu
    pos: [verb]
    glosses: [to take the lead]
  - hanzi: 短暂
    pinyin: duǎnzàn
    pos: [adjective]
    glosses: [brief]
  - hanzi: 尽头
    pinyin: jìntóu
    pos: [noun]
    glosses: [end]
  - hanzi: 两手
    pinyin: liǎngshǒu
    pos: [noun]
    glosses: [both approaches, skills]
