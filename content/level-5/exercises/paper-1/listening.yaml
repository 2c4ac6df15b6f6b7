- id: replace-bank-card
  type: L1
  audio:
    - 女：您好，银行卡丢了，想重新办一张。
    - 男：好的，请把身份证给我看一下。
    - 女：卡是我父亲的，他腿不方便，我能替他办吗？
    - 男：抱歉，必须本人签字。不过我们可以提供上门服务。
  translation: |-
    Woman: Hello, I've lost a bank card and would like a new one.
    Man: Certainly. May I see your ID?
    Woman: The card is my father's. He has trouble walking. Can I do it for him?
    Man: Sorry, he has to sign in person. But we can come to your home.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 可以去家里办理
      distractors: [女的可以代替签字, 必须让父亲来银行, 带上身份证就能替他办]
      explanation: 上门服务 means that the bank will visit the home. 必须本人签字 rules out 女的可以代替签字.

- id: noisy-apartment
  type: L1
  audio:
    - 男：昨天中介带你看的那套公寓怎么样？
    - 女：装修挺新的，租金也合理，走到公司只|要十分钟。
    - 男：那你还犹豫什么？
    - 女：楼下就是夜市，半夜都安静不下来，我本来睡眠就不好。
  translation: |-
    Man: How was the apartment the agent showed you yesterday?
    Woman: It's newly decorated, the rent is reasonable, and it's a ten-minute walk to work.
    Man: Then why are you hesitating?
    Woman: There's a night market downstairs that's still noisy at midnight, and I sleep badly as it is.
  questions:
    - text: 女的对那套公寓哪方面不满意？
      translation: What does the woman dislike about the apartment?
      answer: 周围太吵
      distractors: [房租偏高, 离单位太远, 装修比较旧]
      explanation: 半夜都安静不下来 describes noise. She calls the rent 合理, so 房租偏高 is wrong.

- id: seafood-allergy
  type: L1
  audio:
    - 女：这是本店的特色菜，海鲜豆腐汤，您要|不|要尝尝？
    - 男：看着不错，可惜我一吃海鲜就全身发红。
    - 女：那给您换成番茄鸡蛋的？也很受欢迎。
    - 男：行{xíng}，少放点儿盐。
  translation: |-
    Woman: This is our specialty, seafood and tofu soup. Would you like to try it?
    Man: It looks good, but I go red all over whenever I eat seafood.
    Woman: Shall I make it tomato and egg instead? That's popular too.
    Man: Fine. Go easy on the salt.
  questions:
    - text: 男的为什么不点{2}那道特色菜？
      translation: Why doesn't the man order the specialty?
      answer: 他对海鲜过敏
      distractors: [他不爱吃豆腐, 他觉得味道太咸, "他刚吃过{guo}海鲜"]
      explanation: 一吃海鲜就全身发红 describes an allergy. He mentions salt only for the replacement soup, so 他觉得味道太咸 is wrong.

- id: thesis-topic-scope
  type: L1
  audio:
    - 男：王老师，我的论文您看了吗？
    - 女：看了。观点很新，逻辑也清楚，就是只调查了二十个人，很难让人相信你的结论。
    - 男：那我再多发一些问卷。
    - 女：好，月底前交给我。
  translation: |-
    Man: Professor Wang, have you read my thesis?
    Woman: Yes. The ideas are fresh and the logic is clear, but you surveyed only twenty people, so your conclusion is hard to believe.
    Man: Then I'll send out more questionnaires.
    Woman: Good. Hand it in by the end of the month.
  questions:
    - text: 王老师认为论文有什么问题？
      translation: What does Professor Wang think is wrong with the thesis?
      answer: 数据不够充分
      distractors: [观点不够新, 逻辑不太清楚, 没有写出结论]
      explanation: 只调查了二十个人 means too little data. The thesis has a conclusion, only an unconvincing one, so 没有写出结论 is wrong.

