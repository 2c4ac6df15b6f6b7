title: Job hunting
emblem: 聘
words:
  - hanzi: 招聘
    pinyin: zhāopìn
    pos: [verb]
    glosses: [to recruit, to hire]
    examples:
      - zh: 我们公司正在招聘翻译。
        en: Our company is recruiting translators.
  - hanzi: 应聘
    pinyin: yìngpìn
    pos: [verb]
    glosses: [to apply for a job]
    examples:
      - zh: 你好，我是来应聘的。
        en: Hello, I'm here to apply for the job.
  - hanzi: 面试
    pinyin: miànshì
    pos: [verb]
    glosses: [to interview (for a job or school), interview]
    measureWord: 次
    examples:
      - zh: 我明天上午要去一家银行面试。
        en: I have an interview at a bank tomorrow morning.
  - hanzi: 职业
    pinyin: zhíyè
    pos: [noun]
    glosses: [occupation, profession, job, career]
    measureWord: 种
    examples:
      - zh: 医生是很受尊重的职业。
        en: Medicine is a highly respected profession.
  - hanzi: 当
    pinyin: dāng
    pos: [verb, preposition]
    glosses: [to work as, to be, when, in front of]
    examples:
      - zh: 我长{zhǎng}大以后想当警察。
        en: I want to be a police officer when I grow up.
      - zh: 当我赶到的时候，面试已经开始了。
        en: When I got there, the interview had already started.
  - hanzi: 经验
    pinyin: jīngyàn
    pos: [noun]
    glosses: [experience (know-how)]
    examples:
      - zh: 我们需要有工作经验的人。
        en: We need someone with work experience.
  - hanzi: 能力
    pinyin: nénglì
    pos: [noun]
    glosses: [ability]
    examples:
      - zh: 他虽然年轻，但是能力很强。
        en: He's young but very capable.
  - hanzi: 符合
    pinyin: fúhé
    pos: [verb]
    glosses: [to meet (requirements), to match]
    examples:
      - zh: 你的条件很符合我们的要求。
        en: Your qualifications match our requirements well.
  - hanzi: 工资
    pinyin: gōngzī
    pos: [noun]
    glosses: [salary, wages, pay]
    examples:
      - zh: 我们每个月十号发工资。
        en: We get paid on the tenth of each month.
  - hanzi: 奖金
    pinyin: jiǎngjīn
    pos: [noun]
    glosses: [bonus, prize money]
    measureWord: 笔
    examples:
      - zh: 年底每个人都拿到了奖金。
        en: Everyone got a bonus at the end of the year.
  - hanzi: 提供
    pinyin: tígōng
    pos: [verb]
    glosses: [to provide, to offer]
    examples:
      - zh: 公司给新同事提供住的地方。
        en: The company provides housing for new employees.
  - hanzi: 竞争
    pinyin: jìngzhēng
    pos: [verb]
    glosses: [to compete, competition]
    examples:
      - zh: 一百多个人竞争一份工作。
        en: Over a hundred people are competing for one job.
  - hanzi: 表现
    pinyin: biǎoxiàn
    pos: [verb]
    glosses: [to perform, to show, performance]
    examples:
      - zh: 她在面试中表现得{de}很自信。
        en: She came across as confident in the interview.
  - hanzi: 填写
    pinyin: tiánxiě
    pos: [verb]
    glosses: [to fill in, to fill out]
    examples:
      - zh: 请用黑色的笔填写。
        en: Please fill it out in black pen.
  - hanzi: 表格
    pinyin: biǎogé
    pos: [noun]
    glosses: [form, table]
    measureWord: 张
    examples:
      - zh: 面试前请先填写这张表格。
        en: Please fill out this form before the interview.
  - hanzi: 表
    pinyin: biǎo
    pos: [noun, verb]
    glosses: [form, chart, watch, surface]
    measureWord: 张
    examples:
      - zh: 这张表明天交给我就行{xíng}。
        en: You can just hand this form to me tomorrow.
  - hanzi: 性别
    pinyin: xìngbié
    pos: [noun]
    glosses: [sex, gender]
    examples:
      - zh: 表格上要写姓名、性别和年龄。
        en: The form asks for name, gender and age.
  - hanzi: 材料
    pinyin: cáiliào
    pos: [noun]
    glosses: [material, documents]
    measureWord: 份
    examples:
      - zh: 申请材料我都准备好了。
        en: I've got all my application documents ready.
  - hanzi: 单位
    pinyin: dānwèi
    pos: [noun]
    glosses: [workplace, employer, unit]
    measureWord: 个
    examples:
      - zh: 你父亲在哪个单位工作？
        en: Where does your father work?
  - hanzi: 考虑
    pinyin: kǎolǜ
    pos: [verb]
    glosses: [to consider, to think over]
    examples:
      - zh: 这份工作不错，但我还要考虑一下。
        en: It's a good job, but I still need to think it over.
  - hanzi: 作为
    sense: 1
    pinyin: zuòwéi
    pos: [verb, preposition]
    glosses: [as (in the role of), to regard as]
    examples:
      - zh: 作为新人，我还有很多要学的。
        en: As a newcomer, I still have a lot to learn.
      - zh: 他把画|画作为自己的职业。
        en: He has made painting his profession.
  - hanzi: 普通
    pinyin: pǔtōng
    pos: [adjective]
    glosses: [ordinary, common]
    examples:
      - zh: 他从一名普通工人做到了经理。
        en: He rose from ordinary worker to manager.
