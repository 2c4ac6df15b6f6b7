title: Festivals and shows
emblem: 节
words:
  - hanzi: 节日
    pinyin: jiérì
    pos: [noun]
    glosses: [festival, holiday]
    measureWord: 个
    examples:
      - zh: 每到节日，商场里人都很多。
        en: The malls are crowded on every holiday.
  - hanzi: 新年
    pinyin: xīnnián
    pos: [noun]
    glosses: [New Year]
    examples:
      - zh: 新年快乐，身体健康！
        en: Happy New Year and good health!
  - hanzi: 过节
    pinyin: guòjié
    pos: [verb]
    glosses: [to celebrate a festival]
    examples:
      - zh: 过节的时候，我们一|家|人一起包饺子。
        en: On holidays our family makes dumplings together.
  - hanzi: 放假
    pinyin: fàngjià
    pos: [verb]
    glosses: [to have a holiday, to have time off, to be on vacation]
    examples:
      - zh: 你们学校什么时候放假？
        en: When does your school break for the holidays?
  - hanzi: 礼物
    pinyin: lǐwù
    pos: [noun]
    glosses: [gift, present]
    measureWord: 件
    examples:
      - zh: 这是我送你的生日礼物。
        en: This is my birthday present for you.
  - hanzi: 为
    pinyin: wèi
    pos: [preposition]
    glosses: [for (someone's benefit), because of, in order to]
    examples:
      - zh: 我们为{wèi}奶奶准备了一个大蛋糕。
        en: We got a big cake ready for Grandma.
  - hanzi: 晚会
    pinyin: wǎnhuì
    pos: [noun]
    glosses: [evening party, gala]
    measureWord: 场
    examples:
      - zh: 新年晚会八点开始。
        en: The New Year party starts at eight.
  - hanzi: 节目
    pinyin: jiémù
    pos: [noun]
    glosses: [program, show, act]
    measureWord: 个
    examples:
      - zh: 你最爱看哪个电视节目？
        en: Which TV show do you like best?
  - hanzi: 表演
    pinyin: biǎoyǎn
    pos: [verb]
    glosses: [to perform, performance]
    examples:
      - zh: 孩子们给大家表演了一个节目。
        en: The children performed an act for everyone.
  - hanzi: 音乐
    pinyin: yīnyuè
    pos: [noun]
    glosses: [music]
    examples:
      - zh: 我喜欢一边听音乐一边跑步。
        en: I like listening to music while I run.
  - hanzi: 难听
    pinyin: nántīng
    pos: [adjective]
    glosses: [unpleasant to hear]
    examples:
      - zh: 我唱歌很难听，你们唱吧。
        en: I sound awful when I sing. You go ahead.
  - hanzi: 游戏
    pinyin: yóuxì
    pos: [noun]
    glosses: [game]
    measureWord: 个
    examples:
      - zh: 我们来玩一个游戏吧。
        en: Let's play a game.
  - hanzi: 故事
    pinyin: gùshi
    pos: [noun]
    glosses: [story]
    measureWord: 个
    examples:
      - zh: 爸爸每天晚上给我讲故事。
        en: Dad tells me a story every night.
  - hanzi: 兴趣
    pinyin: xìngqù
    pos: [noun]
    glosses: [interest]
    examples:
      - zh: 她从小就对音乐有兴趣。
        en: She has had an interest in music since childhood.
  - hanzi: 感兴趣
    pinyin: gǎn xìngqù
    pos: [phrase]
    glosses: [to be interested, interested in]
    examples:
      - zh: 我对中国历史很感兴趣。
        en: I'm very interested in Chinese history.
  - hanzi: 喜爱
    pinyin: xǐ'ài
    pos: [verb]
    glosses: [to be fond of, to love]
    examples:
      - zh: 这是孩子们最喜爱的节目。
        en: This is the show that children love most.
  - hanzi: 受
    pinyin: shòu
    pos: [verb]
    glosses: [to receive, to be subjected to, to suffer, to bear]
    examples:
      - zh: 这个游戏很受年轻人欢迎。
        en: This game is very popular with young people.
  - hanzi: 有名
    pinyin: yǒumíng
    pos: [adjective]
    glosses: [famous, well-known]
    examples:
      - zh: 这位画家在中国很有名。
        en: This painter is very famous in China.
  - hanzi: 名人
    pinyin: míngrén
    pos: [noun]
    glosses: [celebrity, famous person]
    measureWord: 位
    examples:
      - zh: 今天的晚会请来了很多名人。
        en: Many celebrities were invited to tonight's gala.
  - hanzi: 画家
    pinyin: huàjiā
    pos: [noun]
    glosses: [painter, artist]
    measureWord: 位
    examples:
      - zh: 这位画家最会画马。
        en: This artist is best at painting horses.
  - hanzi: 特别
    pinyin: tèbié
    pos: [adjective, adverb]
    glosses: [especially, special]
    examples:
      - zh: 我特别喜欢最后一个节目。
        en: I especially liked the last act.
      - zh: 今天是很特别的一天。
        en: Today is a very special day.
  - hanzi: 除了
    pinyin: chúle
    pos: [preposition]
    glosses: [except, besides]
    examples:
      - zh: 除了唱歌，她还会跳舞。
        en: Besides singing, she can dance.
  - hanzi: 以外
    pinyin: yǐwài
    pos: [noun]
    glosses: [other than, beyond]
    examples:
      - zh: 除了小王以外，大家都来了。
        en: Everyone came other than Xiao Wang.
