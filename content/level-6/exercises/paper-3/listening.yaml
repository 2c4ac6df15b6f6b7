- id: lightning-and-thunder
  type: L1
  audio:
    - 闪电和雷声其实是同时产生的，只{zhǐ}不过光的传播速度比声音快得{de}多，所以我们总是先看到闪电，后听到雷声。两者间隔的时间越短，说明打雷的地方离我们越近，这时应当尽快进入室内躲避。
  translation: Lightning and thunder are actually produced together, but light travels much faster than sound, so we always see the flash first. The shorter the gap between them, the closer the strike, and the sooner we should take shelter indoors.
  questions:
    - answer: 根据间隔可以判断雷电的远近
      distractors: [闪电产生的时间比雷声要早一些, 雷声越大传播得越快, "两者间隔越长{cháng}就越危险"]
      explanation: 间隔的时间越短，说明…越近. We see lightning first, but the two are 同时产生的.

- id: tea-table-tapping
  type: L1
  audio:
    - 在广州的茶楼里，别人给你倒{dào}茶时，你不必开口道谢，只要弯曲两根手指，在桌面上轻轻敲几下就可以了。这个小小的手势既表达了谢意，又不会打断正在进行的交谈，因此一直延续至今。
  translation: In a Guangzhou teahouse, you need not say thank you when someone pours your tea. Just bend two fingers and tap the table lightly. This little gesture expresses thanks without interrupting the conversation, and so it has lasted to this day.
  questions:
    - answer: 轻敲桌面是一种礼貌的表示
      distractors: ["敲桌子是在催服务员倒{dào}茶", 当地人喝茶时很少交谈, 这种习俗如今已经消失]
      explanation: The tap 表达了谢意. It is made while someone is pouring, not to hurry a waiter.

- id: new-running-shoes
  type: L1
  audio:
    - 不少人喜欢穿着崭新的鞋去参加长跑比赛，这其实很不明智。新鞋的材质比较硬，还没有适应脚的形状，跑久了容易把脚磨破。有经验的选手通常会选择已经穿着训练过{guo}一段时间的鞋。
  translation: Many people like to wear brand-new shoes for a long-distance race, which is unwise. New shoes are stiff and have not yet adapted to the foot, so they easily rub it raw over a long run. Experienced runners usually choose shoes that they have trained in for a while.
  questions:
    - answer: 比赛时最好别穿全新的鞋
      distractors: [鞋越硬越能保护双脚, 有经验的选手经常换鞋, 训练用的鞋不适合参加比赛]
      explanation: Racing in new shoes is 很不明智. Experienced runners do race in their training shoes.

- id: drone-medicine-delivery
  type: L1
  audio:
    - 以往，这座小岛上的居民急需药品时，只能等待每天一班的轮船。今年，当地开通了无人机运送服务，药品从岸上的医院出发，二十分钟即可抵达。不过，遇到大风等{2}恶劣天气，该服务仍会暂停。
  translation: Residents of this small island who urgently needed medicine used to wait for the one daily boat. This year a drone delivery service opened, and medicine arrives from the mainland hospital in twenty minutes. It is still suspended in bad weather such as high winds.
  questions:
    - answer: 无人机送药会受天气影响
      distractors: [岛上今年新建了一家医院, 轮船每二十分钟就有一班, 无人机可以运送患者]
      explanation: 遇到大风等恶劣天气，该服务仍会暂停. Twenty minutes is the drone's flight time; the boat runs once a day.

- id: su-shi-causeway
  type: L1
  audio:
    - 苏东坡不仅是杰出的文学家，也是一位能干的官员。他在杭州任职时，组织百姓清理西湖，并巧妙地利用挖出来的泥，在湖中修了一条长{cháng}堤。这样既省去了运泥的麻烦，又方便了两岸的来往。
  translation: Su Dongpo was not only an outstanding writer but also a capable official. While serving in Hangzhou, he had the people dredge West Lake and cleverly used the mud to build a long causeway across it. This saved hauling the mud away and made travel between the shores easier.
  questions:
    - answer: 湖里挖出的泥得到了利用
      distractors: [苏东坡不太擅长处理政务, 修堤的材料是从外地运来的, 这项工程给交通带来了不便]
      explanation: 利用挖出来的泥 built the causeway, so the material was not brought from elsewhere.

