- id: passport-copy
  type: L1
  audio:
    - 女：先生，办签证的材料里还少一份护照复印件。
    - 男：我忘带了，你们这儿能复印吗？我不想再跑一趟。
  translation: |-
    Woman: Sir, your visa documents are still missing a photocopy of your passport.
    Man: I forgot to bring one. Can you make copies here? I don't want to make another trip.
  questions:
    - text: 男的遇到了什么问题？
      translation: What problem does the man have?
      answer: 材料没准备全
      distractors: [护照丢了, 签证过期了, 复印件不清楚]
      explanation: She says 还少一份护照复印件, so his documents are incomplete. He forgot a copy; he has not lost the passport (护照丢了).

- id: salty-soup
  type: L1
  audio:
    - 男：今天的鸡蛋汤味道怎么跟平时不太一样？
    - 女：别提了，我一边接电话一边做，结果放了两次盐。
  translation: |-
    Man: Why does the egg soup taste different from usual today?
    Woman: Don't ask. I was on the phone while I made it, and I ended up salting it twice.
  questions:
    - text: 今天的汤怎么样？
      translation: How is today's soup?
      answer: 比较咸
      distractors: [跟平时一样, 做的时间太久, 没有味道]
      explanation: 放了两次盐 means it is salty. 没有味道 would follow if she had forgotten the salt instead.

- id: tennis-final
  type: L1
  audio:
    - 女：昨晚的网球比赛你看了吗？听说那个十八岁的小伙子赢了。
    - 男：看了，谁都没想到他能打败世界第一。
  translation: |-
    Woman: Did you watch last night's tennis match? I hear that eighteen-year-old won.
    Man: I did. Nobody expected him to beat the world number one.
  questions:
    - text: 男的觉得比赛结果怎么样？
      translation: What does the man think of the result?
      answer: 让人吃惊
      distractors: [十分可惜, 和他猜的一样, 让人很失望]
      explanation: 谁都没想到 expresses surprise. He shows no regret for the loser, so 十分可惜 is unsupported.

- id: parcel-neighbor
  type: L1
  audio:
    - 男：您好，您的快递到了，我敲了半天门，家里好像没人。
    - 女：我在外地出差，麻烦你交给对面的邻居吧。
  translation: |-
    Man: Hello, your package is here. I've been knocking for ages, but nobody seems to be home.
    Woman: I'm away on business. Please give it to the neighbor across the hall.
  questions:
    - text: 女的希望男的怎么做？
      translation: What does the woman want the man to do?
      answer: 请别人先帮她收一下
      distractors: [等她出差回来再送, 放在她家门口, 把快递寄到外地]
      explanation: 交给对面的邻居 means someone else will receive it. 外地 is where she is, not where she wants it sent (把快递寄到外地).

- id: tight-leather-shoes
  type: L1
  audio:
    - 女：这双皮鞋样子不错，还打七折，你不再考虑考虑？
    - 男：便宜是便宜，可是穿着脚疼，买回去也是浪费。
  translation: |-
    Woman: These leather shoes look good, and they're thirty percent off. Won't you think it over?
    Man: They're cheap all right, but they hurt my feet. Buying them would be a waste.
  questions:
    - text: 男的为什么不买那双鞋？
      translation: Why is the man not buying the shoes?
      answer: 穿起来不舒服
      distractors: [价格太高, 样子不好看, 质量不合格]
      explanation: He says 穿着脚疼. 便宜是便宜 admits that they are cheap, which rules out 价格太高.

- id: report-due-early
  type: L1
  audio:
    - 男：经理，那份市场调查我下周一交给您行{xíng}吗？
    - 女：恐怕来不及，会议提前到这周五了，开会时就要用。
  translation: |-
    Man: May I hand in the market survey next Monday?
    Woman: I'm afraid that's too late. The meeting has been moved up to this Friday, and we need it then.
  questions:
    - text: 女的是什么意思？
      translation: What does the woman mean?
      answer: 得{děi}早点儿交
      distractors: [会议推迟了, 要重新做调查, '开完会{2}再交']
      explanation: 来不及 and 开会时就要用 mean he must hand it in sooner. The meeting was moved up (提前), the opposite of 会议推迟了.

- id: library-return
  type: L1
  audio:
    - 女：同学，这两本小说已经超过时间了，还{huán}了以后才能借新的。
    - 男：好的，我下午就把它们带过来。
  translation: |-
    Woman: These two novels are overdue. You can borrow new ones only after you return them.
    Man: All right, I'll bring them in this afternoon.
  questions:
    - text: 他们最可能在哪儿？
      translation: Where are they most likely to be?
      answer: 图书馆
      distractors: [教室里, 书店门口, 老师办公室]
      explanation: Returning and borrowing novels (还了以后才能借) happens at a library. A bookstore (书店门口) sells books instead of lending them.

