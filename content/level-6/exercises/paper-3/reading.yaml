- id: shadow-puppetry
  type: R1
  text: |-
    皮影戏是中国一种古老的民间艺术。表演时，艺人站在白色的幕布后面，一边用细棍控制人物的动作，一边配合音乐演唱。灯光____幕布，观众便能看到活动的影子。这些人物大都用动物的皮制成，从选皮、雕刻到上色，要经过二十多道____，每一件都称得上是____的艺术品。
    在没有电视的年代，哪个村子演皮影戏，周围的人都会赶来观看。后来，随着娱乐方式日益丰富，它的观众越来越少，许多剧团____解散。为了把这门技艺____下去，一些年轻艺人开始尝试用皮影来讲童话和科幻故事，并把演出搬到了网上，果然吸引了不少新观众。
  translation: |-
    Shadow puppetry is an old Chinese folk art. Performers stand behind a white screen, moving figures with thin rods and singing to music. Light passes through the screen and the audience sees moving shadows. The figures are mostly of animal hide. From selecting the hide to carving and coloring, they take over twenty processes, and each is an exquisite work of art.
    Before television, a show in any village drew people from all around. As entertainment diversified, audiences shrank and many troupes were forced to disband. To pass the craft on, some young performers now tell fairy tales and science fiction with puppets and put their shows online, and have indeed won new audiences.
  questions:
    - answer: 透过
      distractors: ["度过{guò}", 错过, 超过]
      explanation: "Light passes through a screen: 透过. 度过 is for spending time."
    - answer: 工序
      distractors: [秩序, 规矩, 渠道]
      explanation: "道 counts steps of manufacture: 二十多道工序. 秩序 is public order."
    - answer: 精美
      distractors: [精通, 精准, 精力]
      explanation: An artwork is 精美 (exquisite). 精准 describes accuracy, as of a measurement.
    - answer: 被迫
      distractors: [迫切, 逼近, 强迫]
      explanation: "The troupes had no choice: 被迫解散. 强迫 means to force someone else and needs an object."
    - answer: 传承
      distractors: [传染, 传输, 承办]
      explanation: "A craft is handed down: 传承下去. 传输 is for data or power."

- id: ocean-plastic
  type: R1
  text: |-
    塑料轻便、便宜又结实，给人类的生活带来了极大的便利。然而，“结实”____也是它最大的问题。被丢掉的塑料很难在自然界中消失，其中一部分会随着河流进入海洋，在阳光和海浪的作用下，逐渐变成肉眼难以____的小碎片。鱼类常把它们当作食物____下去，而这些鱼最终又可能被端上我们的餐桌。
    有人设想用大网把海里的塑料捞干净，但海洋如此____，这样做的成本高得{de}惊人。专家打了个比方：家里的水|流了一地{dì}，首先要做的不是擦地板，而是关上水龙头。同样，____海洋污染，也必须从减少使用一次性塑料开始。
  translation: |-
    Plastic is light, cheap and durable, and has made life far more convenient. Yet durability is precisely its greatest problem. Discarded plastic hardly disappears in nature. Some follows rivers to the sea, where sun and waves break it into fragments that the naked eye can barely make out. Fish swallow them as food and may end up on our tables.
    Some imagine netting all the plastic out, but the ocean is so vast that the cost would be staggering. Experts offer an analogy: when water is all over your floor, you turn off the tap before you mop. Likewise, tackling ocean pollution must begin with using less disposable plastic.
  questions:
    - answer: 恰恰
      distractors: [恰当, 白白, 偷偷]
      explanation: 恰恰 stresses that the very advantage is the problem. 恰当 is an adjective meaning appropriate.
    - answer: 识别
      distractors: [告别, 认同, 采纳]
      explanation: "Tiny fragments are hard for the eye to make out: 识别. 认同 means to agree with."
    - answer: 吞
      distractors: ["吐{tǔ}", 喷, 捧]
      explanation: "Fish swallow the pieces: 吞下去. 吐 is to spit out, which would not bring them to our tables."
    - answer: 广阔
      distractors: [广泛, 漫长, 密集]
      explanation: An ocean is 广阔 (vast in area). 广泛 describes abstract scope, such as interests or uses.
    - answer: 治理
      distractors: [治疗, 修理, 办理]
      explanation: 治理污染 means to bring pollution under control. 治疗 is for diseases.

