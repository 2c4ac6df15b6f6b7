- id: moved-bicycles
  type: L2
  audio:
    - 刚搬进这个小区时，我每天早上都发现，自己停在楼下的自行车被人移到了十几米外的墙边。我以为是占了谁的位置，可那儿明明画着停车线；去问保安，他也说不是他干{gàn}的。一天，我特意早起，躲在窗户后面看。六点刚过{guò}，一位大妈走过来，把门口的几辆车一辆一辆搬开，然后回到楼里，扶着一位眼睛看不见的大爷慢慢走了出来。原来大爷每天都要独自沿着这条路去公园，她怕他撞上。我什么也没说，只是从那天起，直接把车停到了墙边。
  translation: When I first moved into this complex, I found every morning that the bicycle I had left downstairs had been moved to a wall a dozen meters away. I thought I had taken someone's spot, but the place was clearly marked for parking, and the guard said it wasn't him. One day I got up early and watched from behind the window. Just after six an older woman came and moved the bicycles by the door one by one. Then she went back in and slowly led out a blind old man. He walks that way to the park alone every day, and she was afraid he would bump into them. I said nothing, but from that day on I parked by the wall.
  questions:
    - text: 大妈为什么要搬自行车？
      translation: Why did the woman move the bicycles?
      answer: 给一位老人让出|路来
      distractors: [车占了她家的位置, 车没有停在|线里面, 保安请她帮忙整理]
      explanation: The blind man walks that way and 她怕他撞上. Taking someone's spot was only the speaker's first guess.
    - text: 知道原因后，说话人是怎么做的？
      translation: What did the speaker do after learning the reason?
      answer: 改了停车的地方
      distractors: [当面|向大妈道了歉, 每天早起帮忙搬车, 把情况告诉了保安]
      explanation: The speaker 直接把车停到了墙边. 我什么也没说 rules out an apology.

- id: pool-members-notice
  type: L2
  audio:
    - 各位会员请注意，本{2}游泳馆将从下周|一{yī}|起更换热水设备，预计需要两周。在这期间，大池照常开放，但晚上的关门时间由十点提前到八点；儿童池暂停使用，儿童课程改到对面的体育中心进行，上课时间和教练都不变。由于浴室暂时没有热水，我们会把所有会员卡的有效期自动延长一个月，您不需要到前台{qiántái}办理。另外，我们的会员系统也要同时升级，还在使用旧卡的会员，请务必在本{2}周日以前来换新卡。感谢您的理解。
  translation: Attention, members. From next Monday the pool will be replacing its hot water equipment, which should take two weeks. During that time the main pool stays open, but we will close at eight instead of ten. The children's pool will be closed, and children's lessons move to the sports center across the street, with the same times and coaches. Because the showers will have no hot water, all memberships will be extended by a month automatically; there is no need to apply at the desk. Our membership system is also being upgraded, so members who still use an old card must exchange it for a new one by this Sunday. Thank you for understanding.
  questions:
    - text: 儿童课程会有什么变化？
      translation: What will change about the children's lessons?
      answer: 换一个地点
      distractors: [换一位教练, 提前两个小时, 暂停两个星期]
      explanation: They 改到对面的体育中心. It is the children's pool that is suspended, not the lessons.
    - text: 游泳馆提醒部分会员本{2}周做什么？
      translation: What are some members asked to do this week?
      answer: 更换自己的会员卡
      distractors: ['去前台{qiántái}办延期手续', 到二楼领取新钥匙, 重新预约上课时间]
      explanation: Members with an old card must 来换新卡 by Sunday. The extension is automatic, so 去前台办延期手续 is wrong.

