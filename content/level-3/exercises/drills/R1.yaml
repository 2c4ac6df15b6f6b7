- id: drill-r1-01
  type: R1
  example:
    text: 你知道怎么去银行吗？
    translation: Do you know how to get to the bank?
    answer: 一直往北走，过{guò}了马路就是。
  questions:
    - text: 你怎么这么快就回来了？
      translation: Why are you back so soon?
      answer: 超市关门了，我什么都没买到。
      explanation: "The reply explains the quick return: the supermarket was closed."
    - text: 这个句子是什么意思？
      translation: What does this sentence mean?
      answer: 我也不明白，咱们查查词典吧。
      explanation: 不明白 and 查词典 respond to a question about meaning.
    - text: 我渴了，冰箱里有饮料吗？
      translation: I'm thirsty. Are there any drinks in the fridge?
      answer: 只有矿泉水，你要不|要？
      explanation: "只有矿泉水 says which drink there is: only mineral water."
    - text: 小李下个月就要结婚了。
      translation: Xiao Li is getting married next month.
      answer: 真的吗？那我们得{děi}准备个礼物。
      explanation: News of a wedding leads to preparing a 礼物.
    - text: 电视的声音太大了，孩子在睡觉呢。
      translation: The TV is too loud. The child is sleeping.
      answer: 对不起，我马上把它关了。
      explanation: 它 is the TV, which the speaker will turn off.

- id: drill-r1-02
  type: R1
  questions:
    - text: 你的感冒好点儿了吗？
      translation: Is your cold any better?
      answer: 好|多了，已经不发烧了。
      explanation: 不发烧了, "the fever is gone", answers a question about a cold.
    - text: 这是我在长城拍的照片。
      translation: These are the photos I took at the Great Wall.
      answer: 照得{de}真好，那天的天|真蓝啊！
      explanation: 照得真好 praises the photos.
    - text: 你想坐地铁还是打车？
      translation: Do you want to take the subway or a taxi?
      answer: 哪个快就选哪个，我怕迟到。
      explanation: "哪个快就选哪个 answers the choice: whichever is faster."
    - text: 王阿姨是一个非常热情的人。
      translation: Aunt Wang is a very warm-hearted person.
      answer: 邻居们有事都愿意找她帮忙。
      explanation: 她 is 王阿姨, and the neighbors turn to her because she is 热情.
    - text: 这个箱子应该放在哪儿？
      translation: Where should this box go?
      answer: 先把它搬到沙发旁边吧。
      explanation: 它 is the box, and 沙发旁边 says where.

- id: drill-r1-03
  type: R1
  example:
    text: 你周末一般做什么？
    translation: What do you usually do on weekends?
    answer: 在家看看书，或者去公园走走。
  questions:
    - text: 我的自行车被弟弟骑走了。
      translation: My younger brother has taken my bike.
      answer: 那你先骑我这辆吧。
      explanation: 我这辆 offers another bicycle.
    - text: 您对我们的服务满意吗？
      translation: Are you satisfied with our service?
      answer: 非常好，下次我还会住这家宾馆。
      explanation: The guest praises the service and will stay at the hotel again.
    - text: 明天的会议几点结束？
      translation: What time does tomorrow's meeting end?
      answer: 大概中午十二点，不会太晚。
      explanation: "几点结束 asks for a time: about noon."
    - text: 你的头发太长{cháng}了。
      translation: Your hair is too long.
      answer: 是吗？我觉得短了不好看。
      explanation: 短了不好看 defends the long hair.
    - text: 他不但会唱歌，而且会跳舞。
      translation: He can not only sing but also dance.
      answer: 那就请他在晚会上表演个节目吧。
      explanation: Someone who sings and dances is asked to perform at the party.

- id: drill-r1-04
  type: R1
  questions:
    - text: 我给你发的邮件收到了吗？
      translation: Did you get the email I sent you?
      answer: 我还没开电脑呢，现在就看。
      explanation: To read an 邮件 the speaker must first turn on the computer.
    - text: 别吃那么多糖，对牙不好。
      translation: Don't eat so much candy. It's bad for your teeth.
      answer: 好，这是今天的最后一块。
      explanation: 最后一块 refers to a piece of 糖.
    - text: 外面刮大风了，冷极了。
      translation: It's very windy outside and freezing.
      answer: 那我穿上大衣再出去。
      explanation: The cold wind is the reason to put on a 大衣.
    - text: 昨天的足球比赛怎么样？
      translation: How was yesterday's soccer match?
      answer: 我们班最后一分钟进了一个球。
      explanation: 进了一个球 means scored a goal.
    - text: 你为什么选择学历史？
      translation: Why did you choose to study history?
      answer: 因为我从小就爱听过去{guòqù}的故事。
      explanation: 因为 answers 为什么, and 过去的故事 are history.

