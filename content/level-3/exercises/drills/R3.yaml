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

- id: plants-need-less-water
  type: R3
  text: 我第一次养花的时候，怕它渴，每天都给它很多水，没想到它很快就不行了。后来才知道，这|种{zhǒng}|花{2}半个月给一次水就可以。
  translation: The first time I kept a plant, I watered it heavily every day for fear it was thirsty, and it soon died. Later I learned that this kind needs water only every two weeks.
  questions:
    - text: “我”的花不行了，是因为：
      translation: 'The plant died because:'
      answer: 水给得{de}太多
      distractors: ['半个月没给{gěi}水', 没有见到太阳]
      explanation: It got 很多水 every day. 半个月 is how rarely it should have been watered.

- id: notice-lost-schoolbag
  type: R3
  text: 今天上午，有同学在二层教室发现了一个蓝色书包，里面有一本数学书和一个耳机。请丢了书包的同学到校长{zhǎng}办公室来拿。
  translation: This morning a student found a blue schoolbag in a second-floor classroom, with a math book and earphones inside. The owner should collect it from the principal's office.
  questions:
    - text: 书包现在在：
      translation: 'The schoolbag is now in:'
      answer: 校长{zhǎng}办公室
      distractors: [二层的教室里, 数学老师那儿]
      explanation: The owner should go 到校长办公室来拿. 二层的教室 is where it was found.

- id: travel-light
  type: R3
  text: 出门旅游，行李不用带太多。牙刷这些小东西在哪儿都能买到，但是自己常吃的药一定要带上，因为外地不一定有。
  translation: You needn't pack much for a trip. Small things like toothbrushes are sold everywhere, but be sure to bring your regular medicine, which may not be available elsewhere.
  questions:
    - text: 根据这段话，旅游时必须带：
      translation: 'According to the text, on a trip you must bring:'
      answer: 自己常用的药
      distractors: [新的牙刷, 很多衣服]
      explanation: It says 常吃的药一定要带上. A 牙刷 can be bought anywhere.

- id: quiet-colleague-sings
  type: R3
  text: 小陈平时不爱说话，我们都以为他没有什么爱好。没想到在新年晚会上，他一唱歌，大家都安静了下来，真|是太好听了。
  translation: Xiao Chen doesn't usually talk much, and we thought he had no hobbies. But when he sang at the New Year party, everyone fell silent. It was beautiful.
  questions:
    - text: 关于小陈，可以知道：
      translation: 'We learn that Xiao Chen:'
      answer: 很会唱歌
      distractors: [没有什么爱好, 喜欢跟人聊天儿]
      explanation: His singing was 太好听了. 没有什么爱好 follows 以为, a mistaken belief.

- id: weekend-call-home
  type: R3
  text: 虽然我在外国工作，不能常回家，但是每个周末都会给家里打电话。说的都是些小事，可是听到家人的声音，我就放心了。
  translation: I work abroad and can't often go home, but I call home every weekend. We only talk about small things, but hearing my family's voices puts my mind at rest.
  questions:
    - text: “我”每个周末：
      translation: 'Every weekend the writer:'
      answer: 跟家人聊天儿
      distractors: ['回家看{kàn}家人', 去外国工作]
      explanation: The writer will 给家里打电话. 回家看家人 contradicts 不能常回家.

- id: cheap-tickets-early
  type: R3
  text: 我以前过节都坐飞机回家，虽然快，但是机场离家太远。去年我家附近有了高铁站，下车走十分钟就到家，我就再也没坐过{guo}飞机。
  translation: I used to fly home for holidays. It was fast, but the airport is too far from home. Last year a high-speed rail station opened a ten-minute walk from home, and I haven't flown since.
  questions:
    - text: “我”现在不坐飞机，是因为：
      translation: 'The writer no longer flies because:'
      answer: 高铁站离家很近
      distractors: [机票太贵了, 飞机常常晚点]
      explanation: From the station, 走十分钟就到家. The trouble with flying was 机场离家太远; the price of the 机票 is never mentioned.

