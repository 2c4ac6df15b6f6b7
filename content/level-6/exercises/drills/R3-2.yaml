- id: three-yuan-soup
  type: R3
  text: |-
    父亲在县城开了三十年小饭馆，墙上的菜单只有十二道菜，从来没有变过{guo}。我在大城市做了几年市场策划，回家接手时，第一件事就是把每道菜的成本和销量输入电脑。结果一目了然：有一|道白菜豆腐汤，卖三块钱一碗，每卖一碗就亏五毛，而且一天也卖不出十碗。我提出把它撤掉，父亲只说了一句：“别的随你，这个留着。”
    我嘴上答应，心里却不以为然。趁他去外地看望姑姑，我换上了新菜单，添了八道时尚的新菜，那道汤自然不见了。头一个月，营业额涨了两成，我得意地{de}把账单拍下来发给他。他没有夸我，只问：“修鞋的老刘这几天来了没有？”
    我这才想起，确实有那么几位老人，以前每天中午都来，点一碗汤，配着免费的米饭吃完，再把三块钱端端正正地{de}放在桌上。换了菜单以后，他们在门口站{2}过{guo}一回，就再也没进来。我在电话里说，既然是想帮他们，何必这么麻烦，以后他们来了不收钱就是了。父亲叹了口|气：“不收钱，他们就更不会来了。<u>菜单上有，他们就是客人。</u>”
    第二天，我请人重新印了菜单。八道新菜一|道没少，只是在最下面添了一行{háng}字。我没有上门去请，只{zhǐ}把菜单贴在了玻璃门上最显眼的地方。过{guò}了三天，老刘背{bèi}着手走了进来，喝了一口汤，皱着眉头说：“比你爸做的淡。”我连忙答应下次改进。他走后，桌上照旧放着三块钱。
    如今，我依然每个月用电脑分析经营状况，卖不动的菜照样会被淘汰。只有那道汤，我把它从“菜品”一栏里移了出来，和房租、水电费列在了一起。
  translation: |-
    My father ran a small restaurant in a county town for thirty years, with the same twelve dishes on the wall. When I came home from a marketing job in the city to take over, I first entered each dish's cost and sales into a computer. The result was plain: a cabbage and tofu soup at three yuan lost half a yuan a bowl and sold under ten bowls a day. I proposed dropping it. He said only, "Do as you like with the rest. This stays."
    I agreed aloud but was unconvinced. While he was away visiting my aunt, I put up a new menu with eight fashionable dishes and no soup. Takings rose a fifth in the first month, and I proudly sent him the figures. He did not praise me, and only asked, "Has Lao Liu the cobbler been in?"
    Only then did I recall a few old people who used to come every noon, order the soup, eat it with the free rice and lay three yuan neatly on the table. After the change they stood at the door once and never came in again. I said that if he wanted to help them, we could simply not charge them. He sighed. "Then they would be even less likely to come. If it is on the menu, they are customers."
    The next day I had the menu reprinted. All eight new dishes stayed, with one line added at the bottom. I did not go and invite anyone, and just posted it prominently on the glass door. Three days later Lao Liu strolled in, tasted the soup and frowned: "Blander than your father's." I promised to do better. He left three yuan on the table as ever.
    I still analyze the business monthly, and dishes that do not sell still go. Only that soup have I moved out of the "dishes" column and listed with the rent and utilities.
  questions:
    - text: 作者起初为什么想撤掉那道汤？
      translation: Why did the writer first want to drop the soup?
      answer: 既不赚钱，点的人也少
      distractors: [做起来太花费时间, 老顾客嫌它味道太淡, 与新菜的风格不协调]
      explanation: It lost money on each bowl and 一天也卖不出十碗. The remark about blandness came after it was restored.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 照价付钱能让老人保持自尊
      distractors: ['菜单上的菜都得{děi}保证供应', 老顾客比新顾客更值得重视, 客人点什么，饭馆就该做什么]
      explanation: "Father says that 不收钱，他们就更不会来了: they want to be paying customers, not objects of charity. He is not ranking old customers above new."
    - text: 作者是怎样让老刘回来的？
      translation: How did the writer bring Lao Liu back?
      answer: 让他自己看到汤又有了
      distractors: [亲自上门向他道歉, 请父亲打电话邀请他, 完全恢复了原来的菜单]
      explanation: The writer 没有上门去请 and posted the menu on the door. The eight new dishes stayed.
    - text: 最后一段说明，作者现在：
      translation: "The last paragraph shows that the writer now:"
      answer: 把那道汤看作必要的支出
      distractors: [不再依靠数据来经营饭馆, 想办法让那道汤有了利润, '为{wèi}房租和水电费而发愁']
      explanation: The soup is listed with 房租、水电费, costs that must be paid. The writer still analyzes the figures monthly.

