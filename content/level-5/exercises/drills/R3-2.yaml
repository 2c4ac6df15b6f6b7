- id: locksmith-apprentice-test
  type: R3
  text: |-
    我十九岁那年跟着一位老师傅学修锁。同时进店的还有小张，他手巧，别人要练一个月的技术，他一周就能掌握。我嘴上不说，心里却明白，一年后店里只留一个人，多半不会是我。
    那年冬天的一个晚上，师傅不在，一位穿着{chuānzhuó}讲究的先生急急忙忙地{de}跑来，说钥匙忘在家里了，愿意出三倍的价钱请我们去开门。按店里的规矩，开锁前得{děi}先看证件，可他说证件也锁在屋里。小张拿起工具就要走，我却坚持请物业的人来确认。结果等了四十分钟，物业证明他确实住在那儿。那位先生冻得{de}直发抖，把我骂了一顿，第二天还打电话向师傅告状。
    我想这下<u>彻底没戏了</u>，连行李都收拾好了。没想到年底，师傅留下的是我。他把小张推荐给了一位开工厂的朋友，说那儿更用得上他的手艺。
    我问师傅：“那个人明明没说假话，我不是白白得罪了顾客吗？”师傅说：“他说的是真话，这是你四十分钟以后才知道的。”
  translation: |-
    At nineteen I was apprenticed to an old locksmith. Xiao Zhang joined at the same time. He was deft, mastering in a week what took others a month. I said nothing, but I knew that only one of us would be kept after a year, and probably not me.
    One winter night when the master was out, a well-dressed man rushed in. He had left his key at home and would pay triple for us to open the door. The shop's rule was to see ID first, but he said that was locked inside too. Xiao Zhang picked up his tools, but I insisted on having the building management confirm it. After forty minutes they confirmed that he lived there. Shivering with cold, he gave me an earful, and next day he called the master to complain.
    I thought I had no chance left, and even packed my bags. But at the year's end it was me that the master kept. He recommended Xiao Zhang to a friend with a factory, saying that his skill would be of more use there.
    I asked, "The man wasn't lying. Didn't I offend a customer for nothing?" The master said, "That he was telling the truth is something you knew only forty minutes later."
  questions:
    - text: 那位先生为什么生气？
      translation: Why was the man angry?
      answer: 在寒冷中等了很久
      distractors: [被多收了两倍的钱, 门锁被小张弄坏了, '物业不肯为{wèi}他证明']
      explanation: He waited forty minutes and 冻得直发抖. The triple price was his own offer, and the management did vouch for him.
    - text: 画线部分的意思是“我”觉得：
      translation: 'The underlined phrase means that the writer thought:'
      answer: 自己不可能被留下了
      distractors: [这笔生意做不成了, '再也学不{bu}会修锁了', 小张要被师傅批评了]
      explanation: 没戏 means no hope, and packing his bags shows that he expected to be sent away. It concerns his job, not that night's business.
    - text: 关于小张，可以知道什么？
      translation: What do we learn about Xiao Zhang?
      answer: 被介绍去了别的地方
      distractors: [比“我”晚一年进店, 那晚独自去开了门, 后来自己开了工厂]
      explanation: The master 把小张推荐给了一位开工厂的朋友. The factory is the friend's, and Xiao Zhang was only about to go that night.
    - text: 师傅最后那句话是想说明：
      translation: What is the point of the master's last remark?
      answer: 不了解情况时就该先确认
      distractors: ['确认身份花的时间太长{cháng}了', '应该学|会从穿着{chuānzhuó}判断顾客', 对说真话的顾客应该道歉]
      explanation: 'The writer could not know the truth beforehand, so checking was right. The master is not complaining about the forty minutes: he kept the writer on.'

