- id: paper-2-r1-01
  type: R1
  example:
    text: 你想喝点儿什么饮料？
    translation: What would you like to drink?
    answer: 给我来点儿矿泉水就行{xíng}。
  questions:
    - text: 你的腿现在还疼吗？
      translation: Does your leg still hurt?
      answer: 好|多了，已经能自己上楼了。
      explanation: Being able to climb stairs shows that the 腿 is better.
    - text: 这么多盘子，我帮你一起洗吧。
      translation: So many plates. Let me help you wash them.
      answer: 不用，你是客人，快去坐着吧。
      explanation: 不用 declines the offer, because the speaker is a guest.
    - text: 听说这个电影特别有名。
      translation: I hear this movie is very famous.
      answer: 是啊，我已经看过{guo}三遍了。
      explanation: 看过三遍 refers to the movie.
    - text: 对不起，我把你的耳机用坏了。
      translation: Sorry, I broke your earphones.
      answer: 没关系，我正想换一个新的呢。
      explanation: 没关系 accepts the apology, and 换一个新的 refers to the earphones.
    - text: 你们学校有多少留学生？
      translation: How many international students does your school have?
      answer: 差不多八百个，来自四十个国家。
      explanation: "多少 asks for a number: about 800, from forty countries."

- id: paper-2-r1-02
  type: R1
  questions:
    - text: 你怎么一直在看手表？
      translation: Why do you keep looking at your watch?
      answer: 我怕去晚了，接不到孩子。
      explanation: Fear of being late explains watching the time.
    - text: 这两个房间有什么不同？
      translation: What is the difference between these two rooms?
      answer: 南边{bian}的大一些，北边{bian}的更安静。
      explanation: The reply compares the two rooms.
    - text: 我昨天在街上遇到王老师了。
      translation: I ran into Ms. Wang on the street yesterday.
      answer: 好几年没见了，她还认得你吗？
      explanation: 她 is 王老师, who may not recognize the speaker after years.
    - text: 如果明天天气好的话，
      translation: If the weather is good tomorrow,
      answer: 我们就去河边骑自行车。
      explanation: 就 introduces the result of 如果……的话.
    - text: 这个西瓜有五公斤吧？
      translation: This watermelon must weigh five kilos, right?
      answer: 没有那么大，只有七斤。
      explanation: 只有七斤 corrects the guess about the weight.

- id: paper-2-r2-01
  type: R2
  example:
    text: 我____这个周末去看爷爷。
    translation: I have decided to visit Grandpa this weekend.
    answer: 决定
  questions:
    - text: 这条街有五百多年的____了。
      translation: This street has over five hundred years of history.
      answer: 历史
      explanation: 五百多年的历史 means five hundred years of history.
    - text: 他____生病了，今天没来上班。
      translation: He seems to be sick. He didn't come to work today.
      answer: 好像
      explanation: 好像 introduces a guess.
    - text: 多听多说，你的汉语水平才能____。
      translation: Only by listening and speaking more can your Chinese improve.
      answer: 提高
      explanation: 提高 is the verb that goes with 水平.
    - text: 这些鸡蛋是今天刚买的，很____。
      translation: These eggs were bought today and are very fresh.
      answer: 新鲜
      explanation: Food that was 刚买的 is 新鲜.
    - text: 我给在国外的朋友写了一____信。
      translation: I wrote a letter to a friend abroad.
      answer: 封
      explanation: 封 is the measure word for letters.

- id: paper-2-r2-02
  type: R2
  example:
    text: |-
      男：你怎么又____了？
      女：对不起，路上车太多。
    translation: |-
      Man: Why are you late again?
      Woman: Sorry, there was a lot of traffic.
    answer: 迟到
  questions:
    - text: |-
        女：你还在生我的气吗？
        男：没有，我早就____了。
      translation: |-
        Woman: Are you still angry with me?
        Man: No, I forgot about it long ago.
      answer: 忘记
      explanation: He is not angry because he has 忘记, forgotten.
    - text: |-
        男：这件大衣您穿着很____。
        女：是不错，不大也不小。
      translation: |-
        Man: This overcoat fits you well.
        Woman: It does. Not too big and not too small.
      answer: 合适
      explanation: 不大也不小 means that it is 合适.
    - text: |-
        女：我的电脑又不能开机了，怎么办？
        男：别急，我来想想____。
      translation: |-
        Woman: My computer won't start again. What should I do?
        Man: Don't worry, I'll think of something.
      answer: 办法
      explanation: 想办法 means to find a way.
    - text: |-
        男：你能来参加我的生日晚会吗？
        女：____能，我一定到。
      translation: |-
        Man: Can you come to my birthday party?
        Woman: Of course. I'll definitely be there.
      answer: 当然
      explanation: 当然能 means "of course I can".
    - text: |-
        女：那个跟你说话的人是谁？
        男：是我的____，就住在我家楼上。
      translation: |-
        Woman: Who was that talking to you?
        Man: My neighbor. He lives right above me.
      answer: 邻居
      explanation: Someone who lives upstairs is a 邻居.

- id: paper-2-r3-01
  type: R3
  text: 我的同事小陈特别爱干净，每天到办公室的第一件事就是打扫，所以她的桌子总是办公室里最干净的。
  translation: My colleague Xiao Chen loves cleanliness. The first thing she does at the office every day is clean, so her desk is always the cleanest in the office.
  questions:
    - text: 小陈每天到办公室先做什么？
      translation: What does Xiao Chen do first at the office?
      answer: 打扫
      distractors: [找东西, 开电脑]
      explanation: 第一件事就是打扫. Turning on the computer (开电脑) is not mentioned.

