- id: placement-listening-01
  type: listening
  audio:
    - 我想喝一点儿水。
  translation: I'd like a little water.
  questions:
    - text: 他想喝什么？
      translation: What does he want to drink?
      answer: 水
      distractors: [茶, 牛奶, 热牛奶]
      explanation: He says 喝一点儿水. Tea (茶) is not mentioned.

- id: placement-listening-02
  type: listening
  audio:
    - 我有两个姐姐。
  translation: I have two older sisters.
  questions:
    - text: 她有几个姐姐？
      translation: How many older sisters does she have?
      answer: 两个
      distractors: [六个, 三个, 一个]
      explanation: She says 两个, two. 六个 starts with a similar sound but is six.

- id: placement-listening-03
  type: listening
  audio:
    - 爸爸去医院了。
  translation: Dad has gone to the hospital.
  questions:
    - text: 爸爸去哪儿了？
      translation: Where has Dad gone?
      answer: 医院
      distractors: [学校, 商店, 电影院]
      explanation: 医院 is a hospital. 电影院, a movie theater, shares only the last syllable.

- id: placement-listening-04
  type: listening
  audio:
    - 今天很冷，明天很热。
  translation: It's cold today and will be hot tomorrow.
  questions:
    - text: 今天天气怎么样？
      translation: What is the weather like today?
      answer: 很冷
      distractors: [很热, 下雨了, 下雪了]
      explanation: 今天很冷 describes today. 很热 is tomorrow.

- id: placement-listening-05
  type: listening
  audio:
    - 这本书三十块。
  translation: This book costs thirty yuan.
  questions:
    - text: 书多少钱？
      translation: How much is the book?
      answer: 30元
      distractors: [13元, 40元, 3元]
      explanation: 三十 is 30. 13元 would be 十三块.

- id: placement-listening-06
  type: listening
  audio:
    - 妈妈是老师，爸爸是医生。
  translation: Mom is a teacher and Dad is a doctor.
  questions:
    - text: 谁是老师？
      translation: Who is a teacher?
      answer: 妈妈
      distractors: [爸爸, 妹妹, 哥哥]
      explanation: 妈妈是老师 names the mother. 爸爸 is a doctor.

- id: placement-listening-07
  type: listening
  audio:
    - 我晚上十点睡觉。
  translation: I go to bed at ten at night.
  questions:
    - text: 他晚上十点做什么？
      translation: What does he do at ten at night?
      answer: 睡觉
      distractors: [起床, 吃饭, 看电视]
      explanation: He says 睡觉, to sleep. 起床 is the opposite, to get up.

- id: placement-listening-08
  type: listening
  audio:
    - 我坐火车去，他开车去。
  translation: I'm going by train, and he is driving.
  questions:
    - text: 说话的人怎么去？
      translation: How is the speaker going?
      answer: 坐火车
      distractors: [开车, 坐飞机, 坐出租车]
      explanation: The speaker says 我坐火车去. 开车 is how the other person goes.

- id: placement-reading-01
  type: reading
  text: 你好！你叫什么____？
  translation: Hello! What is your name?
  questions:
    - answer: 名字
      distractors: [时候, 东西, 天气]
      explanation: 叫什么名字 asks someone's name. 什么时候 means when.

- id: placement-reading-02
  type: reading
  text: 我很喜欢____中国菜。
  translation: I love eating Chinese food.
  questions:
    - answer: 吃
      distractors: [喝, 听, 坐]
      explanation: 菜 is food, so the verb is 吃. 喝 is for drinks.

- id: placement-reading-03
  type: reading
  text: 我家有三____人。
  translation: There are three people in my family.
  questions:
    - answer: 口
      distractors: [本, 件, 块]
      explanation: 口 counts family members. 本 counts books.

- id: placement-reading-04
  type: reading
  text: 你是学生____？
  translation: Are you a student?
  questions:
    - answer: 吗
      distractors: [的, 和, 很]
      explanation: 吗 makes a yes-or-no question. 的 does not ask anything.

- id: placement-reading-05
  type: reading
  text: 我们在学校____汉语。
  translation: We study Chinese at school.
  questions:
    - answer: 学习
      distractors: [休息, 认识, 起床]
      explanation: You 学习, study, a language. 认识 is for people and characters.

- id: placement-reading-06
  type: reading
  text: 今天是星期一。
  translation: Today is Monday.
  questions:
    - text: 昨天是星期几？
      translation: What day was yesterday?
      answer: 星期天
      distractors: [星期二, 星期六, 星期三]
      explanation: 昨天 is yesterday, so it was Sunday. 星期二 is tomorrow.

- id: placement-reading-07
  type: reading
  text: 小猫在桌子下边{bian}睡觉。
  translation: The kitten is sleeping under the table.
  questions:
    - text: 小猫在哪儿？
      translation: Where is the kitten?
      answer: 桌子下
      distractors: [桌子上, 椅子下, 椅子上]
      explanation: 桌子下边 is under the table. 椅子下 is under a chair.

- id: placement-reading-08
  type: reading
  text: 这个手机很便宜。
  translation: This phone is cheap.
  questions:
    - text: 这个手机怎么样？
      translation: What is this phone like?
      answer: 不贵
      distractors: [不新, 很大, 很漂亮]
      explanation: 便宜 means cheap, that is 不贵. 漂亮 only sounds a little like it.

- id: placement-reading-09
  type: reading
  text: |-
    女：谢谢你！
    男：____！
  translation: |-
    Woman: Thank you!
    Man: You're welcome!
  questions:
    - answer: 不客气
      distractors: [对不起, 请问, 你好]
      explanation: 不客气 answers 谢谢. 对不起 is an apology.

- id: placement-reading-10
  type: reading
  text: 他是我哥哥的儿子。
  translation: He is my older brother's son.
  questions:
    - text: 他的爸爸是谁？
      translation: Who is his father?
      answer: 我哥哥
      distractors: [我弟弟, 我儿子, 我朋友]
      explanation: 哥哥的儿子 is the older brother's son. 我弟弟 is a younger brother.

- id: placement-sentence-order-01
  type: sentence-order
  pieces: [我, 很, 喜欢, 学汉语。]
  alternatives: [学汉语我很喜欢。]
  translation: I really like studying Chinese.
  explanation: 很 goes before 喜欢, and the activity follows.

- id: placement-sentence-order-02
  type: sentence-order
  pieces: [你家, 有, 几口, 人？]
  translation: How many people are in your family?
  explanation: 几口 goes before 人, where the number will be.

- id: placement-sentence-order-03
  type: sentence-order
  pieces: [她, 在, 饭店, 吃饭。]
  translation: She is eating at a restaurant.
  explanation: 在 and the place come before the verb.

- id: placement-character-fill-01
  type: character-fill
  text: 你[好]，我是李明。
  distractors: [号, 妈, 她]
  translation: Hello, I'm Li Ming.
  explanation: 好 hǎo, good, joins 女 and 子.

- id: placement-character-fill-02
  type: character-fill
  text: 我会说[中]文。
  distractors: [钟, 口, 半]
  translation: I can speak Chinese.
  explanation: 中文 is Chinese. 钟 sounds the same but belongs in 分钟.

- id: placement-character-fill-03
  type: character-fill
  text: 我是大学[生]。
  distractors: [声, 牛, 主]
  translation: I am a university student.
  explanation: 学生 is a student. 生 is 牛 with a line under it.
