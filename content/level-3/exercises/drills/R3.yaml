- id: drill-r3-01
  type: R3
  text: 很多人喜欢一边吃饭一边看手机，其实这个习惯很不好，因为这样容易吃得{de}太多，时间长{cháng}了就会变胖。
  translation: Many people like looking at their phones while eating. It is actually a bad habit, because you easily eat too much and over time put on weight.
  questions:
    - text: 吃饭时看手机容易：
      translation: "Looking at your phone while eating makes it easy to:"
      answer: 吃得{de}太多
      distractors: [眼睛不舒服, 忘记吃饭]
      explanation: The text says 容易吃得太多. It does not mention 眼睛.

- id: drill-r3-02
  type: R3
  text: 我家楼下新开了一家水果店，那里的水果虽然比超市的贵一点儿，但是特别新鲜，所以我常去。
  translation: A new fruit shop has opened downstairs. Its fruit costs a little more than the supermarket's but is especially fresh, so I often go there.
  questions:
    - text: 他为什么常去那家店？
      translation: Why does he often go to that shop?
      answer: 水果新鲜
      distractors: [比超市便宜, 服务很热情]
      explanation: 所以 follows 特别新鲜. The shop is 比超市的贵, so 比超市便宜 is wrong.

- id: drill-r3-03
  type: R3
  text: 小张，我下午要去机场接一位客人，三点的会议我不能参加了，请你帮我记一下会{2}上说了什么。
  translation: Xiao Zhang, I have to meet a guest at the airport this afternoon and can't attend the three o'clock meeting. Please note down what is said for me.
  questions:
    - text: 他希望小张做什么？
      translation: What does he want Xiao Zhang to do?
      answer: 开会时做笔记
      distractors: [去机场接客人, 换个时间开会]
      explanation: 帮我记一下 asks for notes. The writer is the one going to 接客人.

- id: drill-r3-04
  type: R3
  text: 弟弟以前不爱运动，经常感冒。从去年起，他每周打三次网球，现在身体好|多了，个子也长{zhǎng}高了。
  translation: My younger brother used to dislike exercise and often caught colds. Since last year he has played tennis three times a week. Now he is much healthier and taller too.
  questions:
    - text: 弟弟现在：
      translation: "Now the younger brother:"
      answer: 比以前健康
      distractors: [还是常感冒, 每天打网球]
      explanation: 身体好多了 means healthier. He plays 每周三次, not 每天.

- id: drill-r3-05
  type: R3
  text: 中国很大，北方和南方的天气很不一样。三月的时候，北方有的地方还在下雪，南方已经到处都是花{2}了。
  translation: China is large, and the weather in the north and south is very different. In March it is still snowing in parts of the north, while the south is already full of flowers.
  questions:
    - text: 这段话主要说的是：
      translation: "This passage is mainly about:"
      answer: 南北的天气不同
      distractors: [北方的雪很大, 南方的花很多]
      explanation: The main point is 天气很不一样. The snow is only an example.

- id: drill-r3-06
  type: R3
  text: 这双鞋是我在网上买的，颜色和照片上一样，就是小了一点儿。我已经跟店里说好了，明天换一双。
  translation: I bought these shoes online. The color matches the photo, but they are a little small. I've arranged with the shop to exchange them tomorrow.
  questions:
    - text: 他为什么要换鞋？
      translation: Why is he exchanging the shoes?
      answer: 大小不合适
      distractors: [颜色不好看, 跟照片不一样]
      explanation: They are 小了一点儿. The color is 和照片上一样, so 跟照片不一样 is wrong.