- id: blackboard-at-the-gate
  type: R3
  text: |-
    我们小区的门口有一块黑板，原来是物业用来写通知的，几乎没人看。去年春天，新来的管理员小刘写完停水通知，见下面还空{kòng}着一大块，就随手加了一句：“谁知道三号楼前面那棵开白花的是什么树？”
    第二天，问题下面出现了四种不同的答案，还有人为此{wèicǐ}争了起来。最后，一位退休的生物老师不但写出了正确的名称，还在旁边画了叶子的形状。从那以后，小刘每周一都写一个问题，从“附近哪儿能修拉链”到“孩子不肯起床怎么办”，回答的人越来越多。
    物业经理觉得这是个好现象，为了方便大家，专门建了一个网上的群，把黑板撤了。不料群里除了广告，很少有人说话。小刘去问那位生物老师，老人说：“在群里发一句话，五百个人的手机都要响，多不好意思啊！写在黑板上，谁路过谁看，不打扰人。”
    一个月后，黑板又被挂了回去。经理还发现了一个意外的好处：如今再停水停电，打电话来抱怨“怎么不提前通知”的人，比从前少多了。
  translation: |-
    At the gate of our complex is a blackboard that the management used for notices, which hardly anyone read. Last spring a new staff member, Xiao Liu, finished a water outage notice, saw a big space left below, and casually added, "Does anyone know what the tree with white flowers in front of Building 3 is?"
    Next day there were four different answers, and even an argument. Finally a retired biology teacher wrote the right name and drew the shape of the leaf. From then on Xiao Liu wrote a question every Monday, from "Where can I get a zipper fixed?" to "What if my child won't get up?", and more and more people answered.
    The manager thought this was a good thing and, for everyone's convenience, set up an online group and took the board down. But apart from ads, the group was nearly silent. Xiao Liu asked the teacher, who said, "One message in the group sets off five hundred phones. I would be embarrassed. On the board, whoever passes reads it, and nobody is disturbed."
    A month later the board went back up. The manager noticed an unexpected benefit too: when the water or power is cut now, far fewer people call to complain that they weren't told.
  questions:
    - text: 小刘第一次写问题是因为：
      translation: Why did Xiao Liu write the first question?
      answer: 黑板上正好还有地方
      distractors: [经理要求他多写一些, 有居民向他打听那棵树, 想调查有多少人看通知]
      explanation: He saw 下面还空着一大块 and 随手 added it. 随手 shows that it was no planned survey.
    - text: 经理为什么撤掉黑板？
      translation: Why did the manager remove the board?
      answer: 以为网上交流更便利
      distractors: [担心居民继续争吵, 上面的广告太多了, 觉得问题跟物业无关]
      explanation: He set up the group 为了方便大家. The ads appeared in the group, not on the board.
    - text: 生物老师为什么不在群里发言？
      translation: Why didn't the biology teacher post in the group?
      answer: 怕影响到别人
      distractors: [不太会用手机, 在群里没法儿画图, 担心自己答错]
      explanation: One message makes 五百个人的手机都要响, while the board 不打扰人. The teacher mentions no difficulty with phones.
    - text: 根据最后一段，可以知道：
      translation: What does the last paragraph tell us?
      answer: 看通知的人变多了
      distractors: [停水的次数减少了, 物业改用电话通知了, '通知比从前发得{de}早了']
      explanation: Fewer people say that they were not told, because they now read the board. It is the complaints that fell, not the outages.

