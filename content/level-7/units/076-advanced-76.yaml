title: Advanced words 1876–1900
emblem: 倒
words:
  - hanzi: 倒霉
    pinyin: dǎoméi
    pos: [adjective]
    glosses: [unlucky]
  - hanzi: 共识
    pinyin: gòngshí
    pos: [noun]
    glosses: [consensus]
  - hanzi: 权限
    pinyin: quánxiàn
    pos: [noun]
    glosses: [scope of authority]
  - hanzi: 退回
    pinyin: tuìhuí
    pos: [verb]
    glosses: [to send back, to go back]
  - hanzi: 永久
    pinyin: yǒngjiǔ
    pos: [adjective]
    glosses: [permanent]
  - hanzi: 光彩
    pinyin: guāngcǎi
    pos: [noun, adjective]
    glosses: [luster, honorable]
  - hanzi: 苦难
    pinyin: kǔnàn
    pos: [noun]
    glosses: [suffering]
  - hanzi: 散布
    pinyin: sànbù
    pos: [verb]
    glosses: [to spread]
  - hanzi: 抗争
    pinyin: kàngzhēng
    pos: [verb]
    glosses: [to fight against]
  - hanzi: 扩充
    pinyin: kuòchōng
    pos: [verb]
    glosses: [to augment]
  - hanzi: 融
    pinyin: róng
    pos: [verb]
    glosses: [to melt, to blend]
  - hanzi: 遗体
    pinyin: yítǐ
    pos: [noun]
    glosses: [remains of the dead]
  - hanzi: 总和
    pinyin: zǒnghé
    pos: [noun]
    glosses: [sum]
  - hanzi: 静止
    pinyin: jìngzhǐ
    pos: [verb]
    glosses: [to be motionless]
  - hanzi: 显露
    pinyin: xiǎnlù
    pos: [verb]
    glosses: [to become visible]
  - hanzi: 幸亏
    pinyin: xìngkuī
    pos: [adverb]
    glosses: [fortunately, luckily]
  - hanzi: 信件
    pinyin: xìnjiàn
    pos: [noun]
    glosses: [letters]
  - hanzi: 捕捉
    pinyin: bǔzhuō
    pos: [verb]
    glosses: [to catch]
  - hanzi: 巷
    pinyin: xiàng
    pos: [noun]
    glosses: [alley]
  - hanzi: 命
    sense: 2
    pinyin: mìng
    pos: [verb]
    glosses: [to order, to assign]
  - hanzi: 脑海
    pinyin: nǎohǎi
    pos: [noun]
    glosses: [mind]
  - hanzi: 气派
    pinyin: qìpài
    pos: [noun, adjective]
    glosses: [imposing, grand manner]
  - hanzi: 断定
    pinyin: duàndìng
    pos: [verb]
    glosses: [to conclude]
  - hanzi: 狼狈
    pinyin: lángbèi
    pos: [adjective]
    glosses: [in a sorry state]
  - hanzi: 畜牧
    pinyin: xùmù
    pos: [noun]
    glosses: [animal husbandry]