- id: password-length
  type: L1
  audio:
    - 许多人以为，密码里的特殊符号越多就越安全。专家却指出，长度往往比复杂程度更重要。把几个毫无关联的词连成一串，既不容易被猜中{zhòng}，又便于记忆。当然，不同的网站还应{yīng}使用不同的密码。
  translation: Many people think that more special symbols make a password safer. Experts say that length often matters more than complexity. Stringing together several unrelated words is hard to guess and easy to remember. Of course, different sites should also have different passwords.
  questions:
    - answer: 较长{cháng}的密码通常更安全
      distractors: [特殊符号的数量最关键, "好记的密码一定容易被猜中{zhòng}", 各网站的密码最好保持一致]
      explanation: 长度往往比复杂程度更重要. A string of unrelated words is both memorable and hard to guess, so memorable need not mean weak.

- id: cat-whiskers
  type: L1
  audio:
    - 猫的胡子可|不是用来装饰的。它的根部连接着丰富的神经，能感受到空气极其微小的流动，帮助猫在黑暗中避开障碍。因此，主人千万不要为了美观而给猫剪胡子，否则会使它行动不便，甚至感到不安。
  translation: A cat's whiskers are not for decoration. Their roots connect to many nerves and sense the slightest movement of air, helping it avoid obstacles in the dark. Owners must never trim them for looks, or the cat will move clumsily and may even become anxious.
  questions:
    - answer: 猫能借助胡子了解周围的环境
      distractors: [猫的胡子需要由主人定期来修剪, 猫在黑暗中容易不安, 胡子会妨碍猫的行动]
      explanation: Whiskers sense air movement and help it 避开障碍. Anxiety comes from losing them, not from darkness.

- id: understudy-actor
  type: L1
  audio:
    - 小张在剧团当了三年替补演员，从未正式上过{guo}台，却把每个角色的台词都背{bèi}得{de}很熟。一天，主演嗓子突然发炎，他临时顶了上去，结果赢得了全场的掌声。别人都说他运气好，导演却不这么认为。
  translation: Xiao Zhang was an understudy for three years and never went onstage, yet he knew every role's lines by heart. One day the lead got a sore throat, and he stepped in and won the whole theater's applause. Others called it luck, but the director thought otherwise.
  questions:
    - answer: 小张平时准备得很充分
      distractors: [小张因嗓子发炎没能上台, 导演认为小张全靠运气, 小张已经当了三年主演]
      explanation: He had learned 每个角色的台词. The sore throat was the lead's, and the director did not put it down to luck.

- id: lotus-leaf
  type: L2
  audio:
    - 荷花生长在泥水里，叶子却总是干干净净的。下雨时，落{luò}在上面的水会变成一颗颗圆圆的水珠，滚来滚去，叶面一点儿也不会湿。过去，人们推测这是因为荷叶特别光滑。直到科学家把它放大了上千倍，才发现事实恰恰相反：叶子表面布满了微小的突起，上面还覆盖着一层不吸水的物质。水珠被这些突起托着，跟叶面接触的面积极小，稍微一动就会滚落，顺便把灰尘也带走了。
    - 受到这一现象的启发，工程师研制出了能够自我清洁的材料。把它刷在高楼的外墙上，一场雨就相当于一次清洗，可以减少工人在高空作业的风险。不过，这类材料目前还有一个缺陷，就是不耐磨。荷叶受了损伤可以再长{zhǎng}，人造的表面一旦磨坏，效果就会大大下降。
  translation: |-
    Lotuses grow in muddy water, yet their leaves are always clean. Rain forms round beads that roll about without wetting them. People once supposed that the leaf was very smooth. Magnifying it a thousand times showed the opposite: it is covered in tiny bumps with a water-repellent coating. Resting on these, a drop barely touches the leaf and rolls off at the slightest movement, taking dust with it.
    Inspired by this, engineers developed self-cleaning materials. On a tall building's walls, they make each rain a wash and reduce the risks of working at height. They still have one flaw: they wear easily. A damaged lotus leaf can regrow, but a worn artificial surface works far less well.
  questions:
    - text: 科学家把荷叶放大后发现了什么？
      translation: What did scientists find on magnifying the leaf?
      answer: 表面并不平滑
      distractors: [内部存着很多水, 上面有一层灰尘, 布满了细小的洞]
      explanation: 事实恰恰相反 overturns the idea of smoothness. The leaf has bumps (突起), not holes.
    - text: 把新材料用在高楼外墙上有什么好处？
      translation: What is the benefit of using the material on tall buildings?
      answer: 能借助雨水保持干净
      distractors: ["能使墙壁变得{de}更加坚固", 能降低室内温度, 能缩短建设时间]
      explanation: 一场雨就相当于一次清洗. Strengthening the wall is not mentioned.
    - text: 这类材料目前有什么不足？
      translation: What is the material's current weakness?
      answer: 容易磨损
      distractors: [价格昂贵, 有难闻的气味, 只能用在植物上]
      explanation: The 缺陷 is 不耐磨. Price is never discussed.

