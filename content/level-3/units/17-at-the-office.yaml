title: At the office
emblem: 会
words:
  - hanzi: 同事
    pinyin: tóngshì
    pos: [noun]
    glosses: [colleague, coworker]
    measureWord: 位
    examples:
      - zh: 我中午常跟同事一起吃饭。
        en: I often have lunch with my coworkers.
  - hanzi: 经理
    pinyin: jīnglǐ
    pos: [noun]
    glosses: [manager]
    measureWord: 位
    examples:
      - zh: 李经理现在不在，您下午再来吧。
        en: Manager Li isn't in. Please come back this afternoon.
  - hanzi: 办公室
    pinyin: bàngōngshì
    pos: [noun]
    glosses: [office]
    measureWord: 间
    examples:
      - zh: 请到我的办公室来一下。
        en: Please come to my office for a moment.
  - hanzi: 开会
    pinyin: kāihuì
    pos: [verb]
    glosses: [to have a meeting]
    examples:
      - zh: 我在开会，一会儿给你回电话。
        en: I'm in a meeting. I'll call you back shortly.
  - hanzi: 会议
    pinyin: huìyì
    pos: [noun]
    glosses: [meeting, conference]
    measureWord: 个
    examples:
      - zh: 今天的会议开了三个小时。
        en: Today's meeting lasted three hours.
  - hanzi: 会
    sense: 2
    pinyin: huì
    pos: [noun]
    glosses: [meeting, gathering]
    measureWord: 个
    examples:
      - zh: 我下午有一个很重要的会{2}。
        en: I have a very important meeting this afternoon.
  - hanzi: 参加
    pinyin: cānjiā
    pos: [verb]
    glosses: [to take part in, to attend, to join, to participate]
    examples:
      - zh: 明天的会议大家都要参加。
        en: Everyone must attend tomorrow's meeting.
  - hanzi: 名单
    pinyin: míngdān
    pos: [noun]
    glosses: [list of names]
    measureWord: 份
    examples:
      - zh: 名单上怎么没有我的名字？
        en: Why isn't my name on the list?
  - hanzi: 完成
    pinyin: wánchéng
    pos: [verb]
    glosses: [to complete, to finish]
    examples:
      - zh: 这个工作星期五以前必须完成。
        en: This work must be completed before Friday.
  - hanzi: 要求
    pinyin: yāoqiú
    pos: [verb, noun]
    glosses: [to require, requirement, to ask for, to demand]
    examples:
      - zh: 公司要求我们九点以前到。
        en: The company requires us to arrive before nine.
      - zh: 经理对工作的要求很高。
        en: The manager has high standards for work.
  - hanzi: 办
    pinyin: bàn
    pos: [verb]
    glosses: [to handle, to get done, to hold (an event), to run, to apply for]
    examples:
      - zh: 这件事我今天就去办。
        en: I'll go and take care of this today.
  - hanzi: 决定
    pinyin: juédìng
    pos: [verb, noun]
    glosses: [to decide, decision]
    examples:
      - zh: 我决定换一个工作。
        en: I've decided to change jobs.
      - zh: 这是大家一起做的决定。
        en: This was a decision we all made together.
  - hanzi: 同意
    pinyin: tóngyì
    pos: [verb]
    glosses: [to agree, to consent]
    examples:
      - zh: 经理同意我在家工作。
        en: The manager agreed to let me work from home.
  - hanzi: 认为
    pinyin: rènwéi
    pos: [verb]
    glosses: [to think, to hold the view, to believe]
    examples:
      - zh: 我认为这个办法不错。
        en: I think this is a good approach.
  - hanzi: 请假
    pinyin: qǐngjià
    pos: [verb]
    glosses: [to ask for time off]
    examples:
      - zh: 我不舒服，今天想请假。
        en: I'm not feeling well and would like to take today off.
  - hanzi: 休假
    pinyin: xiūjià
    pos: [verb]
    glosses: [to be on leave, to take a vacation]
    examples:
      - zh: 小王在休假，下周一回来。
        en: Xiao Wang is on leave and will be back next Monday.
  - hanzi: 工作日
    pinyin: gōngzuòrì
    pos: [noun]
    glosses: [workday, weekday]
    measureWord: 个
    examples:
      - zh: 新卡五个工作日就能办好。
        en: The new card will be ready in five working days.
  - hanzi: 机会
    pinyin: jīhuì
    pos: [noun]
    glosses: [opportunity, chance]
    measureWord: 个
    examples:
      - zh: 公司给了我一个出国学习的机会。
        en: The company gave me a chance to study abroad.
  - hanzi: 主要
    pinyin: zhǔyào
    pos: [adjective]
    glosses: [main, mainly]
    examples:
      - zh: 我的主要工作是回答客人的问题。
        en: My main job is answering customers' questions.
  - hanzi: 根据
    pinyin: gēnjù
    pos: [verb, preposition, noun]
    glosses: [according to, to be based on, basis]
    examples:
      - zh: 根据公司的要求，休假要先告诉经理。
        en: According to company requirements, you must tell the manager before taking leave.
  - hanzi: 员
    pinyin: yuán
    pos: [suffix]
    glosses: [(suffix for a member or worker)]
    examples:
      - zh: 她在这家饭店做服务员。
        en: She works as a server at this restaurant.
  - hanzi: 其他
    pinyin: qítā
    pos: [pronoun]
    glosses: [other, the rest, others]
    examples:
      - zh: 小李先别走，其他人可以下班了。
        en: Xiao Li, stay a moment. Everyone else can go home.
