- id: rental-plant-rotation
  type: L1
  audio:
    - 这栋办公楼里的植物一年四季都很精神{jīngshen}，其实它们是租来的。室内光线不足，再好的植物也撑不了太久，所以出租公司每隔两个月就来换一批，把旧的运回温室休养，等恢复了再送到别处。员工连水都不用浇。
  translation: |-
    The plants in this office building look fresh all year, but they are rented. No plant lasts long in the dim light, so every two months the rental firm swaps them, takes the old ones to a greenhouse to recover, and then sends them elsewhere. The staff do not even water them.
  questions:
    - answer: 换下来的植物还会再次出租
      distractors: [员工每隔两个月浇一次水, "这些植物适合在暗处{chù}生长", 办公楼里建有专门的温室]
      explanation: The old plants recover and are 再送到别处. Two months is the interval between swaps, not waterings.

- id: tea-table-tapping
  type: L1
  audio:
    - 在广州的茶楼里，别人给你倒{dào}茶时，你不必开口道谢，只要弯曲两根手指，在桌面上轻轻敲几下就可以了。这个小小的手势既表达了谢意，又不会打断正在进行的交谈，因此一直延续至今。
  translation: In a Guangzhou teahouse, you need not say thank you when someone pours your tea. Just bend two fingers and tap the table lightly. This little gesture expresses thanks without interrupting the conversation, and so it has lasted to this day.
  questions:
    - answer: 轻敲桌面是一种礼貌的表示
      distractors: ["敲桌子是在催服务员倒{dào}茶", 敲桌子表示不想被人打断, 敲完桌面还应当开口道谢]
      explanation: The tap 表达了谢意. It is made while someone is pouring, not to hurry a waiter.

- id: new-running-shoes
  type: L1
  audio:
    - 不少人喜欢穿着崭新的鞋去参加长跑比赛，这其实很不明智。新鞋的材质比较硬，还没有适应脚的形状，跑久了容易把脚磨破。有经验的选手通常会选择已经穿着训练过{guo}一段时间的鞋。
  translation: Many people like to wear brand-new shoes for a long-distance race, which is unwise. New shoes are stiff and have not yet adapted to the foot, so they easily rub it raw over a long run. Experienced runners usually choose shoes that they have trained in for a while.
  questions:
    - answer: 比赛时最好别穿全新的鞋
      distractors: [材质硬的鞋更适合长跑, 有经验的选手赛前会换新鞋, 训练时穿旧鞋容易磨破脚]
      explanation: Racing in new shoes is 很不明智. Experienced runners choose shoes that they have already trained in.

- id: drone-medicine-delivery
  type: L1
  audio:
    - 以往，这座小岛上的居民急需药品时，只能等待每天一班的轮船。今年，当地开通了无人机运送服务，药品从岸上的医院出发，二十分钟即可抵达。不过，遇到大风等{2}恶劣天气，该服务仍会暂停。
  translation: Residents of this small island who urgently needed medicine used to wait for the one daily boat. This year a drone delivery service opened, and medicine arrives from the mainland hospital in twenty minutes. It is still suspended in bad weather such as high winds.
  questions:
    - answer: 无人机送药会受天气影响
      distractors: ["无人机每天只{zhǐ}送一次药", 轮船到岛上需要二十分钟, 居民要到岸上的医院取药]
      explanation: In high wind the service 会暂停. Once a day describes the ferry, and twenty minutes the drone.

- id: exam-paper-copying
  type: L1
  audio:
    - 宋代的官员考试有一项特别的规定：试卷交上去以后，要由专人{zhuānrén}重新抄写一遍，再送给考官评分。在此之前，试卷上的姓名虽然已经被盖住，考官却仍可能认出熟人的字。这项规定正是为了堵住这个漏洞。
  translation: |-
    The Song dynasty's civil service exams had a special rule: clerks recopied every submitted paper before the examiners marked it. Names had already been covered, but examiners might still recognize an acquaintance's handwriting. The rule closed that loophole.
  questions:
    - answer: 考官看到的不是原来的试卷
      distractors: [考生要把答案抄写两遍, "字写得{de}好的考生得分更高", 这项规定是为了方便保存试卷]
      explanation: Papers were 由专人{zhuānrén}重新抄写 before marking. Clerks did the copying, not the candidates.

