- id: essay-plan-or-improvise
  type: W2
  task: Write an essay of at least 200 characters. Say whether one should make a detailed plan before doing something, and support your view with your own experience.
  topic: 有人说做事以前要有详细的计划，也有人说“计划赶不上变化”。请结合自己的经历，谈谈你的看法。
  minLength: 200
  modelAnswer: |-
    我认为做事需要计划，但计划不必过于详细。
    去年准备汉语考试时，我制订了一张非常具体的时间表，连几点背{bèi}生词都写好了。可是才执行了三天，我就因为加班没完成任务。后来欠下的内容越来越多，我干脆放弃了。
    一个月后，我换了一种方式：只{zhǐ}规定每周的目标，并且把星期天留出来，用来补没做完的事。忙的时候少学一点儿，闲的时候多学一点儿。这一次，我坚持了半年，顺利通过了考试。
    这段经历让我明白，没有计划，人容易失去方向；计划太死，又经不起一点儿意外。正因为生活中充满变化，我们才更需要一个可以随时调整的计划。
  translation: |-
    I think we need plans, but they need not be too detailed.
    Preparing for a Chinese exam last year, I drew up a very specific timetable, down to what time I would learn words. After only three days I fell behind because of overtime. The backlog grew, and I simply gave up.
    A month later I tried another way: I set only weekly goals and kept Sundays free for catching up. I studied less when busy and more when free. This time I kept it up for six months and passed.
    The experience taught me that without a plan we lose direction, while a rigid plan cannot survive the smallest surprise. It is because life is full of change that we need a plan that can be adjusted at any time.
  explanation: State your view first, then contrast a failure with a success. 正因为……才…… turns the opposing argument into support for yours.

- id: essay-treasured-object
  type: W2
  task: Write an essay of at least 200 characters. Describe an object that you have kept for a long time and explain why it matters to you.
  topic: 请介绍一件你保存了很久的物品，并说明它对你有什么特殊的意义。
  minLength: 200
  modelAnswer: |-
    我的书架上放着一块旧手表，表面已经有些模糊，也早就不走了，但我搬了四次家，始终舍不得扔。
    这块表是外公送给我的。十八岁那年，我第一次离开家乡去上大学。在火车站，不爱说话的外公突然把它从手上摘下来，递给我说：“以后没人叫你起床了，自己看着点儿时间。”当时我还嫌它样式太老，随手就放进了口袋。
    第二年，外公去世了。妈妈告诉我，那是他用第一个月的工资买的，整整戴了四十年。我这才知道，他给我的是自己最宝贵的东西。
    如今每次看到它，我都会提醒自己：要珍惜时间，更要珍惜身边那些不善于表达却深深爱着我的人。
  translation: |-
    On my bookshelf lies an old watch. Its face is cloudy and it stopped long ago, but through four moves I have never been able to throw it out.
    My grandfather gave it to me. At eighteen I left home for college. At the station this man of few words suddenly took it off and handed it to me, saying, "There'll be nobody to wake you now. Keep an eye on the time." I thought it old-fashioned and just put it in my pocket.
    He died the next year. My mother told me that he had bought it with his first month's pay and worn it for forty years. Only then did I know that he had given me the most precious thing he had.
    Now whenever I see it, I remind myself to treasure time, and still more the people around me who love me deeply but are not good at saying so.
  explanation: Describe the object briefly and spend most of the essay on its story. 当时, 这才 and 如今 trace how your feeling changed.

- id: essay-pointing-out-mistakes
  type: W2
  task: Write an essay of at least 200 characters. Say whether you should point out a friend's mistake directly, and give your reasons.
  topic: 发现朋友做错了事，应不应该直接指|出来？请谈谈你的看法，并说明理由。
  minLength: 200
  modelAnswer: |-
    发现朋友做错了事，我认为应该指|出来，不过要讲究方式。
    首先，人往往很难发现自己的问题。我以前聊天儿时总爱打断别人，自己却完全没有意识到。要不是一位好朋友提醒我，我可能到现在还不明白大家为什么不愿意跟我多说。其次，如果为了避免矛盾而保持沉默，小毛病就可能变成大麻烦，这其实是对朋友不|负|责任。
    当然，直接并不等于不考虑对方的感受。那位朋友是等别人都走了以后才告诉我的，而且只谈具体的事情，没有否定我这个人，所以我很容易就接受了。
    总之，真正的朋友既要敢于说真话，也要善于说真话。这样，彼此之间的信任才会越来越深。
  translation: |-
    When a friend does something wrong, I think you should say so, but take care how.
    First, people rarely see their own faults. I used to interrupt others without realizing it. If a good friend hadn't told me, I might still not understand why people didn't care to talk with me. Second, if you keep silent to avoid conflict, a small fault may become big trouble, which is irresponsible toward a friend.
    Of course, being direct doesn't mean ignoring feelings. My friend waited until the others had left and spoke only of specific behavior without condemning me, so I found it easy to accept.
    In short, a true friend must both dare to tell the truth and know how to tell it. Only then will trust grow deeper.
  explanation: 首先 and 其次 order the reasons, 当然 adds a limit, and 总之 concludes. One example can support both the view and its limit.

- id: essay-living-alone
  type: W2
  task: Write an essay of at least 200 characters. Discuss the advantages and disadvantages of living alone, and say whether you would choose it.
  topic: 现在，越来越多的年轻人选择一个人居住。你认为这种生活方式有哪些好处和不足？你会怎么选择？
  minLength: 200
  modelAnswer: |-
    一个人住最大的好处是自由。几点睡觉，房间怎么装饰，都可以自己决定，用不着跟别人商量。另外，做饭、交水电费、修理家电都得{děi}亲自动手，这也能让人更快地{de}成长。
    不过，它的不足也很明显。一方面，房租没有人分担，经济压力比较大；另一方面，遇到困难时身边缺少帮手。有一次我半夜发烧，连个倒{dào}水的人都没有，那时真的特别想家。
    尽管如此，在目前这个阶段，我还是会选择一个人住，因为我想先学|会对自己的生活负责。同时，我也会经常跟家人联系，主动认识邻居。在我看来，独立并不意味着不需要别人，而是既能照顾好自己，又懂得与人来往。
  translation: |-
    The greatest advantage of living alone is freedom. You decide when to sleep and how to decorate without consulting anyone. You also have to cook, pay the bills and fix appliances yourself, which helps you grow up faster.
    But the drawbacks are clear too. On one hand, with nobody to share the rent, money is tighter; on the other, there is no help nearby in a difficulty. Once I had a fever in the night with nobody even to pour me some water, and I really missed home.
    Even so, at this stage I would still choose to live alone, because I want first to learn to take responsibility for my life. I would also keep in touch with my family and get to know my neighbors. To me, independence doesn't mean needing nobody. It means being able to look after yourself while staying connected to others.
  explanation: The topic asks three things, so give each a paragraph. 一方面……另一方面…… lists the drawbacks, and 尽管如此 leads to your choice.
