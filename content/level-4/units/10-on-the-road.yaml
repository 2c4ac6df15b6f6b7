title: On the road
emblem: 停
words:
  - hanzi: 交通
    pinyin: jiāotōng
    pos: [noun]
    glosses: [traffic, transportation]
    examples:
      - zh: 这里交通很方便，有地铁也有公交车。
        en: Transportation here is convenient, with both subway and buses.
  - hanzi: 堵车
    pinyin: dǔchē
    pos: [verb]
    glosses: [to be stuck in traffic, traffic jam]
    examples:
      - zh: 路上堵车，我可能晚到十分钟。
        en: There's a traffic jam, so I may be ten minutes late.
  - hanzi: 停
    pinyin: tíng
    pos: [verb]
    glosses: [to stop, to park]
    examples:
      - zh: 请在前面的路口停一下。
        en: Please stop at the intersection ahead.
  - hanzi: 停车
    pinyin: tíngchē
    pos: [verb]
    glosses: [to park, to stop a vehicle]
    examples:
      - zh: 学校门口不能停车。
        en: You can't park at the school gate.
  - hanzi: 停车场
    pinyin: tíngchēchǎng
    pos: [noun]
    glosses: [parking lot]
    measureWord: 个
    examples:
      - zh: 商场的停车场已经满了。
        en: The mall's parking lot is already full.
  - hanzi: 车位
    pinyin: chēwèi
    pos: [noun]
    glosses: [parking space]
    measureWord: 个
    examples:
      - zh: 我找了二十分钟才找到车位。
        en: It took me twenty minutes to find a parking space.
  - hanzi: 加油站
    pinyin: jiāyóuzhàn
    pos: [noun]
    glosses: [gas station]
    measureWord: 个
    examples:
      - zh: 前面两公里有一个加油站。
        en: There's a gas station two kilometers ahead.
  - hanzi: 公里
    pinyin: gōnglǐ
    pos: [measure word]
    glosses: [kilometer]
    examples:
      - zh: 我家离公司有十五公里。
        en: My home is fifteen kilometers from the office.
  - hanzi: 转
    pinyin: zhuǎn
    pos: [verb]
    glosses: [to turn, to transfer]
    examples:
      - zh: 到了银行往左转{zhuǎn}。
        en: Turn left when you reach the bank.
  - hanzi: 十字路口
    pinyin: shízì lùkǒu
    pos: [phrase]
    glosses: [crossroads, intersection]
    measureWord: 个
    examples:
      - zh: 过{guò}十字路口时要注意红绿灯。
        en: Watch the traffic lights when crossing an intersection.
  - hanzi: 前方
    pinyin: qiánfāng
    pos: [noun]
    glosses: [ahead, the front]
    examples:
      - zh: 前方五百米有学校，请慢一点儿开。
        en: There's a school five hundred meters ahead. Please slow down.
  - hanzi: 桥
    pinyin: qiáo
    pos: [noun]
    glosses: [bridge]
    measureWord: 座
    examples:
      - zh: 过{guò}了这座桥就到我家了。
        en: My home is just across this bridge.
  - hanzi: 速度
    pinyin: sùdù
    pos: [noun]
    glosses: [speed]
    examples:
      - zh: 高铁的速度真快。
        en: High-speed trains really are fast.
  - hanzi: 车速
    pinyin: chēsù
    pos: [noun]
    glosses: [vehicle speed]
    examples:
      - zh: 下雪天，车速不能太快。
        en: You mustn't drive too fast on snowy days.
  - hanzi: 高速
    pinyin: gāosù
    pos: [adjective]
    glosses: [high-speed, expressway]
    examples:
      - zh: 走高速公路，两个小时就能到。
        en: On the expressway, you can get there in two hours.
  - hanzi: 公路
    pinyin: gōnglù
    pos: [noun]
    glosses: [highway, road between towns]
    measureWord: 条
    examples:
      - zh: 这条公路一直通到山上。
        en: This highway runs all the way up the mountain.
  - hanzi: 道路
    pinyin: dàolù
    pos: [noun]
    glosses: [road, path]
    measureWord: 条
    examples:
      - zh: 这里的道路又新又干净。
        en: The roads here are new and clean.
  - hanzi: 通
    pinyin: tōng
    pos: [verb, adjective, measure word]
    glosses: [to lead to, to be open, to get through, to connect]
    examples:
      - zh: 前面在修路，这条路不通。
        en: There's roadwork ahead, so this road is closed.
  - hanzi: 交警
    pinyin: jiāojǐng
    pos: [noun]
    glosses: [traffic police officer]
    measureWord: 名
    examples:
      - zh: 交警让他把车停在路边。
        en: The traffic officer told him to pull over.
  - hanzi: 电动车
    pinyin: diàndòngchē
    pos: [noun]
    glosses: [electric scooter, electric vehicle]
    measureWord: 辆
    examples:
      - zh: 他每天骑电动车送外卖。
        en: He delivers food on an electric scooter every day.
  - hanzi: 路过
    pinyin: lùguò
    pos: [verb]
    glosses: [to pass by]
    examples:
      - zh: 我每天上班都路过这家书店。
        en: I pass this bookstore on my way to work every day.
  - hanzi: 牌
    pinyin: pái
    pos: [noun]
    glosses: [sign, plate, playing card]
    examples:
      - zh: 路牌上写着“禁止停车”。
        en: The road sign says "No parking."
  - hanzi: 出行
    pinyin: chūxíng
    pos: [verb]
    glosses: [to travel, to get around]
    examples:
      - zh: 越来越多的人选择骑车出行。
        en: More and more people choose to get around by bike.
