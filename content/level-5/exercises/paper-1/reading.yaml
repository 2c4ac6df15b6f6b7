- id: bamboo-growth
  type: R1
  text: 竹子是世界上生长最快的植物之一，有的品种一天就能长{zhǎng}高将近一米。然而，刚种{zhòng}下的头几年，它在地面上几乎没有什么____的变化。原来，这段时间它一直在地下忙碌：根不断向四周伸去，努力____水分和营养。正是有了这样的准备，一场春雨过{guò}后，新的竹子才能迅速长{zhǎng}起来。学习也是如此，暂时看不到进步，____，也许你只是还在打基础。
  translation: Bamboo is one of the fastest-growing plants in the world; some varieties can grow almost a meter a day. Yet for the first few years after planting, it shows hardly any visible change above ground. All that time it is busy underground, spreading its roots and absorbing water and nutrients. It is this preparation that lets new bamboo shoot up after a spring rain. Learning is the same. Seeing no progress for a while does not mean your effort is wasted; you may just be laying the foundation.
  questions:
    - answer: 明显
      distractors: [明确, 光明, 正式]
      explanation: 明显的变化 is a change that is easy to see. 明确 describes goals or statements that are definite.
    - answer: 吸收
      distractors: [吸引, 接待, 收拾]
      explanation: Roots 吸收 (absorb) water and nutrients. 吸引 means to attract attention or people.
    - answer: 并不意味着努力白费了
      distractors: [说明你选择的方向错了, 就应该立刻放弃, 是因为别人进步得太快了]
      explanation: "The passage encourages patience: 也许你只是还在打基础. 说明你选择的方向错了 contradicts the bamboo comparison."

- id: first-driving-trip
  type: R1
  text: 拿到驾照的第二天，我就开着父亲的车上了路。他坐在旁边，一路上始终____着沉默，只是右手紧紧地{de}抓着安全带。开到一个特别窄的路口，我试了三次都没转{zhuǎn}过去，后面的车不停地{de}____，我急得{de}满头是汗。我以为父亲一定会骂我，____，反而下车向后面的司机一一道歉，请他们再等一等。回到车上，他只说了一句：“慢慢来，我当年试了五次。”
  translation: The day after I got my license, I took my father's car on the road. He sat beside me and kept silent all the way, his right hand gripping the seat belt. At a very narrow corner I failed three times to make the turn. The cars behind kept hurrying me, and I was sweating with panic. I was sure he would scold me, but instead of getting angry he got out, apologized to each driver behind and asked them to wait. Back in the car, he said only, "Take your time. It took me five tries."
  questions:
    - answer: 保持
      distractors: [保存, 支持, 持续]
      explanation: 保持沉默 is the set phrase for keeping silent. 保存 is for keeping files or food.
    - answer: 催
      distractors: [劝, 骗, 救]
      explanation: Drivers stuck behind would 催 (hurry) the writer. 劝 means to talk someone round gently.
    - answer: 可他不但没有生气
      distractors: [他果然发了脾气, 于是我把车开走了, 因为他从来不会开车]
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
      distractors: [哪怕商品的价格再低, 自从有了网络平台, 为了让卖家早点儿发货]
      explanation: Evidence is needed if there is a dispute, and 万一 pairs with 就. 哪怕 would need 也.

- id: weighing-elephant
  type: R2
  paragraphs:
    - 一千八百多年前，有人送给一位大官一头大象。大官很想知道它有多重{zhòng}，可是当时根本没有那么大的工具可以用。
    - 大家想来想去，都没有好主意。这时，他六岁的儿子站了出来，说自己有办法，只{zhǐ}需要一条船和一堆石头。
    - 孩子先让人把大象赶到船上。等船稳定下来以后，他沿着水面，在船的外面画了一条线。
    - 接着，他叫人把大象带回去，再往空{kōng}船上装石头，直到水面又一次到达那条线才停下来。
    - 最后，只要分别称出这些石头的重量，再加在一起，答案就出来了。在场的人没有一个不称赞他聪明。
  translation: |-
    More than 1,800 years ago, a high official was given an elephant. He wanted to know its weight, but no instrument of the time was large enough.
    Nobody could think of a way. Then his six-year-old son stepped forward and said that he needed only a boat and a pile of stones.
    The boy first had the elephant driven onto the boat. Once it was steady, he drew a line on its side along the water.
    Next he had the elephant led away and the empty boat loaded with stones until the water reached the line again.
    Finally, weighing the stones and adding them up gave the answer. Everyone present praised his cleverness.
  explanation: The problem comes first, then 这时 brings in the son. 先, 接着 and 最后 order his steps, and 那条线 needs the line to have been drawn.