- id: florist-unsold-flowers
  type: L2
  audio:
    - 陈静开了一家花{2}店，每天关门前总有一些花卖不掉。她试过{guo}打折，可时间一长{cháng}，不少老顾客都专门等到晚上才来，白天的生意反而差了。后来她不再降价，而是把剩下的花免费送给附近的几家饭馆，只提了一个条件：花瓶旁边要放一张花店的卡片。她本来希望吃饭的客人看到卡片会来买花{2}，然而三个月过去，这样的客人没几个。倒是{dàoshì}那几家饭馆习惯了桌上有花，遇到她没有剩花的日子，总觉得少了点儿什么，最后都跟她签了长期订花的合同。
  translation: 'Chen Jing runs a flower shop, and some flowers are always left at closing time. She tried discounts, but in time many regulars waited until evening, and daytime business got worse. So she stopped cutting prices and gave the leftovers to nearby restaurants on one condition: a card from her shop had to stand beside the vase. She hoped that diners would see it and come to buy, but after three months hardly any had. The restaurants, though, got used to flowers on their tables and missed them on days when she had none left. In the end they all signed long-term orders with her.'
  questions:
    - text: 陈静为什么不再打折了？
      translation: Why did Chen Jing stop giving discounts?
      answer: 影响了白天的销售
      distractors: [老顾客嫌花不新鲜, 晚上来的人太少, 附近的花店有意见]
      explanation: Regulars waited for evening, and 白天的生意反而差了. More people came at night, not fewer.
    - text: 陈静对饭馆提出了什么要求？
      translation: What did she ask of the restaurants?
      answer: 摆上花店的卡片
      distractors: [自己准备好花瓶, 每晚派人来取花, 签一份长期的合同]
      explanation: Her one condition was 放一张花店的卡片. The contracts came later and were not a condition.
    - text: 这个办法的结果怎么样？
      translation: How did her idea turn out?
      answer: 饭馆成了固定的客户
      distractors: [很多客人吃完饭来买花, 剩下的花越来越多, 三个月后就停止了]
      explanation: The restaurants 签了长期订花的合同. Diners were what she hoped for, but 这样的客人没几个.

- id: interpreter-and-the-joke
  type: L2
  audio:
    - 我第一次给大会做翻译时，一位外国专家在演讲中讲了个笑话。那个笑话的每个词我都听懂了，可它有意思的地方全在两个词的发音相似，翻成中文就一点儿也不|好笑了。我急得{de}满头是汗，只好临时换了一个中国笑话，台下果然笑成一片。我正得意，提问的时候却有位听众站起来，问专家怎么会知道那个中国故事，专家完全不明白他在说什么。会{2}后，带我的老师没有批评我，只是说：“你可以告诉大家这里有个没法儿翻译的笑话，但不能替别人说他没说过{guo}的话。”
  translation: The first time I interpreted at a conference, a foreign expert told a joke. I understood every word, but it depended on two words sounding alike and wasn't funny at all in Chinese. Sweating, I swapped in a Chinese joke, and the audience roared. I was feeling pleased with myself when, during questions, someone stood up and asked the expert how he knew that Chinese story. The expert had no idea what he meant. Afterward my mentor didn't scold me, but only said, "You can tell people there's a joke here that can't be translated, but you can't say for someone what he never said."
  questions:
    - text: 那个笑话为什么难翻译？
      translation: Why was the joke hard to translate?
      answer: 它跟词的读音有关
      distractors: [里面有不少生词, 专家的发音不清楚, 听众不了解故事背景]
      explanation: It relied on 两个词的发音相似. The speaker understood every word, so 生词 were not the problem.
    - text: 提问的时候发生了什么？
      translation: What happened during the questions?
      answer: 专家被问糊涂了
      distractors: [专家又讲了个笑话, 听众指出了翻译错误, '老师上台{shàngtái}做了解释']
      explanation: The expert 完全不明白他在说什么. The listener was curious and did not know that the joke had been swapped.
    - text: 老师认为遇到这种情况应该怎么做？
      translation: What did the mentor think one should do in such a case?
      answer: 向听众说明实际情况
      distractors: [换个效果相似的笑话, '一个词一个词地{de}翻译', 请专家换一种说法]
      explanation: The advice is to 告诉大家这里有个没法儿翻译的笑话. Substituting a joke is exactly what the mentor warns against.

