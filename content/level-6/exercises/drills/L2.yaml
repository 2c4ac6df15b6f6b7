- id: ant-shortest-path
  type: L2
  audio:
    - 蚂蚁的视力大都不好，也没有谁给它们指路，可它们总能在家和食物之间找到一条比较短的路线。这是怎么做到的呢？原来，蚂蚁爬行{xíng}时会在地{dì}上留下一种有气味的物质，后面的同伴倾向于选择气味浓的方向。起初，大家走哪条路的都有。但是走近路的蚂蚁来回{láihuí}一趟花的时间少，在同样的时间里，这条路上留下的气味就更多，于是吸引了更多的蚂蚁。而远路上的气味得{dé}不到补充，便渐渐消散了。
    - 有趣的是，总有少数蚂蚁不跟着大部队走。它们看似在浪费体力，却能在道路被切断时，帮助群体迅速发现新的出路。如今，工程师已经把蚂蚁的这套办法写成了程序，用来为{wèi}快递车辆规划路线。
  translation: |-
    Most ants see poorly and have no guide, yet they find a short route between nest and food. How? They leave a scented substance as they walk, and those behind tend to follow the stronger scent. At first they take every path. But ants on the short one make round trips faster, so it gathers more scent in the same time and attracts more ants, while the scent on long paths fades.
    A few ants never follow the crowd. They seem to waste energy but help the colony quickly find a new way when the path is cut. Engineers have now turned the ants' method into programs that plan delivery routes.
  questions:
    - text: 后面的蚂蚁根据什么选择方向？
      translation: How do the following ants choose a direction?
      answer: 气味的强弱
      distractors: [太阳的位置, 同伴的数量, 路线的宽窄]
      explanation: They 倾向于选择气味浓的方向. They follow the scent and do not count their companions.
    - text: 不跟着大部队走的蚂蚁有什么作用？
      translation: What use are the ants that do not follow the crowd?
      answer: 探索其他可能的路线
      distractors: [负责保护食物, 给远路补充气味, 把走错的同伴带回来]
      explanation: They help 发现新的出路. The scent on longer paths simply fades; they do not renew it.
    - text: 蚂蚁的办法被应用在了哪个方面？
      translation: Where has the ants' method been applied?
      answer: 货物运送
      distractors: [香水生产, 气味识别, 道路维修]
      explanation: The method is used 为快递车辆规划路线. Scent is the ants' own tool, not the application.

- id: cautious-boatman
  type: L2
  audio:
    - 从前有位商人要过{guò}河，船夫说水太急，得{děi}等到第二天。商人急着去签合同，便掏出双倍的钱。船夫摇摇头。他又加到五倍，船夫还是不答应。旁边一个年轻人见了，主动说自己有船，只|要三倍的钱就肯走。商人正要上船，忽然想到：老船夫在这条河上过{guò}了一辈子，连五倍的钱都不敢挣，可见是真有危险。于是他留了下来。
    - 当天夜里，上游果然发了洪水。第二天水退了，商人赶到城里，那笔生意已经被别人抢走了。伙计替他可惜，他却说不亏。此后，他每年的货都交给那位老船夫运，从来不讲价钱。他说：“肯接我生意的人到处都是，肯为了我的安全不赚我钱的人，可不好找。”
  translation: |-
    A merchant once needed to cross a river, but the boatman said that the current was too fast and he must wait a day. Eager to sign a contract, he offered double, then five times the fare, and was refused. A young man offered to take him for triple. About to board, the merchant reflected that if a lifelong boatman dared not earn five times the fare, the danger must be real. He stayed.
    That night a flood came down. When he reached town the next day, someone else had taken the deal. His clerk was sorry, but he said that he had not lost out. From then on he gave all his freight to the old boatman and never haggled. "People who will take my business are everywhere. One who will refuse my money for my safety is hard to find."
  questions:
    - text: 商人为什么没上年轻人的船？
      translation: Why did the merchant not board the young man's boat?
      answer: 从老船夫的拒绝中看出了风险
      distractors: [觉得年轻人要的价钱太高, 听说上游已经发了洪水, 发现年轻人的船不够结实]
      explanation: He reasoned that the old man 连五倍的钱都不敢挣. The flood came only that night.
    - text: 商人赶到城里以后怎么样了？
      translation: What happened when the merchant reached town?
      answer: 失去了那笔生意
      distractors: [及时签下了合同, 发现货被水泡了, 被迫降低了价钱]
      explanation: 那笔生意已经被别人抢走了. He said 不亏 because he had found someone to trust, not because he signed.
    - text: 商人后来为什么总找老船夫运货？
      translation: Why did the merchant always use the old boatman afterward?
      answer: 认为他值得信赖
      distractors: [他收的费用最低, "他的船走得{de}最快", 想弥补他的损失]
      explanation: He would 为了我的安全不赚我钱. The merchant never haggled, so price was not the reason.

