- id: drill-l3-01
  type: L3
  audio:
    - 我以前很怕狗，后来邻居家养了一只{zhī}小狗，我慢慢就不害怕了。
  translation: I used to be afraid of dogs. Then my neighbors got a puppy, and I gradually stopped being scared.
  questions:
    - text: 说话人现在怎么样？
      translation: What is true of the speaker now?
      answer: 已经不怕狗了
      distractors: ["养了一只{zhī}狗", 害怕见邻居]
      explanation: The speaker says 慢慢就不害怕了. It is the neighbors who 养了一只狗.

- id: drill-l3-02
  type: L3
  audio:
    - 同学们，明天的考试八点半开始，请大家带好铅笔，不要带手机。
  translation: Everyone, tomorrow's exam starts at 8:30. Please bring a pencil, and don't bring your phone.
  questions:
    - text: 明天考试要带什么？
      translation: What should they bring to the exam?
      answer: 铅笔
      distractors: [手机, 词典]
      explanation: The teacher says 带好铅笔. 手机 follows 不要带.

- id: drill-l3-03
  type: L3
  audio:
    - 这家面包店的东西又新鲜又便宜，下午去的话，常常什么都买不到了。
  translation: This bakery's goods are fresh and cheap. If you go in the afternoon, there is often nothing left.
  questions:
    - text: 关于这家店，可以知道什么？
      translation: What do we learn about the shop?
      answer: 很受欢迎
      distractors: [下午才开门, 东西比较贵]
      explanation: Selling out by afternoon shows that it is popular. 买不到 does not mean 下午才开门.

- id: drill-l3-04
  type: L3
  audio:
    - 我爷爷七十多岁了，每天早上都去公园锻炼，看起来只有六十岁。
  translation: My grandpa is over seventy. He exercises in the park every morning and looks only sixty.
  questions:
    - text: 爷爷怎么样？
      translation: What is true of Grandpa?
      answer: 看起来年轻
      distractors: [今年六十岁, 不喜欢出门]
      explanation: He 看起来只有六十岁 but is really 七十多岁, so 今年六十岁 is wrong.

- id: drill-l3-05
  type: L3
  audio:
    - 小王，我到楼下了才发现灯没关，你离开办公室的时候帮我关一下吧。
  translation: Xiao Wang, I only noticed downstairs that I left the light on. Please turn it off when you leave the office.
  questions:
    - text: 说话人让小王做什么？
      translation: What does the speaker ask Xiao Wang to do?
      answer: 关灯
      distractors: [下楼, 关电脑]
      explanation: The speaker says 灯没关 and 帮我关一下. The speaker, not Xiao Wang, is 到楼下了.

- id: drill-l3-06
  type: L3
  audio:
    - 我最喜欢秋天，因为天气不冷也不热，而且山上的树都变黄了，漂亮极了。
  translation: I like fall best, because it is neither cold nor hot and the trees on the hills turn yellow. It's gorgeous.
  questions:
    - text: 说话人最喜欢哪个季节？
      translation: Which season does the speaker like best?
      answer: 秋天
      distractors: [春天, 夏天]
      explanation: The speaker says 最喜欢秋天. 春天 is mild too but is not mentioned.

- id: drill-l3-07
  type: L3
  audio:
    - 我以为今天是星期五，很早就到了公司，才发现一个人也没有。
  translation: I thought today was Friday and got to the office early, only to find nobody there.
  questions:
    - text: 说话人怎么了？
      translation: What happened to the speaker?
      answer: 记错了时间
      distractors: [上班迟到了, 走错了地方]
      explanation: 以为 marks a mistaken belief about the day. The speaker came 很早, so 迟到 is wrong.

- id: drill-l3-08
  type: L3
  audio:
    - 这辆自行车我骑了八年了，虽然很旧，但是一直没坏过{guo}，我还不想换。
  translation: I've ridden this bike for eight years. It's old but has never broken down, and I don't want to replace it yet.
  questions:
    - text: 那辆自行车怎么样？
      translation: What is true of the bicycle?
      answer: 还能骑
      distractors: [经常坏, 是新买的]
      explanation: 一直没坏过 means that it still works and rules out 经常坏.

