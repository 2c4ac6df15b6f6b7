title: Finding a job
emblem: 职
words:
  - hanzi: 求职
    pinyin: qiúzhí
    pos: [verb]
    glosses: [to look for a job, job hunting]
    examples:
      - zh: 求职时，简历非常重要。
        en: Your résumé matters a lot when job hunting.
  - hanzi: 岗位
    pinyin: gǎngwèi
    pos: [noun]
    glosses: [post, job, position]
    examples:
      - zh: 新工厂提供了五百个岗位。
        en: The new factory provides five hundred jobs.
  - hanzi: 职位
    pinyin: zhíwèi
    pos: [noun]
    glosses: [position, job]
    examples:
      - zh: 您申请的是哪个职位？
        en: Which position are you applying for?
  - hanzi: 职务
    pinyin: zhíwù
    pos: [noun]
    glosses: [post, job title]
    examples:
      - zh: 他在公司担任什么职务？
        en: What post does he hold in the company?
  - hanzi: 录用
    pinyin: lùyòng
    pos: [verb]
    glosses: [to hire, to take on, to employ]
    examples:
      - zh: 恭喜你，你被我们公司录用了。
        en: Congratulations, our company is hiring you.
  - hanzi: 招
    pinyin: zhāo
    pos: [verb]
    glosses: [to recruit, to beckon, to attract, to hire]
    examples:
      - zh: 我们店想招两名服务员。
        en: Our shop wants to hire two servers.
  - hanzi: 兼职
    pinyin: jiānzhí
    pos: [verb, noun]
    glosses: [to work part-time, part-time job]
    measureWord: 份
    examples:
      - zh: 她周末在咖啡店做兼职。
        en: She works part-time at a coffee shop on weekends.
  - hanzi: 薪水
    pinyin: xīnshui
    pos: [noun]
    glosses: [salary, pay, wages]
    measureWord: 份
    examples:
      - zh: 我用第一个月的薪水请父母吃了饭。
        en: I took my parents to dinner with my first month's pay.
  - hanzi: 福利
    pinyin: fúlì
    pos: [noun, verb]
    glosses: [benefits, welfare, to benefit]
    examples:
      - zh: 这家公司工资不高，但福利好。
        en: This company's pay isn't high, but the benefits are good.
  - hanzi: 补贴
    pinyin: bǔtiē
    pos: [verb, noun]
    glosses: [to subsidize, subsidy, allowance]
    examples:
      - zh: 公司每月发五百元交通补贴。
        en: The company pays a monthly travel allowance of 500 yuan.
  - hanzi: 白领
    pinyin: báilǐng
    pos: [noun]
    glosses: [white-collar worker]
    examples:
      - zh: 附近的白领都来这儿吃午饭。
        en: Office workers nearby all have lunch here.
  - hanzi: 职员
    pinyin: zhíyuán
    pos: [noun]
    glosses: [office worker, staff member, employee, clerk]
    measureWord: 名
    examples:
      - zh: 她是一家银行的普通职员。
        en: She is an ordinary bank employee.
  - hanzi: 特长
    pinyin: tècháng
    pos: [noun]
    glosses: [special skill, strong point]
    examples:
      - zh: 我的特长是弹钢琴。
        en: My special skill is playing the piano.
  - hanzi: 才能
    pinyin: cáinéng
    pos: [noun]
    glosses: [ability, talent]
    examples:
      - zh: 新岗位让他充分发挥了才能。
        en: The new post let him make full use of his abilities.
  - hanzi: 筛选
    pinyin: shāixuǎn
    pos: [verb]
    glosses: [to screen, to filter, to select]
    examples:
      - zh: 我们从两百份简历中筛选出十份。
        en: We narrowed two hundred résumés down to ten.
  - hanzi: 看重
    pinyin: kànzhòng
    pos: [verb]
    glosses: [to value, to regard as important]
    examples:
      - zh: 比起学历，我们更看重能力。
        en: We value ability over degrees.
  - hanzi: 人事
    pinyin: rénshì
    pos: [noun]
    glosses: [personnel matters, human resources]
    examples:
      - zh: 请把简历发给人事部门。
        en: Please send your résumé to human resources.
  - hanzi: 用人
    pinyin: yòngrén
    pos: [verb]
    glosses: [to employ people, to manage staff]
    examples:
      - zh: 好的领导要善于用人。
        en: A good leader knows how to make the most of people.
  - hanzi: 从业
    pinyin: cóngyè
    pos: [verb]
    glosses: [to work in a profession]
    examples:
      - zh: 这位律师已经从业二十年了。
        en: This lawyer has been practicing for twenty years.
  - hanzi: 同行
    pinyin: tóngháng
    pos: [verb, noun]
    glosses: [person in the same profession, to be in the same line of work, peer]
    examples:
      - zh: 你也是老师？那我们是同行{tóngháng}。
        en: You're a teacher too? Then we're in the same line of work.
  - hanzi: 劳动力
    pinyin: láodònglì
    pos: [noun]
    glosses: [labor force, workers]
    examples:
      - zh: 很多农村缺少年轻的劳动力。
        en: Many villages lack young workers.
  - hanzi: 前景
    pinyin: qiánjǐng
    pos: [noun]
    glosses: [prospects, outlook, future]
    examples:
      - zh: 这个专业的就业前景很好。
        en: This major has good job prospects.
  - hanzi: 潜力
    pinyin: qiánlì
    pos: [noun]
    glosses: [potential]
    examples:
      - zh: 教练认为她很有潜力。
        en: The coach thinks she has great potential.
  - hanzi: 启事
    pinyin: qǐshì
    pos: [noun]
    glosses: [notice, announcement]
    measureWord: 张
    examples:
      - zh: 店门口贴着一张招聘启事。
        en: A help-wanted notice is posted at the shop door.
