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

- id: bus-instead-of-car
  type: R4
  text: 我的车坏了，所以这几天都坐公交车上班，比开车慢多了。
  translation: My car broke down, so I've been taking the bus to work. It's much slower than driving.
  questions:
    - text: 他这几天怎么去上班？
      translation: How has he been getting to work?
      answer: 坐公交车
      distractors: [自己开车, 走路]
      explanation: It says 都坐公交车上班. He cannot 自己开车, because 车坏了.

- id: sister-two-years-younger
  type: R4
  text: 我今年二十二岁，哥哥比我大三岁，妹妹比我小两岁。
  translation: I'm twenty-two. My brother is three years older, and my sister is two years younger.
  questions:
    - text: 妹妹今年多大？
      translation: How old is the younger sister?
      answer: 20岁
      distractors: [25岁, 19岁]
      explanation: 比我小两岁 makes her 22 minus 2. 25岁 is the brother's age.

- id: note-about-dinner
  type: R4
  text: 儿子，我去医院看奶奶了，饭在桌子上，你自己吃吧。
  translation: Son, I've gone to see Grandma in the hospital. Your food is on the table; go ahead and eat.
  questions:
    - text: 儿子要做什么？
      translation: What is the son to do?
      answer: 自己吃饭
      distractors: [去医院, 给奶奶做饭]
      explanation: The note says 你自己吃吧. It is the writer who went to the 医院.

- id: shop-closed-mondays
  type: R4
  text: 这家书店每天九点开门，但是周一休息，你周二再去吧。
  translation: This bookstore opens at nine every day but is closed on Mondays. Go on Tuesday.
  questions:
    - text: 书店哪天不开门？
      translation: On which day is the bookstore closed?
      answer: 星期一
      distractors: [星期二, 星期天]
      explanation: 周一休息 means closed on Monday. 星期二 is the day to go instead.

- id: white-cat-name
  type: R4
  text: 我家的猫叫“小雪”，因为它是白色的，不是因为它喜欢雪。
  translation: Our cat is called Little Snow because it is white, not because it likes snow.
  questions:
    - text: 猫为什么叫“小雪”？
      translation: Why is the cat called Little Snow?
      answer: 因为它的颜色
      distractors: [因为它喜欢雪, 因为那天下雪了]
      explanation: The reason is 它是白色的, its color. 喜欢雪 follows 不是因为.

- id: understands-when-slow
  type: R4
  text: 老师说得{de}慢的时候我都能听懂，说快了我就不懂了。
  translation: I understand everything when the teacher speaks slowly, but not when she speeds up.
  questions:
    - text: 他希望老师怎么做？
      translation: What would he like the teacher to do?
      answer: 说慢一点儿
      distractors: [说快一点儿, 少说一点儿]
      explanation: He understands when she speaks 慢. With 说快一点儿 he would be lost.

- id: online-pants-too-long
  type: R4
  text: 我在网上买了一条裤子，颜色不错，也不贵，就是太长{cháng}了。
  translation: I bought a pair of pants online. The color is nice and they weren't expensive, but they're too long.
  questions:
    - text: 那条裤子怎么样？
      translation: What are the pants like?
      answer: 有点儿长{cháng}
      distractors: [有点儿贵, 颜色不好看]
      explanation: 就是太长了 names the one fault. 有点儿贵 contradicts 也不贵.

- id: right-at-pharmacy
  type: R4
  text: 从这儿往前走，看见药店往右走，地铁站就在超市后面。
  translation: Go straight from here and turn right at the pharmacy. The subway station is behind the supermarket.
  questions:
    - text: 地铁站在哪儿？
      translation: Where is the subway station?
      answer: 超市后面
      distractors: [药店后面, 超市前面]
      explanation: It says 就在超市后面. The 药店 is only where you turn.

- id: father-stopped-soccer
  type: R4
  text: 爸爸上大学时经常踢足球，现在不踢了，但是还很爱看。
  translation: Dad often played soccer in college. He no longer plays, but he still loves watching it.
  questions:
    - text: 爸爸现在喜欢做什么？
      translation: What does Dad like doing now?
      answer: 看足球
      distractors: [踢足球, 去大学上课]
      explanation: 还很爱看 refers to soccer. About 踢足球 it says 现在不踢了.

- id: meet-inside-theater
  type: R4
  text: 小张，我已经到电影院了，票也买好了，你到了就进来找我。
  translation: Xiao Zhang, I'm already at the theater and have bought the tickets. Come in and find me when you get here.
  questions:
    - text: 小张到了后要做什么？
      translation: What should Xiao Zhang do on arriving?
      answer: 进去找人
      distractors: [去买票, 在门口等着]
      explanation: The message says 进来找我. There is no need to 去买票, because 票也买好了.
