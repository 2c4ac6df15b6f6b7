title: Protecting the planet
emblem: 护
words:
  - hanzi: 保护
    pinyin: bǎohù
    pos: [verb]
    glosses: [to protect, protection]
    examples:
      - zh: 保护环境要从|小事做起。
        en: Protecting the environment starts with small things.
  - hanzi: 环保
    pinyin: huánbǎo
    pos: [noun, adjective]
    glosses: [environmental protection, eco-friendly]
    examples:
      - zh: 骑自行车又健康又环保。
        en: Cycling is both healthy and eco-friendly.
  - hanzi: 地球
    pinyin: dìqiú
    pos: [noun]
    glosses: [the Earth, earth]
    examples:
      - zh: 我们只有一个地球。
        en: We have only one Earth.
  - hanzi: 污染
    pinyin: wūrǎn
    pos: [verb]
    glosses: [to pollute, pollution]
    examples:
      - zh: 工厂把这条河污染了。
        en: The factory polluted this river.
  - hanzi: 空气
    pinyin: kōngqì
    pos: [noun]
    glosses: [air]
    examples:
      - zh: 下过{guo}雨，空气好|多了。
        en: The air is much better after the rain.
  - hanzi: 塑料
    pinyin: sùliào
    pos: [noun]
    glosses: [plastic]
    examples:
      - zh: 我们应该少用塑料袋子。
        en: We should use fewer plastic bags.
  - hanzi: 减少
    pinyin: jiǎnshǎo
    pos: [verb]
    glosses: [to reduce, to decrease]
    examples:
      - zh: 多坐地铁可以减少污染。
        en: Taking the subway more can reduce pollution.
  - hanzi: 降低
    pinyin: jiàngdī
    pos: [verb]
    glosses: [to lower, to bring down]
    examples:
      - zh: 多种{zhòng}树能降低城市的温度。
        en: Planting more trees can lower a city's temperature.
  - hanzi: 全球
    pinyin: quánqiú
    pos: [noun]
    glosses: [the whole world, global]
    examples:
      - zh: 全球的气候都在发生变化。
        en: The climate is changing all over the world.
  - hanzi: 大量
    pinyin: dàliàng
    pos: [adjective]
    glosses: [a large amount of]
    examples:
      - zh: 每年都有大量塑料进入海洋。
        en: Large amounts of plastic enter the ocean every year.
  - hanzi: 产生
    pinyin: chǎnshēng
    pos: [verb]
    glosses: [to produce, to give rise to]
    examples:
      - zh: 一个家庭每天会产生多少垃圾？
        en: How much trash does a household produce each day?
  - hanzi: 引起
    pinyin: yǐnqǐ
    pos: [verb]
    glosses: [to cause, to arouse, to lead to]
    examples:
      - zh: 空气污染引起了大家的关注。
        en: Air pollution has drawn everyone's attention.
  - hanzi: 重视
    pinyin: zhòngshì
    pos: [verb]
    glosses: [to take seriously, to value, to attach importance to]
    examples:
      - zh: 现在人们越来越重视环保。
        en: People take environmental protection more and more seriously now.
  - hanzi: 责任
    pinyin: zérèn
    pos: [noun]
    glosses: [responsibility, duty]
    examples:
      - zh: 保护森林是每个人的责任。
        en: Protecting forests is everyone's responsibility.
  - hanzi: 共同
    pinyin: gòngtóng
    pos: [adjective]
    glosses: [common, joint]
    examples:
      - zh: 地球是我们共同的家。
        en: The Earth is our common home.
  - hanzi: 停止
    pinyin: tíngzhǐ
    pos: [verb]
    glosses: [to stop, to cease]
    examples:
      - zh: 这家工厂已经停止往河里倒{dào}垃圾了。
        en: This factory has stopped dumping trash into the river.
  - hanzi: 失去
    pinyin: shīqù
    pos: [verb]
    glosses: [to lose (something precious)]
    examples:
      - zh: 森林少了，很多动物失去了家。
        en: With fewer forests, many animals have lost their homes.
  - hanzi: 缺少
    pinyin: quēshǎo
    pos: [verb]
    glosses: [to lack, to be short of]
    examples:
      - zh: 这个地方缺少干净的水。
        en: This place lacks clean water.
  - hanzi: 大大
    pinyin: dàdà
    pos: [adverb]
    glosses: [greatly]
    examples:
      - zh: 有了地铁，路上的汽车大大减少了。
        en: With the subway, the number of cars on the road has fallen greatly.
  - hanzi: 否则
    pinyin: fǒuzé
    pos: [conjunction]
    glosses: [otherwise, or else]
    examples:
      - zh: 我们必须节约用水，否则将来会没水喝。
        en: We must save water, or there will be none to drink in the future.
  - hanzi: 使
    pinyin: shǐ
    pos: [verb]
    glosses: [to make, to cause]
    examples:
      - zh: 这些树使城市变得{de}更美了。
        en: These trees have made the city more beautiful.
