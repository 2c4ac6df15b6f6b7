- id: drill-r4-01
  type: R4
  text: 我喜欢运动，每周六都去游泳，有时候也跟朋友打篮球。
  translation: I like sports. I swim every Saturday and sometimes play basketball with friends.
  questions:
    - text: 他每周六做什么？
      translation: What does he do every Saturday?
      answer: 游泳
      distractors: [打篮球, 踢足球]
      explanation: It says 每周六都去游泳. He plays 篮球 only 有时候.

- id: drill-r4-02
  type: R4
  text: 这个房间虽然不大，但是离公司很近，走路五分钟就到。
  translation: This room isn't big, but it's close to the office, only five minutes on foot.
  questions:
    - text: 这个房间怎么样？
      translation: What is this room like?
      answer: 离公司不远
      distractors: [比公司大, 离车站很近]
      explanation: 离公司很近 means 离公司不远. No 车站 is mentioned.

- id: drill-r4-03
  type: R4
  text: 今天是妈妈的生日，我送了她一些花，爸爸送了她一个包。
  translation: Today is Mom's birthday. I gave her some flowers and Dad gave her a bag.
  questions:
    - text: 爸爸送了什么？
      translation: What did Dad give her?
      answer: 包
      distractors: [花, 手表]
      explanation: It says 爸爸送了她一个包. The 花 came from the writer.

- id: drill-r4-04
  type: R4
  text: 我们班有二十名学生，小李跑得{de}最快，小王个子最高。
  translation: There are twenty students in our class. Xiao Li runs fastest and Xiao Wang is the tallest.
  questions:
    - text: 小李怎么样？
      translation: What is true of Xiao Li?
      answer: 跑得{de}很快
      distractors: [个子最高, 学习最好]
      explanation: It says 小李跑得最快. 个子最高 describes Xiao Wang.

- id: drill-r4-05
  type: R4
  text: 我昨天晚上喝了很多咖啡，所以两点多还没睡觉。
  translation: I drank a lot of coffee last night, so I was still up after two.
  questions:
    - text: 他为什么睡得{de}晚？
      translation: Why did he go to sleep late?
      answer: 咖啡喝多了
      distractors: [工作太多, 不舒服]
      explanation: 所以 links the late night to 喝了很多咖啡. 很多 describes the coffee, not his 工作.

- id: drill-r4-06
  type: R4
  text: 电影八点开始，现在已经七点五十了，我们快进去吧。
  translation: The movie starts at eight and it's already 7:50. Let's hurry in.
  questions:
    - text: 电影还有多长{cháng}时间开始？
      translation: How long until the movie starts?
      answer: 十分钟
      distractors: [五十分钟, 八分钟]
      explanation: From 七点五十 to 八点 is ten minutes. 五十 is part of the time now.

- id: drill-r4-07
  type: R4
  text: 我妻子是高中老师，她教汉语，学生们都很喜欢她的课。
  translation: My wife is a high school teacher. She teaches Chinese, and the students all love her classes.
  questions:
    - text: 他妻子在哪儿工作？
      translation: Where does his wife work?
      answer: 中学
      distractors: [大学, 小学]
      explanation: 高中, high school, is a kind of 中学. 大学 is a university.

- id: drill-r4-08
  type: R4
  text: 我想买那条黑色的裤子，但是它比白色的贵一百块。
  translation: I want to buy those black pants, but they cost a hundred yuan more than the white ones.
  questions:
    - text: 白色的裤子怎么样？
      translation: What is true of the white pants?
      answer: 便宜一些
      distractors: [贵一百块, "长{cháng}一点儿"]
      explanation: The black pair is 比白色的贵, so the white pair is cheaper. 贵一百块 describes the black pair.

- id: drill-r4-09
  type: R4
  text: 奶奶不会上网买票，所以我帮她买了去上海的火车票。
  translation: Grandma doesn't know how to buy tickets online, so I bought her a train ticket to Shanghai.
  questions:
    - text: 奶奶要怎么去上海？
      translation: How will Grandma get to Shanghai?
      answer: 坐火车
      distractors: [坐飞机, 坐出租车]
      explanation: The ticket is a 火车票. For 坐飞机 it would be a 机票.

- id: drill-r4-10
  type: R4
  text: 小王，你的书包别忘了拿，就在教室门口的椅子上。
  translation: Xiao Wang, don't forget your schoolbag. It's on the chair by the classroom door.
  questions:
    - text: 书包在哪儿？
      translation: Where is the schoolbag?
      answer: 椅子上
      distractors: [桌子上, 学校门口]
      explanation: It is on the 椅子. The 门口 is the classroom's, so 学校门口 is wrong.
