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

- id: stone-step-wear
  type: R1
  text: |-
    参观古建筑时，人们很少留意脚下的台阶，研究者却能从中读出不少信息。石头虽然____，被成千上万双脚踩过{guo}以后，表面也会慢慢凹下去。如果只有中间一处{chù}比较低，说明人们多半是一个跟着一个走的；如果左右各有一处{chù}，则____这里曾经十分繁忙，经常有人同时上下。再结合石头的硬度，还能大致____出当年的人流量。
    不过，这种方法也有局限。有些台阶在后来的维修中被____过{guo}，看上去很新，并不代表走的人少。因此，研究者必须把测量结果与文字资料相互____，才|能得{dé}出可靠的结论。
  translation: |-
    Visitors to old buildings seldom notice the steps, but researchers can read much in them. Hard as stone is, thousands of feet slowly hollow it. One dip in the middle suggests that people mostly went in single file; a dip on each side indicates a busy place where people often went up and down at once. With the stone's hardness, one can also roughly estimate the traffic.
    The method has limits. Some steps were replaced in later repairs, so looking new does not mean little use. Researchers must compare their measurements with written sources to reach a reliable conclusion.
  questions:
    - answer: 坚硬
      distractors: [坚强, 坚定, 坚决]
      explanation: 坚硬 describes hard materials. 坚强, 坚定 and 坚决 describe people and attitudes.
    - answer: 表明
      distractors: [表达, 表扬, 发表]
      explanation: Evidence 表明 (indicates) a fact, parallel to 说明. 表达 takes feelings or ideas.
    - answer: 估计
      distractors: [设计, 预订, 预防]
      explanation: 大致估计出 is to estimate roughly. Past traffic cannot be designed (设计).
    - answer: 更换
      distractors: [交换, 转变, 兑换]
      explanation: Worn parts are 更换 (replaced) in repairs. 交换 is an exchange between two parties.
    - answer: 对比
      distractors: [对待, 对抗, 对立]
      explanation: Two sources are compared (相互对比) to check a result. 对立 would set them in opposition.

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

- id: subway-lost-property
  type: R3
  text: |-
    每年春天，某市的地铁公司都要处理一批无人认领的物品。按照规定，乘客丢失的东西保管满一年，就可以公开出售，收入捐给公益机构。过去，仓库里的东西只{zhǐ}有两成能回到主人手里，管理人员一直以为，这是因为大家生活富裕了，丢了也不心疼。
    直到一位实习生整理了全年的电话记录，这个看法才被推翻。她发现，打电话来找东西的人其实很多，只是双方的描述常常对不上。同一个包，员工登记的是“深色旅行|袋”，乘客说的却是“蓝色健身包”，电脑便显示没有结果。而且，多数人在丢失的当天就来询问，可物品从各个车站集中到仓库，平均需要三天。听到一句“没有”以后，很少有人会再打第二次。<u>东西还在路上，主人已经转身走了。</u>
    有人提议，干脆把所有物品的照片放到网上，让乘客自己找。试行{shìxíng}了一个月，来领取的人确实多了，却出现了好几起冒充主人的事件，公司只好叫停。
    后来实行的办法并不复杂。照片照样拍，但只{zhǐ}供内部比较；登记时不再让员工自由描述，而是从固定的选项中挑选颜色和种类，乘客填的也是同|一张表。更关键的是，没查到结果的申请会被保留三十天，其间一旦有相似的物品入库，系统就主动通知对方。至于领取时的核对，则比从前更严格了：乘客必须说出一个从外面看不到的细节。
    一年后，仓库没有增加一名员工，物品的归还率{lǜ}却超过了一半。负责人感叹，他们过去{2}总在抱怨乘客不来找，却从没想过{guo}，人家其实早就来过{guo}了。
  translation: |-
    Every spring, one city's subway company disposes of unclaimed items. After a year in storage they may be sold, with the proceeds going to charity. Only a fifth used to get back to their owners, and managers assumed that people had grown too well off to care.
    An intern overturned this view by sorting a year of phone records. Many people did call, but descriptions often failed to match: the staff's "dark travel bag" was the passenger's "blue gym bag," so the computer found nothing. Most people also asked on the day of the loss, while items took three days on average to reach the storeroom. Few called again after one "no." The item was still on its way when its owner turned and left.
    Someone proposed putting photos of everything online. In a month's trial more people came, but several posed as owners, and the company had to stop.
    The eventual method was simple. Photos are still taken, but only for internal comparison. Staff choose color and type from fixed options, and passengers fill in the same form. Above all, an unmatched request is kept for thirty days, and the system notifies the passenger if a similar item arrives. Checks at pickup are stricter: the passenger must give a detail that cannot be seen from outside.
    A year later, with no extra staff, over half of the items were being returned. The manager reflected that they had always complained that passengers never came looking, never imagining that they already had.
  questions:
    - text: 管理人员原先认为，物品很少被领走是因为：
      translation: "Managers originally thought that few items were claimed because:"
      answer: 乘客不在乎这些损失
      distractors: ["员工登记得{de}不够准确", 物品保管的时间太短, 领取的手续过于严格]
      explanation: They thought that people 丢了也不心疼. Mismatched records were the intern's later finding.
    - text: 画线句子说明了什么问题？
      translation: What problem does the underlined sentence describe?
      answer: 查询往往早于物品入库
      distractors: [物品常在运送途中丢失, 乘客不愿意去仓库领取, 双方的描述经常不一致]
      explanation: People call 当天, but items take 三天 to arrive. Differing descriptions are a separate problem.
    - text: 公司为什么不再把照片放到网上？
      translation: Why did the company stop posting photos?
      answer: 有人来领不属于自己的东西
      distractors: [来领取的人并没有增多, 照片暴露了乘客的隐私, 拍照加重了员工的负担]
      explanation: There were cases of 冒充主人. The number of claimants did rise.
    - text: 关于后来实行的办法，下列哪项正确？
      translation: Which is true of the eventual method?
      answer: 员工和乘客使用相同的选项
      distractors: [物品的保管期限改成了三十天, 领取时的核对比以前简单, 乘客申请时必须提供照片]
      explanation: 乘客填的也是同一张表. Thirty days is how long a request is kept, not an item.

