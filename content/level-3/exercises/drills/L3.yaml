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