- id: paper-2-r3-02
  type: R3
  text: 大熊猫看起来胖胖的，走路也很慢，其实它们很会爬树，而且还会游泳，跑起来也不慢。
  translation: Pandas look plump and walk slowly, but they are actually good at climbing trees, can swim, and are not slow when they run.
  questions:
    - text: 根据这段话，大熊猫：
      translation: "According to the passage, pandas:"
      answer: 能爬到树上
      distractors: [非常害怕水, "跑得{de}特别慢"]
      explanation: They 很会爬树. Walking is slow, but 跑起来也不慢.

- id: paper-2-r3-03
  type: R3
  text: 王经理，客人的飞机晚点了，下午四点才能到。我把今天的会议换到了明天上午，您看可以吗？
  translation: Manager Wang, the guest's flight is delayed and won't arrive until four. I've moved today's meeting to tomorrow morning. Is that all right?
  questions:
    - text: 会议为什么换了时间？
      translation: Why was the meeting moved?
      answer: 客人要晚|点儿到
      distractors: [经理不在公司, 会议室有人用]
      explanation: The reason is 客人的飞机晚点了. Nothing says that the manager is away.

- id: paper-2-r3-04
  type: R3
  text: 孩子做错事的时候，爸爸妈妈先别生气，应该听听他是怎么想的，然后再告诉他为什么不能这样做。
  translation: When a child does something wrong, parents should not get angry first. They should listen to what he was thinking and then tell him why he must not do it.
  questions:
    - text: 孩子做错事，爸爸妈妈应该先：
      translation: "When a child does something wrong, parents should first:"
      answer: 了解他怎么想
      distractors: [告诉他的老师, 让他马上离开]
      explanation: The first step is 听听他是怎么想的. They then 告诉 the child, not his teacher.

- id: paper-2-r3-05
  type: R3
  text: 我在这个小区住了十年了。下个月就要搬走了，虽然新房子更大，但是想到要离开这些老邻居，我还是有点儿难过。
  translation: I have lived in this neighborhood for ten years and am moving next month. The new place is bigger, but I'm a little sad at the thought of leaving my old neighbors.
  questions:
    - text: 他为什么难过？
      translation: Why is he sad?
      answer: 要和邻居分开
      distractors: [新房子太小了, 没人帮他搬家]
      explanation: He is sad about 离开这些老邻居. The new home is 更大, not too small.

- id: paper-2-r3-06
  type: R3
  text: 以前从我家到北京，坐火车要十几个小时，所以我一年只{zhǐ}回一次家。现在有了高铁，四个小时就到，我几乎每个月都回去。
  translation: The train between my home and Beijing used to take over ten hours, so I went home only once a year. Now the high-speed train takes four hours, and I go back almost every month.
  questions:
    - text: 他现在为什么常回家？
      translation: Why does he often go home now?
      answer: 路上时间短了
      distractors: [火车票便宜了, 工作不太忙了]
      explanation: The trip fell to 四个小时. The price of 火车票 is not mentioned.

- id: paper-2-r3-07
  type: R3
  text: 大卫第一次去中国朋友家做客。朋友的妈妈做了一大桌菜，还一直说：“多吃点儿！”大卫觉得应该把碗里的东西吃完，可是他刚吃完，阿姨就又给他一些。最后他饱得{de}几乎站不起来了。朋友笑着告诉他：“吃饱了，说一声就行{xíng}。”
  translation: David visited a Chinese friend's home for the first time. The friend's mother cooked a whole table of dishes and kept saying, "Have some more!" David felt that he should finish what was in his bowl, but as soon as he did she gave him more. In the end he was so full that he could hardly stand. His friend laughed and told him, "When you're full, just say so."
  questions:
    - text: 朋友的妈妈怎么样？
      translation: What is the friend's mother like?
      answer: 非常热情
      distractors: [不会做饭, 有点儿生气]
      explanation: She cooks a lot and keeps serving him, which is 热情. 做了一大桌菜 rules out 不会做饭.
    - text: 大卫为什么吃了那么多？
      translation: Why did David eat so much?
      answer: 以为应该都吃完
      distractors: [一天没有吃东西, 想跟朋友比赛]
      explanation: He 觉得应该把碗里的东西吃完. Nothing says that he had gone all day without food.

- id: paper-2-r3-08
  type: R3
  text: 去年，我决定每天早上六点起床读半个小时外语。开始的时候特别难，冬天天还黑着，我真不想起来。后来我找了一个同学一起学，谁起晚了，谁就要请客。就这样，我们坚持了一年，现在我已经能看懂简单的外语新闻了。
  translation: Last year I decided to get up at six every morning and read a foreign language for half an hour. At first it was very hard. In winter it was still dark and I really didn't want to get up. Then I found a classmate to study with, and whoever got up late had to treat the other. We kept it up for a year, and now I can read simple news in that language.
  questions:
    - text: 起晚了的人要做什么？
      translation: What must the one who gets up late do?
      answer: 请一起学的人吃饭
      distractors: [多读半个小时, 第二天早点儿起]
      explanation: 谁起晚了，谁就要请客. 半个小时 is the normal reading time.
    - text: 关于他，可以知道：
      translation: What do we learn about him?
      answer: 外语水平提高了
      distractors: ["只{zhǐ}坚持了半年", 最喜欢冬天]
      explanation: He 已经能看懂简单的外语新闻了. He kept going for 一年, not 半年.
