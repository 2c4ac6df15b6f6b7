title: Doing research
emblem: 研
words:
  - hanzi: 课题
    pinyin: kètí
    pos: [noun]
    glosses: [research topic, problem]
    measureWord: 项
    examples:
      - zh: 他的研究课题是海洋污染。
        en: His research topic is marine pollution.
  - hanzi: 学问
    pinyin: xuéwen
    pos: [noun]
    glosses: [learning, knowledge]
    measureWord: 门
    examples:
      - zh: 泡茶也是一门学问。
        en: Making tea is a field of learning in itself.
  - hanzi: 学会
    pinyin: xuéhuì
    pos: [noun]
    glosses: [academic society, institute, to learn (how to)]
    examples:
      - zh: 王教授是数学学会的主席。
        en: Professor Wang chairs the mathematical society.
  - hanzi: 文献
    pinyin: wénxiàn
    pos: [noun]
    glosses: [documents, scholarly literature]
    examples:
      - zh: 写论文前要阅读大量文献。
        en: You must read a lot of literature before writing a thesis.
  - hanzi: 探讨
    pinyin: tàntǎo
    pos: [verb]
    glosses: [to examine, to discuss in depth, to explore]
    examples:
      - zh: 这本书探讨了教育公平的问题。
        en: This book examines the question of fairness in education.
  - hanzi: 研讨
    pinyin: yántǎo
    pos: [verb]
    glosses: [to study and discuss]
    examples:
      - zh: 各国学者一起研讨气候问题。
        en: Scholars from many countries met to discuss climate issues.
  - hanzi: 考察
    pinyin: kǎochá
    pos: [verb]
    glosses: [to inspect, to study on site, to investigate]
    examples:
      - zh: 代表们到工厂考察生产情况。
        en: The delegates went to the factory to inspect production.
  - hanzi: 搜集
    pinyin: sōují
    pos: [verb]
    glosses: [to search out and collect, to gather]
    examples:
      - zh: 为了写论文，她搜集了大量资料。
        en: She gathered a great deal of material for her thesis.
  - hanzi: 采集
    pinyin: cǎijí
    pos: [verb]
    glosses: [to gather, to collect]
    examples:
      - zh: 蜜蜂忙着采集食物。
        en: The bees are busy gathering food.
  - hanzi: 提取
    pinyin: tíqǔ
    pos: [verb]
    glosses: [to extract, to withdraw, to collect]
    examples:
      - zh: 这种药是从植物中提取的。
        en: This drug is extracted from plants.
  - hanzi: 储存
    pinyin: chǔcún
    pos: [verb]
    glosses: [to store, to stockpile]
    examples:
      - zh: 蚂蚁会提前储存食物。
        en: Ants store food in advance.
  - hanzi: 假设
    pinyin: jiǎshè
    pos: [verb, noun]
    glosses: [to suppose, hypothesis, to assume]
    examples:
      - zh: 假设你是经理，你会怎么做？
        en: Suppose you were the manager. What would you do?
      - zh: 实验证明了他的假设。
        en: The experiment proved his hypothesis.
  - hanzi: 推测
    pinyin: tuīcè
    pos: [verb]
    glosses: [to infer, to conjecture, to guess, to speculate]
    examples:
      - zh: 专家推测这把剑有两千年历史。
        en: Experts reckon the sword is two thousand years old.
  - hanzi: 定义
    pinyin: dìngyì
    pos: [noun, verb]
    glosses: [definition, to define]
    examples:
      - zh: 每个人对成功的定义都不同。
        en: Everyone defines success differently.
  - hanzi: 模型
    pinyin: móxíng
    pos: [noun]
    glosses: [model, scale replica]
    examples:
      - zh: 儿子自己做了一个飞机模型。
        en: My son built a model airplane by himself.
  - hanzi: 类别
    pinyin: lèibié
    pos: [noun]
    glosses: [category]
    examples:
      - zh: 图书按类别摆放在书架上。
        en: The books are shelved by category.
  - hanzi: 划分
    pinyin: huàfēn
    pos: [verb]
    glosses: [to divide, to demarcate]
    examples:
      - zh: 全市划分为{wéi}八个区。
        en: The city is divided into eight districts.
  - hanzi: 典型
    pinyin: diǎnxíng
    pos: [noun, adjective]
    glosses: [typical, model example]
    examples:
      - zh: 咳嗽是肺炎的典型症状。
        en: Coughing is a typical symptom of pneumonia.
      - zh: 这个村是发展旅游的典型。
        en: This village is a model of tourism development.
  - hanzi: 个体
    pinyin: gètǐ
    pos: [noun]
    glosses: [individual]
    examples:
      - zh: 每个孩子都是独立的个体。
        en: Every child is an individual.
  - hanzi: 特定
    pinyin: tèdìng
    pos: [adjective]
    glosses: [specific, particular]
    examples:
      - zh: 这|种{zhǒng}|花只{zhǐ}在特定的季节开放。
        en: This flower blooms only in a particular season.
  - hanzi: 评估
    pinyin: pínggū
    pos: [verb]
    glosses: [to assess, to evaluate, assessment, evaluation]
    examples:
      - zh: 投资之前要先评估风险。
        en: Assess the risks before investing.
  - hanzi: 解读
    pinyin: jiědú
    pos: [verb]
    glosses: [to interpret]
    examples:
      - zh: 同一首诗，每个人的解读都不同。
        en: Everyone interprets the same poem differently.
  - hanzi: 高新技术
    pinyin: gāoxīn-jìshù
    pos: [phrase]
    glosses: [new and high technology, high tech]
    examples:
      - zh: 这里聚集了许多高新技术企业。
        en: Many high-tech firms are clustered here.
  - hanzi: 开创
    pinyin: kāichuàng
    pos: [verb]
    glosses: [to pioneer, to usher in]
    examples:
      - zh: 互联网开创了一个新时代。
        en: The internet ushered in a new era.
