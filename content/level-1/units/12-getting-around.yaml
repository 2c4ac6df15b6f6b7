title: Getting around
emblem: 去
words:
  - hanzi: 去
    pinyin: qù
    pos: [verb]
    glosses: [to go, away (after a verb), to go and (do something), (introduces a purpose before a verb)]
    examples:
      - zh: 我明天去上海。
        en: I'm going to Shanghai tomorrow.
  - hanzi: 来
    pinyin: lái
    pos: [verb]
    glosses: [to come, (introduces an action), to have (when ordering), about (after a number), to do (in place of another verb), toward the speaker (after a verb)]
    examples:
      - zh: 你什么时候来中国？
        en: When are you coming to China?
  - hanzi: 哪儿
    pinyin: nǎr
    pos: [pronoun]
    glosses: [where (spoken), anywhere]
    examples:
      - zh: 你要去哪儿？
        en: Where are you going?
  - hanzi: 这儿
    pinyin: zhèr
    pos: [pronoun]
    glosses: [here (spoken)]
    examples:
      - zh: 我可以坐这儿吗？
        en: May I sit here?
  - hanzi: 那儿
    pinyin: nàr
    pos: [pronoun]
    glosses: [there (spoken)]
    examples:
      - zh: 我的车在那儿。
        en: My car is over there.
  - hanzi: 怎么
    pinyin: zěnme
    pos: [pronoun]
    glosses: [how, how come, why, no matter how]
    examples:
      - zh: 我们怎么去医院？
        en: How do we get to the hospital?
  - hanzi: 坐
    pinyin: zuò
    pos: [verb]
    glosses: [to sit, to travel by, to seat (a number of people)]
    examples:
      - zh: 我坐火车去西安。
        en: I'm taking the train to Xi'an.
  - hanzi: 车
    pinyin: chē
    pos: [noun]
    glosses: [car, vehicle]
    measureWord: 辆
    examples:
      - zh: 车来了！
        en: Here comes the bus!
  - hanzi: 出租车
    pinyin: chūzūchē
    pos: [noun]
    glosses: [taxi, cab]
    measureWord: 辆
    examples:
      - zh: 下雨了，我们坐出租车吧。
        en: It's raining. Let's take a taxi.
  - hanzi: 火车
    pinyin: huǒchē
    pos: [noun]
    glosses: [train]
    examples:
      - zh: 火车下午两点到。
        en: The train arrives at two in the afternoon.
  - hanzi: 飞机
    pinyin: fēijī
    pos: [noun]
    glosses: [airplane, plane]
    examples:
      - zh: 我在飞机上睡了三个小时。
        en: I slept for three hours on the plane.
  - hanzi: 到
    pinyin: dào
    pos: [verb]
    glosses: [to arrive, to reach, to (a place or time), (marks success after a verb)]
    examples:
      - zh: 我到学校了，你在哪儿？
        en: I've arrived at school. Where are you?
  - hanzi: 回
    pinyin: huí
    pos: [verb, measure word]
    glosses: [to return, to go back, to come back, to reply, (measure word for occasions and matters)]
    examples:
      - zh: 我想回家。
        en: I want to go home.
  - hanzi: 吧
    pinyin: ba
    pos: [particle]
    glosses: [(suggestion or guess particle)]
    examples:
      - zh: 我们坐飞机去吧。
        en: Let's go by plane.
  - hanzi: 开
    pinyin: kāi
    pos: [verb]
    glosses: [to open, to turn on, to drive, to hold (a meeting), to bloom, to boil, to write out, apart (after a verb)]
    examples:
      - zh: 你会开这个车吗？
        en: Can you drive this car?
  - hanzi: 开车
    pinyin: kāichē
    pos: [verb]
    glosses: [to drive a car, to drive]
    examples:
      - zh: 爸爸开车去上班。
        en: Dad drives to work.
  - hanzi: 哪里
    pinyin: nǎlǐ
    pos: [pronoun]
    glosses: [where]
    examples:
      - zh: 请问，超市在哪里？
        en: Excuse me, where is the supermarket?
  - hanzi: 这里
    pinyin: zhèlǐ
    pos: [pronoun]
    glosses: [here, this place]
    examples:
      - zh: 这里的人都很好。
        en: The people here are all very nice.
  - hanzi: 那里
    pinyin: nàlǐ
    pos: [pronoun]
    glosses: [there, that place]
    examples:
      - zh: 那里的天气怎么样？
        en: What's the weather like there?
  - hanzi: 这边
    pinyin: zhèbiān
    pos: [pronoun]
    glosses: [this side, over here]
    examples:
      - zh: 先生，这边请。
        en: This way, please, sir.
  - hanzi: 那边
    pinyin: nàbiān
    pos: [pronoun]
    glosses: [that side, over there]
    examples:
      - zh: 你看，那边有出租车！
        en: Look, there's a taxi over there!
  - hanzi: 外边
    pinyin: wàibian
    pos: [noun]
    glosses: [outside, outdoors, outer side]
    examples:
      - zh: 孩子们在外边玩。
        en: The children are playing outside.
  - hanzi: 边
    pinyin: biān
    pos: [noun, suffix]
    glosses: [side, edge, (suffix for locations), while (in pairs)]
    examples:
      - zh: 他坐在桌子边看书。
        en: He is sitting by the table, reading.
