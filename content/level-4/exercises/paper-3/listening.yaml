- id: homemade-cake
  type: L1
  audio:
    - 女：这个蛋糕真|是你自己做的？比店里卖的还好吃。
    - 男：我跟着网上的视频学的，失败了三次才做成这样。
  translation: |-
    Woman: Did you really make this cake yourself? It's better than the ones in stores.
    Man: I learned from an online video, and I failed three times before it came out like this.
  questions:
    - text: 关于那个蛋糕，可以知道什么？
      translation: What do we learn about the cake?
      answer: 是男的做的
      distractors: [是从网上订的, 比店里的差一点儿, 一次就做成功了]
      explanation: He learned from a video and made it. 失败了三次 rules out 一次就做成功了.

- id: no-parking-here
  type: L1
  audio:
    - 男：女士，这里是学校门口，禁止停车，请您马上开走。
    - 女：不好意思，我没看见牌子，请问附近哪儿有车位？
  translation: |-
    Man: Ma'am, this is a school entrance and parking is prohibited. Please move your car right away.
    Woman: Sorry, I didn't see the sign. Where can I find a space nearby?
  questions:
    - text: 女的做错了什么？
      translation: What did the woman do wrong?
      answer: 车停得{de}不是地方
      distractors: [把牌子弄坏了, 用了别人的车位, 没交停车费]
      explanation: She parked where it is 禁止停车. No fee is involved, so 没交停车费 is wrong.

- id: wrong-about-friend
  type: L1
  audio:
    - 女：我还以为小李故意不回我消息，原来他住院了。
    - 男：我早就说他不是那种人，你快去看看他吧。
  translation: |-
    Woman: I thought Xiao Li was ignoring my messages on purpose, but it turns out he's in the hospital.
    Man: I told you he isn't like that. Go and see him.
  questions:
    - text: 关于女的，可以知道什么？
      translation: What do we learn about the woman?
      answer: 误会了小李
      distractors: [最近住院了, 故意没回消息, "刚去看过{guo}小李"]
      explanation: 以为……原来…… shows that she misjudged him. It is Xiao Li who is in the hospital, not she (最近住院了).

- id: luggage-overweight
  type: L1
  audio:
    - 男：您的箱子二十六公斤，超过规定三公斤，需要另外交费。
    - 女：那我把这几本书拿出来，放在背包里吧。
  translation: |-
    Man: Your suitcase is twenty-six kilos, three over the limit, so there is an extra charge.
    Woman: Then I'll take these books out and put them in my backpack.
  questions:
    - text: 女的打算怎么做？
      translation: What does the woman plan to do?
      answer: 让箱子变轻一些
      distractors: [多交一些钱, 把书扔掉, 把背包放进箱子]
      explanation: 把这几本书拿出来 lightens the case. The books go in her backpack, so 把书扔掉 is wrong.

- id: short-haircut
  type: L1
  audio:
    - 女：你怎么把头发弄得{de}这么短？我都快不认识你了。
    - 男：我只{zhǐ}说稍微短一点儿，谁知道一抬头就变成这样了。
  translation: |-
    Woman: Why did you get your hair cut so short? I hardly recognized you.
    Man: I only asked for a slight trim. Next thing I knew, I looked up and it was like this.
  questions:
    - text: 男的对这次理发是什么态度？
      translation: How does the man feel about the haircut?
      answer: 不太满意
      distractors: [觉得正合适, 没想到这么好看, 认为还不够短]
      explanation: He asked for 稍微短一点儿 and 谁知道 shows an unwelcome surprise. It is too short, the opposite of 认为还不够短.