- id: fog-cancels-flight
  type: L1
  audio:
    - 女：你不是上午的航班吗？怎么还在办公室？
    - 男：别提了，那边起了大雾，航班取消了。
    - 女：那明天的合同还签得成吗？
    - 男：我已经买了傍晚的高铁票，半夜就能到，不影响。
  translation: |-
    Woman: Wasn't your flight this morning? Why are you still in the office?
    Man: Don't ask. There's thick fog at the other end and it was canceled.
    Woman: Can you still sign the contract tomorrow?
    Man: I've bought a high-speed rail ticket for early this evening. I'll be there by midnight, so it's no problem.
  questions:
    - text: 男的打算怎么办？
      translation: What does the man plan to do?
      answer: 改坐火车去
      distractors: [推迟签订合同, 等下一趟航班, 请同事替他去]
      explanation: He has bought 傍晚的高铁票. 不影响 shows that the signing goes ahead, so 推迟签订合同 is wrong.

- id: earphone-exchange
  type: L1
  audio:
    - 男：我上个月在这儿买的耳机，左边突然充不上电了，能退吗？
    - 女：超过七天就不能退了，但一年内可以免费更换。
    - 男：包装让我给扔了，要紧吗？
    - 女：不要紧，有购买记录就行{xíng}。
  translation: |-
    Man: I bought these earphones here last month and the left one suddenly won't charge. Can I return them?
    Woman: Not after seven days, but you can exchange them for free within a year.
    Man: I threw the packaging away. Does that matter?
    Woman: No, the purchase record is all we need.
  questions:
    - text: 关于耳机，可以知道什么？
      translation: What do we learn about the earphones?
      answer: 能换一副新的
      distractors: [没有包装不能换, 两边都充不上电, 今天可以退货]
      explanation: 一年内可以免费更换 applies. They were bought last month, past the seven-day limit, so 今天可以退货 is wrong.

- id: borrowed-tent
  type: L1
  audio:
    - 女：你的帐篷这周末能借我用用吗？我想带孩子去湖边住一晚。
    - 男：借是没问题，可那个只{zhǐ}睡得{de}下一个人。
    - 女：那我还是买一个吧。
    - 男：一年用不了两回，湖边就有出租的，还有人帮你装好，何必花那个钱？
  translation: |-
    Woman: Could I borrow your tent this weekend? I want to take my child to spend a night by the lake.
    Man: You're welcome to it, but it only sleeps one.
    Woman: Then I'd better buy one.
    Man: You won't use it twice a year. They rent them by the lake and even put them up for you. Why spend the money?
  questions:
    - text: 男的建议女的怎么做？
      translation: What does the man suggest?
      answer: 到了那儿再租
      distractors: [买一个大点儿的, 先借他的用一晚, 提前学|会怎么装]
      explanation: He says 湖边就有出租的. 何必花那个钱 rejects her plan to buy one (买一个大点儿的).

- id: final-comeback
  type: L1
  audio:
    - 男：昨晚的决赛你看了吗？
    - 女：看了一半，咱们队落后那么多，我就睡了。
    - 男：那你可亏了！最后五分钟他们连续进了三个球，拿了冠军。
    - 女：真的？我得{děi}赶紧找视频看看。
  translation: |-
    Man: Did you watch the final last night?
    Woman: Half of it. Our team was so far behind that I went to bed.
    Man: Then you really missed out! They scored three in a row in the last five minutes and won the title.
    Woman: Really? I must find the video right away.
  questions:
    - text: 关于女的，下列哪项正确？
      translation: Which is true of the woman?
      answer: 没看完比赛
      distractors: [只看了最后五分钟, 早就猜到了结果, "已经看过{guo}视频了"]
      explanation: She says 看了一半 and then went to bed. Her surprised 真的？ rules out 早就猜到了结果.

- id: wedding-photographer
  type: L1
  audio:
    - 女：这些婚礼照片拍得真自然，请的哪家摄影公司？
    - 男：哪儿请得起啊，都是我大学同学拍的。
    - 女：他是学摄影的？
    - 男：他是个工程师，拍照只是业余爱好，没想到吧？
  translation: |-
    Woman: These wedding photos look so natural. Which studio did you hire?
    Man: As if I could afford one! A college classmate took them all.
    Woman: Did he study photography?
    Man: He's an engineer. Photography is just a hobby. Surprised?
  questions:
    - text: 关于男的的同学，可以知道什么？
      translation: What do we learn about the man's classmate?
      answer: 不是专业摄影师
      distractors: [开了一家摄影公司, 大学学的是摄影, 收费比公司还高]
      explanation: 拍照只是业余爱好 means he is an amateur. The 摄影公司 is only the woman's guess.

