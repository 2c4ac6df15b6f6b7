- id: chili-and-milk
  type: L1
  audio:
    - 严格地说，辣并不是一种味觉，而是一种类似于被烫到的痛感。辣椒中产生这种刺激的物质很难被水冲走，所以被辣到以后，喝冰水只能舒服片刻。相比之下，喝几口牛奶的效果要好得{de}多。
  translation: Strictly speaking, spiciness is not a taste but a pain similar to being burned. The substance in chilies that causes it is hard to wash away with water, so ice water brings only a moment's relief. A few mouthfuls of milk work much better.
  questions:
    - answer: 牛奶比冰水更能减轻辣的感觉
      distractors: [辣是人的基本味觉之一, 冰水能彻底消除辣味, 吃辣椒容易烫伤舌头]
      explanation: 喝几口牛奶的效果要好得多 gives the answer. Ice water helps only 片刻, so it does not remove the heat completely.

- id: marathon-pacers
  type: L1
  audio:
    - 马拉松比赛中，有些选手身上带着写有时间的气球，他们被称作“兔子”。这些人参赛不是为了夺取奖牌，而是要以均匀的速度跑完全程。普通选手只要跟随他们，就能控制好节奏，在预定的时间到达终点。
  translation: In marathons, some runners carry balloons marked with a time and are known as "rabbits." They are not there to win medals but to cover the whole course at an even speed. By following them, ordinary runners can control their pace and finish in their target time.
  questions:
    - answer: “兔子”能帮别人把握速度
      distractors: [“兔子”通常最先到达终点, "“兔子”只{zhǐ}需要跑一半路程", 气球上写着选手的名字]
      explanation: Following them lets others 控制好节奏. They run 全程, not half, and are not trying to win.

- id: paper-cut-fish
  type: L1
  audio:
    - 剪纸是中国流传很广的民间艺术，其图案往往含有吉祥的意义。比如，“鱼”和“余”读音相同，人们过年时便爱在窗户上贴鱼形的剪纸，以此表达对生活富裕、年年有余的盼望。
  translation: Paper cutting is a widespread Chinese folk art whose designs often have auspicious meanings. For example, "fish" and "surplus" sound alike, so at New Year people put fish-shaped cuttings on their windows to express their hope for prosperity and plenty every year.
  questions:
    - answer: 鱼形剪纸的含义与发音有关
      distractors: [剪纸最早是由捕鱼的人发明的, 剪纸只在少数地区流行, 过去只有富人|才贴剪纸]
      explanation: 鱼 and 余 读音相同, which gives the design its meaning. 富裕 is what people hope for, not a condition for using paper cuttings.

- id: astronauts-grow-taller
  type: L1
  audio:
    - 在太空生活一段时间后，航天员往往会“长{zhǎng}高”几厘米。这是因为在失重环境下，背{bèi}部骨头之间的距离变大了。不过这未必是好事，不少人会因此腰疼。返回地面后不久，他们的身高又会恢复原样。
  translation: After some time in space, astronauts often "grow" a few centimeters, because in weightlessness the gaps between the bones of the back widen. This is not necessarily good, as many get back pain from it. Soon after they return to Earth, their height goes back to normal.
  questions:
    - answer: 航天员身高的变化是暂时的
      distractors: [失重环境有助于治疗腰疼, 航天员的骨头在太空会变粗, 个子高的人不适合上太空]
      explanation: 身高又会恢复原样 shows that the change is temporary. Weightlessness causes back pain; it does not cure it.

- id: leftover-bread-boxes
  type: L1
  audio:
    - 每晚关门前，这家面包店都会把当天没卖完的面包随意搭配，装进袋子里半价出售。顾客下单时并不知道里面有什么，打开时常有惊喜。这一做法既减少了浪费，又吸引了不少{shǎo}年轻人。
  translation: Before closing each night, this bakery packs the day's unsold bread into assorted bags and sells them at half price. Customers do not know what is inside when they order and often get a pleasant surprise. The practice cuts waste and attracts many young people.
  questions:
    - answer: 顾客无法挑选袋中的面包
      distractors: [半价出售的面包已经过期, 这家店每天早上有优惠, 这种做法遭到了年轻人的批评]
      explanation: 顾客下单时并不知道里面有什么, so they cannot choose. The bread is 当天 stock, not expired.

