title: Advanced words 4826–4850
emblem: 沉
words:
  - hanzi: 沉迷
    pinyin: chénmí
    pos: [verb]
    glosses: [to be addicted to]
  - hanzi: 刺眼
    pinyin: cìyǎn
    pos: [adjective]
    glosses: [glaring]
  - hanzi: 股民
    pinyin: gǔmín
    pos: [noun]
    glosses: [individual stock investor]
  - hanzi: 划算
    pinyin: huásuàn
    pos: [verb, adjective]
    glosses: [good value, to calculate]
  - hanzi: 家政
    pinyin: jiāzhèng
    pos: [noun]
    glosses: [housekeeping]
  - hanzi: 居高不下
    pinyin: jūgāo bú xià
    pos: [phrase]
    glosses: [to remain high]
  - hanzi: 累赘
    pinyin: léizhui
    pos: [adjective, verb, noun]
    glosses: [burden, cumbersome, to encumber]
  - hanzi: 飘浮
    pinyin: piāofú
    pos: [verb]
    glosses: [to float in the air]
  - hanzi: 无家可归
    pinyin: wújiā-kěguī
    pos: [phrase]
    glosses: [homeless]
  - hanzi: 遭殃
    pinyin: zāoyāng
    pos: [verb]
    glosses: [to suffer disaster]
  - hanzi: 直视
    pinyin: zhíshì
    pos: [verb]
    glosses: [to look straight at]
  - hanzi: 不亦乐乎
    pinyin: búyìlèhū
    pos: [phrase]
    glosses: [extremely, with great delight]
  - hanzi: 彻夜
    pinyin: chèyè
    pos: [adverb]
    glosses: [all night]
  - hanzi: 穿着
    pinyin: chuānzhuó
    pos: [noun]
    glosses: [attire]
  - hanzi: 出厂
    pinyin: chūchǎng
    pos: [verb]
    glosses: [to leave the factory]
  - hanzi: 出神
    pinyin: chūshén
    pos: [verb]
    glosses: [to be lost in a trance]
  - hanzi: 噩耗
    pinyin: èhào
    pos: [noun]
    glosses: [news of a death]
  - hanzi: 耳目一新
    pinyin: ěrmù-yìxīn
    pos: [phrase]
    glosses: [to find refreshingly new]
  - hanzi: 难处
    pinyin: nánchù
    pos: [noun]
    glosses: [difficulty]
  - hanzi: 能人
    pinyin: néngrén
    pos: [noun]
    glosses: [capable person]
  - hanzi: 入场券
    pinyin: rùchǎngquàn
    pos: [noun]
    glosses: [admission ticket]
  - hanzi: 实话实说
    pinyin: shíhuà-shíshuō
    pos: [phrase]
    glosses: [to tell it like it is]
  - hanzi: 受惊
    pinyin: shòujīng
    pos: [verb]
    glosses: [to be startled]
  - hanzi: 毯子
    pinyin: tǎnzi
    pos: [noun]
    glosses: [blanket]
  - hanzi: 香油
    pinyin: xiāngyóu
    pos: [noun]
    glosses: [sesame oil]
