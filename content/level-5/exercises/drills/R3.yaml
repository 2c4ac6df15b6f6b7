- id: six-foot-lane
  type: R3
  text: |-
    三百多年前，有一位姓张的大官在北京工作。一天，他收到老家寄来的急信。原来，邻居盖房子时，想占用{zhànyòng}两家之间的一小块空地{kòngdì}，家里人不同意，双方越吵越厉害，最后闹到了县里。因为两家在当地都很有地位，县里的官也不知道该怎么判断。家里人便想请他出面，<u>给对方一点儿颜色看看</u>。
    他读完信，只写了一首短诗寄回去，大意{dàyì}是：从那么远的地方写信来，只是为了一|面墙，让他三尺又有什么关系呢？万里长城今天还在，当年修长城的人却早已不在了。
    家里人本来满心期待，看了回信，都觉得很不好意思，第二天就主动把自家的墙往后|退了三尺。邻居没想到他们有这么大的权力却不|用，深受感动，也把墙往后|退了三尺。于是，两家之间就出现了一条六尺宽的小路，附近的人来往也方便多了。
    这条路只有一百米左右，它的故事却一直流传到今天，每年都有许多人前去参观。
  translation: |-
    Over three hundred years ago a high official named Zhang, working in Beijing, received an urgent letter from home. A neighbor building a house wanted a strip of land between the two homes. His family objected, and the quarrel reached the county. Both families being prominent, the magistrate did not know how to rule. The family wanted Zhang to step in and teach the neighbor a lesson.
    He sent back only a short poem, saying roughly: A letter from so far, all for a wall? What harm in yielding three feet? The Great Wall still stands, but its builder is long gone.
    The family, who had been full of hope, felt ashamed and moved their wall back three feet the next day. The neighbor, moved that they had such power and did not use it, moved his back three feet too. A lane six feet wide appeared, making things easier for everyone nearby.
    The lane is only about a hundred meters long, but its story is still told today, and it draws many visitors each year.
  questions:
    - text: 画线部分的意思是：
      translation: What does the underlined phrase mean?
      answer: 让邻居知道自家的厉害
      distractors: [帮邻居把墙刷一遍, 送给邻居一幅画, 请邻居来家里做客]
      explanation: 给人颜色看 means to teach someone a lesson; they wanted him to use his power. It has nothing to do with paint.
    - text: 那位大官写诗是想告诉家人：
      translation: What did the official's poem tell his family?
      answer: 不必为{wèi}小事争来争去
      distractors: ["应该把墙修得{de}更结实", 以后不要再给他写信, "有空{kòng}可以去看看长城"]
      explanation: 让他三尺又有什么关系呢 urges them to yield. The Great Wall only shows that possessions outlast their owners.
    - text: 邻居为什么也把墙往后|退了？
      translation: Why did the neighbor move his wall back too?
      answer: 被张家的做法打动了
      distractors: [害怕受到大官的处罚, 县里要求他这么做, 想方便游客参观]
      explanation: He was 深受感动. The power was not used, so fear was not the reason.

