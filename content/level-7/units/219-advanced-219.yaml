title: Advanced words 5451–5475
emblem: 作
words:
  - hanzi: 作料
    pinyin: zuòliao
    pos: [noun]
    glosses: [seasoning]
  - hanzi: 风餐露宿
    pinyin: fēngcān-lùsù
    pos: [phrase]
    glosses: [to endure the hardships of travel]
  - hanzi: 风和日丽
    pinyin: fēnghé-rìlì
    pos: [phrase]
    glosses: [sunny with a gentle breeze]
  - hanzi: 娇气
    pinyin: jiāoqì
    pos: [adjective]
    glosses: [delicate and pampered]
  - hanzi: 拧
    pinyin: níng
    pos: [verb]
    glosses: [to wring, to pinch]
  - hanzi: 拧
    pinyin: nǐng
    pos: [verb]
    glosses: [to screw, to twist]
  - hanzi: 势不可当
    pinyin: shìbùkědāng
    pos: [phrase]
    glosses: [unstoppable]
  - hanzi: 引经据典
    pinyin: yǐnjīng-jùdiǎn
    pos: [phrase]
    glosses: [to quote the classics]
  - hanzi: 不翼而飞
    pinyin: búyì'érfēi
    pos: [phrase]
    glosses: [to vanish into thin air]
  - hanzi: 画蛇添足
    pinyin: huàshé-tiānzú
    pos: [phrase]
    glosses: [to spoil by overdoing]
  - hanzi: 争分夺秒
    pinyin: zhēngfēn-duómiǎo
    pos: [phrase]
    glosses: [to race against time]
  - hanzi: 走过场
    pinyin: zǒu guòchǎng
    pos: [phrase]
    glosses: [to go through the motions]
  - hanzi: 钻空子
    pinyin: zuān kòngzi
    pos: [phrase]
    glosses: [to exploit a loophole]
  - hanzi: 怠工
    pinyin: dàigōng
    pos: [verb]
    glosses: [to slow down work on purpose]
  - hanzi: 瑞雪
    pinyin: ruìxuě
    pos: [noun]
    glosses: [timely snow]
  - hanzi: 众志成城
    pinyin: zhòngzhì-chéngchéng
    pos: [phrase]
    glosses: [unity is strength]
  - hanzi: 成家立业
    pinyin: chéngjiā-lìyè
    pos: [phrase]
    glosses: [to start a family and a career]
  - hanzi: 损人利己
    pinyin: sǔnrén-lìjǐ
    pos: [phrase]
    glosses: [to benefit at others' expense]
  - hanzi: 追悼
    pinyin: zhuīdào
    pos: [verb]
    glosses: [to mourn the dead]
  - hanzi: 风雨无阻
    pinyin: fēngyǔ-wúzǔ
    pos: [phrase]
    glosses: [rain or shine]
  - hanzi: 鹤立鸡群
    pinyin: hèlìjīqún
    pos: [phrase]
    glosses: [to stand out from the crowd]
  - hanzi: 豁出去
    pinyin: huōchuqu
    pos: [verb]
    glosses: [to risk everything]
  - hanzi: 居安思危
    pinyin: jū'ān-sīwēi
    pos: [phrase]
    glosses: [to prepare for danger in good times]
  - hanzi: 前赴后继
    pinyin: qiánfù-hòujì
    pos: [phrase]
    glosses: [to press on as others fall]
  - hanzi: 如痴如醉
    pinyin: rúchī-rúzuì
    pos: [phrase]
    glosses: [enthralled]
