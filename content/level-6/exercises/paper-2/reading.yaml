- id: desert-straw-grids
  type: R1
  text: |-
    在中国西北的沙漠边缘，常能见到一种奇特的____：无数个一米见方的草格子连在一起，像一张大网铺在沙地上。这就是被称作“草方格”的治沙方法。人们把小麦收割后剩下的草横放在沙子上，再用工具从中间压下去，让两端竖起来。别看它们只有十几厘米高，却____降低地面的风速，使沙子不再随风流动。
    沙子固定住以后，人们便在格子里播种一些能够____干旱的植物。几年后，草慢慢烂掉，又成了植物的养料。这种方法材料便宜，效果却十分____，因此吸引了许多国家的专家前来____，学习治理沙漠的经验。
  translation: |-
    At the edges of the deserts of northwest China you often see a curious sight: countless one-meter squares of straw joined like a great net over the sand. This is the straw checkerboard method. Leftover wheat straw is laid on the sand and pressed down in the middle so that both ends stand up. Though only a dozen or so centimeters high, it is enough to slow the wind at ground level and stop the sand from drifting.
    Once the sand is fixed, plants that can endure drought are sown in the squares. In a few years the straw rots and feeds them. The material is cheap and the results are striking, so experts from many countries come to study this way of controlling deserts.
  questions:
    - answer: 景象
      distractors: [迹象, 气氛, 情节]
      explanation: What one sees in the landscape is a 景象 (sight). 迹象 is a sign that something is happening.
    - answer: 足以
      distractors: [难以, 加以, 不宜]
      explanation: "别看…却 needs a positive result: low as they are, they suffice (足以). 难以 would contradict the sand no longer moving."
    - answer: 忍受
      distractors: [遭到, 享受, 感染]
      explanation: "Such plants can endure drought: 忍受干旱. 遭到 only means to be hit by it and is not an ability."
    - answer: 显著
      distractors: [鲜艳, 沉重, 庞大]
      explanation: 效果显著 means that the results are marked. 鲜艳 describes colors.
    - answer: 考察
      distractors: [考验, 考古, 监督]
      explanation: "Visiting experts come to observe and learn: 考察. 考验 means to put someone to the test."

- id: childrens-pocket-money
  type: R1
  text: |-
    该不该给孩子零花钱，一直是家长们____的话题。有人担心孩子手里一有钱就会乱花{1}，于是____什么都替他买好。然而，从未自己做过{guo}决定的孩子，长大后往往更不善于理财。
    专家建议，家长可以定期给孩子一小笔钱，并且事先说好：怎么花{1}由他自己安排，但提前花{1}完了不再补。孩子起初难免会一时____，把一个月的钱全换成玩具，随后只能看着别人吃冰激凌。这时家长千万不要因为心疼就破坏规矩，而应当____他想一想，哪些东西是真正需要的。小时候花几十元买来的____，也许能让他在将来避免几十万元的损失。
  translation: |-
    Whether to give children pocket money has long been debated by parents. Some fear that children will squander it and so simply buy everything for them. Yet children who have never made their own decisions are often worse with money as adults.
    Experts suggest giving a small sum regularly, with an agreement: the child decides how to spend it, but gets no more if it runs out early. At first a child will inevitably act on impulse, spend a month's money on toys and then watch others eat ice cream. Parents must not break the rule out of pity, but should guide the child to think about what is really needed. A lesson bought for a few dozen yuan in childhood may prevent a loss of hundreds of thousands later.
  questions:
    - answer: 争论
      distractors: [争夺, 斗争, 抵抗]
      explanation: "A topic is debated: 争论的话题. 争夺 means to fight for possession of something."
    - answer: 干脆
      distractors: [恰好, 不料, 总算]
      explanation: 干脆 marks taking the simple, drastic course. 恰好 marks a coincidence, not a decision.
    - answer: 冲动
      distractors: [冲突, 生动, 被动]
      explanation: 一时冲动 means on a momentary impulse. 冲突 is a conflict.
    - answer: 引导
      distractors: [引发, 导致, 引入]
      explanation: 引导 someone to think is to guide them. 引发 and 导致 take events as their objects.
    - answer: 教训
      distractors: [教学, 惩罚, 代价]
      explanation: 买来的教训 is a lesson learned by paying for it. 代价 is what one pays, not what one gets.

