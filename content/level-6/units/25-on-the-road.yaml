title: On the road
emblem: 驶
words:
  - hanzi: 路况
    pinyin: lùkuàng
    pos: [noun]
    glosses: [road conditions, traffic conditions]
    examples:
      - zh: 出发前先查一下路况。
        en: Check the traffic before setting out.
  - hanzi: 拐
    pinyin: guǎi
    pos: [verb]
    glosses: [to turn]
    examples:
      - zh: 到前面的路口往左拐。
        en: Turn left at the next intersection.
  - hanzi: 拐弯
    pinyin: guǎiwān
    pos: [verb]
    glosses: [to turn a corner, to turn]
    examples:
      - zh: 开车拐弯时要慢一点儿。
        en: Slow down when you take a corner.
  - hanzi: 刹车
    pinyin: shāchē
    pos: [verb, noun]
    glosses: [to brake, brake]
    examples:
      - zh: 前面有人，快刹车！
        en: There's someone ahead. Brake!
      - zh: 这辆自行车的刹车坏了。
        en: This bike's brakes are broken.
  - hanzi: 人行道
    pinyin: rénxíngdào
    pos: [noun]
    glosses: [sidewalk]
    measureWord: 条
    examples:
      - zh: 汽车不能停在人行道上。
        en: Cars may not park on the sidewalk.
  - hanzi: 机动车
    pinyin: jīdòngchē
    pos: [noun]
    glosses: [motor vehicle]
    measureWord: 辆
    examples:
      - zh: 这条街禁止机动车通行。
        en: Motor vehicles are banned from this street.
  - hanzi: 摩托车
    pinyin: mótuōchē
    pos: [noun]
    glosses: [motorcycle, motorbike]
    measureWord: 辆
    examples:
      - zh: 他骑着摩托车穿过了沙漠。
        en: He rode a motorcycle across the desert.
  - hanzi: 货车
    pinyin: huòchē
    pos: [noun]
    glosses: [truck, freight train]
    measureWord: 辆
    examples:
      - zh: 一辆装满水果的货车停在门口。
        en: A truck full of fruit is parked at the gate.
  - hanzi: 客车
    pinyin: kèchē
    pos: [noun]
    glosses: [bus, coach, passenger train]
    measureWord: 辆
    examples:
      - zh: 去县里的长途客车每小时一班。
        en: Long-distance buses to the county run hourly.
  - hanzi: 路面
    pinyin: lùmiàn
    pos: [noun]
    glosses: [road surface]
    examples:
      - zh: 雪后路面很滑，请小心驾驶。
        en: The road is slippery after the snow; drive carefully.
  - hanzi: 轮子
    pinyin: lúnzi
    pos: [noun]
    glosses: [wheel]
    examples:
      - zh: 行李箱的一个轮子坏了。
        en: One of the suitcase's wheels is broken.
  - hanzi: 高峰
    pinyin: gāofēng
    pos: [noun]
    glosses: [peak, rush hour]
    examples:
      - zh: 下班高峰时，地铁特别挤。
        en: The subway is packed during the evening rush.
  - hanzi: 拥挤
    pinyin: yōngjǐ
    pos: [verb, adjective]
    glosses: [crowded, to push and shove, congested]
    examples:
      - zh: 早上的地铁十分拥挤。
        en: The morning subway is very crowded.
      - zh: 请排队上车，不要拥挤。
        en: Please line up to board, and don't push.
  - hanzi: 畅通
    pinyin: chàngtōng
    pos: [adjective]
    glosses: [unblocked, free-flowing]
    examples:
      - zh: 早高峰过后，道路恢复了畅通。
        en: The roads cleared after the morning rush.
  - hanzi: 倒车
    pinyin: dǎochē
    pos: [verb]
    glosses: [to change buses or trains, to transfer]
    examples:
      - zh: 去机场不用倒车，很方便。
        en: You don't have to transfer to get to the airport, which is handy.
  - hanzi: 晕车
    pinyin: yùnchē
    pos: [verb]
    glosses: [to be carsick]
    examples:
      - zh: 我容易晕车，能坐前面吗？
        en: I get carsick easily. Can I sit in front?
  - hanzi: 闯
    pinyin: chuǎng
    pos: [verb]
    glosses: [to rush through, to barge in, to make one's way]
    examples:
      - zh: 再着急也不能闯红灯。
        en: However rushed you are, never run a red light.
  - hanzi: 碰撞
    pinyin: pèngzhuàng
    pos: [verb]
    glosses: [to collide, collision, crash]
    examples:
      - zh: 两辆车在路口发生了碰撞。
        en: Two cars collided at the intersection.
  - hanzi: 穿过
    pinyin: chuānguò
    pos: [verb]
    glosses: [to go through, to cross]
    examples:
      - zh: 穿过公园就|是地铁站。
        en: The subway station is just across the park.
  - hanzi: 发动
    pinyin: fādòng
    pos: [verb]
    glosses: [to start (an engine), to mobilize, to launch]
    examples:
      - zh: 天太冷，汽车发动不起来。
        en: It's so cold that the car won't start.
  - hanzi: 时速
    pinyin: shísù
    pos: [noun]
    glosses: [speed per hour]
    examples:
      - zh: 高铁的时速可达三百五十公里。
        en: High-speed trains can reach 350 kilometers an hour.
  - hanzi: 妨碍
    pinyin: fáng'ài
    pos: [verb]
    glosses: [to hinder, to get in the way of, to obstruct]
    examples:
      - zh: 车停在这里会妨碍交通。
        en: Parking here will obstruct traffic.
  - hanzi: 来往
    pinyin: láiwǎng
    pos: [verb]
    glosses: [to come and go, dealings]
    examples:
      - zh: 街上来往的车辆很多。
        en: Lots of vehicles come and go on the street.
  - hanzi: 以免
    pinyin: yǐmiǎn
    pos: [conjunction]
    glosses: [so as to avoid, lest, in order not to]
    examples:
      - zh: 早点儿出发，以免堵车。
        en: Leave early to avoid the traffic.