- id: drill-l3-09
  type: L3
  audio:
    - 上个周末，我和朋友打算去爬山。我们早上七点就出发了，没想到刚到山下，天就下起了大雨。我们就在附近找了一家小店，一边喝茶一边聊天儿。虽然没爬山，但是大家聊得{de}非常开心。
  translation: Last weekend my friends and I planned to climb a mountain. We set off at seven, but just as we reached the foot, it began to pour. So we found a small shop nearby and chatted over tea. We didn't climb the mountain, but everyone had a great time talking.
  questions:
    - text: 他们为什么没爬山？
      translation: Why didn't they climb the mountain?
      answer: 天气变坏了
      distractors: [出发太晚, 太累了]
      explanation: It began to 下起了大雨. They left at 七点, so 出发太晚 is wrong.
    - text: 他们在小店里做了什么？
      translation: What did they do in the shop?
      answer: 喝茶聊天儿
      distractors: [买了几把伞, 吃了早饭]
      explanation: They were 一边喝茶一边聊天儿. It rained, but nobody bought 伞.

- id: drill-l3-10
  type: L3
  audio:
    - 大家注意，我们在这儿玩两个小时，十一点半在公园南门上车，请不要迟到。
  translation: Attention, everyone. We have two hours here and will board the bus at the park's south gate at 11:30. Please don't be late.
  questions:
    - text: 大家应该在哪儿上车？
      translation: Where should everyone board?
      answer: 公园南门
      distractors: [公园北门, 宾馆门口]
      explanation: The speaker says 在公园南门上车. 北门 would be the north gate.

- id: drill-l3-11
  type: L3
  audio:
    - 妹妹从小就对动物感兴趣，她说长大以后想去动物园工作。
  translation: My younger sister has been interested in animals since she was little. She says she wants to work at a zoo when she grows up.
  questions:
    - text: 妹妹以后想做什么？
      translation: What does the sister want to do in the future?
      answer: 照顾动物
      distractors: [教小朋友, 出国留学]
      explanation: 去动物园工作 means looking after animals. Teaching (教小朋友) is not mentioned.

- id: drill-l3-12
  type: L3
  audio:
    - 从这儿到西安，坐飞机两个小时，坐高铁四个小时，但是高铁很少晚点，我一般都坐高铁。
  translation: From here to Xi'an is two hours by plane and four by high-speed train, but the train is rarely late, so I usually take it.
  questions:
    - text: 说话人为什么常坐高铁？
      translation: Why does the speaker usually take the train?
      answer: 很少晚点
      distractors: [比飞机快, 票很便宜]
      explanation: The reason is 高铁很少晚点. It takes longer, so 比飞机快 is wrong.

- id: drill-l3-13
  type: L3
  audio:
    - 这种药一天吃两次，早晚饭后吃。吃药的这几天，一定不要喝酒。
  translation: Take this medicine twice a day, after breakfast and dinner. Be sure not to drink alcohol on the days you take it.
  questions:
    - text: 吃这种药要注意什么？
      translation: What must you be careful about with this medicine?
      answer: 不能喝酒
      distractors: [要在饭前吃, 一天吃三次]
      explanation: The speaker says 一定不要喝酒. It is taken 饭后, not 饭前.

- id: drill-l3-14
  type: L3
  audio:
    - 我和李明是小学同学，二十年没见了，昨天在街上遇到，他几乎没什么变化。
  translation: Li Ming and I were in primary school together. We hadn't met for twenty years, and when I ran into him on the street yesterday he had hardly changed.
  questions:
    - text: 关于李明，可以知道什么？
      translation: What do we learn about Li Ming?
      answer: 变化很小
      distractors: [是小学老师, 今年二十岁]
      explanation: 几乎没什么变化 means that he has hardly changed. 二十年 is how long they had not met, not his age.

- id: drill-l3-15
  type: L3
  audio:
    - 刚来中国的时候，我看不懂菜单，每次吃饭都只能看着照片点菜。
  translation: When I first came to China I couldn't read menus, so I could only order from the photos.
  questions:
    - text: 说话人刚来中国时怎么点{2}菜？
      translation: How did the speaker order at first?
      answer: 看着照片点{2}
      distractors: [查词典, 问朋友]
      explanation: The speaker says 看着照片点菜. No 词典 is mentioned.