- id: saving-the-bonus
  type: L1
  audio:
    - 男：听说你们部门今年的奖金不少，想好怎么花了吗？
    - 女：先存着，我想明年买房子，现在还差得{de}远呢。
  translation: |-
    Man: I hear your department got a good bonus this year. Have you decided how to spend it?
    Woman: I'll save it for now. I want to buy a home next year, and I'm still a long way short.
  questions:
    - text: 女的打算怎么用这些奖金？
      translation: What will the woman do with the bonus?
      answer: 暂时不花{1}
      distractors: [马上买房, 先交明年的房租, 去远一点儿的地方玩]
      explanation: 先存着 means not spending it yet. The home is for 明年, so 马上买房 is wrong.

- id: piano-upstairs
  type: L1
  audio:
    - 女：楼上又开始弹琴了，都十一点了，还让不让人睡觉？
    - 男：他们刚搬来，也许不知道，我上去提醒一下。
  translation: |-
    Woman: They're playing the piano upstairs again. It's eleven o'clock! How is anyone supposed to sleep?
    Man: They've just moved in and may not realize. I'll go up and have a word.
  questions:
    - text: 男的要去做什么？
      translation: What is the man going to do?
      answer: 找邻居谈谈
      distractors: [欢迎新邻居, 请房东去说说, 提醒女的早点儿睡]
      explanation: 我上去提醒一下 means speaking to the people upstairs. It is they who get the reminder, not the woman (提醒女的早点儿睡).

- id: hotel-room-change
  type: L1
  audio:
    - 男：你好，我是八零六的客人，房间里烟味太重了。
    - 女：非常抱歉，给您换到十楼可以吗？
    - 男：价格一样吗？
    - 女：那间大一些，但不会多收您的钱，我这就把房卡送上去。
  translation: |-
    Man: Hello, I'm the guest in 806. The room smells strongly of smoke.
    Woman: I'm very sorry. May I move you to the tenth floor?
    Man: Is the price the same?
    Woman: That room is larger, but we won't charge you more. I'll bring the key card up now.
  questions:
    - text: 关于新房间，可以知道什么？
      translation: What do we learn about the new room?
      answer: 费用不变
      distractors: [在八楼, 比原来的小, 要下楼取房卡]
      explanation: 不会多收您的钱 means the same price. It is 大一些, so 比原来的小 is wrong.

- id: volleyball-substitute
  type: L1
  audio:
    - 女：明天的排球比赛，你能来参加吗？
    - 男：你们的人不是够了吗？
    - 女：小张昨天胳膊受伤了，大夫让他休息两周。
    - 男：行{xíng}，不过我好久没打了，输了可别生我的气。
  translation: |-
    Woman: Can you play in tomorrow's volleyball match?
    Man: Don't you have enough people?
    Woman: Xiao Zhang hurt his arm yesterday, and the doctor told him to rest for two weeks.
    Man: OK, but I haven't played in ages, so don't be angry with me if we lose.
  questions:
    - text: 女的为什么请男的参加比赛？
      translation: Why does the woman ask the man to play?
      answer: 有个队员受伤了
      distractors: ["男的打得{de}最|好", 男的最近常练习, 小张要出差两周]
      explanation: 小张昨天胳膊受伤了 leaves the team short. He says 好久没打了, so 男的最近常练习 is wrong.

- id: essay-too-long
  type: L1
  audio:
    - 男：老师，我的文章您看了吗？
    - 女：看了，想法很好，语法也没什么错误。
    - 男：那可以直接发给杂志了吗？
    - 女：还不行，例子举得{de}太多了，留下两个就够了。
  translation: |-
    Man: Have you read my article?
    Woman: Yes. The ideas are good, and there are hardly any grammar mistakes.
    Man: Can I send it straight to the magazine, then?
    Woman: Not yet. You give too many examples. Two will do.
  questions:
    - text: 老师建议男的怎么做？
      translation: What does the teacher advise?
      answer: 去掉一些例子
      distractors: [改改语法错误, 再增加两个例子, 直接把文章发出去]
      explanation: 例子举得太多了，留下两个 means cutting some. Two is how many to keep, not to add (再增加两个例子).

