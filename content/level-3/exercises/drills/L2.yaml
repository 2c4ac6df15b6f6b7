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

- id: umbrella-in-office
  type: L2
  audio:
    - 女：下雨了，你不是带伞了吗？
    - 男：我把它忘在办公室了，用你的吧。
  translation: |-
    Woman: It's raining. Didn't you bring an umbrella?
    Man: I left it at the office. Let's use yours.
  questions:
    - text: 男的的伞在哪儿？
      translation: Where is the man's umbrella?
      answer: 在他的办公室里
      distractors: [在女的那儿, 在他的包里]
      explanation: He says 忘在办公室了. The one 女的那儿 is her own.

- id: heavy-suitcase-books
  type: L2
  audio:
    - 男：你这个箱子里都是衣服吗？
    - 女：衣服没几件，主要是给学生买的词典。
  translation: |-
    Man: Is this suitcase all clothes?
    Woman: There are only a few. It's mostly dictionaries for my students.
  questions:
    - text: 箱子里什么最多？
      translation: What is there most of in the suitcase?
      answer: 词典
      distractors: [衣服, 学生的作业]
      explanation: 主要是 introduces the 词典. Of 衣服 there are 没几件, only a few.

- id: almost-did-not-recognize
  type: L2
  audio:
    - 女：好久不见，我几乎不认识你了。
    - 男：是吗？我就是头发短了一点儿。
  translation: |-
    Woman: Long time no see. I hardly recognized you.
    Man: Really? My hair is just a bit shorter.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 男的变化很大
      distractors: [不想认识男的, '男的头发太长{cháng}']
      explanation: '几乎不认识你了 means that he looks very different. It does not mean 不想认识男的: they are old acquaintances.'

- id: wrong-floor-meeting
  type: L2
  audio:
    - 男：会议室里怎么一个人也没有？
    - 女：今天换到五层了，你没看邮件吗？
  translation: |-
    Man: Why is there nobody in the meeting room?
    Woman: It's on the fifth floor today. Didn't you read the email?
  questions:
    - text: 关于会议，可以知道什么？
      translation: What do we learn about the meeting?
      answer: 换了一个地点
      distractors: [换了时间, 已经结束了]
      explanation: 换到五层 is a change of place. The empty room does not mean that it 已经结束了.

- id: missing-fish-dish
  type: L2
  audio:
    - 女：先生，您的菜已经上完了。
    - 男：等一下，我们还点了一条鱼呢。
  translation: |-
    Woman: Sir, that's all of your dishes.
    Man: Wait, we also ordered a fish.
  questions:
    - text: 女的最可能是做什么的？
      translation: What is the woman's job, most likely?
      answer: 服务员
      distractors: [司机, 卖鱼的]
      explanation: 您的菜已经上完了 is what a server says. The 鱼 is a dish they ordered, so she is not 卖鱼的.

- id: delayed-train-hour
  type: L2
  audio:
    - 男：你不是六点就能到吗？
    - 女：火车晚点了一个小时，你们先吃吧。
  translation: |-
    Man: Weren't you going to be here by six?
    Woman: The train is an hour late. Go ahead and eat.
  questions:
    - text: 女的大概几点能到？
      translation: About when will the woman arrive?
      answer: '7:00'
      distractors: ['6:00', '5:00']
      explanation: 晚点了一个小时 adds an hour to six. 6:00 was the original plan.

- id: apples-from-neighbor
  type: L2
  audio:
    - 女：这些苹果真新鲜，在哪儿买的？
    - 男：邻居送的，是他家树上长{zhǎng}的。
  translation: |-
    Woman: These apples are so fresh. Where did you buy them?
    Man: A neighbor gave them to me. They grew on his tree.
  questions:
    - text: 苹果是怎么来的？
      translation: Where did the apples come from?
      answer: 别人送的
      distractors: [在超市买的, 自己家树上的]
      explanation: He says 邻居送的. The tree is the neighbor's, so they are not 自己家树上的.

- id: afraid-of-forgetting-lines
  type: L2
  audio:
    - 男：明天的表演你准备好了吗？
    - 女：练了好多遍了，可我还是怕忘词。
  translation: |-
    Man: Are you ready for tomorrow's performance?
    Woman: I've practiced many times, but I'm still afraid of forgetting the words.
  questions:
    - text: 女的现在怎么样？
      translation: How does the woman feel?
      answer: 有些担心
      distractors: [非常放心, 还没开始练习]
      explanation: 还是怕忘词 shows that she is worried. 还没开始练习 contradicts 练了好多遍了.

