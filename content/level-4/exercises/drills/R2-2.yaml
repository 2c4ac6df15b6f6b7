- id: shared-fridge-notice
  type: R2
  text: 各位同事：休息室的冰箱将于周五下午五点打扫。写了名字和日期的食品会留下，其他的全部扔掉。空{kōng}盒子会洗干净放在桌上，请在下周一之前取走。
  translation: 'Colleagues: the break room refrigerator will be cleaned at five on Friday afternoon. Food marked with a name and date will be kept; everything else will be thrown away. Empty containers will be washed and left on the table. Please collect them before next Monday.'
  questions:
    - text: 不想让食品被扔掉，应该：
      translation: 'To keep your food from being thrown away, you should:'
      answer: 在上面留下有关的信息
      distractors: [把它放进盒子里, 下周一之前取走, 告诉打扫的同事]
      explanation: Food with 名字和日期 stays. Monday (下周一之前取走) is the deadline for empty containers; the food goes on Friday.

- id: used-piano-advert
  type: R2
  text: 出售钢琴一台，用了六年，声音正常，左边有个地方被孩子画过{guo}。因为全家要出国，价格可以商量。我家住五楼，没有电梯，需要您自己找人来搬。
  translation: Piano for sale, six years old, sounds fine, with one spot on the left where a child drew on it. The price is negotiable, as the family is moving abroad. We live on the fifth floor with no elevator, and you will need to arrange movers yourself.
  questions:
    - text: 根据这个广告，买的人：
      translation: 'According to the advertisement, the buyer:'
      answer: 得{děi}负责把琴运走
      distractors: [不能再谈价钱, 需要先找人把琴修好, 要等他们回国再取]
      explanation: 需要您自己找人来搬. 价格可以商量 rules out 不能再谈价钱.

- id: writer-in-noisy-cafe
  type: R2
  text: 刘洋写小说时，从来不待{dāi}在安静的家里，而是去火车站旁边的快餐店。他并不是喜欢热闹，而是觉得自己写的对话总是不够自然，在那儿能听到各地的人是怎么说话的。
  translation: When Liu Yang writes fiction he never stays in his quiet home, but goes to a fast-food restaurant by the train station. It isn't that he likes bustle. He feels that his dialogue is never natural enough, and there he can hear how people from all over speak.
  questions:
    - text: 刘洋去快餐店是为了：
      translation: 'Liu Yang goes to the restaurant in order to:'
      answer: 把对话写得{de}更像真的
      distractors: [感受热闹的环境, 跟各地的读者见面, 写完以后方便坐车]
      explanation: His dialogue is 不够自然, so he listens to real speech. 并不是喜欢热闹 rules out 感受热闹的环境.

- id: grandmother-wrong-birthday
  type: R2
  text: 奶奶身份证上的生日是三月一日，可那是当年办证的人随便写的。她只{zhǐ}记得母亲说过{guo}，她出生那天下了第一场雪。所以每年冬天一|下雪，我们全家就回去给她过{guò}生日。
  translation: The birthday on Grandma's ID card is March 1, but the clerk made that up at the time. All she remembers is her mother saying that the first snow fell on the day she was born. So every winter, as soon as it snows, we all go home to celebrate her birthday.
  questions:
    - text: 家人给奶奶过{guò}生日的时间：
      translation: 'The day on which the family celebrates Grandma''s birthday:'
      answer: 由天气决定
      distractors: [是三月一日, 每年都相同, 跟她母亲的一样]
      explanation: They celebrate 一下雪. The date on the card (是三月一日) was made up.

- id: cinema-late-entry
  type: R2
  text: 本{2}影院提醒您：电影开始十五分钟后到的观众，请先坐最后一排，不要再找自己的座位。如果您不想错过开头，也可以去服务台，免费换成当天的下一场。
  translation: 'A reminder from the theater: if you arrive more than fifteen minutes after the movie starts, please sit in the back row instead of looking for your seat. If you don''t want to miss the beginning, you can go to the service desk and change to that day''s next showing for free.'
  questions:
    - text: 迟到二十分钟的观众可以：
      translation: 'Someone who is twenty minutes late may:'
      answer: 改看晚一些的
      distractors: [把票钱要回来, 换成第二天的票, 让人带着找自己的座位]
      explanation: They can 换成当天的下一场. 当天 rules out 换成第二天的票.

