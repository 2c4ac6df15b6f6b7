- id: clauses-forgotten-lunchbox
  type: R3
  text: 今天早上出门太急，____。中午我正准备下楼买面包，门口的师傅打来电话，____。我下去一看，原来是父亲。他坐了一个小时的公交车，____。
  translation: I left in such a hurry this morning that I forgot my lunch on the table. At noon I was about to go down for bread when the doorman called to say that an old man was waiting for me in the lobby. I went down, and it was my father. He had spent an hour on the bus, yet the dumplings in the box were still warm.
  questions:
    - answer: 我把午饭忘在了桌子上
      explanation: Forgetting lunch is the result of 出门太急.
    - answer: 说有位老人在大厅等我
      explanation: 说 reports the phone call, and 原来是父亲 identifies the 老人.
    - answer: 盒子里的饺子却还|是热的
      explanation: 却 contrasts the warm dumplings with the hour on the bus.

- id: clauses-balcony-tomatoes
  type: R3
  text: 去年春天，我在窗外种{zhòng}了两棵西红柿。我每天早晚都去看，____。邻居看了以后告诉我，____。我按照她的建议，把它们搬到了南边{bian}，____。
  translation: Last spring I planted two tomato plants outside my window. I checked on them morning and evening, but they grew only leaves and no flowers. My neighbor took a look and told me the problem was too little sun. On her advice I moved them to the south side, and in under a month I saw little yellow flowers.
  questions:
    - answer: 可是它们只{zhǐ}长{zhǎng}叶子不开花
      explanation: 可是 contrasts the writer's care with the poor result.
    - answer: 问题出在阳光太少上
      explanation: 告诉我 introduces the neighbor's diagnosis.
    - answer: 不到一个月就看见了黄色的小花
      explanation: The flowers are the result of moving the plants.

- id: clauses-queue-number
  type: R3
  text: 我家附近那家饭馆门口总是有很多人排队，____。原来，店里会给等座位的客人发一张纸，上面有十道题，____。大家忙着讨论答案，____。
  translation: There is always a long line outside the restaurant near my home, yet few people mind the wait. The restaurant hands waiting guests a sheet with ten questions, and each right answer takes one yuan off the bill. People are so busy discussing the answers that they often miss their own number being called.
  questions:
    - answer: 却很少有人等得{de}不高兴
      explanation: 却 contrasts the long line with the good mood, which 原来 then explains.
    - answer: 每答对一道就能便宜一块钱
      explanation: 一道 refers back to 十道题.
    - answer: 常常连叫到自己的号都没听见
      explanation: Missing their number is the result of being 忙着讨论.

- id: clauses-old-dictionary
  type: R3
  text: 我在旧书店买了一本词典，回家才发现，____。票是从成都到北京的，后面还写着“一定要考上”。我不知道写这句话的人是谁，____。现在每当我不想学习时，____。
  translation: I bought a dictionary at a used bookstore and found at home that it held a train ticket from twenty years ago. The ticket was from Chengdu to Beijing, and on the back was written, "I must pass." I don't know who wrote it, or whether he succeeded in the end. Now whenever I don't feel like studying, I take it out and look at it.
  questions:
    - answer: 里面有一张二十年前的火车票
      explanation: 发现 introduces the ticket that the next sentence describes.
    - answer: 也不知道他最后成功了没有
      explanation: 也不知道 continues 我不知道.
    - answer: 就把它拿出来看一看
      explanation: 每当……时 is completed by 就.

- id: clauses-sons-alarm
  type: R3
  text: 儿子上中学以后，每天早上都要我叫好几遍。上个月我告诉他，____。第二天他果然迟到了，____。我虽然心里难受，____。现在，他起得{de}比我还早。
  translation: After my son started middle school, I had to call him several times every morning. Last month I told him that from then on getting up was his own business. Sure enough, he was late the next day and got a scolding from his teacher. It pained me, but I still didn't wake him. Now he is up before I am.
  questions:
    - answer: 今后起床是他自己的事
      explanation: 告诉他 introduces the new rule.
    - answer: 还被老师批评了一顿
      explanation: 还 adds a second consequence to 迟到了.
    - answer: 但是仍然坚持没去叫他
      explanation: 虽然 is completed by 但是.

