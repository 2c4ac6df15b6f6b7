- id: boiling-at-altitude
  type: L1
  audio:
    - 在高原上煮饭，常常会遇到水开了、米却没熟的情况。这并不是因为火不够大，而是由于海拔越高，空气的压力越小，水不到一百度就烧开了。因此，当地几乎家家户户都配备了高压锅。
  translation: "On a plateau, the water often boils while the rice stays uncooked. This is not because the flame is too low: the higher the altitude, the lower the air pressure, so water boils below 100 degrees. Almost every local household therefore has a pressure cooker."
  questions:
    - answer: 高原上水烧开时温度较低
      distractors: [高原上米不熟是因为火太小, "高原上的水要更久才|能烧开", 高压锅在当地还不太普及]
      explanation: 水不到一百度就烧开了 means that water boils at a lower temperature. 并不是因为火不够大 rules out a weak flame.

- id: seed-library
  type: L1
  audio:
    - 这家图书馆除了借书，还能“借”种子。读者凭卡片就可以免费领取蔬菜或花的种子，等有了收获，再自愿归还一部分新种子。即便没种{zhòng}成功，也不用赔偿，只要写几句感想就行{xíng}。
  translation: Besides books, this library "lends" seeds. With their card, readers get vegetable or flower seeds for free and may return some new seeds after the harvest. Even if nothing grows, they owe no compensation and only need to write a few lines about the experience.
  questions:
    - answer: 种植失败的读者不必赔钱
      distractors: [领取种子前要先写几句感想, 有收获的读者必须归还种子, 读者可以用种子换借书卡]
      explanation: 即便没种成功，也不用赔偿 supports the answer. Returning seeds is 自愿 (voluntary), even after a harvest.

- id: asking-for-advice
  type: L1
  audio:
    - 不少职场新人担心，向同事请教会暴露自己的弱点，于是宁可一个人发愁。研究却发现，被请教的人通常会觉得自己受到了认可，反而对提问者的能力给予更高的评价。
  translation: Many new employees fear that consulting a colleague will expose their weaknesses, so they would rather worry alone. Research finds, however, that those who are consulted usually feel recognized and actually rate the asker's ability more highly.
  questions:
    - answer: 请教别人有助于赢得好评
      distractors: [新人|大都乐于向同事请教, 被请教的人担心暴露弱点, 能独立解决问题的人更受认可]
      explanation: Those consulted 给予更高的评价. It is the newcomers, not those consulted, who fear 暴露弱点.

- id: bamboo-painter
  type: L1
  audio:
    - 宋代画家文同以画竹子闻名。他在住宅周围种{zhòng}了许多竹子，无论晴天雨天都去仔细观察。时间一长{cháng}，竹子的各种形态都印在了他的心里，一提笔就能画出来。成语“胸有成竹”便由此而来。
  translation: The Song painter Wen Tong was famous for bamboo. He planted it all around his home and studied it closely, rain or shine. In time its every form was printed on his mind, and he could paint it as soon as he lifted his brush. Hence the idiom "to have the finished bamboo in one's heart."
  questions:
    - answer: 文同对竹子的样子极为熟悉
      distractors: [文同最爱画雨中的竹子, 文同常去远处的山里看竹子, 文同习惯一边观察一边画]
      explanation: 各种形态都印在了他的心里 shows how well he knew bamboo. He painted from memory, not while observing.

- id: damaged-qr-code
  type: L1
  audio:
    - 二维码缺了一个小角，为何往往还能扫描成功？原来，它在生成时就加入了一些备用信息，手机可以借助这些信息还原丢失的内容。不过，如果损坏的面积过{guò}大，就无法识别了。
  translation: Why can a QR code with a small piece missing often still be scanned? Some backup information is added when it is generated, and a phone can use this to restore what was lost. If the damaged area is too large, however, it cannot be read.
  questions:
    - answer: 二维码允许一定程度的损坏
      distractors: [二维码的面积越大越容易识别, 备用信息保存在手机里, 备用信息是扫描时才生成的]
      explanation: A small loss can be restored but a large one cannot. The backup information is added to the code itself, not stored 在手机里.

- id: retired-bus-driver
  type: L1
  audio:
    - 老李开了三十年公交车，退休后本{2}打算好好歇一歇，不料没几天就闲得{de}难受。如今，他成了火车站的志愿者。哪条路线最便捷，在哪儿换车，他张口就能答出来，比查手机还快。
  translation: Lao Li drove a bus for thirty years and meant to have a good rest in retirement, but within days idleness made him miserable. Now he volunteers at the train station. He can say at once which route is handiest and where to change, faster than a phone search.
  questions:
    - answer: 老李十分了解公交线路
      distractors: [老李退休前就想当志愿者, 老李在火车站工作了三十年, 老李常教游客用手机查路线]
      explanation: 张口就能答出来 shows that he knows the routes. Before retiring he planned to rest (歇一歇), not to volunteer.

