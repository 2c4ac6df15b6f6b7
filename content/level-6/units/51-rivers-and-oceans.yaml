title: Rivers and oceans
emblem: 岸
words:
  - hanzi: 岛
    pinyin: dǎo
    pos: [noun]
    glosses: [island]
    measureWord: 座
    examples:
      - zh: 这座岛上住着三十户居民。
        en: Thirty households live on this island.
  - hanzi: 岸
    pinyin: àn
    pos: [noun]
    glosses: [bank, shore]
    examples:
      - zh: 他终于游上了岸。
        en: He finally swam ashore.
  - hanzi: 两岸
    pinyin: liǎng'àn
    pos: [noun]
    glosses: [both banks, both sides (of a river or strait)]
    examples:
      - zh: 长江两岸的风光很美。
        en: The scenery on both banks of the Yangtze is beautiful.
  - hanzi: 海岸
    pinyin: hǎi'àn
    pos: [noun]
    glosses: [coast, shore]
    examples:
      - zh: 我们沿着海岸开了一天车。
        en: We drove along the coast all day.
  - hanzi: 沿海
    pinyin: yánhǎi
    pos: [noun]
    glosses: [along the coast, coastal area, coastal]
    examples:
      - zh: 沿海城市的海鲜又多又便宜。
        en: Seafood is plentiful and cheap in coastal cities.
  - hanzi: 海面
    pinyin: hǎimiàn
    pos: [noun]
    glosses: [surface of the sea]
    examples:
      - zh: 太阳从海面上慢慢升起。
        en: The sun rose slowly over the sea.
  - hanzi: 海域
    pinyin: hǎiyù
    pos: [noun]
    glosses: [waters, sea area]
    measureWord: 片
    examples:
      - zh: 这片海域常有鲨鱼出现。
        en: Sharks often appear in these waters.
  - hanzi: 水面
    pinyin: shuǐmiàn
    pos: [noun]
    glosses: [surface of the water]
    examples:
      - zh: 一条鱼突然跳出了水面。
        en: A fish suddenly leaped out of the water.
  - hanzi: 水流
    pinyin: shuǐliú
    pos: [noun]
    glosses: [current, flow of water]
    examples:
      - zh: 这里水流很急，禁止游泳。
        en: The current is strong here; no swimming.
  - hanzi: 水库
    pinyin: shuǐkù
    pos: [noun]
    glosses: [reservoir]
    measureWord: 座
    examples:
      - zh: 这座水库为{wèi}全市提供饮用水。
        en: This reservoir supplies the whole city's drinking water.
  - hanzi: 流入
    pinyin: liúrù
    pos: [verb]
    glosses: [to flow into]
    examples:
      - zh: 黄河最终流入大海。
        en: The Yellow River finally flows into the sea.
  - hanzi: 流动
    pinyin: liúdòng
    pos: [verb]
    glosses: [to flow, to move around, mobile]
    examples:
      - zh: 打开窗户，让空气流动起来。
        en: Open the window and get the air moving.
  - hanzi: 清
    pinyin: qīng
    pos: [adjective, verb]
    glosses: [clear, to clear out, to settle]
    examples:
      - zh: 河水很清，能看见小鱼。
        en: The river is so clear you can see little fish.
      - zh: 他终于还{huán}清了贷款。
        en: He finally paid off the loan.
  - hanzi: 漂
    pinyin: piāo
    pos: [verb]
    glosses: [to float (on water), to drift]
    examples:
      - zh: 河面上漂着几片叶子。
        en: A few leaves are floating on the river.
  - hanzi: 浮
    pinyin: fú
    pos: [verb]
    glosses: [to float]
    examples:
      - zh: 木头能浮在水面上。
        en: Wood floats on water.
  - hanzi: 相连
    pinyin: xiānglián
    pos: [verb]
    glosses: [to be joined, to be connected, linked]
    examples:
      - zh: 两座岛由一座大桥相连。
        en: The two islands are joined by a bridge.
  - hanzi: 北极
    pinyin: běijí
    pos: [noun]
    glosses: [North Pole, the Arctic]
    examples:
      - zh: 北极的冰正在加速融化。
        en: Arctic ice is melting faster and faster.
  - hanzi: 两极
    pinyin: liǎngjí
    pos: [noun]
    glosses: [the two poles, two extremes]
    examples:
      - zh: 地球的两极常年被冰雪覆盖。
        en: Earth's poles are covered in ice and snow all year.
  - hanzi: 南极洲
    pinyin: Nánjízhōu
    pos: [noun]
    glosses: [Antarctica]
    examples:
      - zh: 南极洲是地球上最冷的地方。
        en: Antarctica is the coldest place on Earth.
  - hanzi: 北美洲
    pinyin: Běiměizhōu
    pos: [noun]
    glosses: [North America]
    examples:
      - zh: 美国位于北美洲。
        en: The United States is in North America.
  - hanzi: 南美洲
    pinyin: Nánměizhōu
    pos: [noun]
    glosses: [South America]
    examples:
      - zh: 土豆最早产于南美洲。
        en: Potatoes originally came from South America.
  - hanzi: 大洋洲
    pinyin: Dàyángzhōu
    pos: [noun]
    glosses: [Oceania]
    examples:
      - zh: 大洋洲有成千上万个小岛。
        en: Oceania has many thousands of small islands.
  - hanzi: 地域
    pinyin: dìyù
    pos: [noun]
    glosses: [region, geographic area]
    examples:
      - zh: 中国菜有鲜明的地域特色。
        en: Chinese food has distinct regional character.