- id: lighthouse-signals
  type: R2
  text: |-
    在没有卫星导航的年代，夜里航行的船主要靠灯塔来辨别方向。可是海岸上的灯塔不止一座，如果发出的光全都一样，____。历史上，就有船因为认|错了灯塔而撞上石头。
    为了解决这个问题，人们给每座灯塔规定了不同的闪光方式：有的每五秒闪一次，____。船员只要数{shǔ}一数{shǔ}，再对照手册，就能知道自己到了哪里。到了白天，灯光不再明显，____，所以不少灯塔被刷上了黑白或者红白相间的图案。
    如今，船上的电子设备已经能把位置精确到几米，按理说，____。然而，许多国家仍然保留着它们，只是改成了自动控制，不再派人看守。这是因为电子设备再先进，____。一位老船长{chuánzhǎng}说，屏幕上的数字告诉他船应该在哪里，而亲眼|看到那道|光，他心里才真正踏实。
  translation: |-
    Before satellite navigation, ships found their way at night mainly by lighthouses. But a coast has more than one, and if all shone alike, sailors could not tell which was which. Ships have struck rocks by mistaking one for another.
    Each lighthouse was therefore given its own pattern: some flash once every five seconds, while others flash twice and then pause. By counting and checking a handbook, sailors know where they are. By day the light is faint and they must go by the tower's appearance, so many are painted in black and white or red and white.
    Today electronics fix a ship's position within meters, and lighthouses should by rights have retired long ago. Yet many countries keep them, automated and unstaffed, because however advanced electronics are, they can still fail. An old captain says that the screen tells him where the ship should be, but only seeing the light puts him at ease.
  questions:
    - answer: 船员就分不清哪座是哪座
      explanation: 如果……就 gives the result of identical lights, and the next sentence is an example.
    - answer: 有的则连闪两次再停一会儿
      explanation: 有的……有的则…… contrasts two flashing patterns.
    - answer: 只{zhǐ}能靠塔的外观来区分
      explanation: With the light faint by day, appearance matters, which is why the towers are painted.
    - answer: 灯塔早就该退休了
      explanation: 按理说 states what one would expect, and 然而 then says that they are kept.
    - answer: 也难免有发生故障的时候
      explanation: 再……也…… means however advanced, they can still fail.
  distractors: ["因此灯塔修得{de}越来越高"]

- id: weak-ties
  type: R2
  text: |-
    找工作时，谁最有可能帮上你的忙？大多数人首先会想到家人和好朋友。然而，一位社会学家调查后发现，在通过熟人找到工作的人当中，____，比如多年前的同事，或者只在聚会上见过{guo}几次的人。他把这种联系称作“弱关系”。
    这个结果乍看令人意外，____。亲密的朋友虽然更愿意帮助你，但你们生活在同一个圈子里，____。而那些不常见面的人，接触的是另一群人、另一些事，他们就像一座座桥梁，能把你原本接触不到的消息传递过来。
    当然，这并不是说亲密关系不重要。当你生了病或者遭遇挫折时，____。两种关系各有各的作用，谁也代替不了谁。维持弱关系其实也不必花太多工夫，____，或者顺手转发一条对方用得上的信息，就足以让这座桥保持畅通。
  translation: |-
    Who is most likely to help you find a job? Most people think of family and close friends. But a sociologist found that among those who got jobs through contacts, most relied on people whom they seldom saw, such as a colleague from years ago or someone met at a few parties. He called these weak ties.
    The result is surprising at first, but on reflection makes good sense. Close friends are more willing to help, but you move in the same circle, and what they know you mostly know already. People whom you rarely meet deal with other people and other matters. Like bridges, they bring news that you could not otherwise reach.
    This does not mean that close ties are unimportant. When you are ill or suffer a setback, it is still family and close friends who stay by you. Each kind has its role. Nor do weak ties take much upkeep: a greeting on holidays, or forwarding something useful, is enough to keep the bridge open.
  questions:
    - answer: 多数靠的是平时来往不多的人
      explanation: The examples after 比如 are such people. The unused clause about rich relatives does not match them.
    - answer: 仔细想想却很有道理
      explanation: 乍看 (at first glance) contrasts with 仔细想想却, and the reasons follow.
    - answer: 他们知道的你多半也知道
      explanation: This is the consequence of living in 同一个圈子.
    - answer: 陪在身边的终究还是家人和好友
      explanation: It supports the point that close ties matter in illness or setbacks.
    - answer: 过节时送上一句问候
      explanation: 或者 joins this to another small action that keeps a tie alive.
  distractors: [关键是要有几个富裕的亲戚]