- id: listening-before-advising
  type: L1
  audio:
    - 朋友向你倾诉烦恼时，先别急着出主意。很多时候，他并非不知道该怎么办，只是渴望自己的委屈能被人理解。此刻，耐心地听他把话说完，往往比讲一番大道理更能给他安慰。
  translation: When a friend pours out their troubles, do not rush to give advice. Often they know what to do and simply long for someone to understand their hurt. At such times, patiently hearing them out is usually more comforting than a lecture.
  questions:
    - answer: 倾听有时比提建议更有用
      distractors: [安慰朋友时要多讲道理, 有烦恼的人|大都缺乏主意, "不应{yīng}随便向别人说心事"]
      explanation: Hearing someone out 比讲一番大道理更能给他安慰. 并非不知道该怎么办 contradicts 缺乏主意.

- id: forest-fallen-trees
  type: L1
  audio:
    - 森林里倒{dǎo}下的枯树看似毫无用处，其实是许多小动物的家园。随着木头慢慢腐烂，其中的营养又会回到土壤里，供新的树木生长。因此，只要不存在火灾风险，保护区一般不会将它们清理掉。
  translation: Dead trees lying in a forest look useless but are home to many small animals. As the wood slowly rots, its nutrients return to the soil and feed new trees. So unless there is a fire risk, nature reserves generally do not clear them away.
  questions:
    - answer: 枯树对森林生态有益
      distractors: [保护区会定期运走枯树, 枯树会妨碍新树的生长, 小动物是树木死亡的主因]
      explanation: Dead trees shelter animals and feed the soil. Reserves 一般不会将它们清理掉, so they are not routinely removed.

- id: late-blooming-painter
  type: L1
  audio:
    - 王奶奶七十岁以前从未拿过{guo}画笔。为了教孙女认识蔬菜，她试着画了几张卡片，没想到从此迷上了绘画。她的作品虽然谈不上什么技巧，却充满了朴素的生活气息，最近还入选了省里的美术展。
  translation: Grandma Wang never held a paintbrush before seventy. She drew some cards to teach her granddaughter about vegetables and unexpectedly fell in love with painting. Her work has little technique but is full of the simple feel of everyday life, and was recently chosen for a provincial art show.
  questions:
    - answer: 王奶奶开始画画儿是出于偶然
      distractors: [王奶奶的绘画技巧十分高超, 王奶奶跟着孙女学画画儿, 王奶奶的作品没能参展]
      explanation: She began with cards for her granddaughter and 没想到 became hooked. 谈不上什么技巧 rules out superb technique.

- id: emperor-penguin-huddle
  type: L2
  audio:
    - 南极洲的冬天，气温能降到零下四五十度。帝企鹅偏偏选择在这个季节繁殖。企鹅妈妈生下|蛋后，就返回大海寻找食物，爸爸则把蛋放在脚面上，用肚子上的皮盖住，在寒风中不吃东西地{de}站上两个月左右。
    - 为了抵抗严寒，成千上万的企鹅会紧紧地{de}挤在一起，队伍中心的温度甚至可以超过三十度。那么，站在最外面的岂不是太吃亏了？科学家通过录像发现，这个庞大的群体其实一直在缓慢地移动：每隔几十秒，企鹅们就会迈一小步。外面的逐渐挪到里面，里面的热得{de}受不了了，又会走到外面。整个过程并没有谁在指挥，每只{zhī}企鹅都只是想让自己舒服一点儿，结果却是大家都得到了取暖的机会。
  translation: |-
    Antarctic winters can reach 40 or 50 below zero, yet that is when emperor penguins breed. After laying her egg, the mother returns to sea to feed. The father keeps it on his feet under a fold of belly skin and stands in the wind without eating for about two months.
    Against the cold, thousands huddle tightly, and the center can exceed 30 degrees. Don't those on the outside lose out? Video shows that the huge group is always moving slowly: every few dozen seconds the penguins take a small step. Those outside gradually shift in, and those inside, too hot, move out. No one directs it. Each penguin just wants to be more comfortable, yet all get a chance to warm up.
  questions:
    - text: 企鹅妈妈生下|蛋以后会做什么？
      translation: What does the mother do after laying her egg?
      answer: 去海里找吃的
      distractors: [把蛋放在脚面上, 寻找避风的地方, 和爸爸轮流看护]
      explanation: She 返回大海寻找食物. It is the father who keeps the egg on his feet.
    - text: 科学家通过录像发现了什么？
      translation: What did scientists learn from the video?
      answer: 企鹅的位置在不断变换
      distractors: [强壮的企鹅总是站在中心, 企鹅每隔几十秒叫一次, 外面的企鹅常被冻伤]
      explanation: 外面的逐渐挪到里面 and the reverse. What happens every few dozen seconds is a step, not a call.
    - text: 关于企鹅群体的行动，下列哪项正确？
      translation: Which is true of the group's movement?
      answer: 不需要统一的指挥
      distractors: ["由年长{zhǎng}的企鹅带领", 目的是接近大海, 只在白天进行]
      explanation: 整个过程并没有谁在指挥, so no older penguin leads it. Its purpose is warmth, not reaching the sea.