- id: storytelling-bear-returns
  type: L2
  audio:
    - 一家玩具公司推出了一种会讲故事的小熊，销量不错，但退货的也不少。工程师检查了退回来的产品，没发现任何毛病。公司原以为是故事不够有趣，正准备花钱请作家重{chóng}写，一位客服却提出了不同的看法。她接电话时注意到，要求退货的家长几乎都提到了“半夜”。原来，小熊只要被碰一下就会开口，孩子抱着它睡觉，一翻身，全家都被吵醒了。公司于是做了一个小小的改动：房间里的光线一暗下来，小熊讲完当前的故事就不再出声。此后，退货的减少了一大半。
  translation: 'A toy company launched a storytelling bear. It sold well, but many came back. Engineers checked the returns and found no fault. The company assumed that the stories were dull and was about to pay a writer to redo them when a customer service agent disagreed. She had noticed that nearly all the parents who called mentioned "the middle of the night." The bear spoke whenever it was touched, so a child who slept with it woke the whole family by turning over. The company made one small change: once the room goes dark, the bear finishes its current story and then stays silent. Returns fell by more than half.'
  questions:
    - text: 家长们为什么要退货？
      translation: Why did parents return the bear?
      answer: 它打扰了家人休息
      distractors: [它讲的故事没意思, 它一碰就容易坏, 孩子抱着它不肯睡觉]
      explanation: When a sleeping child turned over, 全家都被吵醒了. Dull stories were the company's mistaken guess.
    - text: 真正的原因是谁先发现的？
      translation: Who first spotted the real cause?
      answer: 接电话的员工
      distractors: [检查产品的工程师, 请来的作家, 商店的销售人员]
      explanation: 一位客服 noticed that callers kept saying 半夜. The engineers 没发现任何毛病.
    - text: 改进后的小熊有什么特点？
      translation: What is special about the improved bear?
      answer: 能根据光线保持安静
      distractors: [可以自动降低音量, 要按两下才会开口, 增加了不少睡前故事]
      explanation: It stops speaking when 光线一暗下来. It goes silent rather than lowering its volume.

- id: fathers-weather-diary
  type: L2
  audio:
    - 我父亲是个农民，从二十岁起，每天都在本子上记一行{háng}字：天气怎么样，地{dì}里干{gàn}了什么活儿。四十年下来，本子装满了两个箱子。母亲嫌它们占地方，好几次想当{dàng}废纸卖掉。去年，一位研究农业的大学生来村里做调研，想知道本地的桃树是不是比从前开花早了，可县里的资料只有最近十年的。父亲搬出箱子，两个人整整翻了三天。大学生想出钱把本子买走，父亲没答应，只让他一页一页拍了照。现在，母亲每到晴天，就主动把那些本子拿出来晒一晒。
  translation: 'My father is a farmer. Since he was twenty he has written one line a day in a notebook: the weather, and the work done in the fields. Forty years of notebooks fill two boxes. My mother thought they took up space and several times wanted to sell them as waste paper. Last year an agriculture student came to the village to find out whether the local peach trees flower earlier than they used to, but the county''s records covered only ten years. My father brought out the boxes, and the two went through them for three whole days. The student offered to buy the notebooks. My father refused and only let him photograph every page. Now, on sunny days, my mother takes them out to air without being asked.'
  questions:
    - text: 大学生遇到了什么困难？
      translation: What difficulty did the student have?
      answer: 缺少早期的记录
      distractors: [错过了开花的季节, 看不懂本子上的字, 调研的费用不够]
      explanation: The county's records 只有最近十年的. He even offered money for the notebooks, so cost was not the problem.
    - text: 那些本子最后怎么样了？
      translation: What became of the notebooks?
      answer: 仍然留在自己家里
      distractors: [卖给了大学生, 捐给了县里, 被借走了三天]
      explanation: Father 没答应 to sell, and Mother now airs them. The three days were spent reading them together.
    - text: 母亲的态度有什么变化？
      translation: How did the mother's attitude change?
      answer: 开始爱护那些本子了
      distractors: [也养成了记录的习惯, 后悔没早点儿卖掉, 不愿再让外人来看]
      explanation: She once wanted to sell them and now 主动把那些本子拿出来晒一晒. Nothing says that she keeps records herself.

