- id: fathers-bicycle-lesson
  type: R1
  text: |-
    我七岁那年学骑自行车，父亲在后面扶着，一再____绝不松手。我这才放心地{de}往前骑，越骑越快。到了操场的另一头，我回头一看，____：父亲正远远地{de}站在起点，笑着向我招手。我心里一慌，____连人带车摔在了地{dì}上。那天我觉得自己受了欺骗，____得{de}连晚饭都不肯吃。不过从那以后，我就再也不需要别人扶了。
    三十年后，轮到我教{jiāo}女儿骑车了。我弯着腰跟在后面跑，明明知道她已经骑得{de}很稳，却迟迟不敢放开，生怕她受一点儿伤。直到那一刻我才体会到，当年父亲松开手，需要的勇气一点儿也不比我少。所谓成长，大概就是一个人渐渐____依赖，另一个人慢慢学会放手的过程。
  translation: |-
    When I learned to ride a bicycle at seven, my father held on behind and promised again and again not to let go. Reassured, I rode faster and faster. At the far end of the field I looked back and was astonished: he stood far off at the start, smiling and waving. I panicked and instantly fell, bicycle and all. I felt deceived, and so wronged that I would not eat dinner. But I never needed holding again.
    Thirty years later it was my turn to teach my daughter. I ran bent over behind her, knowing that she was steady, but not daring to let go for fear that she would get hurt. Only then did I see that my father had needed no less courage to let go than I did. Growing up is perhaps one person gradually shaking off dependence while another learns to let go.
  questions:
    - answer: 承诺
      distractors: [承担, 承办, 继承]
      explanation: "He promised not to let go: 承诺. 承担 takes a noun such as 责任."
    - answer: 大吃一惊
      distractors: [一帆风顺, 众所周知, 一模一样]
      explanation: "Seeing the father far away was a shock: 大吃一惊. 一帆风顺 means that all goes smoothly."
    - answer: 顿时
      distractors: [不时, 按时, 实时]
      explanation: "The fall followed the panic at once: 顿时. 不时 means from time to time."
    - answer: 委屈
      distractors: [谦虚, 踏实, 痛快]
      explanation: A child who feels deceived is 委屈, wronged. 痛快 means delighted.
    - answer: 摆脱
      distractors: [撤销, 拆除, 解放]
      explanation: 摆脱依赖 is to shake off dependence. 撤销 cancels a decision or an order.

- id: town-clock-repair
  type: R1
  text: |-
    小镇广场上的大钟停了整整十年。镇里曾请过{guo}几位师傅，都因为找不到____的零件而放弃了。去年，一位回乡养老的机械工程师听说了这件事，主动提出试一试。没有图纸，他就把几百个零件____拆下来，量{liáng}好尺寸，再亲手制作。有人劝他，如今人人都有手机，____花这么大的力气，不如直接换一块电子屏幕。他只是笑笑，第二天照样爬上钟楼。夏天楼里又闷{mēn}又热，他常常一干{gàn}就是一整天，却没|收过{guo}一分钱。
    八个月后的一个清晨，____的钟声终于再次响起。正在买菜的老人|们都停下了脚步，有的还____流下了眼泪。对他们来说，这声音报告的不只|是时间，还有自己的青春。
  translation: |-
    The clock in the town square had been stopped for ten years. Several repairers gave up for lack of matching parts. Last year a mechanical engineer who had retired to his hometown offered to try. With no drawings, he removed hundreds of parts one by one, measured them and made new ones by hand. Some told him that everyone has a phone now, and that rather than take such trouble he should put up an electronic screen. He just smiled and climbed the tower again the next day. In the stifling summer he often worked there all day, and never took a cent.
    One morning eight months later, the familiar chime rang again. Old people out shopping stopped, and some could not help weeping. To them it told not just the time but their own youth.
  questions:
    - answer: 配套
      distractors: [配备, 配合, 分配]
      explanation: 配套的零件 are parts that match the mechanism. 配备 is to equip, and 配合 to cooperate.
    - answer: 一一
      distractors: [一向, 一贯, 一旦]
      explanation: "He removed the parts one by one: 一一. 一向 and 一贯 describe a lasting habit."
    - answer: 与其
      distractors: [除非, 即便, 宁可]
      explanation: 与其 pairs with 不如 and marks the rejected choice. 宁可 would mark the preferred one.
    - answer: 熟悉
      distractors: [熟练, 成熟, 精通]
      explanation: "The old people know the sound well: 熟悉. 熟练 describes a skill."
    - answer: 不禁
      distractors: [不宜, 不许, 不曾]
      explanation: "They could not help weeping: 不禁. 不曾 means never and does not go with 了."

