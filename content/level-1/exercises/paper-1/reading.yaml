- id: paper-1-r1-01
  type: R1
  example:
    text: 我想吃面包。
    translation: I want to eat bread.
    answer: { picture: bread }
  questions:
    - text: 他开车去上班。
      translation: He drives to work.
      answer: { picture: man-office-worker automobile }
      explanation: 开车 means to drive a car.
    - text: 她是我们的老师。
      translation: She is our teacher.
      answer: { picture: woman-teacher }
      explanation: 老师 is a teacher, here at the blackboard.
    - text: 妈妈做的饺子很好吃。
      translation: The dumplings Mom makes are delicious.
      answer: { picture: dumpling*3 }
      explanation: 饺子 are dumplings.
    - text: 现在是上午九点。
      translation: It is nine in the morning.
      answer: { picture: nine-oclock / =9:00 }
      explanation: 九点 is nine o'clock.
    - text: 我有很多中文|书。
      translation: I have a lot of Chinese books.
      answer: { picture: books }
      explanation: 很多……书 means many books.

- id: paper-1-r2-01
  type: R2
  example:
    text: 你忙吗？
    translation: Are you busy?
    answer: 不太忙。
  questions:
    - text: 你住在哪儿？
      translation: Where do you live?
      answer: 北京。
      explanation: "住在哪儿 asks for a place: 北京."
    - text: 那件衣服多少钱？
      translation: How much is that top?
      answer: 一百元。
      explanation: "多少钱 asks for a price: 一百元, 100 yuan."
    - text: 你们几点下课？
      translation: What time does your class end?
      answer: 十二点。
      explanation: "几点 asks for a time: 十二点, twelve o'clock."
    - text: 我可以坐这儿吗？
      translation: May I sit here?
      answer: 请坐。
      explanation: 请坐, please sit down, gives permission.
    - text: 你在看什么？
      translation: What are you watching?
      answer: 电影。
      explanation: "看什么 asks what is being watched: 电影, a movie."

- id: paper-1-r3-01
  type: R3
  example:
    text: 我是中国____。
    translation: I am Chinese.
    answer: 人
  questions:
    - text: 我想给爸爸打个____。
      translation: I want to give Dad a call.
      answer: 电话
      explanation: 打电话 means to make a phone call.
    - text: 这个房间真____，我很喜欢。
      translation: This room is really pretty. I like it a lot.
      answer: 漂亮
      explanation: 真 needs an adjective, and 漂亮 explains 很喜欢.
    - text: 我____妹妹都喜欢唱歌。
      translation: My younger sister and I both like singing.
      answer: 和
      explanation: 和 joins 我 and 妹妹, and 都 refers to both.
    - text: |-
        女：你想____什么？
        男：牛奶，谢谢。
      translation: |-
        Woman: What would you like to drink?
        Man: Milk, thank you.
      answer: 喝
      explanation: The reply is 牛奶, so the verb is 喝, to drink.
    - text: |-
        男：你____时候来我家？
        女：星期六下午。
      translation: |-
        Man: When are you coming to my place?
        Woman: Saturday afternoon.
      answer: 什么
      explanation: 什么时候 means when, and the reply gives a time.

- id: paper-1-r4-01
  type: R4
  text: 现在是七点半，我们八点上课。
  translation: It is half past seven now. Our class starts at eight.
  questions:
    - text: 他们几点上课？
      translation: What time does their class start?
      answer: "8:00"
      distractors: ["7:30", "8:30"]
      explanation: It says 八点上课. 7:30 is the time now.

- id: paper-1-r4-02
  type: R4
  text: 我女朋友是医生，她工作非常忙。
  translation: My girlfriend is a doctor. She is very busy at work.
  questions:
    - text: 他女朋友在哪儿工作？
      translation: Where does his girlfriend work?
      answer: 医院
      distractors: [书店, 电影院]
      explanation: A 医生, doctor, works in a 医院. 电影院 is a movie theater.

- id: paper-1-r4-03
  type: R4
  text: 这个杯子太小了，我想要一个大的。
  translation: This cup is too small. I want a big one.
  questions:
    - text: 她觉得这个杯子怎么样？
      translation: What does she think of this cup?
      answer: 很小
      distractors: [很大, 很贵]
      explanation: She says 太小了. 大的 is the one she wants instead.

- id: paper-1-r4-04
  type: R4
  text: 大卫是美国人，他在中国学中文。
  translation: David is American. He studies Chinese in China.
  questions:
    - text: 大卫在中国做什么？
      translation: What does David do in China?
      answer: 学习
      distractors: [工作, 看病]
      explanation: 学中文 means to study Chinese. Nothing says that he has a job (工作).

- id: paper-1-r4-05
  type: R4
  text: 我早饭吃了一个鸡蛋，没喝牛奶。
  translation: I had an egg for breakfast and no milk.
  questions:
    - text: 他早上吃了什么？
      translation: What did he eat in the morning?
      answer: 鸡蛋
      distractors: [面包, 米饭]
      explanation: He 吃了一个鸡蛋. 早饭 means breakfast, not rice (米饭).