- id: airline-meal-taste
  type: L2
  audio:
    - 不少人抱怨飞机上的饭菜没有味道，这其实不能全怪厨师。高空|中的机舱非常干燥，气压也比地面低，人的鼻子和舌头都会变得{de}迟钝。有实验发现，在这样的环境里，人对咸味和甜味的感觉会明显减弱，对酸味和苦味的感觉却变化不大。就连发动机的噪声，也会让食物显得更淡。
    - 最简单的办法当然是多放盐，可这不利于健康。于是，一些航空公司改用西红柿、蘑菇等本身味道鲜美的原料，因为鲜味在空中几乎不受影响。另外，飞机餐都是在地面做好、冷藏以后再加热的，肉很容易变干{gān}，所以大都配有比较多的汁。为了保证效果，有的公司还专门建了模拟高空环境的房间，新菜必须在那里试吃合格，才|能上飞机。
  translation: |-
    Many complain that airline food is tasteless, but the cooks are not wholly to blame. A cabin is very dry and its pressure is low, which dulls the nose and tongue. Experiments show that salty and sweet tastes weaken markedly, while sour and bitter change little. Even engine noise makes food seem blander.
    Adding salt is simplest but unhealthy, so some airlines use naturally savory ingredients such as tomatoes and mushrooms, since savoriness is hardly affected. Meals are cooked on the ground, chilled and reheated, which dries meat, so most come with plenty of sauce. Some airlines have even built rooms that simulate altitude, where every new dish must pass a tasting.
  questions:
    - text: 在高空|中，人对哪些味道的感觉会明显减弱？
      translation: Which tastes weaken markedly at altitude?
      answer: 咸味和甜味
      distractors: [酸味和苦味, 鲜味和咸味, 甜味和酸味]
      explanation: 对咸味和甜味的感觉会明显减弱. Sour, bitter and savory tastes change little.
    - text: 飞机餐为什么大都配有较多的汁？
      translation: Why do most airline meals have plenty of sauce?
      answer: 防止肉再次加热后发干{gān}
      distractors: [帮助乘客补充水分, 便于加入更多的盐, 可以延长冷藏的时间]
      explanation: Reheating means that 肉很容易变干. The dry cabin is mentioned as dulling taste, not as the reason for sauce.
    - text: 有的公司为什么要建专门的房间？
      translation: Why have some airlines built special rooms?
      answer: 测试新菜在空中的口味
      distractors: [让厨师适应高空的工作, 储存已经做好的饭菜, 研究怎样降低机舱噪声]
      explanation: New dishes must 在那里试吃合格 in simulated cabin conditions. The cooks work on the ground.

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
      distractors: [吸引更多游客参观, 防止自己被熊猫咬伤, 让熊猫宝宝更愿意吃东西]
      explanation: Cubs used to people 会对人产生依赖. The speaker says that it is 不是为了逗游客开心.
    - text: 过去放回山林的那只{zhī}熊猫有什么问题？
      translation: What was wrong with the panda released earlier?
      answer: 缺乏野外生存的本领
      distractors: [身体一直不够强壮, 总是自己跑回基地, 不肯跟野生同类接触]
      explanation: It 不懂得怎样跟野生的同类竞争. Physically it was 强壮.
    - text: 现在基地采用什么方法？
      translation: What method does the base use now?
      answer: 由熊猫妈妈来教孩子
      distractors: [让工作人员示范爬树, 让野生的同类来带它, 由人照顾到成年再放走]
      explanation: 让熊猫妈妈…亲自带孩子. Raising a cub by hand was the old method, which failed.

