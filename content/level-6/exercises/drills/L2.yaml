- id: ant-shortest-path
  type: L2
  audio:
    - 蚂蚁的视力大都不好，也没有谁给它们指路，可它们总能在家和食物之间找到一条比较短的路线。这是怎么做到的呢？原来，蚂蚁爬行{xíng}时会在地{dì}上留下一种有气味的物质，后面的同伴倾向于选择气味浓的方向。起初，大家走哪条路的都有。但是走近路的蚂蚁来回一趟花的时间少，在同样的时间里，这条路上留下的气味就更多，于是吸引了更多的蚂蚁。而远路上的气味得{dé}不到补充，便渐渐消散了。
    - 有趣的是，总有少数蚂蚁不跟着大部队走。它们看似在浪费体力，却能在道路被切断时，帮助群体迅速发现新的出路。如今，工程师已经把蚂蚁的这套办法写成了程序，用来为{wèi}快递车辆规划路线。
  translation: |-
    Most ants see poorly and have no guide, yet they find a short route between nest and food. How? They leave a scented substance as they walk, and those behind tend to follow the stronger scent. At first they take every path. But ants on the short one make round trips faster, so it gathers more scent in the same time and attracts more ants, while the scent on long paths fades.
    A few ants never follow the crowd. They seem to waste energy but help the colony quickly find a new way when the path is cut. Engineers have now turned the ants' method into programs that plan delivery routes.
  questions:
    - text: 后面的蚂蚁根据什么选择方向？
      translation: How do the following ants choose a direction?
      answer: 气味的强弱
      distractors: [太阳的位置, 同伴发出的声音, 路面的宽度]
      explanation: They 倾向于选择气味浓的方向. No one signals or guides them.
    - text: 不跟着大部队走的蚂蚁有什么作用？
      translation: What use are the ants that do not follow the crowd?
      answer: 探索其他可能的路线
      distractors: [负责保护食物, 清除挡在路上的障碍物, 监督同伴工作]
      explanation: They help 发现新的出路. They find a way around a break; they do not clear it.
    - text: 蚂蚁的办法被应用在了哪个方面？
      translation: Where has the ants' method been applied?
      answer: 货物运送
      distractors: [香水生产, 视力检测, 道路维修]
      explanation: It is used 为快递车辆规划路线. Scent is the ants' tool, not the application.

- id: six-foot-lane
  type: L2
  audio:
    - 清代有位大臣叫张英，在京城做官。有一年，他老家的人因为修墙，跟邻居发生了纠纷，两家都说中间那块地{dì}是自己的，谁也不肯让步。当地的官员哪一方都不敢得罪，迟迟没有判决。家里人便写信给张英，盼望他利用手中的权力压一压对方。
    - 不久，回信到了，上面却只有一首诗，大意{dàyì}是：千里迢迢寄信来，只为了一|道墙，让给他三尺又有什么关系呢？万里长城今天还在，当年修长城的皇帝却早已不在了。家人读后十分惭愧，主动把墙往后退了三尺。邻居见了深受感动，也退了三尺。两家之间便出现了一条六尺宽的小路，人人都可以通行。这条“六尺巷”一直保留到今天，成了当地有名的景点。
  translation: |-
    Zhang Ying was a Qing minister in the capital. One year his family at home quarreled with a neighbor over a wall, each claiming the strip between them. The local official dared offend neither and gave no ruling. The family wrote to Zhang Ying, hoping that he would use his power.
    His reply was only a poem: a letter sent a thousand miles, just for a wall? What harm in yielding three feet? The Great Wall still stands, but the emperor who built it is long gone. Ashamed, the family moved their wall back three feet. The neighbor, touched, did the same, leaving a six-foot path for everyone. Six-Foot Lane survives as a well-known sight.
  questions:
    - text: 家里人为什么给张英写信？
      translation: Why did the family write to Zhang Ying?
      answer: 想借他的地位赢得争论
      distractors: [想请他寄钱回来修墙, 想劝他早日回到老家, "想让他为{wèi}新房写一首诗"]
      explanation: They hoped that he would 利用手中的权力. The poem was his unexpected reply, not their request.
    - text: 张英在诗中想表达什么？
      translation: What did Zhang Ying's poem convey?
      answer: 不必为{wèi}小事争来争去
      distractors: ["墙应该修得{de}更坚固", 一定要守住祖先的土地, 应当请皇帝来判断]
      explanation: 让给他三尺又有什么关系 urges yielding. The Great Wall shows that possessions outlast their owners, not that walls should be strong.
    - text: 这件事的结果怎么样？
      translation: How did the matter end?
      answer: 双方都做出了让步
      distractors: [邻居被迫搬走了, 官员处罚了两家人, 两家把墙都拆除了]
      explanation: Each family 退了三尺. They moved their walls back rather than doing without them.

