title: Advanced words 2526–2550
emblem: 对
words:
  - hanzi: 对联
    pinyin: duìlián
    pos: [noun]
    glosses: [couplet]
  - hanzi: 弘扬
    pinyin: hóngyáng
    pos: [verb]
    glosses: [to promote]
  - hanzi: 竞技
    pinyin: jìngjì
    pos: [verb]
    glosses: [to compete in sports]
  - hanzi: 麻木
    pinyin: mámù
    pos: [adjective]
    glosses: [numb, apathetic]
  - hanzi: 千方百计
    pinyin: qiānfāng-bǎijì
    pos: [phrase]
    glosses: [by every possible means]
  - hanzi: 妥当
    pinyin: tuǒdàng
    pos: [adjective]
    glosses: [appropriate]
  - hanzi: 言行
    pinyin: yánxíng
    pos: [noun]
    glosses: [words and deeds]
  - hanzi: 要命
    pinyin: yàomìng
    pos: [verb]
    glosses: [to be unbearable, to kill]
  - hanzi: 招标
    pinyin: zhāobiāo
    pos: [verb]
    glosses: [to invite bids, to put out to tender]
  - hanzi: 动向
    pinyin: dòngxiàng
    pos: [noun]
    glosses: [trend]
  - hanzi: 限定
    pinyin: xiàndìng
    pos: [verb]
    glosses: [to limit]
  - hanzi: 瓜子
    pinyin: guāzǐ
    pos: [noun]
    glosses: [melon or sunflower seeds]
  - hanzi: 揭发
    pinyin: jiēfā
    pos: [verb]
    glosses: [to expose wrongdoing]
  - hanzi: 即时
    pinyin: jíshí
    pos: [adverb]
    glosses: [instantly]
  - hanzi: 屏障
    pinyin: píngzhàng
    pos: [noun]
    glosses: [protective barrier]
  - hanzi: 祈祷
    pinyin: qídǎo
    pos: [verb]
    glosses: [to pray, prayer]
  - hanzi: 软弱
    pinyin: ruǎnruò
    pos: [adjective]
    glosses: [weak]
  - hanzi: 萎缩
    pinyin: wěisuō
    pos: [verb]
    glosses: [to shrivel, to shrink]
  - hanzi: 侮辱
    pinyin: wǔrǔ
    pos: [verb]
    glosses: [to insult]
  - hanzi: 洗礼
    pinyin: xǐlǐ
    pos: [noun]
    glosses: [baptism, severe test]
  - hanzi: 不乏
    pinyin: bùfá
    pos: [verb]
    glosses: [to have no lack of]
  - hanzi: 鲸
    pinyin: jīng
    pos: [noun]
    glosses: [whale]
  - hanzi: 摸索
    pinyin: mōsuǒ
    pos: [verb]
    glosses: [to feel one's way]
  - hanzi: 挽回
    pinyin: wǎnhuí
    pos: [verb]
    glosses: [to retrieve]
  - hanzi: 率
    pinyin: shuài
    pos: [verb]
    glosses: [to lead]
