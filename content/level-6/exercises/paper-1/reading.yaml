- id: wooden-joints
  type: R1
  text: |-
    中国古代的许多木结构建筑，主体部分很少使用金属连接，却能____数{shù}百年风雨而不倒{dǎo}。其中的秘密，就在于木材之间____的连接方式：工人把一块木头的一端做得{de}突出来，再在另一块上挖出大小____的洞，两者一插，便紧紧地{de}咬在了一起。
    这种结构看似简单，对尺寸的要求却极高，哪怕只相差一两毫米，也可能装不上。更难得的是，它并不是完全固定的。地震发生时，连接处{chù}会轻微地活动，从而____掉一部分能量，减轻建筑受到的冲击。如今，不少设计师也开始____这一古老的智慧，做出了不用胶水、可以反复拆装的现代家具。
  translation: |-
    Many old Chinese timber buildings use hardly any metal in their frames, yet have stood through centuries of wind and rain. The secret is the ingenious way in which the timbers join: a worker shapes a projection on one piece and cuts a hole of matching size in another, and the two lock tightly together.
    The structure looks simple but demands great precision; a millimeter or two can prevent a fit. Better still, it is not completely rigid. In an earthquake the joints move slightly, using up some of the energy and softening the shock. Today designers draw on this old wisdom to make glue-free furniture that can be taken apart again and again.
  questions:
    - answer: 历经
      distractors: [跟随, 延期, 路过]
      explanation: 历经风雨 means to go through hardships over time. 路过 is to pass by a place.
    - answer: 巧妙
      distractors: [勤劳, 谦虚, 鲜艳]
      explanation: A method of joining can be 巧妙 (ingenious). 勤劳 describes people, not methods.
    - answer: 相应
      distractors: [相连, 平等, 相传]
      explanation: "The hole's size must correspond to the projection: 大小相应. 平等 is equality of status, not of size."
    - answer: 消耗
      distractors: [消灭, 淘汰, 撤销]
      explanation: "Energy is used up: 消耗能量. 消灭 is for enemies or pests."
    - answer: 借鉴
      distractors: [借口, 鉴定, 归还]
      explanation: "Designers learn from old wisdom: 借鉴. 鉴定 means to authenticate or appraise."

- id: afternoon-nap
  type: R1
  text: |-
    午饭过后，不少人会感到头脑不够清醒，注意力难以集中。这时睡上一小会儿，能有效地{de}缓解____，提高下午的工作效率。不过，午睡并非越久越好。睡眠一旦超过半小时，人就容易____深度睡眠，此时被叫醒，反而会觉得头晕、全身没劲儿。
    午睡的姿势也有讲究。许多白领习惯把头|枕{zhěn}在手臂上睡，这样不仅会影响血液____，还会加重颈椎的负担。条件允许的话，最好躺下来，或者靠在椅子上，用枕头____住脖子。另外，午睡也不是人人都需要的。晚上经常失眠的人就应当尽量少睡午觉，____夜里更加睡不着。
  translation: |-
    After lunch many people feel foggy and find it hard to concentrate. A short nap relieves fatigue and makes the afternoon more productive. Longer is not better, however. After half an hour you easily sink into deep sleep, and being woken then leaves you dizzy and weak.
    Posture matters too. Many office workers sleep with their head on their arms, which affects blood circulation and strains the neck. If possible, lie down, or lean back in a chair with a pillow supporting your neck. Nor does everyone need a nap. People who often have insomnia should nap as little as possible, so as not to sleep even worse at night.
  questions:
    - answer: 疲劳
      distractors: [灾难, 纠纷, 贫困]
      explanation: "A nap relieves tiredness: 缓解疲劳. 纠纷 (disputes) has nothing to do with feeling foggy."
    - answer: 陷入
      distractors: [引入, 流入, 入选]
      explanation: 陷入 means to sink into a state. 流入 is for liquids or money flowing in.
    - answer: 循环
      distractors: [旋转, 轮流, 转让]
      explanation: 血液循环 is blood circulation. 旋转 means to spin on an axis.
    - answer: 支撑
      distractors: [支出, 阻碍, 抵抗]
      explanation: "A pillow supports the neck: 支撑住. 抵抗 means to resist an attack."
    - answer: 以免
      distractors: [以便, 难免, 进而]
      explanation: 以免 introduces a result to avoid. 以便 would make sleeping worse the goal.

