title: Science and invention
emblem: 研
words:
  - hanzi: 实验
    pinyin: shíyàn
    pos: [verb, noun]
    glosses: [experiment, to experiment]
    measureWord: 个
    examples:
      - zh: 这个实验我们做了二十次才{1}成功。
        en: We ran this experiment twenty times before it worked.
  - hanzi: 实验室
    pinyin: shíyànshì
    pos: [noun]
    glosses: [laboratory, lab]
    measureWord: 间
    examples:
      - zh: 实验室里不能吃东西。
        en: You can't eat in the laboratory.
  - hanzi: 发明
    pinyin: fāmíng
    pos: [verb, noun]
    glosses: [to invent, invention]
    examples:
      - zh: 纸是中国人发明的。
        en: Paper was invented by the Chinese.
  - hanzi: 机器人
    pinyin: jīqìrén
    pos: [noun]
    glosses: [robot]
    measureWord: 个
    examples:
      - zh: 酒店用机器人给客人送外卖。
        en: The hotel uses robots to bring guests their takeout.
  - hanzi: 创新
    pinyin: chuàngxīn
    pos: [verb, noun]
    glosses: [to innovate, innovation]
    examples:
      - zh: 企业不创新就很难发展。
        en: A business can hardly grow unless it innovates.
  - hanzi: 科研
    pinyin: kēyán
    pos: [verb]
    glosses: [scientific research, to do research]
    examples:
      - zh: 她在大学从事科研工作。
        en: She does scientific research at a university.
  - hanzi: 研发
    pinyin: yánfā
    pos: [verb]
    glosses: [to research and develop, R&D]
    examples:
      - zh: 他们正在研发会做家务的机器人。
        en: They are developing a robot that does housework.
  - hanzi: 研制
    pinyin: yánzhì
    pos: [verb]
    glosses: [to develop (a drug or device)]
    examples:
      - zh: 这种新药研制了整整十年。
        en: This new drug took a full ten years to develop.
  - hanzi: 开发
    pinyin: kāifā
    pos: [verb]
    glosses: [to develop (products or resources), development]
    examples:
      - zh: 他们开发了一个学汉字的软件。
        en: They developed an app for learning Chinese characters.
  - hanzi: 试验
    pinyin: shìyàn
    pos: [verb]
    glosses: [to test, to try out, trial, experiment]
    examples:
      - zh: 农民正在试验一种新的种植方法。
        en: The farmers are trying out a new growing method.
  - hanzi: 观察
    pinyin: guānchá
    pos: [verb]
    glosses: [to observe, to watch, observation]
    examples:
      - zh: 孩子们在草地上观察昆虫。
        en: The children are observing insects on the grass.
  - hanzi: 测
    pinyin: cè
    pos: [verb]
    glosses: [to measure, to test]
    examples:
      - zh: 护士每天早上来测体温。
        en: The nurse comes to take temperatures every morning.
  - hanzi: 理论
    pinyin: lǐlùn
    pos: [noun, verb]
    glosses: [theory, to argue]
    examples:
      - zh: 这个理论已经被实验证明了。
        en: This theory has been proven by experiment.
      - zh: 别跟他理论了，没有用。
        en: Don't argue with him. It's no use.
  - hanzi: 系统
    pinyin: xìtǒng
    pos: [noun, adjective]
    glosses: [system, systematic]
    measureWord: 个
    examples:
      - zh: 银行的系统出了点儿问题。
        en: There's a problem with the bank's system.
      - zh: 我想系统地{de}学习语法。
        en: I want to study grammar systematically.
  - hanzi: 高科技
    pinyin: gāokējì
    pos: [noun]
    glosses: [high technology, high-tech]
    examples:
      - zh: 现在种{zhòng}菜也用上了高科技。
        en: Even growing vegetables has gone high-tech.
  - hanzi: 先进
    pinyin: xiānjìn
    pos: [adjective, noun]
    glosses: [advanced, outstanding example]
    examples:
      - zh: 这家工厂的技术很先进。
        en: This factory's technology is very advanced.
  - hanzi: 新型
    pinyin: xīnxíng
    pos: [adjective]
    glosses: [new type of]
    examples:
      - zh: 这种新型电池充电只{zhǐ}|要十分钟。
        en: This new type of battery charges in just ten minutes.
  - hanzi: 应用
    pinyin: yìngyòng
    pos: [verb, adjective]
    glosses: [to apply (technology), applied, app]
    examples:
      - zh: 这项技术已经应用在医疗领域。
        en: This technology is already being applied in medicine.
  - hanzi: 领域
    pinyin: lǐngyù
    pos: [noun]
    glosses: [field, domain]
    examples:
      - zh: 她是这个领域的专家。
        en: She is an expert in this field.
  - hanzi: 专家
    pinyin: zhuānjiā
    pos: [noun]
    glosses: [expert, specialist]
    measureWord: 位
    examples:
      - zh: 专家建议每天运动半小时。
        en: Experts recommend half an hour of exercise a day.
  - hanzi: 成果
    pinyin: chéngguǒ
    pos: [noun]
    glosses: [result, fruit of one's work, achievement]
    examples:
      - zh: 这本书是他十年研究的成果。
        en: This book is the result of his ten years of research.
  - hanzi: 物质
    pinyin: wùzhì
    pos: [noun]
    glosses: [substance, matter, material]
    measureWord: 种
    examples:
      - zh: 烟里含有很多有害物质。
        en: Smoke contains many harmful substances.
  - hanzi: 现象
    pinyin: xiànxiàng
    pos: [noun]
    glosses: [phenomenon]
    measureWord: 种
    examples:
      - zh: 下雪是一种自然现象。
        en: Snowfall is a natural phenomenon.
  - hanzi: 普及
    pinyin: pǔjí
    pos: [verb]
    glosses: [to become widespread, to popularize]
    examples:
      - zh: 手机支付在中国已经普及了。
        en: Mobile payment is now widespread in China.
