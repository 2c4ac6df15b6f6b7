title: Advanced words 201–225
emblem: 提
words:
  - hanzi: 提名
    pinyin: tímíng
    pos: [verb]
    glosses: [to nominate]
  - hanzi: 枚
    pinyin: méi
    pos: [measure word]
    glosses: ["(measure word for coins, medals and rings)"]
  - hanzi: 官兵
    pinyin: guānbīng
    pos: [noun]
    glosses: [officers and soldiers]
  - hanzi: 雷达
    pinyin: léidá
    pos: [noun]
    glosses: [radar]
  - hanzi: 编制
    pinyin: biānzhì
    traditional: 編製
    pos: [verb]
    glosses: [to draw up, to weave]
  - hanzi: 贯彻
    pinyin: guànchè
    pos: [verb]
    glosses: [to implement fully]
  - hanzi: 许
    pinyin: xǔ
    pos: [verb, adverb]
    glosses: [to allow, to promise, perhaps]
  - hanzi: 震
    pinyin: zhèn
    pos: [verb]
    glosses: [to shake]
  - hanzi: 迁
    pinyin: qiān
    pos: [verb]
    glosses: [to move to a new place]
  - hanzi: 潜艇
    pinyin: qiántǐng
    pos: [noun]
    glosses: [submarine]
  - hanzi: 扯
    pinyin: chě
    pos: [verb]
    glosses: [to pull, to chat idly]
  - hanzi: 独
    pinyin: dú
    pos: [adverb]
    glosses: [alone, only]
  - hanzi: 跨
    pinyin: kuà
    pos: [verb]
    glosses: [to step over, to span]
  - hanzi: 主体
    pinyin: zhǔtǐ
    pos: [noun]
    glosses: [main part, subject]
  - hanzi: 防御
    pinyin: fángyù
    pos: [verb]
    glosses: [to defend against attack]
  - hanzi: 瞎
    pinyin: xiā
    pos: [verb, adverb]
    glosses: [to be blind, aimlessly]
  - hanzi: 流域
    pinyin: liúyù
    pos: [noun]
    glosses: [river basin]
  - hanzi: 注
    pinyin: zhù
    pos: [verb, noun]
    glosses: [to pour, to annotate, note]
  - hanzi: 护
    pinyin: hù
    pos: [verb]
    glosses: [to protect]
  - hanzi: 临
    pinyin: lín
    pos: [verb, preposition]
    glosses: [to face, just before]
  - hanzi: 丝
    pinyin: sī
    pos: [noun]
    glosses: [silk, thread]
  - hanzi: 立法
    pinyin: lìfǎ
    pos: [verb]
    glosses: [to legislate, legislation]
  - hanzi: 所在
    pinyin: suǒzài
    pos: [noun]
    glosses: [place, where something lies]
  - hanzi: 授权
    pinyin: shòuquán
    pos: [verb]
    glosses: [to authorize]
  - hanzi: 战役
    pinyin: zhànyì
    pos: [noun]
    glosses: [military campaign]
