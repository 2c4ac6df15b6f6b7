title: Fields and gardens
emblem: 田
words:
  - hanzi: 种地
    pinyin: zhòngdì
    pos: [verb]
    glosses: [to farm, to work the land, farming]
    examples:
      - zh: 爷爷一辈子在农村种地。
        en: Grandpa farmed in the countryside all his life.
  - hanzi: 田
    pinyin: tián
    pos: [noun]
    glosses: [field, cropland]
    measureWord: 块
    examples:
      - zh: 农民们正在田里干活儿。
        en: The farmers are working in the fields.
  - hanzi: 农田
    pinyin: nóngtián
    pos: [noun]
    glosses: [farmland]
    measureWord: 片
    examples:
      - zh: 铁路两侧是大|片的农田。
        en: Vast farmland lies on both sides of the railroad.
  - hanzi: 庄稼
    pinyin: zhuāngjia
    pos: [noun]
    glosses: [crops]
    examples:
      - zh: 这场雨对庄稼很有好处。
        en: This rain is very good for the crops.
  - hanzi: 水稻
    pinyin: shuǐdào
    pos: [noun]
    glosses: [rice (the plant)]
    examples:
      - zh: 南方主要种植水稻。
        en: The south mainly grows rice.
  - hanzi: 小麦
    pinyin: xiǎomài
    pos: [noun]
    glosses: [wheat]
    examples:
      - zh: 面粉是用小麦加工成的。
        en: Flour is made from wheat.
  - hanzi: 土壤
    pinyin: tǔrǎng
    pos: [noun]
    glosses: [soil]
    examples:
      - zh: 这里的土壤适合种植葡萄。
        en: The soil here is good for growing grapes.
  - hanzi: 肥沃
    pinyin: féiwò
    pos: [adjective]
    glosses: [fertile]
    examples:
      - zh: 东北的黑土地十分肥沃。
        en: The black soil of the northeast is very fertile.
  - hanzi: 泥
    pinyin: ní
    pos: [noun]
    glosses: [mud]
    examples:
      - zh: 雨后爬山，鞋上全是泥。
        en: We hiked after the rain and our shoes were covered in mud.
  - hanzi: 播种
    pinyin: bōzhǒng
    pos: [verb]
    glosses: [to sow seeds, to plant]
    examples:
      - zh: 农民春天播种，秋天收获。
        en: Farmers sow in spring and harvest in fall.
  - hanzi: 挖
    pinyin: wā
    pos: [verb]
    glosses: [to dig]
    examples:
      - zh: 村里人一起挖了一口井。
        en: The villagers dug a well together.
  - hanzi: 埋
    pinyin: mái
    pos: [verb]
    glosses: [to bury]
    examples:
      - zh: 把种子埋进土里，再浇点儿水。
        en: Bury the seeds in the soil and water them a little.
  - hanzi: 培育
    pinyin: péiyù
    pos: [verb]
    glosses: [to cultivate, to breed]
    examples:
      - zh: 他们培育出了新的水稻品种。
        en: They have bred a new variety of rice.
  - hanzi: 丰收
    pinyin: fēngshōu
    pos: [verb]
    glosses: [to have a bumper harvest, good harvest]
    examples:
      - zh: 今年的小麦又丰收了。
        en: It's another bumper wheat harvest this year.
  - hanzi: 结
    pinyin: jiē
    pos: [verb]
    glosses: [to bear (fruit)]
    examples:
      - zh: 院子里的树结{jiē}了很多桃。
        en: The tree in the yard bore lots of peaches.
  - hanzi: 结果
    pinyin: jiēguǒ
    pos: [verb]
    glosses: [to bear fruit]
    examples:
      - zh: 这棵苹果树明年就能开花结果{jiēguǒ}了。
        en: This apple tree will blossom and bear fruit next year.
  - hanzi: 花朵
    pinyin: huāduǒ
    pos: [noun]
    glosses: [flower, blossom]
    examples:
      - zh: 树上开满了白色的花朵。
        en: The tree is covered in white blossoms.
  - hanzi: 梅花
    pinyin: méihuā
    pos: [noun]
    glosses: [plum blossom]
    measureWord: 朵
    examples:
      - zh: 梅花不怕严寒，在雪中开放。
        en: Plum blossoms brave the bitter cold and open in the snow.
  - hanzi: 菊花
    pinyin: júhuā
    pos: [noun]
    glosses: [chrysanthemum]
    measureWord: 朵
    examples:
      - zh: 秋天正是观赏菊花的好时候。
        en: Fall is the perfect time to see chrysanthemums.
  - hanzi: 兰花
    pinyin: lánhuā
    pos: [noun]
    glosses: [orchid]
    measureWord: 盆
    examples:
      - zh: 爷爷在阳台上养了几盆兰花。
        en: Grandpa grows a few orchids on the balcony.
  - hanzi: 株
    pinyin: zhū
    pos: [measure word]
    glosses: [(measure word for plants)]
    examples:
      - zh: 院子里有两株梅花。
        en: There are two plum trees in the yard.
  - hanzi: 枝
    pinyin: zhī
    pos: [noun, measure word]
    glosses: [branch, (measure word for flowers on stems)]
    examples:
      - zh: 瓶子里插着一枝玫瑰。
        en: There is a single rose in the vase.
      - zh: 春天，老树长{zhǎng}出了新枝。
        en: In spring, the old tree put out new branches.
  - hanzi: 密
    pinyin: mì
    pos: [adjective]
    glosses: [dense, close together]
    examples:
      - zh: 树种{zhòng}得{de}太密就长{zhǎng}不{bu}好。
        en: Trees don't grow well if planted too close together.
  - hanzi: 生命力
    pinyin: shēngmìnglì
    pos: [noun]
    glosses: [vitality, life force]
    examples:
      - zh: 野草有着顽强的生命力。
        en: Wild grass has a stubborn will to live.
  - hanzi: 井
    pinyin: jǐng
    pos: [noun]
    glosses: [well (for water)]
    measureWord: 口
    examples:
      - zh: 村里人以前都喝这口井里的水。
        en: The villagers all used to drink from this well.
