- id: parcel-wrong-address
  type: L1
  audio:
    - 男：你好，我的包裹显示已经送到了，可我根本没收到。
    - 女：我查一下。您填的地址是幸福路八号，对吗？
    - 男：哎呀，那是我以前住的地方，忘记改了。
    - 女：别急，我让快递员取回来重新配送。
  translation: |-
    Man: Hello, my parcel shows as delivered, but I never got it.
    Woman: Let me check. The address you entered is 8 Xingfu Road, correct?
    Man: Oh no, that's where I used to live. I forgot to change it.
    Woman: Don't worry. I'll have the courier collect it and deliver it again.
  questions:
    - text: 男的为什么没收到包裹？
      translation: Why didn't the man receive the parcel?
      answer: 没有更新地址
      distractors: [快递员看错了门牌, 商家还没发货, 电话一直占线]
      explanation: 以前住的地方，忘记改了 shows that the address was old. The courier went where he was told, so the mistake was not his.

- id: retired-calligraphy
  type: L1
  audio:
    - 女：你父亲退休以后还适应吗？
    - 男：开始整天闲得{de}难受，后来报了个书法班，现在比上班还忙。
    - 女：写得怎么样了？
    - 男：进步挺快，上周还有一幅字在社区展出了，他高兴得{de}见谁跟谁说。
  translation: |-
    Woman: Has your father adjusted to retirement?
    Man: At first he was miserably idle. Then he joined a calligraphy class, and now he's busier than when he worked.
    Woman: How's his writing?
    Man: Improving fast. One of his pieces was exhibited in the community last week, and he's so pleased he tells everyone.
  questions:
    - text: 男的的父亲现在怎么样？
      translation: How is the man's father now?
      answer: 生活很丰富
      distractors: [整天没事可做, 又回去上班了, 在社区教书法]
      explanation: 现在比上班还忙 shows a full life. 整天没事可做 was true only at the start.

- id: two-job-offers
  type: L1
  audio:
    - 男：两家公司都录用你了，你选哪家？
    - 女：大的那家待遇好，可每天只做同样的事；小的那家工资低些，却能独立负责项目。
    - 男：听你这语气，已经决定了吧？
    - 女：对，刚毕业，还是学本领要紧。
  translation: |-
    Man: Both companies have accepted you. Which will you choose?
    Woman: The big one pays well, but I'd do the same thing every day. The small one pays less, but I'd run projects on my own.
    Man: From your tone, you've decided?
    Woman: Yes. I've just graduated, so learning skills matters most.
  questions:
    - text: 女的找工作最看重什么？
      translation: What does the woman value most in a job?
      answer: 能否得到锻炼
      distractors: [工资待遇的高低, 公司规模的大小, 工作是否轻松]
      explanation: She concludes 学本领要紧. She is giving up the better pay, so 工资待遇的高低 is wrong.

- id: overwatered-plant
  type: L1
  audio:
    - 女：我这盆花的叶子怎么全黄了？我可是天天都浇水的。
    - 男：问题就出在这儿。它原来长{zhǎng}在沙漠里，半个月浇一次就够了。
    - 女：那还有救吗？
    - 男：先换点儿干{gān}土，放到阳台上试试吧。
  translation: |-
    Woman: Why have all this plant's leaves turned yellow? I water it every day.
    Man: That's exactly the problem. It's a desert plant. Once every two weeks is enough.
    Woman: Can it be saved?
    Man: Give it some dry soil and try putting it on the balcony.
  questions:
    - text: 那盆花的叶子为什么黄了？
      translation: Why did the leaves turn yellow?
      answer: 水分过{guò}多
      distractors: [晒得太厉害, "盆里的土太干{gān}", "长{zhǎng}了虫子"]
      explanation: 问题就出在这儿 points to the daily watering. Dry soil is the cure, not the cause.