- id: buying-horse-bones
  type: L2
  audio:
    - 古时候，有位国王愿意出一千|金买一匹千里马，可是三年过去了，仍旧一无所获。一位大臣主动请求去找。几个月后，他总算打听到了一匹，不料赶到时，马已经死了。大臣竟然花五百金把马的骨头买了回来。国王十分愤怒：“我要的是活马，你买一堆骨头有什么用？”大臣不慌不忙地{de}回答：“人们不把好马送来，是因为不相信您真的肯出高价。如今连死马您都舍得花五百金，何况活马呢？这件事很快就会传遍天下，您等着瞧吧。”果然，不到一年，就有人接连送来了三匹千里马。
    - 后来，人们常用这个故事来谈论人才问题。要想吸引优秀的人，光在口头上说重视是不够的，必须让大家看到实实在在的行动。
  translation: |-
    Long ago a king offered a thousand in gold for a great horse, but after three years had nothing. A minister volunteered to search. Months later he heard of one, but it had died when he arrived. He spent five hundred on its bones. The king was furious: "I want a live horse. What use are bones?" The minister calmly replied, "People do not bring good horses because they do not believe that you will really pay. If you give five hundred for a dead one, how much more for a live one? Word will spread everywhere. Wait and see." Sure enough, three great horses arrived within a year.
    The story is often applied to talent. To attract outstanding people, saying that you value them is not enough; they must see real action.
  questions:
    - text: 国王为什么生气？
      translation: Why was the king angry?
      answer: 觉得钱花得{de}毫无价值
      distractors: [发现大臣偷偷藏了钱, 嫌大臣回来得太晚, 得知马是被大臣害死的]
      explanation: He asks 买一堆骨头有什么用. The horse was already dead when the minister arrived; he did not kill it.
    - text: 大臣认为以前买不到好马的原因是什么？
      translation: Why did the minister think that no horse had been found?
      answer: 人们怀疑国王的承诺
      distractors: [国王出的价钱比别人的低, 天下的好马太少, 消息没有传出去]
      explanation: People 不相信您真的肯出高价. The problem was belief in the offer, not its size.
    - text: 这个故事告诉我们什么？
      translation: What does the story teach?
      answer: 诚意要靠实际行动来证明
      distractors: [判断人才不能只看外表, 做事情要抓紧时间, 花钱之前应当三思]
      explanation: The ending says 必须让大家看到实实在在的行动. Judging by appearance is not at issue.

- id: airport-baggage-walk
  type: L2
  audio:
    - 据说，有一家机场经常接到投诉，旅客都抱怨取行李等得太久。机场增加了人手，把等待时间缩短到了八分钟，投诉却依旧不断。管理人员仔细观察后发现，旅客下飞机后只要一分钟就能走到行李大厅，剩下的七分钟只能站着发呆。于是，他们做了一个奇怪的调整：把行李送到最远的那个大厅。旅客要多走好几分钟，可到了那儿，行李差不多也出来了。从此，投诉几乎消失了。
    - 可见，让人难以忍受的往往不是时间本身，而是无事可做的感觉。电梯旁边装镜子，餐厅让排队的客人先看菜单，都是同样的道理。此外，不知道还要等多久也会加剧焦虑。所以，哪怕车并没有来得{de}更快，只要车站能显示它几分钟后到达，乘客的满意度就会明显提高。
  translation: |-
    An airport, it is said, kept getting complaints about long waits for baggage. It added staff and cut the wait to eight minutes, but complaints continued. Managers noticed that passengers reached the baggage hall in one minute and stood idle for seven. So they made an odd change: they sent the bags to the farthest hall. Passengers walked several minutes longer, and their bags arrived about when they did. Complaints almost vanished.
    What is hard to bear is often not time itself but having nothing to do. Mirrors by elevators and menus for waiting diners work the same way. Not knowing how long the wait will be also increases anxiety. So even if a bus comes no sooner, passengers are much happier when the stop displays its arrival time.
  questions:
    - text: 机场增加人手以后，结果怎么样？
      translation: What happened after the airport added staff?
      answer: 旅客仍然不满意
      distractors: [行李经常被送错, "等待的时间更长{cháng}了", 投诉几乎消失了]
      explanation: 投诉却依旧不断. Complaints vanished only after the later change to the walk.
    - text: 机场后来做了什么调整？
      translation: What did the airport change later?
      answer: 让旅客走更远的路
      distractors: [在大厅里安装镜子, 把行李直接送到飞机旁, 给排队的人提供饮料]
      explanation: Bags went to 最远的那个大厅. Mirrors are a separate example about elevators.
    - text: 车站显示到达时间有什么作用？
      translation: What does displaying the arrival time do?
      answer: 减轻乘客的不安
      distractors: [提高车辆的速度, 方便司机安排休息, 减少排队的人数]
      explanation: Uncertainty 会加剧焦虑, and the display removes it. The bus 并没有来得更快.

