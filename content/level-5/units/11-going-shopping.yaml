title: Going shopping
emblem: 惠
words:
  - hanzi: 便利店
    pinyin: biànlìdiàn
    pos: [noun]
    glosses: [convenience store]
    measureWord: 家
    examples:
      - zh: 楼下的便利店半夜也开门。
        en: The convenience store downstairs is open even at midnight.
  - hanzi: 优惠
    pinyin: yōuhuì
    pos: [adjective]
    glosses: [discounted, preferential, discount, special offer]
    examples:
      - zh: 学生买票有优惠吗？
        en: Is there a student discount on tickets?
  - hanzi: 折扣
    pinyin: zhékòu
    pos: [noun]
    glosses: [discount]
    examples:
      - zh: 买得{de}多，可以给点儿折扣吗？
        en: Can I get a discount if I buy a lot?
  - hanzi: 促销
    pinyin: cùxiāo
    pos: [verb]
    glosses: [to promote sales, to run a sale, promotion, sale]
    examples:
      - zh: 超市正在促销，买一{yī}送一。
        en: "The supermarket has a promotion on: buy one, get one free."
  - hanzi: 品牌
    pinyin: pǐnpái
    pos: [noun]
    glosses: [brand]
    measureWord: 个
    examples:
      - zh: 这个品牌的鞋很受年轻人欢迎。
        en: This brand of shoes is popular with young people.
  - hanzi: 退
    pinyin: tuì
    pos: [verb]
    glosses: [to return (a purchase), to move back, to refund, to subside, to withdraw from]
    examples:
      - zh: 衣服不合适，七天内可以退。
        en: If the clothes don't fit, you can return them within seven days.
  - hanzi: 挑
    pinyin: tiāo
    pos: [verb]
    glosses: [to pick, to choose, to carry on a shoulder pole]
    examples:
      - zh: 老板，帮我挑一个甜的西瓜。
        en: Could you pick out a sweet watermelon for me?
  - hanzi: 挑选
    pinyin: tiāoxuǎn
    pos: [verb]
    glosses: [to select, to choose, to pick]
    examples:
      - zh: 她花了一下午挑选礼物。
        en: She spent all afternoon selecting a gift.
  - hanzi: 涨价
    pinyin: zhǎngjià
    pos: [verb]
    glosses: [to go up in price]
    examples:
      - zh: 一到假期，机票就涨价。
        en: Plane tickets go up in price whenever there's a holiday.
  - hanzi: 售价
    pinyin: shòujià
    pos: [noun]
    glosses: [selling price]
    examples:
      - zh: 这部手机的售价是三千元。
        en: This phone sells for three thousand yuan.
  - hanzi: 消费
    pinyin: xiāofèi
    pos: [verb]
    glosses: [to spend, to consume, consumption]
    examples:
      - zh: 在本{2}店消费满一百元就送饮料。
        en: Spend a hundred yuan in this store and get a free drink.
  - hanzi: 消费者
    pinyin: xiāofèizhě
    pos: [noun]
    glosses: [consumer]
    examples:
      - zh: 消费者有权了解商品的成分。
        en: Consumers have the right to know what's in a product.
  - hanzi: 二手
    pinyin: èrshǒu
    pos: [adjective]
    glosses: [secondhand, used]
    examples:
      - zh: 我买了一辆二手自行车。
        en: I bought a secondhand bicycle.
  - hanzi: 全新
    pinyin: quánxīn
    pos: [adjective]
    glosses: [brand-new]
    examples:
      - zh: 这台相机是全新的，一次也没用过{guo}。
        en: This camera is brand-new and has never been used.
  - hanzi: 实用
    pinyin: shíyòng
    pos: [adjective]
    glosses: [practical, useful]
    examples:
      - zh: 这个礼物又好看又实用。
        en: This gift is both attractive and practical.
  - hanzi: 赠送
    pinyin: zèngsòng
    pos: [verb]
    glosses: [to give as a gift, to present]
    examples:
      - zh: 这份水果是饭店免费赠送的。
        en: This fruit is compliments of the restaurant.
  - hanzi: 赠
    pinyin: zèng
    pos: [verb]
    glosses: [to give as a gift]
    examples:
      - zh: 现在买手机，赠一副耳机。
        en: Buy a phone now and get a free pair of earphones.
  - hanzi: 试用
    pinyin: shìyòng
    pos: [verb]
    glosses: [to try out (a product or employee)]
    examples:
      - zh: 这个软件可以免费试用七天。
        en: You can try this software free for seven days.
  - hanzi: 出售
    pinyin: chūshòu
    pos: [verb]
    glosses: [to sell, to offer for sale]
    examples:
      - zh: 本{2}店不向儿童出售烟酒。
        en: This store does not sell tobacco or alcohol to children.
  - hanzi: 营业
    pinyin: yíngyè
    pos: [verb]
    glosses: [to be open for business]
    examples:
      - zh: 这家药店二十四小时营业。
        en: This pharmacy is open twenty-four hours.
  - hanzi: 称
    sense: 2
    pinyin: chēng
    pos: [verb]
    glosses: [to weigh]
    examples:
      - zh: 请帮我称一下这个西瓜。
        en: Please weigh this watermelon for me.
  - hanzi: 总共
    pinyin: zǒnggòng
    pos: [adverb]
    glosses: [in total, altogether, in all]
    examples:
      - zh: 这次旅行总共花了五千元。
        en: The trip cost five thousand yuan in total.
  - hanzi: 舍得
    pinyin: shěde
    pos: [verb]
    glosses: [to be willing to part with or spend]
    examples:
      - zh: 他买书很舍得花钱。
        en: He's very willing to spend money on books.
  - hanzi: 用品
    pinyin: yòngpǐn
    pos: [noun]
    glosses: [supplies, articles for use]
    examples:
      - zh: 开学前，我要买些学习用品。
        en: I need to buy some school supplies before classes start.
