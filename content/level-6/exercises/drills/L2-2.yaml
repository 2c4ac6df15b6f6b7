- id: hardware-store-drawers
  type: L2
  audio:
    - 我家楼下有一家五金店，店里上千种零件，没有一个贴着标签。顾客要什么，老板转身就能从某个抽屉里拿出来。去年，他的儿子大学毕业回来帮忙，花了两个月，把所有商品按名称输入电脑，还重新摆放了一遍。
    - 不料新系统启用以后，找东西反而更慢了。原来，来买零件的人|大都说不出名称，只{zhǐ}会说“水龙头里面那个圆圆的东西”。而老板过去{2}是按用途放的，修水管要用的放一处{chù}，修门窗要用的放一处{chù}，拉开抽屉，顾客自己就认|出来了。
    - 儿子没有放弃电脑。他把商品搬回了原位，又给每个抽屉拍了照片，在系统里加上了顾客常用的各种说法。上个月，老板第一次放心地{de}出门旅游了十天，其间儿子一个求助电话也没给他打。
  translation: |-
    The hardware store below my home has over a thousand kinds of parts, none labeled. Whatever a customer wants, the owner turns and takes it from some drawer. Last year his son came home from college to help, and spent two months entering everything into a computer by name and rearranging it all.
    Unexpectedly, finding things became slower. Most customers cannot name a part, and say only "that round thing inside the faucet." The owner had stored things by use, plumbing parts in one place and door and window parts in another, so that customers recognized the part when he opened the drawer.
    The son did not give up the computer. He moved the goods back, photographed each drawer and added customers' usual descriptions to the system. Last month the owner went traveling for ten days with an easy mind for the first time, and his son did not call once for help.
  questions:
    - text: 老板原先是按什么摆放商品的？
      translation: How did the owner originally arrange the goods?
      answer: 能用来修什么
      distractors: [零件叫什么, '卖得{de}快不快', 形状是圆是方]
      explanation: He stored them 按用途. Arranging by name was the son's idea.
    - text: 新系统刚启用时为什么效果不好？
      translation: Why did the new system work badly at first?
      answer: 顾客描述商品的方式与它不同
      distractors: [儿子输入名称时出了不少错误, 老板始终不愿意学习使用电脑, 抽屉上的标签和照片对不上]
      explanation: The system used names, but customers 大都说不出名称. No input errors are mentioned, and the photos came later.
    - text: 关于儿子，可以知道什么？
      translation: What do we learn about the son?
      answer: 已经能够独自照看店铺了
      distractors: [最终停用了那套系统, 陪父亲旅游了十天, 常打电话向父亲请教]
      explanation: "For ten days 一个求助电话也没给他打. He kept the system: 没有放弃电脑."

- id: painter-and-bamboo-shadow
  type: L2
  audio:
    - 从前，有位商人请一位画家在客厅的墙上画山水，约定一个月完成。画家住进来以后，头二十天一笔也没动，只是从早到晚坐在客厅里喝茶。商人以为遇上了骗子，碍于面子，又不好开口赶他走。
    - 到了第二十一天，画家终于动笔，五天就画完了。商人一看，山和水都很精美，唯独左上角空{kòng}着一大块，心里很不痛快，便扣下了一半的钱。画家也不争论，只请他傍晚再来看看。
    - 太阳快落山时，阳光穿过西边{bian}的窗户，把院子里竹子的影子正好投在那块空白上。风一吹，画中仿佛真有一片竹林在摇动。商人这才明白那二十天的用处，连忙叫人去取剩下的钱。画家临走时只提了一个要求：院子里的竹子，千万别砍。
  translation: |-
    A merchant once hired a painter to paint a landscape on his living room wall within a month. The painter moved in and for twenty days did not make a stroke, but sat drinking tea in the room from morning to night. The merchant thought him a fraud, but was too embarrassed to send him away.
    On the twenty-first day he began, and finished in five days. The hills and water were exquisite, but a large patch at top left was blank. Displeased, the merchant withheld half the fee. The painter did not argue, and only asked him to look again at dusk.
    Near sunset, light came through the west window and cast the shadow of the courtyard bamboo exactly on the blank. When the wind blew, a grove seemed to sway in the painting. The merchant now understood the twenty days and sent for the rest of the money. On leaving, the painter made one request: never cut the bamboo.
  questions:
    - text: 头二十天，画家其实在做什么？
      translation: What was the painter really doing for the first twenty days?
      answer: 观察屋里光线的变化
      distractors: [等待墙面变干燥, 练习画各种竹子, 了解商人的爱好]
      explanation: He sat in the room 从早到晚 and then left a blank just where the shadow fell. He never painted bamboo.
    - text: 商人为什么扣下了一半的钱？
      translation: Why did the merchant withhold half the fee?
      answer: 觉得这幅画还没有画完
      distractors: [嫌山水不够精美, 画家超过了期限, 画家喝了太多好茶]
      explanation: He was displeased that 左上角空着一大块. The work took 25 days, within the month agreed.
    - text: 画家临走时提出了什么要求？
      translation: What did the painter ask on leaving?
      answer: 把院中的植物保留好
      distractors: ['傍晚关好西边{bian}的窗户', 补上剩下的那笔钱, '别让人在空白处{chù}写字']
      explanation: He said 竹子，千万别砍. The merchant sent for the money unasked.