- id: supermarket-layout
  type: L2
  audio:
    - 你也许有过{guo}这样的经历：本来只想去超市买盒牛奶，出来时却提着满满两大袋东西。这并不全怪你缺乏自律，超市里商品的摆放其实都经过精心设计。牛奶、鸡蛋这类必需品通常被放在最里面，你要拿到它们，就得{děi}穿过一排排货架。利润高的商品大都摆在与视线差不多高的位置，实惠的则往往在最下层，要蹲下来才看得见。至于收银台旁边的糖果，则是专门为{wèi}排队时无聊的顾客准备的。就连购物车也越做越大，因为车里显得空{kōng}，人就总觉得还没买够。
    - 要想少花冤枉钱，最有效的办法是出门前列好单子，照着买完就走。另外，千万别饿着肚子逛超市，人在饥饿的时候，看什么都觉得需要。
  translation: |-
    You may have gone in for milk and come out with two full bags. It is not all poor self-control: supermarkets are carefully laid out. Essentials such as milk and eggs are at the back, beyond rows of shelves. High-profit goods are at eye level, while bargains are at the bottom, seen only if you crouch. Candy by the register is for bored people in line. Even carts keep growing, because an empty-looking cart makes you feel that you have not bought enough.
    To avoid wasting money, the best method is to make a list, buy what is on it and leave. And never shop hungry, when everything looks necessary.
  questions:
    - text: 超市为什么把必需品放在最里面？
      translation: Why are essentials placed at the back?
      answer: 让顾客经过更多商品
      distractors: [那里的温度比较低, 方便员工补充货物, 避免入口过于拥挤]
      explanation: Shoppers must 穿过一排排货架. Temperature is not mentioned.
    - text: 价格实惠的商品一般摆在哪儿？
      translation: Where are the bargains usually placed?
      answer: 货架的底部
      distractors: [收银台的旁边, 与眼睛同高的位置, "超市的入口处{chù}"]
      explanation: They are 在最下层. Eye level is for high-profit goods.
    - text: 说话人建议怎样避免多花钱？
      translation: How does the speaker suggest avoiding overspending?
      answer: 事先确定要买什么
      distractors: [尽量在饭前去购物, 选择大一些的购物车, 只在打折的时候去]
      explanation: 出门前列好单子. Shopping before a meal means shopping hungry, which the speaker warns against.

