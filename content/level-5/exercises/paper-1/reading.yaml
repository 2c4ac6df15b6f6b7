- id: bamboo-growth
  type: R1
  text: 竹子是世界上生长最快的植物之一，有的品种一天就能长{zhǎng}高将近一米。然而，刚种{zhòng}下的头几年，它在地面上几乎没有什么____的变化。原来，这段时间它一直在地下忙碌：根不断向四周伸去，努力____水分和营养。正是有了这样的准备，一场春雨过后{guòhòu}，新的竹子才能迅速长{zhǎng}起来。学习也是如此，暂时看不到进步，____，也许你只是还在打基础。
  translation: Bamboo is one of the fastest-growing plants in the world; some varieties can grow almost a meter a day. Yet for the first few years after planting, it shows hardly any visible change above ground. All that time it is busy underground, spreading its roots and absorbing water and nutrients. It is this preparation that lets new bamboo shoot up after a spring rain. Learning is the same. Seeing no progress for a while does not mean your effort is wasted; you may just be laying the foundation.
  questions:
    - answer: 明显
      distractors: [明确, 光明, 正式]
      explanation: 明显的变化 is a change that is easy to see. 明确 describes goals or statements that are definite.
    - answer: 吸收
      distractors: [吸引, 接待, 收拾]
      explanation: Roots 吸收 (absorb) water and nutrients. 吸引 means to attract attention or people.
    - answer: 并不意味着努力白费了
      distractors: [说明你选择的方向错了, 说明你已经打好了基础, "是因为你成长得{de}太快了"]
      explanation: "The passage encourages patience: 也许你只是还在打基础. 说明你选择的方向错了 contradicts the bamboo comparison."

- id: first-driving-trip
  type: R1
  text: 拿到驾照的第二天，我就开着父亲的车上了路。他坐在旁边，一路上始终____着沉默，只是右手紧紧地{de}抓着安全带。开到一个特别窄的路口，我试了三次都没转{zhuǎn}过去，后面的车不停地{de}____，我急得{de}满头是汗。我以为父亲一定会骂我，____，反而下车向后面的司机一一{yīyī}道歉，请他们再等一等。回到车上，他只说了一句：“慢慢来，我当年试了五次。”
  translation: The day after I got my license, I took my father's car on the road. He sat beside me and kept silent all the way, his right hand gripping the seat belt. At a very narrow corner I failed three times to make the turn. The cars behind kept hurrying me, and I was sweating with panic. I was sure he would scold me, but instead of getting angry he got out, apologized to each driver behind and asked them to wait. Back in the car, he said only, "Take your time. It took me five tries."
  questions:
    - answer: 保持
      distractors: [保存, 支持, 持续]
      explanation: 保持沉默 is the set phrase for keeping silent. 保存 is for keeping files or food.
    - answer: 催
      distractors: [劝, 骗, 救]
      explanation: Drivers stuck behind would 催 (hurry) the writer. 劝 means to talk someone round gently.
    - answer: 可他不但没有生气
      distractors: [他果然发了脾气, 他虽然一句话也没说, 可他不但批评了我]
      explanation: 反而 needs 不但没有 before it. 他果然发了脾气 conflicts with his kind behavior.

- id: secondhand-market
  type: R1
  text: 如今，越来越多的年轻人喜欢在网上买卖二手物品。过去，人们总觉得用别人的旧东西没面子，现在这种____正在发生改变。一本读过{guo}的小说、一辆孩子骑不了的自行车，放在家里只{zhǐ}会____空间，到了需要的人手里，却能继续____作用。这样既省了钱，又减少了浪费。不过，二手商品的质量差别很大，付款以前最好仔细询问，并保留聊天儿记录。____，这些记录就能成为有力的证据。
  translation: More and more young people like to buy and sell used goods online. People once felt it was embarrassing to use others' old things, but that attitude is changing. A novel you have read or a bicycle your child has outgrown only takes up space at home, yet it can go on being useful to someone who needs it. This saves money and cuts waste. Quality varies widely, though, so ask carefully before paying and keep the chat history. If a dispute arises, those records are strong evidence.
  questions:
    - answer: 观念
      distractors: [观察, 纪念, 外观]
      explanation: Feeling that used goods are embarrassing is a 观念 (attitude). 观察 means observation.
    - answer: 占
      distractors: [挡, 堆, 抢]
      explanation: 占空间 means to take up space. 堆 takes the things piled or the place, not 空间.
    - answer: 发挥
      distractors: [发表, 发布, 发明]
      explanation: 发挥作用 is the fixed pairing. 发表 is for articles and opinions.
    - answer: 万一双方产生了矛盾
      distractors: [哪怕商品的价格再低, 即使双方都很满意, 除非商品质量很好]
      explanation: Evidence is needed if there is a dispute, and 万一 pairs with 就. 哪怕 would need 也.