- id: drill-l3-16
  type: L3
  audio:
    - 妈妈，我今天要在图书馆复习，晚|点儿回家，你们先吃，不用等我。
  translation: Mom, I'm going to review in the library today and will be home late. Go ahead and eat. Don't wait for me.
  questions:
    - text: 说话人为什么晚回家？
      translation: Why will the speaker be home late?
      answer: 要学习
      distractors: [要去吃饭, 要等同学]
      explanation: 在图书馆复习 is studying. It is the family who are told to eat first, so 要去吃饭 is wrong.

- id: drill-l3-17
  type: L3
  audio:
    - 我们小区旁边以前是一块草地，现在变成了体育馆，大家运动方便多了。
  translation: There used to be a lawn next to our neighborhood. Now it's a gym, and exercising is much easier for everyone.
  questions:
    - text: 小区旁边现在是什么？
      translation: What is next to the neighborhood now?
      answer: 体育馆
      distractors: [草地, 图书馆]
      explanation: It 现在变成了体育馆. 草地 is what was there 以前.

- id: drill-l3-18
  type: L3
  audio:
    - 我女儿今年上一年级。开学第一天，她哭着不愿意进教室，我担心了一天。没想到下午去接她的时候，她笑着跑出来，告诉我她认识了两个新朋友。现在她每天很早就起床，总是怕上学迟到。
  translation: My daughter is in first grade this year. On the first day she cried and wouldn't go into the classroom, and I worried all day. To my surprise, when I picked her up she ran out smiling and told me she had made two new friends. Now she gets up early every day, always afraid of being late for school.
  questions:
    - text: 开学第一天早上，女儿怎么了？
      translation: What happened on the first morning of school?
      answer: 不想进教室
      distractors: [上学迟到了, 忘了带书包]
      explanation: She 哭着不愿意进教室. 迟到 is only what she is afraid of now.
    - text: 女儿现在怎么样？
      translation: What is true of the daughter now?
      answer: 很喜欢上学
      distractors: [还是经常哭, 没有好朋友]
      explanation: She gets up early and does not want to be late, so she likes school. She cried only on the first day.

- id: library-closing-early
  type: L3
  audio:
    - 同学们请注意，因为明天放假，图书馆今天下午四点就关门，要借书的请早点儿来。
  translation: Attention, students. Because tomorrow is a holiday, the library closes at four today. Come early if you want to borrow books.
  questions:
    - text: 图书馆今天怎么样？
      translation: What is true of the library today?
      answer: 关门比平时早
      distractors: [放假不开门, 不可以借书]
      explanation: 四点就关门 means earlier than usual. 放假 is tomorrow, not today.

- id: grandmother-learns-dancing
  type: L3
  audio:
    - 奶奶以前总是一个人在家看电视，学|会跳舞以后，她认识了不少新朋友。
  translation: Grandma used to watch TV alone at home. Since learning to dance, she has made many new friends.
  questions:
    - text: 奶奶有什么变化？
      translation: How has Grandma changed?
      answer: 朋友变多了
      distractors: [更爱看电视了, 不愿意出门了]
      explanation: She 认识了不少新朋友. 看电视 is what she did 以前.

- id: coffee-only-mornings
  type: L3
  audio:
    - 我很爱喝咖啡，但是只{zhǐ}在上午喝，如果下午喝了，晚上就睡不好。
  translation: I love coffee but only drink it in the morning. If I have it in the afternoon, I sleep badly at night.
  questions:
    - text: 说话人为什么下午不喝咖啡？
      translation: Why doesn't the speaker drink coffee in the afternoon?
      answer: 会影响睡觉
      distractors: [下午工作太忙, 已经不爱喝了]
      explanation: 晚上就睡不好 gives the reason. 已经不爱喝了 contradicts 我很爱喝咖啡.

- id: takeout-with-neighbor
  type: L3
  audio:
    - 喂，您好，您的外卖到了，家里没有人，我先放在您邻居那儿了。
  translation: Hello, your takeout has arrived. Nobody was home, so I've left it with your neighbor.
  questions:
    - text: 外卖现在在哪儿？
      translation: Where is the takeout now?
      answer: 邻居家
      distractors: [家门口, 饭馆里]
      explanation: The caller says 放在您邻居那儿了. It was not left at the 家门口.

- id: taller-younger-brother
  type: L3
  audio:
    - 我弟弟比我小三岁，可是个子比我高，别人常常以为他是哥哥。
  translation: My brother is three years younger but taller than I am, so people often think he is the older one.
  questions:
    - text: 关于弟弟，可以知道什么？
      translation: What do we learn about the brother?
      answer: 长{zhǎng}得{de}比较高
      distractors: [比说话人大三岁, 比说话人矮]
      explanation: He is 个子比我高. People only 以为 that he is older; he is 小三岁.