- id: deleted-proposal
  type: L1
  audio:
    - 男：糟糕，我不小心把修改好的方案删了，下午开会就要用！
    - 女：别急，你昨天下班前不是给我发过{guo}一份吗？
    - 男：对啊！那就是最新的，你还保存着吧？
    - 女：在呢，我这就发给你。
  translation: |-
    Man: Oh no, I've deleted the revised proposal by accident, and we need it for this afternoon's meeting!
    Woman: Calm down. Didn't you send me a copy before you left yesterday?
    Man: That's right! That's the latest one. You've still got it, haven't you?
    Woman: It's here. I'll send it now.
  questions:
    - text: 女的接下来会做什么？
      translation: What will the woman do next?
      answer: 把文件传给男的
      distractors: [帮男的重新写方案, 把昨天的方案改一遍, 从男的电脑里找回文件]
      explanation: 我这就发给你 means she will send the file. Her copy is 最新的, so 帮男的重新写方案 is unnecessary.

- id: rooftop-garden
  type: L1
  audio:
    - 男：听说你们小区把楼顶改成菜园了？
    - 女：是啊。那儿原来堆满了旧家具，既难看又不安全。去年物业彻底打扫了一遍，分成三十块地{dì}，让居民申请。
    - 男：想种{zhòng}的人肯定不少，怎么分配呢？
    - 女：谁先报名谁先种{zhòng}，每半年换一批人。我等了很久，上个月才排上。
    - 男：收获怎么样？
    - 女：黄瓜还没长{zhǎng}出来呢，邻居倒{dào}认识了一大群。以前大家见面都不打招呼，现在天天互相请教怎么浇水，这才是我最大的收获。
  translation: |-
    Man: I hear your complex has turned the roof into a vegetable garden?
    Woman: Yes. It used to be piled with old furniture, which was ugly and unsafe. Last year the management cleaned it out and divided it into thirty plots for residents to apply for.
    Man: Plenty of people must want one. How are they allocated?
    Woman: First come, first served, with a new group every six months. I waited ages and only got my turn last month.
    Man: How's the harvest?
    Woman: The cucumbers haven't come up yet, but I've met a whole crowd of neighbors. We never used to say hello, and now we ask each other about watering every day. That's my real harvest.
  questions:
    - text: 菜园是按照什么分配的？
      translation: How are the plots allocated?
      answer: 报名的先后
      distractors: [打扫时出力的多少, 居住时间的长短, 种植的经验]
      explanation: 谁先报名谁先种 means the order of signing up. Her long wait was in the queue and has nothing to do with 居住时间的长短.
    - text: 女的认为自己最大的收获是什么？
      translation: What does the woman consider her biggest gain?
      answer: 和邻居熟悉了
      distractors: [吃到了新鲜蔬菜, 学|会了怎么浇水, 楼顶变安全了]
      explanation: She says 邻居倒认识了一大群. 黄瓜还没长出来 rules out 吃到了新鲜蔬菜.

- id: wrist-pain-clinic
  type: L1
  audio:
    - 女：你哪儿不舒服？
    - 男：最近两个星期右手老是疼，连筷子都快拿不住了。我也没摔过{guo}，不知道是怎么回事。
    - 女：从检查结果来看，没有什么大毛病。你平时用电脑多吗？
    - 男：我是做设计的，每天握着鼠标的时间将近十个小时。大夫，我不会要做手术吧？
    - 女：用不着。你这是长期重复同一个动作造成的，连药都不必吃。回去以后每工作四十分钟就停下来活动活动手指，一个月后再来看看。
    - 男：那我就放心了，回去我就定个闹钟提醒自己。
  translation: |-
    Woman: What seems to be the trouble?
    Man: My right hand has been hurting for two weeks, and I can hardly hold chopsticks. I haven't had a fall, so I don't know why.
    Woman: The tests show nothing serious. Do you use a computer much?
    Man: I'm a designer. I hold a mouse for nearly ten hours a day. I won't need surgery, will I, doctor?
    Woman: No. It comes from repeating one movement for a long time. You don't even need medicine. Stop every forty minutes to exercise your fingers, and come back in a month.
    Man: That's a relief. I'll set an alarm to remind myself.
  questions:
    - text: 男的的手为什么疼？
      translation: Why does the man's hand hurt?
      answer: 使用过度
      distractors: ["摔倒{dǎo}受了伤", 握筷子的姿势不对, 手术后没恢复]
      explanation: The doctor blames 长期重复同一个动作. He says 没摔过, so 摔倒{dǎo}受了伤 is wrong.
    - text: 女的建议男的怎么做？
      translation: What does the woman advise?
      answer: 工作中注意休息
      distractors: [先吃一个月的药, 每天运动四十分钟, "请一个月的假{jià}休息"]
      explanation: 每工作四十分钟就停下来 means regular breaks. The month is the time until his next visit, not a leave.