- id: xu-xiake
  type: R2
  text: |-
    明代的读书人，大都把通过考试、当{dāng}上官员作为人生目标，徐霞客却是个例外。他从小就爱读地理和历史方面的书，____。二十二岁那年，他戴着母亲亲手做的帽子出发了。此后三十多年，他走遍了大半个中国。
    徐霞客的旅行可|不是轻松的观光。____，他越要去看个究竟。他曾多次遇到强盗，也曾几天吃不上饭。但不管白天多么疲劳，____。这些文字后来被整理成了著名的《徐霞客游记》。
    更可贵的是，他从不盲目相信书本。关于长江的源头，一部古老的经典早有说法，____。徐霞客经过实地考察，却大胆地指出，金沙江才是长江的上游。他还钻进过{guo}上百个山洞，在没有任何仪器的条件下，记下了它们的方向和大小。现代学者重新测量后惊讶地发现，____。
  translation: |-
    Most Ming scholars aimed to pass the examinations and become officials, but Xu Xiake was an exception. From childhood he loved geography and history and longed to see with his own eyes the landscapes in his books. At twenty-two he set out in a hat made by his mother, and over thirty years he covered much of China.
    His travels were no easy sightseeing. The more dangerous and hard to reach a place, the more he wanted to see it. He met robbers several times and went days without food. But however tiring the day, he always recorded what he had seen that night. These writings became the famous Travels of Xu Xiake.
    Better still, he never trusted books blindly. An ancient classic had its account of the Yangtze's source, and for over a thousand years few had doubted it. After fieldwork, he boldly declared the Jinsha to be the upper Yangtze. He also entered over a hundred caves and noted their direction and size without instruments. Modern scholars who remeasured them were astonished to find many of his figures very close to reality.
  questions:
    - answer: 渴望亲眼|看看书中的山河
      explanation: 书中的 picks up the books that he loved, and this wish leads to his setting out.
    - answer: 越是危险难走的地方
      explanation: 越是… pairs with the following 他越要去.
    - answer: 他晚上都要记下当天的见闻
      explanation: 不管 pairs with 都, and 这些文字 refers to these notes.
    - answer: 一千多|年|来很少有人质疑
      explanation: This comments on the classic's claim and sets up 徐霞客…却大胆地指出.
    - answer: 许多数据都与实际十分接近
      explanation: Remeasuring leads to a finding about figures. The unused clause about becoming an official contradicts 例外.
  distractors: [他终于如愿当上了官员]

