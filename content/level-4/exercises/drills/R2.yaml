- id: parcel-locker-text
  type: R2
  text: 您的快递已放入小区北门的快递箱，请在今晚十点前用密码取出。超过时间，每天将收费一元。如果发现盒子破了，请不要打开，先拍照并联系快递员。
  translation: Your package is in the locker at the north gate of your complex. Please collect it with your code by ten tonight. After that there is a charge of one yuan a day. If the box is damaged, do not open it; take a photo and contact the courier first.
  questions:
    - text: 如果明天才去取快递，就需要：
      translation: "If you don't collect the package until tomorrow, you will have to:"
      answer: 另外付钱
      distractors: [换个密码, 先拍一张照片, 去北门找快递员]
      explanation: 超过时间，每天将收费一元. A photo (先拍一张照片) is needed only for a damaged box.

- id: praise-effort
  type: R2
  text: 表扬孩子也要注意方法。常听到“你真聪明”的孩子，往往不敢做难题，因为怕做错了就不再“聪明”；而常听到“你真努力”的孩子，更愿意去试一试。
  translation: Praising children takes some care. Those who often hear "You're so clever" tend to avoid hard problems, for fear that a mistake will make them no longer "clever," while those who often hear "You worked so hard" are more willing to try.
  questions:
    - text: 根据这段话，表扬孩子时最好：
      translation: "According to the passage, it is best to praise children by:"
      answer: 重视他做事的过程
      distractors: [多说他聪明, 等他做对难题再说, 告诉他题并不难]
      explanation: Praise for 努力, the process, makes children willing to try. 多说他聪明 makes them avoid hard problems.

- id: yellow-river-color
  type: R2
  text: 黄河是中国第二长{cháng}的河。它刚流出来的时候，水其实是很干净的。只是到了中间一段，大量的黄土随着雨进入河里，河水才变成了黄色，它的名字就是这么来的。
  translation: The Yellow River is China's second-longest river. Near its source the water is actually clear. Only in its middle reaches does rain wash in large amounts of yellow soil and turn it yellow, which is where its name comes from.
  questions:
    - text: 关于黄河，可以知道：
      translation: What do we learn about the Yellow River?
      answer: 并不是每一段都是黄的
      distractors: [刚流出来时黄土最多, 颜色和工厂污染有关, 中间一段水最干净]
      explanation: It is 很干净 at first and turns yellow later. The color comes from 黄土, not from factories (颜色和工厂污染有关).

- id: tall-girl-volleyball
  type: R2
  text: 小红从小就比同学高一头，她以前为{wèi}这个很烦恼，走路都不愿意抬头。直到体育老师把她选进了排球|队，她才发现，原来自己最不喜欢的地方，也可以变成优点。
  translation: Xiao Hong was always a head taller than her classmates. It used to upset her so much that she walked with her head down. Only when the PE teacher picked her for the volleyball team did she find that what she liked least about herself could be a strength.
  questions:
    - text: 小红以前因为什么而烦恼？
      translation: What used to upset Xiao Hong?
      answer: 自己的身高
      distractors: ["排球打得{de}不好", 没被选进球队, 走路的样子难看]
      explanation: 为这个很烦恼 refers to 比同学高一头. She was picked for the team, so 没被选进球队 is wrong.

- id: restaurant-review
  type: R2
  text: 这家店我是看了网上的介绍才来的。菜的味道确实不错，价格也能接受，可是我们排了一个小时的队，坐下后又等了四十分钟才上菜。如果你很饿或者赶时间，还是去别的地方吧。
  translation: I came to this restaurant after reading about it online. The food really is good and the prices are acceptable, but we stood in line for an hour and then waited forty minutes more to be served. If you are hungry or in a hurry, go somewhere else.
  questions:
    - text: “我”对这家店不满意的是：
      translation: "What the writer dislikes about the restaurant is that:"
      answer: 等得{de}太久
      distractors: [味道不如网上说的, 价格太高, 服务员不热情]
      explanation: The complaint is an hour in line plus forty minutes. 价格也能接受 rules out 价格太高.

- id: mirror-in-elevator
  type: R2
  text: 很多人以为电梯里的镜子是让大家整理衣服的。其实它还有一个重要作用：坐轮椅的人进了电梯以后很难改变方向，有了镜子，他们就能看见后面的情况，可以安全地{de}出去。
  translation: Many people think that elevator mirrors are for straightening your clothes. They also have another important use. Wheelchair users can hardly turn around in an elevator, and with a mirror they can see behind them and back out safely.
  questions:
    - text: 这段话主要介绍电梯里的镜子：
      translation: "The passage mainly explains that elevator mirrors:"
      answer: 能帮助无法走路的人
      distractors: [应该挂在哪儿, 最适合整理衣服, 让电梯看起来更大]
      explanation: They let 坐轮椅的人 leave safely. Making the space look bigger (让电梯看起来更大) is never mentioned.