- id: dark-sky
  type: R3
  text: |-
    你上一次看见银河是什么时候？对许多在城市里长大的人来说，答案是“从未见过{guo}”。据研究，全球约有三分之一的人在居住地{dì}已经看不到银河了。星星并没有减少，只是夜晚变得太亮了。
    人们很少把灯光看作污染，因为它既没有气味，也不留痕迹，还总是与繁荣、安全联系在一起。然而，地球上的生物是在日夜交替中进化而来的，黑暗对它们来说同样不可缺少。刚出生的小海龟本能地{de}朝着明亮的方向爬，在自然条件下，那是反射着月光的海面；如今，它们却常被岸上的灯光引向公路。许多鸟在夜间长途飞行，也会被高楼的灯光迷惑，绕着它不停地{de}转{zhuàn}，直到耗尽体力。人类自己也不例外，夜间过{guò}强的光线会干扰睡眠。
    一提到治理光污染，就有人担心：难道要回到摸黑走路的时代吗？其实，问题不在于用不用灯，而在于怎么用。不少路灯是球形的，相当一部分光直接射向了天空，既照不到路面，又白白消耗电力。过于刺眼的灯还会使旁边的暗处{chù}显得更黑，反而不利于看清周围的情况。只要给灯加个“帽子”，让光线朝下，选用偏暖的颜色，并在深夜无人时自动调{tiáo}暗，就能在不影响出行的前提下，大幅减少干扰。
    与其他污染相比，光污染有一个令人乐观的特点：被污染的土壤和河流，往往需要几十年才能恢复，<u>而它只{zhǐ}需要一个开关</u>。近年来，一些偏远的乡村率先改造了照明，建起了“暗夜保护区”。出乎村民意料的是，过去{2}被看作落后标志的黑夜，竟吸引了大批游客专程前来看星星，成了当地新的收入来源。
  translation: |-
    When did you last see the Milky Way? Many who grew up in cities never have. About a third of humanity cannot see it from home. The stars are no fewer; the night has become too bright.
    Light is seldom seen as pollution: it has no smell, leaves no trace and suggests prosperity and safety. But life evolved with day and night, and needs darkness too. Hatchling turtles instinctively crawl toward brightness, naturally the moonlit sea; now shore lights often draw them to roads. Birds migrating at night circle lit towers until exhausted. Humans are no exception: strong light at night disturbs sleep.
    Must we then go back to groping in the dark? The question is not whether to use lamps but how. Many streetlights are globes that send much of their light skyward, missing the road and wasting power. Glare also makes nearby shadows darker and the surroundings harder to see. Capping lamps to point down, using warmer colors and dimming them when streets are empty greatly reduces the harm without affecting travel.
    Light pollution has one hopeful feature: polluted soil and rivers take decades to recover, while it needs only a switch. Some remote villages have led the way in refitting their lights and creating dark-sky reserves. To their surprise, the darkness once seen as backward has drawn crowds of stargazers and become a new source of income.
  questions:
    - text: 小海龟为什么会爬向公路？
      translation: Why do hatchling turtles crawl toward roads?
      answer: 把灯光误当成了海面的亮光
      distractors: ["本能地{de}躲避海面反射的月光", "被高楼的灯光照得{de}看不见东西", 夜间的光线干扰了它们的睡眠]
      explanation: Hatchlings crawl toward brightness, which in nature is the moonlit sea. They seek the moonlight rather than avoid it.
    - text: 根据第三段，下列哪项正确？
      translation: According to paragraph 3, which is true?
      answer: 灯并非越亮越安全
      distractors: [球形路灯照亮的路面更多, 深夜无人时应当关掉路灯, 偏暖的灯光消耗的电更少]
      explanation: Glaring lamps 反而不利于看清周围. Late at night lamps should be dimmed (调暗), not switched off.
    - text: 画线部分说明光污染：
      translation: "The underlined words show that light pollution:"
      answer: 消除起来见效很快
      distractors: [只在偏远的乡村能治理, 不像水污染那样有害, 可以由机器自动监测]
      explanation: Soil and rivers need decades, but light pollution ends at a switch. The contrast is about time, not harm, and the villages are only the first to act.
    - text: 建立“暗夜保护区”给乡村带来了什么？
      translation: What have dark-sky reserves brought to villages?
      answer: 发展旅游的机会
      distractors: [更明亮的道路照明, 一笔政府的补贴, 野生动物的增多]
      explanation: Tourists came to see the stars and became 新的收入来源. The income is from visitors, not a subsidy.