- id: retrieval-practice
  type: R3
  text: |-
    考试前，你会怎样复习？多数人的做法是把课本和笔记一遍又一遍地{de}看，直到觉得每句话都很熟悉为止。然而，心理学研究表明，这种最受欢迎的方法，效果未必理想。
    在一项实验中，研究者让两组大学生学习同|一篇科普短文。第一组反复阅读；第二组只读一段时间，然后就把文章收起来，在白纸上尽量写出自己记得的内容。五分钟后进行测验，第一组的成绩略好一些。可是一周以后再测，情况却倒{dào}了过来：第二组记住的内容明显更多。有意思的是，当被问到“一周后你还能记得多少”时，更有信心的恰恰是第一组。
    为什么会这样呢？原来，反复阅读会让文字显得越来越顺眼，大脑便把“看着眼熟”误当成了“已经掌握”。这就好比{hǎobǐ}坐别人的车走过{guò}某条路，沿途的景象你都认得，可轮到自己开，却不知道该在哪儿拐弯。而努力回忆，相当于亲自把这条路开了一遍。每从大脑中提取一次信息，通往它的道路就得到一次巩固。此外，回忆还能暴露知识上的漏洞，让人清楚下一步该在哪里下功夫。
    既然如此，为何肯这样做的人并不多？因为想不起来的滋味实在不好受{hǎoshòu}，它让人觉得自己学得很差。其实，这种吃力的感觉正是学习在发生的信号。当然，回忆之后一定要及时对照原文，否则记错的内容也可能被一同强化。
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
      distractors: [一周后的成绩略好一些, 对自己的记忆缺乏信心, 五分钟后就忘了大半内容]
      explanation: They were 更有信心 yet remembered less a week later. They led only in the test after five minutes.
    - text: 第三段中“坐别人的车”比喻什么？
      translation: What does riding in someone else's car stand for?
      answer: 反复地{de}看材料
      distractors: [主动回忆所学的内容, 向成绩好的人请教, 回忆后对照原文]
      explanation: The passenger recognizes things without mastering them, like 反复阅读. Active recall is compared to driving yourself.
    - text: 很多人不愿采用回忆的方法，是因为它：
      translation: "Many people avoid recall because it:"
      answer: 容易带来挫折感
      distractors: [会强化记错的内容, 不能暴露知识上的漏洞, '占用{zhànyòng}的时间太多']
      explanation: 想不起来的滋味实在不好受 makes people feel that they learn badly. Reinforcing errors is a risk that the writer adds, not their reason.
    - text: 最适合做上文标题的是：
      translation: "The best title for the passage is:"
      answer: 合上书，记得更牢
      distractors: [熟悉，是掌握的第一步, 信心越足，成绩越好, 测验：衡量成果的尺子]
      explanation: The passage recommends 合上书 and recalling. It says that a test is more than a 尺子, and warns against trusting familiarity.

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
      distractors: [对方已经把钱付清了, "这|家|人答应以后再还{huán}", 这笔账是用东西抵的]
      explanation: The circle means 这笔账到此为止. Those debts have no repayment record, so they were not paid off.
    - text: 画线部分“腰是直的”指的是：
      translation: "The underlined words refer to:"
      answer: 保住了面子
      distractors: [买东西不再欠账, 敢于当面讲价钱, 做生意诚实可靠]
      explanation: With the debt written down, the person is a customer rather than a charity case, and keeps his dignity. The phrase describes the buyer, not the shopkeeper's honesty.
    - text: 父亲是怎样对待那个信封的？
      translation: What did the father do with the envelope?
      answer: 退给了那位中年人
      distractors: [收下后在本子上画了圈, 用它买了两个西瓜, "让“我”追出去还{huán}给对方"]
      explanation: He 把信封塞了回去. He accepted the watermelons instead; he did not buy them.
    - text: 最后一句话表达了“我”怎样的感情？
      translation: What feeling does the last sentence express?
      answer: 对父亲的佩服
      distractors: [对父亲太老实的不满, 对店铺关门的遗憾, 对欠账难以收回的无奈]
      explanation: Feeling 还没入门 beside this ledger shows admiration for the father. Finding him 太老实 was the writer's earlier view.

