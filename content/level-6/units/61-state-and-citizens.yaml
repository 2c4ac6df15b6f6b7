title: State and citizens
emblem: 政
words:
  - hanzi: 政策
    pinyin: zhèngcè
    pos: [noun]
    glosses: [policy]
    measureWord: 项
    examples:
      - zh: 政府推出了鼓励创业的政策。
        en: The government introduced a policy to encourage startups.
  - hanzi: 公民
    pinyin: gōngmín
    pos: [noun]
    glosses: [citizen]
    examples:
      - zh: 保护环境是每个公民的责任。
        en: Protecting the environment is every citizen's duty.
  - hanzi: 民众
    pinyin: mínzhòng
    pos: [noun]
    glosses: [the public, the people]
    examples:
      - zh: 新政策得到了民众的支持。
        en: The new policy has won public support.
  - hanzi: 群众
    pinyin: qúnzhòng
    pos: [noun]
    glosses: [the masses, the public]
    examples:
      - zh: 政府应该多听取群众的意见。
        en: The government should listen more to the public's views.
  - hanzi: 官员
    pinyin: guānyuán
    pos: [noun]
    glosses: [government official]
    measureWord: 位
    examples:
      - zh: 两国官员举行了谈判。
        en: Officials of the two countries held talks.
  - hanzi: 官
    pinyin: guān
    pos: [noun]
    glosses: [official, officer]
    examples:
      - zh: 这位诗人不愿意做官。
        en: This poet had no wish to be an official.
  - hanzi: 局
    sense: 2
    pinyin: jú
    pos: [noun]
    glosses: [bureau, office]
    examples:
      - zh: 他在市里的教育局{2}工作。
        en: He works at the city's education bureau.
  - hanzi: 地方
    pinyin: dìfāng
    pos: [noun]
    glosses: [locality, local (as opposed to central)]
    examples:
      - zh: 这座桥由地方{dìfāng}政府投资修建。
        en: The local government funded this bridge.
  - hanzi: 州
    pinyin: zhōu
    pos: [noun]
    glosses: [state, prefecture]
    examples:
      - zh: 美国一共有五十个州。
        en: The United States has fifty states.
  - hanzi: 总理
    pinyin: zǒnglǐ
    pos: [noun]
    glosses: [premier, prime minister]
    measureWord: 位
    examples:
      - zh: 总理下个月将访问法国。
        en: The premier will visit France next month.
  - hanzi: 权力
    pinyin: quánlì
    pos: [noun]
    glosses: [power, authority]
    examples:
      - zh: 权力越大，责任也越大。
        en: The greater the power, the greater the responsibility.
  - hanzi: 民主
    pinyin: mínzhǔ
    pos: [noun, adjective]
    glosses: [democracy, democratic]
    examples:
      - zh: 我们家很民主，大事都一起商量。
        en: Our family is democratic; we discuss all the big things together.
  - hanzi: 平等
    pinyin: píngděng
    pos: [adjective]
    glosses: [equal, equality]
    examples:
      - zh: 法律面前人人平等。
        en: Everyone is equal before the law.
  - hanzi: 投票
    pinyin: tóupiào
    pos: [verb]
    glosses: [to vote]
    examples:
      - zh: 我们投票决定去哪儿旅游吧。
        en: Let's vote on where to travel.
  - hanzi: 当选
    pinyin: dāngxuǎn
    pos: [verb]
    glosses: [to be elected]
    examples:
      - zh: 她当选了协会主席。
        en: She was elected chair of the association.
  - hanzi: 监督
    pinyin: jiāndū
    pos: [verb]
    glosses: [to supervise, to oversee, to monitor]
    examples:
      - zh: 我要减肥，请大家监督我。
        en: I'm going on a diet, so please hold me to it.
  - hanzi: 推行
    pinyin: tuīxíng
    pos: [verb]
    glosses: [to implement, to put into practice]
    examples:
      - zh: 全市正在推行垃圾分类。
        en: The whole city is implementing waste sorting.
  - hanzi: 保障
    pinyin: bǎozhàng
    pos: [verb, noun]
    glosses: [to safeguard, guarantee, to ensure]
    examples:
      - zh: 法律保障每个公民的权利。
        en: The law protects every citizen's rights.
  - hanzi: 机制
    pinyin: jīzhì
    pos: [noun]
    glosses: [mechanism, system]
    examples:
      - zh: 公司建立了公平的奖励机制。
        en: The company has set up a fair reward system.
  - hanzi: 体系
    pinyin: tǐxì
    pos: [noun]
    glosses: [system, framework]
    examples:
      - zh: 中医有一套完整的理论体系。
        en: Chinese medicine has a complete theoretical system.
  - hanzi: 健全
    pinyin: jiànquán
    pos: [adjective, verb]
    glosses: [sound, to improve, to perfect]
    examples:
      - zh: 这家公司的管理制度很健全。
        en: This company has a sound management system.
      - zh: 我们要进一步健全法律。
        en: We must further improve the law.
  - hanzi: 公告
    pinyin: gōnggào
    pos: [verb, noun]
    glosses: [to announce, public notice, announcement]
    examples:
      - zh: 物业在门口贴了停水公告。
        en: Management posted a water shutoff notice at the entrance.
  - hanzi: 指定
    pinyin: zhǐdìng
    pos: [verb]
    glosses: [to designate, to specify]
    examples:
      - zh: 请把车停在指定的位置。
        en: Please park in the designated spot.
  - hanzi: 归
    pinyin: guī
    pos: [verb, preposition]
    glosses: [to return, to belong to, (marks who is in charge)]
    examples:
      - zh: 做完以后，作品归你。
        en: When it's finished, the piece belongs to you.
      - zh: 这件事不归我管。
        en: I'm not in charge of this.