- id: hospital-waiting-screen
  type: L2
  audio:
    - 某医院的儿科经常因为等候时间长{cháng}而遭到投诉。院方先是增加了两名医生，平均等候时间从五十分钟降到了四十分钟，投诉却几乎没有减少。
    - 一位护士长{zhǎng}把半年的投诉记录读了一遍，发现家长最生气的并不是等得{de}久，而是眼看着比自己晚来的人先|进去了。其实，那些孩子有的{yǒude}是发高烧需要优先处理，有的|是做完检查回来看结果的，只是从来没有人向大家解释。
    - 于是，她建议把屏幕上的一列名单改成三列，分别标明“初次就诊”“查看结果”和“紧急”。改动只{zhǐ}花了一个下午，第二个月，投诉就下降了六成。护士们还有一个意外的收获：过去她们每天要回答几百遍“怎么还没轮到我”，现在总算有工夫给排队的孩子量{liáng}体温了。
  translation: |-
    A hospital's pediatric department often drew complaints about long waits. The hospital first added two doctors, which cut the average wait from fifty minutes to forty, but complaints barely fell.
    A head nurse read six months of complaints and found that what angered parents most was not the wait but watching later arrivals go in first. Some of those children had high fevers and needed priority, and others were back from tests for their results, but no one had ever explained this.
    She suggested turning the single list on the screen into three, marked "first visit," "results" and "urgent." The change took one afternoon, and complaints fell 60 percent the next month. The nurses gained too: they used to answer "Why isn't it my turn yet?" hundreds of times a day, and now finally have time to take the waiting children's temperatures.
  questions:
    - text: 增加医生以后，情况怎么样？
      translation: What happened after doctors were added?
      answer: 等候时间短了，不满依旧
      distractors: [等候时间没有变化, 投诉一下子少了六成, 来看病的孩子更多了]
      explanation: The wait fell by ten minutes, but 投诉却几乎没有减少. The 60 percent drop came after the screen changed.
    - text: 家长最不满意的是什么？
      translation: What were parents most unhappy about?
      answer: 觉得看病的顺序不公平
      distractors: ['检查结果出得{de}太慢', 发烧的孩子没人管, 护士回答时不耐烦]
      explanation: They hated seeing 比自己晚来的人先进去. Feverish children in fact had priority.
    - text: 护士长{zhǎng}提出了什么建议？
      translation: What did the head nurse suggest?
      answer: 把患者的名单分类显示
      distractors: [再添两块大屏幕, '安排专人{zhuānrén}回答问题', 下午集中查看结果]
      explanation: One list became three labeled columns. The afternoon is how long the change took, and no screens were added.