- id: paying-by-card
  type: L2
  audio:
    - 女：一共两百八，您刷卡还是用手机？
    - 男：手机没电了，用信用卡吧。
  translation: |-
    Woman: That's 280 altogether. Card or phone?
    Man: My phone is dead, so I'll use a credit card.
  questions:
    - text: 男的为什么用信用卡？
      translation: Why does the man use a credit card?
      answer: 他的手机不能用了
      distractors: [没带手机, 刷卡比较便宜]
      explanation: 手机没电了 means that he cannot use it. He has it with him, so 没带手机 is wrong.

- id: tennis-court-taken
  type: L2
  audio:
    - 男：球场上都是人，打不了网球了。
    - 女：那去体育馆游泳吧，明天再打。
  translation: |-
    Man: The courts are full. We can't play tennis.
    Woman: Then let's swim at the gym and play tomorrow.
  questions:
    - text: 女的今天想做什么？
      translation: What does the woman want to do today?
      answer: 去体育馆游泳
      distractors: [打网球, 看网球比赛]
      explanation: She suggests 去体育馆游泳. 打网球 is put off until 明天.

- id: hotel-room-noisy
  type: L2
  audio:
    - 女：你好，我想换一个房间。
    - 男：请问，您的房间有什么问题吗？
    - 女：很干净，就是离马路太近，晚上睡不好。
    - 男：对不起，我马上给您换到后面去。
  translation: |-
    Woman: Hello, I'd like to change rooms.
    Man: May I ask what is wrong with yours?
    Woman: It's clean, but so close to the road that I can't sleep.
    Man: I'm sorry. I'll move you to the back right away.
  questions:
    - text: 女的为什么要换房间？
      translation: Why does she want to change rooms?
      answer: 不安静
      distractors: [不干净, 离电梯太远]
      explanation: 离马路太近，晚上睡不好 means that it is noisy. 不干净 contradicts her 很干净.

- id: lost-child-in-mall
  type: L2
  audio:
    - 男：小朋友，你怎么一个人在这儿哭？
    - 女：我找不到妈妈了，她刚才还在看鞋。
    - 男：别害怕，你记得她的手机号码吗？
    - 女：记得，叔叔，您能帮我打吗？
  translation: |-
    Man: Why are you crying here all alone, little one?
    Woman: I can't find my mom. She was looking at shoes just now.
    Man: Don't be scared. Do you remember her number?
    Woman: Yes. Could you call it for me?
  questions:
    - text: 男的可能会做什么？
      translation: What will the man probably do?
      answer: 给她妈妈打电话
      distractors: [带她去买一双新鞋, 送她回家]
      explanation: She asks 您能帮我打吗 about her mother's number. It was the mother who was looking at 鞋.

- id: study-abroad-next-year
  type: L2
  audio:
    - 女：听说你要去留学了，什么时候走？
    - 男：我以前打算今年秋天就去。
    - 女：怎么，现在不想去了？
    - 男：想去，但是外语还不行，得{děi}再学一年。
  translation: |-
    Woman: I hear you're going to study abroad. When do you leave?
    Man: I had planned to go this fall.
    Woman: What, you don't want to go now?
    Man: I do, but my language skills aren't good enough. I need another year.
  questions:
    - text: 男的可能什么时候去留学？
      translation: When will the man probably go abroad?
      answer: 明年
      distractors: [今年秋天, 这个月]
      explanation: 得再学一年 puts it off to next year. 今年秋天 was his earlier plan.

- id: secondhand-sofa
  type: L2
  audio:
    - 男：这个沙发还{hái}挺新的，你为什么要卖？
    - 女：我下周搬家，新房子太小，放不下。
    - 男：五百块可以吗？我自己来搬。
    - 女：行{xíng}，你周末过来吧。
  translation: |-
    Man: This sofa is still quite new. Why are you selling it?
    Woman: I'm moving next week, and it won't fit in the new place.
    Man: Would five hundred do? I'll move it myself.
    Woman: OK, come over on the weekend.
  questions:
    - text: 女的为什么要卖沙发？
      translation: Why is she selling the sofa?
      answer: 新家没地方放
      distractors: [沙发已经旧了, 她最近需要钱]
      explanation: She says 新房子太小，放不下. 沙发已经旧了 contradicts 还挺新的.

