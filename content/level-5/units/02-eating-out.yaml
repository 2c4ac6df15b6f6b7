title: Eating out
emblem: 餐
words:
  - hanzi: 火锅
    pinyin: huǒguō
    pos: [noun]
    glosses: [hot pot]
    measureWord: 顿
    examples:
      - zh: 天这么冷，去吃火锅吧！
        en: It's so cold. Let's go for hot pot!
  - hanzi: 烧烤
    pinyin: shāokǎo
    pos: [noun]
    glosses: [barbecue, to grill]
    measureWord: 顿
    examples:
      - zh: 夏天的晚上最适合吃烧烤。
        en: Summer evenings are perfect for barbecue.
  - hanzi: 海鲜
    pinyin: hǎixiān
    pos: [noun]
    glosses: [seafood]
    examples:
      - zh: 到了海边，当然要吃海鲜。
        en: At the seaside, of course you have to eat seafood.
  - hanzi: 口味
    pinyin: kǒuwèi
    pos: [noun]
    glosses: [taste (preference), flavor]
    examples:
      - zh: 你喜欢什么口味的冰激凌？
        en: What flavor of ice cream do you like?
  - hanzi: 打包
    pinyin: dǎbāo
    pos: [verb]
    glosses: [to pack, to box up leftovers, to get food to go]
    examples:
      - zh: 剩下的菜请帮我打包。
        en: Please box up the leftovers for me.
  - hanzi: 特色
    pinyin: tèsè
    pos: [noun]
    glosses: [distinctive feature, specialty]
    examples:
      - zh: 你们店有什么特色菜？
        en: What are your restaurant's specialties?
  - hanzi: 主食
    pinyin: zhǔshí
    pos: [noun]
    glosses: [staple food]
    examples:
      - zh: 主食您要米饭还是面条儿？
        en: Would you like rice or noodles with that?
  - hanzi: 面
    sense: 2
    pinyin: miàn
    pos: [noun]
    glosses: [noodles, flour]
    examples:
      - zh: 中午我只{zhǐ}吃了一碗面{2}。
        en: I had just a bowl of noodles for lunch.
  - hanzi: 饼
    pinyin: bǐng
    pos: [noun]
    glosses: [flatbread, pancake]
    measureWord: 张
    examples:
      - zh: 奶奶做的饼又薄又香。
        en: Grandma's flatbread is thin and delicious.
  - hanzi: 油条
    pinyin: yóutiáo
    pos: [noun]
    glosses: [fried dough stick]
    measureWord: 根
    examples:
      - zh: 刚炸{zhá}好的油条真香。
        en: Freshly fried dough sticks smell so good.
  - hanzi: 豆浆
    pinyin: dòujiāng
    pos: [noun]
    glosses: [soy milk]
    measureWord: 杯
    examples:
      - zh: 我早餐常吃油条，喝豆浆。
        en: I often have fried dough sticks and soy milk for breakfast.
  - hanzi: 盒饭
    pinyin: héfàn
    pos: [noun]
    glosses: [boxed meal]
    measureWord: 份
    examples:
      - zh: 我在火车上买了一份盒饭。
        en: I bought a boxed meal on the train.
  - hanzi: 西餐
    pinyin: xīcān
    pos: [noun]
    glosses: [Western food]
    measureWord: 顿
    examples:
      - zh: 吃西餐要用刀和叉子。
        en: You eat Western food with a knife and fork.
  - hanzi: 叉子
    pinyin: chāzi
    pos: [noun]
    glosses: [fork]
    measureWord: 把
    examples:
      - zh: 我不会用筷子，请给我一把叉子。
        en: I can't use chopsticks. Please give me a fork.
  - hanzi: 美味
    pinyin: měiwèi
    pos: [noun]
    glosses: [delicious food, delicacy, delicious]
    examples:
      - zh: 夜市里有各地的美味。
        en: The night market has delicacies from all over.
  - hanzi: 夜市
    pinyin: yèshì
    pos: [noun]
    glosses: [night market]
    measureWord: 个
    examples:
      - zh: 我们去夜市吃小吃吧。
        en: Let's go to the night market for street food.
  - hanzi: 光临
    pinyin: guānglín
    pos: [verb]
    glosses: [to honor with one's presence]
    examples:
      - zh: 欢迎光临，请问几位？
        en: Welcome! How many in your party?
  - hanzi: 餐饮
    pinyin: cānyǐn
    pos: [noun]
    glosses: [food and beverage, catering]
    examples:
      - zh: 他在餐饮行业干{gàn}了十年。
        en: He has worked in the restaurant business for ten years.
  - hanzi: 酒吧
    pinyin: jiǔbā
    pos: [noun]
    glosses: [bar, pub]
    measureWord: 家
    examples:
      - zh: 下班后我们去酒吧看球吧。
        en: Let's watch the game at a bar after work.
  - hanzi: 醉
    pinyin: zuì
    pos: [verb]
    glosses: [to be drunk]
    examples:
      - zh: 他才喝了一杯就醉了。
        en: He was drunk after just one glass.
  - hanzi: 臭
    pinyin: chòu
    pos: [adjective]
    glosses: [smelly, stinky]
    examples:
      - zh: 你的袜子太臭了，快去洗！
        en: Your socks stink. Go wash them!
  - hanzi: 或是
    pinyin: huòshì
    pos: [adverb, conjunction]
    glosses: [or, perhaps]
    examples:
      - zh: 周末我常去爬山或是游泳。
        en: On weekends I often go hiking or swimming.
  - hanzi: 要不（然）
    pinyin: yàobù(rán)
    pos: [conjunction]
    glosses: [otherwise, or else, how about]
    examples:
      - zh: 多穿点儿，要不然会着凉的。
        en: Dress warmly, or you'll catch a chill.
