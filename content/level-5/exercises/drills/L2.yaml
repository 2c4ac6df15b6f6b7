- id: thinning-peaches
  type: L2
  audio:
    - 春天，我去舅舅的果园帮忙，他让我把树上刚长{zhǎng}出来的小桃子摘掉一大半。我以为那些都是有病的，可仔细一看，个个都好好的，实在下不了手。舅舅说：“一棵树的营养是有限的。全都留着，数量是多了，可每个都又小又不甜，卖不出价钱。而且今年把树累坏了，明年它就不怎么开花了。”我还是不太相信，就偷偷留了一棵没摘。到了夏天，那棵树上的桃子果然最多，却也是全园唯一没人愿意买的。
  translation: In spring I went to help in my uncle's orchard, and he told me to pick off more than half of the little peaches that had just formed. I assumed that they were diseased, but on a close look every one was fine, and I couldn't bring myself to do it. He said, "A tree has only so much nourishment. Keep them all and you get more, but each is small and not sweet, and won't fetch a price. And if you wear the tree out this year, it will hardly flower next year." Still doubtful, I secretly left one tree untouched. In summer that tree did have the most peaches, but they were the only ones in the orchard that nobody would buy.
  questions:
    - text: 舅舅为什么要摘掉那些小桃子？
      translation: Why did the uncle want the little peaches removed?
      answer: 让剩下的长{zhǎng}得{de}更好
      distractors: [防止病传给别的果树, 趁价格高早点儿卖掉, 让树今年再开一次花]
      explanation: 营养是有限的, so fewer fruits grow larger and sweeter. Disease (防止病传给别的果树) was only the speaker's assumption.
    - text: 说话人留下的那棵树后来怎么样了？
      translation: What became of the tree that the speaker left alone?
      answer: 果实多但品质差
      distractors: [桃子少但特别甜, "夏天就累得{de}死了", "被舅舅偷偷摘过{guo}了"]
      explanation: It had the most peaches, but 没人愿意买. 桃子少但特别甜 describes the thinned trees.

- id: flight-delay-announcement
  type: L2
  audio:
    - 前往成都的旅客请注意，您乘坐的航班由于成都当地出现暴雨，不能按时起飞，预计起飞时间推迟到下午三点二十分。同时，登机口由十二号改为{wéi}二十六号，步行大约需要十分钟。我们为{wèi}您准备了免费的午餐，请凭登机牌到二十六号登机口旁边的服务台领取。需要在成都转机的旅客，请尽快与工作人员联系，我们将为{wèi}您重新安排后面的行程。感谢您的理解与配合。
  translation: Attention, passengers for Chengdu. Because of heavy rain in Chengdu, your flight cannot leave on time and is now expected to depart at 3:20 p.m. The gate has also changed from 12 to 26, about a ten-minute walk. A free lunch is available; please show your boarding pass at the desk beside gate 26. Passengers connecting in Chengdu should contact staff as soon as possible so that we can rearrange your onward journey. Thank you for your understanding.
  questions:
    - text: 航班为什么推迟了？
      translation: Why is the flight delayed?
      answer: 目的地天气不好
      distractors: [登机口临时出了问题, 本地正在下暴雨, 要等转机的旅客]
      explanation: The rain is in 成都当地, the destination, not at this airport.
    - text: 哪些旅客需要尽快联系工作人员？
      translation: Who should contact staff soon?
      answer: 还要换乘其他航班的
      distractors: [想领取免费午餐的, 找不到登机口的, 丢了登机牌的]
      explanation: The notice names 需要在成都转机的旅客. Lunch needs only a boarding pass.

