- id: words-umbrella
  type: R1
  questions:
    - text: 出门时最好带上伞，____下起雨来，你就回不来了。
      translation: You'd better take an umbrella; otherwise you won't be able to get back if it rains.
      answer: 否则
      explanation: 否则 introduces what happens if the advice is ignored. 甚至 would add a more extreme case instead.
    - text: 这两个词的意思差不多，很多留学生都说不出它们的____。
      translation: These two words mean almost the same, and many foreign students can't explain the difference.
      answer: 区别
      explanation: Similar words have a 区别 that is hard to state. Words do not have a 误会 of their own.
    - text: 这家宾馆每天早上为{wèi}客人免费____早餐和报纸。
      translation: This hotel provides guests with a free breakfast and newspaper every morning.
      answer: 提供
      explanation: 为 someone 提供 something is the pattern. 符合 needs an object such as 要求.
    - text: 他忙起来什么都不记得，有时____连饭都忘了吃。
      translation: When he's busy he forgets everything, sometimes even to eat.
      answer: 甚至
      explanation: 甚至连……都…… gives the extreme case. 否则 cannot follow 有时.
    - text: 来应聘的人不少，可是完全____要求的只有两个。
      translation: Plenty of people applied, but only two fully met the requirements.
      answer: 符合
      explanation: 符合要求 means to meet requirements. Requirements are 提出, not 提供.
  distractors: [误会]

- id: dialogues-heavy-sofa
  type: R1
  questions:
    - text: |-
        女：这个沙发太重了，我一个人搬不动。
        男：等一下，咱们俩一起____。
      translation: |-
        Woman: This sofa is too heavy for me to move alone.
        Man: Hold on, let's lift it together.
      answer: 抬
      explanation: Two people 抬 a heavy object. 猜 means to guess.
    - text: |-
        男：你____我今天在路上遇见谁了？
        女：看你这么高兴，是老同学吧？
      translation: |-
        Man: Guess who I ran into on the street today?
        Woman: You look so happy. An old classmate?
      answer: 猜
      explanation: 你猜 invites the guess that she then makes. 抬 cannot take a question as its object.
    - text: |-
        女：你对这一片怎么这么____？
        男：我在这儿住过{guo}五年，每条路都走过{guo}。
      translation: |-
        Woman: How do you know this area so well?
        Man: I lived here for five years and have walked every street.
      answer: 熟悉
      explanation: 对……熟悉 means to know well. 对……严格 is used of people and does not fit the reply.
    - text: |-
        男：你们的新教练怎么样？
        女：要求特别____，迟到一分钟都不行。
      translation: |-
        Man: What's your new coach like?
        Woman: Very strict. You can't be even a minute late.
      answer: 严格
      explanation: 要求严格 is shown by the rule on lateness. 流行 does not describe demands.
    - text: |-
        女：房间这么乱，客人马上就到了！
        男：别急，我十分钟就能____好。
      translation: |-
        Woman: The room is such a mess, and the guests are about to arrive!
        Man: Don't worry, I can tidy it in ten minutes.
      answer: 收拾
      explanation: A messy room needs to be 收拾好. 抬 would mean lifting it.
  distractors: [流行]

- id: lost-and-found-card
  type: R2
  text: 今天中午，有同学在第二食堂门口发现一个黑色钱包，里面有少量现金和两把钥匙，但没有任何证件。请丢钱包的同学带上学生证，到办公楼一零五室来取。
  translation: At noon today a student found a black wallet at the entrance of Cafeteria 2. It holds a little cash and two keys but no identification. Would the owner please bring a student ID to Room 105 of the administration building to collect it.
  questions:
    - text: 那个钱包：
      translation: "The wallet:"
      answer: 里面钱不多
      distractors: [里面有学生证, 要去食堂取, 是在办公楼发现的]
      explanation: It holds 少量现金. The student ID is what the owner must bring; 没有任何证件 rules out 里面有学生证.

