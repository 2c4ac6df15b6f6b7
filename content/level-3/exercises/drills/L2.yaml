- id: drill-l2-01
  type: L2
  audio:
    - 女：你怎么才来？会议已经开始了。
    - 男：对不起，我把时间记错了。
  translation: |-
    Woman: Why are you only here now? The meeting has started.
    Man: Sorry, I got the time wrong.
  questions:
    - text: 男的为什么迟到了？
      translation: Why was the man late?
      answer: 记错了时间
      distractors: [坐错车了, 忘了地点]
      explanation: He says 把时间记错了. What he got wrong was the time, not the 地点.

- id: drill-l2-02
  type: L2
  audio:
    - 男：你的新家怎么样？还满意吗？
    - 女：挺好的，附近很安静，就是离公司远。
  translation: |-
    Man: How is your new home? Are you happy with it?
    Woman: It's good. The area is quiet, it's just far from the office.
  questions:
    - text: 女的的新家怎么样？
      translation: What is the woman's new home like?
      answer: 环境很安静
      distractors: [离公司很近, 房间比较小]
      explanation: She says 附近很安静. It is 离公司远, so 离公司很近 is wrong.

- id: drill-l2-03
  type: L2
  audio:
    - 女：您好，这几本书我想再借一个月。
    - 男：可以，请把您的卡给我。
  translation: |-
    Woman: Hello, I'd like to keep these books for another month.
    Man: Sure. Please give me your card.
  questions:
    - text: 他们最可能在哪儿？
      translation: Where are they most likely?
      answer: 图书馆
      distractors: [银行, 书店]
      explanation: 借 books happens in a library. A 书店 sells them.

- id: drill-l2-04
  type: L2
  audio:
    - 男：再吃一碗米饭吧，还有很多菜呢。
    - 女：不用了，我已经吃得{de}很饱了。
  translation: |-
    Man: Have another bowl of rice. There's plenty of food left.
    Woman: No thanks, I'm already very full.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 不想再吃了
      distractors: [菜不太好吃, 想再来一碗]
      explanation: 不用了 and 很饱 mean that she has had enough. The extra bowl (再来一碗) is his idea.

- id: drill-l2-05
  type: L2
  audio:
    - 女：比赛不是三点开始吗？
    - 男：因为下雨，要晚半个小时开始。
  translation: |-
    Woman: Doesn't the match start at three?
    Man: Because of the rain, it will start half an hour late.
  questions:
    - text: 比赛几点开始？
      translation: What time does the match start?
      answer: "3:30"
      distractors: ["3:00", "2:30"]
      explanation: 晚半个小时 after three is 3:30. 3:00 was the original time.

- id: drill-l2-06
  type: L2
  audio:
    - 男：这些香蕉怎么卖？
    - 女：五块钱一斤，都是今天早上刚到的，很新鲜。
    - 男：那给我来三斤吧。
    - 女：好的，还需要别的水果吗？
  translation: |-
    Man: How much are these bananas?
    Woman: Five yuan a jin. They arrived this morning and are very fresh.
    Man: Then I'll take three jin.
    Woman: OK. Do you need any other fruit?
  questions:
    - text: 男的要花多少钱？
      translation: How much will the man spend?
      answer: 15元
      distractors: [5元, 8元]
      explanation: 三斤 at 五块钱一斤 is fifteen yuan. 5元 buys only one jin.

- id: drill-l2-07
  type: L2
  audio:
    - 女：你怎么一直在找东西？
    - 男：我的护照不见了，明天就要出国了。
    - 女：你上次不是放在大衣里了吗？
    - 男：对，我想起来了，我去看看。
  translation: |-
    Woman: Why do you keep searching?
    Man: My passport is missing, and I'm going abroad tomorrow.
    Woman: Didn't you put it in your overcoat last time?
    Man: Right, I remember now. I'll go and look.
  questions:
    - text: 男的在找什么？
      translation: What is the man looking for?
      answer: 护照
      distractors: [大衣, 机票]
      explanation: He says 我的护照不见了. The 大衣 is where it may be.