- id: keyboard-bumps
  type: L2
  audio:
    - 仔细摸一摸电脑键盘，你会发现中间一行{háng}有两个键和别的不一样，上面各有一条小小的突起。这可|不是生产时出了毛病，而是专门设计的。打字的时候，只要把两只{zhī}手的食指放在这两个键上，其他手指就能自然地找到各自的位置，眼睛便不用离开屏幕了。类似的设计在生活中还有很多，比如有些电梯的按键和人民币上也有能摸出来的标志。好的设计往往就是这样，你几乎注意不到它，它却一直在帮你。
  translation: "Feel a computer keyboard carefully and you will find that two keys in the middle row each have a tiny ridge. This is no defect but a deliberate design. Rest your index fingers on them when typing and the other fingers find their places naturally, so your eyes need not leave the screen. There are many similar designs: some elevator buttons and Chinese banknotes also have marks you can feel. Good design is often like that. You hardly notice it, yet it helps you all the time."
  questions:
    - text: 那两个键上的突起有什么用？
      translation: What are the ridges on the two keys for?
      answer: 帮助手指确定位置
      distractors: [让键盘更不容易坏, 提醒人少看屏幕, 表示这两个键最常用]
      explanation: They let the fingers 找到各自的位置. They let the eyes stay on the screen, the opposite of 提醒人少看屏幕.
    - text: 说话人认为好的设计是什么样的？
      translation: What does the speaker think good design is like?
      answer: 不明显却很实用
      distractors: [外观特别吸引人, 需要专门学习才会用, 是从生产失误中来的]
      explanation: 几乎注意不到它，它却一直在帮你 is the opposite of eye-catching.

- id: borrowed-umbrellas
  type: L2
  audio:
    - 我家楼下的便利店门口放着二十把伞，下雨时谁都可以借，不用登记，也不收押金。我问老板，难道不怕别人不还{huán}吗？他说，头一个月的确少了六把，家人都劝他别做这种傻事。可是半年以后再一数{shǔ}，伞居然变成了三十多把，原来不少人把自己家里多余的也拿来了。而且，来还{huán}伞的人多半会顺便买点儿东西，时间长{cháng}了，都成了店里的老顾客。老板笑着说：“你先相信别人，别人才会相信你。”
  translation: The convenience store downstairs keeps twenty umbrellas by the door for anyone to borrow, with no sign-out or deposit. I asked the owner if he wasn't afraid of losing them. He said six did vanish in the first month, and his family told him to stop being foolish. But when he counted six months later there were over thirty, because people had brought spares from home. And those returning one usually buy something, and in time become regulars. "Trust people first," he smiled, "and they will trust you."
  questions:
    - text: 半年后，伞为什么变多了？
      translation: Why were there more umbrellas after six months?
      answer: 有人主动捐了伞
      distractors: [老板补上了丢的伞, 顾客把伞忘在了店里, 家人又送来了一批]
      explanation: People 把自己家里多余的也拿来了 on purpose; they did not forget them there.
    - text: 借伞给便利店带来了什么好处？
      translation: How did lending umbrellas benefit the store?
      answer: 有了更多稳定的客人
      distractors: [收到了不少押金, 伞的销量提高了, 家人更愿意来帮忙了]
      explanation: Borrowers 都成了店里的老顾客. The store 不收押金.

