- id: parking-fine
  type: L1
  audio:
    - 女：你怎么一进门就不高兴？
    - 男：我去药店买药，车在路边才停了五分钟，就被罚了两百。
    - 女：那儿不是有禁止停车的标志吗？
    - 男：看见了，我以为一会儿就出来，不要紧。唉，下次再远也停车库。
  translation: |-
    Woman: Why the long face the moment you walk in?
    Man: I went to the pharmacy, left the car by the road for five minutes and got fined two hundred.
    Woman: Isn't there a no-parking sign there?
    Man: I saw it, but thought it wouldn't matter for a moment. Next time I'll use the garage, however far it is.
  questions:
    - text: 关于男的，可以知道什么？
      translation: What do we learn about the man?
      answer: 违反了交通规则
      distractors: [没注意到那个标志, 把车停进了车库, 买药花了两百块]
      explanation: He was fined for parking where it is 禁止停车. He says 看见了, so he did notice the sign.

- id: suit-alteration
  type: L1
  audio:
    - 男：这套西装样式不错，就是裤子长{cháng}了点儿，有小一号的吗？
    - 女：小一号的腰那儿会紧。我们可以免费给您改短。
    - 男：我明天上午面试要穿，来得及吗？
    - 女：您先去逛逛，半小时后|来取就行{xíng}。
  translation: |-
    Man: I like this suit, but the pants are a bit long. Do you have a size down?
    Woman: That would be tight at the waist. We can shorten these for free.
    Man: I need it for an interview tomorrow morning. Is there time?
    Woman: Have a look around and pick it up in half an hour.
  questions:
    - text: 女的建议怎么做？
      translation: What does the woman suggest?
      answer: 修改裤子的长度
      distractors: [换一套小一号的, 明天上午再来取, 把腰那儿改松一点儿]
      explanation: She offers to 改短 the pants. She says that the smaller size 会紧.

- id: jet-lag
  type: L1
  audio:
    - 女：你脸色不太好，是不是感冒了？
    - 男：没有，前天刚从欧洲回来，白天困得{de}要命{yàomìng}，一到半夜却特别精神{jīngshen}。
    - 女：那你白天多出去晒晒太阳，调整得{de}快一些。
    - 男：好，我吃完午饭就去走走。
  translation: |-
    Woman: You don't look well. Have you caught a cold?
    Man: No, I got back from Europe two days ago. I'm exhausted by day and wide awake at midnight.
    Woman: Get out in the sun during the day and you'll adjust faster.
    Man: All right, I'll take a walk after lunch.
  questions:
    - text: 男的怎么了？
      translation: What is the matter with the man?
      answer: 还没适应时差
      distractors: [在国外着凉了, "白天睡得{de}太多", "太阳晒得{de}太久了"]
      explanation: Back from Europe, he is sleepy by day and alert at night. He answers 没有 when asked about a cold.

- id: course-selection
  type: L1
  audio:
    - 男：这学期的中国哲学课你选上了吗？
    - 女：没有，系统刚开放一分钟，名额就被抢光了。
    - 男：那你的学分够吗？
    - 女：学分早就够了，我就是喜欢那位教授。我打算每周带把椅子去后面听。
  translation: |-
    Man: Did you get into Chinese Philosophy this semester?
    Woman: No, the places were gone a minute after the system opened.
    Man: Will you have enough credits?
    Woman: I've had enough for ages. I just like the professor. I plan to bring a chair and listen at the back every week.
  questions:
    - text: 女的打算怎么做？
      translation: What does the woman plan to do?
      answer: 没选上也去听课
      distractors: [换一门课补学分, 等系统开放再抢一次, 请教授增加名额]
      explanation: She will 带把椅子去后面听. 学分早就够了, so she needs no replacement course.

- id: prize-text-scam
  type: L1
  audio:
    - 女：快看，短信说我中{zhòng}了一台电脑，交两百块运费就能领。
    - 男：你参加过{guo}什么活动吗？
    - 女：好像没有。它还让我输入银行卡密码。
    - 男：天上哪会掉这种好事？赶紧删了，千万别点开。
  translation: |-
    Woman: Look, this text says I've won a computer. I just pay two hundred for shipping.
    Man: Did you enter anything?
    Woman: I don't think so. It wants my bank card PIN too.
    Man: Things like that don't fall from the sky. Delete it now, and don't open it.
  questions:
    - text: 男的是什么意思？
      translation: What does the man mean?
      answer: 这条消息是骗人的
      distractors: [女的的运气真不错, 先问清是什么活动, 应该马上修改密码]
      explanation: 天上哪会掉这种好事 is a rhetorical question meaning that it is fake, not a comment on her good luck.