- id: clauses-suggestion-box
  type: R3
  text: 我们办公室有个“问题盒子”，____。开始大家怕经理认出自己的字，____。后来经理在旁边放了一台打印机，情况马上就不同了，____。
  translation: 'Our office has a "problem box," into which anyone with a complaint can put a note. At first people feared that the manager would recognize their handwriting, so it stayed empty for two whole months. Then the manager put a printer beside it, and things changed at once: over thirty suggestions came in the first week.'
  questions:
    - answer: 谁有意见都可以写下来放进去
      explanation: 放进去 explains what the box is for.
    - answer: 所以盒子空{kōng}了整整两个月
      explanation: 所以 gives the result of people's fear.
    - answer: 第一周就收到了三十多条建议
      explanation: Thirty suggestions show how 情况 changed.

- id: clauses-wrong-number-friend
  type: R3
  text: 三年前，我想给同学发短信，____。那条短信写的是：“明天面试，我紧张得{de}睡不着{zháo}。”几分钟后，对方回复说他不认识我，____，可以给我几个建议。那天晚上，他告诉我怎么介绍自己，还提醒我早点儿休息。第二天，____，我回答得{de}很顺利。我们到现在也没见过{guo}面，____。
  translation: Three years ago I meant to text a classmate but accidentally got one digit wrong. The text said, "I have an interview tomorrow and I'm too nervous to sleep." A few minutes later the recipient replied that he didn't know me, but that he had worked in recruitment for ten years and could give me some tips. That night he told me how to introduce myself and reminded me to get some rest. The next day the questions he had mentioned really came up, and I answered smoothly. We have still never met, but I send him greetings on that day every year.
  questions:
    - answer: 却不小心按错了一个数字
      explanation: 却 contrasts what the writer meant to do with the slip.
    - answer: 不过他做过{guo}十年招聘工作
      explanation: His experience is why he 可以给我几个建议.
    - answer: 他说的问题竟然真的被问到了
      explanation: 被问到 happens at the interview and leads to 我回答得很顺利.
    - answer: 但每年那一天我都会向他问好
      explanation: 但 contrasts never meeting with the yearly greeting.

- id: clauses-grandfather-watch
  type: R3
  text: 爷爷有一块旧手表，每天都会慢五分钟。我工作后给他买了一块新的，____。我以为他是觉得太贵，就故意把价格说得{de}很低，____。后来奶奶告诉我，那块旧表是他们结婚时买的，____。几十年来，他每天早上都要问奶奶几点了，再把表对准。听到这儿我才明白，爷爷需要的不是准确的时间，____。
  translation: Grandpa has an old watch that loses five minutes a day. When I started work I bought him a new one, but he left it in its box. Thinking he found it too expensive, I deliberately told him a low price, but that didn't work either. Later Grandma told me that the old watch was bought when they married, and cost him half a year's pay. For decades he has asked her the time every morning and then set it. Only then did I see that what he needs is not the exact time but that question and answer each morning.
  questions:
    - answer: 他却一直放在盒子里不戴
      explanation: The new watch is what he 放在盒子里不戴.
    - answer: 可是这个办法也没起作用
      explanation: 这个办法 refers to naming a low price, and 也 marks a second failure.
    - answer: 当时花了爷爷半年的工资
      explanation: 当时 refers to 结婚时.
    - answer: 而是每天早上的那一问一答
      explanation: 不是 is completed by 而是.

- id: clauses-guard-studies-law
  type: R3
  text: 我们小区的保安小刘每天夜里都在门口看书。有人问他看什么，____。后来一位教授发现，他是在自学法律，____。教授很感动，不但送了他许多资料，____。去年秋天，小刘终于考上了研究生。离开那天，他在门口留了一封信，感谢每一位晚回家的邻居，____。
  translation: Xiao Liu, the guard at our complex, read at the gate every night. When anyone asked what he was reading, he would shyly put the book away. Later a professor discovered that he was teaching himself law, and had kept at it for over three years. Moved, the professor not only gave him lots of material but also agreed to tutor him once a week. Last fall Xiao Liu finally got into graduate school. The day he left, he put a letter at the gate thanking every neighbor who came home late, because they had always come in so quietly.
  questions:
    - answer: 他总是不好意思地{de}把书收起来
      explanation: Putting the book away is his response to being asked.
    - answer: 而且已经坚持了三年多
      explanation: 而且 adds how long he has been 自学.
    - answer: 还答应每周给他讲一次课
      explanation: 不但送了 is completed by 还答应.
    - answer: 因为他们进门时总是把声音放得{de}很轻
      explanation: 他们 refers to the neighbors, and 因为 explains the thanks.