- id: wedding-cake-driver
  type: R3
  text: |-
    张伟是一名送货司机，专门运送婚礼蛋糕。这种蛋糕往往有五六层，稍微一|晃{huàng}就可能倒{dǎo}，而且坏了根本来不及重{chóng}做。干{gàn}了八年，他一个也没送坏过{guo}。
    很多人以为他的秘密是开得{de}慢，其实他的平均速度跟别人差不多。他说，蛋糕不怕快，怕的是突然变快或者突然变慢。所以开车时，他看的不是前面那辆车，而是更远处{chù}的红绿灯，老早就开始一点儿一点儿地{de}减速。带新人时，他也不讲什么理论，只在车里放一碗水，什么时候在城里转{zhuàn}一圈，水不洒出来，什么时候才能正式送货。
    刚入行{háng}时，他最头疼的是后面的司机。见他离路口还很远就慢下来，有人拼命按喇叭，有人超|过去以后故意停在他前面。他在车后贴过{guo}“请保持距离”，毫无作用。后来女儿替他换了一张，上面写着：“车里有一位新娘的蛋糕。”从此，催他的人几乎没有了，有一回堵车，旁边的司机还主动给他让出了一条路。
  translation: |-
    Zhang Wei is a driver who delivers only wedding cakes. They often have five or six tiers, can topple at the slightest jolt, and cannot be remade in time. In eight years he has never ruined one.
    Many think that his secret is driving slowly, but his average speed is much like anyone's. A cake doesn't mind speed, he says; it minds suddenly speeding up or slowing down. So he watches not the car ahead but the lights farther on, and starts easing off very early. He teaches newcomers no theory. He just puts a bowl of water in the van, and they may deliver only when they can drive around town without spilling it.
    When he started, his biggest headache was the drivers behind. Seeing him slow down far from an intersection, some honked furiously, and some passed and deliberately stopped in front of him. A sign saying "Please keep your distance" did nothing. Then his daughter replaced it with one that read, "There is a bride's cake in this van." Hardly anyone has hurried him since, and once in a traffic jam the driver beside him even made way.
  questions:
    - text: 张伟开车有什么特点？
      translation: What is special about Zhang Wei's driving?
      answer: 速度变化很平缓
      distractors: ['比别人开得{de}慢得{de}多', 总是紧跟着前车, 专走红绿灯少的路]
      explanation: He avoids 突然变快或者突然变慢. His average speed 跟别人差不多, so he is not much slower.
    - text: 车里放一碗水是为了：
      translation: What is the bowl of water for?
      answer: 测试新人是否合格
      distractors: ['防止蛋糕表面变干{gān}', 提醒自己不要超速, 检查车辆有没有毛病]
      explanation: Newcomers may deliver only when 水不洒出来. It is a test for them, not a reminder for himself.
    - text: 女儿写的那句话跟原来的有什么不同？
      translation: How does his daughter's sign differ from the old one?
      answer: 让人知道了他小心的原因
      distractors: [提出的要求更加具体, 说明了撞车要赔多少钱, 顺便给蛋糕店做了宣传]
      explanation: 车里有一位新娘的蛋糕 gives the reason for his driving. It makes no request at all, so 提出的要求更加具体 is wrong.