- id: hotpot-queue
  type: L1
  audio:
    - 男：前面还有三十多桌，至少得{děi}等两个小时，换一家吧。
    - 女：可这家火锅我都想了一个月了。
    - 男：电影七点半就开始，票可退不了。
    - 女：好吧，先随便吃点儿，改天我提前预约。
  translation: |-
    Man: There are over thirty tables ahead of us. That's at least two hours. Let's go elsewhere.
    Woman: But I've been craving this hotpot for a month.
    Man: The movie starts at seven thirty, and the tickets aren't refundable.
    Woman: Fine, let's grab something quick. I'll book ahead another day.
  questions:
    - text: 他们为什么不吃这家火锅了？
      translation: Why do they give up on the hotpot?
      answer: 怕赶不上电影
      distractors: [想先去退电影票, 这家店七点半关门, 预约被取消了]
      explanation: A two-hour wait clashes with 电影七点半就开始. She will book next time; there was no booking today.

- id: product-launch-delay
  type: L1
  audio:
    - 女：新软件下周一能按时发布吗？
    - 男：功能都做完了，不过测试时发现，用户一多，它就会自动退出。
    - 女：广告都打出去了，能不能先发布再慢慢改？
    - 男：第一印象坏了，用户可就不会再回来了。
  translation: |-
    Woman: Can the new software launch on time next Monday?
    Man: The features are done, but testing showed that it quits whenever there are many users.
    Woman: The ads are already out. Can't we launch first and fix it gradually?
    Man: Spoil the first impression and users won't come back.
  questions:
    - text: 男的认为应该怎么做？
      translation: What does the man think they should do?
      answer: 解决问题以后再发布
      distractors: [按照原来的计划发布, 先把广告停下来, 限制用户的数量]
      explanation: His warning about 第一印象 rejects her idea of launching on schedule and fixing it later.

- id: old-photo-album
  type: L1
  audio:
    - 男：这张合影里戴着帽子的小姑娘是你吧？简直一点儿都没变。
    - 女：那是我妈，这张照片都四十多年了。
    - 男：不会吧？你们俩也太像了！
    - 女：亲戚们都这么说，连说话的声音都分不出来。
  translation: |-
    Man: The little girl in the hat in this group photo is you, isn't it? You haven't changed a bit.
    Woman: That's my mom. The photo is over forty years old.
    Man: No way! You two look so alike!
    Woman: All our relatives say so. They can't even tell our voices apart.
  questions:
    - text: 根据对话，下列哪项正确？
      translation: Which is true according to the dialogue?
      answer: 男的认|错了人
      distractors: [女的变化非常大, 照片是最近拍的, 母女俩的声音不像]
      explanation: He takes the girl for her, but 那是我妈. The photo is 四十多年 old, not recent.

- id: electric-car-range
  type: L1
  audio:
    - 女：你换了电动汽车以后，感觉怎么样？
    - 男：在市里开真省钱，一个月的电费还不到以前油钱的四分之一。
    - 女：那春节你开它回老家吗？
    - 男：还是坐火车吧，节假日路上充电得{děi}排半天队。
  translation: |-
    Woman: How do you like your electric car?
    Man: It's really cheap in town. A month's electricity is less than a quarter of what I spent on gas.
    Woman: Will you drive it home for Spring Festival?
    Man: I'll take the train. On holidays you queue for ages to charge on the road.
  questions:
    - text: 男的春节为什么不开车回老家？
      translation: Why won't the man drive home for Spring Festival?
      answer: 路上充电不方便
      distractors: [坐火车更加省钱, 跑长途电费太高, 节假日路上太堵]
      explanation: He says 充电得排半天队. Saving money is what he likes about the car, not his reason for the train.