- id: fish-ladder-entrance
  type: L2
  audio:
    - 一条河上修了水电站以后，每年游到上游繁殖的鱼就被挡住了。为此，工程师在旁边修了一条专门给鱼走的通道，像楼梯一样，一{yì}级比一{yì}级高。可是第一年，通过的鱼少得{de}可怜。有人认为是台阶太高，也有人怀疑鱼害怕机器的噪声。
    - 生物学家在水下装了摄像头，发现进了通道的鱼几乎都能顺利游到顶，问题是大多数鱼根本没进去。原来，这些鱼习惯迎着最急的水流前进。工程师怕它们费力，特意把入口设在了水流平缓的岸边，鱼却全都聚集在电站的出水口。第二年，人们没有改动台阶，只是在入口处{chù}增加了一股急流，通过的鱼就多了十几倍。那位工程师感叹说，自己处处替鱼着想{zhuóxiǎng}，却忘了先问问鱼是怎么想的。
  translation: |-
    A hydropower station blocked the fish that swam upriver to breed each year, so engineers built a stepped passage beside it. In the first year very few passed. Some thought the steps too high; others suspected machine noise.
    Underwater cameras showed that nearly all fish that entered reached the top, but most never entered. These fish head into the fastest current. To spare them effort, the engineer had put the entrance by the calm bank, while they all gathered at the station's outflow. The next year, with the steps unchanged, a fast current was added at the entrance, and over ten times as many passed. The engineer said that he had thought of everything for the fish, except to ask what they thought.
  questions:
    - text: 第一年通过的鱼为什么很少？
      translation: Why did few fish pass in the first year?
      answer: 大都没找到入口
      distractors: [跳不上那些台阶, 害怕机器的噪声, 通道里的水太急]
      explanation: 大多数鱼根本没进去. High steps and noise were only guesses.
    - text: 工程师起初为什么把入口设在岸边？
      translation: Why did the engineer first put the entrance by the bank?
      answer: 想让鱼节省体力
      distractors: [便于安装摄像头, 那里聚集的鱼最多, 可以少修几级台阶]
      explanation: He 怕它们费力. The fish actually gathered at the outflow.
    - text: 第二年，人们做了什么改变？
      translation: What was changed in the second year?
      answer: 加快了入口的水流
      distractors: [降低了台阶的高度, 关闭了电站的出水口, 把通道移到了河中间]
      explanation: They 在入口处{chù}增加了一股急流 and 没有改动台阶.

- id: old-photo-dating
  type: L2
  audio:
    - 档案馆里有大量没写日期的老照片，老刘的工作就是判断它们是什么时候拍的。外行往往先看照片发黄的程度，他却说这最不可靠，保存条件不同，十年的照片可能比五十年的还显旧。人物的服装也只{zhǐ}能作为参考，因为过去{2}一件衣服常常要穿很多年。
    - 他最喜欢的是背景里那些不起眼的东西。墙上的电影广告，往往贴几个星期就换了；一座楼如果正修到一半，查一查施工记录，就能把范围缩小到几个月。有一次，他甚至根据影子的方向，推算出了拍摄的钟点。不过，老刘在登记时很少只{zhǐ}写一个年份，而是写明“不早于哪年，不晚于哪年”，再列出依据。他说，这样即便自己错了，后来的人也知道错在哪一步。
  translation: |-
    An archive holds many undated photographs, and Lao Liu's job is to date them. Amateurs look first at yellowing, which he calls least reliable: depending on storage, a ten-year-old print can look older than a fifty-year-old one. Clothes are only a rough guide, since people wore them for years.
    He likes inconspicuous things in the background. Film posters changed every few weeks, and a half-finished building, checked against construction records, narrows the range to months. Once he even worked out the hour from shadows. Yet he rarely records a single year. He writes "not before" and "not after," with his evidence, so that if he is wrong, later people can see at which step.
  questions:
    - text: 老刘为什么认为服装只{zhǐ}能作为参考？
      translation: Why are clothes only a rough guide?
      answer: 同|一件衣服会穿很久
      distractors: [各地流行的样式不同, 照片上的颜色会改变, 拍照的衣服常是借的]
      explanation: 一件衣服常常要穿很多年. Changing color concerns the print's yellowing, not the clothes.
    - text: 下列哪项对老刘判断日期最有帮助？
      translation: Which helps Lao Liu most in dating a photograph?
      answer: 尚未完工的建筑
      distractors: [照片发黄的程度, 人物的年龄大小, 照片的保存条件]
      explanation: A building 修到一半 narrows the date to months. Yellowing is 最不可靠.
    - text: 老刘登记时为什么要列出依据？
      translation: Why does Lao Liu record his evidence?
      answer: 方便别人日后检查
      distractors: [证明自己从不出错, 这是档案馆的规定, 便于写出准确的年份]
      explanation: Later people can see 错在哪一步. He admits that he may be wrong, and seldom gives a single year.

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
      distractors: [他的电动车经常出故障, 他总是碰上学校放学, 他不肯使用导航]
      explanation: 小路又多又乱. The navigation itself made errors; he did not refuse to use it.
    - text: 小王是怎样提高速度的？
      translation: How did he become faster?
      answer: 把周边环境摸得很熟
      distractors: [骑车时尽量加快速度, "请求调{diào}到别的区域", 改用了更准确的导航]
      explanation: He walked and mapped every street. He rejected the advice to ride faster.
    - text: 从这段话可以看出小王是个怎样的人？
      translation: What kind of person is Xiao Wang?
      answer: 乐于分享
      distractors: [敢于冒险, 争强好胜, 善于交际]
      explanation: He gave his map to 每一位新同事. He refused to take risks to save time.