- id: child-chooses-clothes
  type: R3
  text: 女儿五岁以后，我就让她自己选每天穿什么。虽然有时候她选的衣服有点儿奇怪，但是我认为，学|会自己做决定比穿得{de}好看更重要。
  translation: Since my daughter turned five, I have let her choose what to wear. Her choices are sometimes odd, but I think learning to decide for herself matters more than looking good.
  questions:
    - text: “我”希望女儿：
      translation: 'The writer wants the daughter to:'
      answer: 能自己做决定
      distractors: ['穿得{de}更好看', 别穿奇怪的衣服]
      explanation: 学会自己做决定 is 更重要. 穿得好看 is the less important side of the comparison.

- id: note-about-air-conditioner
  type: R3
  text: 王阿姨，明天上午有人来检查空调，请您给他开一下门。钱我已经在网上给了，您不用再给。我的房间明天不用打扫。
  translation: Mrs. Wang, someone is coming to check the air conditioner tomorrow morning; please let him in. I've already paid online, so you needn't pay. My room doesn't need cleaning tomorrow.
  questions:
    - text: 王阿姨明天需要：
      translation: 'Tomorrow Mrs. Wang needs to:'
      answer: 给人开门
      distractors: [给那个人钱, 打扫“我”的房间]
      explanation: The note asks her to 开一下门. The 钱 has already been paid online.

- id: short-nap-helps
  type: R3
  text: 同事们吃完午饭都喜欢睡一会儿，我也试过{guo}，可是起来以后总是头疼。现在我中午就去公司旁边的公园走走，下午工作一点儿也不累。
  translation: My coworkers all like a nap after lunch. I tried it too, but always woke up with a headache. Now I take a walk in the park next to the office at midday, and I'm not at all tired in the afternoon.
  questions:
    - text: 现在“我”中午一般：
      translation: 'At midday the writer now usually:'
      answer: 出去走走
      distractors: [睡一会儿, 跟同事聊天儿]
      explanation: 现在 introduces 去公司旁边的公园走走. 睡一会儿 is what the coworkers do; it gave the writer a headache.

- id: street-changed
  type: R3
  text: 这条街以前只{zhǐ}有几家小饭馆，晚上几乎没有人。去年附近有了地铁站，商店越来越多，现在到了十点还到处都是年轻人。
  translation: This street used to have just a few small restaurants and was almost empty at night. Since a subway station opened nearby last year, shops have multiplied, and at ten it is still full of young people.
  questions:
    - text: 这条街现在：
      translation: 'Now this street:'
      answer: 晚上也有很多年轻人
      distractors: ['只{zhǐ}有几家饭馆', 离地铁站很远]
      explanation: 到了十点还到处都是年轻人 describes it now. 只有几家小饭馆 was true 以前.

- id: brother-borrows-car
  type: R3
  text: 哥哥上周借了我的车，还{huán}回来的时候，不但把车洗得{de}干干净净，还在里面放了一个我最爱吃的蛋糕。
  translation: My brother borrowed my car last week. When he returned it, he had not only washed it spotless but also left my favorite cake inside.
  questions:
    - text: 哥哥：
      translation: 'The brother:'
      answer: 把车洗了
      distractors: [买了一辆新车, 在车里吃了蛋糕]
      explanation: He 把车洗得干干净净. The 蛋糕 was a present, not something he ate.

- id: swapping-languages
  type: R3
  text: 安娜想提高汉语水平，我想学好英语，所以我们每周见两次面，第一个小时说汉语，第二个小时说英语，谁也不用花钱。
  translation: Anna wants to improve her Chinese and I want to learn English well, so we meet twice a week. We speak Chinese for the first hour and English for the second, and neither of us pays.
  questions:
    - text: “我”和安娜见面是为了：
      translation: 'The writer and Anna meet in order to:'
      answer: 练习语言
      distractors: [一起去上汉语课, 找工作]
      explanation: 'They take turns speaking each language. It is not a 汉语课: they teach each other and 谁也不用花钱.'

