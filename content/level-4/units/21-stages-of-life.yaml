title: Stages of life
emblem: 龄
words:
  - hanzi: 年龄
    pinyin: niánlíng
    pos: [noun]
    glosses: [age]
    examples:
      - zh: 我们俩年龄差不多。
        en: The two of us are about the same age.
  - hanzi: 儿童
    pinyin: értóng
    pos: [noun]
    glosses: [children (formal)]
    examples:
      - zh: 儿童必须由大人陪着。
        en: Children must be accompanied by an adult.
  - hanzi: 童年
    pinyin: tóngnián
    pos: [noun]
    glosses: [childhood]
    examples:
      - zh: 我的童年是在农村过{guò}的。
        en: I spent my childhood in the countryside.
  - hanzi: 少年
    pinyin: shàonián
    pos: [noun]
    glosses: [early teens, youngster, teenager]
    examples:
      - zh: 那个十四岁的少年得{dé}了第一名。
        en: That fourteen-year-old youngster took first place.
  - hanzi: 青年
    pinyin: qīngnián
    pos: [noun]
    glosses: [young adult, youth]
    examples:
      - zh: 很多青年选择去大城市工作。
        en: Many young people choose to work in big cities.
  - hanzi: 中年
    pinyin: zhōngnián
    pos: [noun]
    glosses: [middle age]
    examples:
      - zh: 人到中年，更要注意身体。
        en: In middle age, you need to take more care of your health.
  - hanzi: 老年
    pinyin: lǎonián
    pos: [noun]
    glosses: [old age]
    examples:
      - zh: 爷爷的老年生活很丰富。
        en: Grandpa leads a full life in his old age.
  - hanzi: 小伙子
    pinyin: xiǎohuǒzi
    pos: [noun]
    glosses: [young man, lad]
    measureWord: 个
    examples:
      - zh: 一个小伙子帮我把行李搬上了楼。
        en: A young man carried my luggage upstairs for me.
  - hanzi: 姑娘
    pinyin: gūniang
    pos: [noun]
    glosses: [young woman, girl]
    measureWord: 个
    examples:
      - zh: 那个戴帽子的姑娘是谁？
        en: Who's the young woman in the hat?
  - hanzi: 男士
    pinyin: nánshì
    pos: [noun]
    glosses: [gentleman, man (polite)]
    measureWord: 位
    examples:
      - zh: 这位男士想买一双皮鞋。
        en: This gentleman would like to buy a pair of leather shoes.
  - hanzi: 男性
    pinyin: nánxìng
    pos: [noun]
    glosses: [male, men]
    examples:
      - zh: 当护士的男性越来越多了。
        en: More and more men are becoming nurses.
  - hanzi: 女性
    pinyin: nǚxìng
    pos: [noun]
    glosses: [female, women]
    examples:
      - zh: 我们公司一半的经理是女性。
        en: Half the managers at our company are women.
  - hanzi: 人生
    pinyin: rénshēng
    pos: [noun]
    glosses: [life (a person's course)]
    examples:
      - zh: 上大学改变了我的人生。
        en: Going to college changed my life.
  - hanzi: 一生
    pinyin: yìshēng
    pos: [noun]
    glosses: [one's whole life, lifetime]
    examples:
      - zh: 她一生都在山里当老师。
        en: She spent her whole life teaching in the mountains.
  - hanzi: 回忆
    pinyin: huíyì
    pos: [verb]
    glosses: [to recall, memory]
    examples:
      - zh: 奶奶常常回忆年轻时的事。
        en: Grandma often recalls things from her youth.
  - hanzi: 经历
    pinyin: jīnglì
    pos: [verb, noun]
    glosses: [experience, to go through]
    measureWord: 段
    examples:
      - zh: 留学是一段难忘的经历。
        en: Studying abroad is an unforgettable experience.
      - zh: 他这一生经历了很多困难。
        en: He has been through many hardships in his life.
  - hanzi: 当时
    pinyin: dāngshí
    pos: [noun]
    glosses: [at that time]
    examples:
      - zh: 当时我才五岁，什么都不懂。
        en: I was only five at the time and didn't understand anything.
  - hanzi: 从此
    pinyin: cóngcǐ
    pos: [adverb]
    glosses: [from then on]
    examples:
      - zh: 他十岁那年看了一场演出，从此爱上了京剧。
        en: He saw a performance at ten and loved Beijing opera from then on.
  - hanzi: 日子
    pinyin: rìzi
    pos: [noun]
    glosses: [days, life, date]
    examples:
      - zh: 我们的日子过{guò}得{de}越来越好。
        en: Our life is getting better and better.
  - hanzi: 美好
    pinyin: měihǎo
    pos: [adjective]
    glosses: [wonderful, happy (of times)]
    examples:
      - zh: 那是我一生中最美好的几年。
        en: Those were the most wonderful years of my life.
  - hanzi: 仍然
    pinyin: réngrán
    pos: [adverb]
    glosses: [still, as before]
    examples:
      - zh: 他八十岁了，仍然每天游泳。
        en: He's eighty and still swims every day.
  - hanzi: 改变
    pinyin: gǎibiàn
    pos: [verb]
    glosses: [to change, to alter, change]
    examples:
      - zh: 有了孩子以后，他改变了很多。
        en: He has changed a lot since having a child.