- id: oracle-bones
  type: R3
  text: |-
    十九世纪末，一些刻有奇怪符号的骨头引起了学者的注意。在此之前，这类骨头常被当作药材出售，不知有多少已被磨成粉喝进了肚子。经过鉴定，上面的符号竟是三千多年前商代的文字。由于它们大都刻在乌龟的甲和动物的骨头上，人们便称|之{2}为{wéi}“甲骨文”。
    商代的国王遇事总要先问问神的意见：明天会不会下雨，庄稼能不能丰收，出门打仗是否顺利。负责的官员用火烧甲骨，根据裂开的痕迹判断结果，再把所问的事情刻在旁边，有时还会补上后来的实际情况。他们恐怕不会料{2}到，这些记录竟成了后人了解那个时代的珍贵档案。过去，曾有人怀疑古书中关于商代的叙述只是传说，而甲骨文|中|国王的名字和顺序与《史记》所写的大致相同，有力地证实了古书并非凭空{kōng}编造。
    不过，读懂甲骨文绝非易事。目前发现的单字有四千多个，得到公认的解读却只有三分之一左右。容易认的早已被认出，剩下的<u>都是硬骨头</u>：其中不少是人名和地{dì}名，后来不再使用，找不到可以对应的汉字。加上甲骨十分脆弱，出土时大都已经破碎，又分散收藏在世界各地，一句完整的话往往被分在好几处{chù}。
    以往，要把碎片拼起来，全凭专家的记忆和眼力，有人一辈子也只能拼成几十组。近年来，人工智能加入了这项工作。它能在短时间内比较成千上万张图像，筛选出边缘可能相连的碎片，再交给专家确认。机器虽然还不能代替人去理解文字，却让学者得以把更多的时间用在思考上。
  translation: |-
    In the late nineteenth century, bones carved with strange signs caught scholars' attention. Such bones had been sold as medicine, and countless ones ground up and swallowed. The signs proved to be Shang writing over 3,000 years old. Mostly carved on turtle shell and animal bone, it was named oracle bone script.
    Shang kings consulted the gods on everything: rain, harvests, war. Officials heated the bones, read the cracks and carved the question alongside, sometimes adding what actually happened. They could hardly have foreseen that these would become a precious archive. Some people once suspected that old books' accounts of the Shang were mere legend, but the kings' names and order on the bones broadly match the Records of the Grand Historian, strong proof that the books were not invented.
    Reading the script is far from easy. Of over 4,000 characters, only about a third have accepted readings. The easy ones were identified long ago and the rest are tough nuts: many are names of people and places that fell out of use and have no modern equivalent. The fragile bones were also mostly unearthed in pieces and are scattered across the world's collections, so one sentence is often split among several places.
    Joining fragments once depended on experts' memory and eyes, and some managed only a few dozen sets in a lifetime. Now AI quickly compares thousands of images and picks out fragments whose edges may join, for experts to confirm. It cannot yet understand the writing for us, but it gives scholars more time to think.
  questions:
    - text: 根据第一段，这类骨头曾被人们用来做什么？
      translation: According to paragraph 1, what were such bones once used for?
      answer: 给人治病
      distractors: [制作工具, 供人收藏, 当作肥料]
      explanation: The bones were 被当作药材出售. They were ground into powder to be swallowed, not to be used as fertilizer (肥料).
    - text: 第二段提到《史记》，是为了说明甲骨文：
      translation: "The Records of the Grand Historian is mentioned to show that the script:"
      answer: 为{wèi}古书的记录提供了证据
      distractors: [纠正了古书中的大量错误, 是《史记》作者依据的材料, 记录的内容大都只是传说]
      explanation: The matching king lists 证实了古书并非凭空编造. They are 大致相同, so the point is confirmation, not correction.
    - text: 画线部分的意思是，剩下的字：
      translation: "The underlined words mean that the remaining characters:"
      answer: 解读难度很大
      distractors: [刻在坚硬的材料上, 大都已经破碎不全, "还没有被人研究过{guo}"]
      explanation: 硬骨头 is a figure for a hard task, contrasted with 容易认的. It does not describe the material.
    - text: 人工智能目前主要起什么作用？
      translation: What is AI mainly doing at present?
      answer: 寻找可能拼合的碎片
      distractors: ["确认碎片拼得{de}是否正确", 辨认其中的人名和地名, 修补图像中缺少的文字]
      explanation: It can 筛选出边缘可能相连的碎片. Confirming a match is left to the experts.

