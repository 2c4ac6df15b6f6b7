- id: metro-last-train
  type: L2
  audio:
    - 各位乘客，这是今天的最后一班地铁。需要换乘二号线的乘客请注意，二号线已经停止服务，请您从东边{bian}的出口出站，改乘公交车。
  translation: Passengers, this is today's last train. If you need to transfer to Line 2, please note that Line 2 has stopped running. Leave by the east exit and take a bus instead.
  questions:
    - text: 要换乘二号线的乘客应该怎么做？
      translation: What should passengers for Line 2 do?
      answer: 选择别的交通方式
      distractors: [在站里等下一班, 赶快跑去二号线, '从东边{bian}的出口去二号线']
      explanation: They must 改乘公交车. 二号线已经停止服务, so 赶快跑去二号线 is pointless.

- id: name-meaning-snow
  type: L2
  audio:
    - 我叫李雪，很多人一听就以为我是冬天出生的。其实我的生日在七月。我妈妈是南方人，一直想看雪却没看到，就给我起了这个名字。
  translation: My name is Li Xue, "snow," and many people assume that I was born in winter. In fact my birthday is in July. My mother is from the south and had always wanted to see snow but never had, so she gave me this name.
  questions:
    - text: 说话人的名字和什么有关？
      translation: What is the speaker's name connected with?
      answer: 母亲的一个梦想
      distractors: [出生的季节, 母亲家乡的景色, 出生那天的天气]
      explanation: Her mother 一直想看雪却没看到. She was born in July, so 出生的季节 is the wrong assumption.

- id: banana-ripening
  type: L2
  audio:
    - 买回来的香蕉如果还|是绿的，别急着吃，也别放进冰箱。把它和一个苹果一起装在袋子里，过{guò}一两天，香蕉就会变黄，吃起来也更甜。
  translation: If the bananas you bought are still green, don't eat them yet, and don't put them in the refrigerator. Put them in a bag with an apple, and in a day or two they will turn yellow and taste sweeter.
  questions:
    - text: 把香蕉和苹果放在一起有什么作用？
      translation: What does keeping bananas with an apple do?
      answer: 让香蕉熟得{de}更快
      distractors: [让苹果更甜, 让香蕉不容易坏, 让香蕉一直是绿的]
      explanation: 变黄 and 更甜 mean ripening. It is the banana that sweetens, not the apple (让苹果更甜).

- id: thanks-at-award
  type: L2
  audio:
    - 能获得这个奖，我非常激动。不过，观众在电影里只{zhǐ}看到了我，却看不到我身后那两百多位工作人员。没有他们，就没有这部作品，这个奖是大家的。
  translation: I am thrilled to receive this award. But in the film the audience sees only me, and not the more than two hundred crew members behind me. Without them there would be no film. This award belongs to all of us.
  questions:
    - text: 说话人最可能是做什么的？
      translation: What is the speaker's most likely job?
      answer: 演员
      distractors: [记者, 电影院的工作人员, 运动员]
      explanation: 观众在电影里只看到了我 identifies an actor. An athlete (运动员) also wins prizes, but not for a film.

- id: small-goals
  type: L2
  audio:
    - “一年读五十本书”听起来很难，很多人还没开始就放弃了。但如果把它变成“每天读三十页”，就容易多了。目标越小、越清楚，我们越可能完成。
  translation: "\"Fifty books a year\" sounds hard, and many give up before they start. Turn it into \"thirty pages a day\" and it is much easier. The smaller and clearer a goal is, the more likely we are to reach it."
  questions:
    - text: 这段话建议我们怎么做？
      translation: What does the passage advise?
      answer: 把大目标分成小的
      distractors: ["把目标定得{de}高一些", 先读比较短的书, 放弃太难的计划]
      explanation: It turns a yearly goal into 每天读三十页. The goal is restated, not dropped (放弃太难的计划).

