title: Advanced words 4976–5000
emblem: 哗
words:
  - hanzi: 哗然
    pinyin: huárán
    pos: [adjective]
    glosses: [in an uproar]
  - hanzi: 顺心
    pinyin: shùnxīn
    pos: [adjective]
    glosses: [to one's liking]
  - hanzi: 诉诸
    pinyin: sùzhū
    pos: [verb]
    glosses: [to resort to]
  - hanzi: 自相矛盾
    pinyin: zìxiāng-máodùn
    pos: [phrase]
    glosses: [self-contradictory]
  - hanzi: 代言
    pinyin: dàiyán
    pos: [verb]
    glosses: [to endorse, to speak for, endorsement]
  - hanzi: 得不偿失
    pinyin: débùchángshī
    pos: [phrase]
    glosses: [not worth the cost]
  - hanzi: 翻天覆地
    pinyin: fāntiān-fùdì
    pos: [phrase]
    glosses: [earthshaking]
  - hanzi: 齐心协力
    pinyin: qíxīn-xiélì
    pos: [phrase]
    glosses: [to work as one]
  - hanzi: 心慌
    pinyin: xīnhuāng
    pos: [adjective]
    glosses: [nervous]
  - hanzi: 担
    pinyin: dàn
    pos: [noun, measure word]
    glosses: [load on a shoulder pole, (unit of 50 kilograms)]
  - hanzi: 担
    pinyin: dān
    pos: [verb]
    glosses: [to carry on a shoulder pole, to take on]
  - hanzi: 撒
    pinyin: sā
    pos: [verb]
    glosses: [to let go, to let loose]
  - hanzi: 标示
    pinyin: biāoshì
    pos: [verb]
    glosses: [to indicate]
  - hanzi: 刺骨
    pinyin: cìgǔ
    pos: [verb]
    glosses: [to chill to the bone]
  - hanzi: 翻新
    pinyin: fānxīn
    pos: [verb]
    glosses: [to renovate]
  - hanzi: 汗马功劳
    pinyin: hànmǎ-gōngláo
    pos: [phrase]
    glosses: [hard-won contributions]
  - hanzi: 咧嘴
    pinyin: liězuǐ
    pos: [verb]
    glosses: [to grin]
  - hanzi: 外行
    pinyin: wàiháng
    pos: [adjective, noun]
    glosses: [layperson, inexpert]
  - hanzi: 泄密
    pinyin: xièmì
    pos: [verb]
    glosses: [to leak a secret]
  - hanzi: 夜班
    pinyin: yèbān
    pos: [noun]
    glosses: [night shift]
  - hanzi: 诸如此类
    pinyin: zhūrú-cǐlèi
    pos: [phrase]
    glosses: [and the like]
  - hanzi: 床位
    pinyin: chuángwèi
    pos: [noun]
    glosses: [bed in a hospital or hostel]
  - hanzi: 大雁
    pinyin: dàyàn
    pos: [noun]
    glosses: [wild goose]
  - hanzi: 翻番
    pinyin: fānfān
    pos: [verb]
    glosses: [to double]
  - hanzi: 浩瀚
    pinyin: hàohàn
    pos: [adjective]
    glosses: [vast]
