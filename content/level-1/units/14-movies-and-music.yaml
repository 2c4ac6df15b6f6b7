title: Movies and music
emblem: 看
words:
  - hanzi: 看
    pinyin: kàn
    pos: [verb]
    glosses: [to look, to watch, to read, to see, to visit, to depend on, to get treatment for, to think of (hold an opinion)]
    examples:
      - zh: 你喜欢看什么书？
        en: What books do you like to read?
  - hanzi: 听
    pinyin: tīng
    pos: [verb]
    glosses: [to listen, to hear, to obey]
    examples:
      - zh: 我喜欢听中文歌。
        en: I like listening to Chinese songs.
  - hanzi: 玩
    pinyin: wán
    pos: [verb]
    glosses: [to play, to have fun]
    examples:
      - zh: 弟弟在和狗玩。
        en: My little brother is playing with the dog.
  - hanzi: 电影
    pinyin: diànyǐng
    pos: [noun]
    glosses: [movie, film]
    measureWord: 个
    examples:
      - zh: 晚上我们去看电影吧。
        en: Let's go see a movie tonight.
  - hanzi: 电影院
    pinyin: diànyǐngyuàn
    pos: [noun]
    glosses: [movie theater, cinema]
    measureWord: 家
    examples:
      - zh: 今天电影院里人很少。
        en: There are few people in the movie theater today.
  - hanzi: 电视
    pinyin: diànshì
    pos: [noun]
    glosses: [television, TV]
    measureWord: 台
    examples:
      - zh: 不要看电视了，睡觉吧。
        en: Stop watching TV and go to bed.
  - hanzi: 唱
    pinyin: chàng
    pos: [verb]
    glosses: [to sing]
    examples:
      - zh: 你会唱这个歌吗？
        en: Can you sing this song?
  - hanzi: 歌
    pinyin: gē
    pos: [noun]
    glosses: [song]
    measureWord: 首
    examples:
      - zh: 这是我妈妈爱听的歌。
        en: This is a song my mom loves.
  - hanzi: 觉得
    pinyin: juéde
    pos: [verb]
    glosses: [to think, to feel]
    examples:
      - zh: 你觉得这个电影怎么样？
        en: What do you think of this movie?
  - hanzi: 真
    pinyin: zhēn
    pos: [adverb, adjective]
    glosses: [really, truly, real]
    examples:
      - zh: 今天真高兴！
        en: I'm really happy today!
  - hanzi: 非常
    pinyin: fēicháng
    pos: [adverb]
    glosses: [extremely, very]
    examples:
      - zh: 我非常喜欢这本书。
        en: I like this book very much.
  - hanzi: 好看
    pinyin: hǎokàn
    pos: [adjective]
    glosses: [good-looking, pretty, good to watch or read]
    examples:
      - zh: 昨天的电影很好看。
        en: Yesterday's movie was very good.
  - hanzi: 好听
    pinyin: hǎotīng
    pos: [adjective]
    glosses: [pleasant to hear]
    examples:
      - zh: 她唱的歌真好听。
        en: The songs she sings sound lovely.
  - hanzi: 好玩儿
    pinyin: hǎowánr
    pos: [adjective]
    glosses: [fun, amusing]
    examples:
      - zh: 上海好玩儿吗？
        en: Is Shanghai fun?
  - hanzi: 听见
    pinyin: tīngjiàn
    pos: [verb]
    glosses: [to hear]
    examples:
      - zh: 对不起，我没听见。
        en: Sorry, I didn't hear that.