- id: rice-and-fish
  type: L2
  audio:
    - 在浙江南部的山区，农民把鱼养在水稻田里，这种做法已经延续了一千多年。当地山多地{dì}少，没有条件专门挖池子养鱼，祖先们便想出了这个一田两用的办法。
    - 鱼和水稻是一对好伙伴。鱼在田里游来游去，会吃掉杂草；它们碰撞水稻时，上面的害虫掉进水里，又成了一顿美餐。鱼排出的东西则是天然的肥料。反过来，水稻能为{wèi}鱼挡住强烈的阳光。研究显示，与普通稻田相比，这样的田产量并不低，农药的使用量{liàng}却大幅减少。
    - 前些年，由于年轻人纷纷外出打工，这项传统一度面临消失的危机。被列为{wéi}全球重要农业文化遗产以后，当地的米和鱼都有了名气，价格翻了几倍，不少人又回到村里种{zhòng}起了田。
  translation: |-
    In the mountains of southern Zhejiang, farmers have raised fish in rice paddies for over a thousand years. With many hills and little land, there was no room for ponds, so their ancestors devised this double use of a field.
    Fish and rice are good partners. The fish eat weeds, and when they bump the stalks, pests fall in and make another meal. Their waste is natural fertilizer. In return, the rice shades them from strong sun. Studies show that such fields yield no less than ordinary paddies while using far less pesticide.
    Some years ago, as young people left for work, the tradition was in danger of vanishing. After it was listed as a Globally Important Agricultural Heritage System, the rice and fish became well known, prices multiplied and many people came back to farm.
  questions:
    - text: 当地人最初为什么把鱼养在稻田里？
      translation: Why did people first raise fish in the paddies?
      answer: 可利用的土地有限
      distractors: [河水受到了污染, 田里的害虫太多, 这样养的鱼更值钱]
      explanation: The reason is 山多地少. Pest control is a benefit, and high prices came only recently.
    - text: 与普通稻田相比，养鱼的稻田有什么特点？
      translation: How do these paddies differ from ordinary ones?
      answer: 用药比较少
      distractors: ["产量低得{de}多", 需要更多阳光, "杂草生长得{de}更快"]
      explanation: 农药的使用量却大幅减少. 产量并不低 rules out a lower yield.
    - text: 不少人为什么又回村种{zhòng}田了？
      translation: Why have many people returned to farming?
      answer: 农产品带来的收益提高了
      distractors: [在城里越来越难找到好工作, 政府免费提供土地, 家中的老人需要照顾]
      explanation: 价格翻了几倍 after the heritage listing. A lack of city jobs is not mentioned.