- id: octopus-intelligence
  type: R3
  text: |-
    在海洋馆工作的人都知道，章鱼是最不让人省心的动物。它们会自己打开瓶子吃里面的食物，还能记住不同工作人员的样子，朝不喜欢的人喷水。国外有一只{zhī}章鱼，甚至在半夜爬出水箱，顺着一根水管回到了大海。
    章鱼之所以能逃出去，是因为它全身几乎没有硬的部分，只要嘴能通过的洞，整个身体就都能通过。它还是改变外表的高手，不到一秒钟，就能变得{de}和周围的石头或沙子一模一样，让敌人从身边游过{guò}也发现不了。
    更让科学家感兴趣的是它处理信息的方式。人的动作主要由大脑统一控制，而章鱼约三分之二的神经细胞分布在八条腿上。每条腿都能自己感觉、自己做一些简单的决定，就好比{hǎobǐ}一家公司，老板只定目标，具体怎么做由各个部门负责。
    如今，工程师们正在向章鱼学习，研制一种柔软的机器人。将来发生地震时，它们也许能钻|进人进不去的地方，寻找等待帮助的人。
  translation: |-
    Aquarium staff know that octopuses are the most troublesome animals. They open jars for the food inside, remember different keepers and squirt those they dislike. One abroad even climbed out of its tank at night and went down a pipe to the sea.
    An octopus can escape because it has almost no hard parts: any hole its beak fits through, its whole body can. It is also a master of disguise, matching nearby rock or sand in under a second so that enemies swim past without noticing.
    Scientists are even more interested in how it processes information. Human movement is controlled centrally by the brain, but about two-thirds of an octopus's nerve cells are in its eight arms. Each can sense and make simple decisions, like a company where the boss sets goals and departments decide how to meet them.
    Engineers are now learning from it to develop soft robots that may one day squeeze into places people cannot reach after an earthquake, to find those awaiting help.
  questions:
    - text: 第一段的例子主要说明章鱼：
      translation: What do the examples in paragraph 1 mainly show?
      answer: 非常聪明
      distractors: [喜欢和人相处, 不适应水箱里的生活, 只在半夜才活动]
      explanation: Opening jars, recognizing people and escaping show intelligence. Squirting keepers is hardly friendly.
    - text: 章鱼能不能通过一个洞，主要看：
      translation: What decides whether an octopus can get through a hole?
      answer: 它的嘴的大小
      distractors: [它的腿的长度, 它的大脑的大小, 洞周围的颜色]
      explanation: The text says 只要嘴能通过的洞. Color belongs to the separate point about disguise.
    - text: 作者用公司做比喻，是为了说明：
      translation: What does the company comparison illustrate?
      answer: 章鱼的腿有一定的独立性
      distractors: [章鱼的大脑不起作用, 章鱼的大脑控制每个细节, 章鱼的每条腿功能不同]
      explanation: Each arm can 自己做一些简单的决定. Central control of every detail describes humans.
    - text: 那种机器人将来可能用于：
      translation: What might the robots be used for?
      answer: 寻找被困的人
      distractors: [预测地震的时间, 帮助科学家研究章鱼, 代替工程师做决定]
      explanation: They may 寻找等待帮助的人 after an earthquake; they do not predict one.

- id: sunk-cost-movie
  type: R3
  text: |-
    假如你花六十块钱买了一张电影票，看了半个小时，发现电影极其无聊，你会离开吗？调查显示，多数人会选择看完，理由是“不然钱就白花了”。
    可是仔细想想，无论你走还是留，那六十块钱都已经回不来了。你真正能决定的，只是接下来的一个半小时怎么过{guò}。留下来，你不但没有挽回损失，还<u>又赔进去一样东西</u>。经济学家认为，做决定时应当考虑的是未来的成本和收获，而不是已经付出了多少。
    道理并不复杂，做起来却很难。因为放弃就意味着承认自己当初选错了，而这是一件让人痛苦的事。于是，有人明明吃饱了，还要把点的菜全部吃光；有的企业明知一个项目没有前途，却因为已经投入了几千万，继续往里面加钱。
    当然，这并不是鼓励大家一遇到困难就退出。分不清该不该坚持时，可以问自己一个问题：假如今天才第一次面对这件事，知道了现在知道的一切，我还会选择开始吗？如果答案是否定的，那就是该离开的时候了。
  translation: |-
    Suppose you pay sixty yuan for a movie and after half an hour find it extremely dull. Would you leave? Surveys show most people stay, because "otherwise the money is wasted."
    But whether you go or stay, the sixty yuan is gone. All you can decide is how to spend the next ninety minutes. By staying you recover nothing and lose something more. Economists say decisions should weigh future costs and gains, not what has already been paid.
    That is simple but hard to do, because giving up means admitting a wrong choice, which hurts. So people who are full still finish everything they ordered, and companies pour more into a hopeless project because they have already invested tens of millions.
    This is not to encourage quitting at every difficulty. When unsure, ask: if I faced this for the first time today, knowing what I know now, would I start? If the answer is no, it is time to leave.
  questions:
    - text: 画线部分的“一样东西”指的是：
      translation: What is the "something" in the underlined phrase?
      answer: 时间
      distractors: [票钱, 饭钱, 面子]
      explanation: It is 接下来的一个半小时. The ticket money is already lost either way.
    - text: 经济学家认为，做决定时应该：
      translation: What do economists say about decisions?
      answer: 主要考虑今后的得失
      distractors: [先算清已经花了多少, 参考多数人的选择, 尽量挽回过去的损失]
      explanation: They stress 未来的成本和收获, not 已经付出了多少.
    - text: 人们为什么很难放弃？
      translation: Why is it hard to give up?
      answer: 不愿面对自己的错误
      distractors: [不明白其中的道理, 相信项目很有前途, 总有人鼓励他们坚持]
      explanation: Giving up means 承认自己当初选错了. The writer says 道理并不复杂.
    - text: 最后一段中的那个问题可以帮助我们：
      translation: What does the question in the last paragraph help us do?
      answer: 判断是否应该继续
      distractors: [算清已经付出了多少, "更快地{de}收回成本", 遇到困难时坚持下去]
      explanation: It is for when 分不清该不该坚持. Past costs cannot be recovered.

