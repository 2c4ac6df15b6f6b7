- id: paper-2-l1-01
  type: L1
  example:
    audio:
      - 女：你每天都起得{de}这么早吗？
      - 男：对，我习惯先跑步再去上班。
    translation: |-
      Woman: Do you get up this early every day?
      Man: Yes, I'm used to running before work.
    answer: { picture: man-running }
  questions:
    - audio:
        - 男：服务员，请再给我们拿一个勺子。
        - 女：好的，马上给您送过来。
      translation: |-
        Man: Waiter, please bring us another spoon.
        Woman: Certainly, right away.
      answer: { picture: spoon }
      explanation: 勺子 is a spoon.
    - audio:
        - 女：别玩游戏了，你都玩了一下午了。
        - 男：好，再玩五分钟就结束。
      translation: |-
        Woman: Stop playing games. You've been at it all afternoon.
        Man: OK, five more minutes and I'm done.
      answer: { picture: video-game }
      explanation: 玩游戏 means to play games.
    - audio:
        - 男：这些树长{zhǎng}得{de}真高啊！
        - 女：是啊，我小时候它们还没我高呢。
      translation: |-
        Man: These trees have grown so tall!
        Woman: Yes. When I was little they were shorter than me.
      answer: { picture: deciduous-tree*3 }
      explanation: 树 are trees.
    - audio:
        - 女：你刚运动完，快去洗个澡吧。
        - 男：我先喝点儿水，一会儿就去洗。
      translation: |-
        Woman: You've just finished exercising. Go and take a shower.
        Man: I'll have some water first and go in a moment.
      answer: { picture: shower bathtub }
      explanation: 洗澡 means to take a shower or bath.
    - audio:
        - 男：现在是红灯，不能过{guò}马路。
        - 女：对不起，我刚才没注意。
      translation: |-
        Man: The light is red. You can't cross.
        Woman: Sorry, I wasn't paying attention.
      answer: { picture: no-pedestrians red-circle }
      explanation: 红灯 is a red light, so nobody may cross.

- id: paper-2-l1-02
  type: L1
  questions:
    - audio:
        - 女：你的耳朵怎么这么红？
        - 男：外面太冷了，风也特别大。
      translation: |-
        Woman: Why are your ears so red?
        Man: It's freezing outside, and very windy.
      answer: { picture: ear wind-face }
      explanation: 耳朵 are ears and 风 is the wind.
    - audio:
        - 男：你想要什么生日礼物？
        - 女：我的相机太旧了，想换个新的。
      translation: |-
        Man: What would you like for your birthday?
        Woman: My camera is too old. I'd like a new one.
      answer: { picture: camera }
      explanation: She wants a new 相机, a camera.
    - audio:
        - 女：这次比赛你得{dé}了第几名？
        - 男：第一名！我自己都没想到。
      translation: |-
        Woman: Where did you place in this competition?
        Man: First! Even I didn't expect it.
      answer: { picture: 1st-place-medal }
      explanation: 第一名 means first place.
    - audio:
        - 男：妈妈，我能再吃一块糖吗？
        - 女：不行，你今天已经吃了三块了。
      translation: |-
        Man: Mom, can I have another piece of candy?
        Woman: No, you've already had three today.
      answer: { picture: candy lollipop }
      explanation: 糖 is candy.
    - audio:
        - 女：我们坐高铁去吧，三个小时就到。
        - 男：好，我现在就在网上买票。
      translation: |-
        Woman: Let's take the high-speed train. It's only three hours.
        Man: OK, I'll buy the tickets online now.
      answer: { picture: high-speed-train }
      explanation: 高铁 is the high-speed train.

- id: paper-2-l2-01
  type: L2
  audio:
    - 女：你怎么把空调关了？不热吗？
    - 男：我有点儿感冒，觉得很冷。
  translation: |-
    Woman: Why did you turn off the air conditioner? Aren't you hot?
    Man: I have a bit of a cold and feel chilly.
  questions:
    - text: 男的为什么关空调？
      translation: Why did the man turn off the air conditioner?
      answer: 他生病了
      distractors: [空调坏了, 天气变凉快了]
      explanation: He says 有点儿感冒. She still finds it hot, so 天气变凉快了 is wrong.

- id: paper-2-l2-02
  type: L2
  audio:
    - 男：校长，这是参加比赛的学生名单。
    - 女：好，放在这儿吧，我开完会{2}再看。
  translation: |-
    Man: Principal, here is the list of students in the competition.
    Woman: Good, leave it here. I'll look after the meeting.
  questions:
    - text: 女的什么时候看名单？
      translation: When will the woman look at the list?
      answer: 会议结束后
      distractors: [比赛结束后, 开会的时候]
      explanation: She says 开完会再看. The 比赛 is only what the list is for.

- id: paper-2-l2-03
  type: L2
  audio:
    - 女：这么晚了，咱们别做饭了。
    - 男：好，那就点外卖吧，你想吃什么？
  translation: |-
    Woman: It's so late. Let's not cook.
    Man: OK, let's order delivery. What would you like?
  questions:
    - text: 他们决定怎么吃晚饭？
      translation: What do they decide to do about dinner?
      answer: 让饭馆送来
      distractors: [自己在家做, 去朋友家吃]
      explanation: 点外卖 means having food delivered. 别做饭了 rules out 自己在家做.

