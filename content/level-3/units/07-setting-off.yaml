title: Setting off
emblem: 行
words:
  - hanzi: 打算
    pinyin: dǎsuàn
    pos: [verb, noun]
    glosses: [to plan to, plan, to intend]
    examples:
      - zh: 我打算八月去西安旅游。
        en: I plan to visit Xi'an in August.
      - zh: 这个周末你有什么打算？
        en: What are your plans for this weekend?
  - hanzi: 出发
    pinyin: chūfā
    pos: [verb]
    glosses: [to set off, to depart, to leave]
    examples:
      - zh: 我们明天早上六点出发。
        en: We set off at six tomorrow morning.
  - hanzi: 带
    pinyin: dài
    pos: [verb, noun]
    glosses: [to bring, to take along, to carry, to lead, to come with, to look after (a child)]
    examples:
      - zh: 出国别忘了带护照。
        en: Don't forget to bring your passport when you go abroad.
  - hanzi: 护照
    pinyin: hùzhào
    pos: [noun]
    glosses: [passport]
    measureWord: 本
    examples:
      - zh: 请给我看一下您的护照。
        en: Please show me your passport.
  - hanzi: 行李
    pinyin: xíngli
    pos: [noun]
    glosses: [luggage, baggage]
    measureWord: 件
    examples:
      - zh: 您有几件行李？
        en: How many pieces of luggage do you have?
  - hanzi: 箱子
    pinyin: xiāngzi
    pos: [noun]
    glosses: [suitcase, box]
    measureWord: 个
    examples:
      - zh: 这个箱子太大，不能带上飞机。
        en: This suitcase is too big to take on the plane.
  - hanzi: 张
    pinyin: zhāng
    pos: [verb, measure word]
    glosses: [(measure word for flat things), to open (the mouth)]
    examples:
      - zh: 我要两张去南京的票。
        en: I'd like two tickets to Nanjing.
      - zh: 他张了张嘴，但是没说话。
        en: He opened his mouth but said nothing.
  - hanzi: 高铁
    pinyin: gāotiě
    pos: [noun]
    glosses: [high-speed train]
    examples:
      - zh: 从上海坐高铁到杭州，一个小时就到。
        en: It takes only an hour from Shanghai to Hangzhou by high-speed train.
  - hanzi: 检票
    pinyin: jiǎnpiào
    pos: [verb]
    glosses: [to check tickets]
    examples:
      - zh: 开始检票了，我们过去{1}吧。
        en: They've started checking tickets. Let's go over.
  - hanzi: 起飞
    pinyin: qǐfēi
    pos: [verb]
    glosses: [to take off (of a plane)]
    examples:
      - zh: 飞机还有十分钟就起飞了。
        en: The plane takes off in ten minutes.
  - hanzi: 晚点
    pinyin: wǎndiǎn
    pos: [verb]
    glosses: [to be delayed (of a train or flight)]
    examples:
      - zh: 因为下雪，火车晚点了两个小时。
        en: The train was two hours late because of the snow.
  - hanzi: 船
    pinyin: chuán
    pos: [noun]
    glosses: [boat, ship]
    measureWord: 条
    examples:
      - zh: 我们坐船去看长江吧。
        en: Let's take a boat to see the Yangtze.
  - hanzi: 宾馆
    pinyin: bīnguǎn
    pos: [noun]
    glosses: [hotel, guesthouse]
    measureWord: 家
    examples:
      - zh: 这家宾馆的房间很干净。
        en: The rooms in this hotel are very clean.
  - hanzi: 接
    pinyin: jiē
    pos: [verb]
    glosses: [to pick someone up, to answer (a call), to catch, to receive, to connect, to follow on]
    examples:
      - zh: 我下午去机场接一个朋友。
        en: I'm picking up a friend at the airport this afternoon.
  - hanzi: 离开
    pinyin: líkāi
    pos: [verb]
    glosses: [to leave]
    examples:
      - zh: 离开房间前，请检查一下行李。
        en: Please check your luggage before leaving the room.
  - hanzi: 游客
    pinyin: yóukè
    pos: [noun]
    glosses: [tourist, visitor]
    measureWord: 位
    examples:
      - zh: 每年都有很多游客来爬长城。
        en: Lots of tourists come to climb the Great Wall every year.
  - hanzi: 外地
    pinyin: wàidì
    pos: [noun]
    glosses: [another part of the country, out of town]
    examples:
      - zh: 我爸爸在外地工作，一个月回来一次。
        en: My dad works out of town and comes home once a month.
  - hanzi: 假期
    pinyin: jiàqī
    pos: [noun]
    glosses: [vacation, holiday period, holiday]
    measureWord: 个
    examples:
      - zh: 这个假期你想去哪儿玩？
        en: Where do you want to go this vacation?
  - hanzi: 安全
    pinyin: ānquán
    pos: [adjective]
    glosses: [safe, safety, secure]
    examples:
      - zh: 我已经安全到家了。
        en: I've arrived home safely.
  - hanzi: 最好
    pinyin: zuìhǎo
    pos: [adverb]
    glosses: [had better, best]
    examples:
      - zh: 你最好早一点儿去机场。
        en: You'd better go to the airport a little early.