- id: cat-sitting
  type: L1
  audio:
    - 女：我下周要回老家，你能帮我照顾几天猫吗？
    - 男：我很想帮你，可我只要跟猫待{dāi}在一起就咳嗽。
    - 女：那我再问问别人。
    - 男：你找王芳吧，她养过{guo}好几年，比我有经验。
  translation: |-
    Woman: I'm going to my hometown next week. Could you look after my cat for a few days?
    Man: I'd love to help, but cats make me cough.
    Woman: I'll ask someone else, then.
    Man: Try Wang Fang. She kept one for years and has more experience than I do.
  questions:
    - text: 男的为什么不能帮忙？
      translation: Why can't the man help?
      answer: 身体受不了
      distractors: [要回老家, 没有养猫的经验, 要帮王芳照顾猫]
      explanation: Cats make him cough (就咳嗽). It is the woman who is going home (要回老家).

- id: classmates-reunion
  type: L1
  audio:
    - 男：昨天的同学聚会去了多少人？
    - 女：三十多个，连在国外的都专门飞回来了。
    - 男：十年没见，大家变化大吧？
    - 女：样子是变了，可一聊起来，感觉还跟上学时一样。
  translation: |-
    Man: How many came to the class reunion yesterday?
    Woman: Over thirty. Even those living abroad flew back for it.
    Man: After ten years, everyone must have changed a lot.
    Woman: They look different, but once we got talking it felt just like our school days.
  questions:
    - text: 女的对这次聚会有什么感受？
      translation: How did the woman feel about the reunion?
      answer: 大家的感情没有变
      distractors: [国外的同学没来很可惜, 见了面没什么可聊的, 同学们样子没变]
      explanation: 感觉还跟上学时一样 shows the same closeness. 样子是变了 rules out 同学们样子没变.

- id: train-or-plane
  type: L1
  audio:
    - 女：去南京出差，咱们坐飞机还是坐高铁？
    - 男：飞机快一些，票价也差不多。
    - 女：可最近老下雨，航班经常晚点，迟到了就麻烦了。
    - 男：也是，那就听你的。
  translation: |-
    Woman: Shall we fly or take the high-speed train to Nanjing for the business trip?
    Man: Flying is a bit faster, and the fares are about the same.
    Woman: But it keeps raining lately and flights are often delayed. We'd be in trouble if we were late.
    Man: True. We'll do it your way.
  questions:
    - text: 他们为什么选择高铁？
      translation: Why do they choose the train?
      answer: 更准时
      distractors: [票价更低, 速度更快, 航班被取消了]
      explanation: Her worry is 航班经常晚点. 票价也差不多 rules out 票价更低.

- id: bank-card-id
  type: L1
  audio:
    - 男：你好，我的银行卡丢了，想重新办一张。
    - 女：请给我看一下您的身份证。
    - 男：我只有手机里的照片，可以吗？
    - 女：对不起，照片不行。我们五点下班，您回去取还来得及。
  translation: |-
    Man: Hello, I've lost my bank card and would like a new one.
    Woman: May I see your ID card?
    Man: I only have a photo of it on my phone. Will that do?
    Woman: I'm sorry, a photo won't do. We close at five, so you still have time to go and get it.
  questions:
    - text: 男的接下来最可能做什么？
      translation: What will the man most likely do next?
      answer: 回去拿证件
      distractors: [重新拍张照片, 回家找银行卡, 等五点以后再来]
      explanation: She says 您回去取还来得及 about his ID. The bank closes at five, so 等五点以后再来 would be too late.

- id: theater-phones
  type: L2
  audio:
    - 观众朋友们，演出还有五分钟就要开始了。为了不影响演员表演，请您关上手机，不要拍照。演出结束后，演员们会到大厅和大家一起照相。
  translation: Ladies and gentlemen, the performance begins in five minutes. So as not to disturb the actors, please turn off your phones and do not take pictures. After the show, the actors will come to the lobby for photos with you.
  questions:
    - text: 观众什么时候可以拍照？
      translation: When may the audience take photos?
      answer: 看完表演以后
      distractors: [演出开始五分钟后, 演出中间休息的时候, '演员刚上场{shàngchǎng}的时候']
      explanation: Photos are for 演出结束后. Five minutes is the time until the show starts, not a photo slot (演出开始五分钟后).