- id: novel-adaptation
  type: L1
  audio:
    - 男：这部电影网上评价挺高的，你觉得呢？
    - 女：画面的确很美，演员也不错。
    - 男：那你怎么好像有点儿失望？
    - 女：我读过{guo}小说，最喜欢的那个角色居然被导演给删了，结果后面的故事都讲不通。
  translation: |-
    Man: This film is rated highly online. What did you think?
    Woman: It certainly looks beautiful, and the cast is good.
    Man: Then why do you seem disappointed?
    Woman: I've read the novel. The director actually cut my favorite character, so the rest of the story makes no sense.
  questions:
    - text: 女的为什么对电影感到失望？
      translation: Why is the woman disappointed with the film?
      answer: 少了一个重要人物
      distractors: ["演员演得{de}不自然", 画面不够漂亮, 和小说完全一样]
      explanation: A 角色 was 删了. She praises the actors and the images, so those are not the reason.

- id: gym-membership
  type: L1
  audio:
    - 女：先生，现在办年卡可以再赠送三个月，特别合适。
    - 男：我去年就办过{guo}一张，总共才来了五回。
    - 女：那您可以考虑次卡，来一次算一次，不会过期。
    - 男：这个适合我，先买十次的吧。
  translation: |-
    Woman: Sir, an annual pass now comes with three extra months. It's a great deal.
    Man: I got one last year and came five times in all.
    Woman: Then consider a per-visit pass. You pay for each visit and it never expires.
    Man: That suits me. I'll take ten visits.
  questions:
    - text: 男的为什么不办年卡？
      translation: Why doesn't the man buy an annual pass?
      answer: 他来的次数很少
      distractors: [去年的卡还没到期, 优惠活动结束了, 他快要搬家了]
      explanation: 总共才来了五回 is his reason. He mentions last year's pass but does not say that it is still valid.

- id: leaking-ceiling
  type: L1
  audio:
    - 男：是物业吗？我家卫生间的屋顶又漏水了。
    - 女：上周不是刚派人修过{guo}吗？
    - 男：才好了三天。我怀疑是楼上的问题，可他们家一直没人。
    - 女：我们有那家主人的电话，这就跟他联系。
  translation: |-
    Man: Is this the management office? My bathroom ceiling is leaking again.
    Woman: Didn't we send someone to fix it just last week?
    Man: It lasted three days. I suspect the apartment upstairs, but nobody's ever home.
    Woman: We have the owner's number. I'll contact him right away.
  questions:
    - text: 女的接下来要做什么？
      translation: What will the woman do next?
      answer: 给楼上的住户打电话
      distractors: [亲自上门检查, 退还上周的维修费, 换一位维修师傅]
      explanation: She has 那家主人的电话 and will 跟他联系. A repairer came last week, but she does not offer another.

- id: child-piano
  type: L1
  audio:
    - 女：儿子说不想学钢琴了，都坚持三年了，你劝劝他。
    - 男：当初是咱们替他选的，他从来就没喜欢过{guo}。
    - 女：现在放弃，那些钱不是白花了吗？
    - 男：再学下去，他恐怕连音乐都要讨厌了。
  translation: |-
    Woman: Our son says he wants to quit piano after three years. Talk to him.
    Man: We chose it for him. He's never liked it.
    Woman: If he quits now, won't all that money be wasted?
    Man: If he goes on, I'm afraid he'll end up hating music altogether.
  questions:
    - text: 男的是什么态度？
      translation: What is the man's attitude?
      answer: 同意孩子不再学
      distractors: [要求孩子坚持下去, 觉得学费太贵了, 想给孩子换老师]
      explanation: 再学下去 would make the boy hate music, so he supports stopping. It is the woman who worries about the money.

- id: robot-vacuum
  type: L1
  audio:
    - 男：你新买的扫地{sǎodì}机器人好用吗？
    - 女：扫得挺干净，没电了还会自己去充电。
    - 男：那我也买一台，以后就不用做家务了。
    - 女：想得{de}美！每次用以前，你得{děi}先把地{dì}上的东西都收起来，不然它哪儿也去不了。
  translation: |-
    Man: Is your new robot vacuum any good?
    Woman: It cleans well and even goes to recharge itself.
    Man: Then I'll get one and never do housework again.
    Woman: You wish! You have to pick everything up off the floor first, or it can't go anywhere.
  questions:
    - text: 关于扫地{sǎodì}机器人，女的是什么意思？
      translation: What does the woman mean about the robot vacuum?
      answer: 不能完全代替人
      distractors: ["经常扫得{de}不干净", 充电非常麻烦, 会自动收拾东西]
      explanation: 你得先把地{dì}上的东西都收起来 shows that a person still has work to do. The robot does not tidy things away itself.