- id: blind-cinema
  type: L2
  audio:
    - 每个星期六上午，北京的一家小影院都会迎来一批特殊的观众，他们都是盲人。电影放映时，一位志愿者拿着话筒坐在旁边，趁着人物不说话的间隔，把画面上的内容讲给大家听。
    - 小刘在这里当讲解员已经五年了。第一次上台，她自以为准备得很充分，不停地{de}说“风景美极了”“他非常伤心”。结束后，一位老人客气地{de}对她说：“姑娘，你别告诉我他伤心，你告诉我他在干{gàn}什么，伤不伤心，我自己会判断。”小刘这才意识到，自己的任务是当观众的眼睛，而不是代替他们的头脑。从那以后，她改成这样讲：“他端起碗，又放下了，一口也没吃。”为了讲好一部两小时的电影，她常常要看上十来遍，写两三万字的稿子。
    - 有人问，在家听录音不是更方便吗？观众们却说，他们宁愿坐一个多小时的车赶来，因为跟大伙儿一起笑、一起流泪，才叫看电影。
  translation: |-
    Every Saturday morning a small Beijing cinema welcomes a special audience: they are all blind. During the film, a volunteer with a microphone describes the picture in the gaps between dialogue.
    Xiao Liu has narrated here for five years. The first time, believing herself well prepared, she kept saying "The scenery is beautiful" and "He is very sad." Afterward an old man said politely, "Don't tell me he is sad. Tell me what he is doing, and I'll judge for myself." She realized that her job was to be their eyes, not to replace their minds. Now she says, "He lifts his bowl and puts it down without a bite." For a two-hour film she often watches it about ten times and writes 20,000 to 30,000 characters.
    Wouldn't a recording at home be easier? The audience would rather travel over an hour, because laughing and crying together is what going to the movies means.
  questions:
    - text: 志愿者一般在什么时候讲解？
      translation: When do volunteers usually narrate?
      answer: 片中没有对话时
      distractors: [电影正式开始前, 观众举手提问时, 整部电影结束后]
      explanation: They speak 趁着人物不说话的间隔. What happened 结束后 was the old man's comment.
    - text: 那位老人希望小刘怎么做？
      translation: What did the old man want Xiao Liu to do?
      answer: 客观地描述画面
      distractors: ["讲得{de}更加有感情", 多介绍一些风景, 把说话的速度放慢]
      explanation: 告诉我他在干什么 asks for facts without interpretation. Stating emotions was exactly what he objected to.
    - text: 关于小刘，可以知道什么？
      translation: What do we learn about Xiao Liu?
      answer: 准备工作做得很细致
      distractors: [第一次讲解就大受好评, 自己的视力也不好, 是影院的正式员工]
      explanation: She watches a film 十来遍 and writes a long script. Her first attempt drew criticism, not praise.
    - text: 观众为什么愿意赶到现场？
      translation: Why does the audience come in person?
      answer: 喜欢与他人共同感受的氛围
      distractors: [家里没有播放的设备, 影院离住的地方很近, 想当面感谢志愿者]
      explanation: They value 跟大伙儿一起笑、一起流泪. The trip takes over an hour, so the cinema is not nearby.

- id: grid-battery-reservoir
  type: L2
  audio:
    - 电有一个特点，就是很难大量储存，发多少就得{děi}用多少。可是人们用电并不均匀，白天和傍晚是高峰，到了深夜，不少电就用不完。随着风力和太阳能发电的比重越来越大，这个矛盾更加突出了，因为风什么时候吹、太阳什么时候出来，都不听人的安排。
    - 工程师想到了一个办法：在山顶和山脚各建一座水库。电用不完的时候，就用多余的电把水抽到山上；电不够用的时候，再把水放下来发电。这样的电站就像一块巨大的电池，而且反应极快，几分钟之内就能启动。
    - 当然，这一上一下是有损失的，用四度电抽上去的水，大约只能发出三度电。有人因此觉得不划算。其实，那四度电原本是要被浪费掉的，换来的三度电却能在最需要的时刻派上用场。不过，这种电站对地形的要求很高，既要有足够的高度差{chā}，又要有水源，并不是哪里都能建的。
  translation: |-
    Electricity is hard to store in bulk: what is generated must be used. But demand is uneven, peaking by day and in the evening and leaving a surplus late at night. The growing share of wind and solar makes this worse, since wind and sun do not follow our schedule.
    Engineers found a solution: one reservoir on a mountaintop and one at its foot. Surplus power pumps water up; when power is short, the water is released to generate it. The plant is like a giant battery, and it can start within minutes.
    The round trip has losses: water pumped with four kilowatt-hours gives back about three. Some think that a poor deal. But those four would have been wasted, while the three are there when most needed. Such plants are demanding about terrain, though. They need enough height difference and a water source, and cannot be built just anywhere.
  questions:
    - text: 风力和太阳能发电有什么不足？
      translation: What is the drawback of wind and solar power?
      answer: 供应不够稳定
      distractors: [建设成本太高, 只能在白天使用, 会产生较大噪声]
      explanation: Wind and sun 不听人的安排, so supply is unsteady. Cost is not discussed.
    - text: 这种电站什么时候把水抽到山上？
      translation: When does the plant pump water uphill?
      answer: 电力有剩余时
      distractors: [用电达到高峰时, 山下发生洪水时, 机器需要降温时]
      explanation: It pumps 电用不完的时候. At peak demand it lets the water down instead.
    - text: 对于“不划算”的说法，说话人怎么看？
      translation: What does the speaker think of the claim that it is a poor deal?
      answer: 不赞同，因为利用了本会浪费的电
      distractors: [不赞同，因为过程中毫无损失, 赞同，因为启动速度太慢, 赞同，因为消耗的水太多]
      explanation: 那四度电原本是要被浪费掉的. The speaker admits that there are losses, so 毫无损失 is wrong.
    - text: 关于这种电站，下列哪项正确？
      translation: Which is true of these plants?
      answer: 受地理条件的限制
      distractors: [适合建在平原地区, 内部装有大量电池, "只{zhǐ}需要修一座水库"]
      explanation: They 对地形的要求很高. The plant is only compared to a battery; it does not contain batteries.

