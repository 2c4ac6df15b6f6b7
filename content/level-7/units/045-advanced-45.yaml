title: Advanced words 1101–1125
emblem: 皇
words:
  - hanzi: 皇室
    pinyin: huángshì
    pos: [noun]
    glosses: [imperial family]
  - hanzi: 口子
    pinyin: kǒuzi
    pos: [noun]
    glosses: [cut, opening]
  - hanzi: 牢牢
    pinyin: láoláo
    pos: [adverb]
    glosses: [firmly]
  - hanzi: 火焰
    pinyin: huǒyàn
    pos: [noun]
    glosses: [flame]
  - hanzi: 日趋
    pinyin: rìqū
    pos: [adverb]
    glosses: [increasingly]
  - hanzi: 重组
    pinyin: chóngzǔ
    pos: [verb]
    glosses: [to restructure]
  - hanzi: 范畴
    pinyin: fànchóu
    pos: [noun]
    glosses: [category]
  - hanzi: 高压
    pinyin: gāoyā
    pos: [noun, adjective]
    glosses: [high pressure, high voltage, repressive]
  - hanzi: 传奇
    pinyin: chuánqí
    pos: [noun]
    glosses: [legend]
  - hanzi: 复合
    pinyin: fùhé
    pos: [verb]
    glosses: [to combine, to get back together]
  - hanzi: 功率
    pinyin: gōnglǜ
    pos: [noun]
    glosses: [power output]
  - hanzi: 自然界
    pinyin: zìránjiè
    pos: [noun]
    glosses: [the natural world]
  - hanzi: 空白
    pinyin: kòngbái
    pos: [noun]
    glosses: [blank, gap]
  - hanzi: 屠杀
    pinyin: túshā
    pos: [verb]
    glosses: [to massacre]
  - hanzi: 坝
    pinyin: bà
    pos: [noun]
    glosses: [dam]
  - hanzi: 参谋
    pinyin: cānmóu
    pos: [noun, verb]
    glosses: [adviser, to give advice]
  - hanzi: 下手
    pinyin: xiàshǒu
    pos: [verb]
    glosses: [to set about]
  - hanzi: 完好
    pinyin: wánhǎo
    pos: [adjective]
    glosses: [intact]
  - hanzi: 防范
    pinyin: fángfàn
    pos: [verb]
    glosses: [to be on guard against]
  - hanzi: 隆重
    pinyin: lóngzhòng
    pos: [adjective]
    glosses: [grand and ceremonious]
  - hanzi: 阵容
    pinyin: zhènróng
    pos: [noun]
    glosses: [lineup]
  - hanzi: 安置
    pinyin: ānzhì
    pos: [verb]
    glosses: [to find a place for, to resettle]
  - hanzi: 野蛮
    pinyin: yěmán
    pos: [adjective]
    glosses: [barbaric]
  - hanzi: 打量
    pinyin: dǎliang
    pos: [verb]
    glosses: [to look up and down]
  - hanzi: 叠
    pinyin: dié
    pos: [verb]
    glosses: [to fold, to pile up]