- id: sunrise-hike
  type: L1
  audio:
    - 女：你们上周末去爬山，看到日出了吗？
    - 男：半夜三点就出发了，谁知道到了山上全是雾。
    - 女：那太遗憾了。
    - 男：也不算白去，后来脚下出现了一大|片云海，当地人说一年也见不到几回呢。
  translation: |-
    Woman: Did you see the sunrise on your climb last weekend?
    Man: We set off at three in the morning, only to find the top covered in fog.
    Woman: What a pity.
    Man: It wasn't wasted. Later a sea of clouds appeared below us. The locals say that happens only a few times a year.
  questions:
    - text: 男的觉得这次爬山怎么样？
      translation: How does the man feel about the climb?
      answer: 有意外的收获
      distractors: [完全是浪费时间, 出发得太晚了, "日出美得{de}不得了"]
      explanation: 不算白去 and the rare 云海 show an unexpected reward. Fog hid the sunrise, so he cannot praise it.

- id: rental-contract
  type: L1
  audio:
    - 女：房子我挺满意的，不过合同里这一条我没看明白，押金为什么是两个月的房租？
    - 男：因为屋里的家电都是全新的。只要没有损坏，您搬走时我们会全部退还。
    - 女：我的工作可能会有变动。万一住不|满一年，押金还退吗？
    - 男：提前一个月通知我们就可以退，临时说走就走，那就只能退一半了。
    - 女：明白了。还有，卧室的窗户关不紧，能在我搬进来以前修好吗？
    - 男：没问题，我把这一点也写进合同里，您再签字。
  translation: |-
    Woman: I like the apartment, but I don't understand this clause. Why is the deposit two months' rent?
    Man: Because the appliances are all brand new. If nothing's damaged, you get it all back when you leave.
    Woman: My job may change. If I stay less than a year, do I still get it back?
    Man: Yes, with a month's notice. If you leave suddenly, only half.
    Woman: I see. Also, the bedroom window doesn't shut properly. Can it be fixed before I move in?
    Man: Of course. I'll put that in the contract before you sign.
  questions:
    - text: 如果提前搬走，怎样才能拿回全部押金？
      translation: How can she get the whole deposit back if she leaves early?
      answer: 事先告诉对方
      distractors: [找到新的租客, 多交一个月房租, 留下自己的家电]
      explanation: The condition is 提前一个月通知. The month is a notice period, not extra rent.
    - text: 女的提出了什么要求？
      translation: What does the woman request?
      answer: 维修窗户
      distractors: [降低押金, 更换家电, 延长合同]
      explanation: She wants the window that 关不紧 repaired. She asks why the deposit is high but not to lower it.

- id: exchange-student-classes
  type: L1
  audio:
    - 男：安娜，来中国交换半年了，最不习惯的是什么？
    - 女：刚来时是上课。在我们那儿，学生随时可以打断老师提问。我第一次这么做，全班都回头看我，我还以为自己说错了什么。
    - 男：我们一般习惯先听完，下课再去请教。
    - 女：后来我也试了试，发现有些问题听到后面自己就明白了，这样也有道理。
    - 男：那你现在上课不提问了？
    - 女：还是会问，只是先记在本子上，等老师讲完一部分再举手。有意思的是，现在跟着我举手的中国同学也多起来了。
  translation: |-
    Man: Anna, you've been on exchange in China for six months. What was hardest to get used to?
    Woman: Classes, at first. At home students can interrupt with questions at any time. The first time I did, the whole class turned to look, and I thought I'd said something wrong.
    Man: We usually listen to the end and ask after class.
    Woman: I tried that, and found some questions answer themselves as you keep listening. It makes sense too.
    Man: So you don't ask in class now?
    Woman: I do, but I note the question and raise my hand when the teacher finishes a section. Funnily enough, more Chinese classmates now raise theirs too.
  questions:
    - text: 同学们当时为什么回头看女的？
      translation: Why did the class turn to look at the woman?
      answer: 她在老师讲课时突然提问
      distractors: [她的发音不太标准, 她答错了一道很简单的题, 她上课迟到了]
      explanation: 这么做 refers to 打断老师提问. She only thought that she had said something wrong.
    - text: 女的现在有了问题会怎么做？
      translation: What does she do with a question now?
      answer: 写下来稍后再问
      distractors: [下课后去问同学, 马上请老师解释, 回宿舍自己查资料]
      explanation: She says 先记在本子上 and asks after a section. Asking at once was her old habit.

