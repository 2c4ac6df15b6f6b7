- id: boiling-at-altitude
  type: L1
  audio:
    - 在高原上煮饭，常常会遇到水开了、米却没熟的情况。这并不是因为火不够大，而是由于海拔越高，空气的压力越小，水不到一百度就烧开了。因此，当地几乎家家户户都配备了高压锅。
  translation: "On a plateau, the water often boils while the rice stays uncooked. This is not because the flame is too low: the higher the altitude, the lower the air pressure, so water boils below 100 degrees. Almost every local household therefore has a pressure cooker."
  questions:
    - answer: 高原上水烧开时温度较低
      distractors: [高原上做饭要用大火, 当地人很少使用高压锅, 海拔不影响空气的压力]
      explanation: 水不到一百度就烧开了 means that water boils at a lower temperature. 并不是因为火不够大 rules out needing a stronger flame.

- id: seed-library
  type: L1
  audio:
    - 这家图书馆除了借书，还能“借”种子。读者凭卡片就可以免费领取蔬菜或花的种子，等有了收获，再自愿归还一部分新种子。即便没种{zhòng}成功，也不用赔偿，只要写几句感想就行{xíng}。
  translation: Besides books, this library "lends" seeds. With their card, readers get vegetable or flower seeds for free and may return some new seeds after the harvest. Even if nothing grows, they owe no compensation and only need to write a few lines about the experience.
  questions:
    - answer: 种植失败的读者不必赔钱
      distractors: [领取种子要交少量费用, 读者必须归还种子, 图书馆已停止借书业务]
      explanation: 即便没种成功，也不用赔偿 supports the answer. Returning seeds is 自愿 (voluntary), so 必须归还种子 is wrong.

- id: asking-for-advice
  type: L1
  audio:
    - 不少职场新人担心，向同事请教会暴露自己的弱点，于是宁可一个人发愁。研究却发现，被请教的人通常会觉得自己受到了认可，反而对提问者的能力给予更高的评价。
  translation: Many new employees fear that consulting a colleague will expose their weaknesses, so they would rather worry alone. Research finds, however, that those who are consulted usually feel recognized and actually rate the asker's ability more highly.
  questions:
    - answer: 请教别人有助于赢得好评
      distractors: ["新人应{yīng}尽量独立解决问题", 同事大都不愿被人打扰, 经常提问会显得能力不足]
      explanation: Those consulted 给予更高的评价. Looking incompetent (显得能力不足) is only what newcomers fear.

- id: bamboo-painter
  type: L1
  audio:
    - 宋代画家文同以画竹子闻名。他在住宅周围种{zhòng}了许多竹子，无论晴天雨天都去仔细观察。时间一长{cháng}，竹子的各种形态都印在了他的心里，一提笔就能画出来。成语“胸有成竹”便由此而来。
  translation: The Song painter Wen Tong was famous for bamboo. He planted it all around his home and studied it closely, rain or shine. In time its every form was printed on his mind, and he could paint it as soon as he lifted his brush. Hence the idiom "to have the finished bamboo in one's heart."
  questions:
    - answer: 文同对竹子的样子极为熟悉
      distractors: [文同只在晴天出门观察, 文同靠出售竹子生活, 文同画画时必须看着竹子]
      explanation: 各种形态都印在了他的心里 shows how well he knew bamboo. He observed it 无论晴天雨天, not only in fine weather.

- id: damaged-qr-code
  type: L1
  audio:
    - 二维码缺了一个小角，为何往往还能扫描成功？原来，它在生成时就加入了一些备用信息，手机可以借助这些信息还原丢失的内容。不过，如果损坏的面积过{guò}大，就无法识别了。
  translation: Why can a QR code with a small piece missing often still be scanned? Some backup information is added when it is generated, and a phone can use this to restore what was lost. If the damaged area is too large, however, it cannot be read.
  questions:
    - answer: 二维码允许一定程度的损坏
      distractors: [二维码的面积越大越容易识别, 备用信息保存在手机里, 缺角的二维码要重新生成]
      explanation: A small loss can be restored but a large one cannot. The backup information is added to the code itself, not stored 在手机里.

