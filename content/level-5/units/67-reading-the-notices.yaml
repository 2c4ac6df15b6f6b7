title: Reading the notices
emblem: 告
words:
  - hanzi: 本
    sense: 2
    pinyin: běn
    pos: [adverb, pronoun]
    glosses: [this, our own, originally]
    examples:
      - zh: 本{2}店晚上十点关门。
        en: This store closes at ten at night.
      - zh: 我本想去，可是突然有事。
        en: I had meant to go, but something came up.
  - hanzi: 应当
    pinyin: yīngdāng
    pos: [verb]
    glosses: [should, ought to]
    examples:
      - zh: 借了别人的东西应当按时还{huán}。
        en: You ought to return what you borrow on time.
  - hanzi: 需
    pinyin: xū
    pos: [verb]
    glosses: [to need, to require (formal)]
    examples:
      - zh: 办理签证需一周时间。
        en: Visa processing requires one week.
  - hanzi: 必
    pinyin: bì
    pos: [adverb]
    glosses: [must, certainly]
    examples:
      - zh: 长城是来北京必去的地方。
        en: The Great Wall is a must-see in Beijing.
  - hanzi: 必需
    pinyin: bìxū
    pos: [verb]
    glosses: [to be essential, indispensable, necessary]
    examples:
      - zh: 水是生命必需的物质。
        en: Water is essential to life.
  - hanzi: 及
    pinyin: jí
    pos: [conjunction]
    glosses: [and (formal)]
    examples:
      - zh: 请填写姓名及电话号码。
        en: Please fill in your name and phone number.
  - hanzi: 以及
    pinyin: yǐjí
    pos: [conjunction]
    glosses: [as well as]
    examples:
      - zh: 店里卖水果、蔬菜以及日用品。
        en: The store sells fruit and vegetables as well as daily necessities.
  - hanzi: 以
    pinyin: yǐ
    pos: [preposition, conjunction]
    glosses: [with, by means of, according to, in order to]
    examples:
      - zh: 她以第一名的成绩毕业。
        en: She graduated at the top of her class.
  - hanzi: 如
    pinyin: rú
    pos: [verb, conjunction]
    glosses: [if, such as, to be like]
    examples:
      - zh: 如有问题，请随时联系我。
        en: If you have any questions, contact me at any time.
      - zh: 我喜欢户外运动，如爬山、骑车。
        en: I like outdoor sports such as hiking and cycling.
  - hanzi: 其
    pinyin: qí
    pos: [pronoun]
    glosses: [its, his, her, their (formal)]
    examples:
      - zh: 这座城市以其美食吸引着游客。
        en: This city draws visitors with its food.
  - hanzi: 为
    sense: 2
    pinyin: wéi
    pos: [preposition]
    glosses: [by (formal passive marker)]
    examples:
      - zh: 这个故事早已为{wéi}大家所{2}熟悉。
        en: This story has long been known by everyone.
  - hanzi: 随
    pinyin: suí
    pos: [verb]
    glosses: [to follow, to let someone decide]
    examples:
      - zh: 去不去随你。
        en: Whether you go is up to you.
  - hanzi: 名称
    pinyin: míngchēng
    pos: [noun]
    glosses: [name (of a thing or organization)]
    examples:
      - zh: 请写上公司的名称和地址。
        en: Please write the company's name and address.
  - hanzi: 来源
    pinyin: láiyuán
    pos: [noun, verb]
    glosses: [source, to originate, origin]
    examples:
      - zh: 茶叶是村里主要的收入来源。
        en: Tea is the village's main source of income.
  - hanzi: 具有
    pinyin: jùyǒu
    pos: [verb]
    glosses: [to have (a quality)]
    examples:
      - zh: 这座城市具有悠久的历史。
        en: This city has a long history.
  - hanzi: 适用
    pinyin: shìyòng
    pos: [adjective]
    glosses: [applicable, suitable]
    examples:
      - zh: 这个方法对孩子不一定适用。
        en: This method may not be suitable for children.
  - hanzi: 面向
    pinyin: miànxiàng
    pos: [verb]
    glosses: [to face, to be aimed at]
    examples:
      - zh: 这门课主要面向留学生。
        en: This course is aimed mainly at international students.
  - hanzi: 广大
    pinyin: guǎngdà
    pos: [adjective]
    glosses: [vast, numerous (of people)]
    examples:
      - zh: 这本书受到广大读者的喜爱。
        en: This book is loved by a great many readers.
  - hanzi: 广泛
    pinyin: guǎngfàn
    pos: [adjective]
    glosses: [extensive, widespread, wide]
    examples:
      - zh: 这条新闻引起了广泛关注。
        en: The story attracted widespread attention.
  - hanzi: 良好
    pinyin: liánghǎo
    pos: [adjective]
    glosses: [good, favorable]
    examples:
      - zh: 孩子要养成良好的习惯。
        en: Children should form good habits.
  - hanzi: 形式
    pinyin: xíngshì
    pos: [noun]
    glosses: [form, format]
    measureWord: 种
    examples:
      - zh: 这次面试采用视频的形式。
        en: This interview will be held by video.
  - hanzi: 性质
    pinyin: xìngzhì
    pos: [noun]
    glosses: [nature, character (of a thing)]
    examples:
      - zh: 因为工作性质，他经常出差。
        en: He travels a lot because of the nature of his job.
  - hanzi: 手段
    pinyin: shǒuduàn
    pos: [noun]
    glosses: [means, method, tactic]
    measureWord: 种
    examples:
      - zh: 考试只是手段，不是目的。
        en: Exams are only a means, not an end.
