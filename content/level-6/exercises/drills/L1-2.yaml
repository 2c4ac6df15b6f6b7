- id: swimming-pool-lanes
  type: L1
  audio:
    - 这家游泳馆过去{2}按年龄划分区域，可是同一区域里的人速度相差很大，经常发生碰撞。今年改成按速度分区以后，虽然来的人比去年还多，投诉却少了一半。只有儿童区依旧保留着，因为那里的水比较浅。
  translation: |-
    This swimming pool used to divide its areas by age, but people in one area swam at very different speeds and often collided. Since it switched to dividing by speed this year, complaints have halved, although more people come than last year. Only the children's area remains, because the water there is shallow.
  questions:
    - answer: 重新分区后顾客的意见少了
      distractors: [游泳馆今年开始限制人数, 儿童区的水比过去浅了一些, 游泳馆目前主要按年龄分区]
      explanation: After the change 投诉却少了一半. More people come, so there is no sign of a limit, and division by age is the old system.

- id: uncles-fishing-trips
  type: L1
  audio:
    - 舅舅每个周末都去水库钓鱼，却很少带鱼回来。家里人一直以为他技术不行，还常拿这件事开玩笑。直到我陪他去了一次才得知，他半天就能钓十几条，只是嫌收拾起来麻烦，临走时全送给了旁边的人。
  translation: |-
    My uncle fishes at the reservoir every weekend but seldom brings any fish home. The family always assumed that he was no good and often joked about it. Only when I went with him did I learn that he catches over ten in half a day. He just finds cleaning them a bother, and gives them all to the people nearby before he leaves.
  questions:
    - answer: 家人误解了舅舅的水平
      distractors: [舅舅把鱼都放回了水库, 舅舅的鱼是旁边的人送的, 说话人常陪舅舅去钓鱼]
      explanation: The family 以为他技术不行, yet he catches over ten fish. He gives them to other people; he neither receives nor releases them.

- id: novel-ending-changed
  type: L1
  audio:
    - 这部小说原本以主角离开故乡结尾。编辑觉得太悲伤，建议改成全家团圆，作者勉强同意了。十年后小说重新出版，作者坚持恢复了最初的写法。出乎意料的是，不少老读者表示，他们还是更喜欢当年读到的那个版本。
  translation: |-
    This novel originally ended with the hero leaving his hometown. The editor found that too sad and suggested a family reunion, and the author reluctantly agreed. When it was republished ten years later, the author insisted on restoring the original. Unexpectedly, many longtime readers said that they still preferred the version that they had read back then.
  questions:
    - answer: 许多老读者更爱团圆的结尾
      distractors: [新版的结尾是编辑建议的, 第一版以主角离开故乡结尾, 作者为了老读者修改了结尾]
      explanation: Old readers prefer 当年读到的那个版本, which had the editor's reunion. The departure was in the manuscript and the new edition, not the first edition.

- id: bakery-exhaust-vent
  type: L1
  audio:
    - 面包店的生意突然差了许多，老板起初怀疑是对面新开的超市抢走了顾客，降了两次价也不见效。后来一位老顾客提醒他，装修时通风口被挪到了后院，街上再也闻不到面包的香味了。他改回去以后，客人果然多了起来。
  translation: |-
    A bakery's business suddenly fell off. The owner first suspected the new supermarket opposite, and cut prices twice to no effect. Then a regular pointed out that the vent had been moved to the backyard during renovation, so the bread could no longer be smelled in the street. Once he moved it back, customers returned.
  questions:
    - answer: 生意变差与装修时的改动有关
      distractors: [两次降价吸引回了不少老顾客, 顾客大都被对面的超市抢走了, 老板最后把通风口改到了后院]
      explanation: The vent was moved 装修时, and moving it back restored trade. The supermarket was only his first suspicion.

- id: snow-delay-rebooking
  type: L1
  audio:
    - 各位旅客，由于前方路段遭遇大雪，本次列车预计晚点四十分钟抵达西安。需要换乘的旅客不必下车后再去窗口排队，请现在到五号车厢登记，我们将为{wèi}您免费改签。餐车照常营业，热水可在各车厢两端领取。
  translation: |-
    Dear passengers, because of heavy snow ahead, this train is expected to reach Xi'an forty minutes late. Passengers with connections need not line up at a counter after getting off. Please register now in car 5, and we will rebook you free of charge. The dining car is open as usual, and hot water is available at both ends of each car.
  questions:
    - answer: 换乘的旅客在车上就能办手续
      distractors: [列车将在西安多停四十分钟, 旅客可以到五号车厢领取热水, '餐车将为{wèi}旅客提供免费食品']
      explanation: They should 现在到五号车厢登记. What is free is the rebooking, not food, and forty minutes is the delay.