- id: bananas-in-fridge
  type: L1
  audio:
    - 很多人习惯把水果一律放进冰箱，其实这并不科学。香蕉等{2}热带水果不适应低温环境，放进冰箱后，表皮细胞容易受到损伤，很快就会变黑。这类水果放在通风处{chù}常温保存即可。
  translation: "Many people put all fruit in the fridge, which is not sound practice. Tropical fruits such as bananas do not tolerate cold: in the fridge the cells of the peel are easily damaged and it soon turns black. Such fruit can simply be kept at room temperature somewhere airy."
  questions:
    - answer: 香蕉不宜低温储存
      distractors: ["香蕉放在通风处{chù}容易变黑", "热带水果常温下坏得{de}更快", 表皮受损的水果应该放进冰箱]
      explanation: Bananas 不适应低温环境. They blacken in the fridge; an airy place is the recommended one.

- id: museum-night-hours
  type: L1
  audio:
    - 自本{2}月中旬起，市博物馆每周五的开放时间将延长至晚上九点，以便上班族前来参观。夜间场次不收取门票，但名额有限，观众须提前在网上预约，现场不再办理登记。
  translation: From the middle of this month, the city museum will stay open until 9 p.m. on Fridays so that working people can visit. Evening sessions are free, but places are limited. Visitors must book online in advance, as there is no registration on site.
  questions:
    - answer: 晚上参观需要事先预约
      distractors: [博物馆每晚九点关门, 夜间门票比白天的便宜一些, 观众可以到现场登记参观]
      explanation: 须提前在网上预约 gives the answer. The 9 p.m. closing applies only to 每周五, not every night.

- id: orchard-frost-spraying
  type: L2
  audio:
    - 去年四月，果园里的苹果树刚开花，天气预报就说夜里会降到零下三度。新来的技术员小刘建议点火加温，老主人却摇摇头，说果园四周没有东西挡着，热气根本留不住。半夜，他打开水管，对着果树不停地{de}喷水。天亮时，每朵花外面都包着一层冰，小刘心想，这下全完了。
    - 老主人解释说，水结{jié}冰的时候会释放热量，只要不断有水在结{jié}冰，花的温度就能维持在零度左右，不至于冻伤。这个办法最怕中途停水，那样花的温度会迅速下降，损失比不喷还大。所以太阳出来以后，他也没急着关水，一直等到冰自己开始融化才停下。那年秋天，附近的果园普遍减产，他家的产量虽然没有增加，收入却因为苹果涨价多了三成。
  translation: |-
    Last April, just as the apple trees blossomed, a night of minus three was forecast. Xiao Liu, the new technician, suggested lighting fires, but the old owner said that the orchard was too open to hold the warm air. At midnight he began spraying the trees nonstop. By dawn every blossom was coated in ice, and Xiao Liu thought that all was lost.
    The owner explained that water releases heat as it freezes, so while water keeps freezing, the blossoms stay near zero and escape damage. The great danger is stopping midway: they then cool fast, and the loss is worse than with no spraying. So he kept the water on after sunrise, until the ice began to melt by itself. That fall, nearby orchards had poor crops. His was no larger than usual, but higher prices raised his income by thirty percent.
  questions:
    - text: 老主人为什么不同意点火？
      translation: Why did the owner reject lighting fires?
      answer: 热量很快就会散{sàn}掉
      distractors: [担心引起火灾, 烟会损伤花朵, 来不及准备燃料]
      explanation: In the open orchard 热气根本留不住. He mentions neither smoke nor a risk of 火灾.
    - text: 老主人是什么时候停止喷水的？
      translation: When did the owner stop spraying?
      answer: 冰开始化的时候
      distractors: [太阳刚出来的时候, 花全被冰包住的时候, 风变小的时候]
      explanation: He waited until 冰自己开始融化. At sunrise he 没急着关水.
    - text: 那年秋天，这家果园怎么样？
      translation: How did the orchard do that fall?
      answer: 苹果卖出了更高的价钱
      distractors: [产量比往年多了三成, 损失比附近的果园更大, "苹果比往年成熟得{de}晚"]
      explanation: Income rose 因为苹果涨价. The thirty percent refers to income; 产量 did not increase.

