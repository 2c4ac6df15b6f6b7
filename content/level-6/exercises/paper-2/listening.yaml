- id: chili-and-milk
  type: L1
  audio:
    - 严格地说，辣并不是一种味觉，而是一种类似于被烫到的痛感。辣椒中产生这种刺激的物质很难被水冲走，所以被辣到以后，喝冰水只能舒服片刻。相比之下，喝几口牛奶的效果要好得{de}多。
  translation: Strictly speaking, spiciness is not a taste but a pain similar to being burned. The substance in chilies that causes it is hard to wash away with water, so ice water brings only a moment's relief. A few mouthfuls of milk work much better.
  questions:
    - answer: 牛奶比冰水更能减轻辣的感觉
      distractors: [辣是人的基本味觉之一, 冰水能较快冲走产生辣的物质, 被烫到以后喝牛奶效果最好]
      explanation: 喝几口牛奶的效果要好得多. The substance 很难被水冲走, so ice water helps only for a moment.

- id: hotel-pillow-survey
  type: L1
  audio:
    - 一家酒店准备了六种枕头供客人挑选，可半年下来，要求更换的人少得{de}可怜。经理本{2}打算取消这项服务，一调查才知道，客人并非不需要，而是嫌打电话麻烦。改成预订房间时直接选择以后，使用的人多了好几倍。
  translation: |-
    A hotel offered six kinds of pillow, but in half a year very few guests asked for a change. The manager meant to cancel the service, until a survey showed that guests did want it but found phoning a bother. Once they could choose when booking, use rose several times over.
  questions:
    - answer: 酒店改变了选枕头的方式
      distractors: [酒店减少了枕头的种类, 这项服务半年后被取消了, 客人更愿意打电话提要求]
      explanation: Guests now choose 预订房间时. The manager only 本打算 cancel the service.

- id: paper-cut-fish
  type: L1
  audio:
    - 剪纸是中国流传很广的民间艺术，其图案往往含有吉祥的意义。比如，“鱼”和“余”读音相同，人们过年时便爱在窗户上贴鱼形的剪纸，以此表达对生活富裕、年年有余的盼望。
  translation: Paper cutting is a widespread Chinese folk art whose designs often have auspicious meanings. For example, "fish" and "surplus" sound alike, so at New Year people put fish-shaped cuttings on their windows to express their hope for prosperity and plenty every year.
  questions:
    - answer: 鱼形剪纸的含义与发音有关
      distractors: [贴鱼形剪纸是盼望捕到更多鱼, 剪纸的图案大都来自动物, 鱼形剪纸一般贴在大门上]
      explanation: 鱼 and 余 读音相同. The wish is for plenty in general, not for a good catch.

- id: astronauts-grow-taller
  type: L1
  audio:
    - 在太空生活一段时间后，航天员往往会“长{zhǎng}高”几厘米。这是因为在失重环境下，背{bèi}部骨头之间的距离变大了。不过这未必是好事，不少人会因此腰疼。返回地面后不久，他们的身高又会恢复原样。
  translation: After some time in space, astronauts often "grow" a few centimeters, because in weightlessness the gaps between the bones of the back widen. This is not necessarily good, as many get back pain from it. Soon after they return to Earth, their height goes back to normal.
  questions:
    - answer: 航天员身高的变化是暂时的
      distractors: [航天员返回地面后才开始腰疼, "航天员的骨头在太空会变长{cháng}", "失重能减轻背{bèi}部的疼痛"]
      explanation: Back on Earth their height 恢复原样. The gaps between the bones grow, not the bones themselves.