- id: three-doctor-brothers
  type: L2
  audio:
    - 相传，有位国王问名医扁鹊：“你们兄弟三人都是医生，谁的水平最高？”扁鹊回答：“大哥最高，二哥其次，我最差。”国王十分疑惑：“那为什么你的名气最大呢？”
    - 扁鹊解释说：“大哥在症状出现之前，就能看出问题，把病因消除掉。人们根本不觉得自己有病，所以他的本事只有我们家里人知道。二哥在病刚开始的时候就把它治好了，大家便以为他只{zhǐ}会看小毛病。而我治的都是病情已经很严重的人，又是扎针，又是动刀，场面惊人，于是人人都把我当成了神医。”
    - 生活中也是如此。扑灭大火的人会被当作英雄，天天检查线路、让火灾不曾发生的人却很少被提起。一个好的管理者，应当看得见后一种人的贡献。
  translation: |-
    A king, it is said, asked the famous physician Bian Que which of his three doctor brothers was best. "My eldest brother, then the second. I am the worst." The king was puzzled: "Then why are you the most famous?"
    "My eldest brother sees trouble before symptoms appear and removes its cause. People never feel ill, so only our family knows his skill. My second brother cures illness at its start, so people think that he treats only minor complaints. I treat the gravely ill with needles and knives. It is dramatic, so everyone takes me for a miracle doctor."
    Life is the same. Whoever puts out a fire is a hero, while whoever checks the wiring daily so that no fire starts is seldom mentioned. A good manager should see the latter's contribution.
  questions:
    - text: 扁鹊的大哥为什么没有名气？
      translation: Why was the eldest brother unknown?
      answer: 别人感觉不到他的作用
      distractors: [他只肯给自己家里的人看病, "他只{zhǐ}会治一些小毛病", "他治病的时间太长{cháng}"]
      explanation: He prevented illness, so 人们根本不觉得自己有病. Only the family knew his skill, but he did not treat only family.
    - text: 人们为什么把扁鹊当成神医？
      translation: Why was Bian Que seen as a miracle doctor?
      answer: 他常救治重病患者
      distractors: [他得到了国王的夸奖, 他的药没有任何副作用, 他能提前发现病因]
      explanation: He treated 病情已经很严重的人 in dramatic ways. Spotting causes early was the eldest brother's skill.
    - text: 说话人认为管理者应该怎么做？
      translation: What does the speaker think managers should do?
      answer: 重视那些防止问题发生的人
      distractors: [多奖励处理危机的英雄, 亲自检查每一条线路, 关心员工的身体健康]
      explanation: 后一种人 are those who 让火灾不曾发生. Heroes of a crisis already get attention.

- id: slow-train
  type: L2
  audio:
    - 在高铁时速已经达到三百五十公里的今天，中国西南的大山里，仍然运行着一种平均时速只有四十公里左右的“慢火车”。它几乎见站就停，最低票价只要两元，二十多年没有涨过{guo}。
    - 对沿线的村民来说，这趟车是通往外界最可靠的工具。他们带着土豆、核桃甚至活羊上车，到城里去卖个好价钱。为此，铁路部门特意拆除了部分座位，还改造出一节专门运送动物的车厢。每到周末，车上又坐满了在县城念书的孩子，列车员便摆出小桌子，让他们在路上写作业。
    - 单从收入来看，这样的列车年年都在亏损。但是，一位在车上工作了多年的列车长{zhǎng}说，他亲眼|看着许多孩子坐着这趟车走出大山，后来成了教师和医生。这笔账，是不能只用金钱来衡量的。
  translation: |-
    While high-speed trains reach 350 kilometers an hour, slow trains averaging about 40 still run in the mountains of southwest China. They stop at nearly every station, and the lowest fare, two yuan, has not risen in over twenty years.
    For villagers they are the most reliable link to the outside. People board with potatoes, walnuts and even live sheep to get a good price in town. The railway has removed some seats and converted a car for animals. On weekends the train fills with children who study in the county town, and attendants set out tables for their homework.
    In revenue terms it loses money every year. But a longtime chief conductor says that he has watched many children ride it out of the mountains and become teachers and doctors. That cannot be measured in money alone.
  questions:
    - text: 关于“慢火车”，可以知道什么？
      translation: What do we learn about the slow train?
      answer: 票价长期保持不变
      distractors: [沿途只在几个大站停车, 只在周末运行, 即将被高铁取代]
      explanation: The fare 二十多年没有涨过. It 几乎见站就停, so stops are frequent.
    - text: 铁路部门为什么拆除部分座位？
      translation: Why were some seats removed?
      answer: 方便村民携带货物
      distractors: [给孩子们留出游戏的场地, 坐车的人越来越少, 为了减轻列车的重量]
      explanation: 为此 refers to villagers bringing produce and animals. Children get tables for homework, not a play area.
    - text: 说话人怎样评价这种列车？
      translation: How does the speaker assess the train?
      answer: 社会价值很大
      distractors: [经济收益很高, "服务有待{dài}改进", 应当尽快提速]
      explanation: Its worth 不能只用金钱来衡量. Financially it 年年都在亏损.