- id: deep-sea-light
  type: L2
  audio:
    - 在几百米以下的海洋里，阳光已经十分微弱，再往下便是一片黑暗。然而，那里并非毫无光亮。科学家在一片海域调查后发现，大约四分之三的动物都能自己发光。
    - 它们发光的目的各不相同。有的鱼头上挂着一盏“小灯笼”，好奇的小鱼一靠近，就成了它的食物。有的虾遇到危险时会喷出一团发光的液体，趁敌人看不清的瞬间逃跑。最巧妙的是，有些鱼发光竟然是为了隐藏自己。从下往上看，海面是微微发亮的，鱼的身体会形成一个黑影。于是它们让肚子发出同样亮度的光，影子就消失了。
    - 与电灯不同，生物发光几乎不产生热量。如今，科学家已经把从海洋生物中获得的发光物质用于医学研究，借助它来跟踪细胞的活动。
  translation: |-
    A few hundred meters down, sunlight is faint, and below that all is dark. Yet there is light. A survey of one sea area found that about three quarters of its animals make their own.
    Their purposes differ. Some fish dangle a little lantern and eat curious fish that approach. Some shrimp squirt glowing liquid and flee while the enemy is dazzled. Cleverest of all, some fish glow to hide. Seen from below against the faintly bright surface, a fish is a dark shape, so they light their bellies to match and the shadow vanishes.
    Unlike lamps, living light makes almost no heat. Scientists now use glowing substances from sea creatures in medical research to track cells.
  questions:
    - text: 有的鱼头上的“小灯笼”有什么用？
      translation: What is the little lantern on some fish for?
      answer: 吸引猎物
      distractors: [照亮道路, 警告敌人, 迷惑敌人]
      explanation: Small fish that approach 就成了它的食物. It is a lure, not a lamp to see by.
    - text: 有些鱼为什么让肚子发光？
      translation: Why do some fish light their bellies?
      answer: 避免被下方的敌人发现
      distractors: [趁敌人看不清时逃跑, 把下方的小鱼吸引过来, 让同伴看见自己的位置]
      explanation: The light makes their 影子 vanish when seen from below. Escaping behind a glowing cloud is the shrimp's trick.
    - text: 海洋生物的发光物质被用来做什么？
      translation: What are the glowing substances used for?
      answer: 观察细胞
      distractors: [制造不发热的灯, 跟踪深海的鱼群, 测量海水的亮度]
      explanation: It is used to 跟踪细胞的活动. Lamps come up only as a comparison.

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
      distractors: [带有金色的图案, 比原来更加结实, "保留一点儿摔过{guo}的痕迹"]
      explanation: She asked for 看不出一点儿痕迹. Gold was the craftsman's idea.
    - text: 修碗为什么花了一个多月？
      translation: Why did the repair take over a month?
      answer: 材料需要时间变干{gān}
      distractors: [老师傅的订单太多, 陈静中途改变了要求, 描|金粉的技术太复杂]
      explanation: 漆干得很慢. Nothing is said about other orders.
    - text: 老师傅怎样看待碗上的裂痕？
      translation: How does the craftsman view the cracks?
      answer: 没有必要隐藏
      distractors: ["应当尽量修得{de}看不出来", "能使碗变得{de}更值钱", 是修理时最难处理的部分]
      explanation: He says 何必假装没发生. An invisible repair was Chen Jing's request, not his view.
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
      distractors: [以为对方已经没事了, 没有听清对方的话, 早就看出是假装的]
      explanation: They 紧张得手心出汗. Such nerves show that they had heard and believed the emergency.
    - text: 看到别人都没动，人们容易怎么想？
      translation: What do people tend to think when no one else moves?
      answer: 情况不太要紧
      distractors: [自己应该带头, 现场十分危险, 应该找|个|人负责]
      explanation: They 以为事情并不严重, the opposite of sensing danger.
    - text: 需要帮助时，最好怎么做？
      translation: What is best when you need help?
      answer: 向特定的人提出明确请求
      distractors: ["对着人群不停地{de}大声呼喊", 尽量走到人多的地方, 先观察周围人的反应]
      explanation: 指定一个人，并告诉他具体做什么. Just shouting at the crowd is what the speaker advises against.