- id: apology-but
  type: R2
  text: 道歉时最怕的就是在“对不起”后面加上“但是”。一说“但是”，你就开始为{wèi}自己找原因了，对方听了只{zhǐ}会更生气。真正的道歉很简单：说清楚自己错在哪儿，以后准备怎么改。
  translation: "The worst thing in an apology is to follow \"sorry\" with \"but.\" Once you say \"but,\" you have started making excuses, and the other person only gets angrier. A real apology is simple: say clearly what you did wrong and how you will put it right."
  questions:
    - text: 根据这段话，道歉时不应该：
      translation: "According to the passage, when apologizing you should not:"
      answer: 急着为{wèi}自己解释
      distractors: [一开始就说“对不起”, 马上谈以后怎么改, 说出自己的错误]
      explanation: The thing to avoid is 为自己找原因. Naming the mistake (说出自己的错误) is recommended.

- id: birds-flying-south
  type: R2
  text: 每到秋天，许多鸟都会从北方飞往南方。不少人以为它们只是怕冷，其实更重要的原因是，北方的冬天很难找到吃的。有些鸟一年四季都不缺食物，即使天再冷，也不会离开。
  translation: Every fall many birds fly from north to south. People often think that they simply fear the cold, but the more important reason is that food is hard to find in the northern winter. Some birds have food all year and never leave, however cold it gets.
  questions:
    - text: 许多鸟飞往南方，主要是为了：
      translation: "Many birds fly south mainly to:"
      answer: 不饿肚子
      distractors: [找暖和的地方, 跟着别的鸟走, 让小鸟安全长大]
      explanation: 更重要的原因 is that 很难找到吃的. Warmth (找暖和的地方) is the common assumption that the passage corrects.

- id: late-starting-writer
  type: R2
  text: 王芳四十五岁才开始写小说。她的第一部作品被拒绝了十几次，朋友们都让她别写了，她却一遍又一遍地{de}改。五年后，这本书终于和读者见面，还被翻译成了六种语言。
  translation: Wang Fang didn't start writing novels until she was forty-five. Her first was rejected more than ten times and her friends told her to stop, but she revised it again and again. Five years later the book finally reached readers, and it has been translated into six languages.
  questions:
    - text: 王芳的第一部小说：
      translation: "Wang Fang's first novel:"
      answer: 开始时不太顺利
      distractors: [得到了朋友的鼓励, 四十五岁时就和读者见面了, 是她自己翻译的]
      explanation: It 被拒绝了十几次 before it succeeded. It 被翻译, but nothing says by her (是她自己翻译的).

- id: north-south-staples
  type: R2
  text: 由于气候不同，中国南方和北方的人吃的东西也不太一样。南方雨水多，人们多吃米饭；北方雨水少，人们更习惯吃馒头、面条儿。不过随着交通的发展，这种区别已经越来越小了。
  translation: Because their climates differ, people in southern and northern China eat somewhat differently. The south is rainy and people mostly eat rice; the north is drier and people are more used to steamed buns and noodles. As transportation has developed, though, the difference has been shrinking.
  questions:
    - text: 根据这段话，现在南方人和北方人：
      translation: "According to the passage, southerners and northerners today:"
      answer: 吃得{de}比过去更像了
      distractors: [都更爱吃面条儿了, 习惯完全相反, 吃的区别比以前大]
      explanation: 区别已经越来越小了 means that their diets are more alike. 习惯完全相反 overstates even the old difference.

- id: scenic-area-tickets
  type: R2
  text: 游客朋友请注意：本{2}景区门票每人八十元，学生半价，七十岁以上老人免费。门票必须提前一天在网上购买，入口不再卖票。下午四点后停止进入，请安排好时间。
  translation: "Visitors, please note: Admission to the scenic area is eighty yuan, half price for students and free for those over seventy. Tickets must be bought online a day ahead and are no longer sold at the entrance. There is no entry after 4 p.m., so please plan accordingly."
  questions:
    - text: 根据通知，可以知道：
      translation: "According to the notice:"
      answer: 当天买不到票
      distractors: [学生不用买票, 六十岁老人免费, 四点前必须离开]
      explanation: Tickets must be bought 提前一天. Students pay 半价, so 学生不用买票 is wrong.