- id: piano-and-neighbor
  type: L2
  audio:
    - 我小时候学钢琴，每天晚上七点练一个小时。住在隔壁的是一位独居的老先生，平时很严肃，见了面也不打招呼。母亲总担心琴声打扰他，特地在墙上挂了一床厚被子，还不许我多练。
    - 初三那年，功课紧张，我停了琴。大约过{guò}了两个星期，老先生第一次敲开了我家的门，手里提着一袋水果，问孩子是不是病了。母亲连忙为{wèi}这些年的噪声道歉。他摆摆手说，自己每天都是听见琴响才开始做晚饭的，这些天没了声音，老是忘记吃饭。临走，他又犹豫了一下，说那首曲子的结尾，我一直弹{tán}快了半拍。
    - 后来我们才得知，他退休前是乐团的指挥。那天晚上，母亲取下了墙上的被子。我虽然没有走上音乐的道路，但直到离家上大学，每天都会弹{tán}上十五分钟。
  translation: |-
    As a child I practiced the piano for an hour at seven each evening. Next door lived a stern old man, alone, who never said hello. Afraid of disturbing him, my mother hung a thick quilt on the wall and would not let me practice any longer than that.
    In ninth grade schoolwork made me stop. About two weeks later he knocked for the first time, with a bag of fruit, and asked whether the child was ill. My mother hurried to apologize for the years of noise. He waved it off: he always started dinner when he heard the piano, and without it he kept forgetting to eat. Leaving, he hesitated and said that I had always rushed the end of that piece by half a beat.
    We later learned that he had been an orchestra conductor. That night my mother took down the quilt. I never went into music, but until I left for college I played fifteen minutes every day.
  questions:
    - text: 说话人为什么停止了练琴？
      translation: Why did the speaker stop practicing?
      answer: 学习任务太重
      distractors: [生了一场病, 邻居嫌声音大, 母亲不再允许]
      explanation: The reason was 功课紧张. Illness was only the neighbor's guess.
    - text: 琴声对老先生来说有什么作用？
      translation: What did the piano do for the old man?
      answer: 提醒他到做饭的时间了
      distractors: [帮助他安心入睡, 让他想起自己的孩子, 给他的创作带来启发]
      explanation: He 听见琴响才开始做晚饭. He had been a conductor, but nothing is said of composing.
    - text: 根据这段话，下列哪项正确？
      translation: Which statement is true?
      answer: 老先生一直听得{de}很仔细
      distractors: [说话人后来考上了音乐学院, 老先生正式收说话人做了学生, 母亲早就知道老先生的职业]
      explanation: He noticed an ending played 快了半拍. The family learned his profession only 后来.

- id: sock-factory-singles
  type: L2
  audio:
    - 一家袜子厂的客服人员发现，常有顾客来问能不能单买一只{zhī}袜子，因为另一只{zhī}丢了或者破了。厂长{chǎngzhǎng}起初觉得这种生意不值得做：一只{zhī}袜子的运费比袜子本身还贵。
    - 后来，一名仓库管理员出了个主意：不如三只{zhī}一起卖，多出的一只{zhī}留着备用，价格只比一双贵三成。产品上市后，销量平平，厂里正打算停产，却发现有一批订单反复来自同一|类地址，那就是幼儿园。老师们说，小朋友午睡起来总有人找不到袜子，这种包装正合适。
    - 厂里于是停掉了成人款，专门生产儿童款，还把三只{zhī}袜子设计成图案不同、颜色相配的样子，随便拿哪两只{zhī}都能穿。如今，这个系列的收入虽然只占全厂的两成，带来的利润却接近一半。
  translation: |-
    Customer service at a sock factory noticed that people often asked to buy a single sock, the other being lost or worn through. The director first thought it not worth doing: shipping one sock cost more than the sock.
    Then a warehouse keeper suggested selling three together, one as a spare, for only 30 percent more than a pair. Sales were mediocre, and the factory was about to stop when it noticed repeat orders from one kind of address: kindergartens. Teachers said that after naps someone was always missing a sock, and this pack was just right.
    So the factory dropped the adult line and made only children's, with three different patterns in matching colors so that any two can be worn. The line now brings only a fifth of the factory's revenue but nearly half its profit.
  questions:
    - text: 厂长{chǎngzhǎng}起初为什么不愿意单卖一只{zhī}袜子？
      translation: Why was the director unwilling to sell single socks?
      answer: 寄送的成本太高
      distractors: [有需要的顾客太少, 仓库管理起来麻烦, 很难配上原来的颜色]
      explanation: 运费比袜子本身还贵. Demand existed, since customers often asked.
    - text: 这种产品刚上市时情况如何？
      translation: How did the product do at first?
      answer: 卖得{de}不太理想
      distractors: [很受成年人欢迎, 因质量问题停产了, 价格比一双还便宜]
      explanation: 销量平平 means mediocre sales. The factory only planned to stop, and not over quality.
    - text: 现在的儿童款有什么特点？
      translation: What is special about the children's line?
      answer: 任意两只{zhī}都能搭配
      distractors: ['三只{zhī}的图案相同', 只卖给幼儿园, 收入占全厂的一半]
      explanation: 随便拿哪两只都能穿. The patterns differ, and it is the profit, not revenue, that is near half.

