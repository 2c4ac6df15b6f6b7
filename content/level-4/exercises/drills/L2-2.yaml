- id: pool-lane-notice
  type: L2
  audio:
    - 各位会员请注意，今天下午游泳馆有儿童比赛，两点到四点暂停使用。楼上的乒乓球室正常开放，平时要另外收费，今天下午免费。
  translation: Attention, members. The pool is hosting a children's competition this afternoon and will be closed from two to four. The table tennis room upstairs is open as usual. It normally costs extra, but is free this afternoon.
  questions:
    - text: 今天下午三点，会员可以做什么？
      translation: What can members do at three this afternoon?
      answer: 不花钱打乒乓球
      distractors: [免费带孩子游泳, 报名参加游泳比赛, 去楼上上游泳课]
      explanation: The table tennis room is 今天下午免费. The pool is closed then, so 免费带孩子游泳 is wrong.

- id: wrong-wedding-banquet
  type: L2
  audio:
    - 上周同事结婚，我到了酒店，交了红包就坐下吃饭。吃到一半才发现，周围的人我一个也不认识。原来同事请客的地方在三楼，我却进了二楼。
  translation: A colleague got married last week. At the hotel I handed over my red envelope and sat down to eat. Halfway through I realized that I didn't know anyone around me. My colleague's banquet was on the third floor, and I had gone to the second.
  questions:
    - text: 说话人弄错了什么？
      translation: What did the speaker get wrong?
      answer: 楼层
      distractors: [日期, 酒店的名字, 红包里放多少钱]
      explanation: The banquet was 在三楼 and the speaker 进了二楼. The hotel itself was right, so 酒店的名字 is wrong.

- id: taxi-driver-notebook
  type: L2
  audio:
    - 我开出租车十五年了，车里一直放着一个本子。它不是用来记收入的，而是请外地乘客写下家乡最值得去的地方。等不开车了，我要照着它去旅行。
  translation: 'I have driven a taxi for fifteen years and always keep a notebook in it. It isn''t for my earnings: I ask passengers from other places to write down what is most worth seeing in their hometowns. When I stop driving, I''ll use it as my travel guide.'
  questions:
    - text: 那个本子里记着什么？
      translation: What is in the notebook?
      answer: 客人介绍的景点
      distractors: [每天赚了多少钱, 乘客对服务的意见, '他去过{guo}的城市']
      explanation: Passengers write 家乡最值得去的地方. He has yet to make the trips, so 他去过的城市 is wrong.

- id: tour-bus-number
  type: L2
  audio:
    - 各位游客，我们四点半在这里上车。请不要只{zhǐ}记车的颜色，停车场里的大巴几乎都是白的。司机还要去加油，车位也可能变，所以请记住车牌号。
  translation: Everyone, we board here at half past four. Don't just remember the color of the bus, as nearly all the buses in the lot are white. The driver has to get fuel, so the parking space may change too. Please remember the license number.
  questions:
    - text: 导游让大家怎么找车？
      translation: How does the guide tell everyone to find the bus?
      answer: 看车牌上的号码
      distractors: [看车的颜色, 记住停车的地方, 给司机打电话]
      explanation: The guide says 请记住车牌号. 车位也可能变 rules out 记住停车的地方.

- id: neighbor-borrows-salt
  type: L2
  audio:
    - 对门的奶奶常来我家借盐、借油，可我发现她家厨房里什么都不缺。后来我明白了，她儿女都在国外，借东西只是想找个人说几句话。
  translation: 'The old lady across the hall often comes to borrow salt or oil, yet I noticed that her kitchen lacks nothing. Then I understood: her children are all abroad, and borrowing is just a way to have someone to talk to.'
  questions:
    - text: 那位奶奶为什么常来借东西？
      translation: Why does the old lady often borrow things?
      answer: 希望有人陪她聊天儿
      distractors: [自己出门买东西不方便, 总是忘记家里有什么, 要给回国的儿女做饭]
      explanation: She 只是想找个人说几句话. Her kitchen 什么都不缺, so shopping (自己出门买东西不方便) is not the problem.

- id: fourth-place-runner
  type: L2
  audio:
    - 这次比赛我只{zhǐ}得{dé}了第四名，朋友们都怕我难过。其实我满意极了，去年腿受伤以后，大夫说我可能再也跑不了{liǎo}了，能跑完|全部五公里，我就|算赢了。
  translation: I came only fourth in this race, and my friends were afraid I'd be upset. In fact I'm delighted. After I hurt my leg last year, the doctor said I might never run again, so finishing all five kilometers is a win for me.
  questions:
    - text: 说话人为什么感到满意？
      translation: Why is the speaker pleased?
      answer: 又能参加比赛了
      distractors: [成绩比去年高, 赢了自己的朋友, 得到了大夫的表扬]
      explanation: After being told 可能再也跑不了了, just finishing is enough. 算赢了 is figurative, not 赢了自己的朋友.

