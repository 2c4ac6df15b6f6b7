title: Advanced words 4451–4475
emblem: 挑
words:
  - hanzi: 挑拨
    pinyin: tiǎobō
    pos: [verb]
    glosses: [to sow discord]
  - hanzi: 五花八门
    pinyin: wǔhuā-bāmén
    pos: [phrase]
    glosses: [of all kinds]
  - hanzi: 显眼
    pinyin: xiǎnyǎn
    pos: [adjective]
    glosses: [conspicuous]
  - hanzi: 胸有成竹
    pinyin: xiōngyǒuchéngzhú
    pos: [phrase]
    glosses: [to have a plan ready]
  - hanzi: 蒙
    pinyin: méng
    pos: [verb]
    glosses: [to cover, to receive]
  - hanzi: 蒙
    pinyin: mēng
    pos: [verb]
    glosses: [to deceive, to guess wildly]
  - hanzi: 把关
    pinyin: bǎguān
    pos: [verb]
    glosses: [to check against standards]
  - hanzi: 不得而知
    pinyin: bùdé'érzhī
    pos: [phrase]
    glosses: [to have no way of knowing]
  - hanzi: 不正之风
    pinyin: búzhèngzhīfēng
    pos: [phrase]
    glosses: [corrupt practices]
  - hanzi: 沉甸甸
    pinyin: chéndiàndiàn
    pos: [adjective]
    glosses: [heavy]
  - hanzi: 东道主
    pinyin: dōngdàozhǔ
    pos: [noun]
    glosses: [host]
  - hanzi: 骨气
    pinyin: gǔqì
    pos: [noun]
    glosses: [moral backbone]
  - hanzi: 交集
    pinyin: jiāojí
    pos: [verb]
    glosses: [to be mixed (of feelings), to overlap]
  - hanzi: 接二连三
    pinyin: jiē'èr-liánsān
    pos: [phrase]
    glosses: [one after another]
  - hanzi: 受害
    pinyin: shòuhài
    pos: [verb]
    glosses: [to be harmed]
  - hanzi: 卸任
    pinyin: xièrèn
    pos: [verb]
    glosses: [to leave office]
  - hanzi: 兴奋剂
    pinyin: xīngfènjì
    pos: [noun]
    glosses: [stimulant, performance-enhancing drug]
  - hanzi: 靶子
    pinyin: bǎzi
    pos: [noun]
    glosses: [target]
  - hanzi: 供不应求
    pinyin: gōngbúyìngqiú
    pos: [phrase]
    glosses: [supply falls short of demand]
  - hanzi: 混浊
    pinyin: hùnzhuó
    pos: [adjective]
    glosses: [murky]
  - hanzi: 忙乱
    pinyin: mángluàn
    pos: [adjective]
    glosses: [hectic]
  - hanzi: 酿造
    pinyin: niàngzào
    pos: [verb]
    glosses: [to brew]
  - hanzi: 殴打
    pinyin: ōudǎ
    pos: [verb]
    glosses: [to beat up]
  - hanzi: 盛情
    pinyin: shèngqíng
    pos: [noun]
    glosses: [great hospitality]
  - hanzi: 着落
    pinyin: zhuóluò
    pos: [noun]
    glosses: [whereabouts, assured source]