- id: qi-baishi-shrimp
  type: R3
  text: |-
    提起画家齐白石，人们首先想到的就是他画的虾。纸上明明没有一滴|水，那些虾却仿佛正在水里游动。很少有人知道，为了这简单的几笔，他花了几十年的时间。
    齐白石出生在一个农民家庭，只{zhǐ}上过{guo}不到一年学，年轻时靠做木工生活，二十多岁才正式跟老师学画。起初，他画虾主要是照着古人的作品画，样子虽然不错，却缺少生命力。六十多岁时，他已经很有名了，仍然对自己不满意，就在桌上的大碗里养了几只{zhī}活虾，每天观察它们怎么前进、怎么后退，有时还用笔轻轻碰一下，看它们怎么跳。
    有意思的是，观察得越仔细，他画得{de}反而越简单。虾肚子下面的小腿，他从十条减到八条，最后只留下五条。这显然和真虾不一样，可看过{guo}的人都觉得比真的还生动。
    他曾这样总结自己的经验：画画儿，妙就妙在像与不像之间。太像了，就没有了自己的东西；完全不像，那又是在骗人。
  translation: |-
    Mention the painter Qi Baishi and people think of his shrimp. There is not a drop of water on the paper, yet they seem to swim. Few know that those simple strokes took him decades.
    Born to a farming family, he had under a year of school, lived by carpentry and began formal painting lessons only in his twenties. At first he copied shrimp from old masters; they looked fine but lacked life. In his sixties, already famous but still dissatisfied, he kept live shrimp in a bowl on his desk, watching daily how they moved forward and back, and touching them with a brush to see them jump.
    Curiously, the closer he looked, the simpler he painted. He reduced the small legs under the belly from ten to eight and finally five. That is clearly unlike a real shrimp, yet viewers find it livelier than life.
    He summed it up this way: the wonder of painting lies between likeness and unlikeness. Too alike, and there is nothing of your own; not alike at all, and you are deceiving people.
  questions:
    - text: 关于齐白石年轻时，可以知道：
      translation: What do we learn about Qi Baishi's youth?
      answer: 受过{guo}的学校教育很少
      distractors: [靠养虾维持生活, 很早就成了名人, 从小就跟老师学画]
      explanation: 只上过不到一年学. He lived by carpentry; the shrimp came in his sixties.
    - text: 他早期画的虾有什么不足？
      translation: What was lacking in his early shrimp?
      answer: 不够生动
      distractors: [腿画得太少, "画得{de}过于简单", 和古人的差别太大]
      explanation: They 缺少生命力. He reduced the legs only later, and that was an improvement.
    - text: 他在碗里养虾是为了：
      translation: Why did he keep shrimp in a bowl?
      answer: 了解虾的动作
      distractors: [弄清虾有多少条腿, 证明古人画错了, 工作累了放松一下]
      explanation: He watched 怎么前进、怎么后退 in order to paint them better, not to relax.
    - text: 齐白石认为好的画应该：
      translation: What did he think a good painting should be?
      answer: 既来自真实，又有|所{2}创造
      distractors: [和真的东西完全一样, 让人看不出画的是什么, 越简单越好，不必观察]
      explanation: 像与不像之间 combines truth and invention. He rejects 太像 as well as 完全不像.

