- id: neighbors-violin
  type: R1
  text: 楼上的孩子每天晚上七点练小提琴，同|一首曲子总在同一个地方拉错。起初我觉得简直无法____，甚至想过{guo}搬家。可是听了几个月，我竟然也跟着紧张起来，每次快到那个地方，就会放下筷子，在心里替他加油。上周五，____，我忍不住一个人在厨房里鼓起掌来。第二天在电梯里碰见他，我说了声“恭喜”。他先是一愣，____脸就红了，小声问我：“您每天都听得见啊？”
  translation: 'The child upstairs practices the violin at seven every evening and always goes wrong at the same place in the same piece. At first I found it unbearable and even thought of moving. But after a few months I began to get nervous with him: as that place approached I would put down my chopsticks and silently cheer him on. Last Friday he finally played it through without a mistake, and I couldn''t help applauding alone in my kitchen. Next day I met him in the elevator and said, "Congratulations." He froze, then blushed, and asked quietly, "You can hear it every day?"'
  questions:
    - answer: 忍受
      distractors: [遭受, 感受, 承认]
      explanation: 无法忍受 (unbearable) explains why the writer thought of moving. 感受 is simply to feel, which is no reason to move.
    - answer: 他终于一个音也没拉错
      distractors: [他又停在了那个地方, 楼上整晚都没有声音, 他的琴突然摔坏了]
      explanation: The applause and 恭喜 call for a success. 他又停在了那个地方 would be nothing to congratulate him on.
    - answer: 随后
      distractors: [随时, 随手, 随意]
      explanation: 先是……随后…… gives two events in order. 随时 means at any time.

- id: bookstore-wrapped-books
  type: R1
  text: 我们学校旁边的小书店里，有一批书放了两年都没卖出去。老板没有降价，而是用纸把它们一本本包起来，外面不写书名，只写一句____的|话，比如“适合下雨天一个人读”。顾客付钱以前，____。没想到，这种卖法引起了学生们的好奇，不到一个月，那批书就卖光了。有个平时只看小说的男生，拆开发现是一本讲昆虫的书，本来有些失望，读完却入了迷。老板说，人们总是挑自己熟悉的类型，因此____了不少好书。
  translation: The small bookstore by our school had some books that had sat unsold for two years. Instead of cutting the price, the owner wrapped each in paper, with no title outside, only a short line such as "For reading alone on a rainy day." Before paying, customers had no way of knowing which book was inside. To everyone's surprise this made students curious, and the books sold out within a month. One boy who read only novels unwrapped a book about insects. He was disappointed at first, but was hooked by the end. People always choose the kinds they know, the owner says, and so miss many good books.
  questions:
    - answer: 简短
      distractors: [短期, 缩短, 短处]
      explanation: 一句简短的话 is a brief remark. 短期 describes a period of time, not a sentence.
    - answer: 没法儿知道里面是哪本书
      distractors: [可以先拆开读上几页, 都会仔细比较一下书名, '早就听说过{guo}书的内容']
      explanation: The title is hidden, and the boy learns what he has only on unwrapping it. 可以先拆开读上几页 would remove the surprise.
    - answer: 错过
      distractors: ['度过{dùguò}', 超过, 经过]
      explanation: Choosing only familiar kinds makes people miss (错过) good books. 度过 is to spend time.

- id: uncle-repairs-the-path
  type: R1
  text: 从我们村到山顶的小路，原来一下雨就滑得{de}没法儿走。舅舅退休回乡以后，每天上山散步都____带一块石头，铺在最难走的地方。有人笑他，照这个速度，十年也铺不完。他并不____，只说反正自己每天都要上去。后来，他在路口堆了一些石头，旁边立了块牌子：“愿意的话，请带一块。”从此，____，连小学生也会挑一块小的抱着。结果只用了两年，这条路就____铺好了。
  translation: 'The path from our village to the hilltop used to be too slippery to walk whenever it rained. After my uncle retired and came home, he took a stone along on his daily walk and laid it where the going was worst. People laughed that at this rate he wouldn''t finish in ten years. He didn''t mind, saying he went up every day anyway. Later he piled stones at the foot of the path with a sign: "Take one if you like." From then on few people went up empty-handed, and even schoolchildren would pick a small one to carry. In just two years the whole path was paved.'
  questions:
    - answer: 顺便
      distractors: [顺利, 便利, 顺序]
      explanation: 顺便 means doing something along the way, here during his walk. 顺利 means smoothly and says nothing about combining two things.
    - answer: 在乎
      distractors: [在于, 在场, 在内]
      explanation: 并不在乎 means that he did not mind being laughed at. 在于 (to lie in) needs an object.
    - answer: 上山的人很少有空{kōng}着手的
      distractors: [再也没有人走这条路了, 搬石头的仍然只有他自己, 村里就不让孩子上山了]
      explanation: 连小学生也 extends a statement that nearly everyone joined in. 搬石头的仍然只有他自己 contradicts it.
    - answer: 全部
      distractors: [全体, 全力, 全新]
      explanation: 全部铺好 means that all of the path was paved. 全体 is used of all the people in a group.