- id: retired-bus-driver
  type: L1
  audio:
    - 老李开了三十年公交车，退休后本打算好好歇一歇，不料没几天就闲得{de}难受。如今，他成了火车站的志愿者。哪条路线最便捷，在哪儿换车，他张口就能答出来，比查手机还快。
  translation: Lao Li drove a bus for thirty years and meant to have a good rest in retirement, but within days idleness made him miserable. Now he volunteers at the train station. He can say at once which route is handiest and where to change, faster than a phone search.
  questions:
    - answer: 老李十分了解公交线路
      distractors: [老李退休后仍在开车, 老李很享受空闲的日子, 老李常教游客用手机查路线]
      explanation: 张口就能答出来 shows that he knows the routes. 闲得难受 contradicts 很享受空闲的日子.

- id: bananas-in-fridge
  type: L1
  audio:
    - 很多人习惯把水果一律放进冰箱，其实这并不科学。香蕉等{2}热带水果不适应低温环境，放进冰箱后，表皮细胞容易受到损伤，很快就会变黑。这类水果放在通风处{chù}常温保存即可。
  translation: "Many people put all fruit in the fridge, which is not sound practice. Tropical fruits such as bananas do not tolerate cold: in the fridge the cells of the peel are easily damaged and it soon turns black. Such fruit can simply be kept at room temperature somewhere airy."
  questions:
    - answer: 香蕉不宜低温储存
      distractors: [水果变黑是因为有细菌, "热带水果应{yīng}避免通风", 冰箱能保护水果的表皮]
      explanation: Bananas 不适应低温环境. They blacken because cold damages their cells; bacteria (细菌) are never mentioned.

- id: museum-night-hours
  type: L1
  audio:
    - 自本{2}月中旬起，市博物馆每周五的开放时间将延长至晚上九点，以便上班族前来参观。夜间场次不收取门票，但名额有限，观众须提前在网上预约，现场不再办理登记。
  translation: From the middle of this month, the city museum will stay open until 9 p.m. on Fridays so that working people can visit. Evening sessions are free, but places are limited. Visitors must book online in advance, as there is no registration on site.
  questions:
    - answer: 晚上参观需要事先预约
      distractors: [博物馆每晚九点关门, 夜间门票可以在现场购买, 夜间场次只接待上班族]
      explanation: 须提前在网上预约 gives the answer. The 9 p.m. closing applies only to 每周五, not every night.

- id: honeybee-dance
  type: L2
  audio:
    - 蜜蜂不会说话，却能把花的位置准确地告诉同伴，靠的是一种特殊的舞蹈。如果食物就在附近，回到家的蜜蜂会绕着小圈爬行{xíng}；如果食物比较远，它就会跳起“八字舞”，一边沿直线前进，一边快速摆动身体。这段直线的角度，表示食物相对于太阳的方向；摆动持续得越久，说明路程越远。
    - 过去，人们普遍认定这种舞蹈完全出于本能。然而，研究人员做了一个实验：他们让一群刚出生的蜜蜂单独生活，不给它们观察长辈跳舞的机会。结果，这些蜜蜂虽然到时候也会跳，传达的信息却错误百出。随着经验的积累，它们指示的方向逐渐准确了，可对距离的表达始终没能纠正过来。看来，即便是小小的蜜蜂，也离不开早期教育。
  translation: |-
    Bees cannot talk, yet they tell their companions exactly where flowers are through a special dance. If food is near, a returning bee walks in small circles. If it is far, she does a figure-eight dance, moving along a straight line while waggling rapidly. The line's angle shows the food's direction relative to the sun; the longer the waggle, the longer the journey.
    The dance was widely thought to be pure instinct. But researchers kept a group of newborn bees on their own, with no chance to watch their elders dance. These bees did dance in due course, but their messages were full of errors. With experience their directions grew accurate, yet they never corrected how they expressed distance. Even little bees, it seems, need early education.
  questions:
    - text: 蜜蜂摆动身体的时间长短表示什么？
      translation: What does the duration of a bee's waggle show?
      answer: 食物的远近
      distractors: [花朵的数量, 太阳所在的方位, 同伴的位置]
      explanation: 摆动持续得越久，说明路程越远. The sun relates to the line's angle, not to the duration.
    - text: 实验中的蜜蜂有什么特别之处{chù}？
      translation: What was special about the bees in the experiment?
      answer: 没有可模仿的对象
      distractors: ["从未吃过{guo}天然的食物", 一直见不到阳光, "身体发育得{de}较慢"]
      explanation: They had no 观察长辈跳舞的机会, so no one to copy. Nothing says that they were kept from sunlight.
    - text: 这个实验说明了什么？
      translation: What does the experiment show?
      answer: 跳准舞蹈需要后天学习
      distractors: [蜜蜂跳舞完全依靠本能, 经验能纠正所有的错误, 小蜜蜂的方向感更强]
      explanation: "Untaught bees danced inaccurately, so they 离不开早期教育. Experience did not fix everything: distance 始终没能纠正过来."