- id: office-fruit-box
  type: L2
  audio:
    - 我们办公室有个规定：开会谁迟到，第二天就得{děi}请大家吃水果。经理本来是想让大家准时，没想到一个月下来，买得{de}最多的是他自己。
  translation: 'Our office has a rule: whoever is late for a meeting treats everyone to fruit the next day. The manager meant it to make us punctual, but after a month the one who had bought the most was himself.'
  questions:
    - text: 关于经理，可以知道什么？
      translation: What do we learn about the manager?
      answer: 开会迟到的次数最多
      distractors: [特别爱吃水果, 取消了这个规定, 用水果表扬准时的人]
      explanation: Latecomers buy, and 买得最多的是他自己. The fruit is a penalty, not a reward (用水果表扬准时的人).

- id: furniture-ad-trial
  type: L2
  audio:
    - 买床只{zhǐ}在店里躺五分钟，怎么知道合不合适？现在购买我们的床，可以先在家睡三十天。不满意，我们上门取回，您只{zhǐ}需付五十元车费。
  translation: How can you tell whether a bed suits you from five minutes in a store? Buy one of ours now and sleep on it at home for thirty days. If you're not satisfied, we'll collect it, and you pay only fifty yuan for transportation.
  questions:
    - text: 如果顾客不满意，会怎么样？
      translation: What happens if a customer is not satisfied?
      answer: 要出少量费用
      distractors: ['得{děi}自己把床送回去', 能得到五十元, 可以再试三十天]
      explanation: '您只需付五十元车费: the customer pays the fifty yuan and does not receive it (能得到五十元).'

- id: daughter-teaches-slowly
  type: L2
  audio:
    - 女儿教我用手机买票，讲了三遍我还不会。我以为她要发脾气，她却找来一张纸，把每一步都画了下来，说：“小时候您就是这么教我写字的。”
  translation: My daughter was teaching me to buy tickets on my phone, and after three explanations I still couldn't. I expected her to lose her temper, but she got a sheet of paper and drew every step, saying, "This is how you taught me to write when I was little."
  questions:
    - text: 女儿后来是怎么做的？
      translation: What did the daughter do then?
      answer: 用图说明方法
      distractors: [直接帮忙买了票, '着急地{de}发了脾气', 拍了一段视频]
      explanation: She 把每一步都画了下来. Losing her temper (着急地发了脾气) was only what the speaker expected.

- id: radio-road-report
  type: L2
  audio:
    - 听众朋友，去机场的高速公路现在车不多，但是出口正在修路，排队要半个小时。建议赶飞机的朋友走江边的路，虽然远五公里，却能早到。
  translation: Listeners, traffic on the airport expressway is light, but the exit is under repair and the line takes half an hour. If you have a flight to catch, take the riverside road. It is five kilometers longer, but will get you there sooner.
  questions:
    - text: 为什么建议走江边的路？
      translation: Why is the riverside road recommended?
      answer: 路上花的时间更少
      distractors: [距离比较近, 高速公路上车太多, 路上不用交费]
      explanation: It is longer 却能早到. The expressway 现在车不多, so 高速公路上车太多 is wrong.

- id: left-handed-month
  type: L2
  audio:
    - 上个月我右手受伤了，只好用左手吃饭。因为吃得{de}慢，常常吃到一半就觉得饱了。现在手好了，我还坚持用左手，体重已经轻了三公斤。
  translation: Last month I hurt my right hand and had to eat with my left. Because I ate slowly, I often felt full halfway through. My hand is better now, but I still use the left, and I've lost three kilograms.
  questions:
    - text: 说话人现在为什么还用左手吃饭？
      translation: Why does the speaker still eat left-handed?
      answer: 这样能让自己少吃些
      distractors: [右手还有点儿疼, 这是大夫的要求, 想锻炼左手的力气]
      explanation: Eating slowly, the speaker is full 吃到一半 and has lost weight. 现在手好了 rules out 右手还有点儿疼.