- id: planning-fallacy
  type: L2
  audio:
    - 你有没有这样的经历：原本以为三天就能写完的报告，结果拖了一个星期？心理学家曾让一批大学生估计自己完成毕业论文需要多久，他们的回答平均是三十四天，实际上却用了五十五天左右。奇怪的是，即便以前多次延期，人们做下一个计划时依旧十分乐观。
    - 这是因为，我们在做计划时，脑子里想的总是一切顺利的情形，而忽略了生病、电脑出故障这类意外。每一种意外发生的概率都不高，可是一种都不发生的概率其实也很低。有意思的是，在估计别人需要多少时间时，我们反倒准确得{de}多。
    - 所以，要想让计划更可行，与其盯着眼前的任务想象，不如查一查记录，看看自己以往做类似的事情究竟花了多久，再以那个数字为{wéi}标准来安排。
  translation: |-
    Has a report that you expected to take three days ever dragged on for a week? Psychologists asked students how long their theses would take. They said 34 days on average but took about 55. Strangely, even after many delays, people remain optimistic about the next plan.
    When planning, we picture everything going smoothly and overlook mishaps such as illness or computer failure. Each is unlikely, but it is also unlikely that none will happen. Interestingly, we are much more accurate in estimating other people's time.
    For a workable plan, then, do not just imagine the task ahead. Check how long similar things actually took you and schedule by that figure.
  questions:
    - text: 关于那批大学生，可以知道什么？
      translation: What do we learn about the students?
      answer: 花的时间比预期的长{cháng}
      distractors: [大都比计划提前交了论文, 做计划时过于悲观, 有一半人中途放弃]
      explanation: They predicted 34 days and took about 55. They were 乐观, not pessimistic.
    - text: 人们的计划为什么常常不|准？
      translation: Why are plans often inaccurate?
      answer: 没把突发情况考虑进去
      distractors: [总喜欢跟别人比较, 任务的要求经常改变, 故意给自己增加压力]
      explanation: We 忽略了…意外. Other people come up only because we estimate their time better.
    - text: 说话人建议怎样做计划？
      translation: How does the speaker suggest planning?
      answer: 参考过去的实际用时
      distractors: [把任务交给别人完成, 想象成功以后的场景, 先从最简单的部分做起]
      explanation: 看看自己以往做类似的事情究竟花了多久. Imagining is what the speaker advises against with 与其.

- id: seed-vault
  type: L2
  audio:
    - 在云南昆明，有一座特殊的“银行”，里面存的不是钱，而是一万多种{zhǒng}野生植物的种子。每年，采集员都要深入高山和森林，有时为了等一种植物的果实成熟，得{děi}往同一个地方跑好几趟。他们还有一条规矩：采走的种子不能超过一定的比例，以免影响植物在野外的繁殖。
    - 种子送回来以后，要经过清理、检测和干燥等多道工序，然后才能放进零下二十度的仓库。在这样的条件下，许多种子可以“睡”上几十年甚至几百年。不过，工作人员并不是把门一关就不管了，每隔五到十年，他们就要取出一部分来，看看还能不能发芽。
    - 有人问，这些野草既不能吃，又不好看，何必花这么大的代价保存？科学家回答，今天看似没用的植物，也许恰好带有抵抗某种病害的基因。当年杂交水稻的突破，就多亏了一株野生稻。一个物种一旦消失，我们就连了解它的机会都没有了。
  translation: |-
    Kunming in Yunnan has a special bank that holds not money but the seeds of over 10,000 wild plants. Collectors go deep into mountains and forests each year, sometimes returning several times until a plant's fruit is ripe. They have a rule: take no more than a set proportion, so as not to affect reproduction in the wild.
    The seeds are cleaned, tested and dried before entering a store at minus 20 degrees, where many can sleep for decades or centuries. Staff do not just shut the door: every five to ten years they take some out to see whether they still sprout.
    Why go to such cost for weeds that are neither edible nor pretty? Scientists reply that a seemingly useless plant may carry a gene for resisting some disease. The breakthrough in hybrid rice was thanks to one wild rice plant. Once a species is gone, we lose even the chance to understand it.
  questions:
    - text: 采集员为什么有时要多次去同一个地方？
      translation: Why do collectors sometimes return to one place repeatedly?
      answer: 种子还没有成熟
      distractors: [一次带不了太多, 上次采的种子丢了, 需要给植物浇水]
      explanation: They go back 为了等一种植物的果实成熟. The limit on quantity protects the plants; it is not about carrying.
    - text: 采集时要遵守什么规矩？
      translation: What rule must collectors follow?
      answer: 不能把种子全部采|光
      distractors: [不能在夜间进入森林, 必须把植物连根挖出, 只能选择罕见的品种]
      explanation: 采走的种子不能超过一定的比例. Digging up whole plants would defeat the aim of protecting them.
    - text: 工作人员为什么定期取出一部分种子？
      translation: Why do staff take out some seeds periodically?
      answer: 检查它们是否还有生命力
      distractors: [把它们卖给当地农民, 给新采来的种子留出存放空间, 供参观的人观赏]
      explanation: They check 还能不能发芽. Making room is not mentioned.
    - text: 说话人提到杂交水稻，是想说明什么？
      translation: Why does the speaker mention hybrid rice?
      answer: 野生植物可能大有用处
      distractors: [粮食问题已经得到解决, 水稻的种子最难保存, 人工培育的品种更好]
      explanation: The breakthrough 多亏了一株野生稻, showing the value of seemingly useless wild plants, not the superiority of bred ones.