- id: hermit-crabs-line-up
  type: R3
  text: |-
    寄居蟹是海边常见的小动物。它的肚子很软，必须住在别的动物留下的空壳里。可是身体会长{zhǎng}大，壳却不会，所以每过{guò}一段时间，它就得{děi}搬一次家。
    找到合适的房子并不容易：太小的住不进去，太大的又背{bēi}不动。研究人员发现，有的寄居蟹遇到一个太大的空壳时，并不马上离开，而是在旁边等着，有时一等就是几个小时。其他寄居蟹陆续赶来，试过{guo}以后觉得不合适，也留了下来。更有趣的是，它们会按照身体的大小排成一队。
    等到一只{zhī}足够大的寄居蟹出现，搬进那个空壳，<u>真正的好戏就开始了</u>：排在最前面的立刻搬进它留下的旧壳，第二只{zhī}再搬进第一只{zhī}的，这样一个接一个，很快大家都住上了大一点儿的房子。
    一个空壳，就能满足一整队的需要。反过来说，游客从海边带走一个漂亮的壳，受影响的可能也不止一只{zhī}寄居蟹。
  translation: |-
    The hermit crab is a common little seaside animal. Its belly is soft, so it must live in an empty shell left by another animal. Its body grows but the shell does not, so every so often it has to move.
    Finding the right house is not easy: one too small won't admit it, and one too large can't be carried. Researchers have found that some hermit crabs, on finding a shell that is too large, do not leave but wait beside it, sometimes for hours. Others arrive, try it, find it unsuitable and stay too. More interesting still, they line up by size.
    When a large enough crab appears and moves into the empty shell, the real show begins. The first in line at once moves into the shell that it left, the second moves into the first one's, and so on, until everyone soon has a slightly larger house.
    One empty shell can meet the needs of a whole line. Conversely, when a tourist takes a pretty shell from the beach, more than one hermit crab may be affected.
  questions:
    - text: 寄居蟹为什么要不断搬家？
      translation: Why do hermit crabs keep moving house?
      answer: 原来的壳住不下了
      distractors: [旧壳会慢慢变软, "旧壳重得{de}背{bēi}不动", 壳常被同伴抢走]
      explanation: 身体会长大，壳却不会. It is the crab's belly that is soft, not the shell (旧壳会慢慢变软).
    - text: 遇到太大的空壳时，有的寄居蟹会：
      translation: "On finding a shell that is too large, some hermit crabs:"
      answer: 留在附近等机会
      distractors: [先勉强搬进去住, 去把同伴叫过来, 把它藏到别的地方]
      explanation: They 在旁边等着. Others arrive by themselves, so 去把同伴叫过来 is unsupported.
    - text: 画线部分的“好戏”指的是：
      translation: "The \"show\" in the underlined part is:"
      answer: 大家按顺序换壳
      distractors: [大家按大小排好队, "几只{zhī}同时抢一个壳", 最大的赶走其他的]
      explanation: They move 一个接一个. Lining up (大家按大小排好队) happens before the show begins.
    - text: 最后一段想提醒人们：
      translation: "The last paragraph reminds people that:"
      answer: 别随便拿走海边的空壳
      distractors: [不要打扰排队的寄居蟹, 应该多往海边放些空壳, 越漂亮的壳越适合居住]
      explanation: Taking one shell may affect 不止一只寄居蟹. The text warns against removing shells; it does not ask for more (应该多往海边放些空壳).

