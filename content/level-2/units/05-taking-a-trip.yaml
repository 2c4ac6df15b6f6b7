title: Taking a trip
emblem: 票
words:
  - hanzi: 旅游
    pinyin: lǚyóu
    pos: [verb]
    glosses: [to travel, to go sightseeing, tourism]
    examples:
      - zh: 我想去西安旅游。
        en: I want to take a trip to Xi'an.
  - hanzi: 地铁
    pinyin: dìtiě
    pos: [noun]
    glosses: [subway, metro]
    examples:
      - zh: 坐地铁比开车快。
        en: Taking the subway is faster than driving.
  - hanzi: 公交车
    pinyin: gōngjiāochē
    pos: [noun]
    glosses: [bus]
    measureWord: 辆
    examples:
      - zh: 这儿有去机场的公交车吗？
        en: Is there a bus to the airport from here?
  - hanzi: 打车
    pinyin: dǎchē
    pos: [verb]
    glosses: [to take a taxi]
    examples:
      - zh: 下雨的时候不好打车。
        en: It's hard to get a taxi when it rains.
  - hanzi: 站
    sense: 1
    pinyin: zhàn
    pos: [noun]
    glosses: [station, stop]
    examples:
      - zh: 我们下一站下车。
        en: We get off at the next stop.
  - hanzi: 车站
    pinyin: chēzhàn
    pos: [noun]
    glosses: [bus stop, train station]
    measureWord: 个
    examples:
      - zh: 我在车站等你。
        en: I'll wait for you at the station.
  - hanzi: 票
    pinyin: piào
    pos: [noun]
    glosses: [ticket, vote]
    measureWord: 张
    examples:
      - zh: 去上海的票已经卖完了。
        en: Tickets to Shanghai are already sold out.
  - hanzi: 机票
    pinyin: jīpiào
    pos: [noun]
    glosses: [plane ticket]
    measureWord: 张
    examples:
      - zh: 这个月的机票很便宜。
        en: Plane tickets are cheap this month.
  - hanzi: 门票
    pinyin: ménpiào
    pos: [noun]
    glosses: [admission ticket, entrance ticket]
    measureWord: 张
    examples:
      - zh: 小孩儿不|要门票。
        en: Children don't need an admission ticket.
  - hanzi: 机场
    pinyin: jīchǎng
    pos: [noun]
    glosses: [airport]
    measureWord: 个
    examples:
      - zh: 我明天早上送你去机场。
        en: I'll take you to the airport tomorrow morning.
  - hanzi: 飞
    pinyin: fēi
    pos: [verb]
    glosses: [to fly]
    examples:
      - zh: 从北京飞到上海要两个小时。
        en: It takes two hours to fly from Beijing to Shanghai.
  - hanzi: 酒店
    pinyin: jiǔdiàn
    pos: [noun]
    glosses: [hotel]
    measureWord: 家
    examples:
      - zh: 我们住的酒店离车站很近。
        en: Our hotel is close to the station.
  - hanzi: 间
    pinyin: jiān
    pos: [measure word, noun]
    glosses: [(measure word for rooms), among, between]
    examples:
      - zh: 我们学校有二十间教室。
        en: Our school has twenty classrooms.
  - hanzi: 准备
    pinyin: zhǔnbèi
    pos: [verb]
    glosses: [to prepare, to plan to, to get ready, preparation]
    examples:
      - zh: 明天就要走了，你准备好了吗？
        en: We leave tomorrow. Are you ready?
  - hanzi: 出国
    pinyin: chūguó
    pos: [verb]
    glosses: [to go abroad]
    examples:
      - zh: 这是我第一次出国。
        en: This is my first time going abroad.
  - hanzi: 外国
    pinyin: wàiguó
    pos: [noun]
    glosses: [foreign country]
    examples:
      - zh: 很多外国朋友喜欢来北京旅游。
        en: Many foreign visitors like to travel to Beijing.
  - hanzi: 次
    pinyin: cì
    pos: [measure word, adjective]
    glosses: [time, (measure word for occurrences)]
    examples:
      - zh: 我去过{guo}两次长城。
        en: I've been to the Great Wall twice.
  - hanzi: 快要
    pinyin: kuàiyào
    pos: [adverb]
    glosses: [about to, soon]
    examples:
      - zh: 火车快要开了。
        en: The train is about to leave.
  - hanzi: 已经
    pinyin: yǐjīng
    pos: [adverb]
    glosses: [already]
    examples:
      - zh: 飞机已经到了。
        en: The plane has already arrived.