- id: paper-2-l2-04
  type: L2
  audio:
    - 男：你和你姐姐长{zhǎng}得{de}真像！
    - 女：大家都这么说，但是她比我高一些。
  translation: |-
    Man: You and your older sister look so alike!
    Woman: Everyone says so, but she's a little taller.
  questions:
    - text: 关于女的，可以知道什么？
      translation: What do we learn about the woman?
      answer: 比姐姐矮
      distractors: [比姐姐高, 不像姐姐]
      explanation: 她比我高 means that the speaker is shorter. 比姐姐高 reverses it.

- id: paper-2-l2-05
  type: L2
  audio:
    - 女：我的字典你用完了吗？
    - 男：用完了，我明天上课的时候还{huán}给你。
  translation: |-
    Woman: Have you finished with my dictionary?
    Man: Yes, I'll give it back to you in class tomorrow.
  questions:
    - text: 男的明天要做什么？
      translation: What will the man do tomorrow?
      answer: 还{huán}字典
      distractors: [借字典, 买课本]
      explanation: He says 还给你. He has already borrowed it, so 借字典 is wrong.

- id: paper-2-l2-06
  type: L2
  audio:
    - 男：你看见我的蓝色短裤了吗？
    - 女：我看它太脏了，早上给你洗了。
    - 男：那我下午打球穿什么？
    - 女：穿那条黑色的吧，就在你床上。
  translation: |-
    Man: Have you seen my blue shorts?
    Woman: They were so dirty that I washed them this morning.
    Man: Then what do I wear to play ball this afternoon?
    Woman: Wear the black ones. They're on your bed.
  questions:
    - text: 蓝色的短裤怎么了？
      translation: What happened to the blue shorts?
      answer: 被洗了
      distractors: [被送人了, 放在床上了]
      explanation: She says 早上给你洗了. The pair 在床上 is the black one.

- id: paper-2-l2-07
  type: L2
  audio:
    - 女：您好，我想办一张银行卡。
    - 男：好的，请给我看一下您的护照。
    - 女：我忘带了，用照片可以吗？
    - 男：对不起，不行，您只能下次再来了。
  translation: |-
    Woman: Hello, I'd like to get a bank card.
    Man: Certainly. May I see your passport?
    Woman: I forgot to bring it. Will a photo do?
    Man: Sorry, no. You'll have to come back another time.
  questions:
    - text: 女的为什么不能办卡？
      translation: Why can't the woman get a card?
      answer: 没带护照
      distractors: [没有照片, "来得{de}太晚"]
      explanation: She says 我忘带了 about her 护照. She offers a 照片, so she has one.

- id: paper-2-l2-08
  type: L2
  audio:
    - 男：昨天的表演你去看了吗？
    - 女：去了，孩子们跳得{de}好极了。
    - 男：你女儿也参加了吧？
    - 女：参加了，站在最中间的那个就是她。
  translation: |-
    Man: Did you go to yesterday's performance?
    Woman: Yes, the children danced wonderfully.
    Man: Your daughter was in it too, wasn't she?
    Woman: Yes, she was the one right in the middle.
  questions:
    - text: 女的觉得表演怎么样？
      translation: What did the woman think of the performance?
      answer: 特别好
      distractors: [很一般, 时间太短]
      explanation: 好极了 means wonderful, so 很一般 is wrong.

- id: paper-2-l2-09
  type: L2
  audio:
    - 女：听说你换工作了，新公司怎么样？
    - 男：同事们都很热情，也不太忙。
    - 女：那你一定很满意吧？
    - 男：还行{xíng}，就是需要经常去外地。
  translation: |-
    Woman: I hear you changed jobs. How is the new company?
    Man: My colleagues are friendly, and it's not too busy.
    Woman: You must be very happy with it, then?
    Man: It's OK, except that I often have to go out of town.
  questions:
    - text: 男的对什么不太满意？
      translation: What is the man not happy about?
      answer: 常要去外地
      distractors: [同事不热情, 工作太忙了]
      explanation: 就是 introduces his one complaint, 经常去外地. He says 不太忙.

- id: paper-2-l2-10
  type: L2
  audio:
    - 男：我们在哪儿见面？公园东门怎么样？
    - 女：东门人太多了，不容易找到你。
    - 男：那北门呢？离地铁站也近。
    - 女：好，明天上午九点在那儿见。
  translation: |-
    Man: Where shall we meet? How about the park's east gate?
    Woman: It's too crowded there. I'd have trouble finding you.
    Man: What about the north gate? It's close to the subway too.
    Woman: OK, see you there at nine tomorrow morning.
  questions:
    - text: 他们明天在哪儿见面？
      translation: Where will they meet tomorrow?
      answer: 公园北门
      distractors: [公园东门, 地铁站里]
      explanation: She agrees to 北门. She rejects 东门 as too crowded.

