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

- id: wrong-room-number
  type: L3
  audio:
    - 男：请问，这是王老师的教室吗？
    - 女：不是，他在旁边那间。
  translation: |-
    Man: Excuse me, is this Mr. Wang's classroom?
    Woman: No, he's in the one next door.
  questions:
    - text: 王老师在哪儿？
      translation: Where is Mr. Wang?
      answer: 旁边的教室
      distractors: [这间教室, 楼上的教室]
      explanation: She says 在旁边那间. He asks about 这间教室, but she answers 不是.

- id: forgot-the-tickets
  type: L3
  audio:
    - 女：电影票在你那儿吧？
    - 男：不好意思，我忘在家里了。
  translation: |-
    Woman: You have the movie tickets, right?
    Man: Sorry, I left them at home.
  questions:
    - text: 电影票在哪儿？
      translation: Where are the tickets?
      answer: 家里
      distractors: [男的手里, 电影院]
      explanation: He says 忘在家里了. She expects them to be 男的手里, but he apologizes.

- id: taller-than-father
  type: L3
  audio:
    - 女：你儿子个子真高！
    - 男：是啊，已经比我高了。
  translation: |-
    Woman: Your son is really tall!
    Man: Yes, he's already taller than I am.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 他没有儿子高
      distractors: [他比儿子高, 儿子个子不高]
      explanation: The son is 比我高, so the father is shorter. 他比儿子高 reverses the comparison.

- id: surname-is-li
  type: L3
  audio:
    - 男：您是王医生吧？
    - 女：不，我姓李，王医生今天休息。
  translation: |-
    Man: You must be Dr. Wang?
    Woman: No, my name is Li. Dr. Wang is off today.
  questions:
    - text: 女的姓什么？
      translation: What is the woman's surname?
      answer: 李
      distractors: [王, 刘]
      explanation: She says 我姓李. 王 is the doctor who is off today.

- id: eggs-still-needed
  type: L3
  audio:
    - 男：我去超市，要买牛奶吗？
    - 女：牛奶还有，买点儿鸡蛋吧。
  translation: |-
    Man: I'm going to the supermarket. Do we need milk?
    Woman: We still have milk. Get some eggs.
  questions:
    - text: 女的让男的买什么？
      translation: What does she ask him to buy?
      answer: 鸡蛋
      distractors: [牛奶, 面包]
      explanation: She says 买点儿鸡蛋吧. They still have 牛奶.

- id: ten-minutes-before-class
  type: L3
  audio:
    - 女：现在七点五十，快走吧。
    - 男：好，还有十分钟就上课了。
  translation: |-
    Woman: It's 7:50. Let's get going.
    Man: OK, class starts in ten minutes.
  questions:
    - text: 他们几点上课？
      translation: What time does their class start?
      answer: '8:00'
      distractors: ['7:50', '8:10']
      explanation: Ten minutes after 七点五十 is eight. 7:50 is the time now.

- id: book-half-read
  type: L3
  audio:
    - 男：那本书你看完了吗？
    - 女：还没有，下周给你可以吗？
  translation: |-
    Man: Have you finished that book?
    Woman: Not yet. Can I give it to you next week?
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 书还没看完
      distractors: [下周去买书, 书没意思]
      explanation: 还没有 answers 看完了吗. 下周 is when she will hand the book over, not 去买书.

- id: cold-outside-coat
  type: L3
  audio:
    - 女：你怎么回来了？
    - 男：外面太冷，我回来拿件衣服。
  translation: |-
    Woman: Why are you back?
    Man: It's too cold out. I came back for something to wear.
  questions:
    - text: 男的为什么回来？
      translation: Why did the man come back?
      answer: 拿衣服
      distractors: [洗衣服, 外面下雨了]
      explanation: He says 回来拿件衣服. Outside it is 冷; he does not say 外面下雨了.

- id: who-taught-you-cooking
  type: L3
  audio:
    - 男：你做的饺子真好吃，跟妈妈学的？
    - 女：不，我是在网上学的。
  translation: |-
    Man: Your dumplings are delicious. Did you learn from your mom?
    Woman: No, I learned online.
  questions:
    - text: 女的是怎么学|会做饺子的？
      translation: How did she learn to make dumplings?
      answer: 上网学的
      distractors: [妈妈教的, 在饭馆学的]
      explanation: She says 在网上学的. 妈妈教的 is his guess, and she says 不.

- id: dog-not-allowed
  type: L3
  audio:
    - 女：先生，小狗不能进商场。
    - 男：好，那我跟它在门口等。
  translation: |-
    Woman: Sir, dogs can't come into the mall.
    Man: OK, then I'll wait with it at the entrance.
  questions:
    - text: 男的要在哪儿等？
      translation: Where will the man wait?
      answer: 商场门口
      distractors: [商场里面, 公交车站]
      explanation: He says 在门口等. The dog cannot go 商场里面.

- id: meeting-friend-at-station
  type: L3
  audio:
    - 男：你明天去机场吗？
    - 女：不，我朋友坐火车来。
    - 男：几点到？我开车送你去。
    - 女：上午十点，谢谢你。
  translation: |-
    Man: Are you going to the airport tomorrow?
    Woman: No, my friend is coming by train.
    Man: What time? I'll drive you.
    Woman: Ten in the morning. Thank you.
  questions:
    - text: 女的明天要去哪儿？
      translation: Where is the woman going tomorrow?
      answer: 火车站
      distractors: [机场, 朋友家]
      explanation: Her friend 坐火车来, so she is going to the station. She says 不 to 机场.