- id: flat-near-road
  type: L1
  audio:
    - 男：上午看的那个房子怎么样？
    - 女：房租不贵，家具也都是新的。
    - 男：那你怎么没租？
    - 女：窗户外面就是大马路，车来车往的，我怕夜里睡不好。
  translation: |-
    Man: How was the apartment you saw this morning?
    Woman: The rent isn't high, and the furniture is all new.
    Man: Then why didn't you take it?
    Woman: There's a main road right outside the window, with constant traffic. I'm afraid I wouldn't sleep well.
  questions:
    - text: 女的对那个房子哪方面不满意？
      translation: What does the woman dislike about the apartment?
      answer: 不够安静
      distractors: [房租太高, 交通不方便, 家具太旧]
      explanation: Traffic that would keep her awake (怕夜里睡不好) means noise. The road is a problem for sleep, not for getting around (交通不方便).

- id: cough-two-weeks
  type: L1
  audio:
    - 女：大夫，我咳嗽一个多星期了，需要打针吗？
    - 男：不用，不严重。我给你开点儿药，按时吃就行{xíng}。
    - 女：吃饭方面要注意什么？
    - 男：这几天别吃辣的，多喝水。
  translation: |-
    Woman: Doctor, I've had a cough for over a week. Do I need an injection?
    Man: No, it isn't serious. I'll prescribe some medicine; just take it on time.
    Woman: Is there anything I should watch in my diet?
    Man: No spicy food for the next few days, and drink plenty of water.
  questions:
    - text: 关于女的，可以知道什么？
      translation: What do we learn about the woman?
      answer: 病得{de}不厉害
      distractors: [必须马上打针, 已经吃了一周药, 是吃辣的引起的]
      explanation: The doctor says 不严重. She asks about an injection but he answers 不用, so 必须马上打针 is wrong.

- id: graduate-plans
  type: L1
  audio:
    - 男：马上就毕业了，你的工作找得{de}怎么样了？
    - 女：本来有家银行要我，但我拒绝了。
    - 男：那么好的机会，为什么啊？
    - 女：我申请到了奖学金，决定出国读硕士。
  translation: |-
    Man: We graduate soon. How is your job search going?
    Woman: A bank did offer me a job, but I turned it down.
    Man: Such a good opportunity! Why?
    Woman: I got a scholarship and decided to go abroad for a master's degree.
  questions:
    - text: 女的毕业后打算做什么？
      translation: What does the woman plan to do after graduating?
      answer: 到别的国家学习
      distractors: [在银行上班, '留在本{2}校读硕士', 去国外找工作]
      explanation: 出国读硕士 is studying abroad. She refused the bank's offer (我拒绝了), so 在银行上班 is wrong.

- id: wrong-metro-exit
  type: L1
  audio:
    - 女：我已经出地铁站{1}了，怎么没看见你？
    - 男：我就在东边{bian}的出口，旁边有个咖啡馆。
    - 女：啊，我从西边{bian}出来的。那我过去找你？
    - 男：剧院就在你那边，你别动了，我两分钟就到。
  translation: |-
    Woman: I'm out of the subway station. Why can't I see you?
    Man: I'm at the east exit, next to a café.
    Woman: Oh, I came out on the west side. Shall I come over to you?
    Man: The theater is on your side, so stay put. I'll be there in two minutes.
  questions:
    - text: 男的让女的怎么做？
      translation: What does the man tell the woman to do?
      answer: 在那儿等他
      distractors: [先|进剧院去, '到东边{bian}的出口来', 在咖啡馆门口见]
      explanation: 你别动了，我两分钟就到 tells her to wait. Going to the east exit (到东边的出口来) was her suggestion, which he declines.

- id: daughter-piano
  type: L1
  audio:
    - 男：你女儿钢琴弹得{de}真棒，学了很多年了吧？
    - 女：六年了，中间有一段时间她差点儿放弃。
    - 男：后来怎么坚持下来的？
    - 女：新来的老师总是表扬她，她慢慢又有了信心。
  translation: |-
    Man: Your daughter plays the piano so well. She must have studied for years.
    Woman: Six years. At one point she nearly gave up.
    Man: How did she keep going?
    Woman: Her new teacher was always praising her, and she gradually got her confidence back.
  questions:
    - text: 女儿为什么能坚持学钢琴？
      translation: Why was the daughter able to keep up the piano?
      answer: 经常得到别人的鼓励
      distractors: [母亲要求严格, 从小就很有信心, 一直跟同|一位老师学]
      explanation: 老师总是表扬她 is encouragement. Nothing says that her mother pushed her (母亲要求严格).