- id: old-friend-silence
  type: R2
  text: 真正的朋友不一定天天联系。我和大学时的好朋友住在不同的城市，有时半年也不打一次电话。可是去年我父亲住院，她听说后，第二天就出现在了我的面前。
  translation: Real friends need not be in touch every day. My best friend from college lives in another city, and sometimes we go six months without a call. But when my father was in the hospital last year, she was at my side the day after she heard.
  questions:
    - text: “我”的好朋友：
      translation: "The writer's best friend:"
      answer: 在“我”需要时赶来了
      distractors: [半年来看“我”一次, 去年生病住院了, 搬到了“我”的城市]
      explanation: She 第二天就出现在了我的面前. The patient was the writer's father, so 去年生病住院了 is wrong.

- id: sea-salt-water
  type: R2
  text: 地球上大约百分之七十的地方都是海洋，看起来水多得{de}用不完。然而海水又咸又苦，不能直接喝，真正能被人们方便使用的水还不到全部的百分之一。所以，节约用水和每个人都有关系。
  translation: About seventy percent of the Earth is ocean, and there seems to be more water than we could ever use. But seawater is salty and bitter and can't be drunk as it is, and less than one percent of all water is readily usable. So saving water concerns everyone.
  questions:
    - text: 这段话想告诉我们：
      translation: "The passage wants to tell us that:"
      answer: 能用的水很少
      distractors: [海水可以直接喝, 海洋正在变小, 地球上的水用不完]
      explanation: Usable water is 不到全部的百分之一. 地球上的水用不完 is only how it looks (看起来).

- id: first-month-salary
  type: R2
  text: 拿到第一个月的工资那天，我在商场逛了一下午，看了好几件早就想买的衣服，最后却给母亲买了一双皮鞋。她嘴上说我乱花钱，第二天却穿着它去了所有的亲戚家。
  translation: The day I got my first paycheck, I spent all afternoon at the mall looking at clothes I had long wanted, but in the end I bought my mother a pair of leather shoes. She said I was wasting money, yet the next day she wore them to visit every one of our relatives.
  questions:
    - text: 收到礼物后，母亲：
      translation: "After getting the present, the mother:"
      answer: 心里很高兴
      distractors: [真的生气了, 让“我”给自己买衣服, 一直没有穿那双鞋]
      explanation: Wearing them to 所有的亲戚家 shows pride. She complained only 嘴上, so 真的生气了 is wrong.

- id: library-seat-rule
  type: R2
  text: 为了让更多同学有地方自习，从下周起，离开图书馆座位超过三十分钟的，桌上的东西将被收到一楼服务台，座位由其他同学使用。午餐和晚餐时间可以离开一个小时。
  translation: So that more students have a place to study, from next week anyone away from a library seat for over thirty minutes will have their things moved to the first-floor desk and the seat given to someone else. At lunch and dinner you may be away for an hour.
  questions:
    - text: 这个规定是为了解决什么问题？
      translation: What problem is this rule meant to solve?
      answer: 有的座位没人坐却不能用
      distractors: [有人在图书馆吃饭, 桌上的东西经常被人拿错, 服务台放不下同学的东西]
      explanation: It frees seats left for 超过三十分钟. Mealtimes only extend the limit; 有人在图书馆吃饭 is not the issue.

- id: opera-face-colors
  type: R2
  text: 第一次看京剧的人，常常对演员脸上的颜色很感兴趣。其实，不同的颜色表示不同的性格，比如红脸的一般是勇敢、讲感情的好人，大白脸的往往是坏人。懂了这些，演员一上场{shàngchǎng}你就能猜个差不多。
  translation: "People seeing Peking opera for the first time are often curious about the colors on the actors' faces. Different colors stand for different characters: a red face is usually a brave, loyal good person, and an all-white face is often a villain. Knowing this, you can make a fair guess as soon as an actor appears."
  questions:
    - text: 京剧演员脸上的颜色能告诉观众：
      translation: "The color on a Peking opera actor's face tells the audience:"
      answer: 他演的是什么样的人
      distractors: [他今天心情怎么样, '他什么时候上场{shàngchǎng}', 演员自己是什么性格]
      explanation: 不同的颜色表示不同的性格. It shows the role's character, not the actor's mood (他今天心情怎么样).