- id: voicemail-dinner
  type: L2
  audio:
    - 喂，李明，是我。今晚的聚餐还是七点，不过原来那家店没座位了，改在学校西门对面的饺子馆。我联系不上小王，你见到他的话告诉他一声。
  translation: Hello, Li Ming, it's me. Dinner tonight is still at seven, but the original restaurant is full, so it's now at the dumpling place opposite the school's west gate. I can't reach Xiao Wang, so tell him if you see him.
  questions:
    - text: 说话人请李明做什么？
      translation: What does the speaker ask Li Ming to do?
      answer: 通知小王
      distractors: [重新订座位, 把聚餐改到七点, 去西门接人]
      explanation: The request is 告诉他一声. The west gate locates the restaurant; nobody needs meeting there (去西门接人).

- id: cat-tail-signals
  type: L2
  audio:
    - 狗高兴的时候会不停地{de}摇尾巴，猫却不一样。如果一只{zhī}猫的尾巴很快地{de}左右动，往往说明它有些烦了，这时你最好离它远一点儿。
  translation: A happy dog wags its tail nonstop, but cats are different. If a cat's tail is swishing quickly from side to side, it usually means that it is annoyed, and you had better keep your distance.
  questions:
    - text: 猫做这个动作，可能表示什么？
      translation: What may it mean when a cat does this?
      answer: 不想被打扰
      distractors: [非常开心, 想让人走近一点儿, 想和人一起玩儿]
      explanation: It is 有些烦了. 非常开心 is what the same movement means in a dog.

- id: rent-instead-of-buy
  type: L2
  audio:
    - 现在，越来越多的年轻人选择“只{zhǐ}租不买”。相机、正式的衣服，这些东西价格高，一年又用不了几次，租来用既省钱，又不用担心家里没地方放。
  translation: More and more young people now choose to rent instead of buying. Cameras and formal clothes are expensive and get used only a few times a year, so renting saves money and spares you finding room for them at home.
  questions:
    - text: 年轻人喜欢租什么样的东西？
      translation: What kind of things do young people like to rent?
      answer: 贵但不常用的
      distractors: [每天都要用的, 便宜但很难放的, 家里已经有的]
      explanation: They are 价格高 and 一年又用不了几次. That is the opposite of 每天都要用的.

- id: mother-saves-boxes
  type: L2
  audio:
    - 我妈什么都不愿意扔，连装过{guo}饼干的盒子都要留着。我本来很不理解，直到她把那些盒子做成了一个小书架送给我，我才发现她的手这么巧。
  translation: My mom won't throw anything away, not even cookie boxes. I couldn't understand it until she made those boxes into a little bookshelf for me and I discovered how clever she is with her hands.
  questions:
    - text: 妈妈用那些盒子做了什么？
      translation: What did the mother do with the boxes?
      answer: 做了放书的东西
      distractors: [装饼干送人, 装书寄给了别人, 换了一个新书架]
      explanation: She made 一个小书架. The boxes once held cookies; she did not refill them (装饼干送人).

- id: exam-room-rules
  type: L2
  audio:
    - 各位考生，听力考试马上开始。请先检查耳机有没有声音，如果有问题，不要自己换座位，也不要大声说话，举起手来，老师会过去帮你。
  translation: Candidates, the listening test is about to begin. First check that your headphones have sound. If there is a problem, don't change seats yourself and don't call out. Raise your hand and a teacher will come to help.
  questions:
    - text: 耳机有问题的考生应该怎么做？
      translation: What should a candidate with faulty headphones do?
      answer: 举手等老师来
      distractors: [换一个座位, 大声告诉老师, 考完以后再说明]
      explanation: They are told 举起手来，老师会过去. 不要大声说话 rules out 大声告诉老师.

