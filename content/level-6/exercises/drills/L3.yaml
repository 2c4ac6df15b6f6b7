- id: interview-weather-forecaster
  type: L3
  audio:
    - 女：李先生，您做天气预报已经二十多年了。现在技术这么先进，为什么预报有时还是不|准？
    - 男：大气的运动太复杂了，开始时一点点微小的差异，几天以后就可能造成完全不同的结果。大范围的降温，我们提前一周就能报得比较准。最难的是夏天的雷阵雨，它范围小、生成快。这就像烧一锅水，我知道水马上要开了，却说不准第一个泡会从哪儿冒出来。
    - 女：预报里常说“降雨概率百分之三十”，很多人不太明白是什么意思。
    - 男：有人以为是百分之三十的地区下雨，也有人以为是一天里有百分之三十的时间下雨，这都是误解。它是说，在类似的天气条件下，十次里大约有三次会下雨。我们把不确定性如实地{de}告诉大家，每个人就可以根据自己的情况做决定。
    - 女：遇到拿不准的时候，比如台风可能来，也可能不来，您怎么办？
    - 男：这是压力最大的时候。发了警报，学校停课，工厂停工，结果台风拐弯了，肯定有人骂我们。可要是没发，它却来了，那就可能出人命。两种错误的代价是不一样的，所以只要风险达到一定程度，我宁可挨骂。当然也不能动不动就发，否则大家就不当回事了。
    - 女：如今人工智能也能预报天气了，您担心被取代吗？
    - 男：它算得{de}确实快，我们天天都在用。不过它是从历史资料里学习的，碰上从未出现过{guo}的极端天气，就容易估计不足。再说，同样一场雨，下在平原没事，下在刚发生过{guo}地震的山区就可能成灾。这些判断目前还离不开人。
    - 女：工作这么多年，您最有成就感的是什么时候？
    - 男：有一年，我们提前六个小时报出了一场特大暴雨，一个村子连夜转移。第二天房子被冲毁了一半，却没有一个人伤亡。
  translation: |-
    Woman: Mr. Li, you have forecast the weather for over twenty years. With today's technology, why are forecasts still sometimes wrong?
    Man: The atmosphere is so complex that tiny initial differences give wholly different results in days. We can forecast a broad cold spell a week ahead. Summer thunderstorms are hardest, being small and quick to form. It is like heating water: I know that it will boil, but not where the first bubble will rise.
    Woman: Many people do not understand "a 30 percent chance of rain."
    Man: Some think that it means 30 percent of the area, or of the day. Both are wrong. It means that in similar conditions it rains about three times in ten. We state the uncertainty honestly so that people can decide for themselves.
    Woman: What do you do when unsure, say whether a typhoon will come?
    Man: That is the greatest pressure. If we warn, schools and factories close, and the typhoon turns away, we are cursed. If we don't and it comes, people may die. The two errors have different costs, so once the risk reaches a certain level I would rather be cursed. But we cannot warn at every turn, or people stop caring.
    Woman: AI can forecast now. Do you fear being replaced?
    Man: It is fast, and we use it daily. But it learns from history and tends to underestimate unprecedented extremes. And rain that is harmless on a plain can be a disaster in mountains just hit by an earthquake. Such judgments still need people.
    Woman: What was your proudest moment?
    Man: Once we forecast a huge rainstorm six hours ahead, and a village evacuated overnight. Half the houses were destroyed, but no one was hurt.
  questions:
    - text: 男的用烧水打比方，是想说明什么？
      translation: What does his boiling water comparison illustrate?
      answer: 雷阵雨的具体位置难以预测
      distractors: [夏天的气温上升得很快, 大范围的降温很难提前报准确, 雷阵雨总在最热的地方形成]
      explanation: 说不准第一个泡会从哪儿冒出来 stands for where a storm will form. Broad cold spells are the easy case.
    - text: “降雨概率百分之三十”是什么意思？
      translation: What does a 30 percent chance of rain mean?
      answer: 同样条件下约有三成可能下雨
      distractors: [全市将有三成的地区会下雨, "一天中将{jiāng}有三成时间在下雨", "雨量{liàng}只有平时的三成"]
      explanation: 十次里大约有三次会下雨. He calls the area and time readings 误解.
    - text: 台风风险较高但不确定时，男的会怎么做？
      translation: What does he do when typhoon risk is high but uncertain?
      answer: 及时发出警报
      distractors: [等完全确定再说, 交给人工智能决定, 先征求学校的意见]
      explanation: Once risk is high enough he 宁可挨骂, meaning that he warns. Waiting could cost lives.
    - text: 男的认为人工智能有什么局限？
      translation: What limitation does he see in AI?
      answer: 不善于应对罕见的情况
      distractors: [计算的速度还不够快, "容易把风险估计得{de}过{guò}高", 只能预报平原的天气]
      explanation: It underestimates 从未出现过的极端天气. He agrees that it is fast.