- id: stadium-grass-lamps
  type: L1
  audio:
    - 这座体育场加了屋顶以后，观众不再怕淋雨，南边{bian}的草却总是长{zhǎng}不好。工作人员起初怀疑是排水有问题，换了土壤也不见效，后来才发现是阳光被挡住了。如今，每逢没有比赛的日子，他们就用大灯给那片草补光。
  translation: |-
    Since this stadium gained a roof, spectators stay dry, but the grass on the south side has grown poorly. Staff first suspected the drainage and changed the soil, to no effect, before finding that the sunlight was blocked. Now, on days without a match, they light that grass with large lamps.
  questions:
    - answer: 屋顶影响了部分草的生长
      distractors: [更换土壤以后情况好转了, '体育场南边{bian}的排水有问题', 比赛时要用大灯给草补光]
      explanation: The roof meant that 阳光被挡住了. Drainage was only a first guess, and the lamps are used on days without a match.

- id: choir-staggered-breathing
  type: L1
  audio:
    - 合唱中有些音要持续半分钟以上，听起来却毫无中断。这并不是因为演员的气特别长{cháng}，而是他们事先商量好了，相邻的人不在同一时刻换气。指挥说，最难的不是悄悄停下，而是重新加入时不让观众察觉。
  translation: |-
    Some choral notes last over half a minute with no audible break. The singers do not have unusual lungs; they agree beforehand that neighbors will not breathe at the same moment. The conductor says that the hardest part is not dropping out quietly but rejoining unnoticed.
  questions:
    - answer: 演员们是轮流换气的
      distractors: [换气的时刻由指挥临时决定, 悄悄停下是最难做到的, "合唱演员的气比一般人长{cháng}"]
      explanation: 相邻的人不在同一时刻换气. The hardest part is rejoining, not stopping.

- id: forest-fallen-trees
  type: L1
  audio:
    - 森林里倒{dǎo}下的枯树看似毫无用处，其实是许多小动物的家园。随着木头慢慢腐烂，其中的营养又会回到土壤里，供新的树木生长。因此，只要不存在火灾风险，保护区一般不会将它们清理掉。
  translation: Dead trees lying in a forest look useless but are home to many small animals. As the wood slowly rots, its nutrients return to the soil and feed new trees. So unless there is a fire risk, nature reserves generally do not clear them away.
  questions:
    - answer: 枯树对森林生态有益
      distractors: [保护区会定期运走枯树, 枯树腐烂会消耗土壤的营养, 有火灾风险的枯树也会被保留]
      explanation: Dead trees shelter animals and feed the soil. Reserves 一般不会将它们清理掉, so they are not routinely removed.

- id: late-blooming-painter
  type: L1
  audio:
    - 王奶奶七十岁以前从未拿过{guo}画笔。为了教孙女认识蔬菜，她试着画了几张卡片，没想到从此迷上了绘画。她的作品虽然谈不上什么技巧，却充满了朴素的生活气息，最近还入选了省里的美术展。
  translation: Grandma Wang never held a paintbrush before seventy. She drew some cards to teach her granddaughter about vegetables and unexpectedly fell in love with painting. Her work has little technique but is full of the simple feel of everyday life, and was recently chosen for a provincial art show.
  questions:
    - answer: 王奶奶开始画画儿是出于偶然
      distractors: [王奶奶的作品靠技巧赢得好评, 王奶奶跟着孙女学画画儿, 王奶奶画卡片是为了参加展览]
      explanation: She drew cards to teach her granddaughter and 没想到 got hooked. The granddaughter was the learner, not the teacher.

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
      distractors: [强壮的企鹅总是站在中心, 企鹅每隔几十秒叫一次, 队伍中心的企鹅很少移动]
      explanation: 外面的逐渐挪到里面 and the reverse. What happens every few dozen seconds is a step, not a call.
    - text: 关于企鹅群体的行动，下列哪项正确？
      translation: Which is true of the group's movement?
      answer: 不需要统一的指挥
      distractors: ["由年长{zhǎng}的企鹅带领", 目的是慢慢接近大海, 里面的企鹅有意照顾同伴]
      explanation: 并没有谁在指挥. Each penguin only wants to 让自己舒服一点儿; none is looking after the others.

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
      distractors: [嫌大臣花的钱超过了一千|金, 嫌大臣回来得太晚, 发现买回的不是千里马的骨头]
      explanation: He asks 买一堆骨头有什么用. The bones did come from a great horse and cost five hundred, not over a thousand.
    - text: 大臣认为以前买不到好马的原因是什么？
      translation: Why did the minister think that no horse had been found?
      answer: 人们怀疑国王的承诺
      distractors: [国王出的价钱比别人的低, 派去找马的人不懂马, 消息没有传出去]
      explanation: People 不相信您真的肯出高价. The problem was belief in the offer, not its size.
    - text: 这个故事告诉我们什么？
      translation: What does the story teach?
      answer: 诚意要靠实际行动来证明
      distractors: [判断人才不能只看外表, 机会往往留给有耐心的人, 人才的价值不能用钱衡量]
      explanation: The ending says 必须让大家看到实实在在的行动. Judging by appearance is not at issue.