- id: shy-boy-drama
  type: L2
  audio:
    - 我小时候特别害羞，上课从来不敢回答问题。初中时，学校排话剧，有个同学病了，老师就让我去演。我只有三句话，却练了一个星期。演完听到大家为{wèi}我叫好，我第一次觉得，站在别人面前也没那么可怕。
  translation: As a child I was very shy and never dared answer in class. In middle school, a classmate in the school play fell ill and the teacher had me take his part. I had only three lines but practiced for a week. When I heard everyone cheering for me afterward, I felt for the first time that standing in front of people was not so frightening.
  questions:
    - text: 说话人为什么参加了话剧演出？
      translation: Why did the speaker take part in the play?
      answer: 原来的演员生病了
      distractors: [自己报了名, 上课回答问题很积极, 那个同学请他帮忙]
      explanation: 有个同学病了 opened the part. The teacher chose the speaker, so 自己报了名 is wrong.
    - text: 那次演出对说话人有什么影响？
      translation: How did the performance affect the speaker?
      answer: 变得{de}勇敢了
      distractors: [更害怕回答问题了, 和生病的同学成了朋友, 决定以后当演员]
      explanation: Standing before others was 没那么可怕 any more. A career plan (决定以后当演员) is not mentioned.

- id: chongqing-hills
  type: L2
  audio:
    - 重庆是一座山城，很多楼都修在山上。你从一楼走进去，坐电梯到十楼，出门竟然又是一条马路。地图上看起来很近的两个地方，可能一个在山上，一个在山下。所以在那儿找路，问当地人往往比看手机更有用。
  translation: Chongqing is a mountain city, with many buildings on hillsides. You can walk in on the first floor, take the elevator to the tenth and step out onto another street. Two places that look close on a map may be at the top and the bottom of a hill. So to find your way there, asking a local is often more useful than checking your phone.
  questions:
    - text: 重庆有什么特点？
      translation: What is special about Chongqing?
      answer: 有的地方高，有的地方低
      distractors: [楼都不超过十层, 楼和楼之间没有马路, 地图上近的地方都很好走]
      explanation: It is a 山城, with places 一个在山上，一个在山下. The tenth floor is an example, not a height limit (楼都不超过十层).
    - text: 说话人建议在重庆怎么找路？
      translation: How does the speaker suggest finding your way in Chongqing?
      answer: 向住在那儿的人问路
      distractors: [多看手机地图, 先坐电梯到高的地方看, 一直走大马路]
      explanation: 问当地人 is said to be more useful than the phone, which rules out 多看手机地图.

- id: new-staff-welcome
  type: L2
  audio:
    - 欢迎各位加入我们公司。第一个月，你们不用急着完成任务，而是要到每个部门工作几天，了解公司的基本情况。一个月后，我们再根据你们的表现和兴趣安排工作。记住，遇到不懂的一定要问，千万别自己猜。
  translation: "Welcome to the company. In your first month there is no rush to complete tasks. Instead you will spend a few days in each department and learn the basics of the company. After a month we will assign your jobs according to your performance and interests. Remember: if you don't understand something, ask. Never guess."
  questions:
    - text: 这些人第一个月主要做什么？
      translation: What will these people mainly do in their first month?
      answer: 熟悉各个部门
      distractors: [完成重要任务, 在自己选的部门工作, 了解顾客的兴趣]
      explanation: They will 到每个部门工作几天. 不用急着完成任务 rules out 完成重要任务.
    - text: 说话人最后提醒他们什么？
      translation: What does the speaker remind them of at the end?
      answer: 有问题要说出来
      distractors: [要按时完成任务, 多自己想办法, 早点儿选好部门]
      explanation: 遇到不懂的一定要问. 千万别自己猜 goes against 多自己想办法.

- id: sand-to-forest
  type: L2
  audio:
    - 三十年前，这个村子附近几乎看不到绿色，一刮风，天都是黄的。后来，村里人开始种{zhòng}树，第一年种{zhòng}了一千棵，只{zhǐ}活了不到一百棵。他们没有放弃，请来专家教他们方法。现在，这里已经有了一|大|片森林。
  translation: Thirty years ago there was hardly any green near this village, and the sky turned yellow whenever the wind blew. Then the villagers began planting trees. Of a thousand planted in the first year, fewer than a hundred survived. They didn't give up, and brought in experts to teach them. Today there is a large forest here.
  questions:
    - text: 第一年种{zhòng}树的结果怎么样？
      translation: How did the first year of planting go?
      answer: 大部分都死了
      distractors: [差不多活了一半, "只{zhǐ}种{zhòng}了一百棵", 得到了专家的表扬]
      explanation: Of a thousand, 只活了不到一百棵. A hundred counts survivors, not trees planted (只种了一百棵).
    - text: 这段话主要讲什么？
      translation: What is the passage mainly about?
      answer: 村里人改变了环境
      distractors: [怎样保护森林里的动物, 专家怎样研究大风, 村里人为什么离开家乡]
      explanation: It goes from no green to 一大片森林. Animals (怎样保护森林里的动物) are never mentioned.

