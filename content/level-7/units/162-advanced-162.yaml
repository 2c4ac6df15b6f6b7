title: Advanced words 4026–4050
emblem: 管
words:
  - hanzi: 管用
    pinyin: guǎnyòng
    pos: [adjective]
    glosses: [effective]
  - hanzi: 过意不去
    pinyin: guò yì bú qù
    pos: [phrase]
    glosses: [to feel apologetic]
  - hanzi: 划时代
    pinyin: huàshídài
    pos: [adjective]
    glosses: [epoch-making]
  - hanzi: 劲头
    pinyin: jìntóu
    pos: [noun]
    glosses: [energy, zeal]
  - hanzi: 久仰
    pinyin: jiǔyǎng
    pos: [verb]
    glosses: [to have long wished to meet]
  - hanzi: 磨难
    pinyin: mónàn
    pos: [noun]
    glosses: [tribulation]
  - hanzi: 平房
    pinyin: píngfáng
    pos: [noun]
    glosses: [single-story house]
  - hanzi: 倾倒
    pinyin: qīngdǎo
    pos: [verb]
    glosses: [to topple, to be captivated]
  - hanzi: 歪曲
    pinyin: wāiqū
    pos: [verb]
    glosses: [to distort]
  - hanzi: 喂养
    pinyin: wèiyǎng
    pos: [verb]
    glosses: [to feed]
  - hanzi: 心酸
    pinyin: xīnsuān
    pos: [adjective]
    glosses: [saddened]
  - hanzi: 仓促
    pinyin: cāngcù
    pos: [adjective]
    glosses: [hasty]
  - hanzi: 吹牛
    pinyin: chuīniú
    pos: [verb]
    glosses: [to brag, to boast]
  - hanzi: 幻影
    pinyin: huànyǐng
    pos: [noun]
    glosses: [phantom]
  - hanzi: 接力
    pinyin: jiēlì
    pos: [verb]
    glosses: [to work in relays, relay]
  - hanzi: 就绪
    pinyin: jiùxù
    pos: [verb]
    glosses: [to be ready]
  - hanzi: 南瓜
    pinyin: nánguā
    pos: [noun]
    glosses: [pumpkin]
  - hanzi: 恰到好处
    pinyin: qiàdào-hǎochù
    pos: [phrase]
    glosses: [just right]
  - hanzi: 诠释
    pinyin: quánshì
    pos: [verb]
    glosses: [to interpret]
  - hanzi: 透彻
    pinyin: tòuchè
    pos: [adjective]
    glosses: [thorough]
  - hanzi: 宣泄
    pinyin: xuānxiè
    pos: [verb]
    glosses: [to vent]
  - hanzi: 草药
    pinyin: cǎoyào
    pos: [noun]
    glosses: [herbal medicine]
  - hanzi: 笛子
    pinyin: dízi
    pos: [noun]
    glosses: [bamboo flute]
  - hanzi: 轻而易举
    pinyin: qīng'éryìjǔ
    pos: [phrase]
    glosses: [effortless]
  - hanzi: 情侣
    pinyin: qínglǚ
    pos: [noun]
    glosses: [couple in love]