- id: shy-intern-minutes
  type: L1
  audio:
    - 小刘刚进公司时不善于交际，开会从不发言，经理便让她负责记录。她的记录条理清楚，还会标出哪些问题没有结论。渐渐地{de}，同事们遇到争议都先来问她。一年后，她没有申请，就被大家推荐为{wéi}项目主管。
  translation: |-
    When Xiao Liu joined the company she was not sociable and never spoke at meetings, so the manager had her take the minutes. They were well organized and marked which questions remained open. Gradually colleagues came to her first whenever there was a dispute. A year later, without applying, she was recommended by everyone as project lead.
  questions:
    - answer: 小刘靠做记录赢得了信任
      distractors: [小刘主动提出负责会议记录, 小刘的记录常常引起争议, 小刘是经理推荐当上主管的]
      explanation: Her clear minutes made colleagues 先来问她 and then recommend her. The manager only assigned her the minutes.

- id: island-school-timetable
  type: L1
  audio:
    - 岛上这所小学的上课时间每天都不一样。原来，一半的学生住在对面的村庄，只有海水退下去以后，连接两地{dì}的小路才会露{lòu}出来。政府曾提出用船接送，但家长担心风浪大，没有同意，学校便一直跟着大海调整课表。
  translation: |-
    Classes at this island primary school start at a different time each day. Half the pupils live in the village opposite, and the path between the two appears only when the tide goes out. The government once offered a boat service, but parents worried about rough seas and refused, so the school still sets its timetable by the sea.
  questions:
    - answer: 用船接送的方案没被采纳
      distractors: [有一半的学生平时住在学校, 家长对上课时间很有意见, '政府打算重{chóng}修那条小路']
      explanation: Parents 没有同意 the boat. That is what they objected to, not the timetable.

- id: grandfathers-stamps
  type: L1
  audio:
    - 爷爷收藏了几十年邮票。去年我请专家来鉴定，结果他最看重的那几套都很普通，倒是一张随手夹在字典里的旧邮票十分罕见。有人出高价收购，爷爷痛快地{de}卖了，转身就用这笔钱给那几套普通邮票配了个漂亮的柜子。
  translation: |-
    Grandpa has collected stamps for decades. Last year I had an expert appraise them. The sets that he valued most proved ordinary, while an old stamp casually tucked in a dictionary was very rare. When someone offered a high price, Grandpa sold it readily and promptly spent the money on a handsome cabinet for the ordinary sets.
  questions:
    - answer: 鉴定没有改变爷爷的喜好
      distractors: [爷爷舍不得卖那张罕见的邮票, 专家出高价买走了几套邮票, 最值钱的邮票一直放在柜子里]
      explanation: He still treasured the ordinary sets and bought them a cabinet. He sold the rare stamp 痛快地, without reluctance.

- id: zoo-feeding-times
  type: L1
  audio:
    - 这家动物园最近不再公布给狮子喂食的时间了。有游客猜测是为了避免拥挤，园方解释说，以前定时喂食，狮子吃完就睡，体重严重超标。现在食物被藏在不同的角落，时间也不固定，它们每天的活动量{liàng}增加了近一倍。
  translation: |-
    This zoo has stopped publishing the lions' feeding times. Some visitors guessed that it was to avoid crowding. The zoo explained that with fixed meals the lions ate and then slept, and became seriously overweight. Now food is hidden in different corners at irregular times, and their daily activity has nearly doubled.
  questions:
    - answer: 新做法是为了让狮子多运动
      distractors: [新做法是为了避免游客拥挤, 狮子每天的食物减少了一半, 狮子进食的地点被固定了下来]
      explanation: The lions were overweight and now 活动量增加了近一倍. Crowding was only the visitors' guess.

- id: debate-side-swap
  type: L1
  audio:
    - 比赛前一周，教练突然让我们辩论队交换立场，替对手准备材料。大家都抱怨这是白白浪费时间。到了正式比赛那天，对方提出的问题几乎全在我们的预料之中。虽然最后因为超时只{zhǐ}拿了亚军，但再也没有人质疑这种练法了。
  translation: |-
    A week before the contest, our coach suddenly made the debate team switch sides and prepare our opponents' case. Everyone complained that it was a waste of time. On the day, we had foreseen almost every question that they raised. We came only second because we ran over time, but no one has questioned the method since.
  questions:
    - answer: 队员们后来认可了教练的方法
      distractors: [他们因准备不足而输了比赛, 正式比赛时双方交换了立场, 对手由于超时没能拿到冠军]
      explanation: 再也没有人质疑这种练法了 shows acceptance. It was the speaker's own team that ran over time and came second.

- id: guesthouse-steep-stairs
  type: L1
  audio:
    - 张伟的民宿在山顶，客人得{děi}爬三百级台阶。以前他在介绍里只写风景，订单不少，差{chà}评也多。后来他干脆把台阶的照片放在最显眼的位置。如今订单比过去略少了一些，但来的都是爱爬山的人，评分反而成了全镇第一。
  translation: |-
    Zhang Wei's guesthouse is on a hilltop, up three hundred steps. His listing used to mention only the view, and brought many bookings and many bad reviews. Then he simply put a photo of the steps in the most prominent spot. Bookings are now slightly down, but his guests all love climbing, and his rating is the best in town.
  questions:
    - answer: 这家民宿的客人少了，评价高了
      distractors: [这家民宿的订单数量是全镇第一, 张伟新修了一条通往山顶的台阶, 以前的客人大都对风景感到失望]
      explanation: 订单比过去略少, while the rating rose. It is the 评分 that is first in town, not the bookings.