- id: apology-to-roommate
  type: L1
  audio:
    - 男：你跟小红还没说话呢？都三天了。
    - 女：其实那天是我误会她了，杯子根本不是她打碎的。
    - 男：那你还等什么？
    - 女：我当时话说得{de}那么重，现在实在不知道怎么开口，要不你陪我去吧。
  translation: |-
    Man: You still aren't speaking to Xiaohong? It's been three days.
    Woman: Actually I misjudged her. She didn't break the cup at all.
    Man: Then what are you waiting for?
    Woman: I was so harsh that I don't know how to begin. Will you come with me?
  questions:
    - text: 女的现在是什么心情？
      translation: How does the woman feel now?
      answer: 想道歉又不好意思
      distractors: [还在生小红的气, 在等小红先来道歉, 后悔打碎了杯子]
      explanation: She admits 是我误会她了 but 不知道怎么开口. She knows that she was wrong, so she is no longer angry.

- id: travel-agency-parents
  type: L1
  audio:
    - 男：你好，我想给父母报个旅行团，他们都七十岁了，有什么推荐的吗？
    - 女：这条七天游五个城市的路线卖得{de}最好，价格也优惠。
    - 男：那不是天天都在赶路吗？他们的体力恐怕受不了。贵点儿没关系，关键是别太累。
    - 女：那您看看这个，六天都住在海边的同|一家酒店，每天只安排半天活动，还有一名医生全程陪着。
    - 男：这个好。对了，我母亲不吃肉，吃饭能单独安排吗？
    - 女：可以，您在登记表上写清楚就行{xíng}，我们会提前通知餐厅。
  translation: |-
    Man: Hello, I'd like to book a tour for my parents. They're both seventy. What do you recommend?
    Woman: This seven-day, five-city route sells best and is good value.
    Man: Wouldn't they be on the road every day? I doubt they have the stamina. I don't mind paying more, as long as it isn't tiring.
    Woman: Then look at this: six days at one seaside hotel, activities for only half of each day, and a doctor along throughout.
    Man: That's good. By the way, my mother doesn't eat meat. Can her meals be arranged separately?
    Woman: Yes, just note it on the form and we'll tell the restaurant in advance.
  questions:
    - text: 男的选择路线时最在乎什么？
      translation: What matters most to the man in choosing a route?
      answer: 行程是否轻松
      distractors: [价格是否优惠, 去的城市多不多, 有没有医生陪着]
      explanation: He says 关键是别太累. 贵点儿没关系 rules out price.
    - text: 男的需要在登记表上写什么？
      translation: What should the man note on the form?
      answer: 母亲的饮食要求
      distractors: ["父母得{dé}过{guo}的疾病", 对酒店房间的要求, 医生的联系方式]
      explanation: The note concerns 我母亲不吃肉. The doctor comes with the tour and needs no entry.

- id: phone-free-dinner
  type: L1
  audio:
    - 女：你发现没有，咱们一家三口吃饭的时候，已经很久没好好说过{guo}话了。
    - 男：还不是因为女儿总玩手机？我批评过{guo}她好几次，一点儿用都没有。
    - 女：我昨天也说她了，你猜她怎么回答？她说：“爸爸不也一直在看吗？”
    - 男：我那是在回客户的消息，跟她能一样吗？
    - 女：在孩子眼里都一样。我想在门口放个盒子，吃饭前三个人都把手机放进去，谁先拿谁洗碗。
    - 男：行{xíng}，那就从今晚开始。客户晚半个小时收到回复，也不会怎么样。
  translation: |-
    Woman: Have you noticed that the three of us haven't really talked at dinner for ages?
    Man: Isn't that because our daughter's always on her phone? I've told her off several times, to no effect.
    Woman: I spoke to her yesterday too. Guess what she said? "Isn't Dad always looking at his?"
    Man: I'm answering clients. That's hardly the same.
    Woman: To a child it is. I'd like to put a box by the door. All three phones go in before dinner, and whoever takes theirs out first does the dishes.
    Man: All right, starting tonight. It won't hurt clients to wait half an hour.
  questions:
    - text: 女儿为什么不接受批评？
      translation: Why doesn't the daughter accept the criticism?
      answer: 觉得爸爸自己也没做到
      distractors: [她是在用手机查学习资料, "她觉得妈妈看得{de}更多", 她不愿意被罚洗碗]
      explanation: She answers 爸爸不也一直在看吗. It is the father, not she, who claims a serious use for the phone.
    - text: 对于女的的办法，男的是什么态度？
      translation: How does the man respond to her idea?
      answer: 愿意配合
      distractors: [担心客户不满, 怀疑没有效果, 认为只该管女儿]
      explanation: He says 行，那就从今晚开始. 一点儿用都没有 was about his own earlier scolding.