- id: mother-audits-my-class
  type: R3
  text: |-
    我在大学教历史的第一年，母亲从老家来看我，非|要听我上一节课。她只念过{guo}小学，我怕她坐不住，劝她去公园逛逛，她不肯。
    那天我讲的是古代的税收制度。为了这节课，我准备了两个星期，引用了十几位学者的观点，自己觉得十分精彩。母亲坐在最后一排，从头到尾一动不动。
    回家的路上，我问她听懂了没有。她说：“没听懂，这不要紧。可我坐在后面看得{de}清楚，那些孩子也没听懂。你每次转身写字，他们就你看看我，我看看你；你一转{zhuǎn}回来，他们就赶紧点头。”我听了，<u>脸上一阵发热</u>。半年来，我正是凭着那些点头，才一直认为自己教得{de}不错。
    母亲又问：“你说了半天，那时候一家|人种{zhòng}一年地{dì}，到底能剩下几袋粮食？”我张了张嘴，竟然答不上来。
    那天晚上，我查资料查到半夜。第二周，我提着十|小|袋米走进教室，请一个学生扮演农民，然后按照当时的规定，一袋一袋从他桌上拿走。那节课没有人点头，倒是{dàoshì}有七八个人举手，抢着跟我争论。
  translation: |-
    In my first year of teaching history at a university, my mother came to visit and insisted on sitting in on a class. She had only an elementary education, and fearing that she would be bored I suggested the park, but she refused.
    My topic was the ancient tax system. I had prepared for two weeks, quoted a dozen scholars and thought it brilliant. She sat in the back row without moving throughout.
    On the way home I asked whether she had followed it. "No, and that doesn't matter," she said. "But I could see from the back that those children didn't either. Whenever you turned to write, they looked at each other, and when you turned back they quickly nodded." My face burned. For six months those nods had been my reason for thinking that I taught well.
    She went on, "After all that talk, how many sacks of grain did a family have left after a year's farming?" I opened my mouth and found that I couldn't answer.
    That night I researched until midnight. The next week I carried ten small bags of rice into class, had a student play a farmer, and took bag after bag from his desk under the rules of the time. Nobody nodded in that class, but seven or eight hands went up, eager to argue with me.
  questions:
    - text: 母亲在课上注意到了什么？
      translation: What did the mother notice in class?
      answer: 学生只是装作听懂了
      distractors: [学生一直在低头写字, 后排看不清黑板, 学生不同意学者的观点]
      explanation: They exchanged looks behind the teacher's back and 赶紧点头 when watched. They were lost, not in disagreement.
    - text: 画线部分说明“我”：
      translation: 'The underlined phrase shows that the writer:'
      answer: 感到很不好意思
      distractors: [对学生非常生气, '讲课讲得{de}太激动', 觉得母亲不理解自己]
      explanation: The writer realizes that those nods had been misread for six months, and is ashamed. No anger at the students follows.
    - text: “我”那天晚上查资料，最可能是为了：
      translation: Why did the writer most likely do research that night?
      answer: 弄清农民能留下多少粮食
      distractors: [补充更多学者的研究观点, 证明母亲的说法是错的, '了解古代种{zhòng}粮食的方法']
      explanation: The writer could not answer 到底能剩下几袋粮食, and the next lesson acts out the answer. More scholars' views were what had failed.
    - text: 关于第二周的课，下列哪项正确？
      translation: Which is true of the next week's class?
      answer: 学生参与得{de}更积极了
      distractors: [母亲扮演了一位农民, '学生听完都不停地{de}点头', “我”把米分给了大家]
      explanation: Seven or eight students 抢着跟我争论. Nobody nodded, and the farmer was played by a student.

- id: fourteen-pocket-backpack
  type: R3
  text: |-
    有一家生产背包的小企业，打算推出一种专门给上班族用的新产品。设计以前，他们发了两千份问卷，问大家最需要什么。结果排在第一位的是“口袋多，方便分类”。于是，设计师做出了一个有十四个口袋的包。公司上下都很有信心，可产品推出半年，只卖出了计划的三分之一。
    老板没有再发问卷，而是派两名员工去地铁站，用一杯咖啡作为交换，请路人把包打开给他们看看。看了三百多个包以后，他们发现，不管包里有多少个口袋，大多数人常用的只有两个，其余的不是空{kōng}着，就是装着早已被主人忘掉的东西。他们还注意到一个问卷里从来没人提过{guo}的细节：车上一挤，很多人就把包转{zhuǎn}到胸前，这时候，想拿手机就很不方便。
    第二年，公司推出了新的样式，口袋减少到四个，其中一个开在侧面，包无论背{bēi}在前面还是后面，都能一伸手就摸到。这种包的价格跟原来一样，却成了公司成立以来最受欢迎的产品。
    老板说：“填问卷的人并没有骗我们。只{zhǐ}不过，他们写下的是理想中那个很有条理的自己。”
  translation: |-
    A small backpack maker planned a new product for office workers. Before designing it they sent out two thousand questionnaires asking what people needed most. Top of the list was "many pockets, for easy sorting." So the designer made a bag with fourteen pockets. Everyone was confident, but in six months it sold only a third of the target.
    Instead of another survey, the owner sent two employees to a subway station to offer passersby a coffee for a look inside their bags. After more than three hundred bags they found that however many pockets there were, most people regularly used only two; the rest were empty or held long-forgotten things. They also noticed something that no questionnaire had mentioned: on a crowded train many people swing the bag to their chest, and then it is awkward to reach a phone.
    The next year the company launched a new model with just four pockets, one of them on the side, within easy reach whether the bag is worn in front or behind. At the same price as before, it became the company's most popular product ever.
    The owner said, "The people who filled in the survey didn't lie to us. It's just that they described their ideal, well-organized selves."
  questions:
    - text: 关于第一种包，可以知道什么？
      translation: What do we learn about the first bag?
      answer: 是根据调查结果设计的
      distractors: [价格比第二种高一些, 公司内部有不少人反对, 半年就完成了销售计划]
      explanation: Its fourteen pockets followed the survey's top answer. The two bags cost the same, and 公司上下都很有信心.
    - text: 两名员工在地铁站做了什么？
      translation: What did the two employees do at the station?
      answer: 查看路人的包
      distractors: [请路人填问卷, 用咖啡换旧包, 让|路人试用新包]
      explanation: They 请路人把包打开给他们看看. The coffee was in exchange for a look, not for the bag.
    - text: 新样式为什么在侧面开一个口袋？
      translation: Why does the new model have a side pocket?
      answer: 包在身前时也好拿东西
      distractors: ['问卷里很多人提到过{guo}', 方便上班族放咖啡, 防止手机在车上被偷]
      explanation: It is within reach 无论背在前面还是后面. The need was one that 问卷里从来没人提过, and theft is not mentioned.
    - text: 老板认为问卷的问题在于：
      translation: What does the owner think was wrong with the survey?
      answer: 人们的愿望不等于实际习惯
      distractors: [有些人故意写了假的答案, 填写的人|大多不是上班族, 题目的设计不够有条理]
      explanation: People described 理想中那个很有条理的自己. He says that they 并没有骗我们, so the answers were not deliberately false.