- id: bridge-for-squirrels
  type: R3
  text: |-
    某市的森林公园被一条公路分成了东|西两半，每年都有上百只{zhī}松鼠在过{guò}马路时被车撞死。三年前，公园花了不少钱，在公路上方架起一座专供松鼠通行的小桥。桥是金属做的，又宽又平，十分坚固。然而摄像头记录显示，整整半年，从桥上经过的松鼠只有七只{zhī}。
    有人认为松鼠需要时间适应，有人建议在桥上撒{sǎ}花生。花生撒{sǎ}了以后，松鼠果然来了，可它们吃完就原路返回，倒是引来了一群喜鹊。正|当{dāng}管理处{chù}打算放弃时，一位在公园扫了十几年地{dì}的清洁工提供了一条线索：他捡到的死松鼠，十有八九都在离桥三百米远的一个拐弯处{chù}。那里的路两边各有一棵大核桃树，早年{zǎonián}树枝在空中相连，后来因为妨碍货车通行被锯掉了。而那座桥之所以建在现在的位置，只是因为那儿路面最窄，施工最方便。
    研究人员随即在两棵核桃树之间拉了一根粗绳子，费用还不到金属桥的百|分|之|一。第一个月，就有三百多只{zhī}次松鼠从绳子上通过。不过他们也注意到，松鼠每次都要在绳子的一端张望很久，然后飞快地{de}冲过去，估计是害怕被天上的老鹰发现。于是，他们又沿着绳子缠上了一些带叶子的藤。此后，通过的次数又增加了一倍，连刚出窝的小松鼠也敢走了。去年，这段路上被撞死的松鼠降到了九只{zhī}。
    至于那座金属桥，管理处{chù}原本想拆除，最后还是留了下来，并在桥下立了一块牌子，如实写明了事情的经过。如今，每一位新来的设计人员，上班第一天都会被带到那里。牌子上的最后一句话是：“<u>我们测量了公路，却忘了询问乘客。</u>”
  translation: |-
    A road cuts one city's forest park into east and west halves, and over a hundred squirrels a year were killed crossing it. Three years ago the park spent heavily on a small overhead bridge for them. It was metal, wide, flat and strong. Yet cameras showed only seven squirrels crossing in six months.
    Some said that they needed time, and others suggested peanuts. The peanuts did bring squirrels, but they ate and went back the way they came, and magpies came too. As the managers were about to give up, a cleaner who had swept the park for over ten years offered a clue: nearly all the dead squirrels that he found were at a bend three hundred meters from the bridge. A big walnut tree stands on each side there, and their branches had met overhead until they were sawn off for obstructing trucks. The bridge stood where it did only because the road was narrowest there and building was easiest.
    Researchers strung a thick rope between the two trees, at under 1 percent of the bridge's cost. It had over three hundred crossings in the first month. They noticed, though, that squirrels looked around for a long time and then dashed across, probably afraid of hawks. So they wound leafy vines along it. Crossings doubled, and even youngsters just out of the nest dared to go. Last year road deaths fell to nine.
    The managers meant to remove the metal bridge but kept it, with a sign that tells the story honestly. Every new designer is taken there on the first day. The sign ends: "We measured the road, but forgot to ask the passengers."
  questions:
    - text: 金属桥的位置是根据什么确定的？
      translation: What determined the metal bridge's location?
      answer: 建造的难易程度
      distractors: [松鼠出事的地点, 核桃树的分布情况, 货车通行的需要]
      explanation: It was put where 路面最窄，施工最方便. The deaths were three hundred meters away.
    - text: 在桥上撒{sǎ}花生以后，松鼠：
      translation: "After peanuts were put on the bridge, the squirrels:"
      answer: 上了桥，却没有到对面去
      distractors: [因为害怕喜鹊而不敢靠近, '渐渐养成了过{guò}桥的习惯', '仍然一只{zhī}也不肯上桥']
      explanation: 它们吃完就原路返回. Magpies came, but are not said to have scared them.
    - text: 研究人员为什么在绳子上缠藤？
      translation: Why did the researchers wind vines around the rope?
      answer: 让松鼠感到有所遮挡
      distractors: [使绳子更加结实耐用, 给小松鼠提供一些食物, 提醒货车司机注意高度]
      explanation: The squirrels seemed 害怕被天上的老鹰发现, and leaves give cover. The vines were not food.
    - text: 画线句子是在反思什么？
      translation: What does the underlined sentence reflect on?
      answer: 没有了解使用者的习惯
      distractors: [没有征求游客的意见, 测量的数据不够精确, 在工程上花的钱太多]
      explanation: The 乘客 are the squirrels, whose usual route was ignored. The word does not mean the park's visitors.

- id: recording-handmade-paper
  type: R3
  text: |-
    李明是一家档案馆的修复师。几年前，馆里收到一批被水泡过{guo}的家谱，修补时需要一种颜色发黄、薄{báo}而结实的手工纸。他跑了许多地方，才在一个山村找到还会做这种纸的陈师傅。陈师傅已经七十多岁，没有徒弟，李明便决定把整套工序记录下来，以免失传。
    他在村里住了两个月，拍了上百个小时的录像，连水的温度、每次搅拌的次数都记得清清楚楚。回城以后，他严格按照记录试做，纸却一拉就破。他怀疑是水质不同，特地从山里运来两桶泉水，结果依旧；又怀疑原料有问题，请陈师傅寄来一批，还是不行。
    第二年春天，他再次进山，这才发现老人的做法和记录对不上了：去年泡七天的树皮，这回泡了十一天。李明问到底哪个数字才对，老人被问得{de}莫名其妙：“哪有什么数字？天冷就多泡几天，天热就少泡几天，捏着像耳垂那么软就行{xíng}了。”李明恍然大悟：自己上次是夏天来的，回城试做时已经入冬。<u>他抄下了答案，却没有抄下题目。</u>
    此后，他换了一种记录方式。每到一个步骤，他不再只问“做多久”“放多少”，而是追问“您怎么知道可以了”。他还请老人故意做坏几次，把泡得{de}不够的、泡过{guò}了头的树皮各留一份，让学习的人亲手摸一摸。老人起初很不情愿，说做了一辈子纸，还没这么浪费过{guo}材料，后来却越做越起劲，又主动补充了好几种自己年轻时犯过{guo}的错误。
    新的记录比原来厚了两倍，其中大半写的是失败的情形。去年，两名从未见过{guo}陈师傅的学生照着它做出了第一批纸。李明把纸寄到山里，没有说明来历。老人摸了半天，打来电话问：“这是我哪一年做的？”
  translation: |-
    Li Ming is a conservator at an archive. Some years ago it received water-damaged family records whose repair needed a yellowish, thin, strong handmade paper. After a long search he found Master Chen, who still made it, in a mountain village. Chen was over seventy and had no apprentice, so Li decided to record the whole process.
    He stayed two months, filmed over a hundred hours, and noted even the water temperature and the number of stirs. Back in the city he followed the record strictly, but the paper tore at a pull. Suspecting the water, he brought two barrels from the mountain spring, with the same result. Suspecting the materials, he had Chen send some, and still failed.
    Next spring he returned and found that Chen's practice no longer matched the record: bark soaked for seven days last year now soaked for eleven. Asked which number was right, the old man was baffled. "What number? Longer when it's cold, shorter when it's hot, until it feels as soft as an earlobe." Li understood: he had come in summer and made his trials in winter. He had copied the answer but not the question.
    He changed his method. At each step he asked not only how long and how much, but "How do you know that it is ready?" He also had Chen spoil batches on purpose, keeping undersoaked and oversoaked bark for learners to feel. Chen was reluctant at first, having never wasted material so, but grew keen and volunteered several mistakes from his youth.
    The new record is three times as thick, and most of it describes failures. Last year two students who had never met Chen made their first paper from it. Li mailed it to the village without explanation. The old man felt it for a long time and phoned: "Which year did I make this?"
  questions:
    - text: 李明回城后试做失败，原因是什么？
      translation: Why did Li Ming's trials in the city fail?
      answer: 没有随气温调整时间
      distractors: [城里的水质不合适, 寄来的原料已经变质, 记错了搅拌的次数]
      explanation: He used summer's soaking time in winter. Trying spring water and Chen's own materials ruled those out.
    - text: 画线句子中的“题目”指的是：
      translation: "In the underlined sentence, \"the question\" means:"
      answer: 得出{déchū}那些数字的条件
      distractors: [每一|道工序的名称, 他事先准备的采访问题, 档案馆交给他的任务]
      explanation: Seven days was the answer only for summer weather. He had the figure without the conditions behind it.
    - text: 对于故意把纸做坏，陈师傅的态度是：
      translation: What was Chen's attitude to spoiling batches on purpose?
      answer: 先是舍不得，后来很积极
      distractors: [先是感兴趣，后来嫌麻烦, 始终觉得这是在浪费材料, '担心别人知道自己犯过{guo}错']
      explanation: He was 起初很不情愿 and then 越做越起劲, even volunteering his old mistakes.
    - text: 陈师傅最后的问话说明：
      translation: "Chen's final question shows that:"
      answer: 学生做的纸达到了他的水平
      distractors: [他的记忆力已经大不如前, 他发现这批纸存放了很久, 他对李明的隐瞒有些不满]
      explanation: He took the students' paper for his own. The point is its quality, not a failing memory.

