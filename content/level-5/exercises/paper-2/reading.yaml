- id: contagious-moods
  type: R1
  text: 看到别人笑，我们往往也会跟着笑；身边的人一直抱怨，我们的心情也会渐渐变差。心理学家发现，____是可以在人与人之间传递的，而且两个人的关系越____，这种影响就越大。这个过程通常十分迅速，连我们自己都意识不到。因此，当你感到不开心却又找不到原因时，____，说不定问题并不在你自己身上。同样，你的一个微笑，也可能让别人的一天变得{de}更好。
  translation: When we see others smile we tend to smile too, and when someone nearby keeps complaining our own mood sinks. Psychologists have found that emotions pass between people, and the closer two people are, the stronger the effect. It usually happens so fast that we do not notice. So when you feel unhappy without knowing why, think about whom you have just been with; the problem may not lie with you. Likewise, a smile from you may make someone else's day better.
  questions:
    - answer: 情绪
      distractors: [情景, 语气, 思维]
      explanation: Smiling and 心情 are examples of 情绪 (emotion). 情景 means a scene.
    - answer: 密切
      distractors: [紧急, 熟练, 具体]
      explanation: 关系密切 means a close relationship. 熟练 describes a practiced skill.
    - answer: 可以想想刚才接触过{guo}谁
      distractors: [一定是你做错了什么事, 最好马上去医院做检查, 就说明你不够坚强]
      explanation: Emotions come from others, so think about whom you met. 一定是你做错了什么事 contradicts 问题并不在你自己身上.

- id: chopsticks-culture
  type: R1
  text: 筷子看起来只是两根细细的小棍儿，用起来却十分____，无论是很滑的面条儿还是小小的花生，都难不住它。中国人使用筷子已有三千多年的历史，也逐渐____了不少规则。比如，不能用筷子敲碗，不能用它指着别人，也不能在盘子里翻来翻去。许多孩子第一次跟着父母学习礼貌，就是在自己家的饭桌上。可见，筷子不仅是吃饭的工具，____。
  translation: "Chopsticks look like just two thin sticks, but they are very versatile: neither slippery noodles nor tiny peanuts defeat them. The Chinese have used them for over three thousand years, and many rules have gradually taken shape. You must not tap your bowl with them, point them at people or rummage in a dish. Many children get their first lesson in manners from their parents at the family table. So chopsticks are not just eating tools; they also reflect how the Chinese treat others."
  questions:
    - answer: 灵活
      distractors: [活泼, 生动, 勤奋]
      explanation: A tool that handles anything is 灵活. 活泼 describes a lively person.
    - answer: 形成
      distractors: [造成, 完成, 成立]
      explanation: Customs and rules gradually 形成 (take shape). 造成 is for bad results.
    - answer: 也体现着中国人的待人之道
      distractors: ["而且价格比叉子便宜得{de}多", 却很少有孩子愿意学, 所以最好选择竹子做的]
      explanation: 可见 sums up the rules of courtesy. 而且价格比叉子便宜得多 fits the grammar, but price is never discussed.

- id: desert-tree-planting
  type: R1
  text: 三十年前，这个村子四周全是沙漠，一刮大风，门就会被沙子____住。许多人都搬走了，王大爷却留了下来，决心种{zhòng}树。第一年，他种{zhòng}下的一千棵树只{zhǐ}活了十几棵。家人劝他放弃，他却说：“既然有十几棵能活，____。”他四处向专家请教，不断____方法，终于找到了适合当地的品种。如今，这里已经有了一大|片树林，环境得到了很大的____，当年离开的人也陆续回来了。
  translation: Thirty years ago this village was surrounded by desert, and in every gale sand blocked the doors. Many moved away, but old Mr. Wang stayed, determined to plant trees. Of the thousand he planted the first year, only a dozen or so lived. His family urged him to give up, but he said, "If a dozen can live, then there is hope for this land." He consulted experts everywhere, kept improving his methods and finally found varieties suited to the place. Today there is a large wood, the environment is much better, and those who left have been coming back.
  questions:
    - answer: 堵
      distractors: [抓, 握, 扶]
      explanation: Sand 堵住 (blocks) a door. 抓住 and 握住 need a hand.
    - answer: 就说明这片地{dì}还有希望
      distractors: [那我们还是早点儿搬走吧, 可惜我已经没有力气了, "就用不着再种{zhòng}别的树了"]
      explanation: 却 shows that he refuses to give up, and he goes on planting. 就用不着再种别的树了 conflicts with what he does next.
    - answer: 改进
      distractors: [促进, 前进, 增进]
      explanation: 改进方法 means to improve a method. 促进 promotes development, and 增进 deepens friendship.
    - answer: 改善
      distractors: [改正, 修改, 改革]
      explanation: An environment gets 改善. 改正 is for mistakes.