- id: drill-r3-07
  type: R3
  text: 我刚到中国留学的时候，汉语说得{de}不好，总是怕说错，所以很少跟别人说话。后来老师告诉我：“说错了没关系，不说才是最大的问题。”从那以后，我每天都找中国同学聊天儿。半年过去了，我的汉语水平提高了很多。
  translation: When I first came to China to study, my Chinese was poor and I was always afraid of making mistakes, so I rarely spoke to anyone. Then my teacher told me, "Mistakes don't matter. Not speaking is the real problem." From then on I chatted with Chinese classmates every day. Half a year later my Chinese had improved a lot.
  questions:
    - text: 他刚到中国时为什么很少说话？
      translation: Why did he rarely speak at first?
      answer: 担心自己会说错
      distractors: [没有中国同学, 不喜欢聊天儿]
      explanation: He 总是怕说错. Later he chats daily, so 不喜欢聊天儿 is wrong.
    - text: 老师认为学汉语应该：
      translation: "The teacher thinks that learners of Chinese should:"
      answer: 多跟别人说
      distractors: [少说错话, 先学半年再说]
      explanation: 不说才是最大的问题 urges him to speak. 说错了没关系 rules out 少说错话.

- id: drill-r3-08
  type: R3
  text: 昨天下班的时候，我把包忘在出租车上了，里面有手机和银行卡。我急坏了，马上用同事的手机给自己打电话。接电话的是那位司机，他让我别着急。二十分钟以后，他就把包送到了我们公司门口，而且一分钱也没要。
  translation: After work yesterday I left my bag in a taxi, with my phone and bank card in it. I was frantic and immediately called my own number on a colleague's phone. The driver answered and told me not to worry. Twenty minutes later he brought the bag to our office door and would not take a cent.
  questions:
    - text: 她昨天为什么着急？
      translation: Why was she anxious yesterday?
      answer: 包不见了
      distractors: [打不到车, 手机坏了]
      explanation: She 把包忘在出租车上了. Her phone was in the bag, not broken (坏了).
    - text: 关于那位司机，可以知道：
      translation: What do we learn about the driver?
      answer: 愿意帮助别人
      distractors: [是她的同事, 要了二十块钱]
      explanation: He returned the bag and 一分钱也没要. 二十 is the number of minutes.

- id: drill-r3-09
  type: R3
  text: 我爸爸是一名出租车司机，他在这个城市开了二十年车，几乎每条街都认识，开车不用看地图。
  translation: My dad is a taxi driver. He has driven in this city for twenty years, knows almost every street and needs no map.
  questions:
    - text: 他爸爸：
      translation: "His father:"
      answer: 很了解这个城市
      distractors: [开车时|常看地图, 刚搬到这个城市]
      explanation: 几乎每条街都认识 shows that he knows the city. He 不用看地图.

- id: drill-r3-10
  type: R3
  text: 大家请注意，因为要检查电梯，明天上午九点到十一点电梯不能用，请大家走楼梯，下楼时注意安全。
  translation: Attention, everyone. The elevator will be out of use from nine to eleven tomorrow morning for an inspection. Please use the stairs and take care going down.
  questions:
    - text: 明天上午十点，大家：
      translation: "At ten tomorrow morning, people:"
      answer: 只能走楼梯
      distractors: [不可以下楼, 要检查身体]
      explanation: The elevator is out from nine to eleven, so 请大家走楼梯. It is the elevator that is checked, not 身体.

- id: drill-r3-11
  type: R3
  text: 以前人们出门要带很多钱，现在只要带着手机，买东西、坐车、吃饭就都没问题了，真|是方便极了。
  translation: People used to take a lot of cash when they went out. Now, as long as you have your phone, shopping, transportation and meals are no problem. It is wonderfully convenient.
  questions:
    - text: 根据这段话，现在：
      translation: "According to the passage, nowadays:"
      answer: 手机非常有用
      distractors: [东西更贵了, 坐车很难]
      explanation: 只要带着手机 everything can be paid for. 带很多钱 is about cash, not prices (更贵了).