- id: interview-science-fiction-writer
  type: L3
  audio:
    - 女：张伟先生，您做了十五年桥梁工程师，后来却成了科幻作家，这个转变是怎么发生的？
    - 男：那时我常年待{dāi}在山里的工地上，晚上没有网络，实在寂寞，就编故事给同事们听。他们天天追着问后来怎么样了，我只好接着往下编，编着编着就成了第一本书。
    - 女：工程师的经历对写作有帮助吗？
    - 男：帮助很大。很多人以为科幻就是随便想象，其实它跟造桥一样，得{děi}经得起检验。你可以假设一个不存在的前提，比如人不再需要睡觉，但接下来的每一步都必须合理：房子还要不要卧室？工作时间会不会加倍？只要有一处{chù}说不通，读者就不信了。
    - 女：有人认为，科幻小说的价值在于预测未来，您同意吗？
    - 男：不太同意。要论预测，我们说错的远比说对的多。我觉得科幻更像一次演习，它把各种可能出现的情形提前摆出来，让大家想一想，假如真有那么一天，我们该怎么选择。技术只是背景，我真正关心的还是人。
    - 女：您的代表作最近被改编成了电影，情节改动很大，不少读者表示不满，您怎么看？
    - 男：我理解他们的心情，不过我本人倒是挺满意的。小说可以用十页纸写一个人的心理活动，电影却必须靠画面说话，完全照着拍反而不会好看。签合同那天我就跟导演说，孩子交给你了，你按你的方法养。
    - 女：很多青少年也想写科幻，您有什么话要对他们说？
    - 男：别只读科幻。我看过{guo}不少学生的稿子，宇宙写得{de}特别宏大，里面的人却一开口就很假。多去菜市场转{zhuàn}转{zhuàn}，听听普通人怎么说话，怎么吵架。把身边的人写活了，再送他们上太空也不迟。
  translation: |-
    Woman: Mr. Zhang Wei, after fifteen years as a bridge engineer you became a science fiction writer. How did that happen?
    Man: I spent years on mountain sites with no internet. The evenings were lonely, so I made up stories for my colleagues. They kept asking what happened next, so I kept going, and it became my first book.
    Woman: Does engineering help your writing?
    Man: Greatly. People think that science fiction is imagining anything, but like a bridge it must stand up to testing. You may assume an unreal premise, say that people no longer need sleep, but every later step must be logical. Do homes need bedrooms? Would working hours double? One flaw and readers stop believing.
    Woman: Some say that its value is in predicting the future. Do you agree?
    Man: Not really. We are wrong far more often than right. It is more like a drill: it sets out possible situations in advance so that we can consider how we would choose. Technology is the backdrop; what I care about is people.
    Woman: Your best-known novel was filmed with big plot changes, and many readers are unhappy. What do you think?
    Man: I understand them, but I am quite pleased. A novel can spend ten pages on someone's thoughts; a film must speak in images, and a faithful copy would not be good. When we signed, I told the director: the child is yours, raise it your way.
    Woman: What would you tell teenagers who want to write science fiction?
    Man: Don't read only science fiction. In many student manuscripts the universe is grand, but the people sound false as soon as they speak. Visit the market and hear how ordinary people talk and quarrel. Bring those around you to life first; there is time to send them into space later.
  questions:
    - text: 男的最初为什么开始编故事？
      translation: Why did he start making up stories?
      answer: 为了打发无聊的夜晚
      distractors: [为了增加一些收入, 受到了出版社的邀请, 想记录造桥的过程]
      explanation: 晚上没有网络，实在寂寞. The book came later, and no publisher's invitation is mentioned.
    - text: 男的认为写科幻与造桥有什么共同点？
      translation: What does he think writing and bridge building share?
      answer: 都要求逻辑严密
      distractors: [都离不开团队合作, "都需要很长{cháng}的时间", 都不能有任何假设]
      explanation: 每一步都必须合理. He explicitly allows an unreal premise, so assumptions are not forbidden.
    - text: 男的怎样看待电影对小说的改动？
      translation: How does he view the film's changes?
      answer: 认为是必要的
      distractors: [感到十分失望, 后悔签了那份合同, 怪导演没跟他商量]
      explanation: 完全照着拍反而不会好看, and he is 挺满意的. The disappointed ones are the readers.
    - text: 男的建议想写科幻的青少年怎么做？
      translation: What does he advise young writers to do?
      answer: 多观察现实中的人
      distractors: [大量阅读科幻名著, 先学好天文学知识, "把场面写得{de}更宏大"]
      explanation: 听听普通人怎么说话 means observing real people. He warns 别只读科幻.

