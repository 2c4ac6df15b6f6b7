title: Advanced words 1951–1975
emblem: 糊
words:
  - hanzi: 糊
    pinyin: hú
    pos: [verb]
    glosses: [to paste, to be burned]
  - hanzi: 颗粒
    pinyin: kēlì
    pos: [noun]
    glosses: [granule]
  - hanzi: 凸
    pinyin: tū
    pos: [adjective]
    glosses: [convex]
  - hanzi: 早日
    pinyin: zǎorì
    pos: [adverb, noun]
    glosses: [soon, earlier days]
  - hanzi: 整数
    pinyin: zhěngshù
    pos: [noun]
    glosses: [integer, round number]
  - hanzi: 别墅
    pinyin: biéshù
    pos: [noun]
    glosses: [villa]
  - hanzi: 烈士
    pinyin: lièshì
    pos: [noun]
    glosses: [martyr]
  - hanzi: 一经
    pinyin: yìjīng
    pos: [adverb]
    glosses: [as soon as]
  - hanzi: 繁衍
    pinyin: fányǎn
    pos: [verb]
    glosses: [to multiply]
  - hanzi: 发源地
    pinyin: fāyuándì
    pos: [noun]
    glosses: [place of origin]
  - hanzi: 亲身
    pinyin: qīnshēn
    pos: [adjective]
    glosses: [firsthand]
  - hanzi: 不由自主
    pinyin: bùyóuzìzhǔ
    pos: [phrase]
    glosses: [involuntarily]
  - hanzi: 天生
    pinyin: tiānshēng
    pos: [adjective]
    glosses: [inborn]
  - hanzi: 网民
    pinyin: wǎngmín
    pos: [noun]
    glosses: [internet user]
  - hanzi: 资讯
    pinyin: zīxùn
    pos: [noun]
    glosses: [information]
  - hanzi: 抽屉
    pinyin: chōuti
    pos: [noun]
    glosses: [drawer]
  - hanzi: 大肆
    pinyin: dàsì
    pos: [adverb]
    glosses: [wantonly]
  - hanzi: 亲热
    pinyin: qīnrè
    pos: [adjective, verb]
    glosses: [affectionate, to show affection]
  - hanzi: 资深
    pinyin: zīshēn
    pos: [adjective]
    glosses: [senior]
  - hanzi: 慈善
    pinyin: císhàn
    pos: [adjective]
    glosses: [charitable, charity]
  - hanzi: 精密
    pinyin: jīngmì
    pos: [adjective]
    glosses: [precise]
  - hanzi: 茫茫
    pinyin: mángmáng
    pos: [adjective]
    glosses: [boundless]
  - hanzi: 衔接
    pinyin: xiánjiē
    pos: [verb]
    glosses: [to link up]
  - hanzi: 奔驰
    pinyin: bēnchí
    pos: [verb]
    glosses: [to speed along]
  - hanzi: 营救
    pinyin: yíngjiù
    pos: [verb]
    glosses: [to rescue]