- id: wrong-number-birthday
  type: R2
  paragraphs:
    - 三年前的一个早上，我收到一条陌生号码发来的短信，上面写着：“孩子，生日快乐，别忘了吃面条儿。”
    - 那天并不是我的生日，显然是有人发错了。我本来想直接删掉，又怕对方一直等着，就回复说号码不对。
    - 几分钟后，电话响了。一位老人不好意思地{de}解释说，她想发给孙子，可是眼睛不好，按错了一个数字。
    - 我帮她弄清了正确的号码。挂电话以前，她为了表示感谢，一定要问出我的生日，我就随口告诉了她。
    - 我以为她只是客气一下，没想到从那以后，每年到了那一天，第一个祝我生日快乐的总是她。
  translation: |-
    One morning three years ago I got a text from an unknown number: "Happy birthday, child. Don't forget to eat noodles."
    It wasn't my birthday, so someone had clearly made a mistake. I was going to delete it, but fearing that the sender would keep waiting, I replied that the number was wrong.
    A few minutes later the phone rang. An elderly woman explained with embarrassment that she had meant it for her grandson but, with her poor eyes, had pressed one wrong digit.
    I helped her work out the right number. Before hanging up, to thank me, she insisted on knowing my birthday, and I told her without much thought.
    I thought she was just being polite, but ever since, on that day each year, she has been the first to wish me a happy birthday.
  explanation: 那天 refers to the morning of the text, and the reply prompts the call 几分钟后. 挂电话以前 ends that call, and 那一天 in the last paragraph is the birthday that she asked about.

- id: wrinkled-fingers
  type: R2
  paragraphs:
    - 洗澡或者游泳的时间一长{cháng}，我们的手指表面就会变得{de}不平，出现一条条细细的小沟。
    - 对于这种现象，过去最常见的解释是：皮肤吸收了太多的水，面积变大，只好挤在一起。
    - 然而医生发现，手指神经受过{guo}伤的人，在水里泡多久都不会这样。可见，那个解释并不全面，这其实是身体主动做出的反应。
    - 那么，身体为什么要这样做呢？有科学家猜测，这些小沟能把水排走，让人更容易抓住湿的东西。
    - 为了检验这个想法，人们做了好几次实验，可是结果并不一致。真正的答案，还需要进一步研究。
  translation: |-
    After a long bath or swim, the surface of our fingers becomes uneven, with many fine grooves.
    The usual explanation for this used to be that the skin absorbs too much water, expands and has to bunch up.
    But doctors found that it does not happen to people with damaged finger nerves, however long they soak. So that explanation is incomplete: this is in fact an active response by the body.
    Why, then, does the body do it? Some scientists guess that the grooves drain water and make wet things easier to grip.
    Several experiments have tested this idea, but the results disagree. The real answer needs further research.
  explanation: 这种现象 refers to the grooves, and 那个解释 to the old explanation. 为什么要这样做 follows the finding that the body acts, and 这个想法 is the guess about grip.