- id: theater-subtitle-operator
  type: L2
  audio:
    - 王芳在一家剧院负责给外国话剧放字幕。很多人以为字幕是电脑自动播放的，其实每一条都得{děi}由她亲手按出来，因为演员每晚的节奏都不一样。一场戏下来，她要按两千多次。
    - 刚工作时，她生怕观众跟不上，总是提前一点儿把字幕放出来。有一回演喜剧，演员的笑话才说到一半，台下就笑成了一片，等他说完，反倒没人出声了。演出结束后，演员还以为是自己的服装出了问题。从那以后，凡是关键的台词，王芳都宁可晚半秒。她还跟翻译商量，把太长{cháng}的句子改短，好让观众的眼睛尽快回到舞台上。有人问她，什么样的评价最让她高兴。她说，不是夸字幕准确，而是观众走出剧院时，觉得自己好像直接听懂了外语。
  translation: |-
    Wang Fang runs the subtitles for foreign plays at a theater. Many think that a computer plays them, but she cues each one by hand, because the actors' pace differs every night. One show takes over two thousand presses.
    At first, afraid that the audience would fall behind, she showed each line slightly early. In one comedy the house roared halfway through a joke and was silent when it ended. The actor thought that something was wrong with his costume. Since then she would rather be half a second late on key lines. She also has the translator shorten long sentences, so that eyes return to the stage quickly. Her favorite response, she says, is not praise for accuracy, but people leaving with the feeling that they understood the foreign language directly.
  questions:
    - text: 字幕为什么要由人来控制？
      translation: Why must a person control the subtitles?
      answer: 每场表演的快慢不同
      distractors: [演员经常临时改台词, 电脑容易发生故障, 翻译需要随时修改]
      explanation: 演员每晚的节奏都不一样. Their pace varies; nothing says that they change their lines (改台词).
    - text: 那次演喜剧时，观众为什么提前笑了？
      translation: Why did the audience laugh early at the comedy?
      answer: 先看到了笑话的内容
      distractors: [发现演员穿错了衣服, 看出字幕翻译错了, "以前看过{guo}这部戏"]
      explanation: She used to 提前 show the lines. A costume problem was only the actor's guess.
    - text: 王芳最希望观众有什么感受？
      translation: What does Wang Fang most want the audience to feel?
      answer: 几乎忘了字幕的存在
      distractors: [觉得翻译十分准确, 对学外语产生兴趣, 体会到她工作的辛苦]
      explanation: She wants them to feel 好像直接听懂了外语, and says that it is 不是夸字幕准确.

- id: self-assembled-furniture
  type: L2
  audio:
    - 同样一个柜子，自己动手装的和买来现成的，你更喜欢哪个？心理学家曾请两组人给同|一款盒子定价，第一组要先亲手把盒子装好，第二组只{zhǐ}需要检查成品。结果，第一组愿意出的价钱明显更高。原来，人们一旦为{wèi}某样东西付出了劳动，就容易高估它的价值。不过，这种效应有一个前提，那就是任务必须完成。如果装到一半被迫停下，那份特别的好感也就消失了。
    - 不少商家巧妙地利用了这种心理，比如让顾客自己搭配饮料、给蛋糕做造型。但在工作中，我们却要对它多加小心。自己辛苦写出的方案，怎么看都觉得完美，别人的批评自然就听不进去了。因此，做重大决策之前，最好请没参与过{guo}的人来评估一下。
  translation: |-
    Would you prefer a cabinet that you assembled or the same one ready-made? Psychologists had two groups price the same box. One assembled it first; the other only inspected the finished item. The first group offered clearly more. Once we have worked on something, we tend to overvalue it. The effect has one precondition, though: the task must be completed. If we are made to stop halfway, the fondness vanishes.
    Businesses exploit this cleverly, letting customers mix their own drinks or decorate cakes. At work, however, we should beware of it. A plan that we labored over looks perfect, so criticism goes unheard. Before a major decision, it is best to have it assessed by someone who was not involved.
  questions:
    - text: 第一组人为什么愿意出更高的价钱？
      translation: Why was the first group willing to pay more?
      answer: 自己花过{guo}力气
      distractors: [盒子的材质更好, "检查得{de}更加仔细", 装的盒子更结实]
      explanation: People overvalue what they 付出了劳动 for. Both groups priced 同一款盒子, so the material was no better.
    - text: 在什么情况下，这种效应会消失？
      translation: When does the effect disappear?
      answer: 事情没能做完
      distractors: [任务难度太低, 受到别人的批评, "有别人帮过{guo}忙"]
      explanation: 装到一半被迫停下 makes the fondness vanish. Criticism does not end the effect; it simply goes unheard.
    - text: 说话人建议做重大决策前怎么做？
      translation: What does the speaker advise before a major decision?
      answer: 听取局外人的意见
      distractors: [请参与者互相检查, 先了解顾客的心理, 把方案放几天再看]
      explanation: The advice is 请没参与过的人来评估. Those who took part share the bias, so having them check each other would not help.

