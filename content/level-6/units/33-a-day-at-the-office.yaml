title: A day at the office
emblem: 务
words:
  - hanzi: 主管
    pinyin: zhǔguǎn
    pos: [verb, noun]
    glosses: [supervisor, to be in charge of, manager]
    examples:
      - zh: 请假需要部门主管同意。
        en: Time off needs the department supervisor's approval.
      - zh: 李经理主管销售工作。
        en: Manager Li is in charge of sales.
  - hanzi: 上级
    pinyin: shàngjí
    pos: [noun]
    glosses: [superior, higher authority, boss]
    examples:
      - zh: 这件事需要上级批准。
        en: This needs approval from above.
  - hanzi: 助理
    pinyin: zhùlǐ
    pos: [adjective, noun]
    glosses: [assistant]
    measureWord: 名
    examples:
      - zh: 具体时间请跟我的助理联系。
        en: Please contact my assistant about the exact time.
  - hanzi: 助手
    pinyin: zhùshǒu
    pos: [noun]
    glosses: [helper, aide, assistant]
    measureWord: 名
    examples:
      - zh: 词典是我学汉语的好助手。
        en: The dictionary is a great helper in my Chinese studies.
  - hanzi: 副
    sense: 2
    pinyin: fù
    pos: [adjective]
    glosses: [deputy, vice-, secondary]
    examples:
      - zh: 她去年当上了副{2}校长。
        en: She became vice principal last year.
  - hanzi: 职责
    pinyin: zhízé
    pos: [noun]
    glosses: [duty, responsibility]
    examples:
      - zh: 治病救人是医生的职责。
        en: It is a doctor's duty to heal and save lives.
  - hanzi: 事务
    pinyin: shìwù
    pos: [noun]
    glosses: [affairs, routine work]
    examples:
      - zh: 助理负责处理日常事务。
        en: The assistant handles day-to-day affairs.
  - hanzi: 事项
    pinyin: shìxiàng
    pos: [noun]
    glosses: [item, matter]
    examples:
      - zh: 服药前请阅读注意事项。
        en: Read the precautions before taking the medicine.
  - hanzi: 汇报
    pinyin: huìbào
    pos: [verb]
    glosses: [to report (to a superior)]
    examples:
      - zh: 我每周向经理汇报一次工作。
        en: I report to the manager once a week.
  - hanzi: 传达
    pinyin: chuándá
    pos: [verb]
    glosses: [to convey, to pass on]
    examples:
      - zh: 请把会议的决定传达给大家。
        en: Please pass the meeting's decision on to everyone.
  - hanzi: 答复
    pinyin: dáfù
    pos: [verb]
    glosses: [to reply (formally), answer]
    examples:
      - zh: 我们会在三天内答复您。
        en: We will reply to you within three days.
  - hanzi: 反馈
    pinyin: fǎnkuì
    pos: [verb]
    glosses: [to give feedback, feedback]
    examples:
      - zh: 有问题请及时向我们反馈。
        en: Please give us prompt feedback on any problems.
  - hanzi: 值班
    pinyin: zhíbān
    pos: [verb]
    glosses: [to be on duty]
    examples:
      - zh: 除夕那天轮到我值班。
        en: It's my turn to be on duty on New Year's Eve.
  - hanzi: 考核
    pinyin: kǎohé
    pos: [verb]
    glosses: [to assess (performance), to evaluate, appraisal]
    examples:
      - zh: 公司每年考核一次员工。
        en: The company assesses its staff once a year.
  - hanzi: 调动
    pinyin: diàodòng
    pos: [verb]
    glosses: [to transfer (staff), to mobilize]
    examples:
      - zh: 因为工作调动，他搬到了上海。
        en: He moved to Shanghai because of a job transfer.
  - hanzi: 分工
    pinyin: fēngōng
    pos: [verb]
    glosses: [to divide the work, division of labor]
    examples:
      - zh: 咱们分工吧，你做饭，我洗碗。
        en: "Let's split the work: you cook and I'll do the dishes."
  - hanzi: 协助
    pinyin: xiézhù
    pos: [verb]
    glosses: [to assist, to help]
    examples:
      - zh: 志愿者协助交警维持秩序。
        en: Volunteers help the traffic police keep order.
  - hanzi: 协调
    pinyin: xiétiáo
    pos: [adjective, verb]
    glosses: [to coordinate, well coordinated]
    examples:
      - zh: 她负责协调各部门的工作。
        en: She coordinates the work of all departments.
      - zh: 他跳舞时动作不太协调。
        en: His movements aren't very coordinated when he dances.
  - hanzi: 对接
    pinyin: duìjiē
    pos: [verb]
    glosses: [to link up, to liaise, to dock]
    examples:
      - zh: 这个项目由我跟客户对接。
        en: I liaise with the client on this project.
  - hanzi: 档案
    pinyin: dàng'àn
    pos: [noun]
    glosses: [file, record, archive]
    measureWord: 份
    examples:
      - zh: 医院给每位患者建立了档案。
        en: The hospital keeps a file on every patient.
  - hanzi: 传真
    pinyin: chuánzhēn
    pos: [noun]
    glosses: [fax]
    measureWord: 份
    examples:
      - zh: 现在很少有人发传真了。
        en: Few people send faxes nowadays.
  - hanzi: 繁忙
    pinyin: fánmáng
    pos: [adjective]
    glosses: [busy, bustling]
    examples:
      - zh: 这是世界上最繁忙的港口之一。
        en: This is one of the world's busiest ports.
  - hanzi: 年终
    pinyin: niánzhōng
    pos: [noun]
    glosses: [year-end]
    examples:
      - zh: 今年的年终奖金比去年多。
        en: This year's year-end bonus is bigger than last year's.
  - hanzi: 年度
    pinyin: niándù
    pos: [noun]
    glosses: [year (for accounts or plans), annual]
    examples:
      - zh: 经理正在写年度报告。
        en: The manager is writing the annual report.