- id: hospital-learns-from-racing
  type: R3
  text: |-
    在英国的一家儿童医院，医生们曾经为{wèi}一个问题烦恼：心脏手术本身做得{de}很成功，可是把孩子从手术室送到病房的那十几分钟，却常常出现失误。这时既要更换设备，又要说明病情，大家都在忙，也都在说话，重要的信息很容易被漏掉。
    一天，两位医生做完手术，坐下来看电视里的赛车比赛。只{zhǐ}见赛车一停，十几个人同时上前，几秒钟就换好了轮胎，而且几乎没人开口。他们突然意识到，<u>这不正是自己每天在做的事吗</u>？
    医院于是向车队请教。车队的专家看完医院的录像后指出，问题不在于谁的技术不好，而在于没有人统一指挥，每个人的位置和任务也不固定。此后，医院规定由一名医生负责指挥，先安静地{de}接好设备，再按照表格一项一项地{de}说明情况。医院没有增加人手{rénshǒu}，失误却明显减少了。
  translation: |-
    Doctors at a children's hospital in Britain were once troubled by a problem. Heart operations themselves went well, but mistakes were common in the ten-odd minutes of moving a child from the operating room to the ward. Equipment had to be changed and the child's condition explained; everyone was busy and everyone was talking, so important information was easily missed.
    One day two doctors sat down after surgery to watch a car race on television. As soon as a car stopped, a dozen or more people stepped up together and changed the tires in seconds, with hardly a word. They suddenly realized: wasn't this just what they did every day?
    So the hospital asked a racing team for advice. After watching the hospital's videos, the team's experts said that the problem was not anyone's skill, but that nobody was in charge and nobody had a fixed position or task. The hospital then ruled that one doctor would direct, that equipment would first be connected in silence, and that the case would then be explained item by item from a form. With no extra staff, mistakes fell markedly.
  questions:
    - text: 那家医院的失误主要出现在：
      translation: "The hospital's mistakes mainly occurred:"
      answer: 转移病人的过程中
      distractors: [心脏手术进行的时候, 向家长说明病情时, 手术以前的检查中]
      explanation: They came while 把孩子从手术室送到病房. 手术本身做得很成功 rules out 心脏手术进行的时候.
    - text: 画线句子的意思是，两种工作都需要：
      translation: "The underlined sentence means that both jobs require:"
      answer: 多人在短时间内配合
      distractors: [经常更换损坏的设备, 边操作边大声交流, 通过录像发现问题]
      explanation: 十几个人同时上前 and finish in seconds. The crew 几乎没人开口, so 边操作边大声交流 is wrong.
    - text: 车队的专家认为，医院的问题是：
      translation: "The racing experts thought that the hospital's problem was:"
      answer: 分工不够明确
      distractors: [医生的技术不熟练, '参与的人手{rénshǒu}太少', 表格的内容太复杂]
      explanation: Nobody directed, and 位置和任务也不固定. They say 不在于谁的技术不好, which rules out 医生的技术不熟练.

- id: fujian-earth-houses
  type: R3
  text: |-
    在中国东南部的山区，分布着许多巨大的圆形或方形建筑，人们叫它们“土楼”。从空中看，它们仿佛是从地{dì}里长{zhǎng}出来的一样。
    几百年前，一批批北方人为了躲开战争来到这里。山里既有危险的动物，又时常有人来抢粮食，于是他们把整个大家庭的房屋建在一起。土楼通常只有一个大门，一{yī}层和二层不开向外的窗户，楼里有水，也存有粮食。大门一关，住在里面的人几个月不出去也能生活。
    土楼的主要材料是当地随处可见的土。人们在土里加入沙子、竹片等，一层一层反复压紧，做成一米多厚的墙。这样的墙夏天能挡住外面的热气，冬天又能留住温暖，住起来相当舒适。
    有意思的是，在许多土楼里，房间的大小几乎完全相同，不论贫富，每家都从一{yī}层到顶层分得{dé}一列：一{yī}层做饭，二层放粮食，三层以上住人。如今，不少{shǎo}|年轻人已经搬进了城市，但每到除夕，他们还是会赶回来，在楼中间的院子里一起吃年夜饭。
  translation: |-
    The mountains of southeast China are dotted with huge round or square buildings called tulou, or earth buildings. From the air they seem to have grown out of the ground.
    Centuries ago, waves of northerners came here to escape war. With dangerous animals about and frequent raids on their grain, they built the homes of a whole extended family together. A tulou usually has one gate and no outward windows on the first two floors, with water and grain inside. With the gate shut, people could live for months without leaving.
    The main material is the earth found everywhere locally. Mixed with sand and bamboo strips and pressed layer by layer, it makes walls over a meter thick, which keep heat out in summer and warmth in during winter.
    In many tulou the rooms are almost identical in size. Rich or poor, each family gets a column from bottom to top: cooking on the first floor, grain on the second, bedrooms from the third up. Many young people have moved to cities, but on New Year's Eve they still hurry back to eat together in the central courtyard.
  questions:
    - text: 土楼一、二层不开向外的窗户，主要是为了：
      translation: Why are there no outward windows on the first two floors?
      answer: 保证安全
      distractors: [节省材料, 保持粮食干燥, 挡住夏天的热气]
      explanation: The paragraph is about dangerous animals and 有人来抢粮食. Materials come up only later, and earth is plentiful.
    - text: 关于土楼的墙，下列哪项正确？
      translation: Which is true of the walls?
      answer: 能使楼里冬暖夏凉
      distractors: [材料是从北方运来的, 主要用竹片做成, "越往上修得{de}越厚"]
      explanation: They 挡住外面的热气 and 留住温暖. The people came from the north, but the earth is local.
    - text: 土楼的二层一般用来：
      translation: What is the second floor usually for?
      answer: 存放食物
      distractors: [存放用水, 准备饭菜, 睡觉休息]
      explanation: The text says 二层放粮食. 准备饭菜 happens on the first floor.
    - text: 根据最后一段，可以知道：
      translation: What does the last paragraph tell us?
      answer: 各家的居住条件差不多
      distractors: ['有钱的人家{rénjiā}住在最高一层', 每家各住其中的一层, 年轻人更愿意在城里过年]
      explanation: 房间的大小几乎完全相同, rich or poor. The young 还是会赶回来 for New Year, so they do not prefer the city then.