- id: panda-keepers-costume
  type: L2
  audio:
    - 在四川的一个大熊猫保护基地，工作人员进入某些区域之前，都要穿上黑白两色的熊猫服，还要在衣服上喷一些带有熊猫气味的液体。他们这样打扮，可|不是为了逗游客开心。生活在这里的熊猫宝宝将来是要被放回野外的，如果从小习惯了人的照顾，它们就会对人产生依赖，很难独立生存。
    - 过去，基地曾把一只{zhī}完全由人养大的熊猫放进山林。它身体强壮，却不懂得怎样跟野生的同类竞争，不到一年就死了。吸取了这次教训，研究人员改变了方法，让熊猫妈妈在接近自然的环境中亲自带孩子，教它爬树、寻找水源、躲避危险，人只通过摄像头远远地{de}观察。一位工作人员说：“哪天它见了我转身就跑，我的工作才算成功了。”
  translation: |-
    At a giant panda base in Sichuan, staff entering certain areas wear black-and-white panda suits sprayed with panda scent. This is not to amuse visitors. The cubs here will be released, and if they grow used to human care they will be too dependent to survive alone.
    The base once released a panda raised entirely by people. It was strong but did not know how to compete with wild pandas, and died within a year. Learning from this, researchers now let mothers raise cubs in near-natural surroundings, teaching them to climb, find water and avoid danger, while people watch by camera. "The day it runs at the sight of me," says one keeper, "I will have succeeded."
  questions:
    - text: 工作人员为什么要穿熊猫服？
      translation: Why do staff wear panda suits?
      answer: 避免熊猫熟悉人类
      distractors: [吸引更多游客参观, 防止自己被熊猫咬伤, 在山里起到保暖作用]
      explanation: Cubs used to people 会对人产生依赖. The speaker says that it is 不是为了逗游客开心.
    - text: 过去放回山林的那只{zhī}熊猫有什么问题？
      translation: What was wrong with the panda released earlier?
      answer: 缺乏野外生存的本领
      distractors: [身体一直不够强壮, 总是自己跑回基地, 被同类传染了疾病]
      explanation: It 不懂得怎样跟野生的同类竞争. Physically it was 强壮.
    - text: 现在基地采用什么方法？
      translation: What method does the base use now?
      answer: 由熊猫妈妈来教孩子
      distractors: [让工作人员示范爬树, 给熊猫播放录像, 把熊猫单独关起来]
      explanation: 让熊猫妈妈…亲自带孩子. Cameras are for people to watch the pandas, not to show them videos.

- id: curb-ramp
  type: L2
  audio:
    - 城市的人行道与马路连接的地方，通常都有一段小小的斜坡。它最初是专门为{wèi}坐轮椅的人设计的。当年有人反对，认为为了少数人而改造全城的道路，代价太大。可是斜坡修好以后，人们发现，推婴儿车的父母、拉着行李箱的旅客、送货的工人，全都喜欢从这里走，坐轮椅的人反而只占使用者的一小部分。
    - 类似的例子还有很多。电视字幕原本是为{wèi}听力不好的人准备的，如今，在地铁上看视频的人、学外语的人都离不开它。其实，每个人都有行动不便的时候，可能是受了伤，可能是手里抱着孩子，也可能只是老了。设计时先想到最困难的那群人，最终得到方便的往往是所有人。
  translation: |-
    Where a sidewalk meets the road there is usually a small ramp, first designed for wheelchair users. Some objected that rebuilding a city's streets for a minority cost too much. But once built, ramps were favored by parents with strollers, travelers with suitcases and delivery workers; wheelchair users were only a small share.
    There are many such cases. Subtitles were meant for the hard of hearing, and now subway viewers and language learners rely on them. Everyone is limited at times, by an injury, a child in arms or just age. Design first for those with the greatest difficulty, and everyone usually benefits.
  questions:
    - text: 当年为什么有人反对修斜坡？
      translation: Why did some oppose the ramps?
      answer: 觉得花费大而用的人少
      distractors: ["担心行人下雨天容易滑倒{dǎo}", 认为影响城市美观, 害怕造成交通堵塞]
      explanation: They thought that 为了少数人…代价太大. Safety was not their objection.
    - text: 关于电视字幕，可以知道什么？
      translation: What do we learn about subtitles?
      answer: 使用的人群扩大了
      distractors: ["最初是为{wèi}学外语设计的", 在地铁上很难|看清, 正在逐渐被淘汰]
      explanation: They began for 听力不好的人 and now serve many. Language learners came later.
    - text: 这段话主要想说明什么？
      translation: What is the main point?
      answer: 为{wèi}少数人做的设计能方便大家
      distractors: [城市道路需要根据情况不断改造, 老年人出行面临很多困难, 好的设计不必考虑成本]
      explanation: 最终得到方便的往往是所有人. Old age is only one example of being limited.

