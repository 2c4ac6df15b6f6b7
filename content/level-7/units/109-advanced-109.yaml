title: Advanced words 2701–2725
emblem: 侦
words:
  - hanzi: 侦查
    pinyin: zhēnchá
    pos: [verb]
    glosses: [to investigate a crime]
  - hanzi: 败坏
    pinyin: bàihuài
    pos: [verb, adjective]
    glosses: [to ruin, corrupt]
  - hanzi: 出访
    pinyin: chūfǎng
    pos: [verb]
    glosses: [to go on an official visit abroad]
  - hanzi: 淌
    pinyin: tǎng
    pos: [verb]
    glosses: [to trickle]
  - hanzi: 息息相关
    pinyin: xīxī-xiāngguān
    pos: [phrase]
    glosses: [closely linked]
  - hanzi: 镇静
    pinyin: zhènjìng
    pos: [adjective, verb]
    glosses: [calm, to sedate]
  - hanzi: 繁体字
    pinyin: fántǐzì
    pos: [noun]
    glosses: [traditional character]
  - hanzi: 焚烧
    pinyin: fénshāo
    pos: [verb]
    glosses: [to burn]
  - hanzi: 解救
    pinyin: jiějiù
    pos: [verb]
    glosses: [to rescue]
  - hanzi: 凝固
    pinyin: nínggù
    pos: [verb]
    glosses: [to solidify]
  - hanzi: 赞美
    pinyin: zànměi
    pos: [verb]
    glosses: [to praise]
  - hanzi: 帮手
    pinyin: bāngshou
    pos: [noun]
    glosses: [helper]
  - hanzi: 残留
    pinyin: cánliú
    pos: [verb]
    glosses: [to remain as residue]
  - hanzi: 拐杖
    pinyin: guǎizhàng
    pos: [noun]
    glosses: [walking stick, cane]
  - hanzi: 和解
    pinyin: héjiě
    pos: [verb]
    glosses: [to reconcile]
  - hanzi: 矛头
    pinyin: máotóu
    pos: [noun]
    glosses: [spearhead]
  - hanzi: 奔波
    pinyin: bēnbō
    pos: [verb]
    glosses: [to rush about]
  - hanzi: 变故
    pinyin: biàngù
    pos: [noun]
    glosses: [unforeseen misfortune]
  - hanzi: 飞翔
    pinyin: fēixiáng
    pos: [verb]
    glosses: [to soar]
  - hanzi: 换取
    pinyin: huànqǔ
    pos: [verb]
    glosses: [to get in exchange]
  - hanzi: 及早
    pinyin: jízǎo
    pos: [adverb]
    glosses: [in good time]
  - hanzi: 人手
    pinyin: rénshǒu
    pos: [noun]
    glosses: [manpower]
  - hanzi: 预感
    pinyin: yùgǎn
    pos: [verb, noun]
    glosses: [premonition, to sense beforehand]
  - hanzi: 记号
    pinyin: jìhao
    pos: [noun]
    glosses: [mark]
  - hanzi: 取经
    pinyin: qǔjīng
    pos: [verb]
    glosses: [to learn from others' experience]