- id: father-few-words
  type: R2
  text: 父亲话很少，从来没对我说过{guo}“想你”。每次我打电话回家，他说不了两句就把电话交给母亲。后来母亲告诉我，他每天都要查一查我住的那个城市的天气，八年来一天也没忘过{guo}。
  translation: My father says little and has never told me that he misses me. Whenever I call home, he hands the phone to my mother after a sentence or two. She later told me that he checks the weather in my city every day and has not missed a day in eight years.
  questions:
    - text: 关于父亲，可以知道：
      translation: What do we learn about the father?
      answer: 心里很关心“我”
      distractors: [常给“我”打电话, 在研究天气, 总让母亲查天气]
      explanation: Checking 我住的那个城市的天气 daily shows care. He does it for the writer, not as research (在研究天气).

- id: supermarket-milk
  type: R2
  text: 你有没有发现，超市常把牛奶、鸡蛋放在最里面？这些东西几乎家家都需要，顾客为了拿到它们，就不得不走过{guò}大半{dàbàn}个超市，一路上很可能顺便买下一些本来没打算买的商品。
  translation: Have you noticed that supermarkets often put milk and eggs at the very back? Nearly every household needs them, so customers have to walk through most of the store to get them and may well pick up things on the way that they had not planned to buy.
  questions:
    - text: 超市把牛奶放在最里面，是想：
      translation: "Supermarkets put milk at the back in order to:"
      answer: 多卖些别的东西
      distractors: [让牛奶更新鲜, 方便顾客找到, "让鸡蛋卖得{de}更好"]
      explanation: Customers 顺便买下 other goods on the way. The location makes them walk farther, the opposite of 方便顾客找到.

- id: working-from-home
  type: R2
  text: 去年，陈静的公司允许大家每周在家办公两天。开始她很兴奋，因为每天能省{2}下两个小时坐车的时间。可不久她就发现，在家里上班和下班很难分开，常常晚上十点还在回邮件。后来她给自己提了个要求：六点一到就关电脑，出门散步。这以后，她的生活才又正常起来。
  translation: "Last year Chen Jing's company allowed staff to work from home two days a week. At first she was thrilled, because it saved two hours of commuting a day. But she soon found it hard to separate work from time off at home, and was often still answering email at ten at night. Then she made herself a rule: at six sharp, shut the computer and go for a walk. Only then did her life return to normal."
  questions:
    - text: 陈静开始时为什么很兴奋？
      translation: Why was Chen Jing thrilled at first?
      answer: 不用把时间花在路上
      distractors: [可以晚上再回邮件, 每周多休息两天, 白天能出门散步]
      explanation: She could 省下两个小时坐车的时间. The two days are for working at home, not extra days off (每周多休息两天).
    - text: 陈静是怎么解决问题的？
      translation: How did Chen Jing solve the problem?
      answer: 按时结束工作
      distractors: [每天回公司上班, 不再回复邮件, 一边散步一边办公]
      explanation: Her rule is 六点一到就关电脑. She stopped late-night email, not all email (不再回复邮件).

- id: stairs-piano
  type: R2
  text: 有个地铁站的电梯前总是排着长{cháng}队，旁边的楼梯却没什么人走。挂出“走楼梯更健康”的牌子，也没有效果。后来，有人把楼梯做成了钢琴的样子，每走一步都会发出好听的声音。结果走楼梯的人一下子多了起来。看来，要改变人们的习惯，有趣往往比正确更有用。
  translation: At one subway station there was always a long line for the escalator, while hardly anyone used the stairs beside it. A sign saying "Stairs are healthier" had no effect. Then someone made the stairs look like a piano, with a pleasant note at every step. The number of people taking them shot up. It seems that to change habits, being fun often works better than being right.
  questions:
    - text: 走楼梯的人为什么变多了？
      translation: Why did more people take the stairs?
      answer: 觉得好玩儿
      distractors: [不想排队等电梯, 看到了牌子, 有人在旁边弹钢琴]
      explanation: The stairs became 有趣. The sign had no 效果, so 看到了牌子 is wrong.
    - text: 这段话主要想说明：
      translation: "The passage mainly shows that:"
      answer: 方法有意思，人们才更愿意改变
      distractors: [走楼梯对身体有好处, 地铁站应该多修一些楼梯, 告诉人们正确的做法最有效果]
      explanation: The conclusion is 有趣往往比正确更有用. 走楼梯对身体有好处 is only the sign's message.

