title: Good company
emblem: 伴
words:
  - hanzi: 交际
    pinyin: jiāojì
    pos: [verb]
    glosses: [to socialize, to communicate]
    examples:
      - zh: 他性格活泼，善于交际。
        en: He is outgoing and good at socializing.
  - hanzi: 打交道
    pinyin: dǎ jiāodao
    pos: [phrase]
    glosses: [to deal with, to have contact with]
    examples:
      - zh: 做销售每天都要跟人打交道。
        en: In sales you deal with people every day.
  - hanzi: 拜访
    pinyin: bàifǎng
    pos: [verb]
    glosses: [to pay a visit, to call on, to visit]
    examples:
      - zh: 明天我要去拜访一位老客户。
        en: Tomorrow I'm calling on a longtime client.
  - hanzi: 交谈
    pinyin: jiāotán
    pos: [verb]
    glosses: [to converse, to talk]
    examples:
      - zh: 他已经能用汉语跟客户交谈了。
        en: He can now talk with clients in Chinese.
  - hanzi: 谈论
    pinyin: tánlùn
    pos: [verb]
    glosses: [to talk about, to discuss]
    examples:
      - zh: 大家都在谈论昨晚的比赛。
        en: Everyone is talking about last night's game.
  - hanzi: 议论
    pinyin: yìlùn
    pos: [verb, noun]
    glosses: [to talk about, comment, to discuss, to gossip]
    examples:
      - zh: 不要在背后议论别人。
        en: Don't talk about people behind their backs.
  - hanzi: 同伴
    pinyin: tóngbàn
    pos: [noun]
    glosses: [companion, partner]
    examples:
      - zh: 爬山时不要离同伴太远。
        en: Don't stray far from your companions when hiking.
  - hanzi: 陪同
    pinyin: péitóng
    pos: [verb]
    glosses: [to accompany, to escort]
    examples:
      - zh: 儿童必须由家长陪同。
        en: Children must be accompanied by a parent.
  - hanzi: 一同
    pinyin: yìtóng
    pos: [adverb]
    glosses: [together]
    examples:
      - zh: 全|家|人一同去机场送他。
        en: The whole family went together to see him off at the airport.
  - hanzi: 一道
    pinyin: yídào
    pos: [adverb]
    glosses: [together, along with]
    examples:
      - zh: 我和同事一道去了广州。
        en: I went to Guangzhou together with a colleague.
  - hanzi: 往来
    pinyin: wǎnglái
    pos: [verb]
    glosses: [to come and go, to have dealings]
    examples:
      - zh: 两家公司常有业务往来。
        en: The two companies often do business with each other.
  - hanzi: 特意
    pinyin: tèyì
    pos: [adverb]
    glosses: [on purpose, specially, deliberately]
    examples:
      - zh: 知道你爱吃鱼，我特意买了一条。
        en: I know you love fish, so I bought one specially.
  - hanzi: 特地
    pinyin: tèdì
    pos: [adverb]
    glosses: [specially, for the purpose]
    examples:
      - zh: 他特地从上海赶来看我。
        en: He came all the way from Shanghai just to see me.
  - hanzi: 添
    pinyin: tiān
    pos: [verb]
    glosses: [to add]
    examples:
      - zh: 不好意思，给您添麻烦了。
        en: Sorry to have caused you trouble.
  - hanzi: 求
    pinyin: qiú
    pos: [verb]
    glosses: [to beg, to request, to seek]
    examples:
      - zh: 我想求你帮个忙。
        en: I'd like to ask you a favor.
  - hanzi: 待
    pinyin: dài
    pos: [verb]
    glosses: [to treat, to wait for]
    examples:
      - zh: 房东待{dài}我像亲人一样。
        en: My landlord treats me like family.
  - hanzi: 佩服
    pinyin: pèifú
    pos: [verb]
    glosses: [to admire, to respect]
    examples:
      - zh: 我真佩服你的勇气。
        en: I really admire your courage.
  - hanzi: 信赖
    pinyin: xìnlài
    pos: [verb]
    glosses: [to trust, to rely on]
    examples:
      - zh: 她是一位值得信赖的朋友。
        en: She is a friend you can trust.
  - hanzi: 在意
    pinyin: zàiyì
    pos: [verb]
    glosses: [to care about, to mind]
    examples:
      - zh: 别太在意别人怎么看你。
        en: Don't care too much what others think of you.
  - hanzi: 互助
    pinyin: hùzhù
    pos: [verb]
    glosses: [to help each other]
    examples:
      - zh: 邻居之间应该团结互助。
        en: Neighbors should stick together and help each other.
  - hanzi: 融入
    pinyin: róngrù
    pos: [verb]
    glosses: [to fit into, to integrate]
    examples:
      - zh: 他很快就融入了新的集体。
        en: He quickly fit into the new group.
  - hanzi: 关怀
    pinyin: guānhuái
    pos: [verb]
    glosses: [to show care for]
    examples:
      - zh: 感谢老师多年来对我的关怀。
        en: Thank you, teacher, for your care over the years.
  - hanzi: 回报
    pinyin: huíbào
    pos: [verb]
    glosses: [to repay, to reward, return]
    examples:
      - zh: 她想用自己的知识回报家乡。
        en: She wants to use her knowledge to give back to her hometown.
  - hanzi: 转交
    pinyin: zhuǎnjiāo
    pos: [verb]
    glosses: [to pass on (an item)]
    examples:
      - zh: 请把这封信转交给王老师。
        en: Please pass this letter on to Ms. Wang.
  - hanzi: 活跃
    pinyin: huóyuè
    pos: [adjective, verb]
    glosses: [active, lively, to liven up]
    examples:
      - zh: 他在课堂上十分活跃。
        en: He is very active in class.
      - zh: 主持人讲了个笑话来活跃气氛。
        en: The host told a joke to liven things up.
