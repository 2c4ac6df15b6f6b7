title: My family
emblem: 家
words:
  - hanzi: 家
    pinyin: jiā
    pos: [noun, measure word, suffix]
    glosses: [home, family, (measure word for businesses), (suffix for a specialist)]
    examples:
      - zh: 我家在北京。
        en: My home is in Beijing.
      - zh: 这家饭店的菜很好吃。
        en: The food at this restaurant is delicious.
  - hanzi: 爸爸
    pinyin: bàba
    pos: [noun]
    glosses: [dad, father]
    examples:
      - zh: 我爸爸是医生。
        en: My dad is a doctor.
  - hanzi: 妈妈
    pinyin: māma
    pos: [noun]
    glosses: [mom, mother]
    examples:
      - zh: 妈妈，我爱你！
        en: I love you, Mom!
  - hanzi: 有
    pinyin: yǒu
    pos: [verb]
    glosses: [to have, there is, there are, to be as much as (with a measurement)]
    examples:
      - zh: 你有妹妹吗？
        en: Do you have a younger sister?
  - hanzi: 没（有）
    pinyin: méi(yǒu)
    pos: [verb, adverb]
    glosses: [to not have, did not]
    examples:
      - zh: 我没有哥哥。
        en: I don't have an older brother.
      - zh: 他今天没吃早饭。
        en: He didn't have breakfast today.
  - hanzi: 和
    sense: 1
    pinyin: hé
    pos: [preposition, conjunction]
    glosses: [and, with]
    examples:
      - zh: 我和姐姐都喜欢猫。
        en: My older sister and I both like cats.
      - zh: 我想和你说话。
        en: I want to talk with you.
  - hanzi: 哥哥
    pinyin: gēge
    pos: [noun]
    glosses: [older brother]
    measureWord: 个
    examples:
      - zh: 我哥哥在上海工作。
        en: My older brother works in Shanghai.
  - hanzi: 姐姐
    pinyin: jiějie
    pos: [noun]
    glosses: [older sister]
    measureWord: 个
    examples:
      - zh: 姐姐有一个儿子。
        en: My older sister has a son.
  - hanzi: 弟弟
    pinyin: dìdi
    pos: [noun]
    glosses: [younger brother]
    measureWord: 个
    examples:
      - zh: 弟弟不想起床。
        en: My little brother doesn't want to get up.
  - hanzi: 妹妹
    pinyin: mèimei
    pos: [noun]
    glosses: [younger sister]
    measureWord: 个
    examples:
      - zh: 我妹妹今年六岁。
        en: My little sister is six this year.
  - hanzi: 家人
    pinyin: jiārén
    pos: [noun]
    glosses: [family member, family, relatives]
    examples:
      - zh: 我很想我的家人。
        en: I really miss my family.
  - hanzi: 孩子
    pinyin: háizi
    pos: [noun]
    glosses: [child, kid]
    measureWord: 个
    examples:
      - zh: 他们有三个孩子。
        en: They have three children.
  - hanzi: 儿子
    pinyin: érzi
    pos: [noun]
    glosses: [son]
    measureWord: 个
    examples:
      - zh: 我儿子不喜欢喝牛奶。
        en: My son doesn't like milk.
  - hanzi: 女儿
    pinyin: nǚ'ér
    pos: [noun]
    glosses: [daughter]
    measureWord: 个
    examples:
      - zh: 你女儿叫什么名字？
        en: What is your daughter's name?
  - hanzi: 岁
    pinyin: suì
    pos: [measure word]
    glosses: [years old]
    examples:
      - zh: 你的孩子几岁了？
        en: How old is your child?
  - hanzi: 口
    pinyin: kǒu
    pos: [noun, measure word]
    glosses: [(measure word for family members), mouth, (measure word for wells and spoken language), mouthful, opening]
    examples:
      - zh: 你家有几口人？
        en: How many people are there in your family?
      - zh: 你喝一口水吧。
        en: Have a mouthful of water.
  - hanzi: 爱
    pinyin: ài
    pos: [verb]
    glosses: [to love, to like to]
    examples:
      - zh: 我爱我的家。
        en: I love my family.
  - hanzi: 男
    pinyin: nán
    pos: [adjective]
    glosses: [male]
    examples:
      - zh: 我们的汉语老师是男的。
        en: Our Chinese teacher is a man.
  - hanzi: 女
    pinyin: nǚ
    pos: [adjective]
    glosses: [female]
    examples:
      - zh: 那个女医生是我妈妈。
        en: That female doctor is my mom.
  - hanzi: 男朋友
    pinyin: nánpéngyou
    pos: [noun]
    glosses: [boyfriend]
    measureWord: 个
    examples:
      - zh: 姐姐的男朋友会做饭。
        en: My older sister's boyfriend can cook.
  - hanzi: 女朋友
    pinyin: nǚpéngyou
    pos: [noun]
    glosses: [girlfriend]
    measureWord: 个
    examples:
      - zh: 他的女朋友是中国人。
        en: His girlfriend is Chinese.
  - hanzi: 小朋友
    pinyin: xiǎopéngyǒu
    pos: [noun]
    glosses: [little child, kid (friendly address)]
    measureWord: 个
    examples:
      - zh: 小朋友，你几岁了？
        en: How old are you, little one?