- id: failure-report-meeting
  type: L2
  audio:
    - 李经理刚接手一家食品厂时，定了一条严厉的制度：谁在生产中出了错，就扣谁的奖金。三个月后，各车间报上来的错误减少了八成，他十分得意。不料没过{guò}多久，一大批产品就因为包装漏气被退了回来。一调查才知道，早在几周前就有工人发现机器不正常，可是怕被处罚，谁也没敢说。
    - 这件事让李经理反思了很久。他意识到，错误并没有减少，只是被隐藏起来了。于是他宣布，今后凡是主动报告问题的，一律不罚，故意隐瞒的才追究责任。他还每月开一次会，专门讨论出过{guo}的错。第一次开会，大家都低着头不出声，他便率先讲了自己定错制度的教训，气氛这才活跃起来。
    - 新办法实行后，报上来的问题一下子多了好几倍，客户的投诉却逐月下降。李经理说：“现在，哪天要是一个问题都听不到，我反而睡不着觉了。”
  translation: |-
    On taking over a food factory, Manager Li set a strict rule: anyone who made a production error lost their bonus. Three months later reported errors were down 80 percent, and he was delighted. Soon, though, a large batch was returned for leaking packaging. Workers had noticed a machine fault weeks earlier, but feared punishment and said nothing.
    He reflected at length and saw that errors had not decreased but been hidden. He announced that no one who reported a problem would be punished; only concealment would be pursued. He also held a monthly meeting on mistakes. At the first, everyone kept their heads down until he led with the lesson of his own bad rule.
    Reported problems multiplied, while customer complaints fell month by month. "Now," he says, "it is a day without any problem that keeps me awake."
  questions:
    - text: 起初，报上来的错误为什么减少了？
      translation: Why did reported errors fall at first?
      answer: 工人不敢说实话
      distractors: [车间更换了新机器, "工人操作得{de}更加认真", 工厂的订单变少了]
      explanation: Workers 怕被处罚，谁也没敢说. 错误并没有减少 rules out more careful work.
    - text: 按照新办法，什么样的人会被追究责任？
      translation: Who is held responsible under the new policy?
      answer: 发现问题却不报告的人
      distractors: [在生产中出错最多的人, 被客户点名投诉的人, 开会时不肯发言的人]
      explanation: 故意隐瞒的才追究责任. Making errors was punished under the old rule.
    - text: 第一次开会时，李经理是怎么做的？
      translation: What did Manager Li do at the first meeting?
      answer: 带头承认自己的错误
      distractors: [严厉批评了车间主任, 当场给大家发了奖金, 请客户来提意见]
      explanation: He 率先讲了自己定错制度的教训. He did not criticize anyone else.
    - text: 李经理最后那句话是什么意思？
      translation: What does his last remark mean?
      answer: 没人反映问题才值得担心
      distractors: [报上来的问题太多让他压力很大, 他已经不想再管工厂了, 产品质量不可能再提高]
      explanation: Hearing no problems would suggest that they are being hidden again. It is silence, not the number of problems, that costs him sleep.