- id: forgotten-password
  type: L1
  audio:
    - 女：这台电脑的密码是多少？我想打印个文件。
    - 男：上周刚改过{guo}，我也没记住。
    - 女：那怎么办？我急着用呢。
    - 男：你发到我邮箱吧，我用我的电脑帮你打。
  translation: |-
    Woman: What's the password for this computer? I want to print a document.
    Man: It was changed last week, and I don't remember it either.
    Woman: What do I do, then? I need it urgently.
    Man: Email it to me and I'll print it from my computer.
  questions:
    - text: 女的接下来最可能做什么？
      translation: What will the woman most likely do next?
      answer: 发邮件
      distractors: [改密码, 去问新密码, 借一台电脑]
      explanation: He says 你发到我邮箱吧. He will print the file himself, so she has no need to borrow a computer (借一台电脑).

- id: hike-postponed
  type: L1
  audio:
    - 男：新闻里说周六要降温，还有大风。
    - 女：那咱们爬山的计划是不是得{děi}取消？
    - 男：不用，周日就晴了，晚一天去吧。
    - 女：好，那我赶紧通知大家。
  translation: |-
    Man: The news says it will turn cold on Saturday, with strong winds too.
    Woman: Then do we have to cancel our hike?
    Man: No, it clears up on Sunday. Let's go a day later.
    Woman: OK, I'll let everyone know right away.
  questions:
    - text: 他们决定怎么做？
      translation: What do they decide to do?
      answer: 推迟活动
      distractors: [取消计划, 换个地方爬山, 提前一天出发]
      explanation: 晚一天去吧 postpones the hike. She asks about canceling (取消计划), but he says 不用.

- id: mall-lost-boy
  type: L2
  audio:
    - 各位顾客请注意，一名五岁左右的小男孩儿找不到家人了。他戴着蓝色帽子，穿白色毛衣。请孩子的父母听到广播后，马上到一楼服务台来。
  translation: Attention, customers. A boy of about five has become separated from his family. He is wearing a blue hat and a white sweater. Would his parents please come to the first-floor service desk as soon as they hear this announcement.
  questions:
    - text: 这段广播的目的是什么？
      translation: What is the purpose of this announcement?
      answer: 让家长来接孩子
      distractors: [请大家帮家长找孩子, '提醒家长看{kān}好孩子', 通知顾客来取衣服]
      explanation: It asks 孩子的父母 to come to the service desk. The boy has already been found, so 请大家帮家长找孩子 is wrong.

- id: diary-in-chinese
  type: L2
  audio:
    - 刚来中国时，我最怕写作文。后来老师建议我每天用中文写日记，三五句话也可以。一年下来，我发现写几百个字已经不是什么难事了。
  translation: When I first came to China, I dreaded writing essays. Then my teacher suggested keeping a daily diary in Chinese, even just a few sentences. After a year, I found that writing several hundred characters was no longer hard.
  questions:
    - text: 说话人有什么变化？
      translation: How has the speaker changed?
      answer: 更会写文章了
      distractors: [口语更流利了, 更怕写作文了, 改用英文写日记了]
      explanation: 写几百个字已经不是什么难事了 shows better writing. Speaking (口语更流利了) is never mentioned.

- id: short-nap
  type: L2
  audio:
    - 很多人习惯吃完午饭睡一会儿，这对身体确实有好处。不过午睡并不是越久越好，二十分钟左右就够了，睡得{de}太久，醒来后会觉得更困。
  translation: Many people take a nap after lunch, and it really is good for them. But a longer nap is not a better one. About twenty minutes is enough; sleep too long and you wake up even sleepier.
  questions:
    - text: 关于午睡，说话人有什么建议？
      translation: What does the speaker advise about naps?
      answer: 睡的时间不要太长{cháng}
      distractors: [觉得困了再睡, 至少睡半个小时, 吃完饭别马上睡]
      explanation: 并不是越久越好 warns against long naps. Twenty minutes is called enough, which rules out 至少睡半个小时.

- id: grandfather-videos
  type: L2
  audio:
    - 我爷爷以前连短信都不会发，去年却学|会了拍视频。他常把自己种{zhòng}菜、养花的经验发到网上，没想到很受欢迎，现在有三万多人关注他。
  translation: My grandfather once couldn't even send a text, but last year he learned to make videos. He often posts his tips on growing vegetables and flowers. To our surprise they are very popular, and he now has over thirty thousand followers.
  questions:
    - text: 爷爷的视频主要是关于什么的？
      translation: What are the grandfather's videos mainly about?
      answer: 怎么照顾植物
      distractors: [老人怎么学用手机, 怎么做家乡菜, 怎么在网上卖花]
      explanation: 种菜、养花的经验 is about caring for plants. 种菜 means growing vegetables, not cooking them (怎么做家乡菜).

