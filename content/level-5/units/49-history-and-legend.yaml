title: History and legend
emblem: 古
words:
  - hanzi: 古代
    pinyin: gǔdài
    pos: [noun]
    glosses: [ancient times]
    examples:
      - zh: 在古代，人们用毛笔写字。
        en: In ancient times people wrote with brushes.
  - hanzi: 古老
    pinyin: gǔlǎo
    pos: [adjective]
    glosses: [ancient, age-old, old]
    examples:
      - zh: 这座古老的桥有八百年历史。
        en: This ancient bridge is eight hundred years old.
  - hanzi: 古
    pinyin: gǔ
    pos: [adjective]
    glosses: [ancient]
    examples:
      - zh: 西安是一座有名的古城。
        en: Xi'an is a famous ancient city.
  - hanzi: 悠久
    pinyin: yōujiǔ
    pos: [adjective]
    glosses: [long (of history), age-old]
    examples:
      - zh: 中国的茶文化历史悠久。
        en: Chinese tea culture has a long history.
  - hanzi: 传说
    pinyin: chuánshuō
    pos: [verb, noun]
    glosses: [legend, it is said]
    examples:
      - zh: 关于这个湖，有一个美丽的传说。
        en: There is a beautiful legend about this lake.
  - hanzi: 神话
    pinyin: shénhuà
    pos: [noun]
    glosses: [myth]
    measureWord: 个
    examples:
      - zh: 很多神话都和月亮有关。
        en: Many myths have to do with the moon.
  - hanzi: 从前
    pinyin: cóngqián
    pos: [noun]
    glosses: [in the past, once upon a time]
    examples:
      - zh: 从前，山|下住着一位老人。
        en: Once upon a time, an old man lived at the foot of a mountain.
  - hanzi: 流传
    pinyin: liúchuán
    pos: [verb]
    glosses: [to be handed down, to circulate]
    examples:
      - zh: 这个故事流传了上千年。
        en: This story has been handed down for over a thousand years.
  - hanzi: 记载
    pinyin: jìzǎi
    pos: [verb]
    glosses: [to record (in historical writing)]
    examples:
      - zh: 这本古书记载了那次地震。
        en: This ancient book records that earthquake.
  - hanzi: 时代
    pinyin: shídài
    pos: [noun]
    glosses: [era, age]
    measureWord: 个
    examples:
      - zh: 我们生活在网络时代。
        en: We live in the internet age.
  - hanzi: 年代
    pinyin: niándài
    pos: [noun]
    glosses: [decade, era]
    examples:
      - zh: 这座楼是八十年代建的。
        en: This building was built in the eighties.
  - hanzi: 近代
    pinyin: jìndài
    pos: [noun]
    glosses: ["modern times (in China, about 1840 to 1919)"]
    examples:
      - zh: 他专门研究中国近代历史。
        en: He specializes in modern Chinese history.
  - hanzi: 现代
    pinyin: xiàndài
    pos: [noun, adjective]
    glosses: [modern, modern times]
    examples:
      - zh: 我看不懂现代艺术。
        en: I don't understand modern art.
  - hanzi: 时期
    pinyin: shíqī
    pos: [noun]
    glosses: [period (of time)]
    measureWord: 个
    examples:
      - zh: 那是我人生中最困难的时期。
        en: That was the hardest period of my life.
  - hanzi: 久远
    pinyin: jiǔyuǎn
    pos: [adjective]
    glosses: [long ago, remote in time]
    examples:
      - zh: 年代太久远，字已经看不清楚了。
        en: It is so old that the writing is no longer legible.
  - hanzi: 神秘
    pinyin: shénmì
    pos: [adjective]
    glosses: [mysterious, mystery]
    examples:
      - zh: 我收到了一份神秘的礼物。
        en: I received a mysterious gift.
  - hanzi: 伟大
    pinyin: wěidà
    pos: [adjective]
    glosses: [great (worthy of admiration)]
    examples:
      - zh: 他是一位伟大的诗人。
        en: He was a great poet.
  - hanzi: 智慧
    pinyin: zhìhuì
    pos: [noun]
    glosses: [wisdom]
    examples:
      - zh: 这些老故事里充满了智慧。
        en: These old stories are full of wisdom.
  - hanzi: 纪念
    pinyin: jìniàn
    pos: [verb, noun]
    glosses: [to commemorate, memento, souvenir]
    examples:
      - zh: 人们建了这座桥来纪念他。
        en: People built this bridge to commemorate him.
  - hanzi: 保留
    pinyin: bǎoliú
    pos: [verb]
    glosses: [to retain, to reserve, to keep]
    examples:
      - zh: 这条街还保留着一百年前的样子。
        en: This street still looks as it did a century ago.
  - hanzi: 称为
    pinyin: chēngwéi
    pos: [verb]
    glosses: [to be called, to be known as]
    examples:
      - zh: 黄河被称为中国的母亲河。
        en: The Yellow River is known as China's mother river.
  - hanzi: 中华
    pinyin: Zhōnghuá
    pos: [noun]
    glosses: [China, Chinese (in cultural contexts)]
    examples:
      - zh: 书法是中华文化的一部分。
        en: Calligraphy is part of Chinese culture.
  - hanzi: 中华民族
    pinyin: Zhōnghuá Mínzú
    pos: [phrase]
    glosses: [the Chinese nation]
    examples:
      - zh: 龙是中华民族的象征。
        en: The dragon is a symbol of the Chinese nation.
  - hanzi: 深远
    pinyin: shēnyuǎn
    pos: [adjective]
    glosses: [far-reaching]
    examples:
      - zh: 纸的发明产生了深远的影响。
        en: The invention of paper had a far-reaching impact.
  - hanzi: 敌人
    pinyin: dírén
    pos: [noun]
    glosses: [enemy]
    examples:
      - zh: 我们是对手，但不是敌人。
        en: We are rivals, but not enemies.