- id: swimming-in-evening
  type: L3
  audio:
    - 女：你现在早上还跑步吗？
    - 男：不跑了，早上起不来。
    - 女：那你不运动了？
    - 男：运动啊，我每天晚上去游泳。
  translation: |-
    Woman: Do you still run in the mornings?
    Man: No, I can't get up.
    Woman: So you've stopped exercising?
    Man: Not at all. I swim every evening.
  questions:
    - text: 男的现在做什么运动？
      translation: What exercise does the man do now?
      answer: 游泳
      distractors: [跑步, 踢足球]
      explanation: He says 每天晚上去游泳. About 跑步 he says 不跑了.

- id: two-cups-price
  type: L3
  audio:
    - 男：这个杯子多少钱？
    - 女：二十块一个，两个三十五。
    - 男：那我要两个，都要白色的。
    - 女：好的，给您。
  translation: |-
    Man: How much is this cup?
    Woman: Twenty yuan each, or two for thirty-five.
    Man: Then I'll take two, both white.
    Woman: OK, here you are.
  questions:
    - text: 男的要花多少钱？
      translation: How much will the man spend?
      answer: 35块
      distractors: [20块, 40块]
      explanation: He takes two, and 两个三十五. 40块 would be twice the single price.

- id: drawing-of-grandfather
  type: L3
  audio:
    - 女：这是你小时候画的？
    - 男：对，那时候我六岁。
    - 女：画的是你爸爸吗？
    - 男：不是，是我爷爷，他正在喝茶。
  translation: |-
    Woman: Did you draw this when you were little?
    Man: Yes, I was six.
    Woman: Is it your dad?
    Man: No, it's my grandpa drinking tea.
  questions:
    - text: 男的画的是谁？
      translation: Who did the man draw?
      answer: 爷爷
      distractors: [爸爸, 他自己]
      explanation: He says 是我爷爷. 爸爸 is her guess.

- id: exam-next-friday
  type: L3
  audio:
    - 男：考试是这个星期五吗？
    - 女：不是，是下个星期一。
    - 男：太好了，我还没准备好呢。
    - 女：那星期六一起学习吧。
  translation: |-
    Man: Is the exam this Friday?
    Woman: No, it's next Monday.
    Man: Great, I'm not ready yet.
    Woman: Then let's study together on Saturday.
  questions:
    - text: 什么时候考试？
      translation: When is the exam?
      answer: 下星期一
      distractors: [这个星期五, 这个星期六]
      explanation: She says 是下个星期一. 这个星期六 is when they will study.

- id: restaurant-too-crowded
  type: L3
  audio:
    - 女：这家饭馆人真多。
    - 男：是啊，要等一个小时。
    - 女：时间太长{cháng}了，我们回家做面条儿吧。
    - 男：好，听你的。
  translation: |-
    Woman: This restaurant is really crowded.
    Man: Yes, the wait is an hour.
    Woman: That's too long. Let's go home and make noodles.
    Man: OK, whatever you say.
  questions:
    - text: 他们准备做什么？
      translation: What are they going to do?
      answer: 回家做饭
      distractors: [等一个小时, 找新的饭馆]
      explanation: He agrees to 回家做面条儿. She finds 等一个小时 too long.

- id: husband-abroad
  type: L3
  audio:
    - 男：你丈夫出国回来了吗？
    - 女：还没有，下个月回来。
    - 男：他是去旅游的吗？
    - 女：不是，公司让他去学习半年。
  translation: |-
    Man: Is your husband back from abroad?
    Woman: Not yet. He's back next month.
    Man: Did he go on vacation?
    Woman: No, his company sent him to study for six months.
  questions:
    - text: 她丈夫为什么出国？
      translation: Why did her husband go abroad?
      answer: 去学习
      distractors: [去旅游, 去开公司]
      explanation: She says 公司让他去学习. 去旅游 is the man's guess.

- id: right-hand-hurts
  type: L3
  audio:
    - 女：今天怎么没去打球？
    - 男：我的手有点儿疼。
    - 女：左手还是右手？去医院看看吧。
    - 男：右手，休息两天就好了。
  translation: |-
    Woman: Why didn't you go and play ball today?
    Man: My hand hurts a bit.
    Woman: Left or right? Go and have it looked at.
    Man: The right. It'll be fine after a couple of days' rest.
  questions:
    - text: 男的哪儿不舒服？
      translation: What is hurting the man?
      answer: 右手
      distractors: [左手, 眼睛]
      explanation: He answers 右手. 左手 is only part of her question.

- id: new-home-farther
  type: L3
  audio:
    - 男：你的新家怎么样？
    - 女：房间很大，旁边还有商场。
    - 男：离公司近吗？
    - 女：不近，坐地铁要一个小时。
  translation: |-
    Man: How is your new home?
    Woman: The rooms are big, and there's a mall next door.
    Man: Is it close to your office?
    Woman: No, it's an hour by subway.
  questions:
    - text: 女的的新家怎么样？
      translation: What is her new home like?
      answer: 离公司很远
      distractors: [离商场很远, 房间不大]
      explanation: 不近 and an hour's ride mean 离公司很远. The 商场 is 旁边, next door.

- id: tea-for-teacher
  type: L3
  audio:
    - 女：这些绿茶是你自己喝的吗？
    - 男：不是，是送给老师的。
    - 女：他不是喜欢喝咖啡吗？
    - 男：医生不让他喝了。
  translation: |-
    Woman: Is this green tea for yourself?
    Man: No, it's for my teacher.
    Woman: Doesn't he like coffee?
    Man: The doctor told him to stop.
  questions:
    - text: 男的要送老师什么？
      translation: What will the man give his teacher?
      answer: 绿茶
      distractors: [咖啡, 红茶]
      explanation: The 绿茶 is 送给老师的. The teacher likes 咖啡 but may no longer drink it.