- id: replies-at-the-office
  type: R1
  example:
    text: 你怎么还不下班？
    translation: Why haven't you left work yet?
    answer: 还有一个邮件没写完。
  questions:
    - text: 经理，下午的会议我能不参加吗？
      translation: May I skip this afternoon's meeting?
      answer: 不行，这个会{2}很重要，大家必须到。
      explanation: 不行 refuses the request about the 会. 你先关机再开机试试 is advice about a machine.
    - text: 我的电脑突然没有声音了。
      translation: My computer suddenly has no sound.
      answer: 别急，你先关机再开机试试。
      explanation: 关机再开机 is a fix for a computer. 在你左边的桌子上 would answer where something is.
    - text: 新来的同事你见过{guo}了吗？
      translation: Have you met the new coworker?
      answer: 见过{guo}了，挺年轻的，也很热情。
      explanation: 年轻 and 热情 describe a person. 比以前忙 describes a job.
    - text: 你看见我的笔记本了没有？
      translation: Have you seen my notebook?
      answer: 刚才还在你左边的桌子上呢。
      explanation: The reply says where the notebook was. 见过了 echoes 看见, but goes on to describe a person.
    - text: 换了工作以后，你觉得怎么样？
      translation: How are things since you changed jobs?
      answer: 比以前忙，但是能学到很多东西。
      explanation: 比以前 compares the new job with the old. 挺年轻的 cannot describe a job.

- id: replies-on-the-road
  type: R1
  questions:
    - text: 我们是不是走错方向了？
      translation: Are we going the wrong way?
      answer: 不会吧，地图上说就是往东走。
      explanation: 地图 and 往东 respond to 方向. 再过三站 counts stops on a bus or train.
    - text: 还有多久才能下车？我都坐累了。
      translation: How long until we get off? I'm tired of sitting.
      answer: 快了，再过{guò}三站就到。
      explanation: 三站 says how far the ride still is. 十点一刻 gives a departure time for a plane.
    - text: 你的护照放好了吗？别丢了。
      translation: Have you put your passport away? Don't lose it.
      answer: 放心，就在我的包里。
      explanation: 放心 reassures and says where it is. 可以，但是请别离它们太近 gives permission.
    - text: 请问，这里可以给动物拍照吗？
      translation: Excuse me, may I photograph the animals here?
      answer: 可以，但是请别离它们太近。
      explanation: 它们 are the animals. 放心 reassures someone but gives no permission.
    - text: 你明天几点的飞机？我去送你。
      translation: What time is your flight tomorrow? I'll see you off.
      answer: 十点一刻起飞，你不用来了。
      explanation: 起飞 belongs to the 飞机. 再过三站就到 is said on a bus or train.

- id: replies-at-home
  type: R1
  example:
    text: 你怎么不吃了？
    translation: Why have you stopped eating?
    answer: 我已经吃饱了，你们慢慢吃。
  questions:
    - text: 屋子里太热了，开一会儿空调吧。
      translation: It's too hot in here. Let's turn on the air conditioning for a while.
      answer: 先别开，孩子的感冒还没好呢。
      explanation: 先别开 answers 开空调. 就去洗 is about washing, not the heat.
    - text: 都十点了，你怎么还不去洗澡？
      translation: It's ten already. Why haven't you showered?
      answer: 等我看完这个节目就去洗。
      explanation: 就去洗 answers 还不去洗澡. 先别开 is about switching something on.
    - text: 我的耳机是谁坐坏的？
      translation: Who sat on my earphones and broke them?
      answer: 对不起，是我刚才不小心。
      explanation: 是我 answers 谁 and owns up. 我叔叔 names a person too, but in a photo.
    - text: 照片中间这个瘦瘦的人是谁？
      translation: Who is the thin one in the middle of the photo?
      answer: 我叔叔，这是他十八岁时照的。
      explanation: 照的 refers to the photo. 是我刚才不小心 is an apology.
    - text: 冰箱里的西瓜怎么不见了？
      translation: Where did the watermelon in the fridge go?
      answer: 被弟弟和他的同学吃完了。
      explanation: 被……吃完了 explains the missing watermelon. 我已经吃饱了 says why the speaker stopped eating.

- id: replies-about-studies
  type: R1
  questions:
    - text: 你每天都练习写汉字吗？
      translation: Do you practice writing characters every day?
      answer: 对，我已经坚持半年多了。
      explanation: 坚持半年 fits a daily habit. 才复习了一半 is about preparing for a test.
    - text: 后天就考试了，你准备得{de}怎么样？
      translation: The exam is the day after tomorrow. How is your preparation going?
      answer: 才复习了一半，我有点儿着急。
      explanation: 复习了一半 reports progress. 对，我已经坚持半年多了 answers a yes-or-no question.
    - text: 这个学期你选了几门课？
      translation: How many courses are you taking this semester?
      answer: 一共五门，比上学期少一门。
      explanation: 五门 counts courses. 第四十页 has a number too, but it is a page.
    - text: 老师，今天的作业是什么？
      translation: What is today's homework?
      answer: 把第四十页的课文读三遍。
      explanation: The teacher sets a reading task. 才复习了一半 is something a student would say.
    - text: 你为什么对中国文化这么感兴趣？
      translation: Why are you so interested in Chinese culture?
      answer: 主要是受到了我爷爷的影响。
      explanation: 受到……影响 gives a reason. 坚持半年多了 says how long, not why.