- id: afternoon-nap
  type: R2
  paragraphs:
    - 很多人都有这样的体验：中午明明睡了一个多小时，醒来以后不但没有精神{jīngshen}，反而头疼得厉害。
    - 这究竟是为什么呢？原来，人的睡眠是分阶段的，刚睡着{zháo}时比较浅，大约半个小时后才逐渐进入深度睡眠。
    - 一旦在后一个阶段被闹钟叫醒，大脑就很难立刻恢复工作，上面说的那些不舒服的感觉便出现了。
    - 明白了这个道理，解决的办法也就有了：把午睡控制在二十分钟左右，在睡深以前就起来。
    - 除了控制长度，开始的时间也有讲究。下午三点以后最好就别再睡了，不然夜里很可能会失眠。
  translation: |-
    Many people know the feeling: after napping for over an hour at midday, they wake not refreshed but with a bad headache.
    Why is that? Sleep has stages. It is light at first and only gradually becomes deep after about half an hour.
    If an alarm wakes you in the latter stage, the brain cannot get back to work at once, and that unpleasant feeling appears.
    Once you understand this, the solution is clear: keep naps to about twenty minutes and get up before sleep deepens.
    Besides length, the starting time matters. It is best not to nap after three, or you may lie awake at night.
  explanation: 这究竟是为什么 asks about the opening experience, and 后一个阶段 refers to deep sleep. 这个道理 leads to the advice on length, which 除了控制长度 extends.

- id: elevator-mirror
  type: R3
  text: |-
    有一座办公大厦，建成没几年就不断有人抱怨电梯太慢。每天早上，大厅里都挤满了等电梯的人，几家公司甚至表示，再不解决就要搬走。
    大厦的老板请来几位工程师。他们研究了半天，提出两个方案：或是更换速度更快的设备，或是再增加一部电梯。可是无论哪一个，都要花一大笔钱，还得{děi}停用电梯好几个月。老板听了，<u>半天拿不定主意</u>。
    这时，一位学过{guo}心理学的员工说，他观察了几天，发现大家平均只{zhǐ}等一分多钟，其实并不算久。人们之所以受不了，是因为这段时间无事可做，只能看着数字一个一个地{de}变。他建议在电梯旁边装几面大镜子。
    老板觉得反正花{1}不了多少钱，就同意了。镜子装好以后，等电梯的人有的整理领带，有的看看自己的头发。电梯一秒也没有变快，抱怨的声音却几乎消失了。可见，动手解决问题以前，先要弄清楚真正的问题是什么。
  translation: |-
    A few years after an office tower was built, people kept complaining that its elevators were slow. The lobby was packed every morning, and several companies threatened to move out.
    The owner called in engineers, who offered two plans: install faster equipment or add an elevator. Either would cost a great deal and put the elevators out of use for months. The owner could not make up his mind.
    Then an employee who had studied psychology said he had watched for a few days and found that the average wait was just over a minute, which is not long. People could not stand it because they had nothing to do but watch the numbers change. He suggested putting up large mirrors by the elevators.
    Since it would cost little, the owner agreed. Once the mirrors were up, people straightened their ties or checked their hair. The elevators were not a second faster, yet the complaints all but vanished. Before solving a problem, find out what the real problem is.
  questions:
    - text: 老板“半天拿不定主意”，是因为：
      translation: Why could the owner not make up his mind?
      answer: 两个方案的成本都很高
      distractors: [工程师们的意见不一致, 几家公司已经搬出了大厦, 大厅里没有足够的空间]
      explanation: Both plans 都要花一大笔钱. The companies only threatened to leave, so 已经搬出了大厦 is wrong.
    - text: 那位员工认为，人们抱怨的真正原因是：
      translation: What did the employee think was the real cause of the complaints?
      answer: 等候时太无聊
      distractors: [电梯里面太挤, 担心上班会迟到, 显示的数字不|准]
      explanation: 这段时间无事可做 means boredom. People watch the numbers, but nothing says these are wrong.
    - text: 上文主要想告诉我们：
      translation: What is the main message?
      answer: 要先找到问题的本质
      distractors: [要重视自己的外在形象, 旧设备应该及时更换, 专家的建议往往最可靠]
      explanation: The text ends 先要弄清楚真正的问题是什么. The engineers' plans were not used, which contradicts 专家的建议往往最可靠.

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
      distractors: [节省材料, 避免雨水进入, 使外观更整齐]
      explanation: The paragraph is about dangerous animals and 有人来抢粮食. Materials come up only later, and earth is plentiful.
    - text: 关于土楼的墙，下列哪项正确？
      translation: Which is true of the walls?
      answer: 能使楼里冬暖夏凉
      distractors: [材料是从北方运来的, 主要由石头组成, 厚度不到一米]
      explanation: They 挡住外面的热气 and 留住温暖. The people came from the north, but the earth is local.
    - text: 土楼的二层一般用来：
      translation: What is the second floor usually for?
      answer: 存放食物
      distractors: [接待客人, 准备饭菜, 睡觉休息]
      explanation: The text says 二层放粮食. 准备饭菜 happens on the first floor.
    - text: 根据最后一段，可以知道：
      translation: What does the last paragraph tell us?
      answer: 各家的居住条件差不多
      distractors: [有钱的人|家住在最高一层, 土楼里如今已没人居住, 年轻人更愿意在城里过年]
      explanation: 房间的大小几乎完全相同, rich or poor. The young 还是会赶回来 for New Year, so they do not prefer the city then.