- id: tea-shop-second-branch
  type: L1
  audio:
    - 女：咱们的茶馆开业两年，生意越来越好，我想在市中心再开一家。
    - 男：市中心的租金是这儿的三倍，你算过{guo}吗？
    - 女：算过{guo}，那边人多，只要经营正常，一年就能收回成本。
    - 男：钱我倒{dào}不太担心，我担心的是人。现在店里真正懂茶的只有咱们俩，再开一家，谁去管？服务一旦跟不上，连老顾客都留不住。
    - 女：这倒{dào}也是。小刘学得挺快的，要不先好好培养她半年？
    - 男：我赞成。等她能独立管理这家店了，咱们再去找地方也不晚。
  translation: |-
    Woman: Our teahouse has been open two years and business keeps growing. I'd like to open another downtown.
    Man: Rent there is three times ours. Have you done the math?
    Woman: Yes. It's busy there, so if things go normally we'd recover the cost in a year.
    Man: I'm not so worried about money as about people. Only the two of us really know tea. Who'd run the new one? Once service slips, we'll lose even the regulars.
    Woman: True. Xiao Liu learns fast. Shall we train her properly for six months first?
    Man: Agreed. We can look for premises once she can run this shop on her own.
  questions:
    - text: 男的最担心什么？
      translation: What worries the man most?
      answer: 缺少合适的人才
      distractors: [成本很难收|回来, 市中心顾客太少, 茶叶的质量会下降]
      explanation: He says 我担心的是人. He raises the rent but adds 钱我倒不太担心.
    - text: 他们最后决定怎么做？
      translation: What do they decide?
      answer: 暂时不开新店
      distractors: [马上去市中心租房, 把茶馆卖给小刘, 招聘一位新经理]
      explanation: They will 先好好培养 Xiao Liu and look for a site later. She is to manage the shop, not buy it.

- id: documentary-director
  type: L1
  audio:
    - 男：陈导演，您这部关于大熊猫的纪录片拍了多长{cháng}时间？
    - 女：整整四年。野外的大熊猫很难碰见，有时我们在山里守一个月，连一分钟有用的画面都拍不到。
    - 男：我记得片子里有一段，一只{zhī}熊猫宝宝从树上摔了下来，你们为什么没去帮它？
    - 女：当时我心里也特别难受。但我们有个原则，就是只{zhǐ}记录，不打扰。它必须自己学会爬树，将来才能生存。还好，它休息了一会儿，又爬了上去。
    - 男：您最希望观众从中得到什么？
    - 女：大家都知道大熊猫可爱，可我更希望人们注意到它身后的那片森林。保护好森林，住在里面的几百种动物就都有了家。
  translation: |-
    Man: Director Chen, how long did your panda documentary take?
    Woman: Four whole years. Wild pandas are hard to find. Sometimes we waited a month in the mountains without a minute of usable footage.
    Man: I remember a scene where a cub falls from a tree. Why didn't you help it?
    Woman: It hurt to watch. But our principle is to record and never interfere. It has to learn to climb by itself to survive. Luckily, after a rest it climbed back up.
    Man: What do you most hope viewers take away?
    Woman: Everyone knows pandas are cute, but I'd rather people noticed the forest behind them. Protect the forest, and the hundreds of species in it all have a home.
  questions:
    - text: 这部纪录片为什么拍了那么久？
      translation: Why did the documentary take so long?
      answer: 拍摄对象不容易找到
      distractors: [摄影师从树上摔了下来, 山里的天气太差, 拍摄资金不足]
      explanation: She says 野外的大熊猫很难碰见. It was a cub, not a camera operator, that fell.
    - text: 女的拍摄时坚持什么原则？
      translation: What principle does she follow when filming?
      answer: 不影响动物的生活
      distractors: [及时救治受伤的动物, 尽量靠近动物, "只{zhǐ}拍最可爱的画面"]
      explanation: The principle is 只记录，不打扰. That is why they did not help the fallen cub.
    - text: 女的最希望观众关注什么？
      translation: What does she most want viewers to care about?
      answer: 动物的生存环境
      distractors: [拍摄工作的艰苦, 大熊猫的成长过程, 自己的下一部作品]
      explanation: She wants them to notice 它身后的那片森林, more than the pandas themselves.