- id: museum-volunteer
  type: L1
  audio:
    - 男：你周末怎么总往博物馆跑？
    - 女：我在那儿当志愿者，给观众介绍古代服装，已经快一年了。
    - 男：你是学化学的，讲得了历史吗？
    - 女：所以培训的时候我比谁都用功，三万字的材料全背{bèi}下来了。可第一次讲，才十分钟人就走了一半。后来我不再背{bèi}年代和数字，改讲每件衣服背后的故事，大家果然都不走了。
    - 男：真有你的！你们那儿还要人吗？我也想试试。
    - 女：下个月会招一批新的，你先去网站上填个申请表吧。
  translation: |-
    Man: Why are you always off to the museum on weekends?
    Woman: I volunteer there, telling visitors about ancient clothing. It's been nearly a year.
    Man: You studied chemistry. Can you really talk about history?
    Woman: That's why I worked harder than anyone in training and memorized all thirty thousand characters of the material. But on my first tour half the group left within ten minutes. Later I stopped reciting dates and figures and told the story behind each garment, and sure enough everyone stayed.
    Man: Good for you! Do they need more people? I'd like to try.
    Woman: They're recruiting next month. Fill in the form on the website first.
  questions:
    - text: 女的后来是怎么留住观众的？
      translation: How did the woman later keep her audience?
      answer: 改变了讲的内容
      distractors: [把讲的时间减到十分钟, 穿上了古代服装, 多讲了一些年代和数字]
      explanation: She dropped dates and 改讲每件衣服背后的故事. She talks about 古代服装 but does not wear it.
    - text: 男的想做什么？
      translation: What does the man want to do?
      answer: 成为志愿者
      distractors: [周末去听女的讲, 帮女的准备材料, 替女的填申请表]
      explanation: 还要人吗？我也想试试 shows that he wants to volunteer. The form is his own application, so 替女的填申请表 is wrong.

- id: orange-farmer-interview
  type: L1
  audio:
    - 女：张先生，您原来在上海有一份稳定的工作，为什么要回乡村卖橙子呢？
    - 男：三年前我回家过年，看见好多橙子掉在地{dì}上没人捡。我们那儿的橙子品质很好，就是外地没人知道，我觉得太可惜了。
    - 女：创业初期，最大的困难是什么？
    - 男：很多人以为是资金，其实是运输。山路不好走，橙子送到客户手里，不少都撞坏了。后来我们反复试验，设计了一种新的包装，问题才解决。
    - 女：现在销量已经翻了好几倍，下一步您有什么计划？
    - 男：我想建一个加工|厂，把那些样子不好看的橙子做成|果汁，也能给当地人多提供一些就业机会。
  translation: |-
    Woman: Mr. Zhang, you had a steady job in Shanghai. Why go back to the countryside to sell oranges?
    Man: When I went home for New Year three years ago, I saw lots of oranges lying on the ground with no one picking them up. Our oranges are excellent, but nobody elsewhere knew of them. It seemed such a waste.
    Woman: What was hardest when you started out?
    Man: Many people assume it was funding, but it was transport. The mountain roads are bad, and a lot of the fruit reached customers bruised. Only after repeated trials and a new packaging design did we solve it.
    Woman: Sales have now multiplied several times. What's next?
    Man: I want to build a processing plant to turn the ugly oranges into juice, which will also create local jobs.
  questions:
    - text: 男的家乡的橙子以前为什么卖不出去？
      translation: Why didn't the oranges from the man's hometown sell before?
      answer: 不够有名
      distractors: [品质不稳定, 样子不好看, '没有人手{rénshǒu}去摘']
      explanation: 外地没人知道 means they were unknown. He says 品质很好, so 品质不稳定 is wrong.
    - text: 男的是怎么解决运输问题的？
      translation: How did the man solve the transport problem?
      answer: 改进了包装
      distractors: [重新修了山路, 投入资金买车, 做成|果汁再运]
      explanation: He says 设计了一种新的包装. The bad road caused the problem, but he does not say that it was rebuilt.
    - text: 男的接下来打算做什么？
      translation: What does the man plan to do next?
      answer: 生产饮料
      distractors: [回上海工作, 设计新的包装, 扩大种植面积]
      explanation: 做成|果汁 means making a drink. Shanghai is where he used to work, not his plan.

