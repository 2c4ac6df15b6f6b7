title: At the office
emblem: 务
words:
  - hanzi: 老板
    pinyin: lǎobǎn
    pos: [noun]
    glosses: [boss, shop owner]
    measureWord: 位
    examples:
      - zh: 老板，这个西瓜怎么卖？
        en: How much is this watermelon, boss?
  - hanzi: 领导
    pinyin: lǐngdǎo
    pos: [verb, noun]
    glosses: [leader, boss, to lead, leadership]
    measureWord: 位
    examples:
      - zh: 请假需要领导批准。
        en: Time off needs your supervisor's approval.
  - hanzi: 员工
    pinyin: yuángōng
    pos: [noun]
    glosses: [employee, staff]
    measureWord: 名
    examples:
      - zh: 公司为{wèi}员工提供免费午餐。
        en: The company provides free lunch for its employees.
  - hanzi: 团队
    pinyin: tuánduì
    pos: [noun]
    glosses: [team]
    measureWord: 个
    examples:
      - zh: 我们的团队来自六个国家。
        en: Our team comes from six countries.
  - hanzi: 项目
    pinyin: xiàngmù
    pos: [noun]
    glosses: [project, event (in sports)]
    measureWord: 个
    examples:
      - zh: 这个项目由小李负责。
        en: Xiao Li is in charge of this project.
  - hanzi: 报告
    pinyin: bàogào
    pos: [verb, noun]
    glosses: [report, to report (to someone)]
    measureWord: 份
    examples:
      - zh: 这份报告周五之前必须交。
        en: This report must be in before Friday.
  - hanzi: 秘书
    pinyin: mìshū
    pos: [noun]
    glosses: [secretary]
    measureWord: 位
    examples:
      - zh: 经理不在，您可以找他的秘书。
        en: The manager is out, but you can see his secretary.
  - hanzi: 主任
    pinyin: zhǔrèn
    pos: [noun]
    glosses: [director, head (of a department)]
    measureWord: 位
    examples:
      - zh: 刘主任负责我们办公室的工作。
        en: Director Liu is in charge of our office.
  - hanzi: 担任
    pinyin: dānrèn
    pos: [verb]
    glosses: [to serve as, to hold a post]
    examples:
      - zh: 这次比赛由王老师担任裁判。
        en: Mr. Wang will serve as referee for this match.
  - hanzi: 处理
    pinyin: chǔlǐ
    pos: [verb]
    glosses: [to handle, to deal with, to process]
    examples:
      - zh: 这件事交给我来处理。
        en: Leave this matter for me to handle.
  - hanzi: 分配
    pinyin: fēnpèi
    pos: [verb]
    glosses: [to assign, to allocate, to distribute]
    examples:
      - zh: 经理给每个人分配了任务。
        en: The manager assigned everyone a task.
  - hanzi: 配合
    pinyin: pèihé
    pos: [verb]
    glosses: [to cooperate, to coordinate]
    examples:
      - zh: 请打开背包，配合我们检查。
        en: Please open your backpack and cooperate with the inspection.
  - hanzi: 效率
    pinyin: xiàolǜ
    pos: [noun]
    glosses: [efficiency]
    examples:
      - zh: 我早上工作效率最高。
        en: I work most efficiently in the morning.
  - hanzi: 高效
    pinyin: gāoxiào
    pos: [adjective]
    glosses: [highly efficient, effective]
    examples:
      - zh: 这次会议简单又高效。
        en: The meeting was simple and efficient.
  - hanzi: 忙碌
    pinyin: mánglù
    pos: [adjective]
    glosses: [busy]
    examples:
      - zh: 忙碌了一天，终于能休息了。
        en: After a busy day, I can finally rest.
  - hanzi: 派
    pinyin: pài
    pos: [verb, noun, measure word]
    glosses: [to send, to dispatch]
    examples:
      - zh: 公司派我去成都出差。
        en: The company is sending me to Chengdu on business.
  - hanzi: 调
    sense: 1
    pinyin: diào
    pos: [verb]
    glosses: [to transfer, to reassign]
    examples:
      - zh: 他被调{diào}到上海工作了。
        en: He has been transferred to Shanghai.
  - hanzi: 批准
    pinyin: pīzhǔn
    pos: [verb]
    glosses: [to approve, approval]
    examples:
      - zh: 学校批准了我的申请。
        en: The school approved my application.
  - hanzi: 批
    sense: 2
    pinyin: pī
    pos: [verb]
    glosses: [to approve, to grade (papers), to criticize]
    examples:
      - zh: 我请的假，经理还没批{2}。
        en: The manager hasn't approved my leave yet.
  - hanzi: 业务
    pinyin: yèwù
    pos: [noun]
    glosses: [business, professional work]
    measureWord: 项
    examples:
      - zh: 请问您要办理什么业务？
        en: What can I help you with today?
  - hanzi: 总部
    pinyin: zǒngbù
    pos: [noun]
    glosses: [headquarters]
    examples:
      - zh: 我们公司的总部在杭州。
        en: Our company's headquarters is in Hangzhou.
  - hanzi: 职工
    pinyin: zhígōng
    pos: [noun]
    glosses: [staff and workers]
    measureWord: 名
    examples:
      - zh: 这个食堂只{zhǐ}对本{2}厂职工开放。
        en: This cafeteria is open only to the factory's workers.
  - hanzi: 转告
    pinyin: zhuǎngào
    pos: [verb]
    glosses: [to pass on (a message)]
    examples:
      - zh: 请转告他，会议改到明天了。
        en: Please tell him that the meeting has been moved to tomorrow.
  - hanzi: 尽快
    pinyin: jǐnkuài
    pos: [adverb]
    glosses: [as soon as possible]
    examples:
      - zh: 请尽快回复我的邮件。
        en: Please reply to my email as soon as possible.
