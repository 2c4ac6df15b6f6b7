- id: glasses-on-head
  type: L1
  audio:
    - 男：你看见我的眼镜了吗？客厅、厨房我都找遍了，就是找不到。
    - 女：你去照照镜子吧，你不是正戴着吗？
  translation: |-
    Man: Have you seen my glasses? I've searched the living room and the kitchen and just can't find them.
    Woman: Go look in the mirror. Aren't you wearing them?
  questions:
    - text: 眼镜在哪儿？
      translation: Where are the man's glasses?
      answer: 男的头上
      distractors: [厨房里, 镜子前面, 客厅沙发上]
      explanation: 你不是正戴着吗 is a rhetorical way to say that he has them on. The mirror is how he can see them, not where they are (镜子前面).

- id: table-for-eight
  type: L1
  audio:
    - 女：你好，我昨天订了今晚六个人的座位，现在又多了两位，坐得{de}下吗？
    - 男：没问题，我给您换张大桌子。
  translation: |-
    Woman: Hello, yesterday I booked a table for six tonight, but there are two more of us now. Will we fit?
    Man: No problem, I'll move you to a bigger table.
  questions:
    - text: 女的那边有什么变化？
      translation: What has changed for the woman?
      answer: 人数增加了
      distractors: [要订两张桌子, 想改到明天晚上, 有两个人来不了]
      explanation: 又多了两位 means a larger party. The two are extra guests, not absent ones (有两个人来不了).

- id: sisters-unlike
  type: L1
  audio:
    - 男：你和你妹妹长{zhǎng}得{de}真像，我差点儿认|错了。
    - 女：可性格正好相反，她爱热闹，我就喜欢一个人待{dāi}着。
  translation: |-
    Man: You and your younger sister look so alike that I nearly mixed you up.
    Woman: But our personalities are opposites. She loves a crowd, and I like being on my own.
  questions:
    - text: 关于妹妹，可以知道什么？
      translation: What do we learn about the younger sister?
      answer: 喜欢人多的地方
      distractors: [不喜欢热闹, 性格和姐姐差不多, "和姐姐长{zhǎng}得{de}不像"]
      explanation: 她爱热闹 means she enjoys company. The sisters differ in personality, not looks, so 和姐姐长得不像 is wrong.

- id: fuel-before-highway
  type: L1
  audio:
    - 女：车里的油不多了，上高速以前要不要先去趟加油站？
    - 男：要，还有两百多公里呢，这点儿肯定不够。
  translation: |-
    Woman: We're low on gas. Should we stop at a gas station before the expressway?
    Man: Yes. We have over two hundred kilometers to go, and this won't be enough.
  questions:
    - text: 他们打算先做什么？
      translation: What do they plan to do first?
      answer: 给车加油
      distractors: [上高速公路, 换一条近路, 开两百公里再休息]
      explanation: He answers 要 to her question about the 加油站. The expressway (上高速公路) comes afterward.

- id: novel-versus-film
  type: L1
  audio:
    - 男：这部电影是根据小说拍的，你觉得哪个更好？
    - 女：演员演得{de}还可以，不过书里最感人的部分都没拍出来。
  translation: |-
    Man: This film is based on a novel. Which do you think is better?
    Woman: The acting is all right, but the most moving parts of the book were left out.
  questions:
    - text: 女的觉得那部电影怎么样？
      translation: What does the woman think of the film?
      answer: 不如小说
      distractors: [比书感人, 演员太差, 和小说差不多]
      explanation: The film left out 书里最感人的部分, so she prefers the book. She calls the acting 还可以, which rules out 演员太差.

- id: weak-signal
  type: L1
  audio:
    - 女：喂，你刚才说几点见？我这儿听得{de}不太清楚。
    - 男：我在电梯里，信号不好，等我出去以后再给你打吧。
  translation: |-
    Woman: Hello? What time did you say we'd meet? I can't hear you very well.
    Man: I'm in an elevator and the signal is bad. I'll call you back when I get out.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 一会儿再联系
      distractors: [手机没电了, 他忘了见面时间, 让女的再打一次]
      explanation: 出去以后再给你打 promises a call shortly. The trouble is the signal, not the battery (手机没电了).