- id: building-that-walked
  type: R3
  text: |-
    二零二零年秋天，上海一座五层的老楼“走”了起来。它建于一九三五年，原来是一所小学，重约七千六百吨。由于这一带要建新的商业中心，老楼正好挡在中间。拆掉当然最省事{shěngshì}，可它是这片街区历史的一部分，人们最后决定给它搬个家。
    移动建筑并不是新鲜事，常见的办法是在下面铺好轨道，再把整座楼推过去。可是这座楼形状不规则，途中还得{děi}转{zhuǎn}弯，老办法<u>很难派上用场</u>。工程师于是在楼下装了将近两百条“机械腿”，把它们分成两组：一组撑住大楼时，另一组就抬起来向前移动，如同人的左右脚。电脑随时检查每条腿的情况，防止大楼因为受力不平均而损坏。
    就这样，老楼用十八天走了六十多米。按照计划，它不再用来上课，而是成为保护和展示传统文化的场所。城市总要发展，但新与旧之间，未必只能留下一个。
  translation: |-
    In the fall of 2020, an old five-story building in Shanghai began to "walk." Built in 1935 as an elementary school, it weighs about 7,600 tons. A new commercial center was planned for the area, and the building stood right in the way. Demolition would have been easiest, but it was part of the district's history, so it was decided to move it.
    Moving buildings is nothing new. The usual way is to lay rails underneath and push the whole building along. But this one has an irregular shape and had to turn on the way, so the old method was of little use. Engineers therefore fitted nearly two hundred "mechanical legs" under it, in two groups: while one held the building up, the other lifted and moved forward, like a person's left and right feet. Computers monitored every leg so that uneven forces would not damage the building.
    In this way it walked some sixty meters in eighteen days. Under the plan it would no longer be used for classes but become a place to protect and display traditional culture. Cities must develop, but it need not be a choice between old and new.
  questions:
    - text: 那座老楼为什么需要搬家？
      translation: Why did the old building have to move?
      answer: 影响了新的建设项目
      distractors: [下面的土地不够结实, 小学需要扩大面积, 离商业中心太远了]
      explanation: It 正好挡在中间 of a planned commercial center. It was in the way, not too far off (离商业中心太远了).
    - text: 老办法“很难派上用场”，与什么有关？
      translation: Why was the old method "of little use"?
      answer: 楼的外形和移动路线
      distractors: [楼的重量和建造年代, 铺轨道需要的费用, 完成工程的期限]
      explanation: The reasons are 形状不规则 and 还得转弯. Its weight and age (楼的重量和建造年代) are given only as background.
    - text: 关于“机械腿”，下列哪项正确？
      translation: Which is true of the "mechanical legs"?
      answer: 两组轮流向前移动
      distractors: [每组有将近两百条, 需要沿着轨道前进, 由工人逐条检查]
      explanation: One group holds while 另一组就抬起来. Nearly two hundred is the total, so 每组有将近两百条 is wrong.
    - text: 作者通过这件事想说明：
      translation: "The writer uses this story to show that:"
      answer: 发展和保护可以同时做到
      distractors: [老建筑应该保持原来的用途, 新技术能降低建设成本, 城市的发展应该放慢速度]
      explanation: The text ends 新与旧之间，未必只能留下一个. The building 不再用来上课, so 老建筑应该保持原来的用途 is not the point.