- id: painter-hardest-subject
  type: L2
  audio:
    - 古时候，有位画家为{wèi}国王画画儿。国王问他：“什么东西最难画？”他说：“狗和马最难。”国王又问：“那什么最容易呢？”他回答：“神话里的怪物最容易。”国王觉得很奇怪，狗和马天天都能见到，怎么反而难画呢？画家解释说：“正因为人人都熟悉，哪怕只{zhǐ}有一点儿不像，也会被人看出来。至于怪物，谁也没见过{guo}，我想怎么画就怎么画，没有人能说我画错了。”
  translation: "Long ago a painter was working for a king. \"What is hardest to paint?\" the king asked. \"Dogs and horses.\" \"And the easiest?\" \"Monsters from myths.\" The king was puzzled: dogs and horses are seen every day, so how could they be harder? The painter explained, \"Precisely because everyone knows them, the slightest flaw is noticed. As for monsters, nobody has seen one. I can paint them however I like, and no one can say I got them wrong.\""
  questions:
    - text: 画家为什么说狗和马难画？
      translation: Why does the painter say dogs and horses are hard?
      answer: 画得{de}不像容易被发现
      distractors: [它们总是跑来跑去, 平时很少有机会见到, 国王的要求太严格]
      explanation: 只有一点儿不像，也会被人看出来. They are seen every day, so 平时很少有机会见到 is wrong.
    - text: 画家认为画怪物有什么特点？
      translation: What does he say about painting monsters?
      answer: 可以自由发挥
      distractors: [需要参考古书, 必须注意细节, 最受大家欢迎]
      explanation: 想怎么画就怎么画 means complete freedom. Detail matters for dogs and horses, not monsters.

- id: supermarket-layout
  type: L2
  audio:
    - 你有没有发现，超市里的牛奶和鸡蛋往往放在最里面？这可|不是随意安排的。这些东西几乎家家都需要，顾客为了买到它们，不得不穿过整个超市，一路上就可能顺便拿起不少别的商品。货架的高度也有讲究：和眼睛差不多高的位置，放的通常是利润最高的产品，而便宜的大多在最下面一层。所以，要想少花钱，最好出门|前把要买的东西写下来，挑选时别忘了弯下腰看一看。
  translation: "Have you noticed that milk and eggs are often at the very back of a supermarket? That is no accident. Nearly every household needs them, so shoppers must cross the whole store and may pick up plenty of other things on the way. Shelf height is deliberate too: the most profitable products are usually at eye level, while cheap ones are mostly on the bottom shelf. To spend less, write a list before you leave home, and remember to bend down and look."
  questions:
    - text: 超市为什么把牛奶放在最里面？
      translation: Why is milk placed at the back?
      answer: 让顾客经过更多商品
      distractors: [那里温度低，便于保存, 买牛奶的人比较少, 方便员工补充货物]
      explanation: Shoppers 不得不穿过整个超市. 家家都需要 contradicts 买牛奶的人比较少.
    - text: 说话人为什么建议大家弯下腰看看？
      translation: Why does the speaker suggest bending down?
      answer: 低处{chù}的商品价格低
      distractors: [下面的东西更新鲜, 可以看清楚保质期, 名牌产品都在下面]
      explanation: 便宜的大多在最下面一层. The advice is about spending less, not freshness.

