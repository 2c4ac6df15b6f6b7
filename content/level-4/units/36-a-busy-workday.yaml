title: A busy workday
emblem: 班
words:
  - hanzi: 加班
    pinyin: jiābān
    pos: [verb]
    glosses: [to work overtime]
    examples:
      - zh: 我今天要加班，你们先吃吧。
        en: I have to work late today. Go ahead and eat.
  - hanzi: 出差
    pinyin: chūchāi
    pos: [verb]
    glosses: [to go on a business trip]
    examples:
      - zh: 经理去广州出差了。
        en: The manager is on a business trip to Guangzhou.
  - hanzi: 安排
    pinyin: ānpái
    pos: [verb]
    glosses: [to arrange, arrangement]
    examples:
      - zh: 我来安排明天的会议。
        en: I'll arrange tomorrow's meeting.
  - hanzi: 任务
    pinyin: rènwu
    pos: [noun]
    glosses: [task, assignment]
    measureWord: 项
    examples:
      - zh: 这个任务必须今天完成。
        en: This task must be finished today.
  - hanzi: 负责
    pinyin: fùzé
    pos: [verb, adjective]
    glosses: [to be in charge of, responsible]
    examples:
      - zh: 这件事由小王负责。
        en: Xiao Wang is in charge of this.
      - zh: 她对工作非常负责。
        en: She is very responsible in her work.
  - hanzi: 负责人
    pinyin: fùzérén
    pos: [noun]
    glosses: [person in charge]
    measureWord: 位
    examples:
      - zh: 请问，你们的负责人是谁？
        en: Excuse me, who is in charge here?
  - hanzi: 部门
    pinyin: bùmén
    pos: [noun]
    glosses: [department]
    measureWord: 个
    examples:
      - zh: 我们部门一共有十二个人。
        en: There are twelve people in our department.
  - hanzi: 通知
    pinyin: tōngzhī
    pos: [verb, noun]
    glosses: [to notify, notice]
    measureWord: 个
    examples:
      - zh: 请通知大家下午三点开会。
        en: Please notify everyone of the meeting at three.
      - zh: 你看到放假的通知了吗？
        en: Have you seen the notice about the holiday?
  - hanzi: 提醒
    pinyin: tíxǐng
    pos: [verb]
    glosses: [to remind]
    examples:
      - zh: 明天记得提醒我给客人打电话。
        en: Remember to remind me to call the client tomorrow.
  - hanzi: 文件
    pinyin: wénjiàn
    pos: [noun]
    glosses: [document, file]
    measureWord: 份
    examples:
      - zh: 这份文件请经理看一下。
        en: Please have the manager look at this document.
  - hanzi: 资料
    pinyin: zīliào
    pos: [noun]
    glosses: [data, reference material, information]
    measureWord: 份
    examples:
      - zh: 开会用的资料我已经发给你了。
        en: I've sent you the materials for the meeting.
  - hanzi: 打印
    pinyin: dǎyìn
    pos: [verb]
    glosses: [to print]
    examples:
      - zh: 请把这份名单打印出来。
        en: Please print out this list.
  - hanzi: 打印机
    pinyin: dǎyìnjī
    pos: [noun]
    glosses: [printer]
    measureWord: 台
    examples:
      - zh: 打印机又没纸了。
        en: The printer is out of paper again.
  - hanzi: 复印
    pinyin: fùyìn
    pos: [verb]
    glosses: [to photocopy, to copy]
    examples:
      - zh: 麻烦你把护照复印一份。
        en: Could you make a photocopy of your passport?
  - hanzi: 办公
    pinyin: bàngōng
    pos: [verb]
    glosses: [to do office work]
    examples:
      - zh: 我每周有两天在家办公。
        en: I work from home two days a week.
  - hanzi: 办事
    pinyin: bànshì
    pos: [verb]
    glosses: [to handle business, to run errands]
    examples:
      - zh: 他出去办事了，下午回来。
        en: He's out on an errand and will be back this afternoon.
  - hanzi: 总结
    pinyin: zǒngjié
    pos: [verb, noun]
    glosses: [to sum up, summary]
    examples:
      - zh: 我来总结一下今天讨论的内容。
        en: Let me sum up what we discussed today.
      - zh: 年底每个人都要写工作总结。
        en: Everyone has to write a work summary at the end of the year.
  - hanzi: 详细
    pinyin: xiángxì
    pos: [adjective]
    glosses: [detailed]
    examples:
      - zh: 请把情况详细地{de}说一遍。
        en: Please describe the situation in detail.
  - hanzi: 及时
    pinyin: jíshí
    pos: [adjective, adverb]
    glosses: [timely, promptly, in time]
    examples:
      - zh: 有问题请及时告诉我。
        en: If there's a problem, please tell me promptly.
      - zh: 这场雨下得{de}真及时。
        en: This rain came at just the right time.
  - hanzi: 辛苦
    pinyin: xīnkǔ
    pos: [adjective, verb]
    glosses: [hard, tiring, to trouble someone]
    examples:
      - zh: 大家今天辛苦了！
        en: Thanks for your hard work today, everyone!
  - hanzi: 进行
    pinyin: jìnxíng
    pos: [verb]
    glosses: [to carry out, to be in progress, to conduct]
    examples:
      - zh: 会议正在进行，请不要进去。
        en: The meeting is in progress. Please don't go in.
  - hanzi: 列
    pinyin: liè
    pos: [verb, measure word]
    glosses: [to list, (measure word for trains), column]
    examples:
      - zh: 我把今天要做的事都列出来了。
        en: I've listed everything I need to do today.
      - zh: 一列火车从桥上开了过去{1}。
        en: A train passed over the bridge.
  - hanzi: 由
    pinyin: yóu
    pos: [preposition]
    glosses: [by (someone responsible), from, of (made up of)]
    examples:
      - zh: 明天的会议由李经理来安排。
        en: Tomorrow's meeting will be arranged by Manager Li.