- id: couple-housework
  type: L2
  audio:
    - 我和妻子刚结婚时，常为{wèi}谁做家务的事生气。后来我们把家里的活儿全写在纸上，各选自己不讨厌的。没想到，她最烦的做饭正好是我的爱好，而我最怕的整理房间，她却觉得很放松。问题就这样解决了。
  translation: When my wife and I first married, we often quarreled over the housework. Then we wrote every chore on paper and each picked the ones we didn't mind. It turned out that cooking, which she hates most, is my hobby, while tidying, which I dread, relaxes her. That solved the problem.
  questions:
    - text: 他们是怎么解决问题的？
      translation: How did they solve the problem?
      answer: 各做自己愿意做的
      distractors: [两个人一起做每件事, 每人做一个星期, 各选一件最讨厌的做]
      explanation: They 各选自己不讨厌的. They split by preference, not by week (每人做一个星期).
    - text: 关于妻子，可以知道什么？
      translation: What do we learn about the wife?
      answer: 不讨厌收拾屋子
      distractors: [很喜欢做菜, 最怕整理房间, 负责把家务写下来]
      explanation: Tidying makes her 觉得很放松. Cooking is his hobby, so 很喜欢做菜 is wrong.

- id: radio-book-hour
  type: L2
  audio:
    - 听众朋友，晚上好。今天要给大家介绍的这本书，作者不是什么著名作家，而是一位送了八年快递的小伙子。他用最普通的语言，记下了自己每天遇到的人和事。节目最后，我们会把十本书送给打进电话的听众。
  translation: Good evening, listeners. The author of today's book is no famous writer but a young man who delivered packages for eight years. In the plainest language he records the people and events of his days. At the end of the program we will give ten copies to listeners who call in.
  questions:
    - text: 那本书主要写了什么？
      translation: What is the book mainly about?
      answer: 作者自己的经历
      distractors: [著名作家的故事, 十位快递员的生活, 听众寄来的故事]
      explanation: He recorded 自己每天遇到的人和事. 不是什么著名作家 rules out 著名作家的故事.
    - text: 听众怎样才可能得到那本书？
      translation: How might a listener get the book?
      answer: 给节目打电话
      distractors: [给作者写信, '参加作者的见面会{2}', 去快递公司取]
      explanation: Copies go to 打进电话的听众. Delivery was the author's job, not the way to collect one (去快递公司取).

- id: shoes-in-afternoon
  type: L2
  audio:
    - 买鞋最好选在下午或者晚上，因为人走了一天的路，脚会比早上稍微大一点儿，这时候试着合适的鞋，平时穿才不会难受。另外，多数人的两只{zhī}脚并不完全一样大，所以两只{zhī}都要试，还要站起来走几步。
  translation: It is best to buy shoes in the afternoon or evening. After a day of walking your feet are slightly larger than in the morning, so shoes that fit then won't hurt in everyday wear. Also, most people's feet are not exactly the same size, so try both shoes, and stand up and walk a few steps.
  questions:
    - text: 为什么最好在下午买鞋？
      translation: Why is it best to buy shoes in the afternoon?
      answer: 脚的大小有变化
      distractors: [早上脚比较大, 下午常常打折, 下午有时间多走走]
      explanation: 脚会比早上稍微大一点儿. Discounts (下午常常打折) are not mentioned.
    - text: 试鞋时要注意什么？
      translation: What should you do when trying on shoes?
      answer: 左右都穿上走走
      distractors: [早晚各试一次, 要选大一号的, "只{zhǐ}试比较大的那只{zhī}脚"]
      explanation: 两只都要试，还要站起来走几步. Trying only one foot (只试比较大的那只脚) goes against this.

