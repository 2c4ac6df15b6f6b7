title: Eating and drinking
emblem: 吃
words:
  - hanzi: 吃
    pinyin: chī
    pos: [verb]
    glosses: [to eat, to take (medicine)]
    examples:
      - zh: 你想吃什么？
        en: What would you like to eat?
  - hanzi: 喝
    pinyin: hē
    pos: [verb]
    glosses: [to drink]
    examples:
      - zh: 我爸爸爱喝茶。
        en: My dad loves drinking tea.
  - hanzi: 水
    pinyin: shuǐ
    pos: [noun]
    glosses: [water]
    examples:
      - zh: 天气热，多喝水。
        en: It's hot, so drink plenty of water.
  - hanzi: 茶
    pinyin: chá
    pos: [noun]
    glosses: [tea]
    examples:
      - zh: 请喝茶。
        en: Please have some tea.
  - hanzi: 想
    pinyin: xiǎng
    pos: [verb]
    glosses: [to want to, to think, to miss, would like, to recall]
    examples:
      - zh: 我想吃饺子。
        en: I'd like to eat dumplings.
  - hanzi: 喜欢
    pinyin: xǐhuan
    pos: [verb]
    glosses: [to like]
    examples:
      - zh: 你喜欢吃中国菜吗？
        en: Do you like Chinese food?
  - hanzi: 饭
    pinyin: fàn
    pos: [noun]
    glosses: [meal, cooked rice, food]
    examples:
      - zh: 妈妈做的饭真好吃。
        en: The meals Mom makes are really delicious.
  - hanzi: 米饭
    pinyin: mǐfàn
    pos: [noun]
    glosses: [rice (cooked)]
    examples:
      - zh: 你吃米饭吗？
        en: Would you like some rice?
  - hanzi: 菜
    pinyin: cài
    pos: [noun]
    glosses: [dish (of food), vegetable]
    measureWord: 个
    examples:
      - zh: 这个菜叫什么名字？
        en: What is this dish called?
  - hanzi: 好吃
    pinyin: hǎochī
    pos: [adjective]
    glosses: [delicious, tasty]
    examples:
      - zh: 你做的包子真好吃！
        en: The buns you made are delicious!
  - hanzi: 请
    pinyin: qǐng
    pos: [verb]
    glosses: [please, to invite, to treat, to ask someone to, to hire]
    examples:
      - zh: 请坐，喝一点儿水吧。
        en: Please sit down and have some water.
  - hanzi: 面条儿
    pinyin: miàntiáor
    pos: [noun]
    glosses: [noodles]
    examples:
      - zh: 我中午想吃面条儿。
        en: I feel like noodles for lunch.
  - hanzi: 饺子
    pinyin: jiǎozi
    pos: [noun]
    glosses: [dumpling]
    measureWord: 个
    examples:
      - zh: 我们一|家|人都爱吃饺子。
        en: Our whole family loves dumplings.
  - hanzi: 包子
    pinyin: bāozi
    pos: [noun]
    glosses: [steamed stuffed bun]
    measureWord: 个
    examples:
      - zh: 包子两块钱一个。
        en: Steamed buns are two yuan each.
  - hanzi: 面包
    pinyin: miànbāo
    pos: [noun]
    glosses: [bread]
    measureWord: 个
    examples:
      - zh: 我早上吃面包，喝牛奶。
        en: I have bread and milk in the morning.
  - hanzi: 鸡蛋
    pinyin: jīdàn
    pos: [noun]
    glosses: [egg]
    measureWord: 个
    examples:
      - zh: 家里没有鸡蛋了。
        en: We're out of eggs at home.
  - hanzi: 牛奶
    pinyin: niúnǎi
    pos: [noun]
    glosses: [milk]
    examples:
      - zh: 我的猫喜欢喝牛奶。
        en: My cat likes drinking milk.
  - hanzi: 水果
    pinyin: shuǐguǒ
    pos: [noun]
    glosses: [fruit]
    examples:
      - zh: 你喜欢吃什么水果？
        en: What fruit do you like?
  - hanzi: 苹果
    pinyin: píngguǒ
    pos: [noun]
    glosses: [apple]
    measureWord: 个
    examples:
      - zh: 这个苹果真大！
        en: This apple is so big!
  - hanzi: 一点儿
    pinyin: yìdiǎnr
    pos: [quantity]
    glosses: [a little, a bit of, slightly (after an adjective), at all (before a negative)]
    examples:
      - zh: 你再吃一点儿吧。
        en: Have a little more.
  - hanzi: 杯子
    pinyin: bēizi
    pos: [noun]
    glosses: [cup, glass]
    measureWord: 个
    examples:
      - zh: 杯子里没有水了。
        en: There's no water left in the cup.
  - hanzi: 饭店
    pinyin: fàndiàn
    pos: [noun]
    glosses: [restaurant, hotel]
    measureWord: 家
    examples:
      - zh: 今天我们去饭店吃吧。
        en: Let's eat at a restaurant today.