- id: smell-and-memory
  type: R2
  text: |-
    走在街上，忽然闻到一阵饭菜的香味，你顿时想起了小时候外婆家的厨房，连窗台上摆着什么都记得清清楚楚。这样的经历，____。为什么气味能如此轻易地打开记忆的大门呢？
    科学家认为，这与大脑的构造有关。眼睛和耳朵接收的信息，都要先经过一个“中转{zhuǎn}站”，再被送往别处{chù}；____，它可以更直接地到达负责情绪和记忆的区域。因此，由气味引起的回忆未必更准确，____。
    有趣的是，我们虽然善于分辨气味，____。形容颜色，有红、黄、蓝、绿；形容气味，却常常只能说“像某种东西的味道”。
    如今，气味的这种力量已经得到了应用。一些养老院会让老人闻旧式的香皂，帮助他们回忆往事。____，不少酒店就专门定制了独特的香味，希望客人日后一闻到它，便想起那段愉快的旅程。
  translation: |-
    A smell of cooking in the street suddenly brings back your grandmother's kitchen, down to what stood on the windowsill. Almost everyone has had such an experience. Why do smells open the door to memory so easily?
    Scientists point to the brain's structure. Information from the eyes and ears goes through a relay station before being sent on. Smell is an exception: it reaches the areas for emotion and memory more directly. So memories evoked by smell are not necessarily more accurate, but often carry stronger feelings.
    Curiously, though good at telling smells apart, we find it hard to put them into words. For colors we have red, yellow, blue and green; for a smell we can often only say that it is like something.
    This power is now put to use. Some nursing homes have residents smell old-fashioned soap to recall the past. Businesses have also seen the opportunity: many hotels commission a unique scent, hoping that it will later remind guests of a pleasant trip.
  questions:
    - answer: 恐怕很多人都曾有过{guo}
      explanation: This completes the topic 这样的经历.
    - answer: 气味信号却是个例外
      explanation: It contrasts with information from eyes and ears, and the following 它 refers to the smell signal.
    - answer: 却往往带有更强烈的感情
      explanation: 未必更准确 is balanced by another comparison, 更强烈, which follows from the mention of 情绪.
    - answer: 却很难用语言把它们说清楚
      explanation: The next sentence illustrates our lack of words for smells.
    - answer: 商家也从中看到了机会
      explanation: Hotels are the example of 商家. The unused clause about scents being banned contradicts their use.
  distractors: [公共场所因此禁止使用香水]

- id: artemisinin
  type: R3
  text: |-
    疟疾是一种通过蚊子传播的古老疾病。二十世纪六十年代，原有的药物逐渐失去效果，各国都在迫切地寻找新药。1969年，三十九岁的屠呦呦接受任务，带领课题组从中药里寻找线索。
    她查阅|历代医书，拜访有经验的老中医，搜集了两千多个药方，再从中一一筛选。一种名叫青蒿的植物曾经引起她的注意，可是实验结果时好时坏，很不稳定。研究一度陷入了困境。
    屠呦呦没有灰心，而是重新翻开了古书。一千六百多年前的一部著作中，有句话让她停了下来：取一把青蒿，用水泡过{guo}之后挤出汁来，直接喝下去。中药通常都要用火煮，为何这里偏偏不煮？她忽然意识到，问题可能出在温度上——以往的提取方法都需要加热，也许恰恰是高温破坏了其中的有效成分。于是，她改用一种在较低温度下就能完成提取的方法。在经历了一百九十次失败之后，第一百九十一号样品终于在动物实验中取得了理想的效果。
    然而，新药对人是否安全，当时还存在争议。如果继续等待，就会错过当年的发病季节，研究又得{děi}推迟一年。屠呦呦和两位同事便主动提出，先在自己身上试验。确认没有明显的不良反应后，药物才被用于患者。后来，团队从中分离出了有效成分，命名为{wéi}“青蒿素”。几十年来，以它为{wéi}基础的药物挽救了全球数{shù}百万人的生命。
    2015年，屠呦呦获得了诺贝尔奖。面对荣誉，她一再强调，这是中国科学家集体的成果。她的经历也启发人们：古人留下的经验是一座宝库，但<u>宝库里的东西并不是拿来就能用的</u>，还需要用现代科学的方法去发掘和验证。
  translation: |-
    Malaria is an ancient disease spread by mosquitoes. In the 1960s existing drugs were failing, and countries urgently sought new ones. In 1969 Tu Youyou, then thirty-nine, was assigned to lead a group seeking clues in Chinese medicine.
    She read medical books of past dynasties, visited experienced practitioners and screened over 2,000 remedies. A plant called sweet wormwood caught her attention, but results were erratic, and the work stalled.
    Undiscouraged, she went back to the old books. A line in a work over 1,600 years old stopped her: soak a handful of the herb, wring out the juice and drink it. Chinese medicines are usually boiled, so why not this one? She realized that temperature might be the problem: previous extractions all used heat, which might destroy the active ingredient. She switched to a low-temperature method. After 190 failures, sample 191 gave the desired result in animals.
    Its safety in humans was still disputed. Waiting would mean missing that year's malaria season and a year's delay. Tu and two colleagues volunteered to test it on themselves, and only when no clear ill effects appeared was it given to patients. The team later isolated the active ingredient and named it artemisinin. Drugs based on it have saved millions of lives.
    In 2015 she won a Nobel Prize, stressing repeatedly that it was the collective achievement of Chinese scientists. Her story shows that ancient experience is a treasure house, but its contents are not ready to use: they must be explored and verified by modern science.
  questions:
    - text: 古书中的那句话为什么引起了屠呦呦的注意？
      translation: Why did the line in the old book catch her attention?
      answer: 服用方法与一般中药不同
      distractors: [提到了一种罕见的植物, 写明了最合适的温度, 记录了大量成功案例]
      explanation: Medicines 通常都要用火煮, but this one was not boiled. She inferred the role of temperature herself; the book did not state it.
    - text: 早期实验结果不稳定，原因很可能是：
      translation: "The early results were probably erratic because:"
      answer: 有效成分受热后被破坏
      distractors: [植物在冷水里泡的时间太久, 实验动物的数量不够, 搜集的药方存在错误]
      explanation: 高温破坏了其中的有效成分, and low-temperature extraction worked. Soaking was part of the successful clue.
    - text: 屠呦呦为什么提出在自己身上试验？
      translation: Why did she offer to test the drug on herself?
      answer: 不想耽误研究进度
      distractors: ["自己恰好得{dé}了这种病", 动物实验没有成功, 找不到愿意合作的医院]
      explanation: Waiting meant 研究又得推迟一年. The animal tests had already succeeded.
    - text: 画线句子想说明，传统经验：
      translation: "The underlined sentence means that traditional experience:"
      answer: 必须经过科学的检验
      distractors: [大部分已经过时了, 不应该随便向外公开, 比现代医学更加可靠]
      explanation: It 还需要用现代科学的方法去发掘和验证. Calling it a 宝库 shows that it is not considered outdated.