- id: weight-loss
  type: L1
  audio:
    - 男：半年没见，你瘦了不少，是不是天天去健身房？
    - 女：哪有时间啊，我只是把饮料和零食都停了。
  translation: |-
    Man: You've lost a lot of weight in the six months since I saw you. Do you go to the gym every day?
    Woman: Who has the time? I just cut out soft drinks and snacks.
  questions:
    - text: 女的为什么瘦了？
      translation: Why has the woman lost weight?
      answer: 改变了吃喝的习惯
      distractors: [每天坚持健身, "忙得{de}没时间吃饭", 半年没吃晚饭]
      explanation: She says 把饮料和零食都停了. 哪有时间啊 denies his guess about the gym (每天坚持健身).

- id: exchange-sweater
  type: L1
  audio:
    - 女：这件毛衣是我前天买的，回家才发现后面破了。
    - 男：实在抱歉，我给您换一件新的。
    - 女：还有这个颜色的吗？
    - 男：这个颜色的卖完了，不过明天上午就能到货。
  translation: |-
    Woman: I bought this sweater the day before yesterday and only found the hole in the back when I got home.
    Man: I'm very sorry. I'll exchange it for a new one.
    Woman: Do you still have this color?
    Man: It's sold out, but more will arrive tomorrow morning.
  questions:
    - text: 女的为什么要换毛衣？
      translation: Why does the woman want to exchange the sweater?
      answer: 质量有问题
      distractors: [大小不合适, 不喜欢那个颜色, 店里拿错了货]
      explanation: 后面破了 is a defect. She asks for the same color, so 不喜欢那个颜色 is wrong.

- id: new-colleague-figures
  type: L1
  audio:
    - 男：新来的小刘表现怎么样？
    - 女：很积极，学东西也快，就是不够仔细。
    - 男：怎么了？
    - 女：这周他做的表格，数字已经写错两次了。
  translation: |-
    Man: How is Xiao Liu, the new hire, doing?
    Woman: He's keen and learns fast, but he isn't careful enough.
    Man: What happened?
    Woman: He has got the figures in his spreadsheets wrong twice this week.
  questions:
    - text: 女的觉得小刘有什么缺点？
      translation: What weakness does the woman see in Xiao Liu?
      answer: 做事情有些粗心
      distractors: [工作不够积极, "学得{de}太慢", "表格交得{de}太晚"]
      explanation: 不够仔细 is paraphrased by 粗心. 学东西也快 rules out 学得太慢.

- id: overwatered-plant
  type: L1
  audio:
    - 女：我这棵植物的叶子怎么越来越黄了？
    - 男：你多久给它加一次水？
    - 女：每天早晚各一次，一次都没忘过{guo}。
    - 男：问题就在这儿，这种植物半个月一次就够了。
  translation: |-
    Woman: Why are the leaves of my plant getting yellower and yellower?
    Man: How often do you water it?
    Woman: Every morning and evening. I've never missed once.
    Man: That's the problem. Once every two weeks is enough for this kind.
  questions:
    - text: 男的认为叶子变黄的原因是什么？
      translation: Why does the man think the leaves are turning yellow?
      answer: 给它的水太多了
      distractors: [加的水太凉, 有时忘了加水, 很久没人照顾]
      explanation: She waters twice a day when 半个月一次就够了. Two weeks is the right interval, and she has never neglected it (很久没人照顾).

