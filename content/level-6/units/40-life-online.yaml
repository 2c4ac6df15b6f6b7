title: Life online
emblem: 网
words:
  - hanzi: 点击
    pinyin: diǎnjī
    pos: [verb]
    glosses: [to click]
    examples:
      - zh: 点击这里就可以下载。
        en: Click here to download.
  - hanzi: 链接
    pinyin: liànjiē
    pos: [verb]
    glosses: [to link, link (on the web)]
    examples:
      - zh: 不要随便点击陌生的链接。
        en: Don't click on unfamiliar links.
  - hanzi: 浏览器
    pinyin: liúlǎnqì
    pos: [noun]
    glosses: [web browser]
    examples:
      - zh: 网页打不开，换个浏览器试试。
        en: If the page won't open, try another browser.
  - hanzi: 联网
    pinyin: liánwǎng
    pos: [verb]
    glosses: [to connect to a network, to go online]
    examples:
      - zh: 这个软件不联网也能用。
        en: This app works without going online.
  - hanzi: 网
    pinyin: wǎng
    pos: [noun, verb]
    glosses: [net, the internet, to catch in a net]
    examples:
      - zh: 球没有过{guò}网。
        en: The ball didn't clear the net.
      - zh: 爷爷从河里网了几条鱼。
        en: Grandpa netted a few fish from the river.
  - hanzi: 流量
    pinyin: liúliàng
    pos: [noun]
    glosses: [mobile data, traffic, flow rate]
    examples:
      - zh: 我这个月的手机流量用完了。
        en: I've used up my mobile data this month.
  - hanzi: 下线
    pinyin: xiàxiàn
    pos: [verb]
    glosses: [to go offline, to roll off the production line]
    examples:
      - zh: 太晚了，我先下线了。
        en: It's late, so I'm logging off.
  - hanzi: 查询
    pinyin: cháxún
    pos: [verb]
    glosses: [to look up, to inquire, to query, to check]
    examples:
      - zh: 考生可以在网上查询成绩。
        en: Candidates can look up their scores online.
  - hanzi: 定位
    pinyin: dìngwèi
    pos: [verb, noun]
    glosses: [to locate, location, positioning]
    examples:
      - zh: 把你的定位发给我，我去接你。
        en: Send me your location and I'll pick you up.
  - hanzi: 撤回
    pinyin: chèhuí
    pos: [verb]
    glosses: [to withdraw, to unsend, to recall]
    examples:
      - zh: 消息发错了，我赶紧撤回。
        en: I sent the wrong message and quickly unsent it.
  - hanzi: 评论
    pinyin: pínglùn
    pos: [verb, noun]
    glosses: [to comment, comment, review]
    measureWord: 条
    examples:
      - zh: 这个视频下面有上万条评论。
        en: There are over ten thousand comments under this video.
  - hanzi: 论坛
    pinyin: lùntán
    pos: [noun]
    glosses: [forum]
    examples:
      - zh: 我在论坛上发了一个问题。
        en: I posted a question on the forum.
  - hanzi: 主播
    pinyin: zhǔbō
    pos: [verb, noun]
    glosses: [anchor, streamer, to host a broadcast]
    measureWord: 名
    examples:
      - zh: 主播正在向网友介绍新产品。
        en: The streamer is showing viewers a new product.
  - hanzi: 新媒体
    pinyin: xīnméitǐ
    pos: [noun]
    glosses: [new media]
    examples:
      - zh: 新媒体改变了人们看新闻的方式。
        en: New media have changed how people get the news.
  - hanzi: 隐私
    pinyin: yǐnsī
    pos: [noun]
    glosses: [privacy, private matters]
    examples:
      - zh: 父母也应该尊重孩子的隐私。
        en: Parents too should respect their children's privacy.
  - hanzi: 验证
    pinyin: yànzhèng
    pos: [verb]
    glosses: [to verify, verification]
    examples:
      - zh: 登录前需要验证您的身份。
        en: Your identity must be verified before you log in.
  - hanzi: 创建
    pinyin: chuàngjiàn
    pos: [verb]
    glosses: [to create, to establish]
    examples:
      - zh: 请先创建一个新账号。
        en: Please create a new account first.
  - hanzi: 通话
    pinyin: tōnghuà
    pos: [verb]
    glosses: [to talk on the phone, phone call]
    examples:
      - zh: 我每周都和父母视频通话。
        en: I have a video call with my parents every week.
  - hanzi: 通信
    pinyin: tōngxìn
    pos: [verb]
    glosses: [to correspond, to communicate, communication]
    examples:
      - zh: 他们通信十年，却从未见过{guo}面。
        en: They corresponded for ten years but never met.
  - hanzi: 远程
    pinyin: yuǎnchéng
    pos: [adjective]
    glosses: [remote, long-distance]
    examples:
      - zh: 我每周有两天在家远程办公。
        en: I work remotely from home two days a week.
  - hanzi: 摄像头
    pinyin: shèxiàngtóu
    pos: [noun]
    glosses: [camera (webcam or security)]
    examples:
      - zh: 开会时请打开摄像头。
        en: Please turn on your camera during the meeting.
  - hanzi: 麦克风
    pinyin: màikèfēng
    pos: [noun]
    glosses: [microphone]
    examples:
      - zh: 听不见你说话，麦克风开了吗？
        en: I can't hear you. Is your microphone on?
  - hanzi: 依赖
    pinyin: yīlài
    pos: [verb]
    glosses: [to depend on, to rely on]
    examples:
      - zh: 现代人太依赖手机了。
        en: People today depend too much on their phones.
  - hanzi: 提示
    pinyin: tíshì
    pos: [verb]
    glosses: [to prompt, to hint, tip, reminder]
    examples:
      - zh: 我猜不出来，你提示一下吧。
        en: I can't guess. Give me a hint.