- id: interview-emergency-doctor
  type: L3
  audio:
    - 男：王医生，您在急诊科工作已经很忙了，为什么还要花那么多时间到社区教急救？
    - 女：因为很多患者送到我们面前时，已经太晚了。心脏突然停止跳动以后，最宝贵的抢救时间只有四分钟左右，救护车再快也很难赶到。这时候能救命的不是医生，而是恰好站在他身边的那个人。
    - 男：现在不少公共场所都配备了急救仪器，情况是不是好|多了？
    - 女：设备确实多了，可使用率{lǜ}还很低。我们做过{guo}调查，大部分人不是找不到，而是不敢用，生怕操作错了反而害了人家。其实那种仪器一打开就有语音提示，而且会自动判断患者需不需要电击，不需要的话，你按了也不会放电。再说，法律也明确保护自愿救助别人的人。
    - 男：您的课跟一般的讲座有什么不同？
    - 女：我讲得很少，一堂课最多讲十五分钟，剩下的时间全让学员跪在地{dì}上，对着模型练。人一紧张，脑子里往往一片空白，听来的知识根本想不起来，只有身体记住的动作才靠得住。所以我还要求他们每隔半年回来再练一次。
    - 男：这些年，有没有让您特别难忘的学员？
    - 女：有一位小区保安，五十多岁，学得很慢，考了三次才通过。去年，一位居民在门口突然倒{dǎo}下，他冲上去一直按到救护车来。后来那位居民康复了，带着全家去感谢他。他给我打电话，激动得{de}半天说不出话。那一刻，我比自己做成一台|大|手术还自豪。
    - 男：下一步您有什么打算？
    - 女：我正在跟几所中学合作编写教材，希望急救能成为一门必修课。成年人要一个一个地{de}去动员，而教会一个孩子，他回家就能带动一家人。
  translation: |-
    Man: Dr. Wang, the emergency department keeps you busy. Why spend so much time teaching first aid in communities?
    Woman: Because many patients reach us too late. After the heart stops, the crucial window is about four minutes, too short for even the fastest ambulance. The one who can save a life then is not a doctor but whoever happens to be nearby.
    Man: Many public places now have defibrillators. Has that helped a lot?
    Woman: There are more, but they are seldom used. Our survey found that most people can find them but dare not use them, afraid of doing harm. In fact the device gives spoken prompts and judges whether a shock is needed. If not, it will not fire even if you press the button. And the law clearly protects volunteer rescuers.
    Man: How do your classes differ from ordinary lectures?
    Woman: I talk for fifteen minutes at most. The rest of the time students kneel and practice on a dummy. Under stress the mind goes blank, and only movements that the body remembers are reliable. So I also have them return every six months.
    Man: Any especially memorable students?
    Woman: A security guard in his fifties, a slow learner who passed on his third try. Last year a resident collapsed at the gate, and he did compressions until the ambulance came. The resident recovered and brought the family to thank him. He phoned me, too moved to speak. I was prouder than after any major operation.
    Man: What next?
    Woman: I am writing a textbook with several secondary schools and hope to make first aid a required course. Adults must be persuaded one by one, but teach one child and you reach a whole family.
  questions:
    - text: 急救仪器使用率{lǜ}低的主要原因是什么？
      translation: Why are the devices seldom used?
      answer: 人们害怕出错
      distractors: [摆放的位置难找, 操作的步骤太复杂, 法律不允许普通人用]
      explanation: People 不敢用，生怕操作错了. She says 不是找不到, so location is not the main problem.
    - text: 女的的课有什么特点？
      translation: What is distinctive about her classes?
      answer: 以动手练习为主
      distractors: ["每次只{zhǐ}上十五分钟", 重视讲解医学原理, 要求学员背诵步骤]
      explanation: Most of the time is spent 对着模型练. Fifteen minutes is the limit on her talking, not the length of the class.
    - text: 关于那位保安，可以知道什么？
      translation: What do we learn about the security guard?
      answer: 用学到的技能救了人
      distractors: [第一次考试就通过了, "曾经在门口突然晕倒{dǎo}", 现在也成了急救老师]
      explanation: He gave compressions, and the resident 康复了. It was the resident who collapsed, and the guard needed three tries to pass.
    - text: 女的希望今后实现什么目标？
      translation: What does she hope to achieve?
      answer: 让急救知识进入学校课堂
      distractors: ["为{wèi}每个家庭都配备急救仪器", 出版一本个人传记, 培养更多急诊医生]
      explanation: She wants first aid to be 一门必修课 in schools. The book that she is writing is a textbook, not a biography.

