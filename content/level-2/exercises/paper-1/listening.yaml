- id: paper-1-l1-01
  type: L1
  audio:
    - 他们正在学校打篮球。
  translation: They are playing basketball at school.
  questions:
    - answer: { picture: man-bouncing-ball basketball }
      distractors: [{ picture: soccer-ball goal-net }, { picture: man-swimming }]
      explanation: 打篮球 means to play basketball. Soccer would be 踢足球.

- id: paper-1-l1-02
  type: L1
  audio:
    - 我给你买了一个新书包。
  translation: I bought you a new schoolbag.
  questions:
    - answer: { picture: backpack }
      distractors: [{ picture: books }, { picture: handbag }]
      explanation: 书包 is a schoolbag. 书 alone would be the books.

- id: paper-1-l1-03
  type: L1
  audio:
    - 爷爷每天下午都喝绿茶。
  translation: Grandpa drinks green tea every afternoon.
  questions:
    - answer: { picture: old-man teacup-without-handle }
      distractors: [{ picture: old-woman teacup-without-handle }, { picture: old-woman glass-of-milk }]
      explanation: 爷爷 is Grandpa and 绿茶 is green tea. The old woman would be 奶奶.

- id: paper-1-l1-04
  type: L1
  audio:
    - 这些红色的花真漂亮。
  translation: These red flowers are so pretty.
  questions:
    - answer: { picture: rose*3 }
      distractors: [{ picture: sunflower*3 }, { picture: red-apple*3 }]
      explanation: 红色的花 are red flowers. The sunflowers are yellow, and the apples are not 花.

- id: paper-1-l1-05
  type: L1
  audio:
    - 我累了，想上床睡觉。
  translation: I'm tired and want to go to bed.
  questions:
    - answer: { picture: yawning-face bed }
      distractors: [{ picture: person-running }, { picture: fork-and-knife-with-plate }]
      explanation: 累 is tired and 上床睡觉 is to go to bed. Nothing is said about eating or running.

- id: paper-1-l2-01
  type: L2
  example:
    audio:
      - 男：你喜欢喝什么？
      - 女：我最喜欢喝咖啡。
    translation: |-
      Man: What do you like to drink?
      Woman: I like coffee best.
    answer: { picture: hot-beverage }
  questions:
    - audio:
        - 女：你的手表几点了？
        - 男：我看看，已经八点了。
      translation: |-
        Woman: What time is it by your watch?
        Man: Let me see. It's already eight.
      answer: { picture: watch }
      explanation: She asks the time on his 手表, a watch.
    - audio:
        - 男：这是你画的吗？真好看！
        - 女：是啊，我画了两天。
      translation: |-
        Man: Did you paint this? It's lovely!
        Woman: Yes, it took me two days.
      answer: { picture: artist-palette framed-picture }
      explanation: 画 means to paint.
    - audio:
        - 女：公交车怎么还不来？
        - 男：再等等，可能快到了。
      translation: |-
        Woman: Why hasn't the bus come yet?
        Man: Let's wait a bit. It's probably almost here.
      answer: { picture: bus-stop bus }
      explanation: They are waiting for the 公交车, a bus.
    - audio:
        - 男：这个药一天吃几次？
        - 女：一天三次，饭后吃。
      translation: |-
        Man: How many times a day do I take this medicine?
        Woman: Three times a day, after meals.
      answer: { picture: pill }
      explanation: 药 is medicine.
    - audio:
        - 女：晚上想吃什么？
        - 男：我买了一条鱼，我来做吧。
      translation: |-
        Woman: What do you want for dinner?
        Man: I bought a fish. I'll cook it.
      answer: { picture: fish }
      explanation: He bought 一条鱼, a fish.

- id: paper-1-l2-02
  type: L2
  questions:
    - audio:
        - 男：你跑得{de}太快了，等等我！
        - 女：好，那我慢一点儿。
      translation: |-
        Man: You're running too fast. Wait for me!
        Woman: OK, I'll slow down a bit.
      answer: { picture: woman-running man-running }
      explanation: 跑得太快 shows that they are running.
    - audio:
        - 女：这条裤子你穿着怎么样？
        - 男：很舒服，就买它吧。
      translation: |-
        Woman: How do these pants feel on you?
        Man: Very comfortable. Let's buy them.
      answer: { picture: jeans }
      explanation: 裤子 are pants.
    - audio:
        - 男：你听，是什么在叫？
        - 女：是一只{zhī}小鸟，在那儿呢。
      translation: |-
        Man: Listen, what's making that sound?
        Woman: It's a little bird, over there.
      answer: { picture: bird }
      explanation: 小鸟 is a little bird.
    - audio:
        - 女：明天是儿子的生日。
        - 男：我记得，东西都准备好了。
      translation: |-
        Woman: Tomorrow is our son's birthday.
        Man: I remember. Everything is ready.
      answer: { picture: birthday-cake wrapped-gift }
      explanation: 生日 is a birthday.
    - audio:
        - 男：你在上网吗？
        - 女：对，我的电脑有点儿慢。
      translation: |-
        Man: Are you online?
        Woman: Yes, my computer is a bit slow.
      answer: { picture: woman-technologist }
      explanation: 上网 and 电脑 show that she is at the computer.

- id: paper-1-l3-01
  type: L3
  audio:
    - 男：今天下午你去游泳吗？
    - 女：不去了，我要跟妈妈去商场。
  translation: |-
    Man: Are you going swimming this afternoon?
    Woman: No, I'm going to the mall with Mom.
  questions:
    - text: 女的下午要去哪儿？
      translation: Where is the woman going this afternoon?
      answer: 商场
      distractors: [机场, 教室]
      explanation: She says 去商场. 机场, the airport, shares only the last syllable.

