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
      distractors: [没注意到那个标志, 把药忘在了车库里, 开车时超速了]
      explanation: He was fined for parking where it is 禁止停车. He says 看见了, so he did notice the sign.

- id: suit-alteration
  type: L1
  audio:
    - 男：这套西装样式不错，就是裤子长{cháng}了点儿，有小一号的吗？
    - 女：小一号的腰那儿会紧。我们可以免费给您改短。
    - 男：我明天上午面试要穿，来得及吗？
    - 女：您先去逛逛，半小时后来取就行{xíng}。
  translation: |-
    Man: I like this suit, but the pants are a bit long. Do you have a size down?
    Woman: That would be tight at the waist. We can shorten these for free.
    Man: I need it for an interview tomorrow morning. Is there time?
    Woman: Have a look around and pick it up in half an hour.
  questions:
    - text: 女的建议怎么做？
      translation: What does the woman suggest?
      answer: 修改裤子的长度
      distractors: [换一套小一号的, 明天上午再来取, 看看别的样式]
      explanation: She offers to 改短 the pants. She says that the smaller size 会紧.

- id: jet-lag
  type: L1
  audio:
    - 女：你脸色不太好，是不是感冒了？
    - 男：没有，前天刚从欧洲回来，白天困得{de}要命，一到半夜却特别精神{jīngshen}。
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
      distractors: [在国外着凉了, 连续加了几天班, 被太阳晒伤了]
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
      distractors: [换一门课补学分, 等下个学期再选, 请教授增加名额]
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
      distractors: [女的的运气真不错, 两百块运费太贵了, 应该换一个密码]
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
      distractors: [女的已经吃够了, 这家店快关门了, 预约被取消了]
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
      distractors: [按照原来的计划发布, 多做一些广告, 再增加几项功能]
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
      answer: 男的认错了人
      distractors: [女的变化非常大, 照片是最近拍的, 男的是女的的亲戚]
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
      distractors: [坐火车更加省钱, 汽油的价格涨了, 车被家人借走了]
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
      distractors: [还在生小红的气, 舍不得那个杯子, 怪男的不肯帮忙]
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
      distractors: [价格是否优惠, 景点是否有名, 酒店是否高档]
      explanation: He says 关键是别太累. 贵点儿没关系 rules out price.
    - text: 男的需要在登记表上写什么？
      translation: What should the man note on the form?
      answer: 母亲的饮食要求
      distractors: ["父母得{dé}过{guo}的疾病", 想去的城市名称, 医生的联系方式]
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
      distractors: [她是在用手机查学习资料, 妈妈允许她玩儿, "她已经洗过{guo}碗了"]
      explanation: She answers 爸爸不也一直在看吗. It is the father, not she, who claims a serious use for the phone.
    - text: 对于女的的办法，男的是什么态度？
      translation: How does the man respond to her idea?
      answer: 愿意配合
      distractors: [坚决反对, 怀疑没有效果, "想过{guò}几天再说"]
      explanation: He says 行，那就从今晚开始. 一点儿用都没有 was about his own earlier scolding.

- id: school-play-rehearsal
  type: L1
  audio:
    - 男：离演出只剩一个星期了，演老人的那个同学却住院了，这可怎么办？
    - 女：让小李试试吧。他虽然是管灯光的，可每次练习都在场，所有人的词他都能背{bèi}下来。
    - 男：他从来没上过{guo}台，到时候会不会紧张？
    - 女：那个角色大部分时间都坐着，动作很少，多练两遍应该没问题。我倒{dào}是担心他走了，灯光没人管。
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
      distractors: [他的舞台经验很丰富, "他长{zhǎng}得像老人", 他主动提出了申请]
      explanation: 所有人的词他都能背下来. He 从来没上过台, so he has no stage experience.
    - text: 演出时男的将负责什么？
      translation: What will the man do at the show?
      answer: 控制灯光
      distractors: [演那位老人, 提醒演员说词, 照顾住院的同学]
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
      distractors: [说明书很难看明白, 要等国外寄来工具, 每一步都要领导批准]
      explanation: Missing parts 全得自己动手做. There are no manuals at all, so they cannot be hard to read.
    - text: 男的认为做这一行最需要什么？
      translation: What does he think the trade needs most?
      answer: 耐心
      distractors: [灵活的手指, 历史知识, "创新精神{jīngshén}"]
      explanation: 坐得住 and 急不急 are about patience. Skillful hands are the woman's guess, and he says that they can be trained.
    - text: 那部纪录片带来了什么变化？
      translation: What change did the documentary bring?
      answer: 想学的人大大增加了
      distractors: [博物馆的门票涨价了, 很多人送来了旧钟表, 男的没时间工作了]
      explanation: 报名的一下子有了好几百人. The hundreds are applicants, not people bringing clocks.

