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

- id: city-wall-brick-names
  type: R2
  text: |-
    走近南京的明代城墙，你会发现许多砖上都有文字。这些字既不是诗句，____，而是一串串地名{dìmíng}和人名。少的只{zhǐ}有几个字，多的有几十个字。
    六百多年前修建城墙时，需要的砖数以亿计，单靠南京一地{dì}根本烧不出来，____。产地如此分散，怎样才|能保证质量呢？办法就是让每块砖都带上“身份证”：上到负责的官员，____，都得{děi}留下姓名。砖运到以后要经过严格的检验，一旦发现不合格，____，谁也别想把责任推给别人。正因为如此，许多砖至今仍然十分坚硬。
    当年的人留下名字，多半是出于无奈。他们恐怕不会想到，____。在古代，普通劳动者很少有机会被写进史书，而今天的学者正是通过这些砖，才知道了他们叫什么、来自哪里。
  translation: |-
    Up close, many bricks in Nanjing's Ming city wall bear writing. It is neither verse nor visitors' graffiti, but strings of place names and personal names, from a few characters to several dozen.
    When the wall was built over six hundred years ago, it needed bricks by the hundred million, far more than Nanjing could fire, so the task was shared among over a hundred counties. How could quality be assured? Each brick carried an "identity card": everyone from the official in charge down to the worker who fired it had to leave his name. Bricks were strictly inspected on arrival, and a faulty one could be traced by its names, so nobody could shift the blame. That is why many are still hard today.
    Most left their names because they had to. They could hardly have imagined that the rule would let posterity remember them. Ordinary laborers seldom entered the histories, and it is from these bricks that scholars know their names and homes.
  questions:
    - answer: 也不是游客随手刻上去的
      explanation: 既不是……也不是……而是 rules out two things before giving the truth.
    - answer: 任务便被分给了一百多个县
      explanation: Nanjing could not make enough, and 产地如此分散 refers back to this clause.
    - answer: 下到烧砖的工人
      explanation: 上到……下到…… spans a range from the highest to the lowest.
    - answer: 就能按照名字查到具体的人
      explanation: 一旦……就 gives the result, which is why nobody can shift the blame.
    - answer: 这项规定竟让后人记住了自己
      explanation: 不会想到 leads to a surprise (竟), which the last sentence explains.
  distractors: ["于是只好把城墙修得{de}矮一些"]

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
    然而，新药对人是否安全，当时还存在争议。如果继续等待，就会错过那一年的发病季节，研究又得{děi}推迟一年。屠呦呦和两位同事便主动提出，先在自己身上试验。确认没有明显的不良反应后，药物才被用于患者。后来，团队从中分离出了有效成分，命名为{wéi}“青蒿素”。几十年来，以它为{wéi}基础的药物挽救了全球数{shù}百万人的生命。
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
      distractors: [首次提到了青蒿这种植物, 写明了最合适的温度, 说明了加热会破坏药效]
      explanation: Medicines 通常都要用火煮, but this one was not boiled. She inferred the role of temperature herself; the book did not state it.
    - text: 早期实验结果不稳定，原因很可能是：
      translation: "The early results were probably erratic because:"
      answer: 有效成分受热后被破坏
      distractors: [植物在冷水里泡的时间太久, 提取时的温度不够高, 搜集的药方存在错误]
      explanation: 高温破坏了其中的有效成分, and low-temperature extraction worked. Soaking was part of the successful clue.
    - text: 屠呦呦为什么提出在自己身上试验？
      translation: Why did she offer to test the drug on herself?
      answer: 不想耽误研究进度
      distractors: [想弄清哪种成分有效, 动物出现了不良反应, 患者都不愿意试用新药]
      explanation: Waiting would mean 研究又得推迟一年. The active ingredient was isolated later; this test was about safety.
    - text: 画线句子想说明，传统经验：
      translation: "The underlined sentence means that traditional experience:"
      answer: 必须经过科学的检验
      distractors: [大部分还没有被人读懂, 是属于集体的共同财富, 应当按照原样加以保存]
      explanation: It 还需要用现代科学的方法去发掘和验证. 集体 describes the team's achievement, not the old texts.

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
      distractors: [轮船航行的速度太慢, 港口的水普遍不够深, 工厂大都离港口太远]
      explanation: Goods were moved 一件件, keeping ships in port. The delay was in loading, not in sailing speed.
    - text: 集装箱起初为什么没能迅速普及？
      translation: Why did containers not spread quickly at first?
      answer: 规格不统一
      distractors: [装船的成本仍然很高, 遭到了码头工人的抵制, 船上的空间不够大]
      explanation: 各家公司的箱子尺寸各不相同. Dockers did lose jobs, but the text does not say that they resisted.
    - text: 根据第五段，一些老港口衰落是因为：
      translation: "According to paragraph 5, some old ports declined because:"
      answer: 自身条件跟不上需求
      distractors: [大批码头工人离开了岗位, 附近的工厂搬到了国外, 不愿接受国际统一的标准]
      explanation: They were 水不够深、场地不够大. Dockers' lost jobs were another result of containers, not the cause of the decline.
    - text: 作者通过集装箱的历史想说明什么？
      translation: What does the author use this history to show?
      answer: 共同的标准能释放巨大的力量
      distractors: [技术上的突破是变革的前提, 新发明总会让一部分人受损, 好的想法常来自别的行业]
      explanation: The hard part is getting everyone to 使用同一种箱子. Some people did lose out, but that is a side note, and the box was no technical breakthrough.

