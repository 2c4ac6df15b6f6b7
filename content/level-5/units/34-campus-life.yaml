title: Campus life
emblem: 学
words:
  - hanzi: 宿舍
    pinyin: sùshè
    pos: [noun]
    glosses: [dormitory, dorm]
    measureWord: 间
    examples:
      - zh: 我们宿舍住了四个人。
        en: Four of us live in our dorm room.
  - hanzi: 录取
    pinyin: lùqǔ
    pos: [verb]
    glosses: [to admit (a student), to accept (an applicant)]
    examples:
      - zh: 妹妹被北京的一所大学录取了。
        en: My sister was admitted to a university in Beijing.
  - hanzi: 报到
    pinyin: bàodào
    pos: [verb]
    glosses: [to report for duty, to check in]
    examples:
      - zh: 新同事下周一来公司报到。
        en: Our new colleague reports for work next Monday.
  - hanzi: 系
    pinyin: xì
    pos: [noun]
    glosses: [department (of a university)]
    measureWord: 个
    examples:
      - zh: 她是中文系{xì}的学生。
        en: She is a student in the Chinese department.
  - hanzi: 学分
    pinyin: xuéfēn
    pos: [noun]
    glosses: [academic credit]
    measureWord: 个
    examples:
      - zh: 这门课有三个学分。
        en: This course is worth three credits.
  - hanzi: 学年
    pinyin: xuénián
    pos: [noun]
    glosses: [academic year]
    measureWord: 个
    examples:
      - zh: 一个学年有两个学期。
        en: An academic year has two semesters.
  - hanzi: 学科
    pinyin: xuékē
    pos: [noun]
    glosses: [academic subject, discipline]
    measureWord: 门
    examples:
      - zh: 数学是一门基础学科。
        en: Mathematics is a foundational subject.
  - hanzi: 论文
    pinyin: lùnwén
    pos: [noun]
    glosses: [thesis, academic paper, dissertation, essay]
    measureWord: 篇
    examples:
      - zh: 我的毕业论文还没写完。
        en: I haven't finished my thesis yet.
  - hanzi: 讲座
    pinyin: jiǎngzuò
    pos: [noun]
    glosses: [lecture]
    measureWord: 场
    examples:
      - zh: 下午有一场关于中医的讲座。
        en: There's a lecture on Chinese medicine this afternoon.
  - hanzi: 参考
    pinyin: cānkǎo
    pos: [verb]
    glosses: [to consult, to refer to, reference]
    examples:
      - zh: 写论文时，我参考了很多资料。
        en: I consulted many sources for my thesis.
  - hanzi: 修改
    pinyin: xiūgǎi
    pos: [verb]
    glosses: [to revise, to modify, to edit, to change]
    examples:
      - zh: 这篇论文我修改了五遍。
        en: I revised this paper five times.
  - hanzi: 提交
    pinyin: tíjiāo
    pos: [verb]
    glosses: [to submit, to hand in]
    examples:
      - zh: 请在周五前提交申请。
        en: Please submit your application by Friday.
  - hanzi: 指导
    pinyin: zhǐdǎo
    pos: [verb]
    glosses: [to guide, to coach, guidance, to instruct]
    examples:
      - zh: 王教授指导我写毕业论文。
        en: Professor Wang is supervising my thesis.
  - hanzi: 学术
    pinyin: xuéshù
    pos: [noun]
    glosses: [academic learning, scholarship, academic]
    examples:
      - zh: 王教授去上海参加学术会议了。
        en: Professor Wang has gone to Shanghai for an academic conference.
  - hanzi: 学者
    pinyin: xuézhě
    pos: [noun]
    glosses: [scholar]
    measureWord: 位
    examples:
      - zh: 这位学者一生都在研究汉字。
        en: This scholar has spent a lifetime studying Chinese characters.
  - hanzi: 哲学
    pinyin: zhéxué
    pos: [noun]
    glosses: [philosophy]
    examples:
      - zh: “我是谁”是一个哲学问题。
        en: "\"Who am I?\" is a philosophical question."
  - hanzi: 图书
    pinyin: túshū
    pos: [noun]
    glosses: [books (as a collection)]
    measureWord: 册
    examples:
      - zh: 这里的图书可以借一个月。
        en: Books here can be borrowed for a month.
  - hanzi: 届
    pinyin: jiè
    pos: [measure word]
    glosses: [(measure word for recurring events and graduating classes)]
    examples:
      - zh: 我们是同一届的毕业生。
        en: We graduated in the same year.
  - hanzi: 所
    sense: 1
    pinyin: suǒ
    pos: [measure word, noun]
    glosses: [(measure word for schools and hospitals), place, institute]
    examples:
      - zh: 县里只有一所医院。
        en: The county has only one hospital.
  - hanzi: 证书
    pinyin: zhèngshū
    pos: [noun]
    glosses: [certificate]
    measureWord: 张
    examples:
      - zh: 我终于拿到了毕业证书。
        en: I finally received my diploma.
  - hanzi: 培养
    pinyin: péiyǎng
    pos: [verb]
    glosses: [to cultivate, to foster, to train, to develop]
    examples:
      - zh: 阅读习惯要从小培养。
        en: Reading habits should be cultivated from an early age.
  - hanzi: 丰富多彩
    pinyin: fēngfù-duōcǎi
    pos: [phrase]
    glosses: [rich and varied]
    examples:
      - zh: 大学生活丰富多彩。
        en: College life is rich and varied.
  - hanzi: 演讲
    pinyin: yǎnjiǎng
    pos: [verb]
    glosses: [to give a speech, speech, lecture]
    examples:
      - zh: 她演讲时一点儿也不紧张。
        en: She isn't at all nervous when giving a speech.
