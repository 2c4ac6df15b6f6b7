- id: paper-1-l1-01
  type: L1
  example:
    audio:
      - 男：喂，请问李经理在吗？
      - 女：他正在开会，您一会儿再打吧。
    translation: |-
      Man: Hello, is Manager Li in?
      Woman: He's in a meeting. Please call again later.
    answer: { picture: telephone-receiver }
  questions:
    - audio:
        - 女：你怎么买了这么多香蕉？
        - 男：今天的很新鲜，而且特别便宜。
      translation: |-
        Woman: Why did you buy so many bananas?
        Man: They're very fresh today, and really cheap.
      answer: { picture: banana*3 }
      explanation: 香蕉 are bananas.
    - audio:
        - 男：这是你第一次骑马吗？别害怕。
        - 女：我不怕，它看起来很可爱。
      translation: |-
        Man: Is this your first time on a horse? Don't be scared.
        Woman: I'm not. It looks very sweet.
      answer: { picture: horse }
      explanation: 骑马 means to ride a horse.
    - audio:
        - 女：明天见客人，你穿这件衬衫吧。
        - 男：好，我也觉得这件最合适。
      translation: |-
        Woman: Wear this shirt when you meet the guests tomorrow.
        Man: OK, I think it's the most suitable one too.
      answer: { picture: necktie }
      explanation: 衬衫 is a shirt.
    - audio:
        - 男：房间里太黑了，你看得{de}清楚吗？
        - 女：看不清楚，帮我把灯打开吧。
      translation: |-
        Man: It's too dark in here. Can you see?
        Woman: No. Turn on the light for me.
      answer: { picture: light-bulb }
      explanation: 把灯打开 means to turn on the light.
    - audio:
        - 女：天这么热，我想吃个冰激凌。
        - 男：前面就有卖的，我去给你买。
      translation: |-
        Woman: It's so hot. I'd like an ice cream.
        Man: They sell them just ahead. I'll get you one.
      answer: { picture: soft-ice-cream }
      explanation: 冰激凌 is ice cream.

- id: paper-1-l1-02
  type: L1
  questions:
    - audio:
        - 男：有你一封信，是从北京来的。
        - 女：太好了，一定是奶奶写给我的。
      translation: |-
        Man: There's a letter for you from Beijing.
        Woman: Great, it must be from Grandma.
      answer: { picture: envelope }
      explanation: 一封信 is a letter.
    - audio:
        - 女：你的网球打得{de}越来越好了。
        - 男：谢谢，我每个周末都去练习。
      translation: |-
        Woman: Your tennis is getting better and better.
        Man: Thanks. I practice every weekend.
      answer: { picture: tennis }
      explanation: 网球 is tennis.
    - audio:
        - 男：这个沙发坐着真舒服，咱们买吧。
        - 女：好是好，就是太大了。
      translation: |-
        Man: This sofa is so comfortable. Let's buy it.
        Woman: It's nice, but it's too big.
      answer: { picture: couch-and-lamp }
      explanation: 沙发 is a sofa.
    - audio:
        - 女：你少喝点儿啤酒，对身体不好。
        - 男：放心吧，我今天就喝这么多。
      translation: |-
        Woman: Drink less beer. It's bad for you.
        Man: Don't worry, this is all I'm having today.
      answer: { picture: beer-mug }
      explanation: 啤酒 is beer.
    - audio:
        - 男：你看，草地上有好多羊！
        - 女：真的，有一只{zhī}还在吃草呢。
      translation: |-
        Man: Look, there are lots of sheep on the grass!
        Woman: So there are. One of them is grazing.
      answer: { picture: ewe*3 }
      explanation: 羊 are sheep.