- id: cheap-umbrella
  type: R2
  text: 我以前买东西只{zhǐ}看价钱，十块钱的伞一年要坏四五把。后来花八十块买了一把质量好的，用了三年还跟新的一样。算一算才知道，便宜的东西不一定真的省钱。
  translation: I used to shop on price alone, and went through four or five ten-yuan umbrellas a year. Then I paid eighty for a good one, and after three years it is still like new. Doing the math showed me that cheap things don't always save money.
  questions:
    - text: “我”现在认为买东西：
      translation: "The writer now thinks that when shopping:"
      answer: 要考虑能用多久
      distractors: [价钱低就是省钱, 应该一次买四五个, 一定要选最贵的]
      explanation: The good umbrella 用了三年, so durability counts. 不一定真的省钱 does not go as far as 一定要选最贵的.

- id: review-before-forgetting
  type: R2
  text: 研究发现，刚学过{guo}的东西在第一天忘得{de}最快，以后会越来越慢。因此，别等到考试前一晚才打开课本，最好当天就花十分钟看一遍，这样花的时间少，效果却好得{de}多。
  translation: Research shows that we forget new material fastest on the first day and more slowly after that. So don't wait until the night before the exam to open your textbook. Spend ten minutes going over it the same day; it takes less time and works far better.
  questions:
    - text: 这段话建议学生：
      translation: "The passage advises students to:"
      answer: 及时复习
      distractors: [提前预习, 考前一晚集中看书, 等忘了以后再学]
      explanation: 当天就花十分钟看一遍 is prompt review. It comes after learning, so it is not 提前预习.

- id: moving-to-suburbs
  type: R2
  text: 我们家去年从市区搬到了郊区。虽然我上班要多花半个小时，买东西也没以前方便，但是房子大了一倍，孩子有了自己的房间，每天早晨还能听见鸟叫。我一点儿也不后悔。
  translation: Last year my family moved from downtown to the suburbs. My commute is half an hour longer and shopping is less convenient, but our home is twice the size, our child has a room of his own, and we hear birds every morning. I have no regrets at all.
  questions:
    - text: 对于搬家，“我”觉得：
      translation: "The writer feels that the move:"
      answer: 好处比坏处多
      distractors: [有点儿后悔, 让上班更方便了, 房子还不够大]
      explanation: After weighing both sides, the writer says 一点儿也不后悔. 上班要多花半个小时 rules out 让上班更方便了.

- id: reply-received
  type: R2
  text: 在工作中，收到别人的消息，即使暂时解决不了，也最好先回一句“收到，下午给你回复”。这句话只{zhǐ}需要几秒钟，却能让对方知道事情有人在管，不用一直着急地{de}等。
  translation: At work, when you get a message that you can't deal with yet, it is best to reply first with "Got it, I'll get back to you this afternoon." It takes only seconds but tells the other person that someone is on it, so they need not wait anxiously.
  questions:
    - text: 先回一句“收到”，可以：
      translation: "Replying \"Got it\" first can:"
      answer: 让别人放心
      distractors: [马上解决问题, 让对方不再需要回复, 把事情交给别人管]
      explanation: The other person 不用一直着急地等. The problem is 暂时解决不了, so 马上解决问题 is wrong.

- id: tiger-swimming
  type: R2
  text: 老虎和猫虽然是“亲戚”，习惯却很不一样。多数猫都讨厌水，老虎却是游泳高手，一次能游好几公里。天气热的时候，它们常常在河里一待{dāi}就是几个小时，用这种办法给自己降温。
  translation: Tigers and cats are "relatives," but their habits differ. Most cats hate water, while tigers are expert swimmers that can cover several kilometers at a time. In hot weather they often stay in a river for hours to cool down.
  questions:
    - text: 天热时老虎待{dāi}在河里，是为了：
      translation: "Tigers stay in rivers in hot weather in order to:"
      answer: 凉快一些
      distractors: [找鱼吃, 练习游泳, 不被别的动物发现]
      explanation: 给自己降温 means cooling off. They are already good swimmers, so 练习游泳 is not the purpose.