- id: flight-gate-change
  type: L2
  audio:
    - 乘坐本{2}次航班去往成都的旅客请注意，您的登机口已由十二号改为{wéi}二十八号，起飞时间不变。两个登机口距离较远，请您提前过去。
  translation: Attention, passengers on this flight to Chengdu. Your gate has been changed from 12 to 28. The departure time is unchanged. The two gates are some distance apart, so please go there early.
  questions:
    - text: 这次航班有什么变化？
      translation: What has changed about this flight?
      answer: 登机地点换了
      distractors: [起飞时间晚了, 改到二十八号起飞, 要提前起飞]
      explanation: 登机口已由十二号改为二十八号 is a change of boarding location. 起飞时间不变 rules out 起飞时间晚了.

- id: first-interview
  type: L2
  audio:
    - 我第一次参加面试时，紧张得{de}连自己的专业都说错了，结果当然没成功。后来，每次面试前我都对着镜子练习，还请朋友来问我问题。练得{de}多了，我越来越自信，最后终于成了一名记者。
  translation: At my first job interview, I was so nervous that I even got my own major wrong, and of course I failed. After that I practiced in front of a mirror before every interview and had friends ask me questions. With practice I grew more confident, and in the end I became a reporter.
  questions:
    - text: 说话人第一次面试为什么失败了？
      translation: Why did the speaker fail the first interview?
      answer: 面试时不够放松
      distractors: [专业不合适, 朋友给的建议不对, 练习的方法错了]
      explanation: The cause was 紧张. The speaker misstated the major out of nerves; the major itself was not unsuitable (专业不合适).
    - text: 说话人现在做什么工作？
      translation: What does the speaker do now?
      answer: 新闻工作
      distractors: [招聘工作, 教育工作, 翻译工作]
      explanation: 成了一名记者 means working in news. The speaker attended interviews but does not run them (招聘工作).

- id: half-portions
  type: L2
  audio:
    - 最近，我们学校食堂推出了“小份菜”，量{liàng}只有原来的一半，价格也便宜一半。同学们花同样的钱，就能多尝几|种{zhǒng}|菜。食堂师傅说，这样做以后，每天倒{dào}掉的饭菜比过去少多了。
  translation: Our school cafeteria recently introduced "small dishes," half the usual size at half the price. For the same money, students can try more dishes. The cooks say that since the change, far less food is thrown away each day.
  questions:
    - text: “小份菜”对学生有什么好处？
      translation: How do the small dishes benefit students?
      answer: 可以吃得{de}更丰富
      distractors: [不用排队就能买到, 能免费尝新的菜, 每份菜比以前大]
      explanation: 多尝几种菜 means more variety. They pay the same amount as before, so nothing is free (能免费尝新的菜).
    - text: 推出“小份菜”后，食堂有什么变化？
      translation: What changed at the cafeteria after the small dishes came in?
      answer: 浪费减少了
      distractors: [菜的价格提高了, 菜的味道变好了, 吃饭的人少了]
      explanation: 倒掉的饭菜比过去少多了 means less waste. What fell is discarded food, not the number of diners (吃饭的人少了).

- id: kunming-spring
  type: L2
  audio:
    - 昆明在中国的西南部，那里冬天不太冷，夏天也不太热，一年四季都有鲜花，因此被人们叫作“春城”。不过，昆明白天和夜晚的气温很不一样，即使夏天去旅游，也最好带一件外套。
  translation: Kunming is in southwest China. Its winters are not very cold, its summers are not very hot, and flowers bloom all year, so it is called the "Spring City." However, day and night temperatures differ quite a bit, so it is best to bring a jacket even in summer.
  questions:
    - text: 昆明为什么被叫作“春城”？
      translation: Why is Kunming called the "Spring City"?
      answer: 气候很舒服
      distractors: [春天的鲜花最多, 白天和夜晚一样暖和, 一年四季都下雨]
      explanation: 冬天不太冷，夏天也不太热 describes a pleasant climate. It has flowers all year, not rain (一年四季都下雨).
    - text: 说话人提醒去昆明的人注意什么？
      translation: What does the speaker remind visitors to Kunming about?
      answer: 早晚比较凉
      distractors: [夏天别去旅游, 白天阳光太强, 冬天要多穿衣服]
      explanation: The gap between day and night temperatures is the reason to 带一件外套. Summer visits are fine with a jacket, so 夏天别去旅游 is wrong.