- id: praise-effort
  type: R3
  text: |-
    “你真聪明！”这大概是父母最常用来表扬孩子的话。然而，一项心理学实验却表明，这句话的效果未必像我们想的那么好。
    研究人员先让一群小学生做一套简单的题，然后把他们分成两组，对第一组说“你一定很聪明”，对第二组说“你一定很努力”。接下来，孩子们可以自由选择下一套题：一套和刚才差不多，另一套比较难，但能学到新东西。结果，第二组的绝大多数孩子选了难题，第一组却大多选了容易的。
    为什么一句话会造成这么大的差别？研究人员解释说，被称赞聪明的孩子，会把每一次考试都看作对自己的评价。为了保住“聪明”这顶<u>帽子</u>，他们尽量不去做可能失败的事。而被称赞努力的孩子相信，结果是自己可以改变的，做错了，只{zhǐ}说明还需要多练习。
    当然，这并不是说，不管孩子做得怎么样都要说他努力。假如他根本没用心，这样的表扬只{zhǐ}会显得很假。更好的做法是说出具体的细节，比如：“这道题你换了三种方法，一直没放弃。”
  translation: |-
    "You're so smart!" is probably parents' most common praise. Yet a psychology experiment suggests it may not work as well as we think.
    Researchers gave schoolchildren an easy test and split them into two groups, telling the first "You must be smart" and the second "You must have worked hard." The children could then choose their next test: a similar one, or a harder one from which they would learn something. The great majority of the second group chose the hard test, while most of the first chose the easy one.
    Why such a difference? Children praised as smart see every test as a judgment of themselves, the researchers explain. To keep the label, they avoid anything they might fail. Children praised for effort believe they can change the result, and that a mistake only means more practice is needed.
    This does not mean praising effort no matter what. If a child has not tried at all, such praise rings false. It is better to name details: "You tried three methods on this problem and never gave up."
  questions:
    - text: 实验中，两组孩子的区别在于：
      translation: How did the two groups differ in the experiment?
      answer: 得到的表扬不同
      distractors: [年龄的大小不同, 第一套题的难度不同, 做题的时间不同]
      explanation: One group heard 聪明 and the other 努力. All of them first did the same 一套简单的题.
    - text: 第三段中的“帽子”指的是：
      translation: What does 帽子 refer to in paragraph 3?
      answer: 别人给的好评价
      distractors: [实验结束后的礼物, 考试时犯的错误, 父母的严格要求]
      explanation: The hat is the label 聪明 that others gave them. It is a figure of speech, not a 礼物.
    - text: 被称赞努力的孩子有什么特点？
      translation: What is true of children praised for effort?
      answer: 更敢于接受挑战
      distractors: [做题的速度更快, 很少会做错题目, 更在乎别人的看法]
      explanation: Most of them 选了难题. 更在乎别人的看法 describes the children praised as smart.
    - text: 作者建议父母怎样表扬孩子？
      translation: How does the author suggest praising children?
      answer: 指出他到底哪里做得{de}好
      distractors: [任何时候都称赞他很努力, 多拿他和别的孩子比较, 等他考出好成绩再表扬]
      explanation: The advice is 说出具体的细节. The author warns that praising effort regardless 只会显得很假.

- id: green-train
  type: R3
  text: |-
    在高铁已经普及的今天，中国西南部的大山里仍然行驶着一种“慢火车”。它平均每小时只走四十公里左右，几乎见站就停，最低票价只要两块钱，二十多年没有涨过{guo}。
    走进车厢，你可能会以为自己来到了市场：过道{guòdào}上放着一袋袋土豆和玉米，座位下面不时传出鸡和鸭子的叫声。对沿线的农民来说，这趟车是他们把产品运到县城最便宜的工具。为了方便他们，铁路部门拆掉了部分座位，还专门留出一节车厢给猪和羊。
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
      distractors: [只在周末才运行, 中间很少停车, 即将被高铁代替]
      explanation: The fare 二十多年没有涨过. Fridays and Sundays are when students ride, not the only days it runs.
    - text: 铁路部门为什么拆掉部分座位？
      translation: Why were some seats removed?
      answer: 便于农民运送货物
      distractors: [为了在车上开设市场, 座位已经太旧了, 乘客的人数减少了]
      explanation: 为了方便他们 refers to farmers carrying produce. The car only looks like a market.
    - text: 那位乘务员的话说明：
      translation: What do the attendant's words show?
      answer: 上学的女孩儿变多了
      distractors: [孩子们的书包越来越重, 她想去学校当老师, 车上的书桌不够用]
      explanation: 背书包的女孩儿一年比一年多 means more girls attend school. It is their number that grows, not the weight of the bags.
    - text: 画线句子的意思是：
      translation: What does the underlined sentence mean?
      answer: 慢火车有重要的社会价值
      distractors: [慢火车的收入很难统计清楚, 乘客可以用货物代替车费, 慢火车早晚会获得利润]
      explanation: The train runs at a loss so that remote people can 跟上. The loss is known (年年都在亏钱), so this is not about difficult bookkeeping.
