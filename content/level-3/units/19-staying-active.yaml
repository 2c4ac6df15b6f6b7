title: Staying active
emblem: 练
words:
  - hanzi: 锻炼
    pinyin: duànliàn
    pos: [verb]
    glosses: [to work out, to exercise]
    examples:
      - zh: 我每周锻炼三次。
        en: I work out three times a week.
  - hanzi: 比赛
    pinyin: bǐsài
    pos: [verb, noun]
    glosses: [match, competition, to compete, game, race]
    measureWord: 场
    examples:
      - zh: 今天晚上有足球比赛。
        en: There's a soccer match tonight.
      - zh: 我们比赛，看谁跑得{de}快。
        en: Let's race and see who runs faster.
  - hanzi: 体育
    pinyin: tǐyù
    pos: [noun]
    glosses: [sports, physical education]
    examples:
      - zh: 孩子们最喜欢上体育课。
        en: The children like PE class best.
  - hanzi: 体育馆
    pinyin: tǐyùguǎn
    pos: [noun]
    glosses: [gymnasium, indoor stadium]
    measureWord: 个
    examples:
      - zh: 下雨了，我们去体育馆打球吧。
        en: It's raining. Let's go play in the gym.
  - hanzi: 球场
    pinyin: qiúchǎng
    pos: [noun]
    glosses: [court, playing field]
    measureWord: 个
    examples:
      - zh: 球场上已经没有人了。
        en: There's no one left on the court.
  - hanzi: 网球
    pinyin: wǎngqiú
    pos: [noun]
    glosses: [tennis]
    examples:
      - zh: 你会打网球吗？
        en: Can you play tennis?
  - hanzi: 羽毛球
    pinyin: yǔmáoqiú
    pos: [noun]
    glosses: [badminton]
    examples:
      - zh: 风太大，不能打羽毛球。
        en: It's too windy to play badminton.
  - hanzi: 运动员
    pinyin: yùndòngyuán
    pos: [noun]
    glosses: [athlete]
    measureWord: 名
    examples:
      - zh: 她以后想做一名游泳运动员。
        en: She wants to be a competitive swimmer.
  - hanzi: 运动会
    pinyin: yùndònghuì
    pos: [noun]
    glosses: [sports meet, games]
    examples:
      - zh: 学校每年秋天开运动会。
        en: The school holds a sports meet every fall.
  - hanzi: 得分
    pinyin: défēn
    pos: [verb, noun]
    glosses: [to score, score]
    examples:
      - zh: 最后一分钟，他又得分了。
        en: He scored again in the last minute.
      - zh: 两个班的得分一样。
        en: The two classes have the same score.
  - hanzi: 跳
    pinyin: tiào
    pos: [verb]
    glosses: [to jump, to dance, to beat (of the heart), to skip]
    examples:
      - zh: 你能跳多远？
        en: How far can you jump?
  - hanzi: 站
    sense: 2
    pinyin: zhàn
    pos: [verb]
    glosses: [to stand]
    examples:
      - zh: 坐久了，站起来动一动吧。
        en: You've been sitting a long time. Stand up and move around.
  - hanzi: 练
    pinyin: liàn
    pos: [verb]
    glosses: [to train, to practice]
    examples:
      - zh: 这个球他练了一个下午。
        en: He practiced this shot all afternoon.
  - hanzi: 坚持
    pinyin: jiānchí
    pos: [verb]
    glosses: [to keep at, to persist, to insist]
    examples:
      - zh: 他坚持跑步已经五年了。
        en: He has kept up running for five years.
  - hanzi: 习惯
    pinyin: xíguàn
    pos: [verb, noun]
    glosses: [habit, to be used to, custom]
    measureWord: 个
    examples:
      - zh: 饭后走一走是个好习惯。
        en: A walk after meals is a good habit.
      - zh: 我已经习惯六点起床了。
        en: I'm used to getting up at six now.
  - hanzi: 平时
    pinyin: píngshí
    pos: [noun]
    glosses: [usually, on ordinary days]
    examples:
      - zh: 我平时很忙，只有周末能运动。
        en: I'm usually busy and can only exercise on weekends.
  - hanzi: 一般
    pinyin: yìbān
    pos: [adjective]
    glosses: [generally, ordinary, so-so, usually, in general]
    examples:
      - zh: 我一般晚上去游泳。
        en: I generally go swimming in the evening.
      - zh: 我的篮球打得{de}很一般。
        en: I'm just so-so at basketball.
  - hanzi: 常常
    pinyin: chángcháng
    pos: [adverb]
    glosses: [often, frequently]
    examples:
      - zh: 我们常常在这儿打球。
        en: We often play ball here.
  - hanzi: 常
    pinyin: cháng
    pos: [adverb]
    glosses: [often (before a short verb)]
    examples:
      - zh: 你常来这个公园跑步吗？
        en: Do you often come to this park to run?
  - hanzi: 总是
    pinyin: zǒngshì
    pos: [adverb]
    glosses: [always]
    examples:
      - zh: 他总是第一个到球场。
        en: He is always the first to get to the court.
  - hanzi: 几乎
    pinyin: jīhū
    pos: [adverb]
    glosses: [almost, nearly]
    examples:
      - zh: 她几乎每天都去体育馆。
        en: She goes to the gym almost every day.
