title: Advanced words 4201–4225
emblem: 可
words:
  - hanzi: 可耻
    pinyin: kěchǐ
    pos: [adjective]
    glosses: [shameful]
  - hanzi: 灵巧
    pinyin: língqiǎo
    pos: [adjective]
    glosses: [dexterous]
  - hanzi: 男方
    pinyin: nánfāng
    pos: [noun]
    glosses: [the man's side]
  - hanzi: 凸显
    pinyin: tūxiǎn
    pos: [verb]
    glosses: [to highlight]
  - hanzi: 对流
    pinyin: duìliú
    pos: [verb]
    glosses: [to circulate by convection, convection]
  - hanzi: 歉意
    pinyin: qiànyì
    pos: [noun]
    glosses: [apology]
  - hanzi: 商机
    pinyin: shāngjī
    pos: [noun]
    glosses: [business opportunity]
  - hanzi: 受骗
    pinyin: shòupiàn
    pos: [verb]
    glosses: [to be cheated]
  - hanzi: 顺理成章
    pinyin: shùnlǐ-chéngzhāng
    pos: [phrase]
    glosses: [to follow naturally]
  - hanzi: 隐含
    pinyin: yǐnhán
    pos: [verb]
    glosses: [to imply]
  - hanzi: 有朝一日
    pinyin: yǒuzhāo-yírì
    pos: [phrase]
    glosses: [someday]
  - hanzi: 怨言
    pinyin: yuànyán
    pos: [noun]
    glosses: [complaint]
  - hanzi: 纵观
    pinyin: zòngguān
    pos: [verb]
    glosses: [to survey as a whole]
  - hanzi: 绷带
    pinyin: bēngdài
    pos: [noun]
    glosses: [bandage]
  - hanzi: 表率
    pinyin: biǎoshuài
    pos: [noun]
    glosses: [good example]
  - hanzi: 慈祥
    pinyin: cíxiáng
    pos: [adjective]
    glosses: [kindly]
  - hanzi: 好意
    pinyin: hǎoyì
    pos: [noun]
    glosses: [good intention]
  - hanzi: 基建
    pinyin: jījiàn
    pos: [noun]
    glosses: [infrastructure construction]
  - hanzi: 万能
    pinyin: wànnéng
    pos: [adjective]
    glosses: [all-purpose]
  - hanzi: 中庸
    pinyin: zhōngyōng
    pos: [noun, adjective]
    glosses: [the golden mean, middling]
  - hanzi: 成才
    pinyin: chéngcái
    pos: [verb]
    glosses: [to become an accomplished person]
  - hanzi: 分发
    pinyin: fēnfā
    pos: [verb]
    glosses: [to hand out]
  - hanzi: 口才
    pinyin: kǒucái
    pos: [noun]
    glosses: [eloquence]
  - hanzi: 笼子
    pinyin: lóngzi
    pos: [noun]
    glosses: [cage]
  - hanzi: 违章
    pinyin: wéizhāng
    pos: [verb]
    glosses: [to break regulations]
