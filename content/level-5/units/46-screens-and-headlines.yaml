title: Screens and headlines
emblem: 播
words:
  - hanzi: 媒体
    pinyin: méitǐ
    pos: [noun]
    glosses: [media]
    measureWord: 家
    examples:
      - zh: 这件事引起了媒体的关注。
        en: The incident drew media attention.
  - hanzi: 报道
    pinyin: bàodào
    pos: [verb, noun]
    glosses: [to report (news), news report]
    examples:
      - zh: 很多报纸都报道了这场比赛。
        en: Many newspapers covered the match.
  - hanzi: 采访
    pinyin: cǎifǎng
    pos: [verb]
    glosses: [to interview (for the news)]
    examples:
      - zh: 记者正在采访冠军。
        en: A reporter is interviewing the champion.
  - hanzi: 直播
    pinyin: zhíbō
    pos: [verb]
    glosses: [to broadcast live, to livestream, live broadcast]
    examples:
      - zh: 今晚电视台会直播决赛。
        en: The final will be broadcast live on TV tonight.
  - hanzi: 电视台
    pinyin: diànshìtái
    pos: [noun]
    glosses: [TV station]
    measureWord: 家
    examples:
      - zh: 姐姐在电视台当记者。
        en: My sister is a reporter at a TV station.
  - hanzi: 标题
    pinyin: biāotí
    pos: [noun]
    glosses: [title, headline]
    examples:
      - zh: 很多人看新闻只{zhǐ}看标题。
        en: Many people read only the headlines.
  - hanzi: 发布
    pinyin: fābù
    pos: [verb]
    glosses: [to release, to issue, to publish, to post]
    examples:
      - zh: 公司明天将发布新手机。
        en: The company will release a new phone tomorrow.
  - hanzi: 明星
    pinyin: míngxīng
    pos: [noun]
    glosses: [star, celebrity, movie star]
    measureWord: 位
    examples:
      - zh: 很多人在机场等那位明星。
        en: Many people are waiting for that celebrity at the airport.
  - hanzi: 导演
    pinyin: dǎoyǎn
    pos: [verb, noun]
    glosses: [director, to direct]
    measureWord: 位
    examples:
      - zh: 这部电影的导演才二十八岁。
        en: The director of this film is only twenty-eight.
  - hanzi: 角色
    pinyin: juésè
    pos: [noun]
    glosses: [role, character]
    measureWord: 个
    examples:
      - zh: 她在电影里演一个重要角色。
        en: She plays an important role in the film.
  - hanzi: 影片
    pinyin: yǐngpiàn
    pos: [noun]
    glosses: [film, movie]
    measureWord: 部
    examples:
      - zh: 这部影片获得了国际大奖。
        en: This film won a major international award.
  - hanzi: 影视
    pinyin: yǐngshì
    pos: [noun]
    glosses: [film and television]
    examples:
      - zh: 这本小说很适合拍成影视作品。
        en: This novel would adapt well to film or television.
  - hanzi: 动画
    pinyin: dònghuà
    pos: [noun]
    glosses: [animation, cartoon]
    measureWord: 部
    examples:
      - zh: 这部动画大人也爱看。
        en: Adults love this cartoon, too.
  - hanzi: 纪录片
    pinyin: jìlùpiàn
    pos: [noun]
    glosses: [documentary]
    measureWord: 部
    examples:
      - zh: 我看了一部关于海洋的纪录片。
        en: I watched a documentary about the ocean.
  - hanzi: 集
    pinyin: jí
    pos: [noun, measure word]
    glosses: [episode, collection, market]
    examples:
      - zh: 这部电视剧一共四十集。
        en: This TV series has forty episodes.
      - zh: 奶奶早上去集上买菜了。
        en: Grandma went to the market this morning to buy vegetables.
  - hanzi: 收看
    pinyin: shōukàn
    pos: [verb]
    glosses: [to watch (a TV program)]
    examples:
      - zh: 感谢收看今天的节目。
        en: Thank you for watching today's program.
  - hanzi: 拍摄
    pinyin: pāishè
    pos: [verb]
    glosses: [to film, to shoot (photos)]
    examples:
      - zh: 这部电影是在沙漠里拍摄的。
        en: This movie was shot in the desert.
  - hanzi: 画面
    pinyin: huàmiàn
    pos: [noun]
    glosses: [image, scene]
    examples:
      - zh: 这部电影的画面美极了。
        en: The visuals in this film are stunning.
  - hanzi: 传播
    pinyin: chuánbō
    pos: [verb]
    glosses: [to spread, to disseminate, to broadcast]
    examples:
      - zh: 消息在网上传播得{de}特别快。
        en: News spreads very fast online.
  - hanzi: 平台
    pinyin: píngtái
    pos: [noun]
    glosses: [platform]
    measureWord: 个
    examples:
      - zh: 她在网络平台上教中文。
        en: She teaches Chinese on an online platform.
  - hanzi: 事件
    pinyin: shìjiàn
    pos: [noun]
    glosses: [event, incident]
    examples:
      - zh: 这一事件改变了历史。
        en: This event changed history.
  - hanzi: 真实
    pinyin: zhēnshí
    pos: [adjective]
    glosses: ['true', real, authentic]
    examples:
      - zh: 请填写您的真实姓名。
        en: Please enter your real name.
  - hanzi: 知名
    pinyin: zhīmíng
    pos: [adjective]
    glosses: [well-known, famous]
    examples:
      - zh: 她在一所知名大学教中文。
        en: She teaches Chinese at a well-known university.
  - hanzi: 据
    pinyin: jù
    pos: [preposition]
    glosses: [according to]
    examples:
      - zh: 据报道，明天将有暴雨。
        en: According to reports, there will be a rainstorm tomorrow.