- id: opera-tickets
  type: L1
  audio:
    - 男：我这儿有两张周六的京剧票，一起去吧？
    - 女：我倒是{dàoshì}想去，就怕听不懂。
    - 男：没关系，唱的内容两边都会用文字打出来，还有英文呢。
    - 女：那我就放心了。
  translation: |-
    Man: I have two tickets to Peking opera on Saturday. Want to come?
    Woman: I'd like to, but I'm afraid I won't understand it.
    Man: Don't worry. The words are shown on both sides of the stage, in English too.
    Woman: That's a relief.
  questions:
    - text: 女的开始时担心什么？
      translation: What was the woman worried about at first?
      answer: 理解不了演出内容
      distractors: [周六没有时间, 买不到票, 看不懂两边的英文]
      explanation: She says 就怕听不懂. He already has two tickets, so 买不到票 is no concern.

- id: photo-for-registration
  type: L1
  audio:
    - 女：师傅，我想照张报名用的照片，今天能取吗？
    - 男：半小时就好。不过你的衬衫颜色太浅，照出来效果不好。
    - 女：那我回去换一件？
    - 男：不用，我们这儿有外套，你选一件穿上吧。
  translation: |-
    Woman: I'd like a photo taken for an application. Can I collect it today?
    Man: It only takes half an hour. But your shirt is too pale and won't come out well.
    Woman: Shall I go home and change, then?
    Man: No need. We have jackets here. Pick one and put it on.
  questions:
    - text: 男的让女的做什么？
      translation: What does the man tell the woman to do?
      answer: 穿店里的衣服
      distractors: [回家换件衬衫, 半小时后再来照, 明天再来取照片]
      explanation: He says 我们这儿有外套. Going home to change (回家换件衬衫) is her idea, and he answers 不用.

- id: father-birthday-trip
  type: L1
  audio:
    - 男：爸下个月过{guò}六十岁生日，咱们送什么好？
    - 女：给他买块手表怎么样？
    - 男：去年送的他还没戴过{guo}呢。他不是总说想看看大海吗？
    - 女：对，那咱们请几天假陪他去！
  translation: |-
    Man: Dad turns sixty next month. What should we give him?
    Woman: How about a watch?
    Man: He hasn't even worn the one from last year. Doesn't he keep saying he wants to see the sea?
    Woman: Right. Let's take a few days off and go with him!
  questions:
    - text: 他们决定怎么给父亲过{guò}生日？
      translation: How do they decide to celebrate their father's birthday?
      answer: 带他去旅行
      distractors: [送他一块手表, 请假回家陪他吃饭, 给他钱让他自己去玩]
      explanation: They will 陪他去 see the sea. The watch (送他一块手表) is dropped because last year's is unworn.

- id: course-choice-law
  type: L1
  audio:
    - 女：这学期你选李教授的法律课了吗？
    - 男：没选上，刚开始两分钟人就满了。
    - 女：这么多人想上？是不是考试很容易？
    - 男：一点儿也不容易，主要是他讲课特别幽默。
  translation: |-
    Woman: Did you sign up for Professor Li's law course this semester?
    Man: I didn't get in. It filled up in two minutes.
    Woman: That many people want it? Is the exam easy?
    Man: Not at all. It's mainly that his lectures are so funny.
  questions:
    - text: 李教授的课为什么受欢迎？
      translation: Why is Professor Li's course popular?
      answer: 讲得{de}有趣
      distractors: [考试简单, 很容易选上, 法律知识有用]
      explanation: 讲课特别幽默 means entertaining lectures. 一点儿也不容易 rejects 考试简单.

- id: gym-closing-week
  type: L2
  audio:
    - 各位会员，由于要换新的跑步机，本{2}健身房下周一到周三暂时关门，周四起正常开门。这三天不会算在您的会员时间里，感谢您的理解。
  translation: Dear members, because we are replacing our treadmills, the gym will be closed from Monday to Wednesday next week and will reopen as usual on Thursday. The three days will not count against your membership. Thank you for understanding.
  questions:
    - text: 关于这家健身房，可以知道什么？
      translation: What do we learn about the gym?
      answer: 要休息三天
      distractors: [会员时间少了三天, 下周四关门, 刚换了新跑步机]
      explanation: It is shut 下周一到周三. Thursday is when it reopens, so 下周四关门 is wrong.

