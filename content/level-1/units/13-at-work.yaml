title: At work
emblem: 忙
words:
  - hanzi: 工作
    pinyin: gōngzuò
    pos: [verb, noun]
    glosses: [to work, job, work]
    examples:
      - zh: 你在哪儿工作？
        en: Where do you work?
      - zh: 我很喜欢我的工作。
        en: I really like my job.
  - hanzi: 做
    pinyin: zuò
    pos: [verb]
    glosses: [to do, to make, to work as]
    examples:
      - zh: 你做什么工作？
        en: What do you do for a living?
  - hanzi: 公司
    pinyin: gōngsī
    pos: [noun]
    glosses: [company, firm]
    measureWord: 家
    examples:
      - zh: 我们公司有五十个人。
        en: Our company has fifty people.
  - hanzi: 上班
    pinyin: shàngbān
    pos: [verb]
    glosses: [to go to work]
    examples:
      - zh: 我早上九点上班。
        en: I start work at nine in the morning.
  - hanzi: 下班
    pinyin: xiàbān
    pos: [verb]
    glosses: [to get off work]
    examples:
      - zh: 你今天几点下班？
        en: What time do you get off work today?
  - hanzi: 忙
    pinyin: máng
    pos: [adjective, verb]
    glosses: [busy, to be busy with, a favor]
    examples:
      - zh: 爸爸这个星期很忙。
        en: Dad is very busy this week.
      - zh: 你在忙什么？
        en: What are you busy with?
  - hanzi: 手机
    pinyin: shǒujī
    pos: [noun]
    glosses: [cell phone, mobile phone]
    measureWord: 个
    examples:
      - zh: 你的手机号是多少？
        en: What is your cell phone number?
  - hanzi: 电脑
    pinyin: diànnǎo
    pos: [noun]
    glosses: [computer]
    measureWord: 台
    examples:
      - zh: 我的电脑在公司。
        en: My computer is at the office.
  - hanzi: 电话
    pinyin: diànhuà
    pos: [noun]
    glosses: [telephone, phone call, phone number]
    measureWord: 个
    examples:
      - zh: 李先生，有您的电话。
        en: Mr. Li, there's a call for you.
  - hanzi: 打电话
    pinyin: dǎ diànhuà
    pos: [phrase]
    glosses: [to make a phone call]
    examples:
      - zh: 妈妈在房间里打电话。
        en: Mom is on the phone in her room.
  - hanzi: 喂
    sense: 1
    pinyin: wèi
    pos: [interjection]
    glosses: [hello (on the phone), hey]
    examples:
      - zh: 喂，请问王先生在吗？
        en: Hello, is Mr. Wang there, please?
  - hanzi: 事
    pinyin: shì
    pos: [noun]
    glosses: [matter, thing to do, affair]
    measureWord: 件
    examples:
      - zh: 你找我有什么事？
        en: What did you want to see me about?
  - hanzi: 能
    pinyin: néng
    pos: [verb]
    glosses: [can, to be able to, may]
    examples:
      - zh: 你明天能来公司吗？
        en: Can you come to the office tomorrow?
  - hanzi: 可以
    pinyin: kěyǐ
    pos: [verb, adjective]
    glosses: [may, can, not bad]
    examples:
      - zh: 我可以问一个问题吗？
        en: May I ask a question?
      - zh: 这个工作还可以。
        en: This job isn't bad.
  - hanzi: 正在
    pinyin: zhèngzài
    pos: [adverb]
    glosses: [in the middle of (doing)]
    examples:
      - zh: 他正在开车，不能打电话。
        en: He's driving right now and can't make calls.
  - hanzi: 还
    pinyin: hái
    pos: [adverb]
    glosses: [still, also, in addition, yet, even (in comparisons), fairly]
    examples:
      - zh: 八点了，她还在工作。
        en: It's eight o'clock and she is still working.
  - hanzi: 再
    pinyin: zài
    pos: [adverb]
    glosses: [again, and then, more, no matter how]
    examples:
      - zh: 请你再说一下你的名字。
        en: Please say your name again.
  - hanzi: 一下
    pinyin: yíxià
    pos: [quantity, adverb]
    glosses: [briefly, (softens a request), all at once]
    examples:
      - zh: 请你来一下。
        en: Please come here for a moment.
  - hanzi: 说话
    pinyin: shuōhuà
    pos: [verb]
    glosses: [to talk, to speak]
    examples:
      - zh: 他不太爱说话。
        en: He isn't much of a talker.