- id: grandfather-newspaper
  type: R3
  text: 爷爷每天早上都要走二十分钟，去路口的小店买一张报纸。我告诉他，手机上什么新闻都有，不用跑那么远。他笑着说：“新闻我早就在电视上看过{guo}了。我去那儿，主要是想跟几个老朋友见见面、聊聊天儿。”从那以后，我有时间也会跟他一起去。
  translation: 'Every morning Grandpa walks twenty minutes to buy a newspaper at the corner shop. I told him all the news is on his phone and he needn''t go so far. He smiled: "I''ve already seen the news on TV. I go mainly to see a few old friends and chat." Since then I have gone with him when I have time.'
  questions:
    - text: 爷爷去小店主要是为了：
      translation: 'Grandpa goes to the shop mainly to:'
      answer: 跟朋友见面
      distractors: [了解新闻, 锻炼身体]
      explanation: He says 主要是想跟几个老朋友见见面. He has already seen the 新闻.
    - text: 爷爷一般先从哪儿知道新闻？
      translation: Where does Grandpa usually get the news first?
      answer: 电视上
      distractors: [手机上, 报纸上]
      explanation: He says 早就在电视上看过了. 手机上 is the writer's suggestion.

- id: wrong-suitcase
  type: R3
  text: 上个月我坐高铁去上海，到了宾馆打开箱子，才发现里面都是别人的衣服。我正着急的时候，看见箱子里有一张纸，上面写着一个电话号码。我马上打了过去，接电话的人说，他也拿错了。一个小时后，我们在车站换回了箱子。现在，我也在自己的箱子上写了名字和电话。
  translation: Last month I took the high-speed train to Shanghai. Only when I opened my suitcase at the hotel did I find it full of someone else's clothes. As I was fretting, I saw a paper inside with a phone number. I called at once, and the man said he had the wrong one too. An hour later we swapped at the station. Now my own suitcase has my name and number on it.
  questions:
    - text: “我”是在哪儿发现拿错箱子的？
      translation: Where did the writer discover the mistake?
      answer: 宾馆
      distractors: [车站, 高铁上]
      explanation: It says 到了宾馆……才发现. The 车站 is where they swapped back.
    - text: “我”是怎么找到那个人的？
      translation: How did the writer find the other person?
      answer: 打了纸上的电话
      distractors: [请宾馆的人帮忙, 在车站等了一个小时]
      explanation: The paper had 一个电话号码, and 我马上打了过去. 一个小时后 is when they met, not how long anyone waited.

- id: class-without-phones
  type: R3
  text: 我们的历史老师有一个特别的要求：上课以前，大家必须把手机放在教室前面的箱子里。开始的时候，同学们都不愿意，总是想着有没有人给自己打电话。一个月以后，大家发现，回答问题的人多了，笔记也记|得{de}更清楚了。现在上别的课，我们也会自己把手机放过去。
  translation: 'Our history teacher has a special rule: before class, everyone must put their phone in a box at the front. At first nobody wanted to and kept wondering whether someone was calling. A month later we found that more people answered questions and our notes were clearer. Now we put our phones there in other classes too.'
  questions:
    - text: 开始的时候，同学们：
      translation: 'At first, the students:'
      answer: 不喜欢这个要求
      distractors: [都不带手机来学校, 更爱回答问题了]
      explanation: They were 都不愿意. 回答问题的人多了 came a month later.
    - text: 现在上别的课时，同学们：
      translation: 'In other classes now, the students:'
      answer: 也不用手机
      distractors: [可以打电话, 用手机记笔记]
      explanation: They 也会自己把手机放过去. Their 笔记 improved without the phones.

- id: mother-learns-driving
  type: R3
  text: 妈妈五十岁那年，突然决定学开车。爸爸担心不安全，不太同意，可是她还是去了。她学得{de}比年轻人慢，考了三次才考过{guò}。现在，她每个周末都开车带奶奶去附近的山里玩。爸爸也变了，常常对别人说：“我们家开车开得{de}最|好的人不是我。”
  translation: At fifty, Mom suddenly decided to learn to drive. Dad worried that it was unsafe and didn't really agree, but she went anyway. She learned more slowly than the young people and passed on her third try. Now she drives Grandma to the nearby mountains every weekend. Dad has changed too, and often tells people, "The best driver in our family isn't me."
  questions:
    - text: 爸爸开始为什么不同意？
      translation: Why did Dad disagree at first?
      answer: 怕不安全
      distractors: ['觉得妈妈学得{de}慢', 家里没有车]
      explanation: The text says 爸爸担心不安全. She did learn 慢, but that was not his reason.
    - text: 爸爸现在认为：
      translation: 'Dad now thinks that:'
      answer: 妈妈开车开得{de}很好
      distractors: ['自己开得{de}最|好', 奶奶也应该学开车]
      explanation: 最好的人不是我 is his way of praising Mom. 自己开得最好 misses the 不是.
