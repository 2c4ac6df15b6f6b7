title: At the market
emblem: 甜
words:
  - hanzi: 新鲜
    pinyin: xīnxiān
    pos: [adjective]
    glosses: [fresh]
    examples:
      - zh: 早上的鱼最新鲜。
        en: The fish is freshest in the morning.
  - hanzi: 甜
    pinyin: tián
    pos: [adjective]
    glosses: [sweet]
    examples:
      - zh: 这些苹果又大又甜。
        en: These apples are big and sweet.
  - hanzi: 西瓜
    pinyin: xīguā
    pos: [noun]
    glosses: [watermelon]
    measureWord: 个
    examples:
      - zh: 夏天我最爱吃西瓜。
        en: Watermelon is my favorite in summer.
  - hanzi: 香蕉
    pinyin: xiāngjiāo
    pos: [noun]
    glosses: [banana]
    measureWord: 根
    examples:
      - zh: 香蕉放了几天，已经坏了。
        en: The bananas have gone bad after sitting for a few days.
  - hanzi: 斤
    pinyin: jīn
    pos: [measure word]
    glosses: [half a kilogram, catty]
    examples:
      - zh: 鸡蛋六块钱一斤。
        en: Eggs are six yuan per half kilo.
  - hanzi: 公斤
    pinyin: gōngjīn
    pos: [measure word]
    glosses: [kilogram]
    examples:
      - zh: 这个西瓜有五公斤。
        en: This watermelon weighs five kilograms.
  - hanzi: 一共
    pinyin: yígòng
    pos: [adverb]
    glosses: [altogether, in total]
    examples:
      - zh: 这些水果一共三十二块。
        en: This fruit comes to thirty-two yuan in total.
  - hanzi: 毛
    pinyin: máo
    pos: [measure word, noun]
    glosses: [ten cents (spoken), a tenth of a yuan, fur, hair]
    examples:
      - zh: 包子两块五毛一个。
        en: Steamed buns are two yuan fifty each.
  - hanzi: 角
    pinyin: jiǎo
    pos: [measure word]
    glosses: [ten cents (written), a tenth of a yuan, corner, horn]
    examples:
      - zh: 这张报纸一元五角。
        en: This newspaper costs one yuan fifty.
  - hanzi: 种
    pinyin: zhǒng
    pos: [measure word]
    glosses: [kind, type, seed]
    examples:
      - zh: 这种水果我没吃过{guo}。
        en: I've never had this kind of fruit.
  - hanzi: 别的
    pinyin: biéde
    pos: [pronoun]
    glosses: [other, else]
    examples:
      - zh: 您还要别的吗？
        en: Would you like anything else?
  - hanzi: 糖
    pinyin: táng
    pos: [noun]
    glosses: [sugar, candy]
    measureWord: 块
    examples:
      - zh: 我喝咖啡不放糖。
        en: I don't take sugar in my coffee.
  - hanzi: 加
    pinyin: jiā
    pos: [verb]
    glosses: [to add, plus]
    examples:
      - zh: 奶茶里要加糖吗？
        en: Would you like sugar added to your milk tea?
  - hanzi: 蛋糕
    pinyin: dàngāo
    pos: [noun]
    glosses: [cake]
    measureWord: 块
    examples:
      - zh: 这块蛋糕是给你的。
        en: This piece of cake is for you.
  - hanzi: 冰激凌
    pinyin: bīngjīlíng
    pos: [noun]
    glosses: [ice cream]
    measureWord: 个
    examples:
      - zh: 天太热了，我想吃个冰激凌。
        en: It's so hot. I'd like an ice cream.
  - hanzi: 冰
    pinyin: bīng
    pos: [noun, verb]
    glosses: [ice, iced]
    measureWord: 块
    examples:
      - zh: 我的咖啡不要加冰。
        en: No ice in my coffee, please.
  - hanzi: 瓶子
    pinyin: píngzi
    pos: [noun]
    glosses: [bottle]
    measureWord: 个
    examples:
      - zh: 瓶子里的牛奶还能喝吗？
        en: Is the milk in the bottle still good to drink?
  - hanzi: 好多
    pinyin: hǎoduō
    pos: [number]
    glosses: [a great many, lots of]
    examples:
      - zh: 妈妈从超市买回来好多菜。
        en: Mom brought back lots of vegetables from the supermarket.
  - hanzi: 需要
    pinyin: xūyào
    pos: [verb, noun]
    glosses: [to need, need]
    examples:
      - zh: 做蛋糕需要鸡蛋和牛奶。
        en: You need eggs and milk to make a cake.
      - zh: 您有什么需要，就告诉我。
        en: If there's anything you need, just tell me.