- id: paper-1-l2-01
  type: L2
  audio:
    - 男：你的脚怎么了？走路这么慢。
    - 女：昨天爬山爬了六个小时，现在还疼呢。
  translation: |-
    Man: What's wrong with your feet? You're walking so slowly.
    Woman: I hiked for six hours yesterday and they still hurt.
  questions:
    - text: 女的为什么走得{de}慢？
      translation: Why is the woman walking slowly?
      answer: 脚还在疼
      distractors: [鞋太小, 东西多]
      explanation: He asks about her 脚 and she says 现在还疼. The cause is the hike, not her 鞋.

- id: paper-1-l2-02
  type: L2
  audio:
    - 女：先生，您的房间在八层，电梯在那边。
    - 男：谢谢，请问早饭几点开始？
  translation: |-
    Woman: Sir, your room is on the eighth floor. The elevator is over there.
    Man: Thank you. What time does breakfast start?
  questions:
    - text: 他们最可能在哪儿？
      translation: Where are they most likely?
      answer: 宾馆
      distractors: [医院, 商场]
      explanation: 您的房间 and 早饭 point to a hotel. A 商场 has elevators but no guest rooms.

- id: paper-1-l2-03
  type: L2
  audio:
    - 男：这个周末的晚会你参加吗？
    - 女：我很想去，可是我得{děi}在家照顾孩子。
  translation: |-
    Man: Are you coming to the party this weekend?
    Woman: I'd love to, but I have to look after my child at home.
  questions:
    - text: 女的周末要做什么？
      translation: What will the woman do this weekend?
      answer: 照顾孩子
      distractors: [参加晚会, 去公司开会]
      explanation: She says 得在家照顾孩子. She only wishes that she could 参加晚会.

- id: paper-1-l2-04
  type: L2
  audio:
    - 女：你不是最爱吃蛋糕吗？怎么不吃？
    - 男：我这两天牙疼，不能吃甜的。
  translation: |-
    Woman: Don't you love cake? Why aren't you eating it?
    Man: I've had a toothache for a couple of days and can't eat sweets.
  questions:
    - text: 男的为什么不吃蛋糕？
      translation: Why isn't the man eating cake?
      answer: 牙有点儿不舒服
      distractors: [已经吃饱了, 不爱吃甜的]
      explanation: He says 牙疼. He 不能吃甜的, which is not the same as 不爱吃.

- id: paper-1-l2-05
  type: L2
  audio:
    - 男：我们是不是该出发了？
    - 女：不着急，火车十点才开，还有两个小时呢。
  translation: |-
    Man: Shouldn't we get going?
    Woman: No hurry. The train doesn't leave until ten. We have two hours.
  questions:
    - text: 现在几点？
      translation: What time is it now?
      answer: 八点
      distractors: [十点, 十二点]
      explanation: Two hours before ten is eight. 十点 is when the train leaves.

- id: paper-1-l2-06
  type: L2
  audio:
    - 女：你的汉语说得{de}真好，学了多久了？
    - 男：三年了，我还常常看中文电影。
    - 女：看电影有帮助吗？
    - 男：当然，能学到很多课本上没有的东西。
  translation: |-
    Woman: Your Chinese is really good. How long have you studied it?
    Man: Three years, and I often watch Chinese movies.
    Woman: Does that help?
    Man: Of course. You learn a lot that isn't in the textbook.
  questions:
    - text: 男的觉得看中文电影怎么样？
      translation: What does the man think of watching Chinese movies?
      answer: 对学习有用
      distractors: [比课本难懂, 太花时间]
      explanation: He answers 当然 to 有帮助吗. He mentions 课本 but does not compare difficulty.

- id: paper-1-l2-07
  type: L2
  audio:
    - 男：你好，我昨天在这儿买的耳机没有声音。
    - 女：我看看，真对不起，给您换一个新的可以吗？
    - 男：可以，有白色的吗？
    - 女：有，请等一下。
  translation: |-
    Man: Hello, the earphones I bought here yesterday have no sound.
    Woman: Let me see. I'm so sorry. May I give you a new pair?
    Man: Yes. Do you have them in white?
    Woman: We do. One moment, please.
  questions:
    - text: 男的为什么来这儿？
      translation: Why has the man come?
      answer: 耳机有问题
      distractors: [想换个颜色, 忘了拿东西]
      explanation: He says 耳机没有声音. He asks about the color only after the exchange is offered.

