title: Advanced words 2326–2350
emblem: 柴
words:
  - hanzi: 柴油
    pinyin: cháiyóu
    pos: [noun]
    glosses: [diesel]
  - hanzi: 呼啸
    pinyin: hūxiào
    pos: [verb]
    glosses: [to howl, to whistle]
  - hanzi: 乞丐
    pinyin: qǐgài
    pos: [noun]
    glosses: [beggar]
  - hanzi: 去处
    pinyin: qùchù
    pos: [noun]
    glosses: [place to go]
  - hanzi: 统筹
    pinyin: tǒngchóu
    pos: [verb]
    glosses: [to plan as a whole]
  - hanzi: 闲话
    pinyin: xiánhuà
    pos: [noun, verb]
    glosses: [gossip, to chat about]
  - hanzi: 幢
    pinyin: zhuàng
    pos: [measure word]
    glosses: [(measure word for buildings)]
  - hanzi: 骚扰
    pinyin: sāorǎo
    pos: [verb]
    glosses: [to harass, harassment]
  - hanzi: 乡亲
    pinyin: xiāngqīn
    pos: [noun]
    glosses: [fellow villager]
  - hanzi: 扎实
    pinyin: zhāshi
    pos: [adjective]
    glosses: [solid]
  - hanzi: 喘息
    pinyin: chuǎnxī
    pos: [verb]
    glosses: [to gasp for breath, to take a breather]
  - hanzi: 顾及
    pinyin: gùjí
    pos: [verb]
    glosses: [to take into account]
  - hanzi: 试探
    pinyin: shìtan
    pos: [verb]
    glosses: [to sound out]
  - hanzi: 无知
    pinyin: wúzhī
    pos: [adjective]
    glosses: [ignorant]
  - hanzi: 中性
    pinyin: zhōngxìng
    pos: [noun, adjective]
    glosses: [neutral, neutrality]
  - hanzi: 艰巨
    pinyin: jiānjù
    pos: [adjective]
    glosses: [arduous]
  - hanzi: 看守
    pinyin: kānshǒu
    pos: [verb]
    glosses: [to guard]
  - hanzi: 流向
    pinyin: liúxiàng
    pos: [noun]
    glosses: [direction of flow]
  - hanzi: 一概
    pinyin: yígài
    pos: [adverb]
    glosses: [without exception]
  - hanzi: 郁闷
    pinyin: yùmèn
    pos: [adjective]
    glosses: [gloomy]
  - hanzi: 酝酿
    pinyin: yùnniàng
    pos: [verb]
    glosses: [to be brewing, to deliberate]
  - hanzi: 折合
    pinyin: zhéhé
    pos: [verb]
    glosses: [to be equivalent to]
  - hanzi: 忠实
    pinyin: zhōngshí
    pos: [adjective, verb]
    glosses: [faithful, to be true to]
  - hanzi: 教科书
    pinyin: jiàokēshū
    pos: [noun]
    glosses: [textbook]
  - hanzi: 尽早
    pinyin: jǐnzǎo
    pos: [adverb]
    glosses: [as early as possible]