- id: interview-toy-designer
  type: L3
  audio:
    - 男：王芳女士，您设计的玩具大都很朴素，不会发光，也不会唱歌，这是有意的吗？
    - 女：是的。我有一个观点：玩具做的事情越多，孩子做的事情就越少。一辆按一下就又跑又叫的小汽车，孩子只能在旁边当观众。而几块普通的木头，今天可以是房子，明天可以是轮船，怎么玩儿全由他说了算。
    - 男：这种理念是怎么形成的？
    - 女：是我女儿教我的。她三岁生日那天，我送了她一个很贵的电动娃娃，那还是我自己参与设计的。结果她只玩儿了十分钟，却在装娃娃的纸箱里钻了整整一个下午。我当时挺受打击的，从那以后就开始反思，我到底是在为{wèi}谁设计。
    - 男：一款新玩具上市之前，要经过哪些步骤？
    - 女：安全检测当然是第一位的。然后我们会把样品放到幼儿园，不做任何示范，躲在一边观察。我们从来不问孩子喜不喜欢，因为他们为了让大人高兴，多半会说喜欢。我们只看一点：过{guò}了两个星期，还有没有人主动去拿它。能通过这一关的，十个里也就两三个。
    - 男：可是掏钱的毕竟是家长，他们能接受吗？
    - 女：这确实是最大的难题。家长总爱问，玩儿这个能认多少字，能不能提高智力。销售部门也劝过{guo}我，在包装上印几句这样的|话，肯定畅销。但没有根据的承诺，我不能写。我们的办法是开设体验店，让家长亲眼|看到孩子玩儿得{de}有多专注。
    - 男：听说您最近开始为{wèi}老年人设计玩具了？
    - 女：对。我去养老院看望亲戚时，发现很多老人整天只能对着电视。其实，游戏是人一辈子的需要。我们正在做一套必须两个人配合才能完成的棋，锻炼手指倒是次要的，主要是想给他们一个互相说话的理由。
  translation: |-
    Man: Ms. Wang Fang, your toys are mostly plain, with no lights or songs. Is that deliberate?
    Woman: Yes. The more a toy does, the less the child does. With a car that runs and beeps at a button, the child is just a spectator. A few wooden blocks can be a house today and a ship tomorrow, as the child decides.
    Man: How did you come to this view?
    Woman: My daughter taught me. For her third birthday I gave her an expensive electric doll that I had helped design. She played with it for ten minutes and spent the whole afternoon in its box. It was a blow, and I began asking whom I was designing for.
    Man: What steps come before a launch?
    Woman: Safety testing first. Then we leave samples in a kindergarten, with no demonstration, and watch unseen. We never ask children whether they like it, as they mostly say yes to please adults. We look at one thing: whether anyone still picks it up after two weeks. Only two or three in ten pass.
    Man: But parents pay. Do they accept it?
    Woman: That is the hardest part. They ask how many characters it teaches and whether it raises intelligence. Sales urged me to print such claims, but I cannot make baseless promises. Instead we open stores where parents can see how absorbed their children get.
    Man: I hear that you now design for older people?
    Woman: Yes. Visiting a relative in a nursing home, I saw many facing the television all day. Play is a lifelong need. We are making a board game that takes two people cooperating. Finger exercise is secondary; mainly I want to give them a reason to talk.
  questions:
    - text: 女的为什么把玩具设计得很朴素？
      translation: Why does she keep her toys plain?
      answer: 给孩子留出发挥的空间
      distractors: [尽量降低生产成本, 避免灯光伤害孩子的视力, 方便家长清洗和保管]
      explanation: With simple blocks, 怎么玩儿全由他说了算. Cost is never mentioned.
    - text: 女儿三岁生日时发生了什么事？
      translation: What happened on her daughter's third birthday?
      answer: 女儿对包装箱更感兴趣
      distractors: [女儿把新娃娃摔坏了, 女儿自己做了一艘船, 女儿嫌礼物不够贵]
      explanation: She spent the afternoon in 装娃娃的纸箱. She lost interest in the doll but did not break it.
    - text: 女的怎样判断一款玩具是否成功？
      translation: How does she judge a toy's success?
      answer: 看{kàn}孩子是否长期愿意玩儿
      distractors: [直接询问孩子玩儿后的感受, "看{kàn}孩子能否模仿示范", 请幼儿园老师打分]
      explanation: The test is whether anyone picks it up 过了两个星期. She 从来不问孩子喜不喜欢.
    - text: 女的为{wèi}老年人设计玩具的主要目的是什么？
      translation: What is her main aim in designing for older people?
      answer: 促进他们之间的交流
      distractors: [锻炼他们手指的力量, 帮助他们提高记忆力, 让他们能陪孙子游戏]
      explanation: She wants to give them 互相说话的理由. Finger exercise is 次要的.

