title: Advanced words 4076–4100
emblem: 连
words:
  - hanzi: 连绵
    pinyin: liánmián
    pos: [verb]
    glosses: [to stretch unbroken]
  - hanzi: 偏远
    pinyin: piānyuǎn
    pos: [adjective]
    glosses: [remote]
  - hanzi: 起哄
    pinyin: qǐhòng
    pos: [verb]
    glosses: [to heckle, to kick up a racket]
  - hanzi: 器重
    pinyin: qìzhòng
    pos: [verb]
    glosses: [to think highly of]
  - hanzi: 失明
    pinyin: shīmíng
    pos: [verb]
    glosses: [to go blind]
  - hanzi: 私立
    pinyin: sīlì
    pos: [verb, adjective]
    glosses: [private (of an institution), to set up privately]
  - hanzi: 突兀
    pinyin: tūwù
    pos: [adjective]
    glosses: [abrupt, towering]
  - hanzi: 误导
    pinyin: wùdǎo
    pos: [verb]
    glosses: [to mislead]
  - hanzi: 斩钉截铁
    pinyin: zhǎndīng-jiétiě
    pos: [phrase]
    glosses: [resolute and decisive]
  - hanzi: 滞留
    pinyin: zhìliú
    pos: [verb]
    glosses: [to be stranded]
  - hanzi: 趁早
    pinyin: chènzǎo
    pos: [adverb]
    glosses: [before it is too late]
  - hanzi: 黑马
    pinyin: hēimǎ
    pos: [noun]
    glosses: [dark horse]
  - hanzi: 茂盛
    pinyin: màoshèng
    pos: [adjective]
    glosses: [lush]
  - hanzi: 容颜
    pinyin: róngyán
    pos: [noun]
    glosses: [facial appearance]
  - hanzi: 住户
    pinyin: zhùhù
    pos: [noun]
    glosses: [resident household]
  - hanzi: 做主
    pinyin: zuòzhǔ
    pos: [verb]
    glosses: [to make the decision]
  - hanzi: 笨重
    pinyin: bènzhòng
    pos: [adjective]
    glosses: [cumbersome]
  - hanzi: 存活
    pinyin: cúnhuó
    pos: [verb]
    glosses: [to survive]
  - hanzi: 带队
    pinyin: dàiduì
    pos: [verb]
    glosses: [to lead a team]
  - hanzi: 屏蔽
    pinyin: píngbì
    pos: [verb]
    glosses: [to block, to shield]
  - hanzi: 魄力
    pinyin: pòlì
    pos: [noun]
    glosses: [boldness]
  - hanzi: 取而代之
    pinyin: qǔ'érdàizhī
    pos: [phrase]
    glosses: [to take the place of]
  - hanzi: 旺季
    pinyin: wàngjì
    pos: [noun]
    glosses: [peak season]
  - hanzi: 养育
    pinyin: yǎngyù
    pos: [verb]
    glosses: [to bring up]
  - hanzi: 专长
    pinyin: zhuāncháng
    pos: [noun]
    glosses: [specialty]
