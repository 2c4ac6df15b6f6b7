title: In the kitchen
emblem: 锅
words:
  - hanzi: 锅
    pinyin: guō
    pos: [noun]
    glosses: [pot, pan, wok]
    measureWord: 口
    examples:
      - zh: 锅里的水开了，下饺子吧。
        en: The water in the pot is boiling. Put the dumplings in.
  - hanzi: 切
    pinyin: qiē
    pos: [verb]
    glosses: [to cut, to slice, to chop]
    examples:
      - zh: 把蛋糕切成八块吧。
        en: Let's cut the cake into eight pieces.
  - hanzi: 炒
    pinyin: chǎo
    pos: [verb]
    glosses: [to stir-fry, to fry]
    examples:
      - zh: 我只{zhǐ}会做番茄炒鸡蛋。
        en: Stir-fried tomato and egg is the only dish I can make.
  - hanzi: 煮
    pinyin: zhǔ
    pos: [verb]
    glosses: [to boil, to cook in water, to cook]
    examples:
      - zh: 我给你煮碗面条儿吧。
        en: Let me cook you a bowl of noodles.
  - hanzi: 烧
    pinyin: shāo
    pos: [verb, noun]
    glosses: [to burn, to boil, to cook, fever]
    examples:
      - zh: 我去烧点儿水，给你冲杯茶。
        en: I'll boil some water and make you a cup of tea.
      - zh: 孩子的烧终于退了。
        en: The child's fever has finally gone down.
  - hanzi: 炸
    pinyin: zhá
    pos: [verb]
    glosses: [to deep-fry, to fry]
    examples:
      - zh: 把鱼放进油里炸{zhá}五分钟。
        en: Deep-fry the fish in oil for five minutes.
  - hanzi: 加热
    pinyin: jiārè
    pos: [verb]
    glosses: [to heat up, to warm up]
    examples:
      - zh: 盒饭需要加热吗？
        en: Would you like your boxed meal heated?
  - hanzi: 蔬菜
    pinyin: shūcài
    pos: [noun]
    glosses: [vegetable]
    measureWord: 种
    examples:
      - zh: 多吃蔬菜，少吃肉。
        en: Eat more vegetables and less meat.
  - hanzi: 土豆
    pinyin: tǔdòu
    pos: [noun]
    glosses: [potato]
    measureWord: 个
    examples:
      - zh: 先把土豆切成块，再和肉一起煮。
        en: Cut the potatoes into chunks, then cook them with the meat.
  - hanzi: 番茄
    pinyin: fānqié
    pos: [noun]
    glosses: [tomato]
    measureWord: 个
    examples:
      - zh: 阳台上的番茄已经红了。
        en: The tomatoes on the balcony have turned red.
  - hanzi: 黄瓜
    pinyin: huángguā
    pos: [noun]
    glosses: [cucumber]
    measureWord: 根
    examples:
      - zh: 把黄瓜洗干净，切成小块。
        en: Wash the cucumber and cut it into small pieces.
  - hanzi: 豆腐
    pinyin: dòufu
    pos: [noun]
    glosses: [tofu, bean curd]
    measureWord: 块
    examples:
      - zh: 豆腐便宜又有营养。
        en: Tofu is cheap and nutritious.
  - hanzi: 玉米
    pinyin: yùmǐ
    pos: [noun]
    glosses: [corn, maize]
    measureWord: 根
    examples:
      - zh: 路边有人在卖烤玉米。
        en: Someone is selling roasted corn by the road.
  - hanzi: 大米
    pinyin: dàmǐ
    pos: [noun]
    glosses: [rice (uncooked)]
    measureWord: 袋
    examples:
      - zh: 东北产的大米特别香。
        en: Rice from the Northeast is especially fragrant.
  - hanzi: 盆
    pinyin: pén
    pos: [noun]
    glosses: [basin, pot (for plants), tub]
    measureWord: 个
    examples:
      - zh: 这个盆太小，花长{zhǎng}不{bu}大。
        en: This pot is too small for the plant to grow.
  - hanzi: 开水
    pinyin: kāishuǐ
    pos: [noun]
    glosses: [boiled water, boiling water]
    measureWord: 杯
    examples:
      - zh: 绿茶最好别用开水冲。
        en: It's best not to make green tea with boiling water.
  - hanzi: 淡
    pinyin: dàn
    pos: [adjective]
    glosses: [bland, light, pale]
    examples:
      - zh: 汤有点儿淡，再加点儿盐吧。
        en: The soup is a bit bland. Add some more salt.
  - hanzi: 浓
    pinyin: nóng
    pos: [adjective]
    glosses: [strong (of tea or smell), thick]
    examples:
      - zh: 茶太浓，我怕晚上失眠。
        en: The tea is so strong I'm afraid I won't sleep tonight.
  - hanzi: 洒
    pinyin: sǎ
    pos: [verb]
    glosses: [to spill, to sprinkle]
    examples:
      - zh: 小心点儿，别把汤洒了。
        en: Careful, don't spill the soup.
  - hanzi: 冻
    pinyin: dòng
    pos: [verb]
    glosses: [to freeze, frozen]
    examples:
      - zh: 没戴手套，我的手都冻红了。
        en: Without gloves, my hands have turned red with cold.
  - hanzi: 软
    pinyin: ruǎn
    pos: [adjective]
    glosses: [soft, weak]
    examples:
      - zh: 这张床太软，我睡得{de}腰疼。
        en: This bed is so soft that it gives me a backache.
  - hanzi: 硬
    pinyin: yìng
    pos: [adjective, adverb]
    glosses: [hard, stiff, stubbornly]
    examples:
      - zh: 面包放了三天，变硬了。
        en: The bread has gone hard after three days.
      - zh: 我说不要，他硬要送给我。
        en: I said no, but he insisted on giving it to me.
  - hanzi: 盖
    pinyin: gài
    pos: [noun, verb]
    glosses: [to cover, to build, lid, to stamp (a seal)]
    examples:
      - zh: 晚上冷，多盖一条被子。
        en: It's cold at night, so use an extra quilt.
      - zh: 这个杯子没有盖。
        en: This cup has no lid.