- id: doctor-draws-watches
  type: R2
  text: 儿童医院的王大夫给孩子打针前，总要先在孩子手上画一块手表，问他们想要几点。孩子们正认真考虑的时候，针已经打完了。不少孩子回家后都不愿意洗手。
  translation: Before giving a child a shot, Dr. Wang of the children's hospital draws a watch on the child's hand and asks what time it should show. While the child is thinking hard, the shot is done. Many children refuse to wash their hands when they get home.
  questions:
    - text: 王大夫画手表是为了：
      translation: 'Dr. Wang draws the watch in order to:'
      answer: 让孩子想别的事
      distractors: [记下打针的时间, 教孩子认识时间, 提醒孩子回家洗手]
      explanation: The shot is over while they 正认真考虑. The children choose the time, so it is no record (记下打针的时间).

- id: first-customer-returns
  type: R2
  text: 王芳的理发店刚开时，一整天只{zhǐ}来了一位老人。她反正没事，就仔仔细细地{de}理了一个小时。第二天，店里一下子来了八个人，原来那位老人是附近老年大学的校长。
  translation: When Wang Fang's barbershop first opened, only one old man came all day. Having nothing else to do, she spent a careful hour on his hair. The next day eight people came at once. The old man turned out to be the head of the nearby college for seniors.
  questions:
    - text: 第二天客人多了，最可能是因为：
      translation: 'The likeliest reason for the extra customers is that:'
      answer: 有人帮她做了介绍
      distractors: [她理发的速度很快, 她去学校发了广告, 店里给老人打折]
      explanation: The well-served customer heads a school and evidently spread the word. She took an hour, so 她理发的速度很快 is wrong.

- id: map-with-walking-minutes
  type: R2
  text: 这个景区的地图上没有写“多少米”，写的都是“走几分钟”，而且有两个数字。管理员解释说，山路有上有下，距离说明不了{liǎo}问题；小的数字是给年轻人看的，大的是给带孩子的人看的。
  translation: The map of this scenic area gives no distances in meters, only minutes of walking, and with two figures. The warden explains that on paths that go up and down, distance tells you little. The smaller figure is for young people and the larger for those with children.
  questions:
    - text: 地图上的两个数字表示：
      translation: 'The two figures on the map show:'
      answer: 不同游客需要的时间
      distractors: [上山和下山的时间, 两条山路的距离, 大人和孩子的门票价格]
      explanation: One is 给年轻人看的 and the other for those with children. The slopes explain why minutes are used, not why there are two figures (上山和下山的时间).

- id: email-to-professor
  type: R2
  text: 李教授：您好！您要的调查结果我已经整理好了，但其中有两个数字跟去年差得{de}太多，我怀疑是自己记错了，想再检查一遍。原来说好今天交，能否改到明天中午？
  translation: Dear Professor Li, I have put together the survey results you asked for, but two of the figures differ greatly from last year's. I suspect that I recorded them wrongly and would like to check again. We agreed on today; could I hand them in at noon tomorrow instead?
  questions:
    - text: 写这封邮件主要是为了：
      translation: 'The main purpose of this email is to:'
      answer: 申请晚一点儿交材料
      distractors: [指出教授的错误, 要去年的调查结果, 请教授帮忙检查]
      explanation: It ends with 能否改到明天中午. The writer will do the checking, so 请教授帮忙检查 is wrong.

- id: runner-slow-group
  type: R2
  text: 我们的跑步小组有个习惯：每次都让最慢的人跑在最前面，别人不能超过他。这样练，成绩当然提高得{de}不快，但是三年来，加入的人没有一个离开，这是别的小组做不到的。
  translation: 'Our running group has a custom: the slowest person always runs in front, and nobody may pass. Naturally our times don''t improve quickly this way, but in three years not one member has left, which no other group can say.'
  questions:
    - text: 这个小组的特点是：
      translation: 'What marks this group out is that:'
      answer: 大家都坚持了下来
      distractors: ['成绩提高得{de}特别快', '跑得{de}慢的人不能加入', 每次都由组长跑在前面]
      explanation: 没有一个离开. The text admits 提高得不快, so 成绩提高得特别快 is wrong.

- id: husband-buys-same-shirt
  type: R2
  text: 我丈夫有七件完全一样的蓝衬衫。同事以为他从来不换衣服，我也笑他太懒。他却说，当医生每天要做的决定已经够多了，不想一起床就先做一个。
  translation: My husband has seven identical blue shirts. His colleagues think he never changes, and I tease him for being lazy. But he says that a doctor has enough decisions to make each day, and he doesn't want to make one as soon as he gets up.
  questions:
    - text: 丈夫买一样的衬衫，是因为：
      translation: 'The husband buys identical shirts because:'
      answer: 早上可以不用做选择
      distractors: [医院有规定, 一起买更便宜, 他不愿意洗衣服]
      explanation: He wants one 决定 fewer. Laziness (他不愿意洗衣服) is only his wife's teasing.

