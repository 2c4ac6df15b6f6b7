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

- id: dialogues-hotel-and-gifts
  type: L2
  example:
    audio:
      - 女：你在看什么？
      - 男：看足球，快过来一起看。
    translation: |-
      Woman: What are you watching?
      Man: Soccer. Come and watch with me.
    answer: { picture: television soccer-ball }
  questions:
    - audio:
        - 男：今天晚上我们住哪儿？
        - 女：就住前面那家酒店。
      translation: |-
        Man: Where are we staying tonight?
        Woman: At that hotel just ahead.
      answer: { picture: hotel }
      explanation: 酒店 is a hotel. The pills would go with 药店, which only ends the same way.
    - audio:
        - 女：你去药店买什么了？
        - 男：给奶奶买了点儿药。
      translation: |-
        Woman: What did you buy at the pharmacy?
        Man: Some medicine for Grandma.
      answer: { picture: pill*2 }
      explanation: He bought 药, medicine. 药店 is a pharmacy, not the hotel, 酒店.
    - audio:
        - 男：这条裤子要洗吗？
        - 女：不洗，我还没穿过{guo}呢。
      translation: |-
        Man: Do these pants need washing?
        Woman: No, I haven't worn them yet.
      answer: { picture: jeans }
      explanation: 裤子 are pants. The fish is counted with 条 too, but nobody wears it.
    - audio:
        - 女：水里有几条鱼？
        - 男：三条，都是我新买的。
      translation: |-
        Woman: How many fish are in the water?
        Man: Three. I just bought them all.
      answer: { picture: tropical-fish*3 }
      explanation: They count 鱼, fish. 条 also counts pants, but these are 水里, in the water.
    - audio:
        - 男：你的手表怎么不走了？
        - 女：可能是坏了。
      translation: |-
        Man: Why has your watch stopped?
        Woman: It may be broken.
      answer: { picture: watch }
      explanation: 手表 is a watch. 不走了 means that it has stopped, and is not about going to the hotel.

- id: dialogues-around-town
  type: L2
  questions:
    - audio:
        - 女：这是几路公交车？
        - 男：八路，到火车站的。
      translation: |-
        Woman: Which bus is this?
        Man: The number 8, to the train station.
      answer: { picture: bus }
      explanation: They are looking at a 公交车, a bus. The 火车站 is only where it goes.
    - audio:
        - 男：你姐姐有什么爱好？
        - 女：她最喜欢画画儿。
      translation: |-
        Man: What hobbies does your sister have?
        Woman: She likes painting best.
      answer: { picture: woman-artist artist-palette }
      explanation: 画画儿 is to paint. The runner would be 跑步.
    - audio:
        - 女：你怎么这么累？
        - 男：我是从学校跑回来的。
      translation: |-
        Woman: Why are you so tired?
        Man: I ran back from school.
      answer: { picture: man-running }
      explanation: 跑回来 means that he ran back. He did not take the bus.
    - audio:
        - 男：票上写的是几点？
        - 女：下午两点，还早呢。
      translation: |-
        Man: What time does the ticket say?
        Woman: Two in the afternoon. It's still early.
      answer: { picture: admission-tickets }
      explanation: They are reading a 票, a ticket. 写 refers to what is printed on it, not to painting.
    - audio:
        - 女：你看，她笑得{de}多高兴！
        - 男：是啊，今天是她的生日。
      translation: |-
        Woman: Look how happily she's smiling!
        Man: Yes, it's her birthday today.
      answer: { picture: girl birthday-cake }
      explanation: 生日 is a birthday. The woman painting is also a 她, but nobody mentions 画.

- id: dialogues-at-home
  type: L2
  example:
    audio:
      - 男：你在找什么？
      - 女：我的笔，新买的那个。
    translation: |-
      Man: What are you looking for?
      Woman: My pen, the new one.
    answer: { picture: pen }
  questions:
    - audio:
        - 女：有人来了，你去开一下门。
        - 男：好，我这就去。
      translation: |-
        Woman: Someone's here. Go and open the door.
        Man: OK, I'm going.
      answer: { picture: door }
      explanation: 开门 is to open the door. The car also goes with 开, but that would be 开车.
    - audio:
        - 男：我的车在楼下，我送你吧。
        - 女：太好了，谢谢！
      translation: |-
        Man: My car is downstairs. Let me give you a ride.
        Woman: Great, thanks!
      answer: { picture: automobile }
      explanation: He offers a ride in his 车. 送 here means to take someone, not to give flowers.
    - audio:
        - 女：这是什么花？真好看。
        - 男：我也不知道，朋友送的。
      translation: |-
        Woman: What flower is this? It's lovely.
        Man: I don't know either. A friend gave it to me.
      answer: { picture: tulip }
      explanation: She asks about a 花. 送 here means to give, not to drive someone in the car.
    - audio:
        - 男：孩子呢？还在玩吗？
        - 女：没有，已经上床睡了。
      translation: |-
        Man: Where's our child? Still playing?
        Woman: No, already in bed asleep.
      answer: { picture: person-in-bed zzz }
      explanation: 上床睡了 means gone to bed. He guesses 玩, which might suggest the ball, but she says 没有.
    - audio:
        - 女：这个篮球是给谁买的？
        - 男：给弟弟，他的坏了。
      translation: |-
        Woman: Who did you buy this basketball for?
        Man: My little brother. His is broken.
      answer: { picture: basketball }
      explanation: 篮球 is a basketball. 坏了 describes the old ball, not the car.

- id: dialogues-drinks-and-trips
  type: L2
  questions:
    - audio:
        - 男：你的咖啡里要牛奶吗？
        - 女：不要，这样就很好。
      translation: |-
        Man: Do you want milk in your coffee?
        Woman: No, it's fine like this.
      answer: { picture: hot-beverage }
      explanation: She is drinking 咖啡. 牛奶 is offered, but she says 不要.
    - audio:
        - 女：去北京的机票贵不贵？
        - 男：不贵，六百多。
      translation: |-
        Woman: Are flights to Beijing expensive?
        Man: No, a little over six hundred.
      answer: { picture: airplane ticket }
      explanation: 机票 is a plane ticket. The phone, 手机, shares only 机.
    - audio:
        - 男：你的手机能上网吗？
        - 女：能，就是有点儿慢。
      translation: |-
        Man: Can your phone get online?
        Woman: Yes, it's just a bit slow.
      answer: { picture: mobile-phone }
      explanation: 手机 is a mobile phone. The plane ticket would be 机票.
    - audio:
        - 女：那位老师教你们什么？
        - 男：她教我们汉语。
      translation: |-
        Woman: What does that teacher teach you?
        Man: She teaches us Chinese.
      answer: { picture: woman-teacher }
      explanation: 老师 and 教 point to the teacher. The dancer would be 跳舞.
    - audio:
        - 男：你跳得{de}真好，学了几年了？
        - 女：我从小就学跳舞。
      translation: |-
        Man: You dance so well. How long have you been learning?
        Woman: I've been learning since I was little.
      answer: { picture: woman-dancing }
      explanation: 跳舞 is to dance. 学 may suggest the teacher, but she is the one who learns.
