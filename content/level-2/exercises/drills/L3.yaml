- id: drill-l3-01
  type: L3
  audio:
    - 女：你要红茶还是绿茶？
    - 男：我不喝茶，给我一点儿水吧。
  translation: |-
    Woman: Would you like black tea or green tea?
    Man: I don't drink tea. Just give me some water.
  questions:
    - text: 男的想喝什么？
      translation: What does the man want to drink?
      answer: 水
      distractors: [红茶, 绿茶]
      explanation: He says 给我一点儿水. 红茶 and 绿茶 are offered, but he says 不喝茶.

- id: drill-l3-02
  type: L3
  audio:
    - 男：你家离学校远吗？
    - 女：不远，走路十分钟就到了。
  translation: |-
    Man: Is your home far from school?
    Woman: No, it's ten minutes on foot.
  questions:
    - text: 女的家离学校怎么样？
      translation: How far is the woman's home from school?
      answer: 很近
      distractors: [非常远, 有点儿远]
      explanation: 不远 and 走路十分钟 mean that it is close. 远 comes only in the question and after 不.

- id: drill-l3-03
  type: L3
  audio:
    - 女：你怎么还不睡觉？
    - 男：明天有考试，我再看一会儿书。
  translation: |-
    Woman: Why aren't you in bed yet?
    Man: I have an exam tomorrow. I'll study a bit longer.
  questions:
    - text: 男的为什么不睡觉？
      translation: Why isn't the man going to bed?
      answer: 要准备考试
      distractors: [身体不舒服, 想看电视]
      explanation: He says 明天有考试. What he wants to 看 is a book, not 电视.

- id: drill-l3-04
  type: L3
  audio:
    - 男：这件白色的怎么样？
    - 女：不错，但是我最喜欢那件红色的。
  translation: |-
    Man: How about this white one?
    Woman: Not bad, but I like that red one best.
  questions:
    - text: 女的最喜欢哪件？
      translation: Which one does the woman like best?
      answer: 红色的
      distractors: [白色的, 黑色的]
      explanation: She says 最喜欢那件红色的. 白色的 is only 不错.

- id: drill-l3-05
  type: L3
  audio:
    - 女：你姐姐比你大几岁？
    - 男：我二十，她比我大三岁。
  translation: |-
    Woman: How much older is your sister than you?
    Man: I'm twenty, and she's three years older.
  questions:
    - text: 姐姐多大了？
      translation: How old is the sister?
      answer: 23岁
      distractors: [20岁, 17岁]
      explanation: He is 20 and she is 大三岁. 17岁 would be 小三岁.

- id: drill-l3-06
  type: L3
  audio:
    - 男：请问，这儿有药店吗？
    - 女：有，就在超市旁边。
    - 男：走过去要多长{cháng}时间？
    - 女：很近，五分钟就到。
  translation: |-
    Man: Excuse me, is there a pharmacy around here?
    Woman: Yes, right next to the supermarket.
    Man: How long does it take to walk there?
    Woman: It's close, just five minutes.
  questions:
    - text: 男的要去哪儿？
      translation: Where is the man going?
      answer: 药店
      distractors: [超市, 医院]
      explanation: He asks for a 药店. The 超市 only shows where it is.

- id: drill-l3-07
  type: L3
  audio:
    - 女：你去过{guo}北京吗？
    - 男：去过{guo}，去年跟家人一起去的。
    - 女：你们是坐飞机去的吗？
    - 男：不是，机票太贵了，我们坐的火车。
  translation: |-
    Woman: Have you been to Beijing?
    Man: Yes, I went with my family last year.
    Woman: Did you fly?
    Man: No, the plane tickets were too expensive, so we took the train.
  questions:
    - text: 男的是怎么去北京的？
      translation: How did the man get to Beijing?
      answer: 坐火车
      distractors: [坐飞机, 开车]
      explanation: He says 我们坐的火车. He answers 不是 to 坐飞机.

