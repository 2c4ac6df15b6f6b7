title: A table for dinner
emblem: 餐
words:
  - hanzi: 用餐
    pinyin: yòngcān
    pos: [verb]
    glosses: [to dine, to have a meal, to eat]
    examples:
      - zh: 请问，你们几位用餐？
        en: How many of you will be dining?
  - hanzi: 套餐
    pinyin: tàocān
    pos: [noun]
    glosses: [set meal, package plan, combo meal]
    measureWord: 份
    examples:
      - zh: 这份套餐包括米饭、菜和汤。
        en: This set meal includes rice, a dish and soup.
  - hanzi: 品尝
    pinyin: pǐncháng
    pos: [verb]
    glosses: [to taste, to sample, to try (food)]
    examples:
      - zh: 欢迎大家品尝我们家乡的小吃。
        en: You're all welcome to taste snacks from our hometown.
  - hanzi: 招待
    pinyin: zhāodài
    pos: [verb]
    glosses: [to entertain (guests), to host, to treat]
    examples:
      - zh: 主人用家乡菜招待我们。
        en: Our host treated us to dishes from his hometown.
  - hanzi: 胃口
    pinyin: wèikǒu
    pos: [noun]
    glosses: [appetite, liking]
    examples:
      - zh: 他今天胃口很好，吃了三碗饭。
        en: He has a good appetite today and ate three bowls of rice.
  - hanzi: 食欲
    pinyin: shíyù
    pos: [noun]
    glosses: [appetite]
    examples:
      - zh: 天气一热，我就没有食欲。
        en: I lose my appetite when the weather gets hot.
  - hanzi: 可口
    pinyin: kěkǒu
    pos: [adjective]
    glosses: [tasty, delicious]
    examples:
      - zh: 妈妈做的饭菜简单又可口。
        en: Mom's cooking is simple and tasty.
  - hanzi: 口感
    pinyin: kǒugǎn
    pos: [noun]
    glosses: [texture (of food), mouthfeel]
    examples:
      - zh: 这种大米口感又软又香。
        en: This rice is soft and fragrant to eat.
  - hanzi: 清淡
    pinyin: qīngdàn
    pos: [adjective]
    glosses: [light (of food), mild]
    examples:
      - zh: 病刚|好，饮食要清淡一些。
        en: You've just recovered, so keep your meals light.
  - hanzi: 地道
    pinyin: dìdao
    pos: [adjective]
    glosses: [authentic, idiomatic]
    examples:
      - zh: 她能说一口地道的北京话。
        en: She speaks authentic Beijing dialect.
  - hanzi: 脆
    pinyin: cuì
    pos: [adjective]
    glosses: [crisp, crunchy, brittle, crispy]
    examples:
      - zh: 这苹果又脆又甜。
        en: This apple is crisp and sweet.
  - hanzi: 盘
    pinyin: pán
    pos: [measure word, verb]
    glosses: [plate (of food), game (of chess)]
    examples:
      - zh: 服务员，再来一盘饺子！
        en: Waiter, another plate of dumplings, please!
  - hanzi: 串
    pinyin: chuàn
    pos: [noun, measure word]
    glosses: [skewer, string, bunch]
    examples:
      - zh: 我买了两串葡萄。
        en: I bought two bunches of grapes.
      - zh: 夜市的烤串真香。
        en: The grilled skewers at the night market smell great.
  - hanzi: 夹
    pinyin: jiā
    pos: [verb]
    glosses: [to pick up (with chopsticks), to clip, to place between]
    examples:
      - zh: 奶奶不停地{de}给我夹菜。
        en: Grandma kept putting food in my bowl.
  - hanzi: 叉
    pinyin: chā
    pos: [noun, verb]
    glosses: [fork, to spear, cross mark]
    examples:
      - zh: 吃西餐时，左手拿叉。
        en: For Western meals, hold the fork in your left hand.
      - zh: 他叉起一块西瓜递给我。
        en: He speared a piece of watermelon and handed it to me.
  - hanzi: 香肠
    pinyin: xiāngcháng
    pos: [noun]
    glosses: [sausage]
    measureWord: 根
    examples:
      - zh: 每到冬天，奶奶都自己做香肠。
        en: Every winter, Grandma makes her own sausages.
  - hanzi: 花生
    pinyin: huāshēng
    pos: [noun]
    glosses: [peanut]
    measureWord: 粒
    examples:
      - zh: 我对花生过敏。
        en: I'm allergic to peanuts.
  - hanzi: 薯片
    pinyin: shǔpiàn
    pos: [noun]
    glosses: [potato chips]
    measureWord: 包
    examples:
      - zh: 他一边看电视，一边吃薯片。
        en: He eats chips while watching TV.
  - hanzi: 糖果
    pinyin: tángguǒ
    pos: [noun]
    glosses: [candy, sweets]
    measureWord: 颗
    examples:
      - zh: 糖果吃多了对牙齿不好。
        en: Too much candy is bad for your teeth.
  - hanzi: 罐
    pinyin: guàn
    pos: [noun]
    glosses: [can, jar]
    examples:
      - zh: 冰箱里还有两罐啤酒。
        en: There are two cans of beer left in the fridge.
  - hanzi: 酒水
    pinyin: jiǔshuǐ
    pos: [noun]
    glosses: [drinks, beverages]
    examples:
      - zh: 套餐的价格不包括酒水。
        en: The set menu's price doesn't include drinks.
  - hanzi: 常温
    pinyin: chángwēn
    pos: [noun]
    glosses: [room temperature]
    examples:
      - zh: 啤酒要冰的还是常温的？
        en: Do you want the beer cold or at room temperature?
  - hanzi: 宴会
    pinyin: yànhuì
    pos: [noun]
    glosses: [banquet]
    measureWord: 场
    examples:
      - zh: 公司为{wèi}客人举办了欢迎宴会。
        en: The company held a welcome banquet for its guests.
  - hanzi: 自助
    pinyin: zìzhù
    pos: [verb]
    glosses: [to help oneself, self-service, buffet-style]
    examples:
      - zh: 您可以在机器上自助取票。
        en: You can collect your tickets yourself at the machine.
  - hanzi: 嫌
    pinyin: xián
    pos: [verb]
    glosses: [to dislike, to find (too ...)]
    examples:
      - zh: 他嫌外卖太油，总是自己做饭。
        en: He finds takeout too greasy and always cooks for himself.
