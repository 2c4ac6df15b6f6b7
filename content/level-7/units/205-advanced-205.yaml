title: Advanced words 5101–5125
emblem: 孪
words:
  - hanzi: 孪生
    pinyin: luánshēng
    pos: [adjective]
    glosses: [twin]
  - hanzi: 磨炼
    pinyin: móliàn
    pos: [verb]
    glosses: [to toughen]
  - hanzi: 请柬
    pinyin: qǐngjiǎn
    pos: [noun]
    glosses: [invitation card]
  - hanzi: 依依不舍
    pinyin: yīyī-bùshě
    pos: [phrase]
    glosses: [reluctant to part]
  - hanzi: 着迷
    pinyin: zháomí
    pos: [verb]
    glosses: [to be fascinated]
  - hanzi: 侦探
    pinyin: zhēntàn
    pos: [verb, noun]
    glosses: [detective, to investigate secretly]
  - hanzi: 存折
    pinyin: cúnzhé
    pos: [noun]
    glosses: [bankbook]
  - hanzi: 抹杀
    pinyin: mǒshā
    pos: [verb]
    glosses: [to write off, to deny entirely]
  - hanzi: 史无前例
    pinyin: shǐwúqiánlì
    pos: [phrase]
    glosses: [without precedent]
  - hanzi: 武侠
    pinyin: wǔxiá
    pos: [noun]
    glosses: [martial arts heroes]
  - hanzi: 隐情
    pinyin: yǐnqíng
    pos: [noun]
    glosses: [hidden facts]
  - hanzi: 运筹帷幄
    pinyin: yùnchóu-wéiwò
    pos: [phrase]
    glosses: [to devise strategy behind the scenes]
  - hanzi: 昌盛
    pinyin: chāngshèng
    pos: [adjective]
    glosses: [prosperous]
  - hanzi: 缆车
    pinyin: lǎnchē
    pos: [noun]
    glosses: [cable car]
  - hanzi: 裂痕
    pinyin: lièhén
    pos: [noun]
    glosses: [rift]
  - hanzi: 抢眼
    pinyin: qiǎngyǎn
    pos: [adjective]
    glosses: [eye-catching]
  - hanzi: 上瘾
    pinyin: shàngyǐn
    pos: [verb]
    glosses: [to become addicted]
  - hanzi: 小丑
    pinyin: xiǎochǒu
    pos: [noun]
    glosses: [clown]
  - hanzi: 袖珍
    pinyin: xiùzhēn
    pos: [adjective]
    glosses: [pocket-size]
  - hanzi: 赢家
    pinyin: yíngjiā
    pos: [noun]
    glosses: [winner]
  - hanzi: 忠贞
    pinyin: zhōngzhēn
    pos: [adjective]
    glosses: [loyal and steadfast]
  - hanzi: 注销
    pinyin: zhùxiāo
    pos: [verb]
    glosses: [to cancel (a registration)]
  - hanzi: 作废
    pinyin: zuòfèi
    pos: [verb]
    glosses: [to become invalid]
  - hanzi: 变通
    pinyin: biàntōng
    pos: [verb]
    glosses: [to be flexible with rules]
  - hanzi: 较劲
    pinyin: jiàojìn
    pos: [verb]
    glosses: [to compete, to be at odds]