- id: piano-tuner-waits
  type: L2
  audio:
    - 上个月搬完家，我发现钢琴的声音不太准了，就请一位老师傅来调{tiáo}。他进门看了看，连工具都没拿出来，就让我三个星期以后再联系他。我以为是路上把琴撞坏了，他解释说：“琴没毛病。它主要是木头做的，新家比你原来住的地方干燥，木头还会慢慢变化。今天调{tiáo}好了，不久又会不|准，你就得{děi}花两次钱。”临走时，他还帮我把琴从窗户旁边推到了晒不到太阳的地方，一分钱也没|收。
  translation: After moving last month, I found that my piano was out of tune and asked an old tuner to come. He took a look and, without even getting out his tools, told me to contact him again in three weeks. I thought the piano had been damaged on the way, but he explained, "There's nothing wrong with it. It's mostly wood, and your new home is drier than the old one, so the wood will keep changing slowly. If I tune it today it will soon be out again, and you'll pay twice." Before leaving, he helped me push the piano from the window to a spot out of the sun, and charged nothing.
  questions:
    - text: 老师傅为什么让说话人等三个星期？
      translation: Why did the tuner tell the speaker to wait three weeks?
      answer: 琴需要适应新环境
      distractors: [他没带合适的工具, 撞坏的地方要先修理, "新家的墙还没有干{gān}"]
      explanation: In the drier home 木头还会慢慢变化. Damage (撞坏的地方要先修理) was only the speaker's guess.
    - text: 老师傅离开前做了什么？
      translation: What did the tuner do before leaving?
      answer: 给琴换了个位置
      distractors: [把窗户关紧了, 收了一半的费用, "简单调{tiáo}了一下音"]
      explanation: He helped 把琴从窗户旁边推到 a shaded spot. 一分钱也没|收 rules out 收了一半的费用.

- id: library-renovation-notice
  type: L2
  audio:
    - 各位读者请注意，本馆三楼的自习室将从下周|一{yī}|起进行装修，预计需要二十天。装修期间，三楼停止开放，需要自习的读者可以前往一楼报告厅，我们在那里临时增加了八十个座位。二楼的图书借阅服务一切正常。另外，三楼的柜子里还存放着不少个人物品，请大家务必在本{2}周日晚上八点以前取走，到期未取的，将统一交到服务台。给您带来不便，请您原谅。
  translation: Attention, readers. The third-floor study room will be renovated from next Monday, for an estimated twenty days. The third floor will be closed during the work. Those who need to study can go to the first-floor lecture hall, where we have added eighty temporary seats. Lending on the second floor will run as usual. Many personal belongings are still in the third-floor lockers; please collect them by eight this Sunday evening. Anything left will be taken to the service desk. We apologize for the inconvenience.
  questions:
    - text: 装修期间，读者可以去哪儿自习？
      translation: Where can readers study during the renovation?
      answer: 一楼报告厅
      distractors: ["二楼借书处{chù}", 三楼的临时座位, 服务台的旁边]
      explanation: The notice says 可以前往一楼报告厅. The second floor is mentioned only for borrowing books.
    - text: 说话人提醒读者在周日|前做什么？
      translation: What are readers reminded to do by Sunday?
      answer: 拿走自己的东西
      distractors: ['退还所{2}借的图书', 提前预约座位, 去服务台登记信息]
      explanation: 个人物品 must be 取走. Lending is 一切正常, so there is no need to 退还所借的图书.