- id: first-salary-coat
  type: R1
  text: 拿到第一个月的工资后，我给父亲买了一件挺贵的大衣。他试都没试，就____我乱花钱，随手把它挂进了柜子。整整一个冬天，我一次也没见他穿过{guo}，心里难免有些难过。春节时，我陪他去看望一位老同事。对方一见我就说：“你就是那个给爸爸买大衣的女儿吧？他拿着照片给我们看了好几回了！”我这才明白，____，而是舍不得穿。回家的路上，父亲一直走在前面，____不好意思回头看我。
  translation: With my first month's pay I bought my father a rather expensive coat. Without even trying it on, he scolded me for wasting money and hung it in the closet. I didn't see him wear it once all winter and couldn't help feeling hurt. At Spring Festival I went with him to visit an old colleague, who said on seeing me, "So you're the daughter who bought her dad a coat! He's shown us the photo several times!" Only then did I understand that it wasn't that he disliked it; he couldn't bear to wear it. On the way home he walked ahead, too embarrassed the whole time to look back at me.
  questions:
    - answer: 怪
      distractors: [劝, 催, 骗]
      explanation: 怪我乱花钱 means blamed me for wasting money. 劝 and 催 would urge the writer to waste it.
    - answer: 父亲并不是不喜欢
      distractors: [父亲不但天天穿着, 即使大衣不太合身, 父亲既然已经送了人]
      explanation: 而是 needs 不是 before it. 不但 pairs with 而且, and he never wore the coat.
    - answer: 始终
      distractors: [至今, 早晚, 从此]
      explanation: 始终 means throughout, here the whole way home. 至今 (up to now) does not fit 回家的路上.

- id: restaurant-dish-washer-notes
  type: R1
  text: 李明在一家饭馆洗碗。干{gàn}了一段时间，他发现有一道鱼几乎每盘都会剩下一半，便把这个情况____给了老板。老板不太相信，因为这道菜的销量一直排在前三名。李明说：“客人点{2}它，是因为菜单上的照片好看；____，只有看收回来的盘子才知道。”老板亲自尝了一口，____不好吃，太咸了。厨师调整做法以后，剩菜明显少了。从那以后，饭馆每次推出新菜，老板都要先到后面____一下李明的意见。
  translation: Li Ming washes dishes in a restaurant. After a while he noticed that half of one fish dish was left on nearly every plate, and he reported this to the owner. The owner was doubtful, since the dish was always among the top three sellers. Li Ming said, "Customers order it because the photo on the menu looks good. As for whether it tastes good, you can tell only from the plates that come back." The owner tasted it, and sure enough it was no good, being too salty. After the cook changed the recipe there were far fewer leftovers. Since then, whenever there is a new dish, the owner first goes to the back to ask Li Ming's opinion.
  questions:
    - answer: 反映
      distractors: [反应, 反复, 反对]
      explanation: 把情况反映给某人 is to report a situation to someone. 反应 sounds the same but means to react.
    - answer: 至于到底好不好吃
      distractors: ['既然照片拍得{de}好看', 除非菜单上没有照片, 哪怕价格再便宜]
      explanation: 才知道 needs a question to be answered, and 至于 turns from looks to taste. 既然照片拍得好看 leaves nothing to find out.
    - answer: 果然
      distractors: [偶然, 必然, 不然]
      explanation: 果然 shows that the tasting confirmed what Li Ming had suggested. 必然 (inevitably) does not report a finding.
    - answer: 询问
      distractors: [访问, 疑问, 提问]
      explanation: 询问意见 is to ask for an opinion. 提问 does not take 意见 as its object, and 访问 is to visit.