- id: survivorship-bias
  type: R3
  text: |-
    第二次世界大战期间，军方想给飞机加装防护钢板。钢板太重，不可能覆盖全身，只能装在最需要的部位。据说，工作人员检查了完成任务后返回的飞机，发现翅膀上的弹孔最密集，发动机附近却很少，便主张重点保护翅膀。一位统计学家却得{dé}出了相反的结论：应该保护弹孔少的地方。
    他的理由是，飞机各个部位被击中的概率应当相差不大。之所以很少|见到发动机受伤的飞机，是因为它们大都没能飞回来。翅膀上满是弹孔还能返回，恰恰说明那里不是最要紧的。人们只研究了眼前的飞机，却忘了最重要的证据已经沉入了海底。
    这种错误在生活中十分常见。有人感叹过去的东西质量好，理由是奶奶家的电风扇{shàn}用了三十年还在转{zhuàn}；可是同|一批产品中早早坏掉的那些，早就被扔了。有人看到几位著名企业家没读完大学，便认定学历毫无用处；可是更多中途离开学校而创业失败的人，根本不会有记者去采访。<u>成功者站在台上，失败者却没有话筒</u>，我们听到的自然只是故事的一半。
    更值得注意的是，这个问题并不能靠增加数据来解决。假如一家商店只向老顾客发放调查问卷，那么无论收回一百份还是一万份，结果多半都是“满意”，因为不满意的人早已不再上门。来源有偏差，数量越大，反而越容易让人对错误的结论深信不疑。
    因此，面对一个看似有力的结论，我们不妨多问一句：这些例子是怎样来到我面前的？还有谁没被算进去？有时候，看不见的那部分，才藏着真正的答案。
  translation: |-
    In World War II the military wanted to armor its planes. Steel was too heavy to put everywhere. The story goes that staff examined returning planes, found bullet holes densest on the wings and few near the engines, and proposed protecting the wings. A statistician concluded the opposite: protect where holes were few.
    All parts, he reasoned, should be hit about equally. Planes with damaged engines were rarely seen because most never came back. Returning with riddled wings showed that wings were not critical. People had studied the planes before them and forgotten that the key evidence lay on the seabed.
    The error is common. People say that things used to be better made because Grandma's fan still runs after thirty years, but those from the same batch that broke were thrown out long ago. Seeing famous entrepreneurs who dropped out, some decide that degrees are useless, but no reporter interviews the many dropouts who failed. The successful stand onstage while the failures have no microphone, so we hear half the story.
    More data does not solve this. If a shop surveys only regulars, a hundred or ten thousand replies will mostly say "satisfied," since the dissatisfied stopped coming. With a biased source, greater numbers only make a wrong conclusion more convincing.
    So when a conclusion seems strong, ask how these examples reached you and who was left out. Sometimes the real answer lies in what you cannot see.
  questions:
    - text: 统计学家为什么主张保护发动机？
      translation: Why did the statistician favor protecting the engines?
      answer: 那里被击中后飞机很难返回
      distractors: [那里被击中的概率比别处高, 那里需要的钢板最少, 返回的飞机大都伤在那里]
      explanation: Planes hit in the engine 大都没能飞回来. He assumed that every part was about equally likely to be hit.
    - text: 画线句子的意思是：
      translation: "The underlined sentence means that:"
      answer: 失败的经历很少被人了解
      distractors: [失败的人|大都不善于表达, 失败的人不愿接受采访, "成功的人只{zhǐ}肯讲一半真相"]
      explanation: Failures 根本不会有记者去采访. They lack an audience, not speaking ability.
    - text: 商店的例子说明了什么？
      translation: What does the shop example show?
      answer: 数据多不等于结论可靠
      distractors: [老顾客的意见最有价值, 收回的问卷太少会造成偏差, 顾客填问卷时常常不说实话]
      explanation: With a biased source, 一百份还是一万份 makes no difference. The regulars are honest; they are just not representative.
    - text: 下列哪种想法犯了文中所说的错误？
      translation: Which of these commits the error described?
      answer: 这些百岁老人都喝酒，可见喝酒不影响寿命
      distractors: [他第一次创业就失败了，可见他不适合创业, 专家们都推荐这本书，可见它一定值得读, "这家店连着三天排长{cháng}队，可见明天也会排队"]
      explanation: The drinkers who died early are not counted, just like the planes that never returned. Judging a person by one failure is hasty, but leaves out no hidden group.