- id: shipping-container
  type: R3
  text: |-
    如果要评选二十世纪改变世界的发明，很少有人会想到集装箱。它不过是个金属做的大箱子，既没有复杂的构造，也谈不上什么高新技术。然而，正是它让“全球制造”成为可能。
    在集装箱出现之前，码头上的货物有的装|袋，有的装桶，大小不一，全靠工人一件件搬上搬下。一艘轮船停在港口的时间，有时比在海上航行的时间还长{cháng}，货物损坏、被偷更是常有的事。运费如此昂贵，工厂只能尽量建在离顾客或港口近的地方。
    二十世纪五十年代，美国一位经营货车运输的商人想到：与其把货物从车上搬下来再装上船，何不把整个车厢直接吊上去？他的第一艘集装箱船投入使用后，每吨货物的装船成本降到了原来的几十分之一。
    不过，革命并没有立刻发生。起初，各家公司的箱子尺寸各不相同，这家的箱子放不进那家的船，港口的设备也无法通用。经过十多年的争论和谈判，国际上才确立了统一的标准。从此，同一个箱子可以在轮船、火车和货车之间自由转移，途中不必打开。距离不再是主要的障碍，企业得以到世界各地采购零件，在成本最低的地方组织生产。
    当然，并非所有人都从中得到了好处。大批码头工人失去了岗位，一些历史悠久的港口由于水不够深、场地不够大而迅速衰落，原本默默无闻的小城却趁机兴起。
    回顾这段历史，我们会发现，一项发明的力量未必取决于它本身有多先进。箱子谁都会造，难的是让全世界都同意使用同|一|种{zhǒng}箱子，并且围绕它重新安排整个系统。
  translation: |-
    Few would name the shipping container among the inventions that changed the twentieth century. It is just a big metal box, neither complex nor high-tech. Yet it made global manufacturing possible.
    Before it, cargo came in sacks and barrels of all sizes, moved piece by piece by hand. A ship might spend longer in port than at sea, and damage and theft were common. Freight was so dear that factories had to be near customers or ports.
    In the 1950s an American trucking businessman thought: rather than unload a truck and load a ship, why not hoist the whole truck body aboard? With his first container ship, loading cost per ton fell to a small fraction of what it had been.
    The revolution was not immediate. Companies' boxes differed in size, did not fit each other's ships, and needed different port equipment. Only after over a decade of argument and negotiation was an international standard set. One box could then pass among ships, trains and trucks unopened. Distance ceased to be the main obstacle, and firms could buy parts worldwide and produce wherever it was cheapest.
    Not everyone benefited. Many dockers lost their jobs, and some historic ports, too shallow or cramped, declined fast while obscure towns rose.
    An invention's power, then, need not depend on how advanced it is. Anyone can build a box. The hard part is getting the world to agree on the same box and reorganize the whole system around it.
  questions:
    - text: 集装箱出现以前，海上运输存在什么问题？
      translation: What was wrong with sea freight before containers?
      answer: 搬运货物的效率很低
      distractors: [轮船航行的速度太慢, 港口的数量严重不足, 码头上招不到工人]
      explanation: Goods were moved 一件件, keeping ships in port. The delay was in loading, not in sailing speed.
    - text: 集装箱起初为什么没能迅速普及？
      translation: Why did containers not spread quickly at first?
      answer: 规格不统一
      distractors: [制造技术太难, 遭到了工厂的抵制, 货物容易被偷]
      explanation: "各家公司的箱子尺寸各不相同. Making them was easy: 箱子谁都会造."
    - text: 根据第五段，一些老港口衰落是因为：
      translation: "According to paragraph 5, some old ports declined because:"
      answer: 自身条件跟不上需求
      distractors: ["码头工人要求的工资过{guò}高", 附近的工厂纷纷倒闭, 当地政府不够重视]
      explanation: They were 水不够深、场地不够大. Dockers lost jobs, but their wages are not given as a cause.
    - text: 作者通过集装箱的历史想说明什么？
      translation: What does the author use this history to show?
      answer: 共同的标准能释放巨大的力量
      distractors: [越复杂的发明影响就越深远, 新技术能使所有人获得好处, 重要的发明大都出于偶然]
      explanation: The conclusion stresses 让全世界都同意使用同|一|种{zhǒng}箱子. 并非所有人都从中得到了好处 rules out universal benefit.