- id: hikers-turn-back
  type: L2
  audio:
    - 去年秋天，李明带着五名队员去登一座雪山。出发前，大家约定：不管走到哪里，下午一点必须往回走。那天天气晴朗，可是一名队员的鞋出了问题，耽误了一个多小时。一点整，他们离山顶只剩下两百米。
    - 几名队员都想再坚持一下，李明还是下了返回的命令。结果整个下午一丝风也没有，另一支比他们晚到的队伍顺利登顶，并且平安下了山。回到营地，好几个人一晚上没跟他说话。
    - 有人问他后不后悔。他说，遗憾当然有，但不能因为后来没出事，就说当时的决定是错的。人在高处{chù}又累又兴奋，判断最不可靠，所以才要在山下把规矩定好。今年他再次组队，去年的五个人全都报了名，其中抱怨得{de}最厉害的那位，还带上了自己的女儿。
  translation: |-
    Last fall Li Ming led five climbers up a snowy peak. They agreed beforehand to turn back at one in the afternoon, wherever they were. The day was clear, but a problem with one member's boot cost over an hour. At one o'clock they were two hundred meters from the top.
    Several wanted to push on, but Li Ming ordered them back. There was no wind all afternoon, and a team behind them reached the top and came down safely. At camp several members would not speak to him all evening.
    Asked whether he regretted it, he said that it was a pity, but a decision is not wrong just because nothing bad happened later. Tired and excited at altitude, people judge at their worst, which is why rules are set at the bottom. When he formed a team this year, all five signed up, and the loudest complainer brought his own daughter.
  questions:
    - text: 他们为什么没能按计划登顶？
      translation: Why did they fail to reach the top as planned?
      answer: 装备问题影响了进度
      distractors: [下午山上刮起了大风, 有队员身体感到不适, 被另一支队伍挡住了路]
      explanation: 鞋出了问题，耽误了一个多小时. There was no wind at all that afternoon.
    - text: 李明为什么主张在山下定好规矩？
      translation: Why does Li Ming set rules at the foot of the mountain?
      answer: 人在山上难以保持理性
      distractors: [山上的通信条件太差, 便于和别的队伍协调, 以免事后队员追究他的责任]
      explanation: 人在高处又累又兴奋，判断最不可靠. He is concerned with judgment, not with blame.
    - text: 从今年的报名情况可以看出什么？
      translation: What do this year's sign-ups show?
      answer: 去年的队员仍然信赖李明
      distractors: [队伍比去年小了一些, 抱怨的那位队员退出了, 李明带上了自己的女儿]
      explanation: All five returned. The loudest complainer even brought a daughter, who is not Li Ming's.