- id: marathon-pacers
  type: L2
  audio:
    - 在长跑比赛中，你常常能看到一些身上系{jì}着气球的选手，气球上写着“四小时”“五小时”等{2}数字。他们被大家叫作“兔子”。“兔子”参赛不是为了争第一，而是要用稳定的速度，在规定的时间到达终点。很多缺乏经验的人一开始过于兴奋，跑得太快，后半段就没了体力。只要跟着合适的“兔子”，就能避免这个问题。想当“兔子”可不容易，自己的最好成绩必须比气球上的时间快得{de}多，因为只有跑得{de}轻松，一路上才有精力提醒别人喝水，给别人加油。
  translation: "In long-distance races you often see runners with balloons tied to them, marked \"four hours\" or \"five hours.\" They are known as \"rabbits.\" They race not to win but to reach the finish at a set time, at a steady pace. Many inexperienced runners get overexcited, start too fast and have nothing left for the second half. Following the right rabbit prevents this. Becoming one is not easy: your personal best must be far faster than the time on the balloon, because only someone running comfortably has the energy to remind others to drink and cheer them on."
  questions:
    - text: 气球上的数字表示什么？
      translation: What does the number on the balloon show?
      answer: 跑完比赛要用的时间
      distractors: [选手个人的最好成绩, "已经跑过{guo}的距离", 比赛开始的时间]
      explanation: They reach the finish 在规定的时间. Their personal best must be 快得多 than that number.
    - text: 缺乏经验的人容易出现什么问题？
      translation: What problem do inexperienced runners have?
      answer: 体力分配不合理
      distractors: [不小心跑错路线, 在路上喝水太多, "出发时紧张得{de}跑不动"]
      explanation: They 跑得太快 at first and fade. They start overexcited, not frozen with nerves.
    - text: 当“兔子”需要什么条件？
      translation: What does it take to be a rabbit?
      answer: 有较强的实力
      distractors: ["曾经获得过{guo}冠军", "学过{guo}医学知识", 年龄不能太大]
      explanation: Their best must be 比气球上的时间快得多. Winning is neither the aim nor a requirement.

- id: grandmother-recipes
  type: L2
  audio:
    - 姥姥做的菜是全家最爱吃的，可她从来说不清怎么做。问她放多少盐，她总说“一点儿”；问她煮多久，她就说“差不多就行{xíng}”。去年她八十岁了，我决定把这些菜记录下来。每个周末，她在厨房做饭，我就站在旁边，她刚抓起一把盐，我就赶紧接|过来称一称。就这样忙了大半年，我整理出四十道菜，配上照片，印成了一本小书。除夕那天，我送给家里每人一本。姥姥不认识几个字，却把那本书翻了一遍又一遍，还把它放在了自己的床头。
  translation: Grandma's cooking is the family's favorite, but she could never explain it. Ask how much salt and she says "a little"; ask how long to boil and she says "till it's about right." Last year she turned eighty, and I decided to record her dishes. Every weekend I stood beside her in the kitchen, and whenever she grabbed some salt I took it and weighed it. After more than six months I had forty recipes, which I printed with photos as a little book. On New Year's Eve I gave everyone in the family a copy. Grandma can barely read, but she leafed through it again and again and keeps it by her bed.
  questions:
    - text: 姥姥做菜有什么特点？
      translation: What is typical of Grandma's cooking?
      answer: 全凭经验
      distractors: [几乎不放盐, 严格按照书上写的做, 不愿意让别人看]
      explanation: 一点儿 and 差不多就行 show that she cooks by feel. She can barely read, so she follows no book.
    - text: 说话人周末在厨房主要做什么？
      translation: What did the speaker mainly do in the kitchen?
      answer: 记下每道菜的准确做法
      distractors: [帮姥姥洗菜切菜, 教姥姥认识汉字, 给全家人准备年夜饭]
      explanation: The speaker wanted to 把这些菜记录下来 and weighed the salt. New Year's Eve is when the books were given out.
    - text: 姥姥对那本书是什么态度？
      translation: How does Grandma feel about the book?
      answer: 十分珍惜
      distractors: [不太感兴趣, 觉得错误太多, 感到不好意思]
      explanation: She 翻了一遍又一遍 and keeps it by her bed. Barely reading does not make her uninterested.