- id: company-without-titles
  type: R3
  text: |-
    三年前，一家只有六十人的软件公司做了一个大胆的决定：取消所有的经理职位。创办人张伟认为，层层汇报既耽误时间，又压抑创造力，不如让员工自由组队，有事大家商量。消息传出后，前来求职的人增加了好几倍。
    头半年，效果似乎不错，两款新产品都提前上了市。但问题也渐渐暴露出来。有意思的项目人人争着做，维护旧系统之类的枯燥工作却无人过问{guòwèn}。更让张伟意外的是一次匿名调查的结果：认为“自己的意见能被听到”的员工，比改革前反而少了，其中新员工的比例最低。一位新人写道：“以前我知道该找谁，现在我得{děi}先猜谁说了算。”原来，职位虽然没有了，权力却并未消失，而是悄悄转移到了几位资格老、常和张伟一起吃午饭的人手里。他们的一句话就能决定一个项目的命运，却因为没有任何名义，出了问题也不必负责。
    有人劝张伟干脆恢复原来的制度，他没有同意，但承认自己<u>只是摘掉了门上的牌子</u>。经过两个月的讨论，公司推出了新办法：每个项目必须有一名负责人，姓名和权限都向全公司公开；项目一结束，这个身份就自动取消，同一|个|人不得连续担任三次。没人愿意做的工作，则由全体员工轮流承担，张伟本人也不例外。此外，凡是重要的决定，都要写成文字，说明是谁做的、理由是什么，饭桌上谈定的一律无效。
    新办法实行以后，做决定的速度比完全没有经理的时候慢了一些，有两位老员工也因为不适应而离开了。不过，新员工一年内的离职率{lǜ}从三成降到了一成。今年有同行来取经，问他是不是还主张取消管理。张伟回答：“我现在|不在乎公司里有没有管人的人，我在乎的是，大家能不能看见他。”
  translation: |-
    Three years ago a software company of sixty people boldly abolished all manager posts. Its founder, Zhang Wei, thought that layers of reporting wasted time and stifled creativity, and that staff should form teams freely and talk things over. Job applications multiplied.
    For six months it seemed to work, and two products launched early. But problems emerged. Everyone competed for interesting projects, and no one touched dull work such as maintaining old systems. More surprising was an anonymous survey: fewer staff than before felt heard, and new staff least of all. One wrote, "I used to know whom to go to. Now I must first guess who decides." The posts were gone but the power was not. It had passed quietly to a few veterans who often lunched with Zhang. A word from them decided a project's fate, yet having no title, they bore no responsibility.
    Urged to restore the old system, Zhang refused, but admitted that he had only taken the signs off the doors. After two months of discussion came new rules. Every project has a lead, whose name and authority are public. The role ends with the project, and no one may hold it three times running. Unwanted work rotates among everyone, Zhang included. Important decisions must be written down with who made them and why, and anything settled over a meal is void.
    Decisions are now somewhat slower than with no managers at all, and two veterans left. But first-year turnover fell from 30 percent to 10. Asked by a visiting peer whether he still favors abolishing management, Zhang said, "I no longer care whether someone is in charge. I care whether everyone can see who it is."
  questions:
    - text: 取消经理职位后的头半年，公司：
      translation: "In the first six months without managers, the company:"
      answer: 产品的开发进度加快了
      distractors: [很难招到合适的新员工, 旧系统得到了更好的维护, 有两位老员工提出了辞职]
      explanation: 两款新产品都提前上了市. The two veterans left later, under the new rules.
    - text: 画线部分的意思是：
      translation: "The underlined words mean that:"
      answer: 名称没了，权力却依然存在
      distractors: [办公的环境没有得到改善, 改革还没有向外界正式公开, 原来的经理仍享受特殊待遇]
      explanation: It sums up 职位虽然没有了，权力却并未消失. Power passed to veterans close to Zhang; nothing is said of former managers' privileges.
    - text: 按照新办法，下列哪项正确？
      translation: Which is true under the new rules?
      answer: 负责人的身份是临时的
      distractors: [枯燥的工作由新员工承担, 重要决定须经张伟批准, 每人最多负责三个项目]
      explanation: 项目一结束，这个身份就自动取消. The limit is on consecutive turns, not on a person's total.
    - text: 新办法带来了什么结果？
      translation: What resulted from the new rules?
      answer: 更多的新人愿意留|下来
      distractors: [做决定比以往任何时候都快, 员工的总数减少了三成, 同行纷纷取消了经理职位]
      explanation: New staff turnover fell 从三成降到了一成. Decisions actually became slower.

