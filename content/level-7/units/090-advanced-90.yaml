title: Advanced words 2226–2250
emblem: 平
words:
  - hanzi: 平息
    pinyin: píngxī
    pos: [verb]
    glosses: [to calm down, to quell]
  - hanzi: 荣耀
    pinyin: róngyào
    pos: [adjective]
    glosses: [glorious]
  - hanzi: 守护
    pinyin: shǒuhù
    pos: [verb]
    glosses: [to guard]
  - hanzi: 稀少
    pinyin: xīshǎo
    pos: [adjective]
    glosses: [scarce]
  - hanzi: 蹬
    pinyin: dēng
    pos: [verb]
    glosses: [to pedal, to push with the foot]
  - hanzi: 泛滥
    pinyin: fànlàn
    pos: [verb]
    glosses: [to overflow, to run rampant]
  - hanzi: 蜡
    pinyin: là
    pos: [noun]
    glosses: [wax]
  - hanzi: 切割
    pinyin: qiēgē
    pos: [verb]
    glosses: [to cut]
  - hanzi: 耀眼
    pinyin: yàoyǎn
    pos: [adjective]
    glosses: [dazzling]
  - hanzi: 解析
    pinyin: jiěxī
    pos: [verb]
    glosses: [to analyze]
  - hanzi: 满怀
    pinyin: mǎnhuái
    pos: [verb, noun]
    glosses: [to be filled with, whole chest]
  - hanzi: 闹事
    pinyin: nàoshì
    pos: [verb]
    glosses: [to cause a disturbance]
  - hanzi: 审定
    pinyin: shěndìng
    pos: [verb]
    glosses: [to examine and approve]
  - hanzi: 序幕
    pinyin: xùmù
    pos: [noun]
    glosses: [prelude]
  - hanzi: 不解
    pinyin: bùjiě
    pos: [verb]
    glosses: [to be puzzled]
  - hanzi: 空虚
    pinyin: kōngxū
    pos: [adjective]
    glosses: [empty inside]
  - hanzi: 投身
    pinyin: tóushēn
    pos: [verb]
    glosses: [to throw oneself into]
  - hanzi: 粗糙
    pinyin: cūcāo
    pos: [adjective]
    glosses: [coarse, crude]
  - hanzi: 问候
    pinyin: wènhòu
    pos: [verb]
    glosses: [to send greetings]
  - hanzi: 享用
    pinyin: xiǎngyòng
    pos: [verb]
    glosses: [to enjoy the use of]
  - hanzi: 攒
    pinyin: zǎn
    pos: [verb]
    glosses: [to save up]
  - hanzi: 拜见
    pinyin: bàijiàn
    pos: [verb]
    glosses: [to call on a superior]
  - hanzi: 保佑
    pinyin: bǎoyòu
    pos: [verb]
    glosses: [to bless and protect]
  - hanzi: 海滨
    pinyin: hǎibīn
    pos: [noun]
    glosses: [seaside]
  - hanzi: 花瓣
    pinyin: huābàn
    pos: [noun]
    glosses: [petal]
