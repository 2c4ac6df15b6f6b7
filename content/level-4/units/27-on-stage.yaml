title: On stage
emblem: 演
words:
  - hanzi: 演出
    pinyin: yǎnchū
    pos: [verb]
    glosses: [to perform, show, performance]
    measureWord: 场
    examples:
      - zh: 今天晚上的演出七点半开始。
        en: Tonight's show starts at seven thirty.
  - hanzi: 演
    pinyin: yǎn
    pos: [verb]
    glosses: [to act, to play (a role), to perform]
    examples:
      - zh: 他在这部电影里演一名警察。
        en: He plays a police officer in this movie.
  - hanzi: 演员
    pinyin: yǎnyuán
    pos: [noun]
    glosses: [actor, actress]
    measureWord: 位
    examples:
      - zh: 她从小就想当演员。
        en: She has wanted to be an actress since she was little.
  - hanzi: 观众
    pinyin: guānzhòng
    pos: [noun]
    glosses: [audience, viewer]
    measureWord: 位
    examples:
      - zh: 演出结束了，观众还不愿意离开。
        en: The show was over, but the audience didn't want to leave.
  - hanzi: 剧院
    pinyin: jùyuàn
    pos: [noun]
    glosses: [theater]
    measureWord: 家
    examples:
      - zh: 这家剧院能坐一千多人。
        en: This theater seats over a thousand people.
  - hanzi: 京剧
    pinyin: jīngjù
    pos: [noun]
    glosses: [Beijing opera, Peking opera]
    examples:
      - zh: 爷爷一高兴就唱几句京剧。
        en: Grandpa sings a few lines of Beijing opera whenever he's happy.
  - hanzi: 话剧
    pinyin: huàjù
    pos: [noun]
    glosses: [stage play, spoken drama]
    measureWord: 部
    examples:
      - zh: 这部话剧讲的是一个老北京家庭的故事。
        en: This play tells the story of an old Beijing family.
  - hanzi: 电视剧
    pinyin: diànshìjù
    pos: [noun]
    glosses: [TV series, TV drama]
    measureWord: 部
    examples:
      - zh: 这部电视剧我已经看了三遍。
        en: I've watched this TV series three times.
  - hanzi: 部
    pinyin: bù
    pos: [noun, measure word]
    glosses: ["(measure word for movies, books and phones)", department, part]
    examples:
      - zh: 这是我今年看过{guo}的最|好的一部电影。
        en: This is the best movie I've seen this year.
      - zh: 她在公司的市场部工作。
        en: She works in the company's marketing department.
  - hanzi: 歌手
    pinyin: gēshǒu
    pos: [noun]
    glosses: [singer]
    measureWord: 位
    examples:
      - zh: 这位歌手的歌我都会唱。
        en: I can sing all of this singer's songs.
  - hanzi: 演唱
    pinyin: yǎnchàng
    pos: [verb]
    glosses: [to sing (in performance)]
    examples:
      - zh: 下面请她为{wèi}大家演唱。
        en: Next she will sing for us all.
  - hanzi: 首
    pinyin: shǒu
    pos: [measure word]
    glosses: [(measure word for songs and poems), first]
    examples:
      - zh: 这首歌让我想起了童年。
        en: This song reminds me of my childhood.
  - hanzi: 歌声
    pinyin: gēshēng
    pos: [noun]
    glosses: [singing, singing voice]
    examples:
      - zh: 我在教室外就听到了孩子们的歌声。
        en: I could hear the children singing from outside the classroom.
  - hanzi: 弹
    pinyin: tán
    pos: [verb]
    glosses: [to play (piano or guitar)]
    examples:
      - zh: 你能再弹{tán}一遍吗？
        en: Can you play it once more?
  - hanzi: 钢琴
    pinyin: gāngqín
    pos: [noun]
    glosses: [piano]
    measureWord: 架
    examples:
      - zh: 她五岁就开始学钢琴了。
        en: She started learning the piano at five.
  - hanzi: 琴
    pinyin: qín
    pos: [noun]
    glosses: [musical instrument (with strings or keys)]
    examples:
      - zh: 他每天练两个小时的琴。
        en: He practices his instrument for two hours a day.
  - hanzi: 排
    pinyin: pái
    pos: [verb, noun, measure word]
    glosses: [row, to line up, to arrange, to drain, to rehearse]
    examples:
      - zh: 我们的座位在第五排。
        en: Our seats are in row five.
      - zh: 门口已经排了很多人。
        en: Lots of people have already lined up at the door.
  - hanzi: 观看
    pinyin: guānkàn
    pos: [verb]
    glosses: [to watch, to view]
    examples:
      - zh: 有一万多人观看了这场演出。
        en: Over ten thousand people watched this show.
  - hanzi: 感人
    pinyin: gǎnrén
    pos: [adjective]
    glosses: [moving, touching]
    examples:
      - zh: 电影的最后十分钟特别感人。
        en: The last ten minutes of the movie are especially moving.
  - hanzi: 好笑
    pinyin: hǎoxiào
    pos: [adjective]
    glosses: [funny, laughable]
    examples:
      - zh: 他学猫走路的样子真好笑。
        en: It's so funny the way he imitates a cat walking.
  - hanzi: 火
    pinyin: huǒ
    pos: [noun, adjective]
    glosses: [fire, hugely popular]
    examples:
      - zh: 这首歌最近特别火。
        en: This song is a huge hit lately.
      - zh: 汤好了，把火关了吧。
        en: The soup is ready. Turn off the flame.
  - hanzi: 艺术
    pinyin: yìshù
    pos: [noun]
    glosses: [art]
    examples:
      - zh: 京剧是一种有两百多年历史的艺术。
        en: Beijing opera is an art with over two hundred years of history.