- id: underground-channels
  type: L2
  audio:
    - 新疆的吐鲁番气候极为干旱，夏天地面温度有时能超过七十度，却出产闻名全国的葡萄。这多亏了一种古老的工程——坎儿井。吐鲁番周围有高山，山上的冰雪融化后，大量的水进入地下。当地人先顺着山坡，每隔一段距离挖一口井，再把井底一一连通，形成一条地下渠道。由于地势一头高一头低，不需要任何动力，水就能自己流到村庄和农田。
    - 为什么不直接在地面上挖沟呢？因为那里阳光强烈，风沙又大，水还没流到田里，恐怕就损失了大半。藏在地下，水量{liàng}和水质就都有了保障。近几十年来，由于地下水使用过度，不少坎儿井已经干{gān}了。为此，当地专门制定了保护法规，并组织有经验的老人带领年轻人进行修复。
  translation: |-
    Turpan in Xinjiang is extremely dry, and its ground can exceed 70 degrees in summer, yet its grapes are famous nationwide. This is thanks to an ancient system, the karez. Meltwater from the surrounding mountains seeps underground. Local people dig wells at intervals down the slope and link their bottoms into an underground channel. Since one end is higher, water flows to villages and fields without any power.
    Why not dig a surface ditch? With the fierce sun and blowing sand, most of the water might be lost before reaching the fields. Underground, both quantity and quality are secure. In recent decades, overuse of groundwater has dried up many karez. The region has therefore passed protective regulations and has experienced elders lead young people in restoring them.
  questions:
    - text: 坎儿井里的水为什么能流到农田？
      translation: Why does karez water reach the fields?
      answer: 利用了地形的高低差{chā}
      distractors: [借助了当地强大的风力, 井里的水受热后上升, 有村民从井口往上提水]
      explanation: 地势一头高一头低, so the water flows with 不需要任何动力. The wind is mentioned only as a cause of water loss.
    - text: 把渠道建在地下主要有什么好处？
      translation: What is the main advantage of an underground channel?
      answer: 减少水的损失
      distractors: [降低施工的难度, '少占用{zhànyòng}农田', 降低水的温度]
      explanation: Above ground the water would 损失了大半. Saving farmland (少占用农田) is not mentioned.
    - text: 不少坎儿井变干{gān}的原因是什么？
      translation: Why have many karez dried up?
      answer: 地下水用得太多
      distractors: [渠道被风沙堵住了, 缺少懂维修的人, 山上的冰雪减少了]
      explanation: The cause given is 地下水使用过度. Sand is a problem only for surface ditches.

- id: noodle-shop-menu
  type: L2
  audio:
    - 张伟的面馆开业一年，一直在亏损。他以为是品种不够丰富，便不断往菜单上添加新菜，从二十种加到了八十种，不料生意反而更差了。眼看就要倒闭，他只得去请教经商多年的舅舅。
    - 舅舅没有急着出主意，而是在店里默默坐了三天。第四天，他拿出一张统计表：七成客人点的都是那五种面，其余的菜很少有人问，原料却得{děi}天天准备，放到不新鲜了只能扔掉。而且，客人大都是附近的白领，午休时间很短，光看菜单就要花好几分钟，厨房又忙不过来，不少人等得{de}不耐烦，转身就走了。
    - 张伟听后，狠下心来只保留了八种面，把省下的精力全用在改进汤的味道上。三个月后，店门口排起了长{cháng}队。他感叹道：“以前总想让所有人都满意，现在才明白，知道不做什么，跟知道做什么同样重要。”
  translation: |-
    Zhang Wei's noodle shop lost money throughout its first year. Thinking that it lacked variety, he expanded the menu from 20 dishes to 80, but business got worse. On the verge of closing, he consulted his uncle, a longtime businessman.
    His uncle offered no quick advice but sat silently in the shop for three days. On the fourth he produced a tally: 70 percent of customers ordered the same five noodle dishes. The rest were rarely requested, yet their ingredients had to be prepared daily and thrown out when stale. Most customers were office workers on a short break. Reading the menu alone took minutes, the kitchen could not keep up, and many lost patience and left.
    Zhang Wei steeled himself, kept just eight dishes and put the spare energy into improving his broth. Three months later there was a long line. "I used to want to please everyone," he said. "Now I see that knowing what not to do matters as much as knowing what to do."
  questions:
    - text: 张伟起初认为生意不好的原因是什么？
      translation: What did Zhang Wei first blame for poor business?
      answer: 可选的菜太少
      distractors: [上菜的速度太慢, 原料不够新鲜, 汤的味道不好]
      explanation: He thought that 品种不够丰富. Slow service was his uncle's finding, and he improved the soup only later.
    - text: 舅舅前三天在店里做什么？
      translation: What did the uncle do for the first three days?
      answer: 观察并记录经营情况
      distractors: [在厨房里准备原料, 向客人询问对菜单的意见, 把八十种|菜尝了一遍]
      explanation: He 默默坐了三天 and then produced a 统计表, so he was watching and counting, not helping in the kitchen.
    - text: 不少客人为什么离开？
      translation: Why did many customers leave?
      answer: 等待的时间过{guò}长{cháng}
      distractors: [发现原料不新鲜, '想点的面{2}已经卖完了', 找不到座位]
      explanation: They 等得不耐烦. Stale ingredients were thrown away, not served.
    - text: 这个故事主要想告诉我们什么？
      translation: What is the story's main message?
      answer: 要懂得取舍
      distractors: [要尽量满足不同顾客, 要不断改进服务态度, 遇到困难贵在坚持]
      explanation: He learns that 知道不做什么 matters as much as knowing what to do. Pleasing everyone was his earlier mistake.

