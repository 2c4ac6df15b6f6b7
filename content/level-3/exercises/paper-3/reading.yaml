- id: paper-3-r1-01
  type: R1
  example:
    text: 你的自行车是在哪儿买的？
    translation: Where did you buy your bike?
    answer: 不是买的，是叔叔送给我的。
  questions:
    - text: 请问，去体育馆应该在哪站下车？
      translation: Excuse me, which stop is it for the gym?
      answer: 还有三站，到了我告诉你。
      explanation: 还有三站 answers 哪站下车.
    - text: 你怎么只{zhǐ}吃了半碗饭？
      translation: Why did you eat only half a bowl of rice?
      answer: 下午吃了两块蛋糕，现在不饿。
      explanation: The cake explains why the speaker is not hungry.
    - text: 我想把头发变成黄色的。
      translation: I want to make my hair blond.
      answer: 为什么？我觉得还是黑色的好看。
      explanation: 还是黑色的好看 advises against the new hair color.
    - text: 这个题我想了半天也不明白。
      translation: I've thought about this problem for ages and still don't get it.
      answer: 其实不难，我给你讲讲吧。
      explanation: 给你讲讲 offers to explain the 题.
    - text: 妹妹从小就害怕小动物。
      translation: My younger sister has been afraid of small animals since she was little.
      answer: 所以我们家一直没养过{guo}猫和狗。
      explanation: "所以 gives the result of her fear: no cats or dogs at home."

- id: paper-3-r1-02
  type: R1
  questions:
    - text: 这次假期你们去哪儿玩了？
      translation: Where did you go this holiday?
      answer: 哪儿都没去，一直在家休息。
      explanation: 哪儿都没去, "nowhere", answers 去哪儿.
    - text: 您好，我想找一下刘经理。
      translation: Hello, I'd like to see Manager Liu.
      answer: 他刚离开办公室，您等一会儿吧。
      explanation: 他 is 刘经理, who has just left the office.
    - text: 这个瓶子我怎么也打不开。
      translation: I just can't get this bottle open.
      answer: 给我吧，让我来试一试。
      explanation: 让我来试一试 offers to try opening the bottle.
    - text: 你看，花园里的花都开了。
      translation: Look, the flowers in the garden have all bloomed.
      answer: 真漂亮，看来春天真的来了。
      explanation: Blooming flowers show that 春天 has come.
    - text: 你的信用卡找到了没有？
      translation: Have you found your credit card?
      answer: 找到了，就在那件旧大衣里。
      explanation: 找到了 answers 找到了没有 and says where it was.

- id: paper-3-r2-01
  type: R2
  example:
    text: 他们的____一直都很好。
    translation: They have always been on good terms.
    answer: 关系
  questions:
    - text: 开车的时候一定要____安全。
      translation: You must pay attention to safety when you drive.
      answer: 注意
      explanation: 注意安全 means to pay attention to safety.
    - text: 这个故事我已经听过{guo}三____了。
      translation: I've already heard this story three times.
      answer: 遍
      explanation: 遍 counts how many times something is done from start to finish.
    - text: 十年没回来，这个城市的____真大。
      translation: I've been away for ten years, and this city has really changed.
      answer: 变化
      explanation: 变化真大 says that the change is great.
    - text: ____你不舒服，就早点儿回家休息吧。
      translation: If you don't feel well, go home early and rest.
      answer: 如果
      explanation: 如果 pairs with 就.
    - text: 王阿姨六十岁了，但是看起来很____。
      translation: Aunt Wang is sixty but looks very young.
      answer: 年轻
      explanation: 但是 contrasts her age with looking 年轻.

- id: paper-3-r2-02
  type: R2
  example:
    text: |-
      女：外面____风了，把门关上吧。
      男：好的。
    translation: |-
      Woman: It's getting windy. Close the door.
      Man: OK.
    answer: 刮
  questions:
    - text: |-
        男：走了这么久，你____了吧？
        女：是啊，快给我点儿水。
      translation: |-
        Man: You must be thirsty after walking so long.
        Woman: Yes, give me some water, quick.
      answer: 渴
      explanation: She asks for water, so she is 渴.
    - text: |-
        女：这真的是你自己做的？我不____。
        男：真的，我做了一下午呢。
      translation: |-
        Woman: You really made it yourself? I don't believe it.
        Man: Really. It took me all afternoon.
      answer: 相信
      explanation: 不相信 means not to believe, so he insists 真的.
    - text: |-
        男：你们对新房子有什么____？
        女：离地铁站近一点儿就行{xíng}。
      translation: |-
        Man: What are your requirements for the new home?
        Woman: It just has to be fairly close to the subway.
      answer: 要求
      explanation: The reply states a 要求, a requirement.
    - text: |-
        女：你快点儿，大家都在等你呢。
        男：知道了，我____就到。
      translation: |-
        Woman: Hurry up. Everyone is waiting for you.
        Man: I know. I'll be right there.
      answer: 马上
      explanation: 马上就到 means to arrive right away.
    - text: |-
        男：下雨了，你带伞了吗？
        女：带了两____，借你用吧。
      translation: |-
        Man: It's raining. Did you bring an umbrella?
        Woman: I brought two. You can borrow one.
      answer: 把
      explanation: 把 is the measure word for umbrellas.

- id: paper-3-r3-01
  type: R3
  text: 欢迎来到动物园！请不要给动物吃您带来的东西，因为人吃的东西可能会让它们生病。谢谢大家！
  translation: Welcome to the zoo! Please do not feed the animals anything you have brought, because human food may make them sick. Thank you!
  questions:
    - text: 这段话希望游客：
      translation: "This notice asks visitors:"
      answer: 别给动物吃的
      distractors: [别带孩子进来, 生病时不要来]
      explanation: It says 不要给动物吃您带来的东西. It is the animals that may 生病.