- id: drill-l2-08
  type: L2
  audio:
    - 男：放假以后你有什么打算？
    - 女：我想先回家住几天，然后去南方旅游。
    - 男：一个人去吗？
    - 女：不，和我的两个同事一起去。
  translation: |-
    Man: What are your plans for the holiday?
    Woman: I'll spend a few days at home first, then travel in the south.
    Man: On your own?
    Woman: No, with two of my colleagues.
  questions:
    - text: 女的要和谁去旅游？
      translation: Who will the woman travel with?
      answer: 同事
      distractors: [家人, 同学]
      explanation: She says 和我的两个同事一起去. She sees her 家人 before the trip.

- id: drill-l2-09
  type: L2
  audio:
    - 女：你最近好像瘦了不少。
    - 男：是啊，这两个月我瘦了五公斤。
    - 女：你是不是不吃晚饭了？
    - 男：晚饭还吃，但是每天都跑一个小时。
  translation: |-
    Woman: You seem to have lost a lot of weight lately.
    Man: Yes, I've lost five kilos in two months.
    Woman: Have you stopped eating dinner?
    Man: I still eat dinner, but I run for an hour every day.
  questions:
    - text: 男的为什么瘦了？
      translation: Why has the man lost weight?
      answer: 每天都锻炼
      distractors: [不吃晚饭, 生病了]
      explanation: He says 每天都跑一个小时. 不吃晚饭 is her guess, and he says 晚饭还吃.

- id: drill-l2-10
  type: L2
  audio:
    - 男：喂，我家的空调坏了，你们能来看看吗？
    - 女：可以，您今天下午在家吗？
    - 男：下午我要上班，六点以后才在。
    - 女：好的，那我们七点到。
  translation: |-
    Man: Hello, my air conditioner is broken. Could you come and look at it?
    Woman: Yes. Are you home this afternoon?
    Man: I'm at work in the afternoon and won't be home until after six.
    Woman: OK, then we'll come at seven.
  questions:
    - text: 男的为什么打电话？
      translation: Why is the man calling?
      answer: 空调坏了
      distractors: [想请假, 要买新冰箱]
      explanation: He says 空调坏了. He mentions work but does not ask for leave (请假).

- id: drill-l2-11
  type: L2
  audio:
    - 女：听说你要搬家了？
    - 男：对，现在住的地方离孩子的学校太远了。
  translation: |-
    Woman: I hear you're moving?
    Man: Yes, where we live now is too far from our child's school.
  questions:
    - text: 男的为什么要搬家？
      translation: Why is the man moving?
      answer: 离学校太远
      distractors: [房子太旧, 换工作了]
      explanation: He says 离孩子的学校太远了. He does not say that the home is old (房子太旧).

- id: drill-l2-12
  type: L2
  audio:
    - 男：你看，这件蓝衬衫怎么样？
    - 女：颜色不错，但是你穿有点儿短。
  translation: |-
    Man: Look, how about this blue shirt?
    Woman: The color is nice, but it's a bit short on you.
  questions:
    - text: 女的觉得那件衬衫怎么样？
      translation: What does the woman think of the shirt?
      answer: 有点儿短
      distractors: [颜色难看, 太贵了]
      explanation: She says 有点儿短. She thinks 颜色不错, so 颜色难看 is wrong.

- id: drill-l2-13
  type: L2
  audio:
    - 女：电梯怎么还不来？
    - 男：别等了，就三层，咱们走楼梯上去吧。
  translation: |-
    Woman: Why isn't the elevator coming?
    Man: Let's not wait. It's only three floors. Let's take the stairs.
  questions:
    - text: 男的想怎么做？
      translation: What does the man want to do?
      answer: 从楼梯走上去
      distractors: [再等一会儿, 换一个电梯]
      explanation: 走楼梯上去 means to walk up. 别等了 rules out 再等一会儿.

- id: drill-l2-14
  type: L2
  audio:
    - 男：照片上这个短头发的是你妹妹吗？
    - 女：哪儿啊，那是十年前的我。
  translation: |-
    Man: Is the one with short hair in this photo your younger sister?
    Woman: No way, that's me ten years ago.
  questions:
    - text: 照片上的人是谁？
      translation: Who is the person in the photo?
      answer: 女的自己
      distractors: [女的的妹妹, 女的的女儿]
      explanation: She says 那是十年前的我. 哪儿啊 rejects his guess, 妹妹.