- id: school-play-rehearsal
  type: L1
  audio:
    - 男：离演出只剩一个星期了，演老人的那个同学却住院了，这可怎么办？
    - 女：让小李试试吧。他虽然是管灯光的，可每次练习都在场，所有人的词他都能背{bèi}下来。
    - 男：他从来没上过{guo}台，到时候会不会紧张？
    - 女：那个角色大部分时间都坐着，动作很少，多练两遍应该没问题。我倒是{dàoshì}担心他走了，灯光没人管。
    - 男：这个好办，我以前学过{guo}，可以替他。
    - 女：那就这么定了，我现在就去宿舍找他。
  translation: |-
    Man: The show's a week away and the student playing the old man is in the hospital. What do we do?
    Woman: Let Xiao Li try. He does the lights, but he's at every rehearsal and knows everyone's lines by heart.
    Man: He's never been on stage. Won't he be nervous?
    Woman: The character sits most of the time and hardly moves, so a few run-throughs should do. What worries me is that nobody will run the lights.
    Man: That's easy. I've learned how and can cover for him.
    Woman: Settled, then. I'll go to his dorm now.
  questions:
    - text: 女的为什么推荐小李？
      translation: Why does the woman recommend Xiao Li?
      answer: 他对这出戏很熟悉
      distractors: [他的舞台经验很丰富, "他以前演过{guo}老人", '他上台{shàngtái}从来不紧张']
      explanation: 所有人的词他都能背下来. He 从来没上过台, so he has no stage experience.
    - text: 演出时男的将负责什么？
      translation: What will the man do at the show?
      answer: 控制灯光
      distractors: [演那位老人, 提醒演员说词, 陪小李练习动作]
      explanation: 可以替他 answers her worry that 灯光没人管. Xiao Li takes the old man's role.

- id: watch-restorer
  type: L1
  audio:
    - 女：李师傅，您在博物馆修古代钟表已经三十年了，修好一件一般要多久？
    - 男：短的几个月，长{cháng}的要两三年。这些钟表没有说明书，缺了什么零件也买不到，全得{děi}自己动手做。
    - 女：做这一行{háng}，最重要的是手巧吧？
    - 男：手可以慢慢练，最重要的是坐得住。我刚来那年，师傅什么宝贝都不让我碰，只让我把一个普通闹钟拆了装，装了拆。当时我不理解，后来才明白，他是在看我急不急。
    - 女：现在还有年轻人愿意学吗？
    - 男：前些年一个也招不到。自从一部纪录片介绍了我们的工作，报名的一下子有了好几百人，我现在反而不知道该挑谁了。
  translation: |-
    Woman: Master Li, you've restored antique clocks at the museum for thirty years. How long does one take?
    Man: From a few months to two or three years. They have no manuals, and missing parts can't be bought, so we make them all ourselves.
    Woman: I suppose skillful hands matter most in this trade?
    Man: Hands can be trained. What matters most is being able to sit still. In my first year my teacher wouldn't let me touch any treasures; I just took an ordinary alarm clock apart and put it together, over and over. Only later did I see he was testing whether I was hasty.
    Woman: Do young people still want to learn?
    Man: For years we couldn't recruit one. Since a documentary featured our work, hundreds have applied, and now I don't know whom to pick.
  questions:
    - text: 修古代钟表为什么花时间？
      translation: Why does restoring antique clocks take so long?
      answer: 零件需要自己制作
      distractors: [说明书很难看明白, 每件都要反复拆装, 能干活儿的人太少]
      explanation: Missing parts 全得自己动手做. There are no manuals at all, so they cannot be hard to read.
    - text: 男的认为做这一行最需要什么？
      translation: What does he think the trade needs most?
      answer: 耐心
      distractors: [灵活的手指, 历史知识, "创新精神{jīngshén}"]
      explanation: 坐得住 and 急不急 are about patience. Skillful hands are the woman's guess, and he says that they can be trained.
    - text: 那部纪录片带来了什么变化？
      translation: What change did the documentary bring?
      answer: 想学的人大大增加了
      distractors: [来参观的人多了好几倍, 很多人送来了旧钟表, 师傅们招不到学生了]
      explanation: 报名的一下子有了好几百人. The hundreds are applicants, not people bringing clocks.