- id: mothers-driving-test
  type: R3
  text: |-
    母亲五十八岁那年报名学开车，全家没有一个人赞成。父亲说，家里有他开就够了；我说，想去哪儿可以打车，费用我来出。母亲一向随和，那一次却谁的话也不听，自己坐公交车去交了学费。
    她学得{de}很吃力。同一批的年轻人三个月就拿到了驾照，她光是停车这一项就考了四次。为了记住步骤，她把家里的锅盖当{dàng}方向盘，每晚坐在沙发上练习，嘴里还自言自语。父亲在一旁看电视，不时嘲笑她两句，她也不生气。我问她究竟想开车去哪儿，她说没想好，也许去郊外看看花{2}。可是一年半以后，驾照终于到手了，她却一次郊外也没去过{guo}，只是每个星期挑一个早上，独自开车出去，四十分钟左右就回来。
    去年冬天的一个深夜，父亲突然胸口疼。我在外地出差，接到电话时，他已经躺在医院的病床上，脱离了危险。医生说，多亏来得{de}早。我家住在城边的山脚下，夜里很难叫到车，急救车开过来也得{děi}半个多小时，而母亲只用了十八分钟。她甚至知道医院的正门夜间不开，直接把车停在了西边{bian}的急诊入口。
    我赶回去以后，在车里发现了一个小本子，上面画着从家到医院的三条路线，哪个路口在修路，哪一段下雨会积水，都标得{de}清清楚楚。第一页夹着一张父亲的体检报告，“心脏”那一栏被人用红笔画了个圈，日期正是她报名的前一个星期。那份报告，父亲自己看完就随手扔了，<u>我更是连听都没听说过{guo}</u>。
    我问母亲为什么不早说。她一边削苹果一边回答：“你爸那个脾气，要是知道我是为{wèi}这个学的，还不得{děi}天天觉得自己是个病人？”今年春天，父亲康复了。他主动坐到了副{2}驾驶的位置上，说郊外的花应该开了。
  translation: |-
    When my mother signed up for driving lessons at fifty-eight, no one approved. Father said that one driver was enough, and I offered to pay for taxis. Usually easygoing, she listened to no one and took the bus to pay the fee.
    She struggled. The young people in her group got licenses in three months, while she took the parking test four times. She practiced nightly on the sofa with a pot lid for a wheel, muttering to herself. Father mocked her now and then, and she did not mind. Asked where she wanted to drive, she said perhaps to the country to see the flowers. But when she got her license after eighteen months, she never went. She only drove off alone one morning a week and came back in about forty minutes.
    Late one night last winter Father had chest pains. I was away on business, and by the time I got the call he was in a hospital bed and out of danger, thanks, the doctor said, to arriving early. We live at the foot of a hill on the edge of town, where cabs are scarce at night and an ambulance takes over half an hour. Mother took eighteen minutes. She even knew that the main gate shuts at night, and drove straight to the emergency entrance on the west.
    In the car I later found a notebook with three routes from home to the hospital, marking road repairs and stretches that flood. Tucked in at the first page was Father's checkup report, with "heart" circled in red, dated the week before she enrolled. He had thrown it away after reading it, and I had never even heard of it.
    I asked why she had not said so. Peeling an apple, she replied, "With his temper, if he knew why I was learning, wouldn't he feel like an invalid every day?" This spring Father recovered. He got into the passenger seat unasked and said that the flowers in the country should be out.
  questions:
    - text: 母亲拿到驾照后，每周开车出去很可能是为了：
      translation: "After getting her license, Mother most likely drove out each week to:"
      answer: 熟悉去医院的路况
      distractors: [练习自己的停车技术, 替父亲取体检报告, 寻找郊外看花的地方]
      explanation: Her notebook maps 从家到医院的三条路线, and forty minutes fits the round trip. She never went to the country.
    - text: 关于那天深夜，可以知道什么？
      translation: What do we learn about that night?
      answer: 母亲没有走医院的正门
      distractors: [急救车半小时后才赶到, 是作者在外地帮忙叫的车, 路上因积水耽误了时间]
      explanation: She drove 直接 to the emergency entrance on the west. Half an hour is how long an ambulance would have taken; none came.
    - text: 画线部分说明作者：
      translation: "The underlined words show that the writer:"
      answer: 此前不了解父亲的健康问题
      distractors: [不相信那份报告上的结论, '没听说过{guo}这种心脏疾病', 一直不知道母亲在学开车]
      explanation: What the writer had never heard of is 那份报告. The writer knew about the lessons and opposed them.
    - text: 母亲为什么不说出学车的真正原因？
      translation: Why did Mother keep her real reason to herself?
      answer: 不想给父亲增加心理负担
      distractors: [担心考不上会被家人嘲笑, 怕影响作者在外地的工作, '答应过{guo}医生要暂时保密']
      explanation: She feared that he would 天天觉得自己是个病人. She did not mind being mocked.

