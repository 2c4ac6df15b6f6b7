title: A greener planet
emblem: 碳
words:
  - hanzi: 生态
    pinyin: shēngtài
    pos: [noun]
    glosses: [ecology, ecosystem, ecological]
    examples:
      - zh: 生态改善后，鸟又飞回来了。
        en: Once the ecosystem improved, the birds came back.
  - hanzi: 低碳
    pinyin: dītàn
    pos: [adjective]
    glosses: [low-carbon]
    examples:
      - zh: 骑车上班既低碳又健康。
        en: Cycling to work is both low-carbon and healthy.
  - hanzi: 节能
    pinyin: jiénéng
    pos: [verb]
    glosses: [to save energy]
    examples:
      - zh: 这款空调既安静又节能。
        en: This air conditioner is both quiet and energy-efficient.
  - hanzi: 能源
    pinyin: néngyuán
    pos: [noun]
    glosses: [energy source]
    examples:
      - zh: 太阳能是一种清洁能源。
        en: Solar power is a clean energy source.
  - hanzi: 新能源
    pinyin: xīnnéngyuán
    pos: [noun]
    glosses: [new energy, alternative energy, renewable energy]
    examples:
      - zh: 路上的新能源汽车越来越多了。
        en: There are more and more new energy vehicles on the road.
  - hanzi: 太阳能
    pinyin: tàiyángnéng
    pos: [noun]
    glosses: [solar energy, solar power]
    examples:
      - zh: 我家装了太阳能热水器。
        en: We installed a solar water heater.
  - hanzi: 天然气
    pinyin: tiānránqì
    pos: [noun]
    glosses: [natural gas]
    examples:
      - zh: 现在村里人也用天然气做饭了。
        en: Now the villagers cook with natural gas too.
  - hanzi: 石油
    pinyin: shíyóu
    pos: [noun]
    glosses: [petroleum, oil]
    examples:
      - zh: 很多塑料是用石油制造的。
        en: Many plastics are made from petroleum.
  - hanzi: 煤
    pinyin: méi
    pos: [noun]
    glosses: [coal]
    measureWord: 吨
    examples:
      - zh: 以前北方人冬天靠煤做饭、烧水。
        en: Northerners used to rely on coal to cook and heat water in winter.
  - hanzi: 燃料
    pinyin: ránliào
    pos: [noun]
    glosses: [fuel]
    examples:
      - zh: 飞机的燃料只{zhǐ}够再飞一小时。
        en: The plane has only enough fuel for another hour.
  - hanzi: 电力
    pinyin: diànlì
    pos: [noun]
    glosses: [electric power, electricity]
    examples:
      - zh: 暴雨过后，电力供应已经恢复。
        en: Power has been restored after the storm.
  - hanzi: 发电
    pinyin: fādiàn
    pos: [verb]
    glosses: [to generate electricity]
    examples:
      - zh: 这个村利用太阳能发电。
        en: This village generates electricity from solar power.
  - hanzi: 排放
    pinyin: páifàng
    pos: [verb]
    glosses: [to discharge, to emit, emissions]
    examples:
      - zh: 工厂不得向河里排放污水。
        en: Factories must not discharge sewage into the river.
  - hanzi: 二氧化碳
    pinyin: èryǎnghuàtàn
    pos: [noun]
    glosses: [carbon dioxide, CO2]
    examples:
      - zh: 植物能吸收二氧化碳。
        en: Plants absorb carbon dioxide.
  - hanzi: 污水
    pinyin: wūshuǐ
    pos: [noun]
    glosses: [sewage, wastewater]
    examples:
      - zh: 污水经过处理可以用来浇花。
        en: Treated wastewater can be used to water flowers.
  - hanzi: 噪声
    pinyin: zàoshēng
    pos: [noun]
    glosses: [noise]
    examples:
      - zh: 工地的噪声吵得{de}我没法儿睡觉。
        en: The noise from the building site keeps me awake.
  - hanzi: 治理
    pinyin: zhìlǐ
    pos: [verb]
    glosses: [to govern, to bring under control]
    examples:
      - zh: 他们用了三十年治理这片沙漠。
        en: They spent thirty years taming this desert.
  - hanzi: 绿化
    pinyin: lǜhuà
    pos: [verb]
    glosses: [to plant with greenery, landscaping]
    examples:
      - zh: 这个小区绿化得{de}像公园一样。
        en: This complex is landscaped like a park.
  - hanzi: 再生
    pinyin: zàishēng
    pos: [verb]
    glosses: [to regenerate, to recycle]
    examples:
      - zh: 这个本子是用再生纸做的。
        en: This notebook is made of recycled paper.
  - hanzi: 砍
    pinyin: kǎn
    pos: [verb]
    glosses: [to chop, to cut down, to cut]
    examples:
      - zh: 这些古树一棵也不能砍。
        en: Not one of these ancient trees may be cut down.
  - hanzi: 监测
    pinyin: jiāncè
    pos: [verb]
    glosses: [to monitor]
    examples:
      - zh: 这块手表能监测睡眠质量。
        en: This watch can monitor sleep quality.
  - hanzi: 人为
    pinyin: rénwéi
    pos: [adjective]
    glosses: [man-made, caused by people, artificial]
    examples:
      - zh: 这场火灾是人为造成的。
        en: This fire was caused by people.
  - hanzi: 家园
    pinyin: jiāyuán
    pos: [noun]
    glosses: [home, homeland]
    examples:
      - zh: 地球是人类共同的家园。
        en: Earth is humanity's shared home.
  - hanzi: 代价
    pinyin: dàijià
    pos: [noun]
    glosses: [price, cost]
    examples:
      - zh: 发展不能以破坏环境为{wéi}代价。
        en: Development must not come at the cost of the environment.
