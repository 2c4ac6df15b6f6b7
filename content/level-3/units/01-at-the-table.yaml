title: At the table
emblem: 碗
words:
  - hanzi: 饿
    pinyin: è
    pos: [adjective]
    glosses: [hungry]
    examples:
      - zh: 我饿了，家里有什么吃的吗？
        en: I'm hungry. Is there anything to eat at home?
  - hanzi: 渴
    pinyin: kě
    pos: [adjective]
    glosses: [thirsty]
    examples:
      - zh: 跑步回来，我渴极了。
        en: I was terribly thirsty after my run.
  - hanzi: 饱
    pinyin: bǎo
    pos: [adjective]
    glosses: [full (after eating)]
    examples:
      - zh: 谢谢，我已经吃饱了。
        en: Thanks, I'm already full.
  - hanzi: 菜单
    pinyin: càidān
    pos: [noun]
    glosses: [menu]
    measureWord: 张
    examples:
      - zh: 你们有中文菜单吗？
        en: Do you have a Chinese menu?
  - hanzi: 尝
    pinyin: cháng
    pos: [verb]
    glosses: [to taste, to try (food)]
    examples:
      - zh: 你尝一下我做的鱼。
        en: Have a taste of the fish I made.
  - hanzi: 筷子
    pinyin: kuàizi
    pos: [noun]
    glosses: [chopsticks]
    measureWord: 双
    examples:
      - zh: 大卫已经会用筷子了。
        en: David can use chopsticks now.
  - hanzi: 碗
    pinyin: wǎn
    pos: [noun]
    glosses: [bowl]
    measureWord: 个
    examples:
      - zh: 请再给我一碗米饭。
        en: Another bowl of rice, please.
  - hanzi: 盘子
    pinyin: pánzi
    pos: [noun]
    glosses: [plate, dish]
    measureWord: 个
    examples:
      - zh: 盘子里还有两个饺子。
        en: There are two dumplings left on the plate.
  - hanzi: 勺子
    pinyin: sháozi
    pos: [noun]
    glosses: [spoon]
    measureWord: 把
    examples:
      - zh: 孩子还小，给他一个勺子吧。
        en: He's still little, so give him a spoon.
  - hanzi: 饮料
    pinyin: yǐnliào
    pos: [noun]
    glosses: [drink, beverage]
    measureWord: 瓶
    examples:
      - zh: 你们想喝什么饮料？
        en: What would you like to drink?
  - hanzi: 啤酒
    pinyin: píjiǔ
    pos: [noun]
    glosses: [beer]
    measureWord: 瓶
    examples:
      - zh: 爸爸看球的时候爱喝啤酒。
        en: Dad likes to drink beer while watching the game.
  - hanzi: 酒
    pinyin: jiǔ
    pos: [noun]
    glosses: [alcohol, liquor, wine]
    measureWord: 瓶
    examples:
      - zh: 喝了酒就不能开车。
        en: You can't drive after drinking alcohol.
  - hanzi: 矿泉水
    pinyin: kuàngquánshuǐ
    pos: [noun]
    glosses: [mineral water]
    measureWord: 瓶
    examples:
      - zh: 我不喝咖啡，矿泉水就行{xíng}。
        en: No coffee for me. Mineral water is fine.
  - hanzi: 或者
    pinyin: huòzhě
    pos: [conjunction]
    glosses: [or (in statements)]
    examples:
      - zh: 中午吃米饭或者面条儿都可以。
        en: Either rice or noodles is fine for lunch.
  - hanzi: 请客
    pinyin: qǐngkè
    pos: [verb]
    glosses: [to treat someone, to pay for a meal]
    examples:
      - zh: 今天是我的生日，我请客！
        en: It's my birthday, so it's my treat!
  - hanzi: 外卖
    pinyin: wàimài
    pos: [verb, noun]
    glosses: [takeout, food delivery, to sell takeout]
    measureWord: 份
    examples:
      - zh: 不想做饭就点{2}外卖吧。
        en: If you don't feel like cooking, order takeout.
  - hanzi: 方便面
    pinyin: fāngbiànmiàn
    pos: [noun]
    glosses: [instant noodles]
    measureWord: 包
    examples:
      - zh: 别总是吃方便面，对身体不好。
        en: Don't eat instant noodles all the time. They're bad for you.
  - hanzi: 服务
    pinyin: fúwù
    pos: [verb]
    glosses: [to serve, service]
    examples:
      - zh: 这家饭馆菜好吃，服务也好。
        en: This restaurant has good food and good service too.
  - hanzi: 满意
    pinyin: mǎnyì
    pos: [verb]
    glosses: [to be satisfied, to be pleased]
    examples:
      - zh: 客人对今天的菜很满意。
        en: The guests were very pleased with today's dishes.