- id: railway-on-frozen-ground
  type: L2
  audio:
    - 修建青藏铁路时，工程师面临的一大难题是冻土。冻土是含有冰的土壤，冬天坚硬得像石头，体积还会增大；温度一升高，里面的冰融化，地面又会往下陷。这样反复变化，铺在上面的轨道就容易变形，严重威胁列车的安全。
    - 以往的思路是给冻土盖上保温材料，被动地挡住外面的热量，但这只能推迟融化。中国的工程师转换了思路，决定主动给冻土降温。他们在铁路两侧插上一排排金属棒，棒里装有特殊的液体。当|地下比外面暖和时，液体吸收热量变成气体，升到顶部，被冷风一吹，又变回液体流下来。如此循环，不用一|度电，就能把地下的热量送出去。
    - 而在冻土最不稳定的地{dì}段{dìduàn}，工程师干脆用桥梁代替普通的路面。这样做还有一个好处：野生动物可以从桥下自由穿过，它们世世代代走的路线不会被铁路切断。
  translation: |-
    A major problem in building the Qinghai–Tibet Railway was permafrost, soil that contains ice. In winter it is rock-hard and expands; when it warms, the ice melts and the ground sinks. These repeated changes can warp the track and seriously endanger trains.
    The old approach was to cover the ground with insulation and passively block heat, but that only delays thawing. Chinese engineers instead chose to cool it actively. They planted rows of metal rods beside the line, filled with a special liquid. When the ground is warmer than the air, the liquid absorbs heat, rises as gas, is cooled by the wind and runs back down. The cycle removes underground heat without any electricity.
    On the least stable stretches, they simply used bridges in place of ordinary roadbed. This has another benefit: wild animals pass freely beneath, and their age-old routes are not cut off.
  questions:
    - text: 冻土会给铁路带来什么问题？
      translation: What problem does permafrost cause for a railway?
      answer: 使轨道改变形状
      distractors: [使轨道难以铺进地面, "使列车的设备结{jié}冰", 使路面长期积水]
      explanation: 轨道就容易变形 is the danger. Melting makes the ground sink; standing water is not mentioned.
    - text: 使用保温材料的办法有什么不足？
      translation: What is the drawback of insulation?
      answer: 不能从根本上解决问题
      distractors: [会把地下的热量引到路面, 在低温下容易变硬损坏, 会挡住动物经过的路线]
      explanation: It 只能推迟融化, delaying the problem without solving it. Animal routes come up only with the bridges.
    - text: 关于那些金属棒，可以知道什么？
      translation: What do we learn about the metal rods?
      answer: 运行时无需电力
      distractors: [里面的液体要定期补充, 主要用来支撑桥梁, 能把外面的热量传到地下]
      explanation: They work 不用一度电. They carry heat out of the ground, not into it, and the liquid circulates by itself.
    - text: 修建桥梁还有什么好处？
      translation: What other benefit do the bridges have?
      answer: 为{wèi}动物留出了通道
      distractors: [使金属棒更容易被风吹到, 缩短了列车行驶的路程, 减少了保温材料的消耗]
      explanation: 野生动物可以从桥下自由穿过. The 路线 mentioned is the animals' route, not a shorter one for trains.

