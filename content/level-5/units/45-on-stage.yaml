title: On stage
emblem: 戏
words:
  - hanzi: 舞台
    pinyin: wǔtái
    pos: [noun]
    glosses: [stage]
    measureWord: 个
    examples:
      - zh: 第一次站{2}上舞台，我紧张极了。
        en: I was extremely nervous my first time on stage.
  - hanzi: 剧场
    pinyin: jùchǎng
    pos: [noun]
    glosses: [theater]
    measureWord: 座
    examples:
      - zh: 这座剧场能坐一千人。
        en: This theater seats a thousand people.
  - hanzi: 戏剧
    pinyin: xìjù
    pos: [noun]
    glosses: [drama, theater]
    measureWord: 部
    examples:
      - zh: 他在大学学习戏剧表演。
        en: He studies drama performance in college.
  - hanzi: 戏
    pinyin: xì
    pos: [noun]
    glosses: [play, opera, drama]
    measureWord: 场
    examples:
      - zh: 爷爷最爱去剧场看戏。
        en: Grandpa loves going to the theater to see the opera.
  - hanzi: 舞蹈
    pinyin: wǔdǎo
    pos: [noun]
    glosses: [dance (as an art)]
    examples:
      - zh: 她从小学习民族舞蹈。
        en: She has studied folk dance since childhood.
  - hanzi: 歌曲
    pinyin: gēqǔ
    pos: [noun]
    glosses: [song]
    measureWord: 首
    examples:
      - zh: 这首歌曲在九十年代很流行。
        en: This song was popular in the nineties.
  - hanzi: 歌词
    pinyin: gēcí
    pos: [noun]
    glosses: [lyrics]
    measureWord: 句
    examples:
      - zh: 这首歌很好听，可我记不住歌词。
        en: It's a lovely song, but I can't remember the lyrics.
  - hanzi: 鼓掌
    pinyin: gǔzhǎng
    pos: [verb]
    glosses: [to applaud, to clap]
    examples:
      - zh: 演出结束，观众都站起来鼓掌。
        en: When the show ended, the audience stood and applauded.
  - hanzi: 掌声
    pinyin: zhǎngshēng
    pos: [noun]
    glosses: [applause, clapping]
    measureWord: 阵
    examples:
      - zh: 她刚唱完，台下就响起了掌声。
        en: Applause broke out as soon as she finished singing.
  - hanzi: 热烈
    pinyin: rèliè
    pos: [adjective]
    glosses: [enthusiastic, warm]
    examples:
      - zh: 让我们热烈欢迎新同学！
        en: Let's give our new classmate a warm welcome!
  - hanzi: 嘉宾
    pinyin: jiābīn
    pos: [noun]
    glosses: [honored guest, guest]
    measureWord: 位
    examples:
      - zh: 欢迎今天节目的三位嘉宾。
        en: Please welcome the three guests on today's show.
  - hanzi: 开幕
    pinyin: kāimù
    pos: [verb]
    glosses: [to open (of an event)]
    examples:
      - zh: 运动会明天上午开幕。
        en: The games open tomorrow morning.
  - hanzi: 开幕式
    pinyin: kāimùshì
    pos: [noun]
    glosses: [opening ceremony]
    examples:
      - zh: 开幕式上的表演太精彩了。
        en: The performances at the opening ceremony were wonderful.
  - hanzi: 闭幕式
    pinyin: bìmùshì
    pos: [noun]
    glosses: [closing ceremony]
    examples:
      - zh: 比赛全部结束后将举行闭幕式。
        en: The closing ceremony will be held after all the events.
  - hanzi: 现场
    pinyin: xiànchǎng
    pos: [noun]
    glosses: [scene, site, on the spot]
    examples:
      - zh: 警察五分钟就赶到了现场。
        en: The police reached the scene in five minutes.
  - hanzi: 互动
    pinyin: hùdòng
    pos: [verb]
    glosses: [to interact, interaction]
    examples:
      - zh: 这位歌手很喜欢和观众互动。
        en: This singer loves interacting with the audience.
  - hanzi: 欣赏
    pinyin: xīnshǎng
    pos: [verb]
    glosses: [to appreciate, to admire, to enjoy]
    examples:
      - zh: 我们坐在船上欣赏两边的风景。
        en: We sat on the boat admiring the scenery on both sides.
  - hanzi: 优美
    pinyin: yōuměi
    pos: [adjective]
    glosses: [beautiful, graceful]
    examples:
      - zh: 我们的校园环境优美。
        en: Our campus has beautiful surroundings.
  - hanzi: 动人
    pinyin: dòngrén
    pos: [adjective]
    glosses: [moving, touching]
    examples:
      - zh: 奶奶讲了一个动人的爱情故事。
        en: Grandma told a touching love story.
  - hanzi: 出色
    pinyin: chūsè
    pos: [adjective]
    glosses: [outstanding, excellent]
    examples:
      - zh: 她在比赛中表现出色。
        en: She performed outstandingly in the competition.
  - hanzi: 签名
    pinyin: qiānmíng
    pos: [verb, noun]
    glosses: [signature, autograph, to sign one's name]
    examples:
      - zh: 这本书上有作者的签名。
        en: This book has the author's autograph in it.
  - hanzi: 支
    sense: 1
    pinyin: zhī
    pos: [measure word]
    glosses: ["(measure word for pens, songs and teams)"]
    examples:
      - zh: 能借我一支笔吗？
        en: Could you lend me a pen?
  - hanzi: 前来
    pinyin: qiánlái
    pos: [verb]
    glosses: [to come (formal)]
    examples:
      - zh: 欢迎各位前来参观。
        en: You are all welcome to come and visit.