- id: shared-tool-room
  type: L2
  audio:
    - 为了在墙上挂一幅画，王芳买了一套昂贵的电动工具，可用过{guo}一次之后，就再也没碰过{guo}。她在小区里一打听，发现许多邻居都有类似的烦恼：工具买了占地方，不买又不方便。于是，她向社区借了一间空{kōng}仓库，号召大家把不常用的工具拿来共享。
    - 起初，响应的人并不多，大伙儿主要是担心东西借出去以后损坏了没人负责。王芳便给每件工具建立了档案，借出和归还时都拍照记录，还请了一位退休的工程师定期检查维修。这下，居民们放心了，不到半年，工具就增加到了三百多件。最让她意外的是，仓库渐渐成了小区里最热闹的地方。来借工具的人常常顺便请教用法，聊着聊着，原本见面都不打招呼的邻居就成了朋友。
  translation: |-
    To hang one picture, Wang Fang bought an expensive set of power tools and never touched it again. Asking around, she found that many neighbors had the same problem: tools take up space, but it is inconvenient to have none. So she borrowed an empty storeroom from the community and called on everyone to share tools that they rarely used.
    Few responded at first, mainly fearing that no one would answer for damage. Wang Fang made a record for each tool, photographed it on loan and return, and asked a retired engineer to inspect and repair the tools regularly. Reassured, residents brought over 300 within six months. What surprised her most was that the storeroom became the liveliest spot in the complex. Borrowers often asked how to use things, and neighbors who had never said hello chatted their way into friendship.
  questions:
    - text: 居民们起初为什么不太愿意参加？
      translation: Why were residents reluctant at first?
      answer: 怕工具坏了没人管
      distractors: [嫌仓库离家太远, 觉得登记的手续太麻烦, 家里没有多余的工具]
      explanation: They feared 损坏了没人负责. The record keeping came later and reassured them; nobody called it troublesome.
    - text: 那位退休工程师负责什么？
      translation: What is the retired engineer responsible for?
      answer: 维护工具
      distractors: [建立档案, 给居民讲课, 采购新的设备]
      explanation: He was asked to 定期检查维修. It was Wang Fang who made the records (建立档案).
    - text: 什么事出乎王芳的意料？
      translation: What did Wang Fang not expect?
      answer: 邻居的关系变亲密了
      distractors: [社区免费提供了仓库, 工具的价格越来越高, 外面的人也赶来借工具]
      explanation: After 最让她意外的是 we hear that neighbors 成了朋友. Borrowing the storeroom was her own idea.

