title: Staying in touch
emblem: 信
words:
  - hanzi: 发
    pinyin: fā
    pos: [verb]
    glosses: [to send, to hand out, to give off, to turn (a color or state), to break out]
    examples:
      - zh: 把照片发给我吧。
        en: Send me the photos.
  - hanzi: 收到
    pinyin: shōudào
    pos: [verb]
    glosses: [to receive]
    examples:
      - zh: 你收到我的邮件了吗？
        en: Did you receive my email?
  - hanzi: 收
    pinyin: shōu
    pos: [verb]
    glosses: [to accept, to collect, to put away, to receive, to charge (a fee)]
    examples:
      - zh: 我每天早上先收邮件。
        en: I check my email first thing every morning.
  - hanzi: 邮件
    pinyin: yóujiàn
    pos: [noun]
    glosses: [email, mail]
    measureWord: 封
    examples:
      - zh: 我给老师写了一封邮件。
        en: I wrote my teacher an email.
  - hanzi: 邮箱
    pinyin: yóuxiāng
    pos: [noun]
    glosses: [mailbox, email account, email address]
    measureWord: 个
    examples:
      - zh: 请把名单发到我的邮箱。
        en: Please send the list to my email.
  - hanzi: 信
    pinyin: xìn
    pos: [verb, noun]
    glosses: [letter, to believe]
    measureWord: 封
    examples:
      - zh: 奶奶现在还喜欢写信。
        en: Grandma still likes writing letters.
      - zh: 他说的|话你信吗？
        en: Do you believe what he says?
  - hanzi: 封
    pinyin: fēng
    pos: [measure word, verb]
    glosses: [(measure word for letters), to seal]
    examples:
      - zh: 这封信是从英国来的。
        en: This letter came from the UK.
  - hanzi: 号码
    pinyin: hàomǎ
    pos: [noun]
    glosses: ["number (phone, room, ID)"]
    measureWord: 个
    examples:
      - zh: 我换了一个新的手机号码。
        en: I've changed to a new cell phone number.
  - hanzi: 关机
    pinyin: guānjī
    pos: [verb]
    glosses: [to turn off (a phone or computer)]
    examples:
      - zh: 飞机要起飞了，请大家关机。
        en: The plane is about to take off. Please turn off your phones.
  - hanzi: 开机
    pinyin: kāijī
    pos: [verb]
    glosses: [to turn on (a phone or computer)]
    examples:
      - zh: 我的电脑开机特别慢。
        en: My computer is really slow to start up.
  - hanzi: 耳机
    pinyin: ěrjī
    pos: [noun]
    glosses: [headphones, earphones]
    measureWord: 副
    examples:
      - zh: 在地铁上听歌请用耳机。
        en: Please use headphones to listen to music on the subway.
  - hanzi: 声音
    pinyin: shēngyīn
    pos: [noun]
    glosses: [sound, voice, noise]
    examples:
      - zh: 你的声音太小，我听不见。
        en: Your voice is too soft. I can't hear you.
  - hanzi: 声
    pinyin: shēng
    pos: [noun, measure word]
    glosses: [sound, (measure word for sounds), voice]
    examples:
      - zh: 到家以后告诉我一声。
        en: Let me know when you get home.
  - hanzi: 网站
    pinyin: wǎngzhàn
    pos: [noun]
    glosses: [website]
    measureWord: 个
    examples:
      - zh: 我常在这个网站买机票。
        en: I often buy plane tickets on this website.
  - hanzi: 新闻
    pinyin: xīnwén
    pos: [noun]
    glosses: [news]
    measureWord: 条
    examples:
      - zh: 爸爸每天晚上七点看新闻。
        en: Dad watches the news at seven every evening.
  - hanzi: 报纸
    pinyin: bàozhǐ
    pos: [noun]
    glosses: [newspaper]
    measureWord: 份
    examples:
      - zh: 现在看报纸的人越来越少了。
        en: Fewer and fewer people read newspapers now.
  - hanzi: 电子书
    pinyin: diànzǐshū
    pos: [noun]
    glosses: [e-book]
    measureWord: 本
    examples:
      - zh: 我的手机里有一百多本电子书。
        en: I have over a hundred e-books on my phone.
  - hanzi: 关注
    pinyin: guānzhù
    pos: [verb]
    glosses: [to follow, to pay close attention to]
    examples:
      - zh: 网上有十万人关注她。
        en: A hundred thousand people follow her online.
  - hanzi: 关于
    pinyin: guānyú
    pos: [preposition]
    glosses: [about, concerning]
    examples:
      - zh: 我看到一条关于大熊猫的新闻。
        en: I saw a news story about giant pandas.
  - hanzi: 有关
    pinyin: yǒuguān
    pos: [verb, preposition]
    glosses: [to be related to, concerning]
    examples:
      - zh: 他的工作跟电脑有关。
        en: His job has to do with computers.
  - hanzi: 听说
    pinyin: tīngshuō
    pos: [verb]
    glosses: [to hear (it said)]
    examples:
      - zh: 听说你要结婚了，是真的吗？
        en: I hear you're getting married. Is it true?
  - hanzi: 有用
    pinyin: yǒuyòng
    pos: [adjective]
    glosses: [useful]
    examples:
      - zh: 这个网站对学汉语很有用。
        en: This website is very useful for learning Chinese.
  - hanzi: 或
    pinyin: huò
    pos: [conjunction, adverb]
    glosses: [or (written)]
    examples:
      - zh: 有问题请打电话或发邮件。
        en: If you have questions, please call or email.