- id: recess-before-lunch
  type: L2
  audio:
    - 某小学的食堂每天都要倒{dào}掉好几桶饭菜。校长起初以为是味道不好，换了厨师，情况却没什么改善；又在墙上贴满了节约粮食的标语，也只{zhǐ}|管用了几天。
    - 后来，一位体育老师注意到，孩子们吃饭时总是不停地{de}往窗外看。原来，学校规定吃完午饭才|能去操场，而球台只有四张，去晚了就抢不到。为了早点儿出去，许多孩子吃上几口就说饱了。他建议把顺序换一下，先玩儿半个小时再吃饭。有家长担心，孩子玩儿累了会没胃口，结果恰恰相反，剩饭减少了将近一半。更让老师们意外的是，下午第一节课也|好上多了。以前孩子们满头大汗地{de}冲进教室，半天静不下来，如今一顿饭的工夫，正好让他们恢复平静。
  translation: |-
    A primary school's canteen threw out several buckets of food a day. The principal blamed the taste and changed the cook, with little effect. Slogans about saving food worked for only a few days.
    Then a PE teacher noticed that the children kept looking out of the window as they ate. They could go out only after lunch, and there were just four ping-pong tables, so many claimed to be full after a few bites. He suggested swapping the order: half an hour of play, then lunch. Some parents feared that tired children would not eat, but leftovers fell by nearly half. More surprisingly, the first afternoon class became easier to teach. Children used to rush in sweating and take ages to settle; now the meal gives them time to calm down.
  questions:
    - text: 孩子们以前为什么剩饭？
      translation: Why did the children leave food?
      answer: 急着出去占位置
      distractors: [觉得饭菜不好吃, 玩儿累了没胃口, "食堂给的量{liàng}太大"]
      explanation: Tables were few, and 去晚了就抢不到. Poor taste was the principal's wrong guess.
    - text: 体育老师提出了什么建议？
      translation: What did the PE teacher suggest?
      answer: 把活动安排在饭前
      distractors: [在操场上增加球台, 把吃饭时间延长半小时, 吃完饭才允许去操场]
      explanation: 先玩儿半个小时再吃饭. Eating before going out was the old rule.
    - text: 什么事让老师们感到意外？
      translation: What surprised the teachers?
      answer: 学生下午上课更安静了
      distractors: [家长都很支持新的办法, 墙上的标语开始管用了, 学生不再抢着打球了]
      explanation: After 更让老师们意外的是 we hear that the class 好上多了, since the children had calmed down. Some parents were worried, not supportive.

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
      distractors: ["想给{gěi}水稻增加肥料", 田里的害虫太多, 这样养的鱼更值钱]
      explanation: The reason is 山多地少. Pest control is a benefit, and high prices came only recently.
    - text: 与普通稻田相比，养鱼的稻田有什么特点？
      translation: How do these paddies differ from ordinary ones?
      answer: 用药比较少
      distractors: [产量比较低, 需要更多肥料, 水稻更能抵抗强光]
      explanation: 农药的使用量却大幅减少. The yield is 并不低, and the fish supply fertilizer themselves.
    - text: 不少人为什么又回村种{zhòng}田了？
      translation: Why have many people returned to farming?
      answer: 农产品带来的收益提高了
      distractors: [在城里越来越难找到好工作, 水稻的产量翻了几倍, "政府给种{zhòng}田的人发了补贴"]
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
      distractors: [电影正式开始前, 画面出现风景时, 人物情绪激动时]
      explanation: They speak 趁着人物不说话的间隔. Scenery and emotions are what Xiao Liu once described, not cues for when to speak.
    - text: 那位老人希望小刘怎么做？
      translation: What did the old man want Xiao Liu to do?
      answer: 客观地描述画面
      distractors: ["讲得{de}更加有感情", 多分析人物的心理, 把说话的速度放慢]
      explanation: 告诉我他在干什么 asks for facts without interpretation. Stating emotions was exactly what he objected to.
    - text: 关于小刘，可以知道什么？
      translation: What do we learn about Xiao Liu?
      answer: 准备工作做得很细致
      distractors: [第一次讲解就大受好评, 第一次上台|前没做准备, 讲解时从来不用稿子]
      explanation: She watches a film 十来遍 and writes a long script. Her first attempt drew criticism, not praise.
    - text: 观众为什么愿意赶到现场？
      translation: Why does the audience come in person?
      answer: 喜欢与他人共同感受的氛围
      distractors: [觉得现场的讲解比录音更详细, 影院离住的地方很近, 想当面感谢志愿者]
      explanation: They value 跟大伙儿一起笑、一起流泪. The trip takes over an hour, so the cinema is not nearby.