- id: community-canteen
  type: R2
  text: 最近，不少小区里开起了专门为{wèi}老人服务的食堂。这里的菜少油少盐，一顿饭只{zhǐ}|要十来块钱，出门不方便的老人还可以让人送到家里。七十八岁的李奶奶几乎天天都来，她说：“自己做饭不是不行，可一个人吃没意思。在这儿有人陪着说话，饭都能多吃半碗。”
  translation: Many housing complexes have recently opened canteens just for the elderly. The dishes are low in oil and salt, a meal costs about ten yuan, and those who find it hard to go out can have it delivered. Grandma Li, seventy-eight, comes almost daily. "It's not that I can't cook," she says, "but eating alone is no fun. Here there are people to talk to, and I even eat half a bowl more."
  questions:
    - text: 关于这种食堂，可以知道：
      translation: What do we learn about these canteens?
      answer: 提供上门服务
      distractors: [吃饭不|要钱, 只让老人在店里吃, 菜比家里做的咸]
      explanation: Meals can be 送到家里. A meal costs 十来块钱, so 吃饭不要钱 is wrong.
    - text: 李奶奶常来食堂，主要是因为：
      translation: "Grandma Li comes mainly because:"
      answer: 可以和人聊天儿
      distractors: [自己不会做饭, 想少花点儿钱, 出门不太方便]
      explanation: She values 有人陪着说话. 自己做饭不是不行 rules out 自己不会做饭.

- id: two-job-offers
  type: R2
  text: 毕业时，有两家公司愿意要我：一家很有名，工资高，但每天只{zhǐ}做同样的事；另一家只有十几个人，什么都得{děi}自己干{gàn}。父母希望我去大公司，我却选了小的。那三年确实辛苦，可从做计划到见顾客，我全学|会了。现在能管理好自己的公司，正是因为那段经历。
  translation: When I graduated, two companies wanted me. One was famous and paid well, but the work was the same every day; the other had only a dozen people, and you had to do everything yourself. My parents hoped I would join the big one, but I chose the small one. Those three years were hard, but I learned everything from planning to meeting customers. That experience is why I can run my own company well now.
  questions:
    - text: 那家小公司：
      translation: "The small company:"
      answer: 能让人学到很多
      distractors: [工资更高, 每天的工作都一样, 是父母希望“我”去的]
      explanation: The writer 全学会了 there. Higher pay (工资更高) belonged to the famous company.
    - text: “我”现在：
      translation: "The writer now:"
      answer: 自己开了公司
      distractors: [在管理那家大公司, 后悔没听父母的|话, 还在那家小公司打工]
      explanation: The text says 管理好自己的公司. The writer credits that experience, so 后悔没听父母的话 is wrong.

- id: chopsticks-manners
  type: R2
  text: 中国人用筷子已经有三千多年的历史了，用的时候有不少要注意的地方。比如，不能用筷子指着别人，也不能用它敲碗；和年龄大的人一起吃饭，要等他们先动筷子。近些年，很多餐厅还在桌上多放一双“公筷”，专门用来把菜从盘子里取到自己碗里，这样更卫生。
  translation: Chinese people have used chopsticks for over three thousand years, and there is plenty to keep in mind when using them. You must not point them at people or tap your bowl with them, and when eating with elders you wait for them to start. In recent years many restaurants also put out a pair of "serving chopsticks," used only to move food from the dish to your own bowl, which is more hygienic.
  questions:
    - text: 根据这段话，和老人一起吃饭时应该：
      translation: "According to the passage, when eating with elders you should:"
      answer: 让他们先开始吃
      distractors: [先帮他们取菜, 给他们多放一双筷子, 用筷子指给他们看菜]
      explanation: 要等他们先动筷子 means letting them start. 取菜 comes up only with the serving chopsticks, so 先帮他们取菜 is not the rule given.
    - text: 使用“公筷”主要是为了：
      translation: "Serving chopsticks are used mainly to:"
      answer: 吃得{de}更干净
      distractors: [表示尊重老人, 减少浪费, 方便拿远处的菜]
      explanation: 更卫生 means cleaner. Waste (减少浪费) is not mentioned.

- id: plants-in-space
  type: R2
  text: 在太空里能种{zhòng}菜吗？答案是能。那里没有白天和夜晚的正常变化，研究人员就用特别的灯给植物提供光，并严格管理水和温度。现在，中国的航天员已经吃上了自己种{zhòng}的西红柿。这些植物不仅能丰富他们的三餐，还能让远离地球的人看到一点儿绿色，心情变得{de}更好。
  translation: Can vegetables be grown in space? Yes. There is no normal day and night there, so researchers light the plants with special lamps and strictly control water and temperature. Chinese astronauts have now eaten tomatoes that they grew themselves. The plants not only add variety to their meals but also give people far from Earth a bit of green to look at, which lifts their mood.
  questions:
    - text: 在太空里，植物需要的光来自：
      translation: "In space, the light that the plants need comes from:"
      answer: 专门的灯
      distractors: [白天的太阳, 地球, 窗外的月亮]
      explanation: Researchers use 特别的灯. 地球 is mentioned only as what the crew are far from.
    - text: 除了可以吃，这些植物还能：
      translation: "Besides being food, the plants can:"
      answer: 使人感到愉快
      distractors: [降低房间的温度, 让人知道是白天还是夜晚, 提供干净的水]
      explanation: They make 心情变得更好. Temperature is controlled for the plants, not by them (降低房间的温度).