- id: village-bridge-names
  type: R2
  text: 村口的新桥修好了，大家想用出钱最多的李先生的名字给它起名。李先生没同意，他说自己小时候每天都是王老师背{bēi}着过{guò}河上学的。于是，这座桥就叫“老师桥”。
  translation: When the new bridge at the edge of the village was finished, people wanted to name it after Mr. Li, who had given the most. He declined, saying that as a child he had been carried across the river to school every day by Teacher Wang. So it is called Teacher's Bridge.
  questions:
    - text: 这座桥的名字是为了：
      translation: 'The bridge''s name is meant to:'
      answer: 感谢一位教师
      distractors: [记住出钱最多的人, 说明它离学校很近, 鼓励孩子们当老师]
      explanation: It honors the teacher who carried him. Mr. Li 没同意 to be honored himself (记住出钱最多的人).

- id: hotel-breakfast-card
  type: R2
  text: 亲爱的客人：早餐时间是七点到九点半，地点在二楼。如果您七点以前就要离开，请在前一天晚上十点之前告诉我们，我们会把面包和牛奶装好，放在一楼大厅，不另外收费。
  translation: Dear guest, breakfast is from seven to half past nine on the second floor. If you are leaving before seven, tell us by ten the night before, and we will pack bread and milk and leave it in the first-floor lobby at no extra charge.
  questions:
    - text: 早上六点出发的客人想吃早餐，需要：
      translation: 'A guest who leaves at six and wants breakfast must:'
      answer: 提前通知酒店
      distractors: [多付一些钱, 自己去二楼拿, 在房间里等人送来]
      explanation: 请在前一天晚上十点之前告诉我们. The packed food is in the lobby, so 自己去二楼拿 is wrong.

- id: actor-plays-tree
  type: R2
  text: 小明在学校的话剧里演一棵树，一句话也没有。我怕他失望，他却每天在家练习站着不动。演出那天，别的孩子忘了词，都是这棵“树”小声提醒的，原来他把所有人的话都背{bèi}下来了。
  translation: Xiao Ming played a tree in the school play, without a single line. I feared he would be disappointed, but he practiced standing still at home every day. On the day, whenever other children forgot their lines, the "tree" prompted them softly. He had learned everyone's part.
  questions:
    - text: 演出那天，小明：
      translation: 'On the day of the play, Xiao Ming:'
      answer: 帮助了其他演员
      distractors: [忘了自己要说的话, 最后改演了别的人, '因为失望不想上台{shàngtái}']
      explanation: He 小声提醒 the others. It was they who forgot, so 忘了自己要说的话 is wrong.

- id: phone-number-old-owner
  type: R2
  text: 换了新号码以后，我常收到一位老人的短信，都是提醒“儿子”多穿衣服的。我打电话去解释，老人说她知道，儿子出国后这个号就不|用了，她只是发习惯了。现在，我偶尔也会回一句“您也是”。
  translation: 'After changing my number I often got texts from an old woman reminding her "son" to dress warmly. I called to explain. She said she knew: her son had given up the number when he went abroad, and she was just in the habit. Now I occasionally reply, "You too."'
  questions:
    - text: 关于那位老人，可以知道：
      translation: What do we learn about the old woman?
      answer: 清楚号码已经换了人
      distractors: [记错了儿子的号码, 把“我”当成了儿子, 想请“我”帮忙找儿子]
      explanation: 老人说她知道. She texts from habit, not from confusion (把“我”当成了儿子).

- id: bookshop-wrapped-books
  type: R2
  text: 这家书店有一些书用纸包着，看不到书名和作者，纸上只有店员写的一句话，比如“适合下雨天读”。这些书并不便宜，也不能换，却卖得{de}很好。顾客说，这样才会读到自己平时不会选的书。
  translation: Some books in this store are wrapped in paper that hides the title and author and bears just one line from a clerk, such as "Good for a rainy day." They aren't cheap and can't be exchanged, yet they sell well. Customers say it is how they come to read books they would never pick.
  questions:
    - text: 顾客喜欢这些书，是因为：
      translation: 'Customers like these books because:'
      answer: 有机会试试不同的书
      distractors: [价格比别的书低, 不满意还可以换, 上面有作者写的话]
      explanation: They read 平时不会选的书. The line is by a clerk, so 上面有作者写的话 is wrong.