- id: grid-battery-reservoir
  type: L2
  audio:
    - 电有一个特点，就是很难大量储存，发多少就得{děi}用多少。可是人们用电并不均匀，白天和傍晚是高峰，到了深夜，不少电就用不完。随着风力和太阳能发电的比重越来越大，这个矛盾更加突出了，因为风什么时候吹、太阳什么时候出来，都不听人的安排。
    - 工程师想到了一个办法：在山顶和山脚各建一座水库。电用不完的时候，就用多余的电把水抽到山上；电不够用的时候，再把水放下来发电。这样的电站就像一块巨大的电池，而且反应极快，几分钟之内就能启动。
    - 当然，这一|上|一|下是有损失的，用四度电抽上去的水，大约只能发出三度电。有人因此觉得不划算。其实，那四度电原本是要被浪费掉的，换来的三度电却能在最需要的时刻派上用场。不过，这种电站对地形的要求很高，既要有足够的高度差{chā}，又要有水源，并不是哪里都能建的。
  translation: |-
    Electricity is hard to store in bulk: what is generated must be used. But demand is uneven, peaking by day and in the evening and leaving a surplus late at night. The growing share of wind and solar makes this worse, since wind and sun do not follow our schedule.
    Engineers found a solution: one reservoir on a mountaintop and one at its foot. Surplus power pumps water up; when power is short, the water is released to generate it. The plant is like a giant battery, and it can start within minutes.
    The round trip has losses: water pumped with four kilowatt-hours gives back about three. Some think that a poor deal. But those four would have been wasted, while the three are there when most needed. Such plants are demanding about terrain, though. They need enough height difference and a water source, and cannot be built just anywhere.
  questions:
    - text: 风力和太阳能发电有什么不足？
      translation: What is the drawback of wind and solar power?
      answer: 供应不够稳定
      distractors: [建设成本太高, 高峰时耗电太多, 对地形的要求高]
      explanation: Wind and sun 不听人的安排, so supply is unsteady. Terrain limits the reservoir plants, not wind and solar power.
    - text: 这种电站什么时候把水抽到山上？
      translation: When does the plant pump water uphill?
      answer: 电力有剩余时
      distractors: [用电达到高峰时, "山顶水库快干{gān}时", 风力发电停止时]
      explanation: It pumps 电用不完的时候. At peak demand it lets the water down instead.
    - text: 对于“不划算”的说法，说话人怎么看？
      translation: What does the speaker think of the claim that it is a poor deal?
      answer: 不赞同，因为利用了本{2}会浪费的电
      distractors: [不赞同，因为抽水几乎没有损失, "赞同，因为四度电只{zhǐ}能换回三度", 赞同，因为适合建电站的地方太少]
      explanation: The four units 原本是要被浪费掉的. The speaker admits the loss, but still thinks the exchange worthwhile.
    - text: 关于这种电站，下列哪项正确？
      translation: Which is true of these plants?
      answer: 受地理条件的限制
      distractors: ["启动需要较长{cháng}时间", 主要在深夜放水发电, 能发出比消耗的更多的电]
      explanation: It needs 足够的高度差 and water. It pumps at night, when power is spare, and starts within minutes.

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
    - 男：别只读科幻。我看过{guo}不少学生的稿子，宇宙写得{de}特别宏大，里面的人却一开口就很假。多去菜市场转转{zhuànzhuan}，听听普通人怎么说话，怎么吵架。把身边的人写活了，再送他们上太空也不迟。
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
      distractors: [想在网络上发表作品, 同事们劝他写一本书, 想记录造桥的过程]
      explanation: 晚上没有网络，实在寂寞. His colleagues only asked what happened next; the book came later.
    - text: 男的认为写科幻与造桥有什么共同点？
      translation: What does he think writing and bridge building share?
      answer: 都要求逻辑严密
      distractors: [都要能预测未来, "都需要很长{cháng}的时间", "都以技术为{wéi}核心"]
      explanation: 每一步都必须合理. He says that 技术只是背景, so technology is not the core.
    - text: 男的怎样看待电影对小说的改动？
      translation: How does he view the film's changes?
      answer: 认为是必要的
      distractors: [遗憾心理描写被删了, "觉得改得{de}还不够多", 希望导演尊重读者]
      explanation: He is 挺满意的, since a film 必须靠画面说话. It is the readers who are unhappy.
    - text: 男的建议想写科幻的青少年怎么做？
      translation: What does he advise young writers to do?
      answer: 多观察现实中的人
      distractors: [大量阅读科幻名著, 先积累一些工程经验, "把场面写得{de}更宏大"]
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
      distractors: [摆放的位置难找, 操作的步骤太复杂, "公共场所配备得{de}太少"]
      explanation: People 不敢用，生怕操作错了. She says 不是找不到, so location is not the main problem.
    - text: 女的的课有什么特点？
      translation: What is distinctive about her classes?
      answer: 以动手练习为主
      distractors: ["每次只{zhǐ}上十五分钟", 重视讲解医学原理, 每隔半年才开一次课]
      explanation: Most of the time is spent 对着模型练. Fifteen minutes is the limit on her talking, not the length of the class.
    - text: 关于那位保安，可以知道什么？
      translation: What do we learn about the security guard?
      answer: 用学到的技能救了人
      distractors: [第一次考试就通过了, "曾经在门口突然晕倒{dǎo}", 给女的当面送来了感谢信]
      explanation: He gave compressions, and the resident 康复了. It was the resident who collapsed, and the guard needed three tries to pass.
    - text: 女的希望今后实现什么目标？
      translation: What does she hope to achieve?
      answer: 让急救知识进入学校课堂
      distractors: [让更多小区配备急救仪器, 动员家长带孩子来社区上课, "为{wèi}成年人编写一套教材"]
      explanation: She wants first aid to be 一门必修课 in schools. Her textbook is for secondary students, not adults.