- id: cave-tour-briefing
  type: L2
  audio:
    - 各位游客，前面就是山洞的入口了，全程大约一个半小时。洞里一年四季都在十五度左右，请把外套穿上。里面可以拍照，用闪光灯也没关系，但请千万不要用手摸两边的石头，手上的油会让它们变黑。走到一半时，我们要坐十分钟的小船，那一段洞顶很低，请大家听到我的提醒就低头。还有|一|点要特别注意，出口在山的另一边，我们不再返回这里，所以请不要把包存|在入口。司机会把车开到出口等我们，不想带的东西留在车上就可以了。
  translation: 'Everyone, the cave entrance is just ahead. The tour takes about an hour and a half. It is around fifteen degrees inside all year, so please put on your jackets. You may take photos, even with flash, but please never touch the rock, because the oil on your hands turns it black. Halfway through we take a ten-minute boat ride. The ceiling is very low there, so duck when I tell you. One more thing: the exit is on the other side of the mountain and we won''t come back here, so don''t check your bags at the entrance. The driver will meet us at the exit, and you can leave anything you don''t want to carry on the bus.'
  questions:
    - text: 坐船的时候，游客需要注意什么？
      translation: What must visitors be careful about on the boat?
      answer: 别碰到头
      distractors: [别用闪光灯, 别把手伸进水里, 别弄湿外套]
      explanation: '洞顶很低, so they must 低头. Flash is allowed: 用闪光灯也没关系.'
    - text: 为什么不能把包存|在入口？
      translation: Why shouldn't bags be left at the entrance?
      answer: 参观完不经过那里
      distractors: [那里没有人看管, 存包要排很久的队, 进洞后要用包里的东西]
      explanation: The exit is across the mountain and 我们不再返回这里. Nothing is said about the bags being unguarded.

- id: actor-playing-a-patient
  type: L2
  audio:
    - 刘洋是一名话剧演员，没有演出的时候，他就去医学院扮演病人，让学生练习问诊。这份工作看起来轻松，其实比上台还难。在舞台上，他可以自由发挥；在这里，他一天要面对二十个学生，每一次的表情和回答都必须一模一样，否则考试就不公平了。而且，学生没问到的情况，他一个字也不能主动说。考试结束后，他还要给学生打分。他不懂医学，所以不管诊断对不对，只{zhǐ}评价一点：自己作为病人，有没有感到被尊重。他说，有的学生从头到尾都没抬头看过{guo}他一眼。
  translation: 'Liu Yang is a stage actor. Between shows he plays a patient at a medical school so that students can practice consultations. It looks easy but is harder than the stage. There he can improvise; here he faces twenty students a day, and his expressions and answers must be identical each time, or the exam would be unfair. Nor may he volunteer a word about anything that a student hasn''t asked. Afterward he scores the students. Knowing no medicine, he ignores whether the diagnosis is right and judges one thing only: whether he felt respected as a patient. Some students, he says, never once look up at him.'
  questions:
    - text: 这份工作难在哪里？
      translation: What makes the job hard?
      answer: 每次表演都得{děi}相同
      distractors: [要记很多医学知识, 需要随时自由发挥, 一天要演二十种病]
      explanation: His expressions and answers 必须一模一样. Twenty is the number of students, not of illnesses.
    - text: 学生漏问了某个情况时，刘洋会怎么做？
      translation: What does Liu Yang do when a student fails to ask about something?
      answer: 不提这件事
      distractors: [用表情提醒, 主动补充说明, 请学生重新问]
      explanation: 一个字也不能主动说. A hint by expression would break the rule that every performance is the same.
    - text: 刘洋根据什么给学生打分？
      translation: What does he base his scores on?
      answer: 对待病人的态度
      distractors: [诊断是否准确, 提问是否全面, '问诊|所{2}用的时间']
      explanation: He judges only 有没有感到被尊重. He 不管诊断对不对.