- id: lamp-on-the-roof
  type: R3
  text: |-
    朋友在山上经营一家小旅馆，去年冬天，她要下山照顾生病的父亲，请我替她看{kān}一个月的店。我正想找个安静的地方把小说写完，便痛快地{de}答应了。
    她留给我一张纸，上面列着十几件事，大多是烧水、喂狗之类的。只有最后一条让我不明白：每天天黑以后，必须把屋顶那盏灯打开，天亮才能关。那个季节根本没有客人，山上的电又全靠几块电池，开了那盏灯，我的电脑就只能用两个小时。
    坚持了十天，一个|人影也没见着{zháo}。第十一天晚上，我写得{de}正顺，就没去开灯。不到九点，电话响了，是对面山上的一位老人。他着急地{de}问：“姑娘，你没事吧？要不要我叫人过去？”原来，这一带只住着他们两户，走过去要三个小时。两人早就约好，各在屋顶装一盏灯，每晚看见对方的亮了，就知道一切平安。
    我连忙道歉，跑上屋顶。灯亮起来的时候，我才第一次注意到，远处{chù}黑黑的山上，也有一个小小的亮|点。
    剩下的二十天，我改用纸笔写作。小说最后没能写完，那盏灯却再也没有晚开过{guo}一分钟。
  translation: |-
    A friend runs a small inn in the mountains. Last winter she had to go down to care for her sick father and asked me to mind it for a month. I wanted somewhere quiet to finish my novel, so I readily agreed.
    She left a list of a dozen jobs, mostly things like boiling water and feeding the dog. Only the last puzzled me: the lamp on the roof must be on from dark until dawn. There were no guests at that season, and all the power came from a few batteries. With the lamp on, I could use my computer for only two hours.
    I kept it up for ten days without seeing a soul. On the eleventh night the writing was going well, and I left the lamp off. Before nine the phone rang. It was an old man on the opposite mountain, asking anxiously, "Are you all right, young lady? Should I send someone over?" Theirs were the only two households in the area, three hours apart on foot. They had long ago agreed to put a lamp on each roof, so that seeing the other's light each night meant that all was well.
    I apologized and ran up to the roof. As the lamp came on, I noticed for the first time a tiny point of light on the dark mountain far away.
    For the remaining twenty days I wrote with pen and paper. I didn't finish the novel, but the lamp was never again a minute late.
  questions:
    - text: “我”为什么愿意替朋友看{kān}店？
      translation: Why was the writer willing to mind the inn?
      answer: 那里的环境适合写作
      distractors: [想学习怎么经营旅馆, 方便照顾生病的父亲, 想收集山里人的故事]
      explanation: The writer wanted 安静的地方把小说写完. The sick father is the friend's.
    - text: 第十一天晚上，“我”没开灯是因为：
      translation: Why did the writer leave the lamp off on the eleventh night?
      answer: 想把电留给电脑
      distractors: [电池已经用完了, '不小心睡着{zháo}了', 忙着接老人的电话]
      explanation: The lamp limits the computer to two hours, and the writing was going well. The batteries were not empty, since the lamp lit later.
    - text: 屋顶的灯有什么作用？
      translation: What is the roof lamp for?
      answer: 向邻居报平安
      distractors: [给迷路的人指路, 表示旅馆在营业, 防止动物靠近]
      explanation: Seeing the other's lamp, each knows 一切平安. It has nothing to do with guests or travelers.
    - text: 根据上文，下列哪项正确？
      translation: Which is true according to the text?
      answer: “我”后来换了写作工具
      distractors: [老人当晚赶到了旅馆, “我”在山上完成了小说, '朋友事先解释过{guo}开灯的原因']
      explanation: The writer 改用纸笔写作. The old man only phoned, and the novel 没能写完.