- id: first-market-stall
  type: R1
  text: |-
    大学毕业那年，我和同学在夜市摆摊卖手工饰品。我们对自己的设计充满信心，____不出一个月就能收回成本。为此，我们还特地买了一批精美的玻璃盒。谁知第一个星期，停下来看的人不少，真正____的却只有三笔。
    隔壁卖袜子的大姐看我们整天____，便过来指点：“你们把东西摆得{de}像博物馆里的文物，谁还敢碰？”她把那些整整齐齐的盒子全撤了，又在桌边挂了一|面镜子。说来也____，当天晚上，试戴的人就排起了队，带去的货卖掉了一大半。这件事给了我很大的____：做生意不能只顾欣赏自己的产品，还得{děi}站到桌子的另|一|边，用顾客的眼光看一看。
  translation: |-
    The year we graduated, a classmate and I sold handmade jewelry at a night market. Confident in our designs, we expected to recover our costs within a month. We even bought a set of fine glass cases. But in the first week, though many stopped to look, only three sales were closed.
    Seeing us fretting all day, the woman selling socks next to us gave advice: "You display things like museum relics. Who would dare touch them?" She removed all the neat boxes and hung a mirror by the table. Amazingly, people lined up to try things on that very night, and we sold most of our stock. It taught me a lot: in business you cannot just admire your own products, but must stand on the other side of the table and look with the customer's eyes.
  questions:
    - answer: 预计
      distractors: [预订, 预防, 预约]
      explanation: "They estimated a future result: 预计. 预订 and 预约 are to book."
    - answer: 成交
      distractors: [成立, 转交, 交际]
      explanation: 笔 counts deals, and closing one is 成交. 转交 is to pass something on.
    - answer: 发愁
      distractors: [发炎, 发育, 发行]
      explanation: "Poor sales made them worry: 发愁. 发炎 is inflammation."
    - answer: 神奇
      distractors: [好奇, 精心, 惊讶]
      explanation: 说来也神奇 introduces a result that seems like magic. 好奇 and 惊讶 describe a person's feelings.
    - answer: 启发
      distractors: [启动, 启事, 开启]
      explanation: 给了我很大的启发 means that it taught me a lot. 启事 is a public notice.

- id: stray-cat-in-warehouse
  type: R1
  text: |-
    厂里的仓库一直深受老鼠的____，包装箱经常被咬破，各种办法都试过{guo}了，效果都不____。去年冬天，一只{zhī}又瘦又脏的野猫钻了进来。管理员老张见它可怜，便____主任不注意，偷偷给它搭了个窝。那只{zhī}猫白天躲在货架后面睡觉，一到夜里就四处走动，从此老鼠再也不敢露面了。
    几个月后，主任检查账目，发现货物的损坏率{lǜ}____下降，便要表扬老张。老张只好说了实话，并且做好了挨{ái}批评的准备，因为厂里明确规定不许养动物。主任沉默了片刻，说规定不能违反，不过可以____。第二天，仓库门口的值班表上多了一个名字，职务是“夜间保安”，工资是每月两袋猫粮。
  translation: |-
    The factory warehouse was long plagued by rats, which often chewed through boxes, and nothing that was tried had much effect. Last winter a thin, dirty stray cat crept in. Lao Zhang, the keeper, pitied it and secretly made it a bed while the director was not looking. It slept behind the shelves by day and prowled by night, and the rats never showed themselves again.
    Months later the director saw in the books that damage had fallen sharply, and wanted to commend him. Lao Zhang had to tell the truth, and braced for a reprimand, since animals were expressly forbidden. After a moment's silence the director said that rules could not be broken, but could be revised. The next day the duty roster had a new name, with the post "night guard" and a wage of two bags of cat food a month.
  questions:
    - answer: 困扰
      distractors: [疑惑, 挫折, 焦虑]
      explanation: 深受…的困扰 means to be plagued by something. 焦虑 is the sufferer's own feeling and cannot belong to the rats here.
    - answer: 显著
      distractors: [鲜艳, 著名, 显得]
      explanation: An effect is 显著, marked. 著名 means famous.
    - answer: 趁
      distractors: [凭, 朝, 替]
      explanation: 趁…不注意 is to act while someone is not looking. 凭 means by relying on.
    - answer: 大幅
      distractors: [大方, 宏大, 庞大]
      explanation: 大幅下降 is to fall sharply. 庞大 describes size and cannot modify a verb.
    - answer: 修订
      distractors: [修复, 维修, 装修]
      explanation: "Rules are revised: 修订. 修复 restores something damaged."

