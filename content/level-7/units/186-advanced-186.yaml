title: Advanced words 4626–4650
emblem: 废
words:
  - hanzi: 废品
    pinyin: fèipǐn
    pos: [noun]
    glosses: [scrap, reject]
  - hanzi: 公费
    pinyin: gōngfèi
    pos: [noun]
    glosses: [public expense]
  - hanzi: 解雇
    pinyin: jiěgù
    pos: [verb]
    glosses: [to fire, to dismiss]
  - hanzi: 人道
    pinyin: réndào
    pos: [noun, adjective]
    glosses: [humanity, humane]
  - hanzi: 嫌弃
    pinyin: xiánqì
    pos: [verb]
    glosses: [to dislike and shun]
  - hanzi: 缘分
    pinyin: yuánfèn
    pos: [noun]
    glosses: [fate that brings people together]
  - hanzi: 嘱托
    pinyin: zhǔtuō
    pos: [verb]
    glosses: [to entrust]
  - hanzi: 圈
    pinyin: juàn
    pos: [noun]
    glosses: [animal pen]
  - hanzi: 圈
    pinyin: juān
    pos: [verb]
    glosses: [to shut in a pen]
  - hanzi: 嘲弄
    pinyin: cháonòng
    pos: [verb]
    glosses: [to mock]
  - hanzi: 坚果
    pinyin: jiānguǒ
    pos: [noun]
    glosses: [nut]
  - hanzi: 劫持
    pinyin: jiéchí
    pos: [verb]
    glosses: [to hijack]
  - hanzi: 籍贯
    pinyin: jíguàn
    pos: [noun]
    glosses: [native place]
  - hanzi: 可乘之机
    pinyin: kěchéngzhījī
    pos: [phrase]
    glosses: [opening to exploit]
  - hanzi: 受罪
    pinyin: shòuzuì
    pos: [verb]
    glosses: [to have a hard time]
  - hanzi: 遮挡
    pinyin: zhēdǎng
    pos: [verb, noun]
    glosses: [to block, screen]
  - hanzi: 底蕴
    pinyin: dǐyùn
    pos: [noun]
    glosses: [cultural depth]
  - hanzi: 分寸
    pinyin: fēncun
    pos: [noun]
    glosses: [sense of propriety]
  - hanzi: 敬请
    pinyin: jìngqǐng
    pos: [verb]
    glosses: [to respectfully request]
  - hanzi: 积攒
    pinyin: jīzǎn
    pos: [verb]
    glosses: [to save bit by bit]
  - hanzi: 消沉
    pinyin: xiāochén
    pos: [adjective]
    glosses: [low-spirited]
  - hanzi: 虚荣
    pinyin: xūróng
    pos: [noun, adjective]
    glosses: [vanity, vain]
  - hanzi: 争先恐后
    pinyin: zhēngxiān-kǒnghòu
    pos: [phrase]
    glosses: [to scramble to be first]
  - hanzi: 自理
    pinyin: zìlǐ
    pos: [verb]
    glosses: [to take care of oneself]
  - hanzi: 迸发
    pinyin: bèngfā
    pos: [verb]
    glosses: [to burst forth]