- id: sponge-city
  type: L2
  audio:
    - 过去，一下暴雨，有些城市的马路就变成了河；可雨一停，浇花、洗车又得{děi}用自来水。这是因为城市的地面太硬，雨水进不到地下，只能白白流走。现在，不少地方开始换一种方式建设城市。人行道用上了带有许多小洞的材料，水一落上去就不见了。路边的草地也不再比路面高，而是故意修得{de}低一些，好让水|流进去。这些雨水被收集到地下的水池里，经过简单处理，等到天气干{gān}的时候，再用来浇树、洗马路。
  translation: In the past, a rainstorm turned some cities' streets into rivers, yet once it stopped, tap water was needed to water flowers and wash cars. City surfaces are so hard that rain cannot soak in and simply runs off. Now many places are building differently. Sidewalks use material full of tiny holes, so water vanishes as it lands. Roadside lawns are no longer higher than the road but deliberately lower, so that water flows in. The rain is collected in underground tanks, given simple treatment, and used in dry weather to water trees and wash streets.
  questions:
    - text: 过去，马路为什么一下暴雨就变成河？
      translation: Why did streets use to flood?
      answer: 地面不能吸水
      distractors: [城市离河太近, 地下的水池太小, 路边的树太少]
      explanation: 地面太硬，雨水进不到地下. The underground tanks belong to the new design.
    - text: 现在路边的草地有什么变化？
      translation: How have roadside lawns changed?
      answer: 位置低于马路
      distractors: [面积比以前小了, 上面挖了很多小洞, 改用自来水浇了]
      explanation: They are 故意修得低一些. The tiny holes are in the sidewalk material.
    - text: 这段话主要谈的是什么？
      translation: What is the passage mainly about?
      answer: 城市如何利用雨水
      distractors: [暴雨形成的原因, 怎样保证饮用水安全, 雨天出行的注意事项]
      explanation: It explains how rain is collected and reused. The water is for trees and streets, not for drinking.

- id: new-staff-orientation
  type: L2
  audio:
    - 欢迎各位加入我们酒店。我先介绍一下接下来的安排。不管你应聘的是哪个部门，第一个月都要到前台、餐厅和客房各工作十天。有人可能会想，我是来做宣传的，为什么要学换床单？因为只有亲自做过{guo}，你才知道同事的难处，以后合作起来才不会互相抱怨。我们的总经理当年也是这么过来的。一个月后没有考试，但每人要交一份报告，写出你发现的三个问题。你们刚来，看到的东西往往是老员工早已习惯、注意不到的。好，现在请大家跟我去领工作服。
  translation: Welcome to our hotel. Let me explain what comes next. Whichever department you applied to, in your first month you will work ten days each at the front desk, in the restaurant and in housekeeping. You may wonder why someone hired for publicity should learn to change sheets. Only by doing it yourself will you understand your colleagues' difficulties and work together without complaining. Our general manager started the same way. There is no exam after the month, but each of you will submit a report on three problems you noticed. As newcomers, you often see what longtime staff no longer notice. Now please follow me to collect your uniforms.
  questions:
    - text: 这段话是对谁说的？
      translation: Who is being addressed?
      answer: 刚来的员工
      distractors: [来面试的学生, 入住酒店的客人, 各部门的经理]
      explanation: 欢迎各位加入 and 领工作服 show that they are already hired, so they are not there for an interview.
    - text: 酒店为什么安排大家去不同的部门？
      translation: Why are they sent to different departments?
      answer: 加深对彼此工作的理解
      distractors: [那几个部门正缺人, "为{wèi}一个月后的考试做准备", 让大家挑选部门]
      explanation: The aim is to 知道同事的难处. The speaker says 没有考试.
    - text: 报告里需要写什么？
      translation: What must the report contain?
      answer: 酒店存在的不足
      distractors: [个人未来的计划, 对总经理的印象, 下个月的宣传方案]
      explanation: It must list 你发现的三个问题. Publicity is only an example of a job.