- id: lost-wallet-note
  type: R2
  paragraphs:
    - 上周五，我下了出租车才发现钱包不见了。现金倒{dào}不多，可身份证和银行卡都在里面，我急得{de}一夜没睡好。
    - 第二天一早，我正准备去派出所，忽然接到了一家理发店的电话，问我是不是丢了东西。
    - 我又惊喜又奇怪：我已经半年没去过{guo}那家店了，钱包怎么会在他们那儿呢？
    - 赶到店里一问才知道，司机在钱包里找不到我的号码，只翻出一张这家店的会员卡，便特意把钱包送了过来。
    - 听说他为{wèi}此多开了十几公里，却连名字都没留下，我心里一阵温暖，真想当面对他说声谢谢。
  translation: |-
    Last Friday I got out of a taxi and found my wallet gone. It held little cash, but my ID and bank cards were in it, and I hardly slept.
    Early next morning, as I was about to go to the police, a hair salon called to ask if I had lost something.
    I was delighted but puzzled. I had not been there for six months, so how could they have my wallet?
    At the salon I learned that the driver, finding no phone number in it, only the salon's membership card, had brought it there specially.
    Hearing that he had driven over ten extra kilometers and not even left his name, I was touched and wished I could thank him in person.
  explanation: 第二天一早 follows the loss, and 那家店 refers to the salon that called. 一问才知道 answers the writer's question, and 他 and 为此 point back to the driver's trip.

- id: movable-type
  type: R2
  paragraphs:
    - 在印刷技术出现以前，书都是靠人一个字一个字写出来的，不但速度慢，而且很容易出错。
    - 后来，人们想到把整页的字刻在一块木板上，一块板就能印出成百上千张，效率大大提高了。
    - 不过，这种办法也有明显的缺点：每印一本新书都得{děi}重新刻|板，用过{guo}的板再也不能印别的内容。
    - 为了解决这个问题，大约一千年前，一位普通工人把每个字单独做成一个小块儿，需要哪个就挑哪个，排好再印。
    - 印完以后，这些小块儿还能拆下来反复使用。正因为它们是可以活动的，人们便把这项发明称为“活字印刷”。
  translation: |-
    Before printing, books were written out character by character, which was slow and prone to error.
    Later people thought of carving a whole page on a wooden block. One block could print hundreds or thousands of sheets, far more efficiently.
    But this had a clear drawback: every new book needed new blocks, and used ones could print nothing else.
    To solve this, about a thousand years ago an ordinary worker made each character as a separate small piece, picking those needed and arranging them for printing.
    Afterward the pieces could be taken apart and reused. Because they move, the invention is called movable-type printing.
  explanation: 后来 moves from copying to blocks, 这种办法 criticizes the blocks, 这个问题 leads to separate pieces, and 这些小块儿 refers back to them.