- id: comparing-children
  type: L2
  audio:
    - 有的父母总爱说“你看别人家的孩子多优秀”，以为这样能让孩子更努力。实际上，这种话听多了，孩子只{zhǐ}会觉得自己什么都做不好。
  translation: Some parents love to say, "Look how well other people's children do," thinking that it will make their child work harder. In fact, a child who hears this too often only comes to feel unable to do anything well.
  questions:
    - text: 总拿孩子和别人比，会有什么结果？
      translation: What comes of always comparing a child with others?
      answer: 孩子变得{de}不自信
      distractors: [孩子更加努力, 孩子更了解自己的优点, 孩子讨厌别人家的孩子]
      explanation: 觉得自己什么都做不好 is a loss of confidence. 孩子更加努力 is only what the parents wrongly assume (以为).

- id: sour-grapes-market
  type: L2
  audio:
    - 昨天我在市场买葡萄，卖水果的阿姨小声告诉我：“今天的有点儿酸，你明天再来吧。”她少做了一次生意，可我决定以后只{zhǐ}在她那儿买。
  translation: Yesterday I went to buy grapes at the market, and the fruit seller told me quietly, "Today's are a bit sour. Come back tomorrow." She lost one sale, but I've decided to buy only from her from now on.
  questions:
    - text: 说话人为什么决定以后只{zhǐ}在那儿买水果？
      translation: Why will the speaker buy fruit only there?
      answer: 卖水果的阿姨很诚实
      distractors: [那儿的葡萄最甜, 阿姨少收了钱, 那儿每天都有新水果]
      explanation: She admitted 今天的有点儿酸 at the cost of a sale. The grapes were sour, so 那儿的葡萄最甜 is not the reason.

- id: snow-forecast
  type: L2
  audio:
    - 听众朋友们，今天夜里本市将有大雪，明天早晨最低气温会降到零下八摄氏度。雪后开车不太安全，建议大家明天上班最好乘坐地铁。
  translation: Listeners, heavy snow is expected in the city tonight, and tomorrow morning's low will drop to minus eight degrees Celsius. Driving after snow is not very safe, so we advise taking the subway to work tomorrow.
  questions:
    - text: 说话人建议大家明天怎么做？
      translation: What does the speaker advise for tomorrow?
      answer: 选择公共交通
      distractors: [等雪停了再上班, 早点儿开车出门, 夜里不要坐地铁]
      explanation: 乘坐地铁 is public transportation. Driving is called unsafe, so 早点儿开车出门 is not the advice.

- id: long-noodles
  type: L2
  audio:
    - 很多中国人过{guò}生日时都要吃一碗面条儿。这是因为面条儿又细又长{cháng}，人们用它来表示一种美好的希望：祝过{guò}生日的人健健康康，活到一百岁。
  translation: "Many Chinese people eat a bowl of noodles on their birthday. Because noodles are thin and long, people use them to express a wish: that the person will stay healthy and live to a hundred."
  questions:
    - text: 过{guò}生日吃面条儿表示什么？
      translation: What does eating noodles on a birthday express?
      answer: 希望活得{de}久
      distractors: [希望身体不变胖, 祝每件事都顺利, "希望个子长{zhǎng}得{de}高"]
      explanation: The wish is 活到一百岁. The noodles' length stands for a long life, not for height (希望个子长得高).