- id: dujiangyan
  type: R2
  text: |-
    两千多年前，成都平原还是一个灾害频繁的地方。每到夏天，江水从山里冲出来，淹没大|片农田；____，庄稼又常常因缺水而干{gān}死。为了改变这种局面，当地官员李冰带领百姓修建了都江堰。
    面对洪水，一般人首先想到的是把它拦住，____。他在江心修了一|道形状像鱼嘴的工程，把江水一分为{wéi}二：内江窄而深，负责给农田供水；外江宽而浅，负责排走洪水。水少的季节，大部分江水流入较深的内江；____，多余的水就从宽阔的外江流走。整个过程不需要人来控制，全靠地形自动调节。
    当然，____。江水带来的泥沙会慢慢堆积，因此当地人每年都要趁水少时清理河道，这个规矩一直延续了下来。正是由于一代代人的精心维护，____，成都平原也成了中国最富裕的农业区之一。
  translation: |-
    Over two thousand years ago the Chengdu Plain suffered frequent disasters. Each summer the river rushed out of the mountains and flooded the fields, while in years of little rain crops died of thirst. To change this, the local official Li Bing led the people in building Dujiangyan.
    Faced with floods, most people think first of blocking them, but Li Bing chose to guide the water. He built a structure shaped like a fish's mouth in midstream, splitting the river in two: a narrow, deep inner channel to water the fields and a wide, shallow outer one to carry off floods. In the dry season most water enters the deeper inner channel; once the level rises, the excess leaves by the broad outer one. No one has to control this; the terrain regulates it.
    Of course, even the cleverest design needs upkeep. Silt builds up, so local people clear the channel each year at low water, a rule that has endured. Thanks to generations of careful maintenance, the project still works today, and the plain became one of China's richest farming regions.
  questions:
    - answer: 而遇上雨水少的年份
      explanation: The next clause is about crops dying from 缺水, so this introduces dry years in contrast with floods.
    - answer: 李冰却选择了顺着水势加以引导
      explanation: 却 contrasts Li Bing with 一般人, and the following 他 needs him as its referent.
    - answer: 一旦水位大幅上涨
      explanation: This contrasts with 水少的季节, and 一旦 pairs with 就 in 多余的水就…流走.
    - answer: 再巧妙的设计也离不开保养
      explanation: It introduces the paragraph about clearing silt every year.
    - answer: 这项工程至今仍在发挥作用
      explanation: 正是由于…精心维护 needs a good result. The unused clause about abandoning the project contradicts it.
  distractors: [人们最终不得不放弃了这项工程]

- id: city-birdsong
  type: R2
  text: |-
    清晨走进公园，你也许会觉得鸟叫声跟乡下的没什么两样。然而，研究人员对比了大量录音后发现，____。同|一|种{zhǒng}鸟，住在城里的往往比住在森林里的声调更高。
    这种变化与噪声有关。汽车和机器发出的声音大都比较低沉，鸟如果也用低音唱歌，____。对鸟来说，唱歌可|不是为了娱乐，而是为了吸引异性、警告对手，同伴听不见，后果十分严重。除了提高声调，____。它们赶在早高峰到来之前开口，甚至干脆改在安静的深夜歌唱。
    不过，____。有研究显示，某些鸟的低音恰恰是身体强壮的标志，改唱高音以后，声音虽然传出去了，吸引力却下降了。至于那些天生不会改变唱法的鸟，则只能搬离城市。因此，专家提醒，要想把鸟留在我们身边，____，还得{děi}想办法让城市安静下来。
  translation: |-
    In a park at dawn, birdsong may seem no different from that in the countryside. But after comparing many recordings, researchers found that city birds have quietly changed their "accent." Within one species, urban birds often sing higher than forest birds.
    The change is linked to noise. Cars and machines mostly make low sounds, so a bird singing low is easily drowned out. Birds sing not for fun but to attract mates and warn rivals, so going unheard is serious. Besides raising their pitch, some birds have adjusted their schedule. They start before the morning rush or even sing in the quiet of night.
    Such adaptation has a price, however. Studies show that in some birds low notes signal strength; singing higher gets them heard but makes them less attractive. Birds unable to change their song can only leave. Experts therefore warn that to keep birds near us, planting trees is not enough: we must also make cities quieter.
  questions:
    - answer: 城里的鸟已经悄悄改变了“口音”
      explanation: 然而 overturns the idea that the songs are the same, and the next sentence describes the change.
    - answer: 就很容易被周围的声音淹没
      explanation: 如果…就 gives the result of singing low amid low noise. The unused clause about being heard farther says the opposite.
    - answer: 有些鸟还调整了作息时间
      explanation: 除了…还 adds a second strategy, and the next sentence is about when they sing.
    - answer: 这样的适应并非毫无代价
      explanation: "不过 turns to the cost: 吸引力却下降了."
    - answer: 光靠多种{zhòng}树是不够的
      explanation: 光靠…不够 leads into 还得, the further thing that must be done.
  distractors: [歌声就能传到更远的地方]

