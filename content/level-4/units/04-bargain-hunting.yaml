title: Bargain hunting
emblem: 价
words:
  - hanzi: 购物
    pinyin: gòuwù
    pos: [verb]
    glosses: [to shop, shopping, to go shopping]
    examples:
      - zh: 我不喜欢周末去商场购物。
        en: I don't like shopping at the mall on weekends.
  - hanzi: 逛
    pinyin: guàng
    pos: [verb]
    glosses: [to stroll around, to browse (shops)]
    examples:
      - zh: 我们逛了一下午，什么也没买。
        en: We browsed all afternoon and bought nothing.
  - hanzi: 打折
    pinyin: dǎzhé
    pos: [verb]
    glosses: [to give a discount, to be on sale, discount]
    examples:
      - zh: 这双鞋打折以后才两百块。
        en: These shoes are only two hundred yuan after the discount.
  - hanzi: 价格
    pinyin: jiàgé
    pos: [noun]
    glosses: [price]
    examples:
      - zh: 机票的价格每天都在变。
        en: Airfares change every day.
  - hanzi: 价钱
    pinyin: jiàqián
    pos: [noun]
    glosses: [price (spoken)]
    examples:
      - zh: 东西不错，价钱能再便宜点儿吗？
        en: It's nice, but can you make the price a bit lower?
  - hanzi: 质量
    pinyin: zhìliàng
    pos: [noun]
    glosses: [quality]
    examples:
      - zh: 这个包质量很好，我用了五年了。
        en: This bag is good quality. I've used it for five years.
  - hanzi: 牌子
    pinyin: páizi
    pos: [noun]
    glosses: [brand, sign]
    measureWord: 个
    examples:
      - zh: 你的手机是什么牌子的？
        en: What brand is your phone?
  - hanzi: 顾客
    pinyin: gùkè
    pos: [noun]
    glosses: [customer]
    measureWord: 位
    examples:
      - zh: 商店一开门，顾客就进来了。
        en: Customers came in as soon as the store opened.
  - hanzi: 商品
    pinyin: shāngpǐn
    pos: [noun]
    glosses: [goods, merchandise]
    measureWord: 件
    examples:
      - zh: 今天店里所有商品都打折。
        en: All merchandise in the store is on sale today.
  - hanzi: 降价
    pinyin: jiàngjià
    pos: [verb]
    glosses: [to cut the price]
    examples:
      - zh: 新手机一出来，旧的就降价了。
        en: As soon as the new phone came out, the old one dropped in price.
  - hanzi: 免费
    pinyin: miǎnfèi
    pos: [verb]
    glosses: [to be free of charge, free]
    examples:
      - zh: 六岁以下的儿童免费。
        en: Children under six get in free.
  - hanzi: 会员
    pinyin: huìyuán
    pos: [noun]
    glosses: [member]
    measureWord: 名
    examples:
      - zh: 您是我们超市的会员吗？
        en: Are you a member of our supermarket?
  - hanzi: 广告
    pinyin: guǎnggào
    pos: [noun]
    glosses: [advertisement, commercial]
    measureWord: 个
    examples:
      - zh: 我是看了广告才来的。
        en: I only came because I saw the ad.
  - hanzi: 值得
    pinyin: zhídé
    pos: [verb]
    glosses: [to be worth (doing), worthwhile]
    examples:
      - zh: 这本词典虽然贵，但是值得买。
        en: This dictionary is expensive but worth buying.
  - hanzi: 值
    pinyin: zhí
    pos: [verb, adjective]
    glosses: [to be worth (an amount), worth it]
    examples:
      - zh: 这块手表值多少钱？
        en: How much is this watch worth?
      - zh: 五十块买这么多，太值了！
        en: All this for fifty yuan. What a deal!
  - hanzi: 假
    pinyin: jiǎ
    pos: [adjective]
    glosses: [fake, "false"]
    examples:
      - zh: 这么便宜，不会是假{jiǎ}的吧？
        en: It's so cheap. It isn't fake, is it?
  - hanzi: 低价
    pinyin: dījià
    pos: [noun]
    glosses: [low price]
    examples:
      - zh: 他搬家前把家具低价卖了。
        en: He sold his furniture at a low price before moving.
  - hanzi: 高价
    pinyin: gāojià
    pos: [noun]
    glosses: [high price]
    examples:
      - zh: 有人想出高价买这幅画。
        en: Someone wants to pay a high price for this painting.
  - hanzi: 购买
    pinyin: gòumǎi
    pos: [verb]
    glosses: [to purchase]
    examples:
      - zh: 门票可以在网上购买。
        en: Tickets can be purchased online.
  - hanzi: 推出
    pinyin: tuīchū
    pos: [verb]
    glosses: [to launch, to bring out]
    examples:
      - zh: 这家店每个月都推出新的蛋糕。
        en: This shop brings out a new cake every month.
  - hanzi: 吸引
    pinyin: xīyǐn
    pos: [verb]
    glosses: [to attract]
    examples:
      - zh: 打折活动吸引了很多顾客。
        en: The sale attracted a lot of customers.
  - hanzi: 不如
    pinyin: bùrú
    pos: [verb]
    glosses: [to be not as good as, might as well]
    examples:
      - zh: 这件贵的还不如那件便宜的。
        en: This expensive one isn't even as good as that cheap one.
