- id: serving-robots
  type: R1
  text: |-
    近年来，不少餐厅引入了送餐机器人。它们能自动____行人和桌椅，把菜准确地送到客人面前，而且不知疲劳，大大____了服务员的负担。起初，有些老板以为从此可以少雇几个人，结果却发现，顾客的满意度不但没有提高，反而有所下降。
    原来，人们去餐厅并不____是为了吃饱。一句亲切的问候，一个恰当的建议，都是用餐体验的一部分，而这些正是机器难以____的。于是，一些餐厅重新进行了____：端盘子、收碗等体力活儿交给机器人，服务员则把省下来的时间用于照顾客人。这样一来，效率和人情味就都有了。
  translation: |-
    Many restaurants have introduced serving robots. They avoid people and furniture automatically, deliver dishes accurately and never tire, greatly easing servers' workload. Some owners expected to hire fewer people, only to find that customer satisfaction fell.
    People do not go to restaurants purely to fill up. A warm greeting or an apt suggestion is part of the experience, and machines can hardly replace that. So some restaurants divided the work anew: robots carry plates and clear dishes, while servers use the time saved to look after guests. That gives both efficiency and a human touch.
  questions:
    - answer: 躲避
      distractors: [逃跑, 隐藏, 阻挡]
      explanation: "The robots steer clear of people: 躲避. 阻挡 would mean blocking them, and 逃跑 takes no object."
    - answer: 减轻
      distractors: [加重, 缩短, 降落]
      explanation: "Tireless robots lighten the load: 减轻负担. 加重 also goes with 负担 but means the opposite."
    - answer: 单纯
      distractors: [单调, 单独, 简化]
      explanation: 并不单纯是为了 means not purely in order to. 单调 means monotonous.
    - answer: 取代
      distractors: [夺取, 录取, 听取]
      explanation: "Machines can hardly replace these things: 取代. 夺取 means to seize."
    - answer: 分工
      distractors: [分期, 分级, 分手]
      explanation: "The colon introduces who does which job: 分工. 分级 is grading into levels."

- id: migrating-birds-wetland
  type: R1
  text: |-
    每年秋天，都有成千上万只{zhī}鸟从北方出发，飞往温暖的南方。这段旅程十分____，有些鸟要飞行上万公里。途中，它们必须在沿海的湿地停下来，寻找食物，____体力。对它们来说，湿地就像高速公路上的加油站，少了任何一个，都可能无法____终点。
    过去，不少人把湿地看作没有用的荒地，大量湿地被改造成了农田和工厂，鸟的数量也随|之{2}减少。近年来，人们逐渐认识到了它的生态价值，开始____随意开发，并对遭到破坏的区域进行修复。____数据显示，一些多年不见的鸟又飞回来了。
  translation: |-
    Every autumn, thousands upon thousands of birds leave the north for the warm south. The journey is very long, over 10,000 kilometers for some. On the way they must stop at coastal wetlands to feed and replenish their strength. Wetlands are like highway gas stations: without any one of them, the birds may not reach their destination.
    Wetlands were once seen as wasteland, and many became farms and factories, so bird numbers fell. People have gradually recognized their ecological value, strictly banned uncontrolled development and begun restoring damaged areas. Monitoring data show that some long-absent birds have returned.
  questions:
    - answer: 漫长
      distractors: [长寿, 宽阔, 频繁]
      explanation: A journey of 10,000 kilometers is 漫长. 长寿 describes a long life.
    - answer: 补充
      distractors: [补贴, 补习, 赔偿]
      explanation: "Food replenishes strength: 补充体力. 补贴 is a financial subsidy."
    - answer: 抵达
      distractors: [传达, 抵抗, 表达]
      explanation: 抵达终点 means to reach the destination. 传达 is to convey a message.
    - answer: 严禁
      distractors: [严厉, 严寒, 鼓舞]
      explanation: A verb meaning to forbid is needed before 随意开发. 严厉 is an adjective meaning stern.
    - answer: 监测
      distractors: [监督, 猜测, 测验]
      explanation: Long-term observation yields 监测数据. 监督 is supervising people or work.