- id: amateur-team-goal
  type: R1
  text: |-
    我们单位的足球队成立五年，从未赢过{guo}一场比赛。今年的第一个对手又是上届冠军，双方实力____很大，赛前谁也没抱希望。队长却说，今天不管输几个球，只要能进一个，他就请大家吃饭。
    目标一变，大家反而放开了，跑得{de}比哪一次训练都积极。尽管上半场就丢了四个球，却没有一个人____队友。下半场，对方的体力____了不少，防守也露{lòu}出了____。离结束还有两分钟时，五十岁的老会计把球踢进了球门。我们激动____，抱在一起又喊又跳，弄得{de}刚进场的观众都以为赢的是我们。其实比分是一比七。那顿饭花了队长半个月的工资，他却说，这是他花得{de}最值的一笔钱。
  translation: |-
    In five years our office soccer team had never won. This year's first opponents were the champions, the gap in strength was wide, and no one had any hope. But the captain said that however many goals we let in, he would buy dinner if we scored one.
    With a new goal, everyone loosened up and ran harder than in any practice. We conceded four in the first half, but no one blamed anyone. In the second half the opponents had used up much of their energy, and gaps appeared in their defense. With two minutes left, our fifty-year-old accountant scored. We were thrilled beyond measure, hugging, shouting and jumping, so that spectators just arriving thought that we had won. The score was actually 1–7. Dinner cost the captain half a month's pay, and he called it the best money that he had ever spent.
  questions:
    - answer: 相差
      distractors: [相等, 相连, 相传]
      explanation: 实力相差很大 means a wide gap in strength. 相等 means equal and cannot take 很大.
    - answer: 指责
      distractors: [指定, 负责, 职责]
      explanation: "Despite four goals no one blamed anyone: 指责. 职责 is a noun meaning duty."
    - answer: 消耗
      distractors: [消灭, 消除, 消化]
      explanation: "Energy is used up: 消耗. 消除 removes something unwanted."
    - answer: 漏洞
      distractors: [窗口, 角落, 渠道]
      explanation: A weak spot in a defense is a 漏洞. 渠道 is a channel for goods or information.
    - answer: 不已
      distractors: [不宜, 不成, 不顾]
      explanation: 激动不已 is the set phrase for lasting excitement. 不顾 means regardless of and needs an object.

- id: photographer-waits-for-bird
  type: R1
  text: |-
    为了拍到一种____的鸟，摄影师陈静在湖边住了四十天。她每天凌晨就钻进用树枝搭成的小棚，一动不动地{de}守到天黑，还得{děi}____潮湿和蚊子。同行告诉她，只要撒{sǎ}些食物，鸟很快就会过来。她却认为，那样会____鸟的正常生活，拍出来的也不再是它本来的样子。就这样，日子一|天|天过去，带来的食品快吃完了，她仍旧没有任何收获。
    最后一天傍晚，那只{zhī}鸟终于落{luò}在了离她不到十米的地方，可相机____在这时没电了。她索性放下相机，静静地{de}看了二十分钟。后来有人问她最满意的作品是哪一张，她总说是没拍下来的那一张，因为每一个细节都____地{de}印在了她的脑子里。
  translation: |-
    To photograph a rare bird, Chen Jing lived by a lake for forty days. Before dawn each day she crept into a hide of branches and kept still until dark, enduring damp and mosquitoes. Fellow photographers told her that scattering food would soon bring the bird. She felt that this would disturb its normal life, and the picture would not show it as it was. Days passed, her food ran low, and she still had nothing.
    On the last evening it finally landed under ten meters away, but just then, of all times, her camera died. She put it down and watched quietly for twenty minutes. Asked later for her favorite picture, she always names the one that she did not take, since every detail is clearly printed in her mind.
  questions:
    - answer: 罕见
      distractors: [薄弱, 短缺, 微弱]
      explanation: "A bird worth forty days' wait is rare: 罕见. 短缺 describes a shortage of supplies."
    - answer: 忍受
      distractors: [享受, 遭到, 收取]
      explanation: "She had to put up with damp and mosquitoes: 忍受. 遭到 needs an event such as an attack."
    - answer: 干扰
      distractors: [干旱, 打听, 抵达]
      explanation: "Feeding would disturb the bird's life: 干扰. 干旱 means drought."
    - answer: 恰恰
      distractors: [恰当, 处处, 默默]
      explanation: 恰恰在这时 means at exactly this moment. 恰当 means appropriate.
    - answer: 清晰
      distractors: [清醒, 清淡, 清洁]
      explanation: "Details are sharp and clear: 清晰. 清醒 describes an alert person."
