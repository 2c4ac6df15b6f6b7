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
      distractors: [快递员看错了门牌, 包裹还在配送途中, 包裹被别人取走了]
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
      distractors: [整天没事可做, "忙得{de}有些受不了", 在社区教书法]
      explanation: 现在比上班还忙 shows a full life. 整天没事可做 was true only at the start.

- id: business-card-misprint
  type: L1
  audio:
    - 男：新印的名片送来了，你看看有没有问题。
    - 女：姓名、电话都对。哎，地址怎么还是八楼？咱们下个月就搬到十二楼了。
    - 男：我是故意的，这批只{zhǐ}印了一盒，够用到搬家就行{xíng}。
    - 女：还是你想得{de}周到{zhōudào}。
  translation: |-
    Man: The new business cards have arrived. See if there's anything wrong.
    Woman: The name and phone number are right. Hey, why does the address still say the eighth floor? We move to the twelfth next month.
    Man: I did that on purpose. I only had one box printed, just enough to last until the move.
    Woman: You really do think of everything.
  questions:
    - text: 关于这批名片，可以知道什么？
      translation: What can we tell about these business cards?
      answer: 只{zhǐ}是暂时使用
      distractors: [电话号码印错了, 用的是新地址, 需要退回去修改]
      explanation: They need only 用到搬家. The old floor was printed 故意, so 需要退回去修改 is wrong.

- id: dumpling-filling-watery
  type: L1
  audio:
    - 女：我包的饺子怎么一煮就破？是不是皮太薄了？
    - 男：皮没问题。你切完白菜，是不是直接就跟肉放在一起了？
    - 女：对啊，我还特意多放了些。
    - 男：难怪。白菜得{děi}先把水挤掉，不然还没下锅，皮就湿了。
  translation: |-
    Woman: Why do my dumplings burst as soon as I boil them? Are the wrappers too thin?
    Man: The wrappers are fine. After chopping the cabbage, did you put it straight in with the meat?
    Woman: Yes, and I made a point of adding extra.
    Man: No wonder. You have to squeeze the water out of the cabbage first, or the wrappers get wet before they reach the pot.
  questions:
    - text: 男的认为饺子为什么会破？
      translation: Why does the man think the dumplings burst?
      answer: 菜里水分太多
      distractors: ["皮做得{de}太薄", "肉放得{de}太多", 煮的时间太久]
      explanation: He says that the cabbage needs 先把水挤掉. 皮没问题 rejects her guess, 皮做得太薄.

- id: lecture-recording-request
  type: L1
  audio:
    - 男：明天的讲座我去不了，你能帮我录下来吗？
    - 女：通知上说现场不许录音，不过结束后学校会把视频放到网上。
    - 男：那就好。可我还准备了一个问题想问那位专家。
    - 女：发给我吧，有机会我替你举手。
  translation: |-
    Man: I can't make tomorrow's lecture. Could you record it for me?
    Woman: The notice says recording isn't allowed, but the university will put the video online afterward.
    Man: Good. But I'd also prepared a question for the expert.
    Woman: Send it to me. If I get the chance, I'll raise my hand for you.
  questions:
    - text: 女的答应帮男的做什么？
      translation: What does the woman agree to do for the man?
      answer: 向专家提问
      distractors: [在现场录音, 把视频发给他, 替他准备问题]
      explanation: 替你举手 means asking his question. The university posts the video, so 把视频发给他 is not her offer.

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
      distractors: [去年的卡还没到期, 年卡不再赠送时间, 他的次卡还没用完]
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
      distractors: [亲自上门检查, 把楼上的电话告诉男的, 换一位维修师傅]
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
      distractors: [答应去劝劝孩子, 觉得学费太贵了, 想让孩子改学别的乐器]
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
      distractors: [有些角落扫不干净, 需要人帮它充电, 会自动收拾东西]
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
      distractors: [因为有雾白去了一趟, 出发得太晚了, "日出美得{de}不得了"]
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
      distractors: [把家电都换成新的, 多交一个月房租, 至少住满两个月]
      explanation: The condition is 提前一个月通知. The month is a notice period, not extra rent.
    - text: 女的提出了什么要求？
      translation: What does the woman request?
      answer: 维修窗户
      distractors: [降低押金, 更换卧室的家电, 提前一个月搬进来]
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
      distractors: [她下课后还追着老师问, 她答错了一道很简单的题, 她在课上第一个举手]
      explanation: 这么做 refers to 打断老师提问. She only thought that she had said something wrong.
    - text: 女的现在有了问题会怎么做？
      translation: What does she do with a question now?
      answer: 写下来稍后再问
      distractors: [等下课后再去请教, 马上请老师解释, 请中国同学替她问]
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
      distractors: [成本很难收|回来, 新店的顾客太少, 小刘不愿意留下]
      explanation: He says 我担心的是人. He raises the rent but adds 钱我倒不太担心.
    - text: 他们最后决定怎么做？
      translation: What do they decide?
      answer: 暂时不开新店
      distractors: [让小刘马上去管新店, 把茶馆卖给小刘, 半年内先租好地方]
      explanation: They will 先好好培养 Xiao Liu and look for a site later. She is to manage the shop, not buy it.

