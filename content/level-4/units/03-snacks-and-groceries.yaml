title: Snacks and groceries
emblem: 食
words:
  - hanzi: 小吃
    pinyin: xiǎochī
    pos: [noun]
    glosses: [snack, street food]
    measureWord: 种
    examples:
      - zh: 这条街上有很多有名的小吃。
        en: There are many famous street snacks on this street.
  - hanzi: 零食
    pinyin: língshí
    pos: [noun]
    glosses: [snacks (between meals)]
    examples:
      - zh: 马上吃饭了，别吃零食了。
        en: We're about to eat, so stop snacking.
  - hanzi: 饼干
    pinyin: bǐnggān
    pos: [noun]
    glosses: [cookie, cracker]
    measureWord: 块
    examples:
      - zh: 饿了就先吃几块饼干。
        en: Have a few cookies first if you're hungry.
  - hanzi: 巧克力
    pinyin: qiǎokèlì
    pos: [noun]
    glosses: [chocolate]
    measureWord: 块
    examples:
      - zh: 狗不能吃巧克力。
        en: Dogs can't eat chocolate.
  - hanzi: 酸奶
    pinyin: suānnǎi
    pos: [noun]
    glosses: [yogurt]
    measureWord: 杯
    examples:
      - zh: 我喜欢在酸奶里加点儿水果。
        en: I like adding some fruit to my yogurt.
  - hanzi: 葡萄
    pinyin: pútao
    pos: [noun]
    glosses: [grape]
    measureWord: 串
    examples:
      - zh: 西北的葡萄又大又甜。
        en: Grapes from the northwest are big and sweet.
  - hanzi: 馒头
    pinyin: mántou
    pos: [noun]
    glosses: [plain steamed bun]
    measureWord: 个
    examples:
      - zh: 他早上吃了两个馒头和一个鸡蛋。
        en: He had two steamed buns and an egg this morning.
  - hanzi: 汽水
    pinyin: qìshuǐ
    pos: [noun]
    glosses: [soda, soft drink]
    measureWord: 瓶
    examples:
      - zh: 冰箱里还有两瓶汽水。
        en: There are still two bottles of soda in the fridge.
  - hanzi: 快餐
    pinyin: kuàicān
    pos: [noun]
    glosses: [fast food]
    measureWord: 份
    examples:
      - zh: 中午时间少，我常吃快餐。
        en: I'm short of time at noon, so I often eat fast food.
  - hanzi: 食物
    pinyin: shíwù
    pos: [noun]
    glosses: [food]
    examples:
      - zh: 大熊猫每天要吃很多食物。
        en: Giant pandas need to eat a lot of food every day.
  - hanzi: 食品
    pinyin: shípǐn
    pos: [noun]
    glosses: [food product, groceries]
    examples:
      - zh: 买食品的时候要看清楚日期。
        en: Check the date when you buy food products.
  - hanzi: 市场
    pinyin: shìchǎng
    pos: [noun]
    glosses: [market]
    measureWord: 个
    examples:
      - zh: 市场里的菜比超市的新鲜。
        en: Vegetables at the market are fresher than at the supermarket.
  - hanzi: 茶叶
    pinyin: cháyè
    pos: [noun]
    glosses: [tea leaves]
    examples:
      - zh: 这是杭州今年的新茶叶。
        en: These are this year's new tea leaves from Hangzhou.
  - hanzi: 袋子
    pinyin: dàizi
    pos: [noun]
    glosses: [bag, sack]
    measureWord: 个
    examples:
      - zh: 不用给我袋子，我自己带了。
        en: No need to give me a bag. I brought my own.
  - hanzi: 盒子
    pinyin: hézi
    pos: [noun]
    glosses: [box, case]
    measureWord: 个
    examples:
      - zh: 这个盒子里装的是巧克力。
        en: This box has chocolates in it.
  - hanzi: 装
    pinyin: zhuāng
    pos: [verb]
    glosses: [to pack, to hold, to install, to load, to pretend]
    examples:
      - zh: 请帮我把水果装起来。
        en: Please pack up the fruit for me.
  - hanzi: 克
    pinyin: kè
    pos: [measure word]
    glosses: [gram]
    examples:
      - zh: 一斤就是五百克。
        en: One jin is five hundred grams.
  - hanzi: 千克
    pinyin: qiānkè
    pos: [measure word]
    glosses: [kilogram (formal)]
    examples:
      - zh: 这些苹果一共三千克。
        en: These apples weigh three kilograms in total.
  - hanzi: 两
    sense: 2
    pinyin: liǎng
    pos: [measure word]
    glosses: [liang (fifty grams)]
    examples:
      - zh: 我想买二两{2}茶叶。
        en: I'd like to buy a hundred grams of tea.
  - hanzi: 片
    pinyin: piàn
    pos: [noun, measure word]
    glosses: [slice, flat piece, (measure word for areas), film, (measure word for a scene or a state)]
    examples:
      - zh: 我早上只{zhǐ}吃了两片面包。
        en: I only had two slices of bread this morning.
  - hanzi: 各种
    pinyin: gèzhǒng
    pos: [pronoun]
    glosses: [all kinds of]
    examples:
      - zh: 这家店卖各种水果。
        en: This shop sells all kinds of fruit.
  - hanzi: 顺便
    pinyin: shùnbiàn
    pos: [adverb]
    glosses: [in passing, by the way, while one is at it, on the way]
    examples:
      - zh: 你下班的时候顺便买点儿鸡蛋。
        en: Pick up some eggs on your way home from work.
