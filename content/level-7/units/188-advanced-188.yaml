title: Advanced words 4676–4700
emblem: 拜
words:
  - hanzi: 拜托
    pinyin: bàituō
    pos: [verb]
    glosses: [to ask a favor of, please]
  - hanzi: 秉承
    pinyin: bǐngchéng
    pos: [verb]
    glosses: [to follow a tradition or order]
  - hanzi: 纯朴
    pinyin: chúnpǔ
    pos: [adjective]
    glosses: [pure and simple]
  - hanzi: 开庭
    pinyin: kāitíng
    pos: [verb]
    glosses: [to open a court session]
  - hanzi: 寥寥无几
    pinyin: liáoliáo-wújǐ
    pos: [phrase]
    glosses: [very few]
  - hanzi: 碰巧
    pinyin: pèngqiǎo
    pos: [adverb]
    glosses: [by chance, to happen to]
  - hanzi: 生硬
    pinyin: shēngyìng
    pos: [adjective]
    glosses: [stiff, brusque]
  - hanzi: 深入人心
    pinyin: shēnrù-rénxīn
    pos: [phrase]
    glosses: [to take root in people's minds]
  - hanzi: 杨树
    pinyin: yángshù
    pos: [noun]
    glosses: [poplar]
  - hanzi: 橱窗
    pinyin: chúchuāng
    pos: [noun]
    glosses: [display window]
  - hanzi: 返还
    pinyin: fǎnhuán
    pos: [verb]
    glosses: [to give back]
  - hanzi: 抑郁症
    pinyin: yìyùzhèng
    pos: [noun]
    glosses: [clinical depression]
  - hanzi: 包庇
    pinyin: bāobì
    pos: [verb]
    glosses: [to shield a wrongdoer]
  - hanzi: 飙升
    pinyin: biāoshēng
    pos: [verb]
    glosses: [to soar]
  - hanzi: 痴迷
    pinyin: chīmí
    pos: [verb]
    glosses: [to be obsessed]
  - hanzi: 交响乐
    pinyin: jiāoxiǎngyuè
    pos: [noun]
    glosses: [symphony]
  - hanzi: 日新月异
    pinyin: rìxīn-yuèyì
    pos: [phrase]
    glosses: [to change rapidly]
  - hanzi: 申办
    pinyin: shēnbàn
    pos: [verb]
    glosses: [to bid to host]
  - hanzi: 探求
    pinyin: tànqiú
    pos: [verb]
    glosses: [to search for]
  - hanzi: 同伙
    pinyin: tónghuǒ
    traditional: 同夥
    pos: [verb, noun]
    glosses: [accomplice, to band together]
  - hanzi: 徒劳
    pinyin: túláo
    pos: [verb]
    glosses: [to labor in vain]
  - hanzi: 新潮
    pinyin: xīncháo
    pos: [noun, adjective]
    glosses: [trendy, new trend]
  - hanzi: 阴历
    pinyin: yīnlì
    pos: [noun]
    glosses: [lunar calendar]
  - hanzi: 专辑
    pinyin: zhuānjí
    pos: [noun]
    glosses: [album]
  - hanzi: 卑微
    pinyin: bēiwēi
    pos: [adjective]
    glosses: [lowly]