- id: village-library-keys
  type: L2
  audio:
    - 有个山村建了一间图书室，书是城里人捐的，有三千多本。为了防止丢失，村里请一位退休会计保管钥匙，借书要登记，还要交押金。一年下来，书一本没少，可是总共只借出去四十多次。
    - 新来的小学老师了解到，孩子们不是不爱看书，而是放学时会计往往还在地{dì}里干活儿，谁也不好意思去叫他。她说服村里把书分成十几箱，分别放在小卖部、卫生室和几位村民的家门口，随便拿，不登记，每个月轮换一次。
    - 年底一数{shǔ}，原来的书少了将近两百本，会计心疼不已。可是再一数{shǔ}总数，竟然比年初还多。原来，不少在外打工的人听说了这件事，回家过年时都顺便带几本放进箱子。如今，那位会计又有了新任务，就是修补那些被翻烂的书。
  translation: |-
    A mountain village built a reading room with over three thousand books donated from the city. To prevent losses, a retired accountant kept the key, and borrowing required registration and a deposit. After a year no book was missing, but there had been only forty-odd loans.
    A new teacher learned that the children did like reading, but when school ended the accountant was usually in the fields, and no one liked to fetch him. She persuaded the village to put the books in a dozen or so boxes at the shop, the clinic and several doorways, free to take without registering and rotated monthly.
    At year's end nearly two hundred of the original books were gone, to the accountant's distress. Yet the total was higher than at the start: villagers working away had heard of it and brought books home at New Year. The accountant now has a new job, mending the books worn out by reading.
  questions:
    - text: 孩子们起初为什么很少借书？
      translation: Why did the children seldom borrow books at first?
      answer: 不愿意麻烦管钥匙的人
      distractors: [家里不肯替他们交押金, '放学后要去地{dì}里干活儿', 对捐来的那些书没兴趣]
      explanation: 谁也不好意思去叫他. It was the accountant, not the children, who was in the fields.
    - text: 书的总数为什么增加了？
      translation: Why did the total number of books rise?
      answer: 回乡过年的人添了一些
      distractors: [丢失的书被找了回来, 城里人又捐了两百本, 村里用押金买了新书]
      explanation: People working away 回家过年时都顺便带几本. Two hundred is the number lost.
    - text: 那位会计现在负责什么？
      translation: What does the accountant do now?
      answer: 修理损坏的图书
      distractors: [每月轮换书箱, 登记借书人的姓名, 年底统计书的数量]
      explanation: His new task is 修补那些被翻烂的书. There is no registration any more.

- id: tea-taster-cold
  type: L2
  audio:
    - 王师傅在茶厂做了三十年评茶员，每批茶叶定什么等级，全凭他一句话。前年他得{dé}了一场重感冒，好了以后，却有两个多月闻不出气味。他怕丢面子，没有告诉任何人，每天照常上班，只是改了一个习惯：总让徒弟先说意见，自己再点头或者让他重新尝一遍。
    - 徒弟以为师父在考验自己，格外用心，每天晚上都留|下来练习。其实，王师傅是在看他的表情，说得{de}肯定就通过，显得犹豫就让他再试。那两个月，厂里发|出去的茶没有收到一次投诉。
    - 恢复以后，王师傅向厂长{chǎngzhǎng}承认了这件事，并且请求处罚。他还说，自己过去{2}总是先下结论，徒弟只{zhǐ}会跟着说，五年的进步还不如这两个月。厂长{chǎngzhǎng}批评了他，同时也定下了一条新规矩：今后评茶，一律由年轻人先开口。
  translation: |-
    Master Wang graded tea at a factory for thirty years, and his word settled every batch. The year before last, a bad cold left him unable to smell for over two months. Afraid of losing face, he told no one and worked as usual, changing one habit: his apprentice gave an opinion first, and he then nodded or had him taste again.
    The apprentice thought that he was being tested, took special care and stayed to practice every evening. In fact Wang was watching his face, passing what he said firmly and having him retry when he hesitated. The factory had no complaints in those two months.
    On recovering, Wang confessed to the director and asked to be punished. He added that he had always given his verdict first and the apprentice had merely echoed it, progressing less in five years than in those two months. The director reprimanded him, and also made a new rule: at tastings the young always speak first.
  questions:
    - text: 王师傅为什么让徒弟先说意见？
      translation: Why did Wang have his apprentice speak first?
      answer: 自己暂时无法判断
      distractors: [想在退休前考验他, '厂长{chǎngzhǎng}定下了新规矩', 感冒后嗓子不舒服]
      explanation: He 闻不出气味. A test is only what the apprentice assumed, and the rule came afterward.
    - text: 那两个月，王师傅根据什么决定是否通过？
      translation: How did Wang decide whether to pass a verdict in those months?
      answer: 徒弟有没有把握
      distractors: [茶叶的外形和颜色, 客户有没有投诉, 往年同类茶的等级]
      explanation: 说得肯定就通过，显得犹豫就让他再试. He watched the apprentice, not the leaves.
    - text: 王师傅认为徒弟过去{2}进步慢的原因是什么？
      translation: Why does Wang think that his apprentice used to progress slowly?
      answer: 缺少独立判断的机会
      distractors: [下班以后从来不练习, 总是过于急着下结论, 能尝到的好茶太少了]
      explanation: Wang spoke first and 徒弟只会跟着说. It was Wang, not the apprentice, who 先下结论.