- id: self-assembled-furniture
  type: L2
  audio:
    - 同样一个柜子，自己动手装的和买来现成的，你更喜欢哪个？心理学家曾请两组人给同一款盒子定价，第一组要先亲手把盒子装好，第二组只{zhǐ}需要检查成品。结果，第一组愿意出的价钱明显更高。原来，人们一旦为{wèi}某样东西付出了劳动，就容易高估它的价值。不过，这种效应有一个前提，那就是任务必须完成。如果装到一半被迫停下，那份特别的好感也就消失了。
    - 不少商家巧妙地利用了这种心理，比如让顾客自己搭配饮料、给蛋糕做造型。但在工作中，我们却要对它多加小心。自己辛苦写出的方案，怎么看都觉得完美，别人的批评自然就听不进去了。因此，做重大决策之前，最好请没参与过{guo}的人来评估一下。
  translation: |-
    Would you prefer a cabinet that you assembled or the same one ready-made? Psychologists had two groups price the same box. One assembled it first; the other only inspected the finished item. The first group offered clearly more. Once we have worked on something, we tend to overvalue it. The effect has one precondition, though: the task must be completed. If we are made to stop halfway, the fondness vanishes.
    Businesses exploit this cleverly, letting customers mix their own drinks or decorate cakes. At work, however, we should beware of it. A plan that we labored over looks perfect, so criticism goes unheard. Before a major decision, it is best to have it assessed by someone who was not involved.
  questions:
    - text: 第一组人为什么愿意出更高的价钱？
      translation: Why was the first group willing to pay more?
      answer: 自己花过{guo}力气
      distractors: [盒子的材质更好, "检查得{de}更加仔细", 本身收入较高]
      explanation: People overvalue what they 付出了劳动 for. Both groups priced 同一款盒子, so the material was no better.
    - text: 在什么情况下，这种效应会消失？
      translation: When does the effect disappear?
      answer: 事情没能做完
      distractors: [任务难度太低, 受到别人的批评, 商品突然降价]
      explanation: 装到一半被迫停下 makes the fondness vanish. Criticism does not end the effect; it simply goes unheard.
    - text: 说话人建议做重大决策前怎么做？
      translation: What does the speaker advise before a major decision?
      answer: 听取局外人的意见
      distractors: [亲手把方案再写一遍, 调查顾客的消费心理, 坚持自己最初的判断]
      explanation: 请没参与过的人来评估 means asking an outsider. Sticking to your own judgment is the very danger described.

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
      distractors: [依靠强大的风力推动, 井底安装了机械设备, 有村民轮流往上提水]
      explanation: 地势一头高一头低 lets the water run by itself. 不需要任何动力 rules out machines and wind.
    - text: 把渠道建在地下主要有什么好处？
      translation: What is the main advantage of an underground channel?
      answer: 减少水的损失
      distractors: [降低施工的难度, 少占用农田, 加快冰雪融化]
      explanation: Above ground the water would 损失了大半. Saving farmland (少占用农田) is not mentioned.
    - text: 不少坎儿井变干{gān}的原因是什么？
      translation: Why have many karez dried up?
      answer: 地下水用得太多
      distractors: [渠道被风沙堵住了, 缺少懂维修的人, 山上不再下雪]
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
      distractors: [店铺的位置不好, "面{2}的定价过{guò}高", 汤的味道太淡]
      explanation: 他以为是品种不够丰富. He worked on the broth only after his uncle's advice.
    - text: 舅舅前三天在店里做什么？
      translation: What did the uncle do for the first three days?
      answer: 观察并记录经营情况
      distractors: [在厨房里准备原料, 向客人推销新菜, 品尝各种面条]
      explanation: He 默默坐了三天 and then produced a 统计表, so he was watching and counting, not helping in the kitchen.
    - text: 不少客人为什么离开？
      translation: Why did many customers leave?
      answer: 等待的时间过{guò}长{cháng}
      distractors: [发现原料不新鲜, 对服务员的态度不满, 找不到座位]
      explanation: They 等得不耐烦. Stale ingredients were thrown away, not served.
    - text: 这个故事主要想告诉我们什么？
      translation: What is the story's main message?
      answer: 要懂得取舍
      distractors: [做生意要讲诚信, 要不断推出新产品, 不能轻易相信别人]
      explanation: 知道不做什么 is about choosing what to give up. Adding new products was what made things worse.