- id: password-length
  type: L1
  audio:
    - 许多人以为，密码里的特殊符号越多就越安全。专家却指出，长度往往比复杂程度更重要。把几个毫无关联的词连成一串，既不容易被猜中{zhòng}，又便于记忆。当然，不同的网站还应{yīng}使用不同的密码。
  translation: Many people think that more special symbols make a password safer. Experts say that length often matters more than complexity. Stringing together several unrelated words is hard to guess and easy to remember. Of course, different sites should also have different passwords.
  questions:
    - answer: 较长{cháng}的密码通常更安全
      distractors: [特殊符号的数量最关键, 组成密码的词最好互有关联, "足够长{cháng}的密码可用于多个网站"]
      explanation: 长度往往比复杂程度更重要. The words should be 毫无关联, and each site still needs its own password.

- id: cat-whiskers
  type: L1
  audio:
    - 猫的胡子可|不是用来装饰的。它的根部连接着丰富的神经，能感受到空气极其微小的流动，帮助猫在黑暗中避开障碍。因此，主人千万不要为了美观而给猫剪胡子，否则会使它行动不便，甚至感到不安。
  translation: A cat's whiskers are not for decoration. Their roots connect to many nerves and sense the slightest movement of air, helping it avoid obstacles in the dark. Owners must never trim them for looks, or the cat will move clumsily and may even become anxious.
  questions:
    - answer: 猫能借助胡子了解周围的环境
      distractors: [猫胡子的尖端有丰富的神经, 猫在黑暗中容易不安, "胡子太长{cháng}会妨碍猫的行动"]
      explanation: Whiskers sense air movement and help it 避开障碍. Anxiety comes from losing them, not from darkness.

- id: hospital-florist
  type: L1
  audio:
    - 小张的花店开在医院对面，起初卖的多是香味很浓的大束鲜花，生意却一般。一位护士告诉他，病房的柜子很小，有的病人还闻不了香味。他便改卖没有气味、自带瓶子的小束花，单价虽然低了，总收入却增加了。
  translation: |-
    Xiao Zhang's flower shop faces a hospital. At first he sold mostly large, strongly scented bouquets, and trade was so-so. A nurse told him that bedside cabinets are small and some patients cannot bear scent. He switched to small unscented bunches with their own vases. Each costs less, but he earns more overall.
  questions:
    - answer: 小张根据病房的情况调整了商品
      distractors: [小张靠提高单价增加了收入, 护士建议小张把店搬到医院对面, 香味浓的花更受病人的欢迎]
      explanation: He changed his stock after hearing about the wards. Income rose although 单价 fell.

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
      distractors: [表面比想象的更光滑, 表面能吸收少量水分, 布满了细小的洞]
      explanation: The surface 布满了微小的突起. That it was especially smooth was the earlier, mistaken guess.
    - text: 把新材料用在高楼外墙上有什么好处？
      translation: What is the benefit of using the material on tall buildings?
      answer: 能借助雨水保持干净
      distractors: [能让墙面的损伤自动恢复, 能防止雨水进入室内, "能使工人在高空不易滑倒{dǎo}"]
      explanation: 一场雨就相当于一次清洗. Workers are safer because they need to go up less often, not because they slip less.
    - text: 这类材料目前有什么不足？
      translation: What is the material's current weakness?
      answer: 容易磨损
      distractors: [价格昂贵, 怕被大雨冲掉, 不适合高空施工]
      explanation: The 缺陷 is 不耐磨. Price is never discussed.

