title: Advanced words 2676–2700
emblem: 编
words:
  - hanzi: 编号
    pinyin: biānhào
    pos: [verb, noun]
    glosses: [to number, serial number]
  - hanzi: 断绝
    pinyin: duànjué
    pos: [verb]
    glosses: [to sever]
  - hanzi: 丰厚
    pinyin: fēnghòu
    pos: [adjective]
    glosses: [generous]
  - hanzi: 话语
    pinyin: huàyǔ
    pos: [noun]
    glosses: [words, discourse]
  - hanzi: 破碎
    pinyin: pòsuì
    pos: [verb]
    glosses: [to shatter]
  - hanzi: 洁白
    pinyin: jiébái
    pos: [adjective]
    glosses: [pure white]
  - hanzi: 领悟
    pinyin: lǐngwù
    pos: [verb]
    glosses: [to comprehend, to understand]
  - hanzi: 人权
    pinyin: rénquán
    pos: [noun]
    glosses: [human rights]
  - hanzi: 停顿
    pinyin: tíngdùn
    pos: [verb]
    glosses: [to pause]
  - hanzi: 臀
    pinyin: tún
    pos: [noun]
    glosses: [buttocks]
  - hanzi: 图纸
    pinyin: túzhǐ
    pos: [noun]
    glosses: [technical drawing]
  - hanzi: 张贴
    pinyin: zhāngtiē
    pos: [verb]
    glosses: [to put up (a notice)]
  - hanzi: 撤离
    pinyin: chèlí
    pos: [verb]
    glosses: [to evacuate]
  - hanzi: 辨认
    pinyin: biànrèn
    pos: [verb]
    glosses: [to identify]
  - hanzi: 出发点
    pinyin: chūfādiǎn
    pos: [noun]
    glosses: [starting point]
  - hanzi: 废弃
    pinyin: fèiqì
    pos: [verb]
    glosses: [to abandon]
  - hanzi: 干事
    pinyin: gànshi
    pos: [noun]
    glosses: [administrative officer]
  - hanzi: 山川
    pinyin: shānchuān
    pos: [noun]
    glosses: [mountains and rivers]
  - hanzi: 生机
    pinyin: shēngjī
    pos: [noun]
    glosses: [vitality, chance of survival]
  - hanzi: 周旋
    pinyin: zhōuxuán
    pos: [verb]
    glosses: [to deal with others, to maneuver]
  - hanzi: 辩护
    pinyin: biànhù
    pos: [verb]
    glosses: [to speak in defense of]
  - hanzi: 观望
    pinyin: guānwàng
    pos: [verb]
    glosses: [to wait and see]
  - hanzi: 精湛
    pinyin: jīngzhàn
    pos: [adjective]
    glosses: [consummate]
  - hanzi: 批发
    pinyin: pīfā
    pos: [verb]
    glosses: [to sell wholesale, wholesale]
  - hanzi: 园区
    pinyin: yuánqū
    pos: [noun]
    glosses: [industrial or business park]
