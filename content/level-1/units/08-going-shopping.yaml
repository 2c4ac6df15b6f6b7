title: Going shopping
emblem: 买
words:
  - hanzi: 买
    pinyin: mǎi
    pos: [verb]
    glosses: [to buy]
    examples:
      - zh: 我想买一些水果。
        en: I'd like to buy some fruit.
  - hanzi: 钱
    pinyin: qián
    pos: [noun]
    glosses: [money]
    examples:
      - zh: 这个杯子多少钱？
        en: How much is this cup?
  - hanzi: 块
    pinyin: kuài
    pos: [measure word]
    glosses: [yuan (spoken), piece, '(measure word for lumps, plots and watches)']
    examples:
      - zh: 这本书二十块。
        en: This book is twenty yuan.
  - hanzi: 要
    pinyin: yào
    pos: [verb]
    glosses: [to want, to need to, to be going to, must, to ask for, to take (time or money)]
    examples:
      - zh: 我要两个包子，谢谢。
        en: I'd like two steamed buns, please.
  - hanzi: 这个
    pinyin: zhège
    pos: [pronoun]
    glosses: [this one, this]
    examples:
      - zh: 我喜欢这个，多少钱？
        en: I like this one. How much is it?
  - hanzi: 那个
    pinyin: nàge
    pos: [pronoun]
    glosses: [that one, that]
    examples:
      - zh: 那个太小了。
        en: That one is too small.
  - hanzi: 哪个
    pinyin: nǎge
    pos: [pronoun]
    glosses: [which one]
    examples:
      - zh: 你想买哪个？
        en: Which one do you want to buy?
  - hanzi: 太
    pinyin: tài
    pos: [adverb]
    glosses: [too, extremely, so, very (after a negative)]
    examples:
      - zh: 太好了，谢谢你！
        en: That's great. Thank you!
  - hanzi: 贵
    pinyin: guì
    pos: [adjective]
    glosses: [expensive, your (polite), valuable]
    examples:
      - zh: 这个手机太贵了。
        en: This phone is too expensive.
  - hanzi: 便宜
    pinyin: piányi
    pos: [adjective]
    glosses: [cheap, inexpensive]
    examples:
      - zh: 今天的苹果很便宜。
        en: Apples are cheap today.
  - hanzi: 大
    pinyin: dà
    pos: [adjective]
    glosses: [big, large, old (in age), heavy (of rain or wind), loud]
    examples:
      - zh: 有大一点儿的吗？
        en: Do you have a bigger one?
  - hanzi: 小
    pinyin: xiǎo
    pos: [adjective, prefix]
    glosses: [small, little, (familiar prefix for names), young, light (of rain), quiet (of a sound)]
    examples:
      - zh: 我的房间很小。
        en: My room is small.
  - hanzi: 东西
    pinyin: dōngxi
    pos: [noun]
    glosses: [thing, stuff, something]
    examples:
      - zh: 妈妈买了很多东西。
        en: Mom bought a lot of things.
  - hanzi: 卖
    pinyin: mài
    pos: [verb]
    glosses: [to sell]
    examples:
      - zh: 你们这儿卖牛奶吗？
        en: Do you sell milk here?
  - hanzi: 给
    pinyin: gěi
    pos: [verb, preposition]
    glosses: [to give, to, for, by (spoken passive), (adds emphasis before a verb)]
    examples:
      - zh: 请给我一个杯子。
        en: Please give me a cup.
  - hanzi: 商店
    pinyin: shāngdiàn
    pos: [noun]
    glosses: [store, shop]
    measureWord: 家
    examples:
      - zh: 这家商店的东西不贵。
        en: Things in this store aren't expensive.
  - hanzi: 超市
    pinyin: chāoshì
    pos: [noun]
    glosses: [supermarket]
    measureWord: 家
    examples:
      - zh: 我去超市买鸡蛋。
        en: I'm going to the supermarket for eggs.
  - hanzi: 衣服
    pinyin: yīfu
    pos: [noun]
    glosses: [clothes, clothing]
    measureWord: 件
    examples:
      - zh: 你的衣服是在哪儿买的？
        en: Where did you buy your clothes?
  - hanzi: 件
    pinyin: jiàn
    pos: [measure word]
    glosses: [(measure word for clothes and matters), (measure word for items such as gifts and luggage)]
    examples:
      - zh: 我想买两件衣服。
        en: I want to buy two pieces of clothing.
  - hanzi: 穿
    pinyin: chuān
    pos: [verb]
    glosses: [to wear, to put on, to dress, to pass through]
    examples:
      - zh: 今天冷，多穿一点儿。
        en: It's cold today, so wear a bit more.
  - hanzi: 新
    pinyin: xīn
    pos: [adjective]
    glosses: [new, newly]
    examples:
      - zh: 这是我的新电脑。
        en: This is my new computer.
  - hanzi: 漂亮
    pinyin: piàoliang
    pos: [adjective]
    glosses: [pretty, beautiful]
    examples:
      - zh: 你穿这件真漂亮！
        en: You look so pretty in this one!
  - hanzi: 元
    pinyin: yuán
    pos: [measure word]
    glosses: [yuan (written)]
    examples:
      - zh: 面包八元一个。
        en: Bread is eight yuan a loaf.
  - hanzi: 店
    pinyin: diàn
    pos: [noun]
    glosses: [shop, small business]
    measureWord: 家
    examples:
      - zh: 这家店的饺子很好吃。
        en: The dumplings at this shop are delicious.