- id: old-horse-knows-way
  type: L2
  audio:
    - 两千多年前，一支军队春天出发去远方打仗，回来时已经是冬天了。山里的景色完全变了样，他们走着走着就迷了路。派|出去找路的人一批又一批，都没有结果，粮食也快吃完了。这时，有人想到，马能记住自己走过{guo}的路，就建议挑几匹老马，放开它们，让它们在前面自由地走，大家跟在后面。果然，队伍很快走出了大山。后来，人们就用“老马识途”来形容经验丰富、能给别人带路的人。
  translation: Over two thousand years ago an army left in spring for a distant war and returned in winter. The mountains looked completely different, and they lost their way. Party after party of scouts found nothing, and food was running out. Then someone remembered that horses recall roads they have traveled, and suggested letting a few old horses walk freely in front while everyone followed. Sure enough, the army was soon out of the mountains. People now say "an old horse knows the way" of someone experienced who can guide others.
  questions:
    - text: 军队为什么会迷路？
      translation: Why did the army get lost?
      answer: 周围的样子和来时不同
      distractors: [带路的人被敌人抓走了, 地图在路上丢了, 山里起了大雾]
      explanation: With the season, 景色完全变了样. Scouts were sent out, but nobody was captured.
    - text: “老马识途”可以用来形容哪种人？
      translation: What kind of person does 老马识途 describe?
      answer: 熟悉情况的老员工
      distractors: [喜欢冒险的年轻人, 不听别人劝的领导, 擅长骑马的运动员]
      explanation: It describes someone 经验丰富. The horse is a comparison, so riding skill is irrelevant.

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
      distractors: [推迟到下周一, 改在傍晚开始, 已经被取消了]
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
      distractors: [提醒伙伴附近有危险, 让身体暖和起来, 庆祝太阳出来了]
      explanation: The dance tells others where the flowers are. The sun is only a reference for direction.
    - text: 蜜蜂摇动身体的时间长短表示什么？
      translation: What does the length of the waggle show?
      answer: 距离的远近
      distractors: [花的多少, 飞行的方向, 天气的好坏]
      explanation: 摇的时间越长，说明花离得越远. Direction is shown by the angle.
    - text: 最近的研究有什么发现？
      translation: What did recent research find?
      answer: 跳得{de}准确需要学习
      distractors: [小蜜蜂完全不会跳舞, 这种本领生下来就有, 老蜜蜂常常弄错距离]
      explanation: Untaught bees 常常把距离弄错. They 也会跳, so it is wrong that they cannot dance at all.

- id: bakery-last-hour
  type: L2
  audio:
    - 小王开了一家面包店。为了保证新鲜，他规定当天的面包绝不留到第二天，所以每晚都要扔掉不少，他心疼得{de}不得了。他试过{guo}|关门|前半价出售，可是很多老顾客干脆白天不买了，专等晚上打折，收入反而少了。后来，他想了个新办法：把剩下的面包随意装进纸袋，每袋十五块，不能挑，也不能打开看。想吃某种面包的人还是会白天来，而不在乎口味的人，既省了钱，又多了一份拆礼物的乐趣。现在，这些纸袋每晚十分钟就能卖完。
  translation: "Xiao Wang runs a bakery. To ensure freshness he never keeps bread overnight, so he threw a lot away each evening, which pained him. He tried half price before closing, but many regulars stopped buying by day and waited for the discount, and his income fell. Then he had a new idea: put the leftovers at random into paper bags, fifteen yuan each, with no choosing and no peeking. People who want a particular bread still come by day, while those who are not fussy save money and enjoy unwrapping a gift. The bags now sell out in ten minutes every night."
  questions:
    - text: 小王最初为什么心疼？
      translation: What pained Xiao Wang at first?
      answer: 浪费太严重
      distractors: [面包不够新鲜, 房租不断上涨, 老顾客都搬走了]
      explanation: 每晚都要扔掉不少. His bread is fresh precisely because he throws the rest away.
    - text: 半价出售带来了什么结果？
      translation: What resulted from the half-price sale?
      answer: 按原价买的人少了
      distractors: [店里的收入增加了, 关门的时间推迟了, 面包的质量下降了]
      explanation: Regulars 白天不买了 and waited for the discount. 收入反而少了 rules out higher income.
    - text: 关于纸袋里的面包，可以知道什么？
      translation: What do we learn about the bagged bread?
      answer: 买以前不知道是哪几种
      distractors: [都是前一天剩下的, 是免费送给老顾客的, 可以按口味自由挑选]
      explanation: Buyers 不能挑，也不能打开看. The bread is left over from that day, never the day before.

