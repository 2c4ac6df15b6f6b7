title: Advanced words 5026–5050
emblem: 家
words:
  - hanzi: 家世
    pinyin: jiāshì
    pos: [noun]
    glosses: [family background]
  - hanzi: 就餐
    pinyin: jiùcān
    pos: [verb]
    glosses: [to dine]
  - hanzi: 魔力
    pinyin: mólì
    pos: [noun]
    glosses: [magic power]
  - hanzi: 切换
    pinyin: qiēhuàn
    pos: [verb]
    glosses: [to switch]
  - hanzi: 似是而非
    pinyin: sìshì-érfēi
    pos: [phrase]
    glosses: [plausible but wrong]
  - hanzi: 与日俱增
    pinyin: yǔrì-jùzēng
    pos: [phrase]
    glosses: [to grow by the day]
  - hanzi: 致辞
    pinyin: zhìcí
    pos: [verb]
    glosses: [to give an address]
  - hanzi: 主打
    pinyin: zhǔdǎ
    pos: [verb]
    glosses: [to feature as the main offering]
  - hanzi: 走漏
    pinyin: zǒulòu
    pos: [verb]
    glosses: [to leak (information)]
  - hanzi: 格格不入
    pinyin: gégé-búrù
    pos: [phrase]
    glosses: [out of place]
  - hanzi: 憨厚
    pinyin: hānhòu
    pos: [adjective]
    glosses: [simple and good-natured]
  - hanzi: 交头接耳
    pinyin: jiāotóu-jiē'ěr
    pos: [phrase]
    glosses: [to whisper to each other]
  - hanzi: 赡养
    pinyin: shànyǎng
    pos: [verb]
    glosses: [to support one's parents]
  - hanzi: 鲜为人知
    pinyin: xiǎnwéirénzhī
    pos: [phrase]
    glosses: [little known]
  - hanzi: 喜怒哀乐
    pinyin: xǐ-nù-āi-lè
    pos: [phrase]
    glosses: [the whole range of emotions]
  - hanzi: 麻
    sense: 1
    pinyin: má
    pos: [adjective]
    glosses: [numb, tingling]
  - hanzi: 麻
    sense: 2
    pinyin: má
    pos: [noun]
    glosses: [hemp]
  - hanzi: 报案
    pinyin: bào'àn
    pos: [verb]
    glosses: [to report a crime]
  - hanzi: 垫子
    pinyin: diànzi
    pos: [noun]
    glosses: [mat, cushion]
  - hanzi: 固化
    pinyin: gùhuà
    pos: [verb]
    glosses: [to solidify]
  - hanzi: 瑰宝
    pinyin: guībǎo
    pos: [noun]
    glosses: [rare treasure]
  - hanzi: 讲理
    pinyin: jiǎnglǐ
    pos: [verb, adjective]
    glosses: [to reason, reasonable]
  - hanzi: 急迫
    pinyin: jípò
    pos: [adjective]
    glosses: [urgent]
  - hanzi: 潜移默化
    pinyin: qiányí-mòhuà
    pos: [phrase]
    glosses: [to influence imperceptibly]
  - hanzi: 无所作为
    pinyin: wúsuǒzuòwéi
    pos: [phrase]
    glosses: [to achieve nothing]
