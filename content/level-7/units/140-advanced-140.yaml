title: Advanced words 3476–3500
emblem: 渔
words:
  - hanzi: 渔船
    pinyin: yúchuán
    pos: [noun]
    glosses: [fishing boat]
  - hanzi: 雌性
    pinyin: cíxìng
    pos: [noun]
    glosses: [female (of animals or plants)]
  - hanzi: 电网
    pinyin: diànwǎng
    pos: [noun]
    glosses: [power grid]
  - hanzi: 见闻
    pinyin: jiànwén
    pos: [noun]
    glosses: [things seen and heard]
  - hanzi: 宽松
    pinyin: kuānsōng
    pos: [adjective]
    glosses: [loose, relaxed]
  - hanzi: 立案
    pinyin: lì'àn
    pos: [verb]
    glosses: [to file a case]
  - hanzi: 商用
    pinyin: shāngyòng
    pos: [adjective]
    glosses: [for commercial use]
  - hanzi: 玩耍
    pinyin: wánshuǎ
    pos: [verb]
    glosses: [to play]
  - hanzi: 星座
    pinyin: xīngzuò
    pos: [noun]
    glosses: [constellation, star sign]
  - hanzi: 宣誓
    pinyin: xuānshì
    pos: [verb]
    glosses: [to take an oath]
  - hanzi: 虚伪
    pinyin: xūwěi
    pos: [adjective]
    glosses: [hypocritical]
  - hanzi: 知己
    pinyin: zhījǐ
    pos: [adjective, noun]
    glosses: [close friend, intimate]
  - hanzi: 资质
    pinyin: zīzhì
    pos: [noun]
    glosses: [qualifications, aptitude]
  - hanzi: 奔赴
    pinyin: bēnfù
    pos: [verb]
    glosses: [to rush to]
  - hanzi: 本色
    pinyin: běnsè
    pos: [noun]
    glosses: [true character]
  - hanzi: 岔
    pinyin: chà
    pos: [noun, verb]
    glosses: [fork in a road, to turn off]
  - hanzi: 缠绕
    pinyin: chánrào
    pos: [verb]
    glosses: [to twine around]
  - hanzi: 触犯
    pinyin: chùfàn
    pos: [verb]
    glosses: [to violate]
  - hanzi: 复查
    pinyin: fùchá
    traditional: 複查
    pos: [verb]
    glosses: [to reexamine]
  - hanzi: 挂念
    pinyin: guàniàn
    pos: [verb]
    glosses: [to miss and worry about]
  - hanzi: 敬意
    pinyin: jìngyì
    pos: [noun]
    glosses: [respect]
  - hanzi: 里程碑
    pinyin: lǐchéngbēi
    pos: [noun]
    glosses: [milestone]
  - hanzi: 突破口
    pinyin: tūpòkǒu
    pos: [noun]
    glosses: [point of breakthrough]
  - hanzi: 无条件
    pinyin: wútiáojiàn
    pos: [verb]
    glosses: [to be unconditional]
  - hanzi: 中止
    pinyin: zhōngzhǐ
    pos: [verb]
    glosses: [to suspend]