- id: night-bus-last-stop
  type: L2
  audio:
    - 某市有一条夜间公交线路，乘客一直很少，公司准备把它取消。按照规定，取消之前要派人跟车调查一周，这项任务落到了刚参加工作的小张头上。
    - 刷卡记录显示，这条线每晚平均只有十一名乘客。小张跟了几天，发现数字并没有错，但这十一个人几乎每天都是同一批：批发市场的搬运工、医院的清洁工，还有两位去给早餐店和面{huómiàn}的阿姨。他们上班的地方都集中在线路的后半段，如果改坐出租车，一天的工资就去掉了三|分|之|一。他还注意到，车每半小时一班，可这些人全挤在凌晨三点半的那一班，其余几班基本是空{kōng}车。
    - 小张在报告里既没有赞同取消，也没有要求维持原样，而是建议只保留那一班，并且换成小型客车。公司采纳了他的意见，这条线的费用减少了八成。有意思的是，乘客们对这场风波毫不|知情，只觉得新车比原来暖和了。
  translation: |-
    A city's night bus route had so few riders that the company planned to cancel it. The rules required a week's survey on board first, and the task fell to Xiao Zhang, a new employee.
    Card records showed an average of eleven riders a night. He found the figure correct, but they were nearly always the same people: porters at the wholesale market, hospital cleaners and two women who made dough for breakfast shops. They all worked along the second half of the route, and a taxi would take a third of their daily wage. He also noticed that although buses ran every half hour, they all took the 3:30 a.m. one, and the rest ran almost empty.
    His report neither backed cancellation nor asked to keep things as they were. He proposed keeping only that run, with a minibus. The company agreed, and the route's costs fell 80 percent. The riders knew nothing of all this, and only found the new bus warmer.
  questions:
    - text: 公司为什么派小张去跟车？
      translation: Why did the company send Xiao Zhang to ride the route?
      answer: 这是取消线路前的程序
      distractors: [怀疑刷卡记录不准确, 新员工都必须熟悉线路, 收到了夜间乘客的投诉]
      explanation: 按照规定，取消之前要派人跟车调查. No one is said to doubt the card records.
    - text: 关于这条线的乘客，可以知道什么？
      translation: What do we learn about the riders?
      answer: 出行的时间非常集中
      distractors: [在同一|家单位上班, 每天的人都不一样, 大都在前半段下车]
      explanation: They 全挤在凌晨三点半的那一班. They work in different places, along the second half of the route.
    - text: 小张提出了什么建议？
      translation: What did Xiao Zhang propose?
      answer: 减少班次，改用小车
      distractors: [只保留线路的后半段, 给乘客发放打车补贴, 维持原样，提高票价]
      explanation: He proposed 只保留那一班 with a 小型客车. It was the number of runs that he cut, not the route's length.
    - text: 乘客们对这次调整有什么反应？
      translation: How did the riders react?
      answer: 不知道线路差点儿被取消
      distractors: [抱怨新车不如原来的暖和, 特地写信向小张表示感谢, 有八成的人表示可以接受]
      explanation: They were 毫不知情. They found the new bus warmer, and 八成 is the cost saving.

