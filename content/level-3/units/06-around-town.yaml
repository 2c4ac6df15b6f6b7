title: Around town
emblem: 街
words:
  - hanzi: 地方
    pinyin: dìfang
    pos: [noun]
    glosses: [place, part]
    measureWord: 个
    examples:
      - zh: 这个地方我以前来过{guo}。
        en: I've been to this place before.
  - hanzi: 城市
    pinyin: chéngshì
    pos: [noun]
    glosses: [city]
    measureWord: 个
    examples:
      - zh: 成都是我最喜欢的城市。
        en: Chengdu is my favorite city.
  - hanzi: 地图
    pinyin: dìtú
    pos: [noun]
    glosses: [map]
    measureWord: 张
    examples:
      - zh: 我们看看地图再走吧。
        en: Let's check the map before we go on.
  - hanzi: 一直
    pinyin: yìzhí
    pos: [adverb]
    glosses: [straight on, all along, always, continuously]
    examples:
      - zh: 一直往前走就是银行。
        en: Go straight ahead and you'll reach the bank.
  - hanzi: 路口
    pinyin: lùkǒu
    pos: [noun]
    glosses: [intersection, crossing]
    measureWord: 个
    examples:
      - zh: 到前面的路口往右走。
        en: Turn right at the intersection ahead.
  - hanzi: 红绿灯
    pinyin: hóng-lǜdēng
    pos: [noun]
    glosses: [traffic light]
    measureWord: 个
    examples:
      - zh: 过{guò}了第二个红绿灯就到了。
        en: It's just past the second traffic light.
  - hanzi: 马路
    pinyin: mǎlù
    pos: [noun]
    glosses: [road, street]
    measureWord: 条
    examples:
      - zh: 过{guò}马路的时候别看手机。
        en: Don't look at your phone while crossing the road.
  - hanzi: 街
    pinyin: jiē
    pos: [noun]
    glosses: [street]
    measureWord: 条
    examples:
      - zh: 这条街上有很多小饭馆。
        en: There are lots of little restaurants on this street.
  - hanzi: 路边
    pinyin: lùbiān
    pos: [noun]
    glosses: [roadside]
    examples:
      - zh: 他站在路边等出租车。
        en: He stood by the road waiting for a taxi.
  - hanzi: 向
    pinyin: xiàng
    traditional: 向
    pos: [verb, preposition]
    glosses: [toward, to face]
    examples:
      - zh: 向左走一百米就是地铁站。
        en: The subway station is a hundred meters to the left.
  - hanzi: 方向
    pinyin: fāngxiàng
    pos: [noun]
    glosses: [direction]
    measureWord: 个
    examples:
      - zh: 我们好像走错方向了。
        en: We seem to be going in the wrong direction.
  - hanzi: 米
    pinyin: mǐ
    pos: [measure word]
    glosses: [meter, rice]
    examples:
      - zh: 前面两百米有一家药店。
        en: There's a pharmacy two hundred meters ahead.
  - hanzi: 中间
    pinyin: zhōngjiān
    pos: [noun]
    glosses: [middle, between]
    examples:
      - zh: 书店在银行和超市中间。
        en: The bookstore is between the bank and the supermarket.
  - hanzi: 经过
    pinyin: jīngguò
    pos: [verb, noun]
    glosses: [to pass by, to go through, course (of events), after]
    examples:
      - zh: 这辆车经过动物园吗？
        en: Does this bus go past the zoo?
      - zh: 请把事情的经过告诉我。
        en: Please tell me how it all happened.
  - hanzi: 银行
    pinyin: yínháng
    pos: [noun]
    glosses: [bank]
    measureWord: 家
    examples:
      - zh: 我要去银行换钱。
        en: I need to go to the bank to change money.
  - hanzi: 银行卡
    pinyin: yínhángkǎ
    pos: [noun]
    glosses: [bank card, debit card]
    measureWord: 张
    examples:
      - zh: 我想办一张银行卡。
        en: I'd like to get a bank card.
  - hanzi: 公园
    pinyin: gōngyuán
    pos: [noun]
    glosses: [park]
    measureWord: 个
    examples:
      - zh: 爷爷每天早上去公园锻炼。
        en: Grandpa exercises in the park every morning.
  - hanzi: 骑
    pinyin: qí
    pos: [verb]
    glosses: [to ride (a bike or horse)]
    examples:
      - zh: 我每天骑自行车上班。
        en: I ride my bike to work every day.
  - hanzi: 自行车
    pinyin: zìxíngchē
    pos: [noun]
    glosses: [bicycle, bike]
    measureWord: 辆
    examples:
      - zh: 你的自行车能借我用一下吗？
        en: Could I borrow your bike?
  - hanzi: 汽车
    pinyin: qìchē
    pos: [noun]
    glosses: [car, automobile]
    measureWord: 辆
    examples:
      - zh: 路上的汽车越来越多了。
        en: There are more and more cars on the road.
  - hanzi: 辆
    pinyin: liàng
    pos: [measure word]
    glosses: [(measure word for vehicles)]
    examples:
      - zh: 门口那辆车是谁的？
        en: Whose is that car at the gate?
  - hanzi: 司机
    pinyin: sījī
    pos: [noun]
    glosses: [driver]
    measureWord: 位
    examples:
      - zh: 司机把我们送到了酒店门口。
        en: The driver took us right to the hotel entrance.
  - hanzi: 市
    pinyin: shì
    pos: [noun]
    glosses: [city (administrative), municipality, market]
    examples:
      - zh: 这是我们市最大的医院。
        en: This is the largest hospital in our city.
