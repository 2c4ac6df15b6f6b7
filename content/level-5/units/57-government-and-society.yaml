title: Government and society
emblem: 民
words:
  - hanzi: 政府
    pinyin: zhèngfǔ
    pos: [noun]
    glosses: [government]
    examples:
      - zh: 当地政府修建了三所学校。
        en: The local government built three schools.
  - hanzi: 政治
    pinyin: zhèngzhì
    pos: [noun]
    glosses: [politics]
    examples:
      - zh: 他们一见面就聊政治。
        en: They talk politics whenever they meet.
  - hanzi: 人民
    pinyin: rénmín
    pos: [noun]
    glosses: [the people]
    examples:
      - zh: 两国人民的友谊十分深厚。
        en: The friendship between the two peoples runs deep.
  - hanzi: 老百姓
    pinyin: lǎobǎixìng
    pos: [noun]
    glosses: [ordinary people]
    examples:
      - zh: 老百姓最关心的是物价。
        en: What ordinary people care about most is prices.
  - hanzi: 市民
    pinyin: shìmín
    pos: [noun]
    glosses: [city resident, citizen]
    examples:
      - zh: 新公园免费向市民开放。
        en: The new park is open to city residents free of charge.
  - hanzi: 人口
    pinyin: rénkǒu
    pos: [noun]
    glosses: [population]
    examples:
      - zh: 这座城市的人口超过了一千万。
        en: This city's population exceeds ten million.
  - hanzi: 总统
    pinyin: zǒngtǒng
    pos: [noun]
    glosses: [president (of a country)]
    measureWord: 位
    examples:
      - zh: 两国总统在机场握手告别。
        en: The two presidents shook hands and said goodbye at the airport.
  - hanzi: 访问
    pinyin: fǎngwèn
    pos: [verb]
    glosses: [to visit (officially), to access (a website)]
    examples:
      - zh: 总统下个月将访问中国。
        en: The president will visit China next month.
  - hanzi: 制度
    pinyin: zhìdù
    pos: [noun]
    glosses: [system (of rules)]
    measureWord: 项
    examples:
      - zh: 公司的请假制度很严格。
        en: The company's leave policy is strict.
  - hanzi: 改革
    pinyin: gǎigé
    pos: [verb]
    glosses: [to reform]
    examples:
      - zh: 考试制度正在改革。
        en: The exam system is being reformed.
  - hanzi: 制定
    pinyin: zhìdìng
    pos: [verb]
    glosses: [to lay down (laws or rules), to formulate, to make (rules), to draw up]
    examples:
      - zh: 国家制定了保护动物的法律。
        en: The country has enacted laws to protect animals.
  - hanzi: 实行
    pinyin: shíxíng
    pos: [verb]
    glosses: [to put into practice (a policy), to implement]
    examples:
      - zh: 博物馆实行网上预约制度。
        en: The museum operates an online reservation system.
  - hanzi: 实施
    pinyin: shíshī
    pos: [verb]
    glosses: [to implement, to put into effect, to carry out]
    examples:
      - zh: 新规定从下个月开始实施。
        en: The new regulations take effect next month.
  - hanzi: 公布
    pinyin: gōngbù
    pos: [verb]
    glosses: [to announce, to make public]
    examples:
      - zh: 考试成绩下周公布。
        en: The exam results will be announced next week.
  - hanzi: 机构
    pinyin: jīgòu
    pos: [noun]
    glosses: [organization, institution, agency]
    measureWord: 家
    examples:
      - zh: 她在一家研究机构工作。
        en: She works at a research institution.
  - hanzi: 设立
    pinyin: shèlì
    pos: [verb]
    glosses: [to set up, to establish]
    examples:
      - zh: 学校为{wèi}留学生设立了奖学金。
        en: The school set up a scholarship for international students.
  - hanzi: 省份
    pinyin: shěngfèn
    pos: [noun]
    glosses: [province]
    measureWord: 个
    examples:
      - zh: 中国哪个省份人口最多？
        en: Which Chinese province has the largest population?
  - hanzi: 省会
    pinyin: shěnghuì
    pos: [noun]
    glosses: [provincial capital]
    examples:
      - zh: 杭州是一座美丽的省会城市。
        en: Hangzhou is a beautiful provincial capital.
  - hanzi: 地区
    pinyin: dìqū
    pos: [noun]
    glosses: [region, area, district]
    examples:
      - zh: 北部地区明天有大雪。
        en: There will be heavy snow in northern regions tomorrow.
  - hanzi: 地位
    pinyin: dìwèi
    pos: [noun]
    glosses: [status, standing, position]
    examples:
      - zh: 女性的社会地位提高了。
        en: Women's social status has risen.
  - hanzi: 妇女
    pinyin: fùnǚ
    pos: [noun]
    glosses: [women, woman]
    examples:
      - zh: 村里的妇女一起办了一家工厂。
        en: The women of the village set up a factory together.
  - hanzi: 群体
    pinyin: qúntǐ
    pos: [noun]
    glosses: [group (in society)]
    examples:
      - zh: 年轻人是网购的主要群体。
        en: Young people are the main group of online shoppers.
  - hanzi: 大众
    pinyin: dàzhòng
    pos: [noun]
    glosses: [the general public]
    examples:
      - zh: 这种音乐很受大众欢迎。
        en: This kind of music is popular with the public.
  - hanzi: 大力
    pinyin: dàlì
    pos: [noun, adverb]
    glosses: [vigorously, great effort]
    examples:
      - zh: 感谢各位的大力支持。
        en: Thank you all for your strong support.