- id: wrong-size-posters
  type: L2
  audio:
    - 我在广告公司实习的第二周，把一批海报的尺寸写错了，五百张全都印大了一倍。发现的时候已经是晚上，第二天一早{yìzǎo}客户就要用。我想过{guo}说是印刷厂弄错了，也想过{guo}自己悄悄出钱重印，可算了算，三个月的工资都不够。犹豫了一个小时，我还是给主任打了电话。她联系了另一家工厂，连夜赶了出来。事后{shìhòu}她对我说：“写错数字，谁都有可能，这个我不怪你。可你要是一发现就告诉我，原来那家厂还没下班，我们就不用多花{1}这笔加急费了。”
  translation: In my second week as an intern at an ad agency, I wrote down the wrong size for some posters, and all five hundred were printed twice as large. I found out in the evening, and the client needed them first thing next morning. I thought of blaming the printer, and of quietly paying for a reprint, but three months' pay wouldn't have covered it. After hesitating for an hour I called my director. She found another printer, who rushed them out overnight. Afterward she said, "Anyone can write a wrong number, and I don't blame you for that. But if you'd told me the moment you noticed, our usual printer would still have been open, and we wouldn't have paid this rush fee."
  questions:
    - text: 那批海报有什么问题？
      translation: What was wrong with the posters?
      answer: 大小不符合要求
      distractors: [数量多了一倍, 日期印错了, '送来得{de}太晚']
      explanation: The 尺寸 was wrong. It was the size that doubled, not the quantity.
    - text: 问题最后是怎么解决的？
      translation: How was the problem solved?
      answer: 换了一家厂重{chóng}做
      distractors: [说话人出钱重印, 请原来的厂加班, 客户同意晚一天用]
      explanation: The director 联系了另一家工厂. The speaker only thought about paying, and could not afford it.
    - text: 主任对什么不满意？
      translation: What was the director unhappy about?
      answer: 说话人报告得{de}不及时
      distractors: [说话人做事太马虎, 说话人把责任推给别人, 印刷厂下班太早]
      explanation: She wishes that the speaker had 一发现就告诉我. Of the careless slip she says 这个我不怪你.

- id: punctual-dock-cat
  type: L2
  audio:
    - 我们岛上的码头有一只{zhī}黄猫，每天下午四点五十分，它都会准时坐到岸边，十分钟后，王大爷的渔船就回来了。游客们都说它会看时间，还有人说它能听出那条船的声音。去年秋天，王大爷去城里住了一个月，船一直没出海，可猫照样天天准时出现。直到放寒假，它突然乱了，有时早到一个小时，有时干脆不来。大家这才明白，码头旁边的小学只要不放寒假和暑假，每天四点五十分都会打铃，它是听见铃声才出门的。开学以后，它果然又变得{de}一分不差了。
  translation: There is a ginger cat at the dock on our island. Every afternoon at ten to five it sits down by the water, and ten minutes later Old Wang's fishing boat comes in. Tourists said it could tell the time, and some said it knew the sound of the boat. Last fall Old Wang spent a month in the city and the boat never went out, yet the cat still turned up on time. Then the winter vacation began and it suddenly lost track, sometimes an hour early, sometimes not coming at all. Only then did we realize that the bell of the school by the dock rings at ten to five every day except in the vacations, and the cat set off when it heard it. Sure enough, once school started it was punctual to the minute again.
  questions:
    - text: 王大爷进城期间，那只{zhī}猫怎么样？
      translation: What did the cat do while Old Wang was in the city?
      answer: 仍然按时到岸边
      distractors: [常常早到一小时, '再也没有出现过{guo}', 整天守在渔船上]
      explanation: It 照样天天准时出现. It came early only during the winter vacation.
    - text: 那只{zhī}猫是靠什么知道该去码头的？
      translation: How did the cat know when to go to the dock?
      answer: 学校的铃声
      distractors: [渔船的响声, 太阳的位置, 游客的脚步声]
      explanation: 它是听见铃声才出门的. The boat's sound was one guess, but the cat came even when the boat stayed in.