- id: rating-scale-experiment
  type: R3
  text: |-
    一个家政服务平台曾经遇到过{guo}一件怪事：平台上百分之九十六的清洁工都是满分五星，可是用过{guo}一次就不再下单的顾客却将近一半。既然人人满意，为什么留不住人呢？
    产品经理王芳回访了两百位打过{guo}五星却没有再来的顾客。她原以为他们是嫌价格贵，或者私下留了清洁工的电话，绕开了平台，但这两种情况加起来还不到两成。多数人的回答是：其实不太满意，可人家在自己家里辛苦了一下午，又听说低分会被扣工资，实在不忍心。于是，他们<u>用手给了五星，用脚给了一星</u>。
    王芳先试着把评价改成匿名的，效果并不明显，因为一名清洁工一天只去两三家，谁打的分一猜就知道。后来，她索性取消了星级，改问两个问题。第一个是：“下次您希望还是这位来，还是换一位试试？”第二个是：“如果再多给半个小时，您最希望用在哪里？”同时，页面上写明，回答不会影响任何人的收入。这一回，选择“换一位”的达到了三成，第二个问题的答案则高度集中：厨房。
    这让平台十分意外。按照原来的服务规范，清洁工总是从卧室做起，最后才进厨房，那时往往时间已经不够了。也就是说，许多不满与个人是否勤劳无关，而是流程造成的。平台随即调整了顺序，半年后，再次下单的比例提高到了七成。
    清洁工们起初对新办法有些担忧，没有了五星，拿什么证明自己呢？后来，平台在每个人的介绍里显示“有多少家庭连续请她半年以上”，这个数字很难靠一时的同情得到，反而更受顾客信赖。王芳在总结中写道：人们并非不愿意说真话，只是不愿意让真话伤害一个具体的人。提问的人有责任把这两件事分开。
  translation: |-
    A housekeeping platform had a puzzle: 96 percent of its cleaners had a full five stars, yet nearly half of customers never ordered again. If everyone was satisfied, why did they leave?
    Wang Fang, a product manager, called two hundred customers who had given five stars and not returned. She expected that they found it costly or had hired the cleaner privately, but those cases together were under a fifth. Most said that they had not been very satisfied, but the cleaner had toiled all afternoon in their home and low scores were said to cost wages, so they had not the heart. They gave five stars with their hands and one with their feet.
    She first made ratings anonymous, with little effect: a cleaner visits only two or three homes a day and can guess who gave what. Then she dropped stars and asked two questions: "Next time, would you like the same person or to try another?" and "With half an hour more, where would you want it spent?" The page said that answers would affect no one's income. Now 30 percent chose "another," and the second answers converged on the kitchen.
    This was a surprise. Under the service standard, cleaners began in the bedroom and reached the kitchen last, often short of time. Much dissatisfaction came from the process and not from anyone's diligence. The order was changed, and in six months repeat orders rose to 70 percent.
    Cleaners worried at first about how to prove themselves without stars. The platform then showed how many families had kept each of them for over six months, a figure that passing sympathy cannot earn and that customers trust more. Wang concluded that people are not unwilling to tell the truth, only unwilling to let it hurt a particular person, and that whoever asks must separate the two.
  questions:
    - text: 画线部分是说这些顾客：
      translation: "The underlined words mean that these customers:"
      answer: 给了好评，却不再光顾
      distractors: ['先给好评，后来又改成差{chà}评', 绕开平台，私下联系清洁工, 当面夸奖，背后向平台投诉]
      explanation: Voting with their feet means leaving. Those who hired the cleaner privately were a small minority.
    - text: 匿名评价为什么效果不明显？
      translation: Why did anonymous ratings have little effect?
      answer: 顾客的身份仍容易被推测出来
      distractors: [多数顾客嫌填写评价太麻烦, 平台没有把这项改动告诉顾客, 清洁工|会当面要求顾客打满分]
      explanation: With two or three homes a day, 谁打的分一猜就知道. No cleaner is said to ask for full marks.
    - text: 平台发现，许多顾客不满是因为：
      translation: "The platform found that many customers were dissatisfied because:"
      answer: 打扫的先后安排不合理
      distractors: [部分清洁工不够勤劳, 每次上门的人都不一样, '卧室打扫得{de}过于马虎']
      explanation: "The kitchen came last, when time had run out: 是流程造成的. The text says that diligence was not the issue."
    - text: 现在，平台用什么来体现清洁工的水平？
      translation: What does the platform now use to show a cleaner's quality?
      answer: 长期客户的数量
      distractors: [获得五星的比例, 从业时间的长短, 每天接到的订单数量]
      explanation: It shows 有多少家庭连续请她半年以上. The six months refers to each family's loyalty, not to time in the trade.