- id: noodle-shop-succession
  type: R3
  text: |-
    父亲的面馆开了三十年，菜单上始终只有三种面。去年他的腰出了毛病，我便辞职回来接手。我在大公司做过{guo}五年销售，自以为很懂经营，一回来就重新装修，把面{2}增加到十八种，还开通了外卖。父亲看在眼里，什么也没说。
    头两个月，生意的确热闹了一阵。可是渐渐地{de}，问题来了：种类太多，材料常常用不完；厨房忙不过来，汤也没时间慢慢煮了。那些吃了十几年的老顾客，一个接一个地{de}不见了。
    有一天，我在街上碰见常来的陈大爷，问他怎么好久没来。他犹豫了一下说：“店是漂亮了，可那碗面，<u>我不认识了</u>。”
    那天晚上，我第一次认真地向父亲请教。他说：“你以为我这三十年没想过{guo}多卖几种吗？可一个人一天就那么多时间。”
    后来，我把菜单改回了三种面，每天早上四点起来跟父亲学煮汤。不过，手机点餐和干净明亮的环境都保留了下来，连父亲也承认这些确实不错。上周，陈大爷又坐回了他靠窗的老位置。
  translation: |-
    My father ran his noodle shop for thirty years with only three kinds of noodles. Last year his back gave out, so I quit my job to take over. After five years in sales at a big company I thought I knew business. I redecorated, expanded to eighteen kinds and added delivery. He watched and said nothing.
    For two months it was busy. Then problems came: with so many kinds, ingredients went unused, and the overstretched kitchen had no time to simmer the broth. Regulars of over a decade vanished one by one.
    One day I met old Mr. Chen in the street and asked why he had stayed away. He hesitated: "The shop's prettier, but that bowl of noodles, I don't recognize it."
    That night I asked my father's advice in earnest for the first time. "Do you think I never thought of selling more kinds?" he said. "But there are only so many hours in a day."
    I went back to three kinds and now rise at four to learn the broth from him. Phone ordering and the clean, bright room have stayed, and even he admits they are good. Last week Mr. Chen was back in his old seat by the window.
  questions:
    - text: 作者为什么回来接手面馆？
      translation: Why did the writer take over the shop?
      answer: 父亲的身体不好
      distractors: [被原来的公司辞退了, 老顾客越来越少, 父亲请他来开通外卖]
      explanation: 他的腰出了毛病. The writer resigned (辞职) and was not dismissed.
    - text: 陈大爷说“我不认识了”，意思是：
      translation: What did Mr. Chen mean by 我不认识了?
      answer: 面{2}的味道变了
      distractors: [他找不到面馆了, "面{2}的种类多得{de}认不全", 他不习惯店里的装修]
      explanation: He is speaking of 那碗面, whose broth was no longer simmered. He knows the shop and calls it 漂亮.
    - text: 父亲只卖三种面，是因为他认为：
      translation: Why did the father sell only three kinds?
      answer: 精力有限，做得{de}少才能做得{de}好
      distractors: [顾客不喜欢尝试新的口味, 种类多了，材料的价格会上涨, 老顾客只认这三种面]
      explanation: 一个人一天就那么多时间 is about limited time. He had thought of selling more.
    - text: 根据最后一段，作者：
      translation: What did the writer do in the end?
      answer: 留下了一部分改变
      distractors: [不再向父亲请教, 取消了手机点餐, 恢复了原来的装修]
      explanation: The menu went back, but phone ordering and the room 都保留了下来.

- id: solar-terms
  type: R3
  text: |-
    在没有天气预报的古代，农民怎么知道什么时候该播种{bōzhǒng}、什么时候该收获呢？他们依靠的是“二十四节气”。
    古人在地{dì}上立一根竿子，每天中午测量它的影子。他们发现，影子的长度是有规律地变化的：夏天有一天最短，冬天有一天最长{cháng}。确定了这两天以后，再逐步细分，一年就被分成了二十四段，每段十五天左右。很多人以为节气是根据月亮定的，其实它反映的是太阳位置的变化，所以在今天通用的日历上，每个节气的日期几乎是固定的，前后只{zhǐ}差一两天。
    节气的名称大多来自对自然的观察，比如“雨水”“小雪”，一看就知道天气会怎么变。不过，这套知识最早形成于黄河一带，而中国南北的气候差别很大。北方已经到了“大雪”，广州的街头可能还开满鲜花。因此，各地的农民都会根据本地的情况加以调整。
    如今，大多数人已经不再种{zhòng}地{dì}，节气却没有离开我们的生活。到了什么节气吃什么东西，仍然是许多家庭的习惯。它提醒着忙碌的现代人：抬头看看，季节又变了。
  translation: |-
    With no weather forecasts, how did ancient farmers know when to sow and harvest? They relied on the twenty-four solar terms.
    They stood a pole in the ground and measured its shadow each noon, finding that it changed regularly: shortest on one summer day, longest on one winter day. From those two days they gradually divided the year into twenty-four periods of about fifteen days. Many think the terms follow the moon, but they reflect the sun's position, so on today's calendar each falls on almost the same date, give or take a day or two.
    Most names come from observing nature, such as Rain Water and Light Snow. But the system arose around the Yellow River, and China's climate varies greatly. When the north reaches Heavy Snow, Guangzhou's streets may still be in flower. So farmers everywhere adjust it to local conditions.
    Most people no longer farm, yet the terms remain with us. Many families still eat particular foods at each. They remind busy modern people to look up: the season has changed again.
  questions:
    - text: 古人最初是怎样确定节气的？
      translation: How were the terms first determined?
      answer: 观察影子的长短
      distractors: [记录月亮的形状, 记录雨雪的多少, 观察黄河水的变化]
      explanation: They 测量它的影子 every noon. The moon is the common misconception.
    - text: 作者提到广州，是为了说明：
      translation: Why does the writer mention Guangzhou?
      answer: 节气并不完全符合各地的情况
      distractors: [南方的节气比北方少几个, 节气最早出现在南方, 节气的日期在南方不固定]
      explanation: Flowers bloom there during 大雪. The system began near 黄河, not in the south.
    - text: 根据上文，节气在今天：
      translation: What does the text say about the terms today?
      answer: 仍影响着人们的饮食
      distractors: [已经被天气预报代替, 日期每年变化很大, 名称已经改了不少]
      explanation: 到了什么节气吃什么东西 is still a habit. The dates are 几乎是固定的.

