title: Advanced words 4651–4675
emblem: 贬
words:
  - hanzi: 贬低
    pinyin: biǎndī
    pos: [verb]
    glosses: [to belittle]
  - hanzi: 避让
    pinyin: bìràng
    pos: [verb]
    glosses: [to give way]
  - hanzi: 繁杂
    pinyin: fánzá
    pos: [adjective]
    glosses: [many and complicated]
  - hanzi: 笼统
    pinyin: lǒngtǒng
    pos: [adjective]
    glosses: [sweeping, general]
  - hanzi: 未知数
    pinyin: wèizhīshù
    pos: [noun]
    glosses: [unknown quantity]
  - hanzi: 心眼儿
    pinyin: xīnyǎnr
    pos: [noun]
    glosses: [heart, shrewdness]
  - hanzi: 压榨
    pinyin: yāzhà
    pos: [verb]
    glosses: [to squeeze, to exploit]
  - hanzi: 插曲
    pinyin: chāqǔ
    pos: [noun]
    glosses: [interlude, song in a film]
  - hanzi: 重合
    pinyin: chónghé
    pos: [verb]
    glosses: [to coincide]
  - hanzi: 淳朴
    pinyin: chúnpǔ
    pos: [adjective]
    glosses: [honest and unsophisticated]
  - hanzi: 大同小异
    pinyin: dàtóng-xiǎoyì
    pos: [phrase]
    glosses: [much the same]
  - hanzi: 诽谤
    pinyin: fěibàng
    pos: [verb]
    glosses: [to slander, libel]
  - hanzi: 俯视
    pinyin: fǔshì
    pos: [verb]
    glosses: [to look down from above]
  - hanzi: 切记
    pinyin: qièjì
    pos: [verb]
    glosses: [to be sure to remember]
  - hanzi: 省略
    pinyin: shěnglüè
    pos: [verb]
    glosses: [to omit]
  - hanzi: 晚霞
    pinyin: wǎnxiá
    pos: [noun]
    glosses: [sunset glow]
  - hanzi: 效仿
    pinyin: xiàofǎng
    traditional: 效仿
    pos: [verb]
    glosses: [to imitate]
  - hanzi: 不肖
    pinyin: búxiào
    pos: [adjective]
    glosses: [unworthy of one's forebears]
  - hanzi: 浮力
    pinyin: fúlì
    pos: [noun]
    glosses: [buoyancy]
  - hanzi: 工整
    pinyin: gōngzhěng
    pos: [adjective]
    glosses: [neat and careful]
  - hanzi: 回味
    pinyin: huíwèi
    pos: [noun, verb]
    glosses: [aftertaste, to savor in memory]
  - hanzi: 见多识广
    pinyin: jiànduō-shíguǎng
    pos: [phrase]
    glosses: [experienced and knowledgeable]
  - hanzi: 墨水
    pinyin: mòshuǐ
    pos: [noun]
    glosses: [liquid ink]
  - hanzi: 胜出
    pinyin: shèngchū
    pos: [verb]
    glosses: [to come out on top]
  - hanzi: 袖手旁观
    pinyin: xiùshǒu-pángguān
    pos: [phrase]
    glosses: [to stand by and do nothing]