- id: wolves-return
  type: R3
  text: |-
    美国有一座著名的国家公园，一百多年前，那里生活着不少狼。人们认为狼威胁着牛羊和其他动物的安全，便大量地{de}捕杀它们。没过{guò}多久，狼就从公园里消失了。
    起初，大家都以为做了一件好事。可是没有了敌人，鹿的数量迅速增加。它们整天待{dāi}在河边，把刚长{zhǎng}出来的小树吃得{de}干干净净。树少了，鸟失去了家；河边的土没有树根的保护，也一点儿一点儿被水冲走了。
    二十世纪九十年代，科学家决定把狼重新<u>请回来</u>。此后，鹿的数量逐渐下降，也不敢再长{cháng}时间停留在河边。一些地方的树慢慢长{zhǎng}高了，鸟和别的小动物也陆续出现了。
    不过，研究者也提醒说，这些变化不能全算在狼的身上，气候等因素同样起了作用，而且有些地方至今仍没有恢复。自然界就像一张网，剪断一根线只要一秒钟，想把它重新接好，却可能需要几十年，甚至更久。
  translation: |-
    A famous American national park was home to many wolves over a century ago. Believing that they threatened livestock and other animals, people killed them in large numbers, and before long they were gone.
    At first everyone thought this a good thing. But with no enemies, the deer multiplied quickly. They stayed by the rivers all day and ate every young tree. With fewer trees, birds lost their homes, and the banks, unprotected by roots, were gradually washed away.
    In the 1990s scientists decided to invite the wolves back. Deer numbers fell, and they no longer dared linger by the water. In some places the trees grew tall again, and birds and other small animals reappeared.
    Researchers caution, though, that wolves cannot take all the credit. Climate and other factors played a part, and some areas have still not recovered. Nature is like a net: cutting a thread takes a second, but mending it may take decades or longer.
  questions:
    - text: 狼消失以后，公园里发生了什么？
      translation: What happened after the wolves disappeared?
      answer: 河边的植物受到破坏
      distractors: [鹿的数量越来越少, 鸟的种类明显增加了, "河水变得{de}更加干净"]
      explanation: The deer 把刚长出来的小树吃得干干净净. Their numbers fell only after the wolves returned.
    - text: 第三段中的“请回来”说明人们：
      translation: What does 请回来 show about people?
      answer: 认识到了狼的价值
      distractors: [想用狼来吸引游客, 已经不再养牛羊了, 打算把狼关起来研究]
      explanation: 请 is used for someone wanted, in contrast with the earlier killing. Tourists are never mentioned.
    - text: 根据最后一段，研究者认为：
      translation: What do researchers think, according to the last paragraph?
      answer: 变化是多种{zhǒng}原因引起的
      distractors: [公园已经恢复了原来的样子, 狼其实没起任何作用, 气候是唯一的影响因素]
      explanation: 气候等因素同样起了作用 means several causes. 不能全算在狼的身上 limits the wolves' role without denying it.