- id: solar-terms
  type: L2
  audio:
    - 二十四节气是中国古人通过观察太阳的运动总结出来的。他们在地{dì}上竖一根杆子，每天中午测量影子的长短，影子最长{cháng}的那天是冬至，最短的那天是夏至，再逐步把一年划分成二十四段。不少人以为节气是按照月亮的变化来定的，其实并非如此，正因为它依据的是太阳，所以每个节气在公历中的日期基本固定，前后相差不过一两天。
    - 在没有天气预报的年代，农民什么时候播种、什么时候收割，都要参考节气。不过，这套知识主要反映的是黄河流域的气候。中国南北跨度很大，同样是立春，南方已经鲜花盛开，东北却还是冰天雪地。因此，各地的人们又根据本地的情况，编出了不同的农业谚语。
  translation: |-
    The ancient Chinese derived the 24 solar terms from the sun's motion. They set up a pole and measured its noon shadow daily: the longest marked the winter solstice, the shortest the summer solstice, and they gradually divided the year into 24 parts. Many think that the terms follow the moon, but because they follow the sun, their Gregorian dates vary by only a day or two.
    Before forecasts, farmers sowed and harvested by them. But they mainly reflect the Yellow River basin's climate. At the Start of Spring the south is in bloom while the northeast is frozen, so each region made up its own farming sayings.
  questions:
    - text: 古人是怎样确定冬至的？
      translation: How did the ancients determine the winter solstice?
      answer: 比较中午影子的长度
      distractors: [观察月亮形状的变化, 记录每天的最低气温, "查看黄河是否结{jié}冰"]
      explanation: They 每天中午测量影子的长短. The link to the moon is a misconception.
    - text: 关于节气，下列哪项正确？
      translation: Which is true of the solar terms?
      answer: 每年的公历日期变化很小
      distractors: [最早出现在东北地区, 能准确预报每天的天气, 与农业生产关系不大]
      explanation: Dates 相差不过一两天. They guided farming in the absence of forecasts but do not predict daily weather.
    - text: 各地为什么有不同的农业谚语？
      translation: Why do regions have different farming sayings?
      answer: 气候存在差异
      distractors: [使用的方言不同, 测量的工具不同, 节气的数量不一样]
      explanation: At the same term the south blooms while the northeast is frozen. Dialects are not mentioned.

- id: delivery-rider-map
  type: L2
  audio:
    - 小王刚当外卖员时，几乎天天因为超时被投诉。他负责的那一片是老城区，小路又多又乱，很多楼连门牌都没有，导航到了这里也经常出错。别人劝他骑快点儿，他却觉得，靠冒险抢时间不是办法。
    - 从那以后，他每天下班都多花一个小时，在附近一条街一条街地{de}走，把哪个小区有侧门、哪栋楼的电梯最慢、哪条路放学时会堵，一一记下来，最后画成了一张详细的地图。半年后，他成了站里送得最快的人，而且从没违反过{guo}交通规则。
    - 有朋友提醒他，这是他的看家本领，可别让人学了去。小王却把地图复印了几十份，送给每一位新同事。后来，连社区的医生和消防员也来向他要。他说：“我吃过{guo}的苦，没必要让别人再吃一遍。”
  translation: |-
    As a new delivery rider, Xiao Wang drew complaints for lateness almost daily. His area was the old town, a tangle of lanes and unnumbered buildings where navigation often failed. Others told him to ride faster, but he did not think that taking risks was the answer.
    He spent an extra hour after each shift walking the streets, noting side gates, slow elevators and roads that jammed after school, and drew a detailed map. In six months he was the station's fastest rider, without ever breaking a traffic rule.
    A friend warned him not to give away his secret, but he made dozens of copies for new colleagues. Even community doctors and firefighters asked for it. "There is no need for others to go through what I did," he says.
  questions:
    - text: 小王起初为什么经常超时？
      translation: Why was Xiao Wang often late at first?
      answer: 当地的道路情况复杂
      distractors: [他的电动车经常出故障, 他接的订单太多, 他不会使用导航]
      explanation: 小路又多又乱. The navigation itself made errors; he knew how to use it.
    - text: 小王是怎样提高速度的？
      translation: How did he become faster?
      answer: 把周边环境摸得很熟
      distractors: [骑车时尽量加快速度, "请求调{diào}到别的区域", 跟着老同事学习]
      explanation: He walked and mapped every street. He rejected the advice to ride faster.
    - text: 从这段话可以看出小王是个怎样的人？
      translation: What kind of person is Xiao Wang?
      answer: 乐于分享
      distractors: [喜欢冒险, 十分小气, 容易灰心]
      explanation: He gave the map to 每一位新同事. It was his friend who wanted it kept secret.