- id: railway-on-frozen-ground
  type: L2
  audio:
    - 修建青藏铁路时，工程师面临的一大难题是冻土。冻土是含有冰的土壤，冬天坚硬得像石头，体积还会增大；温度一升高，里面的冰融化，地面又会往下陷。这样反复变化，铺在上面的轨道就容易变形，严重威胁列车的安全。
    - 以往的思路是给冻土盖上保温材料，被动地挡住外面的热量，但这只能推迟融化。中国的工程师转换了思路，决定主动给冻土降温。他们在铁路两侧插上一排排金属棒，棒里装有特殊的液体。当|地下比外面暖和时，液体吸收热量变成气体，升到顶部，被冷风一吹，又变回液体流下来。如此循环，不用一|度电，就能把地下的热量送出去。
    - 而在冻土最不稳定的地{dì}段，工程师干脆用桥梁代替普通的路面。这样做还有一个好处：野生动物可以从桥下自由穿过，它们世世代代走的路线不会被铁路切断。
  translation: |-
    A major problem in building the Qinghai–Tibet Railway was permafrost, soil that contains ice. In winter it is rock-hard and expands; when it warms, the ice melts and the ground sinks. These repeated changes can warp the track and seriously endanger trains.
    The old approach was to cover the ground with insulation and passively block heat, but that only delays thawing. Chinese engineers instead chose to cool it actively. They planted rows of metal rods beside the line, filled with a special liquid. When the ground is warmer than the air, the liquid absorbs heat, rises as gas, is cooled by the wind and runs back down. The cycle removes underground heat without any electricity.
    On the least stable stretches, they simply used bridges in place of ordinary roadbed. This has another benefit: wild animals pass freely beneath, and their age-old routes are not cut off.
  questions:
    - text: 冻土会给铁路带来什么问题？
      translation: What problem does permafrost cause for a railway?
      answer: 使轨道改变形状
      distractors: [使列车耗电增加, "使车内的温度过{guò}低", 使路面长期积水]
      explanation: 轨道就容易变形 is the danger. Melting makes the ground sink; standing water is not mentioned.
    - text: 使用保温材料的办法有什么不足？
      translation: What is the drawback of insulation?
      answer: 不能从根本上解决问题
      distractors: [会严重污染周边的土壤, 材料很难运上高原, 每年都需要更换]
      explanation: It 只能推迟融化, delaying the problem without solving it. Pollution and replacement are not discussed.
    - text: 关于那些金属棒，可以知道什么？
      translation: What do we learn about the metal rods?
      answer: 运行时无需电力
      distractors: [内部装满了冰块, 主要用来支撑桥梁, 能给地面加热]
      explanation: They work 不用一度电. They carry heat away from the ground, the opposite of 给地面加热.
    - text: 修建桥梁还有什么好处？
      translation: What other benefit do the bridges have?
      answer: 为{wèi}动物留出了通道
      distractors: [缩短了列车行驶的路程, 方便乘客观赏风光, 节省了大量资金]
      explanation: 野生动物可以从桥下自由穿过. The 路线 mentioned is the animals' route, not a shorter one for trains.

