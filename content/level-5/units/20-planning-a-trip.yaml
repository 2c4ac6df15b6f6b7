title: Planning a trip
emblem: 游
words:
  - hanzi: 行程
    pinyin: xíngchéng
    pos: [noun]
    glosses: [itinerary, journey]
    examples:
      - zh: 这次旅行的行程安排得{de}很满。
        en: The itinerary for this trip is packed.
  - hanzi: 路线
    pinyin: lùxiàn
    pos: [noun]
    glosses: [route]
    measureWord: 条
    examples:
      - zh: 这条路线风景最|好。
        en: This route has the best scenery.
  - hanzi: 预订
    pinyin: yùdìng
    pos: [verb]
    glosses: [to book, to reserve, reservation]
    examples:
      - zh: 我预订了一个两人的房间。
        en: I booked a room for two.
  - hanzi: 住宿
    pinyin: zhùsù
    pos: [verb]
    glosses: [to stay overnight, accommodations, lodging]
    examples:
      - zh: 学费不包括住宿的费用。
        en: Tuition doesn't include the cost of accommodations.
  - hanzi: 旅行社
    pinyin: lǚxíngshè
    pos: [noun]
    glosses: [travel agency]
    measureWord: 家
    examples:
      - zh: 机票和酒店都是旅行社订的。
        en: The travel agency booked the flights and the hotel.
  - hanzi: 游览
    pinyin: yóulǎn
    pos: [verb]
    glosses: [to tour, to go sightseeing, to visit]
    examples:
      - zh: 明天我们坐船游览长江。
        en: Tomorrow we'll tour the Yangtze by boat.
  - hanzi: 当地
    pinyin: dāngdì
    pos: [noun]
    glosses: [local, that place]
    examples:
      - zh: 旅行时，我爱吃当地的小吃。
        en: When I travel I love eating the local snacks.
  - hanzi: 特产
    pinyin: tèchǎn
    pos: [noun]
    glosses: [local specialty (product)]
    examples:
      - zh: 这是我从家乡带来的特产。
        en: This is a specialty I brought from my hometown.
  - hanzi: 体验
    pinyin: tǐyàn
    pos: [verb]
    glosses: [to experience firsthand, experience]
    examples:
      - zh: 我想去乡村体验一下农民的生活。
        en: I want to go to the countryside and experience life as a farmer.
  - hanzi: 合影
    pinyin: héyǐng
    pos: [verb, noun]
    glosses: [group photo, to take a photo together]
    measureWord: 张
    examples:
      - zh: 这是我们毕业时的合影。
        en: This is our graduation group photo.
  - hanzi: 登记
    pinyin: dēngjì
    pos: [verb]
    glosses: [to register, to sign in]
    examples:
      - zh: 入住酒店要用护照登记。
        en: You need to register with your passport to check in.
  - hanzi: 手续
    pinyin: shǒuxù
    pos: [noun]
    glosses: [formalities, procedures, paperwork]
    examples:
      - zh: 我先去办入住手续。
        en: I'll go and do the check-in first.
  - hanzi: 存放
    pinyin: cúnfàng
    pos: [verb]
    glosses: [to store, to leave for safekeeping]
    examples:
      - zh: 行李可以存放在酒店里。
        en: Luggage can be left at the hotel.
  - hanzi: 停留
    pinyin: tíngliú
    pos: [verb]
    glosses: [to stay for a time, to stop over]
    examples:
      - zh: 我们在西安只{zhǐ}停留两天。
        en: We're stopping in Xi'an for only two days.
  - hanzi: 登
    pinyin: dēng
    pos: [verb]
    glosses: [to climb, to publish (in print)]
    examples:
      - zh: 我们终于登上了长城。
        en: We finally climbed onto the Great Wall.
  - hanzi: 团
    pinyin: tuán
    pos: [verb, noun, measure word]
    glosses: [group, (measure word for balls and lumps), to roll into a ball]
    examples:
      - zh: 我们这个团一共二十名游客。
        en: There are twenty tourists in our group.
      - zh: 他把一团纸扔进了垃圾桶。
        en: He threw a ball of paper into the trash can.
  - hanzi: 独自
    pinyin: dúzì
    pos: [adverb]
    glosses: [by oneself, alone]
    examples:
      - zh: 她独自去非洲旅行了一个月。
        en: She traveled in Africa by herself for a month.
  - hanzi: 欧洲
    pinyin: Ōuzhōu
    pos: [noun]
    glosses: [Europe]
    examples:
      - zh: 他坐火车游览了欧洲十个国家。
        en: He toured ten European countries by train.
  - hanzi: 非洲
    pinyin: Fēizhōu
    pos: [noun]
    glosses: [Africa]
    examples:
      - zh: 我想去非洲看大象。
        en: I want to go to Africa to see elephants.
  - hanzi: 海外
    pinyin: hǎiwài
    pos: [noun]
    glosses: [overseas, abroad]
    examples:
      - zh: 他在海外生活了二十年。
        en: He lived overseas for twenty years.
  - hanzi: 中外
    pinyin: zhōngwài
    pos: [noun]
    glosses: [Chinese and foreign]
    examples:
      - zh: 长城吸引了无数中外游客。
        en: The Great Wall attracts countless Chinese and foreign visitors.
  - hanzi: 一路
    pinyin: yílù
    pos: [noun, adverb]
    glosses: [all the way, the whole journey]
    examples:
      - zh: 我们一路有说有笑，很快就到了。
        en: We chatted and laughed all the way and were soon there.
  - hanzi: 最佳
    pinyin: zuìjiā
    pos: [adjective]
    glosses: [best, optimal]
    examples:
      - zh: 秋天是游览北京的最佳季节。
        en: Fall is the best season for touring Beijing.
  - hanzi: 事先
    pinyin: shìxiān
    pos: [noun]
    glosses: [in advance, beforehand]
    examples:
      - zh: 你来之前最好事先打个电话。
        en: You'd better call in advance before you come.