- id: collect-mail-on-holiday
  type: L2
  audio:
    - 女：假期你在家吗？我想请你帮个忙。
    - 男：在，是不是又要我照顾你的猫？
    - 女：猫我带走，你帮我收一下信就行{xíng}。
    - 男：没问题，你放心去玩吧。
  translation: |-
    Woman: Will you be home over the holiday? I need a favor.
    Man: Yes. Do you want me to look after your cat again?
    Woman: I'm taking the cat. Just collect my mail.
    Man: No problem. Go and enjoy yourself.
  questions:
    - text: 女的请男的做什么？
      translation: What does she ask him to do?
      answer: 收信
      distractors: [照顾猫, 打扫房间]
      explanation: She says 帮我收一下信. 照顾猫 is his guess, but she is taking the cat.

- id: old-classmate-principal
  type: L2
  audio:
    - 男：刚才跟你聊天儿的是谁？
    - 女：我初中同学，现在是这个学校的校长{zhǎng}。
    - 男：这么年轻！我还以为他是体育老师呢。
    - 女：他以前是教数学的。
  translation: |-
    Man: Who were you chatting with just now?
    Woman: A classmate from middle school. He's now the principal here.
    Man: So young! I thought he was a PE teacher.
    Woman: He used to teach math.
  questions:
    - text: 那个人现在做什么工作？
      translation: What is that person's job now?
      answer: 校长{zhǎng}
      distractors: [体育老师, 数学老师]
      explanation: She says 现在是这个学校的校长. 体育老师 follows 以为, a mistaken belief, and he taught math 以前.

- id: front-row-eye-check
  type: L2
  audio:
    - 女：你今天怎么坐到最前面来了？
    - 男：坐在后面看不清楚黑板上的字。
    - 女：你应该去医院检查一下眼睛。
    - 男：我妈也这么说，她周六带我去。
  translation: |-
    Woman: Why are you sitting at the very front today?
    Man: I can't read the board from the back.
    Woman: You should have your eyes checked at the hospital.
    Man: My mom says so too. She's taking me on Saturday.
  questions:
    - text: 男的周六要做什么？
      translation: What will the boy do on Saturday?
      answer: 去医院检查眼睛
      distractors: [带妈妈看病, 去学校上课]
      explanation: 周六带我去 refers to 检查一下眼睛. His mother takes him, so 带妈妈看病 is backward.

- id: shirt-color-exchange
  type: L2
  audio:
    - 男：这件衬衫我昨天买的，能换吗？
    - 女：可以，是大小不合适吗？
    - 男：大小正好，但是我妻子不喜欢黄色。
    - 女：那您试试这件蓝的吧。
  translation: |-
    Man: I bought this shirt yesterday. Can I exchange it?
    Woman: Yes. Is it the wrong size?
    Man: The size is just right, but my wife doesn't like yellow.
    Woman: Then try this blue one.
  questions:
    - text: 男的为什么要换衬衫？
      translation: Why does he want to exchange the shirt?
      answer: 对颜色不满意
      distractors: [大小不合适, 想给妻子买一件]
      explanation: His wife 不喜欢黄色, so the color is the problem. 大小不合适 is the clerk's guess.

- id: race-second-place
  type: L2
  audio:
    - 女：运动会上你跑得{de}怎么样？
    - 男：第二名，就比第一名慢了一点儿。
    - 女：已经很好了，去年你才第五。
    - 男：明年我一定要拿第一。
  translation: |-
    Woman: How did you run at the sports meet?
    Man: Second, just a little slower than the winner.
    Woman: That's already good. You were only fifth last year.
    Man: Next year I'm going to come first.
  questions:
    - text: 关于男的，可以知道什么？
      translation: What do we learn about the man?
      answer: 成绩提高了
      distractors: ['今年得{dé}了第一', 明年不参加比赛]
      explanation: He went from 第五 to 第二名. 第一 is his goal for next year, not this year's result.

- id: bread-before-meeting
  type: L2
  audio:
    - 男：都一点了，你还不去吃饭？
    - 女：两点要见客人，我得{děi}先把这些写完。
    - 男：那我给你带碗面条儿回来吧。
    - 女：不用，帮我买个面包就可以。
  translation: |-
    Man: It's already one. Aren't you going to lunch?
    Woman: I'm seeing a client at two and have to finish writing this first.
    Man: Then I'll bring you back some noodles.
    Woman: No need. Just get me some bread.
  questions:
    - text: 女的让男的做什么？
      translation: What does she ask him to do?
      answer: 买面包
      distractors: [带面条儿, 去见客人]
      explanation: She says 帮我买个面包. To 带面条儿 she answers 不用.
