title: Advanced words 5051–5075
emblem: 一
words:
  - hanzi: 一鼓作气
    pinyin: yìgǔ-zuòqì
    pos: [phrase]
    glosses: [in one sustained effort]
  - hanzi: 重量级
    pinyin: zhòngliàngjí
    pos: [adjective]
    glosses: [heavyweight]
  - hanzi: 出丑
    pinyin: chūchǒu
    pos: [verb]
    glosses: [to make a fool of oneself]
  - hanzi: 打磨
    pinyin: dǎmó
    pos: [verb]
    glosses: [to polish]
  - hanzi: 公墓
    pinyin: gōngmù
    pos: [noun]
    glosses: [cemetery]
  - hanzi: 精练
    pinyin: jīngliàn
    pos: [adjective]
    glosses: [concise]
  - hanzi: 临街
    pinyin: línjiē
    pos: [verb]
    glosses: [to face the street]
  - hanzi: 铺路
    pinyin: pūlù
    pos: [verb]
    glosses: [to pave the way]
  - hanzi: 千姿百态
    pinyin: qiānzī-bǎitài
    pos: [phrase]
    glosses: [in all shapes and forms]
  - hanzi: 诉求
    pinyin: sùqiú
    pos: [verb, noun]
    glosses: [demand, to appeal for]
  - hanzi: 无所事事
    pinyin: wúsuǒshìshì
    pos: [phrase]
    glosses: [to idle about]
  - hanzi: 嬉笑
    pinyin: xīxiào
    pos: [verb]
    glosses: [to laugh and play]
  - hanzi: 熨
    pinyin: yùn
    pos: [verb]
    glosses: [to iron]
  - hanzi: 干劲
    pinyin: gànjìn
    pos: [noun]
    glosses: [drive]
  - hanzi: 刻不容缓
    pinyin: kèbùrónghuǎn
    pos: [phrase]
    glosses: [extremely urgent]
  - hanzi: 谜团
    pinyin: mítuán
    pos: [noun]
    glosses: [mystery]
  - hanzi: 全身心
    pinyin: quánshēnxīn
    pos: [adverb]
    glosses: [with heart and soul]
  - hanzi: 受宠若惊
    pinyin: shòuchǒng-ruòjīng
    pos: [phrase]
    glosses: [overwhelmed by a favor]
  - hanzi: 显性
    pinyin: xiǎnxìng
    pos: [adjective]
    glosses: [overt, dominant (of a gene)]
  - hanzi: 欣欣向荣
    pinyin: xīnxīn-xiàngróng
    pos: [phrase]
    glosses: [flourishing]
  - hanzi: 以身作则
    pinyin: yǐshēn-zuòzé
    pos: [phrase]
    glosses: [to lead by example]
  - hanzi: 异想天开
    pinyin: yìxiǎng-tiānkāi
    pos: [phrase]
    glosses: [to have wild ideas]
  - hanzi: 珍重
    pinyin: zhēnzhòng
    pos: [verb]
    glosses: [to take good care, to treasure]
  - hanzi: 堆砌
    pinyin: duīqì
    pos: [verb]
    glosses: [to pile up fancy words, to stack]
  - hanzi: 皆大欢喜
    pinyin: jiēdàhuānxǐ
    pos: [phrase]
    glosses: [everyone is happy]