- id: lecture-questions-on-paper
  type: L2
  audio:
    - 同学们，今天来的作家耳朵不太好，所以最后二十分钟请不要举手问问题。有问题的同学请写在纸上，休息时交给我，不用写名字。
  translation: Students, the writer visiting today is hard of hearing, so please don't raise your hands to ask questions in the last twenty minutes. Write your questions on paper and give them to me during the break. You needn't add your name.
  questions:
    - text: 想问问题的同学应该怎么做？
      translation: What should students with questions do?
      answer: 写下来给说话人
      distractors: ['举手后大声地{de}说', 休息时直接找作家, 先在纸上留下姓名]
      explanation: 写在纸上，休息时交给我. During the break the paper goes to the speaker, not the writer (休息时直接找作家).

- id: dog-waits-at-corner
  type: L2
  audio:
    - 我家的狗每天下午四点都去路口等儿子放学。九月儿子去外地上大学了，它仍然按时去。现在我只好每天提前下班，从那个路口陪它走回家。
  translation: Every afternoon at four our dog went to the corner to wait for my son after school. In September my son left for college, but the dog still goes on time. So now I leave work early every day and walk it home from that corner.
  questions:
    - text: 说话人为什么提前下班？
      translation: Why does the speaker leave work early?
      answer: 去接家里的狗
      distractors: [去等儿子放学, 路口经常堵车, 要带狗去看病]
      explanation: The speaker goes to 陪它走回家. The son is away at college, so 去等儿子放学 is wrong.

- id: singer-forgets-words
  type: L2
  audio:
    - 第一次上台{shàngtái}演唱，我紧张得{de}忘了词，只能站在那儿。这时台下有位观众接着唱了起来，然后大家都加入了。直到今天，我还想当面谢谢那个人。
  translation: The first time I sang on stage I was so nervous that I forgot the words and just stood there. Then someone in the audience carried on singing, and everyone joined in. To this day I would like to thank that person face to face.
  questions:
    - text: 那位观众做了什么？
      translation: What did that member of the audience do?
      answer: 带着大家唱了下去
      distractors: [走上台鼓励说话人, 把歌词写给说话人看, 演出后跟说话人见了面]
      explanation: The person 接着唱了起来 and the rest joined in. The speaker still hopes to meet them, so 演出后跟说话人见了面 is wrong.

- id: voicemail-repairman
  type: L2
  audio:
    - 陈女士，我是修冰箱的。您家冰箱的问题找到了，不严重，可是要换的东西得{děi}从厂里寄来，周四才到。原来约的周三我就不过去了，周五上午见。
  translation: Ms. Chen, this is the refrigerator repairman. I've found the problem. It isn't serious, but the part has to be sent from the factory and won't arrive until Thursday. So I won't come on Wednesday as arranged. See you Friday morning.
  questions:
    - text: 师傅为什么改时间？
      translation: Why is the repairman changing the appointment?
      answer: 要等厂里发货
      distractors: [还没找到问题, 陈女士周三不在家, 要把冰箱送回工厂]
      explanation: The part 得从厂里寄来. It is the part that travels, not the refrigerator (要把冰箱送回工厂).

- id: hotel-umbrella-return
  type: L2
  audio:
    - 我们旅馆以前每个月都要丢二十多把伞。提醒客人、收钱都试过{guo}，效果不好。后来我把伞全换成了特别亮的黄色，现在几乎不丢了。客人说，这种颜色的伞放在包里一眼就能看见，想忘都难。
  translation: Our inn used to lose over twenty umbrellas a month. We tried reminding guests and charging them, to little effect. Then I replaced them all with bright yellow ones, and now we hardly lose any. Guests say the color is so easy to spot in a bag that it's hard to forget.
  questions:
    - text: 哪个办法最有效？
      translation: Which measure worked best?
      answer: 把伞换成另一种颜色
      distractors: [借伞时先收钱, 多提醒客人几次, 在伞上写旅馆的名字]
      explanation: Losses stopped after the umbrellas were 换成了 yellow. Charging (借伞时先收钱) was 效果不好.
    - text: 以前客人为什么不还{huán}伞？
      translation: Why didn't guests return the umbrellas before?
      answer: 没注意到还带着
      distractors: [以为是免费送的, 觉得伞很漂亮, 不小心把伞弄坏了]
      explanation: Now they 一眼就能看见 and cannot forget, so before they overlooked them. Nobody says they took them for gifts (以为是免费送的).