- id: film-sound-maker
  type: L2
  audio:
    - 电影里的脚步声、关门声，很多都不是拍摄时录下来的，而是后来在录音室里做出来的。因为在现场，首先要保证演员说的话清楚，别的声音往往顾不上。陈静做这份工作已经十五年了。她的工作室像个旧货市场，光是鞋就有两百多双。用手捏一袋玉米粉，就是人走在雪地{dì}里；抖动一副手套，就是鸟飞了起来。她说，最难的其实是最普通的走路，同一|个|人，高兴时和难过时的脚步完全不同，她得{děi}先看懂人物的心情。在她看来，观众要是根本没发觉这些声音是做出来的，她就成功了。
  translation: "Many of the footsteps and closing doors in a film are not recorded during shooting but made later in a studio. On set, the first priority is to get the actors' words clearly, and other sounds are often neglected. Chen Jing has done this job for fifteen years. Her studio looks like a flea market, with over two hundred pairs of shoes alone. Squeezing a bag of cornstarch gives someone walking in snow; shaking a pair of gloves gives a bird taking off. The hardest thing, she says, is ordinary walking: the same person steps quite differently when happy and when sad, so she must first understand the character's mood. In her view, she has succeeded if the audience never notices that the sounds were made."
  questions:
    - text: 很多声音为什么要后来再做？
      translation: Why are many sounds made afterward?
      answer: 现场以录人物的话为{wéi}主
      distractors: [演员不会表演那些动作, 在录音室里做成本更低, 现场找不到合适的鞋]
      explanation: On set, 首先要保证演员说的话清楚. Cost (在录音室里做成本更低) is not mentioned.
    - text: 陈静认为走路的声音难在哪儿？
      translation: What does Chen Jing find hard about footsteps?
      answer: 要表现出不同的情绪
      distractors: [需要准备的鞋太多, 在雪上很难录清楚, 容易盖住演员的话]
      explanation: 高兴时和难过时的脚步完全不同. The shoes (需要准备的鞋太多) only describe her studio.
    - text: 陈静觉得怎样才算成功？
      translation: What counts as success for Chen Jing?
      answer: 观众把声音当成真的
      distractors: [观众记住了那些声音, 观众猜出她用的材料, 声音比画面更吸引人]
      explanation: She wants them to 没发觉这些声音是做出来的. Being noticed (观众记住了那些声音) is not her aim.

- id: camel-hump
  type: L2
  audio:
    - 骆驼被称为“沙漠之船”，它能连续很多天不喝水。不少人以为，它背{bèi}上高高的部分装的是水，其实那里面主要是脂肪，找不到食物时，可以为{wèi}身体提供能量。骆驼不怕渴，靠的是特别会节约。它很少出汗，就连呼吸时带出的水分，也能被鼻子留住一大部分。一旦遇到水，它十几分钟就能喝下一百公斤左右。此外，它的脚又宽又软，踩在沙子上不容易陷下去。正因为有这些本领，在没有汽车的年代，骆驼一直是商人穿过沙漠时最可靠的伙伴。
  translation: The camel, the "ship of the desert," can go many days without drinking. Many think its hump holds water, but it is mostly fat, which supplies energy when there is no food. A camel withstands thirst by being very thrifty. It sweats little, and its nose even retains much of the moisture in its breath. When it finds water it can drink about a hundred kilograms in a quarter of an hour or so. Its wide, soft feet also keep it from sinking in sand. With these abilities, before there were cars, it was the merchant's most reliable companion in the desert.
  questions:
    - text: 骆驼背{bèi}上高高的部分有什么作用？
      translation: What is the camel's hump for?
      answer: 存放能量
      distractors: [保存水分, 帮助身体出汗, 保持平衡]
      explanation: It 可以为身体提供能量. Holding water is the common mistake that the speaker corrects.
    - text: 骆驼为什么能很多天不喝水？
      translation: Why can a camel go days without drinking?
      answer: 身体失去的水分很少
      distractors: [能从脂肪里得到足够的水, 吃的植物含水多, 鼻子能吸收沙子里的水分]
      explanation: 很少出汗 and its nose keeps moisture in. The fat supplies energy, so 能从脂肪里得到足够的水 is unsupported.
    - text: 骆驼的脚有什么特点？
      translation: What is special about its feet?
      answer: 适合在沙地上行走
      distractors: [又小又硬，不怕热, "踩下去会陷得{de}很深", 能减少身体出汗]
      explanation: They are 又宽又软 and do not sink, the opposite of 又小又硬.

