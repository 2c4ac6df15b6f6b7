title: Landing a job
emblem: 职
words:
  - hanzi: 简历
    pinyin: jiǎnlì
    pos: [noun]
    glosses: [résumé, CV, resume]
    measureWord: 份
    examples:
      - zh: 我给十家公司发了简历。
        en: I sent my résumé to ten companies.
  - hanzi: 实习
    pinyin: shíxí
    pos: [verb]
    glosses: [to do an internship, internship, to intern]
    examples:
      - zh: 今年暑假我在银行实习。
        en: I'm interning at a bank this summer.
  - hanzi: 就业
    pinyin: jiùyè
    pos: [verb]
    glosses: [to find employment, employment, to get a job]
    examples:
      - zh: 这个专业的毕业生很容易就业。
        en: Graduates in this major find jobs easily.
  - hanzi: 学历
    pinyin: xuélì
    pos: [noun]
    glosses: [educational background, academic degree]
    examples:
      - zh: 这份工作要求本科以上学历。
        en: This job requires a bachelor's degree or higher.
  - hanzi: 待遇
    pinyin: dàiyù
    pos: [noun]
    glosses: [pay and benefits, treatment]
    examples:
      - zh: 这份工作很累，但待遇不错。
        en: The job is tiring, but the pay and benefits are good.
  - hanzi: 技能
    pinyin: jìnéng
    pos: [noun]
    glosses: [skill]
    measureWord: 项
    examples:
      - zh: 游泳是一项重要的生存技能。
        en: Swimming is an important survival skill.
  - hanzi: 资格
    pinyin: zīgé
    pos: [noun]
    glosses: [qualification, eligibility]
    examples:
      - zh: 前八名才{1}有资格参加决赛。
        en: Only the top eight qualify for the final.
  - hanzi: 具备
    pinyin: jùbèi
    pos: [verb]
    glosses: [to possess (qualifications)]
    examples:
      - zh: 她具备当老师的所有条件。
        en: She has everything it takes to be a teacher.
  - hanzi: 优势
    pinyin: yōushì
    pos: [noun]
    glosses: [advantage, edge, strength]
    examples:
      - zh: 会两门外语是你的优势。
        en: Knowing two foreign languages is your advantage.
  - hanzi: 行业
    pinyin: hángyè
    pos: [noun]
    glosses: [industry, line of business]
    examples:
      - zh: 这个行业竞争很激烈。
        en: Competition in this industry is fierce.
  - hanzi: 从事
    pinyin: cóngshì
    pos: [verb]
    glosses: [to work in, to be engaged in]
    examples:
      - zh: 我父亲从事教育工作三十年了。
        en: My father has worked in education for thirty years.
  - hanzi: 人才
    pinyin: réncái
    pos: [noun]
    glosses: [talented person, talent]
    measureWord: 名
    examples:
      - zh: 我们公司急需技术人才。
        en: Our company urgently needs technical talent.
  - hanzi: 聘请
    pinyin: pìnqǐng
    pos: [verb]
    glosses: [to hire, to engage (a professional), to employ]
    examples:
      - zh: 球队聘请了一位外国教练。
        en: The team hired a foreign coach.
  - hanzi: 培训
    pinyin: péixùn
    pos: [verb]
    glosses: [to train (for a job), training]
    examples:
      - zh: 新员工要先培训两个星期。
        en: New employees first train for two weeks.
  - hanzi: 职场
    pinyin: zhíchǎng
    pos: [noun]
    glosses: [the workplace, the working world]
    examples:
      - zh: 刚进入职场，要学的东西很多。
        en: There's a lot to learn when you first enter the workplace.
  - hanzi: 前途
    pinyin: qiántú
    pos: [noun]
    glosses: [prospects, future]
    examples:
      - zh: 这个年轻人很有前途。
        en: This young person has a bright future.
  - hanzi: 辞职
    pinyin: cízhí
    pos: [verb]
    glosses: [to resign, to quit a job]
    examples:
      - zh: 为了照顾母亲，他辞职了。
        en: He resigned to look after his mother.
  - hanzi: 离职
    pinyin: lízhí
    pos: [verb]
    glosses: [to leave a job]
    examples:
      - zh: 小王上个月已经离职了。
        en: Xiao Wang left the company last month.
  - hanzi: 失业
    pinyin: shīyè
    pos: [verb]
    glosses: [to lose one's job, to be unemployed, unemployment]
    examples:
      - zh: 工厂关闭后，很多工人失业了。
        en: Many workers lost their jobs when the factory closed.
  - hanzi: 公务员
    pinyin: gōngwùyuán
    pos: [noun]
    glosses: [civil servant]
    measureWord: 名
    examples:
      - zh: 毕业后，她考上了公务员。
        en: After graduating she passed the civil service exam.
  - hanzi: 工程师
    pinyin: gōngchéngshī
    pos: [noun]
    glosses: [engineer]
    measureWord: 名
    examples:
      - zh: 工程师正在检查大桥。
        en: The engineers are inspecting the bridge.
  - hanzi: 各行各业
    pinyin: gèháng-gèyè
    pos: [phrase]
    glosses: [all trades and professions]
    examples:
      - zh: 志愿者来自各行各业。
        en: The volunteers come from all walks of life.
  - hanzi: 稳定
    pinyin: wěndìng
    pos: [adjective, verb]
    glosses: [stable, to stabilize, steady]
    examples:
      - zh: 父母希望我找份稳定的工作。
        en: My parents want me to find a stable job.
  - hanzi: 推荐
    pinyin: tuījiàn
    pos: [verb]
    glosses: [to recommend, recommendation]
    examples:
      - zh: 能给我推荐几本中文小说吗？
        en: Could you recommend some Chinese novels?
  - hanzi: 族
    pinyin: zú
    pos: [suffix]
    glosses: ["(suffix: group of people with something in common)"]
    examples:
      - zh: 早上的地铁里全是上班族。
        en: The morning subway is full of office workers.
