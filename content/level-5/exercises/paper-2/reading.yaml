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
      distractors: [一定是你做错了什么事, 不如先从自己身上找原因, 最好别把心情传给别人]
      explanation: Emotions come from others, so think about whom you met. 一定是你做错了什么事 contradicts 问题并不在你自己身上.

- id: name-seals
  type: R1
  text: 欣赏中国画时，你常会看到上面有几个红色的印，其中有的是画家本人盖的，有的则来自后来的收藏者。别看它们不大，位置却很有____，盖得{de}合适，整幅画都会显得更加平衡。对研究者来说，这些印还是重要的____：把它们按时间顺序排列起来，____。不过，也有人盖得{de}太多，把画上|空{kòng}着的地方几乎都占满了，反而破坏了原来的美。
  translation: "On Chinese paintings you often see several red seal marks, some put there by the painter and others by later collectors. Small as they are, their position is chosen with great care: well placed, they make the whole painting look more balanced. For researchers they are also important evidence. Arrange them in time order and you can tell whose hands the painting has passed through. Some people, though, stamped so much that they filled nearly all the empty space and spoiled the original beauty."
  questions:
    - answer: 讲究
      distractors: [规模, 秩序, 形式]
      explanation: 很有讲究 means that there is an art to it. 秩序 is order among people or events, not care in placing something.
    - answer: 证据
      distractors: [证件, 结论, 原则]
      explanation: The marks are 证据 from which researchers reason. A 结论 is what they reach, not what they start from.
    - answer: 就能知道这幅画经过了谁的手
      distractors: [就能看出画家用了哪些颜色, 就能让整幅画显得更加平衡, 就能算出这幅画画了多少天]
      explanation: Collectors' seals in time order trace the owners. Balance (就能让整幅画显得更加平衡) depends on position, not on dates.

- id: shoe-repairer-reads-soles
  type: R1
  text: 街口的王大爷修了四十年鞋，只要看一眼鞋底，就能大概____出主人走路的习惯。有一回，我拿着一双才穿了两个月的鞋去找他，____鞋的质量太差。他翻过来看了看，说：“两只{zhī}鞋是一样的材料，却只有左边坏了，____。你的右腿是不是不舒服？”我吃了一惊，我的右腿确实疼了很久，走路时总是不敢用力。在他的____提醒下，我终于去了医院。医生说，幸亏来得{de}还不算晚。
  translation: "Old Mr. Wang at the street corner has mended shoes for forty years, and one glance at a sole tells him roughly how its owner walks. Once I took him a pair that I had worn for only two months, complaining of their poor quality. He turned them over and said, \"Both are made of the same material, but only the left has worn out, so the trouble probably isn't the shoes. Is your right leg bothering you?\" I was startled: my right leg had indeed hurt for a long time, and I never dared put weight on it. After his repeated reminders I finally went to the hospital. The doctor said that luckily it was not too late."
  questions:
    - answer: 判断
      distractors: [批准, 承认, 预订]
      explanation: 判断出 is to work something out from evidence. 承认 is to admit something about oneself.
    - answer: 抱怨
      distractors: [责备, 否认, 议论]
      explanation: One 抱怨 that something is bad. 责备 takes the person blamed, not a statement about shoes.
    - answer: 问题恐怕不在鞋上
      distractors: [可见材料确实不好, 说明你很少穿它们, 右边的也该换新的了]
      explanation: The same material wore differently, so he suspects the leg. 可见材料确实不好 would affect both shoes.
    - answer: 再三
      distractors: [陆续, 始终, 逐步]
      explanation: 再三提醒 is to remind again and again. 陆续 needs several people or things coming one after another.