- id: mapmaker-and-shepherd
  type: R3
  text: |-
    二十多岁时，我在一支测量队工作，任务是给西部的一片草原绘制地图。队里请了一位当地的老牧民做向导。他不识字，却能说出每一|道山坡、每一条小沟的名字。那些名字又长{cháng}又土，什么“小羊不肯走的地方”“三天后才|干{gān}的洼地”，翻译成汉语，图上根本写不下。为了省事{shěngshì}，我把它们一律编成了号码：一号坡、二号坡、三号沟。老人看我在纸上又写又画，问那些名字都记上了没有，我含糊地{de}点了点头。
    七月的一天，我们要选一处{chù}地方扎营。我看中了一块平地{píngdì}，背{bèi}风，草又密，离水源也近。老人却连连摇头，说这里叫“马鞍挂在树上”，不能住。我问他这里出过{guo}什么事，他也说不上来，只知道爷爷的爷爷就这么叫。我看了看晴朗的天空，觉得未免可笑{kěxiào}，但队长不愿意跟向导闹僵，还是让大家把帐篷搬上了山坡。为此，我多扛了三趟仪器，抱怨了一晚上。
    那一夜什么也没发生，此后的半个月也是如此。直到收队前，我独自去那块平地{píngdì}补测一个数据，无意中抬头，发现旁边一棵老树的树枝间卡{qiǎ}着一团干{gān}草和泥沙，比我的头顶还高。我愣了很久，<u>后背{hòubèi}一阵发凉</u>。能把东西送到那个高度的，只有洪水。也许几十年才来一次，一个人一辈子都未必遇得{de}上，可是有人遇上过{guo}，并且把它留在了地名里。
    回到营地，我找出笔记本，请老人把所有的名字重新说了一遍，一共一百四十七个。正式出版的地图上，由于空间有限，用的仍然是号码，但在我的坚持下，后面附了一份六页的对照表。这些年，那张地图早已被更精确的卫星图像取代，倒是那份对照表，还不时有修路、建房的单位来借。
  translation: |-
    In my twenties I was on a survey team mapping a western grassland. Our guide was an old herder who could not read but knew the name of every slope and gully. The names were long and rustic, like "where the lambs won't go" and "the hollow that takes three days to dry," and would not fit on a map in Chinese. To save trouble I numbered them all: Slope 1, Slope 2, Gully 3. When he asked whether I had written the names down, I nodded vaguely.
    One July day we needed a campsite. I liked a flat spot, sheltered, grassy and near water. He shook his head: it was called "saddle hanging in the tree" and was no place to stay. He could not say what had happened there, only that his grandfather's grandfather called it that. Under a clear sky I thought it absurd, but our leader did not want to fall out with the guide and had the tents moved uphill. I carried three extra loads of instruments and grumbled all evening.
    Nothing happened that night or for the next two weeks. Just before we left, I went back alone for one measurement, glanced up and saw a clump of dry grass and silt lodged in the branches of an old tree, above my head. I stood stunned, a chill down my back. Only a flood could put it there. It might come once in decades, and a person might never meet one, but someone had, and had left it in the name.
    At camp I had him repeat all the names, 147 in all. For lack of space the published map still used numbers, but at my insistence a six-page key was attached. The map has long been replaced by more precise satellite images, yet road and house builders still come to borrow the key.
  questions:
    - text: 作者起初为什么用号码代替地名？
      translation: Why did the writer first replace the names with numbers?
      answer: 原来的名字不便于标在图上
      distractors: [向导说的名字前后不一致, 队里没有人能翻译那些名字, 队长要求使用统一的编号]
      explanation: The names were so long that 图上根本写不下. They could be translated, and the numbering was the writer's own shortcut.
    - text: 测量队为什么把帐篷搬上了山坡？
      translation: Why did the team move the tents uphill?
      answer: 队长想照顾向导的情绪
      distractors: [向导讲了亲身经历的灾难, 眼看天气就要变坏了, 山坡上更便于使用仪器]
      explanation: 队长不愿意跟向导闹僵. The guide himself could not say what had happened there.
    - text: 作者“后背{hòubèi}一阵发凉”，是因为：
      translation: Why did the writer feel a chill?
      answer: 意识到自己选的地方有危险
      distractors: [看见洪水正从远处冲过来, 发现之前测的数据全错了, 在树上看到了一副旧马鞍]
      explanation: Debris above head height showed that the chosen campsite floods. There was no flood then, and the tree held grass and silt, not a saddle.
    - text: 关于那份对照表，可以知道什么？
      translation: What do we learn about the key?
      answer: 至今仍有实用价值
      distractors: [已被卫星图像取代, 因空间有限未能出版, 是老牧民亲手写成的]
      explanation: Builders 不时 come to borrow it. It is the map that satellite images replaced.

- id: orchestra-of-beginners
  type: R3
  text: |-
    在杭州，有一支特别的乐团，报名条件只有一个：所演奏的乐器必须是三十岁以后才开始学的。团员中有出租车司机，有会计，也有外科医生，水平高低不齐。创办人刘洋自己就是三十五岁才第一次摸大提琴。她学了两年，想找人合奏，可是业余乐团个个都要考试，她考了三家都没被录取，一气之下，便自己办了一个。
    第一次排练，一首三分钟的曲子，最快的人和最慢的人结束的时间相差了二十秒。请来的指挥是一位退休的音乐教师，他按照教{jiāo}孩子的办法，谁错了就让谁单独再来一遍。不到两个月，四十人走了十五个。刘洋一一打电话去问，得到的回答出奇地{de}一致：不是嫌累，也不是没时间，而是受不了所有人都停下来等自己。这些人在单位里大都是骨干，已经很多年没有当众出过{guo}丑了。
    于是，乐团定下了几条奇怪的规矩：出了错不许说“对不起”；遇到太难的地方可以不出声，等会了再加入；指挥只能指出哪个声部有问题，不能点名。他们还把乐谱改编成难度不同的三个版本，同时演奏也很和谐，选哪个版本由各人自己决定。有人担心，这样一来大家都会挑最容易的。事实却恰恰相反，半年以后，多数人都悄悄换成了更难的那一份。
    乐团每年举办一场音乐会，门票免费，节目单上印着每位团员的“琴龄”，最短的只有八个月。去年演到一半，小号进早了，全团乱成一片，只好从头{cóngtóu}再来，台下却响起了当晚最热烈的掌声。散场{sànchǎng}后，一位带孩子来的母亲对刘洋说，她儿子学琴四年，一弹{tán}错就哭，今天是他头一回看见，<u>原来大人错了，天也不会塌下来</u>。
    常有人问刘洋，什么时候能达到专业水平。她说大概永远达不到。不过，当初离开的十五个人，已经回来了十一个。
  translation: |-
    An unusual orchestra in Hangzhou has one entry condition: you must have taken up your instrument after thirty. Its members include taxi drivers, accountants and surgeons, of uneven skill. The founder, Liu Yang, first touched a cello at thirty-five. After two years she wanted to play with others, but amateur orchestras all held auditions. Rejected by three, she indignantly started her own.
    At the first rehearsal, the fastest and slowest finished a three-minute piece twenty seconds apart. The conductor, a retired music teacher, did as he had with children and had whoever erred repeat the passage alone. Within two months fifteen of forty had left. Liu phoned each, and the answers were strikingly alike: it was not effort or time, but having everyone stop and wait for them. Most were mainstays at work and had not looked foolish in public for years.
    So the orchestra made some odd rules. No saying sorry for a mistake. You may stay silent in hard passages and join when able. The conductor may name a section but not a person. Scores were arranged in three levels of difficulty that sound well together, and each player chooses. Some feared that all would pick the easiest. On the contrary, within six months most had quietly moved to a harder one.
    There is one free concert a year, and the program lists how long each member has played, the shortest being eight months. Last year the trumpet came in early, everyone fell apart and they had to restart, to the warmest applause of the night. A mother told Liu afterward that her son, after four years of lessons, cried at every wrong note, and had seen for the first time that when adults make mistakes the sky does not fall.
    Asked when they will reach professional standard, Liu says probably never. But eleven of the fifteen who left have come back.
  questions:
    - text: 刘洋为什么创办这支乐团？
      translation: Why did Liu Yang found the orchestra?
      answer: 别的乐团都不接收她
      distractors: [想给退休的老师找事做, 想帮助害怕出错的孩子, 嫌业余乐团的水平太低]
      explanation: 她考了三家都没被录取. Helping a child was an unplanned later effect.
    - text: 起初，不少团员退出的原因是：
      translation: "At first many members left because:"
      answer: 当众被纠正让他们很尴尬
      distractors: ['单位的工作忙得{de}走不开', 排练的强度让人受不了, 总要停下来等水平差的人]
      explanation: They could not bear 所有人都停下来等自己. They were the ones being waited for, not the ones waiting.
    - text: 乐谱分成三个版本以后：
      translation: "After the scores were arranged in three versions:"
      answer: 多数人主动提高了难度
      distractors: [大家都选了最容易的一份, 指挥按琴龄分配了版本, 合奏时声音不如以前和谐]
      explanation: 多数人都悄悄换成了更难的那一份. That all would choose the easiest was only a worry.
    - text: 那位母亲的话表明，这场音乐会：
      translation: "The mother's words show that the concert:"
      answer: 改变了孩子对犯错的看法
      distractors: [让孩子决定改学小号, 使她对乐团的水平感到失望, 让她自己也想学一种乐器]
      explanation: Her son, who cried at mistakes, saw that 天也不会塌下来. She is grateful, not disappointed.

