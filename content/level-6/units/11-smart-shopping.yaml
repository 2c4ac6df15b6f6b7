title: Smart shopping
emblem: 购
words:
  - hanzi: 下单
    pinyin: xiàdān
    pos: [verb]
    glosses: [to place an order]
    examples:
      - zh: 我昨晚下单，今早就收到了。
        en: I ordered last night and got it this morning.
  - hanzi: 订单
    pinyin: dìngdān
    pos: [noun]
    glosses: [order (for goods)]
    measureWord: 笔
    examples:
      - zh: 年底订单多，工人天天加班。
        en: With so many year-end orders, the workers do overtime daily.
  - hanzi: 发票
    pinyin: fāpiào
    pos: [noun]
    glosses: [invoice, official receipt]
    measureWord: 张
    examples:
      - zh: 麻烦您给我开一张发票。
        en: Could you issue me a receipt, please?
  - hanzi: 店铺
    pinyin: diànpù
    pos: [noun]
    glosses: [shop, store]
    measureWord: 家
    examples:
      - zh: 街道两侧都是小店铺。
        en: Small shops line both sides of the street.
  - hanzi: 百货
    pinyin: bǎihuò
    pos: [noun]
    glosses: [general merchandise]
    examples:
      - zh: 这家百货商店有百年历史。
        en: This department store is a hundred years old.
  - hanzi: 实惠
    pinyin: shíhuì
    pos: [noun, adjective]
    glosses: [good value, real benefit, affordable]
    examples:
      - zh: 食堂的饭菜便宜又实惠。
        en: The cafeteria food is cheap and good value.
      - zh: 新政策让农民得到了实惠。
        en: The new policy has brought farmers real benefits.
  - hanzi: 性价比
    pinyin: xìngjiàbǐ
    pos: [noun]
    glosses: [value for money, cost-effectiveness]
    examples:
      - zh: 这台电脑不贵又好用，性价比很高。
        en: This computer is cheap and works well, so it's great value.
  - hanzi: 券
    pinyin: quàn
    pos: [noun]
    glosses: [coupon, voucher, ticket]
    measureWord: 张
    examples:
      - zh: 用这张券可以便宜二十元。
        en: This coupon takes twenty yuan off.
  - hanzi: 款
    pinyin: kuǎn
    pos: [noun, measure word]
    glosses: [sum of money, model, style]
    examples:
      - zh: 这款手机有三种颜色。
        en: This model of phone comes in three colors.
      - zh: 那笔款已经汇过去了。
        en: That money has already been transferred.
  - hanzi: 型号
    pinyin: xínghào
    pos: [noun]
    glosses: [model, type number]
    examples:
      - zh: 你的手机是什么型号的？
        en: What model is your phone?
  - hanzi: 现货
    pinyin: xiànhuò
    pos: [noun]
    glosses: [goods in stock, in stock]
    examples:
      - zh: 这个型号没有现货，需要预订。
        en: This model is out of stock and has to be ordered.
  - hanzi: 保修
    pinyin: bǎoxiū
    pos: [verb]
    glosses: [to guarantee repairs, warranty]
    examples:
      - zh: 这台冰箱免费保修三年。
        en: This fridge comes with a free three-year warranty.
  - hanzi: 投诉
    pinyin: tóusù
    pos: [verb]
    glosses: [to file a complaint, to complain, complaint]
    examples:
      - zh: 顾客投诉这家店服务太差。
        en: Customers complained about the shop's poor service.
  - hanzi: 退税
    pinyin: tuìshuì
    pos: [verb]
    glosses: [to refund tax]
    examples:
      - zh: 外国游客可以在机场办理退税。
        en: Foreign tourists can get tax refunds at the airport.
  - hanzi: 免税
    pinyin: miǎnshuì
    pos: [verb]
    glosses: [to exempt from tax, duty-free]
    examples:
      - zh: 这瓶香水是在机场的免税商店买的。
        en: I bought this perfume at the airport duty-free shop.
  - hanzi: 分期
    pinyin: fēnqī
    pos: [verb]
    glosses: [to do in installments or stages]
    examples:
      - zh: 这台电脑可以分期付款。
        en: You can pay for this computer in installments.
  - hanzi: 看中
    pinyin: kànzhòng
    pos: [verb]
    glosses: [to take a fancy to, to settle on]
    examples:
      - zh: 她一眼就看中了那条裙子。
        en: She fell for that skirt at first sight.
  - hanzi: 齐全
    pinyin: qíquán
    pos: [adjective]
    glosses: [complete, fully stocked]
    examples:
      - zh: 这家健身房设备很齐全。
        en: This gym is fully equipped.
  - hanzi: 一律
    pinyin: yílǜ
    pos: [adverb]
    glosses: [without exception, all]
    examples:
      - zh: 本店商品一律八折。
        en: Everything in the store is twenty percent off.
  - hanzi: 限
    pinyin: xiàn
    pos: [verb]
    glosses: [to limit]
    examples:
      - zh: 特价鸡蛋每人限买两盒。
        en: Sale eggs are limited to two boxes per person.
  - hanzi: 抽奖
    pinyin: chōujiǎng
    pos: [verb]
    glosses: [to draw for a prize, raffle, lucky draw]
    examples:
      - zh: 购物满百元就能参加抽奖。
        en: Spend 100 yuan and you can enter the raffle.
  - hanzi: 奖品
    pinyin: jiǎngpǐn
    pos: [noun]
    glosses: [prize]
    measureWord: 份
    examples:
      - zh: 第一名的奖品是一台相机。
        en: First prize is a camera.
  - hanzi: 热线
    pinyin: rèxiàn
    pos: [noun]
    glosses: [hotline]
    examples:
      - zh: 如有问题，请拨打服务热线。
        en: If you have a problem, please call the service hotline.
  - hanzi: 国产
    pinyin: guóchǎn
    pos: [adjective]
    glosses: [domestically made]
    examples:
      - zh: 这辆国产汽车性价比很高。
        en: This domestically made car is great value.