- id: rice-merchant-scale
  type: L2
  audio:
    - 从前，镇上有两家米店，米的质量和价格都差不多，东边{bian}那家的生意却好得{de}多。西边{bian}的老板怀疑对方私下降了价，便派伙计去买了十斤米。回来一称{chēng}，不多不少，价钱也一分没便宜。他不甘心，又亲自去看了半天，这才看出了差别。
    - 原来，他自己卖米，总是先装上一大堆，再一点儿一点儿往外拿；东边{bian}的老板却总是先少装一些，再一把一把往里添。顾客拿到的米明明一样多，在他这儿觉得吃了亏，在那边却像是占了便宜。
    - 西边{bian}的老板回去就照着做，顾客果然多了起来。可没过{guò}多久，他动起了别的念头：既然大家只{zhǐ}看动作，少给一两{2}又有谁知道？不到半年，他的店就关了门。他忘了，顾客在店里靠的是感觉，回到家里却也有秤。
  translation: |-
    A town once had two rice shops of similar quality and price, but the east one did far better. Suspecting secret discounts, the west shop's owner sent a clerk to buy ten jin. The weight was exact and the price no lower. Unconvinced, he went to watch for himself and at last saw the difference.
    He always heaped on too much and took some away, while his rival started with too little and added handful after handful. Customers got the same amount, but felt cheated in one shop and favored in the other.
    He copied the method and did gain customers. Soon he had another idea: if people only watch the motions, who would notice an ounce less? Within half a year his shop closed. He forgot that customers go by feeling in the shop, but have scales at home.
  questions:
    - text: 伙计买回来的米怎么样？
      translation: What was true of the rice that the clerk bought?
      answer: 重量和价钱都正常
      distractors: [比十斤稍微多一些, 比自己店里的便宜, 质量明显更好]
      explanation: It was 不多不少 and 一分没便宜. A discount was only the owner's suspicion.
    - text: 东边{bian}的老板是怎样卖米的？
      translation: How did the east shop's owner sell rice?
      answer: 先少放，再逐渐增加
      distractors: [先多放，再慢慢减少, 装够以后再多送一把, 让顾客自己动手装]
      explanation: He would 先少装一些，再一把一把往里添. That only made up the weight; he gave nothing extra.
    - text: 西边{bian}的米店最后为什么关门了？
      translation: Why did the west shop close?
      answer: 给顾客的米分量不足
      distractors: [模仿别人没有效果, 降价造成了亏损, 卖米的动作太慢]
      explanation: He began to 少给一两, and customers had scales at home. Copying the method had worked.

- id: aquarium-fish-transport
  type: L2
  audio:
    - 一家海洋馆要把一条两米长{cháng}的大鱼运到八百公里外的新馆。坐飞机只{zhǐ}需两小时，负责人却选择了货车，因为途中一旦出现异常，货车可以随时停下来处理。
    - 出发前三天，工作人员就不再给鱼喂食了。这倒{dào}不是怕它晕车，而是鱼吃了东西就会排出废物，水箱那么小，水质很快会变坏。路上，他们把水温调{tiáo}得{de}比平时略低，又用黑布盖住水箱，好让它少活动。
    - 十几个小时后，车顺利抵达。等候多时的记者都以为马上就能拍到大鱼入池的画面，不料又等了三个钟头。原来，两边的水在温度和盐的含量上都有细微的差别，必须把新池子里的水一点儿一点儿加进水箱，让鱼慢慢适应。负责人说，运鱼最容易出事的，恰恰是大家以为已经成功的时候。
  translation: |-
    An aquarium had to move a two-meter fish to a new site eight hundred kilometers away. A flight would take two hours, but the manager chose a truck, which could stop whenever something went wrong.
    Feeding ceased three days before. This was not for fear of motion sickness: a fed fish produces waste, which soon fouls a small tank. On the road they kept the water slightly cool and covered the tank with black cloth, so that it would move less.
    Over ten hours later the truck arrived. Reporters expected to film the release at once, but waited three more hours. The two waters differed slightly in temperature and salt, so water from the new pool had to be added gradually. The manager said that things most often go wrong just when everyone thinks the job is done.
  questions:
    - text: 负责人为什么选择货车？
      translation: Why did the manager choose a truck?
      answer: 便于应对意外情况
      distractors: [运输的费用比较低, 能装下更大的水箱, 车里的温度更稳定]
      explanation: A truck 可以随时停下来处理 any trouble. Cost is never mentioned.
    - text: 出发前为什么不给鱼喂食？
      translation: Why was the fish not fed before the trip?
      answer: 为了保持水的清洁
      distractors: [为了防止它晕车, 为了让它减少活动, 为了减轻它的体重]
      explanation: Waste would make 水质 worsen. Cool water and black cloth were what kept it still.
    - text: 到达以后，记者为什么又等了三个钟头？
      translation: Why did reporters wait three more hours?
      answer: 鱼需要逐步习惯新的水
      distractors: [新池子里的水还没加满, 鱼在路上出现了异常, 工作人员要先给鱼做检查]
      explanation: New water was added slowly 让鱼慢慢适应. It went into the travel tank; the pool was not being filled.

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
      distractors: [平均用了三十四天, 估计别人时过于乐观, 大都因为生病而延期]
      explanation: They predicted 34 days and took about 55. Thirty-four was the estimate, not the time taken.
    - text: 人们的计划为什么常常不|准？
      translation: Why are plans often inaccurate?
      answer: 没把突发情况考虑进去
      distractors: [高估了意外发生的概率, 太依赖以往的记录, 容易受别人估计的影响]
      explanation: People imagine 一切顺利 and 忽略 accidents. Past records are the recommended cure, not the cause.
    - text: 说话人建议怎样做计划？
      translation: How does the speaker suggest planning?
      answer: 参考过去的实际用时
      distractors: [把可能的意外一一列出来, 仔细想象任务的每个步骤, "以别人的速度为{wéi}标准"]
      explanation: The advice is to check 自己以往做类似的事情究竟花了多久, rather than 盯着眼前的任务想象.

