title: Making a date
emblem: 刻
words:
  - hanzi: 周末
    pinyin: zhōumò
    pos: [noun]
    glosses: [weekend]
    measureWord: 个
    examples:
      - zh: 这个周末你有时间吗？
        en: Are you free this weekend?
  - hanzi: 后天
    pinyin: hòutiān
    pos: [noun]
    glosses: [the day after tomorrow]
    examples:
      - zh: 明天我很忙，后天可以吗？
        en: I'm busy tomorrow. Would the day after work?
  - hanzi: 前天
    pinyin: qiántiān
    pos: [noun]
    glosses: [the day before yesterday]
    examples:
      - zh: 我是前天到北京的。
        en: I arrived in Beijing the day before yesterday.
  - hanzi: 刻
    pinyin: kè
    pos: [measure word, verb]
    glosses: [quarter of an hour, moment, to carve]
    examples:
      - zh: 电影七点一刻开始。
        en: The movie starts at a quarter past seven.
  - hanzi: 差
    pinyin: chà
    pos: [adjective, verb]
    glosses: [to be short of, to (the hour), poor, to differ by]
    examples:
      - zh: 现在差五分八点。
        en: It's five to eight now.
      - zh: 这家宾馆的服务太差了。
        en: The service at this hotel is terrible.
  - hanzi: 行
    pinyin: xíng
    pos: [verb, adjective]
    glosses: [OK, will do, capable, to go, to travel]
    examples:
      - zh: 行{xíng}，我们就六点见！
        en: OK, see you at six then!
      - zh: 你真行{xíng}，这么快就做完了！
        en: You're really something, finishing so fast!
  - hanzi: 不行
    pinyin: bùxíng
    pos: [verb, adjective]
    glosses: [won't do, no good, extremely (as a complement)]
    examples:
      - zh: 明天不行，我要上班。
        en: Tomorrow won't work. I have to work.
  - hanzi: 地点
    pinyin: dìdiǎn
    pos: [noun]
    glosses: [location, venue, place]
    measureWord: 个
    examples:
      - zh: 见面的时间和地点都没变。
        en: The time and place of the meeting haven't changed.
  - hanzi: 大概
    pinyin: dàgài
    pos: [adjective, adverb, noun]
    glosses: [roughly, probably, about, approximately]
    examples:
      - zh: 我大概二十分钟以后到。
        en: I'll be there in roughly twenty minutes.
  - hanzi: 马上
    pinyin: mǎshàng
    pos: [adverb]
    glosses: [right away, immediately]
    examples:
      - zh: 你别走，我马上就到。
        en: Don't leave, I'll be right there.
  - hanzi: 迟到
    pinyin: chídào
    pos: [verb]
    glosses: [to be late (arriving), late]
    examples:
      - zh: 对不起，我又迟到了。
        en: Sorry, I'm late again.
  - hanzi: 才
    sense: 1
    pinyin: cái
    pos: [adverb]
    glosses: [only then, not until, only, just now]
    examples:
      - zh: 你怎么现在才来？
        en: Why are you only getting here now?
  - hanzi: 刚
    pinyin: gāng
    pos: [adverb]
    glosses: [just (a moment ago)]
    examples:
      - zh: 我刚下班，还没吃饭。
        en: I just got off work and haven't eaten yet.
  - hanzi: 刚才
    pinyin: gāngcái
    pos: [noun]
    glosses: [just now, a moment ago]
    examples:
      - zh: 刚才是谁给你打电话？
        en: Who called you just now?
  - hanzi: 刚刚
    pinyin: gānggāng
    pos: [adverb]
    glosses: [only just, just this moment]
    examples:
      - zh: 真不好意思，他刚刚离开。
        en: I'm so sorry, he only just left.
  - hanzi: 久
    pinyin: jiǔ
    pos: [adjective]
    glosses: [long (in time)]
    examples:
      - zh: 对不起，让你等了这么久。
        en: Sorry to keep you waiting so long.
  - hanzi: 半天
    pinyin: bàntiān
    pos: [quantity]
    glosses: [half a day, a long while]
    examples:
      - zh: 我在门口等了你半天。
        en: I waited ages for you at the door.
  - hanzi: 一定
    pinyin: yídìng
    pos: [adjective, adverb]
    glosses: [definitely, certain (amount), certainly, must]
    examples:
      - zh: 你的生日晚会我一定参加。
        en: I'll definitely come to your birthday party.
      - zh: 学好汉字需要一定的时间。
        en: Learning characters well takes a certain amount of time.
  - hanzi: 当然
    pinyin: dāngrán
    pos: [adverb]
    glosses: [of course, certainly]
    examples:
      - zh: 你当然可以带朋友来。
        en: Of course you can bring a friend.
  - hanzi: 如果
    pinyin: rúguǒ
    pos: [conjunction]
    glosses: [if]
    examples:
      - zh: 如果明天下雨，我们就不去了。
        en: If it rains tomorrow, we won't go.
  - hanzi: 的话
    pinyin: dehuà
    pos: [particle]
    glosses: [if (ends a condition)]
    examples:
      - zh: 你有时间的话，就过来坐坐。
        en: If you have time, come over for a while.
  - hanzi: 得
    pinyin: děi
    pos: [verb]
    glosses: [to have to, must]
    examples:
      - zh: 不早了，我得{děi}走了。
        en: It's getting late. I have to go.
