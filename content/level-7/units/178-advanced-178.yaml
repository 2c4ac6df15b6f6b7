title: Advanced words 4426–4450
emblem: 黏
words:
  - hanzi: 黏
    pinyin: nián
    pos: [adjective]
    glosses: [sticky]
  - hanzi: 深奥
    pinyin: shēn'ào
    pos: [adjective]
    glosses: [abstruse]
  - hanzi: 顺畅
    pinyin: shùnchàng
    pos: [adjective]
    glosses: [smooth]
  - hanzi: 幸存
    pinyin: xìngcún
    pos: [verb]
    glosses: [to survive]
  - hanzi: 屹立
    pinyin: yìlì
    pos: [verb]
    glosses: [to stand firm]
  - hanzi: 游船
    pinyin: yóuchuán
    pos: [noun]
    glosses: [pleasure boat]
  - hanzi: 爪子
    pinyin: zhuǎzi
    pos: [noun]
    glosses: [claw, paw]
  - hanzi: 便携式
    pinyin: biànxiéshì
    pos: [adjective]
    glosses: [portable]
  - hanzi: 残缺
    pinyin: cánquē
    pos: [verb]
    glosses: [to be incomplete]
  - hanzi: 豁达
    pinyin: huòdá
    pos: [adjective]
    glosses: [open-minded]
  - hanzi: 急于求成
    pinyin: jíyú-qiúchéng
    pos: [phrase]
    glosses: [impatient for success]
  - hanzi: 切忌
    pinyin: qièjì
    pos: [verb]
    glosses: [to avoid at all costs]
  - hanzi: 柿子
    pinyin: shìzi
    pos: [noun]
    glosses: [persimmon]
  - hanzi: 随处可见
    pinyin: suíchù kě jiàn
    pos: [phrase]
    glosses: [to be seen everywhere]
  - hanzi: 琐碎
    pinyin: suǒsuì
    pos: [adjective]
    glosses: [trivial]
  - hanzi: 通畅
    pinyin: tōngchàng
    pos: [adjective]
    glosses: [unobstructed]
  - hanzi: 虚幻
    pinyin: xūhuàn
    pos: [adjective]
    glosses: [illusory]
  - hanzi: 包容
    pinyin: bāoróng
    pos: [verb]
    glosses: [to be tolerant of, to contain]
  - hanzi: 长效
    pinyin: chángxiào
    pos: [noun, adjective]
    glosses: [lasting effect, long-acting]
  - hanzi: 愁眉苦脸
    pinyin: chóuméi-kǔliǎn
    pos: [phrase]
    glosses: [to look miserable]
  - hanzi: 存货
    pinyin: cúnhuò
    pos: [verb, noun]
    glosses: [to stock goods, inventory]
  - hanzi: 火腿
    pinyin: huǒtuǐ
    pos: [noun]
    glosses: [ham]
  - hanzi: 家用
    pinyin: jiāyòng
    pos: [noun, adjective]
    glosses: [household, family expenses]
  - hanzi: 聘任
    pinyin: pìnrèn
    pos: [verb]
    glosses: [to appoint]
  - hanzi: 起程
    pinyin: qǐchéng
    pos: [verb]
    glosses: [to start a trip]