- id: garden-borrowed-views
  type: R3
  text: |-
    第一次游览苏州园林的人，常会产生一种错觉：明明在里面转{zhuàn}了大半天，一看地图，才发现整座园子小得{de}出人意料。这些园林大都是过去的私人住宅，建在拥挤的城里，面积十分有限。怎样在小空间里造出大天地，便成了设计者首先要解决的问题。
    办法之一是“藏”。走进园门，迎面往往不是美景，而是一座假山或者一条又窄又暗的走廊。等你绕过去，眼前突然一亮，一池清水便显得格外开阔。园中的小路和桥也很少是直的，路一弯，行走的距离就长{cháng}了，每拐一个弯，看到的画面又各不相同。假如站在门口就能把一切看完，再大的园子也会让人觉得乏味。
    办法之二是“借”。园子的范围有限，人的视线却可以越过{guò}围墙。在拙政园里向西望去，能看见一座高塔立在树木之间，仿佛就是园中的一部分。其实，那座塔远在一公里以外。设计者特意在这个方向留出空间，<u>没花一分钱，就把它“搬”进了自己家</u>。可以借的还不止是建筑：种{zhòng}几株叶子宽大的植物，是为了借雨声；挖一个池子，是为了借天上的月亮。
    墙上的窗户也大有学问。它们有圆有方，不少并不装玻璃，窗后或是几根竹子，或是一块石头。从窗前经过，就像在欣赏一幅幅挂在墙上的画，而且画的内容还会随着季节和光线而变化。
    今天，城市里的居住空间同样紧张。古老的园林或许能给我们一点儿启示：一个地方让人感觉是大是小，不完全由尺寸决定，还要看它能提供多少层次和变化。
  translation: |-
    First-time visitors to Suzhou's gardens often wander for hours, then look at a map and find the garden surprisingly small. Most were private homes in a crowded city, so the designer's first problem was to make a large world in a small space.
    One method is hiding. Inside the gate you meet not a view but a rockery or a narrow, dark corridor. Round it, and the sudden brightness makes a pond seem especially broad. Paths and bridges are seldom straight: bends lengthen the walk, and each offers a different picture. If everything could be seen from the gate, even a large garden would be dull.
    Another is borrowing. A garden has limits, but the eye can cross its walls. Looking west in the Humble Administrator's Garden, you see a pagoda among the trees, seemingly part of the garden but really over a kilometer away. By leaving that direction open, the designer "moved" it home without spending a penny. Nor are buildings all that can be borrowed: broad-leaved plants borrow the sound of rain, and a pond borrows the moon.
    The windows are artful too. Round or square, often unglazed, they frame a few bamboos or a rock. Passing them is like viewing paintings that change with the season and the light.
    Urban living space is tight today as well. The old gardens suggest that how large a place feels depends not only on size but on the layers and variety that it offers.
  questions:
    - text: 园门内为什么常|设假山或窄走廊？
      translation: Why is there often a rockery or narrow corridor inside the gate?
      answer: 使后面的景色显得更开阔
      distractors: [防止外人随意进入住宅, 给游人提供休息的地方, 挡住街道上的噪声]
      explanation: After the obstacle the pond 显得格外开阔. Keeping out strangers is not mentioned.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 园外的塔成了园内的风景
      distractors: [那座塔是别人免费赠送的, 园里照|样子建了一座小塔, 设计者把家搬到了塔的旁边]
      explanation: The pagoda is 一公里以外 but looks like part of the garden. Nothing was actually given, built or moved.
    - text: 关于园林中的窗户，可以知道什么？
      translation: What do we learn about the windows?
      answer: 能起到画框的作用
      distractors: [形状全都一模一样, 玻璃上画着竹子, 会随着季节更换]
      explanation: Looking through them is like 欣赏一幅幅挂在墙上的画. It is the view that changes with the seasons, not the windows.
    - text: 上文主要谈的是苏州园林：
      translation: "The passage is mainly about how Suzhou gardens:"
      answer: 怎样做到以小见大
      distractors: [经历了怎样的历史变化, 为何受到外国游客喜爱, 如何挑选和搭配植物]
      explanation: Every method answers 怎样在小空间里造出大天地. Plants are just one example of borrowing.