- id: sisters-night-call
  type: R2
  text: 姐姐在国外工作，我们这儿的早上正好是她那儿的晚上。她怕夜里一个人走路，我又总是起不来床，于是我们约好，她每天一下班就给我打电话。一个电话，解决了两个人的问题。
  translation: My sister works abroad, and our morning is her evening. She is afraid of walking alone at night, and I can never get out of bed, so we agreed that she would call me every day as soon as she leaves work. One call solves both our problems.
  questions:
    - text: 这个电话对“我”有什么好处？
      translation: How does the call help the writer?
      answer: 能按时起床
      distractors: [走夜路不害怕了, 可以练习外语, '晚上睡得{de}更好']
      explanation: The writer 起不来床, and the call comes in the morning. Walking at night (走夜路不害怕了) is the sister's problem.

- id: volunteer-dog-walkers
  type: R2
  text: 动物之家现招周末陪狗散步的人。没养过{guo}狗也没关系，第一次会有人带着您。由于狗需要时间熟悉新朋友，我们希望您至少能连着来三个月。十八岁以下的须由家长陪着。
  translation: The Animal Home is looking for people to walk dogs on weekends. It doesn't matter if you have never had a dog; someone will guide you the first time. As dogs need time to get to know new friends, we hope you can come for at least three months running. Under-eighteens must be accompanied by a parent.
  questions:
    - text: 动物之家希望报名的人：
      translation: 'The Animal Home wants applicants to:'
      answer: 能坚持一段时间
      distractors: [有养狗的经验, 都在十八岁以上, 把狗带回家照顾]
      explanation: 至少能连着来三个月. Minors may come with a parent, so 都在十八岁以上 is wrong.

- id: manager-speaks-last
  type: R2
  text: 陈经理发现，每次开会只要她先说了看法，别人就都点头，很少有新主意。后来她改了顺序，让进公司时间最短的人第一个说，自己最后说。会{2}虽然比以前长{cháng}了，她却觉得很值得。
  translation: 'Manager Chen noticed that whenever she gave her view first at a meeting, everyone nodded and few new ideas came up. So she changed the order: the newest employee speaks first and she speaks last. Meetings take longer now, but she thinks it well worth it.'
  questions:
    - text: 现在开会时：
      translation: 'At meetings now:'
      answer: 由新来的同事先谈想法
      distractors: [用的时间更短了, '经理只{zhǐ}听不说', 年龄最大的人先说]
      explanation: 进公司时间最短的人第一个说. The manager still speaks, last, so 经理只听不说 is wrong.

- id: lost-in-old-town-photo
  type: R2
  text: 在西安旅行时，我的手机没电了，又想不起宾馆的名字。正着急，我忽然想到早上用相机拍过{guo}门口的一只{zhī}猫。我把照片给一位卖水果的阿姨看，她马上说：“这猫我认识，前面路口往左。”
  translation: On a trip to Xi'an my phone died and I couldn't recall my hotel's name. In my panic I remembered photographing a cat at its door that morning with my camera. I showed the picture to a woman selling fruit, who said at once, "I know that cat. Turn left at the next corner."
  questions:
    - text: 阿姨是根据什么指路的？
      translation: What did the woman base her directions on?
      answer: 照片里的动物
      distractors: [宾馆的名字, 手机上的地图, 照片里的路口]
      explanation: She says 这猫我认识. The corner is part of her directions, not of the photo (照片里的路口).

- id: teacher-green-pen
  type: R2
  text: 别的老师用红笔画出学生写错的地方，刘老师却用绿笔画出每篇作文里最棒的一句。她不是不|管错误，而是把常见的错误留到课上一起讲，并且从来不说是谁写的。
  translation: Other teachers mark students' mistakes in red, but Teacher Liu marks the best sentence of each essay in green. She doesn't ignore mistakes. She saves the common ones to go over in class, and never says whose they are.
  questions:
    - text: 对于学生的错误，刘老师：
      translation: 'When it comes to students'' mistakes, Teacher Liu:'
      answer: 在课堂上给全班解释
      distractors: [用绿笔画出来, 让学生互相改, 下课后一个一个谈]
      explanation: She 留到课上一起讲. Green (用绿笔画出来) is for the best sentence.