- id: deep-sea-light
  type: L2
  audio:
    - 在几百米以下的海洋里，阳光已经十分微弱，再往下便是一片黑暗。然而，那里并非毫无光亮。科学家在一片海域调查后发现，大约四分之三的动物都能自己发光。
    - 它们发光的目的各不相同。有的鱼头上挂着一盏“小灯笼”，好奇的小鱼一靠近，就成了它的食物。有的虾遇到危险时会喷出一团发光的液体，趁敌人看不清的瞬间逃跑。最巧妙的是，有些鱼发光竟然是为了隐藏自己。从下往上看，海面是微微发亮的，鱼的身体会形成一个黑影。于是它们让肚子发出同样亮度的光，影子就消失了。
    - 与电灯不同，生物发光几乎不产生热量。如今，科学家已经把从海洋生物中得到的发光物质用于医学研究，借助它来跟踪细胞的活动。
  translation: |-
    A few hundred meters down, sunlight is faint, and below that all is dark. Yet there is light. A survey of one sea area found that about three quarters of its animals make their own.
    Their purposes differ. Some fish dangle a little lantern and eat curious fish that approach. Some shrimp squirt glowing liquid and flee while the enemy is dazzled. Cleverest of all, some fish glow to hide. Seen from below against the faintly bright surface, a fish is a dark shape, so they light their bellies to match and the shadow vanishes.
    Unlike lamps, living light makes almost no heat. Scientists now use glowing substances from sea creatures in medical research to track cells.
  questions:
    - text: 有的鱼头上的“小灯笼”有什么用？
      translation: What is the little lantern on some fish for?
      answer: 吸引猎物
      distractors: [照亮道路, 警告敌人, 联系同伴]
      explanation: Small fish that approach 就成了它的食物. It is a lure, not a lamp to see by.
    - text: 有些鱼为什么让肚子发光？
      translation: Why do some fish light their bellies?
      answer: 避免被下方的敌人发现
      distractors: [使身体保持一定的温度, 看清海底的地形, 吓走身边的小鱼]
      explanation: The light removes the 黑影 seen from below. It makes almost no heat, so it is not for warmth.
    - text: 海洋生物的发光物质被用来做什么？
      translation: What are the glowing substances used for?
      answer: 观察细胞
      distractors: [制造电灯, 治疗近视, 监测海水污染]
      explanation: They are used to 跟踪细胞的活动. Lamps appear only as a comparison.