- id: hardest-task-first
  type: L2
  audio:
    - 我有个工作习惯：每天一到办公室，先做最难的那件事。因为早上头脑最清楚，而且难的做完了，心里没有压力，剩下的事做起来就轻松多了。
  translation: "I have a work habit: as soon as I get to the office, I do the hardest thing first. My head is clearest in the morning, and once the hard thing is done the pressure is off and the rest feels much easier."
  questions:
    - text: 说话人工作时有什么习惯？
      translation: What is the speaker's work habit?
      answer: 把简单的事放在后面
      distractors: [有压力时先休息, 把难题留到下午, 先做轻松的事]
      explanation: 先做最难的那件事 leaves the easy things for later. 先做轻松的事 is the reverse.

- id: bring-own-cup
  type: L2
  audio:
    - 从这个月起，自己带杯子来本{2}店买咖啡的顾客，每杯都可以少付五元。我们希望通过这个办法，少用一些塑料杯，和大家一起保护地球。
  translation: From this month, customers who bring their own cup will pay five yuan less for each coffee. We hope in this way to use fewer plastic cups and protect the planet together with you.
  questions:
    - text: 这家店为什么举办这个活动？
      translation: Why is the shop running this offer?
      answer: 为了环保
      distractors: [想多卖杯子, 想卖完剩下的咖啡, 塑料杯价格提高了]
      explanation: The aim is 少用一些塑料杯 and 保护地球. Customers bring their own cups; the shop is not selling them (想多卖杯子).

- id: sister-football-fan
  type: L2
  audio:
    - 我姐姐以前对足球一点儿兴趣也没有，后来认识了当教练的姐夫，才跟着看了几场。现在她比谁都爱看，为了看比赛，夜里三点起床都愿意。
  translation: My older sister used to have no interest in soccer at all. Then she met her husband, a coach, and watched a few matches with him. Now she loves it more than anyone and will get up at three in the morning for a game.
  questions:
    - text: 关于姐姐，可以知道什么？
      translation: What do we learn about the sister?
      answer: 成了球迷
      distractors: [当上了教练, 从小爱看球, 不让姐夫夜里看球]
      explanation: She will get up at night 为了看比赛. The coach is her husband, so 当上了教练 is wrong.

- id: walking-after-meal
  type: L2
  audio:
    - 中国有句老话，叫“饭后百步走，活到九十九”，意思是吃完饭散散步对身体好。不过医生提醒，最好先休息半个小时再出门，而且别走得{de}太快。
  translation: An old Chinese saying goes, "A hundred steps after a meal and you'll live to ninety-nine," meaning that a stroll after eating is good for you. But doctors advise resting for half an hour before going out, and not walking too fast.
  questions:
    - text: 医生认为饭后应该怎么做？
      translation: What do doctors think one should do after a meal?
      answer: 过{guò}一会儿再散步
      distractors: [马上出门, 快走半个小时, "只{zhǐ}走一百步"]
      explanation: 先休息半个小时再出门 means waiting first. The half hour is for resting, not brisk walking (快走半个小时).