- id: paper-3-r3-02
  type: R3
  text: 我哥哥做什么事都很慢，但是他做得{de}特别认真，几乎没出过{guo}错，所以经理总是把重要的工作给他。
  translation: My older brother is slow at everything, but he is extremely careful and has hardly ever made a mistake, so the manager always gives him the important work.
  questions:
    - text: 经理为什么把重要的工作给哥哥？
      translation: Why does the manager give him the important work?
      answer: 他很少出错
      distractors: [他做事很快, 他最年轻]
      explanation: He 几乎没出过错. He is 很慢, so 做事很快 is wrong.

- id: paper-3-r3-03
  type: R3
  text: 在中国，很多人过{guò}生日的时候要吃一碗面条儿，面条儿越长{cháng}越好。现在，年轻人除了吃面条儿，一般还会吃蛋糕。
  translation: In China many people eat a bowl of noodles on their birthday, and the longer the noodles the better. Nowadays young people usually have cake as well as noodles.
  questions:
    - text: 现在年轻人过{guò}生日：
      translation: "On their birthdays, young people now:"
      answer: 也吃蛋糕
      distractors: [不吃面条儿, 喜欢短的面条儿]
      explanation: 除了……还 means that they have cake in addition, so 不吃面条儿 is wrong.

- id: paper-3-r3-04
  type: R3
  text: 我昨天去看了一个房子，房间很大，也很干净，可是楼下就是马路，汽车的声音太大了，我决定再找找。
  translation: I went to see an apartment yesterday. The rooms were big and clean, but it is right above a road and the traffic is too loud. I decided to keep looking.
  questions:
    - text: 那个房子有什么问题？
      translation: What is wrong with the apartment?
      answer: 不安静
      distractors: [不干净, 离马路远]
      explanation: 汽车的声音太大 means that it is noisy. It is 很干净 and right by the road.

- id: paper-3-r3-05
  type: R3
  text: 刚开始学游泳的时候，我一|下水就害怕。老师让我先在水里走一走，习惯了再学。一个月以后，我就能游五十米了。
  translation: When I started learning to swim, I was scared as soon as I got in. The teacher had me walk in the water first and learn once I was used to it. A month later I could swim fifty meters.
  questions:
    - text: 老师让他先做什么？
      translation: What did the teacher have him do first?
      answer: 在水里走
      distractors: [游五十米, 看别人游]
      explanation: The teacher said 先在水里走一走. 游五十米 came a month later.

- id: paper-3-r3-06
  type: R3
  text: 小红，你要的那本历史书我帮你借到了，放在你的桌子上。这本书只能借两个星期，别忘了在二十号以前还{huán}。
  translation: Xiaohong, I borrowed the history book you wanted and put it on your desk. It can be borrowed for only two weeks, so don't forget to return it before the 20th.
  questions:
    - text: 关于那本书，可以知道：
      translation: What do we learn about the book?
      answer: 二十号前要还{huán}
      distractors: [能借二十天, 还没有借到]
      explanation: The note says 在二十号以前还. The loan is 两个星期, not 二十天.

- id: paper-3-r3-07
  type: R3
  text: 我爸爸以前几乎不做饭。去年妈妈生病，住了一个月的院，爸爸只能自己学着做。开始的时候，他做的菜难吃极了。但是他每天都在网上看别人怎么做，一遍一遍地{de}练。现在妈妈早就好了，可是家里的晚饭还是爸爸做，他说自己爱上做饭了。
  translation: My dad hardly ever used to cook. Last year Mom fell ill and was in the hospital for a month, so he had to learn. At first his food was awful, but he watched others cook online every day and practiced again and again. Mom recovered long ago, but Dad still makes dinner. He says he has fallen in love with cooking.
  questions:
    - text: 爸爸为什么开始学做饭？
      translation: Why did Dad start learning to cook?
      answer: 妈妈住院了
      distractors: [想开一家饭馆, "妈妈做得{de}难吃"]
      explanation: Mom 住了一个月的院. It was his own food that was 难吃.
    - text: 现在爸爸：
      translation: "Now Dad:"
      answer: 很喜欢做饭
      distractors: [不再做晚饭, 在网上教做菜]
      explanation: He 爱上做饭了. He learned 在网上 but does not teach there.

- id: paper-3-r3-08
  type: R3
  text: 我们小区门口有一个特别的“图书馆”，其实它只是一个大箱子，里面放着邻居们看完的书。谁都可以把书拿回家，不用花钱，也不用写名字，只要放进去一本自己的书就行{xíng}。一年过去了，箱子里的书不但没有少，还越来越多了。
  translation: At the gate of our neighborhood is a special "library". It is really just a big box of books that the neighbors have finished. Anyone can take a book home without paying or signing, as long as they put in one of their own. A year on, the books in the box have not dwindled but keep increasing.
  questions:
    - text: 想从箱子里拿书，需要：
      translation: "To take a book from the box, you need to:"
      answer: 放进一本书
      distractors: [写下名字, 先给钱]
      explanation: The rule is 放进去一本自己的书. The text says 不用花钱，也不用写名字.
    - text: 现在箱子里的书：
      translation: "Now the books in the box:"
      answer: 比以前多
      distractors: [丢了不少, 都是新买的]
      explanation: They are 越来越多了. 没有少 rules out 丢了不少.