- id: paper-2-l3-01
  type: L3
  audio:
    - 我叔叔在北方养了一百多只{zhī}羊，每年夏天我都去他那儿住一段时间。
  translation: My uncle keeps over a hundred sheep in the north. Every summer I go and stay with him for a while.
  questions:
    - text: 说话人夏天常去哪儿？
      translation: Where does the speaker often go in summer?
      answer: 叔叔家
      distractors: [动物园, 南方的海边]
      explanation: 他那儿 is the uncle's place. The sheep are his, not a 动物园's.

- id: paper-2-l3-02
  type: L3
  audio:
    - 这家饭馆的菜不错，就是上菜太慢，我们等了四十分钟才吃上。
  translation: The food at this restaurant is good, but it comes too slowly. We waited forty minutes before we could eat.
  questions:
    - text: 说话人对什么不满意？
      translation: What is the speaker unhappy about?
      answer: 等得{de}太久了
      distractors: [菜不好吃, 盘子太脏]
      explanation: They 等了四十分钟. The speaker says 菜不错, so 菜不好吃 is wrong.

- id: paper-2-l3-03
  type: L3
  audio:
    - 以前我喜欢去书店买书，现在更爱看电子书，因为出门的时候带着方便。
  translation: I used to like buying books at the bookstore, but now I prefer e-books because they are easy to take along.
  questions:
    - text: 说话人为什么爱看电子书？
      translation: Why does the speaker like e-books?
      answer: 容易带
      distractors: [更便宜, 对眼睛好]
      explanation: The reason is 带着方便. Price (更便宜) is not mentioned.

- id: paper-2-l3-04
  type: L3
  audio:
    - 请大家注意，开往上海的火车马上就要检票了，请带好您的行李。
  translation: Attention, please. Ticket checking for the train to Shanghai is about to begin. Please take your luggage with you.
  questions:
    - text: 这段话最可能在哪儿听到？
      translation: Where would you most likely hear this?
      answer: 火车站
      distractors: [机场, 电影院]
      explanation: 火车 and 检票 point to a train station. 行李 alone might suggest a 机场.

- id: paper-2-l3-05
  type: L3
  audio:
    - 我儿子不爱写作业，但是一上体育课就特别高兴，他说以后想做运动员。
  translation: My son doesn't like homework but is delighted whenever he has PE. He says he wants to be an athlete.
  questions:
    - text: 儿子对什么感兴趣？
      translation: What is the son interested in?
      answer: 运动
      distractors: [数学, 写故事]
      explanation: He loves 体育课 and wants to be a 运动员. He dislikes writing homework, and 写故事 is not mentioned.

- id: paper-2-l3-06
  type: L3
  audio:
    - 昨天是我第一次做蛋糕，虽然有点儿难看，但是家人都说很好吃。
  translation: Yesterday I made a cake for the first time. It was a bit ugly, but my family all said it was delicious.
  questions:
    - text: 那个蛋糕怎么样？
      translation: What was the cake like?
      answer: 不|太|好看
      distractors: [有点儿难吃, 糖放多了]
      explanation: It was 有点儿难看, ugly. 难吃 would mean that it tasted bad.

- id: paper-2-l3-07
  type: L3
  audio:
    - 小李，我的电脑突然不能上网了，这个邮件很急，能用一下你的吗？
  translation: Xiao Li, my computer suddenly can't get online, and this email is urgent. May I use yours?
  questions:
    - text: 说话人想做什么？
      translation: What does the speaker want to do?
      answer: 借电脑
      distractors: [买电脑, 借手机]
      explanation: 用一下你的 refers to 电脑. The speaker wants to borrow one, not 买 one.

- id: paper-2-l3-08
  type: L3
  audio:
    - 我们这儿春天很短，四月还要穿大衣，到了五月就可以穿短裤了。
  translation: Spring is short here. In April you still need an overcoat, and by May you can wear shorts.
  questions:
    - text: 那儿四月的天气怎么样？
      translation: What is the weather like there in April?
      answer: 比较冷
      distractors: [非常热, 经常下雨]
      explanation: 四月还要穿大衣 shows that it is cold. Shorts and heat come in 五月.

- id: paper-2-l3-09
  type: L3
  audio:
    - 我和妻子都很喜欢旅游，但是我们的习惯很不一样。出发以前，她总是先查好地图，把每天去哪儿、吃什么都写在本子上。我喜欢走到哪儿就玩到哪儿。后来我们想了一个办法：上午听她的，下午听我的。
  translation: "My wife and I both love traveling, but our habits are very different. Before we leave she always checks the map and writes down where to go and what to eat each day. I like to just go wherever the road leads. In the end we found a solution: mornings go her way and afternoons mine."
  questions:
    - text: 妻子旅游以前喜欢做什么？
      translation: What does the wife like to do before a trip?
      answer: 认真做准备
      distractors: [买很多吃的, 给朋友写信]
      explanation: She 查好地图 and writes out each day. She writes down what to eat but does not 买 it.
    - text: 他们现在下午怎么玩？
      translation: How do they spend afternoons now?
      answer: 让丈夫决定
      distractors: [让妻子决定, 两个人分开玩]
      explanation: The husband says 下午听我的. The wife decides the mornings.