- id: tailor-asks-questions
  type: L2
  audio:
    - 从前，有个|人请一位有名的师傅给自己的主人做衣服，还带去了量{liáng}好的尺寸。师傅却接着问：“你家主人性格怎么样？做官多少年了？”那人觉得奇怪，做衣服问这些干{gàn}什么？师傅解释说：“年纪轻轻就做了官的人，走路总抬着头，衣服要前面长{cháng}、后面短；年老的人常弯着腰，就得{děi}反过来。性格急的人走得{de}快，衣服要短一些才方便。尺子只能告诉我他有多高，却不能告诉我他怎么生活。”
  translation: "Long ago a man asked a famous tailor to make a robe for his master, and brought the measurements with him. But the tailor went on to ask, \"What is your master's temperament? How many years has he been an official?\" The man was puzzled: what had that to do with making clothes? The tailor explained, \"Someone who became an official young walks with his head high, so the robe must be long in front and short behind. An old man often stoops, so it must be the reverse. An impatient man walks fast and needs it a little shorter. A ruler can tell me how tall he is, but not how he lives.\""
  questions:
    - text: 师傅为什么问那些问题？
      translation: Why did the tailor ask those questions?
      answer: 想了解主人的姿势和习惯
      distractors: ["怀疑带来的尺寸量{liáng}错了", 想根据主人的地位决定价格, 想知道主人喜欢什么样式]
      explanation: The answers tell him how the man stands and walks. He finds measurements insufficient, not mistaken (怀疑带来的尺寸量错了).
    - text: 按照师傅的说法，给老人做的衣服应该怎么样？
      translation: According to the tailor, how should an old man's robe be made?
      answer: 后面比前面长{cháng}
      distractors: ["前面比后面长{cháng}", 前后都短一些, 腰那儿宽一些]
      explanation: For the old it is 反过来, the reverse of long in front. 前面比后面长 suits the young official.

- id: weekend-weather-report
  type: L2
  audio:
    - 下面播报天气。受冷空气影响，本市从今天夜里开始将出现大风天气，明天白天的最高气温只有六度，比今天下降十度左右。北部山区傍晚前后有小雪，路面较滑，开车的朋友请降低车速。原定明天上午在人民广场举行的图书交换活动，改到市图书馆一楼大厅，时间不变。这次降温持续的时间不长{cháng}，从下周|一{yī}|起，气温将逐渐回升。最近正是流感多发的时期，请大家注意保暖。
  translation: Now the weather. A cold front will bring strong winds to the city from tonight. Tomorrow's high will be only six degrees, about ten lower than today. The northern hills will have light snow around dusk, and roads will be slippery, so drivers should slow down. The book swap planned for tomorrow morning in People's Square moves to the first-floor hall of the city library, at the same time. The cold will not last; temperatures will rise gradually from Monday. It is flu season, so keep warm.
  questions:
    - text: 明天的天气怎么样？
      translation: What will the weather be like tomorrow?
      answer: 比今天冷得{de}多
      distractors: [全市都有大雪, "最高气温为{wéi}十度", 气温开始回升]
      explanation: It will be 比今天下降十度左右. Ten degrees is the drop; the high is six.
    - text: 图书交换活动有什么变化？
      translation: What has changed about the book swap?
      answer: 换到室内举行
      distractors: [推迟到下周一, 改在傍晚开始, 改到人民广场]
      explanation: It moves to 图书馆一楼大厅. 时间不变 rules out any new time.

