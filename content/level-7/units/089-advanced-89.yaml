title: Advanced words 2201–2225
emblem: 孕
words:
  - hanzi: 孕妇
    pinyin: yùnfù
    pos: [noun]
    glosses: [pregnant woman]
  - hanzi: 蒸发
    pinyin: zhēngfā
    pos: [verb]
    glosses: [to evaporate]
  - hanzi: 破旧
    pinyin: pòjiù
    pos: [adjective]
    glosses: [shabby]
  - hanzi: 争端
    pinyin: zhēngduān
    pos: [noun]
    glosses: [dispute]
  - hanzi: 留心
    pinyin: liúxīn
    pos: [verb]
    glosses: [to be attentive]
  - hanzi: 谋求
    pinyin: móuqiú
    pos: [verb]
    glosses: [to seek]
  - hanzi: 请示
    pinyin: qǐngshì
    pos: [verb]
    glosses: [to ask for instructions]
  - hanzi: 梳
    pinyin: shū
    pos: [verb]
    glosses: [to comb]
  - hanzi: 芽
    pinyin: yá
    pos: [noun]
    glosses: [bud, sprout]
  - hanzi: 周岁
    pinyin: zhōusuì
    pos: [noun]
    glosses: [full year of age]
  - hanzi: 放射
    pinyin: fàngshè
    pos: [verb]
    glosses: [to radiate]
  - hanzi: 家境
    pinyin: jiājìng
    pos: [noun]
    glosses: [family circumstances]
  - hanzi: 皮革
    pinyin: pígé
    pos: [noun]
    glosses: [leather]
  - hanzi: 平和
    pinyin: pínghé
    pos: [adjective]
    glosses: [mild]
  - hanzi: 歧视
    pinyin: qíshì
    pos: [verb]
    glosses: [to discriminate against, discrimination]
  - hanzi: 贪婪
    pinyin: tānlán
    pos: [adjective]
    glosses: [greedy]
  - hanzi: 泄露
    pinyin: xièlòu
    traditional: 洩露
    pos: [verb]
    glosses: [to divulge]
  - hanzi: 坟墓
    pinyin: fénmù
    pos: [noun]
    glosses: [tomb]
  - hanzi: 怪异
    pinyin: guàiyì
    pos: [adjective, noun]
    glosses: [weird, strange phenomenon]
  - hanzi: 好比
    pinyin: hǎobǐ
    pos: [verb]
    glosses: [to be just like]
  - hanzi: 时节
    pinyin: shíjié
    pos: [noun]
    glosses: [season]
  - hanzi: 外号
    pinyin: wàihào
    pos: [noun]
    glosses: [nickname]
  - hanzi: 瓜分
    pinyin: guāfēn
    pos: [verb]
    glosses: [to carve up]
  - hanzi: 核电站
    pinyin: hédiànzhàn
    pos: [noun]
    glosses: [nuclear power plant]
  - hanzi: 胡闹
    pinyin: húnào
    pos: [verb]
    glosses: [to fool around]