- id: interview-sign-designer
  type: L3
  audio:
    - 女：李先生，您为{wèi}很多医院设计过{guo}指路的标志。一家医院总有人迷路，是不是因为牌子太少了？
    - 男：往往是太多了。我接手的第一家医院，光是大厅里就挂着六十多块。每个部门都怕别人找不到自己，你加一块，我加一块，结果谁的也看不见。我做的第一件事，就是摘掉了一大半。
    - 女：您怎么知道哪些该留下呢？
    - 男：院方给了我一份建筑图，我没怎么看，而是去问了打扫卫生的阿姨。服务台只有一个，她们却到处都在，病人一迷路就问她们。在哪儿被问得{de}最多，哪儿就需要牌子。
    - 女：现在不少医院在地{dì}上画彩色的线，让病人跟着走，您觉得怎么样？
    - 男：目的地少的话很好用，超过四五种颜色就乱了。而且人一多，地面根本看不见。我更关心的是牌子上的词。医生说“去抽个血{xiě}”，牌子上写的却是“检验科”，病人走到门口都不敢进。所以我要求医生嘴里说的、单子上印的和墙上写的必须一致。
    - 女：设计完成以后，怎么检验效果？
    - 男：我会请几位从没来过{guo}的老人，给他们一个任务，然后悄悄跟在后面。我不计算时间，因为每个人走路的快慢不同，我只{zhǐ}记他们在哪儿停下来回头看。有一条走廊是直的，按理说不可能走错，可大家走到一半都往回走。原来是太长{cháng}了，一直见不到牌子，心里就没底了。后来我在中间加了一块，上面只有四个字：“继续向前”。
    - 女：如今手机也能在室内导航了，以后还需要标志吗？
    - 男：当然需要。来医院的人常常一只{zhī}手扶着家人，一只{zhī}手拿着单子，哪儿还有手看手机呢？
  translation: |-
    Woman: Mr. Li, you have designed signs for many hospitals. If people keep getting lost, are there too few?
    Man: Usually too many. My first hospital had over sixty in the lobby. Every department added its own, until none could be seen. I began by taking most of them down.
    Woman: How did you know which to keep?
    Man: I was given a floor plan but hardly looked at it. I asked the cleaners. There is one information desk, but they are everywhere, and lost patients ask them. Wherever they are asked most, a sign is needed.
    Woman: What about colored lines on the floor?
    Man: Fine for a few destinations, but confusing beyond four or five colors, and invisible in a crowd. I care more about the words. The doctor says "get blood drawn," the sign says "Laboratory," and patients dare not go in. What the doctor says, what the slip says and what the wall says must agree.
    Woman: How do you test a design?
    Man: I give a task to elderly people who have never been there, and follow quietly. I don't time them, since people walk at different speeds; I note where they stop and look back. In one straight corridor, everyone turned back halfway. It was so long without a sign that they lost confidence. I added one that just says "Keep going."
    Woman: With indoor navigation on phones, will we still need signs?
    Man: Of course. People support a relative with one hand and hold their papers in the other. Which hand holds the phone?
  questions:
    - text: 男的是怎样确定牌子的位置的？
      translation: How did the man decide where signs should go?
      answer: 向清洁人员了解情况
      distractors: [仔细研究医院的建筑图, 征求各个部门的意见, 查看服务台的记录]
      explanation: He 去问了打扫卫生的阿姨. He was given the plan but 没怎么看.
    - text: 男的提到“检验科”，是想说明什么？
      translation: Why does the man mention the laboratory?
      answer: 各处{chù}的叫法应该统一
      distractors: [重要部门要用颜色区分, 牌子上的字应该更大, 医生应当多用专业名称]
      explanation: What is said, printed and posted 必须一致. Colors belong to the question about floor lines.
    - text: 检验效果时，男的主要记录什么？
      translation: What does the man record in a test?
      answer: 人们犹豫的地点
      distractors: [完成任务的时间, 向人问路的次数, 老人提出的建议]
      explanation: He notes 在哪儿停下来回头看, and says 我不计算时间.
    - text: 人们为什么在那条走廊里往回走？
      translation: Why did people turn back in the corridor?
      answer: 很久没有看到提示
      distractors: [牌子上的方向标错了, "地{dì}上的线突然断了", 两边的牌子太多太乱]
      explanation: 一直见不到牌子，心里就没底了. Too many signs was the lobby's problem.