- id: tea-horse-road
  type: L2
  audio:
    - 生活在青藏高原上的人，饮食以肉和奶为主，很少吃到蔬菜，喝茶便成了每天必不可少的事。可是高原气候寒冷，大部分地区种{zhòng}不了茶。而四川、云南盛产茶叶，却缺少强壮的马。于是从一千多年前起，双方就开始用茶换马，在高山之间走出了一条条贸易通道，这就是“茶马古道”。
    - 这条路极为艰险，来回{láihuí}一趟往往要半年以上。为了便于运输，商人把茶叶压成砖或饼的形状，这样既节省空间，又不容易损坏。有些路段连马都过{guò}不去，只能靠人背{bēi}。背{bēi}茶的人随身带着一根木棍，累了就用它撑住货物，站着歇一会儿，因为东西太重，一旦坐下就很难再站起来。天长日久，路上的石头竟被木棍磨出了一个个小坑。
    - 如今，公路和铁路早已取代了古道。但沿途那些因贸易而兴起的城镇里，不同民族的语言、饮食和习俗仍然融合在一起。可以说，这条路运送的远不止是货物。
  translation: |-
    People on the Tibetan Plateau live mainly on meat and milk, with few vegetables, so tea is a daily necessity, but most of the plateau is too cold to grow it. Sichuan and Yunnan had tea but lacked strong horses. Over a thousand years ago they began trading, wearing paths through the mountains: the Tea Horse Road.
    It was perilous, and a round trip often took over six months. Merchants pressed tea into bricks or cakes to save space and prevent damage. Where horses could not pass, porters carried it. Each had a stick to prop up the load while resting upright, since it was too heavy to rise with after sitting. Over time the sticks wore small pits in the stones.
    Roads and railways have replaced it, but in the towns that it created, different peoples' languages, foods and customs still blend. It carried far more than goods.
  questions:
    - text: 茶马古道为什么会形成？
      translation: Why did the Tea Horse Road arise?
      answer: 两地{dì}各有对方需要的东西
      distractors: [高原上的人想买到蔬菜, 四川的马需要运往外地, 商人想把茶树带上高原]
      explanation: The plateau needed tea, and Sichuan and Yunnan 缺少强壮的马. The horses went to Sichuan, not from it.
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
      distractors: [保护了沿途的生态, 推动了铁路的建设, 带动了高原的茶叶种植]
      explanation: 语言、饮食和习俗仍然融合在一起. Railways replaced the road; nothing says that it led to their construction.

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
      distractors: [肌肉出现微小损伤, "力量增长得{de}比较快", "需要两天|才|能恢复"]
      explanation: The warning signs include 失眠 and falling strength. Tiny injuries and a two-day recovery are normal parts of training.
    - text: 肌肉是在什么时候变强的？
      translation: When do muscles get stronger?
      answer: 运动后的恢复阶段
      distractors: [运动最剧烈的时候, 运动前的准备阶段, 感到没劲儿的瞬间]
      explanation: It happens 在随后的休息中. Exercise itself is only a stimulus.
    - text: 说话人认为哪种安排比较合理？
      translation: Which arrangement does the speaker find sensible?
      answer: 交替锻炼不同部位
      distractors: [每天练到没劲儿为止, 练完以后躺上两天, 用按摩来代替休息]
      explanation: 让不同的部位轮流工作. 休息并不等于整天躺着 rules out two days in bed.
    - text: 最有效的恢复手段是什么？
      translation: What is the most effective means of recovery?
      answer: 把觉{jiào}睡够
      distractors: [接受按摩, 吃营养品, 洗热水澡]
      explanation: It is 充足的睡眠. Massage and supplements are both named and rejected.