- id: map-for-grandmother
  type: R1
  text: 奶奶不认识字，却想自己坐公交车去看老朋友。我给她写的路线她看不懂，教她用手机也没有____。后来，我陪她坐了一趟，把沿路最____的东西都画了下来：先是一座红色的桥，然后是一个大钟，看见三棵大树就该下车了。奶奶把这张画放在口袋里，来回{láihuí}十几次都没出过{guo}错。直到上个月，她突然坐过{guò}了站。我去一看才知道，____。现在，那张画上多了一家门口摆着石狮子的银行。
  translation: 'My grandmother can''t read but wanted to take the bus to an old friend''s by herself. She couldn''t follow the route I wrote out, and teaching her to use a phone had no effect. So I rode with her once and drew the most noticeable things along the way: first a red bridge, then a big clock, and at three big trees it was time to get off. With the drawing in her pocket she made a dozen trips without a mistake, until last month she missed her stop. I went to look and found that the three trees had been moved away. Now the drawing also has a bank with stone lions at its door.'
  questions:
    - answer: 效果
      distractors: [后果, 果实, 如果]
      explanation: 没有效果 means that the teaching did not work. 后果 is a bad consequence.
    - answer: 明显
      distractors: [明确, 显然, 显得]
      explanation: 最明显的东西 are the things easiest to see. 明确 describes clear goals or statements, not landmarks.
    - answer: 那三棵树被移走了
      distractors: [她已经学|会认字了, 那家银行早就关门了, 大钟比平时慢了十分钟]
      explanation: The trees were her signal to get off, so losing them explains the missed stop and the new landmark. She used the clock as a landmark, not for the time.

- id: two-designers-swap
  type: R1
  text: 公司里的两位设计师为了一个方案吵了整整一周，谁也____不{bu}了{liǎo}谁。经理没有判断谁对谁错，而是宣布：明天开会，两人必须介绍对方的方案，谁讲得{de}不好，就扣谁的奖金。为了不丢脸，他们只好连夜研究对方的设计。第二天，两个人讲着讲着都停了下来，因为____。最后，他们主动把两个方案的长处____起来，做出了一个新的，客户看了非常满意。
  translation: Two designers at a company argued over a plan for a whole week, and neither could persuade the other. Instead of ruling on who was right, the manager announced that at the next day's meeting each must present the other's plan, and whoever did it badly would lose some bonus. To avoid embarrassment they studied each other's designs all night. Next day both trailed off as they spoke, because they found that the other's ideas made a good deal of sense. In the end they chose to combine the strengths of both plans in a new one, and the client was delighted.
  questions:
    - answer: 说服
      distractors: [克服, 说明, 传说]
      explanation: 谁也说服不了谁 means that neither could persuade the other. 克服 takes a difficulty, not a person.
    - answer: 他们发现对方的想法也有道理
      distractors: ['他们根本没看过{guo}对方的设计', 经理已经选好了其中一个, 他们都觉得对方的方案更差了]
      explanation: Seeing the merit in each other's work leads to combining 两个方案的长处. They had studied the designs all night, so 根本没看过 is false.
    - answer: 结合
      distractors: [合作, 配合, 符合]
      explanation: 把长处结合起来 is to combine strengths. 配合 and 合作 are what people do when they work together.

- id: night-bus-last-passenger
  type: R1
  text: 有一年，我天天加班，总是坐最后一班公交车回家。下车以后，还要走一段没有路灯的小路。我胆子小，每次都____跑过去。后来我注意到，那辆车在我下车后总要再停两分钟，车灯正好照着那条小路。我一直以为司机是在____规定的发车时间，也就没多想。直到有一天换了司机，____，我才意识到，原来那两分钟是专门留给我的。遗憾的是，原来那位师傅已经调{diào}到别的线路去了，我连一句谢谢都没____说。
  translation: One year I worked late every day and always took the last bus home. After getting off I had to walk down a lane with no streetlights. Being timid, I always ran it as fast as I could. Then I noticed that the bus always waited two more minutes, and its headlights shone straight down the lane. I assumed that the driver was waiting for his scheduled departure time and thought no more of it. Then one day there was a new driver, and the bus left as soon as I got off. Only then did I realize that those two minutes had been meant for me. Sadly, the first driver had been moved to another route, and I never had the chance even to thank him.
  questions:
    - answer: 迅速
      distractors: [紧急, 激烈, 逐步]
      explanation: 迅速跑过去 means ran through quickly. 紧急 describes an emergency, not the speed of running.
    - answer: 等待
      distractors: [对待, 接待, 招待]
      explanation: A driver waits for (等待) the scheduled time. 对待 means to treat.
    - answer: 我刚下车，车就开走了
      distractors: [车灯还是照着那条小路, '车停得{de}比平时更久了', 小路|上已经装好了路灯]
      explanation: Only a driver who leaves at once shows that the wait was no rule. If the lights still shone on the lane, the writer would have learned nothing.
    - answer: 来得及
      distractors: [舍得, 值得, 显得]
      explanation: 没来得及说 means had no chance to say it in time. 没舍得 would mean that the writer was unwilling to.