- id: four-and-eight
  type: L2
  audio:
    - 在中国，很多人|选手机号码时喜欢带“八”的，因为它听起来像“发”，让人想到赚钱；而“四”听起来像“死”，就不太受欢迎。不过，现在很多年轻人并不关心这些，对他们来说，号码好记才是最重要的。
  translation: In China many people like phone numbers with an eight, because it sounds like "fā" and suggests making money, while four sounds like "death" and is less popular. Many young people today don't care about this, though. For them, what matters most is that a number is easy to remember.
  questions:
    - text: 很多人为什么喜欢“八”？
      translation: Why do many people like the number eight?
      answer: 和它的读音有关
      distractors: [它比别的数字好记, 带“八”的号码便宜, 年轻人觉得它很流行]
      explanation: The reason is 听起来像“发”, its sound. It suggests wealth; it does not make a number cheap (带“八”的号码便宜).
    - text: 很多年轻人|选号码时最重视什么？
      translation: What do many young people value most in a number?
      answer: 是否容易记住
      distractors: [有没有“八”, 是不是带“四”, 能不能让人想到赚钱]
      explanation: 号码好记才是最重要的. They 并不关心 lucky digits, so 有没有“八” is wrong.

- id: sister-school-visit
  type: L2
  audio:
    - 上个月，二十名法国中学生来我们学校交流了一周。他们没住宾馆，而是住在中国同学家里，白天一起上课，晚上学包饺子。开始时大家只能用手比来比去，可到离开那天，好多人都抱在一起哭了，还约好明年在法国见。
  translation: Last month twenty French high school students spent a week at our school on an exchange. Instead of a hotel they stayed with Chinese classmates, attending class together by day and learning to make dumplings at night. At first everyone could only gesture, but on the day they left, many hugged and cried and agreed to meet in France next year.
  questions:
    - text: 那些法国学生住在哪儿？
      translation: Where did the French students stay?
      answer: 中国家庭里
      distractors: [学校附近的宾馆, 中国老师的家里, 留学生楼里]
      explanation: They stayed 在中国同学家里. 没住宾馆 rules out 学校附近的宾馆.
    - text: 根据这段话，可以知道什么？
      translation: What can we learn from the passage?
      answer: 两国学生成了好朋友
      distractors: [法国学生汉语很流利, 活动进行了一个月, 法国学生明年还来中国]
      explanation: They 抱在一起哭了 and planned to meet again. Having to gesture at first rules out 法国学生汉语很流利.

- id: online-doctor-village
  type: L2
  audio:
    - 以前，我们村的人看个病要坐三个小时的车进城。去年，村里的卫生室连上了互联网，通过视频，大医院的医生就能给我们看病，药第二天就寄到了。当然，要是病得{de}严重，需要做检查，还是得{děi}到城里去。
  translation: People in our village used to ride three hours to town to see a doctor. Last year the village clinic was connected to the internet, so doctors at big hospitals can see us by video, and the medicine arrives by mail the next day. Of course, if an illness is serious and tests are needed, we still have to go to town.
  questions:
    - text: 现在村里人看病有什么变化？
      translation: What has changed about seeing a doctor in the village?
      answer: 小病不用跑远路了
      distractors: [做检查也不用进城了, 医生每周来村里, 进城的车更快了]
      explanation: Doctors now see them 通过视频. The doctors do not travel there, so 医生每周来村里 is wrong.
    - text: 村里人怎么拿到药？
      translation: How do the villagers get their medicine?
      answer: 等快递送来
      distractors: [自己进城买, 请医生带过来, 当天去卫生室取]
      explanation: 药第二天就寄到了. Going to town (自己进城买) is only for serious cases that need tests.