- id: jigsaw-missing-piece
  type: L2
  audio:
    - 一家生产拼图的小公司有一项承诺：顾客不论什么原因少了一块，都可以免费补。这件事做起来比想象的麻烦得{de}多。同一款拼图，不同批次切出来的形状有微小的差异，拿新的去补旧的，往往放不进去。因此，顾客得{děi}把缺口周围的八块寄回来，由工人照着形状手工做一块。算下来，补一块的成本比卖一整盒的利润还高。
    - 财务主管多次建议改成收费服务，老板都没答应。他让人查了查，提出申请的顾客只占百分之二，而这些人此后平均每年要买六盒，是普通顾客的三倍。他说，肯为{wèi}一块拼图跑一趟邮局的人，才是真正爱拼图的人。
    - 这些申请还有一个用处。每张申请表上都要填写丢失的原因，排在第一位的不是被孩子弄丢，也不是出厂时少装，而是被家里的狗吃了。公司据此更换了一种带苦味的无毒胶水，第二年的申请就少了四|分|之|一。
  translation: |-
    A small jigsaw maker promises to replace a missing piece free, whatever the reason. That is harder than it sounds. Batches of one puzzle are cut slightly differently, so a new piece often will not fit an old set. Customers must send back the eight pieces around the gap, and a worker makes one by hand. One replacement costs more than the profit on a whole box.
    The finance chief has repeatedly proposed charging, but the owner refuses. He found that only 2 percent of customers apply, and that they go on to buy six boxes a year, three times as many as others. Anyone who will go to the post office for one piece, he says, truly loves puzzles.
    The requests have another use. Each form asks how the piece was lost. The top cause is neither children nor short packing, but the family dog eating it. So the company switched to a bitter, nontoxic glue, and requests fell by a quarter the next year.
  questions:
    - text: 顾客为什么要寄回周围的八块？
      translation: Why must customers send back the eight surrounding pieces?
      answer: 便于确定所缺那块的形状
      distractors: ['用来证明确实购买过{guo}产品', 公司要把它们一起换成新的, 便于检查是不是质量问题]
      explanation: A worker 照着形状手工做一块. The promise applies whatever the reason, so nothing needs proving.
    - text: 老板为什么不同意收费？
      translation: Why does the owner refuse to charge?
      answer: 申请者是最忠实的顾客
      distractors: [补一块的成本其实很低, 同行都提供免费的服务, 财务主管担心销量下降]
      explanation: Applicants buy 普通顾客的三倍. A replacement in fact costs more than the profit on a box.
    - text: 拼图丢失最常见的原因是什么？
      translation: What is the most common cause of lost pieces?
      answer: 被家里的宠物吞掉了
      distractors: [被孩子弄丢了, 出厂时|装少了, 打扫时被扔掉了]
      explanation: The top cause is 被家里的狗吃了. Children and short packing are both ruled out.
    - text: 公司后来做了什么改变？
      translation: What did the company later change?
      answer: 换了一种材料
      distractors: [统一了各批次的形状, 简化了申请表, 每盒多放几块备用]
      explanation: It 更换了一种带苦味的无毒胶水. The batches' differences are not said to have been removed.

- id: actress-understudy-notebook
  type: L2
  audio:
    - 刘洋在剧团当了六年替补演员。所谓替补，就是把主角的戏全部练熟，以便主角生病时随时上台。可那位主演身体极好，六年里一场也没落{là}下。每晚演出，刘洋都化好妆坐在舞台侧面，闲着没事，就拿个本子记录观众的反应：哪句话有人笑，哪一段有人咳嗽、看手机。
    - 有一回排新戏，第二幕怎么排都显得沉闷，导演打算换掉一名演员。刘洋鼓起勇气说，问题恐怕不在演员，而是两段长{cháng}对话挨{āi}得{de}太近了，根据她的记录，台上的人坐着说话一超过七分钟，台下就开始有动静。导演借走了她那十几个本子，看了一整夜，第二天就调整了顺序。
    - 半年后，主演因为家里有事请了假，刘洋终于演了三场，评价也不错。剧团想让她在下一部戏里担任主角，她却申请去做导演助理。她说，站到台上才发现，灯光太亮，根本看不见观众，而那恰恰是她最喜欢看的。
  translation: |-
    Liu Yang was an understudy for six years, learning the whole lead role so as to go on if the lead fell ill. But the lead was very healthy and never missed a show. Each night Liu sat in the wings in makeup and, with nothing to do, noted the audience's reactions: which lines got laughs, and where people coughed or checked their phones.
    Once the second act of a new play stayed dull however it was rehearsed, and the director meant to replace an actor. Liu ventured that the trouble was two long conversations too close together: by her notes, the house stirs once people sit talking for over seven minutes. The director borrowed her dozen notebooks, read all night and changed the order the next day.
    Six months later the lead took leave for family reasons, and Liu at last played three shows, to good reviews. Offered the lead in the next play, she asked to be assistant director instead. On stage, she said, the lights were too bright to see the audience, and that was just what she most liked watching.
  questions:
    - text: 刘洋的本子上主要记了什么？
      translation: What did Liu Yang mainly record?
      answer: 台下观众的各种表现
      distractors: [主角的动作和语气, 导演提出的要求, 自己练习的体会]
      explanation: She recorded 观众的反应, not the lead's acting.
    - text: 刘洋认为第二幕的问题是什么？
      translation: What did she think was wrong with the second act?
      answer: 内容的安排不合理
      distractors: [有一名演员不合适, 舞台的灯光太亮了, 演员说话的速度太慢]
      explanation: 两段长对话挨得太近了. Blaming an actor was the director's view.
    - text: 刘洋为什么得到了上台的机会？
      translation: Why did she get to perform?
      answer: 主演要处理家事
      distractors: [主演突然生了病, 导演想感谢她的建议, 剧团临时加演了三场]
      explanation: 主演因为家里有事请了假. The lead was never ill.
    - text: 刘洋最后做了什么选择？
      translation: What did she finally choose?
      answer: 留在剧团做幕后工作
      distractors: [继续当替补演员, 出演下一部戏的主角, 离开剧团去学习导演]
      explanation: She 申请去做导演助理, turning down the lead, and stayed with the company.