- id: orchard-adoption-letters
  type: R3
  text: |-
    陈静家的橘子园在一座偏远的山上，果子品质不错，却因为运输不便，一直卖不上价。五年前，她想出了“认养”的办法：城里人春天付三百元认养一棵树，秋天这棵树结{jiē}多少果，就给他寄多少。第一年，五百棵树很快就被认养一空{kōng}。
    麻烦出在秋天。树和树的产量本来就有差异，有人收到八十斤，有人却只有三十斤。收得{de}少的人在网上一比较，纷纷要求退款。第二年，陈静吸取教训，把所有的橘子混在一起，每人平均寄五十斤。这回没有一个人投诉，她以为问题解决了。不料|到了第三年春天，愿意继续认养的还不到三成，比挨骂的那一年还少。一位老客户说得{de}很直接：“既然跟我那棵树没|关系，我为什么不去超市买呢？”
    这句话让陈静想了很久。她意识到，人们第一年生气，未必是因为少了几十斤橘子，而是交钱以后半年没有任何消息，最后突然得到一个无法解释的结果。于是，她恢复了“一树一寄”，同时开始每个月给认养人写一封信，附上那棵树的照片：四月开了多少花{2}，六月被风吹断了一根枝，八月生了虫，她是怎么治的。这些信，她和丈夫每个月要花{1}整整一周才能写完。丈夫提议只报好消息，她没有同意。
    那年夏天偏偏遇上干旱，全园减产将近一半，是五年里收成最差的一次。陈静已经准备好了退款的钱，结果提出申请的只有四个人。有位客户只收到十九斤橘子，却在留言里写道：“<u>它今年不容易，替我多给它浇点儿水。</u>”还有十几个家庭趁着假期开车上山，就为了看一看自己的那棵树。
    如今，想认养的人已经排到了后年。有投资人建议她承包周围的几座山，把规模扩大到五千棵。陈静算|了|算写信需要的时间，客气地{de}谢绝了。
  translation: |-
    Chen Jing's family grows good tangerines on a remote hill, but poor transport kept prices low. Five years ago she thought of "adoption": city people pay 300 yuan in spring for a tree and receive whatever it bears in fall. All five hundred trees were quickly taken.
    Trouble came in fall. Yields vary, and some received eighty jin while others had thirty. Those with less compared notes online and demanded refunds. The next year she pooled the fruit and sent everyone fifty jin. No one complained, and she thought it solved. But the third spring under 30 percent renewed, fewer than after the year of complaints. One customer was blunt: "If it has nothing to do with my tree, why not go to the supermarket?"
    She realized that people had been angry perhaps not over the missing fruit but over six months of silence followed by an unexplained result. She went back to one tree, one shipment, and began sending each adopter a monthly note with a photo: how it flowered in April, lost a branch to wind in June, had pests in August and how she treated them. The notes take her and her husband a full week each month. He proposed reporting only good news, and she refused.
    That summer brought drought and nearly halved the crop, the worst in five years. She had refund money ready, but only four people applied. One who got just nineteen jin wrote, "It has had a hard year. Give it some extra water for me." Over ten families drove up on holiday just to see their trees.
    The waiting list now runs to the year after next. An investor suggested leasing the surrounding hills and growing to five thousand trees. She worked out the time needed for the letters and politely declined.
  questions:
    - text: 第二年改为{wéi}平均分配以后：
      translation: "After the fruit was shared equally in the second year:"
      answer: 没人抱怨，客户却大量流失
      distractors: [投诉减少，认养的人更多了, '收得{de}多的人纷纷要求退款', 不少橘子只好卖给了超市]
      explanation: 没有一个人投诉, yet under 30 percent renewed. The supermarket was only a customer's comparison.
    - text: 陈静认为，第一年客户生气主要是因为：
      translation: "Chen Jing thinks that customers were angry in the first year mainly because:"
      answer: 对生长的过程一无所知
      distractors: [橘子的品质不如宣传的好, '运输花费的时间太长{cháng}', 收到的不是自己那棵树的果]
      explanation: They had 半年没有任何消息 and then an unexplained result. The fruit was pooled only in the second year.
    - text: 画线的留言表明这位客户：
      translation: "The underlined message shows that this customer:"
      answer: 对那棵树产生了感情
      distractors: [认为陈静浇水不够及时, '在委婉地{de}要求补偿', 希望明年能换一棵树]
      explanation: 它今年不容易 expresses sympathy for the tree. It is not a criticism of her care.
    - text: 陈静为什么谢绝了投资人？
      translation: Why did she turn down the investor?
      answer: 树多了就无法逐一介绍情况
      distractors: [担心再次遇上严重的干旱, 估计找不到那么多认养人, '周围的山不适合种{zhòng}橘子']
      explanation: She 算了算写信需要的时间. Demand is no problem, as there is a waiting list.