- id: documentary-director
  type: L1
  audio:
    - 男：陈导演，您这部关于大熊猫的纪录片拍了多长{cháng}时间？
    - 女：整整四年。野外的大熊猫很难碰见，有时我们在山里守一个月，连一分钟有用的画面都拍不到。
    - 男：我记得片子里有一段，一只{zhī}熊猫宝宝从树上摔了下来，你们为什么没去帮它？
    - 女：当时我心里也特别难受。但我们有个原则，就是只{zhǐ}记录，不打扰。它必须自己学|会爬树，将来才能生存。还好，它休息了一会儿，又爬了上去。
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
      distractors: [摄影师从树上摔了下来, 要等熊猫宝宝长大, 中间停下来救治熊猫]
      explanation: She says 野外的大熊猫很难碰见. It was a cub, not a camera operator, that fell.
    - text: 女的拍摄时坚持什么原则？
      translation: What principle does she follow when filming?
      answer: 不影响动物的生活
      distractors: [及时救治受伤的动物, 每次在山里守满一个月, "只{zhǐ}拍最可爱的画面"]
      explanation: The principle is 只记录，不打扰. That is why they did not help the fallen cub.
    - text: 女的最希望观众关注什么？
      translation: What does she most want viewers to care about?
      answer: 动物的生存环境
      distractors: [野外拍摄的艰苦, 大熊猫的成长过程, 熊猫宝宝的安全]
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

- id: ancient-ice-cellars
  type: L2
  audio:
    - 古代没有冰箱，夏天用的冰是从哪儿来的呢？答案是冬天存下来的。每年最冷的时候，人们把河里的冰切成大块，运进很深的地下室，盖上厚厚的草，再把门封好，直到第二年夏天才打开。即使这样，也有一大半会化成水，所以存的冰往往是实际需要的三倍。起初，只有地位很高的人|才用得{de}起冰。后来，做这种生意的商人越来越多，价格降了下来，普通人也能在街上买到冰凉的饮料了。
  translation: With no refrigerators, where did people in ancient times get ice in summer? They stored it in winter. In the coldest part of the year they cut river ice into large blocks, carried it into deep cellars, covered it with thick straw and sealed the door until the next summer. Even so, more than half would melt, so they often stored three times what they needed. At first only people of high rank could afford ice. Later, as more merchants entered the trade, the price fell, and ordinary people could buy ice-cold drinks in the street.
  questions:
    - text: 古人为什么要存比实际需要多得{de}多的冰？
      translation: Why did people store far more ice than they needed?
      answer: 保存期间损失很大
      distractors: [运输途中容易摔碎, 要留一部分卖给商人, 担心第二年冬天不冷]
      explanation: 有一大半会化成水 during storage. Ice is lost by melting, not by breaking on the way (运输途中容易摔碎).
    - text: 后来普通人为什么也能用上冰了？
      translation: Why could ordinary people later use ice too?
      answer: 卖冰的人增加了
      distractors: [家家都挖了地下室, 夏天也能制造冰了, 政府免费向他们提供]
      explanation: 商人越来越多 brought the price down. They bought ice rather than storing their own (家家都挖了地下室).

- id: marathon-pacers
  type: L2
  audio:
    - 在长跑比赛中，你常常能看到一些身上系{jì}着气球的选手，气球上写着“四小时”“五小时”等{2}数字。他们被大家叫作“兔子”。“兔子”参赛不是为了争第一，而是要用稳定的速度，在规定的时间到达终点。很多缺乏经验的人一开始过于兴奋，跑得太快，后半段就没了体力。只要跟着合适的“兔子”，就能避免这个问题。想当“兔子”可不容易，自己的最好成绩必须比气球上的时间快得{de}多，因为只有跑得{de}轻松，一路上才有精力提醒别人喝水，给别人加油。
  translation: "In long-distance races you often see runners with balloons tied to them, marked \"four hours\" or \"five hours.\" They are known as \"rabbits.\" They race not to win but to reach the finish at a set time, at a steady pace. Many inexperienced runners get overexcited, start too fast and have nothing left for the second half. Following the right rabbit prevents this. Becoming one is not easy: your personal best must be far faster than the time on the balloon, because only someone running comfortably has the energy to remind others to drink and cheer them on."
  questions:
    - text: 气球上的数字表示什么？
      translation: What does the number on the balloon show?
      answer: 跑完比赛要用的时间
      distractors: [选手个人的最好成绩, 提醒喝水的时间, 比赛开始的时间]
      explanation: They reach the finish 在规定的时间. Their personal best must be 快得多 than that number.
    - text: 缺乏经验的人容易出现什么问题？
      translation: What problem do inexperienced runners have?
      answer: 体力分配不合理
      distractors: [跟错了“兔子”, 在路上忘记喝水, "出发时紧张得{de}跑不动"]
      explanation: They 跑得太快 at first and fade. They start overexcited, not frozen with nerves.
    - text: 当“兔子”需要什么条件？
      translation: What does it take to be a rabbit?
      answer: 有较强的实力
      distractors: ["曾经获得过{guo}冠军", 最好成绩正好是气球上的时间, 后半段能越跑越快]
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
      distractors: [放盐前要称一称, 严格按照书上写的做, 每道菜都煮很久]
      explanation: 一点儿 and 差不多就行 show that she cooks by feel. She can barely read, so she follows no book.
    - text: 说话人周末在厨房主要做什么？
      translation: What did the speaker mainly do in the kitchen?
      answer: 记下每道菜的准确做法
      distractors: [照着书跟姥姥学做菜, 把菜的做法念给姥姥听, 给全家人准备年夜饭]
      explanation: The speaker wanted to 把这些菜记录下来 and weighed the salt. New Year's Eve is when the books were given out.
    - text: 姥姥对那本书是什么态度？
      translation: How does Grandma feel about the book?
      answer: 十分珍惜
      distractors: [不太感兴趣, "觉得写得{de}不够准确", 想让家人念给她听]
      explanation: She 翻了一遍又一遍 and keeps it by her bed. Barely reading does not make her uninterested.

