title: Advanced words 1426–1450
emblem: 效
words:
  - hanzi: 效力
    pinyin: xiàolì
    pos: [verb, noun]
    glosses: [to serve, effect]
  - hanzi: 私营
    pinyin: sīyíng
    pos: [adjective]
    glosses: [privately operated]
  - hanzi: 声势
    pinyin: shēngshì
    pos: [noun]
    glosses: [momentum]
  - hanzi: 除去
    pinyin: chúqù
    pos: [verb, preposition]
    glosses: [to remove, except]
  - hanzi: 地毯
    pinyin: dìtǎn
    pos: [noun]
    glosses: [carpet]
  - hanzi: 动弹
    pinyin: dòngtan
    pos: [verb]
    glosses: [to budge]
  - hanzi: 感慨
    pinyin: gǎnkǎi
    pos: [verb]
    glosses: [to sigh with emotion]
  - hanzi: 歼灭
    pinyin: jiānmiè
    pos: [verb]
    glosses: [to annihilate]
  - hanzi: 亲手
    pinyin: qīnshǒu
    pos: [adverb]
    glosses: [with one's own hands]
  - hanzi: 声称
    pinyin: shēngchēng
    pos: [verb]
    glosses: [to claim]
  - hanzi: 以至于
    pinyin: yǐzhìyú
    pos: [conjunction]
    glosses: [to the extent that]
  - hanzi: 相近
    pinyin: xiāngjìn
    pos: [adjective]
    glosses: [close, similar]
  - hanzi: 丛林
    pinyin: cónglín
    pos: [noun]
    glosses: [jungle]
  - hanzi: 境外
    pinyin: jìngwài
    pos: [noun]
    glosses: [area outside the borders]
  - hanzi: 来历
    pinyin: láilì
    pos: [noun]
    glosses: [origin]
  - hanzi: 器械
    pinyin: qìxiè
    pos: [noun]
    glosses: [apparatus]
  - hanzi: 恶化
    pinyin: èhuà
    pos: [verb]
    glosses: [to worsen]
  - hanzi: 严谨
    pinyin: yánjǐn
    pos: [adjective]
    glosses: [rigorous]
  - hanzi: 歌剧
    pinyin: gējù
    pos: [noun]
    glosses: [opera]
  - hanzi: 门槛
    pinyin: ménkǎn
    pos: [noun]
    glosses: [threshold]
  - hanzi: 帐篷
    pinyin: zhàngpeng
    pos: [noun]
    glosses: [tent]
  - hanzi: 沉思
    pinyin: chénsī
    pos: [verb]
    glosses: [to be lost in thought]
  - hanzi: 大纲
    pinyin: dàgāng
    pos: [noun]
    glosses: [outline, syllabus]
  - hanzi: 公顷
    pinyin: gōngqǐng
    pos: [measure word]
    glosses: [hectare]
  - hanzi: 忧虑
    pinyin: yōulǜ
    pos: [verb]
    glosses: [to worry]