- id: interview-museum-curator
  type: L3
  audio:
    - 男：王馆长{zhǎng}，你们是一家县级博物馆，没有什么国宝，去年的观众却超过了五十万人。这是怎么做到的？
    - 女：我刚来的时候，一天只有十几个人，有的还是进来躲雨的。我在展厅里观察了一个月，发现观众在每件文物前停留的时间平均不到五秒。这不能怪他们。说明牌上只写着名称、朝代和尺寸，有的字连我都得{děi}查字典，人家凭什么感兴趣呢？所以我做的第一件事，就是把所有的说明牌重{chóng}写了一遍。
    - 男：能举个例子吗？
    - 女：我们有一个两千年前的罐子，非常普通，但上面留着一个小小的手印。新的说明牌是这样写的：“做这个罐子的人，手比你的大还是小？”旁边放了一个复制品，可以摸。现在那里天天排队。大家把手放上去的那一刻，就会意识到，古人也是活生生的人。
    - 男：有没有专家批评这样做不够严肃？
    - 女：有，我也很重视这些意见。我们的原则是，说法可以活泼，事实不能有半点儿马虎。每一句话都要请考古人员审核，没有证据的故事，再动听也不编。不知道的，就老老实实写上“我们还不知道”。没想到，观众对这类牌子讨论得最热烈。
    - 男：听说你们最受欢迎的一次展览，展品都是借来的？
    - 女：对，是向本地居民借的。主题叫“我家的第一台电器”，每件东西旁边都有主人写的一段回忆。很多家庭是三代人一起|来的，爷爷成了讲解员。我想让大家知道，普通人的生活也是历史。
    - 男：下一步，您希望观众数量再翻一倍吗？
    - 女：我倒{dào}不太看重总数。外地游客一辈子可能只来一次，我更在意本地人一年愿意来几次。如果孩子们放了学，能像去公园一样顺便进来转转{zhuànzhuan}，这家博物馆才算真正办好了。
  translation: |-
    Man: Director Wang, your county museum has no national treasures but drew over 500,000 visitors last year. How?
    Woman: When I came we had a dozen a day, some sheltering from rain. I watched for a month and found that people spent under five seconds on each object. That was not their fault. Labels gave only name, dynasty and size, with characters that even I had to look up. So first I rewrote every label.
    Man: For example?
    Woman: We have a very ordinary 2,000-year-old jar with a small handprint. The new label asks, "Was the maker's hand bigger or smaller than yours?" Beside it is a replica to touch, and there is a line daily. Placing their hand there, people realize that the ancients were living people too.
    Man: Do experts call this unserious?
    Woman: Some do, and I take that seriously. The wording may be lively, but the facts must be exact. Archaeologists check each sentence, and we invent no stories, however appealing. When we don't know, we write "We don't know yet." Surprisingly, those labels spark the most discussion.
    Man: I hear that your most popular show was all borrowed?
    Woman: From local residents. It was called "My Family's First Appliance," with the owner's memories beside each item. Three generations came together, and grandfathers became guides. I want people to know that ordinary life is history too.
    Man: Do you hope to double attendance?
    Woman: Totals matter little to me. Tourists may come once in a lifetime; I care how often locals come. When children drop in after school as they would a park, the museum will have succeeded.
  questions:
    - text: 女的上任后首先做了什么改变？
      translation: What did she change first?
      answer: 修改文物的文字介绍
      distractors: [重新安排了展厅的路线, 向居民借来了新的展品, 请专家重新鉴定了文物]
      explanation: Her 第一件事 was rewriting the labels. She only watched visitors in the galleries, and the borrowed exhibits were for a later show.
    - text: 对于没有弄清楚的问题，博物馆怎么处理？
      translation: How does the museum handle unanswered questions?
      answer: 如实告诉观众
      distractors: [先写上专家的推测, 把相关文物收起来, 请观众投票决定]
      explanation: They write 我们还不知道. Stories without evidence are never invented.
    - text: 关于那次最受欢迎的展览，可以知道什么？
      translation: What do we learn about the most popular exhibition?
      answer: 展品来自普通家庭
      distractors: [由老人担任正式讲解员, 展品都允许观众动手摸, 说明都是考古人员写的]
      explanation: The exhibits were 向本地居民借的. Their owners wrote the notes, and grandfathers guided only their own families.
    - text: 女的最看重什么？
      translation: What matters most to her?
      answer: 当地人是否经常来
      distractors: [观众总数能否翻倍, 专家的评价高不高, 外地游客是否满意]
      explanation: 我更在意本地人一年愿意来几次. She 不太看重总数.