- id: paper-1-l2-08
  type: L2
  audio:
    - 女：小王，你的办公桌上怎么有这么多花？
    - 男：今天是我妻子的生日，我下班带回去。
    - 女：你们晚上出去吃吗？
    - 男：不，我打算自己给她做几个菜。
  translation: |-
    Woman: Xiao Wang, why are there so many flowers on your desk?
    Man: It's my wife's birthday. I'm taking them home after work.
    Woman: Are you eating out tonight?
    Man: No, I plan to cook her a few dishes myself.
  questions:
    - text: 男的晚上打算做什么？
      translation: What does the man plan to do tonight?
      answer: 在家做饭
      distractors: [去饭馆吃, 去买花]
      explanation: He says 自己给她做几个菜. He has already bought the 花 and says 不 to eating out.

- id: paper-1-l2-09
  type: L2
  audio:
    - 男：你怎么不开车上班了？
    - 女：我搬家了，现在走十分钟就能到公司。
    - 男：那真方便，房子贵吗？
    - 女：比以前的贵一点儿，但是早上能多睡一个小时。
  translation: |-
    Man: Why don't you drive to work anymore?
    Woman: I moved. Now I can walk to the office in ten minutes.
    Man: That's convenient. Is the place expensive?
    Woman: A bit more than the old one, but I get an extra hour of sleep.
  questions:
    - text: 女的现在怎么上班？
      translation: How does the woman get to work now?
      answer: 走路
      distractors: [开车, 骑自行车]
      explanation: She says 走十分钟就能到公司. She no longer 开车.

- id: paper-1-l2-10
  type: L2
  audio:
    - 女：医生，我儿子什么时候可以出院？
    - 男：他已经不发烧了，明天再检查一下。
    - 女：没问题的话，明天就能走吗？
    - 男：最好再住一天，后天走吧。
  translation: |-
    Woman: Doctor, when can my son leave the hospital?
    Man: His fever is gone. We'll check him again tomorrow.
    Woman: If all is well, can he leave tomorrow?
    Man: He'd better stay one more day and leave the day after.
  questions:
    - text: 医生让孩子什么时候出院？
      translation: When does the doctor say the child can leave?
      answer: 后天
      distractors: [明天, 今天]
      explanation: The doctor says 后天走吧. 明天 is the checkup and the mother's suggestion.

- id: paper-1-l3-01
  type: L3
  audio:
    - 我每天坐地铁上班，路上要一个小时，我一般用这段时间听新闻。
  translation: I take the subway to work every day. It takes an hour, and I usually spend it listening to the news.
  questions:
    - text: 说话人在地铁上常做什么？
      translation: What does the speaker often do on the subway?
      answer: 听新闻
      distractors: [看报纸, 听音乐]
      explanation: The speaker says 听新闻. The news is heard, not read in a 报纸.

- id: paper-1-l3-02
  type: L3
  audio:
    - 大家注意，明天有大雨，运动会换到下星期五，明天还是在教室上课。
  translation: Attention, everyone. Heavy rain is expected tomorrow, so the sports meet is moved to next Friday. Tomorrow we have class in the classroom as usual.
  questions:
    - text: 学生们明天要做什么？
      translation: What will the students do tomorrow?
      answer: 上课
      distractors: [开运动会, 在家休息]
      explanation: The speaker says 明天还是在教室上课. The 运动会 has moved to next Friday.

- id: paper-1-l3-03
  type: L3
  audio:
    - 我家的猫很奇怪，它不爱吃鱼，最爱吃的是西瓜，一看见西瓜就跑过来。
  translation: Our cat is odd. It doesn't like fish. Its favorite food is watermelon, and it comes running whenever it sees one.
  questions:
    - text: 那只{zhī}猫为什么奇怪？
      translation: Why is the cat odd?
      answer: 爱吃水果
      distractors: ["只{zhǐ}吃鱼", 害怕西瓜]
      explanation: It loves 西瓜, a fruit. It runs toward the watermelon, so 害怕西瓜 is wrong.

