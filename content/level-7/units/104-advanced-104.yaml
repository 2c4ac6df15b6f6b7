title: Advanced words 2576–2600
emblem: 抒
words:
  - hanzi: 抒情
    pinyin: shūqíng
    pos: [verb]
    glosses: [to express emotion]
  - hanzi: 现成
    pinyin: xiànchéng
    pos: [adjective]
    glosses: [ready-made]
  - hanzi: 悬崖
    pinyin: xuányá
    pos: [noun]
    glosses: [cliff]
  - hanzi: 富含
    pinyin: fùhán
    pos: [verb]
    glosses: [to be rich in]
  - hanzi: 归结
    pinyin: guījié
    pos: [verb]
    glosses: [to boil down to]
  - hanzi: 净化
    pinyin: jìnghuà
    pos: [verb]
    glosses: [to purify]
  - hanzi: 实地
    pinyin: shídì
    pos: [noun, adverb]
    glosses: [on site, in earnest]
  - hanzi: 携手
    pinyin: xiéshǒu
    pos: [verb]
    glosses: [to join hands]
  - hanzi: 扭曲
    pinyin: niǔqū
    pos: [verb]
    glosses: [to distort]
  - hanzi: 社团
    pinyin: shètuán
    pos: [noun]
    glosses: [club, association]
  - hanzi: 辫子
    pinyin: biànzi
    pos: [noun]
    glosses: [braid, pigtail]
  - hanzi: 档次
    pinyin: dàngcì
    pos: [noun]
    glosses: [grade of quality]
  - hanzi: 叮嘱
    pinyin: dīngzhǔ
    pos: [verb]
    glosses: [to urge repeatedly]
  - hanzi: 货运
    pinyin: huòyùn
    pos: [noun]
    glosses: [freight transport]
  - hanzi: 虔诚
    pinyin: qiánchéng
    pos: [adjective]
    glosses: [devout]
  - hanzi: 时空
    pinyin: shíkōng
    pos: [noun]
    glosses: [time and space]
  - hanzi: 腥
    pinyin: xīng
    pos: [adjective]
    glosses: [fishy-smelling]
  - hanzi: 凶手
    pinyin: xiōngshǒu
    pos: [noun]
    glosses: [murderer]
  - hanzi: 知足
    pinyin: zhīzú
    pos: [adjective]
    glosses: [content with what one has]
  - hanzi: 测验
    pinyin: cèyàn
    pos: [verb, noun]
    glosses: [to test, quiz]
  - hanzi: 烦躁
    pinyin: fánzào
    pos: [adjective]
    glosses: [irritable]
  - hanzi: 公关
    pinyin: gōngguān
    pos: [noun]
    glosses: [public relations]
  - hanzi: 停滞
    pinyin: tíngzhì
    pos: [verb]
    glosses: [to stagnate]
  - hanzi: 蹭
    pinyin: cèng
    pos: [verb]
    glosses: [to rub against, to freeload]
  - hanzi: 角逐
    pinyin: juézhú
    pos: [verb]
    glosses: [to contend]