- id: parking-note-on-car
  type: R2
  text: 车主您好：今天上午我倒{dào}车时不小心擦到了您的车门。我等了半个小时，因为要送孩子去医院，只好先走了。我的电话写在下面，修理的费用全部由我来出，实在抱歉。
  translation: Dear owner, I scraped your car door while backing up this morning. I waited half an hour but had to leave to take my child to the hospital. My number is below, and I will pay the full cost of the repair. I am very sorry.
  questions:
    - text: 根据这段话，可以知道：
      translation: What does the note tell us?
      answer: 写的人有急事|先走了
      distractors: [车门已经修好了, 车主等了半个小时, 修理费两人各出一半]
      explanation: The writer 要送孩子去医院，只好先走. The repair is still to come, so 车门已经修好了 is wrong.

- id: retired-pilot-train
  type: R2
  text: 叔叔开了三十年飞机，去过{guo}一百多个城市。不工作以后，他旅行却只{zhǐ}坐最慢的火车。他说，那些城市他其实只{zhǐ}见过{guo}机场，至于城市和城市之间有什么，他一点儿也不知道。
  translation: My uncle flew planes for thirty years and went to over a hundred cities. Since retiring, he travels only by the slowest trains. He says that all he really saw of those cities was the airport, and he has no idea what lies between them.
  questions:
    - text: 叔叔坐慢车，是因为他：
      translation: 'The uncle takes slow trains because he:'
      answer: 想看看路上的风景
      distractors: [现在害怕坐飞机了, 觉得机场离市区太远, 想节约旅行的费用]
      explanation: He wants to know 城市和城市之间有什么. Airports are mentioned as all he saw, not as too far away (觉得机场离市区太远).

- id: class-swap-skills
  type: R2
  text: 安娜想学包饺子，邻居王阿姨想学英语，两人就说好互相教，谁也不收钱。半年过去了，王阿姨还是只{zhǐ}会说几句，安娜的饺子也包得{de}一般，倒是{dàoshì}她的汉语，不知不觉流利了很多。
  translation: Anna wanted to learn to make dumplings and her neighbor Auntie Wang wanted to learn English, so they agreed to teach each other for free. Six months on, Auntie Wang still knows only a few phrases and Anna's dumplings are so-so, but Anna's Chinese has become much more fluent without her noticing.
  questions:
    - text: 半年后，提高最大的是：
      translation: 'After six months, what has improved most is:'
      answer: 安娜的中文口语
      distractors: [王阿姨的英语, 安娜包饺子的技术, 王阿姨的普通话]
      explanation: Her 汉语 is 流利了很多. Her dumplings are only 一般, so 安娜包饺子的技术 is wrong.

- id: noodle-shop-blackboard
  type: R2
  text: 学校旁边的面馆里挂着一块小黑板。客人可以多付一碗面{2}的钱，在上面画一个星星；谁要是遇到困难，擦掉一个，就能吃一碗，不用解释。店主说，他本来担心有人天天来免费吃，可两年过去，黑板从来没空{kōng}过{guo}，来画的人里，不少是以前擦过{guo}的学生。
  translation: A small blackboard hangs in the noodle shop by the school. Customers can pay for an extra bowl and draw a star on it; anyone in difficulty can rub one out and have a bowl, no questions asked. The owner says he had feared that someone would eat free every day, but in two years the board has never been empty, and many who draw on it are students who once rubbed one out.
  questions:
    - text: 黑板上的一个星星表示：
      translation: 'A star on the blackboard stands for:'
      answer: 一碗已经付过{guo}钱的面{2}
      distractors: [一位还没付钱的客人, 客人对味道的表扬, 一个需要帮助的学生]
      explanation: A customer draws one after 多付一碗面的钱. It records a gift, not a debt (一位还没付钱的客人).
    - text: 两年来，店主发现：
      translation: 'Over two years the owner has found that:'
      answer: 被帮过{guo}的人也来帮人
      distractors: ['有人天天来免费吃面{2}', 黑板上常常什么都没有, 学生们都不好意思来吃]
      explanation: Many donors are 以前擦过的学生. Daily freeloading (有人天天来免费吃面) was only his fear.