- id: sponge-city
  type: R3
  text: |-
    一场暴雨过后，有些城市的街道就变成了河流；可是没过{guò}几个月，同一座城市又可能为{wèi}缺水而发愁。一边是水多得{de}排不出去，一边是水少得{de}不够用，这种看似矛盾的现象，其实有着共同的原因：城市的地面太“硬”了。
    在自然状态下，大部分雨水会被土壤和植物吸收，慢慢补充到地下。而城市里到处覆盖着水泥，雨水无处{chù}可去，只能在短时间内集中流向管道。管道的容量毕竟有限，一旦超过限度，路面就会积水。与此同时，宝贵的雨水被当作负担白白排走，地下水却得{dé}不到补充。
    “海绵城市”的理念正是针对这一问题提出的。它希望城市像海绵一样富有弹性，下雨时把水吸进去、存起来，需要时再释放出来。比如，人行道改用能透水的砖，屋顶种{zhòng}上花草，路边的绿地则特意修得{de}比路面低一些，好让雨水自己流进去。有的公园平时是市民运动的场地，暴雨时就成了临时的水库。雨水经过土壤和植物的层层过滤，还可以用来浇花、清洗道路。
    不过，也有人提出质疑：有些城市花了大笔资金进行改造，为何遇到特大暴雨仍旧会被淹？专家解释说，<u>海绵也有吸饱的时候</u>。这类设施主要对付的是常见的中小降雨，面对罕见的极端天气，还必须依靠地下管道、河流湖泊以及及时的预报共同发挥作用。此外，透水砖上的小孔容易被灰尘堵住，如果只顾建设而忽略了日常清理，用不了几年，效果就会大打折扣。
    可见，海绵城市并不是包治百病的良药。它真正的价值，在于改变了人们看待雨水的方式：与其把水当作敌人赶走，不如给它留出空间。
  translation: |-
    After a storm some cities' streets become rivers, yet months later the same city may be short of water. Too much to drain and too little to use: this seeming contradiction has one cause. The city's surface is too "hard."
    In nature, soil and plants absorb most rain, which slowly replenishes the groundwater. In a city covered in concrete, it all rushes into the pipes at once. Their capacity is limited, and beyond it the roads flood. Meanwhile precious rain is drained away as a burden and groundwater goes unreplenished.
    The "sponge city" addresses this. The city should soak up and store rain, then release it when needed. Sidewalks use permeable bricks, roofs are planted, and roadside greenery is deliberately set below the road so that rain runs in. Some parks are sports grounds normally and temporary reservoirs in storms. Filtered by soil and plants, the rain can water flowers and wash streets.
    Some ask why cities that spent heavily on this still flood in extreme storms. Experts explain that even a sponge gets full. These facilities mainly handle ordinary light and moderate rain; rare extremes also require pipes, rivers, lakes and timely forecasts. Dust easily clogs the bricks' pores too, so without routine cleaning they work far less well within a few years.
    The sponge city is thus no cure-all. Its real value lies in changing how we see rain: rather than drive water off as an enemy, make room for it.
  questions:
    - text: 城市既积水又缺水的共同原因是什么？
      translation: What causes both flooding and water shortage in cities?
      answer: 雨水难以进入土壤
      distractors: ["居民的用水量{liàng}增长过{guò}快", 地下管道经常漏水, 全年降雨越来越少]
      explanation: "The surface is too 硬: concrete stops rain from soaking in. The pipes are said to be limited in capacity, not leaky."
    - text: 路边的绿地为什么修得{de}比路面低？
      translation: Why is roadside greenery set below the road?
      answer: 便于收集雨水
      distractors: [方便市民进去运动, 避免挡住司机的视线, 减少灰尘的影响]
      explanation: The purpose is 好让雨水自己流进去. Sports are mentioned for parks, not roadside greenery.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 设施的吸水能力有上限
      distractors: [改造的资金已经用完了, 城市储存的水足够使用, 透水砖的质量不合格]
      explanation: The experts add that the facilities handle only 中小降雨. The sentence concerns capacity, not having enough water to use.
    - text: 作者对海绵城市持什么态度？
      translation: What is the author's attitude to sponge cities?
      answer: 肯定价值，也承认局限
      distractors: [怀疑效果，主张停止建设, 认为它可以取代地下管道, 认为它只适合干旱地区]
      explanation: It is 不是包治百病的良药 but has 真正的价值. Pipes are still needed, so it cannot replace them.

