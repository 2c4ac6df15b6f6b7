- id: drill-l2-01
  type: L2
  audio:
    - 你叫什么名字？
  translation: What is your name?
  questions:
    - answer: 我叫李明
      distractors: [我是学生, 他叫大卫]
      explanation: 你叫什么名字 asks for your own name. 他叫大卫 gives someone else's.

- id: drill-l2-02
  type: L2
  audio:
    - 现在几点了？
  translation: What time is it now?
  questions:
    - answer: 十点半
      distractors: [十块钱, 十个小时]
      explanation: 几点 asks for the time on the clock. 十个小时 is a length of time.

- id: drill-l2-03
  type: L2
  audio:
    - 你是哪国人？
  translation: Which country are you from?
  questions:
    - answer: 中国人
      distractors: [说汉语, 去中国]
      explanation: 哪国人 asks for a nationality. 去中国 says where someone is going.

- id: drill-l2-04
  type: L2
  audio:
    - 这本书多少钱？
  translation: How much is this book?
  questions:
    - answer: 二十元
      distractors: [二十本, 二十岁]
      explanation: 多少钱 asks for a price, given in 元. 二十本 counts books.

- id: drill-l2-05
  type: L2
  audio:
    - 你想喝什么？
  translation: What would you like to drink?
  questions:
    - answer: 茶
      distractors: [米饭, 杯子]
      explanation: 喝什么 asks for a drink, and 茶 is tea. 米饭 is eaten, not drunk.

- id: drill-l2-06
  type: L2
  audio:
    - 你怎么去学校？
  translation: How do you get to school?
  questions:
    - answer: 坐出租车
      distractors: [明天上午, 去学汉语]
      explanation: 怎么去 asks how you travel. 明天上午 says when.

- id: drill-l2-07
  type: L2
  audio:
    - 今天天气怎么样？
  translation: How is the weather today?
  questions:
    - answer: 有点儿冷
      distractors: [非常好吃, 是星期三]
      explanation: 天气怎么样 asks about the weather, and 冷 means cold. 是星期三 gives the day.

- id: drill-l2-08
  type: L2
  audio:
    - 你女儿几岁了？
  translation: How old is your daughter?
  questions:
    - answer: 五岁
      distractors: [五个, 五月]
      explanation: 几岁 asks a child's age. 五个 would say how many.

- id: drill-l2-09
  type: L2
  audio:
    - 那个男学生是谁？
  translation: Who is that male student?
  questions:
    - answer: 我弟弟
      distractors: [我妹妹, 我家里]
      explanation: 男学生 is a male student, so he can be 我弟弟 but not 我妹妹, a younger sister.

- id: drill-l2-10
  type: L2
  audio:
    - 你在哪儿工作？
  translation: Where do you work?
  questions:
    - answer: 在医院
      distractors: [八点上班, 不太忙]
      explanation: 在哪儿 asks for a place. 八点上班 says when work starts.