- id: dumpling-tone-mistake
  type: L2
  audio:
    - 我刚学汉语时有过{guo}一次好笑的经历。那天去饭馆，我想要一碗汤，却把“汤”说成了“糖”，服务员真的拿来一碗糖，旁边的人都笑了。从那以后，我每天跟着广播练发音，现在常有人在电话里把我当成中国人。
  translation: When I first learned Chinese I made a funny mistake. At a restaurant I wanted a bowl of soup (tāng) but said "sugar" (táng) instead. The server really brought a bowl of sugar, and everyone around laughed. Since then I have practiced pronunciation with the radio every day, and now people on the phone often take me for Chinese.
  questions:
    - text: 旁边的人为什么笑了？
      translation: Why did the people nearby laugh?
      answer: 说话人说错了词
      distractors: [说话人太爱吃糖, 服务员不小心弄脏了桌子, 说话人把糖放进了汤里]
      explanation: The speaker 把“汤”说成了“糖”. The sugar came because of the wrong tone, not because 说话人太爱吃糖.
    - text: 说话人现在的汉语怎么样？
      translation: How is the speaker's Chinese now?
      answer: 说得{de}很标准
      distractors: [只敢在电话里说, 听不懂广播, 还常常发错音]
      explanation: People 在电话里把我当成中国人. The radio is a practice tool, so 听不懂广播 is unsupported.

- id: old-factory-arts
  type: L2
  audio:
    - 这里原来是一家汽车工厂，二十年前搬到郊区后，留下了许多空{kōng}房子。因为房租低，地方又大，很多年轻画家来这里工作。慢慢地{de}，书店和咖啡馆也多了起来，现在这儿已经成了全市最有名的艺术区。
  translation: This used to be a car factory. When it moved to the suburbs twenty years ago, it left many empty buildings. Because rents were low and there was plenty of room, many young painters came here to work. Bookstores and cafés gradually followed, and it is now the best-known arts district in the city.
  questions:
    - text: 年轻画家为什么来这里？
      translation: Why did young painters come here?
      answer: 房子又大又便宜
      distractors: [附近书店多, 这里已经很有名, 这里离郊区很近]
      explanation: The reason is 房租低，地方又大. The bookstores (附近书店多) came later.
    - text: 这段话主要介绍什么？
      translation: What is the passage mainly about?
      answer: 一个地方的变化
      distractors: [一位画家的经历, 工厂为什么搬走, 城市房租的变化]
      explanation: It goes from 原来 a factory to 现在 an arts district. No single painter's story (一位画家的经历) is told.

- id: coach-after-loss
  type: L2
  audio:
    - 今天虽然输了，但我不想批评任何人。对方是去年的第一名，我们只{zhǐ}差两分，这已经比上次好|多了。要说问题，就是最后五分钟大家太着急，都想自己得分，忘了互相帮助。今晚好好休息，明天我们专门练这个。
  translation: We lost today, but I don't want to criticize anyone. They were last year's champions and we were only two points behind, which is far better than last time. If there was a problem, it's that in the last five minutes you all got impatient, tried to score on your own and forgot to help each other. Rest well tonight; tomorrow we'll work on just that.
  questions:
    - text: 说话人觉得今天大家的表现怎么样？
      translation: What does the speaker think of today's performance?
      answer: 有了提高
      distractors: [不如上次, 最后五分钟最好, 没有任何问题]
      explanation: 比上次好多了 means improvement. One problem is named, so 没有任何问题 is wrong.
    - text: 他们明天要重点练什么？
      translation: What will they focus on tomorrow?
      answer: 队员之间怎么合作
      distractors: [怎样在最后加快速度, 一个人怎么得分, 怎样学习对方的打法]
      explanation: 这个 refers to 忘了互相帮助. Trying to score alone (一个人怎么得分) was the fault.

- id: phone-before-bed
  type: L2
  audio:
    - 一项调查发现，超过一半的年轻人睡觉前会躺在床上看手机。很多人本来只{zhǐ}想看十分钟，结果一看就是一两个小时，第二天上班总是很困。研究者建议，睡前把手机放到客厅去，躺着拿不到，自然就不看了。
  translation: "A survey found that more than half of young people lie in bed looking at their phones before sleep. Many mean to look for ten minutes but end up spending an hour or two, and are always sleepy at work the next day. Researchers suggest leaving the phone in the living room at bedtime: if you can't reach it, you won't look at it."
  questions:
    - text: 很多年轻人睡前看手机有什么特点？
      translation: What is typical of young people's bedtime phone use?
      answer: 很难停下来
      distractors: ["只{zhǐ}看十分钟", 常看工作消息, 看一会儿就困]
      explanation: 一看就是一两个小时 shows that they can't stop. Ten minutes (只看十分钟) is only what they intend.
    - text: 研究者有什么建议？
      translation: What do the researchers suggest?
      answer: 让手机离床远一些
      distractors: [去客厅睡觉, 每晚只看十分钟, 坐起来看手机]
      explanation: They say 把手机放到客厅去. It is the phone that moves, not the sleeper (去客厅睡觉).