- id: interview-dictionary-editor
  type: L3
  audio:
    - 女：李教授，您编了二十多年词典。每年都会出现那么多新词，你们根据什么决定收不收呢？
    - 男：很多人以为是看它有多流行，其实我们更看重它能活多久。有的词一个夏天人人都在说，第二年就没人提了。所以我们一般要观察五年以上，看它是不是走出了原来的小圈子，连不上网的人也在用。
    - 女：什么样的词最难解释？是那些专业的词吗？
    - 男：专业的词反而好办，请专家写就行{xíng}。最难的是人人都懂的词，比如“左”。解释用的话应该比被解释的词更简单，可还有什么比“左”更简单呢？你又不能说它是“右”的反面，然后在“右”下面再说它是“左”的反面。为了这么一个字，我们能讨论好几天。
    - 女：有些词，大多数人的用法跟词典不一样，这时候该听谁的？
    - 男：这是争议最大的问题。我年轻时觉得，错就是错，一万个人错也是错。后来研究了词语的历史，才发现今天不少所谓正确的用法，几百年前也是错的。现在我的主张是，词典要跟着大家走，但得{děi}慢半步。跟得{de}太紧，老师就没法教了。
    - 女：修改旧版的时候，会把没人用的词删掉吗？
    - 男：会删一些，不过我们非常谨慎。一个词越是没人说，读旧书的人碰到它就越需要查。实际上改得{de}最多的是例句。比如老版本里，做饭的总是妈妈，看报的总是爸爸，词的意思没变，可生活已经变了。
    - 女：现在上网一搜就有答案，您担心词典被淘汰吗？
    - 男：纸做的词典也许会，这我倒{dào}不难过，电子版没有页数{shù}的限制，是好事。但网上同一个词能搜出十种说法，总得{děi}有人一条一条地{de}核实，并且为{wèi}它负责。这份工作是淘汰不了的。
  translation: |-
    Woman: Professor Li, you have edited dictionaries for over twenty years. How do you decide which new words go in?
    Man: People think that it is popularity, but we care more about how long a word will live. Some are everywhere one summer and gone the next year. We usually watch for over five years, to see whether it has left its circle and is used even by people who are not online.
    Woman: Which words are hardest to define? Technical ones?
    Man: Those are easy: we ask experts. The hardest are words that everyone knows, like "left." A definition should be simpler than its word, but what is simpler than "left"? You can't call it the opposite of "right" and then do the reverse. We can discuss one such word for days.
    Woman: When most people's usage differs from the dictionary, who wins?
    Man: That is the most disputed question. When young I thought that wrong was wrong, however many said it. Then I found that many of today's correct usages were errors centuries ago. Now I say that a dictionary should follow people, but half a step behind. Any closer and teachers could not teach.
    Woman: Do you delete unused words when revising?
    Man: Some, very cautiously. The less a word is said, the more readers of old books need to look it up. What we change most is examples. In old editions Mom always cooked and Dad read the paper. The meanings are the same, but life has changed.
    Woman: Will searching online make dictionaries obsolete?
    Man: Paper ones perhaps, and I don't mind: electronic editions have no page limit. But a search gives ten accounts of one word, and someone has to verify each and answer for it. That job will stay.
  questions:
    - text: 决定是否收一个新词时，男的最看重什么？
      translation: What matters most in admitting a new word?
      answer: 能否被长期广泛使用
      distractors: [在网上的流行程度, 是否得到专家的认可, 意思是否容易解释]
      explanation: 更看重它能活多久 and whether it leaves its circle. Popularity is what 很多人以为.
    - text: 像“左”这样的词为什么难解释？
      translation: Why is a word like "left" hard to define?
      answer: 找不到更简单的说法
      distractors: [包含的意思实在太多, 古今的用法差别很大, 专家的意见很不一致]
      explanation: 还有什么比“左”更简单呢. Historical change comes up in the next answer, about errors.
    - text: 对于跟词典不一致的普遍用法，男的现在怎么看？
      translation: How does the man now view common usage that differs from the dictionary?
      answer: 可以接受，但不宜太快
      distractors: [用的人再多也是错的, 应当立即收进新版, 应该交给老师来判断]
      explanation: 要跟着大家走，但得慢半步. 错就是错 was his view when young.
    - text: 修改旧版时，改动最多的是什么？
      translation: What changes most in a revision?
      answer: 用来举例的句子
      distractors: [已经没人用的词, 对词语意思的解释, 专业领域的内容]
      explanation: 改得最多的是例句. Unused words are deleted only very cautiously.