- id: father-watches-forecast
  type: R2
  text: 我在北京工作以后，父亲每天晚上都看天气节目，而且只{zhǐ}看北京的。有一次我去广州出差一个月，没告诉家里。他仍然天天发短信让我加衣服，我在三十度的天气里回答“穿上了”。后来我才觉得不该这样，现在不管去哪儿，我都先跟他说一声。
  translation: Since I started work in Beijing, my father has watched the forecast every evening, and only for Beijing. Once I spent a month in Guangzhou on business without telling my family. He still texted daily telling me to wrap up, and in thirty-degree heat I replied, "I have." Later I felt that was wrong, and now I tell him first wherever I go.
  questions:
    - text: 父亲那个月为什么让“我”加衣服？
      translation: Why did the father tell the writer to wrap up that month?
      answer: 以为“我”还在北京
      distractors: [听说广州要降温, 知道“我”感冒了, 看错了节目里的温度]
      explanation: He watched only Beijing's forecast and the writer 没告诉家里. He knew nothing of Guangzhou (听说广州要降温).
    - text: 现在“我”有什么改变？
      translation: What does the writer do differently now?
      answer: 去外地前会通知父亲
      distractors: [每天看老家的天气, 很少去外地出差了, 按父亲说的穿衣服]
      explanation: 不管去哪儿，我都先跟他说一声. The writer still travels, so 很少去外地出差了 is unsupported.

- id: library-borrow-a-person
  type: R2
  text: 市图书馆本{2}周六举办“借一个人”活动。您可以像借书一样，“借”一位警察、厨师或者导游，跟他聊三十分钟。每位读者只能选一位，请在周四之前上网报名。聊天儿时可以记笔记，但请不要拍照。想被别人“借”的朋友，欢迎直接到一楼服务台填表。
  translation: This Saturday the city library is holding "Borrow a Person." Just as you would a book, you can "borrow" a police officer, a cook or a tour guide for a thirty-minute chat. Each reader may choose only one; please register online by Thursday. You may take notes but not photos. If you would like to be "borrowed," fill in a form at the first-floor desk.
  questions:
    - text: 参加活动的读者：
      translation: 'Readers who take part:'
      answer: 可以把内容写下来
      distractors: [能跟三个人聊天儿, 要先借一本书, 最后可以一起照相]
      explanation: 可以记笔记. Three jobs are listed, but 只能选一位 rules out 能跟三个人聊天儿.
    - text: 想给别人讲自己经历的人应该：
      translation: 'Someone who wants to tell others about their experience should:'
      answer: 到图书馆里申请
      distractors: [周四前在网上报名, 先发一张照片, 给服务台打电话]
      explanation: Those who want to be borrowed 到一楼服务台填表. Online registration (周四前在网上报名) is for borrowers.

- id: tailor-serves-tea
  type: R2
  text: 陈师傅做了四十年衣服。客人来了，他不急着量{liáng}，而是先请人喝茶，聊上十几分钟。儿子觉得这是浪费时间。陈师傅说，人一被量{liáng}，就会站得{de}特别直，肚子也收起来了，按那个样子做的衣服，穿着肯定不舒服。只有喝茶的时候，他才能看到客人平时的样子。
  translation: Master Chen has made clothes for forty years. When customers come he is in no hurry to measure them; he first offers tea and chats for ten minutes or so. His son thinks it a waste of time. Master Chen says that people being measured stand very straight and pull in their stomachs, and clothes made to that shape are bound to be uncomfortable. Only over tea can he see how they normally are.
  questions:
    - text: 陈师傅请|客人喝茶，是为了：
      translation: 'Master Chen offers tea in order to:'
      answer: 看他们放松时什么样
      distractors: [问清楚他们喜欢的颜色, 让排队的人不着急, 跟他们商量价钱]
      explanation: Over tea he sees 客人平时的样子. He is watching them, not asking about taste (问清楚他们喜欢的颜色).
    - text: 儿子认为父亲的做法：
      translation: 'The son thinks that his father''s method:'
      answer: 没什么用
      distractors: [很有礼貌, 让客人紧张, 花钱太多]
      explanation: He calls it 浪费时间. What he thinks is wasted is time, not money (花钱太多).

