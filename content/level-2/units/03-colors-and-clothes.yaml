title: Colors and clothes
emblem: 色
words:
  - hanzi: 商场
    pinyin: shāngchǎng
    pos: [noun]
    glosses: [shopping mall, department store]
    measureWord: 家
    examples:
      - zh: 这家商场里有电影院。
        en: There's a movie theater in this mall.
  - hanzi: 颜色
    pinyin: yánsè
    pos: [noun]
    glosses: [color]
    examples:
      - zh: 你喜欢什么颜色？
        en: What color do you like?
  - hanzi: 红色
    pinyin: hóngsè
    pos: [noun]
    glosses: [red]
    examples:
      - zh: 过年的时候，很多人穿红色的衣服。
        en: Many people wear red at New Year.
  - hanzi: 白色
    pinyin: báisè
    pos: [noun]
    glosses: [white]
    examples:
      - zh: 我家的猫是白色的。
        en: Our cat is white.
  - hanzi: 黑色
    pinyin: hēisè
    pos: [noun]
    glosses: [black]
    examples:
      - zh: 这件衣服有黑色的吗？
        en: Does this come in black?
  - hanzi: 绿色
    pinyin: lǜsè
    pos: [noun, adjective]
    glosses: [green]
    examples:
      - zh: 那个绿色的杯子是我的。
        en: The green cup is mine.
  - hanzi: 裤子
    pinyin: kùzi
    pos: [noun]
    glosses: [pants, trousers]
    measureWord: 条
    examples:
      - zh: 这条裤子多少钱？
        en: How much are these pants?
  - hanzi: 条
    pinyin: tiáo
    pos: [measure word, noun]
    glosses: ["(measure word for long, thin things)", (measure word for messages and rules), strip]
    examples:
      - zh: 我想买一条黑色的裤子。
        en: I want to buy a pair of black pants.
  - hanzi: 长
    pinyin: cháng
    pos: [adjective]
    glosses: [long, length]
    examples:
      - zh: 这条裤子有点儿长{cháng}。
        en: These pants are a bit long.
  - hanzi: 包
    pinyin: bāo
    pos: [verb, noun, measure word]
    glosses: [bag, to wrap, pack]
    examples:
      - zh: 你的包真好看。
        en: Your bag is really nice.
      - zh: 奶奶在包饺子。
        en: Grandma is wrapping dumplings.
      - zh: 我买了两包茶。
        en: I bought two packs of tea.
  - hanzi: 手表
    pinyin: shǒubiǎo
    pos: [noun]
    glosses: [watch, wristwatch]
    measureWord: 块
    examples:
      - zh: 我的手表慢了五分钟。
        en: My watch is five minutes slow.
  - hanzi: 花
    sense: 1
    pinyin: huā
    pos: [verb]
    glosses: [to spend]
    examples:
      - zh: 这个包花{1}了我三百块。
        en: This bag cost me three hundred yuan.
  - hanzi: 万
    pinyin: wàn
    pos: [number]
    glosses: [ten thousand]
    examples:
      - zh: 那块手表要一万多块。
        en: That watch costs over ten thousand yuan.
  - hanzi: 这么
    pinyin: zhème
    pos: [pronoun]
    glosses: [so, this (much)]
    examples:
      - zh: 这件衣服怎么这么贵？
        en: Why is this so expensive?
  - hanzi: 那么
    pinyin: nàme
    pos: [pronoun, conjunction]
    glosses: [that (much), in that case, so]
    examples:
      - zh: 我没有那么多钱。
        en: I don't have that much money.
      - zh: 你不喜欢红色，那么白色怎么样？
        en: You don't like red, so how about white?
  - hanzi: 这样
    pinyin: zhèyàng
    pos: [pronoun]
    glosses: [like this, this way, such]
    examples:
      - zh: 我也想买一个这样的包。
        en: I'd like to buy a bag like this too.
  - hanzi: 那样
    pinyin: nàyàng
    pos: [pronoun]
    glosses: [like that, that way]
    examples:
      - zh: 我不喜欢穿那样的衣服。
        en: I don't like wearing clothes like that.
  - hanzi: 网上
    pinyin: wǎngshang
    pos: [noun]
    glosses: [online, on the internet]
    examples:
      - zh: 网上的东西比商场的便宜。
        en: Things are cheaper online than at the mall.
  - hanzi: 坏
    pinyin: huài
    pos: [adjective]
    glosses: [broken, bad, to go bad]
    examples:
      - zh: 我的手机坏了，想买个新的。
        en: My phone is broken, and I want to buy a new one.
