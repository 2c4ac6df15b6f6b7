title: Music and performance
emblem: 奏
words:
  - hanzi: 乐器
    pinyin: yuèqì
    pos: [noun]
    glosses: [musical instrument]
    measureWord: 件
    examples:
      - zh: 你会演奏什么乐器？
        en: What instruments can you play?
  - hanzi: 乐曲
    pinyin: yuèqǔ
    pos: [noun]
    glosses: [piece of music]
    measureWord: 首
    examples:
      - zh: 这首乐曲的节奏很轻松。
        en: This piece has a relaxed rhythm.
  - hanzi: 曲
    pinyin: qǔ
    pos: [noun]
    glosses: [tune, melody]
    examples:
      - zh: 这首歌的词和曲{qǔ}都是他写的。
        en: He wrote both the words and the music of this song.
  - hanzi: 演奏
    pinyin: yǎnzòu
    pos: [verb]
    glosses: [to play (music), to perform]
    examples:
      - zh: 她为{wèi}大家演奏了一首古典乐曲。
        en: She played a classical piece for everyone.
  - hanzi: 节奏
    pinyin: jiézòu
    pos: [noun]
    glosses: [rhythm, pace, beat, tempo]
    examples:
      - zh: 大城市的生活节奏太快了。
        en: The pace of life in big cities is too fast.
  - hanzi: 歌唱
    pinyin: gēchàng
    pos: [verb]
    glosses: [to sing]
    examples:
      - zh: 小鸟在树林里歌唱。
        en: Birds are singing in the woods.
  - hanzi: 民歌
    pinyin: míngē
    pos: [noun]
    glosses: [folk song]
    measureWord: 首
    examples:
      - zh: 奶奶会唱很多家乡的民歌。
        en: Grandma can sing many folk songs from her hometown.
  - hanzi: 动听
    pinyin: dòngtīng
    pos: [adjective]
    glosses: [pleasant to hear, melodious]
    examples:
      - zh: 她的歌声十分动听。
        en: Her singing is lovely to hear.
  - hanzi: 古典
    pinyin: gǔdiǎn
    pos: [adjective]
    glosses: [classical]
    examples:
      - zh: 她喜欢听着古典音乐看书。
        en: She likes reading to classical music.
  - hanzi: 戏曲
    pinyin: xìqǔ
    pos: [noun]
    glosses: [traditional Chinese opera]
    examples:
      - zh: 京剧是中国最有名的戏曲之一。
        en: Peking opera is one of China's best-known opera forms.
  - hanzi: 相声
    pinyin: xiàngsheng
    pos: [noun]
    glosses: [crosstalk (comic dialogue)]
    measureWord: 段
    examples:
      - zh: 这段相声逗得{de}观众笑个不停。
        en: The crosstalk routine kept the audience laughing nonstop.
  - hanzi: 文艺
    pinyin: wényì
    pos: [noun]
    glosses: [literature and the arts]
    examples:
      - zh: 学校今晚有一场文艺演出。
        en: The school has an arts performance tonight.
  - hanzi: 指挥
    pinyin: zhǐhuī
    pos: [verb, noun]
    glosses: [to direct, to command, conductor]
    examples:
      - zh: 交警在路口指挥交通。
        en: An officer is directing traffic at the intersection.
      - zh: 指挥一抬手，音乐就响了起来。
        en: The conductor raised his hand and the music began.
  - hanzi: 话筒
    pinyin: huàtǒng
    pos: [noun]
    glosses: [microphone, telephone receiver]
    examples:
      - zh: 主持人把话筒递给了观众。
        en: The host passed the microphone to the audience.
  - hanzi: 才华
    pinyin: cáihuá
    pos: [noun]
    glosses: [talent (artistic or literary)]
    examples:
      - zh: 她从小就很有音乐才华。
        en: She has been musically gifted since childhood.
  - hanzi: 天才
    pinyin: tiāncái
    pos: [noun]
    glosses: [genius]
    examples:
      - zh: 他四岁就会写诗，真|是个天才。
        en: He could write poems at four, a true genius.
  - hanzi: 多才多艺
    pinyin: duōcái-duōyì
    pos: [phrase]
    glosses: [multitalented]
    examples:
      - zh: 她会唱会画，真|是多才多艺。
        en: She sings and paints; she's truly multitalented.
  - hanzi: 露
    pinyin: lòu
    pos: [verb]
    glosses: [to show, to let show (informal)]
    examples:
      - zh: 今天我做菜，给大家露{lòu}一手。
        en: I'm cooking today, so let me show you what I can do.
  - hanzi: 融合
    pinyin: rónghé
    pos: [verb]
    glosses: [to fuse, to blend, to merge, to integrate]
    examples:
      - zh: 这座建筑融合了东方和西方的风格。
        en: This building blends Eastern and Western styles.
  - hanzi: 主流
    pinyin: zhǔliú
    pos: [noun]
    glosses: [mainstream]
    examples:
      - zh: 手机支付已经成为主流。
        en: Mobile payment has become mainstream.
  - hanzi: 一阵
    pinyin: yízhèn
    pos: [quantity]
    glosses: [a burst, a spell, a while]
    examples:
      - zh: 门外传{chuán}来一阵笑声。
        en: A burst of laughter came from outside the door.
  - hanzi: 赞赏
    pinyin: zànshǎng
    pos: [verb]
    glosses: [to admire, to commend, to appreciate, to praise]
    examples:
      - zh: 老板很赞赏她的工作态度。
        en: The boss greatly admires her attitude to work.