- id: retrieval-practice
  type: R3
  text: |-
    考试前，你会怎样复习？多数人的做法是把课本和笔记一遍又一遍地{de}看，直到觉得每句话都很熟悉为止。然而，心理学研究表明，这种最受欢迎的方法，效果未必理想。
    在一项实验中，研究者让两组大学生学习同一篇科普短文。第一组反复阅读；第二组只读一段时间，然后就把文章收起来，在白纸上尽量写出自己记得的内容。五分钟后进行测验，第一组的成绩略好一些。可是一周以后再测，情况却倒{dào}了过来：第二组记住的内容明显更多。有意思的是，当被问到“一周后你还能记得多少”时，更有信心的恰恰是第一组。
    为什么会这样呢？原来，反复阅读会让文字显得越来越顺眼，大脑便把“看着眼熟”误当成了“已经掌握”。这就好比坐别人的车走过{guò}某条路，沿途的景象你都认得，可轮到自己开，却不知道该在哪儿拐弯。而努力回忆，相当于亲自把这条路开了一遍。每从大脑中提取一次信息，通往它的道路就得到一次巩固。此外，回忆还能暴露知识上的漏洞，让人清楚下一步该在哪里下功夫。
    既然如此，为何肯这样做的人并不多？因为想不起来的滋味实在不好受，它让人觉得自己学得很差。其实，这种吃力的感觉正是学习在发生的信号。当然，回忆之后一定要及时对照原文，否则记错的内容也可能被一同强化。
    所以，下次读完一章，不妨先别急着翻回第一页，而是合上书问问自己：刚才究竟讲了什么？测验不只是衡量学习成果的尺子，它本身就是一种学习。
  translation: |-
    How do you review for an exam? Most people reread their textbook and notes until every sentence feels familiar. Psychology shows that this favorite method may not work well.
    In one experiment, two groups of students studied the same science passage. One reread it repeatedly; the other read for a while, put it away and wrote down all that they remembered. Tested five minutes later, the first group did slightly better. A week later it was the reverse: the second remembered clearly more. Interestingly, asked how much they would remember in a week, the first group was more confident.
    Why? Rereading makes the words feel familiar, and the brain mistakes familiarity for mastery. It is like riding along a road as a passenger: you recognize the scenery, but when you drive you do not know where to turn. Recalling is like driving it yourself. Each retrieval strengthens the path to the information. It also exposes gaps and shows where to work next.
    Why, then, do few people do it? Failing to remember is unpleasant and makes us feel that we have learned badly. In fact that effort signals that learning is happening. Of course, check the original promptly afterward, or mistakes may be reinforced as well.
    So after the next chapter, do not rush back to page one. Close the book and ask what it said. A test is not just a ruler for measuring learning; it is itself a way to learn.
  questions:
    - text: 关于实验中的第一组，可以知道什么？
      translation: What do we learn about the first group?
      answer: 高估了自己的长期记忆
      distractors: [两次测验都更好, 阅读的时间比较短, 写下了文章的要点]
      explanation: They were 更有信心 but remembered less a week later. They led only in the five-minute test, not in both.
    - text: 第三段中“坐别人的车”比喻什么？
      translation: What does riding in someone else's car stand for?
      answer: 反复地{de}看材料
      distractors: [主动回忆所学的内容, 向成绩好的人请教, 照抄同学的笔记]
      explanation: The passenger recognizes things without mastering them, like 反复阅读. Active recall is compared to driving yourself.
    - text: 很多人不愿采用回忆的方法，是因为它：
      translation: "Many people avoid recall because it:"
      answer: 容易带来挫折感
      distractors: [需要别人的配合, "只{zhǐ}适用于科普文章", 占用的时间太多]
      explanation: 想不起来的滋味实在不好受 describes frustration. Time cost is never given as a reason.
    - text: 最适合做上文标题的是：
      translation: "The best title for the passage is:"
      answer: 合上书，记得更牢
      distractors: [书读百遍，自然明白, 怎样消除考前焦虑, 别让分数决定一切]
      explanation: The passage recommends closing the book and recalling. 书读百遍 praises the rereading that it questions.