- id: turning-the-chessboard
  type: R3
  text: |-
    小明九岁开始学下棋，进步很快，却有个毛病：只要一看自己要输，就把棋子一推，说“不下了”。父母讲了许多道理，都不|管用，只好给他换了一位据说很严格的陈教练。
    第一次上课，小明下到一半又想放弃。陈教练没有批评他，只是把棋盘转{zhuàn}了半圈，说：“那咱们换一换，你用我的，我用你的。”小明高兴极了，这等于白捡了一盘好棋。谁知十几步以后，他又落后了。教练问：“还换吗？”他点点头。那天下午，棋盘一共转{zhuàn}了四次，每一次，教练都用他认为已经没救的那一边取得了优势。
    回家的路上，小明一句话也没说。妈妈以为他受了打击，正考虑要不要把课退掉，他却突然问：“下次课能不能早点儿去？”
    两年后，小明参加全市比赛，决赛中一开始就出现了严重的失误。他坚持了三个小时，最后还是输了。陈教练带过{guo}不少冠军，可他办公室的墙上只挂着一张比赛记录，就是这一盘的。有人问起，他总是说：“前二十步是他下得{de}最差的，后面八十步是我教得{de}最|好的。”
  translation: |-
    Xiaoming took up chess at nine and improved fast, but had one fault: as soon as he saw that he was losing, he shoved the pieces away and said, "I quit." His parents' lectures did no good, so they moved him to Coach Chen, who was said to be strict.
    In the first lesson Xiaoming again wanted to give up halfway. The coach didn't scold him. He just turned the board around and said, "Let's swap. You play mine and I'll play yours." Xiaoming was delighted to be handed a winning game. But a dozen moves later he was behind again. "Swap again?" asked the coach. He nodded. The board was turned four times that afternoon, and each time the coach gained the upper hand with the side that Xiaoming thought hopeless.
    On the way home he said nothing. His mother thought he was crushed and was considering canceling the lessons when he suddenly asked, "Can we go earlier next time?"
    Two years later, in the city final, Xiaoming made a serious blunder at the start. He held on for three hours and still lost. Coach Chen has trained many champions, but only one game record hangs on his office wall: that one. When asked, he says, "The first twenty moves were his worst playing. The last eighty were my best teaching."
  questions:
    - text: 陈教练转{zhuàn}棋盘是想让小明明白：
      translation: What did the coach want to show by turning the board?
      answer: 落后时仍然可能有机会
      distractors: [要站在对手的角度思考, 开头几步是最重要的, 输赢其实并不重要]
      explanation: He kept recovering with the side that Xiaoming thought 已经没救. The swaps were about not giving up, not about reading an opponent's mind.
    - text: 第一次课后，小明：
      translation: 'After the first lesson, Xiaoming:'
      answer: 很期待再去上课
      distractors: [让妈妈把课退掉, 觉得教练太严格, 一路上说个不停]
      explanation: He asks 下次课能不能早点儿去. Canceling was his mother's thought.
    - text: 陈教练为什么把那张记录挂在墙上？
      translation: Why does the coach hang that record on his wall?
      answer: 它证明小明改掉了老毛病
      distractors: ['它是小明第一次得{dé}冠军的记录', 它能提醒学生避免失误, 它是小明赢教练的第一|盘|棋]
      explanation: The boy who used to quit 坚持了三个小时 after a blunder, which the coach calls his best teaching. Xiaoming lost that game.

