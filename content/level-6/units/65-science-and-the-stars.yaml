title: Science and the stars
emblem: 探
words:
  - hanzi: 太空
    pinyin: tàikōng
    pos: [noun]
    glosses: [outer space, space]
    examples:
      - zh: 从太空看，地球是蓝色的。
        en: Seen from space, Earth is blue.
  - hanzi: 月球
    pinyin: yuèqiú
    pos: [noun]
    glosses: [the moon (as a celestial body)]
    examples:
      - zh: 月球上没有空气。
        en: There is no air on the moon.
  - hanzi: 月光
    pinyin: yuèguāng
    pos: [noun]
    glosses: [moonlight]
    examples:
      - zh: 月光洒在安静的湖面上。
        en: Moonlight spilled over the quiet lake.
  - hanzi: 天文
    pinyin: tiānwén
    pos: [noun]
    glosses: [astronomy]
    examples:
      - zh: 他从小爱看星星，对天文很感兴趣。
        en: He has always loved stargazing and is keen on astronomy.
  - hanzi: 探索
    pinyin: tànsuǒ
    pos: [verb]
    glosses: [to explore, exploration]
    examples:
      - zh: 人类从未停止探索太空。
        en: Humans have never stopped exploring space.
  - hanzi: 科普
    pinyin: kēpǔ
    pos: [verb]
    glosses: [to popularize science, popular science]
    examples:
      - zh: 这位医生常在网上科普健康知识。
        en: This doctor often explains health science to the public online.
  - hanzi: 原理
    pinyin: yuánlǐ
    pos: [noun]
    glosses: [principle (of how something works)]
    examples:
      - zh: 老师用气球解释了飞行的原理。
        en: The teacher used a balloon to explain the principle of flight.
  - hanzi: 神奇
    pinyin: shénqí
    pos: [adjective]
    glosses: [magical, miraculous, amazing, magic]
    examples:
      - zh: 大自然真|是太神奇了！
        en: Nature is truly magical!
  - hanzi: 神
    pinyin: shén
    pos: [noun, adjective]
    glosses: [god, amazing]
    examples:
      - zh: 古人相信每条河都有神。
        en: The ancients believed every river had a god.
      - zh: 你一猜就对，太神了！
        en: You guessed it first try. Amazing!
  - hanzi: 发光
    pinyin: fāguāng
    pos: [verb]
    glosses: [to shine, to glow]
    examples:
      - zh: 这种虫子夜里会发光。
        en: This insect glows at night.
  - hanzi: 旋转
    pinyin: xuánzhuǎn
    pos: [verb]
    glosses: [to spin, to revolve, to rotate]
    examples:
      - zh: 月球围绕地球旋转。
        en: The moon revolves around the Earth.
  - hanzi: 转
    pinyin: zhuàn
    pos: [verb]
    glosses: [to spin, to stroll around]
    examples:
      - zh: 地球绕着太阳转{zhuàn}。
        en: The Earth goes around the sun.
  - hanzi: 周期
    pinyin: zhōuqī
    pos: [noun]
    glosses: [cycle, period]
    examples:
      - zh: 这种蔬菜的生长周期很短。
        en: This vegetable has a short growing cycle.
  - hanzi: 物体
    pinyin: wùtǐ
    pos: [noun]
    glosses: [object, physical body]
    examples:
      - zh: 物体受热后，体积一般会变大。
        en: Objects generally expand when heated.
  - hanzi: 固体
    pinyin: gùtǐ
    pos: [noun]
    glosses: [solid]
    examples:
      - zh: 水冻成冰，就变成了固体。
        en: When water freezes into ice, it becomes a solid.
  - hanzi: 液体
    pinyin: yètǐ
    pos: [noun]
    glosses: [liquid]
    examples:
      - zh: 超过一百毫升的液体必须托运。
        en: Liquids over 100 milliliters must be checked.
  - hanzi: 气体
    pinyin: qìtǐ
    pos: [noun]
    glosses: [gas]
    examples:
      - zh: 塑料燃烧会产生有毒气体。
        en: Burning plastic produces toxic gas.
  - hanzi: 氧气
    pinyin: yǎngqì
    pos: [noun]
    glosses: [oxygen]
    examples:
      - zh: 没有氧气，火就不能燃烧。
        en: Fire can't burn without oxygen.
  - hanzi: 透明
    pinyin: tòumíng
    pos: [adjective]
    glosses: [transparent, clear]
    examples:
      - zh: 请把液体放进透明的袋子里。
        en: Please put liquids in a clear bag.
  - hanzi: 透
    pinyin: tòu
    pos: [verb, adjective]
    glosses: [to let through, thorough, completely]
    examples:
      - zh: 这种窗户不透光。
        en: This kind of window lets no light through.
      - zh: 我的衣服全湿透了。
        en: My clothes are soaked through.
  - hanzi: 透过
    pinyin: tòuguò
    pos: [verb]
    glosses: [to pass through, through]
    examples:
      - zh: 阳光透过窗户照了进来。
        en: Sunlight shone in through the window.
  - hanzi: 形态
    pinyin: xíngtài
    pos: [noun]
    glosses: [form, shape]
    examples:
      - zh: 冰是水的另一种形态。
        en: Ice is another form of water.
  - hanzi: 特性
    pinyin: tèxìng
    pos: [noun]
    glosses: [property, characteristic, feature]
    examples:
      - zh: 这种材料有防水的特性。
        en: This material has waterproof properties.
  - hanzi: 微小
    pinyin: wēixiǎo
    pos: [adjective]
    glosses: [tiny, minute, small]
    examples:
      - zh: 这种虫子十分微小，很难被发现。
        en: These bugs are so tiny that they are hard to spot.
  - hanzi: 仪器
    pinyin: yíqì
    pos: [noun]
    glosses: [instrument, apparatus, device]
    measureWord: 台
    examples:
      - zh: 实验室里的仪器不能随便动。
        en: Don't touch the lab instruments without permission.