- id: basketball-scorekeeper
  type: R2
  text: 大卫个子不高，在篮球队三年，上场{shàngchǎng}的时间加起来不到一个小时。坐在场边没|事做，他就把对方每个队员的习惯都记下来。最后一场比赛，教练按照他的笔记改变了安排，球队赢了两分。毕业时，教练没有像他希望的那样给他一件球衣，而是问他愿不愿意留|下来一起工作。
  translation: David is not tall, and in three years on the basketball team he played less than an hour in all. With nothing to do on the bench, he noted the habits of every opposing player. In the last game the coach changed his plan according to those notes, and the team won by two points. At graduation the coach did not give him the jersey he had hoped for, but asked if he would stay on and work with him.
  questions:
    - text: 大卫对最后一场比赛起了什么作用？
      translation: What part did David play in the last game?
      answer: 提供了有用的信息
      distractors: ['上场{shàngchǎng}得{dé}了关键的两分', 鼓励了紧张的队员, 帮受伤的教练做安排]
      explanation: The coach acted 按照他的笔记. Two points was the margin, not David's score (上场得了关键的两分).
    - text: 毕业时，大卫得到了：
      translation: 'At graduation David received:'
      answer: 一个工作机会
      distractors: [一件球衣, 教练的笔记, 别的球队的邀请]
      explanation: He was asked to 留下来一起工作. The jersey (一件球衣) is what he did not get.

- id: red-bottle-signal
  type: R2
  text: 我家对面楼里住着一位八十多岁的老人，儿女都不在身边。她不爱用手机，也不愿意别人天天上门。于是我们商量了一个办法：她每天起床后，把一个红瓶子放到窗台上，睡前再拿走。上个月有一天，九点了瓶子还没出现，我赶紧跑过去，发现她正在发烧。
  translation: 'A woman in her eighties lives in the building opposite mine, with no children nearby. She dislikes cell phones and doesn''t want daily visitors. So we worked out a system: she puts a red bottle on her windowsill when she gets up and takes it away at bedtime. One day last month it still hadn''t appeared at nine. I ran over and found her with a fever.'
  questions:
    - text: 早上看到红瓶子，说明老人：
      translation: 'Seeing the red bottle in the morning means that the old woman:'
      answer: 一切正常
      distractors: [需要帮助, 已经出门了, 欢迎别人来做客]
      explanation: She puts it out 起床后. It is its absence that signals trouble, so 需要帮助 is wrong.
    - text: 上个月那天，“我”为什么跑过去？
      translation: Why did the writer run over that day?
      answer: 没看到约好的信号
      distractors: [接到了老人的电话, 发现瓶子掉下来了, 老人的儿女请“我”去]
      explanation: 瓶子还没出现. It was never put out, so it did not fall (发现瓶子掉下来了).

- id: translator-menu-job
  type: R2
  text: 大学时，我常去学校后面的一家小饭馆。那儿的英文菜单错得{de}厉害，留学生看了都不敢点{2}。我就花了三个晚上重新翻译了一遍。为了弄清楚每个菜是怎么做的，我还在厨房里站了一下午。店主|要给我钱，我没|收，他就在菜单最后一页加了一句：“翻译：李明。”毕业那年，我去一家旅游杂志应聘，别人都带着厚厚的证书，我的成绩很普通，只好带上了那份菜单。没想到经理看了半天，说：“这家店我去过{guo}，就是因为这份菜单，我的外国朋友才敢点{2}那儿的鱼。”第二周，我就去上班了。
  translation: 'In college I often ate at a small restaurant behind campus. Its English menu was so bad that foreign students didn''t dare order. So I spent three evenings retranslating it, and an afternoon in the kitchen finding out how each dish was made. The owner offered money, which I refused, so he added a line to the last page: "Translated by Li Ming." The year I graduated I applied to a travel magazine. The others brought stacks of certificates; my grades were ordinary, so I took the menu. The manager studied it and said, "I''ve been there. This menu is why my foreign friend dared to order the fish." I started the next week.'
  questions:
    - text: “我”去厨房是为了：
      translation: 'The writer went into the kitchen to:'
      answer: 把菜名翻译得{de}更准确
      distractors: [跟厨师学一门技术, 打工赚点儿学费, 帮留学生点菜]
      explanation: The aim was 弄清楚每个菜是怎么做的 for the translation. The writer took no money, so 打工赚点儿学费 is wrong.
    - text: 店主是怎么表示感谢的？
      translation: How did the owner show his thanks?
      answer: 写上了“我”的名字
      distractors: [请“我”免费吃了鱼, 给“我”介绍了工作, 给“我”写了一份证明]
      explanation: He added 翻译：李明 to the menu. The writer applied for the job alone, so 给“我”介绍了工作 is wrong.
    - text: 关于那位经理，可以知道：
      translation: What do we learn about the manager?
      answer: 以前见过{guo}那份菜单
      distractors: [是店主的老朋友, 更重视学习成绩, 从来不敢吃鱼]
      explanation: He says 这家店我去过 and credits the menu. It was his friend who had not dared to order the fish (从来不敢吃鱼).