- id: apartment-elevator-vote
  type: L2
  audio:
    - 我们那栋楼一共六层，没有电梯。三年前就有人提议加装，可是每次投票，一楼的陈奶奶都反对。大家以为她是不想出钱，便商量好一楼不用交费，她还是不同意；又提出给她两万元补偿，她干脆连门都不开了。楼上的人意见很大，见了面都不理她。
    - 去年，社区换了一位年轻的工作人员。她去了陈奶奶家好几趟，从不提电梯，只是陪老人聊天儿。她注意到，老人总是坐在窗前，望着外面的一棵桂花树。一问才知道，那是老人的丈夫去世前一年种{zhòng}下的，而按照设计图，电梯正好要建在那个位置。老人觉得为{wèi}一棵树耽误大家，说出来让人笑话，所以从未跟人提起。
    - 设计人员重新测量后，把电梯改到了楼的另一侧，每户因此要多出三千元。这一次，楼上没有一家反对。电梯启用那天，陈奶奶给每家送了一小罐自己做的桂花糖。
  translation: |-
    Our building has six floors and had no elevator. One was proposed three years ago, but Grandma Chen on the ground floor always voted no. People thought that she did not want to pay, and exempted her floor; she still refused. They offered 20,000 yuan in compensation, and she stopped opening her door. The upstairs neighbors were resentful and ignored her.
    Last year a young community worker took over. She visited several times, only chatting and never mentioning the elevator, and noticed that the old woman always sat gazing at an osmanthus tree outside. Her husband had planted it the year before he died, and the plans put the elevator right there. She had never told anyone, fearing that she would be laughed at for holding everyone up over a tree.
    The designers measured again and moved the elevator to the other side, at an extra 3,000 yuan a household. This time no one upstairs objected. On opening day she gave every family a small jar of her own osmanthus sugar.
  questions:
    - text: 邻居们起初认为陈奶奶为什么反对？
      translation: Why did the neighbors first think that she objected?
      answer: 不愿意承担费用
      distractors: [担心电梯有噪声, 怕窗户被挡住, 跟楼上的人有矛盾]
      explanation: 大家以为她是不想出钱. The bad feeling with upstairs was a result of her objection.
    - text: 那位工作人员是怎么发现真正原因的？
      translation: How did the worker discover the real reason?
      answer: 上门时留心观察
      distractors: [向老人的家属打听, 反复研究了设计图, 直接问老人为何反对]
      explanation: On her visits 她注意到 where the old woman looked. She 从不提电梯, so she did not ask directly.
    - text: 陈奶奶为什么一直不说出理由？
      translation: Why did Grandma Chen never give her reason?
      answer: 怕别人觉得理由太可笑{kěxiào}
      distractors: [想争取更多的补偿, '答应过{guo}丈夫要保密', 一提起来就会伤心]
      explanation: She thought that 说出来让人笑话. The offer of money only made her shut her door.
    - text: 问题最后是怎么解决的？
      translation: How was the problem solved?
      answer: 调整了电梯的位置
      distractors: [把树移到了楼的另一侧, 每户补偿给老人三千元, 缩小了电梯的尺寸]
      explanation: They 把电梯改到了楼的另一侧. The tree stayed, and the 3,000 yuan was extra building cost.