- id: clauses-shop-closing-day
  type: R3
  text: 街口的包子店每周三都不开门。不少人觉得奇怪：生意这么好，____？有一次我问店主，她说以前自己一天也不休息，____。那半个月里，女儿天天来陪她，她才发现自己连孩子上几年级都要想一想。出院以后她就决定，____。她本来担心顾客会因此跑到别的店去，____。
  translation: 'The steamed bun shop on the corner is closed every Wednesday. Many people find it odd: with business so good, why give up a day''s takings? I once asked the owner. She said she used to take no days off, and ended up in the hospital from exhaustion. During those two weeks her daughter came every day, and she realized that she even had to think about what grade the child was in. On leaving the hospital she decided to give one day a week to her family. She had feared that customers would go elsewhere, but to her surprise more come on Thursdays than before.'
  questions:
    - answer: 为什么要少赚一天的钱呢
      explanation: The question spells out what people find 奇怪.
    - answer: 结果累得{de}住进了医院
      explanation: The hospital stay results from never resting, and 那半个月 refers to it.
    - answer: 每周拿出一天来陪家人
      explanation: 决定 introduces the plan.
    - answer: 没想到周四来的人比以前更多了
      explanation: 没想到 overturns 本来担心.

- id: clauses-quiet-deskmate
  type: R3
  text: 上高中时，我们班每个月换一次座位。老师不看成绩，也不看身高，____。有一次，我旁边坐了全班最不爱说话的男生，____。第四天，我偶然看见他在本子上画老师，画得{de}像极了，____。从那以后，我们就成了朋友。现在他已经是有名的画家了，____。
  translation: In high school our class changed seats once a month. The teacher went by neither grades nor height, but had us draw a number from a box. Once I was seated next to the quietest boy in the class, and for the first three days we didn't exchange a word. On the fourth I happened to see him drawing the teacher in his notebook, such a good likeness that I nearly laughed out loud in class. We were friends from then on. He is now a well-known painter, and I still have that drawing of his at home.
  questions:
    - answer: 而是让大家从盒子里随便拿一个号
      explanation: 而是 completes 不看成绩，也不看身高.
    - answer: 头三天我们一句话也没说
      explanation: 头三天 comes before 第四天.
    - answer: 我差点儿在课上笑出声来
      explanation: The near laugh is the reaction to the drawing.
    - answer: 而我家里还留着他当年的那幅画
      explanation: 还留着 and 当年 look back from 现在.

- id: clauses-planning-a-day
  type: R3
  text: 以前我们家出去旅行，都是妻子一个人做计划，____。去年她终于生气了，说以后每人安排一天，____。轮到我的那天，我查了一晚上资料，还是带错了路，____。妻子饿得{de}没力气，却一句也没批评我。从那以后，我再也不说她选的饭馆不好吃了，____。
  translation: My wife used to plan all our family trips alone, while my daughter and I only supplied the complaints. Last year she finally got angry and said that each of us would plan one day, and the others would go along, like it or not. For my day I spent a whole evening on research and still led us the wrong way, so we had no lunch until three. My wife was weak with hunger but didn't say a word against me. Since then I have never complained about her choice of restaurant, because I know how hard planning is.
  questions:
    - answer: 我和女儿只{zhǐ}负责提意见
      explanation: 我和女儿 contrasts with 妻子一个人 and explains her anger.
    - answer: 别人不管满不满意都得{děi}跟着走
      explanation: 别人 completes the new rule of 每人安排一天.
    - answer: 全家下午三点才吃上午饭
      explanation: The late lunch follows 带错了路 and explains 饿得没力气.
    - answer: 因为我知道了做计划有多么不容易
      explanation: 因为 gives the reason for no longer complaining.
