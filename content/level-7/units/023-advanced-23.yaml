title: Advanced words 551–575
emblem: 保
words:
  - hanzi: 保卫
    pinyin: bǎowèi
    pos: [verb]
    glosses: [to defend]
  - hanzi: 征服
    pinyin: zhēngfú
    pos: [verb]
    glosses: [to conquer]
  - hanzi: 大为
    pinyin: dàwéi
    pos: [adverb]
    glosses: [greatly]
  - hanzi: 戒
    pinyin: jiè
    pos: [verb]
    glosses: [to give up (a habit), to quit]
  - hanzi: 仇
    pinyin: chóu
    pos: [noun]
    glosses: [enmity]
  - hanzi: 瞒
    pinyin: mán
    pos: [verb]
    glosses: [to hide the truth from]
  - hanzi: 协商
    pinyin: xiéshāng
    pos: [verb]
    glosses: [to negotiate]
  - hanzi: 分支
    pinyin: fēnzhī
    pos: [noun]
    glosses: [branch]
  - hanzi: 核武器
    pinyin: héwǔqì
    pos: [noun]
    glosses: [nuclear weapon]
  - hanzi: 充
    pinyin: chōng
    pos: [verb]
    glosses: [to fill, to charge, to pose as]
  - hanzi: 观测
    pinyin: guāncè
    pos: [verb]
    glosses: [to observe and measure]
  - hanzi: 家伙
    pinyin: jiāhuo
    traditional: 傢伙
    pos: [noun]
    glosses: [guy, tool]
  - hanzi: 卵
    pinyin: luǎn
    pos: [noun]
    glosses: [egg, ovum]
  - hanzi: 菩萨
    pinyin: púsà
    pos: [noun]
    glosses: [bodhisattva]
  - hanzi: 压迫
    pinyin: yāpò
    pos: [verb]
    glosses: [to oppress]
  - hanzi: 瞅
    pinyin: chǒu
    pos: [verb]
    glosses: [to take a look at]
  - hanzi: 缠
    pinyin: chán
    pos: [verb]
    glosses: [to wind around, to pester]
  - hanzi: 可谓
    pinyin: kěwèi
    pos: [verb]
    glosses: [it may be said]
  - hanzi: 一体
    pinyin: yìtǐ
    pos: [noun]
    glosses: [integrated whole]
  - hanzi: 作风
    pinyin: zuòfēng
    pos: [noun]
    glosses: [style of work]
  - hanzi: 据悉
    pinyin: jùxī
    pos: [verb]
    glosses: [it is reported]
  - hanzi: 半岛
    pinyin: bàndǎo
    pos: [noun]
    glosses: [peninsula]
  - hanzi: 雕刻
    pinyin: diāokè
    pos: [verb, noun]
    glosses: [to carve, carving]
  - hanzi: 孤立
    pinyin: gūlì
    pos: [adjective, verb]
    glosses: [isolated, to isolate]
  - hanzi: 幕
    pinyin: mù
    pos: [measure word]
    glosses: [act of a play, scene]