- id: honeybee-dance
  type: L2
  audio:
    - 蜜蜂不会说话，那么一只{zhī}蜜蜂发现了花以后，是怎样告诉伙伴的呢？答案是跳舞。如果花就在附近，它会绕着小圈转{zhuàn}；如果比较远，它就跳一种像数字八的舞，一边跳一边摇动身体。摇的时间越长{cháng}，说明花离得越远，而它前进的角度表示花和太阳之间的方向关系。过去，人们一直以为这种本领是生下来就有的。但最近有研究发现，从没看过{guo}别的蜜蜂跳舞的小蜜蜂，虽然也会跳，却常常把距离弄错。看来，蜜蜂也需要向“老师”学习。
  translation: Bees cannot talk, so how does one tell the others when it finds flowers? It dances. If the flowers are near, it turns in small circles. If they are far, it dances a figure eight, waggling its body. The longer the waggle, the farther the flowers, while the angle of its run shows their direction relative to the sun. People long assumed this skill was entirely inborn. But recent research found that young bees that have never watched others dance can still do it, yet often report the distance wrongly. It seems bees need teachers too.
  questions:
    - text: 蜜蜂跳舞是为了什么？
      translation: Why do bees dance?
      answer: 传递食物的位置信息
      distractors: [告诉伙伴太阳在哪儿, 教小蜜蜂认识花, 叫伙伴赶快回家]
      explanation: The dance tells others where the flowers are. The sun is only a reference for direction.
    - text: 蜜蜂摇动身体的时间长短表示什么？
      translation: What does the length of the waggle show?
      answer: 距离的远近
      distractors: [花的多少, 飞行的方向, 太阳的高低]
      explanation: 摇的时间越长，说明花离得越远. Direction is shown by the angle.
    - text: 最近的研究有什么发现？
      translation: What did recent research find?
      answer: 跳得{de}准确需要学习
      distractors: [小蜜蜂完全不会跳舞, 这种本领不用学也很准, 老蜜蜂常常弄错距离]
      explanation: Untaught bees 常常把距离弄错. They 也会跳, so it is wrong that they cannot dance at all.

- id: cinema-for-new-parents
  type: L2
  audio:
    - 小王经营着一家电影院，工作日的上午几乎没有观众。有一次，姐姐跟他说，自从有了孩子，自己已经一年没看过{guo}电影了，不是没时间，而是怕孩子一哭就影响别人。小王听了，决定每周二上午专门为{wèi}带宝宝的父母放一场电影。放的仍然是大人爱看的新片，只是声音调{tiáo}小了，灯也不全关，方便大家随时站起来走动。因为来的人都带着孩子，谁也不会嫌谁吵。有人建议他趁机提高票价，他没同意。如今，这一场的票常常提前三天就卖完了。
  translation: Xiao Wang runs a movie theater that was almost empty on weekday mornings. His sister once told him that she had not seen a movie in the year since her baby was born, not for lack of time but for fear that the crying would disturb others. So he decided to hold a showing every Tuesday morning just for parents with babies. The films are still new releases for adults, but the sound is turned down and the lights are left partly on so that people can get up and walk about. As everyone has a child along, nobody minds the noise. Someone suggested taking the chance to raise the price, but he refused. Now this showing often sells out three days ahead.
  questions:
    - text: 姐姐为什么很久没看电影了？
      translation: Why had the sister not seen a movie for so long?
      answer: 担心打扰其他观众
      distractors: ["忙得{de}抽不出时间", "怕声音太大吓着{zháo}孩子", 找不到人照顾孩子]
      explanation: She was 怕孩子一哭就影响别人. 不是没时间 rules out 忙得抽不出时间.
    - text: 周二上午的那场电影有什么特别之处{chù}？
      translation: What is special about the Tuesday morning showing?
      answer: 厅里比平时亮
      distractors: [放的都是动画片, 中间会休息几次, 完全没有声音]
      explanation: 灯也不全关 makes it brighter. The films are 大人爱看的新片, so 放的都是动画片 is wrong.
    - text: 关于那场电影的票，可以知道什么？
      translation: What can we tell about tickets for that showing?
      answer: 当天往往买不到
      distractors: [价格比以前高了, "只{zhǐ}卖给老顾客", 提前三天才开始卖]
      explanation: They 提前三天就卖完了. Three days ahead is when they run out, not when sales open (提前三天才开始卖).