- id: father-learns-cooking
  type: L2
  audio:
    - 母亲去姐姐家住了两个月，从来不进厨房的父亲只好自己做饭。他每天给母亲打电话问做法，一问就是半个小时。后来我发现，他早就学会了，那些电话只是因为他想母亲了，又不好意思说。
  translation: 'My mother stayed with my sister for two months, so my father, who never set foot in the kitchen, had to cook. He phoned her every day for recipes, half an hour at a time. Later I found that he had long since learned: he called only because he missed her and was too shy to say so.'
  questions:
    - text: 父亲为什么开始做饭？
      translation: Why did the father start cooking?
      answer: 妻子不在家
      distractors: [女儿要来住, 妻子生病了, 对做菜有了兴趣]
      explanation: 母亲去姐姐家住了两个月. She went to the daughter's, not the other way around (女儿要来住).
    - text: 关于父亲，可以知道什么？
      translation: What do we learn about the father?
      answer: 不习惯直接说出感情
      distractors: [一直没有学会做菜, 不喜欢接别人的电话, 每顿饭都要做半个小时]
      explanation: He missed her but 不好意思说. 他早就学会了 rules out 一直没有学会做菜.

- id: school-grows-vegetables
  type: L2
  audio:
    - 我们小学的楼后面有块地{dì}，校长把它分给各班种{zhòng}菜。本来是想让孩子们多认识些植物，没想到变化最大的是食堂：剩菜少了一半。下学期，学校还打算请家长来，尝尝孩子们种{zhòng}的菜。
  translation: There is a plot behind our elementary school, which the principal divided among the classes for growing vegetables. The idea was to teach the children about plants, but the biggest change was in the cafeteria, where leftovers fell by half. Next term the school plans to invite parents to taste what the children have grown.
  questions:
    - text: 校长一开始的目的是什么？
      translation: What was the principal's original aim?
      answer: 增加学生的自然知识
      distractors: [减少食堂里的浪费, 给学校节约买菜的钱, 让孩子们多锻炼身体]
      explanation: 本来是想让孩子们多认识些植物. Less waste (减少食堂里的浪费) was the surprise.
    - text: 下学期学校有什么计划？
      translation: What does the school plan for next term?
      answer: 邀请父母来吃菜
      distractors: ['请家长来教种{zhòng}菜', '再多分几块地{dì}', 让学生把菜带回家]
      explanation: Parents are invited to 尝尝, to taste, not to teach (请家长来教种菜).

- id: train-delay-meal
  type: L2
  audio:
    - 各位旅客，由于前方下大雪，本{2}次列车将晚点一个小时左右。需要换乘的旅客不必着急，到站后可以去二号窗口免费换票。我们为{wèi}老人和儿童准备了热汤，请在座位上等着，工作人员会送过去。
  translation: 'Passengers, because of heavy snow ahead, this train will be about an hour late. If you have a connection, don''t worry: you can change your ticket free at Window 2 on arrival. We have hot soup for elderly passengers and children. Please stay in your seats, and staff will bring it.'
  questions:
    - text: 需要换乘的旅客应该怎么办？
      translation: What should passengers with connections do?
      answer: 等下了车再去办理换票
      distractors: [马上去二号车换票, 在座位上等工作人员, 在网上重新买票]
      explanation: They change tickets 到站后. Waiting in one's seat (在座位上等工作人员) is for the soup.
    - text: 关于热汤，可以知道什么？
      translation: What do we learn about the soup?
      answer: 只有一部分乘客能喝到
      distractors: [需要自己去窗口取, 一个小时后才能做好, 是给换乘的人准备的]
      explanation: It is 为老人和儿童准备. Staff bring it, so 需要自己去窗口取 is wrong.

- id: remembering-colleagues
  type: L2
  audio:
    - 刚到新公司时，我总记不住同事的名字。于是每认识一个人，我就在本子上写下他说过{guo}的一件小事，比如谁养了猫，谁刚搬家。半年后大家选我当组长，说我最关心人，弄得{de}我很不好意思。
  translation: When I joined my new company I could never remember names. So for each person I met I noted one small thing they had said, such as who had a cat or who had just moved. Six months later they chose me as team leader, saying that I cared the most about people, which rather embarrassed me.
  questions:
    - text: 说话人为什么记那些小事？
      translation: Why did the speaker note those small things?
      answer: 为了分清楚谁是谁
      distractors: [为了以后能当组长, 为了给同事选礼物, 为了完成公司的任务]
      explanation: The problem was 记不住同事的名字. Becoming team leader (为了以后能当组长) was an unplanned result.
    - text: 同事们觉得说话人怎么样？
      translation: What do the colleagues think of the speaker?
      answer: 很重视别人
      distractors: [比较害羞, 工作经验丰富, 总是忘记事情]
      explanation: They say 我最关心人. 不好意思 is the speaker's reaction to the praise, not their opinion (比较害羞).

