title: Advanced words 2076–2100
emblem: 滋
words:
  - hanzi: 滋润
    pinyin: zīrùn
    pos: [adjective, verb]
    glosses: [to moisten, moist, comfortable]
  - hanzi: 概论
    pinyin: gàilùn
    pos: [noun]
    glosses: [introduction to a subject]
  - hanzi: 回想
    pinyin: huíxiǎng
    pos: [verb]
    glosses: [to think back]
  - hanzi: 匹配
    pinyin: pǐpèi
    pos: [verb]
    glosses: [to match]
  - hanzi: 沉淀
    pinyin: chéndiàn
    pos: [verb, noun]
    glosses: [to settle, sediment]
  - hanzi: 引领
    pinyin: yǐnlǐng
    pos: [verb]
    glosses: [to lead]
  - hanzi: 追逐
    pinyin: zhuīzhú
    pos: [verb]
    glosses: [to pursue]
  - hanzi: 贯通
    pinyin: guàntōng
    pos: [verb]
    glosses: [to link up, to master thoroughly]
  - hanzi: 花卉
    pinyin: huāhuì
    pos: [noun]
    glosses: [flowers and plants]
  - hanzi: 瓦解
    pinyin: wǎjiě
    pos: [verb]
    glosses: [to disintegrate]
  - hanzi: 心血
    pinyin: xīnxuè
    pos: [noun]
    glosses: [painstaking effort]
  - hanzi: 责备
    pinyin: zébèi
    pos: [verb]
    glosses: [to reproach]
  - hanzi: 风流
    pinyin: fēngliú
    pos: [adjective]
    glosses: [talented and dashing, amorous]
  - hanzi: 绘制
    pinyin: huìzhì
    pos: [verb]
    glosses: [to draw (a map or chart)]
  - hanzi: 蓬勃
    pinyin: péngbó
    pos: [adjective]
    glosses: [flourishing]
  - hanzi: 牵制
    pinyin: qiānzhì
    pos: [verb]
    glosses: [to pin down]
  - hanzi: 屎
    pinyin: shǐ
    pos: [noun]
    glosses: [excrement, poop]
  - hanzi: 议题
    pinyin: yìtí
    pos: [noun]
    glosses: [topic for discussion]
  - hanzi: 法则
    pinyin: fǎzé
    pos: [noun]
    glosses: [law, rule]
  - hanzi: 克制
    pinyin: kèzhì
    pos: [verb]
    glosses: [to restrain oneself]
  - hanzi: 世代
    pinyin: shìdài
    pos: [noun]
    glosses: [generations]
  - hanzi: 视线
    pinyin: shìxiàn
    pos: [noun]
    glosses: [line of sight]
  - hanzi: 拯救
    pinyin: zhěngjiù
    pos: [verb]
    glosses: [to save]
  - hanzi: 轿车
    pinyin: jiàochē
    pos: [noun]
    glosses: [sedan, car]
  - hanzi: 前沿
    pinyin: qiányán
    pos: [noun]
    glosses: [forefront]