- id: drill-l2-15
  type: L2
  audio:
    - 女：你的数学成绩提高得{de}真快！
    - 男：都是因为有你帮我复习。
  translation: |-
    Woman: Your math grades have improved so fast!
    Man: That's all because you helped me review.
  questions:
    - text: 关于男的，可以知道什么？
      translation: What do we learn about the man?
      answer: 成绩变好了
      distractors: [不喜欢数学, 常帮别人复习]
      explanation: 成绩提高 means that his grades got better. She helped him, so 常帮别人复习 is the wrong way round.

- id: drill-l2-16
  type: L2
  audio:
    - 男：欢迎，请问你们几位？
    - 女：三位，还有一个朋友马上到。
    - 男：这边请，这是菜单。
    - 女：谢谢，我们等他来了再点{2}，先来点儿茶吧。
  translation: |-
    Man: Welcome. How many of you are there?
    Woman: Three. One friend will be here soon.
    Man: This way, please. Here's the menu.
    Woman: Thanks. We'll order when he arrives. Some tea first, please.
  questions:
    - text: 女的打算什么时候点菜？
      translation: When does the woman plan to order?
      answer: 朋友到了以后
      distractors: ["现在马上点{2}", 喝完啤酒以后]
      explanation: She says 等他来了再点. For now she wants only tea, so 现在马上点 is wrong.

- id: drill-l2-17
  type: L2
  audio:
    - 女：经理，我明天想请一天假。
    - 男：怎么了？身体不舒服吗？
    - 女：不是，我妈妈明天出院，我要去接她。
    - 男：好，你去吧，工作的事别担心。
  translation: |-
    Woman: Manager, I'd like to take tomorrow off.
    Man: What's wrong? Are you unwell?
    Woman: No, my mother leaves the hospital tomorrow and I need to pick her up.
    Man: OK, go ahead. Don't worry about work.
  questions:
    - text: 女的为什么请假？
      translation: Why is the woman taking time off?
      answer: 去接妈妈
      distractors: [自己要住院, 去外地开会]
      explanation: She says 我要去接她. It is her mother who has been in the hospital, so 自己要住院 is wrong.

- id: drill-l2-18
  type: L2
  audio:
    - 男：你来北京多久了？习惯了吗？
    - 女：快一年了，别的都好，就是冬天太冷。
    - 男：你们那儿冬天不冷吗？
    - 女：一点儿也不冷，我以前都没见过{guo}雪。
  translation: |-
    Man: How long have you been in Beijing? Are you used to it?
    Woman: Almost a year. Everything is fine except that the winter is too cold.
    Man: Aren't the winters cold where you're from?
    Woman: Not at all. I had never even seen snow before.
  questions:
    - text: 女的对什么还不习惯？
      translation: What is the woman still not used to?
      answer: 冬天的天气
      distractors: [北京的饭菜, 公司的工作]
      explanation: She says 就是冬天太冷. 别的都好 covers everything else, including 饭菜.

- id: drill-l2-19
  type: L2
  audio:
    - 女：作业写完了吗？怎么又在玩游戏？
    - 男：早就写完了。
    - 女：那把你的房间打扫一下，一会儿阿姨要来做客。
    - 男：好，我马上就去。
  translation: |-
    Woman: Have you finished your homework? Why are you playing games again?
    Man: I finished ages ago.
    Woman: Then clean your room. Your aunt is coming to visit soon.
    Man: OK, right away.
  questions:
    - text: 女的让男的做什么？
      translation: What does the woman tell the boy to do?
      answer: 打扫房间
      distractors: [快写作业, 去接阿姨]
      explanation: She says 把你的房间打扫一下. His 作业 is already done.

- id: drill-l2-20
  type: L2
  audio:
    - 男：请问，去动物园是从这儿一直走吗？
    - 女：对，到第二个路口再向东走。
    - 男：走过去大概要多久？
    - 女：不远，一刻钟就到了。
  translation: |-
    Man: Excuse me, is the zoo straight ahead from here?
    Woman: Yes, then turn east at the second intersection.
    Man: About how long does it take on foot?
    Woman: It's not far, a quarter of an hour.
  questions:
    - text: 走到动物园要多长{cháng}时间？
      translation: How long does it take to walk to the zoo?
      answer: 15分钟
      distractors: [30分钟, 45分钟]
      explanation: 一刻钟 is a quarter of an hour. 30分钟 would be 半个小时.