- id: lantern-riddles
  type: L2
  audio:
    - 每年农历正月{zhēngyuè}十五是元宵节。这天晚上，人们除了吃汤圆，还要出门看灯。在古代，许多城市平时夜里是不允许随意上街的，只有元宵节前后几天例外，所以大家格外期待。尤其是很少有机会出门的年轻女子，也可以打扮得{de}漂漂亮亮地去游玩，不少爱情故事就是从这一晚开始的。后来，有人把问题写在纸条上，贴在灯上让|路人猜，猜对了还有小礼物，这就是“猜灯谜”。因为既能动脑又很热闹，这个风俗一直流传到了今天。
  translation: The fifteenth day of the lunar new year is the Lantern Festival. That evening people eat sweet rice balls and go out to see lanterns. In ancient times many cities forbade going out at night except for a few days around the festival, so everyone looked forward to it. Young women, who rarely got out, could dress up and enjoy themselves, and many love stories began that night. Later, people wrote questions on slips and stuck them on lanterns for passersby to guess, with small prizes. These lantern riddles, both clever and lively, remain a custom today.
  questions:
    - text: 古人为什么格外期待元宵节？
      translation: Why did people especially look forward to the festival?
      answer: 难得可以夜间外出
      distractors: [平时吃不到汤圆, 人人都能得到礼物, 白天可以随意上街]
      explanation: Normally 夜里是不允许随意上街的. The only gifts mentioned are riddle prizes.
    - text: 关于古代的年轻女子，可以知道什么？
      translation: What do we learn about young women then?
      answer: 平时大多待{dāi}在家里
      distractors: [负责把问题写在灯上, 只能白天出门看灯, 常在这一天举行婚礼]
      explanation: They 很少有机会出门. Love stories began that night, but weddings are not mentioned.
    - text: “猜灯谜”为什么能流传到今天？
      translation: Why have lantern riddles survived?
      answer: 有趣又能让人思考
      distractors: [得到的礼物很贵重, 和爱情故事有关, 得到了政府的推广]
      explanation: The reason is 既能动脑又很热闹. The prizes are only 小礼物.

- id: drone-farming
  type: L2
  audio:
    - 小李大学毕业后回到农村，当起了无人机飞行员。不过他不拍风景，而是给农田打药。过去，农民背{bēi}着几十斤重的药桶在地{dì}里走，一天也干{gàn}不了多少，还容易把药吸进身体。现在，同样大的一块地{dì}，无人机二十分钟就能完成。起初，村里的老人都不相信，觉得飞得{de}那么快，药肯定打不到叶子上。小李也不争，只是免费给一家打了一半的地{dì}，让大家自己比较。半个月后，找他的人就排起了队。如今他一个人忙不过来，正在教村里的几个年轻人操作。
  translation: After college Xiao Li returned to the countryside as a drone pilot, not to film scenery but to spray crops. Farmers used to walk the fields with heavy tanks on their backs, covering little in a day and breathing in the chemicals. A drone does the same area in twenty minutes. At first the old villagers doubted that something so fast could get spray on the leaves. Xiao Li did not argue. He sprayed half of one family's land for free and let people compare. Two weeks later they were lining up. Now he has more work than he can handle and is teaching several young villagers.
  questions:
    - text: 小李用无人机做什么？
      translation: What does Xiao Li use the drone for?
      answer: 从事农业服务
      distractors: [拍摄乡村风景, 给村民配送药品, 检查叶子的生长情况]
      explanation: 给农田打药 is farm work. The 药 is crop spray, not medicine for villagers.
    - text: 小李是怎么让老人们相信的？
      translation: How did he convince the old villagers?
      answer: 用实际效果来证明
      distractors: ["让无人机飞得{de}慢一些", 反复跟他们讲道理, 给每家都免费服务]
      explanation: He let them 自己比较. The free spraying was for half of one family's land only.
    - text: 小李现在在做什么？
      translation: What is he doing now?
      answer: 培养新的人手{rénshǒu}
      distractors: [教老人们自己打药, 免费给全村服务, 到处寻找客户]
      explanation: He is 教村里的几个年轻人操作. Customers already queue, so he need not look for them.