- id: garden-borrowed-views
  type: R3
  text: |-
    第一次游览苏州园林的人，常会产生一种错觉：明明在里面转{zhuàn}了大半天，一看地图，才发现整座园子小得{de}出人意料。这些园林大都是过去的私人住宅，建在拥挤的城里，面积十分有限。怎样在小空间里造出大天地，便成了设计者首先要解决的问题。
    办法之一是“藏”。走进园门，迎面往往不是美景，而是一座假山或者一条又窄又暗的走廊。等你绕过去，眼前突然一亮，一池清水便显得格外开阔。园中的小路和桥也很少是直的，路一弯，行走的距离就长{cháng}了，每拐一个弯，看到的画面又各不相同。假如站在门口就能把一切看完，再大的园子也会让人觉得乏味。
    办法之二是“借”。园子的范围有限，人的视线却可以越过{yuèguò}围墙。在拙政园里向西望去，能看见一座高塔立在树木之间，仿佛就是园中的一部分。其实，那座塔远在一公里以外。设计者特意在这个方向留出空间，<u>没花一分钱，就把它“搬”进了自己家</u>。可以借的还不止是建筑：种{zhòng}几株叶子宽大的植物，是为了借雨声；挖一个池子，是为了借天上的月亮。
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
      distractors: [便于游人看到园外的高塔, "使进园的路线变得{de}更短", 挡住城里街道上的噪声]
      explanation: After the obstacle the pond 显得格外开阔. The pagoda illustrates the other method, borrowing.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 园外的塔成了园内的风景
      distractors: [设计者用很低的成本建了塔, 园里照|样子建了一座小塔, 园子的围墙扩大到了塔下]
      explanation: The pagoda is 一公里以外 but looks like part of the garden. Nothing was actually built or moved.
    - text: 关于园林中的窗户，可以知道什么？
      translation: What do we learn about the windows?
      answer: 能起到画框的作用
      distractors: [主要用来借雨声和月光, 玻璃上画着竹子, 样式会随着季节更换]
      explanation: Looking through them is like 欣赏一幅幅挂在墙上的画. It is the view that changes with the seasons, not the windows.
    - text: 上文主要谈的是苏州园林：
      translation: "The passage is mainly about how Suzhou gardens:"
      answer: 怎样做到以小见大
      distractors: [为什么大都建在城里, 怎样影响了现代住宅, 如何借用园外的建筑]
      explanation: The opening asks how to 在小空间里造出大天地. Borrowing outside buildings is only one of the methods.