- id: violinist-broken-string
  type: L1
  audio:
    - 演奏到一半，小提琴的弦突然断了。陈静没有下台，而是接过{guò}身后同伴的琴，继续拉完了整首乐曲。事后，报纸纷纷夸奖她冷静，她却说自己当时脑子一片空白，多亏同伴及时把琴递了过来，那才是真正值得称赞的人。
  translation: |-
    Halfway through the performance a violin string snapped. Chen Jing did not leave the stage, but took the violin of the colleague behind her and finished the piece. The papers praised her composure, but she said that her mind had gone blank, and that the one who deserved praise was the colleague who passed the violin in time.
  questions:
    - answer: 陈静认为功劳属于同伴
      distractors: ['陈静换琴后从头{cóngtóu}演奏了一遍', 后半首乐曲是由同伴完成的, 陈静说自己当时很冷静]
      explanation: She calls her colleague 真正值得称赞的人. It was the papers that called her calm; she says that her mind was blank.

- id: office-nap-room
  type: L1
  audio:
    - 公司设立了一间午休室，头两个月却几乎没人使用。人事部以为是床不舒服，调查后才发现，房间就在总裁办公室隔壁，大家怕给领导留下不好的印象。后来，房间没动，总裁自己每天进去躺二十分钟，床位很快就不够用了。
  translation: |-
    A company set up a nap room, but hardly anyone used it for two months. Personnel thought that the beds were uncomfortable, until a survey showed that the room was next to the president's office and people feared making a bad impression. The room stayed put, but the president began lying down there for twenty minutes daily, and soon there were not enough beds.
  questions:
    - answer: 总裁的行动消除了员工的担忧
      distractors: [午休室换了位置后才受到欢迎, 员工普遍反映午休室的床太硬, 公司规定午休不得超过二十分钟]
      explanation: Staff feared the boss's opinion until 总裁自己每天进去躺. 房间没动 rules out a move.

- id: wind-marked-pears
  type: L1
  audio:
    - 一场大风过后，果园里的梨表面留下了不少伤痕，收购商只肯出平时三|分|之|一的价钱。果农的女儿没有答应，而是在网上如实说明情况，按七折出售。由于口感并未受到影响，这批梨不到一周就卖光了。
  translation: |-
    A gale left many marks on the skins of an orchard's pears, and the wholesaler would pay only a third of the usual price. The grower's daughter refused. She explained the situation honestly online and sold them at 30 percent off. As the taste was unaffected, they sold out within a week.
  questions:
    - answer: 这批梨的售价高于收购商的出价
      distractors: [这批梨的味道比往年稍微差一些, 收购商在一周内买走了全部的梨, 网上的顾客事先不知道梨有伤痕]
      explanation: 七折, 70 percent of the usual price, beats the wholesaler's 三分之一. Buyers knew of the marks, since she 如实说明情况.

- id: exchange-student-dialect
  type: L1
  audio:
    - 大卫来中国前已经学了四年中文，可是一到成都的菜市场，几乎一句也听不懂。他没去报辅导班，而是每天帮楼下卖菜的老太太看{kān}一个小时摊子。半年下来，他的方言说得{de}相当地道，普通话的声调却让老师直摇头。
  translation: |-
    David had studied Chinese for four years before coming to China, yet could hardly understand a sentence in a Chengdu market. Instead of taking a class, he minded the stall of the old vegetable seller downstairs for an hour a day. After six months his dialect was quite authentic, but his Mandarin tones made his teacher shake her head.
  questions:
    - answer: 大卫的方言是在生活中|学会的
      distractors: [大卫的普通话得到了老师夸奖, 大卫已经在成都生活了四年, 老太太给大卫介绍了辅导班]
      explanation: He learned by minding a stall and 没去报辅导班. 直摇头 shows the teacher's disapproval, not praise.

- id: marathon-watch-dead
  type: L1
  audio:
    - 王芳跑步一向依赖手表来控制速度。这次比赛刚出发，手表就没电了，她只好凭呼吸调整节奏。她觉得自己跑得{de}很慢，已经不抱希望，到了终点才知道，虽然没拿到奖牌，却比个人最|好成绩还快了三分钟。
  translation: |-
    Wang Fang has always relied on her watch to control her pace. Just after the start of this race it died, and she had to pace herself by her breathing. She felt slow and had given up hope. Only at the finish did she learn that, though she had won no medal, she had beaten her personal best by three minutes.
  questions:
    - answer: 王芳打破了自己的纪录
      distractors: ['王芳意外地{de}获得了奖牌', 王芳比赛时忘了戴手表, 王芳比平时慢了三分钟]
      explanation: She was 比个人最好成绩还快了三分钟. She only felt slow, and she 没拿到奖牌.