- id: chili-journey
  type: R3
  text: |-
    提起四川菜和湖南菜，人们首先想到的就是辣椒。很多人理所当然地{de}以为，中国人自古就吃它。其实，辣椒的故乡在遥远的美洲，直到四百多年前的明代后期，才通过海上贸易来到中国。
    有意思的是，最早接触辣椒的东南沿海居民，并没有把它端上餐桌。在当时的文献中，它被归入花草一类，人们看中的是它鲜艳的果实，种{zhòng}在院子里供人观赏。沿海地区物产丰富，调{tiáo}味的东西并不缺，谁也没有必要去尝试这种让舌头发痛的怪东西。
    率先大量吃辣椒的，是贵州山区的百姓。当地不产盐，从外地运盐又要翻山越岭，价格高得{de}让普通人家{rénjiā}难以承受。没有盐，饭菜便难以下咽，于是有人试着用辣椒来代替。它对土壤要求不高，房前屋后都能种{zhòng}，只|要一点点就能让人吃下一大碗粗粮。就这样，辣椒从贵州逐渐传到了周边各省。不过在很长{cháng}一段时间里，它都被看作穷人的食物，正式的宴会上几乎见不到它的影子。
    辣椒真正红遍全国，是最近几十年的事。随着大量人口流入城市，各地的口味也跟着人一起流动。对餐馆来说，辣味菜对原料的要求相对较低，调料又便于统一生产，很适合开连锁店；对年轻人来说，围着一锅红汤吃得{de}满头大汗，既能释放压力，又能迅速拉近彼此的距离。
    从院子里的花草，到穷人的调料，再到大众的最爱，辣椒的经历提醒我们：所谓传统，未必都有多么古老的起源。今天被认为最地道的家乡味，当初也可能是一位<u>远道而来的客人</u>。
  translation: |-
    Sichuan and Hunan food bring chilies to mind, and many assume that the Chinese have always eaten them. In fact they come from the Americas and arrived by sea trade only some 400 years ago, in the late Ming.
    The southeastern coastal people who met them first did not eat them. Writings of the time class them with flowers, grown in courtyards for their bright fruit. The coast was rich in produce and seasonings, so no one needed to try something that hurt the tongue.
    The first to eat them in quantity were the mountain people of Guizhou. The region produced no salt, and hauling it over the mountains made it unaffordable. Food without salt was hard to swallow, so some tried chilies instead. They grew in any soil around the house, and a little helped down a big bowl of coarse grain. From Guizhou they spread to neighboring provinces, but were long seen as poor people's food and hardly appeared at banquets.
    They swept the country only in recent decades, as tastes moved to the cities with migrants. For restaurants, spicy dishes demand less of ingredients and use seasonings that are easily standardized, which suits chains. For the young, sweating around a red hotpot relieves stress and brings people closer.
    From ornament to poor people's seasoning to popular favorite, the chili reminds us that traditions need not be ancient. The most authentic taste of home may once have been a guest from afar.
  questions:
    - text: 辣椒刚传入中国时，主要被当作：
      translation: "When chilies first reached China, they were mainly:"
      answer: 观赏植物
      distractors: [盐的代替品, 穷人的食物, 宴会上的调料]
      explanation: It was 种在院子里供人观赏. It replaced salt only later, in Guizhou.
    - text: 贵州百姓开始吃辣椒，主要是因为：
      translation: "People in Guizhou began eating chilies mainly because:"
      answer: 吃不起盐
      distractors: [当地气候潮湿, "当地的土壤种{zhòng}不了别的菜", 受沿海居民影响]
      explanation: Salt was 让普通人家难以承受. Coastal people did not eat chilies, so they were not the influence.
    - text: 根据第四段，餐馆为什么喜欢做辣味菜？
      translation: According to paragraph 4, why do restaurants favor spicy dishes?
      answer: 容易实现标准化经营
      distractors: [可以卖出更高的价钱, 能够显示厨师的水平, 各地的口味本来就接近]
      explanation: The seasoning is 便于统一生产, which suits chains. Nothing is said about charging more.
    - text: 画线部分“远道而来的客人”指的是：
      translation: "The underlined words refer to:"
      answer: 从外地传入的食物
      distractors: [到城市打工的年轻人, 从事海上贸易的商人, 来品尝家乡菜的游客]
      explanation: The subject is 家乡味, so the guest is a food such as the chili, not a person.

