title: Campus life
emblem: 修
words:
  - hanzi: 念书
    pinyin: niànshū
    pos: [verb]
    glosses: [to study, to attend school]
    examples:
      - zh: 我妹妹还在念书，没有工作。
        en: My sister is still in school and doesn't have a job.
  - hanzi: 就读
    pinyin: jiùdú
    pos: [verb]
    glosses: [to attend (a school)]
    examples:
      - zh: 她目前在南京的一所大学就读。
        en: She currently attends a university in Nanjing.
  - hanzi: 升学
    pinyin: shēngxué
    pos: [verb]
    glosses: [to move up to a higher school]
    examples:
      - zh: 快毕业了，他还没决定是升学还是工作。
        en: With graduation near, he still hasn't decided between further study and work.
  - hanzi: 招生
    pinyin: zhāoshēng
    pos: [verb]
    glosses: [to enroll students, admissions]
    examples:
      - zh: 这所大学面向全国招生。
        en: This university enrolls students from all over the country.
  - hanzi: 招收
    pinyin: zhāoshōu
    pos: [verb]
    glosses: [to recruit, to admit]
    examples:
      - zh: 这个专业每年只{zhǐ}招收三十人。
        en: This program admits only thirty people a year.
  - hanzi: 名额
    pinyin: míng'é
    pos: [noun]
    glosses: [quota, available places]
    examples:
      - zh: 名额有限，请尽快报名。
        en: Places are limited, so sign up soon.
  - hanzi: 必修
    pinyin: bìxiū
    pos: [adjective]
    glosses: [required (of a course), compulsory, mandatory]
    examples:
      - zh: 数学是我们专业的必修课。
        en: Math is a required course in our major.
  - hanzi: 选修
    pinyin: xuǎnxiū
    pos: [verb]
    glosses: [to take as an elective, elective]
    examples:
      - zh: 这学期我选修了中国历史。
        en: I'm taking Chinese history as an elective this term.
  - hanzi: 科目
    pinyin: kēmù
    pos: [noun]
    glosses: [school subject]
    examples:
      - zh: 历史是我最喜欢的科目。
        en: History is my favorite subject.
  - hanzi: 科
    pinyin: kē
    pos: [noun]
    glosses: [subject, department, branch]
    examples:
      - zh: 明天考哪一科？
        en: Which subject is tomorrow's exam in?
  - hanzi: 文科
    pinyin: wénkē
    pos: [noun]
    glosses: [the humanities, liberal arts]
    examples:
      - zh: 她喜欢历史，所以选了文科。
        en: She likes history, so she chose the humanities.
  - hanzi: 理科
    pinyin: lǐkē
    pos: [noun]
    glosses: [the sciences (as school subjects)]
    examples:
      - zh: 他数学好，所以选了理科。
        en: He's good at math, so he chose the sciences.
  - hanzi: 学位
    pinyin: xuéwèi
    pos: [noun]
    glosses: [academic degree]
    examples:
      - zh: 她去年获得了博士学位。
        en: She earned her doctorate last year.
  - hanzi: 导师
    pinyin: dǎoshī
    pos: [noun]
    glosses: [academic adviser, mentor, supervisor, tutor]
    measureWord: 位
    examples:
      - zh: 导师让我再修改一遍论文。
        en: My adviser asked me to revise the thesis again.
  - hanzi: 开设
    pinyin: kāishè
    pos: [verb]
    glosses: [to offer (a course), to open]
    examples:
      - zh: 学校今年开设了书法课。
        en: The school started offering calligraphy this year.
  - hanzi: 初等
    pinyin: chūděng
    pos: [adjective]
    glosses: [elementary, primary]
    examples:
      - zh: 这道题用初等数学就能解决。
        en: This problem can be solved with elementary math.
  - hanzi: 中等
    pinyin: zhōngděng
    pos: [adjective]
    glosses: [medium, average]
    examples:
      - zh: 他中等身材，戴着一副眼镜。
        en: He is of medium build and wears glasses.
  - hanzi: 高等
    pinyin: gāoděng
    pos: [adjective]
    glosses: [higher, advanced]
    examples:
      - zh: 越来越多的人能接受高等教育。
        en: More and more people have access to higher education.
  - hanzi: 典礼
    pinyin: diǎnlǐ
    pos: [noun]
    glosses: [ceremony]
    examples:
      - zh: 父母来参加了我的毕业典礼。
        en: My parents came to my graduation ceremony.
  - hanzi: 学员
    pinyin: xuéyuán
    pos: [noun]
    glosses: [trainee, student (on a course)]
    measureWord: 名
    examples:
      - zh: 这个培训班有二十名学员。
        en: This training course has twenty students.
  - hanzi: 夏令营
    pinyin: xiàlìngyíng
    pos: [noun]
    glosses: [summer camp]
    examples:
      - zh: 儿子在夏令营里学|会了游泳。
        en: My son learned to swim at summer camp.
  - hanzi: 纪律
    pinyin: jìlǜ
    pos: [noun]
    glosses: [discipline, rules of conduct]
    examples:
      - zh: 请同学们遵守课堂纪律。
        en: Students, please follow the classroom rules.
  - hanzi: 文具
    pinyin: wénjù
    pos: [noun]
    glosses: [stationery]
    examples:
      - zh: 开学前，我带孩子去买文具。
        en: I took my child to buy stationery before school started.
  - hanzi: 钢笔
    pinyin: gāngbǐ
    pos: [noun]
    glosses: [fountain pen]
    measureWord: 支
    examples:
      - zh: 这支钢笔是父亲送我的。
        en: This fountain pen was a gift from my father.