- id: fathers-account-book
  type: R3
  text: |-
    父亲在镇上开了四十年杂货店。去年他决定把店关了，我特地请假回去帮他清理店铺。在柜台最下面的抽屉里，我翻出了十几个旧本子，上面密密麻麻地{de}记着谁哪天拿了什么东西、欠了多少钱。
    我是做会计的，看见账就忍不住要算。这一算，让我大吃一惊：没|收|回来的钱加起来竟有三万多|元，最早的一笔还是我上小学那年的。更奇怪的是，有些名字后面画着一个小圆圈，凡是画了圈的，就再也没有还{huán}钱的记录。
    “这些人明明欠着钱，您怎么不去要？”我有些生气。要知道，当年为了给我交学费，母亲连结婚戒指都卖了。
    父亲戴上眼镜，指着一个圈说：“这家的男人那年在工地上受了伤。”又指着另一个，“这个老太太，一个人带着两个孙子。”原来，那些圈是他做的记号，意思是这笔账到此为止，往后不许再提。
    “既然不打算要，当初何必记呢？直接送给人家不就得{dé}了？”
    “那可不一样。”父亲摇摇头，“你说白送，人家下回就不好意思进门了。当着他的面认认真真记上一笔，他就是来买东西的，<u>腰是直的</u>。”
    我一时说不出话来。这么多年，我一贯认为父亲不会做生意，甚至暗暗嫌他太老实。
    关门那天，店里来了许多人。有人提着鸡蛋，有人抱着自己家种{zhòng}的菜。一位开货车的中年人放下一个信封就要走，说是替他已经去世的奶奶送来的。父亲追出去，到底还是把信封塞了回去，只留下了他车上的两个西瓜。
    那些本子，我最终没有扔，而是带回了城里。我算过{guo}无数本账，只有这一本，让我觉得自己还没入门。
  translation: |-
    My father ran a general store in town for forty years. When he decided to close last year, I took leave to help clear it. In the bottom drawer I found a dozen old notebooks, densely recording who had taken what and owed how much.
    As an accountant, I could not resist adding it up. I was astonished: over 30,000 yuan was uncollected, the earliest debt from my primary school days. Stranger still, some names had a small circle, and none of those showed any repayment.
    "They clearly owe you. Why didn't you ask?" I was annoyed. My mother had sold her wedding ring to pay my tuition.
    He put on his glasses and pointed to a circle. "That year the husband was hurt on a building site." Then another: "This old lady was raising two grandsons alone." The circles meant that the debt ended there and was never to be mentioned.
    "If you didn't mean to collect, why record it? Why not just give it to them?"
    "That's different." He shook his head. "Call it a gift, and they're too embarrassed to come again. Write it down carefully in front of them, and they are customers, standing up straight."
    I was speechless. For years I had thought him a poor businessman and secretly found him too simple.
    On closing day many people came, with eggs or homegrown vegetables. A middle-aged truck driver left an envelope on behalf of his late grandmother. My father ran after him and pushed it back, keeping only two watermelons from the truck.
    I took the notebooks back to the city. Of the countless accounts that I have worked on, only this one made me feel that I had yet to learn the basics.
  questions:
    - text: 名字后面的圆圈表示什么？
      translation: What does a circle after a name mean?
      answer: 这笔钱不再要了
      distractors: [对方已经把钱付清了, 需要尽快上门去催, 不再卖东西给这个人]
      explanation: The circle means 这笔账到此为止. Those debts have no repayment record, so they were not paid off.
    - text: 画线部分“腰是直的”指的是：
      translation: "The underlined words refer to:"
      answer: 保住了面子
      distractors: [身体恢复了健康, 说话非常直接, 态度十分强硬]
      explanation: Recording a debt lets a poor neighbor feel like a customer and keep their dignity. It is not about physical recovery.
    - text: 父亲是怎样对待那个信封的？
      translation: What did the father do with the envelope?
      answer: 退给了那位中年人
      distractors: [交给了“我”保管, 用它买了两个西瓜, 把它夹在了本子里]
      explanation: He 把信封塞了回去. He accepted the watermelons instead; he did not buy them.
    - text: 最后一句话表达了“我”怎样的感情？
      translation: What feeling does the last sentence express?
      answer: 对父亲的佩服
      distractors: [对会计工作的失望, 对店铺关门的遗憾, 对母亲的思念]
      explanation: Feeling 还没入门 beside this ledger shows admiration for the father's wisdom, not disappointment with accounting.