- id: interview-guide-dog-trainer
  type: L3
  audio:
    - 女：刘洋，你训练导盲犬已经十年了。是不是越聪明的狗越适合做这项工作？
    - 男：不一定。太聪明的狗往往主意多，走着走着就想干{gàn}点儿别的。我们最看重的是性格稳定，突然听到一声巨响不会慌，别人拿香肠逗它也不理。即便经过严格的挑选，最后也有六成左右会被淘汰。它们并不是不好，只是更适合当宠物。
    - 女：训练中最难的是哪一部分？
    - 男：教它在必要的时候不听话。比如主人命令它往前走，可是前面恰好有车开过来，它就必须站住不动。先教会它服从，再教它判断什么时候不能服从，这要花好几个月。另外，狗个子矮，本来不会注意高处{chù}的树枝，我们得{děi}让它学|会按照人的身高来考虑问题。
    - 女：训练合格以后，就可以直接交给盲人使用了吗？
    - 男：还不行，得{děi}先配对。走路快的人要配走得{de}快的狗，性子急的人要配沉得住气的狗。然后人和狗还要在基地共同生活一个多月。很多人以为导盲犬像导航一样，说个地{dì}名它就能带你去。其实路线是记在人的脑子里的，狗只负责保障这一路的安全。
    - 女：我们在街上遇到导盲犬，应该注意些什么？
    - 男：最好的帮助就是假装没看见它。别摸，别喂{2}，也别叫它。你觉得是在表达喜爱，可它一分心{fēnxīn}，主人就可能摔倒{dǎo}。如果想帮忙，请直接跟它的主人说话。
    - 女：把自己一手{yìshǒu}带大的狗送走，你会舍不得吗？
    - 男：当然会，每次都要难受好几天。不过有一位使用者告诉我，以前她出门，总要看{kàn}家人什么时候有空{kòng}儿；有了导盲犬以后，她生平第一次因为天气好，就自己下楼走了走。听到这句话，我觉得什么都值了。
  translation: |-
    Woman: Liu Yang, you have trained guide dogs for ten years. Are the cleverest dogs the best?
    Man: Not necessarily. Very clever dogs have ideas of their own. We value a steady temperament most: no panic at a bang, no interest in an offered sausage. Even after strict selection about 60 percent drop out. They are not bad, just better as pets.
    Woman: What is hardest to teach?
    Man: Disobeying when necessary. If the owner says forward but a car is coming, the dog must stand still. Teaching obedience and then when not to obey takes months. Dogs are also low and ignore high branches, so they must learn to think at human height.
    Woman: Can a qualified dog go straight to a blind user?
    Man: No, they must be matched: fast walkers with fast dogs, impatient people with calm ones. Then they live together at our center for over a month. People think that you name a place and the dog takes you there. In fact the route is in the person's head; the dog only keeps them safe.
    Woman: What should we do on meeting one?
    Man: Pretend not to see it. Don't touch, feed or call it. You mean affection, but if it is distracted its owner may fall. To help, speak to the owner.
    Woman: Is it hard to part with a dog that you raised?
    Man: Of course, for days each time. But one user told me that she used to go out only when family were free. With her dog, for the first time in her life she went for a walk just because the weather was nice. That made it all worthwhile.
  questions:
    - text: 挑选导盲犬时，最重要的标准是什么？
      translation: What matters most in selecting a guide dog?
      answer: 不容易受外界干扰
      distractors: [智力明显高于同类, 身材高大强壮, 遇事有自己的主意]
      explanation: 性格稳定 means ignoring bangs and treats. Very clever dogs 主意多 and are not necessarily suitable.
    - text: 训练中最难的是什么？
      translation: What is hardest in training?
      answer: 让狗学|会拒绝危险的命令
      distractors: ["让狗记住各个地{dì}名", 让狗跟上主人走路的速度, 让狗养成服从的习惯]
      explanation: 教它在必要的时候不听话. Dogs do not learn place names; the person knows the route.
    - text: 在街上遇到导盲犬，应该怎么做？
      translation: What should you do on meeting a guide dog?
      answer: 不去打扰它
      distractors: [先叫它一声再靠近, 等它停下时再喂它, 走在前面替它带路]
      explanation: 最好的帮助就是假装没看见它. Calling or feeding it distracts it.
    - text: 那位使用者的话说明导盲犬给她带来了什么？
      translation: What did the guide dog bring that user?
      answer: 出行的自由
      distractors: [更多的朋友, 稳定的工作, 家人的理解]
      explanation: She could 自己下楼走了走 without waiting for family. Their understanding is not the point.

