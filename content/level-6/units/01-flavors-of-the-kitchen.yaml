title: Flavors of the kitchen
emblem: 酱
words:
  - hanzi: 醋
    pinyin: cù
    pos: [noun]
    glosses: [vinegar]
    measureWord: 瓶
    examples:
      - zh: 北方人吃饺子喜欢加醋。
        en: Northerners like vinegar with their dumplings.
  - hanzi: 酱油
    pinyin: jiàngyóu
    pos: [noun]
    glosses: [soy sauce]
    measureWord: 瓶
    examples:
      - zh: 酱油放多了，菜有点儿咸。
        en: Too much soy sauce has made the dish a bit salty.
  - hanzi: 辣椒
    pinyin: làjiāo
    pos: [noun]
    glosses: [chili pepper, chili]
    examples:
      - zh: 我不能吃辣，请少放辣椒。
        en: I can't eat spicy food, so go easy on the chili.
  - hanzi: 酱
    pinyin: jiàng
    pos: [noun, verb]
    glosses: [sauce, paste, to braise in soy sauce]
    examples:
      - zh: 面包上要加点儿花生酱吗？
        en: Would you like some peanut butter on your bread?
      - zh: 妈妈酱了一锅牛肉。
        en: Mom braised a pot of beef in soy sauce.
  - hanzi: 面粉
    pinyin: miànfěn
    pos: [noun]
    glosses: [flour]
    measureWord: 袋
    examples:
      - zh: 做蛋糕需要面粉、鸡蛋和糖。
        en: You need flour, eggs and sugar to make a cake.
  - hanzi: 粥
    pinyin: zhōu
    pos: [noun]
    glosses: [rice porridge, congee]
    measureWord: 碗
    examples:
      - zh: 我早饭一般喝一碗粥。
        en: I usually have a bowl of congee for breakfast.
  - hanzi: 盛
    pinyin: chéng
    pos: [verb]
    glosses: [to dish up, to ladle, to hold]
    examples:
      - zh: 我再给你盛{chéng}一碗汤吧。
        en: Let me ladle you another bowl of soup.
  - hanzi: 端
    pinyin: duān
    pos: [verb]
    glosses: [to carry level, to hold in both hands, end]
    examples:
      - zh: 服务员端来了一碗热汤。
        en: The waiter brought over a bowl of hot soup.
  - hanzi: 烫
    pinyin: tàng
    pos: [verb, adjective]
    glosses: [scalding hot, to burn, to iron or perm, hot]
    examples:
      - zh: 粥很烫，等一会儿再喝。
        en: The porridge is very hot, so wait a bit.
      - zh: 我的手被开水烫了。
        en: I scalded my hand with boiling water.
  - hanzi: 撒
    pinyin: sǎ
    pos: [verb]
    glosses: [to sprinkle, to scatter]
    examples:
      - zh: 最后往汤里撒{sǎ}一点儿盐。
        en: Finally, sprinkle a little salt into the soup.
  - hanzi: 均匀
    pinyin: jūnyún
    pos: [adjective]
    glosses: [even, uniform]
    examples:
      - zh: 把盐均匀地{de}撒{sǎ}在鱼上。
        en: Sprinkle the salt evenly over the fish.
  - hanzi: 混合
    pinyin: hùnhé
    pos: [verb]
    glosses: [to mix, to blend]
    examples:
      - zh: 蓝色和黄色混合就成了绿色。
        en: Blue and yellow mix to make green.
  - hanzi: 添加
    pinyin: tiānjiā
    pos: [verb]
    glosses: [to add (to a list or mixture)]
    examples:
      - zh: 这种果汁没有添加糖。
        en: This juice has no added sugar.
  - hanzi: 粉
    pinyin: fěn
    pos: [noun, adjective]
    glosses: [powder, pink]
    examples:
      - zh: 先把玉米打成粉。
        en: First grind the corn into powder.
      - zh: 院子里的花有白的，有粉的。
        en: Some flowers in the yard are white and some are pink.
  - hanzi: 黄
    pinyin: huáng
    pos: [noun]
    glosses: [yolk, yellow]
    examples:
      - zh: 这个鸡蛋居然有两个黄。
        en: This egg actually has two yolks.
  - hanzi: 料
    sense: 1
    pinyin: liào
    pos: [noun]
    glosses: [material, ingredient]
    examples:
      - zh: 这家店的包子料很足。
        en: This shop's buns are generously filled.
  - hanzi: 原料
    pinyin: yuánliào
    pos: [noun]
    glosses: [ingredient, raw material]
    examples:
      - zh: 葡萄酒的主要原料是葡萄。
        en: The main ingredient of wine is grapes.
  - hanzi: 电饭锅
    pinyin: diànfànguō
    pos: [noun]
    glosses: [rice cooker]
    examples:
      - zh: 电饭锅也能做蛋糕。
        en: You can make cake in a rice cooker too.
  - hanzi: 家常
    pinyin: jiācháng
    pos: [noun]
    glosses: [everyday family life, home-style]
    examples:
      - zh: 邻居们坐在树下聊家常。
        en: The neighbors sit under the tree chatting about everyday things.
  - hanzi: 变质
    pinyin: biànzhì
    pos: [verb]
    glosses: [to go bad, to spoil, to deteriorate]
    examples:
      - zh: 牛奶变质了，千万别喝。
        en: The milk has gone bad, so don't drink it.
  - hanzi: 烂
    pinyin: làn
    pos: [adjective]
    glosses: [rotten, mushy, lousy]
    examples:
      - zh: 香蕉再不吃就烂了。
        en: The bananas will rot if we don't eat them soon.
  - hanzi: 趁
    pinyin: chèn
    pos: [preposition]
    glosses: [while, taking advantage of]
    examples:
      - zh: 饺子要趁热吃。
        en: Eat the dumplings while they're hot.
  - hanzi: 壶
    pinyin: hú
    pos: [noun]
    glosses: [pot, kettle, teapot]
    examples:
      - zh: 爷爷泡了一壶绿茶。
        en: Grandpa made a pot of green tea.
