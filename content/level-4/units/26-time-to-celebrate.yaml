title: Time to celebrate
emblem: 祝
words:
  - hanzi: 祝
    pinyin: zhù
    pos: [verb]
    glosses: [to wish (someone something)]
    examples:
      - zh: 祝你生日快乐！
        en: Happy birthday to you!
  - hanzi: 祝贺
    pinyin: zhùhè
    pos: [verb]
    glosses: [to congratulate]
    examples:
      - zh: 祝贺你考上了大学！
        en: Congratulations on getting into college!
  - hanzi: 庆祝
    pinyin: qìngzhù
    pos: [verb]
    glosses: [to celebrate]
    examples:
      - zh: 你找到工作了，我们得{děi}庆祝一下！
        en: You got a job. We have to celebrate!
  - hanzi: 聚会
    pinyin: jùhuì
    pos: [verb, noun]
    glosses: [party, get-together, to get together]
    measureWord: 次
    examples:
      - zh: 这次同学聚会来了三十个人。
        en: Thirty people came to this class reunion.
  - hanzi: 聚
    pinyin: jù
    pos: [verb]
    glosses: [to get together, to gather]
    examples:
      - zh: 好久不见，周末聚一下吧。
        en: It's been ages. Let's get together this weekend.
  - hanzi: 邀请
    pinyin: yāoqǐng
    pos: [verb]
    glosses: [to invite, invitation]
    examples:
      - zh: 她邀请我参加她的生日晚会。
        en: She invited me to her birthday party.
  - hanzi: 热闹
    pinyin: rènao
    pos: [adjective, verb, noun]
    glosses: [lively, bustling, to liven up]
    examples:
      - zh: 过年的时候，街上特别热闹。
        en: The streets are especially lively at New Year.
      - zh: 请朋友们来家里热闹一下吧。
        en: Let's have friends over and liven things up.
  - hanzi: 活动
    pinyin: huódòng
    pos: [verb, noun]
    glosses: [activity, event, to move about]
    measureWord: 个
    examples:
      - zh: 学校这个月有很多活动。
        en: The school has lots of events this month.
      - zh: 坐了半天，起来活动一下吧。
        en: You've been sitting for ages. Get up and move around.
  - hanzi: 举行
    pinyin: jǔxíng
    pos: [verb]
    glosses: [to hold (a ceremony or meeting)]
    examples:
      - zh: 新年晚会将在大厅举行。
        en: The New Year party will be held in the main hall.
  - hanzi: 举办
    pinyin: jǔbàn
    pos: [verb]
    glosses: [to host, to organize, to hold]
    examples:
      - zh: 我们市每年都举办音乐节。
        en: Our city hosts a music festival every year.
  - hanzi: 红包
    pinyin: hóngbāo
    pos: [noun]
    glosses: [red envelope (gift of money)]
    measureWord: 个
    examples:
      - zh: 过年的时候，奶奶给了我一个大红包。
        en: Grandma gave me a big red envelope at New Year.
  - hanzi: 月饼
    pinyin: yuèbing
    pos: [noun]
    glosses: [mooncake]
    measureWord: 块
    examples:
      - zh: 我们一边吃月饼，一边看月亮。
        en: We ate mooncakes while looking at the moon.
  - hanzi: 假日
    pinyin: jiàrì
    pos: [noun]
    glosses: [day off, holiday]
    examples:
      - zh: 假日里，我喜欢睡到自然醒。
        en: On days off, I like to sleep until I wake up naturally.
  - hanzi: 节假日
    pinyin: jiéjiàrì
    pos: [noun]
    glosses: [public holidays]
    examples:
      - zh: 节假日的火车票很难买。
        en: Train tickets are hard to get on public holidays.
  - hanzi: 各位
    pinyin: gèwèi
    pos: [pronoun]
    glosses: [everyone (polite address)]
    examples:
      - zh: 各位朋友，晚上好！
        en: Good evening, friends!
  - hanzi: 到来
    pinyin: dàolái
    pos: [verb]
    glosses: [to arrive, arrival]
    examples:
      - zh: 孩子们都在等着新年的到来。
        en: The children are all waiting for the arrival of the New Year.
  - hanzi: 专门
    pinyin: zhuānmén
    pos: [adverb, adjective]
    glosses: [specially, specialized, on purpose]
    examples:
      - zh: 这个蛋糕是我专门为{wèi}你做的。
        en: I made this cake specially for you.
  - hanzi: 猜
    pinyin: cāi
    pos: [verb]
    glosses: [to guess]
    examples:
      - zh: 你猜盒子里是什么？
        en: Guess what's in the box!
  - hanzi: 竟然
    pinyin: jìngrán
    pos: [adverb]
    glosses: [unexpectedly, to one's surprise, surprisingly]
    examples:
      - zh: 他竟然从美国飞回来给我过{guò}生日。
        en: To my surprise, he flew back from the US for my birthday.
  - hanzi: 啊
    pinyin: ā
    pos: [interjection]
    glosses: [ah, oh]
    examples:
      - zh: 啊{ā}，这是送给我的吗？
        en: Oh, is this for me?
  - hanzi: 全都
    pinyin: quándōu
    pos: [adverb]
    glosses: [all, every one]
    examples:
      - zh: 我请的朋友全都来了。
        en: Every one of the friends I invited came.
  - hanzi: 笑话
    pinyin: xiàohua
    pos: [noun, verb]
    glosses: [joke, to laugh at]
    measureWord: 个
    examples:
      - zh: 他讲了一个笑话，大家都笑了。
        en: He told a joke, and everyone laughed.
      - zh: 我唱得{de}不好，你们别笑话我。
        en: I don't sing well, so don't laugh at me.
