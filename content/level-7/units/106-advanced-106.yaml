title: Advanced words 2626–2650
emblem: 丝
words:
  - hanzi: 丝绸
    pinyin: sīchóu
    pos: [noun]
    glosses: [silk fabric, silk]
  - hanzi: 狭义
    pinyin: xiáyì
    pos: [noun]
    glosses: [narrow sense]
  - hanzi: 源头
    pinyin: yuántóu
    pos: [noun]
    glosses: [source, origin]
  - hanzi: 跳动
    pinyin: tiàodòng
    pos: [verb]
    glosses: [to beat, to pulse]
  - hanzi: 原告
    pinyin: yuángào
    pos: [noun]
    glosses: [plaintiff]
  - hanzi: 增速
    pinyin: zēngsù
    pos: [verb]
    glosses: [to speed up growth]
  - hanzi: 终结
    pinyin: zhōngjié
    pos: [verb]
    glosses: [to come to an end]
  - hanzi: 横向
    pinyin: héngxiàng
    pos: [adjective]
    glosses: [horizontal]
  - hanzi: 荒谬
    pinyin: huāngmiù
    pos: [adjective]
    glosses: [absurd]
  - hanzi: 集装箱
    pinyin: jízhuāngxiāng
    pos: [noun]
    glosses: [shipping container]
  - hanzi: 移交
    pinyin: yíjiāo
    pos: [verb]
    glosses: [to hand over]
  - hanzi: 渣
    pinyin: zhā
    pos: [noun]
    glosses: [dregs, crumbs]
  - hanzi: 皱纹
    pinyin: zhòuwén
    pos: [noun]
    glosses: [wrinkle]
  - hanzi: 反弹
    pinyin: fǎntán
    pos: [verb]
    glosses: [to rebound]
  - hanzi: 可观
    pinyin: kěguān
    pos: [adjective]
    glosses: [considerable]
  - hanzi: 兴盛
    pinyin: xīngshèng
    pos: [adjective]
    glosses: [flourishing]
  - hanzi: 查明
    pinyin: chámíng
    pos: [verb]
    glosses: [to ascertain]
  - hanzi: 反驳
    pinyin: fǎnbó
    pos: [verb]
    glosses: [to refute]
  - hanzi: 茂密
    pinyin: màomì
    pos: [adjective]
    glosses: [dense (of plants)]
  - hanzi: 与众不同
    pinyin: yǔzhòng-bùtóng
    pos: [phrase]
    glosses: [out of the ordinary]
  - hanzi: 筹划
    pinyin: chóuhuà
    pos: [verb]
    glosses: [to plan and prepare]
  - hanzi: 过滤
    pinyin: guòlǜ
    pos: [verb]
    glosses: [to filter]
  - hanzi: 固执
    pinyin: gùzhi
    pos: [adjective]
    glosses: [stubborn]
  - hanzi: 花纹
    pinyin: huāwén
    pos: [noun]
    glosses: [decorative pattern]
  - hanzi: 火候
    pinyin: huǒhou
    pos: [noun]
    glosses: [cooking heat and time, level of mastery]