- id: missed-stop-park
  type: L2
  audio:
    - 上周日我本来要去看一个朋友，却因为在车上看手机，坐过{guò}了好几站。下车后，我发现路边有个从没去过{guo}的小公园，里面开满了花。于是我打电话把朋友叫了过来，我们在那儿愉快地{de}聊了一下午。
  translation: Last Sunday I was on my way to visit a friend, but I was looking at my phone on the bus and went several stops too far. When I got off, I found a small park full of flowers that I had never been to. So I phoned my friend to come over, and we spent a happy afternoon chatting there.
  questions:
    - text: 说话人为什么到了那个公园？
      translation: Why did the speaker end up at the park?
      answer: 忘了下车
      distractors: [上错了车, 朋友约他去那儿, 专门去那儿看花]
      explanation: The speaker 坐过了好几站 while looking at a phone. It was the right bus, so 上错了车 is wrong.
    - text: 说话人后来做了什么？
      translation: What did the speaker do next?
      answer: 请朋友来公园
      distractors: [坐车回去找朋友, 拍了花发给朋友, 一个人逛了一下午]
      explanation: 把朋友叫了过来 means that the friend came to the park. They chatted together, which rules out 一个人逛了一下午.

- id: hotel-robot
  type: L2
  audio:
    - 现在不少酒店开始用机器人送东西了。客人需要毛巾或者牙刷，打个电话，它就会自己坐电梯送到房间门口。这大大减轻了服务员的压力。不过，遇到比较复杂的问题，客人还是更愿意找人来解决。
  translation: Many hotels now use robots for deliveries. A guest who needs a towel or a toothbrush makes a call, and the robot takes the elevator by itself to the room. This greatly eases the pressure on staff. For more complicated problems, though, guests still prefer a person.
  questions:
    - text: 机器人在酒店里主要做什么？
      translation: What do the robots mainly do in hotels?
      answer: 把东西拿给客人
      distractors: [给客人洗毛巾, 接客人的电话, 带客人坐电梯]
      explanation: They 送东西 to the door. Guests phone to order, but nothing says the robot answers (接客人的电话).
    - text: 根据这段话，可以知道什么？
      translation: What can we learn from the passage?
      answer: 有些事仍然需要人
      distractors: [服务员的压力更大了, 客人不喜欢机器人, 机器人能解决复杂问题]
      explanation: For 复杂的问题 guests 更愿意找人. That limited preference does not mean 客人不喜欢机器人.

- id: nurse-night-shift
  type: L2
  audio:
    - 我当护士已经十年了。这份工作经常要上夜班，节假日也很少能休息，我不是没想过{guo}放弃。可是每次看到病人健健康康地{de}走出医院，笑着跟我说再见，我就觉得再辛苦也值得。
  translation: I have been a nurse for ten years. The job often means night shifts and few holidays off, and it's not as if I've never thought of quitting. But whenever I see a patient walk out of the hospital healthy and say goodbye with a smile, I feel that it is worth all the hard work.
  questions:
    - text: 关于说话人，可以知道什么？
      translation: What do we learn about the speaker?
      answer: 考虑过{guo}不干{gàn}了
      distractors: ["住过{guo}很久的院", 很少上夜班, 已经换了工作]
      explanation: The double negative 不是没想过放弃 means the speaker has thought of quitting. 经常要上夜班 rules out 很少上夜班.
    - text: 什么让说话人觉得值得？
      translation: What makes the speaker feel it is worthwhile?
      answer: 病人身体好起来
      distractors: [节假日能休息, 医院对自己的肯定, 经常收到病人的礼物]
      explanation: The reward is seeing 病人健健康康地走出医院. Patients say goodbye; gifts (经常收到病人的礼物) are not mentioned.

- id: campus-old-books
  type: L2
  audio:
    - 同学们，本{2}周五下午，学校将在操场举办“旧书换植物”活动。三本旧书可以换一棵小植物，杂志和报纸不算。收到的书，学校会全部寄给农村的小学，所以大家最好带适合儿童阅读的书来。
  translation: Students, this Friday afternoon there will be an "old books for plants" event on the sports field. Three old books get you one small plant; magazines and newspapers don't count. The school will send all the books to rural elementary schools, so please try to bring ones suitable for children.
  questions:
    - text: 怎样才能得到植物？
      translation: How can one get a plant?
      answer: 拿几本书来换
      distractors: [交三本杂志, 带一本儿童书, 给小学生写一封信]
      explanation: 三本旧书可以换一棵. 杂志和报纸不算 rules out 交三本杂志.
    - text: 学校打算怎么用那些书？
      translation: What will the school do with the books?
      answer: 送给农村的孩子
      distractors: [跟别的学校换书, 卖了钱买植物, '给本{2}校同学阅读']
      explanation: They will be 寄给农村的小学. Plants are given in exchange, but the books are not sold (卖了钱买植物).

