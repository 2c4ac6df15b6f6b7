title: Festivals and customs
emblem: 俗
words:
  - hanzi: 习俗
    pinyin: xísú
    pos: [noun]
    glosses: [custom, tradition]
    examples:
      - zh: 过年给压岁钱是中国的习俗。
        en: Giving children money at New Year is a Chinese custom.
  - hanzi: 民俗
    pinyin: mínsú
    pos: [noun]
    glosses: [folk customs]
    examples:
      - zh: 游客可以在村里体验当地民俗。
        en: Visitors can experience local folk customs in the village.
  - hanzi: 民间
    pinyin: mínjiān
    pos: [noun]
    glosses: [among the people, folk]
    examples:
      - zh: 这个故事在民间流传了上千年。
        en: This tale has circulated among the people for over a thousand years.
  - hanzi: 拜年
    pinyin: bàinián
    pos: [verb]
    glosses: [to pay a New Year visit, to give New Year greetings]
    examples:
      - zh: 孩子们一起去给爷爷拜年。
        en: The children went to wish Grandpa a happy New Year.
  - hanzi: 团圆
    pinyin: tuányuán
    pos: [verb]
    glosses: [to reunite (as a family), reunion]
    examples:
      - zh: 过年是全家团圆的日子。
        en: New Year is when the whole family reunites.
  - hanzi: 灯笼
    pinyin: dēnglong
    pos: [noun]
    glosses: [lantern]
    examples:
      - zh: 过年时，门口挂着红灯笼。
        en: At New Year, red lanterns hang by the door.
  - hanzi: 汤圆
    pinyin: tāngyuán
    pos: [noun]
    glosses: [sweet rice dumpling (tangyuan)]
    measureWord: 碗
    examples:
      - zh: 吃汤圆象征一家团圆。
        en: Eating tangyuan symbolizes family togetherness.
  - hanzi: 元宵
    pinyin: yuánxiāo
    pos: [noun]
    glosses: [sweet rice ball (for the Lantern Festival), Lantern Festival night]
    examples:
      - zh: 全|家|人一边吃元宵，一边看灯笼。
        en: The family ate sweet rice balls while admiring the lanterns.
  - hanzi: 粽子
    pinyin: zòngzi
    pos: [noun]
    glosses: [zongzi (sticky rice wrapped in leaves)]
    examples:
      - zh: 你喜欢吃甜粽子还是咸粽子？
        en: Do you like sweet or savory zongzi?
  - hanzi: 吉祥
    pinyin: jíxiáng
    pos: [adjective]
    glosses: [auspicious, lucky]
    examples:
      - zh: 在中国，红色象征吉祥。
        en: In China, red symbolizes good luck.
  - hanzi: 属
    pinyin: shǔ
    pos: [verb]
    glosses: [to be born in the year of, to belong to]
    examples:
      - zh: 我属马，你属什么？
        en: I was born in the year of the horse. What about you?
  - hanzi: 家家户户
    pinyin: jiājiāhùhù
    pos: [noun]
    glosses: [every household]
    examples:
      - zh: 除夕那天，家家户户都包饺子。
        en: On New Year's Eve, every household makes dumplings.
  - hanzi: 千家万户
    pinyin: qiānjiā-wànhù
    pos: [phrase]
    glosses: [countless households]
    examples:
      - zh: 互联网早已走进千家万户。
        en: The internet has long since reached every home.
  - hanzi: 气氛
    pinyin: qìfēn
    pos: [noun]
    glosses: [atmosphere, mood]
    examples:
      - zh: 会议的气氛有些紧张。
        en: The atmosphere at the meeting was a bit tense.
  - hanzi: 氛围
    pinyin: fēnwéi
    pos: [noun]
    glosses: [atmosphere, ambience]
    examples:
      - zh: 我喜欢图书馆安静的氛围。
        en: I like the library's quiet atmosphere.
  - hanzi: 场面
    pinyin: chǎngmiàn
    pos: [noun]
    glosses: [spectacle, scene]
    examples:
      - zh: 开幕式的场面十分热烈。
        en: The opening ceremony was a rousing spectacle.
  - hanzi: 人山人海
    pinyin: rénshān-rénhǎi
    pos: [phrase]
    glosses: [huge crowds, a sea of people]
    examples:
      - zh: 假期的长城上人山人海。
        en: The Great Wall is a sea of people on holidays.
  - hanzi: 点燃
    pinyin: diǎnrán
    pos: [verb]
    glosses: [to light, to ignite]
    examples:
      - zh: 他用火柴点燃了干{gān}草。
        en: He lit the dry grass with a match.
  - hanzi: 火柴
    pinyin: huǒchái
    pos: [noun]
    glosses: [match (for lighting)]
    measureWord: 根
    examples:
      - zh: 火柴湿了，怎么也点不着{zháo}。
        en: The matches are wet and just won't light.
  - hanzi: 由来
    pinyin: yóulái
    pos: [noun]
    glosses: [origin]
    examples:
      - zh: 你知道这个节日的由来吗？
        en: Do you know the origin of this festival?
  - hanzi: 相传
    pinyin: xiāngchuán
    pos: [verb]
    glosses: [legend has it, to hand down]
    examples:
      - zh: 相传，这个湖里住着一条龙。
        en: Legend has it that a dragon lives in this lake.
  - hanzi: 延续
    pinyin: yánxù
    pos: [verb]
    glosses: [to continue, to carry on]
    examples:
      - zh: 这个习俗已经延续了几百年。
        en: This custom has continued for centuries.
  - hanzi: 来临
    pinyin: láilín
    pos: [verb]
    glosses: [to arrive, to approach, to come]
    examples:
      - zh: 冬天来临之前，鸟都飞到南方去了。
        en: The birds flew south before winter came.
  - hanzi: 处处
    pinyin: chùchù
    pos: [adverb]
    glosses: [everywhere, in every respect]
    examples:
      - zh: 生活中处处有学问。
        en: There is something to learn everywhere in life.