- id: interview-book-restorer
  type: L3
  audio:
    - 女：李老师，您从事古书修复已经三十多年了，当初是怎么进入这一行{háng}的？
    - 男：说来也是偶然。我原本在图书馆管仓库，有一年屋顶漏雨，一批书被淋湿了，修复组人手不够，就临时把我叫去帮忙。看到一团烂纸在师父手里重新变成一页书，我觉得太神奇了，从此就再没离开过{guo}。
    - 女：在外人看来，这项工作最难的应该是手上的技巧吧？
    - 男：技巧练上几年总能掌握，真正难的是找纸。不同朝代、不同产地的纸，厚薄和颜色都有差异。补上去的纸要是跟原来的不配，时间一长{cháng}，反而会把书拉坏。有时候为了补一个小洞，我得{děi}找上好几个月。
    - 女：修好以后，是不是就跟新的一模一样了？
    - 男：恰恰相反，我们并不追求让它变新。缺了的字，哪怕我明明知道是什么，也绝不能添上去。而且，我们用的材料都必须能够取下来。今天认为最好的方法，一百年后未必还是最好的，得{děi}给后人留下重新修复的余地。
    - 女：现在很多古书都已经数字化了，还有必要花这么大的工夫修原书吗？
    - 男：数字化是好事，读者查询方便了，原书被翻动的次数也少了。但是照片只能记录文字和图像，纸是用什么原料做的，书是怎么装订的，这些信息只有原书才能提供。所以两者谁也取代不了谁。
    - 女：听说近几年来学习的年轻人多了，您选徒弟最看重什么？
    - 男：学历高不高、手巧不巧，都在其次，首先得{děi}坐得住。我们一天往往只能修两三页，同一个动作要重复成千上万遍。忍受不了这份枯燥，再聪明也干{gàn}不长{cháng}。
  translation: |-
    Woman: Mr. Li, you have restored old books for over thirty years. How did you get started?
    Man: By chance. I ran a library storeroom. One year the roof leaked and some books got wet, and the short-handed restoration team called me in to help. Seeing a wad of ruined paper become a page again in my teacher's hands was magical, and I never left.
    Woman: To outsiders, the hardest part must be the manual skill?
    Man: A few years' practice gives you that. The hard part is finding paper. Its thickness and color vary by dynasty and origin. A patch that does not match will eventually pull the book apart. I sometimes search for months to mend one small hole.
    Woman: Is a restored book just like new?
    Man: Quite the opposite; that is not our aim. Even if I know a missing character, I must never add it. And all our materials must be removable. Today's best method may not be the best in a century, so we must leave room for later restorers.
    Woman: Many old books are digitized now. Is restoring originals still worth the effort?
    Man: Digitizing is good: searching is easier, and originals are handled less. But photos record only words and images. Only the original shows what the paper is made of and how it was bound. Neither can replace the other.
    Woman: More young people are coming to learn. What matters most in an apprentice?
    Man: Qualifications and deft hands are secondary. First, they must be able to sit still. We often mend only two or three pages a day and repeat one movement thousands of times. If you cannot bear the tedium, you will not last, however clever you are.
  questions:
    - text: 男的是怎么开始修复古书的？
      translation: How did the man start restoring books?
      answer: 被临时安排去帮忙
      distractors: [从小受到家人的影响, 大学学的是这个专业, 不小心弄坏了一批书]
      explanation: 临时把我叫去帮忙 explains it. The books were damaged by a leaking roof, not by him.
    - text: 男的认为修复工作最难的是什么？
      translation: What does he find hardest?
      answer: 找到合适的材料
      distractors: [练好手上的技巧, 判断古书所属的朝代, 认出缺少的文字]
      explanation: He says 真正难的是找纸. Manual skill is the interviewer's guess, which he rejects.
    - text: 男的怎样看待古书的数字化？
      translation: How does he view digitization?
      answer: 与修复原书各有作用
      distractors: [迟早会取代传统的修复, 容易对原书造成损伤, 对读者帮助不大]
      explanation: 两者谁也取代不了谁. Digitizing means that originals are handled less, so it does not harm them.
    - text: 男的选徒弟时最看重哪一点？
      translation: What does he value most in an apprentice?
      answer: 有耐心
      distractors: [学历高, 双手灵活, 头脑聪明]
      explanation: 坐得住 and bearing 枯燥 describe patience. Deft hands and qualifications are 其次.