- id: interview-antarctic-cook
  type: L3
  audio:
    - 女：刘师傅，您曾两次在南极考察站担任厨师，每次一待{dāi}就是一年多。在那里做饭，跟在国内最大的区别是什么？
    - 男：最大的区别是没处{chù}买菜。考察船一年才来一次，全年的食物都得{děi}一次带够。所以我到站的第一件事不是做饭，而是给仓库里的东西排队，容易坏的先吃，放得住的后吃。计划要是没做好，最后几个月大家就只能天天吃罐头了。
    - 女：那队员们岂不是很长{cháng}时间都吃不到新鲜蔬菜？
    - 男：以前是这样。现在站里有了温室，不用土，靠营养液和灯光就能种{zhòng}黄瓜、生菜。产量虽然不高，可那是全站最受欢迎的地方。外面除了白色还是白色，很多队员下了班就去里面坐一会儿，什么也不干{gàn}，就为了看看那点儿绿色。
    - 女：听说南极的冬天有很长{cháng}一段时间见不到太阳，大家的状态会受影响吗？
    - 男：影响很大，失眠的、不爱说话的都有。我虽然不是医生，却往往最先发现问题，因为谁的饭量{liàng}突然小了，我一眼就能看出来。出发之前，我给每位队员的家里都打过{guo}电话，问清楚他最爱吃哪道菜、家里是怎么做的。看谁情绪不对，我也不多问，第二天悄悄把那道菜端上桌。有个小伙子吃了一口就哭了，哭完，人也就好|多了。
    - 女：在那里做饭，还有什么特殊的规定吗？
    - 男：环保要求特别严格。垃圾必须分类，站里处理不了的，都要装船运回国。这就逼着我一点儿也不能浪费，连萝卜皮都要做成小菜。
    - 女：这段经历给您带来了什么改变？
    - 男：我以前在大酒店工作，整天想的是怎么把菜做得{de}高级、漂亮，至于是谁在吃，我并不关心。现在我明白了，先得{děi}心里装着吃饭的人，才能把饭做好。
  translation: |-
    Woman: Chef Liu, you have twice cooked at an Antarctic station for over a year. What is the biggest difference from cooking at home?
    Man: There is nowhere to shop. The ship comes once a year, so we bring all the food at once. My first job is not cooking but putting the stores in order: perishables first, durable things later. Plan badly, and the last months are all canned food.
    Woman: So the team goes a long time without fresh vegetables?
    Man: It used to. Now a greenhouse grows cucumbers and lettuce without soil, using nutrient solution and lamps. It yields little but is the most popular place on the station. Outside is nothing but white, and many sit there after work just to look at the green.
    Woman: Does the long sunless winter affect people?
    Man: Greatly. Some cannot sleep or stop talking. I am no doctor, but I often notice first, because I see at once who is eating less. Before leaving, I phoned every member's family to learn their favorite dish and how it is made at home. When someone seems low, I ask nothing and quietly serve it the next day. One young man cried at the first bite, and felt much better afterward.
    Woman: Are there special rules?
    Man: Environmental rules are very strict. Waste is sorted, and what we cannot process is shipped home. That forces me to waste nothing; even radish peel becomes a side dish.
    Woman: How did it change you?
    Man: In a big hotel I thought only about making dishes fancy and did not care who ate them. Now I know that to cook well you must first have the eater at heart.
  questions:
    - text: 男的到考察站后首先要做什么？
      translation: What does he do first on reaching the station?
      answer: 安排食物的食用顺序
      distractors: [给队员做一顿家乡菜, 检查厨房里的设备, 去温室种植蔬菜]
      explanation: 给仓库里的东西排队 means deciding what is eaten first. He says that the first job 不是做饭.
    - text: 队员们为什么喜欢去温室？
      translation: Why do team members like the greenhouse?
      answer: 看到植物能放松心情
      distractors: [可以随便摘新鲜的黄瓜吃, 那里能晒到太阳, 那里最适合睡觉]
      explanation: They go 就为了看看那点儿绿色. The greenhouse runs on lamps, not sunshine.
    - text: 发现队员情绪不好时，男的会怎么做？
      translation: What does he do when someone seems low?
      answer: 做对方在家时爱吃的菜
      distractors: [马上报告给站里的医生, 给对方的家人打电话, 主动找对方谈心]
      explanation: He 悄悄把那道菜端上桌. He phoned the families before departure, and he 不多问.
    - text: 这段经历使男的有了什么变化？
      translation: How did the experience change him?
      answer: 更关心吃饭的人
      distractors: [更讲究菜的造型, 更想去大酒店工作, 更能忍受寒冷]
      explanation: He learned to 心里装着吃饭的人. Making food look fancy was his old concern.