- id: elephant-ears
  type: L2
  audio:
    - 大象的耳朵为什么那么大？很多人以为是为了听得{de}更清楚，其实它还有一个重要的用途。非洲的白天气温极高，而大象身体巨大，又几乎不出汗，热量很难排出去。好在{hǎozài}它的耳朵又大又薄，血|流过{guò}这里时，热量就能传到空气中。天越热，大象的耳朵就扇{shān}得越快，就像自己带着两把扇子。生活在亚洲森林里的大象，由于有树木挡住阳光，耳朵就小得{de}多。不过，假如一头大象突然把耳朵完全展开，直直地{de}看着你，那可|不是因为热，而是在告诉你：别再靠近了！
  translation: Why are an elephant's ears so big? Many assume it is to hear better, but they have another important use. African days are extremely hot, and an elephant is huge and hardly sweats, so it has trouble losing heat. Fortunately its ears are large and thin, and as blood flows through them, heat passes into the air. The hotter it is, the faster the elephant flaps them, as if it carried two fans. Elephants in Asian forests, shaded by trees, have much smaller ears. But if an elephant suddenly spreads its ears wide and stares at you, it is not because of the heat. It is telling you to come no closer.
  questions:
    - text: 这段话主要介绍了大象耳朵的什么作用？
      translation: Which function of the ears does the passage mainly describe?
      answer: 降低体温
      distractors: [挡住阳光, 帮助身体出汗, 判断声音方向]
      explanation: 热量就能传到空气中 describes cooling. Hearing is only what 很多人以为.
    - text: 亚洲的大象耳朵为什么比较小？
      translation: Why do Asian elephants have smaller ears?
      answer: 生活环境没那么晒
      distractors: [身体更容易出汗, 耳朵比较厚, 要在树木之间行走]
      explanation: 有树木挡住阳光 means a shadier home. Nothing says that they sweat more; elephants 几乎不出汗.
    - text: 大象突然展开耳朵看着人，表示什么？
      translation: What does it mean when an elephant spreads its ears and stares?
      answer: 要人离它远点儿
      distractors: [想听听人的声音, 觉得天气实在太热, 允许人再靠近一些]
      explanation: It means 别再靠近了. The speaker says 不是因为热, which rules out the weather.

- id: moving-company-colors
  type: L2
  audio:
    - 刘经理的搬家公司以前常被客户抱怨。东西倒{dào}很少损坏，问题是箱子总放错房间，工人走后，客户还得{děi}自己再搬一遍。她要求工人在箱子上写清楚“厨房”“卧室”，可是箱子一抱起来，字往往就被挡住了。后来，她在医院看到地{dì}上有不同颜色的线，病人跟着走就能找到地方，一下子有了主意。现在，工人会在箱子四周贴上彩色纸条，再在每个房间的门上贴一张同样颜色的纸。让她没想到的是，由于不用反复问客户，每次搬家还能提前半个小时结束。
  translation: Customers used to complain about Ms. Liu's moving company. Things were seldom damaged; the trouble was that boxes ended up in the wrong rooms, and customers had to move them again after the workers left. She had the workers write "kitchen" or "bedroom" on the boxes, but once a box was picked up the words were often hidden. Then, at a hospital, she saw colored lines on the floor that patients follow to find their way, and had an idea. Now the workers stick colored strips all around each box and a sheet of the same color on each room's door. To her surprise, as they no longer have to keep asking the customer, every move also ends half an hour sooner.
  questions:
    - text: 客户以前主要抱怨什么？
      translation: What did customers mainly complain about?
      answer: 东西没放对地方
      distractors: [家具经常被损坏, 工人问的问题太多, "搬家的时间太长{cháng}"]
      explanation: The problem was 箱子总放错房间. 很少损坏 rules out 家具经常被损坏.
    - text: 在箱子上写字为什么效果不好？
      translation: Why did writing on the boxes not work well?
      answer: 搬的时候看不见
      distractors: [工人常常忘了写, 字很容易被擦掉, "客户写得{de}不清楚"]
      explanation: Once a box was lifted, 字往往就被挡住了. The words were hidden, not rubbed off (字很容易被擦掉).
    - text: 新办法带来了什么意外的好处？
      translation: What unexpected benefit did the new method bring?
      answer: 效率提高了
      distractors: ["箱子用得{de}少了", 医院成了新客户, 房间显得更漂亮]
      explanation: Each move ends 提前半个小时. The hospital gave her the idea; it did not hire her (医院成了新客户).