- id: ship-ballast-water
  type: R3
  text: |-
    一艘货轮卸完货以后，船身会变轻，浮得{de}太高，遇到风浪就很不安全。因此，空{kōng}船出发前通常要往船底的水箱里装进大量海水，等到了下一个港口装货时再排掉。这种水叫作“压载水{yāzàishuǐ}”。在更早的年代，起同样作用的是石头和沙子，改用海水，主要是因为省去了人工搬运的麻烦。
    很长{cháng}时间里，没人觉得把海水排回大海有什么不妥。然而，随水一起被吸进船里的，还有无数微小的生物。它们大都会死在黑暗的水箱里，但随着船速提高、航行时间缩短，活着到达终点的越来越多。这些<u>没有买票的乘客</u>一旦遇到合适的环境，又缺少天敌，便可能迅速繁殖。二十世纪八十年代，一种小型贝类就这样从欧洲来到了北美洲的湖泊。它们不咬人，也不攻击鱼类，却成片地{de}长{zhǎng}在管道里，使水厂和电厂每年都得{děi}花{1}大笔资金清理。
    最初的对策是要求轮船在远离陆地的深海换一次水。道理很简单：港口的生物难以在大洋中生存，大洋里的生物也不适应港口。这个办法不需要添加多少设备，可是水箱的角落里总有换不干净的泥沙，而且遇上恶劣天气，换水本身就可能使船失去平衡。所以，现在的国际规则要求船上安装处理系统，先过滤，再消毒，达到标准才|能排放。
    有船主抱怨，一套系统价格昂贵，装了以后却看不到任何收益。这话并非毫无道理，因为这笔钱换来的，恰恰是“什么也没发生”。漏进海里的油，再多也会逐渐减少；而一种生物只要站稳了脚，就会自己越变越多。到那时再想请它离开，花多少钱恐怕都晚了。
  translation: |-
    An unloaded freighter floats too high to be safe in rough seas. Before sailing empty, it therefore fills its bottom tanks with seawater, which it discharges when loading at the next port. This is ballast water. Stones and sand once did the same job; water replaced them mainly because it needed no carrying by hand.
    For a long time nobody saw harm in returning seawater to the sea. But countless tiny organisms are pumped in with it. Most die in the dark tanks, yet as ships grew faster and voyages shorter, more arrived alive. In a suitable place with no predators, these ticketless passengers can multiply quickly. In the 1980s a small mussel traveled this way from Europe to North America's lakes. It neither bites people nor attacks fish, but it carpets pipes, costing water and power plants large sums every year.
    The first remedy was to exchange the water in deep sea far from land: harbor organisms struggle in the open ocean, and ocean organisms in harbors. It needs little equipment, but sediment always stays in the tanks' corners, and in bad weather the exchange can unbalance the ship. International rules therefore now require onboard systems that filter and disinfect the water to a standard before discharge.
    Some owners complain that the systems are costly and bring no visible return. They have a point, since what the money buys is precisely that nothing happens. Spilled oil, however much, gradually diminishes, while a species that gains a foothold multiplies by itself. By then, no sum is likely to make it leave.
  questions:
    - text: 轮船改用海水代替石头，主要是因为：
      translation: "Ships replaced stones with seawater mainly because:"
      answer: 可以节省人力
      distractors: [能使船身更稳定, 有助于提高船速, 不会损坏水箱]
      explanation: It 省去了人工搬运的麻烦. Stones steadied the ship too (起同样作用).
    - text: 活着到达终点的“乘客”为什么越来越多？
      translation: Why did more "passengers" arrive alive?
      answer: 在路上的时间变短了
      distractors: [船上的水箱变大了, 它们逐渐适应了黑暗, 水箱里缺少天敌]
      explanation: The text gives 船速提高、航行时间缩短. The lack of predators explains breeding after arrival.
    - text: 在深海换水的办法有什么不足？
      translation: What is a weakness of exchanging water in deep sea?
      answer: 可能威胁航行安全
      distractors: [需要安装昂贵的设备, 会破坏大洋的生态, 会把泥沙吸进水箱]
      explanation: It may 使船失去平衡. Expensive equipment belongs to the later rule.
    - text: 作者提到漏进海里的油，是为了说明外来生物：
      translation: "The writer mentions spilled oil to show that alien species:"
      answer: 带来的危害会自行扩大
      distractors: [也会随着时间逐渐减少, 同样来自轮船发生的事故, 在受污染的水里繁殖更快]
      explanation: Oil diminishes, but a species 会自己越变越多. The two are contrasted, not likened.