- id: interview-wildlife-photographer
  type: L3
  audio:
    - 男：陈静女士，您拍摄的高原野生动物纪录片最近很受关注。听说其中一个狼的镜头，您等了四十天？
    - 女：是的。狼的鼻子特别灵，稍微闻到一点儿陌生的气味就会躲开。我们只好每天待{dāi}在同一个位置，什么也不做，让它们慢慢认定我们没有威胁。到了第四十天，母狼终于带着孩子从洞里出来了。
    - 男：为什么不放些食物把它们引出来呢？那样不是快得{de}多吗？
    - 女：这是我们团队严禁的。动物一旦习惯了从人那里得到吃的，就可能主动接近公路和村庄，那对它们来说往往意味着死亡。画面再精彩，也不值得让它们付出这样的代价。
    - 男：高原上条件那么恶劣，您觉得最难忍受的是什么？
    - 女：很多人猜是严寒或者缺少氧气，其实身体过{guò}一阵就适应了。最难受的是只能看着，不能插手。有一次，一只{zhī}我们跟踪了很久的小羊被狼捉住了，我一边拍一边流眼泪。可是狼也有孩子要养，我没有权力替大自然做决定。
    - 男：片子的结尾感谢了很多当地的居民，他们参与了哪些工作？
    - 女：他们可不只是带路的。哪个山坡有动物出入，雪地上的脚印是什么时候留下的，他们一看就知道。后来我们干脆留下几台摄像机，教他们自己拍。片中将近三分之一的画面都是他们的作品。
    - 男：接下来有什么计划？还会去更遥远的地方吗？
    - 女：这回不走远了，我想拍拍城市里的动物。不少孩子说得出非洲狮子的习性，却不认识自己窗外的鸟。我希望他们知道，自然并不只在远方，保护也可以从身边做起。
  translation: |-
    Man: Ms. Chen Jing, your documentary on plateau wildlife has drawn much attention. I hear that you waited forty days for one shot of wolves?
    Woman: Yes. Wolves have keen noses and avoid any strange scent. We had to stay in the same spot daily, doing nothing, until they decided that we were no threat. On day forty the mother finally brought her cubs out of the den.
    Man: Why not lure them out with food? Wouldn't that be much faster?
    Woman: Our team strictly forbids it. Animals used to getting food from people may approach roads and villages, which often means death. No footage is worth that cost to them.
    Man: In such harsh conditions, what is hardest to bear?
    Woman: People guess the cold or thin air, but the body adapts. The worst is watching without stepping in. Once a wolf caught a lamb that we had long followed, and I cried as I filmed. But wolves have young to feed too, and I have no right to decide for nature.
    Man: The credits thank many local people. What did they do?
    Woman: Far more than guiding. They can tell at a glance which slope animals use and when tracks were made in the snow. In the end we left cameras and taught them to film. Nearly a third of the footage is theirs.
    Man: What next? Somewhere even more remote?
    Woman: Not this time. I want to film urban animals. Many children know the habits of African lions but not the birds outside their window. I want them to know that nature is not only far away, and that conservation can start at home.
  questions:
    - text: 女的为什么反对用食物吸引动物？
      translation: Why does she oppose baiting animals?
      answer: 可能给动物带来危险
      distractors: [拍出的画面不够自然, 会大幅增加拍摄成本, 容易使队员受到攻击]
      explanation: Fed animals approach roads and villages, which 意味着死亡. Her concern is their safety, not the look of the footage.
    - text: 拍摄中，女的觉得最难受的是什么？
      translation: What does she find hardest while filming?
      answer: 不能出手救助动物
      distractors: [高原上的氧气不足, "长{cháng}时间见不到家人", 冬天的气温太低]
      explanation: 最难受的是只能看着，不能插手. Cold and thin air are other people's guesses.
    - text: 关于当地居民，可以知道什么？
      translation: What do we learn about the local people?
      answer: 拍摄了部分镜头
      distractors: [只负责给团队带路, 起初反对拍纪录片, 自己购买了摄像机]
      explanation: 将近三分之一的画面都是他们的作品. She says that they were 不只是带路的, and the team supplied the cameras.
    - text: 女的下一部作品打算拍什么？
      translation: What does she plan to film next?
      answer: 生活在都市中的动物
      distractors: [非洲草原的狮子, 高原儿童的生活, 远方的自然风光]
      explanation: She says 想拍拍城市里的动物. Lions are only an example of what children already know.