- id: photographer-same-spot
  type: L2
  audio:
    - 我爷爷每年生日都要去江边同|一棵树下拍一张照片，已经拍了四十张。他原来只是想看看自己是怎么变老的。最近市里却借走了这些照片，因为从他身后，能看到一个小村变成城市的整个过程。
  translation: Every birthday my grandfather has a photo taken under the same tree by the river, and he now has forty. He only wanted to see how he aged. But the city recently borrowed them, because behind him you can see a small village turning into a city.
  questions:
    - text: 爷爷的照片有什么特点？
      translation: What is special about the grandfather's photos?
      answer: 地点都相同
      distractors: [都是全家一起拍的, 每张季节都不同, 里面只有风景]
      explanation: All are taken 同一棵树下. They are taken on his birthday, so 每张季节都不同 is wrong.
    - text: 市里为什么借这些照片？
      translation: Why did the city borrow the photos?
      answer: 能从中看出那里的发展
      distractors: [想研究人怎么变老, 要保护那棵老树, '想为{wèi}爷爷庆祝生日']
      explanation: They show 一个小村变成城市. Aging (想研究人怎么变老) was the grandfather's own interest.

- id: cheap-ticket-lesson
  type: L2
  audio:
    - 为了省{2}两百块钱，我买了早上六点的机票。到了前一天才想起来，那么早没有地铁，只好打车，花了一百八。因为没睡好，到了以后我在宾馆躺了一下午，原来计划去的景点也没去成。
  translation: To save two hundred yuan I bought a six a.m. flight. Only the day before did I realize that the subway doesn't run that early, so I took a taxi for a hundred and eighty. Short of sleep, I spent the afternoon lying in the hotel and never got to the sight I had planned to see.
  questions:
    - text: 说话人是怎么去机场的？
      translation: How did the speaker get to the airport?
      answer: 坐出租车
      distractors: [坐最早的地铁, 坐宾馆的大巴, 自己开车]
      explanation: 只好打车. 那么早没有地铁 rules out 坐最早的地铁.
    - text: 到了以后，说话人下午做了什么？
      translation: What did the speaker do on the afternoon of arrival?
      answer: 在房间里休息
      distractors: [按计划参观景点, 到处找便宜的宾馆, 去机场改机票]
      explanation: 在宾馆躺了一下午. 没去成 rules out 按计划参观景点.

- id: lawyer-reads-to-mother
  type: L2
  audio:
    - 我是一名律师。每次写完给客人的说明，我都先读给我母亲听。她没学过{guo}法律，只要她有一句听不懂，我就重新写。同事觉得这样太花时间，可是我的客人很少再打电话来问第二遍。
  translation: I am a lawyer. Whenever I write an explanation for a client, I read it to my mother first. She never studied law, and if there is one sentence she can't follow, I rewrite it. My colleagues think this takes too long, but my clients seldom call to ask again.
  questions:
    - text: 说话人为什么读给母亲听？
      translation: Why does the speaker read to their mother?
      answer: 检查内容是否容易理解
      distractors: [请她找出法律错误, 她对法律很感兴趣, 她的眼睛看不清楚字]
      explanation: Anything she 听不懂 is rewritten. 她没学过法律 rules out 请她找出法律错误.
    - text: 同事怎么看这种做法？
      translation: What do the colleagues think of this?
      answer: 速度太慢
      distractors: [值得学习, 不够专业, 对客人不礼貌]
      explanation: They find it 太花时间. They complain about time, not professionalism (不够专业).

- id: bird-on-air-conditioner
  type: L2
  audio:
    - 今年五月，两只{zhī}小鸟在我家窗外的空调上安了家。怕声音影响它们，我们一个多月没开空调。最怕热的丈夫不但没反对，还每天拍视频发给亲戚看。小鸟飞走那天，最难过的也是他。
  translation: This May two birds nested on the air conditioner outside our window. For fear that the noise would disturb them, we left it off for over a month. My husband, who hates the heat most, not only didn't object but sent our relatives videos every day. When the birds flew away, he was also the saddest.
  questions:
    - text: 他们为什么不开空调？
      translation: Why didn't they use the air conditioner?
      answer: 不想打扰小鸟
      distractors: [空调被鸟弄坏了, 天气还不太热, 丈夫受不了那个声音]
      explanation: 怕声音影响它们. The noise would bother the birds, not the husband (丈夫受不了那个声音).
    - text: 小鸟飞走时，丈夫怎么样？
      translation: How did the husband react when the birds left?
      answer: 很伤心
      distractors: [终于轻松了, 后悔没拍视频, 马上开了空调]
      explanation: 最难过的也是他. He filmed them every day, so 后悔没拍视频 is wrong.

