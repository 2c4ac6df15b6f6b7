title: Advanced words 3776–3800
emblem: 就
words:
  - hanzi: 就近
    pinyin: jiùjìn
    pos: [adverb]
    glosses: [nearby]
  - hanzi: 品行
    pinyin: pǐnxíng
    pos: [noun]
    glosses: [conduct]
  - hanzi: 丧生
    pinyin: sàngshēng
    pos: [verb]
    glosses: [to lose one's life]
  - hanzi: 手册
    pinyin: shǒucè
    pos: [noun]
    glosses: [handbook]
  - hanzi: 朗诵
    pinyin: lǎngsòng
    pos: [verb]
    glosses: [to recite with expression]
  - hanzi: 媲美
    pinyin: pìměi
    pos: [verb]
    glosses: [to rival]
  - hanzi: 上限
    pinyin: shàngxiàn
    pos: [noun]
    glosses: [upper limit]
  - hanzi: 束手无策
    pinyin: shùshǒu-wúcè
    pos: [phrase]
    glosses: [at one's wits' end]
  - hanzi: 无私
    pinyin: wúsī
    pos: [adjective]
    glosses: [selfless]
  - hanzi: 狭隘
    pinyin: xiá'ài
    pos: [adjective]
    glosses: [narrow-minded]
  - hanzi: 吸毒
    pinyin: xīdú
    pos: [verb]
    glosses: [to take drugs]
  - hanzi: 厌倦
    pinyin: yànjuàn
    pos: [verb]
    glosses: [to be weary of]
  - hanzi: 证人
    pinyin: zhèngrén
    pos: [noun]
    glosses: [witness]
  - hanzi: 致敬
    pinyin: zhìjìng
    pos: [verb]
    glosses: [to pay tribute]
  - hanzi: 波涛
    pinyin: bōtāo
    pos: [noun]
    glosses: [surging waves]
  - hanzi: 超标
    pinyin: chāobiāo
    pos: [verb]
    glosses: [to exceed the limit]
  - hanzi: 急躁
    pinyin: jízào
    pos: [adjective]
    glosses: [impatient]
  - hanzi: 扣押
    pinyin: kòuyā
    pos: [verb]
    glosses: [to impound, to hold in custody]
  - hanzi: 灵机一动
    pinyin: língjī-yídòng
    pos: [phrase]
    glosses: [to have a sudden idea]
  - hanzi: 梦幻
    pinyin: mènghuàn
    pos: [noun]
    glosses: [dream, fantasy]
  - hanzi: 深邃
    pinyin: shēnsuì
    pos: [adjective]
    glosses: [deep, profound]
  - hanzi: 疏通
    pinyin: shūtōng
    pos: [verb]
    glosses: [to unclog, to mediate]
  - hanzi: 舒展
    pinyin: shūzhǎn
    pos: [verb, adjective]
    glosses: [to stretch out, relaxed]
  - hanzi: 印章
    pinyin: yìnzhāng
    pos: [noun]
    glosses: [seal, stamp]
  - hanzi: 巴结
    pinyin: bājie
    pos: [verb]
    glosses: [to curry favor with]
