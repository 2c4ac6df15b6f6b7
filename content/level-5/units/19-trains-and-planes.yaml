title: Trains and planes
emblem: 程
words:
  - hanzi: 列车
    pinyin: lièchē
    pos: [noun]
    glosses: [train]
    measureWord: 趟
    examples:
      - zh: 开往上海的列车就要进站{1}了。
        en: The train to Shanghai is about to pull in.
  - hanzi: 车厢
    pinyin: chēxiāng
    pos: [noun]
    glosses: [train car, carriage]
    measureWord: 节
    examples:
      - zh: 我的座位在八号车厢。
        en: My seat is in car eight.
  - hanzi: 站台
    pinyin: zhàntái
    pos: [noun]
    glosses: [station platform]
    measureWord: 个
    examples:
      - zh: 去南京的列车停在三号站台。
        en: The train to Nanjing stops at platform three.
  - hanzi: 铁路
    pinyin: tiělù
    pos: [noun]
    glosses: [railroad, railway]
    measureWord: 条
    examples:
      - zh: 这条铁路连接北京和广州。
        en: This railroad links Beijing and Guangzhou.
  - hanzi: 乘务员
    pinyin: chéngwùyuán
    pos: [noun]
    glosses: [flight attendant, train attendant]
    measureWord: 名
    examples:
      - zh: 乘务员提醒大家收起小桌子。
        en: The attendant reminded everyone to put up their tray tables.
  - hanzi: 到达
    pinyin: dàodá
    pos: [verb]
    glosses: [to arrive, to reach]
    examples:
      - zh: 列车将在十分钟后到达南京。
        en: The train will arrive in Nanjing in ten minutes.
  - hanzi: 前往
    pinyin: qiánwǎng
    pos: [verb]
    glosses: [to go to, to head for (formal)]
    examples:
      - zh: 前往杭州的旅客请开始登机。
        en: Passengers for Hangzhou may now board.
  - hanzi: 往返
    pinyin: wǎngfǎn
    pos: [verb]
    glosses: [to go there and back, round trip]
    examples:
      - zh: 买往返的机票更便宜。
        en: It's cheaper to buy a round-trip ticket.
  - hanzi: 返回
    pinyin: fǎnhuí
    pos: [verb]
    glosses: [to return, to go back, to come back]
    examples:
      - zh: 因为天气不好，飞机返回了机场。
        en: The plane returned to the airport because of bad weather.
  - hanzi: 长途
    pinyin: chángtú
    pos: [adjective]
    glosses: [long-distance, long trip]
    examples:
      - zh: 坐了八小时长途汽车，真累。
        en: Eight hours on a long-distance bus was exhausting.
  - hanzi: 线路
    pinyin: xiànlù
    pos: [noun]
    glosses: [line, route, wiring]
    measureWord: 条
    examples:
      - zh: 这条公交车线路经过火车站。
        en: This bus route passes the train station.
  - hanzi: 飞行
    pinyin: fēixíng
    pos: [verb]
    glosses: [to fly, flight]
    examples:
      - zh: 飞机已经连续飞行了十个小时。
        en: The plane has been flying for ten hours straight.
  - hanzi: 飞行员
    pinyin: fēixíngyuán
    pos: [noun]
    glosses: [pilot]
    measureWord: 名
    examples:
      - zh: 当飞行员是他从小的梦想。
        en: Being a pilot has been his dream since childhood.
  - hanzi: 架
    pinyin: jià
    pos: [noun, verb, measure word]
    glosses: [(measure word for planes and pianos), rack, to put up]
    examples:
      - zh: 一架飞机正在降落。
        en: A plane is landing.
      - zh: 工人在河上架了一座桥。
        en: The workers put up a bridge over the river.
  - hanzi: 跑道
    pinyin: pǎodào
    pos: [noun]
    glosses: [running track, runway]
    measureWord: 条
    examples:
      - zh: 飞机正在跑道上等待起飞。
        en: The plane is on the runway waiting to take off.
  - hanzi: 海关
    pinyin: hǎiguān
    pos: [noun]
    glosses: [customs]
    examples:
      - zh: 我的包裹还在海关。
        en: My package is still at customs.
  - hanzi: 时差
    pinyin: shíchā
    pos: [noun]
    glosses: [time difference, jet lag]
    examples:
      - zh: 北京和日本有一个小时的时差。
        en: There's a one-hour time difference between Beijing and Japan.
  - hanzi: 即将
    pinyin: jíjiāng
    pos: [adverb]
    glosses: [to be about to]
    examples:
      - zh: 飞机即将起飞，请关闭手机。
        en: The plane is about to take off. Please turn off your phones.
  - hanzi: 等候
    pinyin: děnghòu
    pos: [verb]
    glosses: [to wait (formal)]
    examples:
      - zh: 请在门外排队等候。
        en: Please wait in line outside the door.
  - hanzi: 挤
    pinyin: jǐ
    pos: [verb, adjective]
    glosses: [crowded, to squeeze, to push]
    examples:
      - zh: 早上的地铁太挤了。
        en: The subway is so crowded in the morning.
      - zh: 人太多，我没挤上车。
        en: There were too many people for me to squeeze onto the bus.
  - hanzi: 物品
    pinyin: wùpǐn
    pos: [noun]
    glosses: [articles, belongings]
    measureWord: 件
    examples:
      - zh: 下车时请带好个人物品。
        en: Please take your belongings with you when you get off.
  - hanzi: 预计
    pinyin: yùjì
    pos: [verb]
    glosses: [to estimate, to expect]
    examples:
      - zh: 航班预计晚点四十分钟。
        en: The flight is expected to be forty minutes late.
  - hanzi: 一路顺风
    pinyin: yílù-shùnfēng
    pos: [phrase]
    glosses: [have a good trip, bon voyage]
    examples:
      - zh: 祝你一路顺风，到了给我打电话。
        en: Have a good trip, and call me when you arrive.
  - hanzi: 空中
    pinyin: kōngzhōng
    pos: [noun, adjective]
    glosses: [in the air, aerial]
    examples:
      - zh: 气球慢慢升到了空中。
        en: The balloon slowly rose into the air.
