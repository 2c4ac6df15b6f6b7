title: Advanced words 3401–3425
emblem: 乱
words:
  - hanzi: 乱七八糟
    pinyin: luànqībāzāo
    pos: [phrase]
    glosses: [in a mess]
  - hanzi: 略微
    pinyin: lüèwēi
    pos: [adverb]
    glosses: [slightly]
  - hanzi: 篇幅
    pinyin: piānfú
    pos: [noun]
    glosses: [length of a text]
  - hanzi: 投掷
    pinyin: tóuzhì
    pos: [verb]
    glosses: [to throw]
  - hanzi: 微不足道
    pinyin: wēibùzúdào
    pos: [phrase]
    glosses: [insignificant]
  - hanzi: 悬念
    pinyin: xuánniàn
    pos: [noun]
    glosses: [suspense]
  - hanzi: 比试
    pinyin: bǐshi
    pos: [verb]
    glosses: [to have a contest]
  - hanzi: 鼻涕
    pinyin: bítì
    pos: [noun]
    glosses: [nasal mucus]
  - hanzi: 次序
    pinyin: cìxù
    pos: [noun]
    glosses: [order, sequence]
  - hanzi: 否决
    pinyin: fǒujué
    pos: [verb]
    glosses: [to veto]
  - hanzi: 浮现
    pinyin: fúxiàn
    pos: [verb]
    glosses: [to come to mind, to appear]
  - hanzi: 呼应
    pinyin: hūyìng
    pos: [verb]
    glosses: [to echo]
  - hanzi: 界定
    pinyin: jièdìng
    pos: [verb]
    glosses: [to define]
  - hanzi: 默契
    pinyin: mòqì
    pos: [adjective, noun]
    glosses: [tacit understanding, well attuned]
  - hanzi: 取笑
    pinyin: qǔxiào
    pos: [verb]
    glosses: [to make fun of]
  - hanzi: 太极
    pinyin: tàijí
    pos: [noun]
    glosses: [tai chi, the supreme ultimate]
  - hanzi: 仙女
    pinyin: xiānnǚ
    pos: [noun]
    glosses: [fairy]
  - hanzi: 样本
    pinyin: yàngběn
    pos: [noun]
    glosses: [sample]
  - hanzi: 作对
    pinyin: zuòduì
    pos: [verb]
    glosses: [to oppose]
  - hanzi: 搬迁
    pinyin: bānqiān
    pos: [verb]
    glosses: [to relocate]
  - hanzi: 肥皂
    pinyin: féizào
    pos: [noun]
    glosses: [soap]
  - hanzi: 尖端
    pinyin: jiānduān
    pos: [noun, adjective]
    glosses: [cutting-edge, tip]
  - hanzi: 能耐
    pinyin: néngnai
    pos: [noun, adjective]
    glosses: [ability, capable]
  - hanzi: 汪洋
    pinyin: wāngyáng
    pos: [adjective]
    glosses: [vast (of water)]
  - hanzi: 吓唬
    pinyin: xiàhu
    pos: [verb]
    glosses: [to scare]