- id: green-train
  type: R3
  text: |-
    在高铁已经普及的今天，中国西南部的大山里仍然行驶着一种“慢火车”。它平均每小时只走四十公里左右，几乎见站就停，最低票价只|要两块钱，二十多年没有涨过{guo}。
    走进车厢，你可能会以为自己来到了市场：过道{guòdào}上放着一袋袋土豆和玉米，座位下面不时{bùshí}传出鸡和鸭子的叫声。对沿线的农民来说，这趟车是他们把产品运到县城最便宜的工具。为了方便他们，铁路部门拆掉了部分座位，还专门留出一节车厢给猪和羊。
    每到周五和周日，慢火车又成了“校车”。几百名在县城读书的孩子靠它往返，车上因此增加了书桌和书架。一位工作了二十多年的乘务员说，她最高兴的是，车上背{bēi}书包的女孩儿一年比一年多。
    从经营的角度看，这样的列车年年都在亏钱，却一直没有停开，因为<u>有些账不能只用钱来算</u>。一个社会的进步，不仅要看最快的车能跑多快，也要看住得最远的人能不能跟上。
  translation: |-
    Though high-speed rail is now common, "slow trains" still run in the mountains of southwest China. They average about forty kilometers an hour and stop at almost every station. The lowest fare, two yuan, has not risen in over twenty years.
    Step aboard and you might think you were in a market: sacks of potatoes and corn fill the aisle, and chickens and ducks call from under the seats. For farmers along the line, this is the cheapest way to get produce to the county town. To help them, the railway removed some seats and set aside a car for pigs and sheep.
    On Fridays and Sundays the train becomes a school bus. Hundreds of children who study in town rely on it, so desks and bookshelves have been added. An attendant of over twenty years says what pleases her most is seeing more girls with schoolbags every year.
    As a business the train loses money every year, but it has never been withdrawn, because some accounts cannot be reckoned in money alone. A society's progress is measured not only by its fastest train but by whether those who live farthest away can keep up.
  questions:
    - text: 关于慢火车，可以知道什么？
      translation: What do we learn about the slow train?
      answer: 票价长期没有变
      distractors: [只在周末才运行, 只在县城停车, 近年开始获得利润]
      explanation: The fare 二十多年没有涨过. Fridays and Sundays are when students ride, not the only days it runs.
    - text: 铁路部门为什么拆掉部分座位？
      translation: Why were some seats removed?
      answer: 便于农民运送货物
      distractors: [为了在车上开设市场, 为了给学生放书桌, 为了降低经营成本]
      explanation: 为了方便他们 refers to farmers carrying produce. The car only looks like a market.
    - text: 那位乘务员的话说明：
      translation: What do the attendant's words show?
      answer: 上学的女孩儿变多了
      distractors: [孩子们的书包越来越重, 女孩儿更喜欢在车上看书, 县城的学校越来越多]
      explanation: 背书包的女孩儿一年比一年多 means more girls attend school. It is their number that grows, not the weight of the bags.
    - text: 画线句子的意思是：
      translation: What does the underlined sentence mean?
      answer: 慢火车有重要的社会价值
      distractors: [慢火车的收入很难统计清楚, 慢火车应该适当提高票价, 慢火车早晚会获得利润]
      explanation: The train runs at a loss so that remote people can 跟上. The loss is known (年年都在亏钱), so this is not about difficult bookkeeping.
