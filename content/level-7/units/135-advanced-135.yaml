title: Advanced words 3351–3375
emblem: 杀
words:
  - hanzi: 杀毒
    pinyin: shādú
    pos: [verb]
    glosses: [to remove viruses]
  - hanzi: 无理
    pinyin: wúlǐ
    pos: [verb]
    glosses: [to be unreasonable]
  - hanzi: 邪恶
    pinyin: xié'è
    pos: [adjective]
    glosses: [wicked]
  - hanzi: 音响
    pinyin: yīnxiǎng
    pos: [noun]
    glosses: [sound system]
  - hanzi: 怨恨
    pinyin: yuànhèn
    pos: [verb, noun]
    glosses: [to resent, resentment]
  - hanzi: 出人意料
    pinyin: chūrényìliào
    pos: [phrase]
    glosses: [unexpected]
  - hanzi: 诞辰
    pinyin: dànchén
    pos: [noun]
    glosses: [birthday of a respected person]
  - hanzi: 顶级
    pinyin: dǐngjí
    pos: [adjective]
    glosses: [top-class]
  - hanzi: 发怒
    pinyin: fānù
    pos: [verb]
    glosses: [to get angry]
  - hanzi: 教养
    pinyin: jiàoyǎng
    pos: [verb, noun]
    glosses: [good breeding, to bring up]
  - hanzi: 强硬
    pinyin: qiángyìng
    pos: [adjective]
    glosses: [tough]
  - hanzi: 取暖
    pinyin: qǔnuǎn
    pos: [verb]
    glosses: [to warm oneself]
  - hanzi: 新陈代谢
    pinyin: xīnchén-dàixiè
    pos: [phrase]
    glosses: [metabolism]
  - hanzi: 嘈杂
    pinyin: cáozá
    pos: [adjective]
    glosses: [noisy]
  - hanzi: 鸽子
    pinyin: gēzi
    pos: [noun]
    glosses: [pigeon, dove]
  - hanzi: 管教
    pinyin: guǎnjiào
    pos: [verb, noun]
    glosses: [to discipline, corrections officer]
  - hanzi: 社交
    pinyin: shèjiāo
    pos: [noun]
    glosses: [social interaction, to socialize]
  - hanzi: 预见
    pinyin: yùjiàn
    pos: [verb, noun]
    glosses: [to foresee, foresight]
  - hanzi: 伴侣
    pinyin: bànlǚ
    pos: [noun]
    glosses: [partner, companion]
  - hanzi: 波及
    pinyin: bōjí
    pos: [verb]
    glosses: [to spread to, to affect]
  - hanzi: 吃亏
    pinyin: chīkuī
    pos: [verb]
    glosses: [to lose out]
  - hanzi: 筹措
    pinyin: chóucuò
    pos: [verb]
    glosses: [to find the money for]
  - hanzi: 单薄
    pinyin: dānbó
    pos: [adjective]
    glosses: [thin, flimsy]
  - hanzi: 敷衍
    pinyin: fūyǎn
    pos: [verb]
    glosses: [to be perfunctory]
  - hanzi: 欠缺
    pinyin: qiànquē
    pos: [verb, noun]
    glosses: [to lack, deficiency]