- id: company-quiet-morning
  type: L2
  audio:
    - 一家软件公司发现，员工每天加班，任务却总是完不成。调查显示，大家平均每十几分钟就会被同事的问题打断一次。于是公司规定，每天上午九点到十一点，谁也不许找别人说话，发消息也不行。一个月后，老员工的效率明显提高了，新员工却更慢了，因为他们碰到一个小问题，就只能干{gān}等两个小时。有人建议取消这个规定，经理没同意。他的办法是，每天安排一位老员工戴上红帽子，这个人当天上午不做自己的工作，专门回答问题，大家轮流来。
  translation: A software company found that staff worked late every day and still didn't finish their tasks. A survey showed that they were interrupted by colleagues' questions every ten minutes or so. So it ruled that from nine to eleven nobody could talk to anyone else, or even send a message. A month later experienced staff were clearly more productive, but new staff were slower, because one small problem left them waiting idle for two hours. Some suggested dropping the rule, but the manager refused. His solution was for one experienced employee each day, in turn, to wear a red hat, set aside their own work that morning and just answer questions.
  questions:
    - text: 公司最初为什么做出那个规定？
      translation: Why did the company first make the rule?
      answer: 员工很难连续工作
      distractors: [员工上午经常迟到, 员工爱聊私人话题, 公司的会议太多了]
      explanation: People were 打断 every ten minutes or so. The interruptions were colleagues' questions, not personal chat.
    - text: 规定实行一个月后，出现了什么情况？
      translation: What happened after a month of the rule?
      answer: 新人得{dé}不到及时的帮助
      distractors: [老员工加班更多了, 大家都改成发消息了, 经理打算取消这个规定]
      explanation: New staff 只能干等两个小时. Others proposed dropping the rule, but 经理没同意.
    - text: 戴红帽子的是什么人？
      translation: Who wears the red hat?
      answer: 当天可以被打扰的人
      distractors: [不希望被打扰的人, 刚进入公司的新人, 检查规定执行情况的人]
      explanation: That person 专门回答问题 for the morning. The hat is worn by an experienced employee, not a newcomer.

- id: sisters-and-iron-pan
  type: L2
  audio:
    - 姥姥去世后，留下一屋子旧东西，让我妈和小姨自己分。两个人互相让了半天，谁也不肯先拿。最后我出了个主意：每人在纸上写下最想要的三样，再同时打开。我原来担心她们都会写那对值钱的花瓶，结果谁也没写。两张纸上只有一|样是重复的，就是厨房里那口用了三十多年的铁锅，因为她们小时候，姥姥每个周末都用它做饼。姐妹俩看着对方的纸，又哭又笑。现在，那口锅在两家各放半年，每次送锅的时候，两家|人就聚在一起吃一顿饭。
  translation: 'When my grandmother died she left a houseful of old things for my mother and aunt to divide. Each kept deferring to the other, and neither would go first. Finally I suggested that each write down the three things she wanted most and that they open the papers together. I was afraid both would put the valuable pair of vases, but neither did. Only one thing was on both lists: the iron pan that had been in the kitchen for over thirty years, in which Grandma made flatbread every weekend when they were small. The sisters looked at each other''s lists, laughing and crying. Now the pan spends six months in each home, and whenever it changes hands the two families share a meal.'
  questions:
    - text: 东西一开始为什么分不{bu}下去？
      translation: Why couldn't they divide the things at first?
      answer: 两个人都太客气
      distractors: [两个人都想要花瓶, 不清楚东西的价值, 姥姥不同意她们分]
      explanation: They 互相让了半天，谁也不肯先拿. Both wanting the vases was only the speaker's fear.
    - text: 关于那对花瓶，可以知道什么？
      translation: What do we learn about the vases?
      answer: 姐妹俩都没有选
      distractors: [两家各拿了一个, 其实并不值钱, 用了三十多年]
      explanation: 结果谁也没写. They were valuable, and it is the pan that was used for thirty years.
    - text: 那口锅最后是怎么处理的？
      translation: What was done with the pan?
      answer: 由姐妹两家轮流保存
      distractors: [留在了姥姥的厨房, 送给了说话人, 让给了小姨]
      explanation: It is 在两家各放半年. Neither sister keeps it for good.