- id: nest-on-air-conditioner
  type: R2
  paragraphs:
    - 今年五月，家里的空调坏了。我约好师傅上门，想赶在天热以前把它换掉。
    - 师傅打开窗户，刚要拆外面的机器，却突然停了手，叫我过去看：机器后面有个鸟窝，里面躺着四个蛋。
    - 他说，要是现在动手，这些蛋肯定保不住。我犹豫了半天，最后决定先不换了，请他一个多月以后再来。
    - 等待的日子并不轻松，全家只能靠一台电扇降温。不过，每天隔着玻璃看小鸟一点儿一点儿长大，也成了我们的乐趣。
    - 六月底，最后一只{zhī}小鸟也飞走了。新空调终于装好了，女儿却望着窗外问：“它们明年还来吗？”
  translation: |-
    This May our air conditioner broke. I booked an installer, hoping to replace it before the heat came.
    He opened the window and was about to remove the outdoor unit when he stopped and called me over: behind it was a nest with four eggs.
    He said that if he went ahead, the eggs would certainly be lost. After long hesitation I decided to put it off and asked him to return in a month or so.
    The wait was not easy, with only one fan to cool the family. But watching the chicks grow day by day through the glass became our delight.
    At the end of June the last chick flew away. The new air conditioner was finally installed, but my daughter gazed out and asked, "Will they come again next year?"
  explanation: The installer is booked and then finds the eggs that 这些蛋 refers to. 等待的日子 follows the decision to postpone, and 六月底 ends the wait.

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
    不过，研究者也提醒说，这些变化不能全算在狼的身上，气候等因素同样起了作用，而且有些地方至今仍没有恢复。自然界就像一张网，剪断一根线只|要一秒钟，想把它重新接好，却可能需要几十年，甚至更久。
  translation: |-
    A famous American national park was home to many wolves over a century ago. Believing that they threatened livestock and other animals, people killed them in large numbers, and before long they were gone.
    At first everyone thought this a good thing. But with no enemies, the deer multiplied quickly. They stayed by the rivers all day and ate every young tree. With fewer trees, birds lost their homes, and the banks, unprotected by roots, were gradually washed away.
    In the 1990s scientists decided to invite the wolves back. Deer numbers fell, and they no longer dared linger by the water. In some places the trees grew tall again, and birds and other small animals reappeared.
    Researchers caution, though, that wolves cannot take all the credit. Climate and other factors played a part, and some areas have still not recovered. Nature is like a net: cutting a thread takes a second, but mending it may take decades or longer.
  questions:
    - text: 狼消失以后，公园里发生了什么？
      translation: What happened after the wolves disappeared?
      answer: 河边的植物受到破坏
      distractors: [鹿的数量越来越少, 牛羊的数量迅速增加, 鹿不再去河边活动]
      explanation: The deer 把刚长出来的小树吃得干干净净. Their numbers fell only after the wolves returned.
    - text: 第三段中的“请回来”说明人们：
      translation: What does 请回来 show about people?
      answer: 认识到了狼的价值
      distractors: [想用狼来吸引游客, 担心鹿会从公园消失, 发现狼不再威胁牛羊]
      explanation: 请 is used for someone wanted, in contrast with the earlier killing. Tourists are never mentioned.
    - text: 根据最后一段，研究者认为：
      translation: What do researchers think, according to the last paragraph?
      answer: 变化是多种{zhǒng}原因引起的
      distractors: [整个公园都已经恢复了, 狼其实没起任何作用, 气候的作用比狼更大]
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
      distractors: [已经完全没有水了, 已经被租给了农民, 挖出的泥堆成了山]
      explanation: 再过二十年，西湖就不存在了 is a prediction. The lake still supplied the city, so it was not dry.
    - text: 根据第二段，西湖之所以重要，是因为它：
      translation: Why was the lake important, according to paragraph 2?
      answer: 是当地用水的来源
      distractors: [是南北运输的中心, 给政府带来很多租金, 是全城最有名的风景]
      explanation: 喝水 and 浇地 both relied on it. The lake hindered north-south travel rather than carrying it.
    - text: 画线的“一举两得”在文中是指：
      translation: What does the underlined 一举两得 refer to?
      answer: 既处理了泥，又方便了交通
      distractors: [既除掉了草，又得到了租金, 既保住了风景，又留下了名声, 既加深了湖，又把泥运到了远处]
      explanation: The road used up the mud and spared people the long walk. Weeding and rent belong to a later measure.
    - text: 苏东坡把湖面租给农民，主要是为了：
      translation: Why did he lease the lake to farmers?
      answer: 控制水草的生长
      distractors: [提高当地的粮食产量, 让农民帮忙挖泥修路, 增加自己的收入]
      explanation: The paragraph opens with 为了防止水草再长起来. The rent was for upkeep, not for himself.

