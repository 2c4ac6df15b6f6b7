- id: words-judging-ability
  type: R1
  questions:
    - text: 一个人的能力怎么样，不能只{zhǐ}通过一次考试来____。
      translation: A person's ability cannot be judged from a single exam.
      answer: 判断
      explanation: An exam is a means to 判断 ability. It cannot 养成 ability, which takes time.
    - text: 按时睡觉的好习惯，最好从小就开始____。
      translation: The good habit of going to bed on time is best formed from childhood.
      answer: 养成
      explanation: 养成习惯 is a fixed pairing. A habit is not something to 判断.
    - text: 我以为他会生气，没想到他听完以后____笑了。
      translation: I thought he would be angry, but to my surprise he laughed when he heard.
      answer: 竟然
      explanation: 没想到 sets up 竟然, which marks a surprise. 幽默 is an adjective and would need 地.
    - text: 在这个城市，骑电动车上班是很____的，几乎家家都有一辆。
      translation: In this city it is very common to ride an e-bike to work; nearly every household has one.
      answer: 普遍
      explanation: 几乎家家都有 explains 普遍. 幽默 describes people and speech.
    - text: 从这儿到山下还有一段____，我们先休息一会儿再走。
      translation: It's still some distance to the foot of the mountain, so let's rest before going on.
      answer: 距离
      explanation: 从……到…… and 一段 call for 距离. 判断 is not counted with 段.
  distractors: [幽默]

- id: dialogues-apology
  type: R1
  questions:
    - text: |-
        女：对不起，我不该对你发那么大的脾气。
        男：没事，我早就____你了。
      translation: |-
        Woman: I'm sorry, I shouldn't have lost my temper with you like that.
        Man: It's all right, I forgave you long ago.
      answer: 原谅
      explanation: 原谅 answers an apology. 邀请 would need an event to invite her to.
    - text: |-
        男：周六的生日晚会你都____谁了？
        女：没多少人，就几个最|好的朋友。
      translation: |-
        Man: Who have you invited to your birthday party on Saturday?
        Woman: Not many, just a few of my best friends.
      answer: 邀请
      explanation: One 邀请 guests to a party. 原谅 needs a wrong to forgive.
    - text: |-
        女：你的汉语说得{de}真____，学了多久了？
        男：五年了，我每天都跟中国朋友聊天儿。
      translation: |-
        Woman: Your Chinese is really fluent. How long have you studied it?
        Man: Five years. I chat with Chinese friends every day.
      answer: 流利
      explanation: 说得流利 praises speech. 危险 does not fit a compliment.
    - text: |-
        男：别一边开车一边看手机，太____了！
        女：你说得{de}对，我这就收起来。
      translation: |-
        Man: Don't look at your phone while driving. It's too dangerous!
        Woman: You're right, I'll put it away now.
      answer: 危险
      explanation: Using a phone at the wheel is 危险. 竞争 cannot follow 太.
    - text: |-
        女：你找到新房子了吗？
        男：还没有，我____住在朋友家，找到了就搬。
      translation: |-
        Woman: Have you found a new place?
        Man: Not yet. I'm staying with a friend for now and will move when I find one.
      answer: 暂时
      explanation: 找到了就搬 shows a temporary arrangement. 流利 cannot describe 住.
  distractors: [竞争]

- id: words-old-photos
  type: R1
  questions:
    - text: 看着这些老照片，奶奶又____起了年轻时候的事。
      translation: Looking at these old photos, Grandma began recalling her youth again.
      answer: 回忆
      explanation: 回忆起 means to call the past to mind. 总结 is for drawing lessons from work.
    - text: 每次比赛结束后，教练都会带着大家____经验，找出问题。
      translation: After every match the coach leads everyone in reviewing what was learned and finding weaknesses.
      answer: 总结
      explanation: 总结经验 is a fixed pairing. 回忆 takes past events, not lessons to be drawn.
    - text: ____你已经决定了，那就勇敢地{de}去做吧，我们都支持你。
      translation: Since you've made up your mind, go ahead and do it. We're all behind you.
      answer: 既然
      explanation: 既然……那就…… draws a conclusion from a known fact. 无论 needs a question word or a choice.
    - text: ____遇到多大的困难，他都没有想过{guo}放弃自己的理想。
      translation: No matter how great the difficulty, he never thought of giving up his dream.
      answer: 无论
      explanation: 无论 pairs with 多大 and 都. 既然 cannot take an open question.
    - text: 这种药的____不错，我只{zhǐ}吃了两天就不咳嗽了。
      translation: This medicine works well; my cough stopped after just two days.
      answer: 效果
      explanation: A medicine has an 效果, shown by the cough stopping. 总结 makes no sense with 药.
  distractors: [允许]

- id: dialogues-keeping-a-secret
  type: R1
  questions:
    - text: |-
        男：这件事你先别告诉别人。
        女：放心吧，我____一个字也不说。
      translation: |-
        Man: Don't tell anyone about this yet.
        Woman: Don't worry, I promise not to say a word.
      answer: 保证
      explanation: 放心吧 goes with a promise, 保证. 究竟 is used in questions.
    - text: |-
        女：你看，这两张票的座位号怎么是一样的？
        男：肯定是售票员____错了，我去问问。
      translation: |-
        Woman: Look, why do these two tickets have the same seat number?
        Man: The clerk must have got it wrong. I'll go and ask.
      answer: 弄
      explanation: 弄错 means to get something wrong. 剩 cannot take 错 as a result.
    - text: |-
        男：冰箱里还有鸡蛋吗？
        女：只{zhǐ}____两个了，下班时再买点儿吧。
      translation: |-
        Man: Are there any eggs in the refrigerator?
        Woman: Only two left. Let's buy more after work.
      answer: 剩
      explanation: 只剩……了 says how many remain. 弄 does not state a quantity.
    - text: |-
        女：那个地方那么远，票又贵，真的____去吗？
        男：去了你就知道了，景色美极了。
      translation: |-
        Woman: It's so far and the tickets are expensive. Is it really worth going?
        Man: You'll see when you get there. The scenery is gorgeous.
      answer: 值得
      explanation: Weighing cost against scenery asks whether it is 值得. 保证 would ask for a promise, which the reply does not give.
    - text: |-
        男：今天街上怎么这么____？
        女：美食节开始了，全城的人好像都来了。
      translation: |-
        Man: Why are the streets so lively today?
        Woman: The food festival has begun. It seems the whole city has come.
      answer: 热闹
      explanation: A festival crowd makes a street 热闹. 值得 needs a verb after it.
  distractors: [究竟]