- id: mountain-school-video-class
  type: R2
  text: 山里有个小学，只有三个学生。刘老师担心他们以后去城里上中学会不适应，就联系了在城里教书的老同学，每周五通过视频一起上一节课。开始，山里的孩子一句话也不敢说。变化发生在一节自然课上：城里的老师拿出几片叶子，全班没有人认识，山里最小的女孩儿却一口气说出了所有的名字，还告诉大家哪种能做菜。从那以后，每到周五，城里的孩子都会准备好多问题。刘老师说：“我本来只{zhǐ}想让他们看看别人会什么，没想到他们先发现了自己会什么。”
  translation: 'A school in the mountains has only three pupils. Teacher Liu worried that they would not adapt to middle school in town, so he contacted an old classmate who teaches there, and they began sharing a class by video every Friday. At first the mountain children didn''t dare speak. The change came in a nature lesson: the town teacher held up some leaves that nobody in her class knew, and the youngest mountain girl named them all in one breath and said which could be cooked. Since then the town children have had plenty of questions ready every Friday. Teacher Liu says, "I only wanted them to see what others could do. Instead they first found out what they could do."'
  questions:
    - text: 刘老师安排视频课，是因为：
      translation: 'Teacher Liu arranged the video classes because:'
      answer: 怕学生将来不习惯
      distractors: [自己不会教自然课, 老同学请他帮忙, 城里的学校缺少老师]
      explanation: He 担心他们以后……会不适应. It was he who contacted the classmate, so 老同学请他帮忙 is wrong.
    - text: 在那节自然课上，小女孩儿：
      translation: 'In that nature lesson, the little girl:'
      answer: 认出了那些植物
      distractors: [拿来了几片叶子, 给大家做了一个菜, 问了很多问题]
      explanation: She 说出了所有的名字. The town teacher brought the leaves (拿来了几片叶子).
    - text: 根据最后一句话，山里的孩子：
      translation: 'According to the last sentence, the mountain children:'
      answer: 看到了自己的优点
      distractors: [很羡慕城里的学生, '发现自己懂|得{de}太少', 不想去城里上学了]
      explanation: They 发现了自己会什么, what they can do, not what they lack (发现自己懂得太少).

- id: mother-driving-at-fifty-eight
  type: R2
  text: 母亲五十八岁那年，突然说要学开车。全家都反对：父亲说他可以送她去任何地方，我说打车更方便。母亲没跟我们多解释，自己去报了名。她考了四次才通过，教练说她是自己教过{guo}的最慢的学生，也是唯一一个从来没请过{guo}假的。我们以为她会开车去旅行，可她每周只{zhǐ}去一个地方，就是六十公里外的农村，她九十岁的母亲住在那儿。后来她才告诉我：“你爸每次都愿意送我，可他一坐在院子里看表，我就不好意思多待{dāi}了。现在，我想几点走就几点走。”
  translation: 'At fifty-eight my mother suddenly announced that she would learn to drive. We all objected: my father said he could take her anywhere, and I said taxis were easier. She explained little and signed up by herself. She passed on her fourth try; her instructor said she was the slowest student he had taught, and the only one who never missed a lesson. We thought she would go traveling, but she drives to just one place each week: the village sixty kilometers away where her ninety-year-old mother lives. Later she told me, "Your father was always willing to take me, but once he sat in the yard looking at his watch, I felt I couldn''t stay. Now I leave when I like."'
  questions:
    - text: 教练觉得母亲：
      translation: 'The instructor thought that the mother:'
      answer: 学得{de}慢但很努力
      distractors: [聪明但经常请假, 年龄太大不该学, 一考试就太紧张]
      explanation: She was 最慢的 but 从来没请过假, which also rules out 聪明但经常请假.
    - text: 母亲学开车主要是为了：
      translation: 'The mother learned to drive mainly in order to:'
      answer: 多陪陪她妈妈
      distractors: [一个人去各地旅行, '省{2}下每周打车的钱', 证明自己还不算老]
      explanation: She wants to stay at her mother's as long as she likes. Travel (一个人去各地旅行) was the family's wrong guess.
    - text: 以前父亲送母亲去农村时：
      translation: 'When the father used to drive her to the village, he:'
      answer: 让她感到有压力
      distractors: [常常拒绝开车, 总是在车里等, '每次都想多待{dāi}一会儿']
      explanation: His 看表 made her feel she could not stay. He 每次都愿意送, so 常常拒绝开车 is wrong.
