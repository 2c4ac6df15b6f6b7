title: Advanced words 5551–5575
emblem: 大
words:
  - hanzi: 大意
    pinyin: dàyì
    pos: [noun]
    glosses: [gist]
  - hanzi: 别具匠心
    pinyin: biéjù-jiàngxīn
    pos: [phrase]
    glosses: [showing great originality]
  - hanzi: 锡纸
    pinyin: xīzhǐ
    pos: [noun]
    glosses: [tinfoil, aluminum foil]
  - hanzi: 易拉罐
    pinyin: yìlāguàn
    pos: [noun]
    glosses: [pull-tab can, soda can]
  - hanzi: 冰棍儿
    pinyin: bīnggùnr
    pos: [noun]
    glosses: [ice pop, popsicle]
  - hanzi: 此致
    pinyin: cǐzhì
    pos: [verb]
    glosses: [(formula that closes a letter)]
  - hanzi: 汉服
    pinyin: Hànfú
    pos: [noun]
    glosses: [traditional Han clothing]
  - hanzi: 啦啦队
    pinyin: lālāduì
    pos: [noun]
    glosses: [cheerleading squad]
  - hanzi: 揠苗助长
    pinyin: yàmiáo-zhùzhǎng
    pos: [phrase]
    glosses: [to spoil things by rushing them]
  - hanzi: 便饭
    pinyin: biànfàn
    pos: [noun]
    glosses: [simple meal]
  - hanzi: 丢三落四
    pinyin: diūsān-làsì
    pos: [phrase]
    glosses: [scatterbrained]
  - hanzi: 划得来
    pinyin: huádelái
    pos: [adjective]
    glosses: [worth it]
  - hanzi: 廉正
    pinyin: liánzhèng
    pos: [adjective]
    glosses: [honest and upright]
  - hanzi: 离谱儿
    pinyin: lípǔr
    pos: [adjective]
    glosses: [way out of line]
  - hanzi: 心想事成
    pinyin: xīnxiǎng-shìchéng
    pos: [phrase]
    glosses: [may all your wishes come true]
  - hanzi: 得意扬扬
    pinyin: déyì-yángyáng
    pos: [phrase]
    glosses: [triumphant]
  - hanzi: 粉丝
    sense: 1
    pinyin: fěnsī
    pos: [noun]
    glosses: [glass noodles]
  - hanzi: 粉丝
    sense: 2
    pinyin: fěnsī
    pos: [noun]
    glosses: [fan, admirer]
  - hanzi: 后备箱
    pinyin: hòubèixiāng
    pos: [noun]
    glosses: [car trunk, trunk]
  - hanzi: 卤味
    pinyin: lǔwèi
    pos: [noun]
    glosses: [food braised in spiced sauce]
  - hanzi: 水滴石穿
    pinyin: shuǐdī-shíchuān
    pos: [phrase]
    glosses: [persistence pays off]
  - hanzi: 冰山一角
    pinyin: bīngshān-yìjiǎo
    pos: [phrase]
    glosses: [tip of the iceberg]
  - hanzi: 不耻下问
    pinyin: bùchǐ-xiàwèn
    pos: [phrase]
    glosses: [not too proud to ask one's juniors]
  - hanzi: 垫底
    pinyin: diàndǐ
    pos: [verb]
    glosses: [to come last]
  - hanzi: 划不来
    pinyin: huábulái
    pos: [adjective]
    glosses: [not worth it]