- id: su-dongpo-lake
  type: R3
  text: |-
    到杭州旅游的人，几乎都会去西湖上那条将近三公里的长{cháng}堤走一走。这条路和一位大诗人有关，他就是九百多年前的苏东坡。
    苏东坡来杭州做官时，西湖的情况十分糟糕。由于长期没人管理，湖底的泥越来越厚，水草盖住了将近一半的湖面。有人预计，再过{guò}二十年，西湖就不存在了。这可不只是少了一处{chù}风景，全城人喝水、农民浇地{dì}，靠的都是它。
    苏东坡立刻组织人力挖泥。可是新的问题来了：挖出来的泥堆得像小山似的，运到远处去，既费时间又费钱。他在湖边观察了很久，发现住在南北两边的人要想来往，必须绕着湖走一大圈。于是他决定，就用这些泥在湖中修一条路，这样做可以说是<u>一举两得</u>。
    为了防止水草再长{zhǎng}起来，他还把部分湖面租给农民种{zhòng}水里的作物。农民为了有好收成，自然会主动除草，收来的租金又可以用于以后的维修。后来，人们为了纪念他，就把这条路叫作“苏堤”。
  translation: |-
    Almost every visitor to Hangzhou walks the causeway, nearly three kilometers long, across West Lake. It is linked to a great poet of over nine hundred years ago, Su Dongpo.
    When he came to govern Hangzhou, the lake was in a terrible state. After long neglect, the mud had thickened and weeds covered nearly half the surface. Some predicted it would be gone in twenty years. That meant more than losing a view: the city's drinking water and the farmers' irrigation depended on it.
    Su at once organized dredging. But the mud piled up in hills, and hauling it away would cost time and money. Watching by the shore, he saw that people on the north and south sides had to walk all the way around to reach each other. So he used the mud to build a road across the lake, killing two birds with one stone.
    To stop the weeds returning, he leased parts of the lake to farmers for water crops. They would naturally weed for a good harvest, and the rent could pay for upkeep. People later named the road the Su Causeway in his memory.
  questions:
    - text: 苏东坡刚到杭州时，西湖：
      translation: What was West Lake like when Su Dongpo arrived?
      answer: 面临消失的危险
      distractors: [已经完全没有水了, 每天都挤满了游客, "刚修好一条长{cháng}路"]
      explanation: 再过二十年，西湖就不存在了 is a prediction. The lake still supplied the city, so it was not dry.
    - text: 根据第二段，西湖之所以重要，是因为它：
      translation: Why was the lake important, according to paragraph 2?
      answer: 是当地用水的来源
      distractors: [是南北运输的中心, 给政府带来很多收入, 出现在许多诗里]
      explanation: 喝水 and 浇地 both relied on it. The lake hindered north-south travel rather than carrying it.
    - text: 画线的“一举两得”在文中是指：
      translation: What does the underlined 一举两得 refer to?
      answer: 既处理了泥，又方便了交通
      distractors: [既除掉了草，又得到了租金, 既写出了诗，又当上了官, "既省了水，又浇了地{dì}"]
      explanation: The road used up the mud and spared people the long walk. Weeding and rent belong to a later measure.
    - text: 苏东坡把湖面租给农民，主要是为了：
      translation: Why did he lease the lake to farmers?
      answer: 控制水草的生长
      distractors: [提高粮食的价格, 让农民帮忙修路, 增加自己的收入]
      explanation: The paragraph opens with 为了防止水草再长起来. The rent was for upkeep, not for himself.

- id: multitasking-myth
  type: R3
  text: |-
    一边开会一边回消息，一边写作业一边看视频，很多人觉得，同时做几件事是效率高的表现。然而研究表明，对于需要思考的任务，大脑其实一次只能处理一件。我们以为的“同时”，不过是注意力在几件事之间快速地跳来跳去。
    每跳一次都是有成本的。你放下报告去看一条消息，也许只用了十秒钟，可是回来以后，还得{děi}想一想刚才写到了哪儿、下面打算写什么。一天下来，这些不起眼的时间加在一起相当可观，出错的机会也多了不少。更有意思的是，在一项测试中，那些自认为最擅长同时做几件事的人，成绩反而比较差。
    当然，并不是所有的事都不能一起做。边散步边聊天儿就没什么问题，因为走路已经熟练得{de}几乎不用动|脑子了。
    要想真正提高效率，可以试着把类似的小事集中起来，比如每天只在两个固定的时间回复邮件。做重要的工作时，最好把手机放到另一个房间。与其考验自己能不能忍住不看，不如让它根本不出现在眼前。
  translation: |-
    Answering messages in a meeting, watching videos over homework: many think doing several things at once is efficient. Research shows, however, that the brain can handle only one thinking task at a time. What feels simultaneous is just attention jumping rapidly between tasks.
    Every jump has a cost. Leaving a report to read a message may take ten seconds, but afterward you must recall where you were and what came next. Over a day these small moments add up, and mistakes multiply. More interesting still, in one test those who thought themselves best at multitasking did worse.
    Not everything is impossible to combine, of course. Chatting while strolling is fine, because walking is so practiced that it needs almost no thought.
    To be really efficient, group similar small tasks, for example by answering email at just two fixed times a day. For important work, put your phone in another room. Rather than test whether you can resist it, keep it out of sight.
  questions:
    - text: 第二段中的“成本”主要指：
      translation: What does 成本 mainly mean in paragraph 2?
      answer: 重新进入状态所{2}花的时间
      distractors: [发送消息需要的费用, 阅读一条消息用的十秒钟, 参加测试付出的精力]
      explanation: The cost is having to 想一想刚才写到了哪儿. The ten seconds of reading is the part that the writer plays down.
    - text: 那项测试的结果说明：
      translation: What does the test result show?
      answer: 人对自己的判断未必准确
      distractors: [越自信的人成绩就越出色, 多练习就能同时做几件事, 年轻人更容易出错]
      explanation: Those who 自认为最擅长 did worse, the opposite of 越自信的人成绩就越出色.
    - text: 为什么可以边散步边聊天儿？
      translation: Why can we chat while strolling?
      answer: 走路基本不需要思考
      distractors: [运动能让大脑更灵活, 聊天儿的内容不重要, 户外的干扰比较少]
      explanation: Walking is 几乎不用动脑子. The text makes no claim that exercise sharpens the brain.
    - text: 下列哪项符合作者的建议？
      translation: Which follows the author's advice?
      answer: 工作时让手机远离自己
      distractors: [收到邮件以后立刻回复, 利用开会的时间处理小事, 训练自己忍住不看手机]
      explanation: The advice is 把手机放到另一个房间. 与其……不如 rejects relying on willpower.