- id: interview-auctioneer
  type: L3
  audio:
    - 男：陈静女士，您主持艺术品拍卖已经十五年了。干{gàn}这一行{háng}，是不是口才{kǒucái}最重要？
    - 女：口才{kǒucái}够用就行{xíng}，眼力更要紧。台下坐着几百人，谁已经放弃了，谁还在犹豫，我得{děi}一眼|看出来。摇头的人未必真不|要了，只要他还没把手里的图册合上，我就会再等他两秒。
    - 男：一场拍卖有上百件作品，最贵的是不是都放在最后？
    - 女：很多人这么想，其实放到最后，大家都累了，钱也花得{de}差不多了。可也不能放在开头，那时人还没到齐。我一般把它安排在中间偏前的位置，前面先放几件价格不高、肯定有人抢的，把气氛带起来。而且没抢到它的人，预算还在手里，后面的作品也就好卖了。
    - 男：有的卖家希望起价定得{de}高一些，您会同意吗？
    - 女：我通常会劝他们降下来。起价高了，没人举手，大家就会怀疑东西有问题。起价低，参加的人多，而人一旦举过{guo}一次手，就觉得那件东西有一半是自己的了，最后的价格往往反而更高。当然，我们事先会约定一个底价，达不到就不卖。
    - 男：您在台上出过{guo}错吗？
    - 女：出过{guo}。刚工作那年，一位先生抬手跟朋友打招呼，我当成了出价，还成交了。他急得{de}脸都白了。我只好当场道歉，重新拍了一次。师父事后没怪我看错，却怪我落锤太快。从那以后，成交之前，我一定要看着对方，把号码和价格再报一遍。
    - 男：最让您难忘的是哪一次？是价格最高的那次吗？
    - 女：不是。有一幅很普通的小画，一位老太太一直举牌，原来画的是她小时候住的那条街。跟她争的人听说以后，就把牌子放下了。那幅画只{zhǐ}卖了八千块，全场却鼓了很久的掌。
  translation: |-
    Man: Ms. Chen, you have auctioned art for fifteen years. Is eloquence what matters most?
    Woman: A sharp eye matters more. Among hundreds of people I must see who has given up and who is wavering. Someone who shakes his head may not be out; as long as his catalog is open, I give him two more seconds.
    Man: Does the most expensive lot come last?
    Woman: By then people are tired and have spent their money. Nor can it come first, before everyone arrives. I put it a little before the middle, after a few cheap, sought-after lots that warm up the room. Those who miss it still have their budget, so later lots sell well.
    Man: Do you agree when sellers want a high opening price?
    Woman: I usually talk them down. If nobody bids, people suspect a flaw. A low start draws more bidders, and once people have bid they feel that the thing is half theirs, so the final price is often higher. We do agree on a reserve, below which we don't sell.
    Man: Have you made mistakes on stage?
    Woman: In my first year a man waved to a friend, and I took it as a bid and sold him the lot. He went white. I apologized and auctioned it again. My teacher blamed me not for misreading him but for bringing the hammer down too fast. Now I always look at the bidder and repeat the number and price first.
    Man: Was your most memorable sale the most expensive?
    Woman: No. An old lady kept bidding on an ordinary little painting of the street where she grew up. When her rival heard, he lowered his paddle. It fetched just eight thousand yuan, but the room applauded for a long time.
  questions:
    - text: 女的根据什么判断一个人可能还会出价？
      translation: How does the woman tell that someone may bid again?
      answer: 图册仍然开着
      distractors: [一直没有摇头, 正在跟朋友商量, 手里还举着牌子]
      explanation: She waits if he 还没把手里的图册合上. Even someone who shakes his head may still bid.
    - text: 最贵的作品一般被安排在什么时候？
      translation: When is the most expensive lot usually offered?
      answer: 快到一半的时候
      distractors: [刚开场的时候, 临近结束的时候, 中间休息以后]
      explanation: It goes 中间偏前. At the end people are tired, and at the start not all have arrived.
    - text: 女的为什么劝卖家降低起价？
      translation: Why does she urge sellers to lower the opening price?
      answer: 能让更多人加入竞争
      distractors: [可以不必再约定底价, 作品本身存在问题, 能缩短拍卖的时间]
      explanation: 起价低，参加的人多. A reserve price is still agreed.
    - text: 那次出错以后，师父批评了她什么？
      translation: What did her teacher criticize after the mistake?
      answer: 没确认就宣布成交
      distractors: [看错了客人的动作, 报|错了号码和价格, 不该当场重新拍卖]
      explanation: "He 没怪我看错，却怪我落锤太快: the fault was closing the sale without checking."