- id: paper-1-l3-04
  type: L3
  audio:
    - 这本书我上个月就借了，但是最近太忙，到现在才看了十几页。
  translation: I borrowed this book last month, but I've been so busy that I've read only a dozen or so pages.
  questions:
    - text: 关于这本书，可以知道什么？
      translation: What do we learn about the book?
      answer: 现在还没看完
      distractors: [是刚买的, 只有十几页]
      explanation: 才看了十几页 means that little has been read. It is not the length of the book.

- id: paper-1-l3-05
  type: L3
  audio:
    - 小刘刚来公司三个月，但是她工作认真，对人也热情，同事们都很喜欢她。
  translation: Xiao Liu joined the company only three months ago, but she works carefully and is warm to people, and her colleagues all like her.
  questions:
    - text: 同事们觉得小刘怎么样？
      translation: What do her colleagues think of Xiao Liu?
      answer: 很不错
      distractors: [不太认真, 不爱说话]
      explanation: They 都很喜欢她. She is 工作认真, so 不太认真 is wrong.

- id: paper-1-l3-06
  type: L3
  audio:
    - 我小时候又矮又瘦，上了高中以后突然长{zhǎng}高了，现在是家里最高的。
  translation: As a child I was short and thin. In high school I suddenly shot up, and now I'm the tallest in the family.
  questions:
    - text: 说话人现在怎么样？
      translation: What is the speaker like now?
      answer: 个子很高
      distractors: [又矮又瘦, 在上初中]
      explanation: The speaker is 家里最高的. 又矮又瘦 describes 小时候.

- id: paper-1-l3-07
  type: L3
  audio:
    - 从这儿往南走，看到红绿灯以后过{guò}马路，银行就在超市和药店中间。
  translation: Walk south from here and cross the road at the traffic lights. The bank is between the supermarket and the pharmacy.
  questions:
    - text: 银行在哪儿？
      translation: Where is the bank?
      answer: 超市的旁边
      distractors: [药店楼上, 学校里面]
      explanation: Being between the 超市 and the 药店 puts it next to the supermarket, not above the pharmacy.

- id: paper-1-l3-08
  type: L3
  audio:
    - 这张照片是我们结婚那年在海边照的，那时候我丈夫比现在瘦多了。
  translation: This photo was taken by the sea the year we married. My husband was much thinner then.
  questions:
    - text: 她丈夫有什么变化？
      translation: How has her husband changed?
      answer: 变胖了
      distractors: [变瘦了, 头发少了]
      explanation: 那时候比现在瘦 means that he is heavier now. 变瘦了 reverses it.

- id: paper-1-l3-09
  type: L3
  audio:
    - 我的邻居王爷爷今年八十岁了。去年他开始学习用电脑，那时候他还不知道怎么开机，常常来问我。他每天练习两个小时，还认真地{de}做笔记。现在他已经能给住在国外的老朋友发邮件了。
  translation: My neighbor Grandpa Wang is eighty this year. Last year he began learning to use a computer. He didn't even know how to turn it on and often came to ask me. He practiced two hours a day and took careful notes. Now he can send emails to old friends who live abroad.
  questions:
    - text: 王爷爷学得{de}怎么样？
      translation: How did Grandpa Wang go about learning?
      answer: 非常努力
      distractors: [不愿意问人, 很少练习]
      explanation: He 每天练习两个小时 and took notes. 常常来问我 rules out 不愿意问人.
    - text: 王爷爷现在会做什么？
      translation: What can Grandpa Wang do now?
      answer: 发邮件
      distractors: [玩游戏, 说外语]
      explanation: He 已经能……发邮件了. His friends are abroad, but nothing says that he can 说外语.