- id: substitute-goalkeeper
  type: R3
  text: |-
    张伟在省足球队当了六年守门员，正式上场的时间加起来却不到九十分钟。队里的另一位守门员实在太出色了，每场比赛，张伟都只能坐在|场|边看。朋友劝他换一支球队，他也不是没动过{guo}心，可最后总是说：“再等等吧。”
    他并没有闲着。别人坐在|场|边聊天儿，他却拿着本子，把对方每个球员射门的习惯都记下来，再告诉上场的队友。六年里，这样的本子他用完了二十多个。
    去年的决赛，双方一直踢到最后还是平局，只能靠点球决定胜负。偏偏就在比赛结束前，那位守门员的手受了伤，教练只好让张伟上场。看台上的球迷都<u>替他捏了一把汗</u>，许多人甚至叫不出他的名字。然而，他连续三次判断对了方向，挡住了其中两个球，帮助球队拿到了冠军。
    赛后，记者问他是不是觉得自己运气特别好。他笑着从包里拿出一个旧本子：“能上场的确是运气。不过，他们会往哪边踢，我三年前就知道了。”
  translation: |-
    Zhang Wei kept goal for the provincial team for six years but played under ninety minutes in all. The other keeper was so good that Zhang could only watch from the sidelines. Friends urged him to change teams, and he was tempted, but always said, "I'll wait a little longer."
    He was not idle. While others chatted on the bench, he noted every opponent's shooting habits and passed them to his teammates. In six years he filled over twenty notebooks.
    Last year's final was tied to the end and went to penalties. Just before the whistle the other keeper hurt his hand, so the coach had to send Zhang on. The fans were on edge for him; many did not even know his name. But he guessed the right way three times running, saved two shots and won his team the title.
    Afterward a reporter asked if he felt especially lucky. Smiling, he took an old notebook from his bag: "Getting to play was luck. But which way they would shoot, I knew three years ago."
  questions:
    - text: 张伟以前为什么很少上场？
      translation: Why did Zhang Wei rarely play?
      answer: 队友的水平太高
      distractors: [他的手经常受伤, 他和教练有矛盾, 他一心想换球队]
      explanation: 另一位守门员实在太出色了. It was that keeper, not Zhang, who hurt his hand.
    - text: 张伟的本子上记的是：
      translation: What did he record in his notebooks?
      answer: 对手踢球的特点
      distractors: [自己每天的训练计划, 每场比赛的比分, 教练提出的要求]
      explanation: He noted 对方每个球员射门的习惯, not anything about his own training.
    - text: 画线部分说明球迷们：
      translation: What does the underlined phrase show about the fans?
      answer: 非常担心
      distractors: ["热得{de}受不了", 对他充满信心, 感到很生气]
      explanation: 捏一把汗 means to be anxious for someone; an unknown keeper was facing penalties. The sweat has nothing to do with heat.
    - text: 张伟最后的话是想说明：
      translation: What is the point of his last remark?
      answer: 成功离不开长期的准备
      distractors: [运气比实力更加重要, 他早就知道自己会上场, 对方球员没有认真踢]
      explanation: The old notebook shows years of preparation. He admits that playing was luck, so he did not know that he would play.
