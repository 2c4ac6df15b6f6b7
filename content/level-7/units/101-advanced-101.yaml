title: Advanced words 2501–2525
emblem: 动
words:
  - hanzi: 动工
    pinyin: dònggōng
    pos: [verb]
    glosses: [to begin construction]
  - hanzi: 废物
    pinyin: fèiwù
    pos: [noun]
    glosses: [waste material, garbage]
  - hanzi: 更改
    pinyin: gēnggǎi
    pos: [verb]
    glosses: [to change]
  - hanzi: 华丽
    pinyin: huálì
    pos: [adjective]
    glosses: [gorgeous]
  - hanzi: 零件
    pinyin: língjiàn
    pos: [noun]
    glosses: [machine part]
  - hanzi: 容器
    pinyin: róngqì
    pos: [noun]
    glosses: [container]
  - hanzi: 上行
    pinyin: shàngxíng
    pos: [verb]
    glosses: [to go upward]
  - hanzi: 星球
    pinyin: xīngqiú
    pos: [noun]
    glosses: [planet, celestial body]
  - hanzi: 学子
    pinyin: xuézǐ
    pos: [noun]
    glosses: [student]
  - hanzi: 终生
    pinyin: zhōngshēng
    pos: [noun]
    glosses: [all one's life]
  - hanzi: 残忍
    pinyin: cánrěn
    pos: [adjective]
    glosses: [cruel]
  - hanzi: 孤儿
    pinyin: gū'ér
    pos: [noun]
    glosses: [orphan]
  - hanzi: 轰动
    pinyin: hōngdòng
    pos: [verb]
    glosses: [to cause a sensation]
  - hanzi: 探险
    pinyin: tànxiǎn
    pos: [verb]
    glosses: [to go exploring, expedition, adventure]
  - hanzi: 顽固
    pinyin: wángù
    pos: [adjective]
    glosses: [obstinate]
  - hanzi: 正经
    pinyin: zhèngjing
    pos: [adjective]
    glosses: [decent, serious]
  - hanzi: 本意
    pinyin: běnyì
    pos: [noun]
    glosses: [original intention]
  - hanzi: 淀粉
    pinyin: diànfěn
    pos: [noun]
    glosses: [starch]
  - hanzi: 附加
    pinyin: fùjiā
    pos: [verb]
    glosses: [to add on]
  - hanzi: 寡妇
    pinyin: guǎfu
    pos: [noun]
    glosses: [widow]
  - hanzi: 喇叭
    pinyin: lǎba
    pos: [noun]
    glosses: [horn, loudspeaker, trumpet]
  - hanzi: 敏锐
    pinyin: mǐnruì
    pos: [adjective]
    glosses: [keen]
  - hanzi: 炒作
    pinyin: chǎozuò
    pos: [verb]
    glosses: [to hype]
  - hanzi: 盗版
    pinyin: dàobǎn
    pos: [verb, noun]
    glosses: [to pirate, pirated copy]
  - hanzi: 得力
    pinyin: délì
    pos: [adjective]
    glosses: [capable]
