title: Advanced words 4851–4875
emblem: 烘
words:
  - hanzi: 烘托
    pinyin: hōngtuō
    pos: [verb]
    glosses: [to heighten by contrast]
  - hanzi: 面目全非
    pinyin: miànmù-quánfēi
    pos: [phrase]
    glosses: [changed beyond recognition]
  - hanzi: 逆境
    pinyin: nìjìng
    pos: [noun]
    glosses: [adversity]
  - hanzi: 倾销
    pinyin: qīngxiāo
    pos: [verb]
    glosses: [to dump goods, dumping]
  - hanzi: 日复一日
    pinyin: rìfùyírì
    pos: [phrase]
    glosses: [day after day]
  - hanzi: 古今中外
    pinyin: gǔjīn-zhōngwài
    pos: [phrase]
    glosses: [in all times and places]
  - hanzi: 吉他
    pinyin: jítā
    pos: [noun]
    glosses: [guitar]
  - hanzi: 看护
    pinyin: kānhù
    pos: [verb]
    glosses: [to nurse]
  - hanzi: 美满
    pinyin: měimǎn
    pos: [adjective]
    glosses: [perfectly happy]
  - hanzi: 谋害
    pinyin: móuhài
    pos: [verb]
    glosses: [to plot to kill or harm]
  - hanzi: 片段
    pinyin: piànduàn
    pos: [noun]
    glosses: [fragment, excerpt]
  - hanzi: 亲和力
    pinyin: qīnhélì
    pos: [noun]
    glosses: [approachability]
  - hanzi: 身不由己
    pinyin: shēnbùyóujǐ
    pos: [phrase]
    glosses: [to have no say in what one does]
  - hanzi: 送别
    pinyin: sòngbié
    pos: [verb]
    glosses: [to bid farewell]
  - hanzi: 猩猩
    pinyin: xīngxing
    pos: [noun]
    glosses: [orangutan, ape]
  - hanzi: 摇摇欲坠
    pinyin: yáoyáo-yùzhuì
    pos: [phrase]
    glosses: [on the verge of collapse]
  - hanzi: 报废
    pinyin: bàofèi
    pos: [verb]
    glosses: [to scrap]
  - hanzi: 爆竹
    pinyin: bàozhú
    pos: [noun]
    glosses: [firecracker]
  - hanzi: 博大精深
    pinyin: bódà-jīngshēn
    pos: [phrase]
    glosses: [broad and profound]
  - hanzi: 驳回
    pinyin: bóhuí
    pos: [verb]
    glosses: [to reject (an appeal)]
  - hanzi: 堤坝
    pinyin: dībà
    pos: [noun]
    glosses: [dikes and dams]
  - hanzi: 改日
    pinyin: gǎirì
    pos: [adverb]
    glosses: [another day]
  - hanzi: 搁浅
    pinyin: gēqiǎn
    pos: [verb]
    glosses: [to run aground, to stall]
  - hanzi: 见外
    pinyin: jiànwài
    pos: [adjective]
    glosses: [acting like a stranger]
  - hanzi: 拍板
    pinyin: pāibǎn
    pos: [verb]
    glosses: [to make the final decision]