- id: oracle-bones
  type: R3
  text: |-
    十九世纪末，一些刻有奇怪符号的骨头引起了学者的注意。在此之前，这类骨头常被当作药材出售，不知有多少已被磨成粉喝进了肚子。经过鉴定，上面的符号竟是三千多年前商代的文字。由于它们大都刻在乌龟的甲和动物的骨头上，人们便称之为{wéi}“甲骨文”。
    商代的国王遇事总要先问问神的意见：明天会不会下雨，庄稼能不能丰收，出门打仗是否顺利。负责的官员用火烧甲骨，根据裂开的痕迹判断结果，再把所问的事情刻在旁边，有时还会补上后来的实际情况。他们恐怕不会料{2}到，这些记录竟成了后人了解那个时代的珍贵档案。过去，曾有人怀疑古书中关于商代的叙述只是传说，而甲骨文|中|国王的名字和顺序与《史记》所写的大致相同，有力地证实了古书并非凭空{kōng}编造。
    不过，读懂甲骨文绝非易事。目前发现的单字有四千多个，得到公认的解读却只有三分之一左右。容易认的早已被认出，剩下的<u>都是硬骨头</u>：其中不少是人名和地{dì}名，后来不再使用，找不到可以对应的汉字。加上甲骨十分脆弱，出土时大都已经破碎，又分散收藏在世界各地，一句完整的话往往被分在好几处{chù}。
    以往，要把碎片拼起来，全凭专家的记忆和眼力，有人一辈子也只能拼成几十组。近年来，人工智能加入了这项工作。它能在短时间内比较成千上万张图像，筛选出边缘可能相连的碎片，再交给专家确认。机器虽然还不能代替人去理解文字，却让学者得以把更多的时间用在思考上。
  translation: |-
    In the late nineteenth century, bones carved with strange signs caught scholars' attention. Such bones had been sold as medicine, and countless ones ground up and swallowed. The signs proved to be Shang writing over 3,000 years old. Mostly carved on turtle shell and animal bone, it was named oracle bone script.
    Shang kings consulted the gods on everything: rain, harvests, war. Officials heated the bones, read the cracks and carved the question alongside, sometimes adding what actually happened. They could hardly have foreseen that these would become a precious archive. Some people once suspected that old books' accounts of the Shang were mere legend, but the kings' names and order on the bones broadly match the Records of the Grand Historian, strong proof that the books were not invented.
    Reading the script is far from easy. Of over 4,000 characters, only about a third have accepted readings. The easy ones were identified long ago and the rest are tough nuts: many are names of people and places that fell out of use and have no modern equivalent. The fragile bones were also mostly unearthed in pieces and are scattered across the world's collections, so one sentence is often split among several places.
    Joining fragments once depended on experts' memory and eyes, and some managed only a few dozen sets in a lifetime. Now AI quickly compares thousands of images and picks out fragments whose edges may join, for experts to confirm. It cannot yet understand the writing for us, but it gives scholars more time to think.
  questions:
    - text: 被学者注意到以前，甲骨常被用来做什么？
      translation: What were the bones used for before scholars noticed them?
      answer: 给人治病
      distractors: [制作工具, 装饰房屋, 练习写字]
      explanation: They were 当作药材出售 and swallowed as powder. Nobody then knew that the signs were writing.
    - text: 第二段提到《史记》，是为了说明甲骨文：
      translation: "The Records of the Grand Historian is mentioned to show that the script:"
      answer: 为{wèi}古书的记录提供了证据
      distractors: [纠正了古书中的大量错误, 比古书里的故事更加生动, "早已被古代的学者研究过{guo}"]
      explanation: The matching king lists 证实了古书并非凭空编造. They are 大致相同, so the point is confirmation, not correction.
    - text: 画线部分的意思是，剩下的字：
      translation: "The underlined words mean that the remaining characters:"
      answer: 解读难度很大
      distractors: [刻在坚硬的材料上, 保存得比较完整, 研究价值不高]
      explanation: 硬骨头 is a figure for a hard task, contrasted with 容易认的. It does not describe the material.
    - text: 人工智能目前主要起什么作用？
      translation: What is AI mainly doing at present?
      answer: 寻找可能拼合的碎片
      distractors: [独立解释文字含义, 鉴定甲骨的真假, 预测出土的地点]
      explanation: It 筛选出边缘可能相连的碎片. The text says that it 不能代替人去理解文字.

