title: Building a business
emblem: 创
words:
  - hanzi: 创办
    pinyin: chuàngbàn
    pos: [verb]
    glosses: [to found, to set up]
    examples:
      - zh: 她在山区创办了一所小学。
        en: She founded an elementary school in the mountains.
  - hanzi: 创立
    pinyin: chuànglì
    pos: [verb]
    glosses: [to found, to originate]
    examples:
      - zh: 他三十岁就创立了自己的品牌。
        en: He founded his own brand at just thirty.
  - hanzi: 经商
    pinyin: jīngshāng
    pos: [verb]
    glosses: [to be in business, to trade]
    examples:
      - zh: 舅舅常年在南方经商。
        en: My uncle does business in the south all year round.
  - hanzi: 集团
    pinyin: jítuán
    pos: [noun]
    glosses: [group, conglomerate]
    examples:
      - zh: 这家集团有二十多家工厂。
        en: This group owns more than twenty factories.
  - hanzi: 总裁
    pinyin: zǒngcái
    pos: [noun]
    glosses: [president (of a company), CEO]
    measureWord: 位
    examples:
      - zh: 她从普通职员做到了集团总裁。
        en: She rose from ordinary employee to group president.
  - hanzi: 高层
    pinyin: gāocéng
    pos: [noun, adjective]
    glosses: [upper floors, top management, high-level]
    examples:
      - zh: 住在高层，风景更好。
        en: The view is better on the upper floors.
      - zh: 公司的高层领导正在开会。
        en: The company's top leaders are in a meeting.
  - hanzi: 决策
    pinyin: juécè
    pos: [verb, noun]
    glosses: [to make policy, strategic decision, decision]
    examples:
      - zh: 一个错误的决策可能让公司破产。
        en: One wrong decision can bankrupt a company.
  - hanzi: 策略
    pinyin: cèlüè
    pos: [noun]
    glosses: [strategy, tactic]
    examples:
      - zh: 销量下降，我们必须调整策略。
        en: Sales are down, so we must adjust our strategy.
  - hanzi: 运营
    pinyin: yùnyíng
    pos: [verb]
    glosses: [to operate (a service or business), to run]
    examples:
      - zh: 地铁运营到晚上十一点。
        en: The subway operates until eleven at night.
  - hanzi: 合并
    pinyin: hébìng
    pos: [verb]
    glosses: [to merge]
    examples:
      - zh: 两家公司明年将正式合并。
        en: The two companies will formally merge next year.
  - hanzi: 收购
    pinyin: shōugòu
    pos: [verb]
    glosses: [to buy up, to acquire, acquisition]
    examples:
      - zh: 这家小公司被大集团收购了。
        en: This small firm was acquired by a large group.
  - hanzi: 转让
    pinyin: zhuǎnràng
    pos: [verb]
    glosses: [to transfer (ownership)]
    examples:
      - zh: 老板要出国，想把店铺转让出去。
        en: The owner is going abroad and wants to sell the shop.
  - hanzi: 扩展
    pinyin: kuòzhǎn
    pos: [verb]
    glosses: [to expand, to extend]
    examples:
      - zh: 公司的业务已经扩展到海外。
        en: The company's business has expanded overseas.
  - hanzi: 打造
    pinyin: dǎzào
    pos: [verb]
    glosses: [to build, to forge]
    examples:
      - zh: 我们想打造一个国际品牌。
        en: We want to build an international brand.
  - hanzi: 商标
    pinyin: shāngbiāo
    pos: [noun]
    glosses: [trademark]
    examples:
      - zh: 这个商标已经被别人注册了。
        en: Someone else has already registered this trademark.
  - hanzi: 专利
    pinyin: zhuānlì
    pos: [noun]
    glosses: [patent]
    measureWord: 项
    examples:
      - zh: 他为{wèi}自己的发明申请了专利。
        en: He applied for a patent on his invention.
  - hanzi: 顾问
    pinyin: gùwèn
    pos: [noun]
    glosses: [consultant, adviser]
    measureWord: 位
    examples:
      - zh: 公司聘请他当法律顾问。
        en: The company hired him as legal adviser.
  - hanzi: 机遇
    pinyin: jīyù
    pos: [noun]
    glosses: [opportunity, chance]
    examples:
      - zh: 新技术既是挑战，也是机遇。
        en: New technology is both a challenge and an opportunity.
  - hanzi: 新兴
    pinyin: xīnxīng
    pos: [adjective]
    glosses: [emerging, newly developed]
    examples:
      - zh: 人工智能是一个新兴产业。
        en: Artificial intelligence is an emerging industry.
  - hanzi: 兴起
    pinyin: xīngqǐ
    pos: [verb]
    glosses: [to spring up, to become popular]
    examples:
      - zh: 近年来，直播购物迅速兴起。
        en: Livestream shopping has taken off in recent years.
  - hanzi: 本土
    pinyin: běntǔ
    pos: [noun]
    glosses: [native land, homegrown]
    examples:
      - zh: 年轻人越来越喜欢本土品牌。
        en: Young people increasingly like homegrown brands.
  - hanzi: 高端
    pinyin: gāoduān
    pos: [adjective, noun]
    glosses: [high-end, the top end]
    examples:
      - zh: 这个品牌主要面向高端市场。
        en: This brand mainly targets the high-end market.
  - hanzi: 一流
    pinyin: yīliú
    pos: [adjective]
    glosses: [first-rate]
    examples:
      - zh: 这家酒店的服务是一流的。
        en: This hotel's service is first-rate.
  - hanzi: 业
    pinyin: yè
    pos: [suffix]
    glosses: [industry, trade (suffix)]
    examples:
      - zh: 当地的旅游业发展很快。
        en: The local tourism industry is growing fast.
