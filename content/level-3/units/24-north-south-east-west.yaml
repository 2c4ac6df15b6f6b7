title: North, south, east, west
emblem: 北
words:
  - hanzi: 东
    pinyin: dōng
    pos: [noun]
    glosses: [east]
    examples:
      - zh: 从这儿往东走就是公园。
        en: Go east from here and you'll reach the park.
  - hanzi: 南
    pinyin: nán
    pos: [noun]
    glosses: [south]
    examples:
      - zh: 天冷了，鸟都往南飞了。
        en: It's turned cold, and the birds have flown south.
  - hanzi: 西
    pinyin: xī
    pos: [noun]
    glosses: [west]
    examples:
      - zh: 一直向西走，就能看到那条河。
        en: Keep heading west and you'll see the river.
  - hanzi: 北
    pinyin: běi
    pos: [noun]
    glosses: [north]
    examples:
      - zh: 请问，哪边是北？
        en: Excuse me, which way is north?
  - hanzi: 北方
    pinyin: běifāng
    pos: [noun]
    glosses: [the north]
    examples:
      - zh: 北方人爱吃面条儿和饺子。
        en: Northerners love noodles and dumplings.
  - hanzi: 南方
    pinyin: nánfāng
    pos: [noun]
    glosses: [the south]
    examples:
      - zh: 南方的冬天很少下雪。
        en: It rarely snows in the south in winter.
  - hanzi: 东方
    pinyin: dōngfāng
    pos: [noun]
    glosses: [the east, the East]
    examples:
      - zh: 太阳从东方出来了。
        en: The sun has come up in the east.
  - hanzi: 西方
    pinyin: xīfāng
    pos: [noun]
    glosses: [the west, the West]
    examples:
      - zh: 很多西方|人也喜欢喝绿茶。
        en: Many Westerners like green tea too.
  - hanzi: 东北
    pinyin: dōngběi
    pos: [noun]
    glosses: [northeast]
    examples:
      - zh: 东北的冬天又冷又长{cháng}。
        en: Winters in the northeast are cold and long.
  - hanzi: 东南
    pinyin: dōngnán
    pos: [noun]
    glosses: [southeast]
    examples:
      - zh: 机场在城市的东南。
        en: The airport is southeast of the city.
  - hanzi: 西北
    pinyin: xīběi
    pos: [noun]
    glosses: [northwest]
    examples:
      - zh: 西北雨少，水果特别甜。
        en: The northwest gets little rain, and its fruit is especially sweet.
  - hanzi: 西南
    pinyin: xīnán
    pos: [noun]
    glosses: [southwest]
    examples:
      - zh: 成都在中国的西南。
        en: Chengdu is in southwest China.
  - hanzi: 世界
    pinyin: shìjiè
    pos: [noun]
    glosses: [world]
    examples:
      - zh: 我想去看看这个世界。
        en: I want to go and see the world.
  - hanzi: 国家
    pinyin: guójiā
    pos: [noun]
    glosses: [country, nation]
    measureWord: 个
    examples:
      - zh: 你去过{guo}几个国家？
        en: How many countries have you been to?
  - hanzi: 来自
    pinyin: láizì
    pos: [verb]
    glosses: [to come from]
    examples:
      - zh: 我们班的同学来自八个国家。
        en: The students in our class come from eight countries.
  - hanzi: 文化
    pinyin: wénhuà
    pos: [noun]
    glosses: [culture]
    examples:
      - zh: 中国的茶文化有几千年的历史。
        en: Chinese tea culture goes back thousands of years.
  - hanzi: 了解
    pinyin: liǎojiě
    pos: [verb]
    glosses: [to know well, to find out about, to understand]
    examples:
      - zh: 我想多了解一些中国文化。
        en: I'd like to learn more about Chinese culture.
  - hanzi: 不同
    pinyin: bù tóng
    pos: [phrase]
    glosses: [different]
    examples:
      - zh: 南方和北方的天气很不同。
        en: The weather in the south is very different from that in the north.