- id: learning-with-songs
  type: L3
  audio:
    - 我学汉语的方法是听中文歌，遇到不懂的词就记下来，第二天去问老师。
  translation: I learn Chinese by listening to Chinese songs. I note any word I don't understand and ask my teacher the next day.
  questions:
    - text: 遇到不懂的词，说话人会先做什么？
      translation: What does the speaker do first with an unknown word?
      answer: 写下来
      distractors: [问老师, 再听一遍]
      explanation: 就记下来 comes first. 问老师 happens 第二天.

- id: boats-stopped-by-wind
  type: L3
  audio:
    - 游客朋友们，今天风太大，不能坐船了，已经买了票的，明天还可以用。
  translation: Dear visitors, it is too windy for boat rides today. Tickets already bought can be used tomorrow.
  questions:
    - text: 已经买了票的游客可以怎么做？
      translation: What can visitors with tickets do?
      answer: 明天再来坐
      distractors: [今天下午坐船, 换一条大船]
      explanation: The tickets 明天还可以用. 今天下午坐船 is ruled out by 今天风太大.

- id: first-salary-gift
  type: L3
  audio:
    - 工作第一个月，我给爸爸买了一双鞋，他嘴上说太贵了，可是天天都穿着。
  translation: In my first month at work I bought Dad a pair of shoes. He said they cost too much, but he wears them every day.
  questions:
    - text: 爸爸觉得那双鞋怎么样？
      translation: How does Dad feel about the shoes?
      answer: 其实很喜欢
      distractors: [穿着不舒服, 太贵了不想穿]
      explanation: 天天都穿着 shows that he likes them. He says 太贵了, but he does wear them.

- id: wrong-bus-new-park
  type: L3
  audio:
    - 昨天我坐错了公交车，没想到下车的地方有个小公园，又安静又漂亮。
  translation: Yesterday I took the wrong bus, and where I got off there happened to be a quiet, pretty little park.
  questions:
    - text: 说话人是怎么发现那个公园的？
      translation: How did the speaker find the park?
      answer: 因为坐错了公交车
      distractors: [听朋友说的, 在地图上查的]
      explanation: It began with 坐错了公交车. 没想到 shows that it was not looked up 在地图上.

- id: stairs-instead-of-gym
  type: L3
  audio:
    - 我没时间去体育馆，所以每天上班都不坐电梯，自己爬十层楼，这也是锻炼。
  translation: I have no time for the gym, so I skip the elevator at work and climb ten floors. That is exercise too.
  questions:
    - text: 说话人怎么锻炼？
      translation: How does the speaker exercise?
      answer: 爬楼梯
      distractors: [去体育馆, 走路去上班]
      explanation: The speaker 自己爬十层楼. There is 没时间 to 去体育馆.

- id: seasonal-menu
  type: L3
  audio:
    - 这家饭馆的菜单每个季节都会换，因为他们只{zhǐ}用那个季节最新鲜的菜。
  translation: This restaurant changes its menu every season, because it uses only the freshest seasonal vegetables.
  questions:
    - text: 这家饭馆的菜单多久换一次？
      translation: About how often does the menu change?
      answer: 三个月
      distractors: [一个月, 一年]
      explanation: 每个季节 is once a season, about three months. In 一年 it changes four times.

- id: message-pick-up-son
  type: L3
  audio:
    - 小刘，我这儿的会{2}还没结束，你能帮我去学校接一下儿子吗？他四点半放学。
  translation: Xiao Liu, my meeting isn't over yet. Could you pick up my son from school? He gets out at 4:30.
  questions:
    - text: 说话人希望小刘做什么？
      translation: What does the speaker want Xiao Liu to do?
      answer: 去接孩子
      distractors: [来参加会议, 送儿子上学]
      explanation: The request is 接一下儿子. 送儿子上学 is the opposite trip; the boy is about to 放学.