- id: model-ship-judge
  type: R3
  text: |-
    我十二岁那年，参加过{guo}一次全市的少年模型比赛。我交上去的是一艘木船，船身光滑，连栏杆都做得{de}十分精致。其实，那艘船有一大半出自当木匠的舅舅之手，我只负责刷了油漆。
    评委是一位头发花白的老工程师。他在别的作品前都只停一两分钟，到了我这儿，却捧起船看了又看，然后问我，船头这么弯的木板是怎么做出来的。我的脸一下子烫了起来，支支吾吾地{de}说是用手弯的。周围站满了同学和家长，我低着头，等着他揭穿我。他却只是“哦”了一声，把船翻过来，指着船底一块刷得{de}不均匀的地方说：“这里的漆，你刷了三遍吧？第一遍太厚，流下来了，你又磨掉重{chóng}刷的。”我吃惊地{de}点点头。他说：“肯返工，很好。<u>整条船，我最喜欢这一块。</u>”
    那次我没有获奖。得{dé}第一名的是一架歪歪扭扭{wāiwāiniǔniǔ}的飞机，据说试飞时只飞了五米。舅舅很不服气，要去找评委理论，被我死死拉住了。一个星期后，学校转{zhuǎn}给我一个包裹，里面是一把小锯子和几块薄{báo}木板，还有一张纸条，上面没有一句批评，只写着：“木板先用热水泡透，再慢慢地{de}弯。明年见。”
    我用了整整一年，弄断了几十块木板，才做出一艘勉强不漏水的小船。第二年，我抱着它去比赛，评委席上却换了人，听说老先生身体不好，已经回了老家。那艘船得{dé}了个鼓励奖，至今还摆在我的书架上。我始终没有机会告诉他，这一艘全是我自己做的。
    如今我在大学教{jiāo}书，每年总会遇到几份明显不是学生独立完成的作业。该给的分数我一分也不会多给，但在把学生叫来之前，我总要把那份作业从头到尾再看一遍，找一找属于他自己的那一块油漆。
  translation: |-
    At twelve I entered the city's junior model contest with a wooden ship, smooth-hulled and exquisite down to the railings. In fact my uncle, a carpenter, had made most of it, and I had only painted it.
    The judge was a gray-haired engineer. He gave other entries a minute or two, but held mine up and examined it, then asked how I had made the sharply curved planks of the bow. My face burned, and I stammered that I had bent them by hand. Surrounded by classmates and parents, I hung my head and waited to be exposed. He only said "Oh," turned it over and pointed to an uneven patch. "You painted this three times, didn't you? The first coat was too thick and ran, and you sanded it off and started again." I nodded, astonished. "You are willing to redo things. Good. Of the whole ship, I like this patch best."
    I won nothing. First prize went to a crooked plane said to have flown five meters. My uncle wanted to argue with the judge, and I held him back. A week later the school passed me a parcel with a small saw, some thin boards and a note without a word of criticism: "Soak the wood through in hot water, then bend it slowly. See you next year."
    It took a year and dozens of broken boards to make a boat that barely kept water out. When I took it to the contest, the judge had changed; the old man had gone home in poor health. It won an encouragement prize and still stands on my shelf. I never got to tell him that I made this one all myself.
    Now I teach at a university, and each year meet a few assignments plainly not done alone. I give not one mark more than is due, but before calling the student in, I always read it through again, looking for the patch of paint that is the student's own.
  questions:
    - text: 老工程师为什么最喜欢船底那一块？
      translation: Why did the engineer like the patch on the bottom best?
      answer: 那里有作者自己努力的痕迹
      distractors: ['那里的油漆刷得{de}最均匀', '那里的木板弯得{de}最巧妙', 那里最能体现舅舅的手艺]
      explanation: The painting was the only part that the writer did, and showed 肯返工. The patch was in fact uneven.
    - text: 从包裹里的纸条可以看出，老工程师：
      translation: "The note in the parcel shows that the engineer:"
      answer: 早已看出船不是作者做的
      distractors: [后悔没有给作者发奖, 想正式收作者做徒弟, 知道自己明年不再当评委]
      explanation: He explains how to bend wood, knowing that the writer could not. 明年见 shows that he expected to return.
    - text: 关于第二年的比赛，可以知道什么？
      translation: What do we learn about the next year's contest?
      answer: 作者没能见到那位老人
      distractors: [作者的船因漏水而落选, 作者又请舅舅帮了点儿忙, 老人给作者发了鼓励奖]
      explanation: 评委席上却换了人. The boat did win an encouragement prize, but not from him.
    - text: 作者现在怎样对待那些有问题的作业？
      translation: How does the writer now treat suspect assignments?
      answer: 严格评分，也寻找可肯定之处{chù}
      distractors: ['发现了可取之处{chù}，就适当多给几分', 先听学生解释，再决定是否细看, 不找学生谈，只写纸条提示改进方法]
      explanation: The writer gives 一分也不会多给 but looks for the student's own 那一块油漆. The rereading comes before the student is called in; the note was the engineer's method.