- id: interview-tree-mover
  type: L3
  audio:
    - 女：刘洋先生，您的工作是给大树搬家。把一棵几十年的树挖出来，再种{zhòng}到别处，需要多长{cháng}时间？
    - 男：真正搬只|要一两天，准备却要两年。很多人以为粗根最重要，其实吸水靠的是最外面的细根，一挖就全断了。所以我们头一年先切断一半的根，第二年再切另一半，让它在靠近树干的地方长{zhǎng}出新的细根，到时候好一起带走。
    - 女：我看见搬来的树常常被剪掉很多枝叶，是为了方便运输吗？
    - 男：有这个因素，但主要是因为根少了，喝进去的水就少，叶子却还在不停地{de}往外散发水分。不过我反对剪得{de}只{zhǐ}剩一根光杆，那样活是活了，原来的样子却再也回不来了。我宁可多花几天，用手|把叶子摘掉一部分。
    - 女：听说挖之前，您还要在树上做个记号？
    - 男：对，标出哪一|面朝南。朝北的树皮几十年没怎么晒过{guo}太阳，要是种{zhòng}的时候转{zhuǎn}了方向，一个夏天就可能晒伤。有的客户想把好看的一面|对着大门，为{wèi}这事我没少跟人争。
    - 女：第二年春天发了芽，是不是就|算成功了？
    - 男：我年轻时就吃过{guo}这个亏。一棵老树搬过去，春天满树新叶，我高高兴兴地{de}撤了人，结果秋天它就死了。原来它发芽用的是身体里存的营养，底下根本没长{zhǎng}新根。现在，不|过{guò}完三个夏天，我绝不说它活了。
    - 女：这么多年，您最得意的是哪一次？
    - 男：是没搬的那一次。有条新路正好要经过一棵三百年的树，对方出的价钱很高。我检查以后告诉他们，树干里面已经空{kōng}了，搬了多半活不成。我又陪着设计师量{liáng}了三天，最后路绕了一个小弯。那笔生意我一分钱没挣着{zháo}，可每次开车经过，心里都特别舒服。
  translation: |-
    Woman: Mr. Liu, you move big trees. How long does it take to dig one up and replant it?
    Man: The move takes a day or two, the preparation two years. People think that thick roots matter most, but water is absorbed by the fine outer ones, which digging severs. So we cut half the roots one year and half the next, and new fine roots grow near the trunk, where we can take them along.
    Woman: Are moved trees pruned so hard to make transport easier?
    Man: Partly, but mainly because fewer roots take in less water while the leaves keep losing it. I oppose cutting a tree to a bare pole, though. It lives but never regains its shape. I would rather spend days picking off some leaves by hand.
    Woman: I hear that you mark the tree before digging.
    Man: To show which side faces south. Bark that has faced north for decades can burn in one summer if turned. Some clients want the best side facing the gate, and I have had many arguments.
    Woman: If it buds the next spring, have you succeeded?
    Man: I learned that the hard way. An old tree came into full leaf, I happily withdrew my crew, and it died that fall. It had budded on stored nutrients and grown no new roots. Now I never call a tree alive until three summers have passed.
    Woman: Which job are you proudest of?
    Man: One that I didn't do. A new road was to run through a three-hundred-year-old tree, and the fee was high. I told them that it was hollow and would probably die. I spent three days measuring with the designer, and the road made a small bend. I earned nothing, but I feel good whenever I drive past.
  questions:
    - text: 搬树之前，为什么要提前切断树根？
      translation: Why are the roots cut well before a move?
      answer: 促使近处{chù}长{zhǎng}出细根
      distractors: [让粗根吸收更多的水, 减轻运输时的重量, "防止枝叶长{zhǎng}得{de}太快"]
      explanation: The tree grows 新的细根 near its trunk. It is the fine roots, not the thick ones, that absorb water.
    - text: 男的在树上做记号是为了什么？
      translation: Why does the man mark the tree?
      answer: 保持它原来的方向
      distractors: [标出最好看的一面, 记下需要剪的树枝, 找到被晒伤的部位]
      explanation: He marks 哪一面朝南 so that it is not turned. Showing the best side is what clients want.
    - text: 男的年轻时得到了什么教训？
      translation: What lesson did the man learn when young?
      answer: 长{zhǎng}了叶子不等于活了
      distractors: [春天不适合给老树搬家, "枝叶不能剪得{de}太多", 搬树前要先补充营养]
      explanation: The tree had 满树新叶 but no new roots, and died. He dislikes hard pruning, but that was not this mistake.
    - text: 那棵三百年的树最后怎么样了？
      translation: What happened to the three-hundred-year-old tree?
      answer: 仍然留在原处{chù}
      distractors: [被移到了路的另一边, "因为里面空{kōng}了被砍掉", 被人出高价买走了]
      explanation: "It was 没搬的那一次: the road 绕了一个小弯. The high price was the fee offered for moving it."