- id: dolphin-breathing
  type: L2
  audio:
    - 海洋里有一些动物，虽然样子像鱼，却并不是鱼，海豚就是其中一种。它们不能一直待{dāi}在水下，每过{guò}一会儿就得{děi}游上来换气。更有趣的是，它们睡觉时常常只{zhǐ}让一半大脑休息，另一半醒着，好及时发现危险。
  translation: Some sea animals look like fish but are not, and dolphins are one of them. They can't stay underwater all the time and must come up for air every so often. More interesting still, when they sleep they often rest only half the brain and keep the other half awake to spot danger in time.
  questions:
    - text: 海豚为什么要常常游上来？
      translation: Why do dolphins often come up?
      answer: 需要空气
      distractors: [要找吃的, 要到水上睡觉, 要看有没有危险]
      explanation: They come up to 换气. Nothing is said about food (要找吃的).
    - text: 海豚睡觉时有什么特点？
      translation: What is special about how dolphins sleep?
      answer: 不会完全睡着{zháo}
      distractors: ["一直待{dāi}在水下", 不需要上来换气, 不容易发现危险]
      explanation: 另一半醒着 means that they are never fully asleep. This helps them spot danger, the opposite of 不容易发现危险.

- id: grandmother-letters
  type: L2
  audio:
    - 我上大学那年，六十八岁的奶奶突然说要学认字。她小时候家里条件差，一天学也没上过{guo}。家里人都觉得她只是随便说说，没想到她真的找来了我的小学课本，每天学三个字，不会的就去问邻居家的孩子。第二年春天，我在学校收到一封信，上面只有短短的两行{háng}字：“天冷多穿点儿，没钱告诉我。”我这才知道，奶奶耳朵不好，打电话听不清楚，她学认字就是为了能跟我“说说话”。那封信我一直留到今天。
  translation: "The year I started college, my sixty-eight-year-old grandmother suddenly said she wanted to learn to read. Her family had been poor, and she had never had a day of school. We all thought she was just talking, but she really did dig out my elementary school textbooks and learned three characters a day, asking the neighbor's child when she was stuck. The next spring I got a letter at college with just two lines: \"Dress warmly when it's cold. Tell me if you need money.\" Only then did I realize that, being hard of hearing and unable to follow phone calls, she had learned to read so that she could \"talk\" with me. I have kept that letter to this day."
  questions:
    - text: 家里人开始时是什么态度？
      translation: What was the family's attitude at first?
      answer: 不太相信
      distractors: [非常支持, "觉得她学得{de}太慢", 担心她的身体]
      explanation: They thought 她只是随便说说, so they doubted her. She found the books herself; 非常支持 is unsupported.
    - text: 遇到不会的字，奶奶怎么办？
      translation: What did the grandmother do about characters she didn't know?
      answer: 请小朋友教她
      distractors: [自己查小学课本, 写信问说话人, 去小学里问老师]
      explanation: She would 问邻居家的孩子. She used elementary textbooks but did not go to the school (去小学里问老师).
    - text: 奶奶为什么要学认字？
      translation: Why did the grandmother want to learn to read?
      answer: 想用文字和说话人交流
      distractors: [想上大学, 想让邻居们不再笑话自己, 想教邻居家的孩子]
      explanation: The purpose was 为了能跟我“说说话”. It was the speaker who went to college, not she (想上大学).