- id: zoo-hidden-food
  type: L2
  audio:
    - 在我们动物园，给熊准备午饭要花两个小时。这不是因为它们吃得{de}多，而是因为我们要把食物放到不容易发现的地方：有的挂在树上，有的放在石头下面。有游客批评我们，说这是故意让动物饿肚子。其实，以前我们把食物直接放在盆里，熊十分钟就吃完了，剩下的时间不是睡觉，就是在门口走来走去。现在，它们吃的和过去一样多，却要找上半天，身体也比以前健康多了。
  translation: "At our zoo it takes two hours to prepare the bears' lunch. That is not because they eat a lot, but because we put the food where it is hard to find: some hangs in trees and some goes under rocks. Some visitors criticize us for deliberately letting the animals go hungry. In fact, we used to put the food straight into a basin. The bears finished it in ten minutes and spent the rest of the time sleeping or pacing by the door. Now they eat as much as before but have to search for ages, and they are much healthier."
  questions:
    - text: 给熊准备午饭为什么很花时间？
      translation: Why does preparing the bears' lunch take so long?
      answer: 要放在不同的地方
      distractors: ["熊吃得{de}特别多", 要先把食物做熟, 要先等熊睡醒]
      explanation: Food goes 在树上 and 在石头下面. 不是因为它们吃得多 rules out 熊吃得特别多.
    - text: 有的游客担心什么？
      translation: What are some visitors worried about?
      answer: 熊吃不饱
      distractors: [熊爬树有危险, "熊睡得{de}太久", 食物不干净]
      explanation: They say that the zoo 让动物饿肚子. Too much sleep (熊睡得太久) is the old problem that the keeper describes.
    - text: 和以前比，熊有什么变化？
      translation: How have the bears changed?
      answer: 活动时间多了
      distractors: [吃的东西少了, 吃饭速度快了, 更爱在门口等了]
      explanation: They now 要找上半天. 吃的和过去一样多 rules out 吃的东西少了.

- id: bookstore-all-night
  type: L2
  audio:
    - 我们这座城市有一家二十四小时不关门的书店。刚开的时候，很多人都说它肯定开不了多久，因为夜里几乎没人买书，电费和工资却一分也不能少。店主也确实连着两年没赚到钱。但慢慢地{de}，来的人多了：有准备考试的学生，有等早班火车的旅客，也有刚下夜班的护士。即使什么都不买，也没有人会赶他们走。后来，这些人白天也带着朋友来了。店主说：“我只是想给睡不着{zháo}的人留一个有光的地方。”
  translation: "Our city has a bookstore that stays open twenty-four hours. When it opened, many said that it wouldn't last, since hardly anyone buys books at night while electricity and wages still have to be paid. The owner did indeed make no money for two years running. But gradually more people came: students preparing for exams, travelers waiting for early trains, nurses just off the night shift. Nobody sends them away even if they buy nothing. Later they came back by day with friends. The owner says, \"I just wanted to keep a lighted place for people who can't sleep.\""
  questions:
    - text: 书店刚开时，很多人是什么态度？
      translation: What was many people's attitude when the store opened?
      answer: 怀疑它能否开下去
      distractors: [觉得它会很赚钱, 担心夜里不安全, 觉得店里工资太低]
      explanation: They said 它肯定开不了多久. They expected losses, the opposite of 觉得它会很赚钱.
    - text: 关于这家书店，可以知道什么？
      translation: What do we learn about the bookstore?
      answer: 不买书也可以待{dāi}着
      distractors: ["只{zhǐ}在夜里开门", 第一年就赚了钱, 白天几乎没有客人]
      explanation: 即使什么都不买，也没有人会赶他们走. It is open all twenty-four hours, so 只在夜里开门 is wrong.
    - text: 店主为什么夜里不关门？
      translation: Why does the owner stay open at night?
      answer: 想给别人带来方便
      distractors: ["自己总是睡不着{zháo}", 想多赚些钱交电费, 附近的护士要求的]
      explanation: He wants to 给睡不着的人留一个有光的地方. The sleepless are his visitors, not himself (自己总是睡不着).
