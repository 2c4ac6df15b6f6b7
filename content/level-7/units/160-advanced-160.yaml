title: Advanced words 3976–4000
emblem: 抽
words:
  - hanzi: 抽查
    pinyin: chōuchá
    pos: [verb]
    glosses: [to spot-check]
  - hanzi: 过问
    pinyin: guòwèn
    pos: [verb]
    glosses: [to take an interest in]
  - hanzi: 警示
    pinyin: jǐngshì
    pos: [verb]
    glosses: [to warn]
  - hanzi: 诺言
    pinyin: nuòyán
    pos: [noun]
    glosses: [promise]
  - hanzi: 强加
    pinyin: qiángjiā
    pos: [verb]
    glosses: [to impose]
  - hanzi: 坦言
    pinyin: tǎnyán
    pos: [verb, noun]
    glosses: [to say frankly, frank words]
  - hanzi: 底线
    pinyin: dǐxiàn
    pos: [noun]
    glosses: [bottom line]
  - hanzi: 裸体
    pinyin: luǒtǐ
    pos: [verb, noun]
    glosses: [to be naked, nude body]
  - hanzi: 圣贤
    pinyin: shèngxián
    pos: [noun]
    glosses: [sages]
  - hanzi: 富翁
    pinyin: fùwēng
    pos: [noun]
    glosses: [rich man]
  - hanzi: 负重
    pinyin: fùzhòng
    pos: [verb]
    glosses: [to carry a heavy load]
  - hanzi: 高龄
    pinyin: gāolíng
    pos: [noun, adjective]
    glosses: [advanced age, elderly]
  - hanzi: 红利
    pinyin: hónglì
    pos: [noun]
    glosses: [dividend]
  - hanzi: 坎坷
    pinyin: kǎnkě
    pos: [adjective]
    glosses: [bumpy, full of setbacks]
  - hanzi: 落户
    pinyin: luòhù
    pos: [verb]
    glosses: [to settle in a place]
  - hanzi: 支架
    pinyin: zhījià
    pos: [noun, verb]
    glosses: [stand, to prop up]
  - hanzi: 祖籍
    pinyin: zǔjí
    pos: [noun]
    glosses: [ancestral home]
  - hanzi: 沧桑
    pinyin: cāngsāng
    pos: [noun]
    glosses: [the vicissitudes of life]
  - hanzi: 介意
    pinyin: jièyì
    pos: [verb]
    glosses: [to mind]
  - hanzi: 仁慈
    pinyin: réncí
    pos: [adjective]
    glosses: [merciful]
  - hanzi: 文盲
    pinyin: wénmáng
    pos: [noun]
    glosses: [illiterate person]
  - hanzi: 形形色色
    pinyin: xíngxíngsèsè
    pos: [adjective]
    glosses: [of every description]
  - hanzi: 驯
    pinyin: xùn
    pos: [verb]
    glosses: [to tame]
  - hanzi: 熏陶
    pinyin: xūntáo
    pos: [verb]
    glosses: [to influence gradually for the better]
  - hanzi: 作弊
    pinyin: zuòbì
    pos: [verb]
    glosses: [to cheat]
