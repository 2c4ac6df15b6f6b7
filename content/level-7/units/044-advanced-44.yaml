title: Advanced words 1076–1100
emblem: 糊
words:
  - hanzi: 糊涂
    pinyin: hútu
    pos: [adjective]
    glosses: [muddled]
  - hanzi: 见识
    pinyin: jiànshi
    pos: [verb, noun]
    glosses: [knowledge and experience, to see for oneself]
  - hanzi: 流派
    pinyin: liúpài
    pos: [noun]
    glosses: [school of art or thought]
  - hanzi: 笼罩
    pinyin: lǒngzhào
    pos: [verb]
    glosses: [to shroud]
  - hanzi: 何等
    pinyin: héděng
    pos: [pronoun, adverb]
    glosses: [what kind of, how very]
  - hanzi: 精度
    pinyin: jīngdù
    pos: [noun]
    glosses: [precision]
  - hanzi: 站立
    pinyin: zhànlì
    pos: [verb]
    glosses: [to stand]
  - hanzi: 猛然
    pinyin: měngrán
    pos: [adverb]
    glosses: [abruptly]
  - hanzi: 摧毁
    pinyin: cuīhuǐ
    pos: [verb]
    glosses: [to destroy]
  - hanzi: 华人
    pinyin: huárén
    pos: [noun]
    glosses: [ethnic Chinese person]
  - hanzi: 阻拦
    pinyin: zǔlán
    pos: [verb]
    glosses: [to bar the way]
  - hanzi: 使者
    pinyin: shǐzhě
    pos: [noun]
    glosses: [envoy]
  - hanzi: 必将
    pinyin: bìjiāng
    pos: [adverb]
    glosses: [will inevitably]
  - hanzi: 交替
    pinyin: jiāotì
    pos: [verb]
    glosses: [to alternate]
  - hanzi: 精巧
    pinyin: jīngqiǎo
    pos: [adjective]
    glosses: [finely crafted]
  - hanzi: 相通
    pinyin: xiāngtōng
    pos: [verb]
    glosses: [to be interlinked]
  - hanzi: 寄托
    pinyin: jìtuō
    pos: [verb]
    glosses: [to place hopes or feelings in]
  - hanzi: 挖掘
    pinyin: wājué
    pos: [verb]
    glosses: [to excavate]
  - hanzi: 强制
    pinyin: qiángzhì
    pos: [verb]
    glosses: [to compel]
  - hanzi: 收复
    pinyin: shōufù
    pos: [verb]
    glosses: [to recapture]
  - hanzi: 规格
    pinyin: guīgé
    pos: [noun]
    glosses: [specifications]
  - hanzi: 环绕
    pinyin: huánrào
    pos: [verb]
    glosses: [to encircle]
  - hanzi: 较量
    pinyin: jiàoliàng
    pos: [verb]
    glosses: [to have a test of strength]
  - hanzi: 壮大
    pinyin: zhuàngdà
    pos: [adjective, verb]
    glosses: [to grow stronger, strong]
  - hanzi: 蜡烛
    pinyin: làzhú
    pos: [noun]
    glosses: [candle]
