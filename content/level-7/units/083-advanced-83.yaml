title: Advanced words 2051–2075
emblem: 传
words:
  - hanzi: 传
    pinyin: zhuàn
    pos: [noun]
    glosses: [biography]
  - hanzi: 关切
    pinyin: guānqiè
    pos: [verb]
    glosses: [to be deeply concerned]
  - hanzi: 勘探
    pinyin: kāntàn
    pos: [verb]
    glosses: [to prospect]
  - hanzi: 潜在
    pinyin: qiánzài
    pos: [adjective]
    glosses: [latent]
  - hanzi: 手帕
    pinyin: shǒupà
    pos: [noun]
    glosses: [handkerchief]
  - hanzi: 指引
    pinyin: zhǐyǐn
    pos: [verb]
    glosses: [to guide]
  - hanzi: 逃避
    pinyin: táobì
    pos: [verb]
    glosses: [to evade]
  - hanzi: 掀
    pinyin: xiān
    pos: [verb]
    glosses: [to lift (a cover)]
  - hanzi: 畏惧
    pinyin: wèijù
    pos: [verb]
    glosses: [to dread]
  - hanzi: 肢体
    pinyin: zhītǐ
    pos: [noun]
    glosses: [limbs]
  - hanzi: 雇主
    pinyin: gùzhǔ
    pos: [noun]
    glosses: [employer]
  - hanzi: 起诉
    pinyin: qǐsù
    pos: [verb]
    glosses: [to sue, to prosecute]
  - hanzi: 稀有
    pinyin: xīyǒu
    pos: [adjective]
    glosses: [rare]
  - hanzi: 岳父
    pinyin: yuèfù
    pos: [noun]
    glosses: [wife's father, father-in-law]
  - hanzi: 坐落
    pinyin: zuòluò
    pos: [verb]
    glosses: [to be located]
  - hanzi: 池塘
    pinyin: chítáng
    pos: [noun]
    glosses: [pond]
  - hanzi: 法治
    pinyin: fǎzhì
    pos: [noun, verb]
    glosses: [rule of law, to govern by law]
  - hanzi: 领会
    pinyin: lǐnghuì
    pos: [verb]
    glosses: [to grasp]
  - hanzi: 侍候
    pinyin: shìhòu
    pos: [verb]
    glosses: [to attend to]
  - hanzi: 天桥
    pinyin: tiānqiáo
    pos: [noun]
    glosses: [pedestrian overpass]
  - hanzi: 不得已
    pinyin: bùdéyǐ
    pos: [adjective]
    glosses: [having no choice]
  - hanzi: 怪物
    pinyin: guàiwu
    pos: [noun]
    glosses: [monster]
  - hanzi: 刻画
    pinyin: kèhuà
    pos: [verb]
    glosses: [to portray]
  - hanzi: 事态
    pinyin: shìtài
    pos: [noun]
    glosses: [state of affairs]
  - hanzi: 宣扬
    pinyin: xuānyáng
    pos: [verb]
    glosses: [to publicize]
