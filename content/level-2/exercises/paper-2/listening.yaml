- id: paper-2-l1-01
  type: L1
  audio:
    - 我丈夫游泳游得{de}很快。
  translation: My husband swims very fast.
  questions:
    - answer: { picture: man-swimming }
      distractors: [{ picture: man-running }, { picture: man-biking }]
      explanation: 游泳 means to swim. Running would be 跑步.

- id: paper-2-l1-02
  type: L1
  audio:
    - 今天是晴天，不会下雨。
  translation: It's sunny today. It won't rain.
  questions:
    - answer: { picture: sun }
      distractors: [{ picture: cloud-with-rain }, { picture: cloud-with-snow }]
      explanation: 晴天 is a sunny day. 下雨 follows 不会.

- id: paper-2-l1-03
  type: L1
  audio:
    - 桌子上的笔是谁的？
  translation: Whose is the pen on the table?
  questions:
    - answer: { picture: pen }
      distractors: [{ picture: notebook }, { picture: mobile-phone }]
      explanation: 笔 is a pen. The notebook, 本子, starts with a similar sound.

- id: paper-2-l1-04
  type: L1
  audio:
    - 她高兴地{de}笑了起来。
  translation: She burst into happy laughter.
  questions:
    - answer: { picture: grinning-squinting-face }
      distractors: [{ picture: loudly-crying-face }, { picture: angry-face }]
      explanation: 笑 means to laugh, and 高兴 rules out the crying face.

- id: paper-2-l1-05
  type: L1
  audio:
    - 我们的房间在三楼，三零六。
  translation: Our room is on the third floor, number 306.
  questions:
    - answer: { picture: door / =306 }
      distractors: [{ picture: door / =309 }, { picture: door / =603 }]
      explanation: 三零六 is 306. 309 would end in 九.

- id: paper-2-l2-01
  type: L2
  example:
    audio:
      - 女：这是你的狗吗？
      - 男：是的，它跑得{de}很快。
    translation: |-
      Woman: Is this your dog?
      Man: Yes, it runs very fast.
    answer: { picture: dog }
  questions:
    - audio:
        - 男：下课后去踢足球吧？
        - 女：好啊，在哪儿踢？
      translation: |-
        Man: Shall we play soccer after class?
        Woman: Sure. Where?
      answer: { picture: soccer-ball goal-net }
      explanation: 踢足球 means to play soccer.
    - audio:
        - 女：你是坐飞机来的吗？
        - 男：不是，我是坐火车来的。
      translation: |-
        Woman: Did you come by plane?
        Man: No, I came by train.
      answer: { picture: high-speed-train }
      explanation: He came by 火车, the train.
    - audio:
        - 男：奶奶，您身体怎么样？
        - 女：很好，我每天都出去走走。
      translation: |-
        Man: Grandma, how is your health?
        Woman: Very good. I go out for a walk every day.
      answer: { picture: old-woman }
      explanation: He is talking to 奶奶, his grandmother.
    - audio:
        - 女：这家的奶茶很好喝。
        - 男：是吗？那我也去买。
      translation: |-
        Woman: The milk tea here is very good.
        Man: Really? Then I'll buy one too.
      answer: { picture: bubble-tea }
      explanation: 奶茶 is milk tea.
    - audio:
        - 男：你的包真漂亮！
        - 女：谢谢，是我在商场买的。
      translation: |-
        Man: Your bag is really pretty!
        Woman: Thanks, I bought it at the mall.
      answer: { picture: handbag }
      explanation: He admires her 包, a bag.

- id: paper-2-l2-02
  type: L2
  questions:
    - audio:
        - 女：医生，我的病好了吗？
        - 男：快好了，再休息两天吧。
      translation: |-
        Woman: Doctor, have I recovered?
        Man: Almost. Rest for two more days.
      answer: { picture: man-health-worker stethoscope }
      explanation: She is talking to a 医生 about her 病.
    - audio:
        - 男：你要去旅游吗？
        - 女：对，衣服都准备好了，明天走。
      translation: |-
        Man: Are you going on a trip?
        Woman: Yes, my clothes are all packed. I leave tomorrow.
      answer: { picture: luggage }
      explanation: 旅游 means to travel, so look for the suitcase.
    - audio:
        - 女：别看电视了，快去睡觉。
        - 男：再让我看十分钟吧。
      translation: |-
        Woman: Stop watching TV and go to bed.
        Man: Let me watch for ten more minutes.
      answer: { picture: television }
      explanation: He wants to keep watching 电视.
    - audio:
        - 男：这些花是谁送的？
        - 女：是我的学生送给我的。
      translation: |-
        Man: Who gave you these flowers?
        Woman: My students gave them to me.
      answer: { picture: bouquet }
      explanation: 花 are flowers.
    - audio:
        - 女：家里没有肉了。
        - 男：好，我下班后去买一些。
      translation: |-
        Woman: We're out of meat.
        Man: OK, I'll buy some after work.
      answer: { picture: cut-of-meat }
      explanation: 肉 is meat.

- id: paper-2-l3-01
  type: L3
  audio:
    - 女：你经常打篮球吗？
    - 男：上高中时经常打，现在喜欢跑步。
  translation: |-
    Woman: Do you often play basketball?
    Man: I did in high school. Now I like running.
  questions:
    - text: 男的现在喜欢什么运动？
      translation: What sport does the man like now?
      answer: 跑步
      distractors: [打篮球, 踢足球]
      explanation: He says 现在喜欢跑步. 打篮球 was 上高中时.

