- id: drill-l2-01
  type: L2
  example:
    audio:
      - 女：你喜欢什么运动？
      - 男：我最喜欢打篮球。
    translation: |-
      Woman: What sport do you like?
      Man: I like basketball best.
    answer: { picture: basketball }
  questions:
    - audio:
        - 男：生日快乐！这些花送给你。
        - 女：真漂亮，谢谢！
      translation: |-
        Man: Happy birthday! These flowers are for you.
        Woman: They're beautiful. Thank you!
      answer: { picture: bouquet }
      explanation: He gives her 花, flowers.
    - audio:
        - 女：你怎么了？不舒服吗？
        - 男：我头有点儿疼。
      translation: |-
        Woman: What's wrong? Don't you feel well?
        Man: I have a bit of a headache.
      answer: { picture: face-with-head-bandage }
      explanation: 头有点儿疼 means that his head hurts.
    - audio:
        - 男：你的书包是哪个？
        - 女：那个红色的是我的。
      translation: |-
        Man: Which schoolbag is yours?
        Woman: The red one is mine.
      answer: { picture: backpack }
      explanation: 书包 is a schoolbag.
    - audio:
        - 女：我们几点去机场？
        - 男：十点的飞机，七点就走吧。
      translation: |-
        Woman: What time shall we go to the airport?
        Man: The flight is at ten, so let's leave at seven.
      answer: { picture: airplane-departure }
      explanation: 机场 and 飞机 mean airport and plane.
    - audio:
        - 男：你游得{de}真快！
        - 女：我已经学了五年游泳了。
      translation: |-
        Man: You swim really fast!
        Woman: I've been learning to swim for five years.
      answer: { picture: woman-swimming }
      explanation: 游泳 means to swim.

- id: drill-l2-02
  type: L2
  questions:
    - audio:
        - 女：你有笔吗？我想写一下名字。
        - 男：有，给你。
      translation: |-
        Woman: Do you have a pen? I want to write my name.
        Man: Yes, here you are.
      answer: { picture: pen }
      explanation: She asks for a 笔, a pen.
    - audio:
        - 男：请问，洗手间在哪儿？
        - 女：往前走，就在左边。
      translation: |-
        Man: Excuse me, where is the restroom?
        Woman: Go straight ahead. It's on the left.
      answer: { picture: restroom }
      explanation: 洗手间 is the restroom.
    - audio:
        - 女：爷爷怎么不在家？
        - 男：他跟小狗出去玩了。
      translation: |-
        Woman: Why isn't Grandpa at home?
        Man: He has gone out with the dog.
      answer: { picture: old-man dog }
      explanation: 爷爷 is Grandpa, and he is out with 小狗.
    - audio:
        - 男：电影票买好了吗？
        - 女：买好了，晚上八点的。
      translation: |-
        Man: Have you bought the movie tickets?
        Woman: Yes, for eight tonight.
      answer: { picture: admission-tickets popcorn }
      explanation: 电影票 are movie tickets.
    - audio:
        - 女：今天的肉真好吃！
        - 男：那你多吃一点儿。
      translation: |-
        Woman: The meat is delicious today!
        Man: Then have some more.
      answer: { picture: meat-on-bone }
      explanation: 肉 is meat.

- id: drill-l2-03
  type: L2
  example:
    audio:
      - 男：你在网上买什么了？
      - 女：我买了几本书。
    translation: |-
      Man: What did you buy online?
      Woman: I bought a few books.
    answer: { picture: books }
  questions:
    - audio:
        - 女：你要奶茶还是咖啡？
        - 男：奶茶吧，我不喝咖啡。
      translation: |-
        Woman: Do you want milk tea or coffee?
        Man: Milk tea. I don't drink coffee.
      answer: { picture: bubble-tea }
      explanation: He chooses 奶茶, milk tea.
    - audio:
        - 男：那个跳舞的女孩儿是谁？
        - 女：是我姐姐的女儿。
      translation: |-
        Man: Who is the girl who is dancing?
        Woman: She's my older sister's daughter.
      answer: { picture: woman-dancing }
      explanation: 跳舞 means to dance.
    - audio:
        - 女：孩子怎么还不起床？
        - 男：他太累了，让他再睡一会儿。
      translation: |-
        Woman: Why isn't our son up yet?
        Man: He's very tired. Let him sleep a bit longer.
      answer: { picture: person-in-bed zzz }
      explanation: 不起床 and 再睡一会儿 show that the child is in bed.
    - audio:
        - 男：你的眼睛怎么红了？
        - 女：看电脑的时间太长{cháng}了。
      translation: |-
        Man: Why are your eyes red?
        Woman: I've been looking at the computer too long.
      answer: { picture: eyes laptop }
      explanation: 眼睛 are eyes, and 看电脑 is the cause.
    - audio:
        - 女：外面天晴了吗？
        - 男：晴了，我们出去玩吧。
      translation: |-
        Woman: Has it cleared up outside?
        Man: Yes. Let's go out and have fun.
      answer: { picture: sun }
      explanation: 天晴了 means that it has turned sunny.

- id: drill-l2-04
  type: L2
  questions:
    - audio:
        - 男：你每天怎么去公司？
        - 女：我坐地铁，二十分钟就到。
      translation: |-
        Man: How do you get to the office every day?
        Woman: I take the subway. It's only twenty minutes.
      answer: { picture: metro }
      explanation: 地铁 is the subway.
    - audio:
        - 女：这只{zhī}黑色的猫是你的吗？
        - 男：不是，是我朋友的。
      translation: |-
        Woman: Is this black cat yours?
        Man: No, it's my friend's.
      answer: { picture: black-cat }
      explanation: 黑色的猫 is a black cat.
    - audio:
        - 男：这次考试你考得{de}怎么样？
        - 女：不错，一百分！
      translation: |-
        Man: How did you do on this exam?
        Woman: Pretty well. I got 100!
      answer: { picture: memo hundred-points }
      explanation: 考试 is an exam and 一百分 is a score of 100.
    - audio:
        - 女：快来吃饭吧。
        - 男：等一下，我去洗洗手。
      translation: |-
        Woman: Come and eat.
        Man: Just a moment, I'll go wash my hands.
      answer: { picture: soap open-hands }
      explanation: 洗洗手 means to wash one's hands.
    - audio:
        - 男：门怎么开着？
        - 女：是我打开的，房间里太热了。
      translation: |-
        Man: Why is the door open?
        Woman: I opened it. It's too hot in the room.
      answer: { picture: door }
      explanation: He asks about 门, the door.