- id: interview-retired-diver
  type: L3
  audio:
    - 男：陈静，你曾经是全国跳水冠军，二十三岁就因伤离开了赛场。那段时间是怎么过来的？
    - 女：说实话，比训练苦多了。我从七岁起，每天几点起床、吃什么、练什么，都有人安排好。突然有一天，没人管我了，我反而不知道该怎么生活。最难受的是别人问我是做什么的，我张开嘴却答不上来，好像除了跳水，我什么都不是。
    - 男：后来为什么选择去大学读心理学？
    - 女：起初只是想弄明白自己到底怎么了。读了书才知道，很多运动员都有类似的经历。大家都在教我们怎么赢，却没有人教我们怎么面对结束。我就想，也许我可以来做这件事。
    - 男：现在你专门为{wèi}青少年运动员做心理辅导。他们最常见的问题是什么？
    - 女：怕输。而且他们怕的往往不是比赛本身，而是让父母和教练失望。有个小姑娘告诉我，她一站上跳台，想的就是妈妈为了陪她训练把工作都辞了。背{bēi}着这么重的东西，动作怎么可能轻松呢？所以我常常得{děi}先给家长上课。
    - 男：你会教孩子们怎样消除紧张吗？
    - 女：我从来不说“别紧张”，越想消除它，它就越厉害。我会告诉他们，心跳加快，说明身体正在为{wèi}你做准备。然后把注意力放到自己能控制的事情上，比如呼吸，比如第一个动作。至于对手跳得怎么样，裁判打多少分，那都不归你管。
    - 男：你还要求每个孩子培养一项跟体育无关的爱好，教练们没有意见吗？
    - 女：一开始意见很大，担心分散精力。可是一年下来，他们发现这些孩子的发挥反而更稳定了。道理很简单，一张桌子要是只有一条腿，一碰就倒{dǎo}。当孩子知道自己即便输了比赛，也还有别的价值，他才敢放开手脚去比。
  translation: |-
    Man: Chen Jing, you were a national diving champion and retired injured at twenty-three. How did you get through that?
    Woman: Honestly, it was harder than training. From age seven, when I rose, what I ate and what I practiced were all arranged. Suddenly no one was in charge, and I did not know how to live. The worst was being asked what I did and having no answer, as if without diving I was nothing.
    Man: Why did you study psychology?
    Woman: At first just to understand what was wrong with me. Then I learned that many athletes go through the same. Everyone teaches us to win, but no one teaches us to face the end. I thought that perhaps I could.
    Man: You now counsel young athletes. What is their most common problem?
    Woman: Fear of losing, and usually not of the contest itself but of disappointing parents and coaches. One girl told me that on the platform she thinks of her mother quitting work for her training. How can you move freely under that weight? I often have to teach the parents first.
    Man: Do you teach them to get rid of nerves?
    Woman: I never say "Don't be nervous." The more you fight it, the worse it gets. I tell them that a racing heart is the body getting ready. Then focus on what you control, such as your breathing or first movement. Rivals and judges are not your business.
    Man: You also require a hobby unrelated to sport. Don't coaches object?
    Woman: Strongly, at first, fearing distraction. But after a year they found that these children performed more consistently. A one-legged table falls at a touch. Only when children know that they have worth even if they lose do they dare to compete freely.
  questions:
    - text: 刚离开赛场时，女的最难受的是什么？
      translation: What was hardest when she first retired?
      answer: 找不到自己的定位
      distractors: [伤口一直没有恢复, 生活仍然被别人管着, 失去了稳定的收入]
      explanation: 好像除了跳水，我什么都不是 describes a lost identity. The trouble was that no one managed her life any more.
    - text: 青少年运动员怕输，主要是因为什么？
      translation: Why do young athletes mainly fear losing?
      answer: 担心达不到身边人的期望
      distractors: [害怕在比赛中受伤, "觉得对手的实力比自己强得{de}多", 不信任打分的裁判]
      explanation: They fear 让父母和教练失望, not 比赛本身.
    - text: 女的建议孩子们紧张时怎么做？
      translation: What does she advise children to do when nervous?
      answer: 专注于可以把握的事
      distractors: [反复告诉自己别紧张, 仔细观察对手的动作, 想办法让心跳慢下来]
      explanation: 把注意力放到自己能控制的事情上. She never says 别紧张.
    - text: 孩子们培养了其他爱好以后，结果怎么样？
      translation: What happened after the children took up other hobbies?
      answer: 比赛表现更加稳定
      distractors: [训练时精力不集中, 不少人放弃了体育, 跟教练的矛盾加深了]
      explanation: 发挥反而更稳定了. Distraction was only the coaches' initial fear.
