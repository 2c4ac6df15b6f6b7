title: Advanced words 2451–2475
emblem: 滚
words:
  - hanzi: 滚动
    pinyin: gǔndòng
    pos: [verb]
    glosses: [to roll, to scroll]
  - hanzi: 目瞪口呆
    pinyin: mùdèng-kǒudāi
    pos: [phrase]
    glosses: [dumbstruck]
  - hanzi: 避暑
    pinyin: bìshǔ
    pos: [verb]
    glosses: [to escape the summer heat]
  - hanzi: 大街小巷
    pinyin: dàjiē-xiǎoxiàng
    pos: [phrase]
    glosses: [every street and alley]
  - hanzi: 海运
    pinyin: hǎiyùn
    pos: [verb]
    glosses: [to ship by sea]
  - hanzi: 含糊
    pinyin: hánhu
    pos: [adjective]
    glosses: [vague]
  - hanzi: 廉价
    pinyin: liánjià
    pos: [adjective]
    glosses: [cheap]
  - hanzi: 敏捷
    pinyin: mǐnjié
    pos: [adjective]
    glosses: [agile]
  - hanzi: 私下
    pinyin: sīxià
    pos: [noun]
    glosses: [in private]
  - hanzi: 鉴别
    pinyin: jiànbié
    pos: [verb]
    glosses: [to tell real from fake]
  - hanzi: 人品
    pinyin: rénpǐn
    pos: [noun]
    glosses: [moral character]
  - hanzi: 兴致
    pinyin: xìngzhì
    pos: [noun]
    glosses: [interest, mood to enjoy]
  - hanzi: 发泄
    pinyin: fāxiè
    pos: [verb]
    glosses: [to vent]
  - hanzi: 欣慰
    pinyin: xīnwèi
    pos: [adjective]
    glosses: [gratified]
  - hanzi: 英俊
    pinyin: yīngjùn
    pos: [adjective]
    glosses: [handsome]
  - hanzi: 发源
    pinyin: fāyuán
    pos: [verb]
    glosses: [to originate]
  - hanzi: 就医
    pinyin: jiùyī
    pos: [verb]
    glosses: [to seek medical care]
  - hanzi: 签约
    pinyin: qiānyuē
    pos: [verb]
    glosses: [to sign a contract]
  - hanzi: 验
    pinyin: yàn
    pos: [verb]
    glosses: [to examine]
  - hanzi: 隐形
    pinyin: yǐnxíng
    pos: [adjective]
    glosses: [invisible]
  - hanzi: 回升
    pinyin: huíshēng
    pos: [verb]
    glosses: [to rise again]
  - hanzi: 拇指
    pinyin: mǔzhǐ
    pos: [noun]
    glosses: [thumb]
  - hanzi: 颠倒
    pinyin: diāndǎo
    pos: [verb]
    glosses: [to turn upside down]
  - hanzi: 街坊
    pinyin: jiēfang
    pos: [noun]
    glosses: [neighbor]
  - hanzi: 施加
    pinyin: shījiā
    pos: [verb]
    glosses: [to exert]