- id: singing-contest-rules
  type: L2
  audio:
    - 今年的校园歌手大赛有两个变化。第一，不用到办公室填表了，发一段自己唱歌的视频就|算报名。第二，第一场比赛时，打分的老师将背对着大家坐，只{zhǐ}听声音，所以不必在衣服上多花钱。
  translation: There are two changes to this year's campus singing contest. First, you needn't fill in a form at the office; sending a video of yourself singing counts as entering. Second, in the first round the judges will sit with their backs to you and only listen, so there's no need to spend on clothes.
  questions:
    - text: 今年怎么报名？
      translation: How does one enter this year?
      answer: 提供一段演唱的视频
      distractors: [去办公室填写表格, 当面唱给老师听, 在网上交报名费]
      explanation: 发一段自己唱歌的视频就算报名. The form (去办公室填写表格) is no longer needed.
    - text: 关于第一场比赛，可以知道什么？
      translation: What do we learn about the first round?
      answer: 穿什么不影响分数
      distractors: [学校会准备衣服, 由观众来打分, 歌手要背对着观众唱]
      explanation: The judges 只听声音. It is they who turn their backs, not the singers (歌手要背对着观众唱).

- id: brothers-share-a-shop
  type: L2
  audio:
    - 我和弟弟一起开了家水果店。我性格安静，不爱说话，就负责每天早上去市场选货；弟弟见谁都能聊，就留在店里。上个月我们试着换了一周，结果他买的西瓜不甜，我也没卖出去几个。
  translation: My brother and I run a fruit shop. I'm quiet and no talker, so I choose the stock at the market every morning; he can chat with anyone, so he stays in the shop. Last month we tried swapping for a week. The watermelons he bought weren't sweet, and I hardly sold any.
  questions:
    - text: 弟弟平时负责什么？
      translation: What is the brother's usual job?
      answer: 向顾客卖水果
      distractors: [去市场选水果, 给客人上门送货, 管理店里的钱]
      explanation: He chats with anyone and 留在店里. Buying (去市场选水果) was his job for one week only.
    - text: 换了一周以后，结果怎么样？
      translation: How did the week's swap turn out?
      answer: 两个人都没做好
      distractors: [西瓜很快卖完了, '说话人变得{de}爱聊天儿了', '弟弟表现得{de}更好']
      explanation: His melons 不甜 and the speaker 没卖出去几个, which also rules out 西瓜很快卖完了.

- id: letter-to-future-self
  type: L2
  audio:
    - 高中毕业那天，老师让我们给十年后的自己写封信，由她来寄。上周我真的收到了。信里的我特别想当演员，而现在我是个护士。不过最后一句“希望你的工作能让别人开心”，我想我做到了。
  translation: On the day we finished high school, our teacher had us write to ourselves ten years on, and said she would mail the letters. Last week mine really came. The me in the letter longed to be an actor, and I am now a nurse. But the last line, "I hope your work makes people happy," I think I have lived up to.
  questions:
    - text: 那封信是谁写的？
      translation: Who wrote the letter?
      answer: 说话人自己
      distractors: [高中的老师, 一位老同学, 以前的病人]
      explanation: The students wrote 给十年后的自己. The teacher (高中的老师) only mailed it.
    - text: 说话人怎么看现在的工作？
      translation: How does the speaker feel about their present job?
      answer: 同样能给别人带来快乐
      distractors: [不如当演员有意思, 正是高中时想做的, 比原来想的辛苦]
      explanation: 让别人开心……我做到了. The school dream was acting, so 正是高中时想做的 is wrong.