- id: calligraphy-practice
  type: R1
  text: |-
    在键盘和屏幕____了大部分书写任务的今天，练书法的年轻人却多了起来。他们大都不是为了成为书法家，而是想借此让自己静下来。写毛笔字时，手上的力度稍有变化，纸上的线条就会不同，因此人必须高度____，工作中的烦恼自然就被暂时抛到了脑后。
    学书法一般从____古人的作品开始。同一个字往往要写上几十遍，这个过程难免有些____，进步也很难在短期内看出来。但只要坚持一年半载，再把现在的字和当初的放在一起比较，你就会____地{de}发现，改变的不只是字，还有自己的性子。
  translation: |-
    Now that keyboards and screens have taken on most writing, more young people are practicing calligraphy. Most do not aim to be calligraphers but to calm themselves. With a brush, the slightest change in pressure alters the line, so you must be highly focused, and work worries are forgotten for a while.
    Learners usually begin by imitating old masters. One character may be written dozens of times, which is inevitably dull, and progress is slow to show. But keep at it for a year or so and compare your writing with your first attempts, and you will be surprised to find that your temperament has changed too.
  questions:
    - answer: 承担
      distractors: [承诺, 承认, 担忧]
      explanation: 承担任务 means to take on a task. 承诺 means to promise.
    - answer: 专注
      distractors: [专用, 专利, 注册]
      explanation: 高度专注 means highly focused. 专用 means reserved for a special use.
    - answer: 模仿
      distractors: [模型, 扮演, 伴随]
      explanation: "Beginners copy old works: 模仿. 扮演 is to play a role."
    - answer: 枯燥
      distractors: [干燥, 干旱, 清淡]
      explanation: Repetition is 枯燥 (dull). 干燥 shares a character but means physically dry.
    - answer: 惊讶
      distractors: [惊人, 愤怒, 悲观]
      explanation: 惊讶地发现 describes the finder's surprise. 惊人 describes something that astonishes others.

- id: online-rumors
  type: R1
  text: |-
    一条毫无根据的消息，为什么能在几个小时内传遍网络？研究发现，虚假消息往往比真实的消息更加____，也更容易____人们的恐惧和愤怒，而人在情绪激动时，常常来不及思考就按下了转发键。等到____终于被查清，大家的注意力早已转移到了别处{chù}，辟谣的文章反而没有多少人看。
    要避免成为谣言的传播者，其实并不需要多么高深的学问。看到惊人的消息时，不妨先查一查它的来源，看看是否得到了可靠机构的____。如果一时无法判断，那就先等一等。在信息爆炸的时代，保持____的头脑，比抢先一步更加重要。
  translation: |-
    Why can a baseless story cross the internet in hours? Research finds that false news is often more novel than true news and more apt to arouse fear and anger, and excited people forward it before thinking. By the time the truth is established, attention has moved on and few read the correction.
    Not spreading rumors takes no great learning. When you see startling news, check its source and whether a reliable body has confirmed it. If you cannot tell, wait. In an age of information overload, keeping a clear head matters more than being first.
  questions:
    - answer: 新颖
      distractors: [崭新, 踏实, 朴素]
      explanation: Content that feels new is 新颖. 崭新 describes brand-new objects and does not take 更加.
    - answer: 激发
      distractors: [发放, 发行, 发育]
      explanation: "Emotions are aroused: 激发. 发放 means to hand out."
    - answer: 真相
      distractors: [真理, 情节, 模样]
      explanation: What an investigation establishes is the 真相 (facts). 真理 is a universal truth.
    - answer: 证实
      distractors: [证件, 落实, 充实]
      explanation: "A report is confirmed: 得到证实. 落实 means to put a plan into effect."
    - answer: 清醒
      distractors: [清淡, 清洁, 晴朗]
      explanation: 清醒的头脑 is a clear head. 清洁 means physically clean.
