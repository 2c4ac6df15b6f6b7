title: Advanced words 5201–5225
emblem: 若
words:
  - hanzi: 若是
    pinyin: ruòshì
    pos: [conjunction]
    glosses: [if, supposing]
  - hanzi: 雪上加霜
    pinyin: xuěshàng-jiāshuāng
    pos: [phrase]
    glosses: [to make matters worse]
  - hanzi: 勇往直前
    pinyin: yǒngwǎng-zhíqián
    pos: [phrase]
    glosses: [to press bravely ahead]
  - hanzi: 自强不息
    pinyin: zìqiáng-bùxī
    pos: [phrase]
    glosses: [to strive constantly to improve oneself]
  - hanzi: 作客
    pinyin: zuòkè
    pos: [verb]
    glosses: [to stay away from home]
  - hanzi: 打岔
    pinyin: dǎchà
    pos: [verb]
    glosses: [to interrupt]
  - hanzi: 耿直
    pinyin: gěngzhí
    pos: [adjective]
    glosses: [upright and frank]
  - hanzi: 慰劳
    pinyin: wèiláo
    pos: [verb]
    glosses: [to reward for hard work]
  - hanzi: 仙鹤
    pinyin: xiānhè
    pos: [noun]
    glosses: [red-crowned crane]
  - hanzi: 阳历
    pinyin: yánglì
    pos: [noun]
    glosses: [solar calendar]
  - hanzi: 预告
    pinyin: yùgào
    pos: [verb, noun]
    glosses: [to announce in advance, preview]
  - hanzi: 糟粕
    pinyin: zāopò
    pos: [noun]
    glosses: [dross]
  - hanzi: 变幻莫测
    pinyin: biànhuàn-mòcè
    pos: [phrase]
    glosses: [unpredictably changeable]
  - hanzi: 辞呈
    pinyin: cíchéng
    pos: [noun]
    glosses: [letter of resignation]
  - hanzi: 敦厚
    pinyin: dūnhòu
    pos: [adjective]
    glosses: [honest and kind]
  - hanzi: 节气
    pinyin: jiéqì
    pos: [noun]
    glosses: [solar term]
  - hanzi: 铭记
    pinyin: míngjì
    pos: [verb]
    glosses: [to remember always]
  - hanzi: 谜语
    pinyin: míyǔ
    pos: [noun]
    glosses: [riddle]
  - hanzi: 水涨船高
    pinyin: shuǐzhǎng-chuángāo
    pos: [phrase]
    glosses: [to rise with the general level]
  - hanzi: 提速
    pinyin: tísù
    pos: [verb]
    glosses: [to speed up]
  - hanzi: 新手
    pinyin: xīnshǒu
    pos: [noun]
    glosses: [novice]
  - hanzi: 一言一行
    pinyin: yìyán-yìxíng
    pos: [phrase]
    glosses: [every word and deed]
  - hanzi: 赞不绝口
    pinyin: zànbùjuékǒu
    pos: [phrase]
    glosses: [to be full of praise]
  - hanzi: 争光
    pinyin: zhēngguāng
    pos: [verb]
    glosses: [to win honor]
  - hanzi: 主页
    pinyin: zhǔyè
    pos: [noun]
    glosses: [home page]