- id: son-pocket-money
  type: L2
  audio:
    - 从儿子上小学起，我每周给他二十块零花钱，怎么花{1}由他自己决定。开始时，他两天就花光了，再来要，我一分也不多给。几个月后，他不但学|会了做计划，还用存下的钱给奶奶买了生日礼物。
  translation: Since my son started elementary school, I have given him twenty yuan a week to spend as he likes. At first it was gone in two days, and when he asked for more, I didn't give him a cent. A few months later he had not only learned to plan but also bought his grandmother a birthday present with his savings.
  questions:
    - text: 儿子再来要钱时，说话人是怎么做的？
      translation: What did the speaker do when the son asked for more money?
      answer: 没有答应他的要求
      distractors: [批评了他, 只给了他一半, 帮他做了个计划]
      explanation: 一分也不多给 is a refusal. No scolding (批评了他) is mentioned.
    - text: 儿子后来怎么样了？
      translation: What became of the son later?
      answer: 会管理钱了
      distractors: [每周的零花钱多了, 把钱交给奶奶管, 常收到奶奶的礼物]
      explanation: 学会了做计划 and 存下的钱 show that he manages money. He gave his grandmother a present, the reverse of 常收到奶奶的礼物.

- id: guide-old-street
  type: L2
  audio:
    - 各位游客，前面就是有五百年历史的老街了。里面人多路小，大巴开不进去，我们得{děi}在这儿下车。大家可以自己逛两个小时，尝尝小吃。请记住我们的车号，四点半准时回到这个停车场。
  translation: Everyone, ahead of us is the five-hundred-year-old street. It is narrow and crowded and the bus can't get in, so we have to get off here. You have two hours to look around on your own and try the snacks. Please remember our bus number and be back in this parking lot at 4:30 sharp.
  questions:
    - text: 说话人最可能是做什么的？
      translation: What is the speaker's most likely job?
      answer: 导游
      distractors: [小吃店老板, 停车场管理员, 历史教师]
      explanation: The speaker addresses 各位游客 and arranges the group's schedule. The street's age is sightseeing information, not a lesson by a 历史教师.
    - text: 游客四点半应该在哪儿？
      translation: Where should the tourists be at 4:30?
      answer: 下车的地方
      distractors: [老街的中间, 小吃店门口, 老街的出口]
      explanation: They get off 在这儿 and must return to 这个停车场. Snacks are for their free time; 小吃店门口 is not the meeting point.

- id: barber-visits-homes
  type: L2
  audio:
    - 我们小区有位理发的李师傅，他的店每周三下午都关门。我一直以为他是回家休息了。上周三，我去看奶奶，竟然在她邻居家门口遇到了他。原来，附近有十几位老人腿不好，下不了楼，他就带着东西上门理发，价格和店里一样。我问他为什么不干脆免费，他说：“第一年我是不收钱的，可老人们觉得不好意思，头发再长{cháng}也不给我打电话。收了钱，他们反而愿意找我了。”
  translation: Mr. Li, the barber in our neighborhood, closes his shop every Wednesday afternoon. I always thought he went home to rest. Last Wednesday I visited my grandmother and, to my surprise, ran into him at her neighbor's door. It turns out that a dozen or so elderly people nearby have bad legs and can't get downstairs, so he takes his things to their homes and cuts their hair for the same price as in the shop. I asked why he didn't just do it for free. He said, "The first year I didn't charge, but they felt awkward and wouldn't call me however long their hair got. Now that I charge, they are happy to ask for me."
  questions:
    - text: 李师傅周三下午一般做什么？
      translation: What does Mr. Li usually do on Wednesday afternoons?
      answer: 去顾客家里工作
      distractors: [关了店回家休息, 去看自己的奶奶, 在店里等老人来]
      explanation: He goes out to 上门理发. 关了店回家休息 is only what the speaker assumed.
    - text: 李师傅现在怎么向那些老人收费？
      translation: How does Mr. Li charge those elderly people now?
      answer: 跟平时一样
      distractors: [比店里便宜一些, 第一次不收钱, 另外加上路费]
      explanation: The speaker says 价格和店里一样. It was his first year that was free, not each first visit (第一次不收钱).
    - text: 第一年，老人们为什么很少找他？
      translation: Why did the elderly seldom ask for him in the first year?
      answer: 不想白麻烦他
      distractors: [不知道他的电话, 觉得价格有点儿高, 不相信他的技术]
      explanation: He took no money, so they 觉得不好意思. They chose not to call; nothing says that they lacked his number (不知道他的电话).