- id: interview-dialect-recorder
  type: L3
  audio:
    - 女：李教授，您带领团队记录方言已经二十年了。现在大家都会说普通话，交流很方便，为什么还要保护方言呢？
    - 男：普通话和方言并不是对立的，一个人完全可以两种都说得很好。方言里保存着一个地方的生活经验。比如我们调查过{guo}一个海边的村子，光是形容不同的风，就有二十多个词。这些词要是没了，祖祖辈辈对大海的认识也就跟着丢了。
    - 女：你们一般找什么样的人来录音？
    - 男：条件挺严格的。最好是在当地出生长大，没有长期在外地生活过{guo}，这样口音才纯。有意思的是，文化水平太高的人往往不合适，他们会不自觉地{de}把书面语带进来。有时候跑遍一个县，才能找到两三位。
    - 女：录制过程中最大的困难是什么？
    - 男：是让老人放松下来。很多人一看见麦克风就紧张，说出来的话跟念报纸似的。后来我们就不急着工作了，先陪他们喝茶、干活儿，再请他们讲讲年轻时是怎么谈恋爱的。一讲到高兴的地方，最地道的说法就全出来了。
    - 女：把这些声音存进数据库，方言就|算保住了吗？
    - 男：那只能算留下了一张照片。语言得{děi}有人说，才是活的。现在的问题是，很多孩子听得懂却不会说，因为父母担心说方言会影响学习。其实并没有可靠的证据支持这种担心。所以我常说，保护方言最重要的场所不是研究所，而是家里的饭桌。
    - 女：最近网上出现了不少方言歌曲和短视频，有学者批评它们不够标准，您怎么看？
    - 男：我倒{dào}觉得是好事。语言本来就一直在变，年轻人说得{de}跟爷爷奶奶不一样，再正常不过了。他们觉得说家乡话很酷，愿意开口，这比什么都重要。
  translation: |-
    Woman: Professor Li, your team has recorded dialects for twenty years. Everyone can communicate in Mandarin now, so why protect them?
    Man: The two are not opposed; one can speak both well. A dialect holds a place's experience of life. One coastal village that we surveyed has over twenty words just for winds. Lose them, and generations of knowledge of the sea go too.
    Woman: Whom do you record?
    Man: The criteria are strict. Ideally they were born and raised locally and never lived away for long, so that the accent is pure. Interestingly, highly educated people are often unsuitable, as they unconsciously bring in written language. We may search a whole county for two or three.
    Woman: What is hardest about recording?
    Man: Getting old people to relax. At the sight of a microphone many sound as if they are reading a newspaper. So we no longer rush. We drink tea and do chores with them, then ask about their courting days. Once they are enjoying themselves, the most authentic expressions pour out.
    Woman: Is a dialect saved once it is in a database?
    Man: That is only a photograph. A language lives only if it is spoken. Many children understand but cannot speak, because parents fear that dialect harms their studies. No reliable evidence supports that. I often say that the key place for protecting a dialect is not the institute but the family dinner table.
    Woman: Some scholars criticize online dialect songs and videos as inaccurate. Your view?
    Man: I think that they are good. Language always changes, and it is perfectly normal for the young to speak differently from their grandparents. They find their hometown speech cool and want to use it, which matters most.
  questions:
    - text: 男的提到海边的村子，是为了说明什么？
      translation: Why does he mention the coastal village?
      answer: 方言包含着当地人的知识
      distractors: [沿海地区的方言最难|听懂和记录, 气候会影响人的发音, 普通话的词语不够用]
      explanation: The wind words show that 方言里保存着一个地方的生活经验. He does not say that weather affects pronunciation.
    - text: 什么样的人最适合参加录音？
      translation: Who is best suited to being recorded?
      answer: 一直住在本地的人
      distractors: [文化水平较高的人, "会说多种{zhǒng}方言的人", 经常朗读报纸的人]
      explanation: The ideal speaker 没有长期在外地生活过. Highly educated people 往往不合适.
    - text: 男的认为保护方言最关键的是什么？
      translation: What does he think matters most in protecting dialects?
      answer: 在家庭中日常使用
      distractors: [建立完整的数据库, 在学校开设方言课程, 成立更多的研究所]
      explanation: The key place is 家里的饭桌. A database is only 一张照片.
    - text: 男的对网上的方言作品持什么态度？
      translation: What is his attitude to online dialect content?
      answer: 欢迎
      distractors: [担忧, 怀疑, 无所谓]
      explanation: He says 我倒觉得是好事. The worry about accuracy belongs to other scholars.