- id: recipe-testing
  type: R3
  text: |-
    照着菜谱做菜却失败了，多数人会怪自己手笨。可在一位做了二十年美食图书的编辑看来，责任多半在写菜谱的人，而且作者的水平越高，出问题的可能性往往越大。
    她曾为{wèi}一位著名厨师出书。稿子里有一句“炒至断生即可”，厨师觉得再清楚不过，她拿去问了十个读者，却只{zhǐ}有两个人知道那是指菜刚刚变熟。还有一|道鱼，读者怎么做都有腥味。她到厨房里站了一下午才发现，厨师每次都会顺手把鱼身上的水擦干{gān}，稿子里却一个字也没提。他并非有意保密，这个动作做了几万遍，<u>早已从脑子里搬到了手上</u>，连他自己都意识不到了。
    从那以后，她定下一条规矩：每份菜谱出版前，都要请人试做。试做的人不能是同行{tóngháng}，地点也必须是普通人家{rénjiā}的厨房，因为饭店的火力要大得{de}多，同样是“炒两分钟”，结果完全不同。作者可以在一旁看，但不许开口。不少厨师急得{de}满头大汗，她却说：“书卖出去以后，您可没法站在每个读者身边。”
    不过，她并不主张写得{de}越细越好。有一本书把每种调料都精确到了克，每个步骤都精确到了秒，读者的反馈反而不理想。各家的锅有厚有薄，菜有老有嫩，死守数字照样会失败。后来，她要求作者在时间之外，再写上看得{de}见、闻得{de}到的信号，比如“约三分钟，直到边缘变成金黄色”。数字让新手{xīnshǒu}敢于开始，信号则告诉他们何时该停。
    在她看来，会做和会教是两种本领。前者要求人把步骤练到忘记，后者却要求人把忘记的东西一样一样找回来。
  translation: |-
    When a recipe fails, most people blame their own clumsiness. An editor with twenty years in cookbooks thinks that the writer is usually at fault, and that the better the cook, the likelier the trouble.
    She once published a famous chef. His draft used a kitchen term that he thought perfectly clear, but only two of ten readers knew that it meant "until just cooked." One fish dish always came out smelling fishy. After an afternoon in his kitchen, she saw that he always wiped the fish dry, which the draft never mentioned. He was keeping no secret: after tens of thousands of repetitions, the action had moved from his head to his hands, and he no longer noticed it.
    Since then, every recipe is tested before publication. The tester must not be a professional, and must use a home kitchen, since restaurant burners are far stronger and "fry for two minutes" gives quite different results. The author may watch but not speak. Many chefs sweat with frustration, but she says, "Once the book is sold, you can't stand beside every reader."
    She does not think that more detail is always better. One book gave every gram and second, and was poorly received: pans and vegetables differ, so sticking to numbers fails too. She now asks for signs that can be seen or smelled as well as times, such as "about three minutes, until the edges turn golden." Numbers give beginners the courage to start; signs tell them when to stop.
    To her, doing and teaching are different skills. One means practicing the steps until you forget them, and the other means recovering what you forgot, piece by piece.
  questions:
    - text: 读者做的那道鱼为什么不成功？
      translation: Why did the readers' fish dish fail?
      answer: 菜谱漏掉了一个步骤
      distractors: [读者看不懂专业词语, 家里的火力不够大, 厨师有意保留了技巧]
      explanation: Wiping the fish dry was 一个字也没提. The unclear term belongs to a different example, and he 并非有意保密.
    - text: 画线部分的意思是，这个动作：
      translation: "The underlined part means that the action:"
      answer: 已经不用思考就能完成
      distractors: [很难用文字描述清楚, 必须由厨师亲手示范, 比其他步骤更费力气]
      explanation: He does it so automatically that 连他自己都意识不到. It is easy to describe once noticed.
    - text: 试做时为什么不许作者开口？
      translation: Why may the author not speak during a test?
      answer: 要检验光靠文字能否做成
      distractors: [怕试做的人因此感到紧张, 防止菜谱的内容提前传出去, 想让作者专心记录所用的时间]
      explanation: The author 没法站在每个读者身边, so the text must work alone. It is the chefs who get anxious, not the testers.
    - text: 这位编辑最可能赞同哪种写法？
      translation: Which instruction would the editor most likely approve of?
      answer: 煮十分钟左右，至汤变白
      distractors: [用中火煮九分三十秒, 根据个人经验煮|熟即可, 不必看时间，闻到香味就关火]
      explanation: She wants a time plus a visible sign (在时间之外，再写上……信号). A time alone or a sign alone gives only half.