- id: orchestra-drum
  type: L2
  audio:
    - 上中学时，我参加了学校的乐队，却只{zhǐ}分到一个最不起眼的任务：敲鼓。整个节目十二分钟，我只{zhǐ}需要在最后敲三下。我觉得自己可有可无，有一次练习就没去。第二天，老师没有批评我，只是让我听前一天的录音。音乐一点儿一点儿走向最高处{chù}，可就在最激动人心的地方，突然空{kōng}了一块，好像一个人话说到一半就停住了。老师说：“全队四十个人努力了十二分钟，都是在等你这三下。”从那以后，不管分到多小的工作，我都再也没有随便对待过{guo}。
  translation: In high school I joined the orchestra but was given the humblest job, the drum. In a twelve-minute piece I had just three beats at the end. Feeling dispensable, I skipped a rehearsal. Next day the teacher did not scold me but played me the recording. The music climbed toward its peak, and at the most thrilling moment there was a sudden hole, like someone stopping mid-sentence. "Forty people worked for twelve minutes," the teacher said, "all waiting for your three beats." I have never since been careless with any task, however small.
  questions:
    - text: 说话人那次为什么没去练习？
      translation: Why did the speaker skip the rehearsal?
      answer: 认为自己不重要
      distractors: [以为那天只是录音, 被老师批评了, 总是敲不|准那三下]
      explanation: 觉得自己可有可无. The teacher 没有批评, and that was afterward anyway.
    - text: 那段录音听起来怎么样？
      translation: How did the recording sound?
      answer: 不完整
      distractors: [鼓声太突然, 一开始就很乱, 比平时更动人]
      explanation: 突然空了一块 means that something was missing at the climax.
    - text: 这段话主要想告诉我们什么？
      translation: What is the main message?
      answer: 再小的角色也有价值
      distractors: [学音乐要从小开始, 努力就能分到重要任务, 只有多练才不会出错]
      explanation: Three beats mattered to the whole orchestra. The speaker learned to value a small part, not to earn a bigger one (努力就能分到重要任务).

- id: choice-overload
  type: L2
  audio:
    - 商品的种类越多，就卖得越好吗？研究人员曾在一家超市做过{guo}实验。他们摆了一张桌子请顾客免费品尝果酱，有时摆二十四种，有时只摆六种。结果，种类多的时候，停下来尝的人的确更多，可最后真正购买的只有百分之三；种类少的时候，却有将近三成的人买了。研究人员认为，选择太多，比较起来就很累，人们还会担心自己选错，最后干脆不买了。所以，一些餐厅在菜单的第一页只放几道推荐菜，为{wèi}的就是让客人更容易做决定。
  translation: Does more variety mean more sales? Researchers once set up a free jam-tasting table in a supermarket, sometimes with twenty-four kinds and sometimes with only six. With more kinds, more people did stop to taste, but only three percent bought; with fewer, nearly thirty percent did. The researchers think too much choice makes comparing tiring and people fear choosing wrongly, so they end up buying nothing. That is why some restaurants put just a few recommended dishes on the first page of the menu, to make deciding easier.
  questions:
    - text: 摆二十四种果酱时，出现了什么情况？
      translation: What happened with twenty-four kinds of jam?
      answer: 尝的人多，买的人少
      distractors: [尝的人少，买的人多, 尝的和买的人都少, 将近三成的人买了]
      explanation: 停下来尝的人的确更多, but only three percent bought.
    - text: 选择太多时，人们为什么不买了？
      translation: Why do people not buy when there is too much choice?
      answer: 很难做出决定
      distractors: [怀疑质量不好, 想尝的口味没有摆出来, 觉得价格太高]
      explanation: Comparing is tiring and they 担心自己选错. Price and quality are not mentioned.
    - text: 一些餐厅是怎么做的？
      translation: What do some restaurants do?
      answer: 重点介绍少数几道菜
      distractors: [请客人免费尝新菜, 把所有的菜放在第一页, 把菜单减到只剩六道菜]
      explanation: They 只放几道推荐菜 on page one. Free tasting was in the supermarket.

