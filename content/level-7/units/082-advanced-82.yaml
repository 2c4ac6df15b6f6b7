title: Advanced words 2026–2050
emblem: 翘
words:
  - hanzi: 翘
    pinyin: qiào
    pos: [verb]
    glosses: [to stick up]
  - hanzi: 无形
    pinyin: wúxíng
    pos: [adjective, adverb]
    glosses: [intangible, imperceptibly]
  - hanzi: 新式
    pinyin: xīnshì
    pos: [adjective]
    glosses: [new-style]
  - hanzi: 讨好
    pinyin: tǎohǎo
    pos: [verb]
    glosses: [to try to please]
  - hanzi: 香料
    pinyin: xiāngliào
    pos: [noun]
    glosses: [spice]
  - hanzi: 帆
    pinyin: fān
    pos: [noun]
    glosses: [sail]
  - hanzi: 年薪
    pinyin: niánxīn
    pos: [noun]
    glosses: [annual salary]
  - hanzi: 轻微
    pinyin: qīngwēi
    pos: [adjective]
    glosses: [slight]
  - hanzi: 擅自
    pinyin: shànzì
    pos: [adverb]
    glosses: [without permission]
  - hanzi: 剃
    pinyin: tì
    pos: [verb]
    glosses: [to shave]
  - hanzi: 困惑
    pinyin: kùnhuò
    pos: [adjective, verb]
    glosses: [perplexed, to puzzle]
  - hanzi: 埋怨
    pinyin: mányuàn
    pos: [verb]
    glosses: [to complain, to blame]
  - hanzi: 无能
    pinyin: wúnéng
    pos: [adjective]
    glosses: [incompetent]
  - hanzi: 住处
    pinyin: zhùchù
    pos: [noun]
    glosses: [residence]
  - hanzi: 背叛
    pinyin: bèipàn
    pos: [verb]
    glosses: [to betray]
  - hanzi: 降临
    pinyin: jiànglín
    pos: [verb]
    glosses: [to befall, to arrive]
  - hanzi: 抗拒
    pinyin: kàngjù
    pos: [verb]
    glosses: [to resist]
  - hanzi: 溶解
    pinyin: róngjiě
    pos: [verb]
    glosses: [to dissolve]
  - hanzi: 举报
    pinyin: jǔbào
    pos: [verb]
    glosses: [to report an offense, to inform on]
  - hanzi: 沮丧
    pinyin: jǔsàng
    pos: [adjective]
    glosses: [dejected]
  - hanzi: 正直
    pinyin: zhèngzhí
    pos: [adjective]
    glosses: [upright]
  - hanzi: 揣
    pinyin: chuāi
    pos: [verb]
    glosses: [to tuck into one's clothes]
  - hanzi: 朴实
    pinyin: pǔshí
    pos: [adjective]
    glosses: [plain and honest]
  - hanzi: 通俗
    pinyin: tōngsú
    pos: [adjective]
    glosses: [popular and accessible]
  - hanzi: 退化
    pinyin: tuìhuà
    pos: [verb]
    glosses: [to degenerate]