- id: sponge-city
  type: L2
  audio:
    - 过去，一|下暴雨，有些城市的马路就变成了河；可雨一停，浇花、洗车又得{děi}用自来水。这是因为城市的地面太硬，雨水进不到地下，只能白白流走。现在，不少地方开始换一种方式建设城市。人行道用上了带有许多小洞的材料，水一落上去就不见了。路边的草地也不再比路面高，而是故意修得{de}低一些，好让水|流进去。这些雨水被收集到地下的水池里，经过简单处理，等到天气干{gān}的时候，再用来浇树、洗马路。
  translation: In the past, a rainstorm turned some cities' streets into rivers, yet once it stopped, tap water was needed to water flowers and wash cars. City surfaces are so hard that rain cannot soak in and simply runs off. Now many places are building differently. Sidewalks use material full of tiny holes, so water vanishes as it lands. Roadside lawns are no longer higher than the road but deliberately lower, so that water flows in. The rain is collected in underground tanks, given simple treatment, and used in dry weather to water trees and wash streets.
  questions:
    - text: 过去，马路为什么一|下暴雨就变成河？
      translation: Why did streets use to flood?
      answer: 地面不能吸水
      distractors: [路边的草地太低, 地下的水池太小, 人行道上小洞太多]
      explanation: 地面太硬，雨水进不到地下. The underground tanks belong to the new design.
    - text: 现在路边的草地有什么变化？
      translation: How have roadside lawns changed?
      answer: 位置低于马路
      distractors: [下面不再存水, 上面挖了很多小洞, 改用自来水浇了]
      explanation: They are 故意修得低一些. The tiny holes are in the sidewalk material.
    - text: 这段话主要谈的是什么？
      translation: What is the passage mainly about?
      answer: 城市如何利用雨水
      distractors: [怎样让马路更结实, 怎样保证饮用水安全, 自来水是怎么处理的]
      explanation: It explains how rain is collected and reused. The water is for trees and streets, not for drinking.

- id: new-staff-orientation
  type: L2
  audio:
    - 欢迎各位加入我们酒店。我先介绍一下接下来的安排。不管你应聘的是哪个部门，第一个月都要到前台{qiántái}、餐厅和客房各工作十天。有人可能会想，我是来做宣传的，为什么要学换床单？因为只有亲自做过{guo}，你才知道同事的难处，以后合作起来才不会互相抱怨。我们的总经理当年也是这么过来的。一个月后没有考试，但每人要交一份报告，写出你发现的三个问题。你们刚来，看到的东西往往是老员工早已习惯、注意不到的。好，现在请大家跟我去领工作服。
  translation: Welcome to our hotel. Let me explain what comes next. Whichever department you applied to, in your first month you will work ten days each at the front desk, in the restaurant and in housekeeping. You may wonder why someone hired for publicity should learn to change sheets. Only by doing it yourself will you understand your colleagues' difficulties and work together without complaining. Our general manager started the same way. There is no exam after the month, but each of you will submit a report on three problems you noticed. As newcomers, you often see what longtime staff no longer notice. Now please follow me to collect your uniforms.
  questions:
    - text: 这段话是对谁说的？
      translation: Who is being addressed?
      answer: 刚来的员工
      distractors: [来面试的学生, 客房部的老员工, 各部门的经理]
      explanation: 欢迎各位加入 and 领工作服 show that they are already hired, so they are not there for an interview.
    - text: 酒店为什么安排大家去不同的部门？
      translation: Why are they sent to different departments?
      answer: 加深对彼此工作的理解
      distractors: [那几个部门正缺人, "为{wèi}一个月后的考试做准备", 让大家挑选部门]
      explanation: The aim is to 知道同事的难处. The speaker says 没有考试.
    - text: 报告里需要写什么？
      translation: What must the report contain?
      answer: 酒店存在的不足
      distractors: [各部门同事的优点, 最想去的三个部门, 下个月的宣传方案]
      explanation: It must list 你发现的三个问题. Publicity is only an example of a job.