- id: lacquer-bowl-repair
  type: L2
  audio:
    - 陈静的外婆去世后，留下了一只{zhī}用了几十年的瓷碗。一次搬家时，碗不小心被摔成了三片。陈静舍不得扔，四处打听，找到了一位会修瓷器的老师傅。她提出的要求是，最好修得{de}看不出一点儿痕迹。
    - 老师傅却建议她换一种修法：先用天然的漆把碎片粘起来，再沿着裂开的地方描上金粉。陈静很疑惑，这样一来，裂痕不是更明显了吗？老师傅说：“摔过{guo}就是摔过{guo}，这也是它经历的一部分，何必假装没发生呢？”由于漆干{gān}得很慢，每做一步都要等上好几天，陈静过{guò}了一个多月才拿到碗。只见几条金线从碗口延伸到碗底，犹如黑夜里的闪电，竟比原来还要动人。
    - 那段时间，陈静恰好创业失败，总怕别人提起。看着这只{zhī}碗，她忽然想通了。后来去求职，她把那段经历大大方方地写进了简历，没想到，对方最看重的正是这一点。
  translation: |-
    Chen Jing's grandmother left her a porcelain bowl used for decades. During a move it broke in three. Unwilling to throw it out, she found an old craftsman and asked him to leave no trace of the repair.
    He suggested another way: join the pieces with natural lacquer and trace the cracks in gold. Wouldn't that make them more obvious? "Broken is broken," he said. "It is part of its story. Why pretend otherwise?" Lacquer dries slowly, with days between steps, so it took over a month. Gold lines ran from rim to base like lightning at night, lovelier than before.
    Her business had just failed, and she dreaded anyone mentioning it. Looking at the bowl, she came around. She later put the experience openly on her résumé, and it was what the employer valued most.
  questions:
    - text: 陈静起初希望把碗修成什么样？
      translation: How did Chen Jing first want the bowl repaired?
      answer: 跟没摔过{guo}一样
      distractors: [带有金色的图案, 比原来更加结实, 能卖个好价钱]
      explanation: She asked for 看不出一点儿痕迹. Gold was the craftsman's idea.
    - text: 修碗为什么花了一个多月？
      translation: Why did the repair take over a month?
      answer: 材料需要时间变干{gān}
      distractors: [老师傅的订单太多, 有一块碎片找不到了, 金粉要从外地购买]
      explanation: 漆干得很慢. Nothing is said about other orders.
    - text: 老师傅怎样看待碗上的裂痕？
      translation: How does the craftsman view the cracks?
      answer: 没有必要隐藏
      distractors: [会降低碗的价值, 说明碗的质量差, 根本无法修补]
      explanation: 何必假装没发生 says that they need not be hidden. He does repair them, and the bowl gains beauty.
    - text: 这只{zhī}碗给陈静带来了什么影响？
      translation: How did the bowl affect Chen Jing?
      answer: 使她敢于面对过去的失败
      distractors: [使她决定学习修复瓷器, 使她打算再一次创业, 使她做事更加小心]
      explanation: She 大大方方地 listed her failed business. She applied for a job rather than starting another company.