- id: paper-2-l3-02
  type: L3
  audio:
    - 男：现在八点了，快起床吧。
    - 女：今天是星期六，不上班。
  translation: |-
    Man: It's eight o'clock. Get up.
    Woman: It's Saturday. I'm not working today.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 今天休息
      distractors: [要去上班, 已经起床了]
      explanation: 不上班 means that she has the day off, so 要去上班 is wrong.

- id: paper-2-l3-03
  type: L3
  audio:
    - 女：请问，去火车站坐几路车？
    - 男：坐十五路，车站就在前面。
  translation: |-
    Woman: Excuse me, which bus goes to the train station?
    Man: Take the number 15. The stop is just ahead.
  questions:
    - text: 女的要坐几路车？
      translation: Which bus should the woman take?
      answer: 15路
      distractors: [50路, 45路]
      explanation: 十五 is 15. 50 would be 五十.

- id: paper-2-l3-04
  type: L3
  audio:
    - 男：你觉得这本书怎么样？
    - 女：很有意思，我两天就看完了。
  translation: |-
    Man: What do you think of this book?
    Woman: It is very interesting. I finished it in two days.
  questions:
    - text: 女的觉得这本书怎么样？
      translation: What does the woman think of the book?
      answer: 很不错
      distractors: [没意思, "太长{cháng}了"]
      explanation: 很有意思 is praise. 没意思 is its opposite.

- id: paper-2-l3-05
  type: L3
  audio:
    - 女：这些菜都是你做的吗？
    - 男：鱼是我做的，那些是我妻子做的。
  translation: |-
    Woman: Did you cook all these dishes?
    Man: I cooked the fish. My wife made those.
  questions:
    - text: 鱼是谁做的？
      translation: Who cooked the fish?
      answer: 男的
      distractors: [他妻子, 他妈妈]
      explanation: He says 鱼是我做的. 他妻子 made the other dishes.

- id: paper-2-l3-06
  type: L3
  audio:
    - 男：你好，我想要一个房间。
    - 女：好的，您住几天？
    - 男：三天，从今天到星期四。
    - 女：好，请在这儿写一下您的姓名。
  translation: |-
    Man: Hello, I'd like a room.
    Woman: Certainly. How many days are you staying?
    Man: Three, from today until Thursday.
    Woman: OK, please write your name here.
  questions:
    - text: 他们可能在哪儿？
      translation: Where are they probably?
      answer: 酒店
      distractors: [书店, 教室]
      explanation: 要一个房间 and 住几天 belong in a hotel. Writing his name does not make it a 教室.

- id: paper-2-l3-07
  type: L3
  audio:
    - 女：你的眼睛怎么这么红？
    - 男：昨天晚上睡得{de}太晚了。
    - 女：是在学习吗？
    - 男：不是，我看了两个电影。
  translation: |-
    Woman: Why are your eyes so red?
    Man: I went to bed too late last night.
    Woman: Were you studying?
    Man: No, I watched two movies.
  questions:
    - text: 男的昨天晚上做什么了？
      translation: What did the man do last night?
      answer: 看电影
      distractors: [学习, 去医院]
      explanation: He says 看了两个电影. He answers 不是 to 学习.

- id: paper-2-l3-08
  type: L3
  audio:
    - 男：明天是小红的生日，送她什么好呢？
    - 女：送花怎么样？
    - 男：她爱画画儿，还是送画笔吧。
    - 女：好，我们下午就去买。
  translation: |-
    Man: Tomorrow is Xiaohong's birthday. What should we give her?
    Woman: How about flowers?
    Man: She loves painting, so let's give her brushes.
    Woman: OK, we'll buy them this afternoon.
  questions:
    - text: 他们要送小红什么？
      translation: What will they give Xiaohong?
      answer: 笔
      distractors: [花, 画]
      explanation: They agree on 画笔, brushes. 花 is only the first suggestion.

- id: paper-2-l3-09
  type: L3
  audio:
    - 女：你是第一次来上海吗？
    - 男：不是，我在这儿上过{guo}大学。
    - 女：那这次是来旅游的？
    - 男：不，是来看我的老师的。
  translation: |-
    Woman: Is this your first time in Shanghai?
    Man: No, I went to university here.
    Woman: So are you here as a tourist this time?
    Man: No, I've come to see my teacher.
  questions:
    - text: 男的这次为什么来上海？
      translation: Why has the man come to Shanghai this time?
      answer: 看老师
      distractors: [上大学, 来旅游]
      explanation: He says 是来看我的老师的. 上大学 was in the past, and he denies 旅游.

- id: paper-2-l3-10
  type: L3
  audio:
    - 男：我们走着去还是打车去？
    - 女：饭馆离这儿远吗？
    - 男：不太远，十几分钟就能走到。
    - 女：那就别打车了，运动运动吧。
  translation: |-
    Man: Shall we walk or take a taxi?
    Woman: Is the restaurant far from here?
    Man: Not very. We can walk there in ten minutes or so.
    Woman: Then let's not take a taxi. We'll get some exercise.
  questions:
    - text: 他们要怎么去饭馆？
      translation: How will they get to the restaurant?
      answer: 走路
      distractors: [打车, 坐公交车]
      explanation: She says 别打车了 and wants exercise, so they will walk.
