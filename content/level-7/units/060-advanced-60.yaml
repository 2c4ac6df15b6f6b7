title: Advanced words 1476–1500
emblem: 实
words:
  - hanzi: 实体
    pinyin: shítǐ
    pos: [noun]
    glosses: [entity]
  - hanzi: 重型
    pinyin: zhòngxíng
    pos: [adjective]
    glosses: [heavy-duty]
  - hanzi: 注射
    pinyin: zhùshè
    pos: [verb]
    glosses: [to inject, injection]
  - hanzi: 内在
    pinyin: nèizài
    pos: [adjective]
    glosses: [intrinsic]
  - hanzi: 全局
    pinyin: quánjú
    pos: [noun]
    glosses: [overall picture]
  - hanzi: 士气
    pinyin: shìqì
    pos: [noun]
    glosses: [morale]
  - hanzi: 胀
    pinyin: zhàng
    pos: [verb, adjective]
    glosses: [to expand, bloated]
  - hanzi: 经受
    pinyin: jīngshòu
    pos: [verb]
    glosses: [to undergo]
  - hanzi: 弃权
    pinyin: qìquán
    pos: [verb]
    glosses: [to abstain, to forfeit]
  - hanzi: 事迹
    pinyin: shìjì
    pos: [noun]
    glosses: [deeds]
  - hanzi: 塌
    pinyin: tā
    pos: [verb]
    glosses: [to cave in]
  - hanzi: 运算
    pinyin: yùnsuàn
    pos: [verb]
    glosses: [to compute]
  - hanzi: 致命
    pinyin: zhìmìng
    pos: [verb]
    glosses: [to be fatal, deadly]
  - hanzi: 捆
    pinyin: kǔn
    pos: [verb, noun, measure word]
    glosses: [to tie up, bundle]
  - hanzi: 立足
    pinyin: lìzú
    pos: [verb]
    glosses: [to gain a foothold, to base oneself on]
  - hanzi: 往日
    pinyin: wǎngrì
    pos: [noun]
    glosses: [former days]
  - hanzi: 现任
    pinyin: xiànrèn
    pos: [verb, adjective]
    glosses: [incumbent, to currently serve as]
  - hanzi: 参见
    pinyin: cānjiàn
    pos: [verb]
    glosses: [to refer to, to see also]
  - hanzi: 宣称
    pinyin: xuānchēng
    pos: [verb]
    glosses: [to assert]
  - hanzi: 告辞
    pinyin: gàocí
    pos: [verb]
    glosses: [to take one's leave]
  - hanzi: 挥舞
    pinyin: huīwǔ
    pos: [verb]
    glosses: [to brandish, to wave]
  - hanzi: 牲畜
    pinyin: shēngchù
    pos: [noun]
    glosses: [livestock]
  - hanzi: 遏制
    pinyin: èzhì
    pos: [verb]
    glosses: [to curb]
  - hanzi: 沉着
    pinyin: chénzhuó
    pos: [adjective]
    glosses: [cool-headed]
  - hanzi: 功臣
    pinyin: gōngchén
    pos: [noun]
    glosses: [person of outstanding service]
