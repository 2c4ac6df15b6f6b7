title: Seeing the sights
emblem: 景
words:
  - hanzi: 旅行
    pinyin: lǚxíng
    pos: [verb]
    glosses: [to travel, trip, journey]
    measureWord: 次
    examples:
      - zh: 我喜欢一个人去旅行。
        en: I like traveling on my own.
  - hanzi: 度假
    pinyin: dùjià
    pos: [verb]
    glosses: [to go on vacation]
    examples:
      - zh: 他们全家去海边度假了。
        en: Their whole family has gone to the seaside on vacation.
  - hanzi: 参观
    pinyin: cānguān
    pos: [verb]
    glosses: [to visit (a site), to tour]
    examples:
      - zh: 明天我们去参观一家茶叶工厂。
        en: Tomorrow we're touring a tea factory.
  - hanzi: 导游
    pinyin: dǎoyóu
    pos: [verb, noun]
    glosses: [tour guide, to guide a tour]
    measureWord: 位
    examples:
      - zh: 导游给我们讲了长城的历史。
        en: The guide told us the history of the Great Wall.
  - hanzi: 景点
    pinyin: jǐngdiǎn
    pos: [noun]
    glosses: [tourist attraction, sight]
    measureWord: 个
    examples:
      - zh: 我们一天去了四个景点。
        en: We visited four attractions in one day.
  - hanzi: 景区
    pinyin: jǐngqū
    pos: [noun]
    glosses: [scenic area]
    measureWord: 个
    examples:
      - zh: 节假日景区里到处都是人。
        en: Scenic areas are packed on public holidays.
  - hanzi: 风景
    pinyin: fēngjǐng
    pos: [noun]
    glosses: [scenery, landscape]
    examples:
      - zh: 我喜欢坐火车，可以看路上的风景。
        en: I like trains because I can watch the scenery along the way.
  - hanzi: 景色
    pinyin: jǐngsè
    pos: [noun]
    glosses: [view, scene]
    examples:
      - zh: 从山上看，景色更美。
        en: The view is even more beautiful from the mountain.
  - hanzi: 美景
    pinyin: měijǐng
    pos: [noun]
    glosses: [beautiful view]
    examples:
      - zh: 她忙着用相机拍下这里的美景。
        en: She was busy capturing the beautiful views with her camera.
  - hanzi: 美丽
    pinyin: měilì
    pos: [adjective]
    glosses: [beautiful]
    examples:
      - zh: 杭州是一座美丽的城市。
        en: Hangzhou is a beautiful city.
  - hanzi: 美
    pinyin: měi
    pos: [adjective]
    glosses: [beautiful, lovely]
    examples:
      - zh: 雪后的长城真美！
        en: The Great Wall is so beautiful after snow!
  - hanzi: 著名
    pinyin: zhùmíng
    pos: [adjective]
    glosses: [famous, renowned, well-known]
    examples:
      - zh: 长城是世界著名的景点。
        en: The Great Wall is a world-famous attraction.
  - hanzi: 拍
    pinyin: pāi
    pos: [verb, noun]
    glosses: [to take (a photo), to pat, racket, to film, beat (in music)]
    examples:
      - zh: 能帮我们拍一张照片吗？
        en: Could you take a photo of us?
      - zh: 他拍了拍我的手，让我放心。
        en: He patted my hand and told me not to worry.
  - hanzi: 旅馆
    pinyin: lǚguǎn
    pos: [noun]
    glosses: [inn, small hotel]
    measureWord: 家
    examples:
      - zh: 我们住在山|下的一家小旅馆。
        en: We stayed at a small inn at the foot of the mountain.
  - hanzi: 入住
    pinyin: rùzhù
    pos: [verb]
    glosses: [to check in (to a hotel)]
    examples:
      - zh: 下午两点以后才能入住。
        en: You can't check in until two in the afternoon.
  - hanzi: 背包
    pinyin: bēibāo
    pos: [noun]
    glosses: [backpack]
    measureWord: 个
    examples:
      - zh: 我只{zhǐ}带了一个背包就出发了。
        en: I set off with just one backpack.
  - hanzi: 背
    pinyin: bēi
    pos: [verb]
    glosses: [to carry on one's back]
    examples:
      - zh: 孩子走累了，爸爸只好背{bēi}着他。
        en: The child was tired of walking, so Dad had to carry him on his back.
  - hanzi: 游玩
    pinyin: yóuwán
    pos: [verb]
    glosses: [to go sightseeing, to have fun]
    examples:
      - zh: 春天最适合去郊区游玩。
        en: Spring is the best time for an outing in the countryside.
  - hanzi: 座
    pinyin: zuò
    pos: [noun, measure word]
    glosses: ["(measure word for buildings, bridges and mountains)", seat]
    examples:
      - zh: 这座山有两千多米高。
        en: This mountain is over two thousand meters high.
      - zh: 车上没有座了，我们站着吧。
        en: There are no seats left on the bus. Let's stand.
  - hanzi: 难忘
    pinyin: nánwàng
    pos: [verb]
    glosses: [to be unforgettable, memorable]
    examples:
      - zh: 这真|是一次难忘的旅行。
        en: This really was an unforgettable trip.
  - hanzi: 眼前
    pinyin: yǎnqián
    pos: [noun]
    glosses: [before one's eyes, at present]
    examples:
      - zh: 眼前的景色像画一样。
        en: The view before us was like a painting.
  - hanzi: 各地
    pinyin: gèdì
    pos: [noun]
    glosses: [various places, all over]
    examples:
      - zh: 这里的游客来自世界各地。
        en: The tourists here come from all over the world.