- id: wolves-and-rivers
  type: R3
  text: |-
    二十世纪初，为了保护鹿等{2}“温和”的动物，美国黄石公园曾大规模捕杀狼。到二十年代，园内的狼群基本被消灭了。人们原以为，从此这里会变成动物的乐园，结果却并非如此。
    没有了主要的天敌，鹿的数量迅速增长。它们整天聚集在河边，把刚长{zhǎng}出来的小树吃得{de}干干净净。几十年间，河岸上几乎没有新的树木长成。依赖树木生活的鸟类和其他动物随之减少；缺少了树根的保护，岸边的泥土也不断被水冲走。
    1995年，管理部门从国外引入了一批狼。此后，鹿的数量明显下降，部分河段的树木重新长{zhǎng}高了，一些多年不见的动物也回来了。这个故事被拍成短片后，在网上广泛流传，“狼改变了河流”几乎成了众所周知的结论。
    然而，不少长期在当地工作的学者却提醒大家，真相要复杂得{de}多。同一时期，熊等{2}其他动物的数量也在增加，公园外还有人打猎，再加上几年干旱，这些都会使鹿减少，不能把功劳全算在狼的头上。而且，树木的恢复很不均匀。有些地方的河道在那几十年里已经被冲得很深，地下水位随之下降，即便不再有鹿来吃，小树也因为缺水而长{zhǎng}不起来。
    这并不意味着引入狼是个错误，多数学者仍然肯定它的积极作用。他们只是担心，过于完美的故事会造成一种误解，好像无论把自然破坏成什么样，只要把缺少的那一块放回去，一切就能自动还原。事实上，生态系统不是一台换个零件就能修好的机器。比起事后弥补，一开始就不去破坏它，代价要小得{de}多。
  translation: |-
    In the early twentieth century, Yellowstone killed wolves on a large scale to protect "gentle" animals such as elk. By the 1920s the packs were essentially gone. People expected an animal paradise, but it did not turn out so.
    Without their main predator, elk multiplied. They gathered by rivers and ate every sapling, and for decades almost no new trees matured on the banks. Birds and other animals that depend on trees declined, and without roots the soil washed away.
    In 1995 wolves were brought in from abroad. Elk numbers fell, trees regrew along some stretches, and long-absent animals returned. A short film of the story spread online, and "wolves changed the rivers" became common knowledge.
    Many scholars who work there caution that the truth is more complex. Bears and other animals also increased, people hunted outside the park, and there were years of drought. All reduce elk, so wolves cannot take all the credit. Tree recovery is uneven too. Some channels had been cut so deep that the water table fell, and saplings there lack water even with no elk to eat them.
    This does not make the reintroduction a mistake; most scholars still affirm its benefits. They worry only that too perfect a story suggests that, however badly we damage nature, replacing the missing piece restores everything. An ecosystem is not a machine fixed by changing a part. It costs far less not to damage it than to make amends.
  questions:
    - text: 狼被消灭后，公园里出现了什么情况？
      translation: What happened after the wolves were wiped out?
      answer: 河边的植物遭到破坏
      distractors: [鸟的种类明显增多, 鹿纷纷离开河岸进了森林, 河水变得越来越清]
      explanation: Elk ate the saplings 干干净净. Birds declined rather than increased.
    - text: 学者提到熊和干旱，是为了说明：
      translation: "Scholars mention bears and drought to show that:"
      answer: 鹿的减少有多方面的原因
      distractors: [狼很难适应当地的环境, 公园的管理存在漏洞, 鹿的数量其实没变]
      explanation: 这些都会使鹿减少, so wolves were not the sole cause. They do not deny that elk numbers fell.
    - text: 有些地方的树木为什么没能恢复？
      translation: Why have trees not recovered in some places?
      answer: 得{dé}不到足够的水分
      distractors: [仍旧不断被鹿吃掉, 经常被洪水淹没, 被游客踩坏了]
      explanation: They fail 因为缺水, even when 不再有鹿来吃.
    - text: 作者最想表达的观点是：
      translation: "The author's main point is that:"
      answer: 保护生态应{yīng}重在预防
      distractors: [引入狼是一个错误决定, 网上的短片都不可信, 大自然总能自动复原]
      explanation: The ending says 一开始就不去破坏它 costs least. The text explicitly denies that the reintroduction was a mistake.