- id: subscription-pricing
  type: R3
  text: |-
    听音乐要开会员，看视频要开会员，就连买菜、存照片也有会员。不知不觉间，许多原本一次付清的消费，都变成了按月扣款。这种模式为何如此受商家欢迎？
    首先，它降低了消费的心理门槛。一款软件标价六百元，不少人会犹豫再三；换成每月十八元，就显得十分实惠，尽管三年下来花的钱其实更多。其次，对企业而言，按月收费意味着稳定而可以预期的收入，便于安排长期的研发计划。更重要的是，商家深知人们有维持现状的倾向：只要把自动续费设为{wéi}默认选项，许多人即便早已不再使用，也想不起来或者懒得去取消。
    国外曾有学者跟踪调查了数{shù}千名健身房会员。他们发现，选择包月的人平均每月只去四次左右，算下来，每次的费用比单次购票还高出不少。这些人并非不会算账，而是在付款的那一刻，把理想中那个自律的自己当成了真实的自己。
    当然，会员制本身并没有错。对于使用频率高的人，它确实省钱又省事。问题在于，部分商家把心思用错了地方：开通只需点击一下，取消的入口却隐藏在层层页面之后。这种做法短期内或许能留住收入，消耗的却是用户的信赖。目前，有关法规已经明确要求，商家在自动续费之前，必须以显著的方式提醒消费者。
    作为消费者，我们也不妨每隔几个月查询一次账单，对每一项会员服务都问一句：假如今天它恰好到期，我还{hái}愿意重新掏钱吗？如果答案是否定的，那就到了该说再见的时候。
  translation: |-
    Music, video, even groceries and photo storage now come with memberships. Many one-time purchases have quietly become monthly charges. Why do businesses love this model?
    First, it lowers the mental barrier. People hesitate over software at 600 yuan, but 18 a month seems a bargain, though it costs more over three years. Second, it gives companies steady, predictable income for long-term development. More important, businesses know that people stick with the status quo: with automatic renewal as the default, many forget or cannot be bothered to cancel what they no longer use.
    Scholars abroad tracked thousands of gym members. Those on monthly plans went only about four times a month, paying considerably more per visit than a single ticket cost. They could do the math; but when paying, they mistook their ideal, disciplined self for the real one.
    Membership is not wrong in itself. For frequent users it saves money and trouble. The problem is that some businesses misdirect their ingenuity: joining takes one click, while canceling is buried under layers of pages. That may keep revenue for a while, but it uses up trust. Regulations now require a prominent reminder before automatic renewal.
    We consumers might check our bills every few months and ask of each membership: if it expired today, would I pay again? If not, it is time to say goodbye.
  questions:
    - text: 第二段中软件的例子说明，按月收费：
      translation: "The software example shows that monthly charging:"
      answer: 让人感觉价格更低
      distractors: [能使总的花费减少, 会降低产品的质量, 不利于企业长期研发]
      explanation: 18 yuan a month 显得十分实惠. The total over three years is actually higher, not lower.
    - text: 那些包月的健身房会员为什么多花了钱？
      translation: Why did the monthly gym members overspend?
      answer: 对自己的毅力过于乐观
      distractors: [不知道可以单次购票, 没有算清楚每次的价格, 受到了推销人员的欺骗]
      explanation: They took 理想中那个自律的自己 for the real one. 并非不会算账 rules out a miscalculation.
    - text: 作者批评了部分商家的哪种做法？
      translation: Which business practice does the author criticize?
      answer: 故意给退出设置障碍
      distractors: [频繁地发送续费提醒, 未经同意就提高价格, 向他人出售用户隐私]
      explanation: 取消的入口却隐藏在层层页面之后. Renewal reminders are a legal requirement, not the target of criticism.
    - text: 作者建议消费者怎么做？
      translation: What does the author advise consumers to do?
      answer: 定期评估是否仍有需要
      distractors: [尽量一次付清费用, 等到期以后再换一家, 一律不开通自动续费]
      explanation: The advice is to check bills 每隔几个月 and ask whether you would pay again. The author does not reject memberships outright.