- id: honest-vegetable-seller
  type: L2
  audio:
    - 小区门口有两家卖菜的，价格差不多，可大家都爱去李阿姨那家。她的菜并不比别人的新鲜，但她会问你家里几口人，然后告诉你：“够了，别多买。”她说，少卖一斤菜没关系，客人明天还会来。
  translation: There are two vegetable sellers at our gate with similar prices, but everyone prefers Auntie Li. Her vegetables are no fresher, but she asks how many you are at home and then says, "That's enough, don't buy more." She says that selling a bit less doesn't matter, because the customer will be back tomorrow.
  questions:
    - text: 大家为什么爱去李阿姨那儿？
      translation: Why does everyone prefer Auntie Li?
      answer: 她总是为{wèi}顾客考虑
      distractors: [她的菜更新鲜, '她的价格低得{de}多', 她常多送一斤菜]
      explanation: She tells people 别多买. 她的菜并不比别人的新鲜 rules out 她的菜更新鲜.
    - text: 李阿姨为什么问家里有几口人？
      translation: Why does Auntie Li ask how many people are at home?
      answer: 估计需要多少菜
      distractors: [想多认识些邻居, 人多可以打折, 方便明天送菜上门]
      explanation: She uses the answer to say 够了. No discount (人多可以打折) is mentioned.

- id: company-quiet-morning
  type: L2
  audio:
    - 从下周起，每周三上午是公司的“安静时间”：不开会，同事之间也不打电话。上个月的调查中，很多人说工作老被打断，只好加班。不过，顾客的电话还是要接的。我们先试两个月，再决定是否继续。
  translation: 'From next week, Wednesday mornings are the company''s "quiet time": no meetings, and no calls between colleagues. In last month''s survey many of you said that constant interruptions force you to work late. Customers'' calls must still be answered, though. We''ll try it for two months and then decide whether to go on.'
  questions:
    - text: 周三上午，大家仍然要做什么？
      translation: What must everyone still do on Wednesday mornings?
      answer: 接客人的电话
      distractors: [参加部门的会议, 回同事的电话, 填写调查表]
      explanation: 顾客的电话还是要接的. Calls between colleagues (回同事的电话) stop.
    - text: 关于这个规定，可以知道什么？
      translation: What do we learn about the rule?
      answer: 以后可能取消
      distractors: [已经试了两个月, 是顾客提|出来的, 会增加加班时间]
      explanation: They will 再决定是否继续. The trial starts next week, so 已经试了两个月 is wrong.

- id: son-late-from-school
  type: L2
  audio:
    - 儿子最近放学总是晚回来半个小时，问他，他只{zhǐ}说在学校有事。我担心他去玩游戏，就去学校门口等。原来他同桌的脚受伤了，他每天帮同桌背{bēi}书包，送到家再回来。那天我没叫他，自己先回家了。
  translation: Lately my son has been coming home half an hour late, saying only that he had something to do at school. Worried that he was off playing games, I waited at the school gate. It turned out that his deskmate had hurt his foot, and every day my son carried his bag and walked him home before coming back. I didn't call to him, and went home first.
  questions:
    - text: 儿子为什么回家晚？
      translation: Why does the son come home late?
      answer: 要先把同学送回去
      distractors: [去外面玩游戏了, '脚疼走得{de}慢', 被老师留在学校]
      explanation: He 送到家再回来. The injured foot is his deskmate's, so 脚疼走得慢 is wrong.
    - text: 知道原因后，说话人是怎么做的？
      translation: What did the speaker do on learning the reason?
      answer: 没有打扰儿子
      distractors: [当场表扬了儿子, '帮儿子背{bēi}书包', 给老师打了电话]
      explanation: 我没叫他，自己先回家了. The speaker said nothing to him, so 当场表扬了儿子 is wrong.

- id: night-bus-driver
  type: L2
  audio:
    - 我开了八年夜班公交车。有个姑娘每天十一点半在医院那站{1}上车，一坐下就睡。第一次她坐过{guò}了站，急得{de}直哭，从那以后，快到她那站时，我就把报站的声音开大一点儿。这件事我从来没跟她说过{guo}。上个月，她上车时送给我一盒茶叶，说她要去别的城市工作了。她还说：“师傅，我早就发现了，只有我那一站，声音特别响。”那盒茶我到现在还没打开，一直放在车上。
  translation: I have driven the night bus for eight years. A young woman used to get on at the hospital at half past eleven every night and fall asleep at once. The first time, she missed her stop and cried. From then on I turned up the announcement as we neared her stop, and never told her. Last month she gave me a box of tea as she got on, and said she was leaving to work in another city. She added, "I noticed long ago that only my stop was so loud." I still haven't opened the tea; I keep it on the bus.
  questions:
    - text: 那个姑娘第一次为什么哭？
      translation: Why did the young woman cry the first time?
      answer: 没能及时下车
      distractors: [没赶上最后一班车, 家人住院了, 把东西忘在车上了]
      explanation: 她坐过了站. She was on the bus, so 没赶上最后一班车 is wrong.
    - text: 说话人是怎么帮她的？
      translation: How did the speaker help her?
      answer: 到站前让广播更响一些
      distractors: [走过去把她叫醒, 在医院那站多等一会儿, '把车开得{de}慢一点儿']
      explanation: The driver 把报站的声音开大. The driver never spoke of it, let alone went to wake her (走过去把她叫醒).
    - text: 关于那盒茶叶，可以知道什么？
      translation: What do we learn about the tea?
      answer: 一直没有喝
      distractors: [是从外地寄来的, 被司机带回了家, 是姑娘忘在车上的]
      explanation: 到现在还没打开. It stays 在车上, so 被司机带回了家 is wrong.