- id: drill-r3-12
  type: R3
  text: 姐姐和我长{zhǎng}得{de}很像，但是爱好很不一样。她喜欢安静，一有时间就看书；我喜欢运动，周末总是在球场上。
  translation: My older sister and I look alike, but our interests are very different. She likes quiet and reads whenever she has time. I like sports and spend every weekend on the court.
  questions:
    - text: 她和姐姐：
      translation: "She and her sister:"
      answer: 兴趣不同
      distractors: [都爱看书, "长{zhǎng}得{de}不像"]
      explanation: 爱好很不一样 means different interests. Only the sister likes to 看书.

- id: drill-r3-13
  type: R3
  text: 遇到不认识的词，不要马上查词典，可以先把句子读完，想一想它可能是什么意思，这样记|得{de}更清楚。
  translation: When you meet a word you don't know, don't look it up right away. Finish the sentence first and think what it might mean. You will remember it better.
  questions:
    - text: 遇到不认识的词，最好先：
      translation: "When you meet an unknown word, it is best first to:"
      answer: 自己想一想
      distractors: [马上查词典, 写在本子上]
      explanation: The advice is 想一想它可能是什么意思. 马上查词典 follows 不要.

- id: drill-r3-14
  type: R3
  text: 这个房子离地铁站很近，附近还有学校和医院。我和妻子都很满意，就是觉得有点儿贵，想再看看别的。
  translation: This apartment is close to the subway, with a school and a hospital nearby. My wife and I both like it, but we find it a bit expensive and want to look at others.
  questions:
    - text: 关于这个房子，他们：
      translation: "As for this apartment, they:"
      answer: 还没决定买
      distractors: [觉得不方便, 已经搬进去了]
      explanation: 想再看看别的 shows that they have not decided. The location is convenient, so 觉得不方便 is wrong.

- id: drill-r3-15
  type: R3
  text: 我小时候住在奶奶家，她家后面有一个小花园。夏天的晚上，屋子里太热，我们就把椅子搬到花园里，一边吃西瓜，一边看月亮，奶奶还会给我讲故事。现在我住在大城市，家里有空调，可是我总觉得没有那时候快乐。
  translation: As a child I lived at Grandma's, and there was a little garden behind her house. On summer evenings it was too hot indoors, so we carried chairs into the garden and ate watermelon while looking at the moon, and Grandma told me stories. Now I live in a big city with air conditioning, but I never feel as happy as I did then.
  questions:
    - text: 他们为什么晚上去花园？
      translation: Why did they go to the garden in the evening?
      answer: 外面更凉快
      distractors: [想看看花, 屋子里没有灯]
      explanation: 屋子里太热, so the garden was cooler. Nothing is said about a 灯.
    - text: 他觉得：
      translation: "He feels that:"
      answer: 小时候更快乐
      distractors: [大城市更舒服, 空调没有用]
      explanation: 没有那时候快乐 means that he was happier as a child. He has a 空调 but does not call it useless.

- id: drill-r3-16
  type: R3
  text: 李老师教了三十年数学，今天是她最后一次上课。她走进教室的时候，发现里面坐着很多大人，他们都是她以前的学生，有的还|是坐飞机从外地回来的。黑板上写着“老师，谢谢您”。李老师看着大家，半天说不出话来。
  translation: Ms. Li has taught math for thirty years, and today was her last class. When she walked into the classroom she found many adults sitting there. They were all former students, and some had flown back from other places. On the blackboard were the words "Thank you, teacher." Ms. Li looked at them and for a long time could not speak.
  questions:
    - text: 教室里的那些大人是谁？
      translation: Who were the adults in the classroom?
      answer: 她教过{guo}的学生
      distractors: [学生的爸爸妈妈, 外地来的老师]
      explanation: They are 她以前的学生. Some came 从外地, but they are not said to be 老师.
    - text: 关于李老师，可以知道：
      translation: What do we learn about Ms. Li?
      answer: 以后不再上课了
      distractors: [今年刚三十岁, 今天非常生气]
      explanation: Today is her 最后一次上课. 三十 is the number of years that she taught.