- id: paper-1-l3-02
  type: L3
  audio:
    - 女：你们班有多少个学生？
    - 男：三十个，有十二个是外国人。
  translation: |-
    Woman: How many students are in your class?
    Man: Thirty, and twelve of them are foreigners.
  questions:
    - text: 班里有多少个外国学生？
      translation: How many foreign students are in the class?
      answer: 12个
      distractors: [30个, 18个]
      explanation: He says 十二个是外国人. 30个 is the whole class.

- id: paper-1-l3-03
  type: L3
  audio:
    - 男：这是你的笔吗？
    - 女：不是，我的是黑色的，这是小李的。
  translation: |-
    Man: Is this your pen?
    Woman: No, mine is black. This one is Xiao Li's.
  questions:
    - text: 这是谁的笔？
      translation: Whose pen is this?
      answer: 小李的
      distractors: [小王的, 老师的]
      explanation: She says 这是小李的. 小王 is not mentioned.

- id: paper-1-l3-04
  type: L3
  audio:
    - 女：你怎么吃得{de}这么少？
    - 男：我今天身体不太舒服。
  translation: |-
    Woman: Why are you eating so little?
    Man: I don't feel very well today.
  questions:
    - text: 男的为什么吃得{de}少？
      translation: Why is the man eating little?
      answer: 身体不舒服
      distractors: [菜不好吃, "吃过{guo}了"]
      explanation: He says 身体不太舒服. He does not complain about the food (菜不好吃).

- id: paper-1-l3-05
  type: L3
  audio:
    - 男：你是从什么时候开始学跳舞的？
    - 女：六岁，已经十年了。
  translation: |-
    Man: When did you start learning to dance?
    Woman: At six. It's been ten years.
  questions:
    - text: 女的学跳舞多长{cháng}时间了？
      translation: How long has the woman been learning to dance?
      answer: 十年
      distractors: [六年, 十六年]
      explanation: She says 已经十年了. 六 is the age at which she started.

- id: paper-1-l3-06
  type: L3
  audio:
    - 女：您好，想吃点儿什么？
    - 男：我要二十个饺子。
    - 女：好的，喝点儿什么吗？
    - 男：不|要了，请快一点儿，谢谢。
  translation: |-
    Woman: Hello, what would you like to eat?
    Man: Twenty dumplings, please.
    Woman: OK. Anything to drink?
    Man: No. Please be quick, thank you.
  questions:
    - text: 他们可能在哪儿？
      translation: Where are they probably?
      answer: 饭馆
      distractors: [药店, 车站]
      explanation: She takes his order for 饺子, so this is a restaurant. His hurry does not make it a 车站.

- id: paper-1-l3-07
  type: L3
  audio:
    - 男：我的手机呢？你看见了吗？
    - 女：是不是在桌子上？
    - 男：没有，我已经找过{guo}了。
    - 女：啊，在这儿呢，在床上。
  translation: |-
    Man: Where's my phone? Have you seen it?
    Woman: Is it on the table?
    Man: No, I've already looked.
    Woman: Oh, here it is, on the bed.
  questions:
    - text: 手机在哪儿？
      translation: Where is the phone?
      answer: 床上
      distractors: [桌子上, 书包里]
      explanation: She finds it 在床上. 桌子上 is only her first guess.

- id: paper-1-l3-08
  type: L3
  audio:
    - 女：明天天气怎么样？
    - 男：上午是阴天，下午有雨。
    - 女：那我们还去踢球吗？
    - 男：去，我们早点儿去，中午就回来。
  translation: |-
    Woman: What will the weather be like tomorrow?
    Man: Overcast in the morning and rain in the afternoon.
    Woman: Are we still going to play soccer?
    Man: Yes, we'll go early and be back by noon.
  questions:
    - text: 他们什么时候去踢球？
      translation: When will they play soccer?
      answer: 明天上午
      distractors: [明天下午, 今天中午]
      explanation: They go early and 中午就回来, so they play in the morning. 明天下午 it will rain.

- id: paper-1-l3-09
  type: L3
  audio:
    - 男：你旁边的这个人是你姐姐吗？
    - 女：不是，是我妹妹。
    - 男：她比你高啊。
    - 女：是的，她从小就爱运动。
  translation: |-
    Man: Is the person next to you your older sister?
    Woman: No, she's my younger sister.
    Man: She's taller than you.
    Woman: Yes, she has loved sports since she was little.
  questions:
    - text: 女的的妹妹怎么样？
      translation: What is true of the woman's younger sister?
      answer: 喜欢运动
      distractors: [个子不高, 不爱说话]
      explanation: She says 她从小就爱运动. 她比你高 speaks against 个子不高.

- id: paper-1-l3-10
  type: L3
  audio:
    - 女：这个包多少钱？
    - 男：红色的三百，白色的两百八。
    - 女：我喜欢红色的，能便宜点儿吗？
    - 男：不好意思，不能再便宜了。
  translation: |-
    Woman: How much is this bag?
    Man: The red one is 300 and the white one is 280.
    Woman: I like the red one. Can you make it cheaper?
    Man: Sorry, I can't go any lower.
  questions:
    - text: 女的喜欢的包多少钱？
      translation: How much is the bag that the woman likes?
      answer: 300元
      distractors: [280元, 200元]
      explanation: She likes 红色的, which is 三百. 280元 is the white one.