- id: curb-ramps
  type: R3
  text: |-
    如果留心观察，你会发现人行道在路口处{chù}往往有一段小小的斜坡。几十年前，很多城市并没有这种设计。对一般人来说，十几厘米高的台阶抬抬脚就过去了；可对坐轮椅的人来说，它<u>简直就是一堵墙</u>。
    经过这些人的长期争取，一些城市开始修建斜坡。当时有不少反对的声音，认为花那么多钱只为{wèi}少数人服务，很不值得。然而斜坡修好以后，人们看到了意外的情景：推着婴儿车的父母、拉着行李箱的游客、送货的工人，都自然而然地{de}选择从那里通过。就连两手空空的行人，也有许多会特意多走几步，绕到斜坡上|去。
    类似的例子还有不少。视频下方的文字，本来是为{wèi}听不见的人准备的，现在却方便了在地铁里看视频的乘客和学外语的学生；能把文章读出来的软件，原本是给看不见的人用的，如今成了许多司机的好伙伴。
    其实，每个人都会有受伤、生病或者变老的时候。当我们为{wèi}最不方便的人多考虑一点儿时，最后得到好处的，往往是所有的人。
  translation: |-
    Look closely and you will see that sidewalks often have a small ramp at the corner. Decades ago many cities had none. For most people a curb of ten-odd centimeters is one step, but for a wheelchair user it is practically a wall.
    After long campaigning by such people, some cities began building ramps. Many objected that so much money for so few was not worth it. But once the ramps were built, something unexpected happened: parents with strollers, tourists with suitcases and delivery workers all naturally used them. Even many empty-handed pedestrians went out of their way to do so.
    There are many similar cases. Captions, meant for people who cannot hear, now help subway riders and language students. Software that reads aloud, meant for people who cannot see, is now many drivers' companion.
    Everyone gets hurt, falls ill or grows old. When we think a little more of those who have it hardest, it is often everyone who benefits.
  questions:
    - text: 画线部分是想说明，台阶对坐轮椅的人来说：
      translation: What does the underlined phrase say about curbs for wheelchair users?
      answer: 很难通过
      distractors: [比墙还要高, 能保证安全, 是一种明显的标志]
      explanation: A wall cannot be crossed, in contrast with 抬抬脚就过去了. The image is of an obstacle, not of protection.
    - text: 当时为什么有人反对修斜坡？
      translation: Why did some oppose the ramps?
      answer: 觉得用得上的人太少
      distractors: ["担心行人会摔倒{dǎo}", 认为会影响城市的美观, 觉得斜坡会让人绕路]
      explanation: They thought that it 只为少数人服务. Safety and looks are not mentioned.
    - text: 第三段的两个例子有什么共同点？
      translation: What do the two examples in paragraph 3 share?
      answer: 实际使用的人群比原来想的广
      distractors: ["都是专门为{wèi}司机设计的", 都是先在地铁里使用的, 都已经不适合原来的用户]
      explanation: Both were made for one group and now serve many. Drivers are later users, not the intended ones.
    - text: 上文主要想告诉我们：
      translation: What is the main message?
      answer: 照顾少数人常常对大家都有利
      distractors: [城市建设应该首先考虑节省资金, 公共设计应该先满足多数人, 年纪大了才会理解别人的难处]
      explanation: It ends 最后得到好处的，往往是所有的人. Saving money was the objectors' view.