- id: selling-old-bicycle
  type: L2
  audio:
    - 搬家前，我把父亲留下的旧自行车放到网上卖，标价两百块。第一个联系我的是位开餐厅的老板，他愿意出五百，说要把车挂在墙上做装饰。我正准备答应，又来了一个刚工作的小伙子。他只{zhǐ}出得{de}起一百五，却问得{de}特别细：车多久没骑了，平时是怎么保养的，能不能每天骑十公里上班。我想起父亲每个周末蹲在院子里擦车的样子，他常说，车不怕骑，就怕放。最后，我把车给了那个小伙子，还把父亲的一盒修车工具也送给了他。
  translation: Before moving, I listed my late father's old bicycle online for two hundred yuan. The first to contact me was a restaurant owner who offered five hundred and wanted to hang it on the wall as a decoration. I was about to agree when a young man who had just started work got in touch. He could afford only a hundred and fifty, but asked in great detail how long it had stood unused, how it had been maintained and whether it could do ten kilometers to work every day. I remembered my father squatting in the yard every weekend to clean it. He used to say that riding never hurts a bike; sitting idle does. In the end I let the young man have it, and gave him my father's box of repair tools too.
  questions:
    - text: 餐厅老板为什么想买那辆车？
      translation: Why did the restaurant owner want the bicycle?
      answer: 用来布置店里
      distractors: [每天骑着上班, 用来给客人送餐, 修好以后再卖掉]
      explanation: He wanted to 挂在墙上做装饰. 每天骑着上班 was the young man's plan.
    - text: 关于那个小伙子，可以知道什么？
      translation: What can we tell about the young man?
      answer: 出的钱低于标价
      distractors: [是第一个来问的, 以前认识说话人的父亲, 自己带来了修车工具]
      explanation: He offered 一百五 against a price of 两百. The owner came first, so 是第一个来问的 is wrong.
    - text: 说话人为什么把车给了小伙子？
      translation: Why did the speaker let the young man have it?
      answer: 希望车能继续被使用
      distractors: [餐厅老板改变了主意, 他答应每周来擦车, 他很懂得怎么保养]
      explanation: The father said 车不怕骑，就怕放. The young man only asked about upkeep, so 他很懂得怎么保养 is unsupported.

- id: arcade-streets
  type: L2
  audio:
    - 走在广州的老街上，你会发现很多楼房的一{yī}层都往里退了几米，二层以上却伸到人行道上方，看起来就像骑在路上，所以叫“骑楼”。一座座骑楼连在一起，就形成了一条有屋顶的通道。当地夏天阳光强烈，又常常突然下雨，有了它，人们不带伞也能逛完整条街。最高兴的还是商人，因为天气越差，进来躲雨的人越多，生意反而越好。过去，他们一般在楼下开店，全家住在楼上。近年来，当地在维修骑楼时，尽量让原来的居民和老店留下，而不是把整条街都变成景点。
  translation: "On Guangzhou's old streets you will notice that the ground floor of many buildings is set back a few meters while the upper floors reach out over the sidewalk, as if riding on the road. Hence the name \"riding buildings.\" Joined together, they form a roofed passage. The summer sun is fierce there and rain often comes suddenly, but thanks to them people can stroll the whole street without an umbrella. Merchants are happiest of all: the worse the weather, the more people shelter there and the better business gets. They used to run a shop downstairs and live upstairs with the family. In recent repairs, the city has tried to let the original residents and old shops stay rather than turning whole streets into tourist sights."
  questions:
    - text: “骑楼”这个名字是怎么来的？
      translation: Where does the name "riding building" come from?
      answer: 和建筑的样子有关
      distractors: [楼下可以骑车通过, 过去有人在楼下养马, 来自一条老街的名称]
      explanation: It 看起来就像骑在路上. The building does the riding, so 楼下可以骑车通过 is not the reason.
    - text: 商人为什么喜欢骑楼？
      translation: Why do merchants like these buildings?
      answer: 坏天气也能带来顾客
      distractors: ["下雨时伞卖得{de}特别好", "一{yī}层的面积比楼上大", 可以把楼上租给游客]
      explanation: People come in to 躲雨, so 生意反而越好. Shoppers need no umbrella there, and 下雨时伞卖得特别好 is never said.
    - text: 当地维修骑楼时很重视什么？
      translation: What matters to the city when it repairs them?
      answer: 保留原有的生活
      distractors: [开发更多的景点, 把人行道加宽, 吸引新的商店]
      explanation: It lets 原来的居民和老店留下. 开发更多的景点 is what it avoids.
