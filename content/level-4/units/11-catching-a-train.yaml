title: Catching a train
emblem: 赶
words:
  - hanzi: 乘坐
    pinyin: chéngzuò
    pos: [verb]
    glosses: [to ride in, to take (formal)]
    examples:
      - zh: 欢迎乘坐北京地铁。
        en: Welcome aboard the Beijing subway.
  - hanzi: 乘
    sense: 1
    pinyin: chéng
    pos: [verb]
    glosses: [to take (a vehicle)]
    examples:
      - zh: 去机场可以乘地铁。
        en: You can take the subway to the airport.
  - hanzi: 乘客
    pinyin: chéngkè
    pos: [noun]
    glosses: [passenger]
    measureWord: 位
    examples:
      - zh: 请下车的乘客带好自己的东西。
        en: Passengers getting off, please take your belongings.
  - hanzi: 换乘
    pinyin: huànchéng
    pos: [verb]
    glosses: [to transfer, to change (trains or buses)]
    examples:
      - zh: 我们要在下一站换乘。
        en: We need to transfer at the next stop.
  - hanzi: 座位
    pinyin: zuòwèi
    pos: [noun]
    glosses: [seat]
    measureWord: 个
    examples:
      - zh: 不好意思，这是我的座位。
        en: Excuse me, this is my seat.
  - hanzi: 入口
    pinyin: rùkǒu
    pos: [noun]
    glosses: [entrance]
    measureWord: 个
    examples:
      - zh: 地铁站的入口在马路对面。
        en: The subway entrance is across the street.
  - hanzi: 出口
    pinyin: chūkǒu
    pos: [noun, verb]
    glosses: [exit, to export]
    measureWord: 个
    examples:
      - zh: 我在三号出口等你。
        en: I'll wait for you at Exit 3.
  - hanzi: 排队
    pinyin: páiduì
    pos: [verb]
    glosses: [to line up, to wait in line, to queue]
    examples:
      - zh: 请大家排队上车。
        en: Please line up to board.
  - hanzi: 赶
    pinyin: gǎn
    pos: [verb]
    glosses: [to rush, to try to catch, to drive away]
    examples:
      - zh: 我得{děi}去赶火车，先走了。
        en: I have a train to catch, so I'm off.
  - hanzi: 赶上
    pinyin: gǎnshàng
    pos: [verb]
    glosses: [to catch (in time), to catch up with, to happen to meet with]
    examples:
      - zh: 跑快点儿，我们还能赶上这辆车。
        en: Run faster and we can still catch this bus.
  - hanzi: 来得及
    pinyin: láidejí
    pos: [verb]
    glosses: [to have enough time, to make it in time]
    examples:
      - zh: 别着急，现在出发还{hái}来得及。
        en: Don't worry. If we leave now, we'll still make it.
  - hanzi: 来不及
    pinyin: láibují
    pos: [verb]
    glosses: [to not have enough time, to be too late]
    examples:
      - zh: 来不及吃早饭了，快走吧。
        en: There's no time for breakfast. Let's go.
  - hanzi: 错过
    pinyin: cuòguò
    pos: [verb]
    glosses: ["to miss (a train, a chance)"]
    examples:
      - zh: 我错过了最后一趟地铁。
        en: I missed the last subway train.
  - hanzi: 趟
    pinyin: tàng
    pos: [measure word]
    glosses: [(measure word for trips)]
    examples:
      - zh: 我下周要去一趟南京。
        en: I have to make a trip to Nanjing next week.
  - hanzi: 准时
    pinyin: zhǔnshí
    pos: [adjective]
    glosses: [on time, punctual]
    examples:
      - zh: 火车八点准时出发。
        en: The train leaves at eight sharp.
  - hanzi: 动车
    pinyin: dòngchē
    pos: [noun]
    glosses: [bullet train]
    measureWord: 趟
    examples:
      - zh: 坐动车比坐高铁便宜一点儿。
        en: The regular bullet train is a bit cheaper than the high-speed one.
  - hanzi: 大巴
    pinyin: dàbā
    pos: [noun]
    glosses: [coach, long-distance bus]
    measureWord: 辆
    examples:
      - zh: 机场大巴每半个小时一趟。
        en: The airport coach runs every half hour.
  - hanzi: 售票员
    pinyin: shòupiàoyuán
    pos: [noun]
    glosses: [ticket seller, conductor]
    measureWord: 位
    examples:
      - zh: 售票员说今天的票卖完了。
        en: The ticket seller said today's tickets are sold out.
  - hanzi: 时间表
    pinyin: shíjiānbiǎo
    pos: [noun]
    glosses: [timetable, schedule]
    measureWord: 张
    examples:
      - zh: 我查一下火车的时间表。
        en: Let me check the train timetable.
  - hanzi: 赶快
    pinyin: gǎnkuài
    pos: [adverb]
    glosses: [quickly, hurry up and, hurry up]
    examples:
      - zh: 车要开了，赶快上来！
        en: The bus is leaving. Hurry up and get on!
  - hanzi: 差（一）点儿
    pinyin: chà(yì)diǎnr
    pos: [adjective, adverb]
    glosses: [almost, nearly, not quite good enough]
    examples:
      - zh: 我今天差点儿没赶上火车。
        en: I almost missed the train today.
  - hanzi: 只好
    pinyin: zhǐhǎo
    pos: [adverb]
    glosses: [to have to, to have no option but]
    examples:
      - zh: 地铁已经停了，我只好打车回家。
        en: The subway had stopped, so I had to take a taxi home.
  - hanzi: 满
    pinyin: mǎn
    pos: [adjective, verb]
    glosses: [full, to reach (a limit), all over]
    examples:
      - zh: 车上已经坐满了人。
        en: The bus is already full.
      - zh: 我弟弟下个月就满十八岁了。
        en: My younger brother turns eighteen next month.