- id: southerner-first-snow
  type: L3
  audio:
    - 我是南方人，二十岁到北京上大学，才第一次看见雪，高兴得{de}在外面玩了半天。
  translation: I'm from the south and first saw snow at twenty, when I went to college in Beijing. I was so happy that I played outside for ages.
  questions:
    - text: 关于说话人，可以知道什么？
      translation: What do we learn about the speaker?
      answer: 小时候没见过{guo}雪
      distractors: [是在北京出生的, 不习惯北方的冬天]
      explanation: 二十岁……才第一次看见雪 means no snow in childhood. 北京 is where the speaker studied, not 出生.

- id: camera-versus-phone
  type: L3
  audio:
    - 现在用手机照相很方便，可是出去旅游的时候，我还是愿意带上我的旧相机。
  translation: Taking photos with a phone is easy now, but when I travel I still prefer to bring my old camera.
  questions:
    - text: 旅游时，说话人喜欢用什么照相？
      translation: What does the speaker like to take photos with on trips?
      answer: 旧相机
      distractors: [自己的手机, 新买的相机]
      explanation: 还是愿意带上我的旧相机 gives the choice. The 手机 is only called 方便.

- id: notes-for-sick-classmate
  type: L3
  audio:
    - 小红住院了，一个星期没来上课，我每天放学后都把笔记拍下来发给她。
  translation: Xiaohong is in the hospital and has missed a week of class. Every day after school I photograph my notes and send them to her.
  questions:
    - text: 说话人是怎么帮助小红的？
      translation: How does the speaker help Xiaohong?
      answer: 发笔记给她
      distractors: [去医院照顾她, 帮她写作业]
      explanation: The speaker will 把笔记拍下来发给她. She is 住院, but nothing is said about going to 照顾她.

- id: bananas-not-in-fridge
  type: L3
  audio:
    - 香蕉最好别放在冰箱里，那样很快就会变|黑，放在凉快的地方就可以了。
  translation: It's best not to keep bananas in the fridge, where they soon turn black. A cool place will do.
  questions:
    - text: 香蕉应该放在哪儿？
      translation: Where should bananas be kept?
      answer: 比较凉快的地方
      distractors: [冰箱里面, 有太阳的地方]
      explanation: The advice is 放在凉快的地方. 冰箱里 follows 最好别.

- id: borrowed-raincoat
  type: L3
  audio:
    - 上周五下班时突然下起了大雨，我没带伞，只能站在公司门口等。一位不认识的阿姨看见了，就把她的雨衣给了我，说她丈夫马上开车来接她。这几天我一直带着那件雨衣，希望能再遇到她，把雨衣还{huán}给她。
  translation: Last Friday it suddenly poured as I left work. I had no umbrella and could only wait at the door. A woman I didn't know gave me her raincoat, saying her husband was about to pick her up by car. I've been carrying it ever since, hoping to meet her again and return it.
  questions:
    - text: 阿姨为什么不需要雨衣？
      translation: Why didn't the woman need the raincoat?
      answer: 有人开车来接她
      distractors: [她带了一把伞, 雨已经不下了]
      explanation: 她丈夫马上开车来接她 explains it. The only 伞 mentioned is the one the speaker did not bring.
    - text: 说话人为什么一直带着雨衣？
      translation: Why does the speaker keep carrying the raincoat?
      answer: 想还{huán}给阿姨
      distractors: [担心再下雨, 想送给同事]
      explanation: The speaker hopes to 把雨衣还给她. 担心再下雨 sounds natural but is never said.

- id: puppy-gets-son-up
  type: L3
  audio:
    - 我儿子以前每天早上都起不来，上学经常迟到。上个月，我们家养了一只{zhī}小狗，我告诉他，带小狗出去是他的工作。从那以后，他每天六点半就自己起床，先带小狗去楼下跑一会儿，再去上学，一次也没迟到过{guo}。
  translation: My son used to be unable to get up and was often late for school. Last month we got a puppy, and I told him that walking it was his job. Since then he has gotten up by himself at 6:30, taken the puppy for a run downstairs and then gone to school, and he hasn't been late once.
  questions:
    - text: 儿子现在起床后先做什么？
      translation: What does the son do first after getting up?
      answer: 带狗出去
      distractors: [马上去上学, 给小狗洗澡]
      explanation: He 先带小狗去楼下跑一会儿. 上学 comes after that.
    - text: 儿子有了什么变化？
      translation: How has the son changed?
      answer: 不再迟到了
      distractors: [学习成绩更好了, '跑得{de}更快了']
      explanation: The passage ends 一次也没迟到过. He runs with the dog, but 跑得更快了 is not said.