- id: second-violin
  type: R3
  text: |-
    我从六岁开始学小提琴，一路都是老师口中的天才。所以，当我考进乐团，却被分到第二小提琴组的最后一排时，心里的委屈可想而知。
    第一小提琴演奏的是动听的主旋律，我们却常常几十个小节都在重复同样的几个音。我觉得这种活儿闭着眼睛也能|干{gàn}，排练时便有些马虎；偶尔遇到好听的句子，又故意拉得{de}特别响，盼望指挥能注意到我。
    他果然注意到了。一天，排练进行到一半，他忽然放下指挥棒，让我坐到观众席去。我的脸顿时红了，以为自己要被赶走。他却只是说：“你听两遍。”
    第一遍，他让整个第二小提琴组都停下。主旋律依旧很美，一个音也没有错，可不知为何，听上去又薄又飘，像一个人在空{kōng}房间里自言自语。第二遍，所有人一起演奏。那几个我早已拉烦了的音一进来，音乐忽然就有了温度，有了向前走的力量。我在台上坐了三个月，竟是头一回听见它们。
    休息时，坐在我旁边的老陈递给我一杯水。他在这个位置上已经拉了二十六年。我忍不住问他，难道从来没想过{guo}坐到前面去吗？“年轻时天天想。”他笑了，“后来发现，这个位置也不好坐。人家快，你得{děi}跟着快；人家没劲儿了，你得{děi}悄悄托一把。<u>拉主旋律用的是手，咱们用的是耳朵。</u>”
    如今，我也有了自己的学生。他们个个都想站在舞台中央，这当然没有错。只是每学期，我都会安排他们给同学伴奏几次。我希望他们早一点儿懂得，让别人的声音更好听，同样是一种了不起的本领。
  translation: |-
    I took up the violin at six and was always called a genius. So you can imagine how wronged I felt when I joined an orchestra and was put in the last row of the second violins.
    The firsts played the lovely melody, while we often repeated a few notes for dozens of bars. Thinking that I could do it with my eyes shut, I rehearsed carelessly, and played any nice phrase extra loudly in the hope that the conductor would notice.
    He did. Midway through a rehearsal he put down his baton and sent me to the audience seats. I blushed, thinking that I was being dismissed. He only said, "Listen twice."
    The first time, he silenced the second violins. The melody was still beautiful and faultless, yet thin and weightless, like someone talking alone in an empty room. The second time everyone played. When those notes that I was so sick of came in, the music had warmth and drive. After three months onstage, I heard them for the first time.
    At the break Lao Chen, who had played in the next seat for twenty-six years, handed me some water. Had he never wanted to sit in front? "Every day, when I was young," he smiled. "Then I found that this seat is not easy either. When they speed up, you follow; when they flag, you quietly hold them up. The melody is played with the hands. We play with our ears."
    Now I have students, who all want center stage, and rightly so. But each term I have them accompany classmates a few times. I want them to learn early that making others sound better is a remarkable skill too.
  questions:
    - text: 刚进乐团时，“我”为什么感到委屈？
      translation: Why did the writer feel wronged on joining?
      answer: 觉得自己的才华没受到重视
      distractors: [分到的乐曲超出了自己的水平, 经常被指挥当众批评, 受到了同事的嘲笑]
      explanation: A supposed 天才 was put in the last row. The part seemed too easy, not too hard.
    - text: 指挥让“我”坐到观众席，目的是：
      translation: "The conductor sent the writer to the seats in order to:"
      answer: 让“我”体会本{2}组的作用
      distractors: [惩罚“我”排练时迟到, 请“我”找出拉错的音, 暗示“我”应该离开乐团]
      explanation: He had the piece played without and then with the second violins. Dismissal was only the writer's fear.
    - text: 画线句子强调，他们这个位置需要：
      translation: "The underlined sentence stresses that their position requires:"
      answer: 随时倾听并配合别人
      distractors: [有更加灵活的手指, 记住全部的主旋律, 拉出更响亮的声音]
      explanation: 用的是耳朵 sums up following and supporting the others. Hands are linked with playing the melody.
    - text: “我”为什么安排学生给同学伴奏？
      translation: Why does the writer have students accompany classmates?
      answer: 让他们明白配角的价值
      distractors: [劝他们放弃当主角的想法, 想从中选拔乐团的成员, 因为专业的伴奏人员不够]
      explanation: They should learn that 让别人的声音更好听 is a skill. Wanting center stage is 没有错, so the writer is not discouraging it.
