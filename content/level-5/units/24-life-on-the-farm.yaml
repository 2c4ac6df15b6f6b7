title: Life on the farm
emblem: 农
words:
  - hanzi: 乡村
    pinyin: xiāngcūn
    pos: [noun]
    glosses: [countryside, village, rural]
    examples:
      - zh: 我喜欢乡村安静的生活。
        en: I like the quiet life of the countryside.
  - hanzi: 农民
    pinyin: nóngmín
    pos: [noun]
    glosses: [farmer, peasant]
    measureWord: 位
    examples:
      - zh: 秋天是农民最忙的季节。
        en: Fall is the busiest season for farmers.
  - hanzi: 农业
    pinyin: nóngyè
    pos: [noun]
    glosses: [agriculture, farming]
    examples:
      - zh: 天气对农业的影响很大。
        en: Weather has a big effect on agriculture.
  - hanzi: 土地
    pinyin: tǔdì
    pos: [noun]
    glosses: [land, soil]
    measureWord: 片
    examples:
      - zh: 这片土地适合种植玉米。
        en: This land is suitable for growing corn.
  - hanzi: 种植
    pinyin: zhòngzhí
    pos: [verb]
    glosses: [to plant, to grow (crops)]
    examples:
      - zh: 这里的农民主要种植葡萄。
        en: The farmers here mainly grow grapes.
  - hanzi: 种子
    pinyin: zhǒngzi
    pos: [noun]
    glosses: [seed]
    measureWord: 颗
    examples:
      - zh: 一颗小小的种子能长{zhǎng}成大树。
        en: A tiny seed can grow into a big tree.
  - hanzi: 浇
    pinyin: jiāo
    pos: [verb]
    glosses: [to water, to pour on]
    examples:
      - zh: 别忘了给花浇水。
        en: Don't forget to water the flowers.
  - hanzi: 摘
    pinyin: zhāi
    pos: [verb]
    glosses: [to pick (fruit or flowers), to take off (glasses or a hat)]
    examples:
      - zh: 周末我们去郊区摘苹果。
        en: We're going apple picking outside the city this weekend.
  - hanzi: 生长
    pinyin: shēngzhǎng
    pos: [verb]
    glosses: [to grow (of plants and animals)]
    examples:
      - zh: 竹子生长得{de}非常快。
        en: Bamboo grows very fast.
  - hanzi: 成熟
    pinyin: chéngshú
    pos: [verb, adjective]
    glosses: [mature, to ripen, ripe]
    examples:
      - zh: 秋天到了，葡萄成熟了。
        en: Fall has come and the grapes have ripened.
      - zh: 工作以后，他变得{de}成熟多了。
        en: He has become much more mature since starting work.
  - hanzi: 收获
    pinyin: shōuhuò
    pos: [verb, noun]
    glosses: [gain, harvest, to harvest]
    examples:
      - zh: 这次实习，我的收获很大。
        en: I gained a lot from this internship.
      - zh: 秋天是收获的季节。
        en: Fall is the season for harvesting.
  - hanzi: 果实
    pinyin: guǒshí
    pos: [noun]
    glosses: [fruit (of a plant or of effort)]
    examples:
      - zh: 秋天，树上挂满了果实。
        en: In fall the trees are laden with fruit.
  - hanzi: 粮食
    pinyin: liángshi
    pos: [noun]
    glosses: [grain, food]
    examples:
      - zh: 吃多少点{2}多少，别浪费粮食。
        en: Order only what you can eat. Don't waste food.
  - hanzi: 品种
    pinyin: pǐnzhǒng
    pos: [noun]
    glosses: [variety, breed]
    measureWord: 个
    examples:
      - zh: 这个品种的葡萄特别甜。
        en: This variety of grape is especially sweet.
  - hanzi: 产量
    pinyin: chǎnliàng
    pos: [noun]
    glosses: [output, yield]
    examples:
      - zh: 今年苹果的产量比去年高。
        en: This year's apple yield is higher than last year's.
  - hanzi: 产
    pinyin: chǎn
    pos: [verb]
    glosses: [to produce, to yield]
    examples:
      - zh: 我的家乡产茶叶。
        en: My hometown produces tea.
  - hanzi: 朵
    pinyin: duǒ
    pos: [measure word]
    glosses: [(measure word for flowers and clouds)]
    examples:
      - zh: 天上只有一朵白云。
        en: There is just one white cloud in the sky.
  - hanzi: 颗
    pinyin: kē
    pos: [measure word]
    glosses: ["(measure word for small, round things)"]
    examples:
      - zh: 天上有一颗特别亮的星星。
        en: There's one especially bright star in the sky.
  - hanzi: 竹子
    pinyin: zhúzi
    pos: [noun]
    glosses: [bamboo]
    measureWord: 根
    examples:
      - zh: 大熊猫每天要吃很多竹子。
        en: Giant pandas eat a lot of bamboo every day.
  - hanzi: 劳动
    pinyin: láodòng
    pos: [noun, verb]
    glosses: [labor, to do physical work]
    examples:
      - zh: 我们要尊重别人的劳动。
        en: We should respect other people's labor.
  - hanzi: 乡
    pinyin: xiāng
    pos: [noun]
    glosses: [countryside, township, native place]
    examples:
      - zh: 我们乡只有一所中学。
        en: Our township has only one middle school.
  - hanzi: 县
    pinyin: xiàn
    pos: [noun]
    glosses: [county]
    measureWord: 个
    examples:
      - zh: 我们县有三十万人口。
        en: Our county has a population of three hundred thousand.
  - hanzi: 山区
    pinyin: shānqū
    pos: [noun]
    glosses: [mountainous area]
    examples:
      - zh: 他毕业后去山区当了老师。
        en: After graduating he went to teach in the mountains.
  - hanzi: 吨
    pinyin: dūn
    pos: [measure word]
    glosses: [metric ton]
    examples:
      - zh: 这头大象有五吨重{zhòng}。
        en: This elephant weighs five tons.
