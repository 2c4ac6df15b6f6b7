title: Advanced words 1776–1800
emblem: 流
words:
  - hanzi: 流氓
    pinyin: liúmáng
    pos: [noun]
    glosses: [hooligan]
  - hanzi: 蘑菇
    pinyin: mógu
    pos: [noun]
    glosses: [mushroom]
  - hanzi: 查处
    pinyin: cháchǔ
    pos: [verb]
    glosses: [to investigate and punish]
  - hanzi: 骨骼
    pinyin: gǔgé
    pos: [noun]
    glosses: [skeleton]
  - hanzi: 恨不得
    pinyin: hènbude
    pos: [verb]
    glosses: [to wish one could]
  - hanzi: 抗生素
    pinyin: kàngshēngsù
    pos: [noun]
    glosses: [antibiotic]
  - hanzi: 朱红
    pinyin: zhūhóng
    pos: [adjective]
    glosses: [vermilion]
  - hanzi: 字体
    pinyin: zìtǐ
    pos: [noun]
    glosses: [typeface, style of script]
  - hanzi: 车间
    pinyin: chējiān
    pos: [noun]
    glosses: [workshop]
  - hanzi: 剧目
    pinyin: jùmù
    pos: [noun]
    glosses: [repertoire]
  - hanzi: 漆黑
    pinyin: qīhēi
    pos: [adjective]
    glosses: [pitch-black]
  - hanzi: 野心
    pinyin: yěxīn
    pos: [noun]
    glosses: [wild ambition]
  - hanzi: 地狱
    pinyin: dìyù
    pos: [noun]
    glosses: [hell]
  - hanzi: 泡沫
    pinyin: pàomò
    pos: [noun]
    glosses: [foam, bubble]
  - hanzi: 盛大
    pinyin: shèngdà
    pos: [adjective]
    glosses: [grand]
  - hanzi: 赞扬
    pinyin: zànyáng
    pos: [verb]
    glosses: [to commend]
  - hanzi: 崇高
    pinyin: chónggāo
    pos: [adjective]
    glosses: [lofty]
  - hanzi: 耳光
    pinyin: ěrguāng
    pos: [noun]
    glosses: [slap in the face]
  - hanzi: 刨
    pinyin: páo
    pos: [verb]
    glosses: [to dig]
  - hanzi: 点评
    pinyin: diǎnpíng
    pos: [verb, noun]
    glosses: [to comment on, commentary]
  - hanzi: 仿
    pinyin: fǎng
    pos: [verb]
    glosses: [to imitate]
  - hanzi: 推理
    pinyin: tuīlǐ
    pos: [verb]
    glosses: [to reason, reasoning, inference]
  - hanzi: 务实
    pinyin: wùshí
    pos: [verb, adjective]
    glosses: [pragmatic, to deal with practical matters]
  - hanzi: 渔民
    pinyin: yúmín
    pos: [noun]
    glosses: [fisherman]
  - hanzi: 三角
    pinyin: sānjiǎo
    pos: [noun, adjective]
    glosses: [triangle, three-way]