- id: map-trap-streets
  type: L2
  audio:
    - 制作一张准确的地图，需要投入大量的人力去实地测量，照着别人的抄却十分容易。更麻烦的是，就算被抄了，也很难证明，因为对方完全可以说：路本来就在那儿，大家画得{de}一样有什么奇怪的？
    - 于是，过去有些地图公司想出了一个办法：故意在图上添加一条不存在的小路，或者一个假{jiǎ}地名{dìmíng}。要是别家的地图上也出现了它，证据就有了。为了不给使用者添麻烦，这些错误一般都安排在很少有人去的角落。
    - 据说，美国一家公司曾在一个空无一人的路口标了个假{jiǎ}地名{dìmíng}。多年后，他们在对手的地图上发现了这个名字，便准备起诉。对方却说，那个地方确实存在。原来，有人在路口开了家商店，看地图上这么写，就拿它当{dàng}了店名。一个编出来的地方，竟然就这样变成了真的。
  translation: |-
    An accurate map takes a great deal of fieldwork, while copying one is easy. Worse, copying is hard to prove, since the copier can say that the roads are there, so of course the maps agree.
    Some map companies therefore used to add a lane that did not exist, or a false place name. If it appeared on a rival's map, they had their evidence. To spare users trouble, these errors were put in seldom-visited corners.
    One American company is said to have put a false name at an empty crossroads. Years later it found the name on a rival's map and prepared to sue. The rival replied that the place existed: someone had opened a store there, seen the name on the map and adopted it. An invented place had become real.
  questions:
    - text: 地图被抄为什么很难证明？
      translation: Why is it hard to prove that a map was copied?
      answer: 正确的地图本来就很相似
      distractors: ["抄的人会故意改掉地名{dìmíng}", 测量的记录不易保存, 道路经常发生变化]
      explanation: Anyone mapping the same roads would 画得一样. False names were added by the original makers, not the copiers.
    - text: 假的信息一般被放在哪儿？
      translation: Where was the false information usually put?
      answer: 比较偏僻的地方
      distractors: [地图的四个角上, 重要的路口附近, 尚未测量的区域]
      explanation: 很少有人去的角落 means out-of-the-way places, not the corners of the sheet.
    - text: 那家美国公司为什么准备起诉？
      translation: Why did the American company prepare to sue?
      answer: 认为对手抄了自己的地图
      distractors: [发现商店用了自己的名字, 对手公开了地图上的错误, "使用者被假{jiǎ}地名{dìmíng}误导了"]
      explanation: They found their invented name 在对手的地图上. They learned of the store only afterward.
    - text: 关于那家商店，可以知道什么？
      translation: What do we know about the store?
      answer: 名字是从地图上抄来的
      distractors: [是对手公司出钱开的, 在地图出版前就有了, 主要出售当地的地图]
      explanation: The owner saw the name on the map and 拿它当了店名, so the map came first.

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
      distractors: [出故障的机器修好了, "工人操作得{de}更加认真", 出错的工人被辞退了]
      explanation: Workers 怕被处罚，谁也没敢说. 错误并没有减少 rules out more careful work.
    - text: 按照新办法，什么样的人会被追究责任？
      translation: Who is held responsible under the new policy?
      answer: 发现问题却不报告的人
      distractors: [在生产中出错最多的人, 造成产品被退回的人, 开会时不肯发言的人]
      explanation: 故意隐瞒的才追究责任. Making errors was punished under the old rule.
    - text: 第一次开会时，李经理是怎么做的？
      translation: What did Manager Li do at the first meeting?
      answer: 带头承认自己的错误
      distractors: [严厉批评了车间主任, 当场给大家发了奖金, 请发现故障的工人发言]
      explanation: He 率先讲了自己定错制度的教训. He did not criticize anyone else.
    - text: 李经理最后那句话是什么意思？
      translation: What does his last remark mean?
      answer: 没人反映问题才值得担心
      distractors: [报上来的问题太多让他压力很大, 客户不再投诉让他不太习惯, "问题全部解决了他才|能安心"]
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
    - 女：对。我去养老院看望亲戚时，发现很多老人整天只能对着电视。其实，游戏是人一辈子的需要。我们正在做一套必须两个人配合才能完成的棋，锻炼手指倒是次要{cìyào}的，主要是想给他们一个互相说话的理由。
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
      distractors: [更容易通过安全检测, 避免灯光伤害孩子的视力, 家长更愿意买简单的玩具]
      explanation: With simple blocks, 怎么玩儿全由他说了算. Winning over parents is her 最大的难题, not her reason.
    - text: 女儿三岁生日时发生了什么事？
      translation: What happened on her daughter's third birthday?
      answer: 女儿对包装箱更感兴趣
      distractors: [女儿把新娃娃摔坏了, 女儿用木头搭了一艘船, 女儿抱着娃娃玩儿了一下午]
      explanation: She spent the afternoon in 装娃娃的纸箱. She lost interest in the doll but did not break it.
    - text: 女的怎样判断一款玩具是否成功？
      translation: How does she judge a toy's success?
      answer: 看{kàn}孩子是否长期愿意玩儿
      distractors: [直接询问孩子玩儿后的感受, "看{kàn}孩子能否模仿示范", 观察家长在体验店的反应]
      explanation: The test is whether anyone picks it up 过了两个星期. She 从来不问孩子喜不喜欢.
    - text: 女的为{wèi}老年人设计玩具的主要目的是什么？
      translation: What is her main aim in designing for older people?
      answer: 促进他们之间的交流
      distractors: [锻炼他们手指的力量, 帮助他们提高记忆力, 丰富养老院的电视节目]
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
      distractors: [给队员的家里打电话, 把垃圾按规定分类, 去温室种植蔬菜]
      explanation: 给仓库里的东西排队 means deciding what is eaten first. He phoned the families before departure, not on arrival.
    - text: 队员们为什么喜欢去温室？
      translation: Why do team members like the greenhouse?
      answer: 看到植物能放松心情
      distractors: [可以随便摘新鲜的黄瓜吃, 那里能晒到太阳, 那里有泥土的气味]
      explanation: They go 就为了看看那点儿绿色. The greenhouse runs on lamps, not sunshine.
    - text: 发现队员情绪不好时，男的会怎么做？
      translation: What does he do when someone seems low?
      answer: 做对方在家时爱吃的菜
      distractors: [马上报告给站里的医生, 给对方的家人打电话, 主动找对方谈心]
      explanation: He 悄悄把那道菜端上桌. He phoned the families before departure, and he 不多问.
    - text: 这段经历使男的有了什么变化？
      translation: How did the experience change him?
      answer: 更关心吃饭的人
      distractors: [更讲究菜的造型, 更擅长安排仓库, 更注意自己的情绪]
      explanation: He learned to 心里装着吃饭的人. Making food look fancy was his old concern.