- id: drill-l3-08
  type: L3
  audio:
    - 男：下午一起去打篮球吧。
    - 女：我不去了，今天太累了。
    - 男：那明天下午呢？
    - 女：明天可以，下课后我去找你。
  translation: |-
    Man: Let's play basketball this afternoon.
    Woman: I'll pass. I'm too tired today.
    Man: How about tomorrow afternoon?
    Woman: Tomorrow is fine. I'll come and find you after class.
  questions:
    - text: 他们什么时候去打篮球？
      translation: When will they play basketball?
      answer: 明天下午
      distractors: [今天下午, 明天上午]
      explanation: He suggests 明天下午 and she says 明天可以. She is too tired 今天下午.

- id: drill-l3-09
  type: L3
  audio:
    - 女：你的手表真好看，是新买的吗？
    - 男：不是，是我爸爸送的。
    - 女：为什么送你手表？
    - 男：因为昨天是我的生日。
  translation: |-
    Woman: Your watch is really nice. Did you just buy it?
    Man: No, my dad gave it to me.
    Woman: Why did he give you a watch?
    Man: Because yesterday was my birthday.
  questions:
    - text: 手表是谁送的？
      translation: Who gave him the watch?
      answer: 爸爸
      distractors: [爷爷, 女朋友]
      explanation: He says 是我爸爸送的. 爷爷 would be his grandfather.

- id: drill-l3-10
  type: L3
  audio:
    - 男：喂，你到饭馆了吗？
    - 女：还没有，我在公交车上呢。
    - 男：我已经到了，在二楼。
    - 女：好，你等我十分钟。
  translation: |-
    Man: Hello, are you at the restaurant yet?
    Woman: Not yet, I'm on the bus.
    Man: I'm already here, on the second floor.
    Woman: OK, give me ten minutes.
  questions:
    - text: 女的现在在哪儿？
      translation: Where is the woman now?
      answer: 车上
      distractors: [饭馆里, 二楼]
      explanation: She says 我在公交车上. It is the man who is on the 二楼 of the 饭馆.

- id: drill-l3-11
  type: L3
  audio:
    - 女：你怎么不买那个手机？
    - 男：我的还没坏，明年再买吧。
  translation: |-
    Woman: Why don't you buy that phone?
    Man: Mine isn't broken yet. I'll buy one next year.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 现在不想买
      distractors: [手机坏了, 已经买了]
      explanation: 明年再买 means not now. He says 还没坏, so 手机坏了 is wrong.

- id: drill-l3-12
  type: L3
  audio:
    - 男：你知道小王去哪儿了吗？
    - 女：他去机场送朋友了，下午回来。
  translation: |-
    Man: Do you know where Xiao Wang has gone?
    Woman: He's seeing a friend off at the airport and will be back this afternoon.
  questions:
    - text: 小王去做什么了？
      translation: What has Xiao Wang gone to do?
      answer: 送朋友
      distractors: [买机票, 坐飞机]
      explanation: She says 去机场送朋友. He is back in the afternoon, so he is not going to 坐飞机.

- id: drill-l3-13
  type: L3
  audio:
    - 女：这些字是谁写的？真漂亮！
    - 男：是我爷爷，他每天都写。
  translation: |-
    Woman: Who wrote these characters? They're beautiful!
    Man: My grandpa. He writes every day.
  questions:
    - text: 女的觉得那些字怎么样？
      translation: What does the woman think of the characters?
      answer: 写得{de}很好
      distractors: [太小了, 看不懂]
      explanation: 真漂亮 is praise. She asks who wrote them, but does not say 看不懂.

- id: drill-l3-14
  type: L3
  audio:
    - 男：我们的教室是三零二吗？
    - 女：不是，是楼上的四零二。
  translation: |-
    Man: Is our classroom 302?
    Woman: No, it's 402, upstairs.
  questions:
    - text: 他们的教室是哪个？
      translation: Which is their classroom?
      answer: "402"
      distractors: ["302", "420"]
      explanation: She says 四零二. She answers 不是 to 302.