- id: learning-to-swim-at-forty
  type: L2
  audio:
    - 我四十岁才开始学游泳。班里除了我全是七八岁的孩子，他们三天就敢往深水里跳，我学了两个星期，还是一松手就往下沉。教练对我说：“你的动作都对，就是太想控制自己了，全身硬得像块石头。你试试什么都不做。”我半信半疑地{de}吸了一口气，把手脚完全放松，没想到身体居然自己浮了起来。那一刻，我忽然想到了自己的工作。作为部门经理，我什么事都要亲自检查，结果自己累，员工也不开心。从那以后，我开始学着把一些事交给别人，团队反而越来越好了。
  translation: I only began learning to swim at forty. Everyone else in the class was seven or eight. Within three days they dared jump in the deep end, while after two weeks I still sank whenever I let go. The coach said, "Your strokes are right, but you try too hard to control yourself. You're stiff as a rock. Try doing nothing." Doubtfully I took a breath and relaxed completely, and to my surprise I floated. At that moment I thought of my job. As a department manager I checked everything myself, which wore me out and made my staff unhappy. Since then I have been learning to delegate, and the team has only improved.
  questions:
    - text: 教练认为说话人的问题是什么？
      translation: What did the coach think the problem was?
      answer: 身体过于紧张
      distractors: [动作不够标准, 年纪实在太大, 练习时间太短]
      explanation: 全身硬得像块石头 means tension. The coach says 动作都对, so technique is not the issue.
    - text: 说话人以前是怎么工作的？
      translation: How did the speaker use to work?
      answer: 大事小事都要管
      distractors: [总是让员工做决定, 经常请假去游泳, 很少检查工作结果]
      explanation: 什么事都要亲自检查. Handing things to staff came afterward.
    - text: 说话人从学游泳中明白了什么？
      translation: What did the speaker learn from swimming?
      answer: 有时要懂得放手
      distractors: [学本领一定要趁早, 坚持到底才能胜利, 孩子比大人更勇敢]
      explanation: Relaxing in the water led to 把一些事交给别人. The children learned faster, but that is not the lesson drawn.

- id: north-south-staples
  type: L2
  audio:
    - 中国人常说“南|米|北|面{2}”，意思是南方人的主食以米饭为{wéi}主，北方人则更爱吃馒头、面条儿。这种差别主要是由气候造成的。南方温暖多雨，适合种{zhòng}水稻；北方降水少，更适合种{zhòng}小麦。古代运输不便，当地产什么，人们就吃什么，时间一长{cháng}便成了习惯。不过也有例外，东北虽然在最北边，却因为土地好、河流多，出产全国有名的大米。如今，交通越来越发达，人们到外地工作、学习的机会也多了，南北方饭桌上的差别正在慢慢缩小。
  translation: "The Chinese often say \"rice in the south, wheat in the north\": southerners live mainly on rice, while northerners prefer steamed buns and noodles. The difference is mostly due to climate. The warm, rainy south suits rice, and the drier north suits wheat. Transport was hard in ancient times, so people ate what grew locally, and it became habit. There are exceptions: the Northeast, though farthest north, has good soil and many rivers and grows nationally famous rice. Today, with better transport and more people working and studying away from home, the difference between northern and southern tables is slowly narrowing."
  questions:
    - text: 南北方主食不同的主要原因是什么？
      translation: What is the main reason for the difference in staples?
      answer: 自然条件不同
      distractors: [做饭的工具不同, 人们的性格不同, 经济水平不同]
      explanation: "It is 由气候造成的: warmth and rainfall. Wealth and character are never mentioned."
    - text: 关于东北，可以知道什么？
      translation: What do we learn about the Northeast?
      answer: 那里的大米很受认可
      distractors: [那里的河流非常少, 当地人从不吃面条儿, 气候比南方还温暖]
      explanation: It grows 全国有名的大米. The passage says 河流多, not few.
    - text: 现在南北方的饮食有什么趋势？
      translation: What is the trend in northern and southern diets?
      answer: 越来越接近
      distractors: [主食吃得越来越少, 更讲究地方特色, 价格差距在扩大]
      explanation: 差别正在慢慢缩小 means that they are converging, the opposite of stressing local character.
