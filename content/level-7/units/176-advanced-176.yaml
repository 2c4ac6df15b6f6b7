title: Advanced words 4376–4400
emblem: 喧
words:
  - hanzi: 喧闹
    pinyin: xuānnào
    pos: [adjective, verb]
    glosses: [noisy and bustling, to make noise]
  - hanzi: 勾勒
    pinyin: gōulè
    pos: [verb]
    glosses: [to sketch]
  - hanzi: 活该
    pinyin: huógāi
    pos: [verb]
    glosses: [to serve someone right, serves you right]
  - hanzi: 讥笑
    pinyin: jīxiào
    pos: [verb]
    glosses: [to ridicule]
  - hanzi: 苗条
    pinyin: miáotiao
    pos: [adjective]
    glosses: [slim]
  - hanzi: 沙龙
    pinyin: shālóng
    pos: [noun]
    glosses: [salon]
  - hanzi: 时段
    pinyin: shíduàn
    pos: [noun]
    glosses: [time slot]
  - hanzi: 引擎
    pinyin: yǐnqíng
    pos: [noun]
    glosses: [engine]
  - hanzi: 扎根
    pinyin: zhāgēn
    pos: [verb]
    glosses: [to take root]
  - hanzi: 弊病
    pinyin: bìbìng
    pos: [noun]
    glosses: [drawback, malady]
  - hanzi: 当心
    pinyin: dāngxīn
    pos: [verb]
    glosses: [to watch out]
  - hanzi: 沏
    pinyin: qī
    pos: [verb]
    glosses: [to brew (tea)]
  - hanzi: 顺差
    pinyin: shùnchā
    pos: [noun]
    glosses: [trade surplus]
  - hanzi: 同仁
    pinyin: tóngrén
    pos: [noun]
    glosses: [colleague]
  - hanzi: 物色
    pinyin: wùsè
    pos: [verb]
    glosses: [to scout for]
  - hanzi: 预赛
    pinyin: yùsài
    pos: [verb, noun]
    glosses: [preliminary round, to compete in heats]
  - hanzi: 志向
    pinyin: zhìxiàng
    pos: [noun]
    glosses: [ambition]
  - hanzi: 高傲
    pinyin: gāo'ào
    pos: [adjective]
    glosses: [haughty]
  - hanzi: 功利
    pinyin: gōnglì
    pos: [noun]
    glosses: [material gain]
  - hanzi: 激增
    pinyin: jīzēng
    pos: [verb]
    glosses: [to increase sharply]
  - hanzi: 实况
    pinyin: shíkuàng
    pos: [noun]
    glosses: [live event]
  - hanzi: 一无所有
    pinyin: yìwúsuǒyǒu
    pos: [phrase]
    glosses: [to own nothing]
  - hanzi: 遇险
    pinyin: yùxiǎn
    pos: [verb]
    glosses: [to meet with danger]
  - hanzi: 暗地里
    pinyin: àndìlǐ
    pos: [noun]
    glosses: [in secret]
  - hanzi: 口令
    pinyin: kǒulìng
    pos: [noun]
    glosses: [password, word of command]
