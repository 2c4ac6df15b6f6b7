title: Advanced words 3326–3350
emblem: 反
words:
  - hanzi: 反省
    pinyin: fǎnxǐng
    pos: [verb]
    glosses: [to reflect on oneself]
  - hanzi: 清凉
    pinyin: qīngliáng
    pos: [adjective]
    glosses: [cool and refreshing]
  - hanzi: 失传
    pinyin: shīchuán
    pos: [verb]
    glosses: [to be lost to later generations]
  - hanzi: 萧条
    pinyin: xiāotiáo
    pos: [adjective]
    glosses: [economically depressed, bleak]
  - hanzi: 眼界
    pinyin: yǎnjiè
    pos: [noun]
    glosses: [horizons]
  - hanzi: 装扮
    pinyin: zhuāngbàn
    pos: [verb]
    glosses: [to dress up]
  - hanzi: 按说
    pinyin: ànshuō
    pos: [adverb]
    glosses: [normally speaking]
  - hanzi: 低估
    pinyin: dīgū
    pos: [verb]
    glosses: [to underestimate]
  - hanzi: 何苦
    pinyin: hékǔ
    pos: [adverb]
    glosses: [why go to the trouble]
  - hanzi: 明朗
    pinyin: mínglǎng
    pos: [adjective]
    glosses: [bright, clear-cut]
  - hanzi: 牵涉
    pinyin: qiānshè
    pos: [verb]
    glosses: [to concern, to involve]
  - hanzi: 坦率
    pinyin: tǎnshuài
    pos: [adjective]
    glosses: [frank]
  - hanzi: 祥和
    pinyin: xiánghé
    pos: [adjective]
    glosses: [happy and peaceful]
  - hanzi: 溢
    pinyin: yì
    pos: [verb]
    glosses: [to overflow]
  - hanzi: 阅历
    pinyin: yuèlì
    pos: [verb, noun]
    glosses: [life experience, to experience]
  - hanzi: 解围
    pinyin: jiěwéi
    pos: [verb]
    glosses: [to help out of a predicament]
  - hanzi: 通宵
    pinyin: tōngxiāo
    pos: [noun]
    glosses: [all night]
  - hanzi: 兴高采烈
    pinyin: xìnggāo-cǎiliè
    pos: [phrase]
    glosses: [in high spirits]
  - hanzi: 字眼
    pinyin: zìyǎn
    pos: [noun]
    glosses: [wording]
  - hanzi: 本分
    pinyin: běnfèn
    pos: [noun, adjective]
    glosses: [one's duty, dutiful]
  - hanzi: 点火
    pinyin: diǎnhuǒ
    pos: [verb]
    glosses: [to ignite]
  - hanzi: 方圆
    pinyin: fāngyuán
    pos: [noun]
    glosses: [surrounding area]
  - hanzi: 叫好
    pinyin: jiàohǎo
    pos: [verb]
    glosses: [to applaud]
  - hanzi: 煤气
    pinyin: méiqì
    pos: [noun]
    glosses: [coal gas]
  - hanzi: 缺失
    pinyin: quēshī
    pos: [noun, verb]
    glosses: [deficiency, to be missing]