- id: subscription-pricing
  type: R3
  text: |-
    听音乐要开会员，看视频要开会员，就连买菜、存照片也有会员。不知不觉间，许多原本一次付清的消费，都变成了按月扣款。这种模式为何如此受商家欢迎？
    首先，它降低了消费的心理门槛。一款软件标价六百元，不少人会犹豫再三；换成每月十八元，就显得十分实惠，尽管三年下来花的钱其实更多。其次，对企业而言，按月收费意味着稳定而可以预期的收入，便于安排长期的研发计划。更重要的是，商家深知人们有维持现状的倾向：只要把自动续费设为{wéi}默认选项，许多人即便早已不再使用，也想不起来或者懒得去取消。
    国外曾有学者跟踪调查了数{shù}千名健身房会员。他们发现，选择包月的人平均每月只去四次左右，算下来，每次的费用比单次购票还高出不少。这些人并非不会算账，而是在付款的那一刻，把理想中那个自律的自己当成了真实的自己。
    当然，会员制本身并没有错。对于使用频率高的人，它确实省钱又省事{shěngshì}。问题在于，部分商家把心思用错了地方：开通只需点击一下，取消的入口却隐藏在层层页面之后。这种做法短期内或许能留住收入，消耗的却是用户的信赖。目前，有关法规已经明确要求，商家在自动续费之前，必须以显著的方式提醒消费者。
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
      distractors: [能使总的花费减少, 更适合长期使用的人, 能让企业更快收回成本]
      explanation: 18 yuan a month 显得十分实惠. The total over three years is actually higher, not lower.
    - text: 那些包月的健身房会员为什么多花了钱？
      translation: Why did the monthly gym members overspend?
      answer: 对自己的毅力过于乐观
      distractors: [忘了取消自动续费, 没有算清楚每次的价格, 没能找到取消的入口]
      explanation: They mistook 理想中那个自律的自己 for the real one. The text says that they 并非不会算账, and forgotten renewals are a separate point.
    - text: 作者批评了部分商家的哪种做法？
      translation: Which business practice does the author criticize?
      answer: 故意给退出设置障碍
      distractors: [把一次付清改成按月扣款, 用低价吸引用户开通会员, 对不同用户收取不同费用]
      explanation: The target is hiding 取消的入口 behind many pages. Monthly charging itself 并没有错.
    - text: 作者建议消费者怎么做？
      translation: What does the author advise consumers to do?
      answer: 定期评估是否仍有需要
      distractors: [尽量一次付清费用, 等到期以后再换一家, 收到续费提醒后立即取消]
      explanation: The advice is to check bills 每隔几个月 and ask whether you would pay again. The author does not reject memberships outright.