- id: interview-rice-breeder
  type: L3
  audio:
    - 男：陈教授，您培育的水稻新品种今年开始大面积推广了。这个品种前后花了多长{cháng}时间？
    - 女：十四年。育种就是这样，把两个品种的优点结合起来，再从成千上万株后代里一代一代地{de}挑。在我们那儿，水稻一年只能种{zhòng}一季，为了加快进度，每年冬天我们都要带着种子去海南再种{zhòng}一季。所以这十四年，我只在家过{guò}了两个春节。
    - 男：这个品种最大的特点是产量高吗？
    - 女：产量只能算中上。它的长处是不容易倒{dǎo}，而且抗病。我年轻时也一心{yìxīn}追求高产，培育过{guo}一个品种，在试验田里的数字特别漂亮。可是农民种{zhòng}了一年就不种{zhòng}了。我跑去问，人家说，你这个稻子太难伺候，水多了不行，肥少了也不行，村里种地的都是老人，哪有那个精力？这件事给我的触动很大。
    - 男：从那以后，您的思路就变了？
    - 女：对。现在确定课题之前，我都要先到村里住一阵，听听他们到底为什么发愁。做试验时，我还会特意选几块条件差的地{dì}，管理得{de}粗一点儿。在那样的地{dì}里还能有好收成，我才敢把种子交出去。
    - 男：现在基因检测技术这么发达，还需要天天|下田吗？
    - 女：新技术确实帮了大忙，苗还很小的时候就能知道它带不带某个基因，省了不少工夫。但是它经不经得起一场大风，煮成饭香不香，仪器可不会全告诉你。我的学生入学后的第一课，就是脱了鞋下田。
    - 男：十四年只做一件事，万一最后失败了呢？
    - 女：失败才是常态，我的不少同行一辈子也没育出一个能推广的品种。但他们留下的材料和记录，都成了后人的起点。我这个品种抗病的特性，就来自我导师三十年前保存的一份种子。所以，它并不是我一个人的成果。
  translation: |-
    Man: Professor Chen, your new rice variety is being widely planted this year. How long did it take?
    Woman: Fourteen years. You combine two varieties' strengths and select among thousands of offspring, generation after generation. We get one crop a year, so to speed things up we grow another in Hainan each winter. In fourteen years I spent only two Spring Festivals at home.
    Man: Is high yield its main feature?
    Woman: Its yield is only above average. It stands up well and resists disease. When young I chased yield and bred a variety with beautiful trial figures, but farmers dropped it after a year. They told me that it was too fussy about water and fertilizer, and that the old people who farm had no energy for it. That struck me deeply.
    Man: So your approach changed?
    Woman: Yes. Before choosing a project I stay in a village and hear what worries people. I also deliberately test on poor plots with rough care. Only if it does well there do I dare release it.
    Man: With genetic testing, must you still go to the fields daily?
    Woman: It helps greatly, showing whether a seedling carries a gene. But instruments will not tell you everything about whether it survives a gale or tastes good. My students' first lesson is to take off their shoes and get in the paddy.
    Man: Fourteen years on one thing: what if it had failed?
    Woman: Failure is the norm. Many colleagues never produce a usable variety, but their material and records are others' starting point. My variety's disease resistance comes from seed that my supervisor saved thirty years ago. It is not my achievement alone.
  questions:
    - text: 女的每年冬天为什么要去海南？
      translation: Why does she go to Hainan each winter?
      answer: 缩短培育的周期
      distractors: [测试品种能否抗风, 向当地农民推销种子, 寻找条件差的试验田]
      explanation: She grows an extra crop 为了加快进度. Poor plots are part of her trials, not the reason for the trip.
    - text: 农民为什么不愿意种{zhòng}她早年{zǎonián}培育的品种？
      translation: Why did farmers drop her early variety?
      answer: 管理起来太费力
      distractors: [产量比不上老品种, 种子的价格太高, 煮出的饭不好吃]
      explanation: It was 太难伺候. Its yield figures were excellent.
    - text: 女的怎样看待基因检测技术？
      translation: How does she view genetic testing?
      answer: 有用，但不能代替实地观察
      distractors: [很准确，但苗小|时用不了, 能测出米饭的味道好不好, '省{2}工夫，可以少让学生下田']
      explanation: It 帮了大忙, but 仪器可不会全告诉你. It works on tiny seedlings, yet her students still start in the field.
    - text: 女的提到自己的导师，是想说明什么？
      translation: Why does she mention her supervisor?
      answer: 成果离不开前人的积累
      distractors: [抗病比高产更加重要, 育种失败是常见的事, 保存种子非常困难]
      explanation: Her variety's resistance came from her teacher's seed, so 不是我一个人的成果. Frequent failure is the preceding point.