- id: cookie-factory-broken
  type: L2
  audio:
    - 我们厂做饼干，每天总有一些在装盒时弄破，味道没问题，却不能卖，过去都分给工人带回家。去年，一个新来的小伙子建议把它们装进简单的纸袋，在工厂门口低价卖。经理开始不同意，怕顾客觉得我们的质量不好，最后只{zhǐ}答应试一个星期。没想到每天不到中午就卖完了，不少人尝过{guo}以后，还专门去超市买整盒的送人。现在，那个小伙子已经被安排到广告部门工作了。
  translation: Our factory makes cookies, and every day some break during packing. They taste fine but can't be sold, so the workers used to take them home. Last year a young newcomer suggested putting them in plain paper bags and selling them cheaply at the gate. The manager objected at first, fearing that customers would think our quality poor, and agreed only to a week's trial. They sold out before noon every day, and many who tried them went to the supermarket for whole boxes as gifts. The young man has now been moved to the advertising department.
  questions:
    - text: 过去，弄破的饼干一般会怎么样？
      translation: What used to be done with the broken cookies?
      answer: 免费送给厂里的人
      distractors: [被直接扔掉, 低价卖给超市, 被重新做成饼干]
      explanation: 过去都分给工人. Selling them cheaply came later, and at the gate, not to supermarkets (低价卖给超市).
    - text: 经理一开始担心什么？
      translation: What worried the manager at first?
      answer: 给人留下不好的印象
      distractors: [工人们会有意见, 纸袋的费用太高, 整盒的饼干不够卖]
      explanation: He was 怕顾客觉得我们的质量不好. His worry was customers, not workers (工人们会有意见).
    - text: 这个办法带来了什么结果？
      translation: What did the idea lead to?
      answer: 整盒的也有更多人买
      distractors: [弄破的饼干减少了, 超市也开始卖纸袋饼干, 小伙子当上了经理]
      explanation: People 专门去超市买整盒的. The young man moved to advertising, so 小伙子当上了经理 is wrong.

- id: homestay-notes
  type: L2
  audio:
    - 我在中国留学时住在一位陈奶奶家。她不会英语，我的汉语也很差，于是她在家里的东西上都贴了小纸条，写着它们的名字。一个月后，我全认识了，她就把词换成了句子，比如冰箱上写着“牛奶要热了再喝”。我一直以为她以前是老师。回国前，她儿子才告诉我，她只{zhǐ}上过{guo}三年小学，很多字是晚上查着词典一个一个写的。那些纸条我都带回了国，现在放在我的办公室里。
  translation: When I studied in China I lived with a Grandma Chen. She spoke no English and my Chinese was poor, so she put slips of paper on everything in the house with their names. A month later I knew them all, and she replaced the words with sentences, such as "Warm the milk before drinking" on the refrigerator. I always assumed she had been a teacher. Just before I left, her son told me that she had only three years of school and had written many of the characters at night with a dictionary. I took all the slips home, and they are now in my office.
  questions:
    - text: 一个月后，纸条有了什么变化？
      translation: How did the slips change after a month?
      answer: 内容变难了
      distractors: [加上了英语, 改由她儿子写, 数量变少了]
      explanation: She 把词换成了句子. 她不会英语 rules out 加上了英语.
    - text: 关于陈奶奶，可以知道什么？
      translation: What do we learn about Grandma Chen?
      answer: 上学的时间不长{cháng}
      distractors: ['当过{guo}三年小学老师', 每天晚上学习英语, 送了说话人一本词典]
      explanation: 她只上过三年小学. That she had taught (当过三年小学老师) was the speaker's mistaken guess.
    - text: 那些纸条现在在哪儿？
      translation: Where are the slips now?
      answer: 说话人工作的地方
      distractors: [陈奶奶家的冰箱上, 陈奶奶的儿子那里, 说话人的词典里]
      explanation: They are 在我的办公室里. The speaker 都带回了国, so none is left on 陈奶奶家的冰箱上.
