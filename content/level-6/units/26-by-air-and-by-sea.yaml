title: By air and by sea
emblem: 航
words:
  - hanzi: 航空
    pinyin: hángkōng
    pos: [verb]
    glosses: [aviation, air travel, to fly (aircraft)]
    examples:
      - zh: 你坐的是哪家航空公司的飞机？
        en: Which airline are you flying with?
  - hanzi: 抵达
    pinyin: dǐdá
    pos: [verb]
    glosses: [to arrive at, to reach]
    examples:
      - zh: 航班将于八点抵达北京。
        en: The flight will arrive in Beijing at eight.
  - hanzi: 托运
    pinyin: tuōyùn
    pos: [verb]
    glosses: [to check (baggage), to ship, to check in (luggage)]
    examples:
      - zh: 这个箱子太大，必须托运。
        en: This suitcase is too big and must be checked.
  - hanzi: 携带
    pinyin: xiédài
    pos: [verb]
    glosses: [to carry, to bring along]
    examples:
      - zh: 乘客禁止携带危险物品。
        en: Passengers may not carry dangerous items.
  - hanzi: 出境
    pinyin: chūjìng
    pos: [verb]
    glosses: [to leave the country]
    examples:
      - zh: 出境时需要出示护照。
        en: You must show your passport when leaving the country.
  - hanzi: 入境
    pinyin: rùjìng
    pos: [verb]
    glosses: [to enter a country]
    examples:
      - zh: 新鲜水果不能携带入境。
        en: Fresh fruit may not be brought into the country.
  - hanzi: 出示
    pinyin: chūshì
    pos: [verb]
    glosses: [to show (a document)]
    examples:
      - zh: 请出示您的身份证。
        en: Please show your ID card.
  - hanzi: 落地
    pinyin: luòdì
    pos: [verb]
    glosses: [to land, to fall to the ground, to touch down]
    examples:
      - zh: 飞机一落地，我就给你打电话。
        en: I'll call you as soon as the plane lands.
  - hanzi: 滑行
    pinyin: huáxíng
    pos: [verb]
    glosses: [to glide, to taxi]
    examples:
      - zh: 飞机还在滑行，请不要站起来。
        en: The plane is still taxiing; please remain seated.
  - hanzi: 轮船
    pinyin: lúnchuán
    pos: [noun]
    glosses: [ship, steamship]
    measureWord: 艘
    examples:
      - zh: 我们坐轮船游览了长江。
        en: We toured the Yangtze by ship.
  - hanzi: 船只
    pinyin: chuánzhī
    pos: [noun]
    glosses: [ships, vessels]
    examples:
      - zh: 台风来临前，所有船只都回到了港口。
        en: All vessels returned to port before the typhoon.
  - hanzi: 艘
    pinyin: sōu
    pos: [measure word]
    glosses: [(measure word for ships)]
    examples:
      - zh: 港口里停着几艘轮船。
        en: Several ships are docked in the harbor.
  - hanzi: 港口
    pinyin: gǎngkǒu
    pos: [noun]
    glosses: [port, harbor]
    examples:
      - zh: 轮船缓慢驶入了港口。
        en: The ship slowly sailed into the harbor.
  - hanzi: 码头
    pinyin: mǎtóu
    pos: [noun]
    glosses: [dock, pier, wharf]
    examples:
      - zh: 我们在码头等下一班船。
        en: We waited at the pier for the next boat.
  - hanzi: 渡
    pinyin: dù
    pos: [verb]
    glosses: [to cross (water), to ferry]
    examples:
      - zh: 没有桥的时候，人们坐船渡河。
        en: Before there was a bridge, people crossed the river by boat.
  - hanzi: 运送
    pinyin: yùnsòng
    pos: [verb]
    glosses: [to transport, to deliver]
    examples:
      - zh: 货车正往灾区运送粮食。
        en: Trucks are carrying grain to the disaster area.
  - hanzi: 全程
    pinyin: quánchéng
    pos: [noun]
    glosses: [the whole journey, the whole course]
    examples:
      - zh: 这趟高铁全程只{zhǐ}|要四个小时。
        en: This high-speed train takes just four hours end to end.
  - hanzi: 路程
    pinyin: lùchéng
    pos: [noun]
    glosses: [distance traveled, journey]
    measureWord: 段
    examples:
      - zh: 从这儿到机场有一小时的路程。
        en: It's an hour's journey from here to the airport.
  - hanzi: 轨道
    pinyin: guǐdào
    pos: [noun]
    glosses: [track, orbit]
    measureWord: 条
    examples:
      - zh: 列车沿着轨道飞速前进。
        en: The train sped along the track.
  - hanzi: 通道
    pinyin: tōngdào
    pos: [noun]
    glosses: [passage, aisle]
    measureWord: 条
    examples:
      - zh: 请不要在安全通道堆东西。
        en: Please don't pile things in the emergency exit.
  - hanzi: 窗口
    pinyin: chuāngkǒu
    pos: [noun]
    glosses: [window, service counter]
    examples:
      - zh: 请到三号窗口取药。
        en: Please pick up your medicine at window three.
  - hanzi: 误
    pinyin: wù
    pos: [verb]
    glosses: [to miss (by delay), to hold up, by mistake]
    examples:
      - zh: 快点儿走，别误了火车。
        en: Hurry up or you'll miss the train.
  - hanzi: 落
    pinyin: là
    pos: [verb]
    glosses: [to leave behind, to leave out]
    examples:
      - zh: 我把伞落{là}在出租车上了。
        en: I left my umbrella in the taxi.
  - hanzi: 便捷
    pinyin: biànjié
    pos: [adjective]
    glosses: [quick and convenient]
    examples:
      - zh: 手机支付既安全又便捷。
        en: Paying by phone is both safe and convenient.
  - hanzi: 快捷
    pinyin: kuàijié
    pos: [adjective]
    glosses: [quick, speedy, fast]
    examples:
      - zh: 坐高铁出行既舒适又快捷。
        en: High-speed rail is both comfortable and quick.
