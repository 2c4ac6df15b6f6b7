title: Advanced words 1201–1225
emblem: 指
words:
  - hanzi: 指令
    pinyin: zhǐlìng
    pos: [verb, noun]
    glosses: [instruction, to order]
  - hanzi: 来访
    pinyin: láifǎng
    pos: [verb]
    glosses: [to come to visit]
  - hanzi: 半导体
    pinyin: bàndǎotǐ
    pos: [noun]
    glosses: [semiconductor]
  - hanzi: 清除
    pinyin: qīngchú
    pos: [verb]
    glosses: [to clear away]
  - hanzi: 长征
    pinyin: chángzhēng
    pos: [verb, noun]
    glosses: [to go on a long expedition, the Long March]
  - hanzi: 拓展
    pinyin: tuòzhǎn
    pos: [verb]
    glosses: [to expand]
  - hanzi: 同等
    pinyin: tóngděng
    pos: [adjective]
    glosses: [equal]
  - hanzi: 挽救
    pinyin: wǎnjiù
    pos: [verb]
    glosses: [to save]
  - hanzi: 雪山
    pinyin: xuěshān
    pos: [noun]
    glosses: [snowy mountain]
  - hanzi: 一心
    pinyin: yìxīn
    pos: [adverb, adjective]
    glosses: [wholeheartedly, of one mind]
  - hanzi: 迟疑
    pinyin: chíyí
    pos: [adjective]
    glosses: [hesitant]
  - hanzi: 定向
    pinyin: dìngxiàng
    pos: [verb]
    glosses: [to orient, to target]
  - hanzi: 势必
    pinyin: shìbì
    pos: [adverb]
    glosses: [bound to]
  - hanzi: 出动
    pinyin: chūdòng
    pos: [verb]
    glosses: [to dispatch, to set out]
  - hanzi: 反倒
    pinyin: fǎndào
    pos: [adverb]
    glosses: [on the contrary]
  - hanzi: 海湾
    pinyin: hǎiwān
    pos: [noun]
    glosses: [bay, gulf]
  - hanzi: 搅
    pinyin: jiǎo
    pos: [verb]
    glosses: [to stir, to disturb]
  - hanzi: 丸
    pinyin: wán
    pos: [noun, measure word]
    glosses: [pill, (measure word for pills)]
  - hanzi: 瞄准
    pinyin: miáozhǔn
    pos: [verb]
    glosses: [to take aim]
  - hanzi: 启用
    pinyin: qǐyòng
    pos: [verb]
    glosses: [to put into use]
  - hanzi: 抵御
    pinyin: dǐyù
    pos: [verb]
    glosses: [to ward off]
  - hanzi: 缓和
    pinyin: huǎnhé
    pos: [adjective, verb]
    glosses: [to ease, mild]
  - hanzi: 急于
    pinyin: jíyú
    pos: [verb]
    glosses: [to be impatient to]
  - hanzi: 扛
    pinyin: káng
    pos: [verb]
    glosses: [to carry on the shoulder]
  - hanzi: 拳头
    pinyin: quántóu
    pos: [noun]
    glosses: [fist]
