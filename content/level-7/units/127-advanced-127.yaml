title: Advanced words 3151–3175
emblem: 呜
words:
  - hanzi: 呜咽
    pinyin: wūyè
    pos: [verb]
    glosses: [to sob]
  - hanzi: 颁奖
    pinyin: bānjiǎng
    pos: [verb]
    glosses: [to present an award]
  - hanzi: 核查
    pinyin: héchá
    pos: [verb]
    glosses: [to check and verify]
  - hanzi: 交接
    pinyin: jiāojiē
    pos: [verb]
    glosses: [to hand over, to connect]
  - hanzi: 逃生
    pinyin: táoshēng
    pos: [verb]
    glosses: [to escape with one's life]
  - hanzi: 包扎
    pinyin: bāozā
    pos: [verb]
    glosses: [to bandage]
  - hanzi: 典范
    pinyin: diǎnfàn
    pos: [noun]
    glosses: [model]
  - hanzi: 订购
    pinyin: dìnggòu
    pos: [verb]
    glosses: [to order goods]
  - hanzi: 灵感
    pinyin: línggǎn
    pos: [noun]
    glosses: [inspiration]
  - hanzi: 沐浴
    pinyin: mùyù
    pos: [verb]
    glosses: [to bathe]
  - hanzi: 潜入
    pinyin: qiánrù
    pos: [verb]
    glosses: [to sneak into, to dive into]
  - hanzi: 确信
    pinyin: quèxìn
    pos: [verb]
    glosses: [to be certain]
  - hanzi: 销毁
    pinyin: xiāohuǐ
    pos: [verb]
    glosses: [to destroy]
  - hanzi: 应酬
    pinyin: yìngchou
    pos: [verb, noun]
    glosses: [to socialize, social engagement]
  - hanzi: 智商
    pinyin: zhìshāng
    pos: [noun]
    glosses: [IQ]
  - hanzi: 傲慢
    pinyin: àomàn
    pos: [adjective]
    glosses: [arrogant]
  - hanzi: 仿制
    pinyin: fǎngzhì
    pos: [verb]
    glosses: [to make a copy of]
  - hanzi: 发誓
    pinyin: fāshì
    pos: [verb]
    glosses: [to swear]
  - hanzi: 醒悟
    pinyin: xǐngwù
    pos: [verb]
    glosses: [to come to one's senses]
  - hanzi: 非得
    pinyin: fēiděi
    pos: [adverb]
    glosses: [have got to]
  - hanzi: 年限
    pinyin: niánxiàn
    pos: [noun]
    glosses: [fixed number of years]
  - hanzi: 不敢当
    pinyin: bùgǎndāng
    pos: [verb]
    glosses: [you flatter me]
  - hanzi: 钞票
    pinyin: chāopiào
    pos: [noun]
    glosses: [banknote]
  - hanzi: 肩负
    pinyin: jiānfù
    pos: [verb]
    glosses: [to shoulder]
  - hanzi: 汲取
    pinyin: jíqǔ
    pos: [verb]
    glosses: [to draw from]