- id: mothers-phone-notebook
  type: R3
  text: |-
    去年春节，我给母亲换了一部智能手机。临走前的那个晚上，我花半个小时把常用的功能演示了一遍，问她会了没有。她连连点头：“会了，会了。”
    回到上海没几天，她的电话就来了，问照片怎么发。过{guò}了两天，又问同一个问题。第三次，我正忙着赶一份方案，语气便有些不耐烦：“不是都说过{guo}好几遍了吗？”电话那头安静了片刻，她说：“哦，想起来了，你忙吧。”从那以后，她果然再也没问过{guo}。我还暗暗高兴，以为她总算学|会了。
    国庆节回家，我在她的枕头边发现了一个本子。翻开一看，每一页都画着一个手机屏幕，上面的图标一个个描得{de}工工整整，旁边标着步骤：“第一，按绿色的；第二，找女儿的头像；第三，按右下角的加号，轻轻地{de}按。”有几页的字不是她的。父亲告诉我，那是楼下快递站的小伙子写的，母亲为了请教人家，常常特意绕过去帮着整理纸箱。本子的最后一页只有一行{háng}字：“白天不要问女儿，她忙。”
    我捧着本子，在床边坐了很久。母亲当了三十年小学老师。我小时候学东西慢，光是认钟表就学了一个多月。她用硬纸给我做了一个钟，每天晚饭后转{zhuàn}给我看。同样的问题，我问过{guo}何止三遍，却不记得她说过{guo}一句“不是教过{guo}你了吗”。
    那天下午，我搬了把椅子坐到她身边，说想看看她的手机。这一回，我把手背{bèi}在身后，只让她自己按，按错了就等她慢慢退回来。一个小时，我们只{zhǐ}学|会了一件事：怎样发起视频通话。
    回上海的火车上，手机响了。屏幕里只有母亲的半个额头，她大声问：“看得见我吗？”我说：“看得见，妈，特别清楚。”
  translation: |-
    Last Spring Festival I got my mother a smartphone. The night before leaving, I spent half an hour showing her the main functions and asked if she had it. She kept nodding: "Yes, yes."
    Days after I returned to Shanghai she called to ask how to send photos, and two days later asked again. The third time I was rushing a proposal and snapped, "Haven't I told you several times?" After a silence she said, "Oh, I remember now. Get back to work." She never asked again, and I was pleased that she had finally learned.
    Home for National Day, I found a notebook by her pillow. Each page had a neatly drawn phone screen with steps: "One, press the green one. Two, find my daughter's picture. Three, press the plus at bottom right, gently." Some pages were in another hand. My father said that it was the young man's at the parcel station; she often went to help sort boxes so that she could ask him. The last page had one line: "Don't ask my daughter in the daytime. She is busy."
    I sat a long while holding it. My mother taught primary school for thirty years. I was a slow child and took over a month to learn to tell time. She made a cardboard clock and turned it for me every evening. I asked the same thing far more than three times, and never remember her saying, "Haven't I taught you that?"
    That afternoon I pulled up a chair. This time I kept my hands behind my back and let her press, waiting while she backed out of mistakes. In an hour we learned one thing: how to start a video call.
    On the train back my phone rang. The screen showed half her forehead. "Can you see me?" she shouted. "Yes, Mom," I said. "Very clearly."
  questions:
    - text: 母亲后来为什么不再打电话问“我”了？
      translation: Why did the mother stop calling with questions?
      answer: 怕给“我”添麻烦
      distractors: [已经掌握了所有功能, 觉得问父亲更加方便, 还在生“我”的气]
      explanation: Her note says 不要问女儿，她忙. That she had learned it all was the daughter's mistaken belief.
    - text: 母亲为什么常去快递站帮忙？
      translation: Why did the mother often help at the parcel station?
      answer: 想找机会学习用手机
      distractors: [想给自己挣一些零花钱, 想请人帮她画手机图标, 需要纸箱来做钟]
      explanation: She went 为了请教人家. The cardboard clock belongs to the writer's childhood.
    - text: “我”回忆小时候学认钟表的事，是为了：
      translation: "The writer recalls learning to tell time in order to:"
      answer: 用母亲的耐心对比自己的态度
      distractors: [解释母亲为什么爱画图, 说明自己学东西也很慢, 表明老人更需要教学工具]
      explanation: Her mother never said 不是教过你了吗, unlike the writer. Being a slow learner is only the background to that contrast.
    - text: “我”第二次教母亲时，有什么不同？
      translation: What was different the second time that the writer taught her?
      answer: 让母亲亲自操作
      distractors: [演示的速度放慢了, 把步骤写在了本子上, 按错时马上帮她纠正]
      explanation: 我把手背在身后，只让她自己按. She did not demonstrate, and waited for her mother to undo mistakes herself.