- id: water-festival
  type: L2
  audio:
    - 每年四月，中国西南部的傣族人都要庆祝自己的新年。这几天，人们会走到街上，互相往身上倒{dào}水。在他们看来，水能洗掉过去{2}一年的烦恼，谁身上的水越多，谁就越幸福。所以如果你去参加，千万记得多带一身衣服。
  translation: Every April, the Dai people of southwest China celebrate their New Year. For those few days people go into the streets and pour water over each other. In their view, water washes away the past year's troubles, and the wetter you get, the happier you will be. So if you join in, be sure to bring a change of clothes.
  questions:
    - text: 人们为什么互相往身上倒{dào}水？
      translation: Why do people pour water over each other?
      answer: 表示美好的希望
      distractors: [希望新年多下雨, 衣服太脏了, 欢迎外地来的客人]
      explanation: Water 能洗掉过去一年的烦恼 and brings 幸福. It washes away troubles, not dirt (衣服太脏了).
    - text: 说话人提醒去参加的人做什么？
      translation: What does the speaker remind visitors to do?
      answer: 准备换的衣服
      distractors: [多带一些水, 穿上过年的新衣服, "别让水倒{dào}在身上"]
      explanation: The advice is 多带一身衣服. What to bring extra is clothes, not water (多带一些水).

- id: driver-learning-english
  type: L2
  audio:
    - 陈师傅在北京开了二十年出租车。有一次，一位外国乘客要去医院，两个人谁也听不懂谁的|话，他急得{de}满头是汗，多花了半个小时才找对地方。这件事让他心里很不好受{hǎoshòu}，于是五十岁的他决定学英语。没有时间上课，他就把句子写在小纸片上，等客人的时候拿出来读。开始时同事们都笑他。三年过去了，他不但能跟外国乘客聊天儿，还能介绍北京的景点。现在，当时笑他的那些同事，都来请他当老师了。
  translation: Mr. Chen has driven a taxi in Beijing for twenty years. Once a foreign passenger needed to get to a hospital, and neither could understand the other. Sweating with worry, he took an extra half hour to find the right place. This weighed on him, so at fifty he decided to learn English. With no time for classes, he wrote sentences on slips of paper and read them while waiting for fares. At first his coworkers laughed at him. Three years on, he can not only chat with foreign passengers but also tell them about Beijing's sights. Now the very coworkers who laughed are asking him to teach them.
  questions:
    - text: 陈师傅为什么决定学英语？
      translation: Why did Mr. Chen decide to learn English?
      answer: 有一次没能和乘客交流
      distractors: [总是被同事们笑, 有乘客请他介绍景点, 打算换工作当导游]
      explanation: He and a passenger 谁也听不懂谁的话. He describes sights now, but never planned to be a guide (打算换工作当导游).
    - text: 陈师傅是怎么学英语的？
      translation: How did Mr. Chen learn English?
      answer: 一有时间就自学
      distractors: [每周去上课, 请外国乘客教他, 一边开车一边听句子]
      explanation: He read slips of paper 等客人的时候. 没有时间上课 rules out 每周去上课.
    - text: 同事们现在是什么态度？
      translation: What is his coworkers' attitude now?
      answer: 想跟他学习
      distractors: [仍然笑话他, 请他帮忙接外国客人, "觉得他学得{de}太晚"]
      explanation: They 都来请他当老师了. The laughing (仍然笑话他) was only 开始时.
