title: In the news
emblem: 刊
words:
  - hanzi: 报刊
    pinyin: bàokān
    pos: [noun]
    glosses: [newspapers and magazines]
    examples:
      - zh: 图书馆订了上百种报刊。
        en: The library subscribes to over a hundred newspapers and magazines.
  - hanzi: 报社
    pinyin: bàoshè
    pos: [noun]
    glosses: [newspaper office]
    measureWord: 家
    examples:
      - zh: 她毕业后进了一家报社。
        en: She joined a newspaper after graduating.
  - hanzi: 编辑
    pinyin: biānjí
    pos: [verb, noun]
    glosses: [to edit, editor]
    examples:
      - zh: 我正在编辑旅行的视频。
        en: I'm editing the video of our trip.
      - zh: 编辑建议我换个标题。
        en: The editor suggested I change the title.
  - hanzi: 稿件
    pinyin: gǎojiàn
    pos: [noun]
    glosses: [manuscript, submitted article]
    measureWord: 篇
    examples:
      - zh: 编辑每天要看几十篇稿件。
        en: The editor reads dozens of submissions a day.
  - hanzi: 稿子
    pinyin: gǎozi
    pos: [noun]
    glosses: [draft, script]
    measureWord: 篇
    examples:
      - zh: 他演讲从来不看稿子。
        en: He never looks at a script when he speaks.
  - hanzi: 访谈
    pinyin: fǎngtán
    pos: [verb]
    glosses: [to interview, talk show]
    examples:
      - zh: 我爱看人物访谈节目。
        en: I love watching interview shows.
  - hanzi: 专题
    pinyin: zhuāntí
    pos: [noun]
    glosses: [special topic]
    examples:
      - zh: 电视台做了一期环保专题节目。
        en: The station made a special program on the environment.
  - hanzi: 频道
    pinyin: píndào
    pos: [noun]
    glosses: [TV channel]
    examples:
      - zh: 爸爸只{zhǐ}看体育频道。
        en: Dad watches only the sports channel.
  - hanzi: 播
    pinyin: bō
    pos: [verb]
    glosses: [to broadcast, to sow]
    examples:
      - zh: 这部电视剧每晚播两集。
        en: Two episodes of this series air every night.
  - hanzi: 热点
    pinyin: rèdiǎn
    pos: [noun]
    glosses: [hot topic, hot spot]
    examples:
      - zh: 养老问题是当前的社会热点。
        en: Elder care is a hot social topic right now.
  - hanzi: 热门
    pinyin: rèmén
    pos: [noun]
    glosses: [popular, in demand, something popular]
    examples:
      - zh: 计算机一直是热门专业。
        en: Computer science has always been a popular major.
  - hanzi: 热度
    pinyin: rèdù
    pos: [noun]
    glosses: [level of interest, heat]
    examples:
      - zh: 这个话题的热度还在上升。
        en: Interest in this topic is still rising.
  - hanzi: 热议
    pinyin: rèyì
    pos: [verb]
    glosses: [to discuss heatedly, to debate]
    examples:
      - zh: 这条新闻引发了网友热议。
        en: The story sparked heated discussion online.
  - hanzi: 焦点
    pinyin: jiāodiǎn
    pos: [noun]
    glosses: [focus, focal point]
    examples:
      - zh: 房价又成了大家讨论的焦点。
        en: Housing prices are again the focus of discussion.
  - hanzi: 动态
    pinyin: dòngtài
    pos: [noun, adjective]
    glosses: [latest developments, dynamic]
    examples:
      - zh: 他很关注行业的最新动态。
        en: He follows the latest developments in the industry.
      - zh: 机票价格是动态调整的。
        en: Airfares are adjusted dynamically.
  - hanzi: 透露
    pinyin: tòulù
    pos: [verb]
    glosses: [to disclose, to let slip, to reveal]
    examples:
      - zh: 他不肯透露自己的姓名。
        en: He refused to disclose his name.
  - hanzi: 公开
    pinyin: gōngkāi
    pos: [adjective, verb]
    glosses: [open, public, to make public]
    examples:
      - zh: 这已经是公开的秘密了。
        en: This is an open secret by now.
      - zh: 请不要公开我的电话号码。
        en: Please don't make my phone number public.
  - hanzi: 证实
    pinyin: zhèngshí
    pos: [verb]
    glosses: [to confirm, to prove true, to verify]
    examples:
      - zh: 这个消息还没有得到官方证实。
        en: The news has not yet been officially confirmed.
  - hanzi: 官方
    pinyin: guānfāng
    pos: [noun]
    glosses: [official, the authorities]
    examples:
      - zh: 请以官方网站的消息为{wéi}准。
        en: Please go by the information on the official website.
  - hanzi: 公众
    pinyin: gōngzhòng
    pos: [noun]
    glosses: [the public]
    examples:
      - zh: 这座园林免费向公众开放。
        en: This garden is open to the public for free.
  - hanzi: 争议
    pinyin: zhēngyì
    pos: [verb]
    glosses: [controversy, dispute, to dispute]
    examples:
      - zh: 裁判的决定引起了很大争议。
        en: The referee's decision caused great controversy.
  - hanzi: 日前
    pinyin: rìqián
    pos: [noun]
    glosses: [a few days ago, recently]
    examples:
      - zh: 新的地铁线路已于日前开通。
        en: The new subway line opened a few days ago.
  - hanzi: 通讯
    pinyin: tōngxùn
    pos: [noun]
    glosses: [communications, news dispatch]
    examples:
      - zh: 地震后，当地的通讯中断了。
        en: Local communications were cut off after the earthquake.
  - hanzi: 人士
    pinyin: rénshì
    pos: [noun]
    glosses: [person (of standing), figure]
    examples:
      - zh: 法律问题最好咨询专业人士。
        en: It's best to consult a professional on legal matters.