- id: night-nurse-cards
  type: R3
  text: |-
    王芳是一家医院的护士。她所{2}在的病房住的多是老人，其中不少人夜里反复按铃，护士跑过去一看，却往往没什么事，不是问几点了，就是让人把杯子移一移。一个晚上，铃能响六七十次，大家都累得{de}不得了。
    有人建议向病人说明，没有急事不要按铃。王芳却担心，这样一来，真不舒服的人也不敢按了。她把一个月的记录整理了一遍，发现按铃最多的并不是病情最重的人，而是刚住进来、又没有家人陪伴的人。她猜，他们也许只是想确认一下：万一自己出了事，到底会不会有人来。
    于是她做了个试验。夜里每次离开病房前，她都说好下次来的时间，比如“我两点再来看您”，并且把它写在床边的小卡片上，到时候一定出现，哪怕病人已经睡着{zháo}了，也要在卡片上画个圈。同事们起初都不赞成，觉得本来就忙不{bu}过来，这不是<u>自己给自己找事</u>吗？
    然而两周以后，她值班的晚上，铃声减少到了二十次左右。算下来，她走的路反而比别人少。一位大爷出院时，别的都没要，只{zhǐ}带走了那几张画满了圈的卡片。
  translation: |-
    Wang Fang is a hospital nurse. Most patients on her ward are elderly, and many rang the bell repeatedly at night. When a nurse ran over it was usually nothing: they asked the time or wanted a cup moved. The bell could ring sixty or seventy times a night, and everyone was exhausted.
    Someone suggested telling patients not to ring unless it was urgent. Wang Fang feared that those who were really unwell would then not dare to. Going through a month's records, she found that those who rang most were not the sickest but the newly admitted with no family beside them. Perhaps, she guessed, they only wanted to be sure that someone would come if something happened.
    So she tried something. Each time she left a room at night she said when she would return, such as "I'll be back to see you at two," wrote it on a card by the bed, and always came. Even if the patient was asleep, she drew a circle on the card. Her colleagues disapproved at first: they were already overstretched, so wasn't this just making work for herself?
    But after two weeks the bell rang only about twenty times on her nights. All told, she walked less than the others. One old man, on being discharged, took nothing with him but those cards full of circles.
  questions:
    - text: 王芳为什么不同意让病人少按铃？
      translation: Why did Wang Fang oppose telling patients to ring less?
      answer: 怕耽误真正有需要的人
      distractors: [怕病人的家人有意见, 认为老人记不住规定, 觉得铃响的次数不算多]
      explanation: She feared 真不舒服的人也不敢按了. Complaints from families are not mentioned.
    - text: 哪类病人按铃最多？
      translation: Which patients rang most?
      answer: 独自住院的新病人
      distractors: [病情最严重的病人, 年纪最大的病人, 马上要出院的病人]
      explanation: They were 刚住进来、又没有家人陪伴的人. The text says that it was not the sickest.
    - text: 卡片上的圈表示：
      translation: What does a circle on the card mean?
      answer: 护士按时来过{guo}
      distractors: [病人按了一次铃, 病人已经吃了药, '病人睡得{de}很好']
      explanation: She came at the promised time and drew a circle even if the patient was asleep. It records her visit, not the patient's sleep.
    - text: 画线部分说明同事们认为这个办法：
      translation: 'The underlined phrase shows that her colleagues thought the method would:'
      answer: 会增加工作量{liàng}
      distractors: [会影响病人休息, 违反医院的规定, 容易引起误会]
      explanation: They were 本来就忙不过来, and 找事 here means creating extra work. They say nothing about disturbing patients.