- id: interview-mediator
  type: L3
  audio:
    - 女：张师傅，您在社区调解纠纷十五年，成功率{lǜ}超过九成。邻居之间最常见的矛盾是什么？
    - 男：排第一的是噪声，其次是漏水和停车。其实都不是什么大事，可是拖久了，就从事情的问题变成了面子的问题。很多人跟我说，我不在乎那几百块钱，我就是咽不下这|口|气。
    - 女：双方都在气头上，您一般从哪儿入手？
    - 男：我从来不一上来就让两家坐到一起，那样只{zhǐ}会吵得{de}更凶。我先分别上门，让他们说个痛快，我只管听，不评论谁对谁错。一般说上一两个小时，气就消了一半。这时候，他真正在意的东西才会露{lòu}出来。
    - 女：能讲一个具体的案例吗？
    - 男：有位老太太，天天投诉楼上的孩子太吵。楼上铺了地毯，她还是不满意。我去了三趟才弄明白，她老伴儿刚去世，儿女又在国外，一听见楼上热热闹闹的，心里就难受。后来我跟楼上那家说了说，他们包了饺子，就让孩子送一碗下去。现在那孩子放了学常在她家写作业，她再也没嫌过{guo}吵。
    - 女：有人说，调解就是让双方各退一步，不讲原则。您同意吗？
    - 男：不同意。该谁的责任就是谁的责任，你家漏水泡了人家的墙，就得{děi}赔，这没什么可商量的。所以我这些年一直在自学法律。能商量的是怎么赔、话怎么说。打官司也能分出对错，可是判完以后，两|家|人还得{děi}在一栋楼里住几十年呢。
    - 女：整天听别人抱怨，您自己的情绪不受影响吗？
    - 男：刚开始也失眠。后来我给自己定了个规矩，下班以后先去河边走半个小时，把别人的事都留在那儿，再进家门。另外我也想开了，不是每个结{jié}都解得开，尽了力就行{xíng}。
  translation: |-
    Woman: Mr. Zhang, in fifteen years of community mediation you have succeeded over 90 percent of the time. What do neighbors quarrel about most?
    Man: Noise first, then leaks and parking. None is serious, but over time it becomes a matter of face. People tell me, "It's not the few hundred yuan. I just can't swallow the insult."
    Woman: Where do you start when both are angry?
    Man: Never by seating them together; they would only fight harder. I visit each and let them talk it all out, listening without judging. After an hour or two half the anger is gone, and what they really care about emerges.
    Woman: Can you give a case?
    Man: An old lady complained daily about the child upstairs, even after they laid carpet. On my third visit I understood: her husband had just died, her children were abroad, and the cheerful noise hurt. I spoke to the family, and they sent the child down with dumplings. Now he often does his homework at her place, and she never complains.
    Woman: Some say that mediation is unprincipled compromise. Do you agree?
    Man: No. Responsibility lies where it lies. If your leak ruins their wall, you pay. That is why I keep studying law. What is negotiable is how to pay and how to put things. A lawsuit also decides who is right, but afterward they must share a building for decades.
    Woman: Doesn't hearing complaints all day affect you?
    Man: I lost sleep at first. Now I walk by the river for half an hour after work and leave it all there before going home. I have also accepted that not every knot can be untied; doing my best is enough.
  questions:
    - text: 调解时，男的首先会怎么做？
      translation: What does he do first in a mediation?
      answer: 单独听每一方诉说
      distractors: [让双方当面讲道理, 判断到底谁对谁错, 向双方讲解法律]
      explanation: 我先分别上门…只管听. He never begins by putting them together.
    - text: 那位老太太不断投诉的真正原因是什么？
      translation: Why did the old lady really keep complaining?
      answer: 内心感到孤独
      distractors: [楼上不肯铺地毯, 家里的墙被泡坏了, 孩子影响了她老伴儿休息]
      explanation: Her husband had died and her children were abroad. The neighbors had already laid carpet.
    - text: 男的认为，与打官司相比，调解有什么好处？
      translation: What advantage does he see over a lawsuit?
      answer: 有利于双方今后相处
      distractors: [不必追究是谁的责任, 能获得更多的赔偿, 更容易分出对错]
      explanation: They 还得在一栋楼里住几十年. He insists that whoever is responsible must still pay.
    - text: 男的是怎样调节自己的情绪的？
      translation: How does he manage his own feelings?
      answer: 回家前先去散步
      distractors: [向家人诉说烦恼, 睡前自学一会儿法律, 定期去看心理医生]
      explanation: He 先去河边走半个小时. He leaves the troubles there rather than taking them to his family.