- id: drill-l3-15
  type: L3
  audio:
    - 女：已经七点了，你怎么还不下班？
    - 男：还|有|一点儿事情没做完。
  translation: |-
    Woman: It's already seven. Why are you still at work?
    Man: I still have a few things to finish.
  questions:
    - text: 男的为什么还不下班？
      translation: Why is the man still at work?
      answer: 工作还没做完
      distractors: [在等朋友, 外面下雨了]
      explanation: He says 事情没做完. He does not mention waiting for anyone (在等朋友).

- id: drill-l3-16
  type: L3
  audio:
    - 男：你的裤子真好看，在哪儿买的？
    - 女：在网上，一百二十块。
    - 男：这么便宜？商场里要两百呢。
    - 女：是啊，所以我买了两条。
  translation: |-
    Man: Your pants look great. Where did you buy them?
    Woman: Online, for 120 yuan.
    Man: That cheap? They're 200 at the mall.
    Woman: Yes, that's why I bought two pairs.
  questions:
    - text: 女的是在哪儿买的裤子？
      translation: Where did the woman buy the pants?
      answer: 网上
      distractors: [商场, 超市]
      explanation: She says 在网上. The 商场 is where they cost more.

- id: drill-l3-17
  type: L3
  audio:
    - 女：今年过年你回家吗？
    - 男：不回了，我爸爸妈妈要过来。
    - 女：他们来过{guo}这儿吗？
    - 男：没有，我想跟他们多去外面玩玩。
  translation: |-
    Woman: Are you going home for New Year this year?
    Man: No, my parents are coming here.
    Woman: Have they been here before?
    Man: No, I want to take them out and about.
  questions:
    - text: 男的为什么不回家过年？
      translation: Why isn't the man going home for New Year?
      answer: 家人要来看他
      distractors: [没买到票, 工作太忙]
      explanation: He says 我爸爸妈妈要过来. He says nothing about 票.

- id: drill-l3-18
  type: L3
  audio:
    - 男：你每天几点起床？
    - 女：六点，起床后去跑步。
    - 男：下雨的时候也跑吗？
    - 女：下雨就不跑了，在家看看书。
  translation: |-
    Man: What time do you get up every day?
    Woman: At six, and then I go running.
    Man: Do you run when it rains too?
    Woman: No, when it rains I read at home.
  questions:
    - text: 下雨的早上，女的做什么？
      translation: What does the woman do on rainy mornings?
      answer: 在家看书
      distractors: [跑步, 睡觉]
      explanation: She says 在家看看书. About 跑步 she says 下雨就不跑了.

- id: drill-l3-19
  type: L3
  audio:
    - 女：你认识前面那个人吗？
    - 男：哪个？穿白色衣服的？
    - 女：不是，是他右边那个个子高的。
    - 男：认识，他是教我们游泳的老师。
  translation: |-
    Woman: Do you know that person up ahead?
    Man: Which one? The one in white?
    Woman: No, the tall one on his right.
    Man: Yes, he's our swimming teacher.
  questions:
    - text: 个子高的人是谁？
      translation: Who is the tall person?
      answer: 游泳老师
      distractors: [汉语老师, 大学同学]
      explanation: He says 教我们游泳的老师. The subject is swimming, not 汉语.

- id: drill-l3-20
  type: L3
  audio:
    - 男：妈，我出去跟同学踢球了。
    - 女：吃完饭再去吧，饭快好了。
    - 男：不吃了，他们已经在楼下等我了。
    - 女：那你早点儿回来。
  translation: |-
    Man: Mom, I'm going out to play soccer with my classmates.
    Woman: Go after you eat. The food is almost ready.
    Man: No, they're already waiting downstairs.
    Woman: Then come back early.
  questions:
    - text: 男的现在要做什么？
      translation: What is the boy going to do now?
      answer: 出去踢球
      distractors: [吃饭, 等同学]
      explanation: He says 出去跟同学踢球 and turns down eating first. It is the classmates who are waiting.