- id: xu-xiake-travels
  type: R2
  text: 四百多年前，中国有一位著名的旅行家，叫徐霞客。那时候，读书人大多{dàduō}把通过考试当作人生目标，他却从小就想去看看各地的山和水。母亲不但没有反对，还为{wèi}他做了帽子，鼓励他出发。从二十多岁开始，他用三十多年走遍了大半{dàbàn}个中国。当时交通很不方便，他大部分时候只能走路，路上遇到过{guo}许多危险。但不管白天多累，晚上他都要把看到的、听到的详细记下来。这些日记后来被整理成一本书，直到今天，仍然是人们研究中国山河的重要材料。
  translation: Over four hundred years ago China had a famous traveler named Xu Xiake. Most educated men then made passing the examinations their goal in life, but from childhood he wanted to see the country's mountains and rivers. His mother did not object; she even made him a hat and encouraged him to set out. From his early twenties he spent more than thirty years covering much of China. Travel was hard, he went mostly on foot, and he met many dangers. But however tiring the day, each night he wrote down in detail what he had seen and heard. These diaries were later compiled into a book that is still an important source for the study of China's landscape.
  questions:
    - text: 徐霞客和当时的多数读书人有什么不同？
      translation: How did Xu Xiake differ from most educated men of his day?
      answer: 理想不一样
      distractors: [考试成绩更好, 更早通过了考试, 更听母亲的话]
      explanation: They aimed at exams, 他却 wanted to travel. Nothing says that he scored higher (考试成绩更好).
    - text: 对于他去旅行，母亲：
      translation: "As for his travels, his mother:"
      answer: 表示支持
      distractors: [一直反对, 开始时不同意, 希望他先考试]
      explanation: She 鼓励他出发. 没有反对 rules out 一直反对.
    - text: 徐霞客的日记：
      translation: "Xu Xiake's diaries:"
      answer: 现在还很有用
      distractors: [是母亲整理的, 主要写路上的危险, 是回家以后才写的]
      explanation: They are 仍然是……重要材料. He wrote each night on the road, so 是回家以后才写的 is wrong.

- id: clauses-learning-to-swim
  type: R3
  text: 我从小就怕水，____。今年夏天，六岁的女儿报名参加了游泳班，____。为了不让她失望，我只好也下了水。一个月以后，____。原来很多事情并没有想的那么难。
  translation: I have been afraid of water since I was small, so I never learned to swim. This summer my six-year-old daughter signed up for swimming lessons and insisted that I learn with her. Not wanting to disappoint her, I got in the water too. A month later we could both swim fifty meters. It turns out that many things are not as hard as we think.
  questions:
    - answer: 所以一直没学|会游泳
      explanation: 所以 gives the result of 从小就怕水.
    - answer: 她一定要我陪她一起学
      explanation: 她 needs the daughter just mentioned, and her request explains 为了不让她失望.
    - answer: 我们俩都能游五十米了
      explanation: 一个月以后 introduces the outcome for both learners, 我们俩.

- id: clauses-red-envelopes
  type: R3
  text: 过年给孩子红包，是中国人的老习惯。红包里的钱是多是少并不重要，____。过去，人们总要提前去银行换一些新钱，____。现在，随着手机支付的普遍使用，很多人开始在网上发红包。这种方式确实方便，____。不过，也有一些老人不太喜欢它。在他们看来，手机上的红包只是几个数字，____，也听不到那一声“新年好”，总觉得少了点儿什么。
  translation: "Giving children red envelopes at New Year is an old Chinese custom. How much is inside doesn't matter; what matters is the adults' love for the child. In the past, people went to the bank beforehand for new bills and then put them into the envelopes one by one. Now that mobile payment is widespread, many send red envelopes online. It is certainly convenient: however far away you are, it arrives at once. But some older people don't care for it. To them, a red envelope on a phone is just a few digits. They can't see the child's smile or hear \"Happy New Year,\" and something always seems to be missing."
  questions:
    - answer: 重要的是大人对孩子的那份爱
      explanation: 重要的是 answers the preceding 并不重要.
    - answer: 再一张一张地{de}装进红包里
      explanation: 再 gives the next step after getting 新钱, and 一张一张 counts the bills.
    - answer: 即使离得{de}再远也能马上收到
      explanation: Arriving at once over any distance explains 确实方便.
    - answer: 既看不见孩子的笑脸
      explanation: 既看不见 pairs with the following 也听不到.