- id: mothers-wrong-size-sweater
  type: R2
  text: 去年冬天，我收到母亲寄来的一件毛衣。颜色是我喜欢的，可是小了一{yí}号，穿着很不舒服。我怕她难过，就在电话里说大小正合适，然后把它放进了箱子。没想到一个月后，她又寄来两件，都和第一件一样大。过年回家，我只好穿着其中一件进了门。母亲看了半天，什么也没问。第二天早上，我发现床边放着一件大一号的新毛衣，上面还有张纸条：“以后不合适就告诉我。你说真话，我才知道怎么对你|好。”从那以后，我再也不用“都挺好”来回答她的每个问题了。
  translation: "Last winter my mother sent me a sweater. I liked the color, but it was a size too small and uncomfortable. Not wanting to upset her, I said on the phone that it fit perfectly, then put it in a trunk. A month later she unexpectedly sent two more, both the same size as the first. When I went home for New Year, I had no choice but to walk in wearing one of them. She looked for a long time and asked nothing. The next morning I found a new sweater, one size larger, by my bed, with a note: \"From now on, tell me if it doesn't fit. Only if you tell the truth will I know how to be good to you.\" Since then I have stopped answering her every question with \"Everything's fine.\""
  questions:
    - text: 母亲后来寄的两件毛衣：
      translation: "The two sweaters that the mother sent later:"
      answer: 仍然不够大
      distractors: [比第一件大一号, 颜色不太好看, 是“我”向她要的]
      explanation: They were 和第一件一样大, and the first was too small. 比第一件大一号 describes the one left by the bed.
    - text: 母亲是怎么知道毛衣不合适的？
      translation: How did the mother learn that the sweaters did not fit?
      answer: 自己看出来的
      distractors: [在电话里听说的, 打开箱子发现的, 问了“我”才知道的]
      explanation: She 看了半天 when the writer wore one home. 什么也没问 rules out 问了“我”才知道的.
    - text: 这件事以后，“我”：
      translation: "After this, the writer:"
      answer: 愿意对母亲说真实情况
      distractors: [不再让母亲给自己买衣服, 常给母亲留纸条, 总说自己一切都好]
      explanation: The writer 再也不用“都挺好” as an answer to everything, the opposite of 总说自己一切都好.

- id: week-without-phone
  type: R2
  text: 上个月，我们班做了一个活动：一个星期不用手机。第一天，我总是想去包里找手机，好像丢了什么东西。最麻烦的是买东西，我已经很久不带现金了，只好向同学借。可是从第三天起，情况有了变化。吃饭时没有手机可看，大家就开始聊天儿，我这才知道，坐在我旁边两年的同学竟然会修钢琴。那个星期，我还读完了一本放了半年的小说。活动结束后，我当然又用起了手机，生活确实离不开它。不过现在和别人吃饭时，我会把它放进包里。
  translation: "Last month our class tried a week without phones. On the first day I kept wanting to look in my bag for my phone as if I had lost something. Shopping was the biggest nuisance: I hadn't carried cash in ages and had to borrow from classmates. But from the third day things changed. With no phones to look at during meals, we started chatting, and only then did I learn that the classmate who had sat beside me for two years could repair pianos. That week I also finished a novel that had lain around for six months. Afterward I went back to my phone, of course; life really does depend on it. But now when I eat with others, I put it in my bag."
  questions:
    - text: 不用手机，“我”觉得最不方便的是：
      translation: "Without a phone, the writer found it hardest to:"
      answer: 付钱
      distractors: [吃饭时没事做, 联系同学, 找到想看的小说]
      explanation: 最麻烦的是买东西, for lack of cash. The novel was already at hand, so 找到想看的小说 is wrong.
    - text: 那个星期，“我”：
      translation: "That week the writer:"
      answer: 更了解同学了
      distractors: [学|会了修钢琴, 每天都带着现金, 向同学借了本小说]
      explanation: Chatting revealed a classmate's skill. It is the classmate who repairs pianos, not the writer (学会了修钢琴).
    - text: 活动结束后，“我”有什么变化？
      translation: How did the writer change afterward?
      answer: 和人吃饭时不看手机了
      distractors: [再也不用手机了, 买东西改用现金了, 出门不带手机了]
      explanation: At meals 我会把它放进包里. 又用起了手机 rules out 再也不用手机了.