- id: interview-race-course-measurer
  type: L3
  audio:
    - 男：陈静，你的工作是测量马拉松的路线。现在用卫星定位不是很方便吗，为什么还要人去量{liáng}？
    - 女：卫星信号遇到高楼和隧道就会有误差。说出来你可能不信，国际上认可的工具是自行车。我们在前轮上装一个计数的仪器，先在一段长度已知的直路上骑几趟，算出轮子转{zhuàn}多少圈是一公里，再去骑全程。骑完还得{děi}回来再对一次，因为气温一变，轮胎的大小也会变。
    - 男：是沿着马路的中间骑吗？
    - 女：不是，要骑选手可能跑出的最短路线，拐弯时紧贴着路边，有时还得{děi}斜着穿过马路。所以我们大都在后半夜工作，倒{dào}不是图凉快，而是那时候车最少。
    - 男：常有选手抱怨，自己的手表显示多跑了好几百米，是你们量{liáng}错了吗？
    - 女：这个问题我每场比赛都要回答。手表本身有误差，但更主要的是，几万人挤在一起，你要超过别人，要去路边拿水，不可能一直跑在那条最短的线|上。另外，我们确实会按规定多加千分之一，也就是四十多米。长{cháng}一点儿，成绩照样有效；哪怕只{zhǐ}短一米，纪录也不能算。
    - 男：你遇到过{guo}路线出问题的情况吗？
    - 女：有一次，我量{liáng}的数据完全正确，可比赛当天，工作人员把掉头的标志摆早了一百米。那天有个小伙子跑出了自己最好的成绩，最后却没被承认。他没有骂人，只是坐在路边不说话。从那以后，不管主办方请不请我，比赛那天早上，我都要赶在选手前面把全程再看一遍。
    - 男：你自己跑马拉松吗？
    - 女：只{zhǐ}跑过{guo}一次，成绩很差。不过那次以后，我写报告时会多提一句哪里有坡、哪里路窄。同样是一公里，量{liáng}起来一样，跑起来可真不一样。
  translation: |-
    Man: Chen Jing, you measure marathon courses. Why not just use satellite positioning?
    Woman: Tall buildings and tunnels cause errors. Believe it or not, the internationally approved tool is a bicycle. We fit a counter to the front wheel, ride a straight of known length to find the turns per kilometer, and then ride the course. Afterward we check again, because tires change size with the temperature.
    Man: Do you ride down the middle of the road?
    Woman: No, along the shortest line that a runner could take, hugging corners and sometimes crossing diagonally. So we mostly work after midnight, not for the cool but because traffic is lightest.
    Man: Runners complain that their watches show hundreds of extra meters. Did you get it wrong?
    Woman: I am asked at every race. Watches have errors, but mainly, in a crowd of thousands you overtake and fetch water, and can't stay on the shortest line. We do also add a thousandth by rule, about forty meters. A little long and results stand; a meter short and no record counts.
    Man: Has a course ever gone wrong?
    Woman: Once my figures were right, but on the day the staff put the turnaround a hundred meters early. A young man ran his best time and it was not recognized. He just sat silently by the road. Since then, invited or not, I check the whole course ahead of the runners on race morning.
    Man: Do you run marathons?
    Woman: Once, badly. But since then my reports mention slopes and narrow stretches. Two kilometers can measure the same and run very differently.
  questions:
    - text: 骑完全程后，为什么还要再对一次仪器？
      translation: Why is the counter checked again after the ride?
      answer: 温度会影响轮胎
      distractors: [隧道会干扰信号, 夜里容易看错数字, 拐弯时轮子会打滑]
      explanation: 气温一变，轮胎的大小也会变. Tunnels affect satellites, which she does not use.
    - text: 选手的手表显示距离偏长{cháng}，主要原因是什么？
      translation: What is the main reason that runners' watches show extra distance?
      answer: 实际跑的不是最短路线
      distractors: [手表本身不够精确, "路线按规定加长{cháng}了", "掉头的标志摆得{de}太远"]
      explanation: 更主要的是 that runners cannot stay on the shortest line. Watch error and the added forty meters are lesser causes.
    - text: 那个小伙子的成绩为什么没被承认？
      translation: Why was the young man's time not recognized?
      answer: 比赛现场的布置出了错
      distractors: [女的测量的数据不准确, 他没有跑到标志就掉头了, 他斜着穿过了马路]
      explanation: Staff 把掉头的标志摆早了. Her measurements were 完全正确, and he followed the marker.
    - text: 自己跑过{guo}马拉松以后，女的有什么改变？
      translation: What changed after she ran a marathon herself?
      answer: 会在报告中说明路况
      distractors: [比赛当天会再查一遍, 改在后半夜进行测量, 会建议取消有坡的路段]
      explanation: Her reports now mention 哪里有坡、哪里路窄. The race-morning check followed the misplaced marker.