- id: beekeeper-leaves-early
  type: R3
  text: |-
    高中毕业那年，我在舅舅的养蜂场帮了半年忙。说是蜂场，其实就是一辆货车加一百多个木箱，哪里的花开了，我们就往哪里赶。
    七月，我们到了一片山坡，满山的花{2}开得{de}正好，一天能收几十斤蜜。我正算着这个月能分多少钱，舅舅却说后天就走。我以为自己听错了，这花明明还能再开一个星期。他说，下一站的花已经开了两成，路上要两天，到了以后，蜜蜂还得{děi}花时间认路。“等这边谢了再动身，那边最好的几天也就过去了。”旁边一家蜂场没走，我一路上都在替舅舅心疼。
    秋天，我们又碰到了那|家|人。他们在山坡上确实多收了一些，可赶到下一站时，好位置早被占完了，只好把箱子摆在离花很远的地方。我很得意，舅舅却没笑，说前年他也是这样提前走的，结果下一站连下了十天雨，一滴蜜也没|收着{zháo}。“那您今年怎么还敢走？”“<u>不能因为输了一回，就说那步棋不对。</u>十年里头，有七八年是走了划算。”
    最后一次取蜜时，每个箱子里他都留下了满满几块。我提醒他，别人都是取光了再喂糖水，糖比蜜便宜得{de}多。他说账不是这么算的，吃蜜过冬的蜂，第二年春天更强壮。
    那半年，我挣的钱并没有想象的多。后来我工作了，有过{guo}两次在一切顺利的时候选择离开，一次结果很好，一次很糟。朋友问我后不后悔第二次，我想了想，说不后悔。说这话时，我眼前出现的，是后视镜里那片越来越远、却依旧开得{de}热闹的山坡。
  translation: |-
    After high school I spent half a year helping at my uncle's bee farm, which was really a truck and a hundred-odd hives that went wherever flowers bloomed.
    In July we reached a hillside in full bloom that gave dozens of jin of honey a day. I was counting my share when he said that we would leave in two days, though the flowers had another week. The next stop was already a fifth in bloom, he said; the drive took two days, and the bees needed time to learn their way. "If we wait for these to fade, the best days there will be over." The farm next to us stayed, and I grieved for his loss all the way.
    In fall we met that family again. They had collected a bit more on the hillside, but found the good sites at the next stop taken and had to set up far from the flowers. I was smug, but my uncle did not smile. Two years earlier he had left early too, met ten days of rain and got nothing. "Then why risk it this year?" "Losing once doesn't make the move wrong. Seven or eight years in ten, leaving pays."
    At the last harvest he left several full combs in each hive. Others took it all and fed sugar water, which is far cheaper, I said. He replied that bees that winter on honey are stronger in spring.
    I earned less than I had imagined. Since starting work I have twice chosen to leave when all was going well. Once it turned out well, and once badly. Asked whether I regret the second time, I thought and said no. What I saw as I spoke was that hillside in the rearview mirror, receding and still in full bloom.
  questions:
    - text: 舅舅为什么要提前离开山坡？
      translation: Why did the uncle leave the hillside early?
      answer: 不想错过下一站最好的时机
      distractors: [山坡上的花马上就要谢了, "听说过{guò}几天会连续下雨", 不愿跟旁边的蜂场竞争]
      explanation: Waiting would mean 那边最好的几天也就过去了. The hillside still had a week of bloom, and the rain was two years earlier.
    - text: 关于旁边那家蜂场，可以知道什么？
      translation: What do we know about the neighboring farm?
      answer: 到下一站后没找到好地方
      distractors: [在山坡上并没有多收到蜜, 因为下雨而一无所获, 比舅舅早两天动身]
      explanation: 好位置早被占完了. They did collect more on the hillside; it was the uncle who once lost out to rain.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means:"
      answer: 不该只{zhǐ}凭一次结果评价决定
      distractors: [失败以后要及时改变做法, 做事之前要多考虑几步, 只要坚持就总有赢的一天]
      explanation: Leaving pays in 七八年 out of ten, so one bad year does not make it wrong. He is talking about odds, not persistence.
    - text: “我”为什么不后悔第二次离开？
      translation: Why does the writer not regret leaving the second time?
      answer: 认为当时的选择是有道理的
      distractors: [那次离开后挣到了更多的钱, 原来的工作已经很不顺利, 事先得到了舅舅的支持]
      explanation: The hillside recalls the uncle's lesson that a sound decision can turn out badly. That move turned out 很糟, and things had been going well before it.