- id: interview-village-guesthouse
  type: L3
  audio:
    - 女：刘洋先生，您八年前放弃了上海的工作，回到山里开民宿，当时是出于什么考虑？
    - 男：那年春节回家，我得知村里准备拆除一批没人住的老房子，其中就有我小时候念书的学校。我实在舍不得，一冲动就把它租了下来。至于租下来干{gàn}什么，说实话，是后来才想的。
    - 女：刚开始经营得{de}顺利吗？
    - 男：头一年亏损得很厉害。我照着城里高端酒店的样子装修，连早餐都是咖啡加面包。后来有位客人对我说：“我开了五个小时的车，可|不是为了换个地方过{guò}城里的日子。”这句话一下子点醒了我。我重新摆上旧家具，请村里的阿姨来做家常菜，还带客人上山采茶，生意这才有了起色。
    - 女：游客多了，会不会干扰村民的生活？
    - 男：确实有过{guo}纠纷。客人的车堵了路，半夜唱歌吵得{de}老人睡不着。我一开始只顾着道歉，后来才想明白，根本问题在于钱是我一个人赚的，麻烦却由大家承担。于是我们成立了合作社，村民可以用房子或者土地加入，年底一起分配收益，规矩也由大伙儿共同商量。现在，他们比我还关心客人满不满意。
    - 女：如今房间常常订不上，您有没有想过{guo}扩大规模？
    - 男：有投资人找过{guo}我，想再建两百间客房，我没答应。村里的水源和污水处理能力都是有限度的，人一多，环境就坏了。我更愿意把精力放在农产品上，让客人回去以后，还能常年买到我们的茶叶。
    - 女：对于想回乡创业的年轻人，您有什么建议？
    - 男：别光凭想象就做决定。先回去踏踏实实地住上一年，把四个季节都经历一遍，再问问自己是不是真的喜欢。
  translation: |-
    Woman: Mr. Liu Yang, eight years ago you left your Shanghai job to open a guesthouse back in the mountains. Why?
    Man: Home for Spring Festival, I learned that the village was to demolish some empty old buildings, including my childhood school. I could not bear it and rented it on impulse. Honestly, I only thought later about what to do with it.
    Woman: Did it go well at first?
    Man: I lost a lot the first year. I copied upscale city hotels, down to coffee and bread for breakfast. Then a guest said, "I didn't drive five hours to live city life somewhere else." That woke me up. I put the old furniture back, had village women cook home dishes and took guests tea picking. Only then did business improve.
    Woman: Do the visitors disturb the villagers?
    Man: There were disputes. Cars blocked the road, and late singing kept old people awake. At first I just apologized. Then I saw the root problem: I made the money while everyone bore the trouble. So we formed a cooperative. Villagers join with houses or land, share the year's profits and agree on the rules together. Now they care more than I do whether guests are happy.
    Woman: You are often fully booked. Have you considered expanding?
    Man: An investor wanted to build 200 more rooms, and I refused. Our water supply and sewage capacity are limited, and crowds would ruin the environment. I would rather focus on farm products, so that guests can buy our tea all year from home.
    Woman: Any advice for young people who want to go home and start a business?
    Man: Don't decide on imagination alone. Live there properly for a year, through all four seasons, then ask whether you really like it.
  questions:
    - text: 男的当初为什么租下那所学校？
      translation: Why did he rent the school?
      answer: 不愿看到它被拆掉
      distractors: [早就计划好了开民宿, "想为{wèi}村里的孩子上课", 觉得租金十分便宜]
      explanation: He 舍不得 to see it demolished. The guesthouse idea 是后来才想的, so it was not planned.
    - text: 民宿第一年为什么亏损？
      translation: Why did the guesthouse lose money in its first year?
      answer: 缺少乡村特色
      distractors: [交通不够便利, 房间里的家具太旧, 服务人员不足]
      explanation: He copied city hotels, which guests had not come for. Old furniture was part of the solution, not the problem.
    - text: 男的是怎样解决与村民的纠纷的？
      translation: How did he resolve the disputes with villagers?
      answer: 让村民共同分享利益
      distractors: ["一家一家地{de}|上门道歉", "出钱为{wèi}村里修了新路", 禁止客人开车进村]
      explanation: The cooperative lets everyone 一起分配收益. Apologizing was his first response and did not reach the root problem.
    - text: 男的为什么拒绝扩大规模？
      translation: Why did he refuse to expand?
      answer: 担心环境承受不了
      distractors: [找不到可靠的投资人, 打算以后只卖茶叶, 遭到了村民的反对]
      explanation: Water and sewage capacity 都是有限度的. He wants to develop tea sales too, but never says that he will sell only tea.
