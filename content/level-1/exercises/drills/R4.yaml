- id: drill-r4-01
  type: R4
  text: 我上午有课，下午可以去看电影。
  translation: I have class in the morning. I can go to a movie in the afternoon.
  questions:
    - text: 他上午做什么？
      translation: What does he do in the morning?
      answer: 上课
      distractors: [看电影, 买东西]
      explanation: 上午有课 means that he has class. 看电影 is for the afternoon.

- id: drill-r4-02
  type: R4
  text: 这家饭店的菜很好吃，也不贵。
  translation: The food at this restaurant is tasty and not expensive.
  questions:
    - text: 这家饭店的菜怎么样？
      translation: What is the food at this restaurant like?
      answer: 很便宜
      distractors: [太少了, 不好吃]
      explanation: 不贵 means the same as 便宜. The 不 goes with 贵, so 不好吃 is wrong.

- id: drill-r4-03
  type: R4
  text: 我今年十八岁，我姐姐二十一岁。
  translation: I am eighteen this year, and my older sister is twenty-one.
  questions:
    - text: 姐姐今年多大？
      translation: How old is the older sister?
      answer: 21岁
      distractors: [18岁, 12岁]
      explanation: 二十一 is 21. 18岁 is the writer's own age.

- id: drill-r4-04
  type: R4
  text: 你的手机不在桌子上，在椅子上。
  translation: Your phone isn't on the table. It's on the chair.
  questions:
    - text: 手机在哪儿？
      translation: Where is the phone?
      answer: 椅子上
      distractors: [桌子上, 椅子下]
      explanation: The sentence ends 在椅子上. 桌子上 follows 不在.

- id: drill-r4-05
  type: R4
  text: 外边下雨了，我们在家看电视吧。
  translation: It's raining outside. Let's watch TV at home.
  questions:
    - text: 现在天气怎么样？
      translation: What is the weather like now?
      answer: 下雨了
      distractors: [下雪了, 非常热]
      explanation: It says 下雨了. 下雪了, snowing, looks similar but has a different character.

- id: drill-r4-06
  type: R4
  text: 李明是我的同学，他妈妈是医生。
  translation: Li Ming is my classmate. His mother is a doctor.
  questions:
    - text: 谁是医生？
      translation: Who is a doctor?
      answer: 李明的妈妈
      distractors: [李明的同学, 李明的爸爸]
      explanation: 他妈妈是医生 refers to Li Ming's mother. 李明的同学 is the writer.

- id: drill-r4-07
  type: R4
  text: 我去年来中国学习，明年回国。
  translation: I came to China to study last year and go home next year.
  questions:
    - text: 他什么时候回国？
      translation: When does he go back to his country?
      answer: 明年
      distractors: [去年, 今年]
      explanation: It says 明年回国. 去年 is when he came.

- id: drill-r4-08
  type: R4
  text: 我想吃米饭，不想吃面条儿。
  translation: I want rice, not noodles.
  questions:
    - text: 他想吃什么？
      translation: What does he want to eat?
      answer: 米饭
      distractors: [面包, 面条儿]
      explanation: It says 想吃米饭. 面条儿 follows 不想.

- id: drill-r4-09
  type: R4
  text: 喂，我在出租车上，十分钟后到。
  translation: Hello? I'm in a taxi and will be there in ten minutes.
  questions:
    - text: 他现在在哪儿？
      translation: Where is he now?
      answer: 车上
      distractors: [家里, 飞机上]
      explanation: 在出租车上 means in a taxi, which is a 车. 飞机上 is on a plane.

- id: drill-r4-10
  type: R4
  text: 昨天我去商店买了三个杯子。
  translation: Yesterday I went to the store and bought three cups.
  questions:
    - text: 她买了什么？
      translation: What did she buy?
      answer: 杯子
      distractors: [椅子, 包子]
      explanation: She bought 杯子, cups. 椅子 and 包子 share only the ending 子.