- id: interview-voice-actor
  type: L3
  audio:
    - 男：安娜，你给上百部动画片配过{guo}音。很多人觉得，干{gàn}这一行{háng}只要嗓子好听就够了，是这样吗？
    - 女：这是最常见的误解。我的嗓子其实很一般，还有点儿哑，上学时连合唱队都没选上。配音说到底是表演，观众要听的不是你的声音有多美，而是这个人物可不可信。太在意自己好不好听的人，配什么角色都是一个味道。
    - 男：拿到一个新角色，你会怎么准备？
    - 女：我不会急着开口，而是先给他写一份小传{xiǎozhuàn}：多大年纪，在什么样的家庭长大，最害怕什么。剧本里没有的，我就自己合理地推测。一个从小没人听他说话的孩子，语速往往很快，因为他怕被打断。把这些想清楚了，声音自然就出来了。
    - 男：在录音室里只能对着麦克风，怎么表现奔跑、打架这样的场面？
    - 女：身体得{děi}跟着动，但是脚不能出声，头也不能偏离话筒。所以我们工作时的样子特别可笑{kěxiào}。而且衣服也有讲究，一动就沙沙响的绝对不能穿，我的衣柜里几乎全是棉的。
    - 男：现在用软件也能合成非常自然的声音了，这对你们冲击大吗？
    - 女：很大，像产品说明这类工作已经少了一大半。我并不反对技术，我反对的是不经本人同意，就拿我们的录音去训练软件。声音跟长相一样，是一个人的一部分。至于表演，我还是有信心的。人物嘴上说“我没事”，心里却在哭，这中间的分寸，需要真正生活过{guo}的人来把握。
    - 男：有没有哪位观众的反馈让你印象特别深？
    - 女：有一次我在超市里打电话，旁边一个二十多岁的小伙子突然愣住了。他说他小时候住了一年医院，每天就盼着我配的那部动画片。他从没见过{guo}我的脸，却记了我的声音十几年。
  translation: |-
    Man: Anna, you have voiced over a hundred cartoons. Many think that a nice voice is all that it takes. Is it?
    Woman: That is the commonest misconception. My voice is ordinary and a bit hoarse; I did not even make the school choir. Voice work is acting. What matters is whether the character is believable. People who care too much about sounding good make every role the same.
    Man: How do you prepare a new role?
    Woman: Before speaking, I write a short biography: age, family, greatest fear. What the script omits, I infer. A child whom no one listened to often talks fast, for fear of being interrupted. Once that is clear, the voice comes.
    Man: How do you convey running or fighting at a microphone?
    Woman: Your body moves, but your feet stay silent and your head stays on the mic, so we look ridiculous. Clothes matter too. Nothing that rustles is allowed, so my wardrobe is nearly all cotton.
    Man: Software can now synthesize natural voices. Has that hit you hard?
    Woman: Very. Jobs such as product instructions have more than halved. I do not oppose the technology, only training it on our recordings without consent. A voice, like a face, is part of a person. As for acting, I am confident. When a character says "I'm fine" while crying inside, judging that takes someone who has lived.
    Man: Has any listener especially stayed with you?
    Woman: Once I was on the phone in a supermarket and a man in his twenties froze. As a child he had spent a year in the hospital, looking forward each day to my cartoon. He had never seen my face but had remembered my voice for over ten years.
  questions:
    - text: 女的认为配音最重要的是什么？
      translation: What does she think matters most in voice acting?
      answer: 让角色显得真实
      distractors: [拥有动听的嗓子, 保持固定的风格, 说话的节奏准确]
      explanation: What counts is 这个人物可不可信. A beautiful voice is the 误解.
    - text: 拿到新角色后，女的会先做什么？
      translation: What does she do first with a new role?
      answer: 分析人物的背景
      distractors: [反复大声朗读剧本, 先试几种不同的语速, 设计录音时的动作]
      explanation: She writes 一份小传{xiǎozhuàn}. She 不会急着开口, so reading aloud is not first.
    - text: 女的为什么常穿棉的衣服？
      translation: Why does she usually wear cotton?
      answer: 不容易发出杂音
      distractors: [录音室里比较冷, '方便做奔跑等{2}动作', 符合角色的形象]
      explanation: Clothes that 沙沙响 are ruled out. Comfort is not her reason.
    - text: 对于合成声音，女的反对的是什么？
      translation: What does she object to about synthetic voices?
      answer: 未经许可使用别人的录音
      distractors: [用软件朗读产品说明, 继续研究这项技术, 让软件参与动画制作]
      explanation: She opposes 不经本人同意 training on recordings. She says 并不反对技术.
