title: City and village
emblem: 镇
words:
  - hanzi: 都市
    pinyin: dūshì
    pos: [noun]
    glosses: [metropolis, big city, urban]
    examples:
      - zh: 他已经习惯了都市的快节奏。
        en: He is used to the fast pace of the big city.
  - hanzi: 城镇
    pinyin: chéngzhèn
    pos: [noun]
    glosses: [cities and towns]
    examples:
      - zh: 越来越多的农民搬进了城镇。
        en: More and more farmers have moved to towns and cities.
  - hanzi: 镇
    pinyin: zhèn
    pos: [verb, noun]
    glosses: [town, to calm, to chill]
    examples:
      - zh: 我在南方的一个镇上长大。
        en: I grew up in a town in the south.
      - zh: 把西瓜放在凉水里镇一镇。
        en: Chill the watermelon in cold water for a while.
  - hanzi: 村庄
    pinyin: cūnzhuāng
    pos: [noun]
    glosses: [village]
    measureWord: 座
    examples:
      - zh: 山|下有一座安静的村庄。
        en: There is a quiet village at the foot of the mountain.
  - hanzi: 街头
    pinyin: jiētóu
    pos: [noun]
    glosses: [street, street corner]
    examples:
      - zh: 深夜的街头几乎没有行人。
        en: There is hardly anyone on the streets late at night.
  - hanzi: 建筑物
    pinyin: jiànzhùwù
    pos: [noun]
    glosses: [building, structure]
    measureWord: 座
    examples:
      - zh: 这座塔是全城最高的建筑物。
        en: This tower is the tallest structure in the city.
  - hanzi: 工地
    pinyin: gōngdì
    pos: [noun]
    glosses: [construction site]
    examples:
      - zh: 进入工地必须戴安全帽。
        en: Hard hats must be worn on the construction site.
  - hanzi: 砖
    pinyin: zhuān
    pos: [noun]
    glosses: [brick]
    measureWord: 块
    examples:
      - zh: 长城上的每块砖都很重。
        en: Every brick in the Great Wall is heavy.
  - hanzi: 水泥
    pinyin: shuǐní
    pos: [noun]
    glosses: [cement]
    measureWord: 袋
    examples:
      - zh: 村里的土路都铺上了水泥。
        en: The village's dirt roads have all been paved with cement.
  - hanzi: 坚固
    pinyin: jiāngù
    pos: [adjective]
    glosses: [sturdy, solid, strong]
    examples:
      - zh: 这座石桥几百年了，依然很坚固。
        en: This stone bridge is centuries old and still sturdy.
  - hanzi: 拆除
    pinyin: chāichú
    pos: [verb]
    glosses: [to tear down, to dismantle, to demolish]
    examples:
      - zh: 这座旧桥下个月就要拆除了。
        en: This old bridge will be torn down next month.
  - hanzi: 改造
    pinyin: gǎizào
    pos: [verb]
    glosses: [to transform, to remodel, to renovate]
    examples:
      - zh: 旧工厂被改造成了博物馆。
        en: The old factory was converted into a museum.
  - hanzi: 空地
    pinyin: kòngdì
    pos: [noun]
    glosses: [open space, vacant lot]
    measureWord: 块
    examples:
      - zh: 孩子们在楼前的空地上踢球。
        en: The children play soccer on the open ground out front.
  - hanzi: 塔
    pinyin: tǎ
    pos: [noun]
    glosses: [tower, pagoda]
    measureWord: 座
    examples:
      - zh: 登上这座塔，能看到全城。
        en: From the top of this tower you can see the whole city.
  - hanzi: 中央
    pinyin: zhōngyāng
    pos: [noun]
    glosses: [center, central authorities]
    examples:
      - zh: 广场中央有一棵大树。
        en: There is a big tree in the center of the square.
  - hanzi: 密集
    pinyin: mìjí
    pos: [verb, adjective]
    glosses: [dense, to be concentrated]
    examples:
      - zh: 东部沿海地区人口密集。
        en: The eastern coast is densely populated.
  - hanzi: 聚集
    pinyin: jùjí
    pos: [verb]
    glosses: [to gather, to assemble]
    examples:
      - zh: 广场上聚集了很多看表演的人。
        en: A crowd gathered in the square to watch the show.
  - hanzi: 分散
    pinyin: fēnsàn
    pos: [adjective, verb]
    glosses: [scattered, to distract, to disperse]
    examples:
      - zh: 山里的住户很分散。
        en: Homes in the mountains are widely scattered.
      - zh: 手机总是分散我的注意力。
        en: My phone is always distracting me.
  - hanzi: 封闭
    pinyin: fēngbì
    pos: [verb]
    glosses: [to close off, to seal]
    examples:
      - zh: 因为大雪，高速公路封闭了。
        en: The highway is closed because of heavy snow.
  - hanzi: 宏大
    pinyin: hóngdà
    pos: [adjective]
    glosses: [grand, immense]
    examples:
      - zh: 长城是一项规模宏大的工程。
        en: The Great Wall was a project on a grand scale.
  - hanzi: 衣食住行
    pinyin: yī-shí-zhù-xíng
    pos: [phrase]
    glosses: ["clothing, food, housing and transport", daily necessities]
    examples:
      - zh: 如今，衣食住行都离不开手机。
        en: These days, every daily need involves a phone.
  - hanzi: 移民
    pinyin: yímín
    pos: [verb, noun]
    glosses: [to emigrate or immigrate, immigrant, immigration]
    examples:
      - zh: 他们全家移民到了英国。
        en: Their whole family emigrated to Britain.
      - zh: 他的父母都是移民。
        en: His parents are both immigrants.
  - hanzi: 外来
    pinyin: wàilái
    pos: [adjective]
    glosses: [from outside, foreign]
    examples:
      - zh: “沙发”是一个外来词。
        en: The Chinese word for sofa is a loanword.
  - hanzi: 外界
    pinyin: wàijiè
    pos: [noun]
    glosses: [the outside world]
    examples:
      - zh: 大雪使村庄和外界失去了联系。
        en: Heavy snow cut the village off from the outside world.