- id: multitasking-myth
  type: R3
  text: |-
    一边开会一边回消息，一边写作业一边看视频，很多人觉得，同时做几件事是效率高的表现。然而研究表明，对于需要思考的任务，大脑其实一次只能处理一件。我们以为的“同时”，不过是注意力在几件事之间快速地跳来跳去。
    每跳一次都是有成本的。你放下报告去看一条消息，也许只用了十秒钟，可是回来以后，还得{děi}想一想刚才写到了哪儿、下面打算写什么。一天下来，这些不起眼的时间加在一起相当可观，出错的机会也多了不少。更有意思的是，在一项测试中，那些自认为最擅长同时做几件事的人，成绩反而比较差。
    当然，并不是所有的事都不能一起做。边散步边聊天儿就没什么问题，因为走路已经熟练得{de}几乎不用动|脑子了。
    要想真正提高效率，可以试着把类似的小事集中起来，比如每天只在两个固定的时间回复邮件。做重要的工作时，最好把手机放到另一个房间。与其{yǔqí}考验自己能不能忍住不看，不如让它根本不出现在眼前。
  translation: |-
    Answering messages in a meeting, watching videos over homework: many think doing several things at once is efficient. Research shows, however, that the brain can handle only one thinking task at a time. What feels simultaneous is just attention jumping rapidly between tasks.
    Every jump has a cost. Leaving a report to read a message may take ten seconds, but afterward you must recall where you were and what came next. Over a day these small moments add up, and mistakes multiply. More interesting still, in one test those who thought themselves best at multitasking did worse.
    Not everything is impossible to combine, of course. Chatting while strolling is fine, because walking is so practiced that it needs almost no thought.
    To be really efficient, group similar small tasks, for example by answering email at just two fixed times a day. For important work, put your phone in another room. Rather than test whether you can resist it, keep it out of sight.
  questions:
    - text: 第二段中的“成本”主要指：
      translation: What does 成本 mainly mean in paragraph 2?
      answer: 重新进入状态所{2}花的时间
      distractors: [回复各种消息用的精力, 阅读一条消息用的十秒钟, 改正报告错误花的工夫]
      explanation: The cost is having to 想一想刚才写到了哪儿. The ten seconds of reading is the part that the writer plays down.
    - text: 那项测试的结果说明：
      translation: What does the test result show?
      answer: 人对自己的判断未必准确
      distractors: [越自信的人成绩就越出色, 多练习就能同时做几件事, 测试时人更容易出错]
      explanation: Those who 自认为最擅长 did worse, the opposite of 越自信的人成绩就越出色.
    - text: 为什么可以边散步边聊天儿？
      translation: Why can we chat while strolling?
      answer: 走路基本不需要思考
      distractors: [运动能让大脑更灵活, 聊天儿的内容不重要, 两件事都能让人放松]
      explanation: Walking is 几乎不用动脑子. The text makes no claim that exercise sharpens the brain.
    - text: 下列哪项符合作者的建议？
      translation: Which follows the author's advice?
      answer: 工作时让手机远离自己
      distractors: [收到邮件以后立刻回复, 利用开会的时间处理小事, 训练自己忍住不看手机]
      explanation: The advice is 把手机放到另一个房间. 与其……不如 rejects relying on willpower.

- id: substitute-goalkeeper
  type: R3
  text: |-
    张伟在省足球队当了六年守门员，正式上场{shàngchǎng}的时间加起来却不到九十分钟。队里的另一位守门员实在太出色了，每场比赛，张伟都只能坐在|场|边看。朋友劝他换一支球队，他也不是没动过{guo}心，可最后总是说：“再等等吧。”
    他并没有闲着。别人坐在|场|边聊天儿，他却拿着本子，把对方每个球员射门的习惯都记下来，再告诉上场{shàngchǎng}的队友。六年里，这样的本子他用完了二十多个。
    去年的决赛，双方一直踢到最后还是平局，只能靠点球决定胜负。偏偏就在比赛结束前，那位守门员的手受了伤，教练只好让张伟上场{shàngchǎng}。看台{kàntái}上的球迷都<u>替他捏了一把汗</u>，许多人甚至叫不出他的名字。然而，他连续三次判断对了方向，挡住了其中两个球，帮助球队拿到了冠军。
    赛后，记者问他是不是觉得自己运气特别好。他笑着从包里拿出一个旧本子：“能上场{shàngchǎng}的确是运气。不过，他们会往哪边踢，我三年前就知道了。”
  translation: |-
    Zhang Wei kept goal for the provincial team for six years but played under ninety minutes in all. The other keeper was so good that Zhang could only watch from the sidelines. Friends urged him to change teams, and he was tempted, but always said, "I'll wait a little longer."
    He was not idle. While others chatted on the bench, he noted every opponent's shooting habits and passed them to his teammates. In six years he filled over twenty notebooks.
    Last year's final was tied to the end and went to penalties. Just before the whistle the other keeper hurt his hand, so the coach had to send Zhang on. The fans were on edge for him; many did not even know his name. But he guessed the right way three times running, saved two shots and won his team the title.
    Afterward a reporter asked if he felt especially lucky. Smiling, he took an old notebook from his bag: "Getting to play was luck. But which way they would shoot, I knew three years ago."
  questions:
    - text: 张伟以前为什么很少上场{shàngchǎng}？
      translation: Why did Zhang Wei rarely play?
      answer: 队友的水平太高
      distractors: [他的手经常受伤, 教练让他专门做记录, 他来球队的时间太短]
      explanation: 另一位守门员实在太出色了. It was that keeper, not Zhang, who hurt his hand.
    - text: 张伟的本子上记的是：
      translation: What did he record in his notebooks?
      answer: 对手踢球的特点
      distractors: [自己每天的训练计划, 另一位守门员的动作, 队友射门的习惯]
      explanation: He noted 对方每个球员射门的习惯, not anything about his own training.
    - text: 画线部分说明球迷们：
      translation: What does the underlined phrase show about the fans?
      answer: 非常担心
      distractors: ["热得{de}受不了", 对他充满信心, 对教练很不满]
      explanation: 捏一把汗 means to be anxious for someone; an unknown keeper was facing penalties. The sweat has nothing to do with heat.
    - text: 张伟最后的话是想说明：
      translation: What is the point of his last remark?
      answer: 成功离不开长期的准备
      distractors: [运气比实力更加重要, '他早就知道自己会上场{shàngchǎng}', '三年前他就该上场{shàngchǎng}了']
      explanation: The old notebook shows years of preparation. He admits that playing was luck, so he did not know that he would play.