- id: bystander-effect
  type: L2
  audio:
    - 一个人在街上突然晕倒{dǎo}，是周围只有一个人时更容易得到帮助，还是有一群人时更容易？心理学家做过{guo}一个实验：让大学生通过话筒与别人交谈，中途，对方假装突然发病。当学生以为只有自己听到时，八成以上的人都立即出去求救；而当他们以为还有另外四个人也在听时，这样做的只有三成左右。
    - 那些没有行动的人并非不关心别人，他们大都紧张得{de}手心出汗。问题在于，在场的人一多，责任就被分散了，每个人都想着总会有别人去管。而且，在情况不明时，人们习惯先看看别人的反应，见大家都没动，便以为事情并不严重。
    - 了解了这一点，我们在需要帮助时就知道该怎么做了。不要只是对着人群喊“救命”，而要指定一个人，并告诉他具体做什么，比如：“穿红衣服的先生，请帮我叫救护车。”一旦有一个人率先行动，其他人往往也会跟着伸|出|手来。
  translation: |-
    Is someone who collapses more likely to get help from one bystander or a crowd? Psychologists had students talk by microphone with someone who then faked a seizure. Of those who thought that only they had heard, over 80 percent went for help at once; of those who thought that four others were listening, only about 30 percent did.
    Those who did nothing were not uncaring; most had sweating palms. With more people present, responsibility is spread, and each expects someone else to act. In unclear situations we also watch others, and if no one moves we assume that it is not serious.
    So when you need help, do not just shout at the crowd. Pick one person and say what to do: "Sir, in the red, please call an ambulance." Once one acts, others usually follow.
  questions:
    - text: 实验中，学生在什么情况下最可能去求救？
      translation: When were students most likely to seek help?
      answer: 认为只有自己知道情况时
      distractors: [发现发病的是熟人时, 听到别人也在呼救时, 得到老师的允许时]
      explanation: 以为只有自己听到时, over 80 percent acted. Whether they knew the person was not tested.
    - text: 关于没有行动的学生，可以知道什么？
      translation: What do we learn about those who did not act?
      answer: 内心其实很不安
      distractors: [对别人毫不关心, 没有听清对方的话, 早就看出是假装的]
      explanation: They 紧张得手心出汗. The speaker says 并非不关心别人.
    - text: 看到别人都没动，人们容易怎么想？
      translation: What do people tend to think when no one else moves?
      answer: 情况不太要紧
      distractors: [自己应该带头, 现场十分危险, 别人都不懂急救]
      explanation: They 以为事情并不严重, the opposite of sensing danger.
    - text: 需要帮助时，最好怎么做？
      translation: What is best when you need help?
      answer: 向特定的人提出明确请求
      distractors: ["对着人群不停地{de}大声呼喊", 尽量走到人多的地方, 安静地等待别人发现]
      explanation: 指定一个人，并告诉他具体做什么. Just shouting at the crowd is what the speaker advises against.

- id: tea-horse-road
  type: L2
  audio:
    - 生活在青藏高原上的人，饮食以肉和奶为主，很少吃到蔬菜，喝茶便成了每天必不可少的事。可是高原气候寒冷，大部分地区种{zhòng}不了茶。而四川、云南盛产茶叶，却缺少强壮的马。于是从一千多年前起，双方就开始用茶换马，在高山之间走出了一条条贸易通道，这就是“茶马古道”。
    - 这条路极为艰险，来回一趟往往要半年以上。为了便于运输，商人把茶叶压成砖或饼的形状，这样既节省空间，又不容易损坏。有些路段连马都过{guò}不去，只能靠人背{bēi}。背{bēi}茶的人随身带着一根木棍，累了就用它撑住货物，站着歇一会儿，因为东西太重，一旦坐下就很难再站起来。天长日久，路上的石头竟被木棍磨出了一个个小坑。
    - 如今，公路和铁路早已取代了古道。但沿途那些因贸易而兴起的城镇里，不同民族的语言、饮食和习俗仍然融合在一起。可以说，这条路运送的远不止是货物。
  translation: |-
    People on the Tibetan Plateau live mainly on meat and milk, with few vegetables, so tea is a daily necessity, but most of the plateau is too cold to grow it. Sichuan and Yunnan had tea but lacked strong horses. Over a thousand years ago they began trading, wearing paths through the mountains: the Tea Horse Road.
    It was perilous, and a round trip often took over six months. Merchants pressed tea into bricks or cakes to save space and prevent damage. Where horses could not pass, porters carried it. Each had a stick to prop up the load while resting upright, since it was too heavy to rise with after sitting. Over time the sticks wore small pits in the stones.
    Roads and railways have replaced it, but in the towns that it created, different peoples' languages, foods and customs still blend. It carried far more than goods.
  questions:
    - text: 茶马古道为什么会形成？
      translation: Why did the Tea Horse Road arise?
      answer: 两地{dì}各有对方需要的东西
      distractors: [高原上的茶叶产量过剩, 军队需要一条近路, 人们想去高原旅行]
      explanation: One side needed tea and the other horses. The plateau 种不了茶, so it had no surplus.
    - text: 商人为什么把茶叶压成砖或饼的形状？
      translation: Why was tea pressed into bricks or cakes?
      answer: 方便长途运送
      distractors: [使味道更加浓厚, 可以当作货币, 看起来更美观]
      explanation: The purpose was 为了便于运输. Flavor is not mentioned.
    - text: 石头上的小坑是怎么来的？
      translation: How did the pits in the stones form?
      answer: 被撑货的棍子磨出来的
      distractors: [被来往的马踩出来的, 被雨水长期冲出来的, 为了防滑特意挖出来的]
      explanation: They were 被木棍磨出. Horses could not even pass those stretches.
    - text: 说话人认为这条古道还有什么意义？
      translation: What further significance does the speaker see in the road?
      answer: 促进了文化的交流
      distractors: [保护了沿途的生态, 推动了铁路的建设, 至今仍是运输要道]
      explanation: 语言、饮食和习俗仍然融合在一起. As a transport route it has been replaced.