- id: letter-to-future-shop
  type: L2
  audio:
    - 我在成都旅行时，走进过{guo}一家特别的邮局。别的地方都追求快，这里却专门提供“慢”的服务：你写好一封信，选一个日期，哪怕是十年以后，他们也会替你保存到那天再寄出。当时我刚失业，心情很糟，就给三年后的自己写了一封，之后便彻底忘了。上个月，这封信居然真的到了。信里写满了担心：找不到工作怎么办？交不起房租怎么办？我读着读着就笑了，因为那些让我整夜失眠的事，大多根本没有发生。现在再遇到烦恼，我就问问自己：三年后，我还会在乎它吗？
  translation: "While traveling in Chengdu I walked into an unusual post office. Everywhere else chases speed, but this place offers slowness: you write a letter and choose a date, even ten years ahead, and they keep it and mail it on that day. I had just lost my job and felt awful, so I wrote to myself three years on and then forgot all about it. Last month the letter actually arrived. It was full of worries: what if I couldn't find work, or pay the rent? I smiled as I read, because most of the things that had kept me awake never happened. Now when something troubles me, I ask myself whether I will still care in three years."
  questions:
    - text: 那家邮局有什么特别之处{chù}？
      translation: What is special about that post office?
      answer: 按约定的日期寄信
      distractors: [信最少要保存十年, 可以请人替自己写信, 会定期提醒写信的人]
      explanation: You 选一个日期 and they mail it then. They keep the letter for you (替你保存) but do not write it.
    - text: 说话人写信时是什么状况？
      translation: What was the speaker's situation when writing the letter?
      answer: 没有了工作
      distractors: [刚刚失恋, 已经交不起房租了, 刚到成都上班]
      explanation: 刚失业 means out of work. 失恋 sounds similar but means a breakup.
    - text: 读完信后，说话人明白了什么？
      translation: What did the speaker realize after reading the letter?
      answer: 很多担心没有必要
      distractors: [应该早点儿做好计划, 旅行能让人忘记烦恼, 当年的担心都有道理]
      explanation: The feared things 大多根本没有发生. The lesson came from the letter, not from traveling.

- id: walking-school-bus
  type: L2
  audio:
    - 我们小区有一辆不用司机的“校车”。每天早上七点二十，两位家长一前一后，带着十几个孩子步行去学校，路上还有三个固定的“车站”，住在附近的孩子可以在那儿加入。学校离小区其实只有一公里，可|以前大家都开车送，校门口堵得{de}厉害，反而经常迟到。现在，每位家长两个星期才轮到一次，早上轻松多了。起初，有人担心孩子走累了，上课会没精神{jīngshen}，老师却反映，这些孩子第一节课的注意力比以前更集中。只有遇到暴雨或者大雪，这辆“校车”才会停开。
  translation: Our neighborhood has a "school bus" with no driver. At 7:20 every morning two parents, one in front and one behind, walk a dozen or so children to school. There are three fixed "stops" on the way where children living nearby can join. The school is only a kilometer away, but everyone used to drive, and the gate was so jammed that they were often late. Now each parent's turn comes only once in two weeks, and mornings are much easier. At first some worried that the walk would leave the children too tired for class, but teachers report that they concentrate better in the first lesson than before. The "bus" is canceled only in a rainstorm or heavy snow.
  questions:
    - text: 孩子们以前为什么经常迟到？
      translation: Why were the children often late before?
      answer: 送孩子的车太多
      distractors: [学校离小区太远, 路上要停好几站, 家长出门太晚了]
      explanation: 大家都开车送 jammed the gate. The school is 只有一公里 away, so 学校离小区太远 is wrong.
    - text: 关于这辆“校车”，可以知道什么？
      translation: What can we tell about this "school bus"?
      answer: 由家长轮流负责
      distractors: [每两个星期开一次, "只{zhǐ}在天气差时开", 有两位老师陪着]
      explanation: 每位家长两个星期才轮到一次. Two weeks is the gap between one parent's turns; the walk is daily, so 每两个星期开一次 is wrong.
    - text: 老师发现这些孩子有什么变化？
      translation: What change have teachers noticed in these children?
      answer: 听课更专心了
      distractors: [第一节课容易困, 和同学更亲近了, 体育成绩提高了]
      explanation: They report 注意力比以前更集中. Tiredness (第一节课容易困) was only an early worry.
