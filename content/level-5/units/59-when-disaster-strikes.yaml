title: When disaster strikes
emblem: 震
words:
  - hanzi: 地震
    pinyin: dìzhèn
    pos: [verb]
    glosses: [earthquake, to quake]
    examples:
      - zh: 地震时千万不要坐电梯。
        en: Never take the elevator during an earthquake.
  - hanzi: 志愿者
    pinyin: zhìyuànzhě
    pos: [noun]
    glosses: [volunteer]
    measureWord: 名
    examples:
      - zh: 我周末在博物馆当志愿者。
        en: I volunteer at the museum on weekends.
  - hanzi: 组织
    pinyin: zǔzhī
    pos: [verb, noun]
    glosses: [to organize, organization]
    examples:
      - zh: 学校组织我们去参观工厂。
        en: The school organized a factory visit for us.
      - zh: 她加入了一个环保组织。
        en: She joined an environmental organization.
  - hanzi: 行动
    pinyin: xíngdòng
    pos: [verb, noun]
    glosses: [to act, action, to move about]
    examples:
      - zh: 别光说，赶快行动吧！
        en: Don't just talk. Take action!
  - hanzi: 采取
    pinyin: cǎiqǔ
    pos: [verb]
    glosses: [to take (measures), to adopt]
    examples:
      - zh: 我们必须马上采取行动。
        en: We must take action immediately.
  - hanzi: 措施
    pinyin: cuòshī
    pos: [noun]
    glosses: [measure, step]
    measureWord: 项
    examples:
      - zh: 政府采取措施减少污染。
        en: The government is taking measures to reduce pollution.
  - hanzi: 应对
    pinyin: yìngduì
    pos: [verb]
    glosses: [to cope with, to respond to, to deal with]
    examples:
      - zh: 你平时怎么应对工作压力？
        en: How do you usually cope with stress at work?
  - hanzi: 面临
    pinyin: miànlín
    pos: [verb]
    glosses: [to be faced with, to face]
    examples:
      - zh: 毕业生面临很多选择。
        en: Graduates face many choices.
  - hanzi: 造成
    pinyin: zàochéng
    pos: [verb]
    glosses: [to cause (something bad)]
    examples:
      - zh: 这次事故是超速造成的。
        en: This accident was caused by speeding.
  - hanzi: 导致
    pinyin: dǎozhì
    pos: [verb]
    glosses: [to lead to, to cause (something bad), to result in]
    examples:
      - zh: 大雾导致很多航班晚点。
        en: Heavy fog caused many flight delays.
  - hanzi: 避免
    pinyin: bìmiǎn
    pos: [verb]
    glosses: [to avoid]
    examples:
      - zh: 早点儿出发可以避免堵车。
        en: You can avoid traffic by leaving early.
  - hanzi: 防止
    pinyin: fángzhǐ
    pos: [verb]
    glosses: [to prevent]
    examples:
      - zh: 把文件多存一份，防止丢失。
        en: Save an extra copy of the file to prevent its loss.
  - hanzi: 防
    pinyin: fáng
    pos: [verb]
    glosses: [to guard against, to prevent]
    examples:
      - zh: 这块手表能防水吗？
        en: Is this watch waterproof?
  - hanzi: 控制
    pinyin: kòngzhì
    pos: [verb]
    glosses: [to control]
    examples:
      - zh: 他没控制住自己的情绪。
        en: He failed to control his emotions.
  - hanzi: 关闭
    pinyin: guānbì
    pos: [verb]
    glosses: [to close, to shut down, to turn off]
    examples:
      - zh: 因为大雪，机场暂时关闭。
        en: The airport is temporarily closed because of heavy snow.
  - hanzi: 人群
    pinyin: rénqún
    pos: [noun]
    glosses: [crowd]
    examples:
      - zh: 他很快消失在人群中。
        en: He soon disappeared into the crowd.
  - hanzi: 纷纷
    pinyin: fēnfēn
    pos: [adjective, adverb]
    glosses: [one after another, numerous and mixed]
    examples:
      - zh: 听说打折，顾客纷纷走进商店。
        en: Hearing of the sale, customers streamed into the store.
  - hanzi: 陆续
    pinyin: lùxù
    pos: [adverb]
    glosses: [one after another]
    examples:
      - zh: 客人们陆续到了。
        en: The guests arrived one after another.
  - hanzi: 大批
    pinyin: dàpī
    pos: [adjective]
    glosses: [large numbers of]
    examples:
      - zh: 一到假期，大批游客就来到海边。
        en: Crowds of tourists come to the coast as soon as the holidays start.
  - hanzi: 发起
    pinyin: fāqǐ
    pos: [verb]
    glosses: [to initiate, to launch]
    examples:
      - zh: 学生们发起了一个捐书活动。
        en: The students launched a book drive.
  - hanzi: 联合
    pinyin: liánhé
    pos: [verb, adjective]
    glosses: [to unite, joint]
    examples:
      - zh: 两所大学联合举办了这次比赛。
        en: The two universities held the competition jointly.
  - hanzi: 力量
    pinyin: lìliàng
    pos: [noun]
    glosses: [strength, power]
    examples:
      - zh: 一个人的力量是有限的。
        en: One person's strength is limited.
  - hanzi: 承受
    pinyin: chéngshòu
    pos: [verb]
    glosses: [to bear, to withstand, to endure]
    examples:
      - zh: 这么大的压力，他快承受|不了{liǎo}了。
        en: He can hardly bear this much pressure.
  - hanzi: 传递
    pinyin: chuándì
    pos: [verb]
    glosses: [to pass along, to convey]
    examples:
      - zh: 古代人用鸟来传递消息。
        en: In ancient times people used birds to carry messages.
