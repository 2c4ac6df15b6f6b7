title: Advanced words 2851–2875
emblem: 推
words:
  - hanzi: 推辞
    pinyin: tuīcí
    pos: [verb]
    glosses: [to decline]
  - hanzi: 小提琴
    pinyin: xiǎotíqín
    pos: [noun]
    glosses: [violin]
  - hanzi: 丑陋
    pinyin: chǒulòu
    pos: [adjective]
    glosses: [ugly]
  - hanzi: 怠慢
    pinyin: dàimàn
    pos: [verb]
    glosses: [to slight]
  - hanzi: 戈壁
    pinyin: gēbì
    pos: [noun]
    glosses: [stony desert, the Gobi]
  - hanzi: 偏差
    pinyin: piānchā
    pos: [noun]
    glosses: [deviation]
  - hanzi: 失落
    pinyin: shīluò
    pos: [verb, adjective]
    glosses: [dejected, to lose]
  - hanzi: 试行
    pinyin: shìxíng
    pos: [verb]
    glosses: [to try out]
  - hanzi: 肖像
    pinyin: xiàoxiàng
    pos: [noun]
    glosses: [portrait]
  - hanzi: 杂交
    pinyin: zájiāo
    pos: [verb]
    glosses: [to crossbreed, hybrid]
  - hanzi: 摧残
    pinyin: cuīcán
    pos: [verb]
    glosses: [to ravage]
  - hanzi: 抚养
    pinyin: fǔyǎng
    pos: [verb]
    glosses: [to raise (a child)]
  - hanzi: 光缆
    pinyin: guānglǎn
    pos: [noun]
    glosses: [fiber-optic cable]
  - hanzi: 进取
    pinyin: jìnqǔ
    pos: [verb]
    glosses: [to be enterprising]
  - hanzi: 谋生
    pinyin: móushēng
    pos: [verb]
    glosses: [to make a living]
  - hanzi: 尚且
    pinyin: shàngqiě
    pos: [conjunction]
    glosses: [even]
  - hanzi: 体裁
    pinyin: tǐcái
    pos: [noun]
    glosses: [genre]
  - hanzi: 戒备
    pinyin: jièbèi
    pos: [verb]
    glosses: [to be on the alert]
  - hanzi: 免不了
    pinyin: miǎnbuliǎo
    pos: [verb]
    glosses: [to be unavoidable]
  - hanzi: 卑鄙
    pinyin: bēibǐ
    pos: [adjective]
    glosses: [despicable]
  - hanzi: 稠密
    pinyin: chóumì
    pos: [adjective]
    glosses: [dense]
  - hanzi: 斗志
    pinyin: dòuzhì
    pos: [noun]
    glosses: [fighting spirit]
  - hanzi: 就任
    pinyin: jiùrèn
    pos: [verb]
    glosses: [to take office]
  - hanzi: 埋葬
    pinyin: máizàng
    pos: [verb]
    glosses: [to bury the dead]
  - hanzi: 天使
    pinyin: tiānshǐ
    pos: [noun]
    glosses: [angel]