- id: muscle-rest
  type: L2
  audio:
    - 不少刚开始健身的人都很着急，恨不得天天练、每次都练到没劲儿为止。可是一两个月下来，力量不但没有增长，反而下降了，还常常失眠、感冒。这很可能是训练过度的信号。
    - 其实，肌肉并不是在运动时变强的。运动只是给身体一个刺激，甚至会造成一些微小的损伤。在随后的休息中，身体会修复这些损伤，并且把肌肉造得{de}比原来更结实一点儿，以便应对下一次挑战。这个过程一般需要两天左右。如果还没修复好就再次训练，损伤便会不断积累。
    - 当然，休息并不等于整天躺着。散散步，或者今天练腿、明天练手臂，让不同的部位轮流工作，都是不错的安排。而在所有的恢复手段中，最有效的既不是按摩，也不是昂贵的营养品，而是充足的睡眠。正如一位教练所说，休息不是训练的中断，它本来就是训练计划的一部分。
  translation: |-
    Many beginners at the gym are impatient and want to train to exhaustion daily. After a month or two they are weaker, not stronger, and often sleep badly and catch colds. These are likely signs of overtraining.
    Muscles do not grow stronger during exercise, which is only a stimulus and even causes tiny injuries. During rest the body repairs them and builds the muscle a little stronger for the next challenge. This takes about two days. Train again before then, and damage accumulates.
    Rest need not mean lying down all day. Walking, or training legs today and arms tomorrow, works well. The most effective means of recovery is neither massage nor costly supplements but enough sleep. As one coach says, rest is not a break in training but part of the plan.
  questions:
    - text: 下列哪项可能是训练过度的表现？
      translation: Which may be a sign of overtraining?
      answer: 睡不好觉
      distractors: [食欲大增, 体重迅速上升, "力量增长过{guò}快"]
      explanation: 常常失眠 is listed. Strength falls rather than growing.
    - text: 肌肉是在什么时候变强的？
      translation: When do muscles get stronger?
      answer: 运动后的恢复阶段
      distractors: [运动最剧烈的时候, 运动前的准备阶段, 感到没劲儿的瞬间]
      explanation: It happens 在随后的休息中. Exercise itself is only a stimulus.
    - text: 说话人认为哪种安排比较合理？
      translation: Which arrangement does the speaker find sensible?
      answer: 交替锻炼不同部位
      distractors: [每天重复同样的动作, 练完以后躺上两天, 每次都练到极限]
      explanation: 让不同的部位轮流工作. 休息并不等于整天躺着 rules out two days in bed.
    - text: 最有效的恢复手段是什么？
      translation: What is the most effective means of recovery?
      answer: 把觉{jiào}睡够
      distractors: [接受按摩, 吃营养品, 洗热水澡]
      explanation: It is 充足的睡眠. Massage and supplements are both named and rejected.