- id: bird-safe-glass
  type: L2
  audio:
    - 每年春秋两季，大量的鸟会经过城市飞往远方，其中不少会撞在大楼的玻璃上。这并不是因为它们眼睛不好，而是玻璃上|映着天空和树木，它们以为那里可以飞过去。一所大学的学生发现，校园里一座楼下经常有受伤的鸟，便连续记录了两年，然后拿着数据去找学校。学校采用了他们的方案，在玻璃外面每隔五厘米贴一个白色的小圆点。这些圆点几乎不影响室内的光线，却能让鸟看出前面有东西。第二年，撞上这座楼的鸟减少了九|成。
  translation: Each spring and fall, great numbers of birds pass through cities, and many hit the glass of buildings. Their eyesight is not poor; the glass reflects sky and trees, so they think they can fly through. Students at one university noticed injured birds under a campus building, kept records for two years and took the data to the administration. It adopted their plan of sticking a small white dot on the glass every five centimeters. The dots barely affect indoor light but show birds that something is there. The next year, strikes on the building fell by ninety percent.
  questions:
    - text: 鸟为什么会撞上玻璃？
      translation: Why do birds hit the glass?
      answer: 把玻璃上的景色当成了真的
      distractors: [眼睛看不清远处的东西, 被室内的光线吸引了, 把白色圆点当成了食物]
      explanation: 玻璃上|映着天空和树木. The speaker says 并不是因为它们眼睛不好.
    - text: 学生们在找学校以前做了什么？
      translation: What did the students do before approaching the university?
      answer: 长期收集数据
      distractors: [在玻璃上贴圆点, 给受伤的鸟治病, 测量室内的光线]
      explanation: They 连续记录了两年. The dots came after the university agreed.
    - text: 关于那些圆点，下列哪项正确？
      translation: Which is true of the dots?
      answer: 效果相当明显
      distractors: [使室内暗了很多, 贴在玻璃的里面, 两年后才起作用]
      explanation: Strikes 减少了九|成. The dots 几乎不影响室内的光线.

- id: ancient-post-stations
  type: L2
  audio:
    - 古代没有电话，紧急的消息是怎么传到远方的呢？政府在主要的道路上，每隔十几公里就建一个站，里面准备着马、食物和休息的房间。送信的人骑马跑到一站，立刻换一匹马继续赶路，有时连人也一起换。靠这种办法，重要的文件一天能走两百多公里。不过，这些站只为{wèi}政府服务，普通老百姓是不能用的。他们想给家人写信，只能请刚好同路的商人或者朋友带去，一封信走上半年是常有的事，能不能送到也很难说。难怪古代的诗人会说，一封家信值一万两黄金。
  translation: With no telephones, how did urgent news travel in ancient times? The government built a station every ten-odd kilometers along main roads, with horses, food and rooms. A courier reaching one changed horses at once and rode on, and sometimes the rider changed too. Important documents could thus cover over two hundred kilometers a day. But the stations served only the government. Ordinary people had to ask a merchant or friend going the same way to carry a letter, which often took six months and might never arrive. No wonder a poet said a letter from home was worth ten thousand in gold.
  questions:
    - text: 重要的文件为什么能送得很快？
      translation: Why could important documents travel fast?
      answer: 一路上不断换马
      distractors: [每个站之间的距离很远, 由同一|个|人日夜赶路, 商人会帮忙运送]
      explanation: At each station the courier 立刻换一匹马. Merchants carried only private letters.
    - text: 普通人一般怎么给家人送信？
      translation: How did ordinary people send letters?
      answer: 找顺路的人带去
      distractors: [交给路上的站, 花钱请政府代送, 向站里借马去送]
      explanation: They asked 刚好同路的商人或者朋友. The stations 只为政府服务.
    - text: 诗人的话说明了什么？
      translation: What do the poet's words show?
      answer: 家里的消息非常珍贵
      distractors: ["寄信的费用高得{de}可怕", 商人靠送信赚了很多钱, 诗人的信比别人的值钱]
      explanation: Letters were slow and uncertain, so they were treasured. The gold is a comparison, not the postage.
